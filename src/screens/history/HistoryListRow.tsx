import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HistoryItem } from '@/api/schema';
import { CardListItem, CardRow, Icon, SectionHeader, Touchable } from '@/components';
import { useFormatters } from '@/utils/useFormatters';
import { AlarmRow } from '../alarms/AlarmRow';
import { EventRow } from './EventRow';
import type { HistoryRow } from './historyRows';

interface Props<Row = HistoryRow> {
  row: Row;
  onToggleDay: (day: string) => void;
}

const ItemRow = memo(function ItemRow({ item }: { item: HistoryItem }) {
  const { formatTime } = useFormatters();
  return item.kind === 'alarm' ? (
    <AlarmRow alarm={item.alarm} timeText={formatTime(item.at)} />
  ) : (
    <EventRow event={item} />
  );
});

function RoutineGroupRow({
  row,
  onToggleDay,
}: Props<Extract<HistoryRow, { kind: 'routineGroup' }>>) {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={row.isExpanded} onPress={() => onToggleDay(row.day)}>
      <CardRow
        icon="sync"
        tone="neutral"
        title={t('history.routine.title', { count: row.itemCount })}
        subtitle={t('history.routine.subtitle')}
        trailing={<Icon name={row.isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />}
      />
    </Touchable>
  );
}

export function HistoryListRow({ row, onToggleDay }: Props) {
  const { formatDayHeading } = useFormatters();
  if (row.kind === 'heading')
    return <SectionHeader title={formatDayHeading(row.at)} className="pb-3" />;
  return (
    <View className={row.isLast ? 'pb-3' : 'pb-0'}>
      <CardListItem isFirst={row.isFirst} isLast={row.isLast}>
        {row.kind === 'item' ? (
          <ItemRow item={row.item} />
        ) : (
          <RoutineGroupRow row={row} onToggleDay={onToggleDay} />
        )}
      </CardListItem>
    </View>
  );
}
