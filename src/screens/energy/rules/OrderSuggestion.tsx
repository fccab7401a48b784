import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { useReorderEnergyRules } from '@/api/resources/energy';
import type { EnergyPlan } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { Notice, showErrorToast, showToast } from '@/components';
import { useFormatters } from '@/utils/useFormatters';

import { useItemsWithDevice } from '../loads';

export function OrderSuggestion({ plan }: { plan: EnergyPlan }) {
  const { t } = useTranslation();
  const { formatKroner } = useFormatters();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const reorderRules = useReorderEnergyRules();
  const loads = useItemsWithDevice(plan.loads);
  if (!plan.suggestedOrder) return null;

  const { ruleIds, saving } = plan.suggestedOrder;
  const names = ruleIds.flatMap(
    (id) => loads.find(({ ruleId }) => ruleId === id)?.device.name ?? [],
  );
  const applyAction = {
    label: t('energy.order.apply'),
    isPending: reorderRules.isPending,
    isDisabled: !isOnline,
    onPress: () =>
      reorderRules
        .mutateAsync({ ruleIds })
        .then(() => showToast(t('energy.order.applied')), showErrorToast),
  };
  return (
    <Notice
      tone="success"
      icon="swap-vertical"
      title={t('energy.order.suggestion', { amount: formatKroner(saving) })}
      message={names.join(t('energy.order.separator'))}
      action={isAdmin ? applyAction : undefined}
    />
  );
}
