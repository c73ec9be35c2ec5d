import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

// No count makes four digits hard to guess from a copied file, and Hermes has no JIT, so this is kept quick.
const ROUNDS = 2000;

export const PIN_LENGTH = 4;
export const isPin = (text: string): boolean => text.length === PIN_LENGTH && /^\d+$/.test(text);

export async function hashPin(pin: string, salt: string, rounds = ROUNDS): Promise<string> {
  return ['pbkdf2-sha256', rounds, salt, bytesToHex(await pbkdf2Async(sha256, pin, salt, { c: rounds }))].join('$');
}

export async function matchesPin(pin: string, stored: string): Promise<boolean> {
  const [, rounds, salt = ''] = stored.split('$');
  return (await hashPin(pin, salt, Number(rounds))) === stored;
}
