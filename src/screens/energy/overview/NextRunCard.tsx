import { millisecondsInHour } from 'date-fns/constants';
import type { ComponentProps } from 'react';

import type { EnergyPlan } from '@/api/schema';
import { CardList, CardRow, useIsNarrowScreen } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { i18n } from '@/i18n';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { truncateName, useItemsWithDevice } from '../loads';
import { formatRun, formatRunTime, listRemainingRuns, type LoadPlan } from '../plannedRuns';
import { CardNote } from '../CardNote';
import { usePlanWarnings } from '../planNotes';
import { usePlanTime } from '../usePlanTime';

function describeNextRun(
  loads: LoadPlan[],
  nowMs: number,
  formatters: Formatters,
  titleSeparator: string,
): ComponentProps<typeof CardRow> {
  const [next] = loads
    .flatMap((load) => listRemainingRuns(load, nowMs).map((run) => ({ load, run })))
    .sort((first, second) => first.run.startMs - second.run.startMs);
  if (!next) {
    const state = loads.length > 0 ? 'none' : 'noRules';
    return {
      icon: 'time',
      title: i18n.t(`energy.nextRun.${state}.title`),
      subtitle: i18n.t(`energy.nextRun.${state}.hint`),
    };
  }

  const { device, deadlineAt, status } = next.load;
  const remainingMs = listRemainingRuns(next.load, nowMs).reduce(
    (sum, run) => sum + run.endMs - run.startMs,
    0,
  );
  return {
    icon: getDeviceIcon(device.type),
    title: [truncateName(device.name), formatRun(next.run, nowMs, formatters)].join(titleSeparator),
    subtitle: joinDetails(
      i18n.t('energy.nextRun.readyBy', {
        duration: formatRunTime(remainingMs / millisecondsInHour),
        time: formatters.formatTime(deadlineAt),
      }),
      status === 'provisional' && i18n.t('energy.nextRun.provisional'),
    ),
  };
}

export function NextRunCard({ plan }: { plan: EnergyPlan }) {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const nowMs = usePlanTime();
  const loads = useItemsWithDevice(plan.loads);
  // On a narrow screen the time range would otherwise wrap at its dash.
  const titleSeparator = useIsNarrowScreen() ? '\n' : ' ';
  const [warning] = usePlanWarnings(loads, nowMs);
  return (
    <CardList>
      <CardRow
        {...describeNextRun(loads, nowMs, formatters, titleSeparator)}
        onPress={() => navigation.navigate('EnergyRules')}
      />
      {!!warning && <CardNote text={warning} isWarning className="py-2.5" />}
    </CardList>
  );
}
