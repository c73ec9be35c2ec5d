// Designs a lesson for a teacher's goal. An entry's own examples are used only when it is on that very objective.
import type { Kit } from '../../compose/kit';
import { chanceOf } from '../../sorters/sorter';
import { withFullStop } from '../../text/sentences';
import { fill } from '../../text/template';
import { fold, listOf, wordsOf } from '../../text/words';
import type { Concept } from '../glossary/concept';
import type { Asked } from './asked';
import { bestFit, cautionsFor, type Fit } from './fit';
import { GRAVE_SUBJECT, WITH_CARE } from './grave';
import { kindOf, sortPlanning, subjectsLabelled, type Placed } from './kind-of';
import { IN_ANY_SUBJECT, SUBJECTS } from './subjects';
import { isTaught, keyWordsIn, termsIn } from './terms';
import type { Design, Kind, Subject, SubjectPractice } from './topic';
import { quoted, shortNameOf, termsListedIn, withoutUnit } from './wording';

const USUAL_KEY_WORDS = 3;
const MOST_KEY_WORDS = 6;
/** A shorter example only names a thing, and teaches nothing about it. */
const LEAST_EXAMPLE_WORDS = 8;
/** In these, what pupils do is the point, so a lesson that only explains the same topic is a different lesson. */
const OWN_ACTIVITIES = [
  'investigating',
  'following-a-method',
  'weighing-data',
  'observing-outdoors',
  'modelling',
  'surveying',
  'word-problems',
  'sorting',
  'proving',
  'constructing',
  'debating',
];
const A_TRACE = 0.1;
/** These handle nothing, or give their own caution. */
const ON_PAPER = ['calculating', 'with-formulae', 'in-space'];
const NEVER_GRAVE: readonly (Subject | undefined)[] = ['maths', 'science'];

export interface Lesson extends Omit<Design, 'scaffold'>, Omit<SubjectPractice, 'cue'> {
  subject?: Subject;
  kind: Kind;
  /** The library's lesson on this objective, where the design is that one. */
  fit?: Fit;
  /** The glossary's entries for terms in the goal. */
  terms: readonly Concept[];
  /** Must not be made into a game or a joke. */
  isGrave: boolean;
  /** What fills the slots in its texts. */
  particulars: { topic?: string; name?: string; keyWords: string };
}

/** Fills a design's text, leaving out any bracketed words whose slot has no value. */
export const worded = (template: string, values: Readonly<Record<string, string | undefined>>): string =>
  fill(
    template.replace(/\[([^[\]{]*\{(\w+)\}[^[\]]*)\]/g, (_, words: string, slot: string) =>
      values[slot] ? words : '',
    ),
    values,
  );

/** The glossary's example and question join the model and the check, for each term that the lesson is on. */
function withFacts(kind: Kind, statement: string, terms: readonly Concept[]): Design {
  const own = terms.filter((each) => isTaught(statement, each) && wordsOf(each.example).length >= LEAST_EXAMPLE_WORDS);
  const cases = own.map(({ term, example }) => `For “${term}”, give this example: ${withFullStop(example)}`);
  const asked = own.map(({ question, answer }) => `Also ask: ${question} Look for: ${withFullStop(answer)}`);
  const cautions = kind.subjects[0] === 'science' && !ON_PAPER.includes(kind.id) ? cautionsFor(statement) : [];
  return { ...kind, model: [kind.model, ...cases, ...cautions].join(' '), check: [kind.check, ...asked].join(' ') };
}

const summaryOf = ({ entry }: Fit) => `${entry.name}: ${entry.goal}`;

/** The library's lesson on the goal, unless it leaves out what the teacher wants pupils to do. */
async function lessonOn(kit: Kit, goal: string, named: readonly Subject[], { kind, subject, isSure }: Placed) {
  const likely = subject ? [subject, ...kind.subjects] : [];
  const narrowed = isSure && likely.length > 0 ? await bestFit(kit, withoutUnit(goal), likely, []) : undefined;
  const fit = (await bestFit(kit, goal, named, likely)) ?? (narrowed && { ...narrowed, isWhole: false });
  if (!fit || !isSure || (fit.isWhole && !OWN_ACTIVITIES.includes(kind.id))) return fit;
  return chanceOf(await sortPlanning(kit, summaryOf(fit)), kind.id) >= A_TRACE ? fit : undefined;
}

/** The first few, without any that is only a part of another. */
const distinct = (words: readonly string[]) =>
  [...new Set(words)]
    .filter((word) => !words.some((other) => other !== word && fold(other).includes(fold(word))))
    .slice(0, USUAL_KEY_WORDS);

/** `typed` is all that the goal came with. */
export async function designLesson(kit: Kit, asked: Asked, typed: string): Promise<Lesson> {
  const { statement, heading, aim, tasks, context, vocabulary } = asked;
  const goal = heading === statement && aim ? `${statement}: ${aim}` : statement;
  const named = subjectsLabelled(statement, typed);
  const placed = await kindOf(kit, [goal, context, ...(aim ? [] : tasks.slice(0, 1))], named);
  const fit = await lessonOn(kit, goal, named, placed);

  const { kind, subject, isSure } = fit ? await kindOf(kit, [summaryOf(fit)], fit.entry.subjects.slice(0, 1)) : placed;
  const ownWords = vocabulary.length > 1 || fit ? vocabulary : termsListedIn(statement);
  const terms = subject && !fit && ownWords.length === 0 ? await termsIn(kit, statement, subject) : [];
  // A glossary example for reading or writing comes from some other text.
  const design = fit?.entry ?? withFacts(kind, statement, subject === 'reading' || subject === 'writing' ? [] : terms);

  const inTheGoal = subject && !fit ? [...terms.map(({ term }) => term), ...keyWordsIn(goal, subject)] : [];
  const usualWords = fit ? (design.words ?? []) : distinct([...inTheGoal, ...(design.words ?? [])]);
  const words = ownWords.length > 1 ? ownWords.slice(0, MOST_KEY_WORDS) : usualWords;
  const isGrave =
    !NEVER_GRAVE.includes(subject) &&
    (kind.id === 'injustice' || GRAVE_SUBJECT.test(subject === 'history' ? typed : goal));
  const usual = subject ? SUBJECTS[subject] : IN_ANY_SUBJECT;
  const shortName = shortNameOf(statement);
  const topic = shortName && quoted(shortName);
  return {
    ...design,
    engage: isGrave && kind.id !== 'injustice' ? WITH_CARE : usual.engage,
    scaffold: design.scaffold ?? (isSure ? kind.scaffold : undefined) ?? usual.scaffold,
    words,
    subject,
    kind,
    fit,
    terms,
    isGrave,
    particulars: {
      topic: topic ?? fit?.entry.name,
      name: fit?.entry.name ?? topic,
      keyWords: words.length > 1 && (fit || ownWords.length > 1) ? listOf(words.map(quoted)) : 'the lesson’s key words',
    },
  };
}
