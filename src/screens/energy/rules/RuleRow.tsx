import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connection';
import { useUpdateEnergyRule } from '@/api/resources/energy';
import type { EnergyRule } from '@/api/schema';
import { useIsAdmin } from '@/api/snapshot';
import { showErrorToast, SwitchRow } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';

import type { LoadDevice } from '../loads';

export type LoadRule = EnergyRule & { device: LoadDevice };

export function RuleRow({ rule }: { rule: LoadRule }) {
  const { t } = useTranslation();
  const { formatKw } = useFormatters();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const isOnline = useIsOnline();
  const updateRule = useUpdateEnergyRule();
  const { id: ruleId, device, deviceId, hoursNeeded, deadline, loadKw } = rule;
  return (
    <SwitchRow
      icon={getDeviceIcon(device.type)}
      title={device.name}
      subtitle={joinDetails(
        t('energy.rules.schedule', { hoursNeeded, deadline }),
        formatKw(loadKw),
      )}
      value={rule.enabled}
      isPending={updateRule.isPending}
      isDisabled={!isAdmin || !isOnline}
      onChange={(enabled) => updateRule.mutate({ ruleId, enabled }, { onError: showErrorToast })}
      onPress={isAdmin ? () => navigation.navigate('EnergyRuleEditor', { deviceId }) : undefined}
    />
  );
}
