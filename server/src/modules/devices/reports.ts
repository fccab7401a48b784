import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { selectJsonByKey } from '../../db/bulk.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { emitHomeChanged, emitToHome } from '../../realtime/appEvents.js';
import type { ReceivedDeviceReport } from '../../serverModule.js';
import type { Home } from '../homes/schemas.js';
import type { Device, DeviceReport } from './schemas.js';
import { devices } from './tables.js';

interface HomeDeviceReport {
  homeId: string;
  report: DeviceReport;
}

const selectDevices = definePreparedQuery(['deviceIds'], (db, { deviceIds }) =>
  db
    .select({ id: devices.id, homeId: devices.homeId, roomId: devices.roomId, type: devices.type })
    .from(devices)
    .where(inArray(devices.id, deviceIds)),
);

/** Keeps the latest report of each device, if it comes from the device's home and has its type. */
async function selectValidReports(
  context: Context,
  reports: HomeDeviceReport[],
): Promise<ReceivedDeviceReport[]> {
  if (reports.length === 0) return [];
  const deviceIds = reports.map(({ report }) => report.deviceId);
  const rows = await selectDevices(context, { deviceIds: [deviceIds] });
  const deviceById = new Map(rows.map((row) => [row.id, row]));
  const reportByDeviceId = new Map<string, ReceivedDeviceReport>();
  for (const { homeId, report } of reports) {
    const device = deviceById.get(report.deviceId);
    if (device?.homeId === homeId && device.type === report.type) {
      reportByDeviceId.set(device.id, { homeId, roomId: device.roomId, report });
    }
  }
  return [...reportByDeviceId.values()];
}

export async function storeDeviceReports(
  context: Context,
  receivedReports: HomeDeviceReport[],
): Promise<void> {
  const reports = await selectValidReports(context, receivedReports);
  if (reports.length === 0) return;
  const conditionByDeviceId = new Map(
    reports.map(({ report: { deviceId, ...condition } }) => [deviceId, condition]),
  );
  await context.db
    .update(devices)
    .set({ lastReport: selectJsonByKey(devices.id, conditionByDeviceId) })
    .where(inArray(devices.id, [...conditionByDeviceId.keys()]));
  for (const { homeId, report } of reports) {
    emitToHome(context, homeId, 'device:state', { homeId, ...report });
  }
  for (const module of context.modules) await module.onDeviceReports?.(context, reports);
}

export async function discardDeviceReports({ db }: Context, home: Home): Promise<void> {
  await db.update(devices).set({ lastReport: null }).where(eq(devices.homeId, home.id));
}

export async function storeTestResult(
  transaction: Context,
  homeId: string,
  deviceId: string,
  lastTest: Device['lastTest'],
): Promise<void> {
  await transaction.db
    .update(devices)
    .set({ lastTest })
    .where(and(eq(devices.id, deviceId), eq(devices.homeId, homeId)));
  emitHomeChanged(transaction, homeId, ['snapshot', 'protection']);
}
