import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineBatchedQuery } from '../../db/batchedQuery.js';
import { requireFound } from '../../http/problemError.js';
import type { DeviceType } from '../devices/schemas.js';
import { devices } from '../devices/tables.js';
import type { EnergySchedule } from './schemas.js';
import { energyPlans, energyRules, powerLimits } from './tables.js';

export type RuleRow = typeof energyRules.$inferSelect & {
  deviceName: string;
  deviceType: DeviceType;
};

/** In priority order. */
export function listRules({ db }: Context, homeId: string): Promise<RuleRow[]> {
  return db
    .select({ ...getTableColumns(energyRules), deviceName: devices.name, deviceType: devices.type })
    .from(energyRules)
    .innerJoin(devices, eq(devices.id, energyRules.deviceId))
    .where(eq(energyRules.homeId, homeId))
    .orderBy(energyRules.priority);
}

export async function getRule(context: Context, homeId: string, ruleId: string): Promise<RuleRow> {
  const rules = await listRules(context, homeId);
  const rule = rules.find(({ id }) => id === ruleId);
  return requireFound(rule, 'energy rule', ruleId);
}

export async function getMaxKw({ db }: Context, homeId: string): Promise<number | null> {
  const [row] = await db.select().from(powerLimits).where(eq(powerLimits.homeId, homeId));
  return row?.maxKw ?? null;
}

const selectSchedules = defineBatchedQuery((db, homeIds) => {
  const { homeId, schedule } = energyPlans;
  return db
    .select({ key: homeId, row: schedule })
    .from(energyPlans)
    .where(inArray(homeId, homeIds));
});

export async function findSchedule(
  context: Context,
  homeId: string,
): Promise<EnergySchedule | undefined> {
  const [schedule] = await selectSchedules(context, homeId);
  return schedule;
}
