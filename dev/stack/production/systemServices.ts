import { execFile } from 'node:child_process';
import { mkdtemp, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from '../network';
import { SetupError } from '../setupError';
import { findServicePort, Service, type ServiceContext } from './service';

export type NetworkService = Service & { port: number; url: string };

/** Debian installs daemons outside the PATH of ordinary users. */
const DAEMON_ENVIRONMENT = { PATH: `${process.env.PATH}${path.delimiter}/usr/sbin` };

/** Initializes a private MySQL server with default durability. `url` names an absent database. */
export async function createMysql(context: ServiceContext): Promise<NetworkService> {
  const executable = process.env.MYSQLD_PATH ?? 'mysqld';
  const directory = await mkdtemp(path.join(context.dataDirectory, 'mysql-'));
  const options = ['--no-defaults', `--user=${userInfo().username}`, `--datadir=${directory}`];
  await promisify(execFile)(executable, [...options, '--initialize-insecure']).catch(
    (error: Error) => {
      throw new SetupError(`Set MYSQLD_PATH to the mysqld of MySQL 8.4.\n${error.message}`);
    },
  );
  const port = await findServicePort();
  const service = new Service(context, {
    name: 'mysql',
    command: [
      executable,
      ...options,
      `--bind-address=${LOOPBACK_HOST}`,
      `--port=${port}`,
      `--socket=${path.join(directory, 'mysql.sock')}`,
      '--mysqlx=OFF',
    ],
    readyPattern: /ready for connections/,
  });
  return Object.assign(service, { port, url: `mysql://root@${LOOPBACK_HOST}:${port}/varde` });
}

export async function createRedis(context: ServiceContext): Promise<NetworkService> {
  const port = await findServicePort();
  const options = { bind: LOOPBACK_HOST, port, dir: context.dataDirectory, save: '' };
  const service = new Service(context, {
    name: 'redis',
    command: [
      'redis-server',
      ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]),
    ],
    readyPattern: /Ready to accept connections/,
  });
  return Object.assign(service, { port, url: `redis://${LOOPBACK_HOST}:${port}` });
}

export interface MosquittoOptions {
  /** Whether each retained or queued message causes a save, instead of each minute. */
  shouldSaveOnChange?: boolean;
}

/** Configured as in docs/hub.md, apart from `shouldSaveOnChange`. */
export async function createMosquitto(
  context: ServiceContext,
  { shouldSaveOnChange = true }: MosquittoOptions = {},
): Promise<NetworkService> {
  const directory = await mkdtemp(path.join(context.dataDirectory, 'mosquitto-'));
  const configPath = path.join(directory, 'mosquitto.conf');
  const port = await findServicePort();
  const configLines = [
    `listener ${port} ${LOOPBACK_HOST}`,
    `user ${userInfo().username}`,
    'allow_anonymous true',
    'persistence true',
    `persistence_location ${directory}/`,
    `autosave_on_changes ${shouldSaveOnChange}`,
    `autosave_interval ${shouldSaveOnChange ? 1 : 60}`,
    'max_queued_messages 10000',
    'set_tcp_nodelay true',
  ];
  await writeFile(configPath, configLines.join('\n'));
  const service = new Service(context, {
    name: `mosquitto ${port}`,
    command: ['mosquitto', '-c', configPath],
    environment: DAEMON_ENVIRONMENT,
    readyPattern: /mosquitto version \S+ running/,
  });
  return Object.assign(service, { port, url: `mqtt://${LOOPBACK_HOST}:${port}` });
}
