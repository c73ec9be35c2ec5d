import { expect, test } from 'vitest';
import { firstPersonVoice } from './first-person';

test.each([
  [['She goes in first and carries her bag'], ['I go in first and carry my bag']],
  [['Mum will collect her'], ['Mum will collect me']],
  [
    ['His coach is Mr Ode', 'He has a whistle'],
    ['My coach is Mr Ode', 'He has a whistle'],
  ],
  [
    ['Mrs Ray is away', 'She is back soon'],
    ['Mrs Ray is away', 'She is back soon'],
  ],
  [
    ['Dad will bring him', 'He can bring his book'],
    ['Dad will bring me', 'I can bring my book'],
  ],
  [['Tariq is going to camp'], ['I am going to camp']],
  [['Assembly is starting early'], ['Assembly is starting early']],
  [
    ['Painters are coming', 'They will use ladders'],
    ['Painters are coming', 'They will use ladders'],
  ],
])('%j', (sentences, expected) => {
  const voice = firstPersonVoice(sentences.join('. '));
  expect(sentences.map((sentence) => voice(sentence))).toEqual(expected);
});
