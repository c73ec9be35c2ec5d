import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { standInModels } from '../generation/stand-in';
import { helpForRegion } from '../safety/helplines';
import { createKit } from './kit';

const job = { instruction: '', examples: [], minLines: 1, maxLines: 1, maxLength: 200 };
const shown = (line) => createKit({ ...standInModels, language: { complete: async () => [line] } }).ask(job, 'input');

describe('a line that the model wrote', () => {
  const helplines = ['GB', 'IE', 'US', 'CA', 'AU', 'NZ']
    .map(helpForRegion)
    .flatMap(({ helplines, emergency }) => [...helplines.map(({ contact }) => contact), `Try ${emergency}.`]);

  it.each([
    ...helplines,
    'Talk to someone on 116 123.',
    'Ring the police on 101.',
    'Try +44 (0)20 7946 0000.',
    'Try 1-800-FOR-HELP.',
    'Dial 9-1-1.',
    'Call nine nine nine.',
    'Try ０８００ １１１１.',
  ])('is dropped for a phone number: %s', async (line) => expect(await shown(line)).toEqual([]));

  it('is dropped however a long number is grouped', async () => {
    const digit = fc.tuple(fc.nat(9), fc.constantFrom('', ' ', '-', '.', ') ', ' – ')).map((pair) => pair.join(''));
    await fc.assert(
      fc.asyncProperty(fc.array(digit, { minLength: 5, maxLength: 14 }), async (digits) => {
        expect(await shown(`Try ${digits.join('')} today.`)).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it.each(['Read pages 12 to 15.', 'Add 250 and 125.', 'Find 1066 on the timeline.', 'Count to 1,000.'])(
    'is kept with everyday numbers: %s',
    async (line) => expect(await shown(line)).toEqual([line]),
  );
});
