import { Router } from 'express';
import { createSession, type Profile, type Session } from '../api/accounts';
import { readBody } from '../api/apiClient';
import { installHome } from '../seed/installation';
import type { Stack } from '../startStack';

export function createAccountRoutes(stack: Stack): Router {
  const sessionsByEmail = new Map<string, Session>();

  /** Reuses a valid session, because the server sends at most 5 codes per email in 15 min. */
  async function getSession({ email, displayName }: Profile): Promise<Session> {
    const cachedSession = sessionsByEmail.get(email);
    const isValid = cachedSession && (await cachedSession.api.GET('/me')).response.ok;
    const session = isValid ? cachedSession : await createSession(stack, email);
    sessionsByEmail.set(email, session);
    if (displayName) await readBody(session.api.PATCH('/me', { body: { displayName } }));
    return session;
  }

  return Router()
    .post('/sessions', async ({ body }, response) => {
      response.json({ token: (await getSession(body)).token });
    })
    .post('/homes', async ({ body }, response) => {
      const { home, hub } = await installHome(stack, await getSession(body), body);
      response.json({ token: home.admin.token, homeId: home.id, serial: hub.serial });
    });
}
