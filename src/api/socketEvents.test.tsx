import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState, Text } from 'react-native';
import { Screen } from '@/components';
import {
  buildAlarm,
  buildDevice,
  buildHomeStatus,
  buildHub,
  buildProblem,
  buildRoom,
  buildSnapshot,
  HOME_ID,
  NOW,
} from '@test/fixtures';
import { flushUpdates } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { HomeSnapshot } from './schema';
import { useCanControl, useDevice, useHomeSnapshot } from './snapshot';

const valve = buildDevice('valve');
const closedValve = buildDevice('valve', { ...valve, state: { position: 'closed' } });
const snapshot = buildSnapshot({ devices: [valve] });

function SnapshotView() {
  return (
    <Screen>
      <Text testID="snapshot">{useHomeSnapshot((value) => JSON.stringify(value))}</Text>
      <Text>{useCanControl() ? 'enabled' : 'disabled'}</Text>
    </Screen>
  );
}

function DeviceView({ deviceId }: { deviceId: string }) {
  return <Text>{useDevice(deviceId)?.name}</Text>;
}

function readSnapshot(): HomeSnapshot {
  return JSON.parse(screen.getByTestId('snapshot').props.children);
}

describe('socket events', () => {
  it('re-renders only the component that shows the reporting device', async () => {
    const devices = [valve, ...Array.from({ length: 199 }, () => buildDevice('light'))];
    const onRender = jest.fn();
    const DeviceList = () =>
      devices.map(({ id }) => (
        <Profiler key={id} id={id} onRender={onRender}>
          <DeviceView deviceId={id} />
        </Profiler>
      ));
    const { socket } = await renderScreen(DeviceList, { snapshot: buildSnapshot({ devices }) });
    onRender.mockClear();

    await socket.emitDeviceState(closedValve);

    expect(onRender.mock.calls.map(([id]) => id)).toEqual([valve.id]);
  });

  it('keeps an event that arrives while an older snapshot is in flight', async () => {
    const { api, socket } = await renderScreen(SnapshotView, { snapshot });
    api.setHandlers({
      getHomeSnapshot: () => new Promise((resolve) => setTimeout(() => resolve(snapshot), 1000)),
    });
    await socket.emitEvent('home:changed', { homeId: HOME_ID, resources: ['snapshot'] });

    await socket.emitDeviceState(closedValve);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await flushUpdates();

    expect(readSnapshot().devices).toEqual([closedValve]);
  });

  it('lists an alarm once when it is raised twice', async () => {
    const alarm = buildAlarm();
    const { socket } = await renderScreen(SnapshotView);

    await socket.emitEvent('alarm:raised', alarm);
    await socket.emitEvent('alarm:raised', { ...alarm, triggerId: 'second' });

    expect(readSnapshot().openAlarms).toEqual([{ ...alarm, triggerId: 'second' }]);
  });

  it('removes a resolved alarm from the open alarms', async () => {
    const alarm = buildAlarm();
    const { socket } = await renderScreen(SnapshotView, {
      snapshot: buildSnapshot({ openAlarms: [alarm] }),
    });

    await socket.emitEvent('alarm:updated', { ...alarm, state: 'resolved' });

    expect(readSnapshot().openAlarms).toEqual([]);
  });

  it('ignores an alarm of another home', async () => {
    const { socket } = await renderScreen(SnapshotView);

    await socket.emitEvent('alarm:raised', buildAlarm({ homeId: 'home-2' }));

    expect(readSnapshot().openAlarms).toEqual([]);
  });

  it('applies the home status', async () => {
    const status = buildHomeStatus({ isMotionArmed: true });
    const { socket } = await renderScreen(SnapshotView);

    await socket.emitEvent('home:status', { homeId: HOME_ID, status });

    expect(readSnapshot().status).toEqual(status);
  });

  it('applies a building alarm', async () => {
    const buildingAlarm = { id: 'b-1', associationName: 'Lia', raisedAt: NOW, isSounding: true };
    const { socket } = await renderScreen(SnapshotView);

    await socket.emitEvent('building:alarm', { homeId: HOME_ID, buildingAlarm });

    expect(readSnapshot().buildingAlarm).toEqual(buildingAlarm);
  });

  it('disables controls when the hub goes offline', async () => {
    const { socket } = await renderScreen(SnapshotView);

    await socket.emitEvent('hub:presence', buildHub({ online: false }));

    expect(screen.getByText('disabled')).toBeOnTheScreen();
  });
});

describe('connection loss', () => {
  it('dates the last known state by the last heartbeat', async () => {
    const { socket } = await renderScreen(SnapshotView);
    await act(() => jest.advanceTimersByTimeAsync(120_000));
    await socket.emitHeartbeat();
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    await socket.setOnline(false);

    expect(screen.getByText('Showing your home as of 19:32')).toBeOnTheScreen();
    expect(screen.getByText('disabled')).toBeOnTheScreen();
  });

  it('refetches the snapshot on reconnect', async () => {
    const { api, socket } = await renderScreen(SnapshotView, { snapshot });
    await socket.setOnline(false);
    api.setHandlers({ getHomeSnapshot: buildSnapshot({ devices: [closedValve] }) });

    await socket.setOnline(true);
    await flushUpdates();

    expect(readSnapshot().devices).toEqual([closedValve]);
    expect(screen.getByText('enabled')).toBeOnTheScreen();
  });

  it('keeps controls disabled after a reconnect until a refetch succeeds', async () => {
    const { api, socket } = await renderScreen(SnapshotView);
    await socket.setOnline(false);
    api.setHandlers({ getHomeSnapshot: buildProblem('databaseUnavailable') });
    await socket.setOnline(true);
    await flushUpdates();
    await socket.emitDeviceState(closedValve);
    expect(screen.getByText('disabled')).toBeOnTheScreen();
    expect(screen.getByText(/Showing your home as of/)).toBeOnTheScreen();

    api.setHandlers({ getHomeSnapshot: snapshot });
    await act(() => jest.advanceTimersByTimeAsync(5000));

    expect(await screen.findByText('enabled')).toBeOnTheScreen();
  });

  it('refetches when the app returns to the foreground', async () => {
    const rooms = [buildRoom()];
    const addListener = jest.spyOn(AppState, 'addEventListener').mockClear();
    const { api } = await renderScreen(SnapshotView);
    api.setHandlers({ getHomeSnapshot: buildSnapshot({ rooms }) });

    addListener.mock.calls.forEach(([, listener]) => listener('active'));
    await flushUpdates();

    expect(readSnapshot().rooms).toEqual(rooms);
  });
});
