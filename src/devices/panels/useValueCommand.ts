import { useCanControl } from '@/api/snapshot';
import { useDeviceCommand } from '@/api/useDeviceCommand';

/** Binds a value control to a device command. The result is spread into the control. */
export function useValueCommand(
  deviceId: string,
  command: 'setLevel' | 'setSetpoint' | 'setChargeCurrent',
) {
  const { sendCommand, pendingAction } = useDeviceCommand();
  return {
    isDisabled: !useCanControl(),
    pendingValue: typeof pendingAction?.value === 'number' ? pendingAction.value : undefined,
    onChange: (value: number) => void sendCommand({ deviceId, command, value }),
  };
}
