import type { AutomationInput, Device, DeviceAction } from '../../../src/api/schema';
import { readBody } from '../api/apiClient';
import type { HomeClient } from '../api/homeClient';

const MAX_KW = 10;
const ENERGY_RULES = [
  { deviceName: 'Water heater', hoursNeeded: 5, deadline: '06:00' },
  { deviceName: 'Car charger', hoursNeeded: 4, deadline: '07:00' },
];

function getDeviceId(devices: Device[], name: string): string {
  const device = devices.find((candidate) => candidate.name === name);
  if (!device) throw new Error(`No device has name ${name}`);
  return device.id;
}

function buildAutomations(devices: Device[]): AutomationInput[] {
  const buildLevelAction = (deviceName: string, value: number): DeviceAction => ({
    deviceId: getDeviceId(devices, deviceName),
    command: 'setLevel',
    value,
  });
  return [
    {
      name: 'Hallway light on arrival',
      enabled: true,
      trigger: { kind: 'doorUnlocked', params: {} },
      actions: [buildLevelAction('Hallway light', 80)],
    },
    {
      name: 'Everything off at bedtime',
      enabled: true,
      trigger: { kind: 'goodNight', params: {} },
      actions: devices
        .filter((device) => device.type === 'light')
        .map(({ id }) => ({ deviceId: id, command: 'setPowerState', value: false })),
    },
    {
      name: 'Lights at sunset',
      enabled: true,
      trigger: { kind: 'sunset', params: { offsetMinutes: -15 } },
      actions: [buildLevelAction('Ceiling light', 60)],
    },
    {
      name: 'Air out when stuffy',
      enabled: false,
      trigger: { kind: 'co2Above', params: { ppm: 1200 } },
      actions: [buildLevelAction('Ventilation', 4)],
    },
  ];
}

/** Adds the furnished home's automations, energy rules and power limit. */
export async function seedRules(home: HomeClient): Promise<void> {
  const { api, params } = home;
  const { devices } = await home.getSnapshot();
  for (const body of buildAutomations(devices)) {
    await readBody(api.POST('/homes/{id}/automations', { params, body }));
  }
  await readBody(api.PUT('/homes/{id}/power-limit', { params, body: { maxKw: MAX_KW } }));
  for (const { deviceName, ...rule } of ENERGY_RULES) {
    const body = { ...rule, deviceId: getDeviceId(devices, deviceName), enabled: true };
    await readBody(api.POST('/homes/{id}/energy-rules', { params, body }));
  }
}
