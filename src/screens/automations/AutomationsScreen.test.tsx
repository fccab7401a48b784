import { screen } from '@testing-library/react-native';
import type { Automation, HomeSnapshot } from '@/api/schema';
import { deviceScreens } from '@/navigation/areas/devices';
import { buildDevice, buildProblem, buildRoom, buildSnapshot, HOME_ID } from '@test/fixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { AutomationsScreen } from './AutomationsScreen';

const hallway = buildRoom({ name: 'Hallway' });
const lock = buildDevice('lock', { roomId: hallway.id });
const hallwayLight = buildDevice('light', { roomId: hallway.id });
const lamp = buildDevice('light', { name: 'Lamp' });
const automation: Automation = {
  id: 'automation-1',
  homeId: HOME_ID,
  name: 'Welcome home',
  enabled: true,
  disabledReason: null,
  trigger: { kind: 'doorUnlocked', params: { deviceId: lock.id } },
  actions: [{ deviceId: hallwayLight.id, command: 'setPowerState', value: true }],
  lastRun: '2027-01-12T15:48:00Z',
  lastOutcome: 'partial',
};

function renderList(items: Automation[], home: Partial<HomeSnapshot> = {}) {
  return renderScreen(AutomationsScreen, {
    screens: deviceScreens,
    snapshot: buildSnapshot({ rooms: [hallway], devices: [lamp, lock, hallwayLight], ...home }),
    api: {
      listAutomations: { items },
      createAutomation: automation,
      updateAutomation: automation,
      deleteAutomation: null,
    },
  });
}

describe('AutomationsScreen', () => {
  it('shows the summary and the last run with its outcome', async () => {
    await renderList([automation]);

    expect(
      screen.getByText('When Front door is unlocked, turn on Ceiling light.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Last ran today at 16:48')).toBeOnTheScreen();
    expect(screen.getByText('Partly failed')).toBeOnTheScreen();
  });

  it('offers Retry when loading fails', async () => {
    await renderScreen(AutomationsScreen, {
      api: { listAutomations: buildProblem('internalError') },
    });

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('disables an automation with its switch', async () => {
    const { api } = await renderList([automation]);

    await pressControl('switch', 'Welcome home');

    expect(api.getRequests('updateAutomation')).toMatchObject([{ body: { enabled: false } }]);
  });

  it('says why a removal disabled an automation', async () => {
    await renderList([{ ...automation, enabled: false, disabledReason: 'actionsRemoved' }]);

    expect(screen.getByText(/the devices it controlled were removed/)).toBeOnTheScreen();
  });

  it.each([
    [null, false],
    ['triggerRemoved', true],
  ] as const)(
    'saves a disabled automation with disabledReason %s as enabled: %s',
    async (disabledReason, enabled) => {
      const { api } = await renderList([{ ...automation, enabled: false, disabledReason }]);

      await pressButton('Welcome home');
      await pressButton('Save');

      expect(api.getRequests('updateAutomation')).toMatchObject([{ body: { enabled } }]);
    },
  );

  it('deletes an automation after confirmation', async () => {
    const { api } = await renderList([automation]);

    await pressButton('Welcome home');
    await pressButton('Delete automation');
    await pressButton('Delete automation');

    expect(api.getRequests('deleteAutomation')).toHaveLength(1);
  });

  it('is read-only for a member', async () => {
    await renderList([automation], { role: 'member' });
    expect(screen.getByRole('switch')).toBeDisabled();

    await pressButton('Welcome home');

    expect(screen.getByText('A door is unlocked')).toBeOnTheScreen();
    expect(screen.queryByText(/Save|Add action|Try now|Delete/)).not.toBeOnTheScreen();
  });
});

describe('automation templates', () => {
  it('builds the arrival template from the lock and the lights in its room', async () => {
    const { api } = await renderList([]);

    await pressButton(/Hallway light on arrival/);
    await pressButton('Save');

    const { trigger, actions } = automation;
    expect(api.getRequests('createAutomation')).toMatchObject([{ body: { trigger, actions } }]);
  });

  it('builds the bedtime template from every lock and light', async () => {
    await renderList([]);

    expect(
      screen.getByText(/lock Front door, turn off Lamp and turn off Ceiling light/),
    ).toBeOnTheScreen();
  });

  it('omits a template whose devices the home lacks', async () => {
    await renderList([], { devices: [lamp] });

    expect(screen.getByText('Lights at sunset')).toBeOnTheScreen();
    expect(screen.queryByText('Hallway light on arrival')).not.toBeOnTheScreen();
  });
});
