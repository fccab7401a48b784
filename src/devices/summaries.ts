/** The one-line state of each device type. A null value is always summarised as unknown. */
import type { DeviceType } from '@/api/schema';
import type { DeviceOfType } from '@/api/snapshot';
import type { IconName } from '@/components';
import { i18n } from '@/i18n';
import type { Tone } from '@/theme/colors';
import { joinDetails } from '@/utils/text';
import type { Formatters } from '@/utils/useFormatters';
import { formatAmperes, formatPower } from './units';

export interface DeviceSummary {
  text: string;
  tone?: Tone;
  /** Drawn as a filled icon tile. */
  isActive?: boolean;
  /** Replaces the icon of the device type. */
  icon?: IconName;
}

type State<Type extends DeviceType> = DeviceOfType<Type>['state'];

function summarizeUnknown(): DeviceSummary {
  return { text: i18n.t('common.unknown'), tone: 'neutral' };
}

function summarizeSwitch(isOn: boolean | null, detail: string | false): DeviceSummary {
  if (isOn === null) return summarizeUnknown();
  if (!isOn) return { text: i18n.t('common.off') };
  return { text: joinDetails(i18n.t('common.on'), detail), isActive: true };
}

export function summarizeValve({ position }: State<'valve'>): DeviceSummary {
  if (position === null) return summarizeUnknown();
  return { text: i18n.t(`devices.state.${position}`), isActive: position === 'open' };
}

export function summarizeLeakSensor({ wet }: State<'leakSensor'>): DeviceSummary {
  if (wet) return { text: i18n.t('devices.state.wet'), tone: 'danger', isActive: true };
  return wet === null ? summarizeUnknown() : { text: i18n.t('devices.state.dry') };
}

export function summarizeSmokeDetector({ smoke, test, sounding }: State<'smoke'>): DeviceSummary {
  if (smoke && !test) {
    return { text: i18n.t('devices.state.smoke'), tone: 'danger', isActive: true };
  }
  if (smoke) return { text: i18n.t('devices.state.testSmoke'), tone: 'warning', isActive: true };
  if (sounding) return { text: i18n.t('devices.state.sounding'), tone: 'warning', isActive: true };
  if (test) return { text: i18n.t('devices.state.testing') };
  return smoke === null ? summarizeUnknown() : { text: i18n.t('devices.state.noSmoke') };
}

export function summarizeLock({ locked, jammed }: State<'lock'>): DeviceSummary {
  if (jammed) return { text: i18n.t('devices.state.jammed'), tone: 'danger', icon: 'lock-open' };
  if (locked === null) return summarizeUnknown();
  if (locked) return { text: i18n.t('devices.state.locked') };
  return { text: i18n.t('devices.state.unlocked'), tone: 'warning', icon: 'lock-open' };
}

export function summarizeMotionSensor({ motion }: State<'motion'>): DeviceSummary {
  if (motion === null) return summarizeUnknown();
  return { text: i18n.t(`devices.state.${motion ? 'motion' : 'noMotion'}`), isActive: motion };
}

export function summarizeLight({ on, level }: State<'light'>, formatters: Formatters) {
  return summarizeSwitch(on, level !== null && formatters.formatPercent(level));
}

export function summarizeHeating(
  { current, setpoint, heating }: State<'thermostat'>,
  { formatTemperature }: Formatters,
): DeviceSummary {
  const isActive = heating === true;
  if (setpoint === null) {
    return current === null ? summarizeUnknown() : { text: formatTemperature(current), isActive };
  }
  const temperature = formatTemperature(setpoint);
  if (current === null) return { text: i18n.t('devices.state.setTo', { temperature }), isActive };
  return { text: `${formatTemperature(current)} → ${temperature}`, isActive };
}

export function summarizeWaterHeater({ on, powerW }: State<'waterHeater'>, formatters: Formatters) {
  return summarizeSwitch(on, !!powerW && formatPower(powerW, formatters));
}

export function summarizeCharger(state: State<'evCharger'>): DeviceSummary {
  if (state.charging) {
    const current = state.currentA !== null && formatAmperes(state.currentA);
    return { text: joinDetails(i18n.t('devices.state.charging'), current), isActive: true };
  }
  if (state.pluggedIn === false) return { text: i18n.t('devices.state.unplugged') };
  if (state.on === false) return { text: i18n.t('devices.state.paused') };
  if (state.charging === null) return summarizeUnknown();
  return { text: i18n.t('devices.state.notCharging') };
}

export function summarizeVentilation({ level, auto }: State<'ventilation'>): DeviceSummary {
  if (level === null) return summarizeUnknown();
  const mode = auto !== null && i18n.t(`devices.state.${auto ? 'automatic' : 'manual'}`);
  const speed = level
    ? i18n.t('devices.state.fanLevel', { level })
    : i18n.t('devices.state.fanOff');
  return { text: joinDetails(mode, speed), isActive: level > 0 };
}

export function summarizeMeter({ powerW }: State<'meterReader'>, formatters: Formatters) {
  return powerW === null ? summarizeUnknown() : { text: formatPower(powerW, formatters) };
}

export function summarizeAirSensor(
  { tempC, co2, humidity }: State<'airSensor'>,
  { formatTemperature, formatNumber, formatPercent }: Formatters,
): DeviceSummary {
  const text = joinDetails(
    tempC !== null && formatTemperature(tempC),
    co2 === null ? humidity !== null && formatPercent(humidity) : `${formatNumber(co2, 0)} ppm`,
  );
  return text ? { text } : summarizeUnknown();
}

export function summarizeIoModule(state: State<'ioModule'>): DeviceSummary {
  const permissions = [state.valveCmd, state.silenceCmd, state.statusRead];
  if (permissions.includes(null)) return summarizeUnknown();
  const allowedCount = permissions.filter(Boolean).length;
  return {
    text: i18n.t('devices.state.permissions', { allowedCount, totalCount: permissions.length }),
    isActive: allowedCount > 0,
  };
}
