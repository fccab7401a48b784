import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, subDays } from 'date-fns';
import { io, type Socket } from 'socket.io-client';
import type { Device, HubEvent, HubHandshake } from '../../../src/api/schema';
import { listSamplePrices } from '../prices/samplePrices';
import { runServerScript } from '../processes/serverCli';
import type { Stack } from '../startStack';
import { DAY_MS, formatInstant, HOUR_MS, IN_OSLO, MINUTE_MS } from '../time';
import type { Installation } from './installation';
import { buildClimateReports, buildMeterReading } from './sampleHistory';

export const CLIMATE_HISTORY_MS = DAY_MS;
const CLIMATE_STEP_MS = 15 * MINUTE_MS;
const HISTORY_DAY_COUNT = 35;

/** The server stamps a climate sample with its own time, so the clock advances between reports. */
async function sendClimateReports({ clock }: Stack, socket: Socket, devices: Device[]) {
  for (let ageMs = CLIMATE_HISTORY_MS; ageMs > 0; ageMs -= CLIMATE_STEP_MS) {
    const reports = buildClimateReports(devices, clock.getTime(), ageMs);
    await socket.emitWithAck('hub:state', { devices: reports });
    await clock.advanceTime(CLIMATE_STEP_MS);
  }
}

async function sendMeterReadings(socket: Socket, time: number): Promise<void> {
  const firstHourTime = time - (time % HOUR_MS) - HISTORY_DAY_COUNT * DAY_MS;
  const events = Array.from({ length: HISTORY_DAY_COUNT }, (_, dayIndex): HubEvent => ({
    id: randomUUID(),
    occurredAt: formatInstant(time),
    type: 'readingsRecorded',
    readings: Array.from({ length: 24 }, (_, hourIndex) =>
      buildMeterReading(firstHourTime + dayIndex * DAY_MS + hourIndex * HOUR_MS),
    ),
  }));
  await socket.emitWithAck('hub:events', { events });
}

/** Connects with the hub's credentials while it is unplugged, and reports in its place. */
export async function seedHistory(stack: Stack, { home, hub }: Installation): Promise<void> {
  const { devices } = await home.getSnapshot();
  await hub.setPluggedIn(false);
  const auth: HubHandshake = { serial: hub.serial, secret: hub.record.secret, firmware: 'seed' };
  const socket = io(`${stack.server.url}/hub`, {
    auth,
    transports: ['websocket'],
    forceNew: true,
    ackTimeout: MINUTE_MS,
  });
  socket.on('hub:request', (_request, acknowledge) => acknowledge({ ok: true, response: null }));
  try {
    await sendClimateReports(stack, socket, devices);
    await sendMeterReadings(socket, stack.clock.getTime());
  } finally {
    socket.disconnect();
  }
  await hub.setPluggedIn(true);
  await home.waitUntilHubOnline();
  for (const device of devices) await hub.simulator.runDeviceAction(device, 'sendReport');
}

/** Imports the sample prices of the days that `seedHistory` reports readings for. */
export async function seedPastPrices({ clock, databaseUrl, dataDirectory }: Stack): Promise<void> {
  const days = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, dayIndex) =>
    format(subDays(clock.getTime(), dayIndex, IN_OSLO), 'yyyy-MM-dd'),
  ).reverse();
  const filePath = path.join(dataDirectory, 'samplePrices.json');
  await writeFile(filePath, JSON.stringify(days.flatMap((day) => listSamplePrices('NO1', day))));
  await runServerScript(databaseUrl, 'importPrices', filePath);
}
