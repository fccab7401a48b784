import { confirmAction } from './confirmation';
import { showErrorToast, showToast } from './toast';

export interface DestructiveTexts {
  /** The confirming button. */
  label: string;
  title: string;
  message: string;
  done: string;
}

/** Asks for confirmation, runs `performAction` and reports its outcome. Never rejects. */
export async function runDestructiveAction(
  { label, title, message, done }: DestructiveTexts,
  performAction: () => Promise<unknown>,
): Promise<void> {
  if (await confirmAction({ title, message, confirmLabel: label, isDestructive: true })) {
    await performAction().then(() => showToast(done), showErrorToast);
  }
}
