import { useTranslation } from 'react-i18next';
import type { DeviceCommand } from '@/api/schema';
import { CardList, Notice, SegmentedControl } from '@/components';
import { FanLevelControl } from '@/devices/controls/FanLevelControl';
import { SetpointDial } from '@/devices/controls/SetpointDial';
import { BrightnessSlider, ChargeCurrentSlider } from '@/devices/controls/sliders';
import { listAutomationCommands } from '@/devices/deviceTypes';
import { getChargeCurrentRange, getSetpointRange } from '@/devices/ranges';
import type { InventoryDevice } from './homeInventory';

interface Props {
  device: InventoryDevice;
  value: DeviceCommand;
  onChange: (command: DeviceCommand) => void;
}

/** Commands that differ only in a numeric value have the same mode. */
function getCommandMode({ command, value }: DeviceCommand, { type }: InventoryDevice) {
  if (command === 'setAutoMode') return 'automatic';
  if (command === 'setChargeCurrent') return 'current';
  if (command === 'setLevel') return type === 'light' ? 'dim' : 'manual';
  if (type === 'evCharger') return value ? 'charge' : 'pause';
  return value ? 'on' : 'off';
}

function ValueControl({ device, value: { command, value }, onChange }: Props) {
  const { t } = useTranslation();
  if (command === 'closeValve' || command === 'lockDoor') {
    return <Notice message={t(`automations.fixedCommands.${command}`)} />;
  }
  if (command !== 'setLevel' && command !== 'setSetpoint' && command !== 'setChargeCurrent') {
    return null;
  }

  const controlProps = {
    value,
    onChange: (newValue: number) => onChange({ command, value: newValue }),
  };
  if (command === 'setSetpoint') {
    return <SetpointDial range={getSetpointRange(device)} {...controlProps} />;
  }
  if (device.type === 'ventilation') {
    return <FanLevelControl hasLevels={device.capabilities.hasLevels} {...controlProps} />;
  }
  return (
    <CardList>
      {command === 'setLevel' ? (
        <BrightnessSlider {...controlProps} />
      ) : (
        <ChargeCurrentSlider range={getChargeCurrentRange(device)} {...controlProps} />
      )}
    </CardList>
  );
}

export function CommandEditor({ device, value, onChange }: Props) {
  const { t } = useTranslation();
  const selectedMode = getCommandMode(value, device);
  const options = listAutomationCommands(device).map((command) => {
    const mode = getCommandMode(command, device);
    return { value: mode, label: t(`automations.modes.${mode}`), command };
  });

  function selectMode(mode: string) {
    const option = options.find((candidate) => candidate.value === mode);
    if (option && mode !== selectedMode) onChange(option.command);
  }

  return (
    <>
      {options.length > 1 && (
        <SegmentedControl
          label={t('automations.fields.action')}
          options={options}
          value={selectedMode}
          onChange={selectMode}
        />
      )}
      <ValueControl device={device} value={value} onChange={onChange} />
    </>
  );
}
