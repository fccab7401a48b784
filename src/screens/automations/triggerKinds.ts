import type { DeviceType, Trigger } from '@/api/schema';
import type { IconName } from '@/components';
import type { HomeInventory } from './homeInventory';

export type TriggerKind = Trigger['kind'];

export const TRIGGER_ICONS: Record<TriggerKind, IconName> = {
  time: 'time',
  sunset: 'partly-sunny',
  motion: 'walk',
  doorUnlocked: 'lock-open',
  priceBelow: 'flash',
  co2Above: 'leaf',
  goodNight: 'moon',
};

export const TRIGGER_KINDS = Object.keys(TRIGGER_ICONS) as TriggerKind[];

const SOURCE_TYPES: Partial<
  Record<TriggerKind, Extract<DeviceType, 'motion' | 'lock' | 'airSensor'>>
> = {
  motion: 'motion',
  doorUnlocked: 'lock',
  co2Above: 'airSensor',
};

/** The devices whose reports can fire a trigger of `kind`. */
export function listTriggerSources(kind: TriggerKind, { devices }: HomeInventory) {
  return devices.filter(
    ({ type, roomId }) => type === SOURCE_TYPES[kind] && (kind !== 'motion' || roomId !== null),
  );
}

/** The device type that the home lacks for a trigger of `kind` to fire. */
export function findMissingSourceType(kind: TriggerKind, inventory: HomeInventory) {
  return listTriggerSources(kind, inventory).length === 0 ? SOURCE_TYPES[kind] : undefined;
}
