import { clausesOf, quoted } from '../../account/clauses';
import { inLibraryTerms } from '../../account/school-terms';
import type { Drafter } from '../../compose/plan';
import { FORMATS, type FormatId } from '../../practice/visuals/formats';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { listOf, wordsOf } from '../../text/words';
import { chooseBoard } from './board';
import type { visualSupports } from './form';

const ORIGIN_NOTES = {
  starter:
    'These are starter labels, because the situation does not name its steps or choices. List them after a colon, with commas, to get your own.',
  library: 'These are the usual labels for this. Change any that differ in your room, or list your own after a colon.',
};
const IS_OLDER =
  /\b(?:1[1-8][- ]?(?:years?|y\.?o|yrs?)|aged? 1[1-8]|y(?:ear|r)? ?(?:[7-9]|1[0-3])\b|(?:[6-9]|1[0-2])th[- ]grade|grade (?:[6-9]|1[0-2])\b|teen|secondary|s[1-6]\b|freshman|sophomore|(?:1st|2nd|3rd|transition) year|(?:high|middle) school|gcse)/i;
const WANTS_NO_PICTURES =
  /\b(?:stand out|embarrass|babyish|childish|discreet|discrete|subtle|little kid|cutesy|look\w* (?:too )?(?:different|primary|young)|singled out|no (?:pictures|symbols|cartoons)|(?<!\bread[^.]{0,20})(?:words|text) only)/i;
const NEW_TO_ENGLISH = /\b(?:newcomer|(?:no|little|new to|limited) English|EAL|ELL|ESL|ESOL)\b/i;
const PRIVATE_TIP = 'Show it in private, and let the student choose how small and plain it is and where it is kept.';
const HOME_LANGUAGE_TIP = 'Ask the family or an interpreter to add each label in the student’s home language.';
// Quoting these back would make the board look like what was asked for.
const ABOUT_CONDUCT =
  /\b(?:charts?|rewards?|earns?|los[et]s? (?:his |her )?(?:recess|break|play)|bad|naughty|consequences?)\b/i;
const IN_ORDER: readonly FormatId[] = ['sequence', 'changed-day'];
const LONGEST_QUOTE = 160;

/** The first words that say what is hard, rather than only who it is hard for. */
function difficulty(situation: string): string | undefined {
  const pieces = sentencesOf(situation).flatMap((sentence) =>
    sentence.length <= LONGEST_QUOTE ? sentence : clausesOf(sentence),
  );
  const fit = pieces.filter((piece) => isAffirming(piece) && !ABOUT_CONDUCT.test(piece));
  return fit.find((piece) => wordsOf(piece).length > 5) ?? fit[0];
}

const plan: Drafter<typeof visualSupports> = async ({ situation, need }, kit) => {
  const board = await chooseBoard(situation, need, kit);
  const isNewToEnglish = NEW_TO_ENGLISH.test(situation);
  const isPrivate = WANTS_NO_PICTURES.test(situation);
  const isPlain = isPrivate && !isNewToEnglish;
  const isDiscreet = isPrivate || IS_OLDER.test(situation);
  const cards = isPlain ? board.cards.map((card) => ({ ...card, picture: undefined })) : board.cards;
  const format = FORMATS[board.format];
  const labels = {
    first: cards[0]?.text,
    second: cards[1]?.text,
    last: cards[cards.length - 1]?.text,
    focus: board.focus ?? cards[0]?.text,
    count: cards.length,
  };
  const account = inLibraryTerms(situation);
  const opening = isLeftOut(account) ? undefined : difficulty(situation);
  const kind = (board.why && board.name) || (isPlain ? format.name.replace('Picture', 'Written') : format.name);
  const why = board.why ?? fill(format.why, labels);
  const [usual, other] = board.alternatives ?? format.alternatives;
  const alternatives = [(isDiscreet && format.discreet) || usual, other];
  const unpictured = cards.filter(({ picture }) => !picture).map(({ text }) => quoted(text));
  return {
    title: board.name ?? `${kind}: ${[...new Set(cards.map(({ text }) => text))].slice(0, 2).join(', ')}`,
    notes: [
      ...leftOutNotes(account),
      ...(board.origin === 'starter' || (board.origin && board.format !== 'asking')
        ? [ORIGIN_NOTES[board.origin]]
        : []),
    ],
    sections: [
      {
        heading: 'Best fit',
        shape: 'paragraph',
        slots: [
          [
            ...(opening ? [{ label: kind, text: `${why} It is for what you described: ${quoted(opening)}.` }] : []),
            { label: kind, text: why },
          ],
        ],
      },
      {
        heading: 'Words and pictures',
        shape: 'board',
        ownPage: true,
        // Fixed, because a card may rightly come twice in a day.
        slots: cards.map((card, index) => ({
          ...card,
          ...(IN_ORDER.includes(board.format) && {
            label: card.label ? `${index + 1} (${card.label})` : String(index + 1),
          }),
          fixed: true,
        })),
      },
      {
        heading: 'How to introduce it',
        shape: 'list',
        slots: [
          ...(unpictured.length > 0 && !isDiscreet
            ? [`Add a photo or a quick drawing for ${listOf(unpictured)}.`]
            : []),
          ...(isPrivate ? [PRIVATE_TIP] : []),
          ...format.introduce.map((line) => fill(line, labels)),
          ...(board.tip ? [board.tip] : []),
          ...(isNewToEnglish ? [HOME_LANGUAGE_TIP] : []),
        ],
      },
      {
        heading: 'Two alternatives',
        shape: 'list',
        slots: alternatives.map(([label, text]) => ({ label, text: fill(text, labels) })),
      },
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
