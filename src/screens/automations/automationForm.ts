import type { Control } from 'react-hook-form';
import type { Automation, DeviceAction, Trigger, TriggerInput } from '@/api/schema';
import type { Formatters } from '@/utils/useFormatters';

/** The parameters of every trigger kind, so that changing the kind loses no input. */
interface TriggerParams {
  time: string;
  weekdays: number[];
  offsetMinutes: number;
  /** Empty when no room is chosen, as is `deviceId`. */
  roomId: string;
  deviceId: string;
  pricePerKwh: string;
  ppm: string;
}

/** Has the paths of the request body, so the server's field errors find their fields. */
export interface AutomationValues {
  name: string;
  trigger: { kind: Trigger['kind'] | null; params: TriggerParams };
  actions: DeviceAction[];
}

export interface AutomationFieldProps {
  control: Control<AutomationValues>;
  isReadOnly: boolean;
}

export type AutomationDefinition = Pick<Automation, 'name' | 'trigger' | 'actions'>;

const DEFAULT_PARAMS = {
  time: '07:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  offsetMinutes: 0,
  roomId: '',
  deviceId: '',
  pricePerKwh: 0.5,
  ppm: 1000,
};

const MAX_PRICE_FRACTION_DIGITS = 6;

export function createFormValues(
  definition: AutomationDefinition | undefined,
  { formatNumber }: Formatters,
): AutomationValues {
  const params = { ...DEFAULT_PARAMS, ...definition?.trigger.params };
  const pricePerKwh = formatNumber(params.pricePerKwh, MAX_PRICE_FRACTION_DIGITS, 2);
  return {
    name: definition?.name ?? '',
    trigger: {
      kind: definition?.trigger.kind ?? null,
      params: { ...params, pricePerKwh, ppm: String(params.ppm) },
    },
    actions: definition?.actions ?? [],
  };
}

export function buildTrigger({ kind, params }: AutomationValues['trigger']): TriggerInput | null {
  const { time, weekdays, offsetMinutes, roomId, deviceId, pricePerKwh, ppm } = params;
  switch (kind) {
    case 'time':
      return { kind, params: { time, weekdays } };
    case 'sunset':
      return { kind, params: { offsetMinutes } };
    case 'motion':
      return { kind, params: { roomId } };
    case 'doorUnlocked':
      return { kind, params: { deviceId: deviceId || undefined } };
    case 'priceBelow':
      return { kind, params: { pricePerKwh } };
    case 'co2Above':
      return { kind, params: { ppm, roomId: roomId || undefined } };
    case 'goodNight':
      return { kind, params: {} };
    case null:
      return null;
  }
}
