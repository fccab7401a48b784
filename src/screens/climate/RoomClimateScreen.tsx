import { useTranslation } from 'react-i18next';

import { useClimateSamples } from '@/api/resources/climate';
import type { ClimateSample } from '@/api/schema';
import { useCanControl, useHomeSnapshot } from '@/api/snapshot';
import { AppText, EmptyState, QueryView, Screen, SectionHeader } from '@/components';
import { createClockTicks } from '@/components/charts';
import { HubNotice } from '@/devices/HubNotice';
import type { ScreenProps } from '@/navigation/stack';
import { useCurrentTime } from '@/utils/serverClock';
import { useFormatters } from '@/utils/useFormatters';

import { createSeries, listSampleTimes } from './climateSeries';
import { MetricCard } from './MetricCard';
import { METRICS } from './metrics';
import { listRoomClimates } from './roomClimate';
import { RoomClimateCard } from './RoomClimateCard';

function CurrentClimate({ roomId }: { roomId: string }) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const climate = useHomeSnapshot((snapshot) =>
    listRoomClimates(snapshot).find(({ id }) => id === roomId),
  );
  if (!climate) return null;
  const isCurrent = canControl && climate.condition !== 'offline';
  return (
    <RoomClimateCard
      title={t(isCurrent ? 'climate.room.current' : 'climate.room.lastKnown')}
      climate={climate}
    >
      {canControl && (
        <AppText variant="secondary">{t(`climate.conditions.${climate.condition}.advice`)}</AppText>
      )}
    </RoomClimateCard>
  );
}

function MetricCharts({ samples }: { samples: ClimateSample[] }) {
  const { t } = useTranslation();
  const times = listSampleTimes(useCurrentTime());
  const ticks = createClockTicks(times, useFormatters());
  const charts = METRICS.map((metric) => ({
    metric,
    values: createSeries(samples, metric, times),
  })).filter(({ values }) => values.some((value) => value !== null));
  if (charts.length === 0) {
    return (
      <EmptyState
        icon="analytics"
        title={t('climate.room.empty.title')}
        message={t('climate.room.empty.message')}
      />
    );
  }
  return charts.map((chart) => (
    <MetricCard key={chart.metric} {...chart} times={times} ticks={ticks} />
  ));
}

export function RoomClimateScreen({ route }: ScreenProps<'RoomClimate'>) {
  const { t } = useTranslation();
  const { roomId } = route.params;
  const roomName = useHomeSnapshot(({ rooms }) => rooms.find(({ id }) => id === roomId)?.name);
  const query = useClimateSamples(roomId);

  if (roomName === undefined) {
    return (
      <Screen title={t('dashboard.tabs.climate')}>
        <EmptyState icon="leaf" tone="neutral" title={t('errors.field.unknownRoom')} />
      </Screen>
    );
  }
  return (
    <Screen title={roomName} isRefreshable>
      <HubNotice />
      <CurrentClimate roomId={roomId} />
      <SectionHeader title={t('climate.room.history')} />
      <QueryView query={query} skeletonHeights={[220, 220]}>
        {({ items }) => <MetricCharts samples={items} />}
      </QueryView>
    </Screen>
  );
}
