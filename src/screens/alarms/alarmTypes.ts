import type { Alarm, AlarmState, AlarmType, ShutoffStatus } from '@/api/schema';
import type { IconName } from '@/components';
import { i18n } from '@/i18n';
import type { GradientTone, Tone } from '@/theme/colors';

interface AlarmPresentation {
  icon: IconName;
  gradient: GradientTone;
  severity: number;
}

export const ALARM_PRESENTATIONS: Record<AlarmType, AlarmPresentation> = {
  smoke: { icon: 'flame', gradient: 'danger', severity: 7 },
  leak: { icon: 'water', gradient: 'danger', severity: 5 },
  motion: { icon: 'walk', gradient: 'danger', severity: 4 },
  frost: { icon: 'snow', gradient: 'warning', severity: 3 },
  offline: { icon: 'cloud-offline', gradient: 'neutral', severity: 2 },
  lowBattery: { icon: 'battery-dead', gradient: 'neutral', severity: 1 },
};

export const TONE_BY_ALARM_STATE: Record<AlarmState, Tone> = {
  active: 'danger',
  silenced: 'warning',
  acknowledged: 'warning',
  resolved: 'success',
};

const ONGOING_PRIORITY_OFFSET = 10;

/** Below ongoing smoke in the home itself, above an ongoing leak. */
export const BUILDING_ALARM_PRIORITY = ONGOING_PRIORITY_OFFSET + 6;

/** An urgent alarm opens full screen and needs a person to resolve it. Others resolve themselves. */
export function isUrgentAlarm({ type }: Alarm): boolean {
  return type === 'smoke' || type === 'leak' || type === 'motion';
}

export function isAudibleAlarm({ type }: Alarm): boolean {
  return type === 'smoke' || type === 'leak';
}

/** A valve that was still closing when its reports stopped must be assumed to be open. */
export function getShutoffStatus(status: ShutoffStatus, canReceiveOutcome: boolean) {
  return status === 'closing' && !canReceiveOutcome ? 'unconfirmed' : status;
}

export function needsManualShutoff(status: ShutoffStatus | 'unconfirmed'): boolean {
  return status === 'failed' || status === 'noValve' || status === 'unconfirmed';
}

/** An ongoing hazard outranks every cleared one, so an old open alarm cannot hide a new one. */
export function getAlarmPriority(alarm: Alarm): number {
  const isOngoing = isUrgentAlarm(alarm) && (!alarm.clearedAt || alarm.escalatesAt !== null);
  return ALARM_PRESENTATIONS[alarm.type].severity + (isOngoing ? ONGOING_PRIORITY_OFFSET : 0);
}

/** Highest priority first, then newest first. */
export function sortAlarms(alarms: Alarm[]): Alarm[] {
  return [...alarms].sort(
    (first, second) =>
      getAlarmPriority(second) - getAlarmPriority(first) ||
      Date.parse(second.triggeredAt) - Date.parse(first.triggeredAt),
  );
}

/** The alarm's type, or the cause of an offline alarm. */
export function getAlarmSubtype({ type, offlineCause }: Alarm) {
  return type === 'offline' ? (offlineCause ?? 'unavailable') : type;
}

export function getAlarmTitle(alarm: Alarm): string {
  return i18n.t(`alarms.titles.${getAlarmSubtype(alarm)}`);
}
