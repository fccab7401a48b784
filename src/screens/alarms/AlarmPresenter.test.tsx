import { act, screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildHome,
  buildHomeSummary,
  buildSnapshot,
  buildUser,
  NOW,
} from '@test/fixtures';
import { buildBuildingAlarm } from '@test/safetyFixtures';
import { flushUpdates, pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import type { EnvironmentOptions } from '@test/testEnvironment';
import type { Alarm, Home, HomeSnapshot } from '@/api/schema';

const CACHE_WRITE_DELAY_MS = 2000;

const leak = buildAlarm();
const smoke = buildAlarm({ type: 'smoke' });

async function launchApp(overrides: Partial<HomeSnapshot> = {}, options: EnvironmentOptions = {}) {
  const { socket } = await renderApp({ ...options, snapshot: buildSnapshot(overrides) });
  await flushUpdates();
  return {
    async raiseAlarm(alarm: Alarm) {
      await socket.emitEvent('alarm:raised', alarm);
      await flushUpdates();
    },
  };
}

function queryAlarmScreen() {
  return screen.queryByTestId('alarm-screen');
}

it('opens an unacknowledged alarm at launch', async () => {
  await launchApp({ openAlarms: [leak] });

  expect(queryAlarmScreen()).toHaveTextContent(/Water leak/);
});

it('keeps an alarm open when a save finishes on the screen below it', async () => {
  let finishSave = () => {};
  const savedHome = new Promise<Home>((resolve) => (finishSave = () => resolve(buildHome())));
  const { raiseAlarm } = await launchApp(
    {},
    { api: { updateHome: () => savedHome, getAlarm: { ...smoke, deliveries: [] } } },
  );
  await pressButton('Settings');
  await pressButton('Home and hub');
  await pressButton(/Eastern Norway/);
  await pressButton('Save');
  await raiseAlarm(smoke);

  finishSave();
  await flushUpdates();

  expect(queryAlarmScreen()).toHaveTextContent(/Smoke/);
});

it('opens a building alarm at launch', async () => {
  await launchApp({ buildingAlarm: buildBuildingAlarm() });

  expect(queryAlarmScreen()).toHaveTextContent(/Smoke in the building/);
});

it('opens no acknowledged alarm, lesser alarm or alarm type that the user turned off', async () => {
  const user = buildUser({ preferences: { ...buildUser().preferences, motion: false } });
  const openAlarms = [
    { ...leak, acknowledgedAt: NOW },
    buildAlarm({ type: 'lowBattery' }),
    buildAlarm({ type: 'motion' }),
  ];

  await launchApp({ openAlarms }, { user });

  expect(screen.getByText('Tap to see the alarm.')).toBeOnTheScreen();
  expect(queryAlarmScreen()).not.toBeOnTheScreen();
});

it('does not open an alarm that is known only from the cache', async () => {
  const { storedItems } = await renderApp({ snapshot: buildSnapshot({ openAlarms: [leak] }) });
  await act(() => jest.advanceTimersByTimeAsync(CACHE_WRITE_DELAY_MS));
  await screen.unmountAsync();

  await launchApp({}, { storedItems, isOnline: false });

  expect(screen.getByText('Tap to see the alarm.')).toBeOnTheScreen();
  expect(queryAlarmScreen()).not.toBeOnTheScreen();
});

it('opens a closed alarm again only for a new trigger', async () => {
  const { raiseAlarm } = await launchApp({ openAlarms: [leak] });
  await pressButton('Close');

  await raiseAlarm(leak);
  expect(queryAlarmScreen()).not.toBeOnTheScreen();

  await raiseAlarm({ ...leak, triggerId: 'newer' });
  expect(queryAlarmScreen()).toBeOnTheScreen();
});

it('defers a leak until the smoke alarm is closed', async () => {
  const { raiseAlarm } = await launchApp({ openAlarms: [smoke] });

  await raiseAlarm(leak);
  expect(screen.getByRole('button', { name: 'Call 110' })).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByRole('heading', { name: 'Water leak' })).toBeOnTheScreen();
});

describe('with a second home', () => {
  const cabin = buildHome({ id: 'cabin', name: 'Cabin' });
  const cabinLeak = buildAlarm({ homeId: cabin.id });

  function createOptions(homeAlarms: Alarm[], cabinAlarms: Alarm[]): EnvironmentOptions {
    return {
      api: {
        listHomes: { items: [buildHomeSummary(), buildHomeSummary(cabin)] },
        getHomeSnapshot: ({ path }) =>
          buildSnapshot(
            path.id === cabin.id
              ? { home: cabin, openAlarms: cabinAlarms }
              : { openAlarms: homeAlarms },
          ),
      },
    };
  }

  it('opens an alarm of that home and names it', async () => {
    const cabinAlarms: Alarm[] = [];
    const { raiseAlarm } = await launchApp({}, createOptions([], cabinAlarms));

    cabinAlarms.push(cabinLeak);
    await raiseAlarm(cabinLeak);

    expect(queryAlarmScreen()).toHaveTextContent(/Cabin.*Water leak/);
  });

  it('opens the most important alarm of both homes at launch', async () => {
    await launchApp({}, createOptions([smoke], [cabinLeak]));

    expect(queryAlarmScreen()).toHaveTextContent(/Solbakken 4B.*Smoke alarm/);
  });
});
