// Finds the rubric for a goal. What is made decides it where there is such a thing, and otherwise the skill does.
import type { Kit } from '../../compose/kit';
import { anyAction } from '../../practice/rubrics/any-criterion';
import { FIELDS } from '../../practice/rubrics/fields';
import type { Rubric } from '../../practice/rubrics/rubric';
import { ANY_SKILL, RUBRICS, SKILL_RUBRICS, UNDERSTANDING } from '../../practice/rubrics/rubrics';
import { findTaskKind, kindOfOrder, MAKES, TASK_KINDS, type KnownTask } from '../../practice/task-kinds/kinds';
import { isOrder } from '../../task/ask';
import { readAsks } from '../../task/asks';
import { ordersIn, type Brief } from '../../task/brief';
import type { Goal } from '../../task/goal';
import { shortName } from '../../task/naming';
import { capitalise, cut, uncapitalise } from '../../text/words';

/** Work that is judged the same way whatever it is about: a poster on fractions is still a poster. */
const ABOUT_ANYTHING =
  /^(?:story|description|persuasion|letter|recount|report|news|instructions|review|poster|presentation|talk|debate|recording|comic|drama|program|timeline|lab-report|experiment|test-plan|cooking|movement|composing|word-problems)$/;
const MOST_ORDERS = 5;
const MOST_ACTIONS = 2;
const SHORTEST_ACTION = 4;
const LONGEST_READ = 300;
const SURE_FIELD = 0.4;
const LIKELY_FIELD = 0.13;
const CLEAR_LEAD = 0.06;
const ITS_SUBJECT = / (?:about|on the (?:topic|theme)) .*/;

const rubricOf = (kind?: KnownTask) => RUBRICS.find(({ kinds }) => kind && kinds.includes(kind.id));

export interface Found {
  rubric: Rubric;
  /** A skill that the work is also to show, such as fronted adverbials in a story. */
  alongside?: Rubric;
  isGeneral: boolean;
}

type Suits = (rubric: Rubric) => boolean;

/** One word can belong to several subjects, so a rubric must also be from a field that the whole goal is close to. */
async function fieldsOf(kit: Kit, text: string): Promise<{ suits: Suits; usual?: Rubric }> {
  const [first, second, ...rest] = await kit.rank(FIELDS, text);
  const likely = [first!, second!, ...rest].filter(({ score }) => score >= first!.score - LIKELY_FIELD);
  const isSure = first!.score >= SURE_FIELD && first!.score - second!.score >= CLEAR_LEAD;
  return {
    suits: ({ field, isForAnySubject }) =>
      !field || first!.score < SURE_FIELD || isForAnySubject || likely.some(({ entry }) => entry.field === field),
    usual: isSure ? RUBRICS.find(({ kinds }) => kinds.includes(first!.entry.usual!)) : undefined,
  };
}

const skillIn = (text: string, suits: Suits = () => true) =>
  SKILL_RUBRICS.find((rubric) => rubric.cue.test(text) && suits(rubric));

/** A narrower rubric for the same product, such as one for animation, is closer than its family's. */
function forProduct(made: KnownTask, brief: Brief, goal: Goal): Found {
  const narrower = skillIn(goal.words.split(/ (?:using|with|about|including) /)[0]!);
  const rubric = narrower?.isProduct ? narrower : rubricOf(made)!;
  const skill = skillIn(brief.text);
  const isInIt = skill !== rubric && skill?.field === 'writing' && rubric.field === 'writing';
  return { rubric, alongside: isInIt ? skill : undefined, isGeneral: false };
}

function forSkill({ words }: Goal, suits: Suits): Found | undefined {
  const skill = skillIn(words.replace(ITS_SUBJECT, ''), suits);
  // An artist's style may set aside what drawing from life asks for.
  const isInAStyle = /^(?:draw|sketch|paint).*\bstyle of\b/i.test(words);
  const rubric = isInAStyle ? RUBRICS.find(({ kinds }) => kinds.includes('artwork')) : skill;
  const alongside = skill && skillIn(words, (each) => each.field !== skill.field && suits(each));
  return rubric && { rubric, alongside, isGeneral: false };
}

/** With nothing in the library, each thing that the goal has pupils do is a row. */
function fromItsOwnWords(goal: Goal): Found {
  const actions = readAsks(goal.words)
    .filter((each) => isOrder(each) && !each.implied && !each.text.startsWith('Answer: '))
    .map(({ text }) => shortName(text).replace(/\b(?:your|my)\b/g, 'their'))
    .slice(0, MOST_ACTIONS);
  if (actions.length === 0 || (goal.isAction ? !goal.isSkill : actions[0]!.split(' ').length < SHORTEST_ACTION))
    return { rubric: UNDERSTANDING, isGeneral: false };
  const own = actions.map((action) => anyAction(action, uncapitalise(action)));
  return { rubric: { ...ANY_SKILL, criteria: [...own, ...ANY_SKILL.criteria].slice(0, 3) }, isGeneral: true };
}

export async function findRubric(kit: Kit, brief: Brief, goal: Goal): Promise<Found> {
  const orders = [...(goal.isAction ? [capitalise(goal.words)] : []), ...ordersIn(brief).map(({ text }) => text)].slice(
    0,
    MOST_ORDERS,
  );
  const kinds = await Promise.all(orders.map((order) => kindOfOrder(kit, order, true)));
  const made = kinds.find((kind, index) => kind && MAKES.test(orders[index]!) && ABOUT_ANYTHING.test(kind.id));
  if (made) return forProduct(made, brief, goal);
  const { suits, usual } = await fieldsOf(kit, cut(brief.text, LONGEST_READ));
  const skill = forSkill(goal, suits);
  if (skill) return skill;
  const known = [
    // A paragraph or an essay about a text is judged as analysis.
    rubricOf(TASK_KINDS.find(({ id, cue }) => id === 'text-analysis' && cue.test(goal.words))),
    rubricOf(kinds.find((kind) => kind && !kind.isGeneral && !kind.isActivity)),
    ...[
      ...kinds.filter((kind) => kind?.isActivity).map(rubricOf),
      rubricOf(goal.isAction ? undefined : await findTaskKind(kit, goal.words)),
      ...RUBRICS.filter(({ cue }) => cue?.test(goal.words.replace(ITS_SUBJECT, ''))),
    ].filter((rubric) => rubric && suits(rubric)),
    goal.isSkill || !goal.isAction || usual?.field === 'maths' || usual?.field === 'language' ? usual : undefined,
    ...kinds.map(rubricOf).filter((rubric) => rubric && (rubric.field === 'writing' || suits(rubric))),
  ].find(Boolean);
  return known ? { rubric: known, isGeneral: false } : fromItsOwnWords(goal);
}
