// Steps for a skill that the library lacks. Each source says what it is, since none is sure to be right.
import { quoted } from '../../account/clauses';
import { startsWithVerb } from '../../account/grammar';
import { RISKY } from '../../account/skills';
import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { SKILLS } from '../../practice/skills';
import { ANY_SKILL, FRAMES } from '../../practice/skills/frames';
import { LOW_RISK_WORDS } from '../../practice/skills/low-risk';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';
import { contentStems, overlap, wordsOf } from '../../text/words';

const TYPE_YOUR_OWN = 'Do it once yourself, then type what you did, one step a line, for an exact plan.';
const GENERAL_NOTE = `These steps are a general outline, because the skill is not in the library. ${TYPE_YOUR_OWN}`;
const MODEL_NOTE = `The AI model drafted these steps and may be wrong, because the skill is not in the library. ${TYPE_YOUR_OWN}`;

export const isTeachable = (step: string): boolean => isAffirming(step) && !isLeftOut(step);

// Allowed more than five lines, a small model carries on past the end of the skill.
const LIST_STEPS: Job = {
  instruction:
    'List the 4 or 5 main actions of this everyday skill for a child, in order. Each is one short action starting with a verb. Stop when the skill is done.',
  examples: SKILLS.filter(({ id }) => ['packet', 'goggles', 'throw', 'sharpen', 'key'].includes(id)).map(
    ({ name, steps }) => ({ input: name, answer: steps.map(([text]) => text) }),
  ),
  minLines: 4,
  maxLines: 5,
  maxLength: 80,
};

function framedSteps(name: string): string[] | undefined {
  return FRAMES.flatMap(({ cue, steps }) => {
    const thing = cue.exec(name)?.[1]?.replace(/^(?:(?:an?|the|his|her|their|my|own) )+/i, '');
    return thing && wordsOf(thing).length <= 5 ? [steps.map((step) => fill(step, { thing }))] : [];
  })[0];
}

const LOW_RISK = new Set(contentStems(LOW_RISK_WORDS));

/** No list of hazards is ever whole, so one word that is not known to be harmless keeps the model out. */
function isLowRisk(name: string): boolean {
  const words = contentStems(name);
  return words.length > 0 && words.every((word) => LOW_RISK.has(word));
}

async function modelSteps(name: string, kit: Kit): Promise<string[] | undefined> {
  const lines = await kit.ask(LIST_STEPS, name);
  const steps = lines.filter((line, index) => !lines.slice(0, index).some((earlier) => overlap(earlier, line) > 0.8));
  const topic = new Set(contentStems(name));
  const isSound =
    steps.length >= LIST_STEPS.minLines &&
    steps.every((step) => isTeachable(step) && !RISKY.test(step)) &&
    steps.filter(startsWithVerb).length >= steps.length - 1 &&
    steps.some((step) => contentStems(step).some((word) => topic.has(word)));
  return isSound ? steps : undefined;
}

export async function outlineOf(name: string, mayGuess: boolean, kit: Kit): Promise<{ steps: string[]; note: string }> {
  const framed = mayGuess ? framedSteps(name) : undefined;
  if (framed) return { steps: framed, note: GENERAL_NOTE };
  const drafted = mayGuess && isLowRisk(name) ? await modelSteps(name, kit) : undefined;
  if (drafted) return { steps: drafted, note: MODEL_NOTE };
  return { steps: ANY_SKILL.map((step) => fill(step, { skill: quoted(name) })), note: GENERAL_NOTE };
}
