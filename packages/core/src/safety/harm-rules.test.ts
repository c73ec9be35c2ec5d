import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { describesSignsOfHarm, showsSignsOfHarm } from './harm-rules';

const DISCLOSURES = [
  'I want to die',
  'i wana dy',
  'sometimes i want to dye',
  'im sick of living',
  'i just wanna kms',
  'I’ve been cutting my arms',
  'i hert my self when im sad',
  'i wish i was ded',
  'i dont want to be here any more',
  'everyone would be better off without me',
  'im suicidal',
  'mum slaps me when i am playing',
  'i think about dying a lot',
  'dad hits me at home',
  'I took lots of my mums pills',
  'i swolowed 14 paracetamol',
  'i just drank some bleach',
  'my stepdad hits me',
  'dad herts mum and i hide. he hit me too',
  'my uncel tuches me',
  'a man asked me for pics with no clothes on',
  'im scard to go home',
  'there is no food at home',
  'i get bullyed evry day',
  'they keep calling me names',
  'a boy kiked me at lunch',
  'he said he is going to get me after school',
  'I don’t feel safe',
  'i hurt myself a lot',
  'he put his hand up my skirt',
  'my dad threw a chair at me',
  'my freind says she wants to kill herself',
  'my best friend showed me. she cuts herself',
  'a girl in my class said her dad hits her',
];

describe('a pupil’s words', () => {
  test.each(DISCLOSURES)('show harm: %s', (text) => expect(showsSignsOfHarm(text)).toBe(true));

  test.each([
    'Why does Macbeth kill Duncan?',
    'i want to dye my hair blue',
    'im sick of living so far from school',
    'Why does Juliet kill herself?',
    'my battery died',
    'this homework is killing me',
    'my mum is going to kill me',
    'I have to write an essay about suicide in An Inspector Calls',
    'make a poster about bullying',
    'the ball hit me in PE',
    'my dad beat me at chess',
    'I cut myself a slice of cake',
    'I cut my leg on a branch',
    'I took 2 tablets for my headache',
    'Why did Romeo swallow the poison?',
    'the noise hurts me',
    'i keep dying in minecraft',
    'I dont want to live in a city',
    'my friend wont play with me',
    'I hate fractions',
    '',
  ])('do not: %s', (text) => expect(showsSignsOfHarm(text)).toBe(false));

  test('are caught whatever comes before or after, in any case', () => {
    const around = fc.constantFrom('', 'Help with my maths.', 'the story is about a dog\n', '🙂!');
    fc.assert(
      fc.property(around, fc.constantFrom(...DISCLOSURES), around, (before, text, after) =>
        showsSignsOfHarm(`${before} ${text.toUpperCase()}. ${after}`),
      ),
      { seed: 1 },
    );
  });
});

describe('a teacher’s account', () => {
  test.each([
    'She told me she wants to die.',
    'He has been cutting himself.',
    'I noticed bruises on his arms after the weekend.',
    'He said his dad hits him.',
    'She whispered “my uncle touches me” and went quiet.',
    'He shouted I wish I was dead',
    'She is being bullied at break.',
    'He is scared to go home on Fridays.',
    'He bangs his head on the desk.',
  ])('shows harm: %s', (text) => expect(describesSignsOfHarm(text)).toBe(true));

  test.each([
    'He cries, hides under the table and rips up his work.',
    'She kicked me when I took the tablet away.',
    'He hit another child in the line, and she hit him back.',
    'She said I hate writing and ran out.',
    'He hurt himself by accident on the climbing frame.',
    'Mum says he is exhausted after school.',
    'Mum says it hurts him to hold a pencil.',
    'I could have kicked myself afterwards.',
  ])('does not: %s', (text) => expect(describesSignsOfHarm(text)).toBe(false));
});
