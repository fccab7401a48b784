import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { useDeleteHome, useRemoveHub } from '@/api/resources/homes';
import { useHub } from '@/api/snapshot';
import { DestructiveRow, MenuRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useHomeNavigation } from '@/navigation/useHomeNavigation';
import { AdminTransferSheet } from './AdminTransferSheet';

function RemoveHubRow() {
  const { t } = useTranslation();
  const removal = useRemoveHub();
  return (
    <DestructiveRow
      icon="remove-circle-outline"
      texts={t('settings.removeHub', { returnObjects: true })}
      isPending={removal.isPending}
      onConfirm={removal.mutateAsync}
    />
  );
}

function DeleteHomeRow() {
  const { t } = useTranslation();
  const { resetToHomeList } = useHomeNavigation();
  const deletion = useDeleteHome();
  return (
    <DestructiveRow
      icon="trash-outline"
      texts={t('settings.deleteHome', { returnObjects: true })}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutateAsync().then(resetToHomeList)}
    />
  );
}

export function HomeAdminMenu() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const hub = useHub();
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  return (
    <View>
      <MenuRow
        icon="key-outline"
        label={t('settings.adminTransfer.label')}
        isDisabled={!isOnline}
        onPress={() => setIsTransferOpen(true)}
      />
      {hub && (
        <MenuRow
          icon="swap-horizontal-outline"
          label={t('homes.replaceHub.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ReplaceHub')}
        />
      )}
      {hub ? <RemoveHubRow /> : <DeleteHomeRow />}
      {isTransferOpen && <AdminTransferSheet onClose={() => setIsTransferOpen(false)} />}
    </View>
  );
}
