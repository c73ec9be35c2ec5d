// Steps for a skill that the library lacks. Each source says what it is, since none is sure to be right.
import { quoted } from '../../account/clauses';
import { fromGerund, startsWithVerb } from '../../account/grammar';
import { RISKY } from '../../account/skills';
import type { Job } from '../../compose/job';
import type { Kit } from '../../compose/kit';
import { SKILLS } from '../../practice/skills';
import { FAMILIES } from '../../practice/skills/families';
import { FRAMES } from '../../practice/skills/frames';
import { LOW_RISK_WORDS } from '../../practice/skills/low-risk';
import { fill } from '../../text/template';
import { capitalise, contentStems, listOf, overlap, wordsOf } from '../../text/words';
import { actionsAfterName, asAction, endsOf, partsOf, withoutOccasion } from './named-parts';
import { isTeachable, RISK_ADVICE, withPictures, type Chain } from './steps';

const TYPE_YOUR_OWN = 'Do it once yourself, then type what you did, one step a line, for an exact plan.';
const GENERAL_NOTE = `These steps are a general outline, because the skill is not in the library. ${TYPE_YOUR_OWN}`;
const MODEL_NOTE = `The AI model drafted these steps and may be wrong, because the skill is not in the library. ${TYPE_YOUR_OWN}`;

const DETERMINERS = /^(?:(?:an?|the|his|her|their|my|own) )+/i;
const ONE_THING = /^(?!.*\b(?:and|with|to|from|into|by|of|in|on|up|down|back|out)\b)\S+(?: \S+){0,2}$/;
// Asked about people or feelings, the model writes steps for masking.
const PERSONAL =
  /\b(?:hug\w*|kiss\w*|touch\w*|smil\w+|people|adults?|others|friends?|polite\w*|manners|feel\w*|calm\w*|behav\w+|conversations?|quiet\w*)\b/i;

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
function stepForEach(name: string): string[] | undefined {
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

function framedSteps(name: string): string[] | undefined {
  return FRAMES.flatMap(({ cue, steps }) => {
    const thing = cue.exec(withoutOccasion(name))?.[1]?.replace(DETERMINERS, '');
    return thing && ONE_THING.test(thing) ? [steps.map((step) => fill(step, { thing }))] : [];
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

/** Every action that the teacher names, in their words, between the steps that any skill of its kind has. */
function familyOutline(name: string, text: string): { steps: string[]; adapt: string } {
  const { before, after, adapt } =
    FAMILIES.find(({ cue }) => cue?.test(withoutOccasion(name))) ?? FAMILIES.find(({ cue }) => !cue || cue.test(name))!;
  const { first, last } = endsOf(text);
  const spelledOut = actionsAfterName(text);
  const company = RISKY.test(text) ? ', with the adult' : '';
  const own = [...first, ...(spelledOut.length > 0 ? spelledOut : partsOf(name)), ...last]
    .map(withoutOccasion)
    .filter(isTeachable)
    .map((part) => `${asAction(part) ?? `Practise ${quoted(part)}`}${/ with /.test(part) ? '' : company}`);
  return { steps: [...before.slice(0, first.length > 0 ? 1 : undefined), ...own, ...after], adapt };
}

export async function outlineOf(named: string, text: string, kit: Kit): Promise<Chain> {
  const name = isTeachable(named) ? capitalise(named) : 'A new skill';
  const isRisky = RISKY.test(text);
  const mayGuess = !isRisky && !PERSONAL.test(text) && isTeachable(text);
  const framed = mayGuess ? (stepForEach(name) ?? framedSteps(name)) : undefined;
  const drafted = !framed && mayGuess && isLowRisk(name) ? await modelSteps(name, kit) : undefined;
  const { steps, adapt } = familyOutline(name, text);
  return {
    name,
    steps: await withPictures(kit, framed ?? drafted ?? steps),
    adapt: isRisky ? `${RISK_ADVICE} ${adapt}` : adapt,
    notes: [drafted ? MODEL_NOTE : GENERAL_NOTE],
  };
}
