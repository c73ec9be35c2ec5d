// A chain from the library. A request may name several skills in a row, such as putting on a coat and zipping it up.
import { quoted } from '../../account/clauses';
import { isForAnotherOfItsKind } from '../../account/kinds';
import { inLibraryTerms } from '../../account/school-terms';
import { findSkill, includesAction, isAnotherOrder, RISKY, shareCovered } from '../../account/skills';
import { similarity, type Kit } from '../../compose/kit';
import type { Skill } from '../../practice/skills/skill';
import { capitalise, contentStems } from '../../text/words';
import { everydaySkill } from './everyday';
import { asAction, eachThingIn, partsOf, withoutOccasion } from './named-parts';
import { isTeachable, stepsOf, withPictures, type Chain } from './steps';

const MOSTLY = 0.7;
const SAME_STEP = 0.55;
const MOST_PARTS = 4;
const MOST_JOINED_STEPS = 17;
const CLEARING_UP = /^(?:tidy|clean|clear)\w* (?:up|away)(?: after\w*)?$/i;
const SIGNING_IN = /^(?:log|sign)\w* ?(?:in|on)/i;
const OPENING_A_PROGRAM =
  /^(?:(?:get|go)\w* (?:on ?|in)?to|open\w*|launch\w*) ([A-Z]\w+(?: [A-Z]\w+)*)(?: (?:through|via|from) ([A-Z]\w+))?$/;

const isSkill = (part: Skill | string): part is Skill => typeof part !== 'string';

async function skillFor(words: string, kit: Kit): Promise<Skill | undefined> {
  const translated = inLibraryTerms(words);
  const skill = (await findSkill(kit, words)) ?? (await findSkill(kit, translated));
  return skill && [words, translated].every((each) => isAnotherOrder(skill, each)) ? undefined : skill;
}

/** Some parts are only a step or two when they follow another, and not the library's whole routine. */
function followingOn(part: string, before: string): string[] | undefined {
  if (CLEARING_UP.test(part))
    return ['Put each thing away, or take it to be washed', 'Wipe the place where you worked'];
  const [, program, portal] = (SIGNING_IN.test(before) && OPENING_A_PROGRAM.exec(part)) || [];
  return program ? [portal, program].flatMap((name) => (name ? `Click the ${name} icon` : [])) : undefined;
}

/** "Zipping it" is the library's coat zip only if the part before it is about a coat. */
async function skillOfPart(part: string, before: string | undefined, kit: Kit): Promise<Skill | undefined> {
  if (before && followingOn(part, before)) return undefined;
  const skill = await skillFor(part, kit);
  const pointsBack = before && /^\w+ (?:it|them)(?: up| off| on)?$/i.test(withoutOccasion(part));
  return skill && pointsBack && shareCovered(skill, before.replace(/^\w+/, '')) === 0 ? undefined : skill;
}

/** One action done to two things is two skills, unless either skill already deals with both. */
async function twoSkillsIn(named: string, kit: Kit): Promise<Skill[] | undefined> {
  const things = eachThingIn(withoutOccasion(named));
  const [first, second] = await Promise.all(things.map((thing) => skillFor(thing, kit)));
  const isTwo =
    first && second && [first, second].every((skill) => things.some((thing) => shareCovered(skill, thing) < 1));
  return isTwo && first !== second ? [first, second] : undefined;
}

/** "Tapping on with a travel card" is one of the steps of catching a bus, in other words. */
async function isAmongTheSteps(kit: Kit, part: string, skills: readonly Skill[]): Promise<boolean> {
  const said = await kit.embed(part);
  const [verb] = contentStems(part);
  const steps = skills.flatMap(stepsOf).map(({ text }) => text);
  const vectors = await Promise.all(steps.map((step) => kit.embed(step)));
  return steps.some((step, at) => contentStems(step).includes(verb!) || similarity(said, vectors[at]!) >= SAME_STEP);
}

const withAnAdultIfRisky = (step: string) => (RISKY.test(step) ? `${step}, with the adult` : step);

/** Each part in order, as a skill or as the teacher's own words for one action. Nothing comes twice. */
async function piecesOf(named: string, kit: Kit): Promise<(Skill | string)[]> {
  const parts = partsOf(named).slice(0, MOST_PARTS);
  const everyday = await everydaySkill(kit, named);
  const whole = (await skillFor(named, kit)) ?? everyday;
  // The whole may name a skill that no part does alone, as in "ordering and paying".
  const naming = whole?.cue?.exec(named);
  if (parts.length === 1) {
    const pair =
      naming?.[0].includes(' and ') || (whole && whole === everyday && shareCovered(whole, named) >= MOSTLY)
        ? undefined
        : await twoSkillsIn(named, kit);
    if (pair && (!whole?.cue?.test(withoutOccasion(named)) || pair.includes(whole))) return pair;
    return whole ? [whole] : [];
  }
  const isNaming = (part: string) =>
    naming && named.indexOf(part) < naming.index + naming[0].length && named.indexOf(part) + part.length > naming.index;
  const namesTheMain = isNaming(parts[0]!) || parts.filter(isNaming).length > 1;
  const nearest = await Promise.all(parts.map((part, at) => skillOfPart(part, parts[at - 1], kit)));
  const alone = nearest.map((skill) => (skill && isForAnotherOfItsKind(skill, named) ? undefined : skill));
  const found = parts.map((part, at) =>
    whole && namesTheMain && isNaming(part) && (!alone[at] || includesAction(whole, part)) ? whole : alone[at],
  );
  if (everyday && parts.every((part) => includesAction(everyday, part))) return [everyday];
  if (whole && !found.some(Boolean) && (whole === everyday || shareCovered(whole, parts[0]!) > 0)) return [whole];
  const pieces: (Skill | string)[] = [];
  for (const [at, part] of parts.entries()) {
    const skill = found[at];
    const earlier = pieces.filter(isSkill);
    const others = skill ? earlier : found.filter((each) => each !== undefined);
    if (others.some((other) => other === skill || includesAction(other, part))) continue;
    if (!skill && (await isAmongTheSteps(kit, part, others))) continue;
    const short = at > 0 && followingOn(part, parts[at - 1]!);
    if (short) {
      pieces.push(...short);
      continue;
    }
    const hasRoom = skill && [...earlier, skill].flatMap(stepsOf).length <= MOST_JOINED_STEPS;
    const piece = hasRoom ? skill : asAction(withoutOccasion(part));
    if (piece && (isSkill(piece) || isTeachable(piece)))
      pieces.push(isSkill(piece) ? piece : withAnAdultIfRisky(piece));
  }
  return pieces;
}

/** Says so when the teacher's words go beyond the library's skill, whose steps may then need changing. */
function nearestNote(named: string, skill: Skill): string[] {
  return shareCovered(skill, named) === 1
    ? []
    : [
        `These are the usual steps for “${skill.name}”. Change any that differ for ${quoted(named)}, or type your own, one a line.`,
      ];
}

export async function knownChain(named: string, kit: Kit): Promise<Chain | undefined> {
  const pieces = await piecesOf(named, kit);
  const skills = pieces.filter(isSkill);
  if (!skills[0]) return undefined;
  const steps = await Promise.all(
    pieces.map((piece) => (isSkill(piece) ? stepsOf(piece) : withPictures(kit, [piece]))),
  );
  const isNew = (text: string, at: number) =>
    !steps.slice(0, at).some((earlier) => earlier.some((step) => step.text === text));
  return {
    name: pieces.length > 1 ? capitalise(named) : skills[0].name,
    steps: steps.flatMap((own, at) => own.filter(({ text }) => isNew(text, at))),
    adapt: skills.map(({ adapt }) => adapt).join(' '),
    notes: pieces.length > 1 ? [] : nearestNote(named, skills[0]),
  };
}
