import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

/** A valve or lock that answered nothing to a command may have moved, so its state is unknown. */
export class UnansweredCommandMonitor implements Feature {
  private readonly unansweredDeviceIds = new Set<string>();

  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, devices, home } = this.context;
    bus.addListener('commandStarted', ({ deviceId }) => {
      const type = home.findDevice(deviceId)?.type;
      if (type === 'valve' || type === 'lock') this.unansweredDeviceIds.add(deviceId);
    });
    bus.addListener('deviceReported', ({ deviceId, isCached, state }) => {
      if (!isCached && Object.keys(state).length > 0) this.unansweredDeviceIds.delete(deviceId);
    });
    bus.addListener('commandFinished', ({ deviceId }, { reason }) => {
      if (reason === 'timeout' && this.unansweredDeviceIds.has(deviceId)) {
        devices.resetState(deviceId);
      }
    });
  }
}
