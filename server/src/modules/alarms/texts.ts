import { formatDateTime, formatSource, type Translator } from '../../i18n/translator.js';
import type { Home } from '../homes/schemas.js';
import type { NotificationText } from '../notifications/service.js';
import type { AlarmRow } from './tables.js';

function listStatusSentences(t: Translator, { type, clearedAt, shutoff }: AlarmRow): string[] {
  if (type === 'smoke') return [t(clearedAt ? 'alarm.smoke.cleared' : 'alarm.smoke.advice')];
  if (type !== 'leak') return [];
  return [
    ...(clearedAt ? [t('alarm.leak.cleared')] : []),
    ...(shutoff ? [t(`shutoff.${shutoff.status}`)] : []),
  ];
}

export function composeAlarmText(t: Translator, home: Home, alarm: AlarmRow): NotificationText {
  const { offlineCause, type } = alarm;
  const subject = offlineCause === 'hub' || offlineCause === 'deviceNetwork' ? offlineCause : type;
  const summary = t(`alarm.${subject}.body`, {
    source: formatSource(alarm),
    time: formatDateTime(t, alarm.triggeredAt, home.timezone),
  });
  return {
    title: t(`alarm.${subject}.title`, { home: home.name }),
    body: [summary, ...listStatusSentences(t, alarm)].join(' '),
  };
}

export function composeEscalationText(t: Translator, home: Home, alarm: AlarmRow): string {
  const summary = t('escalation.contact', {
    location: [home.name, home.address, alarm.roomName].filter(Boolean).join(', '),
    time: formatDateTime(t, alarm.triggeredAt, home.timezone),
  });
  return `${summary} ${t(alarm.clearedAt ? 'escalation.cleared' : 'escalation.advice')}`;
}

/** `isCleared` is false when the alarm ended because its detector or the hub was removed. */
export function composeAllClearText(
  t: Translator,
  location: string,
  isCleared: boolean,
): NotificationText {
  return {
    title: t('allClear.title', { location }),
    body: t(isCleared ? 'allClear.cleared' : 'allClear.closed'),
  };
}
