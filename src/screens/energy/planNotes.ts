import { useLivePower } from '@/api/resources/energy';
import { useCanControl } from '@/api/snapshot';
import { i18n } from '@/i18n';
import { formatNameList } from '@/utils/nameList';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { formatRunTime, listRemainingRuns, type LoadPlan } from './plannedRuns';

/** The run time that `load` has lost or will lose, and what keeps it from running. */
function listLoadWarnings(load: LoadPlan, nowMs: number, { formatTime }: Formatters): string[] {
  const { shortfallHours, missedHours = 0, deadlineAt } = load;
  const { name, online, isUnplugged } = load.device;
  const hasRuns = listRemainingRuns(load, nowMs).length > 0;
  return [
    shortfallHours > 0 &&
      i18n.t('energy.plan.shortfall', {
        name,
        duration: formatRunTime(shortfallHours),
        time: formatTime(deadlineAt),
      }),
    hasRuns && !online && i18n.t('energy.plan.deviceOffline', { name }),
    hasRuns && online && isUnplugged && i18n.t('energy.plan.unplugged', { name }),
    missedHours > 0 && i18n.t('energy.plan.missed', { name, duration: formatRunTime(missedHours) }),
  ].filter((warning) => warning !== false);
}

export function usePlanWarnings(loads: LoadPlan[], nowMs: number): string[] {
  const formatters = useFormatters();
  const power = useLivePower().data?.power;
  const limitedLoads = useCanControl() && power ? power.limitedLoads : [];
  return loads.flatMap((load) => [
    ...limitedLoads
      .filter(({ deviceId }) => deviceId === load.deviceId)
      .map(({ action }) => i18n.t(`energy.plan.limited.${action}`, { name: load.device.name })),
    ...listLoadWarnings(load, nowMs, formatters),
  ]);
}

/** Why `load` does not have the cheapest hours, if other loads have them. */
export function describeDisplacement(
  { device, displacedByRuleIds }: LoadPlan,
  loads: LoadPlan[],
  limit: string,
): string | null {
  const names = loads
    .filter(({ ruleId }) => displacedByRuleIds.includes(ruleId))
    .map((load) => load.device.name);
  if (names.length === 0) return null;
  return i18n.t('energy.plan.displaced', {
    name: device.name,
    limit,
    names: formatNameList(names),
    count: names.length,
  });
}
