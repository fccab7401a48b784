import type { DriverListener } from '../drivers/deviceDriver.js';
import type { HubContext } from '../hubContext.js';
import { isSafetyDevice } from './deviceTypes.js';

export function createDriverListener(context: HubContext): DriverListener {
  const { bus, commands, devices, home, logger, status } = context;
  const deviceIdsWithAvailability = new Set<string>();
  return {
    onReport(report) {
      if (home.findDevice(report.deviceId)?.type !== report.type) return;
      const appliedReport = devices.applyReport(report);
      const isCommandConfirmation = commands.settleCommands(report);
      bus.emitEvent('deviceReported', appliedReport, isCommandConfirmation);
      if (!report.isCached) devices.setAvailability(report.deviceId, 'available');
    },
    onAvailabilityChange(deviceId, availability) {
      const device = home.findDevice(deviceId);
      const isInitialValue = !deviceIdsWithAvailability.has(deviceId);
      deviceIdsWithAvailability.add(deviceId);
      // A driver starts by assuming `available`, which must not clear a stored offline alarm.
      if (isInitialValue && availability === 'available' && device && isSafetyDevice(device)) {
        return;
      }
      devices.setAvailability(deviceId, availability);
    },
    onNetworkChange(isOnline) {
      logger.info({ isOnline }, 'Device network state changed');
      status.updateStatus({ isDeviceNetworkOnline: isOnline });
      if (isOnline) commands.resendRetriedCommands();
      bus.emitEvent('networkChanged', isOnline);
    },
    onDiscoveryChange: () => bus.emitEvent('discoveryChanged'),
  };
}
