import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { BuildingLink } from './schemas.js';
import { buildingLinks } from './tables.js';

export async function getBuildingLink({ db }: Context, homeId: string): Promise<BuildingLink> {
  const { valveCmd, silenceCmd, statusRead, lastCommand } = buildingLinks;
  const [link] = await db
    .select({ valveCmd, silenceCmd, statusRead, lastCommand })
    .from(buildingLinks)
    .where(eq(buildingLinks.homeId, homeId));
  return link ?? { valveCmd: false, silenceCmd: false, statusRead: false, lastCommand: null };
}
