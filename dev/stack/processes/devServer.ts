import { LOOPBACK_HOST } from '../network';
import { forkDevEntry, type ProcessContext } from './devEntry';
import type { NodeProcess } from './nodeProcess';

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

  async stopServer(signal?: NodeJS.Signals): Promise<void> {
    await this.nodeProcess?.stopProcess(signal);
  }
}
