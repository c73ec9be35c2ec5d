import { ASKING, type Support } from './support';

const AID = '(?:talker|aac(?: device)?|(?:communication|speech|pecs|podd) (?:aid|book|device|board))';

export const WITHHOLDS_AN_AID = new RegExp(
  String.raw`\b(?:earn|tak\w+ away|remov|confiscat|withh[eo]ld)\w* (?:back )?(?:his |her |their |the )?${AID}\b|\b${AID} (?:back|away) (?:after|when|if|once|until|till|unless)\b`,
  'i',
);

/** Offered in place of any plan that makes a communication aid something to earn or lose. */
export const KEEPING_A_VOICE: Support = {
  ...ASKING,
  id: 'keeping-a-voice',
  name: 'Work-time talking cards',
  declines:
    'A communication aid is never earned or taken away, because it is the pupil’s voice; keep it within reach all day, including during work.',
  why: 'The student keeps their communication aid, and these cards sit beside it as a quick way to say what they need during work.',
  cards: [
    ['Help, please', 'person-raising-hand'],
    ['I need a break', 'pause-button'],
    ['How much more?', 'red-question-mark'],
    ['I have finished', 'chequered-flag'],
  ],
  tip: 'Model the same messages on the aid. Repeating a word can be exploring, calming or a message, so answer it, and ask the speech and language therapist which words may be missing.',
};
