import { useState } from 'react';
import { showToast } from '@/components/modals/toast';
import { i18n } from '@/i18n';
import { describeCommandFailure } from '@/i18n/describeError';
import { useServices } from '@/services/useServices';
import { useSocket } from './connection';
import { DURATIONS_MS } from './constants';
import type { CommandFailureReason, CommandOutcome, DeviceAction } from './schema';
import type { ServerSocket } from './socket';

function waitForResult(socket: ServerSocket, commandId: string): Promise<CommandOutcome> {
  return new Promise((resolve) => {
    const timer = setTimeout(
      () => settleCommand({ status: 'failed', reason: 'timeout' }),
      DURATIONS_MS.commandTimeout,
    );
    const unsubscribe = socket.subscribe('command:result', (result) => {
      if (result.commandId === commandId) settleCommand(result);
    });

    function settleCommand(outcome: CommandOutcome) {
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    }
  });
}

/** Sends device commands. A failure is shown as a toast, so `sendCommand` never rejects. */
export function useDeviceCommand() {
  const socket = useSocket();
  const { createUuid, playHaptic } = useServices();
  const [pendingActions, setPendingActions] = useState<DeviceAction[]>([]);

  function reportFailure(message: string) {
    playHaptic('error');
    showToast(message, 'danger');
  }

  /** A failure with `handledReason` shows no toast, because the caller responds to it. */
  async function sendCommand(
    action: DeviceAction,
    { handledReason }: { handledReason?: CommandFailureReason } = {},
  ): Promise<CommandOutcome> {
    const request = { ...action, commandId: createUuid() };
    if (!socket.emitCommand(request)) {
      reportFailure(i18n.t('errors.commandNotSent'));
      return { status: 'failed', reason: 'hubNotReachable' };
    }
    playHaptic('selection');
    setPendingActions((actions) => [...actions, request]);
    const outcome = await waitForResult(socket, request.commandId);
    setPendingActions((actions) => actions.filter((pendingAction) => pendingAction !== request));
    const { status, reason = 'internalError' } = outcome;
    if (status === 'failed' && reason !== 'superseded' && reason !== handledReason) {
      reportFailure(describeCommandFailure(outcome));
    }
    return outcome;
  }

  return {
    sendCommand,
    isPending: pendingActions.length > 0,
    /** The latest command that the device has not confirmed. */
    pendingAction: pendingActions.at(-1),
  };
}
