import { useTranslation } from 'react-i18next';

import { useEnergyPlan } from '@/api/resources/energy';
import { Notice } from '@/components';

import { formatNameList } from '@/utils/nameList';
import { useItemsWithDevice } from './loads';

export function MissingPricesNotice() {
  const { t } = useTranslation();
  const names = useItemsWithDevice(useEnergyPlan().data?.loads ?? [])
    .filter(({ status }) => status === 'pricesMissing')
    .map(({ device }) => device.name);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t('energy.missingPrices.title')}
      message={t('energy.missingPrices.message', {
        count: names.length,
        names: formatNameList(names),
      })}
    />
  );
}
