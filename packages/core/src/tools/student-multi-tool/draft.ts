import type { Kit } from '../../compose/kit';
import { UnusableInput, type Draft, type Drafter, type Plan } from '../../compose/plan';
import { generalSituation, isUrgent, situationById } from '../../practice/pupil-situations';
import { bearsOn, findSituation } from '../../practice/pupil-situations/find';
import type { Advice, HelpTopic } from '../../practice/pupil-situations/situation';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { withoutSelfDescription } from '../../practice/pupil-words/asides';
import { asSpeech, withParticulars, type Particulars } from '../../practice/pupil-words/slots';
import { tidy } from '../../practice/pupil-words/tidy';
import { findSaying } from '../../practice/sayings';
import { capitalise, oneLine, shorten, wordsOf } from '../../text/words';
import {
  answering,
  explainingCommand,
  explainingSaying,
  explainingTerm,
  inOrder,
  oneInstruction,
  ONE_GAP,
  REQUESTING,
  unknownWord,
} from './advice';
import { HEADINGS, type studentMultiTool } from './form';
import { askedAbout, particularsIn, pastedQuestion } from './particulars';

const GENERAL_NOTE = 'These are general ideas. They may not fit all that you wrote.';
const UNKNOWN_SAYING_NOTE = 'This tool does not know those words, and will not guess. Here is how to find out.';
const LONGEST_QUOTE = 240;
const LOST_A_PART =
  /\b(?:forg[eo]t|can’t remember|didn’t (?:hear|catch)|something|other stuff|the rest|more things)\b/i;
const NAMES_A_TROUBLE = /\bbut\b|\bhow (?:much|long|many)\b|\bdon’t know (?:what|which|how)\b/i;

interface Choice {
  advice: Advice;
  note?: string;
  isUrgent?: boolean;
}

function aboutInstructions(told: string): { exact?: Advice; fallback?: Advice } {
  const steps = readThoughts(told, false)
    .filter(({ kind }) => kind === 'instruction' || kind === 'rule')
    .map(({ words }) => words.replace(/ and (?:something|some other|other stuff)\b.*/i, ''));
  const asked = askedAbout(told);
  const named = asked && findSaying(`it says ${asked}`);
  const term = asked && !named ? explainingTerm(asked) : undefined;
  if (named || term) return { exact: named ? explainingCommand(named, steps[0]) : term };
  if (asked && wordsOf(asked).length <= 2) return { exact: unknownWord(asked.replace(/^an? /, '')) };
  const question = pastedQuestion(told);
  if (question && steps.length === 0) return { exact: answering(question, /\d/.test(told.replace(/^q\w* ?\d+/i, ''))) };
  const hasGap = LOST_A_PART.test(told);
  if (steps.length > 2 || (steps.length === 2 && hasGap)) return { exact: inOrder(steps, hasGap) };
  // A step or two is few enough to hold, so a pupil who names a trouble with them needs help with that.
  const namesATrouble = NAMES_A_TROUBLE.test(told);
  if (steps.length === 2) return namesATrouble ? {} : { exact: inOrder(steps, false) };
  const saying = findSaying(steps[0] ? `it says ${steps[0]}` : told);
  if (saying) return { [namesATrouble ? 'fallback' : 'exact']: explainingCommand(saying, steps[0]) };
  return { fallback: steps[0] ? oneInstruction(steps[0]) : undefined };
}

/** The surest evidence wins: danger, then the very words asked about, then a known situation, then the pupil's goal. */
async function choose(kit: Kit, topic: HelpTopic, told: string, particulars: Particulars): Promise<Choice> {
  const situation = await findSituation(kit, told, topic, particulars);
  if (situation && isUrgent(situation)) return { advice: situation, isUrgent: true };
  if (situation?.decisive) return { advice: situation };

  const { exact, fallback } = topic === 'instructions' ? aboutInstructions(told) : {};
  if (exact) return { advice: exact };
  const asksForAMeaning =
    topic === 'what did they mean' ||
    (topic === 'checking my work' && /\b(?:says?|said|wrote) I need\b/.test(told)) ||
    (!situation && /\bmean[st]?\b/i.test(told));
  const saying = asksForAMeaning ? findSaying(told) : undefined;
  if (saying) return { advice: explainingSaying(saying) };
  if (situation && !(situation.broad && fallback)) return { advice: situation };
  if (topic === 'instructions' && particulars.gap && !findSaying(told)) return { advice: ONE_GAP };
  if (fallback) return { advice: fallback };
  if (topic === 'asking a teacher' && particulars.wish) return { advice: REQUESTING };
  if (topic === 'checking my work' && particulars.result) return { advice: situationById('situation-check-maths') };
  if (topic === 'what did they mean') return { advice: generalSituation(topic), note: UNKNOWN_SAYING_NOTE };
  return { advice: generalSituation(topic), note: GENERAL_NOTE };
}

function sectionsOf({ advice, isUrgent }: Choice, given: Particulars, details: string): Plan['sections'] {
  // "I can't think" is true, but would leave out the light that the advice is about.
  const particulars =
    given.own && advice.words.includes('{own|') && !bearsOn(advice, given.own) ? { ...given, own: undefined } : given;
  // If the pupil's words make a line too long or unkind, the same line without them is shown.
  const item = (wording: string, picture: string, more?: Partial<Draft>): Draft[] =>
    [...new Set([particulars, {}].map((each) => withParticulars(wording, each)))]
      .filter((text) => /\p{L}/u.test(text))
      .map((text) => ({ text, picture, fixed: isUrgent, ...more }));
  const quote = shorten(details, LONGEST_QUOTE).replace(/…$/, '');
  return [
    { heading: HEADINGS.why, shape: 'list', slots: [item(advice.why, 'thinking-face', { quote })] },
    {
      heading: HEADINGS.options,
      shape: 'list',
      slots: [
        ...advice.options.map((option) => item(option, 'light-bulb')),
        item(advice.silent, 'memo', { label: 'With no talking' }),
      ],
    },
    {
      heading: HEADINGS.words,
      shape: 'list',
      slots: [
        item(advice.words, 'speech-balloon', { label: 'Say or show' }).map((each) => ({
          ...each,
          text: asSpeech(each.text),
        })),
      ],
    },
    { heading: HEADINGS.who, shape: 'list', slots: [item(advice.who, 'teacher')] },
  ];
}

export const draft: Drafter<typeof studentMultiTool> = async ({ helpWith, details: typed }, kit) => {
  // The pipeline answers this with the help card before any drafting.
  if (helpWith === 'someone is hurting me') throw new UnusableInput('This needs an adult now.');

  const told = tidy(withoutSelfDescription(typed.trim()));
  const particulars = particularsIn(told);
  const choice: Choice =
    told === '' ? { advice: generalSituation(helpWith) } : await choose(kit, helpWith, told, particulars);
  const title = helpWith === 'what did they mean' ? `${capitalise(helpWith)}?` : `Help with ${helpWith}`;
  return {
    title: choice.isUrgent ? 'This needs an adult' : title,
    notes: choice.note ? [choice.note] : [],
    sections: sectionsOf(choice, particulars, oneLine(typed)),
  };
};
