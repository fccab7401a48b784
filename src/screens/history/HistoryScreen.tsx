import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory, type HistoryFilter } from '@/api/resources/history';
import { EmptyState, ListScreen, QueryView } from '@/components';
import { loadNextPage, NextPageControl } from '@/components/NextPageControl';
import type { ScreenProps } from '@/navigation/stack';
import { useFormatters } from '@/utils/useFormatters';
import { FilterBar } from './FilterBar';
import { FilterSheet, type FilterProps } from './FilterSheet';
import { HistoryListRow } from './HistoryListRow';
import { listHistoryRows } from './historyRows';

type HistoryQuery = ReturnType<typeof useHistory>;

function EmptyHistory({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { category, state, deviceId, kind } = filter;
  const includesEveryAlarm = !category && !state && !deviceId && kind !== 'event';
  if (includesEveryAlarm) {
    return (
      <EmptyState
        icon="shield-checkmark"
        title={t('history.empty.title')}
        message={t('history.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel"
      title={t('history.noMatch.title')}
      message={t('history.noMatch.message')}
      action={{ label: t('history.noMatch.action'), onPress: () => onChange({}) }}
    />
  );
}

/** Routine events are collapsed unless the user has asked for one category or device. */
function useHistoryRows({ data: items }: HistoryQuery, { category, deviceId }: HistoryFilter) {
  const { formatIsoDay } = useFormatters();
  const [expandedDays, setExpandedDays] = useState<string[]>([]);
  const collapsesRoutine = !category && !deviceId;
  const rows = useMemo(
    () => listHistoryRows(items ?? [], { formatIsoDay, collapsesRoutine, expandedDays }),
    [items, formatIsoDay, collapsesRoutine, expandedDays],
  );

  function toggleDay(day: string) {
    setExpandedDays((days) =>
      days.includes(day) ? days.filter((other) => other !== day) : [...days, day],
    );
  }

  return { rows, toggleDay };
}

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<HistoryFilter>(route.params ?? {});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = useHistory(filter);
  const { rows, toggleDay } = useHistoryRows(query, filter);
  const filterProps = { filter, onChange: setFilter };

  return (
    <>
      <ListScreen
        title={t('history.title')}
        headerAction={{ label: t('history.filter.title'), onPress: () => setIsFilterOpen(true) }}
        isRefreshable
        items={rows}
        getKey={({ key }) => key}
        renderItem={(row) => <HistoryListRow row={row} onToggleDay={toggleDay} />}
        onEndReached={() => loadNextPage(query)}
        listHeader={
          <>
            <FilterBar {...filterProps} />
            <QueryView query={query} skeletonHeights={[220, 146]}>
              {(items) => items.length === 0 && <EmptyHistory {...filterProps} />}
            </QueryView>
          </>
        }
        listFooter={<NextPageControl query={query} />}
      />
      {isFilterOpen && <FilterSheet {...filterProps} onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}
