import { LOAD_DEVICE_TYPES, SAFETY_DEVICE_TYPES } from '@/api/constants';
import type { DeviceType } from '@/api/schema';

export function isSafetyType(type: DeviceType): type is (typeof SAFETY_DEVICE_TYPES)[number] {
  return SAFETY_DEVICE_TYPES.some((safetyType) => safetyType === type);
}

export function isLoadType(type: DeviceType): type is (typeof LOAD_DEVICE_TYPES)[number] {
  return LOAD_DEVICE_TYPES.some((loadType) => loadType === type);
}
