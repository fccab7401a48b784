import type Database from 'libsql';
import { AlarmRegistry } from './alarms/alarmRegistry.js';
import type { Clock } from './clock.js';
import { CommandExecutor } from './commands/commandExecutor.js';
import type { Config } from './config.js';
import { DeviceRegistry } from './devices/deviceRegistry.js';
import type { DeviceDriver, DriverDependencies } from './drivers/deviceDriver.js';
import { EventBus } from './eventBus.js';
import { HomeConfigStore } from './home/homeConfigStore.js';
import { HomeStatusStore } from './home/homeStatusStore.js';
import { HubClock } from './hubClock.js';
import type { Logger } from './logger.js';
import { syncWriteAheadLog } from './store/database.js';
import { Outbox } from './store/outbox.js';
import { ValueStore } from './store/valueStore.js';
import { WriteQueue } from './store/writeQueue.js';
import { RequestRouter } from './sync/requestRouter.js';

export interface HubDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
}

/** The services that features share. */
export interface HubContext {
  config: Config;
  clock: HubClock;
  logger: Logger;
  bus: EventBus;
  writeQueue: WriteQueue;
  store: ValueStore;
  outbox: Outbox;
  home: HomeConfigStore;
  status: HomeStatusStore;
  driver: DeviceDriver;
  devices: DeviceRegistry;
  commands: CommandExecutor;
  alarms: AlarmRegistry;
  requests: RequestRouter;
}

export function createHubContext(
  dependencies: HubDependencies,
  database: Database.Database,
  createDriver: (dependencies: DriverDependencies<Config>) => DeviceDriver,
): HubContext {
  const { config, logger } = dependencies;
  const clock = new HubClock(dependencies.clock, logger);
  const bus = new EventBus(logger);
  const writeQueue = new WriteQueue(database, logger, () =>
    syncWriteAheadLog(config.dataDirectory),
  );
  const store = new ValueStore(database, writeQueue);
  const home = new HomeConfigStore(store);
  const outbox = new Outbox(database, writeQueue, { bus, clock, home });
  const driver = createDriver({
    config,
    clock,
    logger,
    store: store.createNamespace('driver/'),
  });
  const services = { config, clock, logger, bus, writeQueue, store, home, outbox, driver };
  const devices = new DeviceRegistry(services);
  return {
    ...services,
    devices,
    status: new HomeStatusStore(bus),
    commands: new CommandExecutor({ ...services, devices }),
    alarms: new AlarmRegistry(services),
    requests: new RequestRouter(),
  };
}
