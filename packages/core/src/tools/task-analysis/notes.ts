// What the teacher should know about how the task was read, and what no support may change.
import { declinedRequestNote } from '../../safety/declined';
import type { SetTask } from '../../task/items/read';
import { PENALTY_NOTE } from '../../task/penalties';
import { shorten } from '../../text/words';
import type { Account } from './account';
import { MOST_ROWS, type OwnRows } from './rows';
import type { Steps } from './usual-steps';

const LONGEST_RULES = 300;
const REHEARSAL_ONLY =
  'These supports are for rehearsal on a calm day. In a real alarm, an adult stays with the pupil and they act at once, following the pupil’s emergency plan.';
const GOES_WITHOUT = /\b(?:not|without|doesn['’]?t|never) eat(?:s|ing)?\b|\b(?:skips|misses) (?:lunch|dinner)/i;
const MISSED_MEALS =
  'A meal should not depend on getting through the steps. Keep something that the pupil will eat to hand, and tell the family when a meal is missed.';
const A_SANCTION = /\b(?:consequence|sanction|punish\w*|detention)s?\b/i;
const NO_SANCTION =
  'No consequence is suggested, since taking something away leaves the task just as hard. The supports change the task instead.';
const ASKS_FOR_A_REWARD =
  /\b(?:token|prize) (?:chart|system)|\b(?:candy|sweets?|loll(?:y|ies)|treats?|prizes?|stickers?|tokens?|rewards?) (?:for (?:each|every)|if (?:s?he|they))\b/i;
const NO_REWARD =
  'No reward is suggested, since a prize leaves the task just as hard. The supports change the task instead.';
const A_HAZARD =
  /\b(?:weld\w*|solder\w*|lathe|(?:band|scroll|coping|tenon|hack) ?saw|pillar drill|drill press|sander|chisel|scalpel|bunsen|acid|gas|hob|stove|oven|PPE|goggles)\b/i;
const SKIPS_A_PRECAUTION =
  /\b(?:skip|forget|miss|rush|without|ignor)\w* (?:\w+ ){0,3}(?:checks?|safety|goggles|PPE|guards?|gloves|mask|visor|helmet)\b/i;
const ADULT_CHECKS =
  'A safety step should not rest on the pupil’s memory or on a support. Have an adult confirm each one before the work goes on.';
const NO_MASKING =
  'How a pupil sits, moves or looks is not treated as a step or a goal, since holding that in takes effort away from the task. The supports make room for it instead.';
const USUAL_STEPS = 'The task gives few steps, so it is filled out with the usual ones for such work.';
const AN_EXAM =
  /\b(?:exams?(?![- ](?:style|q))|candidates|paper \d|NAPLAN|SATs(?! group)|STAAR|EQAO|state test\w*|no help allowed)\b/i;
const IN_PRACTICE =
  'Use these supports in practice sessions. For the test itself, check which arrangements are allowed.';
const FEW_STEPS =
  'The task gives few steps, so this is a general analysis. Type what pupils do, in order, for a closer fit.';
const ABOUT_SAFETY =
  /^(?:do not|don['’]t)\b|\b(?:safety(?! \w+ (?:say|state|require))|caution|warning|never|goggles|flames?|hot|sharp|blades?|kni(?:fe|ves)|workshop|lab|prac|supervis\w+|allerg\w+)\b/i;

interface Reading extends Steps, Pick<OwnRows, 'leftOut'> {
  typed: string;
  account: Account;
  task: SetTask;
  setting: string;
  stalls: string;
  isAnAlarm: boolean;
  isCut: boolean;
}

/** Why a sanction or masking is not offered, unless the pipeline or the task's reader has already said so. */
function declining({ typed, task, stalls, account, leftOut }: Reading): (string | false)[] {
  const said = [...task.notes, declinedRequestNote(`${typed}\n${stalls}`)];
  const isMaskingAnswered = said.some((note) => note && /listen|masking/.test(note));
  return [
    (account.wantsSanction || A_SANCTION.test(stalls)) &&
      !said.some((note) => note && /sanction|earn or lose|chart/.test(note)) &&
      NO_SANCTION,
    ASKS_FOR_A_REWARD.test(stalls) &&
      !account.wantsSanction &&
      !said.some((note) => note && /earn or lose|chart/.test(note)) &&
      NO_REWARD,
    leftOut.includes('threat') && !said.includes(PENALTY_NOTE) && PENALTY_NOTE,
    (account.wantsMasking || leftOut.includes('masking')) && !isMaskingAnswered && NO_MASKING,
  ];
}

export function notesOn(reading: Reading): string[] {
  const { task, setting, stalls, rows, filling, isAnAlarm, isCut } = reading;
  const safety = task.items
    .filter(({ role, text }) => role === 'rule' && ABOUT_SAFETY.test(text))
    .map(({ text }) => text);
  const notes = [
    isAnAlarm && REHEARSAL_ONLY,
    safety.length > 0 && `Your rules apply to every step and support: “${shorten(safety.join('; '), LONGEST_RULES)}”.`,
    A_HAZARD.test(task.text) && SKIPS_A_PRECAUTION.test(stalls) && ADULT_CHECKS,
    GOES_WITHOUT.test(stalls) && MISSED_MEALS,
    ...declining(reading),
    AN_EXAM.test(`${task.text} ${setting}`) && !/\brevis|\bstudy/i.test(task.title) && IN_PRACTICE,
    filling === 'general' && FEW_STEPS,
    filling === 'usual' && USUAL_STEPS,
    task.activity && `This looks at one activity in the lesson: “${task.activity}”.`,
    rows.length > MOST_ROWS &&
      `The task has ${isCut ? 'at least ' : ''}${rows.length} steps, so ${isCut ? 'the last are not shown' : 'some share a row'}. That many is a demand in itself, so consider setting it in parts.`,
  ];
  return [...task.notes, ...notes.flatMap((note) => note || [])];
}
