import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEnergyRules } from '@/api/resources/energy';
import type { EnergyRule } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { EmptyState, QueryView, Screen } from '@/components';
import { useAppNavigation, type ScreenProps } from '@/navigation/stack';

import { useLoadDevices } from '../loads';
import { RuleEditor } from './RuleEditor';

interface Props {
  rules: EnergyRule[];
  deviceId: string | undefined;
}

function LoadedEditor({ rules, deviceId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Saving and deleting refetch `rules`, which must not replace the form before it closes.
  const [initialRules] = useState(rules);
  const findRule = (id: string | undefined) => initialRules.find((rule) => rule.deviceId === id);
  const devices = useLoadDevices().filter(({ id }) => (deviceId ? id === deviceId : !findRule(id)));
  const initialDevice = devices.find(({ type }) => type === 'evCharger') ?? devices[0];

  if (initialDevice)
    return <RuleEditor rule={findRule(deviceId)} devices={devices} initialDevice={initialDevice} />;
  return (
    <Screen title={t('energy.editor.new')}>
      <EmptyState
        icon="car-sport"
        title={t('energy.editor.noLoads.title')}
        message={t('energy.editor.noLoads.message')}
        action={{ label: t('devices.tab.pair'), onPress: () => navigation.navigate('PairDevice') }}
      />
    </Screen>
  );
}

export function RuleEditorScreen({ route }: ScreenProps<'EnergyRuleEditor'>) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const query = useEnergyRules();
  if (query.data && isAdmin)
    return <LoadedEditor rules={query.data.items} deviceId={route.params?.deviceId} />;
  return (
    <Screen title={t('energy.editor.edit')}>
      <QueryView query={query}>
        {() => <EmptyState icon="key" tone="neutral" title={t('common.adminOnly')} />}
      </QueryView>
    </Screen>
  );
}
