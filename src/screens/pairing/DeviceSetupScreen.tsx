import { useTranslation } from 'react-i18next';
import { useDeviceCandidates } from '@/api/resources/devices';
import type { DeviceCandidate } from '@/api/schema';
import { AppText, Button, EmptyState, QueryView, Screen, SectionHeader } from '@/components';
import { listSetupOffers, type CandidateOffer } from '@/devices/candidates';
import { useAppNavigation } from '@/navigation/stack';
import { AdminGate } from './AdminGate';
import { CandidateList, UnsupportedNotices } from './CandidateList';

function SetupOffers({ candidates }: { candidates: DeviceCandidate[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offers = listSetupOffers(candidates);
  const valveOffers = offers.filter(({ type }) => type === 'valve');
  const otherOffers = offers.filter(({ type }) => type !== 'valve');
  const selectOffer = (offer: CandidateOffer) => navigation.navigate('AddDevice', { offer });

  if (offers.length === 0) {
    return (
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('pairing.setup.complete')}
        message={t('pairing.setup.completeHint')}
        action={{ label: t('common.done'), onPress: navigation.goBack }}
      />
    );
  }
  return (
    <>
      <AppText color="textMuted">{t('pairing.setup.introduction')}</AppText>
      {valveOffers.length > 0 && <SectionHeader title={t('pairing.setup.valveFirst')} />}
      <CandidateList offers={valveOffers} onSelect={selectOffer} />
      {otherOffers.length > 0 && <SectionHeader title={t('pairing.setup.ready')} />}
      <CandidateList offers={otherOffers} onSelect={selectOffer} />
    </>
  );
}

function SetupContent() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <QueryView query={useDeviceCandidates()}>
      {({ items }) => (
        <>
          <SetupOffers candidates={items} />
          <UnsupportedNotices candidates={items} />
          <Button
            label={t('pairing.setup.pairAnother')}
            icon="add"
            variant="outline"
            onPress={() => navigation.navigate('PairDevice')}
          />
        </>
      )}
    </QueryView>
  );
}

export function DeviceSetupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('pairing.setup.title')} isRefreshable>
      <AdminGate>
        <SetupContent />
      </AdminGate>
    </Screen>
  );
}
