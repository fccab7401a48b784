import type { CommandSource, HistoryItem } from '@/api/schema';

const ROUTINE_SOURCES: CommandSource[] = ['energy', 'climate', 'automation'];
const MIN_COLLAPSED_ITEM_COUNT = 2;

type RowContent =
  | { kind: 'item'; key: string; item: HistoryItem }
  | { kind: 'routineGroup'; key: string; day: string; itemCount: number; isExpanded: boolean };

export type HistoryRow =
  | { kind: 'heading'; key: string; at: string }
  | (RowContent & { isFirst: boolean; isLast: boolean });

interface RowOptions {
  formatIsoDay: (instant: string) => string;
  collapsesRoutine: boolean;
  expandedDays: string[];
}

/** An automatic change that succeeded and concerns neither water nor a door. */
function isRoutineItem(item: HistoryItem): boolean {
  if (item.kind === 'alarm' || item.category === 'water' || item.category === 'door') return false;
  const { details } = item;
  if (details.code === 'automationRan') return details.outcome === 'done';
  if (details.code !== 'command') return details.code === 'loadLimited';
  const hasFailed = details.status !== 'done' && details.reason !== 'superseded';
  return !hasFailed && ROUTINE_SOURCES.includes(details.source);
}

function createItemContent(item: HistoryItem): RowContent {
  return { kind: 'item', key: item.id, item };
}

function listDayContents(
  day: string,
  items: HistoryItem[],
  { collapsesRoutine, expandedDays }: RowOptions,
): RowContent[] {
  const routineItems = items.filter(isRoutineItem);
  if (!collapsesRoutine || routineItems.length < MIN_COLLAPSED_ITEM_COUNT)
    return items.map(createItemContent);
  const isExpanded = expandedDays.includes(day);
  return [
    ...items.filter((item) => !isRoutineItem(item)).map(createItemContent),
    {
      kind: 'routineGroup',
      key: `routine:${day}`,
      day,
      itemCount: routineItems.length,
      isExpanded,
    },
    ...(isExpanded ? routineItems.map(createItemContent) : []),
  ];
}

/** Groups `items` by day, as a flat list that can be virtualised. */
export function listHistoryRows(items: HistoryItem[], options: RowOptions): HistoryRow[] {
  const groupByDay = new Map<string, { at: string; items: HistoryItem[] }>();
  for (const item of items) {
    const day = options.formatIsoDay(item.at);
    const group = groupByDay.get(day) ?? { at: item.at, items: [] };
    group.items.push(item);
    groupByDay.set(day, group);
  }
  return [...groupByDay].flatMap(([day, group]): HistoryRow[] => [
    { kind: 'heading', key: day, at: group.at },
    ...listDayContents(day, group.items, options).map((content, index, { length }) => ({
      ...content,
      isFirst: index === 0,
      isLast: index === length - 1,
    })),
  ]);
}
