import * as v from 'valibot';
import { serverAddress } from './server-address';

test.each([
  [' https://classroom.school.example/ ', 'https://classroom.school.example'],
  ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['https://[fd00::1]:8443/tools/', 'https://[fd00::1]:8443/tools'],
  ['', ''],
])('%j is stored as %j', (typed, stored) => {
  expect(v.parse(serverAddress, typed)).toBe(stored);
});

test.each(['classroom', 'ftp://school.example', 'https://', 'https://me:secret@school.example', 'https://a b'])(
  '%j is refused with an example',
  (typed) => expect(() => v.parse(serverAddress, typed)).toThrow('Type an address like'),
);
