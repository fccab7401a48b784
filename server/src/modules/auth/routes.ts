import { z } from 'zod';
import { EmailInputSchema } from '../../contract/inputs.js';
import { LanguageSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { UserSchema } from '../users/schemas.js';

export const authRoutes = {
  requestSignInCode: defineRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    access: 'public',
    body: z.object({ email: EmailInputSchema, language: LanguageSchema.optional() }),
  }),
  verifySignInCode: defineRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({
      email: EmailInputSchema,
      code: z
        .string()
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/),
    }),
    response: z.object({ token: z.string(), user: UserSchema }),
  }),
  renewSession: defineRoute({
    method: 'post',
    path: '/auth/renew',
    summary: 'Issue a new token for the current session',
    access: 'user',
    response: z.object({ token: z.string() }),
  }),
  revokeSession: defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the current session with its sockets and push registration',
    access: 'user',
  }),
};
