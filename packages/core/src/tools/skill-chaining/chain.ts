// Where a chain's steps come from: the teacher, the library, and last an outline.
// The model is not asked: its lists read well and are often wrong in ways that no check can see.
import { quoted } from '../../account/clauses';
import { asInstruction, isVerb } from '../../account/grammar';
import { typedList } from '../../account/listed';
import { findSkill } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import { UnusableInput } from '../../compose/plan';
import { choosePicture } from '../../pictures/choose';
import { IN_PLACE_OF_MASKING } from '../../practice/skills';
import { ANY_SKILL, FRAMES } from '../../practice/skills/frames';
import type { Skill } from '../../practice/skills/skill';
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { capitalise, withoutFullStop, wordsOf } from '../../text/words';

export interface Chain {
  name: string;
  steps: { text: string; picture?: string }[];
  adapt?: string;
  notes: string[];
}

const GENERAL_NOTE =
  'These steps are a general outline, because the skill is not in the library. Do it once yourself, then type what you did, one step a line, for an exact plan.';
const LEARNER =
  /^(?:.{0,60}?\b(?:(?:learn|learning|needs?|wants?|how|able|him|her|them) to|struggles with|can['’]?t|cannot) )+/i;
const OCCASION =
  /,.*| (?:independently|properly|by (?:him|her|them)sel\w+|on (?:his|her|their) own|without|after(?! swim)|before|when|so that|because)\b.*/i;
const MOST_TYPED_STEPS = 40;
/** A wrong step here could injure someone, so no outline is guessed. */
const RISKY =
  /\b(?:kni(?:fe|ves)|chop\w*|slic\w+|oven|hob|stove|boil\w*|fry\w*|cook\w*|bak(?:e|ing)|iron\w*|fire|match(?:es)?|bunsen|saw|drill|medic\w+|tablets|pills?|inhaler|insulin|epi-?pen|inject\w*|catheter|shav\w+|razor|bleach|chemicals?|traffic|driv\w+|swim\w*|tampon|electric\w*)\b/i;
const RISK_ADVICE =
  'This skill carries some risk. Follow the care plan or risk assessment, and keep a trained adult within reach at every stage.';

const startsWithVerb = (step: string) => {
  const word = step.split(' ')[0]!;
  return isVerb(word) && !/.{3}ing$|^(?:is|has|can|needs?|am|have)$/i.test(word);
};
const isTeachable = (step: string) => isAffirming(step) && !namesDeclinedPractice(step);

const withPictures = (kit: Kit, steps: string[]) =>
  Promise.all(
    steps.map(async (step) => ({ text: `${withoutFullStop(step)}.`, picture: await choosePicture(kit, step) })),
  );

async function typedChain(text: string, kit: Kit): Promise<Chain | undefined> {
  const { lead, items } = typedList(text);
  const typed = items.map(asInstruction);
  const isList =
    typed.length >= 3 &&
    (text.split('\n').length > 3 ||
      typed.slice(0, MOST_TYPED_STEPS).filter(startsWithVerb).length > Math.min(typed.length, MOST_TYPED_STEPS) / 2);
  if (!isList) return undefined;
  if (typed.length > MOST_TYPED_STEPS) {
    throw new UnusableInput(
      `This has ${typed.length} steps. Split it into skills of ${MOST_TYPED_STEPS} steps or fewer.`,
    );
  }
  const hasName = !lead && /^\S{3,}ing\b/.test(typed[0]!);
  const listed = hasName ? typed.slice(1) : typed;
  const steps = listed.filter(isTeachable);
  if (steps.length < 3) return undefined;
  const name = hasName ? typed[0]! : lead;
  return {
    name: name && isTeachable(name) ? capitalise(name) : `From ${quoted(steps[0]!)}`,
    steps: await withPictures(kit, steps),
    adapt: RISKY.test(text) ? RISK_ADVICE : name ? (await findSkill(kit, name))?.adapt : undefined,
    notes:
      steps.length < listed.length
        ? ['A step was left out because it asks the learner to mask or to earn something they need.']
        : [],
  };
}

const libraryChain = ({ name, steps, adapt }: Skill): Chain => ({
  name,
  adapt,
  notes: [],
  steps: steps.map(([text, , picture]) => ({ text, picture })),
});

/** The skill itself, without who is learning it or when it is needed. */
function skillNamed(text: string): string {
  const first = withoutFullStop(sentencesOf(text)[0] ?? text);
  return first.replace(LEARNER, '').replace(OCCASION, '') || first;
}

async function framedChain(name: string, text: string, kit: Kit): Promise<Chain> {
  const adapt = RISKY.test(text) ? RISK_ADVICE : undefined;
  const [framed] = (adapt ? [] : FRAMES).flatMap(({ cue, steps }) => {
    const thing = cue.exec(name)?.[1]?.replace(/^(?:(?:an?|the|his|her|their|my|own) )+/i, '');
    return thing && wordsOf(thing).length <= 4 ? [steps.map((step) => fill(step, { thing }))] : [];
  });
  const steps = framed ?? ANY_SKILL.map((step) => fill(step, { skill: quoted(name) }));
  return { name: capitalise(name), adapt, notes: [GENERAL_NOTE], steps: await withPictures(kit, steps) };
}

export async function findChain(text: string, kit: Kit): Promise<Chain> {
  const typed = await typedChain(text, kit);
  if (typed) return typed;
  const instead = namesDeclinedPractice(text) && IN_PLACE_OF_MASKING.find(({ cue }) => cue?.test(text));
  const name = skillNamed(text);
  const known = instead || (await findSkill(kit, name));
  return known ? libraryChain(known) : framedChain(isTeachable(name) ? name : 'the new skill', text, kit);
}
