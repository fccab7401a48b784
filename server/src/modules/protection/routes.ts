import { z } from 'zod';
import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import { HomeStatusSchema } from '../hubs/schemas.js';
import { ProtectionCheckSchema, ProtectionSettingsSchema } from './schemas.js';

export const protectionRoutes = {
  listProtectionChecks: defineRoute({
    method: 'get',
    path: '/homes/{id}/protection-checks',
    summary: 'List what is and is not covered',
    access: 'member',
    response: createListSchema(ProtectionCheckSchema),
  }),
  getProtectionSettings: defineRoute({
    method: 'get',
    path: '/homes/{id}/protection-settings',
    summary: 'Get the valve test and Away settings',
    access: 'member',
    response: ProtectionSettingsSchema,
  }),
  setProtectionSettings: defineRoute({
    method: 'put',
    path: '/homes/{id}/protection-settings',
    summary: 'Set the valve test and Away settings',
    access: 'admin',
    body: ProtectionSettingsSchema,
    response: ProtectionSettingsSchema,
  }),
  startDeviceTest: defineRoute({
    method: 'post',
    path: '/homes/{id}/devices/{deviceId}/test',
    summary: "Start a valve test or a smoke detector's test window",
    access: 'member',
  }),
  setMotionArmed: defineRoute({
    method: 'put',
    path: '/homes/{id}/motion',
    summary: 'Arm or disarm motion alarms',
    access: 'member',
    body: z.object({ isArmed: z.boolean() }),
    response: HomeStatusSchema,
  }),
  setAway: defineRoute({
    method: 'put',
    path: '/homes/{id}/away',
    summary: 'Start or end Away',
    access: 'member',
    body: z.object({ isAway: z.boolean() }),
    response: HomeStatusSchema,
  }),
};
