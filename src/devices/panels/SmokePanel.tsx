import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DURATIONS_MS } from '@/api/constants';
import { useStartDeviceTest } from '@/api/resources/protection';
import { useCanControl, type DeviceOfType } from '@/api/snapshot';
import { AppText, Button, Notice, showErrorToast } from '@/components';
import { getCurrentTime } from '@/utils/serverClock';
import { formatCountdown } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { useRemainingMs } from '@/utils/useRemainingMs';
import { NoSirenNotice } from '../NoSirenNotice';

export function SmokePanel({ device }: { device: DeviceOfType<'smoke'> }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormatters();
  const canControl = useCanControl();
  const startTest = useStartDeviceTest();
  const [requestedAtMs, setRequestedAtMs] = useState(0);
  // Counted from the request, so that the countdown never outlasts the hub's window.
  const windowEndsAtMs = requestedAtMs + DURATIONS_MS.detectorTestWindow;
  const remainingMs = useRemainingMs(startTest.isSuccess ? windowEndsAtMs : null);
  const hasResponded = !!device.lastTest && Date.parse(device.lastTest.at) >= requestedAtMs;

  function openTestWindow() {
    setRequestedAtMs(getCurrentTime().getTime());
    startTest.mutate(device.id, { onError: showErrorToast });
  }

  return (
    <>
      {!device.capabilities.hasSiren && <NoSirenNotice />}
      {remainingMs > 0 ? (
        <Notice
          tone={hasResponded ? 'success' : 'primary'}
          title={t(hasResponded ? 'devices.smoke.responded' : 'devices.smoke.pressButton')}
          message={t('devices.smoke.testWindow', { countdown: formatCountdown(remainingMs) })}
        />
      ) : (
        <Button
          label={t('devices.smoke.test')}
          isPending={startTest.isPending}
          isDisabled={!canControl}
          onPress={openTestWindow}
        />
      )}
      <AppText variant="secondary" className="text-center">
        {device.lastTest
          ? t('devices.smoke.lastTested', { time: formatDayAndTime(device.lastTest.at) })
          : t('devices.smoke.untested')}
      </AppText>
    </>
  );
}
