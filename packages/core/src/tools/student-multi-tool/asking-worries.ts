// What makes the asking itself hard can come with any request, so it is answered beside the advice on that request.
import type { Advice } from '../../practice/pupil-situations/situation';

interface Worry {
  cue: RegExp;
  /** Advice with these words has answered it already. */
  answered: RegExp;
  answer: (advice: Advice) => Partial<Advice>;
}

const WORRIES: readonly Worry[] = [
  {
    cue: /\be-?mail/i,
    answered: /email|Dear/,
    answer: () => ({ silent: 'An email is fine. Start with their name, use the words below, and end with yours.' }),
  },
  {
    cue: /\b(?:rush(?:es|ing)|runs|dashes|hurries) (?:off|away|out)\b|\b(?:leaves|goes) straight\b|\bnever has time\b|\balways (?:busy|in a (?:rush|hurry))\b/i,
    answered: /your turn/,
    answer: () => ({ silent: 'If they are hard to catch, leave the words below in a note. Ask them to pick a time.' }),
  },
  {
    cue: /\b(?:don’t want|without) (?:the )?(?:whole |other |rest of the )?(?:class|everyone|anyone|others|people|kids)(?: else)? (?:to )?(?:know|hear|see|notic|find)/i,
    answered: /class knowing/,
    answer: () => ({ silent: 'Put the words below in a folded note or an email, so that no one else hears.' }),
  },
  {
    cue: /\b(?:get|getting|want) (?:him|her|them|anyone) (?:to get |to be )?(?:in(?:to)? trouble|told off)|\b(?:snitch|dob|tell on|tattle)\w*/i,
    answered: /trouble/,
    answer: ({ words }) => ({ words: `${words} I do not want anyone to get in trouble.` }),
  },
];

export const withWorriesAnswered = (advice: Advice, told: string): Advice =>
  WORRIES.filter(
    ({ cue, answered }) => cue.test(told) && !answered.test([advice.why, ...advice.options, advice.silent].join(' ')),
  ).reduce((sofar, { answer }) => ({ ...sofar, ...answer(sofar) }), advice);
