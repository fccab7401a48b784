import { useDeviceCandidates } from '@/api/resources/devices';
import { useCanControl, useIsAdmin } from '@/api/snapshot';
import { listSetupOffers, type CandidateOffer } from './candidates';

/** What is waiting to be set up. Empty for a member and while the hub is unreachable. */
export function useSetupCandidates(): CandidateOffer[] {
  const isAdmin = useIsAdmin();
  const enabled = useCanControl() && isAdmin;
  const { data } = useDeviceCandidates({ enabled });
  return enabled && data ? listSetupOffers(data.items) : [];
}
