import type { DeviceType } from '../contract/schema.js';
import type { HubContext } from '../hubContext.js';

/** Synchronises the sirens of `deviceTypes` with the result of `shouldSound`. */
export class SirenGroup {
  /** By external id, since a valve and its built-in leak sensor share one sounder. */
  private readonly sentValues = new Map<string, boolean>();

  constructor(
    private readonly context: HubContext,
    private readonly deviceTypes: DeviceType[],
    private readonly shouldSound: () => boolean,
  ) {
    context.bus.addListener('networkChanged', () => this.resendSirens());
    context.bus.addListener('deviceListChanged', () => this.resendSirens());
    context.bus.addListener('discoveryChanged', () => this.updateSirens());
  }

  updateSirens(): void {
    const { commands, home } = this.context;
    const value = this.shouldSound();
    for (const { id, externalId } of this.deviceTypes.flatMap((type) => home.listDevices(type))) {
      if (this.sentValues.get(externalId) === value) continue;
      this.sentValues.delete(externalId);
      if (commands.sendSignal(id, { command: 'setSiren', value })) {
        this.sentValues.set(externalId, value);
      }
    }
  }

  /** Makes the next update reach every siren, also one that was muted by its own button. */
  invalidateSirens(): void {
    this.sentValues.clear();
  }

  private resendSirens(): void {
    this.invalidateSirens();
    this.updateSirens();
  }
}
