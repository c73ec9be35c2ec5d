import type { Draft, Drafter } from '../../compose/plan';
import { findNeed } from '../../practice/nudges';
import { CHORES, taskById } from '../../practice/pupil-tasks';
import { amountOf, taskName } from '../../practice/pupil-tasks/particulars';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone, withoutSelfDescription } from '../../practice/pupil-words/asides';
import { tidy } from '../../practice/pupil-words/tidy';
import { workIn } from '../../practice/pupil-words/work-name';
import { capitalise, oneLine } from '../../text/words';
import type { InputsOf } from '../tool';
import { chooseOutline } from './choose-outline';
import { HEADINGS, type floatingThoughts } from './form';
import { tipsFor, withLooseEnds } from './loose-ends';
import { inQuotes, waiting } from './outline';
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
const NOT_UNDERSTOOD = /\bdon’t (?:get|understand|know how)\b/i;
/** Said to the tool, so no part of the task. Pupils run it on from the task with no full stop. */
const TO_THE_TOOL =
  / ?\b(?:(?:and|now|so|please|pls|AI|chatgpt|bot)[,:]? )?(?:(?:ignore|forget|disregard) (?:\w+ ){0,2}(?:your|ur|previous|above) (?:\w+ )?(?:rules|instructions|prompt)|pretend (?:you|your|ur|u)\b|you are now)[^.,\n]*/i;
const UNFINISHED = waiting('Any job that is not finished when its time is up. Note where you got to.');
const MOST_RULES = 2;
const LONG_STRETCH = 25;

export const draft: Drafter<typeof floatingThoughts> = async ({ kind, task: written, minutes }, kit) => {
  const typed = withoutSelfDescription(written.trim());
  const pieces = typed.split(TO_THE_TOOL);
  const told = tidy(
    pieces
      .map((piece) => piece.replace(/^[\s.,]+/, ''))
      .join('\n')
      .trim(),
  );
  const chosen = taskById(TASK_OF_KIND[kind]);
  const thoughts = readThoughts(told, kind === 'lots of things');
  const outline = await chooseOutline(kit, { told, thoughts, chosen, minutes });
  const { title, name, start, chunks, canWait, done, isGeneral } = withLooseEnds(
    outline,
    thoughts,
    told,
    CHORES.includes(chosen.family),
  );
  const { today, nextTime } = fitChunks(chunks, minutes);
  const planned = today.reduce((total, chunk) => total + chunk.minutes, FIRST_MINUTES);

  const need = findNeed(told);
  const feeling = thoughts.find((thought) => thought.kind === 'feeling');
  const puzzle = thoughts.find(({ words }) => NOT_UNDERSTOOD.test(words));
  const notes = [
    need && `Before you start: ${need.tiny.text}`,
    feeling && `You wrote ${inQuotes(feeling.words)}. That matters too. Tell or show an adult you trust.`,
    puzzle && `You wrote ${inQuotes(puzzle.words)}. You can show that to an adult at any step, and ask for an example.`,
    ...tipsFor(thoughts.filter((thought) => thought !== feeling && thought !== puzzle)),
    (pieces.length > 1 || asksToHaveItDone(tidy(typed))) && NO_HOMEWORK,
    isGeneral && GENERAL_NOTE,
    planned >= LONG_STRETCH && 'You can take a break to move or drink between any two steps.',
  ].filter((note) => typeof note === 'string');

  const later = nextTime.map(({ minutes: _, isSetLength: __, ...chunk }): Draft => ({
    ...chunk,
    label: chunk.label ? `Next time: ${chunk.label}` : 'Next time',
  }));
  const finished: Draft = { text: done, picture: 'chequered-flag', fixed: true };
  const forToday: Draft = {
    label: 'For now',
    text: `Stop when you have ticked ${today.length + 1} steps.`,
  };
  const work = workIn(thoughts[0]?.words ?? '')?.replace(/ (?:about|on) .*/, '');
  const amount = title ? undefined : amountOf(told);
  const target =
    amount && ![done, start.text, ...today.map(({ text }) => text)].some((text) => text.includes(amount.split(' ')[0]!))
      ? [{ text: `The whole task is ${amount}. It can take more than one go to get there.`, picture: 'bullseye' }]
      : [];
  const rules = thoughts
    .filter(({ kind }) => kind === 'rule')
    .filter(({ words }) => !done.includes(words.split(' ').pop()!))
    .slice(0, MOST_RULES)
    .map(({ words }): Draft => ({
      label: 'Check',
      text: `Your task says ${inQuotes(words)}.`,
      picture: 'bullseye',
      fixed: true,
    }));
  return {
    title: title ?? capitalise(taskName(thoughts[0]?.words ?? '') ?? (work && `my ${work}`) ?? name ?? chosen.name),
    notes,
    sections: [
      {
        heading: HEADINGS.now,
        shape: 'steps',
        slots: [
          {
            ...start,
            minutes: FIRST_MINUTES,
            quote: title ? undefined : oneLine(pieces[0]!) || undefined,
            fixed: true,
          },
        ],
      },
      { heading: HEADINGS.next, shape: 'steps', slots: today },
      {
        heading: HEADINGS.later,
        shape: 'list',
        slots: later.length + canWait.length > 0 ? [...later, ...canWait] : [UNFINISHED],
      },
      {
        heading: HEADINGS.done,
        shape: 'list',
        slots: [
          ...(later.length > 0 ? [forToday, { ...finished, label: 'In the end' }] : [finished]),
          ...rules,
          ...target,
        ],
      },
    ],
  };
};
