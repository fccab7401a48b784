import { createHash, randomInt, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '../../time.js';
import type { DriverDependencies } from '../deviceDriver.js';

const STORE_KEY = 'ocpp/pendingCredentials';
const PENDING_LIFETIME_MS = 24 * HOUR_MS;
/** Has no characters that look alike, since the values are typed in. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
/** The minimum that OCPP 1.6's security profile 1 allows: 79 bits with this alphabet. */
const PASSWORD_LENGTH = 16;

interface Credentials {
  identity: string;
  password: string;
  shownAt: number;
}

function createRandomText(length: number): string {
  return Array.from({ length }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}

export function hashPassword(password: string | Buffer): string {
  return createHash('sha256').update(password).digest('hex');
}

export function verifyPassword(password: Buffer, expectedHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashPassword(password)), Buffer.from(expectedHash));
}

/** The credentials of the next charger. Entering them takes longer than one pairing window. */
export class PendingCredentials {
  constructor(private readonly dependencies: DriverDependencies<unknown>) {}

  getOrCreateCredentials(): Credentials {
    const { clock, store } = this.dependencies;
    const shownAt = clock.getTime();
    const stored = store.readValue<Credentials | null>(STORE_KEY);
    const credentials =
      stored && shownAt - stored.shownAt < PENDING_LIFETIME_MS
        ? { ...stored, shownAt }
        : {
            identity: `varde${createRandomText(5)}`,
            password: createRandomText(PASSWORD_LENGTH),
            shownAt,
          };
    store.writeValue(STORE_KEY, credentials);
    return credentials;
  }

  deleteCredentials(): void {
    this.dependencies.store.writeValue(STORE_KEY, null);
  }
}
