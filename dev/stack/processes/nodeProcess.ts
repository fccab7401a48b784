import { fork, type ChildProcess, type ForkOptions } from 'node:child_process';
import { on } from 'node:events';
import { createInterface } from 'node:readline';
import { MINUTE_MS } from '../time';

/** pino's levels 10 to 30: trace, debug and info. */
const ROUTINE_LOG_LINE = /^\{"level":[123]0,/;
const RETAINED_LINE_COUNT = 30;
const MESSAGE_TIMEOUT_MS = 2 * MINUTE_MS;

export type WriteLog = (line: string) => void;

interface NodeProcessOptions extends Pick<ForkOptions, 'cwd' | 'execArgv'> {
  /** The prefix of its log lines. */
  name: string;
  entryPath: string;
  environment: Record<string, string>;
  /** Receives warnings, errors and unstructured output. */
  writeLog: WriteLog;
}

/** A child Node process with line-buffered output and an IPC channel. */
export class NodeProcess {
  readonly child: ChildProcess;
  private readonly closed: Promise<unknown>;
  private recentLines: string[] = [];

  constructor(private readonly options: NodeProcessOptions) {
    const { entryPath, cwd, execArgv = [], environment } = options;
    const env = { ...process.env, ...environment };
    this.child = fork(entryPath, { cwd, execArgv, env, silent: true });
    this.child.on('error', (error) => this.handleLine(error.message));
    this.closed = new Promise((resolve) => this.child.once('close', resolve));
    for (const input of [this.child.stdout, this.child.stderr]) {
      if (input) createInterface({ input }).on('line', (line) => this.handleLine(line));
    }
  }

  get isRunning(): boolean {
    return this.child.exitCode === null && this.child.signalCode === null;
  }

  /** Returns the next IPC message of the given `type`. */
  async waitForMessage<Fields>(type: string): Promise<Fields> {
    const signal = AbortSignal.timeout(MESSAGE_TIMEOUT_MS);
    for await (const [message] of on(this.child, 'message', { close: ['close'], signal })) {
      if (message.type === type) return message;
    }
    const status = this.child.exitCode ?? this.child.signalCode;
    throw new Error([`${this.options.name} exited with ${status}`, ...this.recentLines].join('\n'));
  }

  async stopProcess(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.child.kill(signal);
    await this.closed;
  }

  private handleLine(line: string): void {
    this.recentLines = [...this.recentLines, line].slice(-RETAINED_LINE_COUNT);
    if (!ROUTINE_LOG_LINE.test(line)) this.options.writeLog(`[${this.options.name}] ${line}`);
  }
}
