import { createValueScale } from './valueScale';

it.each([
  { values: [0, 1.43], minSpan: 0.1, ticks: [0, 0.5, 1, 1.5] },
  { values: [-0.12, 0.7], minSpan: 0.1, ticks: [-0.2, 0, 0.2, 0.4, 0.6, 0.8] },
  { values: [0, 0.3], minSpan: 0.1, ticks: [0, 0.1, 0.2, 0.3] },
  { values: [480, 1180], minSpan: 300, ticks: [400, 600, 800, 1000, 1200] },
  { values: [21, 21], minSpan: 3, ticks: [21, 22, 23, 24] },
])('covers $values with the round ticks $ticks', ({ values, minSpan, ticks }) => {
  expect(createValueScale(values, minSpan).ticks).toEqual(ticks);
});
