import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { LOOPBACK_HOST } from '../network';
import { HUB_DIRECTORY, SERVER_DIRECTORY } from '../paths';
import type { HubCredentials } from '../processes/devServer';
import { findServicePort, Service, type ServiceContext } from './service';
import type { NetworkService } from './systemServices';

const executeFile = promisify(execFile);

/** Writes server/dist and hub/dist, which the other functions of this file run. */
export async function buildServerAndHub(): Promise<void> {
  await Promise.all(
    [SERVER_DIRECTORY, HUB_DIRECTORY].map((cwd) => executeFile('npm', ['run', 'build'], { cwd })),
  );
}

/** Returns the script's output. */
export async function runBuiltScript(databaseUrl: string, scriptName: string): Promise<string> {
  const scriptPath = path.join(SERVER_DIRECTORY, `dist/cli/${scriptName}.js`);
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return (await executeFile(process.execPath, [scriptPath], { env })).stdout;
}

export async function createServerService(
  context: ServiceContext,
  environment: Record<string, string>,
): Promise<NetworkService> {
  const port = await findServicePort();
  const service = new Service(context, {
    name: `server ${port}`,
    command: [process.execPath, path.join(SERVER_DIRECTORY, 'dist/main.js')],
    environment: { ...environment, HOST: LOOPBACK_HOST, PORT: String(port) },
    readyPattern: /Server listening/,
  });
  return Object.assign(service, { port, url: `http://${LOOPBACK_HOST}:${port}` });
}

/** The hub is ready before it has connected to broker and server. */
export function createHubService(
  context: ServiceContext,
  { serial, secret }: HubCredentials,
  { serverUrl, mqttUrl }: { serverUrl: string; mqttUrl: string },
) {
  const dataDirectory = path.join(context.dataDirectory, serial);
  const service = new Service(context, {
    name: `hub ${serial}`,
    command: [process.execPath, path.join(HUB_DIRECTORY, 'dist/main.js')],
    environment: {
      SERVER_URL: serverUrl,
      HUB_SERIAL: serial,
      HUB_SECRET: secret,
      MQTT_URL: mqttUrl,
      DATA_DIRECTORY: dataDirectory,
      OCPP_HOST: LOOPBACK_HOST,
      OCPP_PORT: '0',
    },
    readyPattern: /Hub started/,
  });
  return Object.assign(service, { serial, dataDirectory });
}
