import { COMMANDS_BY_DEVICE_TYPE, DEVICE_TYPES } from '@/api/constants';
import type { DeviceCandidate, DeviceType } from '@/api/schema';
import { isSafetyType } from './typeGuards';

/** A candidate with the type that it is offered as. */
export interface CandidateOffer extends DeviceCandidate {
  type: DeviceType;
}

/**
 * Hardware that is already added can be added again only as a sensor. A valve's switch would
 * otherwise also be offered as a light, which an automation could turn on.
 */
export function listOfferedTypes({ supportedTypes, addedTypes }: DeviceCandidate): DeviceType[] {
  if (addedTypes.length === 0) return supportedTypes;
  return supportedTypes.filter((type) => COMMANDS_BY_DEVICE_TYPE[type].length === 0);
}

/** New hardware and the safety sensors built into added hardware, valve first. */
export function listSetupOffers(candidates: DeviceCandidate[]): CandidateOffer[] {
  return candidates
    .flatMap((candidate) => {
      const isNew = candidate.addedTypes.length === 0;
      const type = listOfferedTypes(candidate).find((offered) => isNew || isSafetyType(offered));
      return type ? { ...candidate, type } : [];
    })
    .sort((first, second) => DEVICE_TYPES.indexOf(first.type) - DEVICE_TYPES.indexOf(second.type));
}

export function listOffersOfType(
  candidates: DeviceCandidate[],
  type: DeviceType,
): CandidateOffer[] {
  return candidates
    .filter((candidate) => listOfferedTypes(candidate).includes(type))
    .map((candidate) => ({ ...candidate, type }));
}
