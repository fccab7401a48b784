import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import { Webhook } from 'standardwebhooks';
import type { Config } from '../config.js';

const WEBHOOK_TIMEOUT_MS = 10_000;
/** Below the app's 10 s request timeout, because a sign-in request waits for its email. */
const SMTP_TIMEOUT_MS = 8000;
const MAX_ENCODED_WORD_LENGTH = 52;

/** Resolves when the channel has accepted `message`. `messageId` is the idempotency key. */
export type SendMessage<Message> = (messageId: string, message: Message) => Promise<void>;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

/** The outbound channels. A channel that is not configured is undefined. */
export interface Channels {
  email: SendMessage<Email>;
  push?: SendMessage<object>;
  sms?: SendMessage<object>;
  alarmCentre?: SendMessage<object>;
}

/** Nodemailer leaves an RFC 2047 encoded-word in a user's text as is, and mail clients decode it. */
function escapeSubject(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

function createEmailSender({ SMTP_URL, MAIL_FROM }: Config): SendMessage<Email> {
  const transport = createTransport({
    url: SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  const senderDomain = MAIL_FROM.replace(/^.*@|>$/g, '');
  return async (messageId, { to, subject, text }) => {
    await transport.sendMail({
      messageId: `<${messageId}@${senderDomain}>`,
      from: MAIL_FROM,
      to: { name: '', address: to },
      subject: escapeSubject(subject),
      text,
    });
  };
}

function createWebhookSender(url?: string, secret?: string): SendMessage<object> | undefined {
  if (!url || !secret) return undefined;
  const webhook = new Webhook(secret);
  return async (messageId, message) => {
    const body = JSON.stringify(message);
    // The receiver compares the timestamp with its own clock, so the injected one does not apply.
    const sentAt = new Date();
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': messageId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': webhook.sign(messageId, sentAt, body),
      },
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(WEBHOOK_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`Webhook status must be 2xx, received ${response.status}`);
  };
}

export function createChannels(config: Config): Channels {
  return {
    email: createEmailSender(config),
    push: createWebhookSender(config.PUSH_WEBHOOK_URL, config.WEBHOOK_SECRET),
    sms: createWebhookSender(config.SMS_WEBHOOK_URL, config.WEBHOOK_SECRET),
    alarmCentre: createWebhookSender(config.ALARM_CENTRE_WEBHOOK_URL, config.WEBHOOK_SECRET),
  };
}
