import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useSignedInUser } from '@/api/resources/account';
import {
  useDeleteAssociation,
  useRemoveManager,
  useReplaceJoinCode,
} from '@/api/resources/associations';
import { DestructiveRow, MenuRow, Screen, SectionHeader } from '@/components';
import { runDestructiveAction } from '@/components/modals/destructiveAction';
import { useAppNavigation } from '@/navigation/stack';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { useManagedAssociation } from '../AssociationProvider';
import { JoinCodeCard } from './JoinCodeCard';
import { ManagersSection } from './ManagersSection';

function JoinCodeSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const replacement = useReplaceJoinCode(useManagedAssociation().id);
  const texts = t('association.replaceJoinCode', { returnObjects: true });
  return (
    <>
      <SectionHeader
        title={t('association.joinCode.title')}
        action={{
          label: texts.label,
          isDisabled: !isOnline,
          isPending: replacement.isPending,
          onPress: () => runDestructiveAction(texts, replacement.mutateAsync),
        }}
      />
      <JoinCodeCard />
    </>
  );
}

function AssociationMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { resetToHomeList } = useHomeNavigation();
  const userId = useSignedInUser().id;
  const { id: associationId, name, units, managers } = useManagedAssociation();
  const resignation = useRemoveManager(associationId);
  const deletion = useDeleteAssociation(associationId);
  return (
    <View>
      {units.length > 0 && (
        <MenuRow
          icon="water-outline"
          label={t('association.waterCheck.open')}
          onPress={() => navigation.navigate('WaterCheck', { associationId })}
        />
      )}
      {managers.length > 1 && (
        <DestructiveRow
          icon="exit-outline"
          texts={t('association.resign', { returnObjects: true, name })}
          isPending={resignation.isPending}
          onConfirm={() => resignation.mutateAsync(userId).then(resetToHomeList)}
        />
      )}
      <DestructiveRow
        icon="trash-outline"
        texts={t('association.delete', { returnObjects: true, name })}
        isPending={deletion.isPending}
        onConfirm={() => deletion.mutateAsync().then(resetToHomeList)}
      />
    </View>
  );
}

export function AssociationSettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('association.settings.title')} isRefreshable>
      <JoinCodeSection />
      <ManagersSection />
      <AssociationMenu />
    </Screen>
  );
}
