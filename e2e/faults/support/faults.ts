import type { SentMessage } from '../../../dev/stack/control/types';
import type { ProductionHome } from '../../../dev/stack/production/productionHome';
import type { ProductionStack } from '../../../dev/stack/production/productionStack';
import type { Service } from '../../../dev/stack/production/service';
import { SECOND_MS, waitUntil } from '../../../dev/stack/time';
import { RECOVERY_TIMEOUT_MS } from './observations';

export interface Fault {
  kind: string;
  /** Absent when the fault affects every home. */
  home?: ProductionHome;
  maxDurationMs: number;
  beginFault(): unknown;
  endFault(): unknown;
}

const CHANNELS = ['email', 'push', 'sms', 'alarmCentre'] as const;
const MAX_DOWNTIME_MS = 5 * SECOND_MS;
/** Longer than the command timeout and than Socket.IO's ping timeout. */
const MAX_STALL_MS = 40 * SECOND_MS;
/** Longer than the server's timeouts for SMTP and webhooks. */
const MAX_CHANNEL_OUTAGE_MS = 15 * SECOND_MS;

function createKillFault(kind: string, service: Service): Fault {
  return {
    kind,
    maxDurationMs: MAX_DOWNTIME_MS,
    beginFault: () => service.stopService('SIGKILL'),
    endFault: () => service.startService(),
  };
}

/** The server exits if it starts without a database, so it is restarted as a supervisor would. */
function createServerKillFault(server: Service, mysql: Service): Fault {
  const attemptStart = async () => {
    if (mysql.isReady) await Promise.allSettled([server.startService()]);
    return server.isReady;
  };
  return {
    ...createKillFault('server killed', server),
    endFault: () => waitUntil('the server has restarted', attemptStart, RECOVERY_TIMEOUT_MS),
  };
}

function createLinkFaults({ link }: ProductionHome): Fault[] {
  return [
    {
      kind: 'link stalled',
      maxDurationMs: MAX_STALL_MS,
      beginFault: () => link.setStalled(true),
      endFault: () => link.setStalled(false),
    },
    {
      kind: 'link cut',
      maxDurationMs: MAX_DOWNTIME_MS,
      beginFault: () => link.setOnline(false),
      endFault: () => link.setOnline(true),
    },
  ];
}

function createChannelFaults(stack: ProductionStack, channel: SentMessage['channel']): Fault[] {
  const hooks = {
    hanging: () => new Promise(() => {}),
    failing: () => Promise.reject(new Error(`Injected ${channel} failure`)),
  };
  return Object.entries(hooks).map(([name, hook]) => ({
    kind: `${channel === 'email' ? 'SMTP' : 'webhook'} ${name}`,
    maxDurationMs: MAX_CHANNEL_OUTAGE_MS,
    beginFault: () => stack.deliveryHooks.set(channel, hook),
    endFault: () => stack.deliveryHooks.delete(channel),
  }));
}

/** One list for each component. */
export function createFaultLists(
  stack: ProductionStack,
  { server, mysql }: { server: Service; mysql: Service },
  homes: ProductionHome[],
): Fault[][] {
  const homeFaultLists = homes.flatMap((home) =>
    [
      [createKillFault('hub killed', home.hub)],
      [createKillFault('broker killed', home.broker)],
      createLinkFaults(home),
    ].map((faults) => faults.map((fault) => ({ ...fault, home }))),
  );
  return [
    [createServerKillFault(server, mysql)],
    [createKillFault('MySQL killed', mysql)],
    ...homeFaultLists,
    ...CHANNELS.map((channel) => createChannelFaults(stack, channel)),
  ];
}
