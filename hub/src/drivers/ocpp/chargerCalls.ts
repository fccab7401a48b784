import type { RPCClient } from 'ocpp-rpc';
import * as z from 'zod/mini';
import { CONNECTOR_ID, type Connector } from './connector.js';
import { NOMINAL_VOLTAGE } from './meterValues.js';

const MAX_STACK_LEVEL_KEY = 'ChargeProfileMaxStackLevel';
const RATE_UNIT_KEY = 'ChargingScheduleAllowedChargingRateUnit';
const METER_SETTINGS = {
  MeterValueSampleInterval: '10',
  MeterValuesSampledData: 'Energy.Active.Import.Register,Power.Active.Import,Current.Import',
};
/** Far in the past, so that a charger whose clock is wrong still applies the schedule at once. */
const SCHEDULE_START = '2020-01-01T00:00:00Z';
/** A profile replaces the one with the same id. */
const PROFILE_IDS = { ChargePointMaxProfile: 1, TxDefaultProfile: 2, TxProfile: 3 };

const AcceptedSchema = z.object({ status: z.literal('Accepted') });
const ConfigurationSchema = z.object({
  configurationKey: z.array(z.object({ key: z.string(), value: z.optional(z.string()) })),
});

/** The calls to one connected charger. A CALLERROR counts as a refusal; a timeout rejects. */
export class ChargerCalls {
  private stackLevels = [1, 0];
  private rateUnits = ['A', 'W'];

  constructor(
    private readonly client: RPCClient,
    private readonly connector: Connector,
  ) {}

  /** Chargers misreport these, so they only decide which variant of a profile is tried first. */
  async readProfileConstraints(): Promise<void> {
    const response = await this.sendCall('GetConfiguration', {
      key: [MAX_STACK_LEVEL_KEY, RATE_UNIT_KEY],
    });
    const entries = ConfigurationSchema.safeParse(response).data?.configurationKey ?? [];
    const readValue = (name: string) => entries.find(({ key }) => key === name)?.value ?? '';
    if (/^\d{1,4}$/.test(readValue(MAX_STACK_LEVEL_KEY))) {
      this.stackLevels = [...new Set([Number(readValue(MAX_STACK_LEVEL_KEY)), 1, 0])];
    }
    if (/^(power|w)$/i.test(readValue(RATE_UNIT_KEY))) this.rateUnits = ['W', 'A'];
  }

  async configureMeterValues(): Promise<void> {
    for (const [key, value] of Object.entries(METER_SETTINGS)) {
      await this.sendCall('ChangeConfiguration', { key, value });
    }
  }

  async triggerMessage(requestedMessage: 'StatusNotification' | 'MeterValues'): Promise<void> {
    await this.sendCall('TriggerMessage', { requestedMessage, connectorId: CONNECTOR_ID });
  }

  async startTransaction(): Promise<void> {
    await this.sendCall('RemoteStartTransaction', { connectorId: CONNECTOR_ID, idTag: 'varde' });
  }

  /**
   * Sets the limit for every purpose, since chargers differ in which they accept and apply, and the
   * lowest installed limit wins. Resolves with whether any was accepted.
   */
  async setCurrentLimit(currentA: number): Promise<boolean> {
    const results = [
      await this.setProfile('ChargePointMaxProfile', currentA),
      await this.setProfile('TxDefaultProfile', currentA),
      this.connector.transactionId !== null && (await this.setProfile('TxProfile', currentA)),
    ];
    return results.includes(true);
  }

  async clearCurrentLimit(): Promise<void> {
    for (const id of Object.values(PROFILE_IDS)) {
      await this.sendCall('ClearChargingProfile', { id });
    }
  }

  private async setProfile(purpose: keyof typeof PROFILE_IDS, currentA: number): Promise<boolean> {
    for (const rateUnit of this.rateUnits) {
      for (const stackLevel of this.stackLevels) {
        const request = this.createProfileRequest(purpose, currentA, { rateUnit, stackLevel });
        if (AcceptedSchema.safeParse(await this.sendCall('SetChargingProfile', request)).success) {
          return true;
        }
      }
    }
    return false;
  }

  private createProfileRequest(
    purpose: keyof typeof PROFILE_IDS,
    currentA: number,
    { rateUnit, stackLevel }: { rateUnit: string; stackLevel: number },
  ): object {
    const { transactionId, phaseCount } = this.connector;
    const limit = rateUnit === 'A' ? currentA : currentA * NOMINAL_VOLTAGE * phaseCount;
    return {
      connectorId: purpose === 'TxProfile' ? CONNECTOR_ID : 0,
      csChargingProfiles: {
        chargingProfileId: PROFILE_IDS[purpose],
        chargingProfilePurpose: purpose,
        chargingProfileKind: 'Absolute',
        stackLevel,
        ...(purpose === 'TxProfile' && transactionId !== null && { transactionId }),
        chargingSchedule: {
          startSchedule: SCHEDULE_START,
          chargingRateUnit: rateUnit,
          chargingSchedulePeriod: [{ startPeriod: 0, limit }],
        },
      },
    };
  }

  private async sendCall(method: string, parameters: object): Promise<unknown> {
    try {
      return await this.client.call(method, parameters);
    } catch (error) {
      if (error instanceof Error && 'rpcErrorCode' in error) return undefined;
      throw error;
    }
  }
}
