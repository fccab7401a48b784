import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsAdmin } from '@/api/snapshot';
import { CardList, CardRow } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

import { useHasMeter } from '../overview/metering';
import { PowerLimitSheet } from '../PowerLimitSheet';
import { PrioritySheet } from './PrioritySheet';
import type { LoadRule } from './RuleRow';

interface Props {
  maxKw: number | null;
  /** In priority order. */
  rules: LoadRule[];
}

export function LimitSettings({ maxKw, rules }: Props) {
  const { t } = useTranslation();
  const { formatKw } = useFormatters();
  const isAdmin = useIsAdmin();
  const scope = useHasMeter() ? 'wholeHome' : 'plannedLoads';
  const [openSheet, setOpenSheet] = useState<'limit' | 'priority' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const lowestRule = rules.filter(({ enabled }) => enabled).at(-1);

  return (
    <>
      <CardList>
        <CardRow
          icon="speedometer"
          title={
            maxKw === null
              ? t('energy.limit.none')
              : t('energy.limit.atMost', { limit: formatKw(maxKw) })
          }
          subtitle={t(`energy.limit.scope.${maxKw === null ? 'none' : scope}`)}
          onPress={isAdmin ? () => setOpenSheet('limit') : undefined}
        />
        {rules.length > 1 && (
          <CardRow
            icon="swap-vertical"
            title={t('energy.order.title')}
            subtitle={lowestRule && t('energy.order.lowest', { name: lowestRule.device.name })}
            onPress={isAdmin ? () => setOpenSheet('priority') : undefined}
          />
        )}
      </CardList>
      {openSheet === 'limit' && <PowerLimitSheet maxKw={maxKw} onClose={closeSheet} />}
      {openSheet === 'priority' && <PrioritySheet rules={rules} onClose={closeSheet} />}
    </>
  );
}
