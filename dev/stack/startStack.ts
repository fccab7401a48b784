import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from './database';
import { LOOPBACK_HOST, type ListenAddress } from './network';
import { startPriceSource } from './prices/priceSource';
import { forkDevEntry } from './processes/devEntry';
import { DevServer } from './processes/devServer';
import { HubPool } from './processes/hubPool';
import type { WriteLog } from './processes/nodeProcess';
import { StackClock } from './processes/stackClock';
import { MessageLog } from './receivers/messageLog';
import { startReceivers } from './receivers/startReceivers';
import { loadStackState } from './stackState';

interface StackOptions {
  serverAddress?: ListenAddress;
  /** Applies when the data directory holds no earlier state. */
  clockOffsetMs?: number;
  writeLog?: WriteLog;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts the server, the simulator, the stored hubs and the local services that they call. */
export async function startStack(
  databaseUrl: string,
  dataDirectory: string,
  { serverAddress = {}, clockOffsetMs = 0, writeLog = console.error }: StackOptions,
) {
  const { state, saveState } = loadStackState(dataDirectory, clockOffsetMs);
  const clock = new StackClock(state, saveState);
  const context = { clock, databaseUrl, dataDirectory, saveState, writeLog };
  const messages = new MessageLog(() => clock.getTime());
  const receivers = await startReceivers((message) => messages.appendMessage(message));
  const priceSource = await startPriceSource(() => clock.getTime());

  const serverEnvironment = {
    ...receivers.environment,
    DATABASE_URL: databaseUrl,
    JWT_SECRET: state.jwtSecret,
    HOST: serverAddress.host ?? LOOPBACK_HOST,
    PRICE_SOURCE_URL: priceSource.urlTemplate,
    REDIS_URL: '',
  };
  const server = new DevServer(context, serverEnvironment, serverAddress.port);
  const simulator = forkDevEntry<{ url: string }>(context, 'simulator', {
    SIMULATOR_STATE_FILE: path.join(dataDirectory, 'simulator.json'),
  });
  const [{ url: simulatorUrl }] = await Promise.all([simulator.ready, server.startServer()]);
  const hubs = new HubPool({ ...context, server, simulatorUrl }, state.hubs);
  await hubs.startPluggedInHubs();

  async function stopStack(): Promise<void> {
    await hubs.stopHubs();
    await Promise.all([server.stopServer(), simulator.nodeProcess.stopProcess()]);
    receivers.stopReceivers();
    priceSource.stopServer();
  }

  return { ...context, messages, priceSource, server, simulatorUrl, hubs, stopStack };
}

/** Starts a stack whose database and data directory are deleted when it stops. */
export async function startTemporaryStack(options: StackOptions = {}): Promise<Stack> {
  const databaseUrl = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'varde-stack-'));

  async function deleteData(): Promise<void> {
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    const stack = await startStack(databaseUrl, dataDirectory, options);
    return { ...stack, stopStack: () => stack.stopStack().finally(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
