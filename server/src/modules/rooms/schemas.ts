import { z } from 'zod';
import { IdSchema } from '../../contract/primitives.js';

export const RoomSchema = z
  .object({ id: IdSchema, homeId: IdSchema, name: z.string(), isFrostWarningEnabled: z.boolean() })
  .meta({ id: 'Room' });
export type Room = z.infer<typeof RoomSchema>;
