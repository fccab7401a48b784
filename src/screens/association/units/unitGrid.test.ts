import { buildUnit } from '@test/associationFixtures';
import { getColumnCount, searchUnits } from './unitGrid';

describe('getColumnCount', () => {
  it.each([
    { names: ['4B'], width: 390, fontScale: 1, expectedCount: 4 },
    { names: ['4B'], width: 320, fontScale: 1, expectedCount: 3 },
    { names: ['4B'], width: 390, fontScale: 2, expectedCount: 2 },
    { names: ['4A', '4B', 'Leilighet H0402'], width: 390, fontScale: 1, expectedCount: 4 },
    { names: ['Leilighet H0402'], width: 390, fontScale: 1, expectedCount: 3 },
    { names: ['Leilighet H0402'], width: 320, fontScale: 3, expectedCount: 1 },
  ])(
    'is $expectedCount for $names at width $width and fontScale $fontScale',
    ({ names, expectedCount, ...dimensions }) => {
      const units = names.map((name) => buildUnit(name));

      expect(getColumnCount(units, dimensions)).toBe(expectedCount);
    },
  );
});

describe('searchUnits', () => {
  it.each(['4b', ' 4 B ', '4-B'])('ignores case and separators in "%s"', (searchText) => {
    expect(searchUnits([buildUnit('4A'), buildUnit('4B')], searchText)).toEqual([buildUnit('4B')]);
  });
});
