// Finds the rubric for a task: its own kind's where the sorter is sure enough, and otherwise its field's.
import type { Kit } from '../../compose/kit';
import { showsField } from '../../practice/practical-fields';
import { ANY_SKILL } from '../../practice/rubrics/any-skill';
import type { Field, Rubric } from '../../practice/rubrics/rubric';
import { RUBRICS } from '../../practice/rubrics/rubrics';
import weights from '../../sorters/kinds-of-work.json';
import { chanceOf, sorterFrom, type Sorted } from '../../sorters/sorter';
import { cut, withoutFullStop } from '../../text/words';
import { isCalled, mentions } from './names';

const sort = sorterFrom(weights);

const LONGEST_READ = 400;
/** A field's own rubric starts with this much of its field's chance, so it wins when no kind stands out. */
const HEAD_START = 0.06;
const WITHOUT_ITS_FIELD = 0.25;
/** A rubric for the wrong work is worse than a general one, so a faint fit needs its field behind it. */
const LEAST_FIT = { alone: 0.1, withItsField: 0.025 };
const LIKELY_FIELD = 0.3;
const SECOND_KIND = 0.5;
/** A narrow kind that fits this well needs no word of its field. */
const SURE_FIT = 0.8;
const WEIGHT = { whole: 1, opening: 0.4, clause: 0.2 };
const MOST_CLAUSES = 8;
const SHORTLIST = 6;
const FOR_EACH_NAME = 1.8;

const SCHOOL_SUBJECTS: readonly Field[] = ['maths', 'science', 'art', 'music', 'drama', 'dance', 'pe'];
const WHEN_NAMED = 0.7;

interface Reading {
  text: string;
  weight: number;
  sorted: Sorted[];
}

const isBroad = ({ id, field }: Rubric) => id === field;

const BETWEEN_CLAUSES = /[,:;(] ?| - | (?:and )?then | and (?=\w+ (?:an?|the|their) )/;
const BEFORE_ITS_SUBJECT = /(?<=\w \w+) (?:about|on|using|with|showing|that|which|for|from|in|to) .*/;

/** Detail blurs a long task, so its opening and its clauses are read by themselves too. */
function readingsOf(sentences: readonly string[]): { text: string; weight: number }[] {
  const clauses = sentences
    .flatMap((sentence) => sentence.split(BETWEEN_CLAUSES))
    .filter((clause) => clause.includes(' '))
    .slice(0, MOST_CLAUSES);
  const weighed = (texts: readonly string[], weight: number) =>
    texts.map((text) => ({ text: withoutFullStop(text), weight }));
  const readings = [
    ...weighed([sentences.join(' ')], WEIGHT.whole),
    ...weighed([sentences[0]!, ...clauses.slice(0, 1)], WEIGHT.opening),
    ...weighed(
      [...clauses, ...clauses.slice(0, 2).map((clause) => clause.replace(BEFORE_ITS_SUBJECT, ''))],
      WEIGHT.clause,
    ),
  ];
  return readings.filter(({ text }, at) => readings.findIndex((each) => each.text === text) === at);
}

function fieldChance({ field }: Rubric, { text, sorted }: Reading): number {
  const isNamed = SCHOOL_SUBJECTS.includes(field) && mentions(text, field);
  return Math.max(chanceOf(sorted, `field:${field}`), isNamed ? WHEN_NAMED : 0);
}

function fitOf(rubric: Rubric, reading: Reading, whole: Reading): number {
  const field = (fieldChance(rubric, reading) + fieldChance(rubric, whole)) / 2;
  const kind = chanceOf(reading.sorted, rubric.id) + (isBroad(rubric) && reading === whole ? HEAD_START * field : 0);
  return reading.weight * kind * (WITHOUT_ITS_FIELD + (1 - WITHOUT_ITS_FIELD) * field);
}

/** Two kinds in one field are usually two readings of the same work. A maths project really does join several. */
const canJoin = (main: Rubric, other: Rubric) =>
  !isBroad(other) && main.field !== 'language' && (other.field !== main.field || main.field === 'maths');

/**
 * The main rubric, and a second where the task is surely two kinds of work, such as a poster of a life cycle.
 * The teacher's own criteria help to settle a close call.
 */
export async function findRubrics(
  kit: Kit,
  sentences: readonly string[],
  names: readonly string[],
): Promise<[Rubric, ...Rubric[]]> {
  const readings = await Promise.all(
    readingsOf(sentences).map(async ({ text, weight }) => ({
      text,
      weight,
      sorted: await sort(kit, cut(text, LONGEST_READ)),
    })),
  );
  const whole = readings[0]!;
  const likely = RUBRICS.map((rubric) => ({
    rubric,
    fit: readings.reduce((sum, reading) => sum + fitOf(rubric, reading, whole), 0),
  }))
    .sort((a, b) => b.fit - a.fit)
    .slice(0, SHORTLIST);
  const withNames = ({ rubric, fit }: (typeof likely)[number]) =>
    fit * FOR_EACH_NAME ** names.filter((name) => rubric.criteria.some((row) => isCalled(row, name))).length;
  const [best, ...others] = likely.sort((a, b) => withNames(b) - withNames(a));
  const hasItsField = best && fieldChance(best.rubric, whole) >= LIKELY_FIELD;
  if (!best || withNames(best) < (hasItsField ? LEAST_FIT.withItsField : LEAST_FIT.alone))
    return [RUBRICS.find(({ id }) => id === 'any-topic')!];
  const isSure = !isBroad(best.rubric) && best.fit >= SURE_FIT;
  if (!isSure && !showsField(best.rubric.field, [...sentences, ...names].join('\n'))) return [ANY_SKILL];
  const second = others.find(({ rubric, fit }) => fit >= SECOND_KIND && canJoin(best.rubric, rubric));
  return second ? [best.rubric, second.rubric] : [best.rubric];
}
