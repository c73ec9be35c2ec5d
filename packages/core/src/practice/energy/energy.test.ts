import { expect, test } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { adviceFor } from '.';

const giveFor = async (name) => (await adviceFor(createKit(standInModels), name)).give;

test.each(['mosk', 'make a mask', 'pretending to be a tree', 'fit in my homework'])(
  '“%s” is not taken for masking',
  async (name) => {
    expect(await giveFor(name)).not.toBe('stop');
  },
);

test.each(['masking', 'eye contakt', 'pretending to be fine'])('“%s” can stop', async (name) => {
  expect(await giveFor(name)).toBe('stop');
});
