import { screen } from '@testing-library/react-native';

import type { HomeSnapshot } from '@/api/schema';
import { selectChartColumn } from '@test/chartInteractions';
import {
  buildConsumption,
  buildDayPrices,
  buildInterval,
  buildLivePower,
  buildPlan,
  buildPlannedLoad,
  buildPowerLimit,
  CHARGER,
  getInstant,
} from '@test/energyFixtures';
import type { ApiHandlers } from '@test/fakeApi';
import { buildDevice, buildHub, buildProblem, buildSnapshot, HOME_ID, NOW } from '@test/fixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { EnergyTab } from './EnergyTab';

const DEFAULT_HANDLERS = {
  listPrices: buildDayPrices(),
  getConsumption: buildConsumption(),
  getEnergyPlan: buildPlan(),
  getPowerLimit: buildPowerLimit(),
  getLivePower: { power: buildLivePower() },
};

function renderTab(api: ApiHandlers = {}, snapshot: Partial<HomeSnapshot> = {}) {
  return renderScreen(EnergyTab, {
    snapshot: buildSnapshot({ devices: [buildDevice('meterReader'), CHARGER], ...snapshot }),
    api: { ...DEFAULT_HANDLERS, ...api },
  });
}

describe('when every request fails', () => {
  it('shows one error, whose Retry restores the cards', async () => {
    const problem = buildProblem('internalError');
    const { api } = await renderTab({
      listPrices: problem,
      getConsumption: problem,
      getEnergyPlan: problem,
      getPowerLimit: problem,
    });
    expect(screen.getAllByText(/^Something went wrong/)).toHaveLength(1);
    api.setHandlers(DEFAULT_HANDLERS);

    await pressButton('Retry');

    expect(screen.getByText('39.0 kWh today · 58.90 kr')).toBeOnTheScreen();
    expect(screen.queryByText(/^Something went wrong/)).toBeNull();
  });
});

describe('banner', () => {
  it('shows the power, the price, and a total that includes the open hour', async () => {
    await renderTab();

    expect(screen.getByText('2.4 kW now')).toBeOnTheScreen();
    expect(screen.getByText('39.0 kWh today · 58.90 kr')).toBeOnTheScreen();
    expect(screen.getByText('1.90 kr/kWh this hour')).toBeOnTheScreen();
  });

  it('dates the last power reading while the hub is offline', async () => {
    await renderTab({}, { hub: buildHub({ online: false }) });

    expect(screen.getByText('2.4 kW as of 19:30')).toBeOnTheScreen();
    expect(screen.queryByText('Under the limit')).toBeNull();
  });

  it('reports an unresponsive meter', async () => {
    await renderTab({ getLivePower: { power: buildLivePower({ currentKw: null }) } });

    expect(screen.getByText('The meter isn’t reporting right now.')).toBeOnTheScreen();
  });
});

describe('prices', () => {
  it('names the cheap hours and the price basis', async () => {
    await renderTab();

    expect(screen.getByText('Cheapest 00–06 · 0.00 to 0.50 kr/kWh')).toBeOnTheScreen();
    expect(screen.getByText('Spot price, without grid fee and VAT · NO1')).toBeOnTheScreen();
  });

  it('says when the prices of tomorrow are published', async () => {
    const { api } = await renderTab();
    api.setHandlers({ listPrices: buildDayPrices({ status: 'notPublished', items: [] }) });

    await pressControl('radio', 'Tomorrow');

    expect(api.getRequests('listPrices').at(-1)?.query).toEqual({ day: '2027-01-13' });
    expect(screen.getByText('Tomorrow’s prices arrive at about 13:15.')).toBeOnTheScreen();
  });

  it('loads the prices on Retry after a failure', async () => {
    const { api } = await renderTab({ listPrices: buildProblem('internalError') });
    api.setHandlers({ listPrices: buildDayPrices() });

    await pressButton('Retry');

    expect(screen.getByLabelText('Price chart, 0.00 to 2.30 kr/kWh')).toBeOnTheScreen();
  });
});

describe('plan', () => {
  it('opens Energy rules from the next run', async () => {
    const { getCurrentRoute } = await renderTab();

    await pressButton(/Car charger 01:00–05:00/);

    expect(getCurrentRoute().name).toBe('EnergyRules');
  });

  it('shows a notice when a load runs because prices are missing', async () => {
    const load = buildPlannedLoad({
      status: 'pricesMissing',
      runIntervals: [buildInterval(19.5, 23.5)],
    });

    await renderTab({ getEnergyPlan: buildPlan({ loads: [load] }) });

    expect(screen.getByText('Prices are missing')).toBeOnTheScreen();
    expect(screen.getByText('Car charger now until 23:30')).toBeOnTheScreen();
  });
});

describe('consumption', () => {
  it('shows the kWh, cost and price of the selected hour', async () => {
    await renderTab();

    selectChartColumn(/^Consumption chart/, 1);

    expect(screen.getByLabelText(/^Consumption chart/)).toHaveAccessibilityValue({
      text: 'Today 01–02, Used 2.0\u00a0kWh, Cost 3.00\u00a0kr, Per kWh 1.50\u00a0kr',
    });
    expect(screen.getByText('3.00 kr')).toBeOnTheScreen();
  });

  it('opens the hours of a day that is selected in the week', async () => {
    const { api } = await renderTab();
    api.setHandlers({
      getConsumption: buildConsumption({ firstDay: '2027-01-11' }, [buildInterval(-24, 0)]),
    });
    await pressControl('radio', 'Week');
    selectChartColumn(/^Consumption chart/, 0);

    await pressButton('Show hours');

    expect(api.getRequests('getConsumption').at(-1)?.query).toEqual({
      period: 'day',
      day: '2027-01-11',
    });
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('pages back until there are no earlier readings', async () => {
    const { api } = await renderTab();
    await pressControl('radio', 'Month');
    api.setHandlers({ getConsumption: buildConsumption({ hasEarlierReadings: false }) });

    await pressButton('Previous month');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('says how many hours the cost omits', async () => {
    await renderTab({ getConsumption: buildConsumption({ unpricedHourCount: 3 }) });

    expect(screen.getByText('The cost leaves out 3 hours that have no price.')).toBeOnTheScreen();
  });

  it('offers to pair a meter reader in a home with none', async () => {
    const { getCurrentRoute } = await renderTab({}, { devices: [] });

    await pressButton('Add meter reader');

    expect(getCurrentRoute()).toEqual({ name: 'PairDevice', params: { type: 'meterReader' } });
  });
});

describe('power limit', () => {
  it('shows a load that the hub is limiting', async () => {
    const { socket } = await renderTab();
    const power = buildLivePower({
      projectedHourKwh: 9.2,
      limitedLoads: [{ deviceId: CHARGER.id, action: 'reduced', currentA: 10, since: NOW }],
    });

    await socket.emitEvent('home:power', { homeId: HOME_ID, power });

    expect(screen.getByText('Near the limit')).toBeOnTheScreen();
    expect(screen.getByText('Car charger slowed to 10 A')).toBeOnTheScreen();
  });

  it('lists the peaks of the month with their mean', async () => {
    const monthPeaks = [{ hourStart: getInstant(-6), kWh: 9.1 }];

    await renderTab({ getPowerLimit: buildPowerLimit({ monthPeaks, meanPeakKwh: 9.1 }) });

    expect(screen.getByText('11 Jan 18:00')).toBeOnTheScreen();
    expect(screen.getByText(/^They average 9.1 kWh/)).toBeOnTheScreen();
  });

  it('says why a load was paused', async () => {
    const action = {
      at: getInstant(18),
      deviceName: 'Hot water',
      action: 'paused',
      currentA: null,
      projectedKwh: 11.2,
    } as const;

    await renderTab({ getPowerLimit: buildPowerLimit({ recentActions: [action] }) });

    expect(screen.getByText('Hot water paused')).toBeOnTheScreen();
    expect(screen.getByText('18:00 · the hour was heading for 11.2 kWh')).toBeOnTheScreen();
  });
});
