import { useTranslation } from 'react-i18next';

import type { PriceBasis } from '@/api/schema';
import { CardList, CardRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

import { describePriceBasis } from './priceBasis';

export function TariffCard({ basis }: { basis: PriceBasis | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CardList>
      <CardRow
        icon="pricetag"
        title={t('energy.tariff.title')}
        subtitle={basis && describePriceBasis(basis)}
        onPress={() => navigation.navigate('Tariff')}
      />
    </CardList>
  );
}
