import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '@/api/schema';
import {
  useCanControl,
  useDevicesOfType,
  useHomeSnapshot,
  useIsAdmin,
  useRooms,
} from '@/api/snapshot';
import { BottomSheet, Button, CardList, CardRow } from '@/components';
import { getDeviceIcon, summarizeDevice } from '@/devices/deviceTypes';
import { useAppNavigation } from '@/navigation/stack';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { isDeviceNetworkReachable } from './safetyStatus';
import { summarizeSensors, type SensorType } from './sensorSummary';

function SensorListItem({ sensor, onPress }: { sensor: Device; onPress: () => void }) {
  const { t } = useTranslation();
  const { icon, text, tone } = summarizeDevice(sensor, useFormatters());
  const room = useRooms().find(({ id }) => id === sensor.roomId);
  const isReporting = useHomeSnapshot(isDeviceNetworkReachable) && sensor.online;
  return (
    <CardRow
      icon={icon}
      tone={isReporting ? tone : 'neutral'}
      title={sensor.name}
      subtitle={joinDetails(room?.name, isReporting ? text : t('safety.sensors.notReporting'))}
      onPress={onPress}
    />
  );
}

function SensorList({ type, onNavigate }: { type: SensorType; onNavigate: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sensors = useDevicesOfType(type);
  const isAdmin = useIsAdmin();
  const canControl = useCanControl();

  function openSensor(deviceId: string) {
    onNavigate();
    navigation.navigate('DeviceDetail', { deviceId });
  }

  function pairSensor() {
    onNavigate();
    navigation.navigate('PairDevice', { type });
  }

  return (
    <>
      <CardList>
        {sensors.map((sensor) => (
          <SensorListItem key={sensor.id} sensor={sensor} onPress={() => openSensor(sensor.id)} />
        ))}
      </CardList>
      {isAdmin && (
        <Button
          label={t(`safety.${type}.add`)}
          icon="add"
          variant="outline"
          isDisabled={!canControl}
          onPress={pairSensor}
        />
      )}
    </>
  );
}

/** The combined state of one sensor type. A press lists the sensors. */
export function SensorRow({ type }: { type: SensorType }) {
  const { t } = useTranslation();
  const summary = useHomeSnapshot((snapshot) => summarizeSensors(type, snapshot));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <CardRow icon={getDeviceIcon(type)} {...summary} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <BottomSheet title={t(`safety.${type}.title`)} onClose={closeSheet}>
          <SensorList type={type} onNavigate={closeSheet} />
        </BottomSheet>
      )}
    </>
  );
}
