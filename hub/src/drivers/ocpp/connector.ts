import * as z from 'zod/mini';
import type { DeviceState } from '../deviceDriver.js';
import { MeterValuesSchema, readMeterValues } from './meterValues.js';

export const CONNECTOR_ID = 1;
const HEARTBEAT_INTERVAL_SECONDS = 300;
/** Some chargers stay in status Charging at 0 A and then measure only their own consumption. */
const MIN_CHARGING_POWER_W = 100;
const PLUGGED_IN_STATUSES = ['Preparing', 'Charging', 'SuspendedEV', 'SuspendedEVSE', 'Finishing'];
const ACCEPTED_TAG = { idTagInfo: { status: 'Accepted' } };

const ConnectorIdSchema = z.object({ connectorId: z.number() });
const StatusSchema = z.object({ connectorId: z.number(), status: z.string() });
const StopTransactionSchema = z.object({ transactionId: z.number() });

export interface ChargeLimit {
  isOn: boolean;
  currentA: number;
}

/** Answers a charger's calls and keeps what they say about its first connector. */
export class Connector {
  status: string | undefined;
  phaseCount = 1;
  private powerW: number | null = null;
  private isChargePointFaulted = false;

  constructor(public transactionId: number | null) {}

  /** Returns undefined for an unknown method. Throws if a field that is read is invalid. */
  answerCall(method: string | undefined, parameters: unknown, time: number): object | undefined {
    const currentTime = new Date(time).toISOString();
    switch (method) {
      case 'BootNotification':
        return { status: 'Accepted', currentTime, interval: HEARTBEAT_INTERVAL_SECONDS };
      case 'Heartbeat':
        return { currentTime };
      case 'Authorize':
        return ACCEPTED_TAG;
      case 'DataTransfer':
        return { status: 'UnknownVendorId' };
      case 'StatusNotification':
        return this.applyStatus(StatusSchema.parse(parameters));
      case 'MeterValues':
        return this.applyMeterValues(MeterValuesSchema.parse(parameters));
      case 'StartTransaction':
        return this.startTransaction(ConnectorIdSchema.parse(parameters).connectorId, time);
      case 'StopTransaction':
        return this.stopTransaction(StopTransactionSchema.parse(parameters).transactionId);
      case 'FirmwareStatusNotification':
      case 'DiagnosticsStatusNotification':
      case 'SecurityEventNotification':
        return {};
      default:
        return undefined;
    }
  }

  hasFault(): boolean {
    return this.isChargePointFaulted || this.status === 'Faulted';
  }

  /** The status overrides `acceptedLimit`, because a charger can accept a profile and ignore it. */
  getState(acceptedLimit: ChargeLimit | undefined): DeviceState<'evCharger'> {
    const { status } = this;
    const powerW = status === undefined || status === 'Charging' ? this.powerW : 0;
    const charging =
      powerW === null ? status === 'Charging' || null : powerW >= MIN_CHARGING_POWER_W;
    const isOnByLimit = status !== 'SuspendedEVSE' && (acceptedLimit?.isOn ?? null);
    return {
      on: charging || isOnByLimit,
      pluggedIn: this.isPluggedIn(),
      charging,
      currentA: acceptedLimit?.currentA ?? null,
      powerW,
    };
  }

  private isPluggedIn(): boolean | null {
    if (this.status === 'Available') return false;
    return PLUGGED_IN_STATUSES.includes(this.status ?? '') ? true : null;
  }

  private applyStatus({ connectorId, status }: z.infer<typeof StatusSchema>): object {
    if (connectorId === 0) this.isChargePointFaulted = status === 'Faulted';
    if (connectorId !== CONNECTOR_ID) return {};
    if (status !== this.status) this.powerW = null;
    if (status === 'Available') this.transactionId = null;
    this.status = status;
    return {};
  }

  private applyMeterValues(message: z.infer<typeof MeterValuesSchema>): object {
    if (message.connectorId !== CONNECTOR_ID) return {};
    // The transaction may have been started by another central system. Some chargers send 0 for none.
    this.transactionId ??= message.transactionId || null;
    const reading = readMeterValues(message);
    if (reading) this.powerW = reading.powerW;
    if (reading?.activePhaseCount) this.phaseCount = reading.activePhaseCount;
    return {};
  }

  private startTransaction(connectorId: number, time: number): object {
    // Unique without a stored counter, and within the 32-bit integer that chargers store.
    const transactionId = Math.floor(time / 1000) % 2 ** 31;
    if (connectorId === CONNECTOR_ID) {
      this.transactionId = transactionId;
      this.phaseCount = 1;
    }
    return { ...ACCEPTED_TAG, transactionId };
  }

  private stopTransaction(transactionId: number): object {
    if (transactionId === this.transactionId) this.transactionId = null;
    return ACCEPTED_TAG;
  }
}
