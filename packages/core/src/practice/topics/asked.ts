// Tells the goal from everything else that a teacher types with it.
import type { Kit } from '../../compose/kit';
import { UnusableInput } from '../../compose/plan';
import { namesDeclinedPractice } from '../../safety/declined';
import { sentencesOf } from '../../text/sentences';
import { cut, oneLine, shorten, withoutFullStop } from '../../text/words';
import { A_HINT, clausesOf, LIKELY, SURE, type Clause } from './clauses';
import { leadOf } from './leads';
import { aimWithList, ownAim } from './own-aim';
import { beforeRemark } from './remarks';
import { SUBJECTS } from './subjects';

const MOST_SENTENCES = 12;
const MOST_READ = 400;
const LONGEST_STATEMENT = 240;
const LONGEST_EXTRA = 150;
const MOST_EXTRAS = 3;
/** In a longer plan, “they” and “he” are steps and stories, and not remarks. */
const LONGEST_NOTE = 500;
const LINES_OF_A_PLAN = 4;
const VOCABULARY = /^(?:key )?(?:vocab\w*|words|terms): ?(.+)/im;
const A_TABLE_ROW = /^(?:(?:[^\t\n]*\t){2}|(?:[^|\n]*\|){3}).*/gm;
/** In a plan, an aside that is long or holds a number is about the arrangements. */
const ON_ARRANGEMENTS = / \((?:[^()]{28,}|[^()\d]*\d[^()]*)\)/g;
/** What comes in another lesson must not shape this one. */
const ON_ANOTHER_LESSON = / \((?=[^()]{0,60}\b(?:next|last) (?:lesson|week|time)\b)[^(),;]{0,60}\)/gi;
const THE_CLASS_BOOK = /\bwe(?: are|['’]re| have been|['’]ve been) (?:just )?reading /i;
/** “Read it, annotate, one paragraph” is a note, and cannot follow “pupils”. */
const ENDS_AS_A_NOTE = /, (?:an?|one|two|three|\d+) (?![^,]*\b(?:and|or) )[^,]*$/;
const AFTER_A_NAME = /^(.{3,60}?)(?::| [–—-]) (.+)/;
const LOOKING_ATTENTIVE = /\b(?:listen|sit)/i;
const NO_TOPIC = 'No topic was found. Say what pupils will learn, such as “Year 4: equivalent fractions”.';
const OWN_WAY_TO_LISTEN = 'Say what helps them to listen';
const OWN_WAY_TO_TAKE_PART = 'Find their own way to share an idea with a partner';

export interface Asked {
  /** What is to be learned, in the teacher's words and without its labels. */
  statement: string;
  /** The part of the statement that only names the topic. */
  heading?: string;
  /** Follows “can”, where the teacher said what pupils will be able to do. */
  aim?: string;
  /** What else the teacher said that pupils do. Each follows “pupils”. */
  tasks: string[];
  /** Other things about the lesson itself, such as its text or final piece. */
  details: string[];
  /** All that was said about the lesson itself, for sorting. */
  context: string;
  vocabulary: string[];
  /** About the class or a pupil. They are answered, and never repeated. */
  remarks: string[];
  requests: string[];
}

const expectsAVerb = (clause?: Clause) => clause?.role === 'goal' || clause?.role === 'task';

/** A plan's stated goal, or else the first words that name something to learn. */
function mainOf(clauses: readonly Clause[], isAPlan: boolean): Clause | undefined {
  const possible = clauses.filter(({ is }) => is === 'content' || is === 'doubtful');
  const goal = possible.find(({ role }) => role === 'goal');
  const named =
    possible.find(({ role }) => role === 'topic') ??
    possible.find(({ subjectChance, role }, at) =>
      at === 0 ? subjectChance >= LIKELY : subjectChance >= (isAPlan ? LIKELY : SURE) && role !== 'task',
    );
  return goal && (isAPlan || !named || !ownAim(goal.words, true)) ? goal : (named ?? possible[0]);
}

/** Where looking attentive was the whole lesson, listening takes its place. */
function statementOf(main: Clause | undefined, clauses: readonly Clause[], typed: string): string {
  const words =
    main?.words ?? clauses.map(({ is, words }) => (is === 'declined' ? '' : beforeRemark(words))).find(Boolean);
  if (words && !(LOOKING_ATTENTIVE.test(words) && namesDeclinedPractice(words)))
    return shorten(words, LONGEST_STATEMENT);
  if (clauses.every(({ is }) => is === 'label')) return shorten(oneLine(typed), LONGEST_EXTRA);
  return LOOKING_ATTENTIVE.test(typed) ? OWN_WAY_TO_LISTEN : OWN_WAY_TO_TAKE_PART;
}

function sentencesToRead(typed: string): string[] {
  const prose = typed
    .replace(VOCABULARY, '')
    .replace(A_TABLE_ROW, '')
    .replace(ON_ANOTHER_LESSON, '')
    .replace(/\b(ch|sc|gr|yr)\. (?=\d)/gi, '$1 ');
  const sentences = sentencesOf(prose)
    .filter((each) => !each.includes('___'))
    .map((each) => cut(oneLine(each), MOST_READ));
  const laterGoal = sentences.slice(MOST_SENTENCES).find((each) => leadOf(each).role === 'goal');
  return [...sentences.slice(0, MOST_SENTENCES), ...(laterGoal ? [laterGoal] : [])];
}

export async function readAsked(kit: Kit, typed: string): Promise<Asked> {
  const clauses = (
    await Promise.all(sentencesToRead(typed).map((sentence, at) => clausesOf(kit, sentence, at === 0)))
  ).flat();
  const isAPlan = typed.trim().split(/\n+/).length >= LINES_OF_A_PLAN;
  const main = mainOf(clauses, isAPlan);
  if (
    !main &&
    clauses.length > 0 &&
    clauses.every(({ is, subjectChance }) => is === 'remark' && subjectChance < A_HINT)
  )
    throw new UnusableInput(NO_TOPIC);
  const stating = statementOf(main, clauses, typed);
  const statement = isAPlan ? stating.replace(ON_ARRANGEMENTS, '') : stating;
  const others = clauses
    .filter(
      (clause, at) =>
        clause !== main &&
        (clause.is === 'content' ||
          (clause.is === 'doubtful' && (isAPlan || (at === 0 && clause.words.endsWith('?'))))),
    )
    .map((clause) => ({
      ...clause,
      action:
        clause.role === 'detail' || ENDS_AS_A_NOTE.test(clause.words)
          ? undefined
          : ownAim(clause.words, expectsAVerb(clause)),
    }));

  const [, name = '', afterName = ''] = AFTER_A_NAME.exec(statement) ?? [];
  const [whole, named] = [ownAim(statement, expectsAVerb(main)) ?? aimWithList(statement), ownAim(afterName)];
  const givesTheGoal = ({ role }: Clause) =>
    role === 'goal' || (role === 'task' && THE_CLASS_BOOK.test(main?.typed ?? ''));
  const stated = whole || named ? undefined : others.find((each) => givesTheGoal(each) && each.action);
  const isASubject = Object.values(SUBJECTS).some(({ cue }) => cue.test(name));
  // The steps of a whole plan are too many to repeat, so only what it leads to is kept.
  const extras = others
    .filter((each) => each !== stated && each.words.length <= LONGEST_EXTRA)
    .filter(({ words }) => !isAPlan || /^(?:outcome|final|product|write)\b/i.test(words))
    .slice(isAPlan ? -1 : 0)
    .slice(0, MOST_EXTRAS);
  return {
    statement,
    heading: whole || (named && isASubject) ? undefined : named ? name : statement,
    aim: whole ?? named ?? stated?.action,
    tasks: extras.flatMap(({ action }) => action ?? []),
    details: extras.filter(({ action }) => !action).map(({ role, words, typed }) => (role ? typed : words)),
    context: cut([statement, ...others.map(({ words }) => words)].join('. '), MOST_READ),
    vocabulary:
      VOCABULARY.exec(typed)?.[1]!
        .split(/[,;] ?/)
        .map(withoutFullStop)
        .filter(Boolean) ?? [],
    remarks: (typed.length > LONGEST_NOTE && isAPlan ? [] : clauses)
      .filter((each) => each.is === 'remark' || (each.is === 'doubtful' && each !== main && !isAPlan))
      .map(({ typed }) => typed),
    requests: clauses.flatMap(({ requests }) => requests),
  };
}
