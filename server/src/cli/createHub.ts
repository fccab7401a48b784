import { parseArgs } from 'node:util';
import QRCode from 'qrcode';
import { generateHubCredentials, registerHub } from '../modules/hubs/credentials.js';
import { runScript } from './runScript.js';

await runScript(async (context) => {
  const { values } = parseArgs({ options: { label: { type: 'string' } } });
  const credentials = generateHubCredentials();
  // The label goes first, so that an unwritable path leaves no hub whose secret was never printed.
  if (values.label) await QRCode.toFile(values.label, credentials.serial, { type: 'svg' });
  await registerHub(context, credentials);
  console.log(JSON.stringify(credentials));
});
