import { z } from 'zod';
import type { SimulatedDevice } from '../simulatedDevice.js';
import type { DeviceModel, Payload } from './deviceModel.js';
import { ACCESS, createBinary, createEnum, createNumeric, type Expose } from './exposes.js';

const TEST_DURATION_MS = 10_000;
const MAX_WARNING_SECONDS = 240;
const ALARM_PROPERTIES = ['smoke', 'test'];

interface Siren {
  exposes: Expose[];
  createReport(isSounding: boolean | undefined): Payload;
  applySet: (device: SimulatedDevice, payload: Payload) => void;
}

/** The defaults are those that Zigbee2MQTT fills in. */
const WarningSchema = z.object({
  mode: z.string().default('emergency'),
  level: z.string().default('medium'),
  strobe: z.boolean().default(true),
  duration: z.number().default(10),
});

/** Sounds for a limited time, reports no siren state, and stops only if every field is zero. */
const warningSiren: Siren = {
  exposes: [
    {
      type: 'composite',
      name: 'warning',
      property: 'warning',
      access: ACCESS.set,
      features: [
        createEnum('mode', ['stop', 'burglar', 'fire', 'emergency'], ACCESS.set),
        createEnum('level', ['low', 'medium', 'high', 'very_high'], ACCESS.set),
        createBinary('strobe', { access: ACCESS.set }),
        createNumeric('duration', { access: ACCESS.set, unit: 's' }),
      ],
    },
    createNumeric('max_duration', { access: ACCESS.all, unit: 's' }),
  ],
  createReport: () => ({ max_duration: MAX_WARNING_SECONDS }),
  applySet(device, payload) {
    const warning = WarningSchema.safeParse(payload.warning).data;
    if (!warning) return;
    const { mode, level, strobe, duration } = warning;
    device.state.isSounding = !(mode === 'stop' && level === 'low' && !strobe && duration === 0);
    const stopSiren = () => device.updateState({ isSounding: false }, []);
    device.timers.setTimer('siren', stopSiren, Math.min(duration, MAX_WARNING_SECONDS) * 1000);
  },
};

const buzzerSiren: Siren = {
  exposes: [
    createEnum('buzzer', ['mute', 'alarm'], ACCESS.set),
    createBinary('buzzer_manual_alarm', { access: ACCESS.reportAndGet }),
  ],
  createReport: (isSounding) => ({ buzzer_manual_alarm: isSounding }),
  applySet(device, { buzzer }) {
    if (buzzer) device.updateState({ isSounding: buzzer === 'alarm' }, ['buzzer_manual_alarm']);
  },
};

function createEnumSiren(property: string, stopValue: string, startValue: string): Siren {
  return {
    exposes: [createEnum(property, [stopValue, startValue])],
    createReport: (isSounding) => ({ [property]: isSounding ? startValue : stopValue }),
    applySet(device, { [property]: value }) {
      if (value !== startValue && value !== stopValue) return;
      device.updateState({ isSounding: value === startValue }, [property]);
    },
  };
}

function pressTestButton(device: SimulatedDevice): void {
  device.updateState({ isTesting: true }, ALARM_PROPERTIES);
  const finishTest = () => device.updateState({ isTesting: false }, ALARM_PROPERTIES);
  device.timers.setTimer('test', finishTest, TEST_DURATION_MS);
}

function createDetector(
  modelId: string,
  { siren, reportsTest }: { siren?: Siren; reportsTest: boolean },
): DeviceModel {
  return {
    types: ['smoke'],
    modelId,
    description: 'Smoke detector',
    exposes: [
      createBinary('smoke'),
      ...(reportsTest ? [createBinary('test')] : []),
      ...(siren?.exposes ?? []),
    ],
    initialState: {
      hasSmoke: false,
      isTesting: false,
      isSounding: false,
      battery: 88,
      isTampered: false,
      hasFault: false,
    },
    createReport: ({ state }) => ({
      smoke: state.hasSmoke || state.isTesting,
      ...(reportsTest && { test: state.isTesting }),
      ...siren?.createReport(state.isSounding),
    }),
    applySet: siren?.applySet,
    createActions: (device) => ({
      setSmoke: device.createToggle('Smoke', 'hasSmoke', ALARM_PROPERTIES),
      pressTestButton: {
        kind: 'button',
        label: 'Press test button',
        run: () => pressTestButton(device),
      },
    }),
  };
}

export const SMOKE_MODELS = {
  smokeWarning: createDetector('SD-100', { siren: warningSiren, reportsTest: true }),
  smokeAlarmControl: createDetector('SD-200', {
    siren: createEnumSiren('alarm_control', 'off', 'smoke'),
    reportsTest: false,
  }),
  smokeBuzzer: createDetector('SD-300', { siren: buzzerSiren, reportsTest: true }),
  smokeAutomationSiren: createDetector('SD-400', {
    siren: createEnumSiren('siren_for_automation_only', 'stop', 'smoke_siren'),
    reportsTest: true,
  }),
  smokeBasic: createDetector('SD-10', { reportsTest: false }),
};
