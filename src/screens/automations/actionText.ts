import type { DeviceCommand } from '@/api/schema';
import { formatAmperes } from '@/devices/units';
import { i18n } from '@/i18n';
import type { Translations } from '@/i18n/en';
import type { Formatters } from '@/utils/useFormatters';
import type { InventoryDevice } from './homeInventory';
import { createPhrase } from './phrases';

interface Wording {
  key: keyof Translations['automations']['actions'];
  value?: string;
}

function chooseLevelWording(
  level: number,
  device: InventoryDevice | undefined,
  formatters: Formatters,
): Wording {
  if (level === 0) return { key: 'turnOff' };
  if (device?.type !== 'ventilation') return { key: 'dim', value: formatters.formatPercent(level) };
  return device.capabilities.hasLevels
    ? { key: 'setFanLevel', value: String(level) }
    : { key: 'turnOn' };
}

function chooseWording(
  { command, value }: DeviceCommand,
  device: InventoryDevice | undefined,
  formatters: Formatters,
): Wording {
  switch (command) {
    case 'setPowerState':
      if (device?.type === 'evCharger') return { key: value ? 'startCharging' : 'pauseCharging' };
      return { key: value ? 'turnOn' : 'turnOff' };
    case 'setLevel':
      return chooseLevelWording(value, device, formatters);
    case 'setSetpoint':
      return { key: 'setValue', value: formatters.formatTemperature(value) };
    case 'setChargeCurrent':
      return { key: 'setValue', value: formatAmperes(value) };
    case 'setAutoMode':
      return { key: value ? 'setAutomatic' : 'setManual' };
    case 'closeValve':
    case 'lockDoor':
      return { key: command };
    case 'openValve':
    case 'unlockDoor':
      throw new Error(`command must be permitted in automations, received ${command}`);
  }
}

/** `device` is undefined when it has been removed. */
export function describeAction(
  command: DeviceCommand,
  device: InventoryDevice | undefined,
  formatters: Formatters,
) {
  const { key, value = '' } = chooseWording(command, device, formatters);
  return {
    title: i18n.t(`automations.actions.${key}.title`, { value }),
    phrase: createPhrase(device?.name ?? i18n.t('automations.removedDevice'), (subject) =>
      i18n.t(`automations.actions.${key}.phrase`, { subject, value }),
    ),
  };
}
