import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, QueryView, SegmentedControl } from '@/components';
import { ChartPlaceholder } from '@/components/charts';
import { useFormatters } from '@/utils/useFormatters';

import { ConsumptionChart } from './ConsumptionChart';
import { BucketHeader, PeriodHeader, PeriodTitle } from './consumptionHeaders';
import { hasReadings, usePeriodConsumption } from './metering';
import { formatBucket, PERIOD_UNITS, TODAY, type Period } from './periods';

export function ConsumptionCard() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [period, setPeriod] = useState(TODAY);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const query = usePeriodConsumption(period);
  const selectedBucket = selectedIndex === null ? undefined : query.data?.buckets[selectedIndex];

  function showPeriod(nextPeriod: Period) {
    setSelectedIndex(null);
    setPeriod(nextPeriod);
  }

  function showDay(dayStart: string) {
    showPeriod({ unit: 'day', offset: formatters.getDayOffset(dayStart) });
  }

  return (
    <Card>
      {selectedBucket ? (
        <BucketHeader
          title={formatBucket(selectedBucket, period.unit, formatters)}
          hasHours={period.unit !== 'day' && selectedBucket.kWh !== null}
          onShowHours={() => showDay(selectedBucket.start)}
          onClose={() => setSelectedIndex(null)}
        />
      ) : (
        <PeriodHeader
          period={period}
          hasPrevious={query.data?.hasEarlierReadings ?? false}
          onChange={showPeriod}
        >
          <SegmentedControl
            label={t('energy.consumption.period')}
            options={PERIOD_UNITS.map((value) => ({
              value,
              label: t(`energy.consumption.${value}.label`),
            }))}
            value={period.unit}
            onChange={(unit) => showPeriod({ unit, offset: 0 })}
          />
        </PeriodHeader>
      )}
      <PeriodTitle period={period} />
      <QueryView query={query} skeletonHeights={[168]} isCompact>
        {(consumption) =>
          hasReadings(consumption) ? (
            <ConsumptionChart
              consumption={consumption}
              unit={period.unit}
              selectedIndex={selectedIndex}
              onSelect={setSelectedIndex}
            />
          ) : (
            <ChartPlaceholder
              icon="bar-chart"
              title={t('energy.consumption.empty.title')}
              message={t(`energy.consumption.empty.${period.offset === 0 ? 'current' : 'past'}`)}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
