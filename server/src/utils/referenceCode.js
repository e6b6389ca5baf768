import { randomInt } from 'node:crypto';

// Omits characters that are confused when read out or written down: 0, O, 1, I, L.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 5;

/** Returns a code such as "P-4K7QX" for which `isTaken(code)` is false. */
export function createReferenceCode(prefix, isTaken) {
  const characters = Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]);
  const code = `${prefix}-${characters.join('')}`;
  return isTaken(code) ? createReferenceCode(prefix, isTaken) : code;
}
