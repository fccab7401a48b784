import { useIsOnline } from '@/api/connection';
import { confirmAction, MenuRow, showErrorToast, showToast, type IconName } from '@/components';

interface Props {
  icon: IconName;
  texts: { label: string; title: string; message: string; done: string };
  isPending: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A menu row that asks for confirmation, runs `onConfirm` and reports its outcome. */
export function DestructiveRow({
  icon,
  texts: { label, title, message, done },
  isPending,
  onConfirm,
}: Props) {
  const isOnline = useIsOnline();

  async function runAction() {
    if (!(await confirmAction({ title, message, confirmLabel: label, isDestructive: true })))
      return;
    await onConfirm().then(() => showToast(done), showErrorToast);
  }

  return (
    <MenuRow
      icon={icon}
      label={label}
      isDestructive
      isDisabled={!isOnline}
      isPending={isPending}
      onPress={runAction}
    />
  );
}
