import { useTranslation } from 'react-i18next';
import { useRunGoodNight } from '@/api/resources/automations';
import type { ActionResults } from '@/api/schema';
import { useCanControl, useHomeSnapshot, useIsAdmin } from '@/api/snapshot';
import { confirmAction, showErrorToast, showToast, type Action } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useServices } from '@/services/useServices';
import { formatNameList } from '@/utils/nameList';

export function useGoodNight(): Action {
  const { t } = useTranslation();
  const { playHaptic } = useServices();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const canControl = useCanControl();
  const deviceNames = useHomeSnapshot(({ devices }) =>
    Object.fromEntries(devices.map(({ id, name }) => [id, name])),
  );
  const { mutate: runGoodNight, isPending } = useRunGoodNight();

  async function offerSetup() {
    if (!isAdmin) return showToast(t('safety.goodNight.emptyMember'), 'primary');
    const isConfirmed = await confirmAction({
      icon: 'moon',
      title: t('safety.goodNight.emptyTitle'),
      message: t('safety.goodNight.emptyAdmin'),
      confirmLabel: t('safety.goodNight.setUp'),
    });
    if (isConfirmed) navigation.navigate('AutomationEditor', { template: 'bedtime' });
  }

  function reportResults({ results }: ActionResults) {
    if (results.length === 0) return void offerSetup();
    const failedNames = results
      .filter(({ status }) => status === 'failed')
      .map(({ deviceId }) => deviceNames[deviceId] ?? t('automations.removedDevice'));
    if (failedNames.length === 0) {
      playHaptic('success');
      return showToast(t('safety.goodNight.done'));
    }
    playHaptic('error');
    showToast(
      t('safety.goodNight.failed', { names: formatNameList([...new Set(failedNames)]) }),
      'danger',
    );
  }

  return {
    label: t('safety.shortcuts.goodNight'),
    isPending,
    isDisabled: !canControl,
    onPress: () => runGoodNight(undefined, { onSuccess: reportResults, onError: showErrorToast }),
  };
}
