import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { useAppNavigation } from '@/navigation/stack';

export function RemovedDeviceScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('devices.detail.title')}>
      <EmptyState
        icon="hardware-chip"
        tone="neutral"
        title={t('devices.detail.removed')}
        action={{ label: t('common.close'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
