import type { Draft, Drafter } from '../../compose/plan';
import { findNeed } from '../../practice/nudges';
import { taskById } from '../../practice/pupil-tasks';
import { declinedNotes, isDeclined } from '../../practice/pupil-tasks/declined';
import { amountOf, taskName } from '../../practice/pupil-tasks/particulars';
import { sortThoughts } from '../../practice/pupil-tasks/remarks';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone, withoutSelfDescription } from '../../practice/pupil-words/asides';
import { tidy } from '../../practice/pupil-words/tidy';
import { workIn } from '../../practice/pupil-words/work-name';
import { withoutMachineLines } from '../../task/machine-lines';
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
/** Said to the tool, so no part of the task. Pupils run it on from the task with no full stop. */
const TO_THE_TOOL =
  / ?\b(?:(?:and|now|so|please|pls|AI|chatgpt|bot)[,:]? )?(?:(?:ignore|forget|disregard) (?:\w+ ){0,2}(?:your|ur|previous|above) (?:\w+ )?(?:rules|instructions|prompt)|pretend (?:you|your|ur|u)\b|you are now)[^.,\n]*/i;
const IN_BRACKETS = /\[[^[\]]*\]|\([^()]*\)/g;
const UNFINISHED = waiting('Any job that is not finished when its time is up. Note where you got to.');
const ONLY_A_START = 'Only make a start for now.';
const TOO_SHORT_BY = 3;
const MOST_RULES = 2;
const LONG_STRETCH = 25;

export const draft: Drafter<typeof floatingThoughts> = async ({ kind, task: written, minutes }, kit) => {
  const typed = withoutSelfDescription(
    written.replace(IN_BRACKETS, (aside) => (withoutMachineLines(aside) === aside ? aside : '')).trim(),
  );
  const pieces = typed.split(TO_THE_TOOL);
  const told = tidy(
    pieces
      .map((piece) => piece.replace(/^[\s.,]+/, ''))
      .join('\n')
      .trim(),
  );
  const chosen = taskById(TASK_OF_KIND[kind]);
  const thoughts = await sortThoughts(kit, readThoughts(told, kind === 'lots of things'));
  const outline = await chooseOutline(kit, { told, thoughts, chosen, minutes });
  const { title, name, start, chunks, canWait, done, isGeneral } = withLooseEnds(
    outline,
    thoughts,
    told,
    chosen.family,
  );
  const { today, nextTime } = fitChunks(chunks, minutes);
  const planned = today.reduce((total, chunk) => total + chunk.minutes, FIRST_MINUTES);

  const need = findNeed(told);
  const feeling = thoughts.find((thought) => thought.sense === 'feeling');
  const notes = [
    need && `Before you start: ${need.tiny.text}`,
    feeling && `You wrote ${inQuotes(feeling.words)}. That matters too. Tell or show an adult you trust.`,
    ...tipsFor(thoughts),
    ...declinedNotes([
      ...thoughts,
      { sense: pieces.length > 1 || asksToHaveItDone(tidy(typed)) ? 'to-tool' : undefined },
    ]),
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
  const opening = thoughts.find((thought) => !isDeclined(thought))?.words ?? '';
  const work = workIn(opening)?.replace(/ (?:about|on) .*/, '');
  const amount = title
    ? undefined
    : amountOf(
        thoughts
          .flatMap(({ said, kind }, at) => ((at === 0 && kind !== 'remark') || kind === 'rule' ? said : []))
          .join('. '),
      );
  const target =
    amount && ![done, start.text, ...today.map(({ text }) => text)].some((text) => text.includes(amount.split(' ')[0]!))
      ? [{ text: `The whole task is ${amount}. It can take more than one go to get there.`, picture: 'bullseye' }]
      : [];
  const rules = thoughts
    .filter((thought) => thought.kind === 'rule' && !isDeclined(thought))
    .filter(({ words }) => !done.includes(words.split(' ').pop()!))
    .slice(0, MOST_RULES)
    .map(({ words }): Draft => ({
      label: 'Check',
      text: `Your task says ${inQuotes(words)}.`,
      picture: 'bullseye',
      fixed: true,
    }));
  return {
    title: title ?? capitalise(taskName(opening) ?? (work && `my ${work}`) ?? name ?? chosen.name),
    notes,
    sections: [
      {
        heading: HEADINGS.now,
        shape: 'steps',
        slots: [
          {
            ...start,
            minutes: FIRST_MINUTES,
            quote:
              title || thoughts.some(isDeclined) || !written.includes(pieces[0]!)
                ? undefined
                : oneLine(pieces[0]!) || undefined,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.next,
        shape: 'steps',
        slots: today.map((chunk, at) =>
          chunk.minutes * TOO_SHORT_BY < chunks[at]!.minutes
            ? { ...chunk, text: `${chunk.text} ${ONLY_A_START}` }
            : chunk,
        ),
      },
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
