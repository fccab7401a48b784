import { useTranslation } from 'react-i18next';
import { DURATIONS_MS } from '@/api/constants';
import { useHomeSnapshot } from '@/api/snapshot';
import { useDeviceCommand } from '@/api/useDeviceCommand';
import { confirmAction } from '@/components';

/** `openValve` and `closeValve` resolve to whether the valve confirmed the new position. */
export function useValveCommands(deviceId: string) {
  const { t } = useTranslation();
  const { sendCommand, isPending, pendingAction } = useDeviceCommand();
  const leakAlarms = useHomeSnapshot(({ openAlarms }) =>
    openAlarms.filter(({ type }) => type === 'leak'),
  );

  function confirmLeakOverride(): Promise<boolean> {
    const name = leakAlarms.find(({ clearedAt }) => clearedAt === null)?.deviceName;
    const cause = name
      ? t('devices.valve.override.wet', { name })
      : t('devices.valve.override.unresolved');
    const minutes = DURATIONS_MS.leakOverride / 60_000;
    return confirmAction({
      title: t('devices.valve.override.title'),
      message: `${cause} ${t('devices.valve.override.consequence', { minutes })}`,
      confirmLabel: t('devices.valve.override.confirm'),
      cancelLabel: t('devices.valve.override.cancel'),
      isDestructive: true,
    });
  }

  async function overrideLeak(): Promise<boolean> {
    if (!(await confirmLeakOverride())) return false;
    const value = { overrideLeak: true };
    return (await sendCommand({ deviceId, command: 'openValve', value })).status === 'done';
  }

  async function openValve(): Promise<boolean> {
    if (leakAlarms.length > 0) return overrideLeak();
    // The hub can know of a leak that has not reached the app.
    const { status, reason } = await sendCommand(
      { deviceId, command: 'openValve' },
      { handledReason: 'leakAlarmOpen' },
    );
    return reason === 'leakAlarmOpen' ? overrideLeak() : status === 'done';
  }

  async function closeValve(): Promise<boolean> {
    return (await sendCommand({ deviceId, command: 'closeValve' })).status === 'done';
  }

  return { openValve, closeValve, isPending, isOpening: pendingAction?.command === 'openValve' };
}
