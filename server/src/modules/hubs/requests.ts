import type { Context } from '../../context.js';
import { DURATIONS_MS } from '../../contract/constants.js';
import { HubRequestsSchema, type HubRequests } from '../../contract/hubSocket.js';
import { ProblemError } from '../../http/problemError.js';
import { sendToHub, type HubAddress } from '../../realtime/hubTransport.js';
import { CommandOutcomeSchema, type CommandOutcome } from '../commands/schemas.js';
import { findHubAddress } from './queries.js';

type RequestName = keyof HubRequests;
type SnapshotName = 'applyConfig' | 'applyEnergySchedule' | 'applyRelayedSirens';

const DEFAULT_TIMEOUT_MS = 8000;
/** The margin lets the hub's own timeout answer first. */
const COMMAND_TIMEOUT_MS = DURATIONS_MS.commandTimeout + 1000;
const TIMEOUTS_MS: Partial<Record<RequestName, number>> = {
  runActions: COMMAND_TIMEOUT_MS,
  runGoodNight: COMMAND_TIMEOUT_MS,
};

export async function requestHubAt<Name extends RequestName>(
  context: Context,
  address: HubAddress,
  name: Name,
  request: HubRequests[Name]['request'],
): Promise<HubRequests[Name]['response']> {
  const timeoutMs = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
  const reply = await sendToHub(context, address, {
    name,
    request,
    timeoutMs,
    receivedAtMs: Date.now(),
  });
  if (reply.ok) {
    const responseSchema = HubRequestsSchema.shape[name].shape.response;
    return responseSchema.parse(reply.response ?? null);
  }
  const { code } = reply;
  if (code === 'hubNotReachable' || code === 'timeout' || code === 'expired') {
    throw new ProblemError('hubNotReachable', 'Hub not reachable');
  }
  throw new ProblemError(code, `The hub answered ${name} with ${code}`);
}

/** Throws `hubNotReachable`, or the problem with which the hub refuses. Nothing is queued. */
export async function requestHub<Name extends RequestName>(
  context: Context,
  homeId: string,
  name: Name,
  request: HubRequests[Name]['request'],
): Promise<HubRequests[Name]['response']> {
  const address = await findHubAddress(context, homeId);
  if (!address) throw new ProblemError('hubNotReachable', `home ${homeId} has no hub`);
  return requestHubAt(context, address, name, request);
}

/**
 * Sends a snapshot unless the hub is offline, in which case it gets one when it connects.
 * Throws if an online hub does not confirm, so that a job can retry.
 */
export async function deliverToHub<Name extends SnapshotName>(
  context: Context,
  address: HubAddress,
  name: Name,
  snapshot: HubRequests[Name]['request'],
): Promise<void> {
  if (address.instanceId !== null) await requestHubAt(context, address, name, snapshot);
}

/** `deliverToHub` for the hub of a home, if it has one. */
export async function sendToHomeHub<Name extends SnapshotName>(
  context: Context,
  homeId: string,
  name: Name,
  snapshot: HubRequests[Name]['request'],
): Promise<void> {
  const address = await findHubAddress(context, homeId);
  if (address) await deliverToHub(context, address, name, snapshot);
}

export async function sendHubCommand(
  context: Context,
  homeId: string,
  request: HubRequests['executeCommand']['request'],
  receivedAtMs: number,
): Promise<CommandOutcome> {
  const address = await findHubAddress(context, homeId);
  if (!address) return { status: 'failed', reason: 'hubNotReachable' };
  const reply = await sendToHub(context, address, {
    name: 'executeCommand',
    request,
    timeoutMs: COMMAND_TIMEOUT_MS,
    receivedAtMs,
  });
  const outcome = reply.ok ? reply.response : { status: 'failed', reason: reply.code };
  return (
    CommandOutcomeSchema.safeParse(outcome).data ?? { status: 'failed', reason: 'internalError' }
  );
}
