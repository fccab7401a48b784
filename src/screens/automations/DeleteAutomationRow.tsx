import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/api/connection';
import { useDeleteAutomation } from '@/api/resources/automations';
import type { Automation } from '@/api/schema';
import { confirmAction, MenuRow, showErrorToast } from '@/components';

interface Props {
  automation: Automation;
  onDeleted: () => void;
}

export function DeleteAutomationRow({ automation: { id, name }, onDeleted }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const deleteAutomation = useDeleteAutomation();

  async function confirmAndDelete() {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: t('automations.deleteTitle', { name }),
      message: t('automations.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAutomation.mutateAsync(id).then(onDeleted, showErrorToast);
  }

  return (
    <MenuRow
      icon="trash-outline"
      label={t('automations.delete')}
      isDestructive
      isPending={deleteAutomation.isPending}
      isDisabled={!isOnline}
      onPress={confirmAndDelete}
    />
  );
}
