// A whole lesson is written from one entry, so a near miss would teach something else. This keeps only a sure fit.
import type { Kit } from '../../compose/kit';
import { sentencesOf } from '../../text/sentences';
import { lookUp } from '../glossary/look-up';
import { ANY_SKILL, ANY_TOPIC } from './any-topic';
import { accountsFor, namesOtherMaths, phrasesOf } from './fit';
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

async function isTheLesson(kit: Kit, topic: Topic, statement: string, typed: string): Promise<boolean> {
  const isNamed = subjectsNamed(typed).some((subject) => topic.subjects.includes(subject));
  if (topic.reach === 'general') return isNamed || topic.cue.test(typed);
  if (topic.reach && isNamed) return true;
  if (WAYS_OF_WORKING.includes(topic.subjects[0]!) && topic.cue.test(typed.replace(NOT_ONLY_IN_BOOKS, ''))) return true;
  const naming = topic.cue.test(statement) ? statement : sentencesOf(typed).find((each) => topic.cue.test(each));
  return naming !== undefined && !namesOtherMaths(topic, naming) && accountsFor(kit, topic, naming);
}

/** `statement` is the topic or goal alone, and `typed` all that came with it. */
export async function placeLesson(kit: Kit, statement: string, typed: string): Promise<Placed> {
  const [, next] = sentencesOf(typed);
  const first = await placeTopic(kit, statement, typed);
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
