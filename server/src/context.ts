import type { Logger } from 'pino';
import type { BackgroundTasks } from './backgroundTasks.js';
import type { Channels } from './channels/channels.js';
import type { Clock } from './clock.js';
import type { Config } from './config.js';
import type { Database, RunTransaction } from './db/database.js';
import type { Realtime } from './realtime/realtime.js';
import type { ServerModule } from './serverModule.js';

/** The part of the context that command-line scripts also have. */
export interface DatabaseContext {
  /** The pool, or the open transaction inside `runInTransaction`. */
  db: Database;
  clock: Clock;
}

export type AfterCommitCallback = (context: Context) => unknown;

export interface Context extends DatabaseContext {
  /** Only for `runInTransaction`. */
  runTransaction: RunTransaction;
  config: Config;
  logger: Logger;
  /** Identifies this process among the server instances. */
  instanceId: string;
  modules: readonly ServerModule[];
  channels: Channels;
  realtime: Realtime;
  backgroundTasks: BackgroundTasks;
  wakeJobWorker: () => void;
  /** Present only inside a transaction. */
  afterCommitCallbacks?: AfterCommitCallback[];
}
