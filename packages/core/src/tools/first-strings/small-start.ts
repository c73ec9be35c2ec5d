// Fits the first move to both the reason and the task.
import type { Concept } from '../../practice/glossary/concept';
import { lookUp } from '../../practice/glossary/look-up';
import { nudgeFor } from '../../practice/nudges';
import type { Start, StuckReason } from '../../practice/nudges/nudge';
import { isVague } from '../../practice/pupil-tasks';
import type { PupilTask, TaskFamily } from '../../practice/pupil-tasks/task';
import type { Action } from '../../practice/pupil-words/action';
import { uncapitalise, wordsOf } from '../../text/words';

const ASKS: Record<StuckReason, string> = {
  "can't start": 'It is hard to start {name}. Can you help me with the first step?',
  "don't get it": 'I do not understand {name}. Can you show me an example?',
  'too big': 'I need help with {name}. It feels too big. What comes first?',
  worried: 'I am worried about {name}. Can you stay while I start?',
  tired: 'I am too tired for {name}. Can I have a short rest first?',
  "don't know": 'I am stuck on {name}. I don’t know why. Can you help?',
};
const SHOW_ME_HOW = 'I need help with {name}. Can you show me how?';
const DONE_NOT_STUDIED: readonly TaskFamily[] = ['tidying', 'getting ready', 'taking part', 'making'];
/** Where the work is a run of questions or pages, hiding most of it helps more than its usual first step. */
const SHRINKS_BY_COVERING: readonly TaskFamily[] = ['maths', 'worksheet', 'reading'];
const REST: Action = { text: 'Rest where you are for two minutes first.', picture: 'couch-and-lamp' };

/** Something to understand that is not a kind of task, such as "osmosis". */
const AN_IDEA: Pick<Start, 'tiny' | 'smaller'> = {
  tiny: {
    text: 'Find this in your book or notes. Mark the first bit that is not clear.',
    picture: 'hollow-red-circle',
  },
  smaller: { text: 'Write a question mark, and show an adult.', picture: 'red-question-mark' },
};
const A_GAME: Pick<Start, 'tiny' | 'smaller'> = {
  tiny: { text: 'Watch one round from the side, and follow one player.', picture: 'eyes' },
  smaller: { text: 'Write “What do I do?” and show an adult.', picture: 'memo' },
};

const SOME_CODE: Pick<Start, 'tiny' | 'smaller'> = {
  tiny: { text: 'Find a short example that works. Change one thing in it, and run it.', picture: 'laptop' },
  smaller: { text: 'Point to the first line of code that is not clear.', picture: 'backhand-index-pointing-right' },
};
const SOME_MUSIC: Pick<Start, 'tiny' | 'smaller'> = {
  tiny: { text: 'Find the first note or bar that is not clear. Show it to an adult.', picture: 'hollow-red-circle' },
  smaller: AN_IDEA.smaller,
};
const UNCLEAR_TASK: Pick<Start, 'tiny' | 'smaller'> = {
  tiny: { text: 'Write down any one word of the task that you remember.', picture: 'pencil' },
  smaller: { text: 'Write “What do I do?” and show an adult.', picture: 'memo' },
};
const A_PUZZLE = /^(?:what|how|why)\b/;

const LONGEST_EXAMPLE = 20;

/** The one idea that the pupil named: "the sheet on similes", or "long division with remainders". */
const conceptIn = (name: string): Concept | undefined =>
  [name, name.replace(/^.*? (?:on|about) /, ''), name.replace(/ (?:with|in|homework|questions|(?:work)?sheet)\b.*/, '')]
    .map((words) => lookUp(words).concepts)
    .find((concepts) => concepts.length === 1)?.[0];

function wayIn({ subject, definition, example, steps }: Concept, asksHow: boolean): string {
  if (subject === 'maths' && wordsOf(example).length <= LONGEST_EXAMPLE) return `Copy this example. ${example}`;
  if (subject === 'maths' || asksHow) return `Try only the first step: ${uncapitalise(steps[0]!)}`;
  return `Copy down its meaning. ${definition}`;
}

const defining = (concept: Concept, asksHow: boolean): Pick<Start, 'tiny' | 'smaller'> => ({
  tiny: { text: wayIn(concept, asksHow), picture: 'light-bulb' },
  smaller: { text: 'Point to the first bit that is not clear.', picture: 'backhand-index-pointing-right' },
});

const followedBy = (action: Action, more: string): Action => ({ ...action, text: `${action.text} ${more}` });

function moves(reason: StuckReason, task: PupilTask, ownName?: string): Pick<Start, 'tiny' | 'smaller'> {
  const nudge = nudgeFor(reason, task.family);
  const usual = { tiny: nudge.tiny ?? task.start, smaller: nudge.smaller };
  if (reason === "don't get it" && task.id === 'task-coding') return SOME_CODE;
  if (reason === "don't get it" && task.id === 'task-instrument') return SOME_MUSIC;
  if (reason === "don't get it" && ownName) {
    if (/\b(?:rules|how to play)\b/.test(ownName)) return A_GAME;
    if (/\b(?:teacher|miss|sir|instructions|to do$|the task)\b/.test(ownName)) return UNCLEAR_TASK;
    const concept = isVague(task) || task.family === 'maths' || A_PUZZLE.test(ownName) ? conceptIn(ownName) : undefined;
    if (concept) return defining(concept, A_PUZZLE.test(ownName) && ownName.startsWith('how'));
    if (task.id === 'task-any' && !/^(?:my|the|this|what the) /.test(ownName)) return AN_IDEA;
  }
  if (task.id === 'task-any' && ownName && reason === 'tired')
    return { tiny: followedBy(task.start, 'Then pause.'), smaller: REST };
  if (task.id === 'task-any' && ownName && reason === "don't know")
    return { tiny: task.start, smaller: nudgeFor("can't start", 'any').smaller };
  if (!task.smaller) return usual;
  const own = { tiny: task.start, smaller: task.smaller };
  switch (reason) {
    case "can't start":
    case "don't know":
      return own;
    case 'too big':
      return SHRINKS_BY_COVERING.includes(task.family) && task.start.text.includes('{first}')
        ? usual
        : { ...own, tiny: followedBy(task.start, 'Leave the rest for now.') };
    case 'tired':
      return { tiny: followedBy(task.smaller, 'That is enough for now.'), smaller: REST };
    case 'worried':
      return ['writing', 'maths', 'making'].includes(task.family) &&
        task.id !== 'task-email' &&
        task.id !== 'task-cooking'
        ? usual
        : {
            tiny: followedBy(task.smaller, 'Nothing has to be finished yet.'),
            smaller: nudgeFor(reason, 'any').smaller,
          };
    case "don't get it":
      return ['maths', 'worksheet'].includes(task.family) && !task.start.text.includes('{first}') ? own : usual;
  }
}

export function smallStart(reason: StuckReason, task: PupilTask, ownName?: string): Start {
  const isDoing =
    DONE_NOT_STUDIED.includes(task.family) || /^\w+ing(?:$| (?:my|an?|the|for)\b)|^maths?$/.test(ownName ?? '');
  return { ...moves(reason, task, ownName), ask: reason === "don't get it" && isDoing ? SHOW_ME_HOW : ASKS[reason] };
}
