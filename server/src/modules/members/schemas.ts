import { z } from 'zod';
import { IdSchema, InstantSchema } from '../../contract/primitives.js';

export const RoleSchema = z.enum(['admin', 'member']).meta({ id: 'Role' });
export type Role = z.infer<typeof RoleSchema>;

export const MemberSchema = z
  .object({
    id: IdSchema,
    homeId: IdSchema,
    userId: IdSchema.nullable().describe('Null until the invitation is accepted.'),
    email: z.string(),
    displayName: z.string().nullable().describe('Null until the invitation is accepted.'),
    role: RoleSchema,
    status: z.enum(['invited', 'active']),
    invitedAt: InstantSchema,
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof MemberSchema>;

export const InvitationSchema = z
  .object({
    id: IdSchema,
    homeId: IdSchema,
    homeName: z.string(),
    invitedByName: z.string(),
    invitedAt: InstantSchema,
  })
  .meta({ id: 'Invitation' });
