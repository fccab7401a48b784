import { setImmediate } from 'node:timers/promises';
import type { RPCClient } from 'ocpp-rpc';
import * as z from 'zod/mini';
import { DURATIONS_MS, LIMITS } from '../../contract/constants.js';
import type { DriverDependencies, DriverReport } from '../deviceDriver.js';
import { ChargerCalls } from './chargerCalls.js';
import { Connector, type ChargeLimit } from './connector.js';

const NameSchema = z.string().check(z.maxLength(LIMITS.nameLength));
const BootSchema = z.object({ chargePointVendor: NameSchema, chargePointModel: NameSchema });

/** What is stored about a charger. */
export interface ChargerRecord {
  identity: string;
  passwordHash: string;
  vendor: string | null;
  model: string | null;
  /** The latest limit that the charger accepted. */
  limit: ChargeLimit;
  transactionId: number | null;
}

/** One connection of a charger. It updates `record` and calls `onChange` after each message. */
export class ChargerSession {
  private readonly connector: Connector;
  private readonly calls: ChargerCalls;
  private operations = Promise.resolve();
  private isLimitAccepted = false;

  constructor(
    private readonly dependencies: DriverDependencies<unknown>,
    private readonly client: RPCClient,
    private readonly record: ChargerRecord,
    private readonly onChange: () => void,
  ) {
    this.connector = new Connector(record.transactionId);
    this.calls = new ChargerCalls(client, this.connector);
    client.handle(({ method, params }) => this.handleCall(method, params));
    // A charger can have rebooted and lost its profiles without sending a BootNotification.
    this.enqueueOperation(() => this.synchronizeCharger());
  }

  createReport(deviceId: string): DriverReport {
    const state = this.connector.getState(this.isLimitAccepted ? this.record.limit : undefined);
    const health = { hasFault: this.connector.hasFault() };
    return { deviceId, type: 'evCharger', state, health, isCached: false };
  }

  changeLimit(change: Partial<ChargeLimit>): void {
    const { clock } = this.dependencies;
    const expiryUptime = clock.getUptime() + DURATIONS_MS.commandTimeout;
    this.enqueueOperation(async () => {
      if (clock.getUptime() < expiryUptime) {
        await this.applyLimit({ ...this.record.limit, ...change });
      }
    });
  }

  /** Lifts the hub's limit first, so that a paused charger does not stay paused. */
  async releaseCharger(): Promise<void> {
    this.enqueueOperation(() => this.calls.clearCurrentLimit());
    await this.operations;
    await this.closeConnection();
  }

  async closeConnection(): Promise<void> {
    await this.client.close({ force: true });
  }

  private async handleCall(method: string | undefined, parameters: unknown): Promise<object> {
    const previousStatus = this.connector.status;
    const response = this.connector.answerCall(
      method,
      parameters,
      this.dependencies.clock.getTime(),
    );
    if (!response) {
      // Node cannot import ocpp-rpc's error classes by name from an ES module.
      const { createRPCError } = await import('ocpp-rpc');
      throw createRPCError('NotImplemented') as Error;
    }
    const { status, transactionId } = this.connector;
    const isNewTransaction = transactionId !== null && transactionId !== this.record.transactionId;
    this.record.transactionId = transactionId;
    if (method === 'BootNotification') this.handleBoot(parameters);
    if (isNewTransaction || method === 'StartTransaction') {
      this.enqueueOperation(() => this.applyLimit(this.record.limit));
    }
    if (status !== previousStatus) this.enqueueOperation(() => this.startWaitingConnector());
    this.onChange();
    return response;
  }

  private handleBoot(parameters: unknown): void {
    const boot = BootSchema.safeParse(parameters).data;
    this.record.vendor = boot?.chargePointVendor ?? null;
    this.record.model = boot?.chargePointModel ?? null;
    this.isLimitAccepted = false;
    this.enqueueOperation(() => this.synchronizeCharger());
  }

  private async synchronizeCharger(): Promise<void> {
    await this.calls.readProfileConstraints();
    await this.applyLimit(this.record.limit);
    await this.calls.configureMeterValues();
  }

  private async applyLimit(limit: ChargeLimit): Promise<void> {
    const isAccepted = await this.calls.setCurrentLimit(limit.isOn ? limit.currentA : 0);
    if (isAccepted) {
      this.record.limit = limit;
      this.isLimitAccepted = true;
      this.onChange();
    } else {
      const { identity } = this.record;
      this.dependencies.logger.warn({ identity, limit }, 'Charger refused every charging profile');
    }
    await this.startWaitingConnector();
    await this.calls.triggerMessage('StatusNotification');
    await this.calls.triggerMessage('MeterValues');
  }

  private async startWaitingConnector(): Promise<void> {
    if (this.record.limit.isOn && this.connector.status === 'Preparing') {
      await this.calls.startTransaction();
    }
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.operations = this.operations
      // The response to the call that caused the operation is sent first.
      .then(() => setImmediate())
      .then(operation)
      .catch((error: unknown) => {
        this.dependencies.logger.warn(
          { err: error, identity: this.record.identity },
          'OCPP call failed',
        );
      });
  }
}
