import { DURATIONS_MS } from '../contract/constants.js';
import type { Feature } from '../feature.js';
import type { HubContext } from '../hubContext.js';
import { RequestError } from '../sync/requestRouter.js';

export class Pairing implements Feature {
  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { driver, requests } = this.context;
    requests.setHandler('startPairing', async ({ type }) => {
      const durationMs = DURATIONS_MS.pairingWindow;
      const ocpp = await this.awaitDriver(driver.startInclusion(type, durationMs));
      return { durationMs, ocpp };
    });
    requests.setHandler('stopPairing', () => this.awaitDriver(driver.stopInclusion()));
    requests.setHandler('listDiscoveredDevices', () => ({
      devices: driver.listDiscoveredDevices(),
    }));
    requests.setHandler('removeFromNetwork', ({ externalId }) =>
      this.awaitDriver(driver.removeFromNetwork(externalId)),
    );
  }

  private async awaitDriver<Result>(operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      this.context.logger.warn({ err: error }, 'Device network request failed');
      throw new RequestError('deviceNetworkOffline');
    }
  }
}
