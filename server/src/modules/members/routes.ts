import { z } from 'zod';
import { EmailInputSchema } from '../../contract/inputs.js';
import { createListSchema, IdSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { InvitationSchema, MemberSchema } from './schemas.js';

export const memberRoutes = {
  listMembers: defineRoute({
    method: 'get',
    path: '/homes/{id}/members',
    summary: 'List members and pending invitations',
    access: 'member',
    response: createListSchema(MemberSchema),
  }),
  inviteMember: defineRoute({
    method: 'post',
    path: '/homes/{id}/members',
    summary: 'Invite a member by email',
    access: 'admin',
    body: z.object({ email: EmailInputSchema }),
    response: MemberSchema,
    status: 201,
  }),
  removeMember: defineRoute({
    method: 'delete',
    path: '/homes/{id}/members/{memberId}',
    summary: 'Remove a member or withdraw an invitation',
    access: 'admin',
  }),
  leaveHome: defineRoute({
    method: 'post',
    path: '/homes/{id}/leave',
    summary: 'Leave the home',
    access: 'member',
  }),
  transferAdminRole: defineRoute({
    method: 'put',
    path: '/homes/{id}/admin',
    summary: 'Hand the admin role to an active member',
    access: 'admin',
    body: z.object({ memberId: IdSchema }),
  }),
  listInvitations: defineRoute({
    method: 'get',
    path: '/invitations',
    summary: "List the caller's pending invitations",
    access: 'user',
    response: createListSchema(InvitationSchema),
  }),
  acceptInvitation: defineRoute({
    method: 'post',
    path: '/invitations/{invitationId}/accept',
    summary: 'Accept an invitation',
    access: 'user',
    response: MemberSchema,
  }),
  declineInvitation: defineRoute({
    method: 'delete',
    path: '/invitations/{invitationId}',
    summary: 'Decline an invitation',
    access: 'user',
  }),
};
