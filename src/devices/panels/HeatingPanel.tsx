import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DeviceOfType } from '@/api/snapshot';
import { Badge } from '@/components';
import { useFormatters } from '@/utils/useFormatters';
import { SetpointDial } from '../controls/SetpointDial';
import { getSetpointRange } from '../ranges';
import { useValueCommand } from './useValueCommand';

const DEBOUNCE_DELAY_MS = 600;

/** Turns a series of taps into one command, which is also sent if the screen closes first. */
function useDebouncedSetpoint(deviceId: string) {
  const { onChange, pendingValue, isDisabled } = useValueCommand(deviceId, 'setSetpoint');
  const [draftValue, setDraftValue] = useState<number>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function requestSetpoint(value: number) {
    setDraftValue(value);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      onChange(value);
      setDraftValue(undefined);
    }, DEBOUNCE_DELAY_MS);
  }

  return { requestedSetpoint: draftValue ?? pendingValue, requestSetpoint, isDisabled };
}

export function HeatingPanel({ device }: { device: DeviceOfType<'thermostat' | 'floorHeat'> }) {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatters();
  const { requestedSetpoint, requestSetpoint, isDisabled } = useDebouncedSetpoint(device.id);
  const { setpoint, current, heating } = device.state;

  function renderBadge() {
    if (requestedSetpoint !== undefined) return <Badge label={t('devices.heating.pending')} />;
    if (isDisabled || !device.online) return <Badge label={t('devices.detail.lastReported')} />;
    return heating && <Badge label={t('devices.heating.active')} tone="warning" />;
  }

  const caption =
    current === null
      ? t('devices.heating.unknown')
      : t(`devices.heating.${device.type}`, { temperature: formatTemperature(current) });

  return (
    <SetpointDial
      value={requestedSetpoint ?? setpoint}
      range={getSetpointRange(device)}
      badge={renderBadge()}
      caption={caption}
      onChange={requestSetpoint}
      isDisabled={isDisabled}
    />
  );
}
