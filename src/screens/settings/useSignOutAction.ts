import { useTranslation } from 'react-i18next';
import { useSession } from '@/api/session';
import { confirmAction, showErrorToast, showToast, type Action } from '@/components';

export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const { signOutUser } = useSession();
  const label = t('settings.signOut.label');

  async function confirmAndSignOut() {
    const isConfirmed = await confirmAction({
      icon: 'log-out',
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: label,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isRevoked = await signOutUser();
    if (!isRevoked) showToast(t('settings.signOut.unreachable'), 'warning');
  }

  return { label, onPress: () => confirmAndSignOut().catch(showErrorToast) };
}
