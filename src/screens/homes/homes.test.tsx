import { screen } from '@testing-library/react-native';
import type { HomeSummary } from '@/api/schema';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildHome,
  buildHomeSummary,
  buildHub,
  buildInvitation,
  buildMember,
  buildProblem,
  buildSnapshot,
  buildValidationProblem,
  HOME_ID,
} from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { AddHubScreen } from './AddHubScreen';
import { HomeListScreen } from './HomeListScreen';
import { ReplaceHubScreen } from './ReplaceHubScreen';

const SERIAL = 'VRD-AAAA-BBBB-CCCC';
const invitation = buildInvitation();

const renderHomeList = (api?: ApiHandlers) =>
  renderScreen(HomeListScreen, { isInHome: false, api });
const renderAddHub = (api?: ApiHandlers) => renderScreen(AddHubScreen, { isInHome: false, api });

describe('HomeListScreen', () => {
  it('opens a home', async () => {
    const { getCurrentRoute } = await renderHomeList();

    await pressButton(/Solbakken 4B/);

    expect(getCurrentRoute()).toEqual({ name: 'Home', params: { homeId: HOME_ID } });
  });

  it.each<[string, Partial<HomeSummary>]>([
    ['No alarms', {}],
    ['Smoke', { openAlarmTypes: ['leak', 'smoke'], hub: buildHub({ online: false }) }],
    ['Hub offline', { hub: buildHub({ online: false }) }],
    ['No hub', { hub: null }],
    ['Needs attention', { openAlarmTypes: ['lowBattery'] }],
  ])('shows the status "%s"', async (expectedStatus, home) => {
    await renderHomeList({ listHomes: { items: [buildHomeSummary(home)] } });

    expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
  });

  it('shows the status as unknown while offline', async () => {
    const { socket } = await renderHomeList();

    await socket.setOnline(false);

    expect(screen.getByText('Status unknown')).toBeOnTheScreen();
  });

  it('opens the home of an accepted invitation', async () => {
    const { getCurrentRoute } = await renderHomeList({
      listInvitations: { items: [invitation] },
      acceptInvitation: buildMember(),
    });

    await pressButton('Accept');

    expect(getCurrentRoute()).toEqual({ name: 'Home', params: { homeId: invitation.homeId } });
  });

  it('declines an invitation after confirmation', async () => {
    const { api } = await renderHomeList({
      listInvitations: { items: [invitation] },
      declineInvitation: null,
    });

    await pressButton('Decline');
    await pressButton('Decline');

    expect(api.getRequests('declineInvitation')).toMatchObject([
      { path: { invitationId: invitation.id } },
    ]);
  });

  it('opens a managed association', async () => {
    const association = { id: 'association-1', name: 'Lia', joinCode: 'ABCD1234', managerIds: [] };
    const { getCurrentRoute } = await renderHomeList({
      listAssociations: { items: [association] },
    });

    await pressButton(/Lia/);

    expect(getCurrentRoute()).toEqual({
      name: 'ManagedAssociation',
      params: { associationId: association.id },
    });
  });

  it('loads the list on Retry after a failure', async () => {
    const { api } = await renderHomeList({ listHomes: buildProblem('internalError') });
    api.setHandlers({ listHomes: { items: [] } });

    await pressButton('Retry');

    expect(screen.getByText('No homes yet')).toBeOnTheScreen();
  });
});

describe('AddHubScreen', () => {
  it('claims the hub and opens the new home', async () => {
    const { api, getCurrentRoute } = await renderAddHub({
      createHome: buildHome({ id: 'home-2' }),
    });

    await fillField('Hub serial', SERIAL);
    await fillField('Home name', 'Cabin');
    await fillField('Address', 'Fjellvegen 12');
    await pressButton(/Price area/);
    await pressControl('radio', /NO4/);
    await pressButton('Add hub');

    expect(api.getRequests('createHome')[0]?.body).toEqual({
      serial: SERIAL,
      name: 'Cabin',
      address: 'Fjellvegen 12',
      priceArea: 'NO4',
    });
    expect(getCurrentRoute()).toEqual({ name: 'Home', params: { homeId: 'home-2' } });
  });

  it('keeps the input when the hub is not reachable', async () => {
    await renderAddHub({ createHome: buildProblem('hubNotReachable') });
    await fillField('Hub serial', SERIAL);

    await pressButton('Add hub');

    expect(screen.getByText('Hub not reachable – check its power and network')).toBeOnTheScreen();
    expect(screen.getByLabelText('Hub serial')).toHaveDisplayValue(SERIAL);
  });

  it('shows each field error until its field is edited', async () => {
    await renderAddHub({
      createHome: buildValidationProblem(
        { field: 'serial', code: 'invalidSerial' },
        { field: 'name', code: 'tooLong', max: 80 },
      ),
    });
    await pressButton('Add hub');
    expect(screen.getAllByRole('alert')).toHaveLength(2);

    await fillField('Hub serial', SERIAL);

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 80 characters.');
  });

  it('fills the serial from a scanned label', async () => {
    await renderAddHub();

    await pressButton('Scan the label');
    await fillField('Barcode content', SERIAL);
    await pressButton('Confirm');

    expect(screen.getByLabelText('Hub serial')).toHaveDisplayValue(SERIAL);
  });

  it.each([
    ['Keep editing', 'Subject'],
    ['Discard', 'Previous'],
  ])('handles "%s" when leaving with unsaved input', async (answer, expectedRoute) => {
    const { getCurrentRoute } = await renderAddHub();
    await fillField('Home name', 'Cabin');

    await pressButton('Back');
    await pressButton(answer);

    expect(getCurrentRoute().name).toBe(expectedRoute);
  });
});

describe('ReplaceHubScreen', () => {
  it.each([
    ['Replace hub', 1],
    ['Cancel', 0],
  ])('answers "%s" with %d requests', async (answer, expectedRequestCount) => {
    const { api } = await renderScreen(ReplaceHubScreen, { api: { replaceHub: buildHub() } });
    await fillField('Hub serial', SERIAL);

    await pressButton('Replace hub');
    await pressButton(answer);

    expect(api.getRequests('replaceHub')).toHaveLength(expectedRequestCount);
  });

  it('attaches a hub to a hubless home without confirmation', async () => {
    const { getCurrentRoute } = await renderScreen(ReplaceHubScreen, {
      snapshot: buildSnapshot({ hub: null }),
      api: { replaceHub: buildHub() },
    });
    await fillField('Hub serial', SERIAL);

    await pressButton('Add hub');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});
