import { clausesOf, quoted } from '../../account/clauses';
import type { Draft, Drafter, Slot } from '../../compose/plan';
import { ignoringMachineLines } from '../../task/machine-lines';
import { contentStems } from '../../text/words';
import { forBarriers } from './barriers';
import { findChain } from './chain';
import type { skillChaining } from './form';
import { firstStage, HEADINGS, LABELS, looksLike, moveOn, numbered, partLabel, partsNotes, stageRows } from './lines';
import type { Direction } from './stages';
import type { Chain } from './steps';

const TRIES = ['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Day 5'];
const OWN_WAY = 'Where their own way already works, keep it in place of the step here.';
const NOT_YET =
  /\b(?:not?|except|apart from|cannot|struggl\w+|needs?|with help|hard|unable|forgets?|nothing|none|stuck)\b|n['’]?t\b(?<=n['’]t|cant|wont)/i;
const OBJECT_WORDS = 2;

/** The step that each thing the learner can do most resembles, where one stands out. */
function stepsAlreadyKnown(canDo: string, { name, steps }: Chain): number[] {
  const abilities = clausesOf(canDo)
    .flatMap((clause) => clause.split(/ but /))
    .flatMap((clause) => (!NOT_YET.test(clause.split(', ')[0]!) ? clause.split(', ') : clause))
    .filter((clause) => !NOT_YET.test(clause))
    .flatMap((clause) => clause.split(' and '));
  const inName = contentStems(name);
  const known = abilities.flatMap((ability) => {
    // A shared noun or two can be an accident. The same action on the same thing is not.
    const [action, ...things] = contentStems(ability);
    const same = steps.flatMap(({ text }, at) => {
      const [verb, ...rest] = contentStems(text);
      return verb === action &&
        rest
          .slice(0, OBJECT_WORDS)
          .concat(inName)
          .includes(things[0] ?? '')
        ? [at + 1]
        : [];
    });
    return same.length === 1 ? same : [];
  });
  return [...new Set(known)].sort((a, b) => a - b);
}

function startingPoint(canDo: string, chain: Chain): Draft {
  const known = stepsAlreadyKnown(canDo, chain);
  const use = known.length
    ? `${looksLike(known)} Check with one try, then move straight past any stage that is already secure.`
    : 'Watch one try, and move straight past any stage that is already secure.';
  return { label: LABELS.start, text: `You wrote ${quoted(canDo)}. ${use} ${OWN_WAY}` };
}

function fadingHelp(chain: Chain, direction: Direction, canDo: string, barriers: Draft[]): Slot[] {
  return [
    ...(canDo ? [startingPoint(canDo, chain)] : []),
    ...(chain.adapt ? [{ label: 'Set it up', text: chain.adapt }] : []),
    ...barriers,
    { label: LABELS.firstStage, text: firstStage(chain.steps, direction) },
    {
      label: 'Less each time',
      text: 'Show the new step beside the learner. Next time, only point to its picture. Then wait ten seconds before helping. Guide their hands only if they ask you to.',
    },
  ];
}

function movingOn({ steps }: Chain, direction: Direction): Slot[] {
  return [
    { label: LABELS.moveOn, text: moveOn(steps, direction) },
    {
      label: 'Saying stop',
      text: 'Agree a stop word, sign or card before you begin. Turning or pulling away means stop too. Stop at once, and try another time.',
    },
    {
      label: 'Pause',
      text: 'On a tired or upset day, give all the help that is needed. If a step has not shifted after five tries, split it in two or change the equipment.',
    },
  ];
}

const plan: Drafter<typeof skillChaining> = async ({ skill, direction, canDo }, kit) => {
  const chain = await findChain(skill, kit);
  const count = chain.steps.length;
  return {
    title: `${chain.name}: ${direction} chaining`,
    notes: [...chain.notes, ...partsNotes(count)],
    sections: [
      // Fixed, because a step may rightly repeat and every number below depends on this list.
      {
        heading: HEADINGS.chain,
        shape: 'steps',
        slots: chain.steps.map((step, index) => ({ ...step, label: partLabel(index + 1, count), fixed: true })),
      },
      {
        heading: HEADINGS.stages,
        shape: 'table',
        columns: ['Stage', 'New step', 'Learner does', 'Adult helps with'],
        slots: stageRows(chain.steps, direction).map((row) => ({ ...row, fixed: true })),
      },
      {
        heading: HEADINGS.fading,
        shape: 'list',
        slots: fadingHelp(chain, direction, canDo, await forBarriers(kit, skill, canDo)),
      },
      { heading: HEADINGS.movingOn, shape: 'list', slots: movingOn(chain, direction) },
      {
        heading: HEADINGS.record,
        shape: 'table',
        ownPage: true,
        columns: ['Step (I independent, P pointed to, S shown, A adult did it)', ...TRIES],
        slots: chain.steps.map(({ text }, index) => ({
          text: numbered(index + 1, text),
          cells: TRIES.map(() => ''),
          fixed: true,
        })),
      },
    ],
  };
};

export const draft = ignoringMachineLines('skill', plan);
