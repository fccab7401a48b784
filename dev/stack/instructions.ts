import { networkInterfaces } from 'node:os';
import { TEST_LOGINS } from './seed/testLogins';
import type { Stack } from './startStack';

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses = []) => addresses)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function formatRow(name: string, value: string): string {
  return `  ${name.padEnd(22)}${value}`;
}

export function formatInstructions({ server, hubs }: Stack, appPort: number): string {
  return [
    '',
    'Varde is running.',
    formatRow('In a browser', `http://localhost:${appPort}`),
    ...listLanAddresses().map((address) => formatRow('In Expo Go', `exp://${address}:${appPort}`)),
    formatRow('Server', server.url),
    '',
    'Sign in with a test login or any new email address. The code is printed here, and shown in',
    'the dev panel: the DEV tab at the right edge of the app, which also operates the devices.',
    ...TEST_LOGINS.map(({ email, description }) => formatRow(email, description)),
    '',
    'Hub serials:',
    ...hubs.listHubs().map(({ serial, record }) => formatRow(serial, record.label)),
    '',
    'Prices and past readings are an invented sample.',
    'Ctrl-C stops everything. `npm run dev -- --reset` starts again with new data.',
    '',
  ].join('\n');
}
