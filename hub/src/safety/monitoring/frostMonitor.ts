import { FROST_THRESHOLD_C } from '../../contract/constants.js';
import type { DeviceConfig } from '../../contract/schema.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

/** Hysteresis, so that a room that stays near the threshold is one episode. */
const FROST_RECOVERY_C = FROST_THRESHOLD_C + 1;

/** Raises one frost alarm per room and episode. A device with no room is a room of its own. */
export class FrostMonitor implements Feature {
  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, devices, home } = this.context;
    bus.addListener('deviceReported', ({ deviceId, health }) => {
      const device = home.findDevice(deviceId);
      if (device && typeof health.roomTempC === 'number') this.checkRoom(device, health.roomTempC);
    });
    bus.addListener('configChanged', () => {
      for (const device of home.listDevices()) {
        const { roomTempC } = devices.getHealth(device.id);
        if (roomTempC !== null) this.checkRoom(device, roomTempC);
      }
    });
  }

  private checkRoom(device: DeviceConfig, temperatureC: number): void {
    const { alarms, home } = this.context;
    const room = home.getConfig()?.rooms.find(({ id }) => id === device.roomId);
    const roomDevices = room
      ? home.listDevices().filter(({ roomId }) => roomId === room.id)
      : [device];
    if (
      room?.isFrostWarningEnabled === false ||
      roomDevices.every(({ id }) => this.hasRecovered(id))
    ) {
      for (const { id } of roomDevices) alarms.setCondition('frost', id, false);
    } else if (temperatureC < FROST_THRESHOLD_C) {
      const hasEpisode = roomDevices.some(({ id }) => this.hasFrostAlarm(id));
      if (!hasEpisode) alarms.triggerAlarm('frost', device.id);
    }
  }

  /** An unknown temperature does not clear the alarm that its device raised. */
  private hasRecovered(deviceId: string): boolean {
    const { roomTempC } = this.context.devices.getHealth(deviceId);
    return roomTempC === null ? !this.hasFrostAlarm(deviceId) : roomTempC >= FROST_RECOVERY_C;
  }

  private hasFrostAlarm(deviceId: string): boolean {
    const record = this.context.alarms.findAlarm('frost', deviceId);
    return record !== undefined && record.isCausePresent !== false;
  }
}
