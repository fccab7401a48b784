import { randomBytes } from 'node:crypto';
import { startSmtpReceiver } from './smtpReceiver';
import { startWebhookReceiver, type ReceiveMessage } from './webhookReceiver';

export function generateSecret(): string {
  return randomBytes(32).toString('base64');
}

/** Starts a receiver for each outbound channel. `environment` points a server at them. */
export async function startReceivers(receiveMessage: ReceiveMessage) {
  const webhookSecret = generateSecret();
  const smtp = await startSmtpReceiver(receiveMessage);
  const webhooks = await startWebhookReceiver(webhookSecret, receiveMessage);
  return {
    environment: {
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Varde <varde@example.com>',
      WEBHOOK_SECRET: webhookSecret,
      PUSH_WEBHOOK_URL: `${webhooks.url}/push`,
      SMS_WEBHOOK_URL: `${webhooks.url}/sms`,
      ALARM_CENTRE_WEBHOOK_URL: `${webhooks.url}/alarmCentre`,
    },
    stopReceivers() {
      smtp.stopServer();
      webhooks.stopServer();
    },
  };
}
