import { DURATIONS_MS } from '../contract/constants.js';
import type { HubConfig, HubResponseEnvelope } from '../contract/schema.js';
import { applyHomeConfig } from '../home/applyHomeConfig.js';
import type { HubContext } from '../hubContext.js';
import { REQUEST_SCHEMAS, RequestEnvelopeSchema } from './messageSchemas.js';
import { RequestError, type RequestName } from './requestRouter.js';

/** A late snapshot is still the newest state, whereas a late command must not run. */
const SNAPSHOT_REQUESTS = new Set<RequestName>([
  'applyConfig',
  'applyEnergySchedule',
  'applyRelayedSirens',
]);

/** Validates and answers the `hub:request` event. */
export class RequestReceiver {
  /** Real elapsed time, since it is compared with the server's count. */
  private connectedAt = performance.now();
  private configVersion = -Infinity;

  constructor(private readonly context: HubContext) {
    const { clock, commands, requests } = context;
    requests.setHandler('applyConfig', (config) => this.applyConfig(config));
    requests.setHandler('getUptime', () => ({ uptimeMs: clock.getUptime() }));
    requests.setHandler('executeCommand', ({ action, commandId, userId }) =>
      commands.executeCommand(action, { source: 'app', commandId, userId }),
    );
  }

  resetConnection(): void {
    this.connectedAt = performance.now();
    this.configVersion = -Infinity;
  }

  async handleEnvelope(payload: unknown): Promise<HubResponseEnvelope> {
    try {
      const { name, request, connectionAgeMs } = RequestEnvelopeSchema.parse(payload);
      const transitMs = performance.now() - this.connectedAt - connectionAgeMs;
      if (transitMs > DURATIONS_MS.maxCommandTransit && !SNAPSHOT_REQUESTS.has(name)) {
        return { ok: false, code: 'expired' };
      }
      const validRequest = REQUEST_SCHEMAS[name].parse(request);
      return {
        ok: true,
        response: await this.context.requests.dispatchRequest(name, validRequest),
      };
    } catch (error) {
      if (error instanceof RequestError) return { ok: false, code: error.code };
      this.context.logger.error({ err: error }, 'Server request failed');
      return { ok: false, code: 'internalError' };
    }
  }

  private applyConfig({ version, home }: HubConfig): void {
    if (version < this.configVersion) return;
    this.configVersion = version;
    applyHomeConfig(this.context, home);
    // The acknowledgement tells the server that the configuration survives a restart.
    this.context.writeQueue.commitStagedWrites();
  }
}
