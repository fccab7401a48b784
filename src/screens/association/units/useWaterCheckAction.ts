import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useRequestWaterCheck } from '@/api/resources/associations';
import { showErrorToast, showToast, type Action } from '@/components';
import { useManagedAssociation } from '../AssociationProvider';

export function useWaterCheckAction(unitIds: string[], onSent: () => void): Omit<Action, 'label'> {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const request = useRequestWaterCheck(useManagedAssociation().id);

  function reportSuccess() {
    onSent();
    showToast(t('association.waterCheck.done', { count: unitIds.length }));
  }

  return {
    isDisabled: !isOnline || unitIds.length === 0,
    isPending: request.isPending,
    onPress: () =>
      request.mutate({ unitIds }, { onSuccess: reportSuccess, onError: showErrorToast }),
  };
}
