import type { Context } from '../../context.js';
import type { HubEvent } from '../../contract/hubEvents.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import type { HubEventOf, ServerModule } from '../../serverModule.js';
import { findAutomation } from '../automations/service.js';
import type { Home } from '../homes/schemas.js';
import { listHistory } from './listing.js';
import { historyRoutes } from './routes.js';
import { EventDetailsSchema } from './schemas.js';
import { recordEvent } from './service.js';

/** The schema selects the parameters of the event's code from the fields of the hub event. */
function recordHubEvent(
  transaction: Context,
  home: Home,
  event: HubEvent,
  overrides = {},
): Promise<void> {
  return recordEvent(transaction, {
    homeId: home.id,
    at: new Date(event.occurredAt),
    deviceId: 'deviceId' in event && event.deviceId ? event.deviceId : undefined,
    actorId: 'userId' in event ? event.userId : null,
    details: EventDetailsSchema.parse({ ...event, code: event.type, ...overrides }),
  });
}

async function recordCommand(
  transaction: Context,
  home: Home,
  event: HubEventOf<'commandFinished'>,
): Promise<void> {
  const { automationId } = event;
  const automation = automationId ? await findAutomation(transaction, home.id, automationId) : null;
  await recordHubEvent(transaction, home, event, {
    code: 'command',
    automationName: automation?.name ?? null,
  });
}

export const historyModule: ServerModule = {
  routes: bindRoutes(historyRoutes, {
    listHistory: (context, { home, query }) => listHistory(context, home.id, query),
  }),
  hubEvents: {
    commandFinished: recordCommand,
    doorOperated: recordHubEvent,
    valveOperated: recordHubEvent,
    lockJammed: recordHubEvent,
    relockFailed: recordHubEvent,
    detectorTested: recordHubEvent,
    deviceProblemChanged: recordHubEvent,
    valveTestFinished: recordHubEvent,
    motionArmChanged: recordHubEvent,
    awayChanged: recordHubEvent,
    goodNightStarted: recordHubEvent,
    loadLimited: recordHubEvent,
  },
};
