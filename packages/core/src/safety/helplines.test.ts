import { expect, it } from 'vitest';
import { helpForRegion } from './helplines';

it('finds a region in either case', () => {
  expect(helpForRegion('gb')).toMatchObject({ emergency: '999', helplines: [{ name: 'Childline' }] });
});

it.each(['FR', '', undefined])('gives no number for %s', (region) => {
  expect(helpForRegion(region)).toBeUndefined();
});
