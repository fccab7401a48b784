import type { CommandOptions } from '../commands/command.js';
import type {
  ActionResults,
  AutomationOutcome,
  DeviceAction,
  HubAutomation,
} from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';

type ActionResult = ActionResults['results'][number];

/** Sends every action at once and in order, so an unresponsive device delays no other. */
export function runActions(
  { commands }: HubContext,
  actions: DeviceAction[],
  origin: Pick<CommandOptions, 'automationId' | 'userId'>,
): Promise<ActionResult[]> {
  return Promise.all(
    actions.map(async (action) => ({
      deviceId: action.deviceId,
      ...(await commands.executeCommand(action, { ...origin, source: 'automation' })),
    })),
  );
}

export async function runAutomation(
  context: HubContext,
  { id: automationId, actions }: HubAutomation,
  userId?: string,
): Promise<ActionResult[]> {
  const { home, outbox } = context;
  const homeId = home.getConfig()?.id;
  const results = await runActions(context, actions, { automationId, userId });
  // The hub can move to another home while it waits for the devices.
  if (home.getConfig()?.id === homeId) {
    outbox.appendEvent({ type: 'automationRan', automationId, outcome: getOutcome(results) });
  }
  return results;
}

function getOutcome(results: ActionResult[]): AutomationOutcome {
  const doneCount = results.filter(({ status }) => status === 'done').length;
  if (doneCount === results.length) return 'done';
  return doneCount > 0 ? 'partial' : 'failed';
}
