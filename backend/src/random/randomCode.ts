import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET } from '@wlc/domain';

/** A secure-random code that is easy to read out and to type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
}
