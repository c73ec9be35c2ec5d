// Reads a task into items that keep its own words, whole and in order.
import { activityChoices } from '../../lesson/choices';
import { readLesson } from '../../lesson/read';
import { pupilActions } from '../../lesson/actions';
import { capitalise, shorten, withoutFullStop } from '../../text/words';
import { shortName } from '../naming';
import { screened } from '../screened';
import { withoutFurniture } from '../sheet';
import { isJob, type Item } from './item';
import { itemsOnLines, MATERIALS } from './lines';
import { speltOut } from './shorthand';
import { withTablesAsLists } from './tables';
import { isForTheTeacher } from './teacher';

export interface SetTask {
  /** The task's own words, less any that ask for masking or a sanction. */
  text: string;
  title: string;
  items: Item[];
  materials: string[];
  /** Set when it is a whole lesson plan and only this activity was read. */
  activity?: string;
  notes: string[];
}

type Reading = Pick<SetTask, 'title' | 'items' | 'materials' | 'activity'>;

const LONG_PLAN = 1800;
const LONGEST_TITLE = 80;
const A_LESSON =
  /\b(?:activity \d|learning outcomes?|educator|(?:ask|tell|give) (?:them|the class|students|pupils))\b/i;
const BY_NUMBER = /^Answer questions? (\w+)(?: (?:to|and) \w+)?$/;
const STATES_A_NEED = /\b(?:due|deadline|at least|no more than|\d+[- ]words?)\b/i;

/** "Answer question 1" and "Answer question 2" become one run. */
function withQuestionRuns(items: readonly Item[]): Item[] {
  const joined: Item[] = [];
  for (const item of items) {
    const [from, to] = [joined.at(-1), item].map((each) => BY_NUMBER.exec(each?.text ?? '')?.[1]);
    const text = `Answer questions ${from} to ${to}`;
    if (from && to) joined.splice(-1, 1, { role: 'job', text, action: text });
    else joined.push(item);
  }
  return joined;
}

/** A long plan has several activities and much background, which the lesson's reader tells apart. */
function readLongPlan(text: string): Reading | undefined {
  const lesson = readLesson(text);
  const { choices, suggested } = activityChoices(lesson);
  const chosen = choices[suggested]!;
  const items = chosen.moments.flatMap((moment): Item[] => {
    const actions = pupilActions(moment);
    if (actions.length > 0)
      return actions.map(withoutFullStop).map((action) => ({ role: 'job', text: action, action }));
    return STATES_A_NEED.test(moment.text) ? [{ role: 'rule', text: moment.text }] : [];
  });
  if (!items.some(isJob)) return undefined;
  const title = lesson.title || shortName(items[0]!.text);
  return { title, items, materials: lesson.materials, ...(suggested > 0 && { activity: chosen.title }) };
}

function readSheet(text: string): Reading {
  const items = withQuestionRuns(itemsOnLines(withoutFurniture(withTablesAsLists(text))));
  const [first] = items;
  if (first && items.length > 1 && first.isAlone && first.role === 'thing' && !first.isPart) first.role = 'name';
  const listed = items.map((item) => item.text.split(': ')).find(([label]) => MATERIALS.test(label!))?.[1];
  const opening = first?.text ?? text;
  return {
    title: shorten(opening.length > LONGEST_TITLE ? shortName(opening) : opening, LONGEST_TITLE),
    items,
    materials: listed?.split(/, (?:and )?/) ?? [],
  };
}

export function readTask(typed: string): SetTask {
  const { text: kept, notes } = screened(typed);
  const text = speltOut(kept);
  const isLesson = text.length > LONG_PLAN && (isForTheTeacher(text) || A_LESSON.test(text));
  const read = (isLesson ? readLongPlan(text) : undefined) ?? readSheet(text);
  return { ...read, text, title: capitalise(read.title), notes };
}
