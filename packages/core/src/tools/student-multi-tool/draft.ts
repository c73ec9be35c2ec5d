import type { Kit } from '../../compose/kit';
import { UnusableInput, type Draft, type Drafter, type Plan } from '../../compose/plan';
import { generalSituation, isUrgent, situationById } from '../../practice/pupil-situations';
import { bearsOn, recognise } from '../../practice/pupil-situations/find';
import type { Advice, HelpTopic } from '../../practice/pupil-situations/situation';
import { withoutSelfDescription } from '../../practice/pupil-words/asides';
import { asSpeech, withParticulars, type Particulars } from '../../practice/pupil-words/slots';
import { tidy } from '../../practice/pupil-words/tidy';
import { findSaying, taskWordsIn } from '../../practice/sayings';
import { capitalise, oneLine, shorten } from '../../text/words';
import { afterTakingItLiterally, explainingCommands, explainingSaying, ONE_GAP, REQUESTING } from './advice';
import { withWorriesAnswered } from './asking-worries';
import { HEADINGS, type studentMultiTool } from './form';
import { aboutInstructions } from './instructions';
import { checkOfSum, checkOfWriting } from './own-work';
import { particularsIn } from './particulars';

const GENERAL_NOTE = 'These are general ideas. They may not fit all that you wrote.';
const UNKNOWN_SAYING_NOTE = 'This tool does not know those words, and will not guess. Here is how to find out.';
const LONGEST_QUOTE = 240;
const PROOFREADING = /check-(?:writing|spelling|punctuation|verbs|story|opening)$/;
const WENT_BADLY =
  /\b(?:so I|and I (?:said|did|told|answered))\b.{0,120}\b(?:cross|mad|angry|angrier|annoyed|trouble|told off|sent (?:me )?out|detention|rude|cheeky|laughed)\b/i;

interface Choice {
  advice: Advice;
  note?: string;
  isUrgent?: boolean;
}

/** The surest evidence wins: danger, then the very words asked about, then a known situation, then the pupil's goal. */
async function choose(
  kit: Kit,
  topic: HelpTopic,
  typed: string,
  told: string,
  particulars: Particulars,
): Promise<Choice> {
  const { situation, isCued, family } = await recognise(kit, told, topic, particulars);
  if (situation && isUrgent(situation)) return { advice: situation, isUrgent: true };
  // Among classmates, a wish to force eye contact is about fitting in, and not about a teacher.
  if (situation?.id === 'situation-eye-contact' && topic === 'joining in')
    return { advice: situationById('situation-masking') };
  if (situation?.decisive && isCued) return { advice: situation };

  const { exact, fallback } = topic === 'instructions' ? aboutInstructions(told) : {};
  const ownWork =
    topic === 'checking my work'
      ? (checkOfSum(told, particulars) ??
        (situation && !PROOFREADING.test(situation.id)
          ? undefined
          : checkOfWriting(typed, Boolean(situation ?? family))))
      : undefined;
  const ownWords = exact ?? ownWork;
  if (ownWords) return { advice: ownWords };
  const asksForAMeaning =
    topic === 'what did they mean' ||
    (topic === 'checking my work' && /\b(?:says?|said|wrote) I need\b/.test(told)) ||
    (!situation && /\bwhat\b.{0,60}\bmean[st]?\b/i.test(told));
  const saying = asksForAMeaning ? findSaying(told) : undefined;
  if (saying) return { advice: WENT_BADLY.test(told) ? afterTakingItLiterally(saying) : explainingSaying(saying) };
  if (situation && !(situation.broad && fallback)) return { advice: situation };
  const taskWords = asksForAMeaning ? taskWordsIn(told) : [];
  if (taskWords.length > 0) return { advice: explainingCommands(taskWords.slice(0, 1)) };
  if (family) return { advice: family };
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
    {
      heading: HEADINGS.why,
      shape: 'list',
      slots: [
        item(advice.why, 'thinking-face', { quote }),
        ...(advice.details ?? []).map((text) => item(text, 'clipboard')),
      ],
    },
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
    told === '' ? { advice: generalSituation(helpWith) } : await choose(kit, helpWith, typed, told, particulars);
  if (helpWith === 'asking a teacher' && !choice.isUrgent) choice.advice = withWorriesAnswered(choice.advice, told);
  const title = helpWith === 'what did they mean' ? `${capitalise(helpWith)}?` : `Help with ${helpWith}`;
  return {
    title: choice.isUrgent ? 'This needs an adult' : title,
    notes: choice.note ? [choice.note] : [],
    sections: sectionsOf(choice, particulars, oneLine(typed)),
  };
};
