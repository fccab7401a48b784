import type { HomeSnapshot, PushTarget } from '@/api/schema';
import { BUILDING_ALARM_PRIORITY, getAlarmPriority, isUrgentAlarm } from './alarmTypes';

/** The latest trigger of an alarm that has a full-screen presentation. */
export interface UrgentTrigger {
  id: string;
  /** Triggers of one type in one home are one incident, and open one screen. */
  incidentKey: string;
  /** The alarm's id, or the route name of the building alarm. */
  screenKey: string;
  priority: number;
  triggeredAt: string;
  needsAttention: boolean;
  target: PushTarget;
}

export function listUrgentTriggers(
  { home: { id: homeId }, openAlarms, buildingAlarm }: HomeSnapshot,
  isMotionEnabled: boolean,
): UrgentTrigger[] {
  const triggers = openAlarms.filter(isUrgentAlarm).map((alarm): UrgentTrigger => ({
    id: alarm.triggerId,
    incidentKey: `${homeId}:${alarm.type}`,
    screenKey: alarm.id,
    priority: getAlarmPriority(alarm),
    triggeredAt: alarm.triggeredAt,
    needsAttention: !alarm.acknowledgedAt && (alarm.type !== 'motion' || isMotionEnabled),
    target: { kind: 'alarm', homeId, alarmId: alarm.id },
  }));
  if (!buildingAlarm) return triggers;
  return triggers.concat({
    id: buildingAlarm.id,
    incidentKey: `${homeId}:building`,
    screenKey: 'BuildingAlarm',
    priority: BUILDING_ALARM_PRIORITY,
    triggeredAt: buildingAlarm.raisedAt,
    needsAttention: true,
    target: { kind: 'buildingAlarm', homeId },
  });
}

/** The trigger to present now. A trigger waits while a more important alarm is displayed. */
export function selectNextTrigger(
  triggers: UrgentTrigger[],
  presentedIds: ReadonlySet<string>,
  focusedScreenKey: string | undefined,
): UrgentTrigger | undefined {
  const isWaiting = ({ id, needsAttention }: UrgentTrigger) =>
    needsAttention && !presentedIds.has(id);
  const [topTrigger] = triggers
    .filter((trigger) => isWaiting(trigger) || trigger.screenKey === focusedScreenKey)
    .sort(
      (first, second) =>
        second.priority - first.priority ||
        Date.parse(second.triggeredAt) - Date.parse(first.triggeredAt),
    );
  return topTrigger && isWaiting(topTrigger) ? topTrigger : undefined;
}
