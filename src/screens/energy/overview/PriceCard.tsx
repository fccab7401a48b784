import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePrices } from '@/api/resources/prices';
import { AppText, Card, ChipGroup, QueryView } from '@/components';
import { ChartPlaceholder } from '@/components/charts';
import { useCurrentTime } from '@/utils/serverClock';
import { capitalizeText } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

import { getFirstDay } from './periods';
import { PriceChart } from './PriceChart';

export function PriceCard() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentTime();
  const [offset, setOffset] = useState(0);
  const query = usePrices(
    formatters.formatIsoDay(getFirstDay({ unit: 'day', offset }, now, formatters)),
  );
  const dayOptions = [
    { value: 0, label: capitalizeText(t('common.time.today')) },
    { value: 1, label: capitalizeText(t('common.time.tomorrow')) },
  ];

  return (
    <Card>
      <View className="-my-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppText variant="label" role="heading">
          {t('energy.prices.title')}
        </AppText>
        <ChipGroup
          label={t('energy.prices.title')}
          options={dayOptions}
          value={offset}
          onChange={setOffset}
        />
      </View>
      <QueryView query={query} skeletonHeights={[152]} isCompact>
        {({ day, items, status, basis }) =>
          status === 'available' ? (
            <PriceChart key={day} hours={items} basis={basis} now={now} />
          ) : (
            <ChartPlaceholder
              icon={status === 'missing' ? 'cloud-offline' : 'time'}
              title={t(`energy.prices.${status}.title`)}
              message={t(`energy.prices.${status}.message`)}
            />
          )
        }
      </QueryView>
    </Card>
  );
}
