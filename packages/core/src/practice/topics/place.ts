// Finds the library's nearest topic, which is enough to tell a lesson's subject. Only a cue can choose one.
import type { Kit } from '../../compose/kit';
import { readGoal } from '../../task/goal';
import { contentStems } from '../../text/words';
import { GLOSSARY } from '../glossary';
import type { Concept } from '../glossary/concept';
import { lookUp } from '../glossary/look-up';
import { TOPICS } from '.';
import { ANY_SKILL, ANY_TOPIC } from './any-topic';
import { BACKDROPS } from './backdrops';
import { SUBJECTS } from './subjects';
import type { Subject, Topic } from './topic';

interface Placed {
  topic: Omit<Topic, 'cue'>;
}

const MOST_READ = 600;
const LABEL_WORDS = 4;
const LEAST_AGREEMENT = 0.2;
/** A cue this long, such as a title, has no second meaning. Nor have several together, or one that is most of the statement. */
const TELLING_CUE_LENGTH = 10;
const LEAST_AGREEMENT_ELSEWHERE = 0.35;
const SAME_SUBJECT = 0.4;
const RELEVANT_CONCEPT = 0.35;
const CENTRAL_SHARE = 0.51;
const REACH_BONUS = { narrow: 0.35, broad: 0.2, general: 0 };
const IN_STATEMENT_BONUS = 0.3;
const GENRE_BONUS = 0.3;
const TO_WRITE = /\bwrit|^(?:an? )?(?:diary|explanation|letter|newspaper|poem|story)\b/i;
const A_DOING =
  /\b(?:skills|how to)\b|(?:^|: )(?:\w+ )?(?!understanding|learning|exploring)\w{2,}ing (?:an?|the|\w+ (?:in|with|for|on)) /i;
/** Their narrower topics are kinds of thinking or talk, whose cues mean nothing outside the subject. */
const MUST_BE_NAMED: readonly Subject[] = ['history', 'languages'];
/** Their general lessons suit nothing else, so a likeness of wording is not enough to choose one. */
const NEVER_GUESSED: readonly Subject[] = [...MUST_BE_NAMED, 'sport', 'belief'];
export const TAUGHT_IN: Record<Concept['subject'], readonly Subject[]> = {
  maths: ['maths'],
  English: ['reading', 'writing'],
  science: ['science', 'geography'],
  geography: ['geography', 'science', 'society'],
  history: ['history', 'society'],
  society: ['society', 'belief', 'wellbeing'],
  computing: ['computing'],
  'the arts': ['art', 'music', 'drama'],
};

export const FINDABLE = TOPICS.map((topic) => ({
  topic,
  phrases: [topic.name, topic.goal.replace('{topic}', topic.name)],
}));
export const generalFor = (subject: Subject): Topic =>
  TOPICS.find(({ reach, subjects }) => reach === 'general' && subjects[0] === subject) ??
  TOPICS.find(({ reach, subjects }) => reach === 'broad' && subjects[0] === subject)!;
const isGenre = ({ subjects, reach }: Topic) => subjects[0] === 'writing' && !reach;

const isADoing = (statement: string): boolean => readGoal(statement).isSkill || A_DOING.test(statement);

const isTelling = (cue: RegExp, statement: string) =>
  (statement.match(new RegExp(cue, 'gi')) ?? []).join('').length >= Math.min(TELLING_CUE_LENGTH, statement.length / 2);

/** The subjects that the opening words name, or a language named anywhere. */
function subjectsNamed(text: string): Subject[] {
  const label = text
    .split(/[:,\n]| [–—-] /)[0]!
    .split(' ')
    .slice(0, LABEL_WORDS)
    .join(' ');
  const all = Object.keys(SUBJECTS) as Subject[];
  const inLabel = all.filter((subject) => SUBJECTS[subject].cue.test(label));
  return inLabel.length === 0 && SUBJECTS.languages.cue.test(text) ? ['languages'] : inLabel;
}

async function conceptIn(kit: Kit, statement: string, subjects: readonly Subject[]): Promise<Concept | undefined> {
  const { concepts, mentioned, wasRespelt } = lookUp(statement);
  const stems = contentStems(statement);
  // A term that is only mentioned along the way, like "liquid" in "pressure in liquids", is not the topic.
  const isCentral = ({ term }: Concept) => {
    const own = contentStems(term);
    return own[0] === stems[0] || own.length >= stems.length * CENTRAL_SHARE;
  };
  const terms =
    wasRespelt || concepts.length > 2 ? [] : [...concepts, ...mentioned.filter(isCentral)].map(({ term }) => term);
  // "Volume" in a maths lesson is not "volume" in a music lesson.
  const meanings = GLOSSARY.filter(
    ({ term, subject }) =>
      terms.includes(term) && (subjects.length === 0 || TAUGHT_IN[subject].some((each) => subjects.includes(each))),
  );
  const [best] = await kit.rank(
    meanings.map((concept) => ({ concept, phrases: [`${concept.term}: ${concept.definition}`] })),
    statement,
  );
  return best && (best.score >= RELEVANT_CONCEPT || concepts.includes(best.entry.concept))
    ? best.entry.concept
    : undefined;
}

/** `statement` is the topic or goal alone, and `typed` all that came with it. */
export async function placeTopic(kit: Kit, statement: string, typed: string): Promise<Placed> {
  const text = `${typed.slice(0, MOST_READ)}\n${statement}`;
  const heading = `${text.split('\n', 1)[0]}\n${statement}`;
  const labelled = subjectsNamed(text);
  const backdrop = BACKDROPS.find(({ cue, subject }) => cue.test(labelled.includes(subject) ? text : statement));
  const named = labelled.length === 0 && backdrop ? [backdrop.subject] : labelled;

  const ranked = await kit.rank(FINDABLE, statement);
  const fits = (topic: Topic, score: number) => {
    const subject = topic.subjects[0]!;
    if (!(topic.cue.test(statement) || topic.cue.test(text)) || topic.unless?.test(heading)) return false;
    // Further down a lesson, a cue is as likely to be a passing mention.
    if (!topic.reach && !topic.cue.test(statement) && score < LEAST_AGREEMENT_ELSEWHERE) return false;
    if (named.length > 0 && !named.includes('languages') && isGenre(topic) && TO_WRITE.test(statement)) return true;
    if (named.length > 0)
      return (
        topic.subjects.some((each) => named.includes(each)) && (score >= LEAST_AGREEMENT || topic.cue.test(statement))
      );
    return (
      (score >= LEAST_AGREEMENT || isTelling(topic.cue, statement)) &&
      (!MUST_BE_NAMED.includes(subject) || generalFor(subject).cue.test(text))
    );
  };
  const merit = (topic: Topic, score: number) =>
    score +
    REACH_BONUS[topic.reach ?? 'narrow'] +
    (topic.cue.test(statement) ? IN_STATEMENT_BONUS : 0) +
    (isGenre(topic) && named.length === 0 ? GENRE_BONUS : 0);
  const [cued] = ranked
    .filter(({ entry, score }) => fits(entry.topic, score))
    .sort((a, b) => merit(b.entry.topic, b.score) - merit(a.entry.topic, a.score))
    .map(({ entry }) => entry.topic);
  if (cued && !cued.reach) return { topic: cued };

  const concept = await conceptIn(kit, statement, cued?.subjects ?? named);
  const possible = named.length > 0 ? named : concept && TAUGHT_IN[concept.subject];
  const nearest = ranked.find(({ entry, score }) =>
    possible
      ? possible.includes(entry.topic.subjects[0]!)
      : score >= SAME_SUBJECT && !NEVER_GUESSED.includes(entry.topic.subjects[0]!),
  );
  const unknown = isADoing(statement) ? ANY_SKILL : ANY_TOPIC;
  return { topic: cued ?? (nearest ? generalFor(nearest.entry.topic.subjects[0]!) : unknown) };
}
