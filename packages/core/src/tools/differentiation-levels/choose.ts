// Finds the rubric for a goal. What is made decides it where there is such a thing, and otherwise the skill does.
import type { Kit } from '../../compose/kit';
import type { Rubric } from '../../practice/rubrics/rubric';
import { ANY_SKILL, RUBRICS, SKILL_RUBRICS, UNDERSTANDING } from '../../practice/rubrics/rubrics';
import { findTaskKind, kindOfOrder, MAKES, type KnownTask } from '../../practice/task-kinds/kinds';
import { ordersIn, type Brief } from '../../task/brief';
import type { Goal } from '../../task/goal';
import { capitalise } from '../../text/words';

/** Work that is judged the same way whatever it is about: a poster on fractions is still a poster. */
const ABOUT_ANYTHING =
  /^(?:story|description|persuasion|letter|recount|report|news|instructions|review|poster|presentation|talk|debate|recording|comic|drama|program|timeline|lab-report|experiment|test-plan|cooking|movement|composing|word-problems)$/;
const MOST_ORDERS = 5;
const ITS_SUBJECT = / (?:about|on the (?:topic|theme)) .*/;

const rubricOf = (kind?: KnownTask) => RUBRICS.find(({ kinds }) => kind && kinds.includes(kind.id));

export interface Found {
  rubric: Rubric;
  /** A skill that the work is also to show, such as fronted adverbials in a story. */
  alongside?: Rubric;
  isGeneral: boolean;
}

const skillIn = (text: string) => SKILL_RUBRICS.find(({ cue }) => cue.test(text));

/** A narrower rubric for the same product, such as one for animation, is closer than its family's. */
function forProduct(made: KnownTask, brief: Brief, goal: Goal): Found {
  const narrower = skillIn(goal.words.split(/ (?:using|with|about|including) /)[0]!);
  const rubric = narrower?.isProduct ? narrower : rubricOf(made)!;
  const skill = skillIn(brief.text);
  const isInIt = skill !== rubric && skill?.field === 'writing' && rubric.field === 'writing';
  return { rubric, alongside: isInIt ? skill : undefined, isGeneral: false };
}

function forSkill({ words }: Goal): Found | undefined {
  const skill = skillIn(words.replace(ITS_SUBJECT, ''));
  // An artist's style may set aside what drawing from life asks for.
  const isInAStyle = /^(?:draw|sketch|paint).*\bstyle of\b/i.test(words);
  const rubric = isInAStyle ? RUBRICS.find(({ kinds }) => kinds.includes('artwork')) : skill;
  const alongside = SKILL_RUBRICS.find((each) => skill && each.field !== skill.field && each.cue.test(words));
  return rubric && { rubric, alongside, isGeneral: false };
}

export async function findRubric(kit: Kit, brief: Brief, goal: Goal): Promise<Found> {
  const orders = [...(goal.isAction ? [capitalise(goal.words)] : []), ...ordersIn(brief).map(({ text }) => text)].slice(
    0,
    MOST_ORDERS,
  );
  const kinds = await Promise.all(orders.map((order) => kindOfOrder(kit, order, true)));
  const made = kinds.find((kind, index) => kind && MAKES.test(orders[index]!) && ABOUT_ANYTHING.test(kind.id));
  const found = made ? forProduct(made, brief, goal) : forSkill(goal);
  if (found) return found;
  const known =
    rubricOf(kinds.find((kind) => kind && !kind.isGeneral)) ??
    rubricOf(goal.isAction ? undefined : await findTaskKind(kit, goal.words)) ??
    RUBRICS.find(({ cue }) => cue?.test(goal.words.replace(ITS_SUBJECT, ''))) ??
    rubricOf(kinds.find(Boolean));
  return { rubric: known ?? (goal.isSkill ? ANY_SKILL : UNDERSTANDING), isGeneral: !known && goal.isSkill };
}
