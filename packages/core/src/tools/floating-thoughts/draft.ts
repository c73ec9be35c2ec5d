import type { Draft, Drafter } from '../../compose/plan';
import { findNeed } from '../../practice/nudges';
import { taskById } from '../../practice/pupil-tasks';
import { amountOf, taskName } from '../../practice/pupil-tasks/particulars';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone, withoutSelfDescription } from '../../practice/pupil-words/asides';
import { capitalise, oneLine } from '../../text/words';
import type { InputsOf } from '../tool';
import { HEADINGS, type floatingThoughts } from './form';
import { inQuotes, outline } from './outline';
import { FIRST_MINUTES, fitChunks } from './timing';

const TASK_OF_KIND: Record<InputsOf<typeof floatingThoughts>['kind'], string> = {
  writing: 'task-writing',
  reading: 'task-reading',
  maths: 'task-maths',
  revising: 'task-revising',
  project: 'task-project',
  making: 'task-making',
  tidying: 'task-tidying',
  'getting ready': 'task-getting-ready',
  'lots of things': 'task-many',
  'something else': 'task-any',
};

const GENERAL_NOTE = 'These are general steps that fit most tasks. An adult can help you make them fit yours.';
const NO_HOMEWORK = 'This tool does not do the work for you. It makes the work smaller.';
const LONG_STRETCH = 25;

export const draft: Drafter<typeof floatingThoughts> = async ({ kind, task: written, minutes }, kit) => {
  const typed = withoutSelfDescription(written.trim());
  const chosen = taskById(TASK_OF_KIND[kind]);
  const thoughts = readThoughts(typed, kind === 'lots of things');
  const { focus, title, name, start, chunks, canWait, done, isGeneral } = await outline(
    kit,
    oneLine(typed),
    thoughts,
    chosen,
    minutes,
  );
  const { today, nextTime } = fitChunks(chunks, minutes);
  const planned = today.reduce((total, chunk) => total + chunk.minutes, FIRST_MINUTES);

  const need = findNeed(typed);
  const feeling = thoughts.find((thought) => thought.isFeeling);
  const notes = [
    need && `Before you start: ${need.tiny.text}`,
    feeling && `You wrote ${inQuotes(feeling.words)}. That matters too. Tell or show an adult you trust.`,
    asksToHaveItDone(typed) && NO_HOMEWORK,
    isGeneral && GENERAL_NOTE,
    planned >= LONG_STRETCH && 'You can take a break to move or drink between any two steps.',
  ].filter((note) => typeof note === 'string');

  const later = nextTime.map(({ minutes: _, ...chunk }): Draft => ({
    ...chunk,
    label: chunk.label ? `Next time: ${chunk.label}` : 'Next time',
  }));
  const finished: Draft = { text: done, picture: 'chequered-flag', fixed: true };
  const forToday: Draft = {
    label: 'For now',
    text: `Stop when you have ticked ${today.length + 1} steps.`,
  };
  const amount = amountOf(focus);
  const target =
    amount && !done.includes(amount)
      ? [{ text: `Your task asks for ${inQuotes(amount)}. It can take more than one go.`, picture: 'bullseye' }]
      : [];
  return {
    title: title ?? capitalise(taskName(focus) ?? name ?? chosen.name),
    notes,
    sections: [
      {
        heading: HEADINGS.now,
        shape: 'steps',
        slots: [{ ...start, minutes: FIRST_MINUTES, quote: focus, fixed: true }],
      },
      { heading: HEADINGS.next, shape: 'steps', slots: today },
      { heading: HEADINGS.later, shape: 'list', slots: [...later, ...canWait] },
      {
        heading: HEADINGS.done,
        shape: 'list',
        slots: [...(later.length > 0 ? [forToday, { ...finished, label: 'In the end' }] : [finished]), ...target],
      },
    ],
  };
};
