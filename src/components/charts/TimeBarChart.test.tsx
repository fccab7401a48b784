import { fireEvent, screen } from '@testing-library/react-native';

import { setChartWidth } from '@test/chartInteractions';
import { renderScreen } from '@test/renderScreen';

import { TimeBarChart } from './TimeBarChart';

const SUMMARY = 'Price chart';
const PAGE_OFFSET = 50;

/** Each of the four columns is 100 wide, beside a value axis of 36. */
async function renderChart() {
  const onSelect = jest.fn();
  const bars = [-0.4, null, 0, 1.2].map((value) => ({ value, color: 'chartBar' as const }));
  await renderScreen(() => (
    <TimeBarChart
      bars={bars}
      ticks={[]}
      summary={SUMMARY}
      selectedIndex={null}
      selectionText={undefined}
      onSelect={onSelect}
    />
  ));
  setChartWidth(SUMMARY, 436);
  return onSelect;
}

function sendTouch(eventName: string, locationX: number) {
  fireEvent(screen.getByLabelText(SUMMARY), eventName, {
    nativeEvent: { locationX, pageX: locationX + PAGE_OFFSET },
  });
}

it('extends the value axis below zero for a negative value', async () => {
  await renderChart();

  expect(screen.getByText('-0.5', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('selects the column under a tap, also between two bars', async () => {
  const onSelect = await renderChart();

  sendTouch('responderGrant', 299);
  sendTouch('responderRelease', 299);

  expect(onSelect.mock.calls).toEqual([[2]]);
});

it('follows a drag and stops at the last column', async () => {
  const onSelect = await renderChart();

  sendTouch('responderGrant', 20);
  sendTouch('responderMove', 150);
  sendTouch('responderMove', 900);

  expect(onSelect.mock.calls).toEqual([[1], [3]]);
});

it('selects nothing at the start of a vertical scroll', async () => {
  const onSelect = await renderChart();

  sendTouch('responderGrant', 20);
  sendTouch('responderMove', 23);

  expect(onSelect).not.toHaveBeenCalled();
});
