import { isDeepStrictEqual } from 'node:util';
import { RANGES } from '../../contract/constants.js';
import type { DeviceConfig } from '../../contract/schema.js';
import type { DriverDependencies } from '../deviceDriver.js';
import type { ChargerRecord, ChargerSession } from './chargerSession.js';
import { hashPassword, PendingCredentials } from './credentials.js';

export const EXTERNAL_ID_PREFIX = 'ocpp:';
const STORE_KEY = 'ocpp/chargers';

export interface Charger {
  externalId: string;
  record: ChargerRecord;
  /** False until a charger has used the credentials. */
  hasResponded: boolean;
  /** Undefined for the candidate: the charger that is being paired. */
  deviceId?: string;
  session?: ChargerSession;
}

/** The chargers that may connect: those that are configured, and at most one candidate. */
export class ChargerRegistry {
  private chargers: Charger[] = [];
  private storedRecords: ChargerRecord[];
  private readonly pendingCredentials: PendingCredentials;

  constructor(private readonly dependencies: DriverDependencies<unknown>) {
    this.storedRecords = dependencies.store.readValue<ChargerRecord[]>(STORE_KEY) ?? [];
    this.pendingCredentials = new PendingCredentials(dependencies);
  }

  listChargers(): Charger[] {
    return this.chargers;
  }

  findCharger(externalId: string): Charger | undefined {
    return this.chargers.find((charger) => charger.externalId === externalId);
  }

  addCandidate(): { identity: string; password: string } {
    const { identity, password } = this.pendingCredentials.getOrCreateCredentials();
    const externalId = EXTERNAL_ID_PREFIX + identity;
    if (!this.findCharger(externalId)) {
      const limit = { isOn: true, currentA: RANGES.chargeCurrent.max };
      const passwordHash = hashPassword(password);
      const record = {
        identity,
        passwordHash,
        vendor: null,
        model: null,
        limit,
        transactionId: null,
      };
      this.chargers.push({ externalId, record, hasResponded: false });
    }
    return { identity, password };
  }

  assignDevices(devices: readonly DeviceConfig[]): void {
    for (const { id, externalId } of devices) {
      const charger = this.findCharger(externalId) ?? this.restoreCharger(externalId, id);
      if (!charger) continue;
      if (!charger.deviceId) this.pendingCredentials.deleteCredentials();
      charger.deviceId = id;
    }
    this.removeChargers(({ deviceId }) => !!deviceId && !devices.some(({ id }) => id === deviceId));
  }

  removeChargers(predicate: (charger: Charger) => boolean): void {
    const removedChargers = this.chargers.filter(predicate);
    this.chargers = this.chargers.filter((charger) => !removedChargers.includes(charger));
    for (const charger of removedChargers) {
      charger.deviceId = undefined;
      void charger.session?.releaseCharger();
    }
    this.storeRecords();
  }

  storeRecords(): void {
    const records = this.chargers
      .filter(({ deviceId }) => deviceId)
      .map(({ record }) => ({ ...record }));
    if (isDeepStrictEqual(records, this.storedRecords)) return;
    if (this.dependencies.store.writeValue(STORE_KEY, records)) this.storedRecords = records;
  }

  private restoreCharger(externalId: string, deviceId: string): Charger | undefined {
    const record = this.storedRecords.find(
      ({ identity }) => EXTERNAL_ID_PREFIX + identity === externalId,
    );
    if (!record) return undefined;
    const charger = { externalId, record: { ...record }, hasResponded: true, deviceId };
    this.chargers.push(charger);
    return charger;
  }
}
