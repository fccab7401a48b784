import { useTranslation } from 'react-i18next';
import { useHomeSnapshot, type DeviceOfType } from '@/api/snapshot';
import { CardRow } from '@/components';
import { MovingValveIcon } from '@/devices/valve/MovingValveIcon';
import { ValveButton } from '@/devices/valve/ValveButton';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { isDeviceNetworkReachable } from './safetyStatus';
import { describeValve } from './valveSummary';

interface Props {
  valve: DeviceOfType<'valve'>;
  showsName: boolean;
}

export function ValveRow({ valve, showsName }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const homeState = useHomeSnapshot((snapshot) => ({
    status: snapshot.status,
    shutoffStatus: snapshot.openAlarms.find(({ shutoff }) => shutoff)?.shutoff?.status,
    isDeviceNetworkReachable: isDeviceNetworkReachable(snapshot),
  }));
  const { position, detail, tone } = describeValve(valve, { ...homeState, formatters });
  const title = t(`safety.valve.${position}`);
  useAnnouncement(title);
  return (
    <CardRow
      icon={position === 'closed' ? 'water-outline' : 'water'}
      tone={tone}
      leading={position === 'moving' ? <MovingValveIcon /> : undefined}
      title={title}
      subtitle={joinDetails(showsName && valve.name, detail)}
      control={<ValveButton valve={valve} />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: valve.id })}
    />
  );
}
