import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { i18n } from '@/i18n';
import { confirmAction } from '../modals/confirmation';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the screen closes with unsaved changes. After a save, call `allowLeaving` first. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving() {
    isLeavingAllowed.current = true;
  }

  return { allowLeaving };
}
