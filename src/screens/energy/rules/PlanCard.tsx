import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePowerLimit } from '@/api/resources/energy';
import type { EnergyPlan } from '@/api/schema';
import { AppText, Badge, Card } from '@/components';
import { TimeAxis } from '@/components/charts';
import { useFormatters, type Formatters } from '@/utils/useFormatters';

import { CardNote } from '../CardNote';
import { useItemsWithDevice } from '../loads';
import { listRemainingRuns, type Run } from '../plannedRuns';
import { describeDisplacement, usePlanWarnings } from '../planNotes';
import { usePlanTime } from '../usePlanTime';
import { LoadTimeline } from './LoadTimeline';
import { createTimelineTicks, listTimelineHours } from './timelineCells';

const NIGHT_HOURS = { start: 19, end: 7 };
/** A smaller saving rounds to 0 kr. */
const MIN_DISPLAYED_SAVING = 0.5;

function startsAtNight({ startMs }: Run, { getZonedDate }: Formatters): boolean {
  const hour = getZonedDate(startMs).getHours();
  return hour >= NIGHT_HOURS.start || hour < NIGHT_HOURS.end;
}

export function PlanCard({ plan }: { plan: EnergyPlan }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const nowMs = usePlanTime();
  const loads = useItemsWithDevice(plan.loads);
  const maxKw = usePowerLimit().data?.maxKw;
  const warnings = usePlanWarnings(loads, nowMs);
  if (loads.length === 0) return null;

  const { saving, updatesAt } = plan;
  const hourStarts = listTimelineHours(loads, nowMs);
  const runs = loads.flatMap((load) => listRemainingRuns(load, nowMs));
  const isTonight = runs.length > 0 && runs.every((run) => startsAtNight(run, formatters));
  const limit = maxKw ? formatters.formatKw(maxKw) : t('energy.plan.limit');
  const displacements = loads.flatMap((load) => describeDisplacement(load, loads, limit) ?? []);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="label" role="heading">
          {t(isTonight ? 'energy.plan.tonight' : 'energy.plan.title')}
        </AppText>
        {saving !== null && saving >= MIN_DISPLAYED_SAVING && (
          <Badge
            tone="success"
            label={t('energy.plan.saving', { amount: formatters.formatKroner(saving, 0) })}
          />
        )}
      </View>
      {loads.map((load) => (
        <LoadTimeline key={load.ruleId} load={load} hourStarts={hourStarts} nowMs={nowMs} />
      ))}
      <View className="-mb-1 -mt-2">
        <TimeAxis ticks={createTimelineTicks(hourStarts, formatters)} />
      </View>
      {warnings.map((text, index) => (
        <CardNote key={index} text={text} isWarning />
      ))}
      {displacements.map((text, index) => (
        <CardNote key={index} text={text} />
      ))}
      {!!updatesAt && (
        <CardNote text={t('energy.plan.provisional', { time: formatters.formatTime(updatesAt) })} />
      )}
    </Card>
  );
}
