import { useTranslation } from 'react-i18next';
import { useDeleteCurrentUser } from '@/api/resources/account';
import { useSession } from '@/api/session';
import { DestructiveRow } from '@/components';

export function DeleteAccountRow() {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const deletion = useDeleteCurrentUser();

  async function deleteAccount() {
    await deletion.mutateAsync();
    await endSession('signedOut');
  }

  return (
    <DestructiveRow
      icon="trash-outline"
      texts={t('settings.deleteAccount', { returnObjects: true })}
      isPending={deletion.isPending}
      onConfirm={deleteAccount}
    />
  );
}
