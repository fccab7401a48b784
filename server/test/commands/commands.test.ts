import { describe, expect, it } from 'vitest';
import { addDevice, startHome } from '../support/builders.js';
import { connectApp } from '../support/sockets.js';

async function startDevice(type, capabilities?) {
  const { server, home, hub, admin } = await startHome();
  const device = await addDevice(home, type, { capabilities });
  const app = await connectApp(server, admin);
  const sendCommand = (command) => app.sendCommand({ deviceId: device.id, ...command });
  return { hub, admin, device, sendCommand };
}

describe('commands', () => {
  it('passes a command to the hub with its user', async () => {
    const { hub, admin, device, sendCommand } = await startDevice('valve');
    const action = { deviceId: device.id, command: 'openValve', value: { overrideLeak: true } };

    const { commandId, status } = await sendCommand(action);

    expect(status).toBe('done');
    expect(hub.listRequests('executeCommand')).toEqual([{ commandId, userId: admin.id, action }]);
  });

  it("returns the hub's reason for a failure", async () => {
    const { hub, sendCommand } = await startDevice('valve');
    hub.handlers.executeCommand = () => ({ status: 'failed', reason: 'leakAlarmOpen' });

    expect(await sendCommand({ command: 'openValve' })).toMatchObject({
      status: 'failed',
      reason: 'leakAlarmOpen',
    });
  });

  it('fails an unlock while the hub is offline and never sends it later', async () => {
    const { hub, sendCommand } = await startDevice('lock');
    await hub.disconnect();

    const { reason } = await sendCommand({ command: 'unlockDoor' });
    await hub.connect();

    expect(reason).toBe('hubNotReachable');
    expect(hub.listRequests('executeCommand')).toEqual([]);
  });

  it('fails at once when the hub disconnects during a command', async () => {
    const { hub, sendCommand } = await startDevice('lock');
    hub.handlers.executeCommand = () => void hub.socket.disconnect();

    expect((await sendCommand({ command: 'unlockDoor' })).reason).toBe('hubNotReachable');
  });

  it('rejects a command that was delayed in transit', async () => {
    const { hub, sendCommand } = await startDevice('lock');

    const { reason } = await sendCommand({ command: 'unlockDoor', connectionAgeMs: -5001 });

    expect(reason).toBe('expired');
    expect(hub.listRequests('executeCommand')).toEqual([]);
  });

  it.each([
    ['light', {}, 'setLevel', 101, { min: 0, max: 100 }],
    ['ventilation', {}, 'setLevel', 5, { min: 0, max: 4 }],
    ['thermostat', { setpointRange: { min: 7, max: 35 } }, 'setSetpoint', 31, { min: 7, max: 30 }],
    [
      'evCharger',
      { chargeCurrentRange: { min: 6, max: 16 } },
      'setChargeCurrent',
      20,
      { min: 6, max: 16 },
    ],
    ['lock', {}, 'unlockDoor', { relockMinutes: 31 }, { min: 2, max: 30 }],
  ])(
    'refuses a value outside the range of a %s',
    async (type, capabilities, command, value, range) => {
      const { sendCommand } = await startDevice(type, capabilities);

      expect(await sendCommand({ command, value })).toMatchObject({ reason: 'outOfRange', range });
    },
  );

  it.each([
    [{ command: 'unlockDoor' }, 'commandUnsupported'],
    [{ command: 'explode' }, 'commandUnsupported'],
    [{ command: 'setLevel', value: 50 }, 'commandUnsupported'],
    [{ command: 'setPowerState', value: 'on' }, 'invalidValue'],
  ])('refuses %j for a light switch with %s', async (command, expectedReason) => {
    const { sendCommand } = await startDevice('light', { hasLevels: false });

    expect((await sendCommand(command)).reason).toBe(expectedReason);
  });
});
