import type { ComponentType } from 'react';
import type { Device, DeviceCommand, DeviceType } from '@/api/schema';
import type { DeviceOfType } from '@/api/snapshot';
import type { IconName } from '@/components';
import { i18n } from '@/i18n';
import type { Formatters } from '@/utils/useFormatters';
import * as commands from './automationCommands';
import { ChargerPanel } from './panels/ChargerPanel';
import { HeatingPanel } from './panels/HeatingPanel';
import { LightPanel } from './panels/LightPanel';
import { LockPanel } from './panels/LockPanel';
import {
  AirSensorPanel,
  IoModulePanel,
  LeakSensorPanel,
  MeterPanel,
  MotionSensorPanel,
} from './panels/sensorPanels';
import { SmokePanel } from './panels/SmokePanel';
import { ValvePanel } from './panels/ValvePanel';
import { VentilationPanel } from './panels/VentilationPanel';
import { WaterHeaterPanel } from './panels/WaterHeaterPanel';
import type { DeviceHardware } from './ranges';
import * as summaries from './summaries';

export const DEVICE_GROUPS = ['safety', 'energy', 'comfort', 'other'] as const;

type StateByType = { [Type in DeviceType]: DeviceOfType<Type>['state'] };

interface DevicePresentation<Type extends DeviceType> {
  icon: IconName;
  /** Its section in the pairing type picker. */
  group: (typeof DEVICE_GROUPS)[number];
  summarizeState: (state: StateByType[Type], formatters: Formatters) => summaries.DeviceSummary;
  /** The controls in Device detail. */
  Panel: ComponentType<{ device: DeviceOfType<Type> }>;
  /** `Panel` shows the state itself, so Device detail omits the summary above it. */
  isSummaryInPanel?: true;
  listAutomationCommands: ((device: DeviceHardware) => DeviceCommand[]) | null;
}

const PRESENTATIONS: { [Type in DeviceType]: DevicePresentation<Type> } = {
  valve: {
    icon: 'water',
    group: 'safety',
    summarizeState: summaries.summarizeValve,
    Panel: ValvePanel,
    listAutomationCommands: () => [{ command: 'closeValve' }],
  },
  leakSensor: {
    icon: 'rainy',
    group: 'safety',
    summarizeState: summaries.summarizeLeakSensor,
    Panel: LeakSensorPanel,
    listAutomationCommands: null,
  },
  smoke: {
    icon: 'flame',
    group: 'safety',
    summarizeState: summaries.summarizeSmokeDetector,
    Panel: SmokePanel,
    listAutomationCommands: null,
  },
  lock: {
    icon: 'lock-closed',
    group: 'safety',
    summarizeState: summaries.summarizeLock,
    Panel: LockPanel,
    listAutomationCommands: () => [{ command: 'lockDoor' }],
  },
  motion: {
    icon: 'walk',
    group: 'other',
    summarizeState: summaries.summarizeMotionSensor,
    Panel: MotionSensorPanel,
    listAutomationCommands: null,
  },
  light: {
    icon: 'bulb',
    group: 'comfort',
    summarizeState: summaries.summarizeLight,
    Panel: LightPanel,
    listAutomationCommands: commands.listLightCommands,
  },
  thermostat: {
    icon: 'thermometer',
    group: 'comfort',
    summarizeState: summaries.summarizeHeating,
    Panel: HeatingPanel,
    isSummaryInPanel: true,
    listAutomationCommands: commands.listHeatingCommands,
  },
  floorHeat: {
    icon: 'grid',
    group: 'energy',
    summarizeState: summaries.summarizeHeating,
    Panel: HeatingPanel,
    isSummaryInPanel: true,
    listAutomationCommands: commands.listHeatingCommands,
  },
  waterHeater: {
    icon: 'beaker',
    group: 'energy',
    summarizeState: summaries.summarizeWaterHeater,
    Panel: WaterHeaterPanel,
    listAutomationCommands: commands.listSwitchCommands,
  },
  evCharger: {
    icon: 'car-sport',
    group: 'energy',
    summarizeState: summaries.summarizeCharger,
    Panel: ChargerPanel,
    listAutomationCommands: commands.listChargerCommands,
  },
  ventilation: {
    icon: 'aperture',
    group: 'comfort',
    summarizeState: summaries.summarizeVentilation,
    Panel: VentilationPanel,
    listAutomationCommands: commands.listVentilationCommands,
  },
  meterReader: {
    icon: 'speedometer',
    group: 'energy',
    summarizeState: summaries.summarizeMeter,
    Panel: MeterPanel,
    listAutomationCommands: null,
  },
  airSensor: {
    icon: 'leaf',
    group: 'comfort',
    summarizeState: summaries.summarizeAirSensor,
    Panel: AirSensorPanel,
    listAutomationCommands: null,
  },
  ioModule: {
    icon: 'business',
    group: 'other',
    summarizeState: summaries.summarizeIoModule,
    Panel: IoModulePanel,
    listAutomationCommands: null,
  },
};

export function getPresentation<Type extends DeviceType>(type: Type): DevicePresentation<Type> {
  return PRESENTATIONS[type];
}

export function getDeviceIcon(type: DeviceType): IconName {
  return PRESENTATIONS[type].icon;
}

export function getDeviceTypeLabel(type: DeviceType): string {
  return i18n.t(`devices.types.${type}`);
}

/** An offline device keeps its last reported text and is drawn in grey. */
export function summarizeDevice({ type, state, online }: Device, formatters: Formatters) {
  const { icon, summarizeState } = getPresentation(type);
  const summary = { icon, ...summarizeState(state, formatters) };
  return online ? summary : { ...summary, tone: 'neutral' as const, isActive: false };
}

/** Empty for a device that an automation cannot control. */
export function listAutomationCommands(device: DeviceHardware): DeviceCommand[] {
  return PRESENTATIONS[device.type].listAutomationCommands?.(device) ?? [];
}
