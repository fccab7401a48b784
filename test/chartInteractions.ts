import { fireEvent, screen } from '@testing-library/react-native';

/** Moves from no selection to the column at `index`, as a screen reader user does. */
export function selectChartColumn(chartLabel: string | RegExp, index: number): void {
  for (let stepCount = 0; stepCount <= index; stepCount += 1) {
    fireEvent(screen.getByLabelText(chartLabel), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
  }
}

/** A chart draws its plot only once it has a width. */
export function setChartWidth(chartLabel: string | RegExp, width: number): void {
  fireEvent(screen.getByLabelText(chartLabel), 'layout', { nativeEvent: { layout: { width } } });
}
