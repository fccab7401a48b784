import { createDriverListener } from './devices/driverListener.js';
import { createProductionDriver } from './drivers/productionDriver.js';
import type { Feature } from './feature.js';
import { createHubContext, type HubDependencies } from './hubContext.js';
import { createSafetyFeatures } from './safety/safetyFeatures.js';
import { openDatabase } from './store/database.js';
import { MINUTE_MS } from './time.js';

const DEFERRED_COMMIT_INTERVAL_MS = 5 * MINUTE_MS;

export interface Hub {
  /** Resolves when every feature has started. Broker and server connect in the background. */
  startHub(): Promise<void>;
  stopHub(): Promise<void>;
}

export function createHub(dependencies: HubDependencies): Hub {
  const database = openDatabase(dependencies.config.dataDirectory, dependencies.logger);
  const context = createHubContext(dependencies, database, createProductionDriver);
  const { bus, clock, driver, home, logger, writeQueue } = context;
  const startedFeatures: Feature[] = [];

  function tryStartFeature(feature: Feature): void {
    try {
      feature.startFeature();
      startedFeatures.push(feature);
    } catch (error) {
      logger.error({ err: error }, 'Feature failed to start');
    }
  }

  return {
    async startHub() {
      driver.setDevices(home.listDevices());
      driver.startDriver(createDriverListener(context));
      createSafetyFeatures(context).forEach(tryStartFeature);
      clock.setInterval(() => writeQueue.commitAllWrites(), DEFERRED_COMMIT_INTERVAL_MS);
      // Protection does not wait for the libraries that only the other features need.
      const { createSecondaryFeatures } = await import('./secondaryFeatures.js');
      createSecondaryFeatures(context).forEach(tryStartFeature);
    },
    async stopHub() {
      for (const feature of startedFeatures.toReversed()) feature.stopFeature?.();
      writeQueue.commitAllWrites();
      // Reports are handled until the driver has stopped, since it acknowledges them to the broker.
      await driver.stopDriver();
      clock.stopTimers();
      bus.removeAllListeners();
      await writeQueue.closeDatabase();
    },
  };
}
