import type { Unit } from '@/api/schema';

export const UNIT_STYLES = {
  smoke: { icon: 'flame', tone: 'danger', severity: 3 },
  leak: { icon: 'water', tone: 'danger', severity: 2 },
  offline: { icon: 'cloud-offline', tone: 'neutral', severity: 1 },
  ok: { icon: 'checkmark-circle', tone: 'success', severity: 0 },
} as const;

/** The unit's status, with the alarm type in place of `alarm`. */
export function getUnitCondition({ status, alarmType }: Unit): keyof typeof UNIT_STYLES {
  return alarmType ?? (status === 'ok' ? 'ok' : 'offline');
}

/** Units of equal severity keep their order. */
export function sortUnitsBySeverity(units: Unit[]): Unit[] {
  const getSeverity = (unit: Unit) => UNIT_STYLES[getUnitCondition(unit)].severity;
  return [...units].sort((first, second) => getSeverity(second) - getSeverity(first));
}

export function countUnits(units: Unit[], status: Unit['status']): number {
  return units.filter((unit) => unit.status === status).length;
}
