import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { isImperative, opensWithAction } from '../../lesson/verbs';
import { CARD_LIMIT } from '../../shapes/doc';
import { capitalise, contentStems, shorten, withoutFullStop } from '../../text/words';
import { fitToCard, withFullStop } from './shorten';
import { isSoundCard, type Step } from './steps';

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
    example(
      'The glue needs a minute.',
      'The two halves of the kite must then be tied together.',
      'Tie the two halves of the kite together.',
    ),
    example('Pupils write a menu.', 'They read it to a neighbour.', 'Read your menu to a neighbour.'),
    example(
      'Hand out the atlases.',
      'Have students work out, from the scale that is printed at the foot of the page in each atlas, how far Lima is from Quito.',
      'Work out how far Lima is from Quito.',
    ),
    example('Warm up.', 'Stuck in the mud in groups of 6', 'Play stuck in the mud in a group of 6.'),
  ],
  minLines: 1,
  maxLines: 1,
  maxLength: CARD_LIMIT,
};

/** The model's card for one sentence, kept only if it is an order made of the lesson's own words. */
export async function reword(kit: Kit, { source, before = '' }: Step): Promise<string | undefined> {
  const sentence = withFullStop(source);
  const [answer] = await kit.ask(REWORD, question(shorten(before, SENTENCE_LIMIT), shorten(sentence, SENTENCE_LIMIT)));
  const card = capitalise(withoutFullStop(answer ?? ''));
  const own = new Set(contentStems(sentence));
  const known = new Set([...own, ...contentStems(before)]);
  const [verb = '', ...rest] = contentStems(card);
  const keepsTheAction = own.has(verb) || (!isImperative(source) && /^(?:Play|Do) /.test(card));
  const isGrounded = keepsTheAction && rest.length > 0 && rest.every((stem) => known.has(stem));
  return isGrounded &&
    isImperative(card) &&
    opensWithAction(card) &&
    isSoundCard(card) &&
    fitToCard(card)?.text === card
    ? card
    : undefined;
}
