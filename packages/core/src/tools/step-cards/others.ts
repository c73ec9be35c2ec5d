// A sentence may open with someone or something other than the pupils. What follows is not their step.
import type { Moment } from '../../lesson/lesson';
import { baseVerb, isDoingVerb, opensWithAction } from '../../lesson/verbs';
import { wordCount } from '../../text/words';
import { stretch } from './phrases';
import type { Word } from './tagged';

const NAMED_ADULT =
  /^(?:Then |Next |First )?(?:(?:Mrs?|Ms|Mx|Miss|Dr|Mme|Matua|Whaea|Coach|Elder|Nurse|Officer|Constable|Garda|PC|Chef|Ranger|Aunty|Uncle)\.? \p{Lu}|\p{Lu}\p{Ll}+ (?:from the|our) (?:\w+ ){1,2}(?:will|is)\b)/u;
const ADULT_BY_JOB =
  /^(?:then |next |first |(?:before|after|at) \w+,? )?(?:(?:the|our|an?) )?(?:school |guest |visiting |parent )?(?:(?<=the )teacher|kaiako|visitor|guest|technician|caretaker|librarian|nurse|coach|adult|aide|assistant|firefighter|sub|reliever|SNA|LSA|EA|TA)s? (?:speaker |and (?:I|myself) )?(?:will|to|is|are|\w{3,}s)\b/i;
const BARE_NAME = /^(?!Each|All|Both|One|Some|Half)(\p{Lu}\p{Ll}+)(?<!s) will \w/u;
const THE_CLASS = /\b(?:pupils|students|children|kids|learners)\b/i;
const TEACHERS_ROUNDS =
  /^(?:meanwhile,? )?(?:circulate\b|(?:walk|go|move) a?round (?:the \w+ )?(?:and|to) (?:stamp|support|help|listen in|check (?:in|on|for under))|check in (?:with|on) (?!your|a partner|the teacher))/i;
const TAUGHT_PART = /mini.?lesson|input|direct instruction|model/i;
const HANDS_BACK =
  /^(?:students?|pupils?|learners?|child(?:ren)?|kids|class|groups?|pairs?|teams?|every(?:one|body)|they|them|you|your|we|tamariki|ākonga|\{pupil\})(?:['’]\w+)?$/;

const TAKES_A_CLAUSE =
  /^(?:say|check|show|prove|explain|make|pretend|predict|tell|note|guess|decide|agree|argue|think|state|verify|write|record|suggest|ask)$/;
const OPENS_A_CLAUSE =
  /^(?:wh\w+|how|that|if|until|till|so|as|because|before|after|once|than|then|like|but|ways?|times?|reasons?|\w*things?|places?)$/;

/** "Pat the caretaker is bringing the rushes" has a finite verb, and no second clause for it to belong to. */
function onlyOpensLikeAnOrder(words: readonly Word[]): boolean {
  const opening = words[0]?.bare ?? '';
  if (!(isDoingVerb(opening) || words[1]?.bare === 'the') || TAKES_A_CLAUSE.test(opening)) return false;
  if (!opensWithAction(stretch(words, 0, 2))) return false;
  const finite = words.findIndex(
    ({ bare, tag }, place) =>
      /^(?:is|are|was|were|will|has)$/.test(bare) ||
      (place > 1 &&
        tag === 'Verb' &&
        /s$/.test(bare) &&
        !!baseVerb(bare) &&
        /^(?:the|an?|his|her|us)$/.test(words[place + 1]?.bare ?? '')),
  );
  const startsAnother = ({ bare, typed, tag, isEnclosed }: Word, place: number) =>
    isEnclosed ||
    /[^\p{L}]$/u.test(typed) ||
    OPENS_A_CLAUSE.test(bare) ||
    (place > 0 &&
      (HANDS_BACK.test(bare) ||
        tag === 'Pronoun' ||
        (/Determiner|Possessive|ProperNoun/.test(tag) && place > 1 && /Noun|Plural|Conj/.test(words[place - 1]!.tag)) ||
        (/Noun|Plural|Adjective/.test(tag) && words[place - 1]!.tag === 'Plural')));
  return (
    finite > 0 &&
    !words[finite]!.isEnclosed &&
    /Noun|Plural/.test(words[finite - 1]!.tag) &&
    !words.slice(0, finite).some(startsAnother)
  );
}

/** The line that "I do" heads. Later lines may have gone back to the pupils without saying so. */
function isModelled(moments: readonly Moment[], index: number): boolean {
  const { text, label, directives } = moments[index]!;
  let start = index;
  while (start > 0 && !moments[start]!.opensPassage) start--;
  const asksNothing = directives.length === 0 && !text.includes('?');
  return label === 'teacher' && moments[start - 1]?.label !== 'teacher' && asksNothing;
}

/** A bare name is an adult's only where the lesson has other words for its pupils. "She" carries the adult on. */
function isAnAdults(moments: readonly Moment[], index: number): boolean {
  const { text, heading = '' } = moments[index]!;
  const isIntroduced = (sentence = '') => NAMED_ADULT.test(sentence) || ADULT_BY_JOB.test(sentence);
  const [, name] = BARE_NAME.exec(text) ?? [];
  return (
    isIntroduced(text) ||
    (/^S?he /i.test(text) && isIntroduced(moments[index - 1]?.text)) ||
    (TAUGHT_PART.test(heading) && /^(?:read|think) [\w ]{0,30}aloud\b(?! (?:to|with|in|together))/i.test(text)) ||
    (name !== undefined && !HANDS_BACK.test(name.toLowerCase()) && moments.some((each) => THE_CLASS.test(each.text)))
  );
}

/** How many of a sentence's opening words are about an adult or a thing, before it turns to the pupils. */
export function wordsAboutOthers(moments: readonly Moment[], index: number, words: readonly Word[]): number {
  if (TEACHERS_ROUNDS.test(moments[index]!.text)) return words.length;
  if (!isModelled(moments, index) && !isAnAdults(moments, index) && !onlyOpensLikeAnOrder(words)) return 0;
  const turn = words.findIndex(({ bare, typed }) => HANDS_BACK.test(bare) || /^[-–—>→]$|;$/.test(typed));
  return turn < 0 ? words.length : turn;
}

const NAMES_THE_CLASS = /\b(?:(?:Y|Yr ?|Year |Gr\.? ?|Grade )\d+|\d+(?:st|nd|rd|th) (?:grade|class|year))\b/i;
const TOPIC_THEN_STEPS = /^(?:[^\s,]+ ){0,4}?[^\s,]+(?=(?::| [-–—]) [^,]+,[^,]+,)/;
const SETS_A_TASK =
  /\b(?:the|an?|your|their|pupils|students|children|kids|they|page|stations|rotations|cent(?:re|er)s|circuit)\b|[:–—] | - /i;

/** How many of a short plan's opening words only say what it is about, as "Pinch pots with Year 2" does. */
export function wordsOfTheTopic([opening, next]: readonly Moment[]): number {
  const { text } = opening!;
  const topic =
    TOPIC_THEN_STEPS.exec(text)?.[0] ??
    (next &&
    text.length < 50 &&
    (NAMES_THE_CLASS.test(text) || (!opening!.heading && /^\w{3,}ing /.test(text) && !/^s[tp]ring/i.test(text)))
      ? text
      : '');
  return topic && !SETS_A_TASK.test(topic) ? wordCount(topic) : 0;
}
