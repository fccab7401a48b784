import { useTranslation } from 'react-i18next';
import { useCanControl, useDevicesOfType, useHomeSnapshot, useIsAdmin } from '@/api/snapshot';
import { CardList, CardRow, Icon } from '@/components';
import { getDeviceIcon } from '@/devices/deviceTypes';
import { useAppNavigation } from '@/navigation/stack';
import { SensorRow } from './SensorRow';
import type { SensorType } from './sensorSummary';
import { ValveRow } from './ValveRow';

const SENSOR_TYPES: SensorType[] = ['leakSensor', 'smoke'];

function MissingDeviceRow({ type }: { type: SensorType | 'valve' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useIsAdmin();
  const canPair = useCanControl() && isAdmin;
  return (
    <CardRow
      icon={getDeviceIcon(type)}
      tone={type === 'valve' ? 'warning' : 'neutral'}
      title={t(`safety.missing.${type}.title`)}
      subtitle={t(`safety.missing.${type}.message`)}
      trailing={canPair && <Icon name="add-circle" size={28} />}
      onPress={canPair ? () => navigation.navigate('PairDevice', { type }) : undefined}
    />
  );
}

/** The state of the valves, leak sensors and smoke detectors. */
export function HazardCard() {
  const valves = useDevicesOfType('valve');
  const presentTypes = useHomeSnapshot(({ devices }) =>
    SENSOR_TYPES.filter((type) => devices.some((device) => device.type === type)),
  );
  return (
    <CardList>
      {valves.length === 0 && <MissingDeviceRow type="valve" />}
      {valves.map((valve) => (
        <ValveRow key={valve.id} valve={valve} showsName={valves.length > 1} />
      ))}
      {SENSOR_TYPES.map((type) =>
        presentTypes.includes(type) ? (
          <SensorRow key={type} type={type} />
        ) : (
          <MissingDeviceRow key={type} type={type} />
        ),
      )}
    </CardList>
  );
}
