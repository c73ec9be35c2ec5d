// Finds the rubric for a goal. What is made decides it where there is such a thing, and otherwise the skill does.
import type { Kit } from '../../compose/kit';
import { firstWord } from '../../lesson/verbs';
import { FIELD_VERBS, STUDY_VERBS } from '../../practice/rubrics/field-verbs';
import { FIELDS } from '../../practice/rubrics/fields';
import { PROJECTS } from '../../practice/rubrics/projects';
import type { Criterion, Field, Rubric } from '../../practice/rubrics/rubric';
import { ANY_SKILL, RUBRICS, SKILL_RUBRICS, UNDERSTANDING } from '../../practice/rubrics/rubrics';
import { findTaskKind, kindOfOrder, MAKES, TASK_KINDS, type KnownTask } from '../../practice/task-kinds/kinds';
import type { Goal } from '../../task/goal';
import type { SetTask } from '../../task/items/read';
import { capitalise, contentStems, cut, stem, wordsOf } from '../../text/words';
import { actionsIn, rowsFor, verbsIn } from './actions';
import { ordersIn } from './brief';
import { criteriaAskedBy } from './named';

/** Work that is judged the same way whatever it is about: a poster on fractions is still a poster. */
const ABOUT_ANYTHING =
  /^(?:story|description|persuasion|letter|recount|report|news|instructions|review|poster|presentation|talk|debate|recording|comic|drama|program|timeline|lab-report|experiment|test-plan|cooking|movement|composing|word-problems)$/;
const MOST_ORDERS = 5;
const FEWEST_ROWS = 3;
const LONGEST_TOPIC = 6;
const MATHEMATICAL = 0.28;
const NEAR_FIELD = 0.18;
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

/** Something is to be done that is not done in the rubric's field, and that its own levels never name. */
function hasForeignVerb({ field, criteria }: Rubric, verbs: readonly string[]): boolean {
  const usual = field ? FIELD_VERBS[field] : STUDY_VERBS;
  const own = contentStems(criteria.flatMap(({ name, levels }) => [name, ...levels.map(firstWord)]).join(' '));
  return (
    usual !== undefined && verbs.some((verb) => !STUDY_VERBS.has(verb) && !usual.has(verb) && !own.includes(stem(verb)))
  );
}

/** One word can belong to several subjects, so a rubric must also fit the goal's verbs, and a field that the whole goal is close to. */
async function fieldsOf(kit: Kit, text: string, goal: Goal) {
  const fields = await kit.rank(FIELDS, text);
  const [first, second] = [fields[0]!, fields[1]!];
  const verbs = verbsIn(goal);
  const closeness = (field?: Field) => fields.find(({ entry }) => entry.field === field)?.score ?? first.score;
  // Maths borrows everyday words, such as "area" and "factors", so a long goal must be mathematical as a whole.
  const mayBeMaths =
    closeness('maths') >= MATHEMATICAL ||
    wordsOf(goal.words).length <= LONGEST_TOPIC ||
    /^(?:find|work out)\b/i.test(goal.words) ||
    verbs.some((verb) => FIELD_VERBS.maths!.has(verb) && !/^(?:measure|count|copy|model)$/.test(verb));
  const suits: Suits = (rubric) =>
    (!!rubric.isForAnySubject && PROJECTS.some((project) => project === rubric)) ||
    (!hasForeignVerb(rubric, verbs) &&
      (rubric.field !== 'maths' || mayBeMaths) &&
      (first.score < SURE_FIELD || !!rubric.isForAnySubject || closeness(rubric.field) >= first.score - LIKELY_FIELD));
  const isSure = first.score >= SURE_FIELD && first.score - second.score >= CLEAR_LEAD;
  const usual = RUBRICS.find((rubric) => isSure && rubric.kinds.includes(first.entry.usual!) && suits(rubric));
  return { suits, usual, isNear: ({ field }: Rubric) => closeness(field) >= NEAR_FIELD };
}

const skillIn = (text: string, suits: Suits = () => true) =>
  SKILL_RUBRICS.find((rubric) => rubric.cue.test(text) && suits(rubric));

/** A narrower rubric for the same product, such as one for animation, is closer than its family's. */
function forProduct(made: KnownTask, brief: SetTask, goal: Goal): Found {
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
function fromItsOwnWords(goal: Goal, field?: Field): Found {
  const actions = actionsIn(goal);
  const isToKnow = goal.isAction ? !goal.isSkill : wordsOf(actions[0] ?? '').length < SHORTEST_ACTION;
  if (
    actions.length === 0 ||
    (isToKnow &&
      (actions.filter((action) => wordsOf(action).length > 2).length < 2 ||
        /^(?:know|understand|learn)/i.test(goal.words)))
  )
    return { rubric: UNDERSTANDING, isGeneral: false };
  const own = rowsFor(actions);
  const rows = [
    ...new Set(
      actions.flatMap((action, at): Criterion[] => {
        const known = criteriaAskedBy(action, field);
        return known.length > 0 && at > 0 ? known : [own[at]!, ...known];
      }),
    ),
  ];
  const criteria = [...rows, ...ANY_SKILL.criteria].slice(0, Math.max(FEWEST_ROWS, rows.length));
  const supports = [...new Set([...own.map(({ support }) => support), ...ANY_SKILL.supports])].slice(0, 2);
  return { rubric: { criteria, supports }, isGeneral: true };
}

/** For a goal whose rubric does not say which field it is in. */
export async function likelyField(kit: Kit, { text }: SetTask): Promise<Field | undefined> {
  const [first] = await kit.rank(FIELDS, cut(text, LONGEST_READ));
  return first && first.score >= NEAR_FIELD ? first.entry.field : undefined;
}

export async function findRubric(kit: Kit, brief: SetTask, goal: Goal): Promise<Found> {
  const orders = [...(goal.isAction ? [capitalise(goal.words)] : []), ...ordersIn(brief)].slice(0, MOST_ORDERS);
  const kinds = await Promise.all(orders.map((order) => kindOfOrder(kit, order, true)));
  const made = kinds.find((kind, index) => kind && MAKES.test(orders[index]!) && ABOUT_ANYTHING.test(kind.id));
  if (made) return forProduct(made, brief, goal);
  const { suits, usual, isNear } = await fieldsOf(kit, cut(brief.text, LONGEST_READ), goal);
  const skill = forSkill(goal, suits);
  if (skill) return skill;
  // One of several later things to do does not say what the whole goal is.
  const [first = '', ...later] = actionsIn(goal);
  const main = later.length < 2 ? goal.words : first;
  const isTheWork = (order: string) => later.length < 2 || !later.includes(order) || MAKES.test(order);
  const named = rubricOf(
    kinds.find((kind, at) => kind && !kind.isGeneral && !kind.isActivity && isTheWork(orders[at]!)),
  );
  const known = [
    // A paragraph or an essay about a text is judged as analysis.
    rubricOf(TASK_KINDS.find(({ id, cue }) => id === 'text-analysis' && cue.test(goal.words))),
    named && !hasForeignVerb(named, verbsIn(goal)) ? named : undefined,
    ...[
      ...kinds.filter((kind) => kind?.isActivity).map(rubricOf),
      rubricOf(goal.isAction ? undefined : await findTaskKind(kit, goal.words)),
      ...RUBRICS.filter(({ cue }) => cue?.test(main.replace(ITS_SUBJECT, ''))),
    ].filter((rubric) => rubric && suits(rubric)),
    goal.isSkill || !goal.isAction || usual?.field === 'maths' || usual?.field === 'language' ? usual : undefined,
    ...kinds
      .map(rubricOf)
      .filter((rubric) => rubric && (rubric.field === 'writing' || (suits(rubric) && isNear(rubric)))),
  ].find(Boolean);
  return known ? { rubric: known, isGeneral: false } : fromItsOwnWords(goal, await likelyField(kit, brief));
}
