import { useTranslation } from 'react-i18next';
import { useCanControl } from '@/api/snapshot';
import { useDeviceCommand } from '@/api/useDeviceCommand';
import { SwitchRow, type IconName } from '@/components';

interface Props {
  deviceId: string;
  command: 'setPowerState' | 'setAutoMode';
  value: boolean | null;
  icon: IconName;
  title: string;
  subtitle?: string;
}

export function CommandSwitchRow({ deviceId, command, value, subtitle, ...rowProps }: Props) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { sendCommand, isPending } = useDeviceCommand();
  return (
    <SwitchRow
      {...rowProps}
      subtitle={value === null ? t('common.unknown') : subtitle}
      value={value === true}
      isPending={isPending}
      isDisabled={!canControl}
      onChange={(isOn) => sendCommand({ deviceId, command, value: isOn })}
    />
  );
}
