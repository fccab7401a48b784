import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanControl, type DeviceOfType } from '@/api/snapshot';
import { Button } from '@/components';
import { useValveCommands } from './useValveCommands';

interface Props extends Pick<ComponentProps<typeof Button>, 'variant'> {
  valve: DeviceOfType<'valve'>;
  /** By default, `closeValve` unless the valve is known to be closed. */
  command?: 'openValve' | 'closeValve';
}

export function ValveButton({ valve, command, variant }: Props) {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { isPending, isOpening, ...commands } = useValveCommands(valve.id);
  const offersOpening = isPending ? isOpening : valve.state.position === 'closed';
  const offeredCommand = command ?? (offersOpening ? 'openValve' : 'closeValve');
  return (
    <Button
      label={t(`devices.valve.${offeredCommand}`)}
      variant={variant}
      isPending={isPending}
      isDisabled={!canControl}
      onPress={commands[offeredCommand]}
    />
  );
}
