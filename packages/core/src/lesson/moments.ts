// Splits an activity's passages into sentences and decides who acts in each.
import { splitSentences } from '../text/sentences';
import { EITHER, findDirective, type Directive, type Voice } from './directive';
import type { Moment } from './lesson';
import { withoutMarkup } from './lines';
import { namedTask } from './named-task';
import type { Passage } from './outline';
import { expandShorthand } from './shorthand';
import { baseVerb, firstWord, isImperative, isTeachingVerb } from './verbs';

const ABOUT_PUPILS =
  /\b(?:have|let|ask|tell|invite|encourage|remind|give|show|get|help) (?:the |each |your |a (?!class))?(?:students?|pupils?|learners?|children|class|them)\b|\b(?:students|pupils)\b|\b(?:children|learners) (?:will|to|should|can|work)\b/gi;
const TO_PUPIL = /\b(?:your|yourself)\b(?! (?:students|pupils|class|learners|children))/gi;
const TEACHER_ACTS =
  /^(?:(?:the |your )?(?:teacher|educator|instructor)\b|(?:you|i)(?:['’]ll| (?:will|may|can|might|should|also)))/i;
// "Have pupils do this:", "Each group will:", "…as follows." hand the list below to the pupils.
const HANDS_OVER = /(?::|as follows\.?|these steps\.?)$/i;
const NOTES_LENGTH = 110;

const clean = (raw: string) =>
  expandShorthand(withoutMarkup(raw))
    .replace(/\s*(?:[._…]\s?){4,}|…{2,}\.*/g, ' ___ ')
    .trim();

/** The longest stretch free of Markdown marks, so that a quote is both exact and readable. */
function quotable(raw: string): string {
  const trimmed = raw.replace(/^\*+|\*+$/g, '');
  const runs = trimmed.split(/\*\*|`|\]\([^()]*\)|\{(?!pupil\})[^{}]*\}/).map((run) => run.trim());
  const longest = runs.reduce((best, run) => (run.length > best.length ? run : best));
  return longest.length >= trimmed.length * 0.6 ? longest : trimmed;
}

export function voiceOf(passages: readonly Passage[]): Voice | undefined {
  const text = passages.map((passage) => clean(passage.raw)).join('\n');
  const aboutPupils = text.match(ABOUT_PUPILS)?.length ?? 0;
  const toPupil = text.replace(/["“][^"”\n]*["”]/g, '').match(TO_PUPIL)?.length ?? 0;
  const labelled = passages.filter((passage) => passage.labelled).length;
  const isBrief = text.length / passages.length < NOTES_LENGTH;
  const hasShorthand = passages.some(({ raw }) => /\b(?:chn|ttyp|m?wbs?|ss)\b/i.test(raw));
  if (hasShorthand || (isBrief && labelled >= 2)) return 'notes';
  if (aboutPupils > 0 && aboutPupils * 3 >= toPupil) return 'teacher';
  return toPupil > 0 ? 'pupil' : undefined;
}

function sentencesIn({ raw }: Passage, voice: Voice): string[] {
  const pieces =
    voice === 'notes'
      ? raw.split(/\s*(?:->|→|=>|;)\s*|\s[•●]\s|, (?=(?:chn|Ss|pupils|students|children|TTYP)\b)/)
      : raw.split(/\s[•●]\s/);
  return pieces.flatMap(splitSentences);
}

// "Pass Law" and "plot complications;" only look like orders.
const isFragment = (text: string) => /^\S+(?: \p{Lu}\S*){1,3}(?: \(.*\))?$(?<![.!])|^\p{Ll}\S* \S+[;,.]?$/u.test(text);

function directiveIn(text: string, passage: Passage, voice: Voice, previous?: Moment): Directive | undefined {
  const isPupilsColumn = passage.kind === 'pupils';
  const found = findDirective(text, isPupilsColumn ? 'pupil' : voice);
  if (passage.kind === 'teacher')
    return found?.reported && found.certainty > 0.8 ? { ...found, certainty: 0.7 } : undefined;
  if (passage.kind === 'preparation') return found && found.certainty >= 0.75 ? found : undefined;
  if (!found)
    return (passage.labelled || voice === 'notes') &&
      !text.endsWith(':') &&
      !(isImperative(text) && isTeachingVerb(firstWord(text)))
      ? namedTask(text)
      : undefined;
  if (voice !== 'notes' && !passage.labelled && isFragment(text)) return undefined;
  if (isPupilsColumn) return { ...found, reported: true, certainty: Math.max(found.certainty, 0.9) };
  if (found.certainty === EITHER && (passage.listed === 'number' || previous?.role === 'pupil'))
    return { ...found, certainty: 0.45 };
  const isSetQuestion =
    found.form === 'question' &&
    (passage.listed ||
      passage.labelled ||
      ((passage.kind === 'phase' || voice === 'pupil') &&
        /^(?:wh|how)/i.test(text) &&
        passage.raw.length <= text.length + 4) ||
      /\b(?:ask|discuss|answer)/i.test(previous?.text ?? ''));
  return isSetQuestion
    ? {
        ...found,
        certainty: Math.max(found.certainty, passage.labelled ? 0.75 : /^(?:wh|how)/i.test(text) ? 0.62 : 0.5),
      }
    : found;
}

export function momentsOf(passages: readonly Passage[], voice: Voice): Moment[] {
  const moments: Moment[] = [];
  let listIsForPupils = false;
  for (const passage of passages) {
    if (!passage.listed) listIsForPupils = false;
    let inSpeech = false;
    for (const raw of sentencesIn(passage, voice)) {
      const text = clean(raw);
      if (!/\p{L}{2}/u.test(text)) continue;
      inSpeech ||= /^["“]/.test(text);
      const isHandedOver = listIsForPupils && !text.match(ABOUT_PUPILS);
      const found = directiveIn(text, passage, isHandedOver ? 'pupil' : voice, moments[moments.length - 1]);
      // Speech is a story's or the teacher's script, and an aside in brackets is rarely a step.
      const directive =
        found &&
        (inSpeech
          ? { ...found, certainty: found.certainty * 0.4 }
          : /^\(/.test(text)
            ? { ...found, certainty: found.certainty * 0.8 }
            : found);
      if (/["”]$/.test(text)) inSpeech = false;
      const isTeachers =
        passage.kind === 'teacher' ||
        passage.kind === 'preparation' ||
        TEACHER_ACTS.test(text) ||
        (voice !== 'pupil' && baseVerb(firstWord(text)) === firstWord(text).toLowerCase());
      const role = directive && directive.certainty >= 0.5 ? 'pupil' : isTeachers ? 'teacher' : 'content';
      moments.push({
        text,
        quote: quotable(raw),
        role,
        heading: passage.heading,
        directive: directive && { ...directive, clipped: voice === 'notes' },
        listed: passage.listed,
      });
    }
    const [before, last] = [moments[moments.length - 2], moments[moments.length - 1]];
    if (!passage.listed && last && HANDS_OVER.test(last.text)) {
      listIsForPupils =
        last.role === 'pupil' ||
        /\b(?:students|pupils|groups?|pairs?) (?:will|should|must|to):$/i.test(last.text) ||
        (last.text.length < 40 && before?.role === 'pupil');
    }
  }
  return moments;
}
