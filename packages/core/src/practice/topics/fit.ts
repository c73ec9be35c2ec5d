// A cue only shows that an entry is mentioned. It is the lesson when it also accounts for the subject words.
import type { Kit } from '../../compose/kit';
import { sentencesOf } from '../../text/sentences';
import { uncapitalise } from '../../text/words';
import { TOPICS } from '.';
import { LESSONS } from './lessons';
import type { Subject, Topic } from './topic';
import { partsOf, settingOf, stemsOf, subjectWordsOf } from './wording';

const HALF = 0.5;
/** The share of words accounted for, plus the likeness of meaning. */
const SURELY_THE_SAME = 1.25;
/** The same lesson whichever story, subject or habitat it is set in. */
const takesAnySetting = ({ id, subjects }: Topic) =>
  subjects.includes('writing') ||
  subjects.includes('reading') ||
  ['food-chains', 'food-webs', 'habitats', 'adaptations'].includes(id);

/** Some verbs are content too: comparing fractions is not adding them, nor is calculating energy describing it. */
const TELLING_VERBS: Partial<Record<Subject, RegExp>> = {
  maths: /^(?:compar|order|convert|measur|draw)\w*/i,
  science: /calculat\w*/i,
};

const WITH_CONTENT = [...LESSONS, ...TOPICS];

const A_CAUTION = /^Say (?:never|that .*(?:never|away from|nothing is tasted))/;

function vocabularyOf({ name, covers, goal, words = [], show, model, practice, check }: Topic): Set<string> {
  const taught = sentencesOf(model).filter((sentence) => !A_CAUTION.test(sentence));
  return new Set(stemsOf([name, covers, goal, ...words, show, ...taught, practice, check].join(' ')));
}

/** “The radius from the area” has the words of “the area from the radius”, so an entry must expect the link itself. */
function mayRunBackwards({ subjects, cue, covers }: Topic, statement: string): boolean {
  const [link] = /\b(?:from(?! (?:a )?word)|given)\b/i.exec(statement) ?? [];
  return subjects[0] === 'maths' && !!link && !`${cue.exec(statement)?.[0]} ${covers}`.includes(link);
}

/** The safety rules of any science that is mentioned, which hold whatever the lesson on it is. */
export function cautionsFor(statement: string): string[] {
  const [first = []] = WITH_CONTENT.filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement))
    .map(({ model }) => sentencesOf(model).filter((sentence) => A_CAUTION.test(sentence)))
    .filter((cautions) => cautions.length > 0);
  return first;
}

export interface Fit {
  entry: Topic;
  /** It accounts for every subject word. */
  isWhole: boolean;
  /** The teacher's setting, and any part of the goal that the entry says nothing about. */
  beyond: string[];
}

function measure(entry: Topic, statement: string) {
  const found = settingOf(statement, takesAnySetting(entry));
  const setting = entry.cue.test(statement.replace(found, '')) ? found : '';
  const taught = statement.replace(setting, '');
  const vocabulary = vocabularyOf(entry);
  const wordsIn = (text: string) => [
    ...subjectWordsOf(text),
    ...stemsOf(TELLING_VERBS[entry.subjects[0]!]?.exec(text)?.[0] ?? ''),
  ];
  const missingFrom = (text: string) => wordsIn(text).filter((word) => !vocabulary.has(word));
  const shareOf = (text: string) => 1 - missingFrom(text).length / (wordsIn(text).length || 1);
  const beyond = [...partsOf(taught).filter((part) => shareOf(part) < HALF), setting].filter(Boolean);
  return { entry, taught, share: shareOf(taught), missing: missingFrom(taught), beyond };
}

/** One lesson from two, for a goal that names just two objectives, as in “friction and air resistance”. */
function pairFor(statement: string, entries: readonly Topic[]): Topic | undefined {
  const parts = statement.split(statement.includes(', ') ? /, (?:then )?/ : / (?:and|then|&|\+) /);
  // A single word may share the other part's ending, as in “multiplying and dividing fractions”.
  const standsAlone = (part: string, { name }: Topic) => part.includes(' ') || part.toLowerCase() === name;
  const isAllOf = ({ share, beyond }: ReturnType<typeof measure>) => share === 1 && beyond.length === 0;
  const [first, second] = parts.map((part) =>
    entries.find((entry) => entry.cue.test(part) && standsAlone(part, entry) && isAllOf(measure(entry, part))),
  );
  if (parts.length !== 2 || !first || !second || first === second) return undefined;
  return {
    ...first,
    name: `${first.name} and ${second.name}`,
    goal: `${first.goal}; and ${second.goal}`,
    words: [...(first.words ?? []).slice(0, 2), ...(second.words ?? [])],
    model: `${first.model} Then turn to ${second.name}. ${second.model}`,
    practice: `${first.practice} Then ${uncapitalise(second.practice)}`,
    check: `${first.check} ${second.check}`,
    ways: [first.ways[0]!, second.ways[1]!, ...first.ways.slice(2)],
  };
}

/** A word that belongs to a rival's lesson shows another objective. In maths, so does a word of any other lesson. */
const belongsElsewhere = (word: string, { subjects: [subject] }: Topic, rivals: readonly Topic[]) =>
  (subject === 'maths' ? WITH_CONTENT : rivals).some(
    ({ subjects, name, covers }) => subjects[0] === subject && stemsOf(`${name} ${covers}`).includes(word),
  );

/**
 * The library's lesson on this objective. `named` are the subjects that the teacher named, and `likely` those that the
 * wording suggests. Of two entries that fit equally, the narrower wins.
 */
export async function bestFit(
  kit: Kit,
  statement: string,
  named: readonly Subject[],
  likely: readonly Subject[],
): Promise<Fit | undefined> {
  const isIn = (subjects: readonly Subject[], entry: Topic) => entry.subjects.some((each) => subjects.includes(each));
  const cued = WITH_CONTENT.filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement))
    .filter((entry) => named.length === 0 || isIn(named, entry))
    .map((entry) => measure(entry, statement))
    .filter(({ entry, taught }) => !mayRunBackwards(entry, taught));
  const whole = cued.find(({ share }) => share === 1);
  if (whole) return { ...whole, isWhole: true };

  const rivals = cued.map(({ entry }) => entry);
  const pair = pairFor(
    statement,
    rivals.filter((entry) => isIn(likely, entry)),
  );
  if (pair) return { entry: pair, isWhole: true, beyond: [] };

  const close = cued
    .filter(({ entry, share }) => share >= HALF && isIn(likely, entry))
    .filter(({ entry, missing }) => !missing.some((word) => belongsElsewhere(word, entry, rivals)))
    .map((each) => ({ ...each, phrases: [`${each.entry.name}: ${each.entry.goal}`] }));
  const [best] = await kit.rank(close, statement);
  return best && best.score + best.entry.share >= SURELY_THE_SAME ? { ...best.entry, isWhole: false } : undefined;
}
