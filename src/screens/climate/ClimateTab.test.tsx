import { screen } from '@testing-library/react-native';

import type { ClimateSample, HomeSnapshot } from '@/api/schema';
import { energyScreens } from '@/navigation/areas/energy';
import { selectChartColumn, setChartWidth } from '@test/chartInteractions';
import { buildDevice, buildHub, buildRoom, buildSnapshot, NOW } from '@test/fixtures';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';

import { ClimateTab } from './ClimateTab';

const bedroom = buildRoom({ name: 'Bedroom' });
const kitchen = buildRoom();
const sensor = buildDevice('airSensor', { roomId: bedroom.id, state: { tempC: 18, co2: 1180 } });
const fan = buildDevice('ventilation');

function renderTab(snapshot: Partial<HomeSnapshot> = {}, samples: ClimateSample[] = []) {
  return renderScreen(ClimateTab, {
    screens: energyScreens,
    snapshot: buildSnapshot({
      rooms: [bedroom, kitchen],
      devices: [sensor, fan, buildDevice('thermostat', { roomId: kitchen.id })],
      ...snapshot,
    }),
    api: { listClimateSamples: { items: samples } },
  });
}

it('shows the mean temperature and the room with the worst air', async () => {
  await renderTab();

  expect(screen.getByText('19.5° indoors')).toBeOnTheScreen();
  expect(screen.getByText('Bedroom could use fresh air.')).toBeOnTheScreen();
});

it('updates the condition of a room when its sensor reports', async () => {
  const { socket } = await renderTab();

  await socket.emitDeviceState({ ...sensor, state: { ...sensor.state, co2: 700 } });

  expect(screen.getByText('Fresh')).toBeOnTheScreen();
});

it('sends a manual ventilation level', async () => {
  const { socket } = await renderTab();

  await pressControl('radio', /4/);

  expect(socket.commands).toMatchObject([{ deviceId: fan.id, command: 'setLevel', value: 4 }]);
});

it('marks the readings as outdated and disables ventilation while the hub is offline', async () => {
  await renderTab({ hub: buildHub({ online: false }) });

  expect(screen.getByText(/last known readings/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).toBeDisabled();
});

it('offers to pair an air sensor in a home with no readings', async () => {
  const { getCurrentRoute } = await renderTab({ devices: [] });

  await pressButton('Add air sensor');

  expect(getCurrentRoute()).toEqual({ name: 'PairDevice', params: { type: 'airSensor' } });
});

it('shows the value and time of a point in the chart of a room', async () => {
  const chartLabel = 'CO₂ ppm in the last 24 hours, 520 to 1,180';
  await renderTab({}, [
    { at: '2027-01-11T18:45:00Z', tempC: null, co2: 520, humidity: null },
    { at: NOW, tempC: null, co2: 1180, humidity: null },
  ]);
  await pressButton(/^Bedroom/);
  setChartWidth(chartLabel, 320);

  selectChartColumn(chartLabel, 0);

  expect(screen.getByText('520')).toBeOnTheScreen();
  expect(screen.getByText('yesterday 19:45')).toBeOnTheScreen();
});

it('shows an empty state for a room with no samples', async () => {
  await renderTab();

  await pressButton(/^Bedroom/);

  expect(screen.getByText('No readings in the last 24 hours')).toBeOnTheScreen();
});
