import { TimerMap } from '../../timerMap.js';
import type { DriverDependencies } from '../deviceDriver.js';
import type { Payload } from './features.js';
import type { Binding } from './nodeRegistry.js';
import { getSirenDurationSeconds, type SirenProtocol } from './sirenProtocols.js';
import type { ZigbeeNode } from './zigbeeNode.js';

const STORE_KEY = 'zigbee/startedSirens';

interface StartedSiren {
  stopPayload: Payload;
  isStopPending: boolean;
}

type PublishSet = (externalId: string, payload: Payload) => boolean;

/**
 * Repeats a started siren until it is stopped. A stop is sent only to a siren that the hub started,
 * since it makes some models chirp and mutes the own alarm of others; that record survives a restart.
 */
export class SirenController {
  private readonly startedSirens: Map<string, StartedSiren>;
  private readonly repeatTimers: TimerMap<string>;
  private isWriteScheduled = false;

  constructor(
    private readonly dependencies: DriverDependencies<unknown>,
    private readonly publishSet: PublishSet,
  ) {
    this.startedSirens = new Map(dependencies.store.readValue<[string, StartedSiren][]>(STORE_KEY));
    this.repeatTimers = new TimerMap(dependencies.clock);
  }

  setSiren({ node, device }: Binding, isOn: boolean): boolean {
    if (!device.siren) return false;
    return isOn ? this.startSiren(node, device.siren) : this.stopSiren(node.descriptor.externalId);
  }

  /** Sends the stops that could not be written earlier, and stops the sirens of removed devices. */
  stopOrphanedSirens(isConfigured: (externalId: string) => boolean): void {
    for (const [externalId, siren] of this.startedSirens) {
      if (siren.isStopPending || !isConfigured(externalId)) this.stopSiren(externalId);
    }
  }

  cancelTimers(): void {
    this.repeatTimers.cancelAllTimers();
  }

  private startSiren(node: ZigbeeNode, protocol: SirenProtocol): boolean {
    const { externalId } = node.descriptor;
    if (!this.publishStart(node, protocol)) return false;
    this.scheduleRepeat(node, protocol);
    this.startedSirens.set(externalId, { stopPayload: protocol.stopPayload, isStopPending: false });
    this.scheduleWrite();
    return true;
  }

  private stopSiren(externalId: string): boolean {
    const siren = this.startedSirens.get(externalId);
    if (!siren) return true;
    this.repeatTimers.cancelTimer(externalId);
    const isWritten = this.publishSet(externalId, siren.stopPayload);
    if (isWritten) this.startedSirens.delete(externalId);
    else siren.isStopPending = true;
    this.scheduleWrite();
    return isWritten;
  }

  private publishStart(node: ZigbeeNode, protocol: SirenProtocol): boolean {
    const durationSeconds = getSirenDurationSeconds(protocol, node.lastValues);
    return this.publishSet(node.descriptor.externalId, protocol.encodeStart(durationSeconds));
  }

  /** Repeating at half the duration leaves no gap when one message is lost. */
  private scheduleRepeat(node: ZigbeeNode, protocol: SirenProtocol): void {
    const repeatStart = () => {
      this.publishStart(node, protocol);
      this.scheduleRepeat(node, protocol);
    };
    const durationMs = getSirenDurationSeconds(protocol, node.lastValues) * 1000;
    this.repeatTimers.setTimer(node.descriptor.externalId, repeatStart, durationMs / 2);
  }

  /** One commit after all sirens of an alarm were commanded, so that none waits for the disk. */
  private scheduleWrite(): void {
    if (this.isWriteScheduled) return;
    this.isWriteScheduled = true;
    queueMicrotask(() => {
      this.isWriteScheduled = false;
      this.dependencies.store.writeValue(STORE_KEY, [...this.startedSirens]);
    });
  }
}
