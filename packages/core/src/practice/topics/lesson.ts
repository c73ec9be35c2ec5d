// Designs a lesson for a teacher's goal. An entry's own examples are used only when it is that very lesson.
import type { Kit } from '../../compose/kit';
import { withFullStop } from '../../text/sentences';
import { listOf, shorten, wordsOf } from '../../text/words';
import type { Concept } from '../glossary/concept';
import { ANY_SUBJECT } from './any-topic';
import { BACKDROPS } from './backdrops';
import { bestFit, cautionsFor } from './fit';
import { kindOf } from './kinds';
import { formOfWork, subjectOf, subjectsLabelled } from './subject-of';
import { SUBJECTS } from './subjects';
import { isTaught, termsIn } from './terms';
import type { Design, Subject, SubjectPractice, Topic } from './topic';
import { quoted, settingOf, shortNameOf } from './wording';

const MOST_KEY_WORDS = 3;
/** A shorter example only names a thing, and teaches nothing about it. */
const LEAST_EXAMPLE_WORDS = 8;
const LONGEST_HEADING = 150;
/** A place can show the subject, but the book that a lesson is taught through cannot. */
const A_PLACE = /^ (?:in|at) /;

export interface Lesson extends Omit<Design, 'scaffold'>, Required<Omit<SubjectPractice, 'cue'>> {
  subject?: Subject;
  /** The design is the library's lesson on exactly this goal. */
  isExact: boolean;
  /** An entry on part of the goal. What it says of that part holds, but its examples may not. */
  near?: Topic;
  /** The glossary's entries for terms in the goal. */
  terms: readonly Concept[];
  /** The teacher's book, theme or place, as typed. */
  setting: string;
  /** Must not be made into a game or a joke. */
  isGrave: boolean;
  /** What fills the slots in its texts. */
  particulars: { topic: string; name: string; keyWords: string };
}

/** Whether a line holds without the worked example that it was written beside. */
export const hasNoNumbers = (text: string): boolean => !/\d/.test(text);

/** The glossary's example and question join the model and the check, for each term that the lesson is on. */
function withTerms(design: Design, taught: string, terms: readonly Concept[]): Design {
  const own = terms.filter((each) => isTaught(taught, each) && wordsOf(each.example).length >= LEAST_EXAMPLE_WORDS);
  const cases = own.map(({ term, example }) => `For “${term}”, give this example: ${withFullStop(example)}`);
  const asked = own.map(({ question, answer }) => `Ask: ${question} Look for: ${withFullStop(answer)}`);
  return { ...design, model: [design.model, ...cases].join(' '), check: [...asked, design.check].join(' ') };
}

/** What an entry on part of the goal can lend, since it rests on none of that entry's examples. */
const lentBy = ({ snag, express, stretch, job }: Topic): Partial<Design> => ({
  snag,
  express,
  job,
  ...(hasNoNumbers(stretch) && { stretch }),
});

function byItsKind(taught: string, subject: Subject | undefined, terms: readonly Concept[], near?: Topic): Design {
  const kind = kindOf(taught, subject);
  const model = [kind.model, ...(subject === 'science' ? cautionsFor(taught) : [])].join(' ');
  const design = { ...kind, model, ...(near && lentBy(near)) };
  // A glossary example for reading comes from some other text.
  return subject === 'reading' ? design : withTerms(design, taught, terms);
}

const isGrave = (text: string, subject?: Subject) =>
  subject !== 'maths' && subject !== 'science' && BACKDROPS.some(({ grave, cue }) => grave && cue.test(text));

/** `statement` is the topic or goal alone, and `typed` all that came with it. */
export async function designLesson(kit: Kit, statement: string, typed: string): Promise<Lesson> {
  const labelled = subjectsLabelled(statement, typed);
  const form = labelled.includes('languages') ? undefined : formOfWork(statement);
  const named = form ? [form] : labelled;
  const fit = bestFit(statement, named);
  const setting = fit?.setting ?? settingOf(statement);
  const taught = statement.replace(setting, '');
  const [heading = '', body] = typed.trim().split(/\n+/, 2);
  const subject = fit
    ? (fit.entry.subjects.find((each) => named.includes(each)) ?? fit.entry.subjects[0])
    : ((await subjectOf(kit, A_PLACE.test(setting) ? statement : taught, named)) ??
      (body ? await subjectOf(kit, shorten(heading, LONGEST_HEADING), named) : undefined));

  const exact = fit?.share === 1 ? fit.entry : undefined;
  const near = exact ? undefined : fit?.entry;
  const terms = subject && !exact ? await termsIn(kit, taught, subject) : [];
  const design = exact ?? byItsKind(taught, subject, terms, near);

  const known = [...terms.map(({ term }) => term), ...(near?.words ?? design.words ?? [])];
  const words = [...new Set(known)].slice(0, MOST_KEY_WORDS);
  const shortName = shortNameOf(statement);
  const topic = shortName ? quoted(shortName) : 'today’s goal';
  return {
    ...ANY_SUBJECT,
    ...(subject && SUBJECTS[subject]),
    ...design,
    words,
    subject,
    isExact: !!exact,
    near,
    terms,
    setting,
    isGrave: isGrave(subject === 'history' ? typed : statement, subject),
    particulars: {
      topic,
      name: exact?.name ?? topic,
      keyWords: words.length > 1 ? listOf(words.map(quoted)) : 'the lesson’s key words',
    },
  };
}
