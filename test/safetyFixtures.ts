import type { BuildingAlarm, Delivery, ProtectionCheck } from '@/api/schema';
import { createId, NOW } from './fixtures';

export function buildBuildingAlarm(): BuildingAlarm {
  return {
    id: createId('buildingAlarm'),
    associationName: 'Solbakken borettslag',
    raisedAt: NOW,
    isSounding: true,
  };
}

/** An accepted push to a member. */
export function buildDelivery(overrides: Partial<Delivery> = {}): Delivery {
  return {
    audience: 'member',
    recipientName: 'Ingrid Berg',
    channel: 'push',
    status: 'accepted',
    at: NOW,
    ...overrides,
  };
}

/** A failed check. */
export function buildProtectionCheck(
  code: ProtectionCheck['code'],
  overrides: Partial<ProtectionCheck> = {},
): ProtectionCheck {
  return { code, isPassed: false, deviceIds: [], ...overrides };
}
