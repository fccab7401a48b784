import { inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context.js';
import { selectJsonByKey } from '../../db/bulk.js';
import { emitHomeChanged, emitToHome } from '../../realtime/appEvents.js';
import type { ReceivedLivePower } from '../../serverModule.js';
import { DeviceReportSchema } from '../devices/schemas.js';
import { storeDeviceReports } from '../devices/service.js';
import { LivePowerSchema } from '../energy/schemas.js';
import { findHubBySerial } from './queries.js';
import { HomeStatusSchema, type HomeStatus } from './schemas.js';
import { hubs } from './tables.js';

export interface StateMessage {
  serial: string;
  payload: unknown;
}

/** The `hub:state` request, in which a malformed part is dropped and the rest is kept. */
const LenientStateSchema = z
  .object({
    devices: z.array(DeviceReportSchema.optional().catch(undefined)),
    status: HomeStatusSchema.optional().catch(undefined),
    power: LivePowerSchema.optional().catch(undefined),
  })
  .catch({ devices: [] });

async function parseStatesOfClaimedHubs({ db }: Context, messages: StateMessage[]) {
  const rows = await db
    .select({ serial: hubs.serial, homeId: hubs.homeId })
    .from(hubs)
    .where(
      inArray(
        hubs.serial,
        messages.map((message) => message.serial),
      ),
    );
  const homeIdBySerial = new Map(rows.map((row) => [row.serial, row.homeId]));
  return messages.flatMap(({ serial, payload }) => {
    const homeId = homeIdBySerial.get(serial);
    return homeId ? { homeId, ...LenientStateSchema.parse(payload) } : [];
  });
}

function selectLatestPerHome<Report extends { homeId: string }>(reports: Report[]): Report[] {
  return [...new Map(reports.map((report) => [report.homeId, report])).values()];
}

export async function storeHomeStatuses(
  context: Context,
  reports: { homeId: string; status: HomeStatus }[],
): Promise<void> {
  if (reports.length === 0) return;
  const statusByHomeId = new Map(reports.map(({ homeId, status }) => [homeId, status]));
  await context.db
    .update(hubs)
    .set({ status: selectJsonByKey(hubs.homeId, statusByHomeId) })
    .where(inArray(hubs.homeId, [...statusByHomeId.keys()]));
  for (const report of reports) emitToHome(context, report.homeId, 'home:status', report);
}

async function storeLivePower(context: Context, reports: ReceivedLivePower[]): Promise<void> {
  if (reports.length === 0) return;
  for (const module of context.modules) await module.onLivePower?.(context, reports);
  for (const report of reports) emitToHome(context, report.homeId, 'home:power', report);
}

/** Stores the messages of many hubs with a fixed number of statements. */
export async function storeStateMessages(
  context: Context,
  messages: StateMessage[],
): Promise<void> {
  const states = await parseStatesOfClaimedHubs(context, messages);
  const deviceReports = states.flatMap(({ homeId, devices }) =>
    devices.flatMap((report) => (report ? { homeId, report } : [])),
  );
  const statuses = states.flatMap(({ homeId, status }) => (status ? { homeId, status } : []));
  const powerReports = states.flatMap(({ homeId, power }) => (power ? { homeId, power } : []));
  await storeDeviceReports(context, deviceReports);
  await storeHomeStatuses(context, selectLatestPerHome(statuses));
  await storeLivePower(context, selectLatestPerHome(powerReports));
}

export async function emitDiscoveryChanged(context: Context, serial: string): Promise<void> {
  const hub = await findHubBySerial(context, serial);
  if (hub?.homeId) emitHomeChanged(context, hub.homeId, ['candidates']);
}
