/** Derives each unit's siren duration and app notice from smoke alarms in the other units. */
import { formatInstant } from '../../clock.js';
import type { Context } from '../../context.js';
import type { Home } from '../homes/schemas.js';
import { findUnitOfHome, listOngoingAlarms, type UnitMembership } from './queries.js';
import type { BuildingAlarm } from './schemas.js';
import type { ForwardedAlarmRow } from './tables.js';

interface RelayState {
  buildingAlarm: BuildingAlarm | null;
  remainingMs: number;
}

export function getRelayState(
  { unit, association }: UnitMembership,
  ongoingAlarms: ForwardedAlarmRow[],
  now: Date,
): RelayState {
  const relayedAlarms = ongoingAlarms.filter(
    (alarm) => alarm.type === 'smoke' && alarm.unitId !== unit.id && alarm.relayUntil > now,
  );
  const [latestAlarm] = relayedAlarms;
  if (!latestAlarm) return { buildingAlarm: null, remainingMs: 0 };
  const durationsMs = relayedAlarms
    .filter((alarm) => !alarm.isSilenced && alarm.id > (unit.silencedThroughId ?? ''))
    .map((alarm) => alarm.relayUntil.getTime() - now.getTime());
  return {
    remainingMs: Math.max(0, ...durationsMs),
    buildingAlarm: {
      id: latestAlarm.id,
      associationName: association.name,
      raisedAt: latestAlarm.raisedAt.toISOString(),
      isSounding: durationsMs.length > 0,
    },
  };
}

export async function getBuildingNotices(context: Context, home: Home) {
  const membership = home.associationId && (await findUnitOfHome(context, home.id));
  if (!membership) return { buildingAlarm: null, waterCheckRequestedAt: null };
  const ongoingAlarms = await listOngoingAlarms(context, membership.association.id);
  return {
    buildingAlarm: getRelayState(membership, ongoingAlarms, context.clock.now()).buildingAlarm,
    waterCheckRequestedAt: formatInstant(membership.unit.waterCheckRequestedAt),
  };
}
