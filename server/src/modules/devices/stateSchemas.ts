/** The state of each device type. Null means that the device has not reported the value. */
import { z } from 'zod';
import type { DEVICE_TYPES } from '../../contract/constants.js';
import { InstantSchema } from '../../contract/primitives.js';

const flag = z.boolean().nullable();
const measurement = z.number().nullable();

const HeatingStateSchema = z
  .object({ setpoint: measurement, current: measurement, heating: flag, powerW: measurement })
  .meta({ id: 'HeatingState' });

export const STATE_SCHEMAS = {
  valve: z
    .object({ position: z.enum(['open', 'closed', 'moving']).nullable() })
    .meta({ id: 'ValveState' }),
  leakSensor: z.object({ wet: flag }).meta({ id: 'LeakSensorState' }),
  smoke: z.object({ smoke: flag, test: flag, sounding: flag }).meta({ id: 'SmokeState' }),
  lock: z
    .object({ locked: flag, jammed: flag, relockAt: InstantSchema.nullable() })
    .meta({ id: 'LockState' }),
  motion: z.object({ motion: flag }).meta({ id: 'MotionState' }),
  light: z.object({ on: flag, level: measurement.describe('0–100.') }).meta({ id: 'LightState' }),
  thermostat: HeatingStateSchema,
  floorHeat: HeatingStateSchema,
  waterHeater: z.object({ on: flag, powerW: measurement }).meta({ id: 'WaterHeaterState' }),
  evCharger: z
    .object({
      on: flag.describe('False while charging is paused.'),
      pluggedIn: flag,
      charging: flag,
      currentA: measurement.describe('The current limit, 6–32.'),
      powerW: measurement,
    })
    .meta({ id: 'EvChargerState' }),
  ventilation: z
    .object({
      level: measurement.describe('0–4.'),
      auto: flag,
      levelChangedAt: InstantSchema.nullable(),
    })
    .meta({ id: 'VentilationState' }),
  meterReader: z
    .object({ powerW: measurement, totalKwh: measurement })
    .meta({ id: 'MeterReaderState' }),
  airSensor: z
    .object({ co2: measurement, humidity: measurement, tempC: measurement })
    .meta({ id: 'AirSensorState' }),
  ioModule: z
    .object({
      valveCmd: flag,
      silenceCmd: flag,
      statusRead: flag,
      openInput: flag,
      closeInput: flag,
      silenceInput: flag,
      leakOutput: flag,
      valveClosedOutput: flag,
    })
    .meta({
      id: 'IoModuleState',
      description: 'The permissions that the hub enforces, then the terminals.',
    }),
} satisfies Record<(typeof DEVICE_TYPES)[number], z.ZodObject>;
