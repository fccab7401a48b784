import { bindRoutes } from '../../http/bindRoutes.js';
import type { ServerModule } from '../../serverModule.js';
import { changeHome } from '../homes/service.js';
import { createRecordOnce } from '../idempotency/service.js';
import { associationAlertJob } from './alerts.js';
import { associationAllClearJob } from './allClear.js';
import { listForwardedAlarms } from './forwarding.js';
import {
  createAssociation,
  deleteAssociation,
  getAssociationDetail,
  listAssociations,
  replaceJoinCode,
} from './management.js';
import { addManager, removeManager, removeManagerRoles, shareManagerName } from './managers.js';
import { associationRelayJob, homeRelayJob, relayToHome, silenceBuildingAlarm } from './relay.js';
import { findResidency, joinAssociation, leaveAssociation, removeUnit } from './residency.js';
import { associationRoutes } from './routes.js';
import { dismissWaterCheck, requestWaterCheck } from './waterChecks.js';

export const associationsModule: ServerModule = {
  routes: bindRoutes(associationRoutes, {
    listAssociations: async (context, { user }) => ({
      items: await listAssociations(context, user.id),
    }),
    createAssociation: (context, request) =>
      createRecordOnce(context, request, (transaction, { name }) =>
        createAssociation(transaction, name, request.user.id),
      ),
    async getAssociation(context, { params, user }) {
      await shareManagerName(context, params.id, user.id);
      return getAssociationDetail(context, params.id);
    },
    deleteAssociation: (context, { params }) => deleteAssociation(context, params.id),
    listForwardedAlarms: (context, { params, query }) =>
      listForwardedAlarms(context, params.id, query),
    replaceJoinCode: (context, { params }) => replaceJoinCode(context, params.id),
    addManager: (context, { params, body, user }) =>
      addManager(context, params.id, body.email, user),
    removeManager: (context, { params }) => removeManager(context, params.id, params.userId),
    removeUnit: (context, { params }) => removeUnit(context, params.id, params.unitId),
    requestWaterCheck: (context, { params, body }) =>
      requestWaterCheck(context, params.id, body.unitIds),
    getResidency: async (context, { home }) => ({
      residency: (await findResidency(context, home.id)) ?? null,
    }),
    joinAssociation: (context, request) => joinAssociation(context, request, request.body),
    leaveAssociation: (context, { params, user }) =>
      changeHome(context, params.id, (transaction, home) =>
        leaveAssociation(transaction, home, user.id),
      ),
    silenceBuildingAlarm: (context, { home, body }) =>
      silenceBuildingAlarm(context, home, body.buildingAlarmId),
    dismissWaterCheck: (context, { home }) => dismissWaterCheck(context, home.id),
  }),
  jobs: [associationRelayJob, homeRelayJob, associationAlertJob, associationAllClearJob],
  onHubConnected: relayToHome,
  onHomeDeletion: leaveAssociation,
  onUserDeletion: removeManagerRoles,
};
