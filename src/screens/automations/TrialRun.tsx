import { useTranslation } from 'react-i18next';
import { useRunActions } from '@/api/resources/automations';
import type { ActionResults, DeviceAction } from '@/api/schema';
import { useCanControl } from '@/api/snapshot';
import { Button, Notice, showErrorToast } from '@/components';
import { describeCommandFailure } from '@/i18n/describeError';
import { getDeviceName, useHomeInventory } from './homeInventory';

function TrialResults({ results }: ActionResults) {
  const { t } = useTranslation();
  const inventory = useHomeInventory();
  const failures = results.filter(({ status }) => status === 'failed');
  if (failures.length === 0) return <Notice tone="success" title={t('automations.trial.done')} />;
  const lines = failures.map(
    (failure) =>
      `${getDeviceName(inventory, failure.deviceId)}: ${describeCommandFailure(failure)}`,
  );
  return (
    <Notice
      tone="danger"
      title={t('automations.trial.failed', { count: failures.length })}
      message={lines.join('\n')}
    />
  );
}

/** Runs the actions once, as they stand in the form. */
export function TrialRun({ actions }: { actions: DeviceAction[] }) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const runActions = useRunActions();
  return (
    <>
      {runActions.data && <TrialResults results={runActions.data.results} />}
      <Button
        label={t('automations.trial.start')}
        icon="play"
        variant="outline"
        isPending={runActions.isPending}
        isDisabled={!canControl}
        onPress={() => runActions.mutate({ actions }, { onError: showErrorToast })}
      />
    </>
  );
}
