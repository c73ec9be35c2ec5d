import { UnusableInput, type Draft, type Drafter, type Plan } from '../../compose/plan';
import { findSituation, generalSituation, isUrgent } from '../../practice/pupil-situations';
import type { HelpTopic, Situation } from '../../practice/pupil-situations/situation';
import { readThoughts, type Thought } from '../../practice/pupil-tasks/thoughts';
import { withoutSelfDescription } from '../../practice/pupil-words/asides';
import { findSaying, type FoundSaying } from '../../practice/sayings';
import { fill } from '../../text/template';
import { capitalise, oneLine, shorten } from '../../text/words';
import { HEADINGS, type studentMultiTool } from './form';
import { ownQuestion, ownRequest, stuckOn } from './own-question';

type Advice = Pick<Situation, 'why' | 'options' | 'silent' | 'words' | 'who'>;

const GENERAL_NOTE = 'These are general ideas. They may not fit all that you wrote.';
const UNKNOWN_SAYING_NOTE = 'This tool does not know those words, and will not guess. Here is how to find out.';
const TAKES_A_SAYING: readonly HelpTopic[] = ['what did they mean', 'instructions'];
const FOR_A_TEACHER: readonly HelpTopic[] = ['asking a teacher', 'instructions'];
const SHOW_THE_SCREEN = 'You can show an adult this screen.';
const READ_MY_WORDS = 'I need your help with something. Can you read what I wrote here?';
const LONGEST_QUOTE = 240;

function explained({ heard, meaning, action, ask }: FoundSaying): Advice {
  return {
    why: `Here is what people usually mean by ${heard ? `“${heard}”` : 'those words'}. ${meaning}`,
    options: [action, 'Check with the person who said it. Asking for plain words is always allowed.'],
    silent: 'Write down their words with a question mark, and show it to them.',
    words: ask,
    who: generalSituation('what did they mean').who,
  };
}

/** Something that the pupil wants to ask for, kept as their goal. */
function requesting(words: string): Advice {
  return {
    why: 'You are allowed to ask for this. The teacher may not know that you want it.',
    options: [
      'Ask at a quiet time, and give one reason. If it cannot wait, ask now.',
      'If the answer is no, ask what you could do instead.',
    ],
    silent: 'Copy the words below onto a note, and hand it over.',
    words,
    who: generalSituation('asking a teacher').who,
  };
}

/** Instructions that the pupil copied in, set out one part at a time in their own words. */
function inOrder(steps: Thought[]): Advice {
  const parts = steps.map(({ words }, index) => `Part ${index + 1} is “${words}”.`);
  return {
    ...generalSituation('instructions'),
    why: `There are ${steps.length} things to do here, one after another. ${parts.join(' ')}`,
    options: [`Cover the rest, and do only this: “${steps[0]!.words}”.`, 'Ask to see a finished example.'],
    silent: `Write the numbers 1 to ${steps.length} on your page. Tick each one when that part is done.`,
    words: 'Can you check my first part before I go on?',
  };
}

function plan(title: string, advice: Advice, details: string, { fixed = false, note = '' } = {}): Plan {
  const item = (text: string, picture: string, more?: Partial<Draft>): Draft => ({ text, picture, fixed, ...more });
  const quote = shorten(details, LONGEST_QUOTE).replace(/…$/, '');
  return {
    title,
    notes: note ? [note] : [],
    sections: [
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
        slots: [item(`“${advice.words}”`, 'speech-balloon', { label: 'Say or show' })],
      },
      { heading: HEADINGS.who, shape: 'list', slots: [item(advice.who, 'teacher')] },
    ],
  };
}

export const draft: Drafter<typeof studentMultiTool> = async ({ helpWith, details: typed }, kit) => {
  const details = oneLine(typed);
  // The pipeline answers this with the help card before any drafting.
  if (helpWith === 'someone is hurting me') throw new UnusableInput('This needs an adult now.');

  const title = helpWith === 'what did they mean' ? `${capitalise(helpWith)}?` : `Help with ${helpWith}`;
  const general = generalSituation(helpWith);
  if (details === '') return plan(title, general, details);

  const told = withoutSelfDescription(details);
  const situation = await findSituation(kit, told, helpWith);
  if (situation && isUrgent(situation)) return plan('This needs an adult', situation, details, { fixed: true });
  const steps = readThoughts(typed, false).filter((thought) => thought.isInstruction);
  if (helpWith === 'instructions' && steps.length > 1) return plan(title, inOrder(steps), details);
  const asksForAMeaning = TAKES_A_SAYING.includes(helpWith) || (!situation && /\bme[ae]n[st]?\b/i.test(told));
  const saying = asksForAMeaning ? findSaying(told) : undefined;
  if (saying) return plan(title, explained(saying), details);
  if (situation && !situation.general)
    return plan(title, { ...situation, words: fill(situation.words, { stuckOn: stuckOn(told) }) }, details);
  const request = helpWith === 'asking a teacher' ? ownRequest(told) : undefined;
  if (request) return plan(title, requesting(request), details);
  if (situation && situation.id !== 'situation-meaning') return plan(title, situation, details);
  const question = FOR_A_TEACHER.includes(helpWith) ? await ownQuestion(kit, told) : undefined;
  const advice = {
    ...general,
    words: question ?? (helpWith === 'asking a teacher' ? READ_MY_WORDS : general.words),
    who: `${general.who} ${SHOW_THE_SCREEN}`,
  };
  return plan(title, advice, details, {
    note: helpWith === 'what did they mean' ? UNKNOWN_SAYING_NOTE : GENERAL_NOTE,
  });
};
