import { useIsOnline } from '@/api/connection';
import type { IconName } from './Icon';
import { MenuRow } from './MenuRow';
import { runDestructiveAction, type DestructiveTexts } from './modals/destructiveAction';

interface Props {
  icon: IconName;
  texts: DestructiveTexts;
  isPending: boolean;
  onConfirm: () => Promise<unknown>;
}

/** A menu row that asks for confirmation, runs `onConfirm` and reports its outcome. */
export function DestructiveRow({ icon, texts, isPending, onConfirm }: Props) {
  const isOnline = useIsOnline();
  return (
    <MenuRow
      icon={icon}
      label={texts.label}
      isDestructive
      isDisabled={!isOnline}
      isPending={isPending}
      onPress={() => runDestructiveAction(texts, onConfirm)}
    />
  );
}
