import { EventEmitter } from 'node:events';
import type { SentMessage } from '../control/types';
import { formatInstant } from '../time';

const SIGN_IN_CODE = /\b\d{6}\b/;

/** Everything that the server has sent, oldest first. A repeated delivery is listed again. */
export class MessageLog extends EventEmitter<{ message: [SentMessage] }> {
  private messages: SentMessage[] = [];

  constructor(private readonly getTime: () => number = Date.now) {
    super();
  }

  appendMessage(content: Omit<SentMessage, 'receivedAt'>): void {
    const message = { ...content, receivedAt: formatInstant(this.getTime()) };
    this.messages.push(message);
    this.emit('message', message);
  }

  clearMessages(): void {
    this.messages = [];
  }

  listMessages({ channel, to }: { channel?: string; to?: string } = {}): SentMessage[] {
    return this.messages.filter(
      (message) => (!channel || message.channel === channel) && (!to || message.to === to),
    );
  }

  listSignInCodes(email?: string) {
    return this.listMessages({ channel: 'email', to: email }).flatMap((message) => {
      const code = message.subject?.match(SIGN_IN_CODE)?.[0];
      return code ? [{ email: message.to, code, receivedAt: message.receivedAt }] : [];
    });
  }
}
