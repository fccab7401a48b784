import { useTranslation } from 'react-i18next';
import { useDeleteAutomation } from '@/api/resources/automations';
import type { Automation } from '@/api/schema';
import { DestructiveRow } from '@/components';

interface Props {
  automation: Automation;
  onDeleted: () => void;
}

export function DeleteAutomationRow({ automation: { id, name }, onDeleted }: Props) {
  const { t } = useTranslation();
  const deletion = useDeleteAutomation();
  return (
    <DestructiveRow
      icon="trash-outline"
      texts={{
        label: t('automations.delete'),
        title: t('automations.deleteTitle', { name }),
        message: t('automations.deleteMessage'),
        done: t('automations.deleted'),
      }}
      isPending={deletion.isPending}
      onConfirm={() => deletion.mutateAsync(id).then(onDeleted)}
    />
  );
}
