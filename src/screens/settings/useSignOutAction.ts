import { useTranslation } from 'react-i18next';
import { hasProblemCode } from '@/api/errors';
import { useRevokeSession } from '@/api/resources/account';
import { useSession } from '@/api/session';
import { confirmAction, type Action } from '@/components';

export function useSignOutAction(): Action {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const revocation = useRevokeSession();

  function confirmSignOut(prompt: 'confirmation' | 'unreachable') {
    return confirmAction({
      icon: 'log-out',
      title: t(`settings.signOut.${prompt}.title`),
      message: t(`settings.signOut.${prompt}.message`),
      confirmLabel: t(`settings.signOut.${prompt}.confirm`),
      isDestructive: true,
    });
  }

  async function signOutUser() {
    if (!(await confirmSignOut('confirmation'))) return;
    const isRevoked = await revocation.mutateAsync().then(
      () => true,
      (error) => hasProblemCode(error, 'unauthenticated'),
    );
    if (isRevoked || (await confirmSignOut('unreachable'))) await endSession('signedOut');
  }

  return {
    label: t('settings.signOut.label'),
    onPress: signOutUser,
    isPending: revocation.isPending,
  };
}
