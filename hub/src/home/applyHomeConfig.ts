import { isDeepStrictEqual } from 'node:util';
import type { HomeConfig } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';
import { deleteCorruptDatabase } from '../store/database.js';

export function applyHomeConfig(context: HubContext, config: HomeConfig | null): void {
  const { home, devices, driver, commands, bus } = context;
  const previousConfig = home.getConfig();
  if (isDeepStrictEqual(config, previousConfig)) return;
  const previousDevices = home.listDevices();
  const isRelease = previousConfig !== null && previousConfig.id !== config?.id;
  if (isRelease) releaseHome(context);
  else if (config) emitDeviceRemovals(context, config);
  if (config) home.setConfig(config);
  const hasDeviceListChanged =
    isRelease || !isDeepStrictEqual(config?.devices, previousConfig?.devices);
  if (hasDeviceListChanged) {
    devices.syncDevices(previousDevices);
    driver.setDevices(home.listDevices());
    commands.failCommandsOfRemovedDevices();
  }
  bus.emitEvent('configChanged');
  if (hasDeviceListChanged) bus.emitEvent('deviceListChanged');
  if (isRelease) context.writeQueue.checkpointDatabase();
}

function emitDeviceRemovals({ bus, home }: HubContext, config: HomeConfig): void {
  const remainingIds = new Set(config.devices.map(({ id }) => id));
  for (const { id } of home.getConfig()?.devices ?? []) {
    if (!remainingIds.has(id)) bus.emitEvent('deviceRemoving', id);
  }
}

function releaseHome(context: HubContext): void {
  context.bus.emitEvent('homeReleasing');
  context.commands.suppressPendingLogs();
  context.home.releaseHome();
  context.store.deletePersonalValues();
  context.outbox.deleteAllEvents();
  context.status.setLivePower(undefined);
  deleteCorruptDatabase(context.config.dataDirectory);
}
