import { LIMITS } from '../contract/constants.js';
import type { HubEvent } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { EventsAcknowledgementSchema } from './messageSchemas.js';
import { SendLoop } from './sendLoop.js';
import type { ServerSocket } from './serverSocket.js';

const ALARM_EVENT_TYPES = new Set<HubEvent['type']>([
  'alarmTriggered',
  'alarmCleared',
  'alarmSilenced',
  'silenceExpired',
  'shutoffChanged',
]);

/** Sends the outbox, one acknowledged batch at a time. */
export function startEventSender(context: HubContext, socket: ServerSocket): void {
  const { bus, outbox } = context;
  const sendLoop = new SendLoop(context, async () => {
    if (!socket.connected) return;
    const backlog = outbox.listEvents();
    const events = selectBatch(backlog).map((event) =>
      event.type === 'alarmTriggered'
        ? { ...event, clearedForMs: getClearedForMs(context, event, backlog) }
        : event,
    );
    if (events.length === 0) return;
    const acknowledgement = await socket.emitWithAck('hub:events', { events });
    const { eventIds } = EventsAcknowledgementSchema.parse(acknowledgement);
    for (const eventId of eventIds) outbox.deleteEvent(eventId);
    if (!events.every(({ id }) => eventIds.includes(id))) {
      throw new Error(`Server acknowledged ${eventIds.length} of ${events.length} events`);
    }
    sendLoop.requestSend();
  });
  bus.addListener('outboxChanged', () => sendLoop.requestSend());
  socket.on('connect', () => sendLoop.requestSend());
}

/** Events go in order, except that alarm events overtake a backlog of more than one batch. */
function selectBatch(events: HubEvent[]): HubEvent[] {
  if (events.length <= LIMITS.hubEventsPerBatch) return events;
  const alarmEvents = events.filter(({ type }) => ALARM_EVENT_TYPES.has(type));
  return (alarmEvents.length > 0 ? alarmEvents : events).slice(0, LIMITS.hubEventsPerBatch);
}

/**
 * A trigger that a later one follows counts from its own clear. Otherwise the server would take it
 * for current, and its notification would delay that of the later trigger.
 */
function getClearedForMs(
  { alarms, clock }: HubContext,
  trigger: Extract<HubEvent, { type: 'alarmTriggered' }>,
  backlog: HubEvent[],
): number | undefined {
  const { alarmType, deviceId } = trigger;
  const laterEvents = backlog
    .slice(backlog.indexOf(trigger) + 1)
    .filter((event) => 'alarmType' in event)
    .filter((event) => event.alarmType === alarmType && event.deviceId === deviceId);
  const clear = laterEvents.find(({ type }) => type === 'alarmCleared');
  // The registry has the latest clear on the monotonic clock.
  if (!clear || clear === laterEvents.at(-1)) return alarms.getClearedForMs(alarmType, deviceId);
  return Math.max(0, clock.getTime() - Date.parse(clear.occurredAt));
}
