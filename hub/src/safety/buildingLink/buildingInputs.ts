import { randomUUID } from 'node:crypto';
import type { AppliedReport } from '../../devices/deviceRegistry.js';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';

type InputName = 'openInput' | 'closeInput' | 'silenceInput';

/** Executes the building system's commands, which are rising edges on the IO module's inputs. */
export class BuildingInputs implements Feature {
  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, commands, home } = this.context;
    commands.addInterlock(({ command, source }) => {
      if (source !== 'bms') return undefined;
      if (!home.getConfig()?.buildingPermissions.valveCmd) return 'notPermitted';
      return command === 'openValve' && this.isCloseInputOn() ? 'superseded' : undefined;
    });
    bus.addListener('deviceReported', (report) => this.handleReport(report));
  }

  private handleReport(report: AppliedReport): void {
    if (report.type !== 'ioModule' || report.isCached) return;
    const hasRisingEdge = (input: InputName) =>
      report.previousState[input] === false && report.state[input] === true;
    if (hasRisingEdge('openInput')) this.commandValves('openValve');
    if (hasRisingEdge('closeInput')) this.commandValves('closeValve');
    if (hasRisingEdge('silenceInput')) this.silenceLeakAlarms(report.deviceId);
  }

  private isCloseInputOn(): boolean {
    const { devices, home } = this.context;
    return home
      .listDevices('ioModule')
      .some(({ id }) => devices.getState(id, 'ioModule').closeInput);
  }

  private commandValves(command: 'openValve' | 'closeValve'): void {
    const { commands, home } = this.context;
    for (const { id } of home.listDevices('valve')) {
      void commands.executeCommand({ deviceId: id, command }, { source: 'bms' });
    }
  }

  private silenceLeakAlarms(moduleId: string): void {
    const { alarms, home, outbox } = this.context;
    const isPermitted = home.getConfig()?.buildingPermissions.silenceCmd;
    if (isPermitted) {
      for (const record of alarms.listAlarms('leak')) alarms.setSilenced(record, true);
    }
    outbox.appendEvent({
      type: 'commandFinished',
      commandId: randomUUID(),
      deviceId: moduleId,
      userId: null,
      automationId: null,
      command: 'silenceAlarm',
      value: null,
      source: 'bms',
      status: isPermitted ? 'done' : 'refused',
      reason: isPermitted ? null : 'notPermitted',
    });
  }
}
