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
    const events = selectBatch(outbox.listEvents()).map((event) => addClearedTime(context, event));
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

function addClearedTime({ alarms }: HubContext, event: HubEvent): HubEvent {
  if (event.type !== 'alarmTriggered') return event;
  return { ...event, clearedForMs: alarms.getClearedForMs(event.alarmType, event.deviceId) };
}
