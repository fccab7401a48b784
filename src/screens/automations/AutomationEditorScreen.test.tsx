import { screen } from '@testing-library/react-native';
import type { ApiHandlers } from '@test/fakeApi';
import {
  buildDevice,
  buildProblem,
  buildRoom,
  buildSnapshot,
  buildValidationProblem,
} from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { AutomationEditorScreen } from './AutomationEditorScreen';

const room = buildRoom();
const light = buildDevice('light');
const heater = buildDevice('thermostat');
const devices = [light, heater, buildDevice('motion', { roomId: room.id })];

/** Starts from the valid rule "At sunset, turn on Ceiling light". */
function renderEditor(api: ApiHandlers = {}) {
  return renderScreen(AutomationEditorScreen, {
    params: { template: 'sunset' },
    snapshot: buildSnapshot({ rooms: [room], devices }),
    api: { createAutomation: buildProblem('internalError'), ...api },
  });
}

async function chooseTrigger(title: string) {
  await pressButton(/The sun sets/);
  await pressControl('radio', new RegExp(title));
}

describe('AutomationEditorScreen', () => {
  it.each([
    ['At a set time', { kind: 'time', params: { time: '07:00', weekdays: [1, 2, 3, 4, 5, 6, 7] } }],
    ['The sun sets', { kind: 'sunset', params: { offsetMinutes: 0 } }],
    ['Motion in a room', { kind: 'motion', params: { roomId: room.id } }],
    ['A door is unlocked', { kind: 'doorUnlocked', params: {} }],
    ['The price falls below', { kind: 'priceBelow', params: { pricePerKwh: '0.50' } }],
    ['CO₂ rises above', { kind: 'co2Above', params: { ppm: '1000' } }],
    ['Good night', { kind: 'goodNight', params: {} }],
  ])('sends only the parameters of the trigger "%s"', async (title, expectedTrigger) => {
    const { api } = await renderEditor();

    await chooseTrigger(title);
    await pressButton('Save');

    expect(api.getRequests('createAutomation')[0]).toHaveProperty('body.trigger', expectedTrigger);
  });

  it('adds an action with the control of its device', async () => {
    await renderEditor();

    await pressButton('Add action');
    await pressButton('Heater');
    await pressButton('Increase temperature');
    await pressButton('Done');

    expect(
      screen.getByText('At sunset, turn on Ceiling light and set Heater to 21.5°.'),
    ).toBeOnTheScreen();
  });

  it('edits an action', async () => {
    await renderEditor();

    await pressButton(/^Turn on/);
    await pressControl('radio', 'Dim');
    await pressButton('Done');

    expect(screen.getByText('At sunset, turn on Ceiling light at 60%.')).toBeOnTheScreen();
  });

  it('saves nothing without an action', async () => {
    const { api } = await renderEditor();

    await pressButton('Remove the action for Ceiling light');
    await pressButton('Save');

    expect(screen.getByText('Add at least one action.')).toBeOnTheScreen();
    expect(api.getRequests('createAutomation')).toEqual([]);
  });

  it('requires a trigger', async () => {
    await renderScreen(AutomationEditorScreen);

    await pressButton('Save');

    expect(screen.getByText('Choose what starts the automation.')).toBeOnTheScreen();
  });

  it('ignores an invalid parameter of a previously chosen trigger', async () => {
    const { api } = await renderEditor();
    await chooseTrigger('At a set time');
    for (const day of ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']) {
      await pressControl('checkbox', day);
    }

    await pressButton(/At a set time/);
    await pressControl('radio', /Good night/);
    await pressButton('Save');

    expect(api.getRequests('createAutomation')).toHaveLength(1);
  });

  it('shows the range of a refused CO₂ threshold at its field', async () => {
    const error = { field: 'trigger.params.ppm', code: 'outOfRange', min: 400, max: 5000 } as const;
    await renderEditor({ createAutomation: buildValidationProblem(error) });

    await chooseTrigger('CO₂ rises above');
    await fillField('CO₂ level', '300');
    await pressButton('Save');

    expect(
      screen.getByRole('alert', { name: 'Enter a value from 400 to 5,000.' }),
    ).toBeOnTheScreen();
  });

  it('shows the error of a refused action at its row', async () => {
    const error = { field: 'actions.0.command', code: 'commandUnsupported' } as const;
    await renderEditor({ createAutomation: buildValidationProblem(error) });

    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'This device can’t do that.' })).toBeOnTheScreen();
  });

  it('names the rules of a loop', async () => {
    await renderEditor({
      createAutomation: buildProblem('automationLoop', { names: ['Quiet', 'Fresh'] }),
    });

    await pressButton('Save');

    expect(screen.getByText(/Quiet, Fresh/)).toBeOnTheScreen();
  });

  it('clears a refusal when the rule is edited', async () => {
    await renderEditor({ createAutomation: buildProblem('automationLoop', { names: ['Quiet'] }) });
    await pressButton('Save');

    await chooseTrigger('Good night');

    expect(screen.queryByText(/Quiet/)).not.toBeOnTheScreen();
  });

  it('names the device that fails in a trial run', async () => {
    const result = { deviceId: light.id, status: 'failed', reason: 'deviceOffline' } as const;
    await renderEditor({ runActions: { results: [result] } });

    await pressButton('Try now');

    expect(screen.getByText(/Ceiling light: The device is offline/)).toBeOnTheScreen();
  });

  it('keeps the changes when discarding is cancelled', async () => {
    await renderEditor();
    await fillField('Name', 'Evening');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Evening');
  });
});
