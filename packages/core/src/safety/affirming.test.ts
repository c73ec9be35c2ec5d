import { expect, it } from 'vitest';
import { isAffirming } from './affirming';

it.each([
  'I do not have to make eye contact.',
  'Offer a wobble cushion instead of asking them to sit still.',
  'Reward charts rarely help here.',
  'Plot the normal distribution.',
  'Agree a non-verbal signal.',
])('lets through: %s', (text) => expect(isAffirming(text)).toBe(true));

it.each([
  'I will make eye contact.',
  'Do not shout. Sit still.',
  'He suffers from autism.',
  'Give low ability pupils the short sheet.',
  'She can earn her break by finishing.',
  'Start a sticker chart.',
])('stops: %s', (text) => expect(isAffirming(text)).toBe(false));
