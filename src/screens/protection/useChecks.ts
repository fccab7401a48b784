import { useEffect } from 'react';
import { useProtectionChecks } from '@/api/resources/protection';
import type { HomeSnapshot } from '@/api/schema';
import { useHomeSnapshot } from '@/api/snapshot';
import { useNotificationPermission } from '@/services/useNotificationPermission';
import { listDeviceProblems } from '../devices/deviceProblems';
import { isStateUnknown } from '../safety/safetyStatus';
import type { Check } from './checks';

/** Changes with each live state that the server's checks depend on. */
function computeHealthFingerprint({ hub, status, devices }: HomeSnapshot): string {
  const deviceHealth = devices.map((device) => [
    isStateUnknown(device),
    listDeviceProblems(device).map(({ code }) => code),
  ]);
  return JSON.stringify([hub?.online, status.isDeviceNetworkOnline, deviceHealth]);
}

/** The notification check is included even while `query` has no data. */
export function useChecks() {
  const query = useProtectionChecks();
  const permission = useNotificationPermission();
  const healthFingerprint = useHomeSnapshot(computeHealthFingerprint);
  const { refetch } = query;

  // State reports and presence events do not invalidate the checks.
  useEffect(() => void refetch(), [healthFingerprint, refetch]);

  const phoneChecks: Check[] =
    permission === 'undetermined'
      ? []
      : [{ code: 'notificationsAllowed', isPassed: permission === 'granted', deviceIds: [] }];
  const checks = [...phoneChecks, ...(query.data?.items ?? [])];
  return {
    query,
    gaps: checks.filter(({ isPassed }) => !isPassed),
    passedChecks: checks.filter(({ isPassed }) => isPassed),
  };
}
