import { screen } from '@testing-library/react-native';

import type { Tariff } from '@/api/schema';
import { buildSnapshot, buildValidationProblem, HOME_ID } from '@test/fixtures';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { TariffScreen } from './TariffScreen';

const SPOT_TARIFF: Tariff = { contract: { model: 'spot' }, gridFee: null, vatPercent: 0 };

function renderTariff(snapshot = buildSnapshot()) {
  return renderScreen(TariffScreen, {
    snapshot,
    api: { getTariff: SPOT_TARIFF, setTariff: SPOT_TARIFF },
  });
}

it('saves a fixed price with grid fee and VAT as typed', async () => {
  const { api } = await renderTariff();

  await pressControl('radio', 'Fixed');
  await fillField('Price, without VAT', '0,40');
  await pressControl('switch', 'Include grid fee');
  await fillField('Day rate, without VAT', '0.38');
  await fillField('Night rate, without VAT', '0.28');
  await fillField('VAT', '25');
  await pressButton('Save');

  expect(api.getRequests('setTariff')[0]?.body).toEqual({
    contract: { model: 'fixed', pricePerKwh: '0,40' },
    gridFee: {
      dayPerKwh: '0.38',
      nightPerKwh: '0.28',
      nightStartHour: 22,
      nightEndHour: 6,
      isNightRateOnWeekends: true,
    },
    vatPercent: '25',
  });
});

it('shows the range of a refused rate', async () => {
  const { api } = await renderTariff();
  api.setHandlers({
    setTariff: buildValidationProblem({
      field: 'contract.thresholdPerKwh',
      code: 'outOfRange',
      min: 0,
      max: 20,
    }),
  });
  await pressControl('radio', 'Support');

  await fillField('Threshold, without VAT', '75');
  await pressButton('Save');

  expect(screen.getByText('Enter a value from 0 to 20.')).toBeOnTheScreen();
});

it('keeps a typed rate when the contract model changes and changes back', async () => {
  await renderTariff();
  await pressControl('radio', 'Fixed');
  await fillField('Price, without VAT', '0.4');

  await pressControl('radio', 'Spot');
  await pressControl('radio', 'Fixed');

  expect(screen.getByLabelText('Price, without VAT')).toHaveDisplayValue('0.4');
});

it('replaces an outdated tariff after a refetch', async () => {
  const { api, socket } = await renderTariff();
  api.setHandlers({ getTariff: { ...SPOT_TARIFF, vatPercent: 25 } });

  await socket.emitEvent('home:changed', { homeId: HOME_ID, resources: ['energy'] });

  expect(await screen.findByDisplayValue('25')).toBeOnTheScreen();
});

it('is read-only for a member', async () => {
  await renderTariff(buildSnapshot({ role: 'member' }));

  expect(screen.getByLabelText('VAT')).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
