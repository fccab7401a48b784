import { useTranslation } from 'react-i18next';
import { useHomeSnapshot, useIsAdmin, type DeviceOfType } from '@/api/snapshot';
import { CardList, CardRow, Notice } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';
import { ValveButton } from '../valve/ValveButton';
import { ValveTestRow } from '../valve/ValveTestRow';

export function ValvePanel({ device }: { device: DeviceOfType<'valve'> }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const overrideUntil = useHomeSnapshot(({ status }) => status.leakOverrideUntil);
  const isVerified = device.polarity !== null;
  const verification = isVerified ? 'verified' : 'unverified';

  return (
    <>
      {overrideUntil !== null && device.state.position !== 'closed' && (
        <Notice
          tone="warning"
          icon="timer"
          message={t('devices.valve.override.active', { time: formatTime(overrideUntil) })}
        />
      )}
      <ValveButton valve={device} />
      {device.state.position === null && (
        <ValveButton valve={device} command="openValve" variant="outline" />
      )}
      <CardList>
        <CardRow
          icon={isVerified ? 'shield-checkmark' : 'warning'}
          tone={isVerified ? 'primary' : 'warning'}
          title={t(`devices.valve.${verification}.title`)}
          subtitle={t(`devices.valve.${verification}.hint`)}
          onPress={
            isAdmin ? () => navigation.navigate('ValveCheck', { deviceId: device.id }) : undefined
          }
        />
        <ValveTestRow valve={device} />
      </CardList>
    </>
  );
}
