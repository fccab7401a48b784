import { useTranslation } from 'react-i18next';
import type { DeviceOfType } from '@/api/snapshot';
import { CardList } from '@/components';
import { BrightnessSlider } from '../controls/sliders';
import { CommandSwitchRow } from './CommandSwitchRow';
import { useValueCommand } from './useValueCommand';

export function LightPanel({ device }: { device: DeviceOfType<'light'> }) {
  const { t } = useTranslation();
  const levelCommand = useValueCommand(device.id, 'setLevel');
  const { on, level } = device.state;
  return (
    <CardList>
      <CommandSwitchRow
        deviceId={device.id}
        command="setPowerState"
        value={on}
        icon="power"
        title={t('devices.types.light')}
      />
      {device.capabilities.hasLevels && (
        <BrightnessSlider value={on === false ? 0 : level} {...levelCommand} />
      )}
    </CardList>
  );
}
