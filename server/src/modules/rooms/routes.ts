import { z } from 'zod';
import { NameInputSchema } from '../../contract/inputs.js';
import { defineRoute } from '../../http/defineRoute.js';
import { RemovalImpactSchema } from '../devices/schemas.js';
import { RoomSchema } from './schemas.js';

export const roomRoutes = {
  createRoom: defineRoute({
    method: 'post',
    path: '/homes/{id}/rooms',
    summary: 'Add a room',
    access: 'admin',
    body: z.object({ name: NameInputSchema }),
    response: RoomSchema,
    status: 201,
  }),
  updateRoom: defineRoute({
    method: 'patch',
    path: '/homes/{id}/rooms/{roomId}',
    summary: 'Rename a room or toggle its frost warning',
    access: 'admin',
    body: z.object({ name: NameInputSchema, isFrostWarningEnabled: z.boolean() }).partial(),
    response: RoomSchema,
  }),
  getRoomRemovalImpact: defineRoute({
    method: 'get',
    path: '/homes/{id}/rooms/{roomId}/removal-impact',
    summary: 'List the rules that deleting the room changes',
    access: 'admin',
    response: RemovalImpactSchema,
  }),
  deleteRoom: defineRoute({
    method: 'delete',
    path: '/homes/{id}/rooms/{roomId}',
    summary: 'Delete a room and keep its devices',
    access: 'admin',
  }),
};
