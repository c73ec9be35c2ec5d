// Where a chain's steps come from: the teacher, then the library, and last an outline.
import { typedLists } from '../../account/listed';
import type { Kit } from '../../compose/kit';
import { ALL_SKILLS, inPlaceOf } from '../../practice/skills';
import type { Skill } from '../../practice/skills/skill';
import { declinedRequestNote } from '../../safety/declined';
import { practiceIn } from '../../safety/practices';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { knownChain } from './known';
import { openingOf, skillNamed } from './named-parts';
import { outlineOf } from './outline';
import { asStep } from './shorthand';
import { stepsOf, type Chain } from './steps';
import { typedChain } from './typed';

const MOST_CLAUSES = 30;
const MOST_REASONS = 3;
const A_DOSE = /\b(?:insulin|(?:medicine|medication) doses?|doses? of (?:\w+ )?(?:medicine|medication)|bolus)\b/i;
const DOSE_NOTE =
  'Working out or giving a dose is not taught from this plan. Only the pupil’s medical team can decide when and how that is handed over.';

const A_QUALITY =
  /^(?:(?:be|being) (?:more|less) \w+|(?:\w+ ){0,2}(?:resilience|confidence|perseverance|mindset|attitude))$/i;
const QUALITY_NOTE =
  'That names a quality, and a chain needs actions that can be seen, so this plans for asking for help when something is hard. Type one thing that the learner would do for a closer fit.';

const skillCalled = (wanted: string) => ALL_SKILLS.find(({ id }) => id === wanted)!;

const chainOf = (skill: Skill): Chain => ({ name: skill.name, adapt: skill.adapt, steps: stepsOf(skill), notes: [] });

async function untypedChain(text: string, kit: Kit): Promise<Chain> {
  const named = skillNamed(text);
  const known =
    isLeftOut(named) || isLeftOut(openingOf(text).split(named)[0]!) ? undefined : await knownChain(named, kit);
  if (known) return known;
  if (A_QUALITY.test(named) && !isLeftOut(named)) return { ...chainOf(skillCalled('ask-help')), notes: [QUALITY_NOTE] };
  // A threat in a later sentence is dropped, and does not change which skill is taught.
  if (!isLeftOut(openingOf(text))) return outlineOf(named, text, kit);
  return chainOf(inPlaceOf(text));
}

/** A plan often names several such practices, and each needs its answer. The pipeline gives one of them. */
function whyNot(text: string): string[] {
  const notes = [text, ...text.split(/[.,;]| and /, MOST_CLAUSES)].flatMap(
    (words) => practiceIn(words, 'imposed', 'ofAPupil', 'named')?.note ?? [],
  );
  const given = declinedRequestNote(text);
  return [...new Set([...leftOutNotes(text), ...notes])].filter((note) => note !== given).slice(0, MOST_REASONS);
}

export async function findChain(text: string, kit: Kit): Promise<Chain> {
  if (
    A_DOSE.test(skillNamed(text)) ||
    typedLists(text)[0]
      ?.items.filter(asStep)
      .some((item) => A_DOSE.test(item))
  )
    return { ...chainOf(skillCalled('care-plan-medicine')), notes: [DOSE_NOTE] };
  const typed = await typedChain(text, kit);
  if (typed) return typed;
  const chain = await untypedChain(text, kit);
  return { ...chain, notes: [...whyNot(text), ...chain.notes] };
}
