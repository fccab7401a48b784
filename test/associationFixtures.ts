import type { AssociationDetail, ForwardedAlarm, Unit } from '@/api/schema';
import { buildUser, createId, NOW, USER_ID } from './fixtures';

export const ASSOCIATION_ID = 'association-1';

export function buildUnit(
  name: string,
  condition: 'ok' | 'offline' | 'leak' | 'smoke' = 'ok',
): Unit {
  const id = `unit-${name}`;
  return condition === 'ok' || condition === 'offline'
    ? { id, name, status: condition, alarmType: null }
    : { id, name, status: 'alarm', alarmType: condition };
}

/** Units `H1` to `H<unitCount>`, all OK. */
export function buildUnits(unitCount: number): Unit[] {
  return Array.from({ length: unitCount }, (_unit, index) => buildUnit(`H${index + 1}`));
}

/** Managed by the default user alone. */
export function buildAssociation(overrides: Partial<AssociationDetail> = {}): AssociationDetail {
  const { email, displayName } = buildUser();
  return {
    id: ASSOCIATION_ID,
    name: 'Solbakken borettslag',
    joinCode: '7K3M9QXT',
    managerIds: [USER_ID],
    managers: [{ userId: USER_ID, email, displayName }],
    units: [buildUnit('3B'), buildUnit('4A'), buildUnit('4B')],
    ...overrides,
  };
}

/** An ongoing leak in 4B. */
export function buildForwardedAlarm(overrides: Partial<ForwardedAlarm> = {}): ForwardedAlarm {
  return {
    id: createId('forwardedAlarm'),
    unitName: '4B',
    type: 'leak',
    roomName: 'Kitchen',
    raisedAt: NOW,
    isOver: false,
    ...overrides,
  };
}
