import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { useIsAdmin } from '@/api/snapshot';
import { CardList, EmptyState, SectionHeader } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

import { RuleRow, type LoadRule } from './RuleRow';

export function RuleList({ rules }: { rules: LoadRule[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const addAction = useIsAdmin()
    ? {
        label: t('energy.rules.add'),
        isDisabled: !isOnline,
        onPress: () => navigation.navigate('EnergyRuleEditor'),
      }
    : undefined;

  if (rules.length === 0) {
    return (
      <EmptyState
        icon="time"
        title={t('energy.rules.empty.title')}
        message={t('energy.rules.empty.message')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <SectionHeader title={t('energy.rules.section')} action={addAction} />
      <CardList>
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </CardList>
    </>
  );
}
