import { clausesOf, quoted } from '../../account/clauses';
import type { Draft, Drafter, Slot } from '../../compose/plan';
import { ignoringMachineLines } from '../../task/machine-lines';
import { contentStems, listOf } from '../../text/words';
import { findChain, type Chain } from './chain';
import type { skillChaining } from './form';
import { MOST_STEPS, partOf, spanText, splitIntoParts, stagesOf, type Direction } from './stages';

const TRIES = ['Day 1', 'Day 2', 'Day 3', 'Day 4', 'Day 5'];
const NOT_YET =
  /\b(?:not?|except|apart from|cannot|struggl\w+|needs?|with help|hard|unable|forgets?|nothing|none|stuck)\b|n['’]?t\b(?<=n['’]t|cant|wont)/i;

// "Takes shoes off" is not "take off the wet swimwear".
const ANY_STEP = 'take put get off use know make go';

/** The step that each thing the learner can do most resembles, where one stands out. */
function stepsAlreadyKnown(canDo: string, { name, steps }: Chain): number[] {
  const abilities = clausesOf(canDo)
    .flatMap((clause) => clause.split(/ but /))
    .flatMap((clause) => (!NOT_YET.test(clause.split(', ')[0]!) ? clause.split(', ') : clause))
    .filter((clause) => !NOT_YET.test(clause))
    .flatMap((clause) => clause.split(' and '));
  const inName = new Set(contentStems(`${name} ${ANY_STEP}`));
  const known = abilities.flatMap((ability) => {
    const words = new Set(contentStems(ability).filter((word) => !inName.has(word)));
    const shared = steps.map(({ text }) => new Set(contentStems(text).filter((word) => words.has(word))).size);
    const most = Math.max(...shared);
    // A shared noun or two can be an accident. The same action is not.
    const [action = ''] = contentStems(ability);
    const isSameAction = contentStems(steps[shared.indexOf(most)]!.text).includes(action);
    const standsOut =
      most > (isSameAction ? 0 : 2) && most * 3 >= words.size && shared.indexOf(most) === shared.lastIndexOf(most);
    return standsOut ? [shared.indexOf(most) + 1] : [];
  });
  return [...new Set(known)].sort((a, b) => a - b);
}

function startingPoint(canDo: string, chain: Chain): Draft {
  const known = stepsAlreadyKnown(canDo, chain).map(String);
  const use = known.length
    ? `That looks like ${known.length > 1 ? 'steps' : 'step'} ${listOf(known)}. Check with one try, then move straight past any stage that is already secure.`
    : 'Watch one try, and move straight past any stage that is already secure.';
  return { label: 'Starting point', text: `You wrote ${quoted(canDo)}. ${use}` };
}

function stageRows({ steps }: Chain, direction: Direction): Draft[] {
  const inParts = steps.length > MOST_STEPS;
  return stagesOf(steps.length, direction).map(({ part, newStep, learner, adult }, index) => ({
    text: `Stage ${index + 1}${inParts ? ` (part ${part})` : ''}`,
    cells: [`${newStep}. ${steps[newStep - 1]!.text}`, spanText(learner), adult ? spanText(adult) : 'Stays nearby'],
    fixed: true,
  }));
}

function fadingHelp(chain: Chain, direction: Direction, canDo: string): Slot[] {
  const first = quoted(chain.steps[direction === 'forward' ? 0 : chain.steps.length - 1]!.text);
  const order =
    direction === 'forward'
      ? `The learner begins with ${first}, and you give full help with the rest.`
      : `You give full help with the earlier steps, and the learner finishes with ${first}.`;
  return [
    ...(canDo ? [startingPoint(canDo, chain)] : []),
    ...(chain.adapt ? [{ label: 'Set it up', text: chain.adapt }] : []),
    { label: 'Stage 1', text: `${order} Ask before touching them or their things.` },
    {
      label: 'Less each time',
      text: 'Show the new step beside the learner. Next time, only point to its picture. Then wait ten seconds before helping. Guide their hands only if they ask you to.',
    },
  ];
}

function movingOn({ steps }: Chain, direction: Direction): Slot[] {
  const [first, second] = stagesOf(steps.length, direction).map(({ newStep }) => newStep);
  const parts = steps.length > MOST_STEPS ? ' Let each part become comfortable before starting the next.' : '';
  return [
    {
      label: 'Move on',
      text: `Add step ${second} once step ${first} is done without help on three different days, and so on. Using the pictures counts as without help.${parts}`,
    },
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
  const parts = splitIntoParts(count);
  const partLabel = (index: number) => (parts.length > 1 ? `Part ${partOf(index + 1, count)}` : undefined);
  const split = `This is too long to learn in one go, so it is in ${parts.length} parts: ${listOf(parts.map((part) => spanText(part).toLowerCase()))}.`;
  return {
    title: `${chain.name}: ${direction} chaining`,
    notes: [...chain.notes, ...(parts.length > 1 ? [split] : [])],
    sections: [
      // Fixed, because a step may rightly repeat and every number below depends on this list.
      {
        heading: 'The chain',
        shape: 'steps',
        slots: chain.steps.map((step, index) => ({ ...step, label: partLabel(index), fixed: true })),
      },
      {
        heading: 'Teaching stages',
        shape: 'table',
        columns: ['Stage', 'New step', 'Learner does', 'Adult helps with'],
        slots: stageRows(chain, direction),
      },
      { heading: 'Fading help', shape: 'list', slots: fadingHelp(chain, direction, canDo) },
      { heading: 'When to move on or pause', shape: 'list', slots: movingOn(chain, direction) },
      {
        heading: 'Record sheet',
        shape: 'table',
        ownPage: true,
        columns: ['Step (I independent, P pointed to, S shown, A adult did it)', ...TRIES],
        slots: chain.steps.map(({ text }, index) => ({
          text: `${index + 1}. ${text}`,
          cells: TRIES.map(() => ''),
          fixed: true,
        })),
      },
    ],
  };
};

export const draft = ignoringMachineLines('skill', plan);
