import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceType } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import { Screen, SectionHeader } from '@/components';
import { listOffersOfType, type CandidateOffer } from '@/devices/candidates';
import { HubNotice } from '@/devices/HubNotice';
import { useAppNavigation, type ScreenProps } from '@/navigation/stack';
import { useServices } from '@/services/useServices';
import { AdminGate } from './AdminGate';
import { ExistingCandidates, MismatchedCandidates } from './PairingCandidates';
import { OcppSettingsCard } from './OcppSettingsCard';
import { PairingStatusCard } from './PairingStatusCard';
import { TypePicker } from './TypePicker';
import { usePairingSession } from './usePairingSession';

function PairingFlow({ initialType }: { initialType: DeviceType | undefined }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { playHaptic } = useServices();
  const canControl = useCanControl();
  const { type, candidates, startPairing, stopPairing, ...status } = usePairingSession(initialType);
  const joinedOffer =
    type && listOffersOfType(candidates, type).find((offer) => offer.isNewlyJoined);

  function selectOffer(offer: CandidateOffer) {
    playHaptic('success');
    navigation.replace('AddDevice', { offer });
  }

  const selectJoinedOffer = useEffectEvent(() => joinedOffer && selectOffer(joinedOffer));
  useEffect(() => {
    // `replace` would otherwise close an alarm that covers this screen.
    if (isFocused) selectJoinedOffer();
  }, [isFocused, joinedOffer?.externalId]);

  return (
    <>
      <HubNotice />
      <SectionHeader title={t('pairing.question')} />
      <TypePicker value={type} onChange={startPairing} isDisabled={!canControl} />
      {type && (
        <>
          <MismatchedCandidates type={type} candidates={candidates} onSelect={selectOffer} />
          {status.session?.ocpp && <OcppSettingsCard settings={status.session.ocpp} />}
          <PairingStatusCard
            type={type}
            {...status}
            onRetry={() => startPairing(type)}
            onCancel={stopPairing}
          />
          <ExistingCandidates type={type} candidates={candidates} onSelect={selectOffer} />
        </>
      )}
    </>
  );
}

export function PairDeviceScreen({ route }: ScreenProps<'PairDevice'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('devices.tab.pair')}>
      <AdminGate>
        <PairingFlow initialType={route.params?.type} />
      </AdminGate>
    </Screen>
  );
}
