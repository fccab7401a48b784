import { screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildDevice,
  buildHomeStatus,
  buildHub,
  buildSnapshot,
  NOW,
} from '@test/fixtures';
import { buildProtectionCheck } from '@test/safetyFixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { EnvironmentOptions } from '@test/testEnvironment';
import type { HomeSnapshot } from '@/api/schema';
import { SafetyTab } from './SafetyTab';

const valve = buildDevice('valve');
const lock = buildDevice('lock');
const devices = [
  valve,
  lock,
  buildDevice('leakSensor'),
  buildDevice('smoke'),
  buildDevice('motion'),
];

function renderTab(overrides: Partial<HomeSnapshot> = {}, options: EnvironmentOptions = {}) {
  return renderScreen(SafetyTab, {
    ...options,
    snapshot: buildSnapshot({ devices, ...overrides }),
  });
}

describe('status', () => {
  it('asks for a manual shut-off when the hub went offline before the valve closed', async () => {
    const leak = buildAlarm({ shutoff: { status: 'closing', at: NOW } });

    await renderTab({ hub: buildHub({ online: false }), openAlarms: [leak] });

    expect(screen.getByText(/Shut-off not confirmed\. Close the main/)).toBeOnTheScreen();
  });

  it('opens the protection check from the banner of a safe home', async () => {
    const { getCurrentRoute } = await renderTab();

    await pressButton(/Your home is safe/);

    expect(getCurrentRoute().name).toBe('ProtectionCheck');
  });

  it('follows the position that the valve reports', async () => {
    const { socket } = await renderTab();

    await socket.emitDeviceState({ ...valve, state: { position: 'closed' } });

    expect(screen.getByText('Water is off')).toBeOnTheScreen();
  });

  it('shows the time of the last known state and disables controls while offline', async () => {
    const { socket } = await renderTab();

    await socket.setOnline(false);

    expect(screen.getByText('No alarms at 19:30')).toBeOnTheScreen();
    for (const name of ['Close valve', 'Unlock', 'Arm', 'Good night']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
    expect(screen.getByRole('switch', { name: 'Away' })).toBeDisabled();
  });

  it('shows the valve and the lock as unknown while the hub is offline', async () => {
    await renderTab({ hub: buildHub({ online: false }) });

    expect(screen.getByText('Valve position unknown')).toBeOnTheScreen();
    expect(screen.queryByText('Locked')).not.toBeOnTheScreen();
  });

  it('lists an open alarm that the banner does not show', async () => {
    const batteryAlarm = buildAlarm({ type: 'lowBattery' });
    const { getCurrentRoute } = await renderTab({ openAlarms: [batteryAlarm, buildAlarm()] });

    await pressButton(/Low battery/);

    expect(getCurrentRoute()).toEqual({ name: 'Alarm', params: { alarmId: batteryAlarm.id } });
  });
});

describe('warnings', () => {
  it('links to the system settings when notifications are denied', async () => {
    const { services } = await renderTab({}, { notificationPermission: 'denied' });

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('offers to pair a valve when there is none', async () => {
    const { getCurrentRoute } = await renderTab({ devices: [buildDevice('leakSensor')] });

    await pressButton(/No water valve/);

    expect(getCurrentRoute()).toEqual({ name: 'PairDevice', params: { type: 'valve' } });
  });

  it('says that a valve with no stored polarity is not verified', async () => {
    await renderTab({ devices: [buildDevice('valve', { polarity: null })] });

    expect(screen.getByText('Not verified')).toBeOnTheScreen();
  });

  it('warns when only email reaches a closed app', async () => {
    await renderTab(
      {},
      {
        api: { listProtectionChecks: { items: [buildProtectionCheck('reachableWhenAppClosed')] } },
      },
    );

    expect(screen.getByText(/nothing but email can reach you/)).toBeOnTheScreen();
  });

  it('offers to set up the devices that are already on the network', async () => {
    const candidate = {
      ...valve,
      label: null,
      supportedTypes: [valve.type],
      addedTypes: [],
      isNewlyJoined: false,
    };
    const { getCurrentRoute } = await renderTab(
      { devices: [] },
      { api: { listDeviceCandidates: { items: [candidate] } } },
    );

    await pressButton('Set up');

    expect(getCurrentRoute().name).toBe('DeviceSetup');
  });

  it('removes the request to check for water once it is dismissed', async () => {
    const { api } = await renderTab({ waterCheckRequestedAt: NOW });
    api.setHandlers({ dismissWaterCheck: null, getHomeSnapshot: buildSnapshot({ devices }) });

    await pressButton('I have checked');

    expect(screen.queryByText('Please check for water')).not.toBeOnTheScreen();
  });
});

describe('controls', () => {
  it('silences the trigger of every sounding alarm', async () => {
    const soundingAlarms = [buildAlarm({ type: 'smoke' }), buildAlarm()];
    const openAlarms = [
      ...soundingAlarms,
      buildAlarm({ silencedAt: NOW }),
      buildAlarm({ type: 'frost' }),
    ];
    const { api } = await renderTab(
      { openAlarms },
      { api: { silenceAlarm: buildAlarm({ silencedAt: NOW }) } },
    );

    await pressButton('Silence alarm');

    expect(api.getRequests('silenceAlarm').map(({ body }) => body.triggerId)).toEqual(
      soundingAlarms.map(({ triggerId }) => triggerId),
    );
  });

  it('arms motion', async () => {
    const { api } = await renderTab(
      {},
      { api: { setMotionArmed: buildHomeStatus({ isMotionArmed: true }) } },
    );

    await pressButton('Arm');

    expect(api.getRequests('setMotionArmed')[0]?.body).toEqual({ isArmed: true });
  });

  it('lets a member end Away', async () => {
    const { api } = await renderTab(
      { role: 'member', status: buildHomeStatus({ awaySince: NOW }) },
      { api: { setAway: buildHomeStatus() } },
    );

    await pressControl('switch', 'Away');

    expect(api.getRequests('setAway')[0]?.body).toEqual({ isAway: false });
  });

  it('names the devices for which Good night failed', async () => {
    await renderTab(
      {},
      {
        api: {
          runGoodNight: { results: [{ deviceId: lock.id, status: 'failed', reason: 'jammed' }] },
        },
      },
    );

    await pressButton('Good night');

    expect(screen.getByText('Good night didn’t work for Front door.')).toBeOnTheScreen();
  });

  it('offers the bedtime template when Good night has no actions', async () => {
    const { getCurrentRoute } = await renderTab({}, { api: { runGoodNight: { results: [] } } });

    await pressButton('Good night');
    await pressButton('Set it up');

    expect(getCurrentRoute()).toEqual({
      name: 'AutomationEditor',
      params: { template: 'bedtime' },
    });
  });
});
