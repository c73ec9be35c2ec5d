// Reads the form's free text: which interests, what topic, and what kind of learning it is.
import type { Kit } from '../../compose/kit';
import { readLesson } from '../../lesson/read';
import { INTERESTS } from '../../practice/interests';
import { openWorld, type World } from '../../practice/interests/interest';
import { LEARNINGS } from '../../practice/ways-in';
import type { Learning } from '../../practice/ways-in/learning';
import { namesDeclinedPractice } from '../../safety/declined';
import { sentencesOf } from '../../text/sentences';
import { fold, oneLine, shorten, withoutFullStop } from '../../text/words';
import { beforeRemark } from './remarks';

const MOST_INTERESTS = 3;
const SAME_INTEREST = 0.7;
const SAME_LEARNING = 0.5;
const AS_A_PRIZE = /\b(?:rewards?|prizes?|earns?|bribe)\b/i;
const DISLIKE = /\b(?:hates?|dislikes?|not|never|scared|afraid)\b|n['’]t\b/i;
const LEAD_IN =
  /^.{0,40}?\b(?:loves?|likes?|enjoys?|into|obsessed with|interested in|fan of|mad about|anything (?:about|to do with)|especially|mostly|also) /i;
const CLASS_LABEL = /\b(?:(?:year|grade|yr|y|ks) ?\d+|\d+(?:st|nd|rd|th) grade)\b/gi;
const SUBJECT_LABEL =
  /^(?:maths?|english|science|history|geography|art|music|PE|RE|PSHE|computing|literacy|biology|chemistry|physics|topic|lesson(?: \d+)?)$/i;
const TEACHING = /^(?:(?:we|I)(?: are| am|['’]re|['’]m) )(?:doing|teaching|learning(?: about)?|studying|starting) /i;
// A comma before a number or before the end of a list (“solids, liquids and gases”) does not end the topic.
const CLAUSE_END = /[;:()!?]|\.(?: |$)| [–—-] | but |,(?! ?\d| \p{Ll}+ (?:and|&) \p{Ll}+$)/u;
// “… for Sam” says who it is for, and is no part of what is being learned.
const FOR_WHOM = /(?:^| )for \p{Lu}\p{Ll}+$/u;
const MOST_TOPIC_LENGTH = 70;
const MOST_INTEREST_WORDS = 5;

export interface NamedInterest {
  /** As the teacher wrote it. */
  name: string;
  /** As it reads inside a sentence. */
  mention: string;
  world: World;
  known: boolean;
}

const isRequest = (text: string) => AS_A_PRIZE.test(text) || namesDeclinedPractice(text);

export function interestNames(text: string): string[] {
  const names = text
    .split(/[,;/\n()]|\.(?: |$)| but | [–—-] /)
    .filter((piece) => !DISLIKE.test(piece) && !isRequest(piece))
    .flatMap((piece) => piece.replace(LEAD_IN, '').split(/(?<!dungeons|kings) and /i))
    .map((piece) => beforeRemark(withoutFullStop(piece.trim())))
    .filter((name) => /\p{L}/u.test(name) && name.split(' ').length <= MOST_INTEREST_WORDS);
  return [...new Set(names)].slice(0, MOST_INTERESTS);
}

export async function recogniseInterest(kit: Kit, name: string): Promise<NamedInterest> {
  const matches = await kit.rank(INTERESTS, name);
  // A cue must be the head of the phrase: "steam trains" are trains, but "train spotting apps" may not be.
  const isHead = (cue: RegExp) =>
    new RegExp(`(?:${cue.source})(?: (?:cards|games?|videos|facts|sets?|\\d+))?$`, 'i').test(name);
  const match = matches.find(({ entry, cued, score }) => (cued ? isHead(entry.cue) : score >= SAME_INTEREST));
  if (!match) return { name, mention: `“${name}”`, world: openWorld(`“${name}”`), known: false };
  const libraryForm = match.entry.phrases.find((phrase) => fold(phrase) === fold(name));
  return { name, mention: libraryForm ?? name, world: match.entry.world, known: true };
}

export interface Topic {
  /** Short enough to quote inside a sentence. */
  name: string;
  learning?: Learning;
}

async function learningIn(kit: Kit, text: string): Promise<Learning | undefined> {
  const matches = (await kit.rank(LEARNINGS, text)).filter(({ entry }) => !entry.unless?.test(text));
  const serious = matches.find(({ entry, cued }) => cued && entry.serious);
  if (serious) return serious.entry;
  const agreed = matches.filter(({ score }) => score >= SAME_LEARNING);
  const narrow = agreed.find(({ entry, cued }) => cued && !entry.broad);
  const [best] = agreed;
  // Meaning alone can place a topic in a subject, but a narrow kind brings its own examples and needs its cue.
  const chosen =
    narrow && best && best.score - narrow.score < 0.2 ? narrow : agreed.find(({ entry, cued }) => cued || entry.broad);
  return chosen?.entry;
}

/** The first clause that names something to learn, without the class, the subject or any remark about a pupil. */
function topicIn(text: string): string | undefined {
  const clauses = oneLine(text)
    .split(CLAUSE_END)
    .map((clause) => beforeRemark(oneLine(clause.replace(CLASS_LABEL, ''))).replace(FOR_WHOM, ''))
    .map((clause) => clause.replace(TEACHING, ''))
    .filter((clause) => /\p{L}/u.test(clause));
  return clauses.find((clause) => !SUBJECT_LABEL.test(clause)) ?? clauses[0];
}

export async function recogniseTopic(kit: Kit, text: string): Promise<Topic> {
  const sentences = sentencesOf(text).filter((sentence) => !isRequest(sentence));
  const { title, goal } = readLesson(sentences.length > 1 ? text : '');
  const opening = sentences.find(topicIn);
  const stated = [goal, title, opening].filter((each): each is string => !!each && !isRequest(each));
  const names = stated.flatMap((each) => topicIn(each) ?? []);
  const name =
    names.find((each) => each.length <= MOST_TOPIC_LENGTH) ?? shorten(names[0] ?? 'this lesson', MOST_TOPIC_LENGTH);
  return { name, learning: await learningIn(kit, shorten(stated.slice(0, 2).join('. ') || name, 200)) };
}
