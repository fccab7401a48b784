import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePrices } from '@/api/resources/prices';
import type { PriceBasis } from '@/api/schema';
import { useHome } from '@/api/snapshot';
import { AppText, Card, ChipGroup, Icon, QueryView, Touchable } from '@/components';
import { ChartPlaceholder } from '@/components/charts';
import { useAppNavigation } from '@/navigation/stack';
import { useCurrentTime } from '@/utils/serverClock';
import { capitalizeText, joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

import { describePriceBasis } from '../priceBasis';
import { getFirstDay } from './periods';
import { PriceChart } from './PriceChart';

function TariffLink({ basis }: { basis: PriceBasis }) {
  const navigation = useAppNavigation();
  const { priceArea } = useHome();
  return (
    <Touchable
      onPress={() => navigation.navigate('Tariff')}
      className="-mb-3.5 min-h-11 flex-row items-center gap-2 border-t border-border py-2"
    >
      <AppText variant="caption" className="flex-1">
        {joinDetails(describePriceBasis(basis), basis.model !== 'fixed' && priceArea)}
      </AppText>
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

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
      <QueryView query={query} skeletonHeights={[255]} isCompact>
        {({ day, items, status, basis }) => (
          <>
            {status === 'available' ? (
              <PriceChart key={day} hours={items} now={now} />
            ) : (
              <ChartPlaceholder
                icon={status === 'missing' ? 'cloud-offline' : 'time'}
                title={t(`energy.prices.${status}.title`)}
                message={t(`energy.prices.${status}.message`)}
              />
            )}
            <TariffLink basis={basis} />
          </>
        )}
      </QueryView>
    </Card>
  );
}
