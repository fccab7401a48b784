import { randomUUID } from 'node:crypto';
import { LOOPBACK_HOST } from '../network';
import { forkDevEntry, type ProcessContext } from './devEntry';
import type { NodeProcess } from './nodeProcess';

export interface HubCredentials {
  serial: string;
  secret: string;
}

/** The server's dev entry. It keeps its port when it is started again. */
export class DevServer {
  private nodeProcess: NodeProcess | undefined;

  constructor(
    private readonly context: ProcessContext,
    private readonly environment: Record<string, string>,
    public port = 0,
  ) {}

  get url(): string {
    return `http://${LOOPBACK_HOST}:${this.port}`;
  }

  get isRunning(): boolean {
    return this.nodeProcess?.isRunning ?? false;
  }

  async startServer(): Promise<void> {
    if (this.isRunning) return;
    const { nodeProcess, ready } = forkDevEntry<{ port: number }>(this.context, 'server', {
      ...this.environment,
      PORT: String(this.port),
    });
    this.nodeProcess = nodeProcess;
    this.port = (await ready).port;
  }

  /** Does what `create-hub` does, without the start-up time of another process. */
  async createHubCredentials(): Promise<HubCredentials> {
    if (!this.nodeProcess?.isRunning) throw new Error('Creating a hub requires a running server');
    const replyType = `hubCreated:${randomUUID()}`;
    const reply = this.nodeProcess.waitForMessage<{ credentials: HubCredentials }>(replyType);
    this.nodeProcess.child.send({ type: 'createHub', replyType });
    return (await reply).credentials;
  }

  async stopServer(signal?: NodeJS.Signals): Promise<void> {
    await this.nodeProcess?.stopProcess(signal);
  }
}
