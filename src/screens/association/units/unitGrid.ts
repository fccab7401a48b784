import type { Unit } from '@/api/schema';

/** The longest name that a narrow tile holds on one line. */
export const SHORT_NAME_LENGTH = 6;

const NARROW_TILE_WIDTH = 78;
const WIDE_TILE_WIDTH = 108;
const TILE_GAP = 8;
const PAGE_MARGINS = 40;
const MAX_UNFILTERED_UNIT_COUNT = 24;

/** Whether the units are too many to scan at a glance, and would push the alarm feed out of reach. */
export function isLargeAssociation(units: Unit[]): boolean {
  return units.length > MAX_UNFILTERED_UNIT_COUNT;
}

/** Most names decide the tile width, so that one long name does not widen every tile. */
export function getColumnCount(
  units: Unit[],
  { width, fontScale }: { width: number; fontScale: number },
): number {
  const longNameCount = units.filter(({ name }) => name.length > SHORT_NAME_LENGTH).length;
  const tileWidth = longNameCount > units.length / 2 ? WIDE_TILE_WIDTH : NARROW_TILE_WIDTH;
  const columnWidth = tileWidth * Math.max(1, fontScale) + TILE_GAP;
  return Math.max(1, Math.floor((width - PAGE_MARGINS + TILE_GAP) / columnWidth));
}

/** The last row is padded with null, which keeps its tiles as wide as the others. */
export function splitIntoRows(units: Unit[], columnCount: number) {
  return Array.from({ length: Math.ceil(units.length / columnCount) }, (_row, rowIndex) => ({
    key: String(rowIndex),
    cells: Array.from(
      { length: columnCount },
      (_cell, columnIndex) => units[rowIndex * columnCount + columnIndex] ?? null,
    ),
  }));
}

function normalizeName(name: string): string {
  return name.normalize().toLowerCase().replace(/[\s-]/g, '');
}

export function searchUnits(units: Unit[], searchText: string): Unit[] {
  const searchTerm = normalizeName(searchText);
  return units.filter(({ name }) => normalizeName(name).includes(searchTerm));
}
