import type { Voice } from './directive';
import type { Passage } from './outline';
import { expandShorthand } from './shorthand';

const ABOUT_PUPILS =
  /\b(?:have|let|ask|tell|invite|encourage|remind|give|show|get|help) (?:the |each |your |a (?!class))?(?:students?|pupils?|learners?|children|class|them)\b|\b(?:students|pupils|learners|tamariki|their own)\b|ākonga|\b(?:children|kids) (?:will|to|should|can|work)\b|\beach (?:child|pair|group)\b|\bthey(?:['’]ll| (?:should|need to|are to|will then))\b|\bI(?:['’]ll| will)\b|\btoday we\b/gi;
const TO_PUPIL = /\b(?:your|yourself)\b(?! (?:students|pupils|class|learners|children))/gi;
const NOTES_LIMIT = 1500;

const NOTE_LENGTH = 110;
/** A plan this short was typed by its teacher, whatever its punctuation. */
const BRIEF = 600;

const count = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Undefined when the passages give no sign either way. */
export function voiceOf(passages: readonly Passage[], lessonLength: number): Voice | undefined {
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
  if ((isBrief || isRunOn) && toPupil < 2) return 'notes';
  if (/\b(?:chn|ttyp|m?wbs?|ss|ln?rs)\b/i.test(raw) || (raw.length < NOTES_LIMIT && toPupil < 2 && isJotted))
    return 'notes';
  if (aboutPupils > 0 && aboutPupils * 3 >= toPupil) return 'teacher';
  return toPupil > 0 ? 'pupil' : undefined;
}
