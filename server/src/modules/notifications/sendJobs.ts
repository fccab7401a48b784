/** One job type per channel, so that a slow or failing channel delays no other. */
import type { Channels, Email, SendMessage } from '../../channels/channels.js';
import { getTimeFromNow } from '../../clock.js';
import type { Context } from '../../context.js';
import { defineJob, type JobDefinition } from '../../jobs/defineJob.js';
import { enqueueJob } from '../../jobs/queue.js';
import { pushToSockets } from '../../realtime/appEvents.js';
import { listManagedAssociationIds } from '../associations/service.js';
import { findHomeOfMember } from '../homes/service.js';
import { setDeliveryStatus, type DeliveryReference } from './deliveries.js';
import { listPushRegistrations } from './pushRegistrations.js';
import type { PushMessage } from './schemas.js';

/** After a server restart the hub can reconnect and raise an alarm before the phone is back. */
const SOCKET_RETRY_DELAYS_MS = [5000, 15_000, 30_000];

export interface UserRecipient {
  userId: string;
  target: PushMessage['target'];
  pushToken?: string;
}

export interface MessageByChannel {
  email: Email;
  push: PushMessage & { token: string };
  sms: { to: string; text: string };
  alarmCentre: object;
}

interface SendPayload<Message> {
  message: Message;
  delivery?: DeliveryReference;
  recipient?: UserRecipient;
}

interface SocketPushPayload extends SendPayload<PushMessage> {
  recipient: UserRecipient;
  retryCount: number;
}

/** Removal and sign-out also stop the messages that are waiting for a retry. */
async function isRecipientAuthorized(
  context: Context,
  { userId, target, pushToken }: UserRecipient,
): Promise<boolean> {
  if (pushToken) {
    const registrations = await listPushRegistrations(context, [userId]);
    if (!registrations.some(({ token }) => token === pushToken)) return false;
  }
  if (target.kind === 'homeList') return true;
  if (target.kind === 'association') {
    return (await listManagedAssociationIds(context, userId)).includes(target.associationId);
  }
  return (await findHomeOfMember(context, target.homeId, userId)) !== undefined;
}

function defineSendJob<Message>(
  type: string,
  concurrency: number,
  selectSender: (channels: Channels) => SendMessage<Message> | undefined,
) {
  return defineJob<SendPayload<Message>>({
    type,
    concurrency,
    async runJob(context, { message, delivery, recipient }, { jobId, isLastAttempt }) {
      const sendMessage = selectSender(context.channels);
      if (!sendMessage || (recipient && !(await isRecipientAuthorized(context, recipient)))) {
        return setDeliveryStatus(context, delivery, 'unavailable');
      }
      try {
        await sendMessage(jobId, message);
      } catch (error) {
        if (isLastAttempt) await setDeliveryStatus(context, delivery, 'failed');
        throw error;
      }
      await setDeliveryStatus(context, delivery, 'accepted');
    },
  });
}

export const SEND_JOBS: {
  [Channel in keyof MessageByChannel]: JobDefinition<SendPayload<MessageByChannel[Channel]>>;
} = {
  email: defineSendJob('sendEmail', 8, (channels) => channels.email),
  push: defineSendJob('sendPush', 32, (channels) => channels.push),
  sms: defineSendJob('sendSms', 32, (channels) => channels.sms),
  alarmCentre: defineSendJob('sendToAlarmCentre', 16, (channels) => channels.alarmCentre),
};

export const socketPushJob: JobDefinition<SocketPushPayload> = defineJob({
  type: 'sendSocketPush',
  // A suspended app holds a slot until the acknowledgement times out.
  concurrency: 64,
  async runJob(context, payload) {
    const { message, delivery, recipient, retryCount } = payload;
    if (!(await isRecipientAuthorized(context, recipient))) return;
    if (await pushToSockets(context, recipient.userId, message)) {
      return setDeliveryStatus(context, delivery, 'accepted');
    }
    const delayMs = SOCKET_RETRY_DELAYS_MS[retryCount];
    if (!message.isCritical || !delayMs) return;
    const runAt = getTimeFromNow(context.clock, delayMs);
    await enqueueJob(context, socketPushJob, { ...payload, retryCount: retryCount + 1 }, runAt);
  },
});
