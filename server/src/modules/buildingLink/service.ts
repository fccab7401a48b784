import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { BuildingLink } from './schemas.js';
import { buildingLinks } from './tables.js';

const selectLinks = defineBatchedQuery((db, homeIds) => {
  const { homeId, valveCmd, silenceCmd, statusRead, lastCommand } = buildingLinks;
  return db
    .select({ key: homeId, row: { valveCmd, silenceCmd, statusRead, lastCommand } })
    .from(buildingLinks)
    .where(inArray(homeId, homeIds));
});

export async function getBuildingLink(context: Context, homeId: string): Promise<BuildingLink> {
  const [link] = await selectLinks(context, homeId);
  return link ?? { valveCmd: false, silenceCmd: false, statusRead: false, lastCommand: null };
}
