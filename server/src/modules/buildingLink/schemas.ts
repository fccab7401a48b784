import { z } from 'zod';
import { InstantSchema } from '../../contract/primitives.js';
import { CommandRecordSchema } from '../commands/schemas.js';

export const BuildingPermissionsSchema = z
  .object({ valveCmd: z.boolean(), silenceCmd: z.boolean(), statusRead: z.boolean() })
  .meta({ id: 'BuildingPermissions' });

export const BuildingLinkSchema = z
  .object({
    ...BuildingPermissionsSchema.shape,
    lastCommand: z.object({ ...CommandRecordSchema.shape, createdAt: InstantSchema }).nullable(),
  })
  .meta({ id: 'BuildingLink' });
export type BuildingLink = z.infer<typeof BuildingLinkSchema>;
