import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import {
  deleteMembershipsOfHome,
  deleteMembershipsOfUser,
  leaveHome,
  listMembers,
  removeMember,
  transferAdminRole,
} from './household.js';
import {
  acceptInvitation,
  declineInvitation,
  inviteMember,
  listInvitations,
} from './invitations.js';
import { memberRoutes } from './routes.js';

export const membersModule: ServerModule = {
  routes: bindRoutes(memberRoutes, {
    listMembers: async (context, { home }) => ({ items: await listMembers(context, home.id) }),
    inviteMember: (context, request) => inviteMember(context, request, request.body.email),
    removeMember: (context, request) => removeMember(context, request, request.params.memberId),
    leaveHome: (context, { home, user }) => leaveHome(context, home.id, user.id),
    transferAdminRole: (context, request) =>
      transferAdminRole(context, request, request.body.memberId),
    listInvitations: async (context, { user }) => ({ items: await listInvitations(context, user) }),
    acceptInvitation: (context, { user, params }) =>
      acceptInvitation(context, user, params.invitationId),
    declineInvitation: (context, { user, params }) =>
      declineInvitation(context, user, params.invitationId),
  }),
  onHomeDeletion: deleteMembershipsOfHome,
  async onUserDeletion(transaction, user) {
    await deleteMembershipsOfUser(transaction, user);
    for (const { id } of await listInvitations(transaction, user)) {
      await declineInvitation(transaction, user, id);
    }
  },
};
