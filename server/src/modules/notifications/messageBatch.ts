import type { Context } from '../../context.js';
import { defineBulkInsert } from '../../db/bulk.js';
import { createId } from '../../db/ids.js';
import { createJob, enqueueJobs, type NewJob } from '../../jobs/queue.js';
import type { DeliveryReference } from './deliveries.js';
import type { Delivery, PushMessage } from './schemas.js';
import { SEND_JOBS, socketPushJob, type MessageByChannel, type UserRecipient } from './sendJobs.js';
import { deliveries } from './tables.js';

const insertDeliveries = defineBulkInsert(deliveries);

/** Puts a message on an alarm's timeline. Messages given the same object share one entry per channel. */
export interface Tracking {
  alarm: { id: string; homeId: string };
  audience: Delivery['audience'];
  recipientName?: string;
  userId?: string;
}

type DeliveryRow = typeof deliveries.$inferInsert;

/** Collects messages, and stores their jobs and deliveries with few statements. */
export class MessageBatch {
  private readonly jobs: NewJob[] = [];
  private readonly rowsByTracking = new Map<
    Tracking,
    Partial<Record<Delivery['channel'], DeliveryRow>>
  >();

  constructor(private readonly transaction: Context) {}

  addMessage<Channel extends keyof MessageByChannel>(
    channel: Channel,
    message: MessageByChannel[Channel],
    tracking?: Tracking,
    recipient?: UserRecipient,
  ): void {
    const isConfigured = this.transaction.channels[channel] !== undefined;
    const delivery = tracking && this.trackDelivery(tracking, channel, isConfigured);
    if (isConfigured) {
      this.jobs.push(createJob(SEND_JOBS[channel], { message, delivery, recipient }));
    }
  }

  /** Its delivery is never `pending`, because the app may stay closed. */
  addSocketPush(
    message: PushMessage,
    tracking: Tracking | undefined,
    recipient: UserRecipient,
  ): void {
    const delivery = tracking && this.trackDelivery(tracking, 'push', false);
    this.jobs.push(createJob(socketPushJob, { message, delivery, recipient, retryCount: 0 }));
  }

  async enqueueMessages(): Promise<void> {
    const rows = [...this.rowsByTracking.values()].flatMap((rowByChannel) =>
      Object.values(rowByChannel),
    );
    await insertDeliveries(this.transaction, rows);
    await enqueueJobs(this.transaction, this.jobs);
  }

  private trackDelivery(
    tracking: Tracking,
    channel: Delivery['channel'],
    isPending: boolean,
  ): DeliveryReference {
    const { alarm, ...recipientFields } = tracking;
    const rowByChannel = this.rowsByTracking.get(tracking) ?? {};
    this.rowsByTracking.set(tracking, rowByChannel);
    const row = (rowByChannel[channel] ??= {
      ...recipientFields,
      id: createId(),
      alarmId: alarm.id,
      channel,
      status: 'unavailable',
      at: this.transaction.clock.now(),
    });
    if (isPending) row.status = 'pending';
    return { id: row.id, homeId: alarm.homeId };
  }
}
