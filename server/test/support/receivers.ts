/** Local receivers for the production SMTP and webhook code. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { Webhook } from 'standardwebhooks';

export const WEBHOOK_SECRET = `whsec_${Buffer.from('webhook secret of the test suite').toString('base64')}`;

/** Set `isFailing` to refuse messages. */
export async function startSmtpReceiver() {
  const receiver = { messages: [], isFailing: false };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, callback) {
      const { subject, text, messageId } = await simpleParser(stream);
      const to = session.envelope.rcptTo[0].address;
      if (receiver.isFailing) return callback(new Error(`<${to}>: Mailbox unavailable`));
      receiver.messages.push({ to, subject, text, messageId });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return Object.assign(receiver, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    closeReceiver: () => new Promise((resolve) => server.close(resolve)),
  });
}

/**
 * `messages` holds the accepted bodies and `attemptIds` the `webhook-id` of every request.
 * Set `status` to fail requests, or to a promise of a status to make them hang.
 */
export async function startWebhookReceiver() {
  const receiver = { messages: [], attemptIds: [], status: 204 };
  const server = createServer(async (request, response) => {
    const message = new Webhook(WEBHOOK_SECRET).verify(await text(request), request.headers);
    receiver.attemptIds.push(request.headers['webhook-id']);
    const status = await receiver.status;
    if (status < 300) receiver.messages.push(message);
    response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(receiver, {
    url: `http://127.0.0.1:${server.address().port}`,
    closeReceiver: () => once(server.close(), 'close'),
  });
}
