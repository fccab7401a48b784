import { setImmediate } from 'node:timers/promises';
import { createRPCError, RPCClient } from 'ocpp-rpc';
import { z } from 'zod';
import type { Clock } from '../../../src/clock.js';
import { runAction, type Actions } from '../actions.js';
import type { DeviceEffect } from '../building.js';
import { MAINS_VOLTAGE } from '../catalogue/energy.js';
import { createChargerClient, type ChargerCredentials } from './chargerClient.js';
import { CHARGER_QUIRKS, ProfileStore, type ChargerQuirk } from './profileStore.js';

const RECONNECT_DELAY_MS = 250;
const MIN_CURRENT_A = 6;
const IMPOSSIBLE_POWER_W = 4_294_967;
const ACCEPTED = { status: 'Accepted' };

const TransactionSchema = z.object({ transactionId: z.number() });

export interface ChargerOptions extends ChargerCredentials {
  room?: string;
  /** Defaults to every quirk that a working charger can have. */
  quirks?: readonly ChargerQuirk[];
}

/** A single-phase OCPP 1.6J charger with a car plugged in. */
export class SimulatedCharger {
  readonly externalId: string;
  readonly client: RPCClient;
  readonly receivedMethods: string[] = [];
  readonly validationFailures: unknown[] = [];
  private readonly quirks: readonly ChargerQuirk[];
  private readonly profiles: ProfileStore;
  private isPluggedIn = true;
  private isConnectionEnabled = true;
  private needsBootNotification = true;
  private operations = Promise.resolve();
  private reconnectTimeout: NodeJS.Timeout | undefined;

  constructor(
    private readonly clock: Clock,
    readonly options: ChargerOptions,
  ) {
    this.externalId = `ocpp:${options.identity}`;
    this.quirks = options.quirks ?? CHARGER_QUIRKS;
    this.profiles = new ProfileStore(this.quirks);
    this.client = createChargerClient(options);
    this.client.handle(({ method = '', params = {} }) =>
      Promise.resolve(this.answerCall(method, params)),
    );
    this.client.on('strictValidationFailure', (failure) => this.validationFailures.push(failure));
    this.client.on('open', () => this.enqueueOperation(() => this.announceConnection()));
    this.client.on('close', () => this.scheduleConnect(RECONNECT_DELAY_MS));
    this.scheduleConnect(0);
  }

  get state() {
    const currentLimitA = this.profiles.getLimitA();
    const isCharging = this.profiles.transactionId !== undefined && currentLimitA >= MIN_CURRENT_A;
    const isConnected = this.client.state === RPCClient.OPEN;
    return {
      isPluggedIn: this.isPluggedIn,
      isOn: currentLimitA > 0,
      isCharging,
      currentLimitA,
      isConnected,
    };
  }

  getEffect(): Required<Pick<DeviceEffect, 'powerW'>> {
    return { powerW: this.state.isCharging ? this.state.currentLimitA * MAINS_VOLTAGE : 0 };
  }

  runAction(name: string, value?: unknown): void {
    runAction(this.createActions(), name, value);
  }

  createActions(): Actions {
    return {
      setPluggedIn: {
        kind: 'toggle',
        label: 'Car plugged in',
        value: this.isPluggedIn,
        run: (isPluggedIn) => this.setPluggedIn(isPluggedIn),
      },
      setConnected: {
        kind: 'toggle',
        label: 'Network connected',
        value: this.isConnectionEnabled,
        run: (isEnabled) => void this.setConnectionEnabled(isEnabled),
      },
      rebootCharger: { kind: 'button', label: 'Reboot', run: () => this.rebootCharger() },
      sendImpossibleMeterValue: {
        kind: 'button',
        label: 'Send impossible meter value',
        run: () => this.enqueueOperation(() => this.sendMeterValues(IMPOSSIBLE_POWER_W)),
      },
    };
  }

  updateMeasurements(): void {
    if (this.state.isCharging) this.enqueueOperation(() => this.sendMeterValues());
  }

  async setConnectionEnabled(isEnabled: boolean): Promise<void> {
    this.isConnectionEnabled = isEnabled;
    this.scheduleConnect(0);
    if (!isEnabled) await this.client.close({ force: true });
  }

  /** Resolves when the hub has answered every call that is queued now. */
  flushCalls(): Promise<void> {
    return this.operations;
  }

  /** Reconnects in real time, like a network stack, so that a stopped test clock does not block it. */
  private scheduleConnect(delayMs: number): void {
    clearTimeout(this.reconnectTimeout);
    if (!this.isConnectionEnabled) return;
    // A failed attempt emits `close`, which schedules the next.
    this.reconnectTimeout = setTimeout(() => void this.client.connect().catch(() => {}), delayMs);
  }

  private rebootCharger(): void {
    this.profiles.handleReboot();
    this.needsBootNotification = !this.quirks.includes('skipsBootNotification');
    void this.client.close({ force: true });
  }

  private setPluggedIn(isPluggedIn: boolean): void {
    const { transactionId } = this.profiles;
    this.isPluggedIn = isPluggedIn;
    if (!isPluggedIn && transactionId) {
      this.profiles.setTransaction(undefined);
      const request = { transactionId, meterStop: 0, timestamp: this.getTimestamp() };
      this.enqueueOperation(() => this.client.call('StopTransaction', request));
    }
    this.enqueueOperation(() => this.announceConnector());
  }

  private answerCall(method: string, parameters: Record<string, unknown>): object {
    this.receivedMethods.push(method);
    switch (method) {
      case 'GetConfiguration':
        // The maximum is wrong for a charger that accepts only stack level 0, as on real ones.
        return {
          configurationKey: [{ key: 'ChargeProfileMaxStackLevel', readonly: true, value: '8' }],
        };
      case 'ChangeConfiguration':
        return ACCEPTED;
      case 'SetChargingProfile':
        return this.profiles.setProfile(parameters) ? ACCEPTED : { status: 'Rejected' };
      case 'ClearChargingProfile':
        this.profiles.clearProfile(parameters.id);
        return ACCEPTED;
      case 'RemoteStartTransaction':
        this.enqueueOperation(() => this.startTransaction());
        return ACCEPTED;
      case 'TriggerMessage':
        this.enqueueOperation(() =>
          parameters.requestedMessage === 'MeterValues'
            ? this.sendMeterValues()
            : this.sendStatus(),
        );
        return ACCEPTED;
      default:
        throw createRPCError('NotImplemented') as Error;
    }
  }

  private async announceConnection(): Promise<void> {
    if (this.needsBootNotification) {
      await this.client.call('BootNotification', {
        chargePointVendor: 'Simulert',
        chargePointModel: 'OC-32',
      });
      this.needsBootNotification = false;
    }
    await this.announceConnector();
  }

  private async announceConnector(): Promise<void> {
    await this.sendStatus();
    if (!this.quirks.includes('waitsForRemoteStart')) await this.startTransaction();
  }

  private async startTransaction(): Promise<void> {
    if (!this.isPluggedIn || this.profiles.transactionId) return;
    await this.client.call('Authorize', { idTag: 'car' });
    const request = { connectorId: 1, idTag: 'car', meterStart: 0, timestamp: this.getTimestamp() };
    const { transactionId } = TransactionSchema.parse(
      await this.client.call('StartTransaction', request),
    );
    if (this.isPluggedIn) this.profiles.setTransaction(transactionId);
    await this.sendStatus();
  }

  private sendStatus(): Promise<unknown> {
    return this.client.call('StatusNotification', {
      connectorId: 1,
      errorCode: 'NoError',
      status: this.getStatus(),
    });
  }

  private getStatus(): string {
    if (!this.isPluggedIn) return 'Available';
    if (!this.profiles.transactionId) return 'Preparing';
    return this.state.isCharging ? 'Charging' : 'SuspendedEVSE';
  }

  private sendMeterValues(powerW = this.getEffect().powerW): Promise<unknown> {
    const sampledValue = [{ value: String(powerW), measurand: 'Power.Active.Import', unit: 'W' }];
    return this.client.call('MeterValues', {
      connectorId: 1,
      transactionId: this.profiles.transactionId,
      meterValue: [{ timestamp: this.getTimestamp(), sampledValue }],
    });
  }

  private getTimestamp(): string {
    return new Date(this.clock.getTime()).toISOString();
  }

  /** Runs after the current response is sent. A call that fails while disconnected is dropped. */
  private enqueueOperation(operation: () => Promise<unknown>): void {
    this.operations = this.operations.then(async () => {
      await setImmediate();
      await operation().catch(() => {});
    });
  }
}
