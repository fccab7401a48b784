import express from 'express';
import { Webhook } from 'standardwebhooks';
import type { SentMessage } from '../control/types';
import { startHttpServer } from '../network';

const SIGNATURE_HEADERS = ['webhook-id', 'webhook-timestamp', 'webhook-signature'];

/** The delivery is accepted when this returns or resolves, and refused when it fails. */
export type ReceiveMessage = (message: Omit<SentMessage, 'receivedAt'>) => void | Promise<void>;

type WebhookPayload = Record<'token' | 'title' | 'body' | 'to' | 'type' | 'text', string>;

const CONTENT_READERS = {
  push: ({ token, title, body }: WebhookPayload) => ({ to: token, subject: title, text: body }),
  sms: ({ to, text }: WebhookPayload) => ({ to, text }),
  alarmCentre: ({ type, text }: WebhookPayload) => ({ to: 'Alarm centre', subject: type, text }),
};

/** Receives `POST /push`, `/sms` and `/alarmCentre`, and refuses an invalid signature. */
export function startWebhookReceiver(secret: string, receiveMessage: ReceiveMessage) {
  const webhook = new Webhook(secret);
  const app = express().use(express.text({ type: 'application/json' }));
  for (const channel of ['push', 'sms', 'alarmCentre'] as const) {
    app.post(`/${channel}`, async (request, response) => {
      const headers = SIGNATURE_HEADERS.map((name) => [name, request.get(name) ?? '']);
      const payload = webhook.verify(request.body, Object.fromEntries(headers)) as WebhookPayload;
      const id = request.get('webhook-id') ?? '';
      try {
        await receiveMessage({ id, channel, payload, ...CONTENT_READERS[channel](payload) });
        response.sendStatus(204);
      } catch {
        response.sendStatus(503);
      }
    });
  }
  return startHttpServer(app);
}
