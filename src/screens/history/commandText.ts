import type { DeviceType } from '@/api/schema';
import type { IconName } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { formatAmperes } from '@/devices/units';
import { i18n } from '@/i18n';
import { describeCommandFailure } from '@/i18n/describeError';
import type { Translations } from '@/i18n/en';
import { joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import type { DetailsOfCode, EventDescription, HistoryEvent } from './eventTypes';

type CommandRecord = DetailsOfCode<'command'>;

interface Wording {
  key: keyof Translations['history']['commands'];
  value?: string;
}

function chooseLevelWording(
  level: number,
  deviceType: DeviceType | null,
  formatters: Formatters,
): Wording {
  if (level === 0) return { key: 'turnOff' };
  const value =
    deviceType === 'ventilation'
      ? i18n.t('devices.state.fanLevel', { level })
      : formatters.formatPercent(level);
  return { key: 'setValue', value };
}

function chooseWording(
  { command, value }: CommandRecord,
  deviceType: DeviceType | null,
  formatters: Formatters,
): Wording {
  switch (command) {
    case 'openValve':
      return { key: typeof value === 'object' && value?.overrideLeak ? 'overrideLeak' : command };
    case 'setPowerState':
      if (value) return { key: 'turnOn' };
      return { key: deviceType === 'evCharger' ? 'pause' : 'turnOff' };
    case 'setLevel':
      return chooseLevelWording(Number(value), deviceType, formatters);
    case 'setSetpoint':
      return { key: 'setValue', value: formatters.formatTemperature(Number(value)) };
    case 'setChargeCurrent':
      return { key: 'setValue', value: formatAmperes(Number(value)) };
    case 'setAutoMode':
      return { key: value ? 'setAutomatic' : 'setManual' };
    default:
      return { key: command };
  }
}

function chooseIcon({ command, source }: CommandRecord, deviceType: DeviceType | null): IconName {
  if (source === 'bms') return 'business';
  if (command === 'unlockDoor') return 'lock-open';
  return deviceType ? getDeviceIcon(deviceType) : 'hardware-chip';
}

function describeSource(
  { source, automationName }: CommandRecord,
  actorName: string | null,
): string {
  if (source === 'app' && actorName) return i18n.t('history.byPerson', { name: actorName });
  return automationName ?? i18n.t(`history.sources.${source}`);
}

/** Only a confirmed command is worded as something that happened. */
export function describeCommand(
  record: CommandRecord,
  { deviceType, deviceName, actorName }: HistoryEvent,
  formatters: Formatters,
): EventDescription {
  const { status, reason } = record;
  const { key, value = '' } = chooseWording(record, deviceType, formatters);
  const icon = chooseIcon(record, deviceType);
  const source = describeSource(record, actorName);
  if (status === 'done') {
    const device = deviceName ?? i18n.t('history.unnamedDevice');
    return {
      icon,
      title: i18n.t(`history.commands.${key}.done`, { device, value }),
      origin: source,
    };
  }
  const badge = reason === 'superseded' ? reason : status;
  const isExplainedByBadge =
    reason === null || reason === 'superseded' || reason === 'notPermitted';
  return {
    icon,
    tone: badge === 'failed' ? 'danger' : 'neutral',
    title: i18n.t(`history.commands.${key}.attempted`, { value }),
    origin: source,
    badge,
    reason: joinDetails(
      record.source !== 'bms' && deviceName,
      !isExplainedByBadge && describeCommandFailure({ reason }),
    ),
  };
}
