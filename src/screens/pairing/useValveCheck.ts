import { useState } from 'react';
import { useSetValvePolarity } from '@/api/resources/devices';
import type { ValvePolarity } from '@/api/schema';
import type { DeviceOfType } from '@/api/snapshot';
import { showErrorToast } from '@/components';
import { useValveCommands } from '@/devices/valve/useValveCommands';

export type ValveCheckStep = 'start' | 'closed' | 'reversed' | 'verified' | 'finished' | 'failed';

const OPPOSITE_POLARITIES = { normal: 'inverted', inverted: 'normal' } as const;

interface StepActions {
  confirmStep: () => void;
  /** Present in the steps that ask whether the water has stopped. */
  denyStep?: () => void;
}

/** Finds the direction that stops the water. The valve moves only when the user taps. */
export function useValveCheck(valve: DeviceOfType<'valve'>, onFinished: () => void) {
  const { openValve, closeValve, isPending: isMoving } = useValveCommands(valve.id);
  const setPolarity = useSetValvePolarity();
  const [step, setStep] = useState<ValveCheckStep>('start');
  // Read at the start: a save can be stored and still fail, and its retry must not invert it again.
  const [initialPolarity, setInitialPolarity] = useState<ValvePolarity>('normal');

  async function moveValve(sendCommand: () => Promise<boolean>, nextStep: ValveCheckStep) {
    if (await sendCommand()) setStep(nextStep);
  }

  function startCheck() {
    setInitialPolarity(valve.polarity ?? 'normal');
    return moveValve(closeValve, 'closed');
  }

  function savePolarity(polarity: ValvePolarity) {
    setPolarity.mutate(
      { deviceId: valve.id, polarity },
      { onSuccess: () => setStep('verified'), onError: showErrorToast },
    );
  }

  const actionsByStep: Record<ValveCheckStep, StepActions> = {
    start: { confirmStep: startCheck },
    closed: {
      confirmStep: () => savePolarity(initialPolarity),
      denyStep: () => moveValve(openValve, 'reversed'),
    },
    reversed: {
      confirmStep: () => savePolarity(OPPOSITE_POLARITIES[initialPolarity]),
      denyStep: () => setStep('failed'),
    },
    verified: { confirmStep: () => moveValve(openValve, 'finished') },
    finished: { confirmStep: onFinished },
    failed: { confirmStep: () => setStep('start') },
  };

  return { step, ...actionsByStep[step], isMoving, isSaving: setPolarity.isPending };
}
