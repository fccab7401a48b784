import { useTranslation } from 'react-i18next';

import { hasProblemCode } from '@/api/errors';
import { useCancelImmediateRun, useStartImmediateRun } from '@/api/resources/energy';
import { useCanControl } from '@/api/snapshot';
import { showErrorToast, showToast, TextButton } from '@/components';

import type { LoadPlan } from '../plannedRuns';

export function RunNowButton({ load: { ruleId, runNowUntil, device } }: { load: LoadPlan }) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const startRun = useStartImmediateRun();
  const cancelRun = useCancelImmediateRun();
  const label = t(runNowUntil ? 'energy.plan.cancelRun' : 'energy.plan.runNow');

  function showFailure(error: unknown) {
    if (!hasProblemCode(error, 'loadExceedsPowerLimit')) showErrorToast(error);
    else showToast(t('energy.plan.runNowRefused', { limit: error.problem.limit }), 'danger');
  }

  return (
    <TextButton
      label={label}
      accessibilityLabel={`${label}: ${device.name}`}
      isPending={startRun.isPending || cancelRun.isPending}
      isDisabled={!canControl}
      onPress={() => (runNowUntil ? cancelRun : startRun).mutate(ruleId, { onError: showFailure })}
      className="-my-1"
    />
  );
}
