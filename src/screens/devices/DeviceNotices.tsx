import { useTranslation } from 'react-i18next';
import type { Device } from '@/api/schema';
import { useHomeSnapshot } from '@/api/snapshot';
import { Notice } from '@/components';
import { HubNotice } from '@/devices/HubNotice';
import { useAppNavigation } from '@/navigation/stack';
import { listDeviceProblems } from './deviceProblems';

/** These alarms repeat a problem that has a notice of its own. */
const HEALTH_ALARM_TYPES = ['offline', 'lowBattery'];

export function DeviceNotices({ device }: { device: Device }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isHubOnline = useHomeSnapshot(({ hub }) => hub?.online ?? false);
  const alarm = useHomeSnapshot(({ openAlarms }) =>
    openAlarms.find(
      ({ deviceId, type }) => deviceId === device.id && !HEALTH_ALARM_TYPES.includes(type),
    ),
  );
  const problems = listDeviceProblems(device).filter(
    ({ code }) => isHubOnline || code !== 'offline',
  );

  return (
    <>
      <HubNotice />
      {alarm && (
        <Notice
          tone="danger"
          title={t('devices.detail.openAlarm')}
          action={{
            label: t('devices.detail.viewAlarm'),
            onPress: () => navigation.navigate('Alarm', { alarmId: alarm.id }),
          }}
        />
      )}
      {problems.map(({ code, tone, icon }) => (
        <Notice
          key={code}
          tone={tone}
          icon={icon}
          title={t(`devices.problems.${code}.title`)}
          message={t(`devices.problems.${code}.message`)}
        />
      ))}
    </>
  );
}
