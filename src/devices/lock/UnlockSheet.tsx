import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RANGES } from '@/api/constants';
import { useCanControl, useHomeSnapshot } from '@/api/snapshot';
import {
  BottomSheet,
  Button,
  CardList,
  FieldFrame,
  Notice,
  SegmentedControl,
  SwitchRow,
} from '@/components';
import { useServices } from '@/services/useServices';

const RELOCK_MINUTES = [RANGES.relockMinutes.min, 5, 15, RANGES.relockMinutes.max];

interface Props {
  lockName: string;
  /** Called after `onClose`, once the user has passed the biometric or PIN check. */
  onAuthenticated: (options: { relockMinutes: number; suspendMotion: boolean }) => void;
  onClose: () => void;
}

export function UnlockSheet({ lockName, onAuthenticated, onClose }: Props) {
  const { t } = useTranslation();
  const { deviceAuthenticator } = useServices();
  const canControl = useCanControl();
  const isMotionArmed = useHomeSnapshot(({ status }) => status.isMotionArmed);
  const [relockMinutes, setRelockMinutes] = useState<number>(RANGES.relockMinutes.min);
  const [suspendMotion, setSuspendMotion] = useState(true);
  const title = t('devices.lock.sheetTitle', { name: lockName });
  const authentication = useMutation({
    mutationFn: () => deviceAuthenticator.authenticateUser(title),
  });

  function confirmUnlock() {
    // This callback is dropped when the sheet has been closed during the check.
    authentication.mutate(undefined, {
      onSuccess(result) {
        if (result !== 'passed') return;
        onClose();
        onAuthenticated({ relockMinutes, suspendMotion: isMotionArmed && suspendMotion });
      },
    });
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <FieldFrame label={t('devices.lock.relockAfter')}>
        <SegmentedControl
          label={t('devices.lock.relockAfter')}
          options={RELOCK_MINUTES.map((value) => ({ value, label: `${value} min` }))}
          value={relockMinutes}
          onChange={setRelockMinutes}
        />
      </FieldFrame>
      {isMotionArmed && (
        <CardList>
          <SwitchRow
            icon="walk"
            title={t('devices.lock.suspendMotion')}
            subtitle={t('devices.lock.suspendMotionHint')}
            value={suspendMotion}
            onChange={setSuspendMotion}
          />
        </CardList>
      )}
      {authentication.data === 'noScreenLock' && (
        <Notice
          tone="danger"
          title={t('devices.lock.noScreenLock')}
          message={t('devices.lock.noScreenLockHint')}
        />
      )}
      {(authentication.data === 'failed' || authentication.isError) && (
        <Notice tone="danger" message={t('devices.lock.authenticationFailed')} />
      )}
      {!canControl && <Notice tone="warning" message={t('devices.lock.unreachable')} />}
      <Button
        label={t('devices.lock.confirm')}
        icon="finger-print"
        isPending={authentication.isPending}
        isDisabled={!canControl}
        onPress={confirmUnlock}
      />
    </BottomSheet>
  );
}
