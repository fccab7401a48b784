import { screen } from '@testing-library/react-native';
import {
  buildHome,
  buildHub,
  buildMember,
  buildProblem,
  buildSnapshot,
  buildUser,
  buildValidationProblem,
} from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { HomeDetailsScreen } from './HomeDetailsScreen';
import { HomeSettingsScreen } from './HomeSettingsScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

describe('SettingsScreen', () => {
  it('links to the settings of the home', async () => {
    const { getCurrentRoute } = await renderScreen(SettingsScreen);

    await pressButton('Members and contacts');

    expect(getCurrentRoute().name).toBe('Household');
  });

  it('names the homes that block deleting the account', async () => {
    await renderScreen(SettingsScreen, {
      api: { deleteCurrentUser: buildProblem('adminHandoverRequired', { names: ['Cabin'] }) },
    });

    await pressButton('Delete account');
    await pressButton('Delete account');

    expect(
      screen.getByText('First hand over the admin role or remove the hub: Cabin.'),
    ).toBeOnTheScreen();
  });
});

describe('ProfileScreen', () => {
  it('removes the phone number when the field is blank', async () => {
    const { api } = await renderScreen(ProfileScreen, { api: { updateCurrentUser: buildUser() } });

    await fillField('Mobile number (optional)', ' ');
    await pressButton('Save');

    expect(api.getRequests('updateCurrentUser')[0]?.body).toEqual({
      displayName: 'Ingrid Berg',
      phone: null,
    });
  });

  it('disables Save while offline', async () => {
    const { socket } = await renderScreen(ProfileScreen);

    await socket.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('NotificationSettingsScreen', () => {
  it('saves only the toggled preference', async () => {
    const { api } = await renderScreen(NotificationSettingsScreen, {
      api: { updateCurrentUser: buildUser() },
    });

    await pressControl('switch', 'Low battery');

    expect(api.getRequests('updateCurrentUser')[0]?.body).toEqual({
      preferences: { lowBattery: false },
    });
  });

  it('leaves the switch on when the save fails', async () => {
    await renderScreen(NotificationSettingsScreen, {
      api: { updateCurrentUser: buildProblem('internalError') },
    });

    await pressControl('switch', 'Email');

    expect(screen.getByRole('switch', { name: 'Email' })).toBeChecked();
    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
  });

  it('has no switch for leak and smoke', async () => {
    await renderScreen(NotificationSettingsScreen);

    expect(screen.getByText('Always on')).toBeOnTheScreen();
    expect(screen.queryByRole('switch', { name: /smoke|push/i })).toBeNull();
  });

  it('shows channels without server configuration as unavailable', async () => {
    await renderScreen(NotificationSettingsScreen, {
      api: { getNotificationChannels: { push: false, sms: false, alarmCentre: false } },
    });

    expect(screen.getAllByText(/unavailable on this Varde server/i)).toHaveLength(2);
    expect(screen.queryByRole('switch', { name: 'SMS' })).toBeNull();
  });

  it('links to the system settings when permission is denied', async () => {
    const { services } = await renderScreen(NotificationSettingsScreen, {
      notificationPermission: 'denied',
    });

    await pressButton('Open settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });
});

describe('HomeSettingsScreen', () => {
  it('shows when an offline hub was last seen', async () => {
    const hub = buildHub({ online: false, lastSeen: '2027-01-11T07:05:00Z' });

    await renderScreen(HomeSettingsScreen, { snapshot: buildSnapshot({ hub }) });

    expect(screen.getByText('Hub offline')).toBeOnTheScreen();
    expect(screen.getByText('yesterday 08:05')).toBeOnTheScreen();
  });

  it('is read-only for a member', async () => {
    await renderScreen(HomeSettingsScreen, { snapshot: buildSnapshot({ role: 'member' }) });

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });

  it('offers to delete the home once its hub is removed', async () => {
    const { api } = await renderScreen(HomeSettingsScreen);
    expect(screen.queryByRole('button', { name: 'Delete home' })).toBeNull();
    api.setHandlers({ removeHub: null, getHomeSnapshot: buildSnapshot({ hub: null }) });

    await pressButton('Remove hub');
    await pressButton('Remove hub');

    expect(screen.getByRole('button', { name: 'Delete home' })).toBeOnTheScreen();
  });

  it('returns to the home list after deleting the home', async () => {
    const { getCurrentRoute } = await renderScreen(HomeSettingsScreen, {
      snapshot: buildSnapshot({ hub: null }),
      api: { deleteHome: null },
    });

    await pressButton('Delete home');
    await pressButton('Delete home');

    expect(getCurrentRoute().name).toBe('HomeList');
  });

  it('hands the admin role to the chosen member', async () => {
    const member = buildMember({ displayName: 'Ola' });
    const { api } = await renderScreen(HomeSettingsScreen, {
      api: { listMembers: { items: [member] }, transferAdminRole: null },
    });

    await pressButton('Hand over the admin role');
    await pressButton(/Ola/);
    await pressButton('Hand over');

    expect(api.getRequests('transferAdminRole')[0]?.body).toEqual({ memberId: member.id });
  });

  it('does not offer the admin role to an invitee', async () => {
    await renderScreen(HomeSettingsScreen, {
      api: { listMembers: { items: [buildMember({ status: 'invited' })] } },
    });

    await pressButton('Hand over the admin role');

    expect(screen.getByText('No one to hand over to')).toBeOnTheScreen();
  });
});

describe('HomeDetailsScreen', () => {
  it.each([
    ['69,65', '18.96', { latitude: '69,65', longitude: '18.96' }],
    ['', ' ', null],
  ])('saves the coordinates "%s" and "%s"', async (latitude, longitude, expectedCoordinates) => {
    const { api } = await renderScreen(HomeDetailsScreen, { api: { updateHome: buildHome() } });

    await fillField('Latitude', latitude);
    await fillField('Longitude', longitude);
    await pressButton('Save');

    expect(api.getRequests('updateHome')[0]?.body.coordinates).toEqual(expectedCoordinates);
  });

  it('shows the range of a refused coordinate', async () => {
    const updateHome = buildValidationProblem({
      field: 'coordinates.latitude',
      code: 'outOfRange',
      min: -90,
      max: 90,
    });
    await renderScreen(HomeDetailsScreen, { api: { updateHome } });

    await fillField('Latitude', '120');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a value from -90 to 90.');
  });
});
