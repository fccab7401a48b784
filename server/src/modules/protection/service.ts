import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import type { ProtectionSettings } from './schemas.js';
import { protectionSettings } from './tables.js';

const DEFAULT_SETTINGS: ProtectionSettings = {
  valveTest: { enabled: true, weekday: 2, hour: 3 },
  away: { closeValve: false, lowerHeating: false },
};

const selectSettings = defineBatchedQuery((db, homeIds) => {
  const { homeId, settings } = protectionSettings;
  return db
    .select({ key: homeId, row: settings })
    .from(protectionSettings)
    .where(inArray(homeId, homeIds));
});

export async function getProtectionSettings(
  context: Context,
  homeId: string,
): Promise<ProtectionSettings> {
  const [settings = DEFAULT_SETTINGS] = await selectSettings(context, homeId);
  return settings;
}
