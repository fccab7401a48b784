import { DEVICE_TYPES } from '@/api/constants';
import type { DeviceCandidate, DeviceType } from '@/api/schema';
import { isSafetyType } from './typeGuards';

/** A candidate with the type that it is offered as. */
export interface CandidateOffer extends DeviceCandidate {
  type: DeviceType;
}

/** New hardware and the safety sensors built into added hardware, valve first. */
export function listSetupOffers(candidates: DeviceCandidate[]): CandidateOffer[] {
  return candidates
    .flatMap((candidate) => {
      const isNew = candidate.addedTypes.length === 0;
      const type = candidate.supportedTypes.find((offered) => isNew || isSafetyType(offered));
      return type ? { ...candidate, type } : [];
    })
    .sort((first, second) => DEVICE_TYPES.indexOf(first.type) - DEVICE_TYPES.indexOf(second.type));
}

export function listOffersOfType(
  candidates: DeviceCandidate[],
  type: DeviceType,
): CandidateOffer[] {
  return candidates
    .filter((candidate) => candidate.supportedTypes.includes(type))
    .map((candidate) => ({ ...candidate, type }));
}
