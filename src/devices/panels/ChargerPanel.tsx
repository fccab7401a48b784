import { useTranslation } from 'react-i18next';
import type { DeviceOfType } from '@/api/snapshot';
import { CardList } from '@/components';
import { ChargeCurrentSlider } from '../controls/sliders';
import { getChargeCurrentRange } from '../ranges';
import { CommandSwitchRow } from './CommandSwitchRow';
import { useValueCommand } from './useValueCommand';

export function ChargerPanel({ device }: { device: DeviceOfType<'evCharger'> }) {
  const { t } = useTranslation();
  const currentCommand = useValueCommand(device.id, 'setChargeCurrent');
  const { on, pluggedIn, currentA } = device.state;
  return (
    <CardList>
      <CommandSwitchRow
        deviceId={device.id}
        command="setPowerState"
        value={on}
        icon="power"
        title={t('devices.controls.allowCharging')}
        subtitle={pluggedIn ? t('devices.state.pluggedIn') : undefined}
      />
      <ChargeCurrentSlider
        value={currentA}
        range={getChargeCurrentRange(device)}
        {...currentCommand}
      />
    </CardList>
  );
}
