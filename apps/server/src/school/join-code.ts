import { createHash, randomInt, timingSafeEqual } from 'node:crypto';
import { kept } from './kept';

/** No two look alike. Sixteen of them are too many to guess. */
const CHARACTERS = 'abcdefghjkmnpqrstuvwxyz23456789';

const repeat = (times: number, make: () => string) => Array.from({ length: times }, make);
const newCode = () => repeat(4, () => repeat(4, () => CHARACTERS[randomInt(CHARACTERS.length)]!).join('')).join('-');

export const keptJoinCode = async (dataDir: string) =>
  (await kept(dataDir, 'join-code.txt', async () => newCode())).trim();

const digest = (text: string) => createHash('sha256').update(text).digest();

export const isJoinCode = (given: string, code: string) => timingSafeEqual(digest(given), digest(code));
