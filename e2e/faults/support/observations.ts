/** What a user can observe: the public API, the messages that arrive and the devices. */
import { setTimeout } from 'node:timers/promises';
import { readBody } from '../../../dev/stack/api/apiClient';
import type { SentMessage } from '../../../dev/stack/control/types';
import type { InstalledDevice, ProductionHome } from '../../../dev/stack/production/productionHome';
import type { ProductionStack } from '../../../dev/stack/production/productionStack';
import { MINUTE_MS, waitUntil } from '../../../dev/stack/time';
import type { Alarm } from '../../../src/api/schema';

/** An effect that is this late counts as lost. */
export const RECOVERY_TIMEOUT_MS = 4 * MINUTE_MS;
const REQUEST_INTERVAL_MS = 700;

/** Returns the open alarms once they satisfy `isExpected`. Failed requests are repeated. */
export function waitForOpenAlarms(
  { client, hub }: ProductionHome,
  description: string,
  isExpected: (alarms: Alarm[]) => boolean,
): Promise<Alarm[]> {
  let alarms: Alarm[] | undefined;
  const findAlarms = async () => {
    alarms = (await client.getSnapshot().catch(() => undefined))?.openAlarms;
    if (alarms && isExpected(alarms)) return alarms;
    return setTimeout(REQUEST_INTERVAL_MS, undefined);
  };
  return waitUntil(`${description} (${hub.name})`, findAlarms, RECOVERY_TIMEOUT_MS).catch(
    ({ message }: Error) => {
      throw new Error(`${message}\nOpen alarms: ${JSON.stringify(alarms)}`);
    },
  );
}

export async function waitUntilValveClosed(valve: InstalledDevice): Promise<void> {
  const isClosed = () => valve.state.state === 'OFF';
  await waitUntil(`valve ${valve.name} is closed`, isClosed, RECOVERY_TIMEOUT_MS);
}

/** Repeats a request that loses its connection, or finds the server or its database down. */
function retryRequest<Result extends { response: Response }>(sendRequest: () => Promise<Result>) {
  const attemptRequest = async () => {
    const result = await sendRequest().catch(() => undefined);
    if (result && result.response.status < 500) return result;
    return setTimeout(REQUEST_INTERVAL_MS, undefined);
  };
  return waitUntil<Result>('the server answers', attemptRequest, RECOVERY_TIMEOUT_MS);
}

export async function sendAlarmAction(
  { client }: ProductionHome,
  alarm: Alarm,
  action: 'acknowledge' | 'resolve',
): Promise<void> {
  const { error } = await retryRequest(() =>
    client.api.POST(`/homes/{id}/alarms/{alarmId}/${action}`, {
      params: { path: { id: client.id, alarmId: alarm.id } },
      body: { triggerId: alarm.triggerId },
    }),
  );
  // The response to an earlier attempt can be lost after its commit.
  if (error && error.code !== 'alarmAlreadyResolved') {
    throw new Error(`${action} of alarm ${alarm.id} failed with ${error.code}`);
  }
}

/** Open and resolved alarms, from every page of the history. */
export async function listAllAlarms({ client }: ProductionHome): Promise<Alarm[]> {
  const alarms: Alarm[] = [];
  let cursor: string | undefined;
  do {
    const params = { ...client.params, query: { kind: 'alarm' as const, cursor } };
    const page = await readBody(
      retryRequest(() => client.api.GET('/homes/{id}/history', { params })),
    );
    alarms.push(...page.items.flatMap((item) => (item.kind === 'alarm' ? item.alarm : [])));
    cursor = page.nextCursor;
  } while (cursor);
  return alarms;
}

/** Delivery is at least once, so a receiver drops repeats of an idempotency key. */
export function listDistinctMessages(
  { messages }: ProductionStack,
  channel: SentMessage['channel'],
  text: string,
): SentMessage[] {
  const matches = messages.listMessages({ channel }).filter((sent) => sent.text.includes(text));
  return [...new Map(matches.map((message) => [message.id, message])).values()];
}
