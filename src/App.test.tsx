import { act, screen } from '@testing-library/react-native';
import type { PushMessage } from '@/api/schema';
import { STORAGE_KEYS } from '@/api/session';
import {
  buildDevice,
  buildHome,
  buildHomeSummary,
  buildProblem,
  buildSnapshot,
  buildUser,
  HOME_ID,
  USER_ID,
} from '@test/fixtures';
import { fillField, flushUpdates, pressButton, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { buildToken, type EnvironmentOptions } from '@test/testEnvironment';

const HOME_SWITCHER = { name: 'Solbakken 4B, switch home' };
const PUSH_MESSAGE: PushMessage = {
  id: 'push-1',
  title: 'Water leak',
  body: 'Kitchen',
  isCritical: true,
  target: { kind: 'home', homeId: HOME_ID },
};

function flushCacheWrites() {
  return act(() => jest.advanceTimersByTimeAsync(3000));
}

async function renderCachedApp(options?: EnvironmentOptions) {
  const environment = await renderApp(options);
  await screen.findByRole('button', HOME_SWITCHER);
  await flushCacheWrites();
  return environment;
}

async function createCachedStorage() {
  const { storedItems } = await renderCachedApp();
  await screen.unmountAsync();
  return new Map(storedItems);
}

async function confirmSettingsAction(label: string) {
  await pressButton('Settings');
  await pressButton(label);
  await pressButton(label);
}

async function signOutOffline() {
  const environment = await renderCachedApp({ api: { revokeSession: null } });
  await environment.socket.setOnline(false);
  await confirmSettingsAction('Sign out');
  return environment;
}

describe('first launch', () => {
  it('leads a new user through the code and their name to Add hub', async () => {
    let user = buildUser({ displayName: '' });
    await renderApp({
      storedItems: new Map(),
      api: {
        requestSignInCode: null,
        verifySignInCode: { token: buildToken(), user },
        getCurrentUser: () => user,
        updateCurrentUser: ({ body }) => (user = buildUser({ displayName: body.displayName })),
        listHomes: { items: [] },
      },
    });

    await fillField('Email', 'ingrid@example.com');
    await pressButton('Send code');
    await fillField('Sign-in code', '481234');
    await fillField('Your name', 'Ingrid');
    await pressButton('Continue');

    expect(await screen.findByLabelText('Hub serial')).toBeOnTheScreen();
  });
});

describe('cold start', () => {
  it('draws the cached dashboard before any request returns', async () => {
    const storedItems = await createCachedStorage();
    const stallRequest = () => new Promise<never>(() => {});

    await renderApp({
      storedItems,
      api: {
        getCurrentUser: stallRequest,
        listHomes: stallRequest,
        listInvitations: stallRequest,
        listAssociations: stallRequest,
        getHomeSnapshot: stallRequest,
      },
    });

    expect(await screen.findByRole('button', HOME_SWITCHER)).toBeOnTheScreen();
  });

  it('keeps the last known state across two offline launches', async () => {
    const storedItems = await createCachedStorage();
    await renderCachedApp({ storedItems, isOnline: false });
    await screen.unmountAsync();

    await renderApp({ storedItems, isOnline: false });

    expect(await screen.findByText('Showing your home as of 19:30')).toBeOnTheScreen();
  });

  it('discards a cache of a later release', async () => {
    const storedItems = await createCachedStorage();
    const cache = JSON.parse(String(storedItems.get(STORAGE_KEYS.queryCache)));
    storedItems.set(STORAGE_KEYS.queryCache, JSON.stringify({ ...cache, buster: '999' }));

    await renderApp({ storedItems, isOnline: false });

    expect(await screen.findByText(/Can’t reach Varde/)).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('wipes the token and the cache at sign-out', async () => {
    const { storedItems, api } = await renderCachedApp({ api: { revokeSession: null } });

    await confirmSettingsAction('Sign out');
    await flushCacheWrites();

    expect(api.getRequests('revokeSession')).toHaveLength(1);
    expect([...storedItems.keys()]).toEqual(['varde.installationToken']);
  });

  it('signs out offline and says that notifications can still arrive', async () => {
    await signOutOffline();

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(screen.getByText(/This phone may get notifications/)).toBeOnTheScreen();
  });

  it('revokes an offline sign-out once when the server is reachable again', async () => {
    const { api, socket } = await signOutOffline();

    await socket.setOnline(true);
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(api.getRequests('revokeSession')).toMatchObject([{ token: buildToken() }]);
  });

  it.each([
    ['revokes', null],
    ['has already revoked', buildProblem('unauthenticated')],
  ])('forgets the token at the next launch if the server %s it', async (_case, revokeSession) => {
    const { storedItems } = await signOutOffline();
    await screen.unmountAsync();

    const { api } = await renderApp({ storedItems, api: { revokeSession } });

    expect(api.getRequests('revokeSession')).toHaveLength(1);
    expect([...storedItems.keys()]).toEqual(['varde.installationToken']);
  });

  it('signs out after the account is deleted', async () => {
    await renderCachedApp({ api: { deleteCurrentUser: null } });

    await confirmSettingsAction('Delete account');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  it('signs out on a 401 and says so', async () => {
    const { api, socket } = await renderCachedApp();
    api.setHandlers({ listHomes: buildProblem('unauthenticated') });

    await socket.emitEvent('user:changed', { userId: USER_ID });

    expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  });

  it('renews a token that is a week old', async () => {
    const storedItems = new Map([[STORAGE_KEYS.token, buildToken('2027-01-05T18:30:00Z')]]);

    await renderCachedApp({ storedItems, api: { renewSession: { token: buildToken() } } });

    expect(storedItems.get(STORAGE_KEYS.token)).toBe(buildToken());
  });

  it('does not renew a new token', async () => {
    const { api } = await renderCachedApp();

    expect(api.getRequests('renewSession')).toEqual([]);
  });

  it('switches to the language that the user chooses', async () => {
    const user = buildUser({ language: 'nb' });
    const { api } = await renderCachedApp();
    await pressButton('Settings');
    await pressButton(/Language/);
    api.setHandlers({ updateCurrentUser: user, getCurrentUser: user });

    await pressControl('radio', 'Norsk bokmål');

    expect(screen.getByRole('heading', { name: 'Innstillinger' })).toBeOnTheScreen();
  });

  it('closes and forgets a home from which the user was removed', async () => {
    const { api, socket, storedItems } = await renderCachedApp();
    api.setHandlers({ getHomeSnapshot: buildProblem('notFound'), listHomes: { items: [] } });

    await socket.emitEvent('user:changed', { userId: USER_ID });
    await flushCacheWrites();

    expect(screen.getByText('You no longer have access to that home.')).toBeOnTheScreen();
    expect(screen.getByText('No homes yet')).toBeOnTheScreen();
    expect(storedItems.get(STORAGE_KEYS.queryCache)).not.toContain('Solbakken');
  });
});

describe('push', () => {
  it('registers the same installation token on each connect', async () => {
    const { pushGateway, socket, storedItems } = await renderCachedApp();

    await socket.setOnline(false);
    await socket.setOnline(true);
    await flushUpdates();

    const token = storedItems.get('varde.installationToken');
    expect(pushGateway.registeredTokens).toEqual([token, token]);
  });

  it('displays a redelivered message once', async () => {
    const { pushGateway, services } = await renderCachedApp();

    pushGateway.emitMessage(PUSH_MESSAGE);
    pushGateway.emitMessage(PUSH_MESSAGE);

    expect(services.notifications.displayedMessages.getState()).toEqual([PUSH_MESSAGE]);
  });

  it('opens the tapped device above its dashboard', async () => {
    const light = buildDevice('light');
    const { services } = await renderCachedApp({ snapshot: buildSnapshot({ devices: [light] }) });

    act(() =>
      services.notifications.tapNotification({
        kind: 'device',
        homeId: HOME_ID,
        deviceId: light.id,
      }),
    );
    expect(await screen.findByRole('heading', { name: light.name })).toBeOnTheScreen();
    await pressButton('Back');

    expect(screen.getByRole('button', HOME_SWITCHER)).toBeOnTheScreen();
  });

  it('opens another home when its notification is tapped', async () => {
    const cabin = buildHome({ id: 'home-2', name: 'Cabin' });
    const { api, services } = await renderCachedApp();
    api.setHandlers({
      listHomes: { items: [buildHomeSummary(), buildHomeSummary(cabin)] },
      getHomeSnapshot: ({ path }) => buildSnapshot(path.id === cabin.id ? { home: cabin } : {}),
    });

    act(() => services.notifications.tapNotification({ kind: 'home', homeId: cabin.id }));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Cabin, switch home' })).toBeOnTheScreen();
  });
});
