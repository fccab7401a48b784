import { spawn, type ChildProcess } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { createInterface } from 'node:readline';
import { assertPortAvailable } from '../prerequisites';
import type { WriteLog } from '../processes/nodeProcess';

export interface ServiceContext {
  /** Holds the files of every service. */
  dataDirectory: string;
  writeLog: WriteLog;
}

export interface StartOptions {
  environment?: Record<string, string>;
  /** A command that executes the service's command, such as `prlimit --fsize=0`. */
  commandPrefix?: readonly string[];
}

interface ServiceDefinition {
  name: string;
  command: string[];
  environment?: Record<string, string>;
  /** The service is ready when an output line matches. */
  readyPattern: RegExp;
}

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill('SIGKILL')));

/** Below the ephemeral range, so that no other socket is given the port during a restart. */
export async function findServicePort(): Promise<number> {
  const port = randomInt(20_000, 32_000);
  return assertPortAvailable({ port }).then(() => port, findServicePort);
}

/** A program that can be killed and started again with the same arguments and files. */
export class Service {
  /** Whether a ready process has ever exited without `stopService`. */
  hasCrashed = false;
  isReady = false;
  private child: ChildProcess | undefined;
  private closed: Promise<number | null> = Promise.resolve(null);

  constructor(
    private readonly context: ServiceContext,
    private readonly definition: ServiceDefinition,
  ) {}

  get name(): string {
    return this.definition.name;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves when the service is ready, and rejects with its output if it exits before that. */
  startService({ environment, commandPrefix = [] }: StartOptions = {}): Promise<void> {
    const [executable = '', ...commandArguments] = [...commandPrefix, ...this.definition.command];
    // The caller's own settings, such as REDIS_URL, must not reach the service.
    const env = { PATH: process.env.PATH, ...this.definition.environment, ...environment };
    const child = spawn(executable, commandArguments, { env: { ...env, NODE_ENV: 'production' } });
    this.trackProcess(child);
    return new Promise((resolve, reject) => {
      const startupLines: string[] = [];
      const handleLine = (line: string) => {
        this.context.writeLog(`[${this.name}] ${line}`);
        if (this.isReady || child.killed) return;
        startupLines.push(line);
        this.isReady = this.definition.readyPattern.test(line);
        if (this.isReady) resolve();
      };
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', handleLine);
      }
      child.on('error', (error) => handleLine(error.message));
      child.on('close', () => {
        reject(new Error([`${this.name} exited during start-up`, ...startupLines].join('\n')));
      });
    });
  }

  /** Returns the exit code, which is null when the signal ended the process. */
  stopService(signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> {
    this.isReady = false;
    this.child?.kill(signal);
    return this.closed;
  }

  private trackProcess(child: ChildProcess): void {
    this.child = child;
    runningProcesses.add(child);
    this.closed = new Promise((resolve) => {
      child.on('close', (exitCode) => {
        runningProcesses.delete(child);
        this.hasCrashed ||= this.isReady;
        this.isReady = false;
        resolve(exitCode);
      });
    });
  }
}
