import type { RPCClient } from 'ocpp-rpc';
import { RANGES } from '../../contract/constants.js';
import type {
  DeviceConfig,
  DeviceType,
  DiscoveredDevice,
  PairingSession,
} from '../../contract/schema.js';
import { MINUTE_MS, SECOND_MS } from '../../time.js';
import { TimerMap } from '../../timerMap.js';
import type {
  DeviceDriver,
  DriverCommand,
  DriverDependencies,
  DriverListener,
} from '../deviceDriver.js';
import { CentralSystem, type OcppConfig } from './centralSystem.js';
import { ChargerRegistry, EXTERNAL_ID_PREFIX, type Charger } from './chargerRegistry.js';
import { ChargerSession } from './chargerSession.js';
import { verifyPassword } from './credentials.js';

/** How long a charger that connected during pairing waits to be named and added. */
const CANDIDATE_LIFETIME_MS = 15 * MINUTE_MS;
const LISTEN_RETRY_DELAY_MS = 30 * SECOND_MS;

function describeCharger({ externalId, record, deviceId }: Charger): DiscoveredDevice {
  return {
    externalId,
    vendor: record.vendor,
    model: record.model,
    label: record.model ?? record.identity,
    supportedTypes: ['evCharger'],
    capabilities: {
      hasSiren: false,
      hasLevels: false,
      setpointRange: null,
      chargeCurrentRange: RANGES.chargeCurrent,
    },
    isNewlyJoined: deviceId === undefined,
  };
}

export class OcppDriver implements DeviceDriver {
  private listener: DriverListener | undefined;
  private readonly chargers: ChargerRegistry;
  private readonly centralSystem: CentralSystem;
  private readonly timers: TimerMap<'inclusion' | 'candidate' | 'listenRetry'>;

  constructor(private readonly dependencies: DriverDependencies<OcppConfig>) {
    this.chargers = new ChargerRegistry(dependencies);
    this.timers = new TimerMap(dependencies.clock);
    this.centralSystem = new CentralSystem(dependencies, {
      isAuthorized: (identity, password) => {
        const charger = this.chargers.findCharger(EXTERNAL_ID_PREFIX + identity);
        return !!charger && !!password && verifyPassword(password, charger.record.passwordHash);
      },
      onConnection: (client) => this.handleConnection(client),
    });
  }

  startDriver(listener: DriverListener): void {
    this.listener = listener;
    void this.updateListening();
  }

  async stopDriver(): Promise<void> {
    this.listener = undefined;
    this.timers.cancelAllTimers();
    await this.updateListening();
    for (const { session } of this.chargers.listChargers()) await session?.closeConnection();
  }

  /** Each charger has its own connection, whose state is its availability. */
  isNetworkOnline(): boolean {
    return true;
  }

  setDevices(devices: readonly DeviceConfig[]): void {
    this.chargers.assignDevices(devices);
    void this.updateListening();
    // Deferred, so that the listener is never re-entered from its own call to setDevices.
    queueMicrotask(() => {
      for (const { id, externalId } of devices) {
        const charger = this.chargers.findCharger(externalId);
        if (charger) this.reportConnection(charger);
        else this.listener?.onAvailabilityChange(id, 'leftNetwork');
      }
    });
  }

  findDiscoveredDevice(externalId: string): DiscoveredDevice | undefined {
    return this.listDiscoveredDevices().find((device) => device.externalId === externalId);
  }

  listDiscoveredDevices(): DiscoveredDevice[] {
    return this.chargers
      .listChargers()
      .filter((charger) => charger.hasResponded)
      .map(describeCharger);
  }

  sendCommand(deviceId: string, { command, value }: DriverCommand): boolean {
    const session = this.chargers
      .listChargers()
      .find((charger) => charger.deviceId === deviceId)?.session;
    if (!session) return false;
    if (command === 'setPowerState') session.changeLimit({ isOn: value });
    else if (command === 'setChargeCurrent') session.changeLimit({ currentA: value });
    else return false;
    return true;
  }

  async startInclusion(_type: DeviceType, durationMs: number): Promise<PairingSession['ocpp']> {
    const { identity, password } = this.chargers.addCandidate();
    this.timers.setTimer('inclusion', () => void this.expireCandidate(), durationMs);
    try {
      return { url: await this.centralSystem.startListening(), identity, password };
    } catch (error) {
      this.dependencies.logger.error({ err: error }, 'OCPP server did not start');
      throw error;
    }
  }

  async stopInclusion(): Promise<void> {
    this.timers.cancelTimer('inclusion');
    await this.expireCandidate();
  }

  async removeFromNetwork(externalId: string): Promise<void> {
    this.chargers.removeChargers((charger) => charger.externalId === externalId);
    await this.updateListening();
  }

  private async expireCandidate(): Promise<void> {
    if (this.timers.hasTimer('inclusion')) return;
    const isAwaitingUser = this.timers.hasTimer('candidate');
    this.chargers.removeChargers(
      ({ deviceId, hasResponded }) => !deviceId && !(hasResponded && isAwaitingUser),
    );
    await this.updateListening();
  }

  private async updateListening(): Promise<void> {
    try {
      if (this.listener && this.chargers.listChargers().length > 0) {
        await this.centralSystem.startListening();
      } else await this.centralSystem.stopListening();
    } catch (error) {
      this.dependencies.logger.error({ err: error }, 'OCPP server did not start');
      this.timers.setTimer('listenRetry', () => void this.updateListening(), LISTEN_RETRY_DELAY_MS);
    }
  }

  private handleConnection(client: RPCClient): void {
    const charger = this.chargers.findCharger(`${EXTERNAL_ID_PREFIX}${client.identity}`);
    if (!charger) return;
    // After a network fault the charger reconnects while its old connection still looks open.
    void charger.session?.closeConnection();
    const session = new ChargerSession(this.dependencies, client, charger.record, () =>
      this.handleChange(charger),
    );
    charger.session = session;
    client.once('close', () => {
      if (charger.session !== session) return;
      charger.session = undefined;
      this.reportConnection(charger);
    });
    this.reportConnection(charger);
  }

  private handleChange(charger: Charger): void {
    this.chargers.storeRecords();
    this.reportState(charger);
    if (charger.hasResponded) return;
    charger.hasResponded = true;
    this.timers.setTimer('candidate', () => void this.expireCandidate(), CANDIDATE_LIFETIME_MS);
    this.listener?.onDiscoveryChange();
  }

  private reportConnection(charger: Charger): void {
    if (!charger.deviceId) return;
    this.listener?.onAvailabilityChange(
      charger.deviceId,
      charger.session ? 'available' : 'unavailable',
    );
    this.reportState(charger);
  }

  private reportState({ deviceId, session }: Charger): void {
    if (deviceId && session) this.listener?.onReport(session.createReport(deviceId));
  }
}
