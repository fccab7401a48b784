import { useTranslation } from 'react-i18next';
import { BadgeRow } from '@/components';
import { joinDetails } from '@/utils/text';
import { useFormatters } from '@/utils/useFormatters';
import { describeEvent } from './eventText';
import { BADGE_TONES, type HistoryEvent } from './eventTypes';

export function EventRow({ event }: { event: HistoryEvent }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { origin, badge, reason, ...rowProps } = describeEvent(event, formatters);
  const defaultOrigin = event.actorName
    ? t('history.byPerson', { name: event.actorName })
    : event.roomName;
  const subtitle = joinDetails(origin ?? defaultOrigin, formatters.formatTime(event.at));
  return (
    <BadgeRow
      {...rowProps}
      subtitle={subtitle}
      footnote={reason}
      badge={badge && { label: t(`history.badges.${badge}`), tone: BADGE_TONES[badge] }}
    />
  );
}
