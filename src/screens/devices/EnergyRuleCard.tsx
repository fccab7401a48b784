import { useTranslation } from 'react-i18next';
import { useEnergyRules } from '@/api/resources/energy';
import type { EnergyRule } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { CardList, CardRow, QueryView } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

function RuleLink({ deviceId, rule }: { deviceId: string; rule: EnergyRule | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  if (!rule && !isAdmin) return null;

  const texts = rule
    ? {
        title: t(`devices.energyRule.${rule.enabled ? 'active' : 'disabled'}`),
        subtitle: t('devices.energyRule.schedule', rule),
      }
    : { title: t('devices.energyRule.add'), subtitle: t('devices.energyRule.addHint') };

  function openRule() {
    if (isAdmin) navigation.navigate('EnergyRuleEditor', { deviceId });
    else navigation.navigate('EnergyRules');
  }

  return (
    <CardList>
      <CardRow icon="flash" {...texts} onPress={openRule} />
    </CardList>
  );
}

export function EnergyRuleCard({ deviceId }: { deviceId: string }) {
  return (
    <QueryView query={useEnergyRules()} skeletonHeights={[74]} isCompact>
      {({ items }) => (
        <RuleLink deviceId={deviceId} rule={items.find((rule) => rule.deviceId === deviceId)} />
      )}
    </QueryView>
  );
}
