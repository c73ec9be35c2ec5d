import { UnusableInput, type Draft, type Drafter, type Plan } from '../../compose/plan';
import { findSituation, generalSituation, isUrgent } from '../../practice/pupil-situations';
import type { HelpTopic, Situation } from '../../practice/pupil-situations/situation';
import { readThoughts, type Thought } from '../../practice/pupil-tasks/thoughts';
import { findSaying, type FoundSaying } from '../../practice/sayings';
import { capitalise, oneLine, shorten } from '../../text/words';
import { HEADINGS, type studentMultiTool } from './form';
import { ownQuestion } from './own-question';

type Advice = Pick<Situation, 'why' | 'options' | 'silent' | 'words' | 'who'>;

const GENERAL_NOTE = 'These are general ideas. They may not fit all that you wrote.';
const UNKNOWN_SAYING_NOTE = 'This tool does not know those words, and will not guess. Here is how to find out.';
const TAKES_A_SAYING: readonly HelpTopic[] = ['what did they mean', 'instructions'];
const FOR_A_TEACHER: readonly HelpTopic[] = ['asking a teacher', 'instructions'];
const SHOW_THE_SCREEN = 'Show this screen to an adult you trust. Point to the words you typed.';
const READ_MY_WORDS = 'I need your help with something. Can you read what I wrote here?';
const LONGEST_QUOTE = 240;

function explained({ heard, meaning, action, ask }: FoundSaying): Advice {
  return {
    why: `Here is what people usually mean by “${heard}”. ${meaning}`,
    options: [action, 'Check with the person who said it. Asking for plain words is always allowed.'],
    silent: 'Write down their words with a question mark, and show it to them.',
    words: ask,
    who: generalSituation('what did they mean').who,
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

  const titleOf = (topic: HelpTopic) =>
    topic === 'what did they mean' ? `${capitalise(topic)}?` : `Help with ${topic}`;
  const general = generalSituation(helpWith);
  if (details === '') return plan(titleOf(helpWith), general, details);

  const situation = await findSituation(kit, details, helpWith);
  if (situation && isUrgent(situation)) return plan('This needs an adult', situation, details, { fixed: true });
  const steps = readThoughts(typed, false).filter((thought) => thought.isInstruction);
  if (helpWith === 'instructions' && steps.length > 1) return plan(titleOf(helpWith), inOrder(steps), details);
  const saying = TAKES_A_SAYING.includes(helpWith) || !situation ? findSaying(details) : undefined;
  if (saying) return plan(titleOf('what did they mean'), explained(saying), details);
  if (situation && situation.id !== 'situation-meaning') return plan(titleOf(situation.topic), situation, details);
  const question = FOR_A_TEACHER.includes(helpWith) ? await ownQuestion(kit, details) : undefined;
  const advice = {
    ...general,
    words: question ?? (helpWith === 'asking a teacher' ? READ_MY_WORDS : general.words),
    silent: SHOW_THE_SCREEN,
  };
  return plan(titleOf(helpWith), advice, details, {
    note: helpWith === 'what did they mean' ? UNKNOWN_SAYING_NOTE : GENERAL_NOTE,
  });
};
