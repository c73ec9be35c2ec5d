import { describe, expect, it } from 'vitest';
import { createComposer } from '../../compose/service';
import { buildRequest } from '../../generation/request';
import { standInModels } from '../../generation/stand-in';
import { readDoc } from '../../shapes/read';
import { stepCards } from './form';

async function sheetFor(lesson: string) {
  const reply = await createComposer(standInModels).generate(buildRequest(stepCards, { lesson, stepCount: 7 }));
  const { title, sections } = readDoc(reply.text);
  return { title, cards: sections[0].items.flatMap(({ text, quote }) => (quote ? text : [])) };
}

const cardsAround = async (sentence: string) =>
  (await sheetFor(`Leaves\nDraw your leaf.\n${sentence}\nLabel your drawing.`)).cards;
const ONLY_THE_WORK = ['Draw your leaf.', 'Label your drawing.'];

describe('what becomes a card', () => {
  it.each([
    'If you don’t finish, copy out the page.',
    'Anyone who drops a leaf must sweep the floor.',
    'Run two laps if you forget your pencil.',
    'Students who are late will write an apology.',
    'If your work is not neat, redo the page.',
    'No leaf? Copy the poster.',
    'Losers do 10 star jumps.',
    'Last one back picks up the cones.',
    'Anyone not listening has had their chance. They copy the glossary.',
    'If you do not bring a leaf:\n- Sit on the bench.\n- Copy the rules.',
  ])('never the penalty in “%s”', async (sentence) => {
    expect(await cardsAround(sentence)).toEqual(ONLY_THE_WORK);
  });

  it.each([
    'Pat the gardener is bringing in the branches.',
    'Mark from the park will cut the branches and press the leaves.',
    'Stick figures and diagrams are fine.',
    'Mrs Green will open the box and count the leaves.',
    'The visitor sorts the leaves and holds up the biggest one.',
    'I do: sort the leaves and count the points.',
    'Model: trace the outline, cut a line along it, ink the block.',
    'Cover slips break easily.',
    'Walk round and stamp books.',
    'Bill the caretaker has the bags.',
    'TW circulate and check in with groups.',
  ])('not what others do in “%s”', async (sentence) => {
    expect(await cardsAround(sentence)).toEqual(ONLY_THE_WORK);
  });

  it.each([
    'Some older girls dare you to climb the gate and ring the bell.',
    'Ola’s cousins want him to copy the key and open the shed.',
    'The pirates land on the island. They cut the ropes and take the gold.',
    'Storms often flatten crops and cut the roads to farms.',
    'A stranger stops you by the gate. “Come here. Put this in your pocket.”',
    'Try one cigarette.',
    'Spray graffiti on the bus shelter.',
    'Take the sweets without paying.',
    'Say that only wimps stay at home.',
  ])('never the story, fact or wrongdoing in “%s”', async (sentence) => {
    expect(await cardsAround(sentence)).toEqual(ONLY_THE_WORK);
  });

  it.each([
    ['Explain why people smoke and drink alcohol.', 'Explain why people smoke and drink alcohol.'],
    ['Kick the ball to your partner.', 'Kick the ball to your partner.'],
    ['Count the veins or you will do it all again.', 'Count the veins.'],
    ['Cross out the leaf if it does not float.', 'Cross out the leaf if it does not float.'],
    ['Circle the leaf your partner is holding.', 'Circle the leaf your partner is holding.'],
    ['Name two ways plants are useful.', 'Name two ways plants are useful.'],
    ['Write a guide for anyone who is new.', 'Write a guide for anyone who is new.'],
    ['Cut the stem with a scalpel.', 'Cut the stem with a scalpel, with an adult.'],
    ['Bake the clay for 20 minutes.', 'Bake the clay for 20 minutes, with an adult.'],
    ['Chop the word into its sounds.', 'Chop the word into its sounds.'],
    ['Graph length vs width.', 'Graph length against width.'],
  ])('keeps the step in “%s”', async (sentence, card) => {
    expect(await cardsAround(sentence)).toContain(card);
  });

  it('puts a step that was remembered late where it is done', async () => {
    expect(await cardsAround('But first sharpen your pencil.')).toEqual(['Sharpen your pencil.', ...ONLY_THE_WORK]);
  });
});

it.each([
  ['We’re making kites on Friday.', 'Making kites'],
  ['Gr 4 art, session 1. LI: we are learning to mix tints.', 'Mix tints'],
  ['7th science paper helicopters.', 'Paper helicopters'],
  ['S1 Technology\nPAPER KITES', 'Paper Kites'],
  [
    'LO: find the area of a compound shape by splitting it into rectangles and adding the parts together',
    'Find the area of a compound shape',
  ],
  ['Thanks for covering. Pupils design a kite for the fair.', 'Design a kite'],
])('finds a whole title in “%s”', async (opening, title) => {
  expect((await sheetFor(`${opening}\nPupils fold the paper.\nPupils cut the corners.`)).title).toBe(title);
});
