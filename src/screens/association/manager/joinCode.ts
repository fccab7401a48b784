import { useTranslation } from 'react-i18next';
import { showErrorToast, type Action } from '@/components';
import { useServices } from '@/services/useServices';
import { useManagedAssociation } from '../AssociationProvider';

/** `7K3M-9QXT` */
export function formatJoinCode(joinCode: string): string {
  return `${joinCode.slice(0, 4)}-${joinCode.slice(4)}`;
}

export function useShareJoinCodeAction(): Action {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { name, joinCode } = useManagedAssociation();
  const text = t('association.joinCode.shareText', { name, code: formatJoinCode(joinCode) });
  return {
    label: t('association.joinCode.share'),
    onPress: () => shareText(text).catch(showErrorToast),
  };
}
