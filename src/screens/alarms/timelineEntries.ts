import { DURATIONS_MS } from '@/api/constants';
import type { Alarm, Delivery } from '@/api/schema';
import { i18n } from '@/i18n';
import type { Formatters } from '@/utils/useFormatters';
import { getShutoffStatus, needsManualShutoff } from './alarmTypes';
import { listDeliveryEntries } from './deliveryEntries';
import type { TimelineEntry } from './Timeline';

/** An entry whose time is not formatted yet, or null when it does not apply to the alarm. */
type Step = (TimelineEntry & { at?: string }) | null;

const SHUTOFF_STATUSES = {
  closing: 'pending',
  closed: 'done',
  overridden: 'warning',
  failed: 'warning',
  noValve: 'warning',
  unconfirmed: 'warning',
} as const;

function describeShutoff({ shutoff, resolvedAt }: Alarm, isDeviceNetworkReachable: boolean): Step {
  if (!shutoff) return null;
  const { at } = shutoff;
  const status = getShutoffStatus(shutoff.status, isDeviceNetworkReachable && resolvedAt === null);
  const text = i18n.t(`alarms.shutoff.${status}`);
  return !resolvedAt && needsManualShutoff(status)
    ? { status: 'critical', text, detail: i18n.t('alarms.shutoff.closeByHand'), at }
    : { status: SHUTOFF_STATUSES[status], text, at };
}

function describeRepetition({ raisedAt, triggeredAt }: Alarm, formatters: Formatters): Step {
  if (raisedAt === triggeredAt) return null;
  return {
    status: 'warning',
    text: i18n.t('alarms.timeline.repeated'),
    detail: i18n.t('alarms.timeline.firstRaised', { time: formatters.formatTimestamp(raisedAt) }),
    at: triggeredAt,
  };
}

function describeSilence({ type, silencedAt, clearedAt, resolvedAt }: Alarm): Step {
  if (!silencedAt) return null;
  const isTemporary = type === 'smoke' && !clearedAt && !resolvedAt;
  const minutes = DURATIONS_MS.smokeSilence / 60_000;
  return {
    status: 'done',
    text: i18n.t('alarms.timeline.silenced'),
    detail: isTemporary ? i18n.t('alarms.timeline.silenceLimit', { minutes }) : undefined,
    at: silencedAt,
  };
}

function describeAcknowledgement({ acknowledgedAt, ackByName: name }: Alarm): Step {
  if (!acknowledgedAt) return null;
  const text = name
    ? i18n.t('alarms.timeline.acknowledgedBy', { name })
    : i18n.t('alarms.states.acknowledged');
  return { status: 'done', text, at: acknowledgedAt };
}

function describeCause({ type, clearedAt, resolvedAt }: Alarm, isCauseObservable: boolean): Step {
  if (clearedAt)
    return { status: 'done', text: i18n.t(`alarms.causes.${type}.cleared`), at: clearedAt };
  if (resolvedAt) return null;
  if (!isCauseObservable)
    return { status: 'unknown', text: i18n.t(`alarms.causes.${type}.unknown`) };
  return {
    status: 'pending',
    text: i18n.t(`alarms.causes.${type}.present`),
    timeText: i18n.t('alarms.timeline.now'),
  };
}

function describeResolution({ resolvedAt, resolvedByName: name, clearedAt, note }: Alarm): Step {
  if (!resolvedAt) return null;
  const text = name
    ? i18n.t('alarms.timeline.resolvedBy', { name })
    : i18n.t('alarms.states.resolved');
  const reason = name || clearedAt ? undefined : i18n.t('alarms.timeline.sourceRemoved');
  const detail = note ? i18n.t('alarms.timeline.note', { note }) : reason;
  return { status: 'done', text, detail, at: resolvedAt };
}

/** Oldest first; a step that is still ongoing has no time and comes last. */
function sortSteps(steps: Step[]): Step[] {
  const getSortTime = (step: Step) => (step?.at ? Date.parse(step.at) : Number.MAX_SAFE_INTEGER);
  return [...steps].sort((first, second) => getSortTime(first) - getSortTime(second));
}

interface TimelineInput {
  alarm: Alarm;
  deliveries: Delivery[];
  isDeviceNetworkReachable: boolean;
  /** False when a report that the cause has cleared could not reach the app. */
  isCauseObservable: boolean;
}

/** What Varde did, followed by what has happened since. */
export function listTimelineEntries(
  { alarm, deliveries, isDeviceNetworkReachable, isCauseObservable }: TimelineInput,
  formatters: Formatters,
): TimelineEntry[] {
  const { formatIsoDay, formatTime, formatDayAndTime } = formatters;
  const formatInstant = (instant: string) =>
    formatIsoDay(instant) === formatIsoDay(alarm.triggeredAt)
      ? formatTime(instant)
      : formatDayAndTime(instant);
  const createEntries = (steps: Step[]) =>
    steps
      .filter((step) => step !== null)
      .map(({ at, ...entry }) => (at ? { ...entry, timeText: formatInstant(at) } : entry));

  const responses = [
    describeSilence(alarm),
    describeAcknowledgement(alarm),
    describeCause(alarm, isCauseObservable),
    describeResolution(alarm),
  ];
  return [
    ...createEntries([
      describeShutoff(alarm, isDeviceNetworkReachable),
      describeRepetition(alarm, formatters),
    ]),
    ...listDeliveryEntries(deliveries, formatInstant),
    ...createEntries(sortSteps(responses)),
  ];
}
