import { screen } from '@testing-library/react-native';
import { buildDevice, buildHub, buildProblem, buildSnapshot } from '@test/fixtures';
import { buildProtectionCheck } from '@test/safetyFixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { EnvironmentOptions } from '@test/testEnvironment';
import type { ProtectionCheck } from '@/api/schema';
import { ProtectionCheckScreen } from './ProtectionCheckScreen';
import { ProtectionSettingsScreen } from './ProtectionSettingsScreen';

const valve = buildDevice('valve');
const snapshot = buildSnapshot({ devices: [valve] });
const memberSnapshot = buildSnapshot({ devices: [valve], role: 'member' });

describe('ProtectionCheckScreen', () => {
  function renderChecks(items: ProtectionCheck[], options: EnvironmentOptions = {}) {
    return renderScreen(ProtectionCheckScreen, {
      snapshot,
      api: { listProtectionChecks: { items } },
      ...options,
    });
  }

  it.each([
    ['valvePresent', 'Add a valve', { name: 'PairDevice', params: { type: 'valve' } }],
    ['valveVerified', 'Verify the valve', { name: 'ValveCheck', params: { deviceId: valve.id } }],
    ['emergencyContactPresent', 'Add a contact', { name: 'Household' }],
    ['batteriesCharged', 'Main valve', { name: 'DeviceDetail', params: { deviceId: valve.id } }],
  ] as const)('links a failed %s check to its fix', async (code, buttonName, expectedRoute) => {
    const { getCurrentRoute } = await renderChecks([
      buildProtectionCheck(code, { deviceIds: [valve.id] }),
    ]);

    await pressButton(buttonName);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it('counts denied notifications as a gap', async () => {
    await renderChecks([buildProtectionCheck('hubOnline', { isPassed: true })], {
      notificationPermission: 'denied',
    });

    expect(screen.getByText('1 of 2 checks passed.')).toBeOnTheScreen();
  });

  it('refers a member to the admin for configuration', async () => {
    await renderChecks([buildProtectionCheck('valvePresent')], { snapshot: memberSnapshot });

    expect(screen.getByText('Ask the home’s admin to fix this.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a valve' })).not.toBeOnTheScreen();
  });

  it('checks again when the hub goes offline', async () => {
    const { api, socket } = await renderChecks([
      buildProtectionCheck('hubOnline', { isPassed: true }),
    ]);
    api.setHandlers({ listProtectionChecks: { items: [buildProtectionCheck('hubOnline')] } });

    await socket.emitEvent('hub:presence', buildHub({ online: false }));

    expect(await screen.findByText('No hub is online')).toBeOnTheScreen();
  });
});

describe('ProtectionSettingsScreen', () => {
  const settings = {
    valveTest: { enabled: true, weekday: 2, hour: 3 },
    away: { closeValve: false, lowerHeating: true },
  };
  const handlers = { getProtectionSettings: settings, setProtectionSettings: settings };

  it('saves a new hour and keeps the other settings', async () => {
    const { api } = await renderScreen(ProtectionSettingsScreen, { snapshot, api: handlers });

    await pressButton('Time: 03:00');
    await pressControl('radio', '00:00');

    expect(api.getRequests('setProtectionSettings')[0]?.body).toEqual({
      ...settings,
      valveTest: { enabled: true, weekday: 2, hour: 0 },
    });
  });

  it('keeps the stored value and says why when saving fails', async () => {
    await renderScreen(ProtectionSettingsScreen, {
      snapshot,
      api: { ...handlers, setProtectionSettings: buildProblem('internalError') },
    });

    await pressControl('switch', 'Shut off the water');

    expect(screen.getByRole('switch', { name: 'Shut off the water' })).not.toBeChecked();
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });

  it('lets a member test the valve but not change a setting', async () => {
    await renderScreen(ProtectionSettingsScreen, { snapshot: memberSnapshot, api: handlers });

    expect(screen.getByRole('button', { name: 'Test valve' })).toBeEnabled();
    expect(screen.getByRole('switch', { name: 'Test every week' })).toBeDisabled();
  });
});
