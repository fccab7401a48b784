import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCanControl, useHomeSnapshot, type DeviceOfType } from '@/api/snapshot';
import { AppText, Badge, BadgeRow, CardList, SectionHeader } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { useAppNavigation } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';

const TERMINALS = [
  { name: 'openInput', direction: 'input', number: 1 },
  { name: 'closeInput', direction: 'input', number: 2 },
  { name: 'silenceInput', direction: 'input', number: 3 },
  { name: 'leakOutput', direction: 'output', number: 1 },
  { name: 'valveClosedOutput', direction: 'output', number: 2 },
] as const;

const BADGES = {
  online: { tone: 'success', icon: 'checkmark-circle' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
  on: { tone: 'primary', icon: 'ellipse' },
  off: { tone: 'neutral', icon: 'ellipse-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
} as const;

interface Props {
  ioModule: DeviceOfType<'ioModule'>;
}

function useModuleStatus({ online }: Props['ioModule']) {
  const isHubReachable = useCanControl();
  const isDeviceNetworkOnline = useHomeSnapshot(({ status }) => status.isDeviceNetworkOnline);
  if (!isHubReachable || !isDeviceNetworkOnline) return 'unknown';
  return online ? 'online' : 'offline';
}

export function ModuleCard({ ioModule }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatTimestamp } = useFormatters();
  const status = useModuleStatus(ioModule);
  const { id: deviceId, name, lastSeen } = ioModule;
  return (
    <CardList>
      <BadgeRow
        icon={getDeviceIcon('ioModule')}
        title={name}
        subtitle={
          lastSeen
            ? t('buildingLink.module.lastSeen', { time: formatTimestamp(lastSeen) })
            : t('buildingLink.module.neverSeen')
        }
        badge={{ ...BADGES[status], label: t(`common.${status}`) }}
        onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
      />
      {status === 'offline' && (
        <AppText variant="secondary" className="py-3">
          {t('buildingLink.module.offlineHint')}
        </AppText>
      )}
    </CardList>
  );
}

function getTerminalState(isOn: boolean | null) {
  if (isOn === null) return 'unknown';
  return isOn ? 'on' : 'off';
}

export function TerminalsSection({ ioModule, title }: Props & { title: string }) {
  const { t } = useTranslation();
  const isReporting = useModuleStatus(ioModule) === 'online';
  return (
    <>
      <SectionHeader title={title} />
      <CardList>
        {TERMINALS.map(({ name, direction, number }) => {
          const state = getTerminalState(isReporting ? ioModule.state[name] : null);
          return (
            <View key={name} accessible className="flex-row items-center gap-3 py-2.5">
              <View className="flex-1">
                <AppText variant="label">{t(`buildingLink.terminals.${name}`)}</AppText>
                <AppText variant="secondary">
                  {t(`buildingLink.terminals.${direction}`, { number })}
                </AppText>
              </View>
              <Badge {...BADGES[state]} label={t(`common.${state}`)} />
            </View>
          );
        })}
      </CardList>
    </>
  );
}
