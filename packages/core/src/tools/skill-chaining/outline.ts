// Steps for a skill that the library lacks. Each source says what it is, since none is sure to be right.
import { quoted } from '../../account/clauses';
import { fromGerund, isEverydayVerb, startsWithVerb } from '../../account/grammar';
import { RISKY } from '../../account/skills';
import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { firstWord } from '../../lesson/verbs';
import { SKILLS } from '../../practice/skills';
import { ANY_SKILL, FRAMES } from '../../practice/skills/frames';
import { LOW_RISK_WORDS } from '../../practice/skills/low-risk';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';
import { capitalise, contentStems, listOf, overlap, wordsOf } from '../../text/words';
import { toTheLearner } from './named-parts';

const TYPE_YOUR_OWN = 'Do it once yourself, then type what you did, one step a line, for an exact plan.';
const GENERAL_NOTE = `These steps are a general outline, because the skill is not in the library. ${TYPE_YOUR_OWN}`;
const MODEL_NOTE = `The AI model drafted these steps and may be wrong, because the skill is not in the library. ${TYPE_YOUR_OWN}`;

const DETERMINERS = /^(?:(?:an?|the|his|her|their|my|own) )+/i;
const WITH_TOOLS =
  /^(.+?) (?:with(?= (?:an?|the|his|her) )|using) (?!.*\b(?:adults?|staff|teacher|partner|peers?|friends?|class\w*|help|support|others)\b)(.{1,40})$/i;
const A_PUT_ON_FACE = /^(?:(?:give a |big )*smile|look (?:happy|interested|friendly))\b/i;

export const isTeachable = (step: string): boolean =>
  isAffirming(step) && !isLeftOut(step) && !A_PUT_ON_FACE.test(step);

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

/** "Putting on a hat, scarf and gloves" is one step for each. */
export function stepForEach(name: string): string[] | undefined {
  const [, action = '', list = ''] = /^(\w+ing(?: on| off| away| out| up)?) (.+, .+ and .+)/i.exec(name) ?? [];
  const verb = fromGerund(action);
  const things = list
    .split(/,? and |, /)
    .map((thing) => thing.replace(DETERMINERS, '').replace(/ (?:for|at|in) .*/, ''));
  if (!verb || !things.every((thing) => wordsOf(thing).length <= 2 && !fromGerund(thing))) return undefined;
  const steps = things.map((thing) => `${verb} the ${thing}`);
  return /on$/.test(verb)
    ? [`Lay out the ${listOf(things)} in order`, ...steps]
    : [...steps, 'Check that each one is in its place'];
}

/** True of any skill, in the teacher's own verb and with the equipment that they name. */
function stepsRound(name: string): string[] {
  const [first = name, ...later] = name.split(/ (?:and then|and|then) (?=\w+ing \w)/);
  const [, doing = first, tools] = WITH_TOOLS.exec(first) ?? [];
  const asAction = (words: string) =>
    toTheLearner(fromGerund(words) ?? (isEverydayVerb(firstWord(words)) ? capitalise(words) : `Try ${quoted(words)}`));
  const things = tools ? `the ${tools.replace(DETERMINERS, '')}` : 'any equipment';
  const steps = ANY_SKILL.map((step) => fill(step, { things, action: asAction(doing) }));
  return [...steps.slice(0, -1), ...later.map(asAction), ...steps.slice(-1)];
}

function framedSteps(name: string): string[] | undefined {
  return FRAMES.flatMap(({ cue, steps }) => {
    const thing = cue.exec(name)?.[1]?.replace(DETERMINERS, '');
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
  const framed = mayGuess ? (stepForEach(name) ?? framedSteps(name)) : undefined;
  if (framed) return { steps: framed, note: GENERAL_NOTE };
  const drafted = mayGuess && isLowRisk(name) ? await modelSteps(name, kit) : undefined;
  if (drafted) return { steps: drafted, note: MODEL_NOTE };
  return { steps: stepsRound(name), note: GENERAL_NOTE };
}
