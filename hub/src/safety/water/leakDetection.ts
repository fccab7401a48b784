import type { DriverReport } from '../../drivers/deviceDriver.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { SirenGroup } from '../sirenGroup.js';
import type { LeakShutoff } from './leakShutoff.js';

/** Turns leak sensor reports into triggers and clears, and runs the water alarm's sounders. */
export class LeakDetection implements Feature {
  private readonly sounders: SirenGroup;

  constructor(
    private readonly context: HubContext,
    private readonly shutoff: LeakShutoff,
  ) {
    this.sounders = new SirenGroup(context, ['leakSensor', 'valve'], () =>
      context.alarms.hasAudibleAlarm('leak'),
    );
  }

  startFeature(): void {
    const { bus } = this.context;
    bus.addListener('deviceReported', (report) => this.handleReport(report));
    bus.addListener('alarmsChanged', (alarmType) => {
      if (alarmType === 'leak') this.sounders.updateSirens();
    });
  }

  private handleReport(report: DriverReport): void {
    if (report.type !== 'leakSensor') return;
    const { alarms } = this.context;
    const transition = alarms.classifyReport('leak', report, report.state.wet);
    if (transition === 'trigger') {
      const shutoffStatus = this.shutoff.closeAllValves();
      this.sounders.invalidateSirens();
      alarms.triggerAlarm('leak', report.deviceId, { shutoffStatus });
    } else if (transition === 'clear') {
      alarms.clearAlarm('leak', report.deviceId);
    }
  }
}
