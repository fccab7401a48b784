import { randomInt } from 'node:crypto';

const CROCKFORD_BASE32_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function generateBase32Code(length: number): string {
  return Array.from({ length }, () => CROCKFORD_BASE32_ALPHABET.charAt(randomInt(32))).join('');
}

export function isSameName(firstName: string, secondName: string): boolean {
  return firstName.toLowerCase() === secondName.toLowerCase();
}
