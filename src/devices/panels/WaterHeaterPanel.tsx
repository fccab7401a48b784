import { useTranslation } from 'react-i18next';
import type { DeviceOfType } from '@/api/snapshot';
import { CardList } from '@/components';
import { CommandSwitchRow } from './CommandSwitchRow';

export function WaterHeaterPanel({ device }: { device: DeviceOfType<'waterHeater'> }) {
  const { t } = useTranslation();
  return (
    <CardList>
      <CommandSwitchRow
        deviceId={device.id}
        command="setPowerState"
        value={device.state.on}
        icon="power"
        title={t('devices.controls.heatWater')}
      />
    </CardList>
  );
}
