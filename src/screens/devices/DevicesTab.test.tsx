import { screen } from '@testing-library/react-native';
import type { HomeSnapshot } from '@/api/schema';
import * as deviceTypes from '@/devices/deviceTypes';
import { buildDevice, buildHub, buildRoom, buildSnapshot } from '@test/fixtures';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { DevicesTab } from './DevicesTab';

function renderTab(home: Partial<HomeSnapshot> = {}) {
  return renderScreen(DevicesTab, {
    snapshot: buildSnapshot(home),
    api: { listDeviceCandidates: { items: [] } },
  });
}

function buildLights(lightCount: number) {
  return Array.from({ length: lightCount }, () => buildDevice('light'));
}

describe('DevicesTab', () => {
  it('shows the empty state', async () => {
    await renderTab();

    expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  });

  it('lists the rooms that have devices, then the devices without a room', async () => {
    const kitchen = buildRoom();
    const devices = [buildDevice('light'), buildDevice('valve', { roomId: kitchen.id })];

    await renderTab({ rooms: [kitchen, buildRoom({ name: 'Attic' })], devices });

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Kitchen', 'No room']);
  });

  it('does not show a sensor as dry while the hub is offline', async () => {
    await renderTab({ hub: buildHub({ online: false }), devices: [buildDevice('leakSensor')] });

    expect(screen.getByText(/^Last seen/)).toBeOnTheScreen();
    expect(screen.queryByText('Dry')).not.toBeOnTheScreen();
  });

  it('shows when an offline sensor was last seen instead of its state', async () => {
    const sensor = buildDevice('leakSensor', { online: false, lastSeen: '2027-01-12T13:05:00Z' });

    await renderTab({ devices: [sensor] });

    expect(screen.getByText('Last seen 14:05')).toBeOnTheScreen();
    expect(screen.queryByText('Dry')).not.toBeOnTheScreen();
  });

  it('mounts only the first tiles of 200 devices', async () => {
    await renderTab({ devices: buildLights(200) });

    expect(screen.getAllByText('Ceiling light').length).toBeLessThan(50);
  });

  it('re-renders one tile for one device:state event', async () => {
    const valve = buildDevice('valve');
    const { socket } = await renderTab({ devices: [valve, ...buildLights(199)] });
    const summarizeDevice = jest.spyOn(deviceTypes, 'summarizeDevice');

    await socket.emitDeviceState({ ...valve, state: { position: 'closed' } });

    expect(screen.getByText('Closed')).toBeOnTheScreen();
    expect(summarizeDevice.mock.calls.map(([device]) => device.id)).toEqual([valve.id]);
  });

  it('opens Device detail', async () => {
    const valve = buildDevice('valve');
    const { getCurrentRoute } = await renderTab({ devices: [valve] });

    await pressButton(/Main valve/);

    expect(getCurrentRoute()).toEqual({ name: 'DeviceDetail', params: { deviceId: valve.id } });
  });

  it('offers no pairing to a member', async () => {
    await renderTab({ role: 'member' });

    expect(screen.queryByRole('button')).not.toBeOnTheScreen();
  });

  it('disables pairing and says why while the hub is offline', async () => {
    await renderTab({ hub: buildHub({ online: false }) });

    expect(screen.getByText('The hub is offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pair device' })).toBeDisabled();
  });
});
