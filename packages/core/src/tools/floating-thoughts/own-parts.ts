// One task, broken down by the parts, topics or things that the pupil named.
import { clutterSteps, howToAdd, isAllKnownKit, kitIn, MEDICINE } from '../../practice/pupil-tasks/part-steps';
import { partsNeeded, shortfallIn, subjectsTested, topicsTested } from '../../practice/pupil-tasks/parts';
import type { Chunk, PupilTask, TaskFamily } from '../../practice/pupil-tasks/task';
import { asYours } from '../../practice/pupil-words/pronouns';
import { startsWithVerb } from '../../practice/pupil-words/verbs';
import { isEasyToRead } from '../../safety/reading';
import { capitalise, listOf, stem } from '../../text/words';
import { brokenDown, inQuotes, waiting, type Outline } from './outline';
import { MOST_AFTER_FIRST } from './timing';

const PART_MINUTES = 5;
const TOPIC_MINUTES = 8;
const BUILT_FROM_PIECES = ['task-making', 'task-model', 'task-clay'];
const SHAPED_BY_ITS_FORM = [
  'task-story',
  'task-poem',
  'task-haiku',
  'task-acrostic',
  'task-script',
  'task-instructions',
];
const ONLY_ITS_PARTS = ['task-project', 'task-poster', 'task-research', 'task-presentation', 'task-sketchbook'];
const ONLY_PACKING = [
  'task-getting-ready',
  'task-bag',
  'task-swimming',
  'task-night-before',
  'task-charge',
  'task-sport',
];

const step = (chunk: Chunk & { label?: string }) => ({ ...chunk, fixed: true });
const orElse = (sentence: string, shorter: string) => (isEasyToRead(sentence) ? sentence : shorter);
/** "A map" and "pictures" fit a sentence as they are. Shorthand such as "orange tshirt" is quoted. */
const fitsASentence = (part: string) => /^(?:(?:an?|the|my|\d+) |\w+[^s]s$)/.test(part);
const withThe = (part: string) =>
  /^[a-z]+$/.test(part) && howToAdd(part) && !fitsASentence(part) ? `the ${part}` : part;
const namesOf = (parts: string[]) =>
  listOf(parts.map(withThe).every(fitsASentence) ? parts.map(withThe).map(asYours) : parts.map(inQuotes));
const hasEach = (parts: string[]) =>
  orElse(`It has ${namesOf(parts)}.`, `It has all ${parts.length} parts that you listed.`);

/** The same items in at most `most` runs, so that none is lost when there are more items than steps. */
function inGroups(items: string[], most: number): string[][] {
  const count = Math.min(most, items.length);
  const edge = (at: number) => Math.floor((at * items.length) / count);
  return Array.from({ length: count }, (_, at) => items.slice(edge(at), edge(at + 1)));
}

const isSeveral = (group: string[]) => /\b(?:[3-9]|three|four|five|six) \w+s\b/.test(group.join(' '));

function stepFor(family: TaskFamily, group: string[]): string {
  const named = namesOf(group);
  if (group.length === 1 && /^\w+ (?:it|them)$/.test(group[0]!) && startsWithVerb(group[0]!))
    return `${capitalise(group[0]!)}.`;
  if (group.some(howToAdd)) return `Add ${named}. ${group.length === 1 ? howToAdd(group[0]!) : 'Do one at a time.'}`;
  if (family === 'making') return `Make ${named}${isSeveral(group) ? ', one at a time' : ''}. Keep it simple for now.`;
  if (family !== 'writing' && /^an? /.test(group[0]!)) return `Make a rough start on ${named}.`;
  return family === 'project'
    ? `Find two facts about ${named}, and write them down.`
    : `Write two or three sentences about ${named}.`;
}

/** A step for each part. Subject matter comes before the features that are added to it. */
export function partSteps({ family }: PupilTask, parts: string[], most = MOST_AFTER_FIRST): Outline['chunks'] {
  const isFeature = (part: string) => Number(family === 'writing' && howToAdd(part) !== undefined);
  const ordered = [...parts].sort((a, b) => isFeature(a) - isFeature(b));
  const picture = family === 'writing' ? 'writing-hand' : 'puzzle-piece';
  return inGroups(ordered, most).map((group) =>
    step({
      text: stepFor(family, group),
      picture,
      minutes: PART_MINUTES * (family === 'making' && isSeveral(group) ? 3 : 1),
    }),
  );
}

function withParts(task: PupilTask, usual: Outline, parts: string[]): Outline {
  if (parts.length === 0) return usual;
  const checked = { ...usual, done: `${usual.done} ${hasEach(parts)}` };
  if (BUILT_FROM_PIECES.includes(task.id)) {
    const base = usual.chunks.slice(0, task.id === 'task-clay' ? 1 : 2);
    const [features, pieces] = [parts.filter(howToAdd), parts.filter((part) => !howToAdd(part))];
    const joining = step({ text: 'Put the parts together, and check that they hold.', picture: 'link', minutes: 4 });
    return {
      ...checked,
      chunks:
        pieces.length > 0
          ? [...base, ...partSteps(task, parts, MOST_AFTER_FIRST - base.length - 1), joining]
          : [...usual.chunks.slice(0, -1), ...partSteps(task, features, 2)],
    };
  }
  // The parts of a poster are all of the work, but similes only come on top of a poem.
  const subjects = SHAPED_BY_ITS_FORM.includes(task.id) ? [] : parts.filter((part) => !howToAdd(part));
  if (task.family === 'writing' ? subjects.length > 1 : parts.length > 1 && ONLY_ITS_PARTS.includes(task.id)) {
    const left = parts.filter(
      (part) => !(parts.length > 2 && [part, usual.start.text].every((it) => /\btitle\b/.test(it))),
    );
    return { ...usual, chunks: partSteps(task, left), done: `You have a first go. ${hasEach(parts)}` };
  }
  const wording = usual.chunks.map(({ text }) => text).join(' ');
  const extra = parts
    .filter((part) => task.family !== 'writing' || howToAdd(part))
    .filter((part) => !(/\b(?:intro\w*|conclusion)$/.test(part) && /\bend(?:ing)?\b/i.test(wording)))
    .filter((part) => !part.includes(task.id.replace('task-', '')))
    .filter((part) => !wording.includes(stem(part.split(' ').pop()!)));
  return {
    ...checked,
    chunks: [...usual.chunks, ...partSteps(task, extra, MOST_AFTER_FIRST - usual.chunks.length)],
  };
}

function revising(usual: Outline, told: string): Outline {
  const topics = topicsTested(told);
  if (topics.length === 0) return usual;
  const turns = inGroups(topics, MOST_AFTER_FIRST - 1).map((group) =>
    step({
      text: /\bmaths?\b|algebra|geometry/i.test(subjectsTested(told).length > 0 ? group.join(' ') : told)
        ? `Try two questions on ${namesOf(group)}, with a worked example next to you.`
        : `Read ${subjectsTested(told).length > 0 ? 'one page of ' : ''}your notes on ${namesOf(group)}. Cover them, and write what you remember.`,
      picture: 'brain',
      minutes: TOPIC_MINUTES,
    }),
  );
  const check = step({
    text: 'Check against your notes. Add what you missed in a new colour.',
    picture: 'crayon',
    minutes: 4,
  });
  return {
    ...usual,
    start: { text: `Open your notes or book at ${inQuotes(topics[0]!)}.`, picture: 'notebook' },
    chunks: [...turns, check],
    canWait: [waiting('Small details, and making your notes look nice.')],
    done: `You have tested yourself on ${topics.length} topics, and know what to look at next.`,
  };
}

function tidying(usual: Outline, told: string): Outline {
  const steps = clutterSteps(told).slice(0, MOST_AFTER_FIRST - 1);
  if (steps.length < 2) return usual;
  const rest = step({ text: 'Put anything else in one pile to sort later.', picture: 'package', minutes: 2 });
  const things = listOf(steps.flatMap((each) => each.things));
  return {
    ...usual,
    chunks: [...steps.map(({ things: _, ...chunk }) => step(chunk)), rest],
    done: orElse(`You have dealt with the ${things}.`, usual.done),
  };
}

function packing(task: PupilTask, usual: Outline, told: string): Outline {
  const kit = kitIn(told);
  const medicine = MEDICINE.exec(told)?.[0];
  // There is no telling where one thing in a list ends, unless every word is known.
  const list = /(?:\bneed (?!to\b)|: )([^.!?\n]{8,80})(?:$|[.!?\n])/.exec(told)?.[1];
  const unbroken = list && !isAllKnownKit(list) && !/\b(?:I|it|but)\b/.test(list) ? list : undefined;
  const isAllPacking = ONLY_PACKING.includes(task.id) && (kit.length > 1 || !!unbroken);
  const unnamed = kit.filter((thing) => !usual.chunks.some(({ text }) => text.includes(thing)));
  const pack = (things: string[]) => `Pack ${/^something/.test(things[0]!) ? '' : 'your '}${listOf(things)}.`;
  const own = [
    ...(/\bcharg(?:e|ing)\b/.test(told) && isAllPacking ? ['Plug in what needs charging.'] : []),
    ...(isAllPacking && unbroken
      ? [`Find these things: ${inQuotes(unbroken)}.`, 'Put them in your bag, one at a time.']
      : (isAllPacking ? inGroups(kit, 3) : inGroups(unnamed, 1)).map(pack)),
    ...(medicine ? [`Ask an adult to check that you have your ${medicine}.`] : []),
  ].map((text) => step({ text, picture: 'backpack', minutes: 3 }));
  if (!isAllPacking) {
    const kept = usual.chunks.slice(0, -1).slice(0, MOST_AFTER_FIRST - own.length - 1);
    return { ...usual, chunks: [...kept, ...own, ...usual.chunks.slice(-1)] };
  }
  const byTheDoor = step({ text: 'Put your bag by the door.', picture: 'door', minutes: 1 });
  return {
    name: 'packing my bag',
    start: {
      text: /\blist\b/.test(told)
        ? 'Find your list, and put it next to your bag.'
        : 'Put your bag in front of you and open it.',
      picture: 'backpack',
    },
    chunks: [...own, byTheDoor].slice(0, MOST_AFTER_FIRST),
    canWait: [waiting('Sorting out the rest of your bag.')],
    done: 'Each thing you listed is ready to go.',
  };
}

export function inOwnParts(task: PupilTask, told: string): Outline {
  const usual = brokenDown(task, told);
  switch (task.family) {
    case 'writing':
    case 'project':
    case 'making':
      return withParts(task, usual, partsNeeded(told));
    case 'revising':
      return task.general || task.id === 'task-maths-revision' ? revising(usual, told) : usual;
    case 'tidying':
      return task.id === 'task-desk' ? usual : tidying(usual, told);
    case 'getting ready':
      return packing(task, usual, told);
    default:
      return usual;
  }
}

/** What the pupil has counted as unfinished comes first. */
export function withShortfall(outline: Outline, told: string): Outline {
  const short = shortfallIn(told);
  if (!short) return outline;
  const text = `Do the next of your ${short.things}. You have done ${short.done}, with ${short.left} to go.`;
  const next = step({ text, picture: 'bullseye', minutes: TOPIC_MINUTES });
  return { ...outline, chunks: [next, ...outline.chunks] };
}
