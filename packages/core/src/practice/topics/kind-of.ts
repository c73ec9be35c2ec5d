// Sorts a goal by what pupils will do. The subject's general kind stands in when no narrower one is likely.
import type { Kit } from '../../compose/kit';
import weights from '../../sorters/lesson-kind.json';
import { chanceOf, sorterFrom, type Sorted } from '../../sorters/sorter';
import { fold } from '../../text/words';
import { showsField } from '../practical-fields';
import { TOPICS } from '.';
import { fineSorterFrom } from './fine-sorter';
import { GRAVE_SUBJECT } from './grave';
import { kindNamed, KINDS } from './kinds';
import { hasParticulars, isBackedBy } from './kinds/particulars';
import { SUBJECTS } from './subjects';
import { subjectOfTerm } from './terms';
import type { Kind, Subject } from './topic';

/** Its labels are the kinds, “in-” each subject, and what else teachers type beside a goal. */
export const sortPlanning = sorterFrom(weights);
const sortKinds = fineSorterFrom(weights);

const ALL = Object.keys(SUBJECTS) as Subject[];
const LEAST_MERIT = 0.1;
const POSSIBLE = 0.1;
const CLEAR_LEAD = 2.5;
const SURE_MERIT = 0.6;
const LIKELY_SUBJECT = 0.35;
/** What a kind's chance is multiplied by, when its subject gives it no support and when it needs none. */
const UNSUPPORTED = 0.1;
const OF_NO_SUBJECT = 0.4;
/** A subject's general kind says less, so it gives way to a narrower one that is nearly as likely. */
const GENERAL = 0.5;
/** Each of these says more about what pupils do than a goal's many subject words. */
const CALLED_FOR = 0.9;
const TELLING_WORDS: Record<string, RegExp> = {
  proving: /\bprov(?:e|ing)\b/i,
  investigating: /\b(?:lab|experiment|fair test|investigate (?:what|whether|which))\b/i,
  'following-a-method': /\b(?:lab|prac|practical|dissection)\b/i,
  'acting-a-script': /\bperform(?:ing)? (?:\w+ ){0,2}(?:poems?|poetry|scene|script)\b/i,
  making: /^(?:build|make) and (?:fly|test|launch|race|float) /i,
  'reading-music': /\b(?:staves?|(?:treble|bass) clef|staff notation)\b/i,
  inference: /\binfer/i,
  judging: /\b(?:evaluate|assess) whether\b/i,
};
/** Where a subject's general kind is about explaining, it does not suit a goal that is a method to follow. */
const EXPLAINING = ['geography', 'society', 'science'];
const A_METHOD = /^(?:read|use) an? (?:\w+ ){0,2}(?:table|chart|timetable|gauge|meter|compass|scale)\b/i;
/** A shorter cue, such as “light”, has too many meanings. */
const TELLING_LENGTH = 8;
const MOST_LABEL = 200;
const MOST_AFTER = 24;

export const likeliestSubject = (sorted: readonly Sorted[]): Sorted =>
  sorted.find(({ label }) => ALL.some((each) => label === `in-${each}`))!;

/** The subjects that the teacher named round the statement, as in “Y8 history: …”. */
export function subjectsLabelled(statement: string, typed: string): Subject[] {
  const [before = '', after = ''] = fold(typed).split(fold(statement));
  const opening = before.length < typed.length ? before : before.split(/[:\n]| [–—-] /)[0]!;
  const label = `${opening.slice(0, MOST_LABEL)} ${after.split(/[.\n]/)[0]!.slice(0, MOST_AFTER)}`;
  return ALL.filter((subject) => SUBJECTS[subject].cue.test(label.replace(/\b(?:poetry|literature)\b/, 'english')));
}

/** The subject of a glossary term, of a grave event, or of every library lesson that the goal mentions. */
function subjectByName(goal: string): Subject | undefined {
  const mentioned = new Set(
    TOPICS.filter(({ cue }) => (cue.exec(goal)?.[0].length ?? 0) >= TELLING_LENGTH).map(({ subjects }) => subjects[0]),
  );
  return (
    subjectOfTerm(goal) ?? (GRAVE_SUBJECT.test(goal) ? 'history' : mentioned.size === 1 ? [...mentioned][0] : undefined)
  );
}

interface Merit {
  kind: Kind;
  merit: number;
}

export interface Placed {
  kind: Kind;
  subject?: Subject;
  isSure: boolean;
}

/** `wordings` are shorter and fuller forms of one goal. A subject that was `named` outweighs them. */
export async function kindOf(kit: Kit, wordings: readonly string[], named: readonly Subject[]): Promise<Placed> {
  const sortings = await Promise.all([...new Set(wordings)].map((text) => sortKinds(kit, text)));
  const chance = (label: string) => sortings.reduce((sum, each) => sum + chanceOf(each, label), 0) / sortings.length;
  const support = (subject: Subject) =>
    named.length === 0 ? chance(`in-${subject}`) : named.includes(subject) ? 1 + chance(`in-${subject}`) : 0;
  const strongest = (subjects: readonly Subject[]) => [...subjects].sort((a, b) => support(b) - support(a))[0];
  const merits = KINDS.map((kind) => {
    const subject = strongest(kind.subjects);
    const isCalledFor = TELLING_WORDS[kind.id]?.test(wordings[0]!);
    const own = isCalledFor ? CALLED_FOR + chance(kind.id) : chance(kind.id) * (kind.id === subject ? GENERAL : 1);
    return { kind, merit: own * (subject ? UNSUPPORTED + support(subject) : OF_NO_SUBJECT) };
  });
  const [best, next] = merits.sort((a, b) => b.merit - a.merit) as [Merit, Merit];
  const likely = [strongest(ALL)!].find((subject) => support(subject) >= LIKELY_SUBJECT) ?? subjectByName(wordings[0]!);
  const isPlausible = chance(best.kind.id) >= POSSIBLE || (!!likely && best.kind.subjects.includes(likely));
  const standsOut = isPlausible && best.merit >= CLEAR_LEAD * next.merit;
  const isBacked = isBackedBy(best.kind, wordings.join('\n'));
  const kind = isBacked && (best.merit >= LEAST_MERIT || standsOut) ? best.kind : kindNamed(likely ?? 'any');
  const subject = strongest(kind.subjects) ?? likely;
  const isSure = isBacked && best.merit >= SURE_MERIT;
  const speaksForItself = kind.id !== subject && (isSure || hasParticulars(kind));
  if (subject && !named.includes(subject) && !speaksForItself && !showsField(subject, wordings.join('\n')))
    return { kind: kind.subjects.length > 0 ? kindNamed('any') : kind, isSure: false };
  if (EXPLAINING.includes(kind.id) && A_METHOD.test(wordings[0]!)) return { kind: kindNamed('skill'), isSure: false };
  return { kind, subject, isSure };
}
