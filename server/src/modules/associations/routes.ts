import { z } from 'zod';
import { LIMITS } from '../../contract/constants.js';
import { EmailInputSchema, NameInputSchema } from '../../contract/inputs.js';
import {
  allowNull,
  createListSchema,
  IdempotencyKeySchema,
  IdSchema,
  PageQuerySchema,
} from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import {
  AssociationDetailSchema,
  AssociationSchema,
  ForwardedAlarmSchema,
  JoinCodeInputSchema,
  ManagerSchema,
  ResidencySchema,
} from './schemas.js';

export const associationRoutes = {
  listAssociations: defineRoute({
    method: 'get',
    path: '/associations',
    summary: 'List the associations that the caller manages',
    access: 'user',
    response: createListSchema(AssociationSchema),
  }),
  createAssociation: defineRoute({
    method: 'post',
    path: '/associations',
    summary: 'Create an association with the caller as manager',
    access: 'user',
    body: z.object({ name: NameInputSchema, idempotencyKey: IdempotencyKeySchema }),
    response: AssociationSchema,
    status: 201,
  }),
  getAssociation: defineRoute({
    method: 'get',
    path: '/associations/{id}',
    summary: 'Get an association with its units and managers',
    access: 'manager',
    response: AssociationDetailSchema,
  }),
  deleteAssociation: defineRoute({
    method: 'delete',
    path: '/associations/{id}',
    summary: 'Delete an association and detach its units',
    access: 'manager',
  }),
  listForwardedAlarms: defineRoute({
    method: 'get',
    path: '/associations/{id}/alarms',
    summary: 'List forwarded triggers, newest first',
    access: 'manager',
    query: PageQuerySchema,
    response: createListSchema(ForwardedAlarmSchema),
  }),
  replaceJoinCode: defineRoute({
    method: 'post',
    path: '/associations/{id}/join-code',
    summary: 'Replace the join code',
    access: 'manager',
    response: AssociationSchema,
  }),
  addManager: defineRoute({
    method: 'post',
    path: '/associations/{id}/managers',
    summary: 'Add a manager by email',
    access: 'manager',
    body: z.object({ email: EmailInputSchema }),
    response: ManagerSchema,
    status: 201,
  }),
  removeManager: defineRoute({
    method: 'delete',
    path: '/associations/{id}/managers/{userId}',
    summary: 'Remove a manager other than the last',
    access: 'manager',
  }),
  removeUnit: defineRoute({
    method: 'delete',
    path: '/associations/{id}/units/{unitId}',
    summary: 'Remove a unit',
    access: 'manager',
  }),
  requestWaterCheck: defineRoute({
    method: 'post',
    path: '/associations/{id}/water-checks',
    summary: 'Ask units to check for water',
    access: 'manager',
    body: z.object({ unitIds: z.array(IdSchema).min(1).max(LIMITS.unitsPerAssociation) }),
  }),
  getResidency: defineRoute({
    method: 'get',
    path: '/homes/{id}/association',
    summary: "Get the home's association",
    access: 'member',
    response: z.object({ residency: allowNull(ResidencySchema) }),
  }),
  joinAssociation: defineRoute({
    method: 'put',
    path: '/homes/{id}/association',
    summary: 'Join an association',
    access: 'admin',
    body: z.object({ joinCode: JoinCodeInputSchema, unitName: NameInputSchema }),
    response: ResidencySchema,
  }),
  leaveAssociation: defineRoute({
    method: 'delete',
    path: '/homes/{id}/association',
    summary: 'Leave the association',
    access: 'admin',
  }),
  silenceBuildingAlarm: defineRoute({
    method: 'post',
    path: '/homes/{id}/building-alarm/silence',
    summary: "Stop the relayed sirens in the caller's own home",
    access: 'member',
    body: z.object({ buildingAlarmId: IdSchema.optional() }),
  }),
  dismissWaterCheck: defineRoute({
    method: 'delete',
    path: '/homes/{id}/water-check',
    summary: 'Dismiss the request to check for water',
    access: 'member',
  }),
};
