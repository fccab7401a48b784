import type { Alarm, Delivery } from '@/api/schema';
import { i18n } from '@/i18n';
import type { TimelineEntry } from './Timeline';

const AUDIENCES = ['member', 'manager', 'neighbour', 'contact', 'alarmCentre'] as const;
const STATUSES_BEST_FIRST = ['accepted', 'pending', 'failed', 'unavailable'] as const;

const ENTRY_STATUSES = {
  accepted: 'done',
  pending: 'pending',
  failed: 'warning',
  unavailable: 'warning',
} as const;

type FormatInstant = (instant: string) => string;

/** A message about an earlier trigger does not tell anyone of the latest one. */
export function selectCurrentDeliveries(
  { raisedAt, triggeredAt }: Alarm,
  deliveries: Delivery[],
): Delivery[] {
  return raisedAt === triggeredAt ? deliveries : deliveries.filter(({ at }) => at >= triggeredAt);
}

/** One delivery per recipient: the earliest with the best status on any channel. */
function selectBestDeliveries(deliveries: Delivery[]): Delivery[] {
  const ranked = STATUSES_BEST_FIRST.flatMap((status) =>
    deliveries.filter((delivery) => delivery.status === status),
  );
  return ranked.filter(
    (delivery) =>
      delivery === ranked.find(({ recipientName }) => recipientName === delivery.recipientName),
  );
}

function createEntry(
  { status, at }: Delivery,
  recipient: string,
  formatInstant: FormatInstant,
): TimelineEntry {
  return {
    status: ENTRY_STATUSES[status],
    text: i18n.t(`alarms.deliveries.${status}`, { recipient }),
    timeText: status === 'accepted' ? formatInstant(at) : undefined,
  };
}

export function listDeliveryEntries(
  deliveries: Delivery[],
  formatInstant: FormatInstant,
): TimelineEntry[] {
  return AUDIENCES.flatMap((audience) => {
    const label = i18n.t(`alarms.audiences.${audience}`);
    const recipients = selectBestDeliveries(
      deliveries.filter((delivery) => delivery.audience === audience),
    );
    const lastRecipient = recipients.at(-1);
    const isHouseholdNotified = audience === 'member' && lastRecipient?.status === 'accepted';
    if (isHouseholdNotified) {
      const detail = recipients.map(({ recipientName }) => recipientName).join(', ');
      return { ...createEntry(lastRecipient, label, formatInstant), detail };
    }
    return recipients.map((delivery) => ({
      ...createEntry(delivery, delivery.recipientName ?? label, formatInstant),
      detail: audience === 'contact' ? label : undefined,
    }));
  });
}
