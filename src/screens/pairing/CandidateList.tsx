import { useTranslation } from 'react-i18next';
import type { DeviceCandidate } from '@/api/schema';
import { CardList, CardRow, Notice } from '@/components';
import type { CandidateOffer } from '@/devices/candidates';
import { getDeviceIcon, getDeviceTypeLabel } from '@/devices/deviceTypes';
import { joinDetails } from '@/utils/text';
import { getProductName } from './candidateText';

interface Props {
  offers: CandidateOffer[];
  onSelect: (offer: CandidateOffer) => void;
}

export function CandidateList({ offers, onSelect }: Props) {
  if (offers.length === 0) return null;
  return (
    <CardList>
      {offers.map((offer) => (
        <CardRow
          key={offer.externalId}
          icon={getDeviceIcon(offer.type)}
          title={offer.label ?? getProductName(offer)}
          subtitle={joinDetails(getDeviceTypeLabel(offer.type), offer.label && offer.vendor)}
          onPress={() => onSelect(offer)}
        />
      ))}
    </CardList>
  );
}

export function UnsupportedNotices({ candidates }: { candidates: DeviceCandidate[] }) {
  const { t } = useTranslation();
  return candidates
    .filter(({ supportedTypes }) => supportedTypes.length === 0)
    .map((candidate) => (
      <Notice
        key={candidate.externalId}
        tone="warning"
        icon="help-circle"
        title={t('pairing.unsupported', { name: getProductName(candidate) })}
        message={t('pairing.unsupportedHint')}
      />
    ));
}
