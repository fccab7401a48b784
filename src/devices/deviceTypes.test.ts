import {
  COMMANDS_BY_DEVICE_TYPE,
  COMMANDS_FORBIDDEN_IN_AUTOMATIONS,
  DEVICE_TYPES,
} from '@/api/constants';
import { createFormatters } from '@/utils/useFormatters';
import { buildDevice } from '@test/fixtures';
import { listAutomationCommands, summarizeDevice } from './deviceTypes';

const formatters = createFormatters('en', 'Europe/Oslo');

describe('summarizeDevice', () => {
  it.each([
    ['Moving', buildDevice('valve', { state: { position: 'moving' } })],
    ['Wet', buildDevice('leakSensor', { state: { wet: true } })],
    ['Smoke detected', buildDevice('smoke', { state: { smoke: true, sounding: true } })],
    ['Sounding', buildDevice('smoke', { state: { sounding: true } })],
    ['Jammed', buildDevice('lock', { state: { locked: true, jammed: true } })],
    ['On · 60%', buildDevice('light')],
    ['Off', buildDevice('light', { state: { on: false } })],
    ['22.8° → 24.0°', buildDevice('floorHeat')],
    ['On · 2\u00a0kW', buildDevice('waterHeater')],
    ['Paused', buildDevice('evCharger', { state: { on: false, charging: false } })],
    ['Automatic · level 2', buildDevice('ventilation')],
    ['21.5° · 38%', buildDevice('airSensor', { state: { co2: null } })],
  ])('returns "%s"', (expectedText, device) => {
    expect(summarizeDevice(device, formatters).text).toBe(expectedText);
  });

  it.each(DEVICE_TYPES)('summarises a %s that has reported nothing as unknown', (type) => {
    const state = Object.fromEntries(
      Object.keys(buildDevice(type).state).map((key) => [key, null]),
    );

    expect(summarizeDevice(buildDevice(type, { state }), formatters).text).toBe('Unknown');
  });
});

describe('listAutomationCommands', () => {
  it.each(DEVICE_TYPES)('offers exactly the permitted commands of a %s', (type) => {
    const expectedCommands = new Set<string>(COMMANDS_BY_DEVICE_TYPE[type]);
    COMMANDS_FORBIDDEN_IN_AUTOMATIONS.forEach((command) => expectedCommands.delete(command));

    const commands = listAutomationCommands(buildDevice(type)).map(({ command }) => command);

    expect(new Set(commands)).toEqual(expectedCommands);
  });

  it('offers no level for a light without a dimmer', () => {
    const light = buildDevice('light', { capabilities: { hasLevels: false } });

    expect(listAutomationCommands(light).map(({ command }) => command)).not.toContain('setLevel');
  });

  it('keeps the initial charge current within the range of the charger', () => {
    const charger = buildDevice('evCharger', {
      capabilities: { chargeCurrentRange: { min: 6, max: 10 } },
    });

    expect(listAutomationCommands(charger)).toContainEqual({
      command: 'setChargeCurrent',
      value: 10,
    });
  });
});
