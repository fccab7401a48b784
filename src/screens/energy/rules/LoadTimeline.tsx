import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components';
import { capitalizeText, joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

import { formatRun, formatRunTime, listRemainingRuns, type LoadPlan } from '../plannedRuns';
import { RunNowButton } from './RunNowButton';
import { listRunSegments } from './timelineCells';

interface Props {
  load: LoadPlan;
  hourStarts: number[];
  nowMs: number;
}

function HourCell({ load, startMs }: { load: LoadPlan; startMs: number }) {
  const isAfterDeadline = startMs >= Date.parse(load.deadlineAt);
  return (
    <View
      className={`flex-1 overflow-hidden rounded-[5px] bg-tint ${isAfterDeadline ? 'h-1' : 'h-[22px]'}`}
    >
      {listRunSegments(load, startMs).map(({ offset, length }) => (
        <View
          key={offset}
          className="absolute h-full bg-primary"
          style={{ left: `${offset * 100}%`, width: `${length * 100}%` }}
        />
      ))}
    </View>
  );
}

export function LoadTimeline({ load, hourStarts, nowMs }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const runs = listRemainingRuns(load, nowMs);
  const runTimes = runs.map((run) => formatRun(run, nowMs, formatters)).join(', ');
  const progress = joinDetails(
    runs.length > 0 && load.cost !== null && formatters.formatKroner(load.cost),
    load.hoursRun > 0 && t('energy.plan.hoursRun', { duration: formatRunTime(load.hoursRun) }),
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row items-center gap-3">
        <View accessible className="flex-1">
          <AppText variant="secondary">{joinDetails(load.device.name, progress)}</AppText>
          <AppText variant="secondary" weight="semibold" color="text">
            {capitalizeText(runTimes) ||
              t('energy.plan.noRuns', { time: formatters.formatTime(load.deadlineAt) })}
          </AppText>
        </View>
        <RunNowButton load={load} />
      </View>
      <View aria-hidden className="h-[22px] flex-row items-center gap-0.5">
        {hourStarts.map((startMs) => (
          <HourCell key={startMs} load={load} startMs={startMs} />
        ))}
      </View>
    </View>
  );
}
