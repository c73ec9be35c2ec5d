// What the teacher should know about how the task was read, and what no support may change.
import type { SetTask } from '../../task/items/read';
import { shorten } from '../../text/words';
import { MOST_ROWS, type Steps } from './rows';

const LONGEST_RULES = 300;
const REHEARSAL_ONLY =
  'These supports are for rehearsal on a calm day. In a real alarm, an adult stays with the pupil and they act at once, following the pupil’s emergency plan.';
const GOES_WITHOUT = /\b(?:not|without|doesn['’]?t|never) eat(?:s|ing)?\b|\b(?:skips|misses) (?:lunch|dinner)/i;
const MISSED_MEALS =
  'A meal should not depend on getting through the steps. Keep something that the pupil will eat to hand, and tell the family when a meal is missed.';
const A_SANCTION = /\b(?:consequence|sanction|punish\w*|detention)s?\b/i;
const NO_SANCTION =
  'No consequence is suggested, since taking something away leaves the task just as hard. The supports change the task instead.';
const AN_EXAM = /\b(?:exams?|candidates|paper \d|NAPLAN|SATs(?! group)|STAAR|EQAO|state test\w*|no help allowed)\b/i;
const IN_PRACTICE =
  'Use these supports in practice sessions. For the test itself, check which arrangements are allowed.';
const FEW_STEPS =
  'The task gives few steps, so this is a general analysis. Type what pupils do, in order, for a closer fit.';
const ABOUT_SAFETY =
  /^(?:do not|don['’]t)\b|\b(?:safety(?! \w+ (?:say|state|require))|caution|warning|never|goggles|flames?|hot|sharp|blades?|kni(?:fe|ves)|workshop|lab|prac|supervis\w+|allerg\w+)\b/i;

interface Reading extends Steps {
  task: SetTask;
  setting: string;
  stalls: string;
  isAnAlarm: boolean;
  isCut: boolean;
}

export function notesOn({ task, setting, stalls, rows, filledFrom, isAnAlarm, isCut }: Reading): string[] {
  const safety = task.items
    .filter(({ role, text }) => role === 'rule' && ABOUT_SAFETY.test(text))
    .map(({ text }) => text);
  const notes = [
    isAnAlarm && REHEARSAL_ONLY,
    safety.length > 0 && `Your rules apply to every step and support: “${shorten(safety.join('; '), LONGEST_RULES)}”.`,
    GOES_WITHOUT.test(stalls) && MISSED_MEALS,
    A_SANCTION.test(stalls) && NO_SANCTION,
    AN_EXAM.test(`${task.text} ${setting}`) && !/\brevis|\bstudy/i.test(task.title) && IN_PRACTICE,
    rows.length < 2 && FEW_STEPS,
    filledFrom && `The task gives few steps, so it is filled out with the usual ones for ${filledFrom}.`,
    task.activity && `This looks at one activity in the lesson: “${task.activity}”.`,
    rows.length > MOST_ROWS &&
      `The task has ${rows.length} steps, so ${isCut ? 'the last are not shown' : 'some share a row'}. That many is a demand in itself, so consider setting it in parts.`,
  ];
  return [...task.notes, ...notes.flatMap((note) => note || [])];
}
