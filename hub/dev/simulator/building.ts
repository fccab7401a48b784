/** The air and the power use of a home. Each step is in closed form, so it can span days. */
import { HOUR_MS } from '../../src/time.js';

export const THERMOSTAT_HYSTERESIS_C = 0.3;

const STATIC_BASE_LOAD_W = 400;
/** Indexed by UTC hour; the peaks are breakfast and dinner in Norway. */
const BASE_LOAD_W_BY_HOUR = [
  350, 330, 330, 340, 420, 900, 1300, 800, 550, 500, 520, 560, 540, 560, 900, 1700, 1900, 1300,
  1100, 1000, 900, 700, 500, 400,
];

export interface Room {
  name: string;
  tempC: number;
  co2: number;
  humidity: number;
}

/** What a device does to the building at this moment. */
export interface DeviceEffect {
  powerW?: number;
  /** 0–1, for the whole home. */
  airflow?: number;
  heating?: { room: Room; setpoint: number; isHeating: boolean };
}

function approachTarget(value: number, target: number, timeConstantCount: number): number {
  return target + (value - target) * Math.exp(-timeConstantCount);
}

function getNextTemperature(room: Room, heating: DeviceEffect['heating'], hours: number): number {
  if (!heating) return approachTarget(room.tempC, 21, hours / 6);
  if (heating.isHeating) {
    const cutOffC = Math.max(room.tempC, heating.setpoint + THERMOSTAT_HYSTERESIS_C);
    return Math.min(cutOffC, approachTarget(room.tempC, 35, hours / 2));
  }
  const cutInC = Math.min(room.tempC, heating.setpoint - THERMOSTAT_HYSTERESIS_C);
  return Math.max(cutInC, approachTarget(room.tempC, 12, hours / 6));
}

export class Building {
  extraLoadKw = 0;
  totalKwh = 35_000;
  private readonly rooms = new Map<string, Room>();

  constructor(
    private readonly listEffects: () => DeviceEffect[],
    /** When false, the air and the base load change only through actions. */
    readonly isDynamic: boolean,
    private time: number,
  ) {}

  getRoom(name: string): Room {
    const room = this.rooms.get(name) ?? { name, tempC: 21, co2: 620, humidity: 40 };
    this.rooms.set(name, room);
    return room;
  }

  getPowerW(): number {
    const hourlyLoadW = this.isDynamic
      ? BASE_LOAD_W_BY_HOUR[new Date(this.time).getUTCHours()]
      : undefined;
    const householdW = (hourlyLoadW ?? STATIC_BASE_LOAD_W) + this.extraLoadKw * 1000;
    return this.listEffects().reduce((sum, { powerW = 0 }) => sum + powerW, householdW);
  }

  advanceTime(time: number): void {
    const hours = Math.max(0, time - this.time) / HOUR_MS;
    this.totalKwh += (this.getPowerW() / 1000) * hours;
    this.time = time;
    if (this.isDynamic) this.advanceAir(hours);
  }

  private advanceAir(hours: number): void {
    const effects = this.listEffects();
    // A home with no controllable ventilation has a unit that runs at half speed.
    const airflow = effects.find((effect) => effect.airflow !== undefined)?.airflow ?? 0.5;
    const airChangesPerHour = 1 + 5 * airflow;
    for (const room of this.rooms.values()) {
      const heating = effects.find((effect) => effect.heating?.room === room)?.heating;
      room.tempC = getNextTemperature(room, heating, hours);
      room.co2 = approachTarget(room.co2, 420 + 800 / airChangesPerHour, hours * airChangesPerHour);
      room.humidity = approachTarget(room.humidity, 48 - 16 * airflow, hours * airChangesPerHour);
    }
  }
}
