import { readJoinLink } from '@inclusive/core/generation/join-link';
import * as v from 'valibot';
import { serverAddress } from '../../platform/server/address';

const EXAMPLE = 'Paste the whole link that the server shows. It looks like https://192.168.1.20:8080/join#abcd-efgh-…';
const NOT_SECURE = 'The link must start with https://, so that nobody else on the network can read what is typed.';
const ELSEWHERE = 'That link is for another server. Open it in the browser’s address bar instead.';

/** Plain HTTP is only for a server on the device itself, as in development. */
const SECURE = /^https:|^http:\/\/localhost(?:[:/]|$)/i;

export const typedLink = v.pipe(
  v.string(),
  v.transform(readJoinLink),
  v.object(
    {
      address: v.pipe(
        v.string(),
        v.regex(SECURE, NOT_SECURE),
        v.check((address) => serverAddress(address) === address, ELSEWHERE),
      ),
      code: v.optional(v.string()),
    },
    EXAMPLE,
  ),
);
