// Where a chain's steps come from: the teacher, then the library, and last an outline.
import { quoted, subjectOf } from '../../account/clauses';
import { asInstruction, startsWithVerb } from '../../account/grammar';
import { typedList } from '../../account/listed';
import { inLibraryTerms } from '../../account/school-terms';
import { findSkill, RISKY, shareCovered } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import { UnusableInput } from '../../compose/plan';
import { choosePicture } from '../../pictures/choose';
import { inPlaceOf } from '../../practice/skills';
import type { Skill } from '../../practice/skills/skill';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, overlap, shorten, uncapitalise, withoutFullStop } from '../../text/words';
import { joinedSkills } from './joined';
import { namedParts, toTheLearner } from './named-parts';
import { isTeachable, outlineOf, stepForEach } from './outline';
import { inFull, withAnyGreeting, withVerb } from './shorthand';
import { MOST_STEPS } from './stages';

export interface Chain {
  name: string;
  steps: { text: string; picture?: string }[];
  adapt?: string;
  notes: string[];
}

const FEWEST_TYPED_STEPS = 3;
const MOST_TYPED_STEPS = 40;
const SAME_SKILL = 0.6;
const NAME_LIMIT = 200;
const LEARNER =
  /^(?:.{0,60}?\b(?:(?:learn|learning|needs?|wants?|how|able|him|her|them) to|struggles with|can['’]?t|cannot) ){1,3}/i;
const OCCASION =
  /,(?! (?:\w+(?: \w+)?, ){0,4}\w+(?: \w+)? and ).*| (?:at (?:home|snack|lunch|break|the (?:end|start))|independently|properly|by (?:him|her|them)sel\w+|on (?:his|her|their) own|without|after(?! swim)|before|when|so that|because|for (?:(?:\w+ ){0,2}work (?:placement|experience)|yard|recess|play ?time)|in life skills)\b.*/i;
// Asked about people or feelings, the model writes steps for masking.
const PERSONAL =
  /\b(?:hug\w*|kiss\w*|touch\w*|smil\w+|people|adults?|others|friends?|polite\w*|manners|feel\w*|calm\w*|behav\w+|conversations?|quiet\w*)\b/i;
const RISK_ADVICE =
  'This skill carries some risk. Follow the care plan or risk assessment, and keep a trained adult within reach at every stage.';
const LEFT_OUT_NOTE = 'A step was left out because it asks the learner to mask or to earn something they need.';

const withPictures = (kit: Kit, steps: string[]) =>
  Promise.all(
    steps.map(async (step) => ({ text: `${withoutFullStop(step)}.`, picture: await choosePicture(kit, step) })),
  );

/** Too few parts to chain: one that the library knows exactly gives way to its steps. */
async function openedOut(parts: string[], kit: Kit): Promise<Chain['steps']> {
  const steps: Chain['steps'] = await withPictures(kit, parts);
  if (parts.length > FEWEST_TYPED_STEPS) return steps;
  for (const [at, part] of parts.entries()) {
    const action = part.replace(/ for .*/, '');
    const skill = await findSkill(kit, action);
    if (skill && overlap(skill.name, action) >= SAME_SKILL && skill.steps.length + parts.length - 1 <= MOST_STEPS)
      return [...steps.slice(0, at), ...stepsOf(skill), ...steps.slice(at + 1)];
  }
  return steps;
}

async function typedChain(text: string, kit: Kit): Promise<Chain | undefined> {
  const parts = namedParts(text);
  const { lead, items } = parts ?? typedList(text);
  const typed = items
    .slice(0, MOST_TYPED_STEPS)
    .map((item) => withAnyGreeting(parts ? capitalise(item) : withVerb(asInstruction(item))));
  const isStep = (step: string) => startsWithVerb(step) || (text.includes('\n') && step.split(' ').length <= 3);
  const isList = typed.filter(isStep).length > typed.length / 2;
  if (!isList && !parts) return undefined;
  if (items.length > MOST_TYPED_STEPS) {
    throw new UnusableInput(
      `This has ${items.length} steps. Split it into skills of ${MOST_TYPED_STEPS} steps or fewer.`,
    );
  }
  const opensWithName = !lead && /^\S{3,}ing\b/.test(typed[0] ?? '');
  const name = opensWithName ? typed[0]! : lead;
  const listed = typed.slice(opensWithName ? 1 : 0);
  const steps = listed.filter(isTeachable);
  // What is left of a short list built round masking is no skill.
  if (steps.length < FEWEST_TYPED_STEPS + Number(steps.length < listed.length)) return undefined;
  const skill = name ? await findSkill(kit, skillNamed(name)) : undefined;
  const full = inFull(steps, name, skill).map(toTheLearner);
  return {
    name: name && isTeachable(name) ? capitalise(name) : `From ${quoted(full[0]!)}`,
    steps: parts ? await openedOut(full, kit) : await withPictures(kit, full),
    adapt: RISKY.test(text) ? RISK_ADVICE : skill?.adapt,
    notes: steps.length < listed.length ? [LEFT_OUT_NOTE] : [],
  };
}

/** The first sentence, after any words that say only who the learner is. */
const openingOf = (text: string) =>
  withoutFullStop(shorten(sentencesOf(text.slice(Math.max(0, text.indexOf(subjectOf(text)))))[0] ?? text, NAME_LIMIT));

/** The skill itself, without who is learning it or when it is needed. */
function skillNamed(text: string): string {
  const first = openingOf(text);
  return first.replace(LEARNER, '').replace(OCCASION, '') || first;
}

/** Says so when the teacher's words go beyond the library's skill, whose steps may then need changing. */
function nearestNote(named: string, skill: Skill): string[] {
  return shareCovered(skill, named) === 1
    ? []
    : [
        `These are the usual steps for “${skill.name}”. Change any that differ for ${quoted(named)}, or type your own, one a line.`,
      ];
}

const stepsOf = ({ steps }: Skill) => steps.map(([text, , picture]) => ({ text, picture }));

async function joinedChain(parts: (Skill | string)[], kit: Kit): Promise<Chain> {
  const skills = parts.filter((part) => typeof part !== 'string');
  const steps = await Promise.all(
    parts.map(async (part) => (typeof part === 'string' ? withPictures(kit, [part]) : stepsOf(part))),
  );
  return {
    name: capitalise(listOf(skills.map(({ name }) => uncapitalise(name)))),
    steps: steps.flat(),
    adapt: skills.map(({ adapt }) => adapt).join(' '),
    notes: [],
  };
}

export async function findChain(text: string, kit: Kit): Promise<Chain> {
  const typed = await typedChain(text, kit);
  if (typed) return typed;
  const named = skillNamed(text);
  const joined = isLeftOut(text) || stepForEach(named) ? [] : await joinedSkills(named, kit);
  if (joined.length > 0) return joinedChain(joined, kit);
  const asked = isLeftOut(named) || stepForEach(named) ? undefined : await findSkill(kit, inLibraryTerms(named));
  // A threat in a later sentence is dropped, and does not change which skill is taught.
  const instead = !asked && isLeftOut(openingOf(text)) && inPlaceOf(text);
  const known = asked ?? instead;
  if (known) {
    return {
      name: known.name,
      adapt: known.adapt,
      notes: [...leftOutNotes(text), ...(instead ? [] : nearestNote(named, known))],
      steps: stepsOf(known),
    };
  }
  const name = isTeachable(named) ? capitalise(named) : 'A new skill';
  const isRisky = RISKY.test(text);
  const { steps, note } = await outlineOf(name, !isRisky && !PERSONAL.test(text) && isTeachable(text), kit);
  return {
    name,
    adapt: isRisky ? RISK_ADVICE : undefined,
    notes: [...leftOutNotes(text), note],
    steps: await withPictures(kit, steps),
  };
}
