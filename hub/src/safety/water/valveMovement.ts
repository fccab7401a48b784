import type { AppliedReport } from '../../devices/deviceRegistry.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

/** Derives `moving`, which few valves report, and logs operation at the valve itself. */
export class ValveMovement implements Feature {
  /** The leak closure retries these without end, which must not show as movement. */
  private readonly stalledValveIds = new Set<string>();

  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus } = this.context;
    bus.addListener('commandStarted', ({ deviceId, source }) => {
      if (!this.isValve(deviceId)) return;
      if (source !== 'safety') this.stalledValveIds.delete(deviceId);
      this.updatePosition(deviceId);
    });
    bus.addListener('commandFinished', ({ deviceId }, { status, reason }) => {
      if (!this.isValve(deviceId)) return;
      if (reason === 'timeout') this.stalledValveIds.add(deviceId);
      if (status === 'done') this.stalledValveIds.delete(deviceId);
      this.updatePosition(deviceId);
    });
    bus.addListener('deviceReported', (report, isCommandConfirmation) => {
      if (!isCommandConfirmation) this.logManualOperation(report);
    });
  }

  private isValve(deviceId: string): boolean {
    return this.context.home.findDevice(deviceId)?.type === 'valve';
  }

  private updatePosition(valveId: string): void {
    const { commands, devices } = this.context;
    const isMoving =
      commands.listPendingCommands(valveId).length > 0 && !this.stalledValveIds.has(valveId);
    devices.setDerivedState<'valve'>(valveId, isMoving ? { position: 'moving' } : {});
  }

  private logManualOperation(report: AppliedReport): void {
    if (report.type !== 'valve' || report.isCached) return;
    const { deviceId, previousState } = report;
    const { position } = report.state;
    if (position !== 'open' && position !== 'closed') return;
    if (previousState.position === null || previousState.position === position) return;
    this.context.outbox.appendEvent({ type: 'valveOperated', deviceId, position });
  }
}
