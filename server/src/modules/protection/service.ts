import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { ProtectionSettings } from './schemas.js';
import { protectionSettings } from './tables.js';

const DEFAULT_SETTINGS: ProtectionSettings = {
  valveTest: { enabled: true, weekday: 2, hour: 3 },
  away: { closeValve: false, lowerHeating: false },
};

export async function getProtectionSettings(
  { db }: Context,
  homeId: string,
): Promise<ProtectionSettings> {
  const [row] = await db
    .select()
    .from(protectionSettings)
    .where(eq(protectionSettings.homeId, homeId));
  return row?.settings ?? DEFAULT_SETTINGS;
}
