import type { Language, User } from '../../../src/api/schema';
import type { MessageLog } from '../receivers/messageLog';
import { createApiClient, readBody, type ApiClient } from './apiClient';

/** A server and the log that receives its email. */
interface SignInContext {
  server: { url: string };
  messages: MessageLog;
}

export interface Profile {
  email: string;
  displayName: string;
  phone?: string;
  language?: Language;
}

export interface Session {
  token: string;
  user: User;
  api: ApiClient;
}

/** Signs in with the emailed code. A first sign-in creates the account. */
export async function createSession(
  { server, messages }: SignInContext,
  email: string,
): Promise<Session> {
  const api = createApiClient(server.url);
  // The server answers after its SMTP server has accepted the email.
  await readBody(api.POST('/auth/code', { body: { email, language: 'en' } }));
  const code = messages.listSignInCodes(email).at(-1)?.code;
  if (!code) throw new Error(`No sign-in code was sent to ${email}`);
  const { token, user } = await readBody(api.POST('/auth/verify', { body: { email, code } }));
  return { token, user, api: createApiClient(server.url, token) };
}

export async function createAccount(
  context: SignInContext,
  { email, ...profile }: Profile,
): Promise<Session> {
  const session = await createSession(context, email);
  return { ...session, user: await readBody(session.api.PATCH('/me', { body: profile })) };
}
