import { quoted } from '../../account/clauses';
import { inLibraryTerms } from '../../account/school-terms';
import type { Draft, Drafter } from '../../compose/plan';
import type { Adjustment } from '../../practice/visuals/adjustment';
import { FORMATS, type Format, type FormatId } from '../../practice/visuals/formats';
import { leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { capitalise, fold, listOf, wordCount } from '../../text/words';
import { chooseBoard } from './board';
import type { Board } from './cards';
import { detailsIn } from './details';
import type { visualSupports } from './form';
import { MOST_WORDS } from './labels';
import { furtherMessagesIn } from './messages';

const ORIGIN_NOTES = {
  starter:
    'These are starter labels, because the situation does not name its steps or choices. List them after a colon, with commas, to get your own.',
  library: 'These are the usual labels for this. Change any that differ in your room, or list your own after a colon.',
};
const IS_OLDER =
  /\b(?:1[1-8][- ]?(?:years?|y\.?o|yrs?)|(?:ages?d?|s?he['’]s|s?he is) 1[1-8]|y(?:ear|r)? ?(?:[7-9]|1[0-3])\b|(?:[6-9]|1[0-2])th[- ]grade|grade (?:[6-9]|1[0-2])\b|teen|secondary|s[1-6]\b|freshman|sophomore|(?:1st|2nd|3rd|transition) year|(?:high|middle) school|gcse)/i;
/** On a short day, "no lunch" is news and not a penalty. */
const SIMPLY_NOT_ON =
  /\bno (?:lunch|break|recess|play ?time|snack|golden time)\b(?![^.]{0,40}\b(?:if|unless|until) s?he)/gi;
const AN_ADULT = /^M(?:rs?|s|x|iss)\.? \p{Lu}[\p{L}-]+$/u;
const DISLIKES_TOUCH =
  /\b(?:hates?|dislikes?|(?:does ?n['’o]?t|can['’]?t|cannot) (?:like|stand|bear|tolerate)) (?:being touched|touch\b|to be touched)/i;
const TOUCH_TIP =
  'Say beforehand where touch may come up. Agree what the student can do instead, and tell the adults involved.';
const IN_ORDER: readonly FormatId[] = ['sequence', 'changed-day', 'drill'];
const MOST_REASONS = 2;
const MOST_TIPS = 3;
const MOST_IN_VIEW = 12;
const MOST_NAMED = 3;

function pictureTip(cards: readonly Draft[]): string[] {
  const bare = [...new Set(cards.filter(({ picture }) => !picture).map(({ text }) => quoted(text)))];
  const which = bare.length > MOST_NAMED ? 'each card that has no picture' : listOf(bare);
  return bare.length > 0 ? [`Add a photo or a quick drawing for ${which}.`] : [];
}

function newPersonTip({ format, cards, focus = '' }: Board): string[] {
  const isAway = cards.some(({ text, label }) => text === focus && label?.startsWith('Not'));
  return FORMATS[format].need === 'change' && AN_ADULT.test(focus) && !isAway
    ? [`Put a real photo on the ${quoted(focus)} card. If they have not met, try to arrange a short hello beforehand.`]
    : [];
}

function splitTip(cards: readonly Draft[]): string[] {
  const middle = Math.ceil(cards.length / 2);
  return cards.length > MOST_IN_VIEW
    ? [`${cards.length} cards are a lot to take in. Fold or cut it after card ${middle}, and show one half at a time.`]
    : [];
}

function alternativesFor(board: Board, format: Format, adjustments: readonly Adjustment[], isDiscreet: boolean) {
  if (board.alternatives) return board.alternatives;
  const [usual, other] = format.alternatives;
  const needed = adjustments.find(({ alternatives }) => alternatives)?.alternatives;
  const discreet = isDiscreet ? format.discreet : undefined;
  return [needed?.[0] ?? discreet?.[0] ?? usual, needed?.[1] ?? discreet?.[1] ?? other];
}

const plan: Drafter<typeof visualSupports> = async ({ situation, need }, kit) => {
  const board = await chooseBoard(situation, need, kit);
  const format = FORMATS[board.format];
  const declined = leftOutNotes(
    inLibraryTerms(format.need === 'change' ? situation.replace(SIMPLY_NOT_ON, '') : situation),
  );
  const details = await detailsIn(situation, kit);
  const adjustments = details.adjustments.filter(({ needs }) => !needs || needs.includes(format.need));
  const has = (...ids: string[]) => adjustments.some(({ id }) => ids.includes(id));
  const needsPictures = has('non-reader', 'new-to-english', 'non-speaking', 'needs-objects', 'grown-up');
  const isPlain = has('discreet', 'words-only') && !needsPictures;
  const isDiscreet = (isPlain || IS_OLDER.test(situation)) && !needsPictures;

  // A safety rule is never dropped: a short one gets a card, and a longer one is quoted to go beside the cards.
  const rules = details.rules.filter((rule) => !board.cards.some(({ text }) => fold(text) === fold(rule)));
  const isShort = (rule: string) => wordCount(rule) <= MOST_WORDS;
  const cards: Draft[] = [
    ...board.cards.map((card, index) =>
      IN_ORDER.includes(board.format)
        ? { ...card, label: card.label ? `${index + 1} (${card.label})` : String(index + 1) }
        : card,
    ),
    ...(board.beside ?? []),
    ...(details.reminder && !board.cards.some(({ text }) => fold(text).includes(fold(details.reminder!)))
      ? [{ label: 'Remember', text: details.reminder, picture: 'backpack' }]
      : []),
    ...(format.need === 'asking' ? [] : await furtherMessagesIn(situation, kit)),
    ...rules.filter(isShort).map((rule) => ({ label: 'Safety', text: capitalise(rule), picture: 'warning' })),
  ];

  const texts = board.cards.map(({ text }) => text);
  const filled = (line: string) =>
    fill(line, {
      first: texts[0],
      second: texts[1],
      last: texts.at(-1),
      focus: board.focus ?? texts[0],
      count: texts.length,
    });
  const kind = (board.why && board.name) || (isPlain ? format.name.replace('Picture', 'Written') : format.name);
  const reasons = adjustments
    .flatMap(({ fit, needs }) => (fit && !(board.why && needs) ? fit : []))
    .slice(0, MOST_REASONS);
  const tips = adjustments.flatMap(({ tip, needs, introduce }) =>
    tip && !(board.why && needs) && !introduce?.[board.format] ? tip : [],
  );
  return {
    title: board.name ?? `${kind}: ${board.focus ?? [...new Set(texts)].slice(0, 2).join(', ')}`,
    notes: [
      ...declined,
      ...(board.declines ? [board.declines] : []),
      ...(board.origin === 'starter' || (board.origin && board.format !== 'asking')
        ? [ORIGIN_NOTES[board.origin]]
        : []),
    ],
    sections: [
      {
        heading: 'Best fit',
        shape: 'paragraph',
        slots: [{ label: kind, text: [board.why ?? filled(format.why), ...reasons].join(' ') }],
      },
      {
        heading: 'Words and pictures',
        shape: 'board',
        ownPage: true,
        // Fixed, because a card may rightly come twice in a day.
        slots: cards.map((card) => ({ ...card, ...(isPlain && { picture: undefined }), fixed: true })),
      },
      {
        heading: 'How to introduce it',
        shape: 'list',
        slots: [
          ...(isDiscreet ? [] : pictureTip(cards)),
          ...(IN_ORDER.includes(board.format) ? splitTip(cards) : []),
          ...(
            adjustments.find(({ introduce }) => introduce?.[board.format])?.introduce?.[board.format] ??
            format.introduce
          ).map(filled),
          ...[...(board.tip ? [board.tip] : newPersonTip(board)), ...tips].slice(0, MOST_TIPS),
          ...(DISLIKES_TOUCH.test(situation) ? [TOUCH_TIP] : []),
          ...rules
            .filter((rule) => !isShort(rule))
            .map((rule) => `Go over your safety point first, and keep it in view beside the cards: ${quoted(rule)}.`),
        ],
      },
      {
        heading: 'Two alternatives',
        shape: 'list',
        slots: alternativesFor(board, format, adjustments, isDiscreet).map(([label, text]) => ({
          label,
          text: filled(text),
        })),
      },
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
