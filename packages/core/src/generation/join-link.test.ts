import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { JOIN_CODE, joinLink, readJoinLink } from './join-link';

it('reads back the link that it writes', () => {
  const addresses = fc.constantFrom('https://a.example', 'https://192.168.1.20:8080', 'https://[fd00::1]:8443/tools');
  const property = fc.property(addresses, fc.stringMatching(JOIN_CODE), (address, code) => {
    expect(readJoinLink(` ${joinLink(address, code)}\n`)).toEqual({ address, code });
  });
  fc.assert(property, { seed: 1 });
});

it.each(['https://a.example', 'https://a.example/tools'])('takes %s alone, dropping a last slash', (address) => {
  expect(readJoinLink(`${address}/`)).toEqual({ address });
});

it.each(['classroom', 'ftp://a.example', 'https://', 'https://me:secret@a.example', 'https://a.example/join#short'])(
  'refuses %j',
  (text) => expect(readJoinLink(text)).toBeUndefined(),
);
