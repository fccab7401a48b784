import { screen } from '@testing-library/react-native';

import type { HomeSnapshot } from '@/api/schema';
import {
  buildInterval,
  buildLivePower,
  buildPlan,
  buildPlannedLoad,
  buildPowerLimit,
  CHARGER,
  CHARGER_RULE,
  getInstant,
  WATER_HEATER,
  WATER_HEATER_RULE,
} from '@test/energyFixtures';
import type { ApiHandlers } from '@test/fakeApi';
import { buildHub, buildProblem, buildSnapshot, NOW } from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { EnergyRulesScreen } from './EnergyRulesScreen';

const REVERSED_RULE_IDS = [CHARGER_RULE.id, WATER_HEATER_RULE.id];
const WATER_HEATER_LOAD = buildPlannedLoad({
  ruleId: WATER_HEATER_RULE.id,
  deviceId: WATER_HEATER.id,
  runIntervals: [buildInterval(17, 18), buildInterval(23, 25), buildInterval(29, 29.5)],
});
const PLAN = buildPlan({ loads: [WATER_HEATER_LOAD, buildPlannedLoad()] });

function renderRules(api: ApiHandlers = {}, snapshot: Partial<HomeSnapshot> = {}) {
  return renderScreen(EnergyRulesScreen, {
    snapshot: buildSnapshot({ devices: [CHARGER, WATER_HEATER], ...snapshot }),
    api: {
      listEnergyRules: { items: [WATER_HEATER_RULE, CHARGER_RULE] },
      reorderEnergyRules: { items: [CHARGER_RULE, WATER_HEATER_RULE] },
      getEnergyPlan: PLAN,
      getPowerLimit: buildPowerLimit(),
      ...api,
    },
  });
}

describe('plan', () => {
  it('shows the remaining run times of each load and the saving', async () => {
    await renderRules();

    expect(screen.getByText('23:00–01:00, 05:00–05:30')).toBeOnTheScreen();
    expect(screen.getByText('01:00–05:00')).toBeOnTheScreen();
    expect(screen.getByText('Saves about 31 kr')).toBeOnTheScreen();
  });

  it('omits a negative saving', async () => {
    await renderRules({ getEnergyPlan: buildPlan({ saving: -1 }) });

    expect(screen.queryByText(/^Saves/)).toBeNull();
  });

  it.each([
    [
      { displacedByRuleIds: [WATER_HEATER_RULE.id] },
      'Car charger moved to stay under 10 kW. Hot water has priority.',
    ],
    [{ shortfallHours: 1.5 }, 'Car charger will be 1 h 30 min short by 07:00.'],
    [{ missedHours: 0.33 }, 'Car charger was 20 min short at its last deadline.'],
  ])('explains %j', async (overrides, expectedText) => {
    await renderRules({
      getEnergyPlan: buildPlan({ loads: [WATER_HEATER_LOAD, buildPlannedLoad(overrides)] }),
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the power limit has paused a planned load', async () => {
    const power = buildLivePower({
      limitedLoads: [{ deviceId: CHARGER.id, action: 'paused', currentA: null, since: NOW }],
    });

    await renderRules({ getLivePower: { power } });

    expect(screen.getByText(/^Car charger is paused for now/)).toBeOnTheScreen();
  });

  it('says when a provisional plan is updated', async () => {
    await renderRules({ getEnergyPlan: buildPlan({ updatesAt: getInstant(13.25) }) });

    expect(screen.getByText(/provisional. It is updated at 13:15/)).toBeOnTheScreen();
  });
});

describe('Run now', () => {
  it('starts the load', async () => {
    const { api } = await renderRules({ startImmediateRun: PLAN });

    await pressButton('Run now: Car charger');

    expect(api.getRequests('startImmediateRun')).toMatchObject([
      { path: { ruleId: CHARGER_RULE.id } },
    ]);
  });

  it('cancels a run in progress', async () => {
    const loads = [buildPlannedLoad({ runNowUntil: getInstant(23.5) })];
    const { api } = await renderRules({
      getEnergyPlan: buildPlan({ loads }),
      cancelImmediateRun: PLAN,
    });

    await pressButton('Cancel run: Car charger');

    expect(api.getRequests('cancelImmediateRun')).toHaveLength(1);
  });

  it('explains a refusal by the power limit', async () => {
    await renderRules({ startImmediateRun: buildProblem('loadExceedsPowerLimit', { limit: 8 }) });

    await pressButton('Run now: Car charger');

    expect(screen.getByText(/^There is no room under 8 kW/)).toBeOnTheScreen();
  });

  it('is disabled while the hub is offline', async () => {
    await renderRules({}, { hub: buildHub({ online: false }) });

    expect(screen.getByRole('button', { name: 'Run now: Car charger' })).toBeDisabled();
  });
});

describe('rules', () => {
  it('disables a rule with its switch', async () => {
    const { api } = await renderRules({ updateEnergyRule: CHARGER_RULE });

    await pressControl('switch', 'Car charger');

    expect(api.getRequests('updateEnergyRule')[0]?.body).toEqual({ enabled: false });
  });

  it('lets a member run a load but not configure it', async () => {
    await renderRules({}, { role: 'member' });

    expect(screen.getByRole('button', { name: 'Run now: Car charger' })).toBeEnabled();
    expect(screen.getByRole('switch', { name: 'Car charger' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Add rule|At most|Priority/ })).toBeNull();
  });

  it('disables the switches while the phone is offline', async () => {
    const { socket } = await renderRules();

    await socket.setOnline(false);

    expect(screen.getByRole('switch', { name: 'Car charger' })).toBeDisabled();
  });

  it('opens the editor from the empty state', async () => {
    const { getCurrentRoute } = await renderRules({ listEnergyRules: { items: [] } });

    await pressButton('Add rule');

    expect(getCurrentRoute().name).toBe('EnergyRuleEditor');
  });
});

describe('priority order', () => {
  it('applies the suggested order with one tap', async () => {
    const suggestedOrder = { ruleIds: REVERSED_RULE_IDS, saving: 3.4 };
    const { api } = await renderRules({ getEnergyPlan: { ...PLAN, suggestedOrder } });

    await pressButton('Use this order');

    expect(api.getRequests('reorderEnergyRules')[0]?.body).toEqual({ ruleIds: REVERSED_RULE_IDS });
  });

  it('saves a manual order', async () => {
    const { api } = await renderRules();
    await pressButton(/Priority order/);

    await pressButton('Move Car charger up');
    await pressButton('Save');

    expect(api.getRequests('reorderEnergyRules')[0]?.body).toEqual({ ruleIds: REVERSED_RULE_IDS });
  });
});

describe('power limit', () => {
  it('names the load that exceeds a new limit and keeps the input', async () => {
    await renderRules({
      setPowerLimit: buildProblem('loadExceedsPowerLimit', { limit: 5.5, names: ['Car charger'] }),
    });
    await pressButton(/At most 10 kW/);

    await fillField('Maximum total power', '5,5');
    await pressButton('Save');

    expect(screen.getByText(/lower the power in the rule for Car charger/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Maximum total power')).toHaveDisplayValue('5,5');
  });

  it('removes the limit', async () => {
    const { api } = await renderRules({ setPowerLimit: buildPowerLimit({ maxKw: null }) });
    await pressButton(/At most 10 kW/);

    await pressButton('Remove limit');

    expect(api.getRequests('setPowerLimit')[0]?.body).toEqual({ maxKw: null });
  });
});
