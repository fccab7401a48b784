import { screen } from '@testing-library/react-native';
import {
  buildAlarm,
  buildDevice,
  buildProblem,
  buildSnapshot,
  createId,
  NOW,
} from '@test/fixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import type { EventDetails, HistoryItem } from '@/api/schema';
import { createFormatters } from '@/utils/useFormatters';
import { describeEvent } from './eventText';
import type { DetailsOfCode, HistoryEvent } from './eventTypes';
import { HistoryScreen } from './HistoryScreen';

function buildCommand(overrides: Partial<DetailsOfCode<'command'>> = {}): EventDetails {
  return {
    code: 'command',
    command: 'unlockDoor',
    value: null,
    source: 'app',
    status: 'done',
    reason: null,
    automationName: null,
    ...overrides,
  };
}

function buildEvent(details: EventDetails, overrides: Partial<HistoryEvent> = {}): HistoryEvent {
  return {
    kind: 'event',
    id: createId('event'),
    at: NOW,
    category: 'door',
    deviceId: null,
    deviceType: null,
    deviceName: 'Front door',
    roomName: null,
    actorName: null,
    details,
    ...overrides,
  };
}

function renderHistory(...items: HistoryItem[]) {
  return renderScreen(HistoryScreen, { api: { listHistory: { items } } });
}

describe('describeEvent', () => {
  const formatters = createFormatters('en', 'Europe/Oslo');

  it.each<[string, EventDetails]>([
    ['X unlocked', buildCommand()],
    ['Unlock door', buildCommand({ status: 'failed', reason: 'jammed' })],
    [
      'X opened during a leak alarm',
      buildCommand({ command: 'openValve', value: { overrideLeak: true } }),
    ],
    ['X set to 21.5°', buildCommand({ command: 'setSetpoint', value: 21.5 })],
    ['X turned off', buildCommand({ command: 'setLevel', value: 0 })],
    ['X locked', { code: 'doorOperated', isLocked: true }],
    ['X closed', { code: 'valveOperated', position: 'closed' }],
    ['Motion disarmed', { code: 'motionArmChanged', isArmed: false }],
    ['Away turned on', { code: 'awayChanged', isAway: true }],
    [
      'Valve did not close in its test',
      { code: 'valveTestFinished', outcome: 'closeFailed', travelTimeMs: null },
    ],
    ['X reported a fault', { code: 'deviceProblemChanged', problem: 'fault', isPresent: true }],
    ['Ola became the admin', { code: 'adminChanged', memberName: 'Ola' }],
    ['X did not lock again', { code: 'relockFailed' }],
  ])('gives "%s"', (expectedTitle, details) => {
    expect(describeEvent(buildEvent(details, { deviceName: 'X' }), formatters).title).toBe(
      expectedTitle,
    );
  });
});

describe('HistoryScreen', () => {
  it('shows "No alarms yet" for an empty history', async () => {
    await renderHistory();

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('groups items by day in the timezone of the home', async () => {
    await renderHistory(
      buildEvent(buildCommand(), { at: '2027-01-11T23:30:00.000Z' }),
      buildEvent(buildCommand(), { at: '2027-01-11T22:30:00.000Z' }),
    );

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  it('says who or what sent each command', async () => {
    await renderHistory(
      buildEvent(buildCommand({ command: 'lockDoor', source: 'safety' })),
      buildEvent(buildCommand(), { actorName: 'Ingrid' }),
    );

    expect(screen.getByText('Automatically · 19:30')).toBeOnTheScreen();
    expect(screen.getByText('By Ingrid · 19:30')).toBeOnTheScreen();
  });

  it('marks a refused building system command', async () => {
    await renderHistory(
      buildEvent(
        buildCommand({
          command: 'openValve',
          source: 'bms',
          status: 'refused',
          reason: 'notPermitted',
        }),
      ),
    );

    expect(screen.getByText('Building system · 19:30')).toBeOnTheScreen();
    expect(screen.getByText('Refused')).toBeOnTheScreen();
  });

  it('opens a resolved alarm', async () => {
    const alarm = buildAlarm({ state: 'resolved' });
    const { getCurrentRoute } = await renderHistory({
      kind: 'alarm',
      id: alarm.id,
      at: NOW,
      category: 'water',
      alarm,
    });

    await pressButton(/Water leak/);

    expect(getCurrentRoute()).toEqual({ name: 'Alarm', params: { alarmId: alarm.id } });
  });

  it('collapses routine commands but not a failed one', async () => {
    const items = (['done', 'done', 'failed'] as const).map((status) =>
      buildEvent(
        buildCommand({ command: 'setPowerState', value: true, source: 'energy', status }),
        { category: 'energy', deviceName: 'Hot water' },
      ),
    );
    await renderHistory(...items);
    expect(screen.getByText('Failed')).toBeOnTheScreen();
    expect(screen.queryByText('Hot water turned on')).not.toBeOnTheScreen();

    await pressButton(/2 automatic adjustments/);

    expect(screen.getAllByText('Hot water turned on')).toHaveLength(2);
  });

  it('combines the device, type and state filters', async () => {
    const sensor = buildDevice('leakSensor');
    const { api } = await renderScreen(HistoryScreen, {
      params: { deviceId: sensor.id },
      snapshot: buildSnapshot({ devices: [sensor] }),
      api: { listHistory: { items: [] } },
    });

    await pressControl('radio', 'Water');
    await pressButton('Filter');
    await pressControl('radio', 'Resolved');

    expect(api.getRequests('listHistory').at(-1)?.query).toEqual({
      deviceId: sensor.id,
      category: 'water',
      kind: 'alarm',
      state: 'resolved',
    });
  });

  it('appends the next page', async () => {
    const firstPage = { items: [buildEvent(buildCommand())], nextCursor: 'second' };
    const secondPage = { items: [buildEvent({ code: 'deviceAdded' })] };
    await renderScreen(HistoryScreen, {
      api: { listHistory: ({ query }) => (query.cursor ? secondPage : firstPage) },
    });

    await pressButton('Show older');

    expect(screen.getAllByText(/Front door (unlocked|added)/)).toHaveLength(2);
  });

  it('loads on Retry after a failure', async () => {
    const { api } = await renderScreen(HistoryScreen, {
      api: { listHistory: buildProblem('internalError') },
    });
    api.setHandlers({ listHistory: { items: [buildEvent(buildCommand())] } });

    await pressButton('Retry');

    expect(screen.getByText('Front door unlocked')).toBeOnTheScreen();
  });
});
