// Reads a task as it was set: what to do, what it must have, and the words it was set in.
import { pupilActions } from '../lesson/actions';
import { activityChoices } from '../lesson/choices';
import { readLesson } from '../lesson/read';
import { sentencesOf } from '../text/sentences';
import { capitalise, oneLine, withoutFullStop } from '../text/words';
import { withoutSubject } from './address';
import { isOrder, type Ask } from './ask';
import { readAsks } from './asks';
import { screened } from './screened';
import { withoutFurniture } from './sheet';

export interface Brief {
  /** The task's own words, less any that ask for masking or a sanction. */
  text: string;
  title: string;
  asks: Ask[];
  materials: string[];
  /** Set when it is a whole lesson plan and only this activity was read. */
  activity?: string;
  notes: string[];
}

const PLAN_LENGTH = 600;
const LONGEST_TITLE = 80;
const PLAN_WORDS =
  /\b(?:lesson plan|plenary|activity \d|learning outcomes?|educator|starter|warm[- ]up|objectives?|standards?|differentiation|procedures?|closure|guided practice|in this lesson|the (?:whole )?class(?= (?:\w+s|\w+ing)\b)|teacher (?:notes|will|models?|explains?|asks?)|(?:ask|tell|have|give) (?:the )?(?:whole )?(?:students|pupils|children|class))\b/gi;
const MINUTES_OF =
  /\b((?<=\b(?:an?|the) )\d+(?= ?min(?:ute)?s? \w)|\d+(?= ?min(?:ute)?s? (?:(?:solo|group|oral|individual|persuasive) )?(?:talk|speech|presentation|video|podcast)\b)) ?min(?:ute)?s?\b/gi;
/** Only the lesson's reader keeps a table's columns apart. */
const A_TABLE_ROW = /^[^\t\n]+\t[^\t\n]+\t/gm;
const STATES_A_NEED = /\b(?:due|deadline|at least|no more than|\d+[- ]words?)\b/i;

/** In notes written as prose, the pupils' part is any paragraph that opens with what they do. */
const asksToldOfPupils = (text: string): Ask[] =>
  readAsks(
    text
      .split('\n')
      .filter((paragraph) => withoutSubject(paragraph).hadSubject)
      .join('\n'),
  );

/** A plan is written for the teacher, so only what it has pupils do in one activity is the task. */
function readPlan(text: string): Pick<Brief, 'title' | 'asks' | 'materials' | 'activity'> {
  const lesson = readLesson(text);
  const { choices, suggested } = activityChoices(lesson);
  const chosen = choices[suggested]!;
  const asks = chosen.moments.flatMap((moment): Ask[] => {
    const actions = pupilActions(moment);
    if (actions.length > 0) return actions.flatMap(readAsks);
    return STATES_A_NEED.test(moment.text) ? [{ role: 'rule', text: withoutFullStop(moment.text) }] : [];
  });
  const title = lesson.title || withoutFullStop(oneLine(sentencesOf(text)[0] ?? ''));
  if (!asks.some(isOrder)) return { title, asks: asksToldOfPupils(text), materials: lesson.materials };
  return { title, asks, materials: lesson.materials, ...(chosen !== choices[0] && { activity: chosen.title }) };
}

function readTask(text: string): Pick<Brief, 'title' | 'asks' | 'materials'> {
  const asks = readAsks(text);
  const opening = withoutFullStop(oneLine(sentencesOf(text)[0] ?? '').replace(/^(?:\d[.)]|[-•*#]+|task:) /i, ''));
  const [name, order] = (['name', 'order'] as const).map((role) => asks.find((each) => each.role === role)?.text);
  const title = name ?? (opening.length > LONGEST_TITLE ? order : undefined) ?? opening;
  const listed = /^(?:materials|equipment|resources|you will need)(?: needed)?: *(.+)/im.exec(text)?.[1];
  return { title, asks, materials: listed ? withoutFullStop(listed).split(/, (?:and )?/) : [] };
}

export function readBrief(typed: string): Brief {
  const { text: kept, notes } = screened(typed);
  const text = kept.replace(MINUTES_OF, '$1-minute');
  const isLessonPlan = text.length > PLAN_LENGTH && (text.match(PLAN_WORDS)?.length ?? 0) >= 3;
  const read =
    isLessonPlan || (text.match(A_TABLE_ROW)?.length ?? 0) >= 3 ? readPlan(text) : readTask(withoutFurniture(text));
  return { ...read, text, title: capitalise(read.title), notes };
}

export const ordersIn = ({ asks }: Brief): Ask[] => asks.filter(isOrder);
