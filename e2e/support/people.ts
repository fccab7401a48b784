import { randomUUID } from 'node:crypto';
import { createAccount, type Session } from '../../dev/stack/api/accounts';
import type { HomeClient } from '../../dev/stack/api/homeClient';
import type { Stack } from '../../dev/stack/startStack';

/** The tests of a worker share one message log, so every recipient is unique. */
let nextPhoneNumber = 91_200_000;

export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

export function createUser(stack: Stack, displayName: string): Promise<Session> {
  return createAccount(stack, { email: createEmail(), displayName });
}

export async function createContact(stack: Stack, home: HomeClient, name: string) {
  const phone = `+47${nextPhoneNumber++}`;
  await home.addContact({ name, phone });
  return { listMessages: () => stack.messages.listMessages({ channel: 'sms', to: phone }) };
}
