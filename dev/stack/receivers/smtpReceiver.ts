import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { bindServer, LOOPBACK_HOST } from '../network';
import type { ReceiveMessage } from './webhookReceiver';

export async function startSmtpReceiver(receiveMessage: ReceiveMessage) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, finishDelivery) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      simpleParser(stream)
        .then(({ messageId = '', subject, text = '' }) =>
          receiveMessage({ id: messageId, channel: 'email', to, subject, text: text.trim() }),
        )
        .then(() => finishDelivery(), finishDelivery);
    },
  });
  // A sender that is killed during a delivery resets its connection.
  smtpServer.on('error', () => {});
  const port = await bindServer(smtpServer.server);
  return { url: `smtp://${LOOPBACK_HOST}:${port}`, stopServer: () => smtpServer.close() };
}
