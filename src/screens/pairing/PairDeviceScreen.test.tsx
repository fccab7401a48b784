import { act, screen } from '@testing-library/react-native';
import type { DeviceCandidate, DeviceType } from '@/api/schema';
import { deviceScreens } from '@/navigation/areas/devices';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildDevice,
  buildProblem,
  buildRoom,
  buildSnapshot,
  createId,
  HOME_ID,
} from '@test/fixtures';
import { fillField, flushUpdates, pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { DeviceSetupScreen } from './DeviceSetupScreen';
import { PairDeviceScreen } from './PairDeviceScreen';

function buildCandidate(supportedTypes: DeviceType[], overrides: Partial<DeviceCandidate> = {}) {
  return {
    externalId: createId('external'),
    vendor: 'Acme',
    model: 'X1',
    label: null,
    supportedTypes,
    addedTypes: [],
    capabilities: buildDevice('valve').capabilities,
    isNewlyJoined: true,
    ...overrides,
  };
}

async function renderPairing(type?: DeviceType, handlers: ApiHandlers = {}) {
  const environment = await renderScreen(PairDeviceScreen, {
    params: { type },
    screens: deviceScreens,
    api: {
      startPairing: { durationMs: 60_000, ocpp: null },
      stopPairing: null,
      listDeviceCandidates: { items: [] },
      createDevice: ({ body }) => buildDevice(body.type),
      ...handlers,
    },
  });

  async function joinCandidate(candidate: DeviceCandidate) {
    environment.api.setHandlers({ listDeviceCandidates: { items: [candidate] } });
    await environment.socket.emitEvent('home:changed', {
      homeId: HOME_ID,
      resources: ['candidates'],
    });
    await flushUpdates();
  }

  return { ...environment, joinCandidate };
}

describe('PairDeviceScreen', () => {
  it('starts inclusion for the chosen type', async () => {
    const { api } = await renderPairing();

    await pressButton('Leak sensor');

    expect(api.getRequests('startPairing')).toMatchObject([{ body: { type: 'leakSensor' } }]);
  });

  it('shows "No device found" when the 60 s countdown ends', async () => {
    await renderPairing('leakSensor');

    await act(() => jest.advanceTimersByTimeAsync(59_000));
    expect(screen.getByText('1 s')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByText('No device found')).toBeOnTheScreen();
  });

  it.each(['Cancel', 'Back'])('stops inclusion on %s', async (buttonName) => {
    const { api } = await renderPairing('leakSensor');

    await pressButton(buttonName);

    expect(api.getRequests('stopPairing')).toHaveLength(1);
  });

  it('shows why inclusion did not start', async () => {
    await renderPairing('valve', { startPairing: buildProblem('hubNotReachable') });

    expect(screen.getByText('Hub not reachable – check its power and network')).toBeOnTheScreen();
  });

  it('shows the connection settings for a charger', async () => {
    const ocpp = { url: 'ws://127.0.0.1:9000', identity: 'charger-1', password: 'test-password' };

    await renderPairing('evCharger', { startPairing: { durationMs: 60_000, ocpp } });

    Object.values(ocpp).forEach((value) => expect(screen.getByText(value)).toBeOnTheScreen());
  });

  it('names an unsupported device', async () => {
    const { joinCandidate } = await renderPairing('leakSensor');

    await joinCandidate(buildCandidate([]));

    expect(screen.getByText('Acme X1 is not supported')).toBeOnTheScreen();
  });

  it('offers a device of another type as that type', async () => {
    const { api, joinCandidate } = await renderPairing('leakSensor');
    await joinCandidate(buildCandidate(['motion']));

    await pressButton(/Acme X1/);
    await pressButton('Add device');

    expect(api.getRequests('createDevice')).toMatchObject([{ body: { type: 'motion' } }]);
  });

  it('adds the joined device with a name and a new room', async () => {
    const room = buildRoom();
    const candidate = buildCandidate(['leakSensor']);
    const { api, joinCandidate } = await renderPairing('leakSensor', { createRoom: room });
    await joinCandidate(candidate);

    await fillField('Name', 'Dishwasher');
    await pressButton('New room');
    await fillField('Room name', room.name);
    await pressButton('Add room');
    await pressButton('Add device');

    expect(api.getRequests('createDevice')).toMatchObject([
      { body: { externalId: candidate.externalId, name: 'Dishwasher', roomId: room.id } },
    ]);
  });

  it('says when a joined detector has no remote siren', async () => {
    const { joinCandidate } = await renderPairing('smoke');

    await joinCandidate(buildCandidate(['smoke']));

    expect(screen.getByText('No remote siren')).toBeOnTheScreen();
  });

  it('continues to the valve check after adding a valve', async () => {
    const { joinCandidate, getCurrentRoute } = await renderPairing('valve');
    await joinCandidate(buildCandidate(['light', 'valve']));

    await pressButton('Add device');

    expect(getCurrentRoute().name).toBe('ValveCheck');
  });

  it('starts no inclusion for a member', async () => {
    const snapshot = buildSnapshot({ role: 'member' });

    const { api } = await renderScreen(PairDeviceScreen, { snapshot, params: { type: 'valve' } });

    expect(api.getRequests('startPairing')).toEqual([]);
  });
});

describe('DeviceSetupScreen', () => {
  function renderSetup(items: DeviceCandidate[]) {
    return renderScreen(DeviceSetupScreen, { api: { listDeviceCandidates: { items } } });
  }

  it('lists the valve first', async () => {
    await renderSetup([buildCandidate(['light']), buildCandidate(['valve'])]);

    const labels = screen.getAllByText(/^(Light|Water valve)$/).map(({ props }) => props.children);
    expect(labels).toEqual(['Water valve', 'Light']);
  });

  it('offers the leak sensor that is built into an added valve', async () => {
    await renderSetup([buildCandidate(['leakSensor'], { addedTypes: ['valve'] })]);

    expect(screen.getByText('Leak sensor')).toBeOnTheScreen();
  });

  it('omits other secondary uses of added hardware', async () => {
    await renderSetup([buildCandidate(['airSensor'], { addedTypes: ['leakSensor'] })]);

    expect(screen.getByText('Nothing left to set up')).toBeOnTheScreen();
  });
});
