import { formatDateTime, formatSource, type Translator } from '../../i18n/translator.js';
import type { Home } from '../homes/schemas.js';
import type { NotificationText } from '../notifications/service.js';
import { isSelfResolving } from './queries.js';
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
  const title = t(`alarm.${subject}.title`, { home: home.name });
  const values = {
    source: formatSource(alarm) || t('alarm.hubName'),
    time: formatDateTime(t, alarm.triggeredAt, home.timezone),
  };
  if (isSelfResolving(type) && alarm.clearedAt) return { title, body: t('alarm.ended', values) };
  const summary = t(`alarm.${subject}.body`, values);
  return { title, body: [summary, ...listStatusSentences(t, alarm)].join(' ') };
}

export function composeEscalationText(t: Translator, home: Home, alarm: AlarmRow): string {
  const summary = t('escalation.contact', {
    location: [home.name, home.address, alarm.roomName].filter(Boolean).join(', '),
    time: formatDateTime(t, alarm.triggeredAt, home.timezone),
  });
  return `${summary} ${t(alarm.clearedAt ? 'escalation.cleared' : 'escalation.advice')}`;
}

/** `closed`: the detector or the hub was removed. `unknown`: a unit left the association. */
export type SmokeOutcome = 'cleared' | 'closed' | 'unknown';

export function composeAllClearText(
  t: Translator,
  location: string,
  outcome: SmokeOutcome,
): NotificationText {
  return {
    title: t(outcome === 'unknown' ? 'allClear.unknownTitle' : 'allClear.title', { location }),
    body: t(`allClear.${outcome}`),
  };
}
