/** The entry point of `npm run dev`. */
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { startControlApi } from './control/controlApi';
import { getDatabaseUrl } from './database';
import { isSeedComplete, markSeedComplete, resetDevData } from './devData';
import { formatInstructions } from './instructions';
import { LOOPBACK_HOST } from './network';
import { DEV_APP_DIRECTORY, DEV_DATA_DIRECTORY } from './paths';
import { assertPortAvailable, assertServerPackagesInstalled } from './prerequisites';
import { spawnExpo } from './processes/expoCli';
import { SEED_CLOCK_OFFSET_MS, seedHomes } from './seed/seedHomes';
import { runEntryPoint } from './setupError';
import { startStack, type Stack } from './startStack';
import { waitUntil } from './time';

/** Every interface, so that a phone on the same network can connect. */
const HOST = '0.0.0.0';
const SERVER_PORT = 4000;
const CONTROL_PORT = 4100;
const APP_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Ctrl-C reaches every child at once, and each would log the loss of its connections. */
let isStopping = false;

async function startSeededStack(shouldReset: boolean): Promise<Stack> {
  const devData = { databaseUrl: getDatabaseUrl(), dataDirectory: DEV_DATA_DIRECTORY };
  const shouldSeed = shouldReset || !(await isSeedComplete(devData));
  if (shouldSeed) await resetDevData(devData);
  console.log('Starting the server and the simulated homes…');
  const stack = await startStack(devData.databaseUrl, devData.dataDirectory, {
    serverAddress: { host: HOST, port: SERVER_PORT },
    clockOffsetMs: SEED_CLOCK_OFFSET_MS,
    writeLog(line) {
      if (!isStopping) console.error(line);
    },
  });
  if (shouldSeed) {
    console.log('Creating the sample homes (first start only)…');
    await seedHomes(stack);
    await markSeedComplete(devData);
  }
  return stack;
}

function isExpoReady(): Promise<boolean> {
  return fetch(`http://${LOOPBACK_HOST}:${APP_PORT}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Runs Expo's dev server until it fails or a stop signal arrives. Returns the exit code. */
async function serveApp(stack: Stack): Promise<number> {
  const expo = spawnExpo(DEV_APP_DIRECTORY, ['start', '--go', '--port', String(APP_PORT)]);
  const exited = once(expo, 'exit');
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      isStopping = true;
      expo.kill();
    });
  }
  const hasStopped = () => (expo.exitCode ?? expo.signalCode) !== null;
  await waitUntil('Expo is ready', () => hasStopped() || isExpoReady(), Infinity);
  if (!hasStopped()) console.log(formatInstructions(stack, APP_PORT));
  await exited;
  return isStopping ? 0 : (expo.exitCode ?? 1);
}

// A signal during start-up ends this process at once; its children exit when their IPC closes.
runEntryPoint(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
  assertServerPackagesInstalled();
  for (const port of [SERVER_PORT, CONTROL_PORT, APP_PORT]) {
    await assertPortAvailable({ host: HOST, port });
  }
  const stack = await startSeededStack(values.reset);
  const controlApi = await startControlApi(stack, { host: HOST, port: CONTROL_PORT });
  stack.messages.on('message', ({ channel, to, subject, text }) => {
    console.log(`[${channel}] ${to}: ${subject ?? text}`);
  });
  process.exitCode = await serveApp(stack);
  controlApi.stopServer();
  await stack.stopStack();
});
