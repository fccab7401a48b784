import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildAlarm,
  buildDevice,
  buildHub,
  buildProblem,
  buildSnapshot,
  HOME_ID,
  NOW,
} from '@test/fixtures';
import { buildBuildingAlarm } from '@test/safetyFixtures';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { Alarm, HomeSnapshot } from '@/api/schema';
import { AlarmScreen } from './AlarmScreen';
import { BuildingAlarmScreen } from './BuildingAlarmScreen';

const sensor = buildDevice('leakSensor', { state: { wet: true } });
const leak = buildAlarm({ deviceId: sensor.id, shutoff: { status: 'closed', at: NOW } });
const clearedLeak = { ...leak, clearedAt: NOW };
const smoke = buildAlarm({ type: 'smoke', escalatesAt: '2027-01-12T18:31:00.000Z' });
const contact = { id: 'contact-1', homeId: HOME_ID, name: 'Kari', phone: '+4791234567', order: 1 };
const offlineHub = buildHub({ online: false });

function renderAlarm(alarm: Alarm, overrides: Partial<HomeSnapshot> = {}, api: ApiHandlers = {}) {
  return renderScreen(AlarmScreen, {
    params: { alarmId: alarm.id },
    snapshot: buildSnapshot({
      devices: [sensor],
      openAlarms: alarm.resolvedAt ? [] : [alarm],
      ...overrides,
    }),
    api: { getAlarm: { ...alarm, deliveries: [] }, listContacts: { items: [contact] }, ...api },
  });
}

describe('leak', () => {
  it('shows type, device, room and time even when the detail request fails', async () => {
    await renderAlarm(leak, {}, { getAlarm: buildProblem('internalError') });

    expect(screen.getByRole('heading', { name: 'Water leak' })).toBeOnTheScreen();
    expect(screen.getByText('Under the sink · Kitchen · 19:30')).toBeOnTheScreen();
  });

  it('shows and announces that the valve did not close', async () => {
    const { socket } = await renderAlarm({ ...leak, shutoff: { status: 'closing', at: NOW } });

    await socket.emitEvent('alarm:updated', { ...leak, shutoff: { status: 'failed', at: NOW } });

    expect(screen.getByText('Valve did not close')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Valve did not close'),
    );
  });

  it('asks for a manual shut-off when the hub goes offline before confirming', async () => {
    await renderAlarm({ ...leak, shutoff: { status: 'closing', at: NOW } }, { hub: offlineHub });

    expect(screen.getByText('Close the main stopcock by hand now.')).toBeOnTheScreen();
  });

  it('acknowledges the displayed trigger while the hub is offline', async () => {
    const { api } = await renderAlarm(leak, { hub: offlineHub }, { acknowledgeAlarm: leak });

    await pressButton('Acknowledge');

    expect(api.getRequests('acknowledgeAlarm')[0]?.body).toEqual({ triggerId: leak.triggerId });
  });

  it('loads the new trigger when the displayed one is outdated', async () => {
    const { api } = await renderAlarm(
      clearedLeak,
      {},
      { acknowledgeAlarm: buildProblem('triggerOutdated') },
    );
    api.setHandlers({
      getHomeSnapshot: buildSnapshot({
        devices: [sensor],
        openAlarms: [{ ...leak, triggerId: 'newer' }],
      }),
    });

    await pressButton('Acknowledge');

    expect(screen.getByText(/has just gone off again/)).toBeOnTheScreen();
    expect(screen.getByText('Sensor is still wet')).toBeOnTheScreen();
  });

  it('calls a cached contact while the phone is offline', async () => {
    const { socket, services } = await renderAlarm(leak);
    await socket.setOnline(false);

    await pressButton('Call emergency contact');
    await pressButton(/Kari/);

    expect(services.callPhoneNumber).toHaveBeenCalledWith(contact.phone);
  });
});

describe('Resolve', () => {
  it('is disabled while the sensor is wet', async () => {
    await renderAlarm(leak);

    expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
  });

  it('sends the note with the displayed trigger', async () => {
    const { api } = await renderAlarm(clearedLeak, {}, { resolveAlarm: clearedLeak });

    await pressButton('Resolve');
    await fillField('Note (optional)', 'Loose hose');
    await pressButton('Resolve alarm');

    expect(api.getRequests('resolveAlarm')[0]?.body).toEqual({
      triggerId: leak.triggerId,
      note: 'Loose hose',
    });
  });

  it('closes its sheet on a new trigger and keeps the note', async () => {
    const { socket } = await renderAlarm(clearedLeak);
    await pressButton('Resolve');
    await fillField('Note (optional)', 'Loose hose');

    await socket.emitEvent('alarm:raised', { ...clearedLeak, triggerId: 'newer' });
    await pressButton('Resolve');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Loose hose');
  });

  it('leaves the note and an offer to open the valve on the resolved alarm', async () => {
    const valve = buildDevice('valve', { state: { position: 'closed' } });

    await renderAlarm(
      { ...clearedLeak, state: 'resolved', resolvedAt: NOW, note: 'Loose hose' },
      { devices: [valve] },
    );

    expect(screen.getByText('“Loose hose”')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open valve' })).toBeEnabled();
  });
});

describe('sensor removal', () => {
  it('is offered only after the sensor has been wet for 10 minutes', async () => {
    await renderAlarm(leak);
    expect(screen.queryByRole('button', { name: 'Remove device' })).not.toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(10 * 60_000));

    expect(screen.getByRole('button', { name: 'Remove device' })).toBeOnTheScreen();
  });

  it('removes an unresponsive sensor after confirmation', async () => {
    const { api } = await renderAlarm(leak, { devices: [{ ...sensor, online: false }] });
    api.setHandlers({
      getDeviceRemovalImpact: { automations: [], energyRules: [] },
      deleteDevice: null,
    });

    await pressButton('Remove device');
    await pressButton('Remove');

    expect(api.getRequests('deleteDevice')[0]?.path.deviceId).toBe(sensor.id);
  });

  it('refers a member to the admin', async () => {
    await renderAlarm(leak, { role: 'member', devices: [{ ...sensor, online: false }] });

    expect(screen.getByText('Ask the home’s admin to remove it.')).toBeOnTheScreen();
  });
});

describe('smoke', () => {
  it('counts down to the next contact', async () => {
    await renderAlarm(smoke);

    await act(() => jest.advanceTimersByTimeAsync(15_000));

    expect(screen.getByRole('timer')).toHaveTextContent(/0:45Kari is alerted next/);
  });

  it('promises no escalation when the server has no channel for it', async () => {
    await renderAlarm(
      smoke,
      {},
      { getNotificationChannels: { push: true, sms: false, alarmCentre: false } },
    );

    expect(screen.queryByRole('timer')).not.toBeOnTheScreen();
    expect(screen.getByText(/Call for help yourself/)).toBeOnTheScreen();
  });

  it('gives the number to dial when the call cannot start', async () => {
    const { services } = await renderAlarm(smoke);
    services.callPhoneNumber.mockRejectedValue(new Error('No dialler'));

    await pressButton('Call 110');

    expect(screen.getByText(/Dial 110 yourself/)).toBeOnTheScreen();
  });

  it('says that only relayed sirens stopped when the hub is offline', async () => {
    const forwardedSmoke = { ...smoke, forwarded: true };
    await renderAlarm(forwardedSmoke, { hub: offlineHub }, { silenceAlarm: forwardedSmoke });

    await pressButton('Silence');

    expect(screen.getByText(/The neighbours’ sirens have stopped/)).toBeOnTheScreen();
  });
});

describe('BuildingAlarmScreen', () => {
  const buildingAlarm = buildBuildingAlarm();
  const options = {
    snapshot: buildSnapshot({ buildingAlarm }),
    api: { silenceBuildingAlarm: null },
  };

  it('silences the displayed building alarm', async () => {
    const { api } = await renderScreen(BuildingAlarmScreen, options);

    await pressButton('Silence');

    expect(api.getRequests('silenceBuildingAlarm')[0]?.body).toEqual({
      buildingAlarmId: buildingAlarm.id,
    });
  });

  it('does not conclude from a cached snapshot that the alarm has ended', async () => {
    const { socket } = await renderScreen(BuildingAlarmScreen);

    await socket.setOnline(false);

    expect(screen.getByText('Smoke in the building')).toBeOnTheScreen();
  });

  it('still offers Call 110 after the alarm has ended', async () => {
    const { socket, services } = await renderScreen(BuildingAlarmScreen, options);
    await socket.emitEvent('building:alarm', { homeId: HOME_ID, buildingAlarm: null });

    await pressButton('Call 110');

    expect(screen.queryByText('Smoke in the building')).not.toBeOnTheScreen();
    expect(services.callPhoneNumber).toHaveBeenCalledWith('110');
  });
});
