import type { ShutoffStatus } from '../../contract/schema.js';

export type ValveShutoffStatus = Exclude<ShutoffStatus, 'noValve'>;

const STATUSES_BY_SEVERITY: ValveShutoffStatus[] = ['failed', 'overridden', 'closing', 'closed'];

/** The home's status is that of its worst valve. */
export function combineShutoffStatuses(valveStatuses: ValveShutoffStatus[]): ShutoffStatus {
  return STATUSES_BY_SEVERITY.find((status) => valveStatuses.includes(status)) ?? 'noValve';
}
