import { DAY_MS } from '../../clock.js';
import { bindRoutes } from '../../http/bindRoutes.js';
import { defineRetentionJob } from '../../jobs/retention.js';
import { accessRevocations } from '../../realtime/tables.js';
import type { ServerModule } from '../../serverModule.js';
import { authRoutes } from './routes.js';
import { renewSession, revokeSession } from './service.js';
import { sendSignInCode, verifySignInCode } from './signInCodes.js';
import { signInCodes } from './tables.js';

export const authModule: ServerModule = {
  routes: bindRoutes(authRoutes, {
    requestSignInCode: (context, { body, ipAddress }) => sendSignInCode(context, body, ipAddress),
    verifySignInCode: (context, { body }) => verifySignInCode(context, body.email, body.code),
    renewSession: async (context, caller) => ({ token: await renewSession(context, caller) }),
    revokeSession,
  }),
  // Expired sessions are kept, because deleting one would delete its push registration.
  recurringJobs: [
    defineRetentionJob(signInCodes.expiresAt, 0),
    defineRetentionJob(accessRevocations.revokedAt, DAY_MS),
  ],
};
