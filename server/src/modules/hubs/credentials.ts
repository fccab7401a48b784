import { createHash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { DatabaseContext } from '../../context.js';
import { HubHandshakeSchema } from '../../contract/hubSocket.js';
import { ProblemError } from '../../http/problemError.js';
import { generateBase32Code } from '../../text.js';
import { findHubBySerial } from './queries.js';
import { SerialInputSchema } from './schemas.js';
import { hubs } from './tables.js';

interface HubCredentials {
  serial: string;
  secret: string;
}

/** A fast hash suffices, because a secret has 256 random bits. */
function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function generateHubCredentials(): HubCredentials {
  return {
    serial: SerialInputSchema.parse(`VRD${generateBase32Code(12)}`),
    secret: randomBytes(32).toString('hex'),
  };
}

export async function registerHub(
  { db }: DatabaseContext,
  { serial, secret }: HubCredentials,
): Promise<void> {
  await db.insert(hubs).values({ serial, secretHash: hashSecret(secret), firmware: '' });
}

/** Returns the serial, and stores the firmware version that the handshake names. */
export async function authenticateHub(context: DatabaseContext, auth: unknown): Promise<string> {
  const handshake = HubHandshakeSchema.safeParse(auth).data;
  const hub = handshake && (await findHubBySerial(context, handshake.serial));
  if (!hub || hub.secretHash !== hashSecret(handshake.secret)) {
    throw new ProblemError('unauthenticated', 'serial or secret is invalid');
  }
  const { serial, firmware } = handshake;
  if (hub.firmware !== firmware) {
    await context.db.update(hubs).set({ firmware }).where(eq(hubs.serial, serial));
  }
  return serial;
}
