import type { HubContext } from '../hubContext.js';
import { StateAcknowledgementSchema } from './messageSchemas.js';
import { SendLoop } from './sendLoop.js';
import type { ServerSocket } from './serverSocket.js';

/** Reports the current state of whatever changed. Nothing is queued, so there is no backlog. */
export class StateSender {
  private readonly changedDeviceIds = new Set<string>();
  private readonly changedSections = new Set<'status' | 'power'>();
  private readonly sendLoop: SendLoop;

  constructor(
    private readonly context: HubContext,
    private readonly socket: ServerSocket,
  ) {
    this.sendLoop = new SendLoop(context, () => this.sendChanges());
  }

  startSending(): void {
    const { bus } = this.context;
    bus.addListener('deviceChanged', (deviceId) => {
      this.changedDeviceIds.add(deviceId);
      this.sendLoop.requestSend();
    });
    bus.addListener('statusChanged', () => this.sendSection('status'));
    bus.addListener('livePowerChanged', () => this.sendSection('power'));
    bus.addListener('networkChanged', () => this.sendCompleteState());
    bus.addListener('deviceListChanged', () => this.sendCompleteState());
    this.socket.on('connect', () => this.sendCompleteState());
  }

  private sendSection(section: 'status' | 'power'): void {
    this.changedSections.add(section);
    this.sendLoop.requestSend();
  }

  private sendCompleteState(): void {
    for (const { id } of this.context.home.listDevices()) this.changedDeviceIds.add(id);
    this.changedSections.add('status').add('power');
    this.sendLoop.requestSend();
  }

  private async sendChanges(): Promise<void> {
    const { devices, home, status } = this.context;
    const config = home.getConfig();
    if (!this.socket.connected || !config) return;
    const changedDevices = config.devices.filter(({ id }) => this.changedDeviceIds.has(id));
    const changedSections = [...this.changedSections];
    this.changedDeviceIds.clear();
    this.changedSections.clear();
    try {
      const acknowledgement = await this.socket.emitWithAck('hub:state', {
        devices: changedDevices.map(({ id, type }) => devices.createDeviceReport(id, type)),
        status: changedSections.includes('status') ? status.getStatus() : undefined,
        power: changedSections.includes('power') ? status.getLivePower() : undefined,
      });
      const { isStored } = StateAcknowledgementSchema.parse(acknowledgement);
      if (!isStored) throw new Error('Server answered hub:state with isStored false');
    } catch (error) {
      for (const { id } of changedDevices) this.changedDeviceIds.add(id);
      for (const section of changedSections) this.changedSections.add(section);
      throw error;
    }
  }
}
