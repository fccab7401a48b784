import { screen } from '@testing-library/react-native';
import { buildDevice, buildHub, buildProblem, buildSnapshot, HOME_ID, NOW } from '@test/fixtures';
import { flushUpdates, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { BuildingLink, HomeSnapshot } from '@/api/schema';
import { BuildingLinkScreen } from './BuildingLinkScreen';

const ioModule = buildDevice('ioModule');
const defaultLink = { valveCmd: false, silenceCmd: false, statusRead: false, lastCommand: null };

function renderLink(snapshot: Partial<HomeSnapshot> = {}, link: Partial<BuildingLink> = {}) {
  return renderScreen(BuildingLinkScreen, {
    snapshot: buildSnapshot({ devices: [ioModule], ...snapshot }),
    api: { getBuildingLink: { ...defaultLink, ...link }, setBuildingLink: defaultLink },
  });
}

function getValveSwitch() {
  return screen.getByRole('switch', { name: 'Control the valve' });
}

describe('permissions', () => {
  it('changes one permission and keeps the others', async () => {
    const { api } = await renderLink({}, { statusRead: true });

    await pressControl('switch', 'Control the valve');

    expect(api.getRequests('setBuildingLink')[0]?.body).toEqual({
      valveCmd: true,
      silenceCmd: false,
      statusRead: true,
    });
  });

  it('stays pending until the hub enforces the change', async () => {
    const { socket } = await renderLink({}, { valveCmd: true });
    expect(getValveSwitch()).toBeBusy();

    await socket.emitDeviceState({ ...ioModule, state: { ...ioModule.state, valveCmd: true } });
    await flushUpdates();

    expect(getValveSwitch()).not.toBeBusy();
  });

  it('says that an offline hub has not applied the change', async () => {
    await renderLink({ hub: buildHub({ online: false }) }, { valveCmd: true });

    expect(screen.getByText('Not in effect yet')).toBeOnTheScreen();
  });

  it('keeps the value and shows the error when saving fails', async () => {
    const { api } = await renderLink();
    api.setHandlers({ setBuildingLink: buildProblem('internalError') });

    await pressControl('switch', 'Control the valve');

    expect(getValveSwitch()).not.toBeChecked();
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it('is read-only for a member', async () => {
    await renderLink({ role: 'member' });

    expect(getValveSwitch()).toBeDisabled();
  });

  it('is read-only while the phone is offline', async () => {
    const { socket } = await renderLink();

    await socket.setOnline(false);

    expect(getValveSwitch()).toBeDisabled();
  });
});

describe('last command', () => {
  const command = { command: 'closeValve', value: null, source: 'bms', createdAt: NOW } as const;

  it('shows a refused command as it arrives', async () => {
    const { api, socket } = await renderLink();
    api.setHandlers({
      getBuildingLink: {
        ...defaultLink,
        lastCommand: { ...command, status: 'refused', reason: 'notPermitted' },
      },
    });

    await socket.emitEvent('home:changed', { homeId: HOME_ID, resources: ['buildingLink'] });
    await flushUpdates();

    expect(screen.getByText('Close valve')).toBeOnTheScreen();
    expect(screen.getByText('Refused')).toBeOnTheScreen();
  });

  it.each([
    ['refused', 'notPermitted', /wasn’t allowed/],
    ['refused', 'superseded', /Closing wins/],
    ['refused', 'leakAlarmOpen', /stays closed while a leak alarm is open/],
    ['failed', 'superseded', /A newer command took over/],
  ] as const)('explains status %s with reason %s', async (status, reason, expectedMessage) => {
    await renderLink({}, { lastCommand: { ...command, command: 'openValve', status, reason } });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('module', () => {
  it('offers pairing when there is none', async () => {
    const { getCurrentRoute } = await renderLink({ devices: [] });

    await pressButton('Pair an IO module');

    expect(getCurrentRoute()).toEqual({ name: 'PairDevice', params: { type: 'ioModule' } });
  });

  it('shows an unreported terminal as unknown', async () => {
    await renderLink({
      devices: [buildDevice('ioModule', { state: { closeInput: true, leakOutput: null } })],
    });

    expect(screen.getAllByText(/^(On|Off|Unknown)$/).map(({ props }) => props.children)).toEqual([
      'Off',
      'On',
      'Off',
      'Unknown',
      'Off',
    ]);
  });

  it('shows every terminal of an offline module as unknown', async () => {
    await renderLink({ devices: [{ ...ioModule, online: false }] });

    expect(screen.getAllByText('Unknown')).toHaveLength(5);
  });
});
