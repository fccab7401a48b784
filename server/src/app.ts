import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { createBackgroundTasks } from './backgroundTasks.js';
import { createChannels } from './channels/channels.js';
import type { Context } from './context.js';
import { openDatabase } from './db/database.js';
import { createId } from './db/ids.js';
import { assertDatabaseMigrated } from './db/migrate.js';
import { configureExpressApp } from './http/expressApp.js';
import { JobWorker } from './jobs/worker.js';
import { PresenceMonitor } from './modules/hubs/service.js';
import { MODULES } from './modules/modules.js';
import { serveAppNamespace } from './realtime/appNamespace.js';
import { serveHubNamespace } from './realtime/hubNamespace.js';
import { createRealtime } from './realtime/realtime.js';
import { RevocationMonitor } from './realtime/revocationMonitor.js';

/** Every hub reconnects within seconds of a restart. */
const LISTEN_BACKLOG = 4096;

export type ServerDependencies = Pick<Context, 'config' | 'clock' | 'logger'>;

export interface VardeServer {
  context: Context;
  /** Resolves to the port on which the server listens. */
  startServer: () => Promise<number>;
  /** Closes the sockets, and waits for running requests and jobs. */
  stopServer: () => Promise<void>;
  startDueJobs: () => Promise<void>;
}

export function createServer(dependencies: ServerDependencies): VardeServer {
  const { config, logger } = dependencies;
  const expressApp = express();
  const httpServer = createHttpServer(expressApp);
  const { db, runTransaction, closeDatabase } = openDatabase(config.DATABASE_URL);
  const context: Context = {
    ...dependencies,
    db,
    runTransaction,
    instanceId: createId(),
    modules: MODULES,
    channels: createChannels(config),
    realtime: createRealtime(httpServer, logger, config.REDIS_URL),
    backgroundTasks: createBackgroundTasks(logger),
    wakeJobWorker: () => jobWorker.requestClaim(),
  };
  const jobWorker = new JobWorker(context);
  const presenceMonitor = new PresenceMonitor(context);
  const revocationMonitor = new RevocationMonitor(context);
  configureExpressApp(context, expressApp);
  serveAppNamespace(context);
  serveHubNamespace(context);

  async function startServer(): Promise<number> {
    await assertDatabaseMigrated(db);
    await presenceMonitor.startMonitoring();
    revocationMonitor.startMonitoring();
    httpServer.listen({ host: config.HOST, port: config.PORT, backlog: LISTEN_BACKLOG });
    await once(httpServer, 'listening');
    await jobWorker.startPolling();
    return (httpServer.address() as AddressInfo).port;
  }

  async function stopServer(): Promise<void> {
    jobWorker.stopPolling();
    revocationMonitor.stopMonitoring();
    await presenceMonitor.stopMonitoring();
    await context.realtime.closeConnections();
    await context.backgroundTasks.waitUntilIdle();
    context.realtime.disconnectCluster();
    await closeDatabase();
  }

  return { context, startServer, stopServer, startDueJobs: () => jobWorker.startDueJobs() };
}
