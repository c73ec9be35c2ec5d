// A chain from the steps that the teacher listed.
import { quoted } from '../../account/clauses';
import { fromGerund } from '../../account/grammar';
import { typedLists, type TypedList } from '../../account/listed';
import { findSkill, RISKY } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import { UnusableInput } from '../../compose/plan';
import { namesDeclinedPractice } from '../../safety/declined';
import { sortStep, whyLeftOut } from '../../task/step-sorter';
import { sentencesOf } from '../../text/sentences';
import { capitalise, wordsOf } from '../../text/words';
import { everydaySkill } from './everyday';
import { skillNamed } from './named-parts';
import { asStep, inFull } from './shorthand';
import { isTeachable, RISK_ADVICE, withPictures, type Chain } from './steps';

const FEWEST_STEPS = 4;
const MOST_TYPED_STEPS = 40;
const SHORT_ITEM = 4;
const LEFT_OUT_NOTE = 'A step was left out because it asks the learner to mask or to earn something they need.';
const A_REMARK =
  /^(?:but|because|so|which|currently|usually|y(?:ear|r)? ?\d+|grade \d+|aged? \d+)\b|\b(?:\d+ (?:out )?of \d+|\d+\/\d+ trials)\b|\d%|^(?:s?he|they|it)(?:['’]s|n['’]t| (?:is|are|can['’]?t|\w+n['’]t|gets (?:stuck|lost|upset)|forgets|hates|always|never|just|only|keeps))\b/i;

const THE_WAY_BACK = /\b(?:(?:the )?same (?:\w+ ){0,3}(?:back|home)|(?:same|all|again|thing) in reverse)\W*$/i;
const WAY_BACK_NOTE =
  'The way back has steps of its own. Teach it as a second chain, and go with the learner until then.';
const NEEDS =
  /^(?:s?he|they|it) (?:needs?|(?:has|have|needs?) to (?:take|have|bring|wear)|takes?|wears?) (?!to |help)/i;
const GATHERS_THINGS = /^(?:(?:un)?pack|gather|get\w* (?:dressed|ready))/i;

/** "She needs her hat, book and lunch" lists what is packed, worn or fetched. */
function asThingsNeeded(list: TypedList): TypedList {
  const [first = '', ...rest] = list.items;
  return NEEDS.test(first) && GATHERS_THINGS.test(skillNamed(list.lead))
    ? { ...list, items: [first.replace(NEEDS, ''), ...rest], isMarked: true }
    : list;
}

/** A packing list leaves out the bag. */
const withTheBag = (steps: string[]) =>
  steps.every((step) => step.startsWith('Pack ')) ? ['Open your bag', ...steps, 'Close your bag'] : steps;

/** The list's name and steps, if it is a list of steps. */
function stepsIn(list: TypedList): { name: string; items: string[] } | undefined {
  const { lead, items: all, isMarked } = asThingsNeeded(list);
  const listed = all.filter((item) => !A_REMARK.test(item) && !THE_WAY_BACK.test(item));
  // In "Making toast, get bread, …" the first item is the skill's name.
  const opensWithName = !lead && /^\S{2,}ing\b/.test(listed[0] ?? '') && !listed.slice(1, 3).some(fromGerund);
  const items = listed.slice(Number(opensWithName));
  const read = items.slice(0, MOST_TYPED_STEPS);
  const orders = read.filter(asStep).length;
  const isShorthand = read.every((item) => asStep(item) || wordsOf(item.split(' from ')[0]!).length <= SHORT_ITEM);
  const isList = orders * 2 > read.length || (isShorthand && (isMarked || (lead !== '' && orders > 0)));
  const fewest = isMarked && orders === items.length ? FEWEST_STEPS - 1 : FEWEST_STEPS;
  return isList && items.length >= fewest ? { name: opensWithName ? listed[0]! : lead, items } : undefined;
}

export async function typedChain(text: string, kit: Kit): Promise<Chain | undefined> {
  const list = typedLists(text).slice(0, 3).map(stepsIn).find(Boolean);
  if (!list) return undefined;
  const { length } = list.items;
  if (length > MOST_TYPED_STEPS)
    throw new UnusableInput(`This has ${length} steps. Split it into skills of ${MOST_TYPED_STEPS} steps or fewer.`);
  const isKept = await Promise.all(
    list.items.map(async (item) => isTeachable(asStep(item) ?? item) && !whyLeftOut(item, await sortStep(kit, item))),
  );
  const items = list.items.filter((_, at) => isKept[at]);
  // What is left of a list built round masking is no skill.
  if (items.length < Math.min(length, FEWEST_STEPS) || namesDeclinedPractice(sentencesOf(list.name)[0] ?? ''))
    return undefined;
  const name = list.name && skillNamed(list.name);
  const skill = name ? ((await findSkill(kit, name)) ?? (await everydaySkill(kit, name))) : undefined;
  const steps = withTheBag(inFull(items, name, skill));
  return {
    name: name && isTeachable(name) ? capitalise(name) : `From ${quoted(steps[0]!)}`,
    steps: await withPictures(kit, steps),
    adapt: RISKY.test(text) ? RISK_ADVICE : skill?.adapt,
    notes: [...(items.length < length ? [LEFT_OUT_NOTE] : []), ...(THE_WAY_BACK.test(text) ? [WAY_BACK_NOTE] : [])],
  };
}
