import { sentencesOf } from '../text/sentences';
import { wordCount } from '../text/words';
import type { Voice } from './directive';
import type { Passage } from './outline';
import { expandShorthand } from './shorthand';
import { isImperative } from './verbs';

const ABOUT_PUPILS =
  /\b(?:have|let|ask|tell|invite|encourage|remind|give|show|get|help) (?:the |each |your |a few |a (?!class))?(?:students?|pupils?|learners?|children|kids?|class|them)\b|^(?:ask|say): ?["“]|\b(?:students|pupils|learners|tamariki|their own)\b|ākonga|\b(?:children|kids) (?:will|to|should|can|work)\b|\beach (?:child|kid|pair|group)\b|(?:^|[.:] )(?:children|kids) (?:then|may|fill|write|draw|make|sort|read|use|choose|cut)\b|\bthey(?:['’]ll| (?:should|need to|are to|will then))\b|\bI(?:['’]ll| will)\b|\btoday we\b/gim;
const TO_PUPIL = /\b(?:your|yourself)\b(?! (?:students|pupils|class|learners|children))/gi;
const RUNS_THE_CLASS =
  /\b(?:have|let|ask|tell|invite|encourage|remind|guide) (?:the |each |your |a few )?(?:students?|pupils?|learners?|participants|children|kids?|them)\b|\b(?:students|pupils)\b|\b(?:learners|children) (?:will|should)\b|\bgive (?:out|each (?:pair|group|child)|teams|groups)\b|^(?:students|pupils|learners|children) \w|^(?:ask|say): ?["“]/gim;
const IN_A_TEACHERS_GUIDE =
  /\bteacher['’]s guide\b|^teacher says\b|^\W*lesson (?:starter|activities|reflection)$|\b(?:your|my) students\b/gim;
const ON_A_WORKSHEET =
  /\byour (?:teacher|educator)\b|(?<![_….])[_….]{6,}|^(?:answer|read|study|complete) the following\b/gim;
const NAMES_A_CLASS = /^.{0,20}\b(?:(?:[YP]|Yr ?|Year |Gr\.? ?|Grade )\d|\w+(?:st|nd|rd|th) (?:grade|class|year))/i;
const HAS_A_VERB =
  /^(?:the|an?|do|don)\b|\b(?:is|are|was|were|has|have|can|will|must|it|s?he|they|you|we|I|\w+ed)\b|[£$€]/i;
const NOTES_LIMIT = 1500;

const NOTE_LENGTH = 110;
/** A plan this short was typed by its teacher, whatever its punctuation. */
const BRIEF = 600;
const PUBLISHED = 2200;
/** Full sentences have an article more often than once in this many characters. */
const CLIPPED = 50;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** "Refusal skills." is a teacher's note, and one with a number, such as "Health 8.", doubly so. */
const fragmentCount = (text: string) =>
  sentencesOf(text)
    .filter((each) => wordCount(each) <= 4 && each.endsWith('.') && !isImperative(each) && !HAS_A_VERB.test(each))
    .reduce((sum, each) => sum + (/\d/.test(each) ? 2 : 1), 0);

/** Undefined when the passages give no sign either way. */
export function voiceOf(passages: readonly Passage[], lesson: string): Voice | undefined {
  const lessonLength = lesson.length;
  const raw = passages.map((passage) => passage.raw).join('\n');
  const text = expandShorthand(raw);
  const aboutPupils = count(text, ABOUT_PUPILS);
  const toPupil = count(raw.replace(/["“][^"”\n]*["”]/g, ''), TO_PUPIL);
  const isUnpunctuated = count(raw, /[.?!:_]["”)*]*$/gm) < passages.length / 2 && passages.length >= 3;
  const isJotted =
    (passages.filter((passage) => passage.labelled).length >= Math.max(2, passages.length * 0.4) &&
      raw.length / passages.length < NOTE_LENGTH) ||
    isUnpunctuated;
  const isBrief = lessonLength < BRIEF && (aboutPupils > 0 || /\bkids\b/i.test(raw) || !/[.?!:_]\W*$/.test(raw));
  const isRunOn = raw.length < NOTES_LIMIT && count(raw, /(?:^|[.?!] )\p{Ll}/gmu) > count(raw, /(?:^|[.?!] )\p{Lu}/gmu);
  const hasFragments = lessonLength < BRIEF && !/_{3}|^\d[.)] /m.test(lesson) && fragmentCount(raw) >= 2;
  const isDashedOff =
    lessonLength < BRIEF &&
    toPupil === 0 &&
    passages.length === 1 &&
    count(raw, /[,:] /g) > Math.max(1, count(raw, /\b(?:the|an?)\b/gi) - 1);
  if ((isBrief || isDashedOff || isRunOn || hasFragments) && toPupil < 2) return 'notes';
  if (
    /\b(?:chn|ttyp|m?wbs?|ss|ln?rs)\b/i.test(raw) ||
    (raw.length < NOTES_LIMIT && toPupil < 2 && isJotted && count(lesson, ON_A_WORKSHEET) < 4)
  )
    return 'notes';
  if (lessonLength > PUBLISHED) {
    // A long worksheet may mention learners or "each group" in passing.
    const forTeacher = aboutPupils + 3 * count(text, RUNS_THE_CLASS) + 3 * count(lesson, IN_A_TEACHERS_GUIDE);
    const forPupil = toPupil + 2 * count(raw, ON_A_WORKSHEET) + count(raw, /\bthe following\b/g);
    return forTeacher >= Math.max(forPupil, 4) ? 'teacher' : forPupil > forTeacher ? 'pupil' : undefined;
  }
  if (aboutPupils > 0 && aboutPupils * 3 >= toPupil) return 'teacher';
  if (toPupil > 0) return 'pupil';
  const isClipped = raw.length > CLIPPED * Math.max(3, count(raw, /\b(?:the|an?)\b/gi));
  const hasStages = passages.filter(({ labelled, kind }) => labelled && kind === 'phase').length >= 2;
  const isForAClass =
    lessonLength < NOTES_LIMIT && toPupil === 0 && !/^\d[.)] /m.test(lesson) && NAMES_A_CLASS.test(lesson.slice(0, 60));
  return (isClipped || hasStages || isForAClass) && count(raw, ON_A_WORKSHEET) === 0 ? 'notes' : undefined;
}
