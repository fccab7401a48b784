import { useTranslation } from 'react-i18next';
import { useSetAway } from '@/api/resources/protection';
import type { DeviceType } from '@/api/schema';
import { useCanControl, useHomeSnapshot } from '@/api/snapshot';
import { CardList, showErrorToast, showToast, SwitchRow } from '@/components';
import { useAppNavigation } from '@/navigation/stack';
import { useServices } from '@/services/useServices';
import { useFormatters } from '@/utils/useFormatters';

const AFFECTED_DEVICE_TYPES: DeviceType[] = ['motion', 'lock', 'valve', 'thermostat', 'floorHeat'];

export function AwayCard() {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { playHaptic } = useServices();
  const navigation = useAppNavigation();
  const canControl = useCanControl();
  const awaySince = useHomeSnapshot(({ status }) => status.awaySince);
  const hasAffectedDevice = useHomeSnapshot(({ devices }) =>
    devices.some(({ type }) => AFFECTED_DEVICE_TYPES.includes(type)),
  );
  const { mutate: setAway, isPending } = useSetAway();
  if (!hasAffectedDevice && !awaySince) return null;

  function confirmChange(isAway: boolean) {
    playHaptic('success');
    showToast(t(`safety.away.${isAway ? 'started' : 'ended'}`));
  }

  return (
    <CardList>
      <SwitchRow
        icon="airplane"
        title={t('safety.away.title')}
        subtitle={
          awaySince
            ? t('safety.away.since', { time: formatTimestamp(awaySince) })
            : t('safety.away.hint')
        }
        value={awaySince !== null}
        isPending={isPending}
        isDisabled={!canControl}
        onChange={(isAway) =>
          setAway({ isAway }, { onSuccess: () => confirmChange(isAway), onError: showErrorToast })
        }
        onPress={() => navigation.navigate('ProtectionSettings')}
      />
    </CardList>
  );
}
