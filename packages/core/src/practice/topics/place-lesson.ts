// A whole lesson is written from one entry, so a near miss would teach something else. This keeps only a sure fit.
import type { Kit } from '../../compose/kit';
import { sentencesOf } from '../../text/sentences';
import { lookUp } from '../glossary/look-up';
import { ANY_SKILL, ANY_TOPIC } from './any-topic';
import { accountsFor, knowsAll, namesOtherMaths, phrasesOf } from './fit';
import { opensWithADoing } from './own-aim';
import { generalFor, isADoing, placeTopic, subjectsNamed, type Placed } from './place';
import { thinkingIn } from './thinking';
import { TOPICS } from '.';
import type { Subject, Topic } from './topic';

/** Their narrow topics are ways of working, which take any content: a diary may be about anything. */
const WAYS_OF_WORKING: readonly Subject[] = ['history', 'languages', 'writing', 'reading'];
/** Their general lessons say little, so the kind of thinking is the better guide. */
const LED_BY_THE_VERB: readonly Subject[] = ['science', 'geography', 'society', 'computing'];
const NOT_ONLY_IN_BOOKS = /\b(?:reading|characters?|plot|point of view)\b/gi;
const AN_OPERATION_ON = /^(?:(?:add|subtract|multiply|divid)\w* (?:and )?)+(.+)/i;
/** The book or theme that a lesson is taught through is not its subject, nor is an aside to a goal that is stated in full. */
const ONLY_THE_VEHICLE = /, (?:using|based on|link(?:ed|ing)? to) \p{Lu}[^.\n]*|(?<=(?: \S{1,20}){8}) \([^()]*\)/gu;

async function isTheLesson(kit: Kit, topic: Topic, statement: string, typed: string): Promise<boolean> {
  const isNamed = subjectsNamed(typed).some((subject) => topic.subjects.includes(subject));
  if (topic.reach === 'general') return isNamed || topic.cue.test(typed);
  if (topic.reach && isNamed) return true;
  if (WAYS_OF_WORKING.includes(topic.subjects[0]!) && topic.cue.test(typed.replace(NOT_ONLY_IN_BOOKS, ''))) return true;
  const naming = topic.cue.test(statement) ? statement : sentencesOf(typed).find((each) => topic.cue.test(each));
  return naming !== undefined && !namesOtherMaths(topic, naming) && accountsFor(kit, topic, naming);
}

/** “Adding integers” is a lesson on integers: the kind of number decides, not the operation. */
function withNarrowerMaths(placed: Placed, statement: string): Placed {
  const [, numbers] = AN_OPERATION_ON.exec(phrasesOf(statement)[0]!) ?? [];
  const entry = TOPICS.find(({ id }) => id === placed.topic.id);
  if (!numbers || !entry || knowsAll(entry, numbers)) return placed;
  const named = TOPICS.find(({ cue, reach, subjects }) => subjects[0] === 'maths' && !reach && cue.test(numbers));
  return named && !entry.cue.test(numbers) ? { topic: named } : placed;
}

/** `whole` is the topic or goal alone, and `allTyped` all that came with it. */
export async function placeLesson(kit: Kit, whole: string, allTyped: string): Promise<Placed> {
  const [statement, typed] = [whole.replace(ONLY_THE_VEHICLE, ''), allTyped.replace(ONLY_THE_VEHICLE, '')];
  const [, next] = sentencesOf(typed);
  const first = withNarrowerMaths(await placeTopic(kit, statement, typed), statement);
  // A question is often only the hook, and the topic comes after it.
  const isHook = statement.endsWith('?') && next && first.topic.reach === 'general' && !first.backdrop;
  const second = isHook ? await placeTopic(kit, next, typed) : undefined;
  const placed = second && !second.topic.reach ? second : first;

  const entry = TOPICS.find(({ id }) => id === placed.topic.id);
  const thinking = thinkingIn(statement);
  // “Bird migration” is not a lesson on what a bird is.
  const asked = [
    statement,
    ...(entry?.reach === 'general' || entry?.cue.test(statement) ? phrasesOf(statement).slice(0, 1) : []),
  ].flatMap((words) => lookUp(words).concepts);
  const concept = asked.some(({ term }) => term === placed.concept?.term) ? placed.concept : undefined;
  const isProof = thinking?.id === 'proving' && placed.topic.subjects.includes('maths');
  const isKept = entry && !isProof && (concept !== undefined || (await isTheLesson(kit, entry, statement, typed)));
  if (isKept && (entry.reach !== 'general' || concept)) return { ...placed, concept };

  const isMaths = isProof || (entry && namesOtherMaths(entry, statement));
  const subject = subjectsNamed(typed)[0] ?? placed.backdrop?.subject ?? (isMaths ? 'maths' : undefined);
  const isSkill = isADoing(statement) || opensWithADoing(statement);
  const general = isKept ? entry : subject ? generalFor(subject) : isSkill ? ANY_SKILL : ANY_TOPIC;
  const isLedByVerb = isProof || general.subjects.every((each) => LED_BY_THE_VERB.includes(each));
  return { topic: { ...general, ...(isLedByVerb && thinking) }, backdrop: placed.backdrop };
}
