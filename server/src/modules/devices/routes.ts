import { z } from 'zod';
import { createListSchema } from '../../contract/primitives.js';
import { defineRoute } from '../../http/defineRoute.js';
import {
  DeviceCandidateSchema,
  DeviceCreationSchema,
  DeviceSchema,
  DeviceTypeSchema,
  DeviceUpdateSchema,
  PairingSessionSchema,
  RemovalImpactSchema,
  ValvePolaritySchema,
} from './schemas.js';

export const deviceRoutes = {
  startPairing: defineRoute({
    method: 'post',
    path: '/homes/{id}/pairing',
    summary: 'Start inclusion mode',
    access: 'admin',
    body: z.object({ type: DeviceTypeSchema }),
    response: PairingSessionSchema,
  }),
  stopPairing: defineRoute({
    method: 'delete',
    path: '/homes/{id}/pairing',
    summary: 'Stop inclusion mode',
    access: 'admin',
  }),
  listDeviceCandidates: defineRoute({
    method: 'get',
    path: '/homes/{id}/device-candidates',
    summary: 'List devices on the network that have not been added',
    access: 'admin',
    response: createListSchema(DeviceCandidateSchema),
  }),
  createDevice: defineRoute({
    method: 'post',
    path: '/homes/{id}/devices',
    summary: 'Add a candidate as a device',
    access: 'admin',
    body: DeviceCreationSchema,
    response: DeviceSchema,
    status: 201,
  }),
  updateDevice: defineRoute({
    method: 'patch',
    path: '/homes/{id}/devices/{deviceId}',
    summary: 'Rename a device or move it to another room',
    access: 'admin',
    body: DeviceUpdateSchema,
    response: DeviceSchema,
  }),
  setValvePolarity: defineRoute({
    method: 'put',
    path: '/homes/{id}/devices/{deviceId}/polarity',
    summary: 'Store the result of the valve check; answers after the hub has applied it',
    access: 'admin',
    body: z.object({ polarity: ValvePolaritySchema }),
    response: DeviceSchema,
  }),
  getDeviceRemovalImpact: defineRoute({
    method: 'get',
    path: '/homes/{id}/devices/{deviceId}/removal-impact',
    summary: 'List the rules that removing the device changes',
    access: 'admin',
    response: RemovalImpactSchema,
  }),
  deleteDevice: defineRoute({
    method: 'delete',
    path: '/homes/{id}/devices/{deviceId}',
    summary: 'Remove a device, resolve its alarms and update its rules',
    access: 'admin',
  }),
};
