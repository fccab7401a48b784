import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore } from '@/utils/store';
import type { IconName } from '../Icon';

export interface Confirmation {
  title: string;
  message: string;
  /** Listed below the message, such as the rules that a removal affects. */
  items?: string[];
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconName;
  /** Makes cancelling the main action and draws the confirmation in red. */
  isDestructive?: boolean;
}

export const pendingConfirmation = createStore<
  (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null
>(null);

export function settleConfirmation(isConfirmed: boolean): void {
  pendingConfirmation.getState()?.resolve(isConfirmed);
  pendingConfirmation.setState(null);
}

/** Shows a dialog and resolves to whether the user confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  settleConfirmation(false);
  // The keyboard would cover the dialog's buttons.
  Keyboard.dismiss();
  AccessibilityInfo.announceForAccessibility(confirmation.title);
  return new Promise((resolve) => pendingConfirmation.setState({ ...confirmation, resolve }));
}
