import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { isImperative, opensWithAction } from '../../lesson/verbs';
import { CARD_LIMIT } from '../../shapes/doc';
import { withFullStop } from '../../text/sentences';
import { capitalise, contentStems, shorten, withoutFullStop } from '../../text/words';
import { isForPupil } from './faults';
import { dangles } from './leaning';
import { fitToCard } from './shorten';

const SENTENCE_LIMIT = 300;
const question = (before: string, sentence: string) => `Before: ${before}\nSentence: ${sentence}`;
const example = (before: string, sentence: string, card: string) => ({
  input: question(before, sentence),
  answer: [card],
});

const REWORD: Job = {
  instruction:
    'Rewrite the Sentence as one short order to a pupil. Start with a verb. Say what "it" or "them" means. Use only its own words.',
  examples: [
    example('Find five shells in the tray.', 'Sort them by size.', 'Sort the shells by size.'),
    example('Cut two halves for the kite.', 'Tie these together.', 'Tie the two halves together.'),
    example('Pupils write a menu.', 'Read it to a neighbour.', 'Read your menu to a neighbour.'),
    example(
      'The atlas has a scale at the foot of the page.',
      'Copy it into your book.',
      'Copy the scale into your book.',
    ),
    example('Each pair has six cards and a die.', 'Shuffle them.', 'Shuffle the six cards.'),
  ],
  minLines: 1,
  maxLines: 1,
  maxLength: CARD_LIMIT,
};

/** The model's card for one sentence, kept only if it is an order made of the lesson's own words. */
export async function reword(kit: Kit, order: string, before: string): Promise<string | undefined> {
  const sentence = withFullStop(order);
  const [answer] = await kit.ask(REWORD, question(shorten(before, SENTENCE_LIMIT), shorten(sentence, SENTENCE_LIMIT)));
  const card = capitalise(withoutFullStop(answer ?? ''));
  const own = new Set(contentStems(sentence));
  const known = new Set([...own, ...contentStems(before)]);
  const [verb = '', ...rest] = contentStems(card);
  const isGrounded = own.has(verb) && rest.length > 0 && rest.every((stem) => known.has(stem));
  return isGrounded &&
    isImperative(card) &&
    opensWithAction(card) &&
    isForPupil(card) &&
    !dangles(card) &&
    fitToCard(card)?.text === card
    ? card
    : undefined;
}
