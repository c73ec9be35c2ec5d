// A task that gives very few steps is filled out with those that such work always has.
import { findSkill, shareCovered } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import type { Stage } from '../../practice/demands/demand';
import { METHODS } from '../../practice/demands/methods';
import { isBackedBy } from '../../practice/demands/particulars';
import { isTaskVerb } from '../../task/address';
import type { SetTask } from '../../task/items/read';
import { overlap, withoutFullStop } from '../../text/words';
import type { Row } from './rows';
import { kindIn, sortStep, SURE_OF_KIND, surely } from '../../task/step-sorter';

export interface Steps {
  rows: Row[];
  /** usual: filled out with the steps of its kind. general: with those of any task. */
  filling?: 'usual' | 'general';
}

const ENOUGH_ROWS = 3;
const LONGEST_READ = 300;
const LIKELY_KIND = 0.3;
const CLOSING = ['check', 'tidy', 'hand-in'];
/** Each of these has many methods, which the skills library knows better than the kind's own stages do. */
const BY_METHOD = ['calculate', 'algebra', 'measure', 'recipe', 'sew', 'build', 'experiment', 'log-in'];
const SHARES_ITS_OBJECT = /^((?:\w+, ){1,4}\w+,? and \w+) (an? [^.,\n]+)$/;
const SAME_STEP = 0.5;
const WELL_COVERED = 0.85;

const rowFor = ([kind, text, role]: Stage): Row => ({
  text,
  actions: [text],
  kinds: surely(kind),
  own: false,
  isFiller: !role,
});

/** A named method's steps go in place of the row that names it, less any that the other rows already give. */
function withMethod(rows: readonly Row[], said: string): Row[] | undefined {
  const method = METHODS.find(({ cue }) => cue.test(said));
  const at = rows.findIndex(({ text }) => method?.cue.test(text));
  if (!method || rows.length > (at === 0 ? ENOUGH_ROWS : ENOUGH_ROWS - 1)) return undefined;
  const others = rows.filter((row, index) => index !== at && row.actions.length > 0);
  const missing = method.stages.filter(
    ([kind, text, role]) =>
      (role || !isGiven(kind, others)) && !others.some((row) => overlap(row.text, text) >= SAME_STEP),
  );
  const isBefore = (row: Row) => rows.indexOf(row) < at;
  return [...others.filter(isBefore), ...missing.map(rowFor), ...others.filter((row) => !isBefore(row))];
}

const isGiven = (kind: string, rows: readonly Row[]) => rows.some((row) => kindIn(row.kinds)?.id === kind);

/** The heaviest row is broken into its stages. */
function inStages(rows: readonly Row[], said: string): Row[] | undefined {
  const kindOf = (row: Row) => kindIn(row.kinds, rows.length > 1 ? SURE_OF_KIND : LIKELY_KIND);
  const [main] = rows
    .filter((row) => kindOf(row)?.stages && isBackedBy(said, kindOf(row)!))
    .sort((a, b) => kindOf(b)!.weight - kindOf(a)!.weight);
  if (
    !main ||
    isGiven(
      kindOf(main)!.id,
      rows.filter((row) => row !== main),
    )
  )
    return undefined;
  const [before, after] = [rows.slice(0, rows.indexOf(main)), rows.slice(rows.indexOf(main) + 1)];
  const all = kindOf(main)!.stages!;
  // Stages that follow the teacher's next step would come out ahead of it.
  const next = all.findIndex(
    ([kind], at) => all.slice(0, at).some(([each]) => each === kindOf(main)!.id) && isGiven(kind, after),
  );
  const stages = all.slice(0, next < 0 ? undefined : next).flatMap((stage): Row[] => {
    const [kind, text, role] = stage;
    if (role === 'main' && main.actions.length > 0) return [{ ...main, kinds: surely(kind) }];
    const closesTooSoon = after.length > 0 && CLOSING.includes(kind);
    const isSaid = after.some((row) => text.toLowerCase().startsWith(row.text.toLowerCase()));
    return closesTooSoon || isSaid || isGiven(kind, [...before, ...after]) ? [] : [rowFor(stage)];
  });
  return [...before, ...stages, ...after];
}

/** "Plan, draft and edit a letter" is three steps. */
async function verbByVerb(kit: Kit, said: string): Promise<Row[] | undefined> {
  const [, list = '', work] = SHARES_ITS_OBJECT.exec(withoutFullStop(said)) ?? [];
  const verbs = list.split(/,? and |, /);
  if (verbs.length < ENOUGH_ROWS || !verbs.every(isTaskVerb)) return undefined;
  return Promise.all(
    verbs.map(async (verb, at) => {
      const text = `${verb} ${at === 0 ? work : 'it'}`;
      return { text, actions: [text], kinds: await sortStep(kit, `${verb} it`), own: true };
    }),
  );
}

async function asASkill(kit: Kit, { text }: Row): Promise<Row[] | undefined> {
  const skill = await findSkill(kit, text);
  if (!skill || shareCovered(skill, text) < WELL_COVERED) return undefined;
  return Promise.all(
    skill.steps.map(async ([step]) => ({ ...rowFor(['', withoutFullStop(step)]), kinds: await sortStep(kit, step) })),
  );
}

export async function filledOut(kit: Kit, own: readonly Row[], task: SetTask): Promise<Steps> {
  const said = task.text.slice(0, LONGEST_READ);
  const rows =
    own.length > 0 ? [...own] : [{ text: task.title, actions: [], kinds: await sortStep(kit, task.title), own: true }];
  const method = withMethod(rows, said);
  if (method) return { rows: method, filling: 'usual' };
  if (rows.length >= ENOUGH_ROWS) return { rows };
  const byVerb = await verbByVerb(kit, said);
  if (byVerb) return { rows: byVerb };
  const [only, second] = rows as [Row, Row?];
  const kind = kindIn(only.kinds, LIKELY_KIND);
  const hasItsStages = kind?.stages && !BY_METHOD.includes(kind.id);
  const filled = (second || hasItsStages ? undefined : await asASkill(kit, only)) ?? inStages(rows, said);
  if (filled) return { rows: filled, filling: 'usual' };
  if (second) return { rows };
  const main = only.actions.length > 0 ? only : { ...only, text: `Work through “${only.text}”` };
  return {
    rows: [rowFor(['read-question', 'Take in what is asked']), main, rowFor(['check', 'Check that it is complete'])],
    filling: 'general',
  };
}
