import { isDeepStrictEqual } from 'node:util';
import type { Feature } from '../../feature.js';
import type { HubContext } from '../../hubContext.js';
import { SECOND_MS } from '../../time.js';

const CORRECTION_INTERVAL_MS = 30 * SECOND_MS;

interface Outputs {
  leakOutput: boolean;
  valveClosedOutput: boolean;
}

/** Mirrors the leak alarm and the valve position on the IO module's outputs, when permitted. */
export class BuildingOutputs implements Feature {
  private readonly sentOutputs = new Map<string, Outputs>();

  constructor(private readonly context: HubContext) {}

  startFeature(): void {
    const { bus, clock, home } = this.context;
    bus.addListener('configChanged', () => this.updateModules());
    bus.addListener('alarmsChanged', () => this.updateModules());
    bus.addListener('deviceChanged', (deviceId) => {
      if (home.findDevice(deviceId)?.type === 'valve') this.updateModules();
    });
    bus.addListener('networkChanged', () => {
      this.sentOutputs.clear();
      this.updateModules();
    });
    clock.setInterval(() => this.correctModules(), CORRECTION_INTERVAL_MS);
    this.updateModules();
  }

  private updateModules(): void {
    const { commands, devices, home } = this.context;
    for (const { id } of home.listDevices('ioModule')) {
      devices.setDerivedState<'ioModule'>(id, { ...home.getConfig()?.buildingPermissions });
      const value = this.getExpectedOutputs();
      if (isDeepStrictEqual(value, this.sentOutputs.get(id))) continue;
      if (commands.sendSignal(id, { command: 'setOutputs', value })) {
        this.sentOutputs.set(id, value);
      }
    }
  }

  /** Covers a lost message, and a module whose relays reset when it lost power. */
  private correctModules(): void {
    for (const [id, sentOutputs] of this.sentOutputs) {
      const { leakOutput, valveClosedOutput } = this.context.devices.getState(id, 'ioModule');
      const isInSync = isDeepStrictEqual({ leakOutput, valveClosedOutput }, sentOutputs);
      if (!isInSync) this.sentOutputs.delete(id);
    }
    this.updateModules();
  }

  private getExpectedOutputs(): Outputs {
    const { alarms, devices, home } = this.context;
    if (!home.getConfig()?.buildingPermissions.statusRead) {
      return { leakOutput: false, valveClosedOutput: false };
    }
    const positions = home
      .listDevices('valve')
      .map(({ id }) => devices.getState(id, 'valve').position);
    return {
      leakOutput: alarms.hasOpenAlarm('leak'),
      valveClosedOutput:
        positions.length > 0 && positions.every((position) => position === 'closed'),
    };
  }
}
