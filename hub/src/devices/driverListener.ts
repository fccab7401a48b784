import type { DriverListener } from '../drivers/deviceDriver.js';
import type { HubContext } from '../hubContext.js';

export function createDriverListener(context: HubContext): DriverListener {
  const { bus, commands, devices, home, logger, status } = context;
  return {
    onReport(report) {
      if (home.findDevice(report.deviceId)?.type !== report.type) return;
      const appliedReport = devices.applyReport(report);
      const isCommandConfirmation = commands.settleCommands(report);
      bus.emitEvent('deviceReported', appliedReport, isCommandConfirmation);
      if (!report.isCached) devices.setAvailability(report.deviceId, 'available');
    },
    onAvailabilityChange(deviceId, availability) {
      // Only a report ends `unresponsive`: an availability message can be a retained one.
      const isUnresponsive = devices.getAvailability(deviceId) === 'unresponsive';
      if (isUnresponsive && availability === 'available') return;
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
