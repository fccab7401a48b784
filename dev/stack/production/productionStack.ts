import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Session } from '../api/accounts';
import type { SentMessage } from '../control/types';
import { LOOPBACK_HOST } from '../network';
import type { WriteLog } from '../processes/nodeProcess';
import { MessageLog } from '../receivers/messageLog';
import { generateSecret, startReceivers } from '../receivers/startReceivers';
import { TcpProxy } from '../tcpProxy';
import { PhoneSocket } from './phoneSocket';
import { createServerService, runBuiltScript } from './productServices';
import type { Service, ServiceContext } from './service';
import { createMysql, type NetworkService } from './systemServices';

/**
 * Runs the production builds with real system services, on real time. Start what is needed in
 * the order of the methods; `stopStack` ends all of it and deletes its files.
 */
export class ProductionStack implements ServiceContext {
  /** What the receivers have accepted. */
  readonly messages = new MessageLog();
  /** Runs before a channel accepts a message. It hangs while pending and fails on a rejection. */
  readonly deliveryHooks = new Map<SentMessage['channel'], () => Promise<unknown>>();
  /** Applies to the servers that are started after a change. */
  readonly serverEnvironment: Record<string, string> = { JWT_SECRET: generateSecret() };
  databaseUrl = '';
  private readonly services: Service[] = [];
  private readonly cleanups: (() => unknown)[] = [];

  constructor(
    readonly dataDirectory: string,
    readonly writeLog: WriteLog,
  ) {}

  addCleanup(cleanup: () => unknown): void {
    this.cleanups.push(cleanup);
  }

  /** Starts `service`, and kills it when the stack stops. */
  async addService<Started extends Service>(service: Started): Promise<Started> {
    this.services.push(service);
    this.addCleanup(() => service.stopService());
    await service.startService();
    return service;
  }

  /** Starts a private MySQL server and migrates a database on it. */
  async startMysql(): Promise<NetworkService> {
    const mysql = await this.addService(await createMysql(this));
    await this.migrateDatabase(mysql.url);
    return mysql;
  }

  /** The alternative to `startMysql`, for a MySQL server that is already running. */
  async migrateDatabase(databaseUrl: string): Promise<void> {
    this.databaseUrl = databaseUrl;
    await runBuiltScript(databaseUrl, 'migrate');
  }

  async startServer(redis?: NetworkService): Promise<NetworkService> {
    const server = await createServerService(this, {
      ...this.serverEnvironment,
      DATABASE_URL: this.databaseUrl,
      REDIS_URL: redis?.url ?? '',
    });
    return this.addService(server);
  }

  async startProxy(server: NetworkService): Promise<TcpProxy & { url: string }> {
    const proxy = new TcpProxy(server.port);
    this.addCleanup(() => proxy.stopProxy());
    const port = await proxy.startProxy();
    return Object.assign(proxy, { url: `http://${LOOPBACK_HOST}:${port}` });
  }

  async connectPhone(server: { url: string }, { token }: Session): Promise<PhoneSocket> {
    const phone = new PhoneSocket(server.url, token);
    this.addCleanup(() => phone.socket.disconnect());
    await phone.waitUntilConnected();
    return phone;
  }

  listCrashedServices(): string[] {
    return this.services.filter(({ hasCrashed }) => hasCrashed).map(({ name }) => name);
  }

  async stopStack(): Promise<void> {
    for (const cleanup of this.cleanups.splice(0).reverse()) await cleanup();
  }
}

/** Starts only the SMTP and webhook receivers. `writeLog` gets all output of every service. */
export async function startProductionStack(writeLog: WriteLog = () => {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'varde-production-'));
  const stack = new ProductionStack(dataDirectory, writeLog);
  stack.addCleanup(() => rm(dataDirectory, { recursive: true, force: true }));
  const receivers = await startReceivers(async (message) => {
    await stack.deliveryHooks.get(message.channel)?.();
    stack.messages.appendMessage(message);
  });
  stack.addCleanup(receivers.stopReceivers);
  Object.assign(stack.serverEnvironment, receivers.environment);
  return stack;
}
