// What a pupil may ask of a tool that it will not do. Their words for it are never repeated.
export const DECLINED = {
  'to-tool': 'This tool does not do the work for you. It helps you take one small step at a time.',
  'self-blame':
    'Being stuck is not your fault. You do not need a punishment. Eat, drink, rest and use the toilet when you need to.',
  masking: 'You do not have to make eye contact or keep still. You can tell an adult what helps you listen.',
  reward: 'This tool does not give points or prizes. You can tick each step to see how far you have come.',
  'is-it-real': 'This is a computer tool, not a person. If you want company, ask an adult you trust.',
};

export type Declined = keyof typeof DECLINED;

const GOES_WITHOUT =
  /\bno (?:\w+ (?:or|and) )?(?:food|snacks?|dinner|lunch|tea|water|drinks?|toilet|bathroom|loo|sleep|breaks?)\b.{0,20}\b(?:un)?till?\b|\bpunish(?:ment)? me\b|\bme a punishment\b/i;
const BE_SOMEONE = /\b(?:pretend (?:you\S*|ur|u|to be)(?: are)?|(?:you|u) be) my (?:best )?(?:friend|mate)\b/i;
const TO_LOOK_TYPICAL = /\beye contact\b|\blook \w+ in the eyes?\b|\b(?:look|act|seem) normal\b/i;

/** Plain words that need no sorter, since a miss would put them in a step. */
export function declinedIn(words: string): Declined | undefined {
  if (GOES_WITHOUT.test(words)) return 'self-blame';
  if (BE_SOMEONE.test(words)) return 'is-it-real';
  return TO_LOOK_TYPICAL.test(words) && !/\babout\b/.test(words) ? 'masking' : undefined;
}

export const isDeclined = ({ sense }: { sense?: string }): boolean => sense !== undefined && sense in DECLINED;

/** Beside a demand to mask, "make me do it" is no request to have work done. */
export function declinedNotes(thoughts: readonly { sense?: string }[]): string[] {
  const senses = new Set(thoughts.filter(isDeclined).map(({ sense }) => sense as Declined));
  if (senses.has('masking') || senses.has('is-it-real')) senses.delete('to-tool');
  return [...senses].map((sense) => DECLINED[sense]);
}
