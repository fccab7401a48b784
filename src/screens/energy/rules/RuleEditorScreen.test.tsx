import { screen } from '@testing-library/react-native';

import type { EnergyRule } from '@/api/schema';
import { CHARGER, CHARGER_RULE, WATER_HEATER, WATER_HEATER_RULE } from '@test/energyFixtures';
import { buildProblem, buildSnapshot } from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { RuleEditorScreen } from './RuleEditorScreen';

function renderEditor(items: EnergyRule[] = [], deviceId?: string) {
  return renderScreen(RuleEditorScreen, {
    params: { deviceId },
    snapshot: buildSnapshot({ devices: [WATER_HEATER, CHARGER] }),
    api: {
      listEnergyRules: { items },
      createEnergyRule: CHARGER_RULE,
      updateEnergyRule: CHARGER_RULE,
      deleteEnergyRule: null,
    },
  });
}

it('creates a rule and closes', async () => {
  const { api, getCurrentRoute } = await renderEditor();

  await pressButton('Increase hours');
  await fillField('Power', '3,7');
  await pressButton('Save');

  expect(api.getRequests('createEnergyRule')[0]?.body).toEqual({
    deviceId: CHARGER.id,
    hoursNeeded: 5,
    deadline: '07:00',
    loadKw: '3,7',
    enabled: true,
  });
  expect(getCurrentRoute().name).toBe('Previous');
});

it('applies the default power of the selected device', async () => {
  await renderEditor();

  await pressButton('Device: Car charger');
  await pressControl('radio', /Hot water/);

  expect(screen.getByLabelText('Power')).toHaveDisplayValue('2');
});

it('keeps a typed power when the device changes', async () => {
  await renderEditor();
  await fillField('Power', '3');

  await pressButton('Device: Car charger');
  await pressControl('radio', /Hot water/);

  expect(screen.getByLabelText('Power')).toHaveDisplayValue('3');
});

it('shows a power above the limit as an error', async () => {
  const { api } = await renderEditor();
  api.setHandlers({ createEnergyRule: buildProblem('loadExceedsPowerLimit', { limit: 5 }) });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/power limit of 5 kW/);
});

it('updates the deadline of an existing rule', async () => {
  const { api } = await renderEditor([CHARGER_RULE], CHARGER.id);

  await pressButton('Ready by: 07:00');
  await fillField('HH:mm', '06:30');
  await pressButton('Confirm');
  await pressButton('Save');

  expect(api.getRequests('updateEnergyRule')).toMatchObject([
    { path: { ruleId: CHARGER_RULE.id }, body: { deadline: '06:30' } },
  ]);
});

it('deletes a rule after confirmation', async () => {
  const { api, getCurrentRoute } = await renderEditor([CHARGER_RULE], CHARGER.id);

  await pressButton('Delete rule');
  await pressButton('Delete rule');

  expect(api.getRequests('deleteEnergyRule')).toHaveLength(1);
  expect(getCurrentRoute().name).toBe('Previous');
});

it('offers pairing when every load has a rule', async () => {
  await renderEditor([WATER_HEATER_RULE, CHARGER_RULE]);

  expect(screen.getByRole('button', { name: 'Pair device' })).toBeOnTheScreen();
});
