import { act, screen } from '@testing-library/react-native';
import type { Device, HomeSnapshot } from '@/api/schema';
import type { ApiHandlers } from '@test/fakeApi';
import { buildDevice, buildRoom, buildSnapshot, buildValidationProblem } from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { DeviceDetailScreen } from './DeviceDetailScreen';

function renderDetail(device: Device, api: ApiHandlers = {}, home: Partial<HomeSnapshot> = {}) {
  return renderScreen(DeviceDetailScreen, {
    params: { deviceId: device.id },
    snapshot: buildSnapshot({ devices: [device], ...home }),
    api: { listEnergyRules: { items: [] }, updateDevice: device, startDeviceTest: null, ...api },
  });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

describe('Device detail controls', () => {
  it.each([
    ['light', 'switch', 'Light', { command: 'setPowerState', value: false }],
    ['light', 'button', 'Increase brightness', { command: 'setLevel', value: 70 }],
    ['waterHeater', 'switch', 'Heat water', { command: 'setPowerState', value: false }],
    ['evCharger', 'button', 'Decrease charge current', { command: 'setChargeCurrent', value: 15 }],
    ['ventilation', 'radio', '4', { command: 'setLevel', value: 4 }],
    ['ventilation', 'switch', 'Automatic', { command: 'setAutoMode', value: false }],
    ['lock', 'button', 'Lock', { command: 'lockDoor' }],
  ] as const)('sends the command of the %s %s "%s"', async (type, role, name, expectedCommand) => {
    const { socket } = await renderDetail(buildDevice(type));

    await pressControl(role, name);

    expect(socket.commands).toMatchObject([expectedCommand]);
  });

  it('sends one setpoint for a series of taps', async () => {
    const { socket } = await renderDetail(buildDevice('floorHeat'));

    await pressButton('Increase temperature');
    await pressButton('Increase temperature');
    await advanceTime(1000);

    expect(socket.commands).toMatchObject([{ command: 'setSetpoint', value: 25 }]);
  });

  it('returns to the reported setpoint when the command fails', async () => {
    const { socket } = await renderDetail(buildDevice('floorHeat'));
    await pressButton('Increase temperature');
    await advanceTime(1000);
    expect(screen.getByText('24.5°')).toBeOnTheScreen();

    await socket.answerCommand({ status: 'failed', reason: 'timeout' });

    expect(screen.getByText('24.0°')).toBeOnTheScreen();
  });

  it('disables the controls while the phone is offline', async () => {
    const { socket } = await renderDetail(buildDevice('light'));

    await socket.setOnline(false);

    expect(screen.getByRole('switch')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Increase brightness' })).toBeDisabled();
  });

  it('starts a valve test after confirmation', async () => {
    const { api } = await renderDetail(buildDevice('valve'));

    await pressButton('Test valve');
    await pressButton('Start test');

    expect(api.getRequests('startDeviceTest')).toHaveLength(1);
  });

  it('shows the detector test window for 2 min', async () => {
    await renderDetail(buildDevice('smoke'));

    await pressButton('Test detector');
    expect(screen.getByText(/For the next 2:00/)).toBeOnTheScreen();
    await advanceTime(120_000);

    expect(screen.getByRole('button', { name: 'Test detector' })).toBeEnabled();
  });
});

describe('Device detail status', () => {
  it.each([
    ['Not verified', buildDevice('valve', { polarity: null })],
    ['No remote siren', buildDevice('smoke', { capabilities: { hasSiren: false } })],
    ['The device reports a fault', buildDevice('smoke', { hasFault: true })],
    ['The device may have been tampered with', buildDevice('motion', { isTampered: true })],
    ['The battery is low', buildDevice('airSensor', { battery: 14 })],
    ['Can’t shut off the water', buildDevice('leakSensor')],
    ['48,210', buildDevice('meterReader')],
    ['Building system link', buildDevice('ioModule')],
    [/The bolt is stuck/, buildDevice('lock', { state: { jammed: true } })],
  ])('shows "%s"', async (expectedText, device) => {
    await renderDetail(device);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts down to the relock', async () => {
    const state = { locked: false, relockAt: '2027-01-12T18:32:00Z' };
    await renderDetail(buildDevice('lock', { state }));

    await advanceTime(15_000);

    expect(screen.getByText('Locks again in 1:45')).toBeOnTheScreen();
  });

  it('shows the energy rule of a load', async () => {
    const heater = buildDevice('floorHeat');
    const schedule = { hoursNeeded: 6, deadline: '07:00', loadKw: 1.5, priority: 1 };
    const rule = { id: 'rule-1', deviceId: heater.id, enabled: true, ...schedule };

    await renderDetail(heater, { listEnergyRules: { items: [rule] } });

    expect(screen.getByText('6 h a day, by 07:00')).toBeOnTheScreen();
  });

  it('says that a missing device has been removed', async () => {
    await renderDetail(buildDevice('light'), {}, { devices: [] });

    expect(screen.getByText('This device has been removed')).toBeOnTheScreen();
  });
});

describe('Device detail menu', () => {
  const heater = buildDevice('waterHeater');
  const removalHandlers = {
    deleteDevice: null,
    getDeviceRemovalImpact: {
      automations: [{ id: 'automation-1', name: 'Night', willBeDisabled: true }],
      energyRules: [{ id: 'rule-1', deviceName: 'Hot water' }],
    },
  };

  it('renames the device', async () => {
    const { api } = await renderDetail(heater);

    await pressButton('Rename');
    await fillField('Name', 'Tank');
    await pressButton('Save');

    expect(api.getRequests('updateDevice')).toMatchObject([{ body: { name: 'Tank' } }]);
  });

  it('shows why a name is refused', async () => {
    const problem = buildValidationProblem({ field: 'name', code: 'tooLong', max: 80 });
    await renderDetail(heater, { updateDevice: problem });

    await pressButton('Rename');
    await pressButton('Save');

    expect(screen.getByText('Use at most 80 characters.')).toBeOnTheScreen();
  });

  it('moves the device to another room', async () => {
    const room = buildRoom();
    const { api } = await renderDetail(heater, {}, { rooms: [room] });

    await pressButton('Move room');
    await pressControl('radio', 'Kitchen');

    expect(api.getRequests('updateDevice')).toMatchObject([{ body: { roomId: room.id } }]);
  });

  it('lists the affected rules before removing', async () => {
    const { api } = await renderDetail(heater, removalHandlers);

    await pressButton('Remove');

    expect(screen.getByText('“Night” is turned off')).toBeOnTheScreen();
    expect(screen.getByText('The energy rule for Hot water is deleted')).toBeOnTheScreen();
    expect(api.getRequests('deleteDevice')).toEqual([]);
  });

  it('removes the device and goes back after confirmation', async () => {
    const { api, getCurrentRoute } = await renderDetail(heater, removalHandlers);

    await pressButton('Remove');
    await pressButton('Remove');

    expect(api.getRequests('deleteDevice')).toHaveLength(1);
    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('gives a member the controls but no configuration', async () => {
    await renderDetail(heater, {}, { role: 'member' });

    expect(screen.getByRole('switch')).toBeEnabled();
    expect(screen.queryByText(/Rename|Move room|Remove/)).not.toBeOnTheScreen();
  });
});
