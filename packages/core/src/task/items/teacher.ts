// In a plan written for the teacher, many orders are not the pupils' to follow.
import { uncapitalise, withoutFullStop, wordCount } from '../../text/words';
import { afterRunUp, withoutSubject } from '../address';
import type { Item } from './item';

const LONGEST_SHOWN = 14;
const PUPILS = /\b(?:students|pupils|children|learners|kids|the (?:whole )?class)\b/i;
const STAGES = /^(?:starter|plenary|mini[- ]lesson|minds on|guided practice|closure|input|I do|teacher notes)\b/im;
const AN_ADULT = /^(?:I|(?:the )?teacher|T|CT|TA|LSA|SNA|EA|para|aide|[LMH]AP?s?|in this lesson)\b/i;
const SHOWS =
  /^(?:(?:I|(?:the )?teacher|T) (?:will |to )?)?(?:models?|demo|demonstrates?|shows?(?! your| me| all)|recaps?|introduces?|explains? (?:the task|that))\b/i;
const TEACHES =
  /^(?:remind|circulate|display|elicit|ask|tell|hand out|give out|distribute|take (?:suggestions|feedback|answers)|encourage|allow|leave \w+ minutes|cold call|have (?!a go)|explain that|define|address|check (?:for )?understanding)\b/i;

export const isForTheTeacher = (text: string): boolean =>
  STAGES.test(text) ||
  (text.includes('\n') &&
    /\b(?:students|pupils|children|learners) (?:will|should|then|work|\w+ (?:the|an?|their))\b|^(?:students|pupils|children) \w+/im.test(
      text,
    ));

const isAboutPupils = (sentence: string): boolean =>
  withoutSubject(sentence).hadSubject || (/^in (?!this)/i.test(sentence) && afterRunUp(sentence) !== undefined);

/** The item for a sentence that is the adult's. `followsAdult` says that the one before it in the paragraph was. */
export function asTheTeachers(sentence: string, followsAdult: boolean): Item | undefined {
  const text = withoutFullStop(sentence);
  if (isAboutPupils(sentence) && !/^we\b/i.test(sentence)) return undefined;
  if (SHOWS.test(text) && wordCount(text) <= LONGEST_SHOWN) return { role: 'shown', text: uncapitalise(text) };
  const isTheirs = SHOWS.test(text) || AN_ADULT.test(text) || TEACHES.test(text);
  return isTheirs || (followsAdult && (PUPILS.test(text) || !/\byour?\b/i.test(text)))
    ? { role: 'aside', text }
    : undefined;
}
