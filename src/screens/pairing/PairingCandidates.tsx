import { useTranslation } from 'react-i18next';
import type { DeviceCandidate, DeviceType } from '@/api/schema';
import { SectionHeader } from '@/components';
import { listOffersOfType, listSetupOffers, type CandidateOffer } from '@/devices/candidates';
import { CandidateList, UnsupportedNotices } from './CandidateList';

interface Props {
  type: DeviceType;
  candidates: DeviceCandidate[];
  onSelect: (offer: CandidateOffer) => void;
}

/** Devices that joined during the window and cannot be used as `type`. */
export function MismatchedCandidates({ type, candidates, onSelect }: Props) {
  const { t } = useTranslation();
  const mismatches = candidates.filter(
    ({ isNewlyJoined, supportedTypes }) => isNewlyJoined && !supportedTypes.includes(type),
  );
  const offers = listSetupOffers(mismatches);
  return (
    <>
      <UnsupportedNotices candidates={mismatches} />
      {offers.length > 0 && <SectionHeader title={t('pairing.otherType')} />}
      <CandidateList offers={offers} onSelect={onSelect} />
    </>
  );
}

/** Devices of `type` that need no pairing, such as one that joined in an earlier attempt. */
export function ExistingCandidates({ type, candidates, onSelect }: Props) {
  const { t } = useTranslation();
  const offers = listOffersOfType(candidates, type).filter(({ isNewlyJoined }) => !isNewlyJoined);
  return (
    <>
      {offers.length > 0 && <SectionHeader title={t('pairing.alreadyOnNetwork')} />}
      <CandidateList offers={offers} onSelect={onSelect} />
    </>
  );
}
