// Splits an activity's passages into sentences, and weighs what each asks of pupils by where it stands.
import { splitSentences } from '../text/sentences';
import { mentionsPupils } from './actors';
import { readSentence } from './clauses';
import { EITHER, LIKELY, type Directive, type Voice } from './directive';
import type { Moment, Role } from './lesson';
import { unshouted, withoutMarkup } from './lines';
import type { Passage } from './outline';
import { questionIn } from './questions';
import { splitBracketedOrders, withCommas } from './run-ons';
import { expandShorthand } from './shorthand';
import { isImperative } from './verbs';

// "Have pupils do this:", "Each group will:", "…as follows." hand the list below to the pupils.
const HANDS_OVER = /(?::|as follows\.?|these steps\.?)$/i;
export const FOR_SOME_PUPILS =
  /^(?:Ext(?:ension)?(?=:)|(?:(?:Hot|Spicy|Extra|Bonus|Gold) c|C)hallenge(?=:)|Bonus(?=:)|LA|MA|HA|[LMH]APs?|SEND?|EAL|GDS?|WTS|(?:[Ee]arly|[Ff]ast) finishers|your (?:speedy|faster|quicker)|Anyone (?:\w+ ){0,4}(?:finish\w+|done))\b|^(?:Don['’]t|Do not|Never)\b|^The (?:week|day|night) before|^[Hh]omework\b/;
const EQUATION = /^(?=.*\b[xyn]\b|.*\d[xyn]\b)(?!.*\p{L}{4})[^=]+(?:=[^=]+){1,2}$/u;
const MUST_BE_DONE = /\b(?:must|should) (?:then |now )?be \w+(?:ed|en|wn)\b/;
// "Pass Law" and "plot complications;" only look like orders.
const FRAGMENT = /^\S+(?: \p{Lu}\S*){1,3}(?: \(.*\))?$(?<![.!?])|^\p{Ll}\S* \S+[;,.]?$/u;
const TITLED = /^\p{Lu}\p{Ll}+ the \p{Lu}\p{Ll}+$/u;

const clean = (raw: string) =>
  withCommas(expandShorthand(unshouted(withoutMarkup(raw))))
    .replace(/\s*(?:[._…]\s?){4,}|…{2,}\.*/g, ' ___ ')
    .trim();

/** The longest stretch free of Markdown marks, so that a quote is both exact and readable. */
function quotable(raw: string): string {
  const trimmed = raw.replace(/^\*+|\*+$/g, '');
  const runs = trimmed.split(/\*\*|`|\]\([^()]*\)|\{(?!pupil\})[^{}]*\}/).map((run) => run.trim());
  const longest = runs.reduce((best, run) => (run.length > best.length ? run : best));
  return longest.split(' ').length >= 3 ? longest.replace(/^[-–—:\s]+/, '') : trimmed;
}

// A short quotation or bracket that opens inside a sentence, and is still open at a full stop.
const LEFT_OPEN = /\S (?:["“][^"“”]{1,90}|\([^()]{1,60})$/;
const CLOSES = /^[^"“”()]{1,60}\S["”)](?:$|[.,])/;
const MISSING_SPACE = /(?<= \p{Ll}{3,20}[.?])(?=\p{Lu}\p{Ll}+(?: \p{Ll}|[:,] ))/u;

/** "Mark it with an X. Bring it outside" is two sentences, though "X." could be an initial. */
function splitAfterLetter(sentence: string): string[] {
  const gap = [...sentence.matchAll(/(?<= [A-Z]\.) (?=\p{Lu}\p{Ll}+ \p{Ll})/gu)].find(
    ({ index }) =>
      isImperative(sentence.slice(index + 1, index + 60)) || mentionsPupils(sentence.slice(index, index + 10)),
  );
  return gap ? [sentence.slice(0, gap.index), sentence.slice(gap.index + 1)] : [sentence];
}

function rejoined(sentences: readonly string[]): string[] {
  return sentences.reduce<string[]>((all, sentence) => {
    const before = all[all.length - 1] ?? '';
    const followsInitials = / (?:[A-Z]\.){2,4}$/.test(before) && /^\p{Ll}/u.test(sentence) && !isImperative(sentence);
    const isInside = followsInitials || (LEFT_OPEN.test(before) && CLOSES.test(sentence));
    all.push(isInside ? `${all.pop()} ${sentence}` : sentence);
    return all;
  }, []);
}

function sentencesIn({ raw }: Passage, voice: Voice): string[] {
  const pieces = raw.split(voice === 'notes' ? /\s*;\s*|\s[•●]\s|(?<=[!?]{2})\s/ : /\s[•●]\s/);
  return pieces
    .flatMap((piece) => piece.split(MISSING_SPACE))
    .flatMap((piece) => rejoined(splitSentences(piece).flatMap(splitAfterLetter)))
    .flatMap(splitBracketedOrders);
}

function isSetQuestion(raw: string, passage: Passage, voice: Voice, previous?: Moment): boolean {
  const standsAlone = (passage.kind === 'phase' || voice !== 'teacher') && passage.raw === raw;
  return Boolean(
    passage.listed || passage.labelled || standsAlone || /\b(?:ask|discuss|answer)/i.test(previous?.text ?? ''),
  );
}

/** What the sentence's place in the lesson does to its own reading. */
function weighed(directive: Directive, passage: Passage, previous?: Moment): Directive[] {
  const { certainty, reported } = directive;
  if (passage.kind === 'teacher') return reported ? [{ ...directive, certainty: Math.min(certainty, 0.7) }] : [];
  if (passage.kind === 'preparation') return certainty > 0.9 && reported ? [{ ...directive, certainty: 0.8 }] : [];
  if (passage.kind === 'pupils')
    return [{ ...directive, reported: !/\byour\b/.test(directive.words), certainty: Math.max(certainty, 0.85) }];
  const followsPupils = passage.listed === 'number' || previous?.role === 'pupil';
  return [certainty === EITHER && followsPupils ? { ...directive, certainty: 0.45 } : directive];
}

/** A task that the sentence shows without ordering it. */
function implied(text: string, voice: Voice, { heading = '', labelled, raw }: Passage): Directive[] {
  const isOnlyAName = labelled && /^[\p{L}'’ ]{4,30}$/u.test(raw) && !isImperative(text);
  if (isOnlyAName && /^game\b/i.test(heading)) return [{ form: 'order', words: `play ${text}`, certainty: 0.7 }];
  if (isOnlyAName && /^warm/i.test(heading))
    return [{ form: 'order', words: `do the warm-up: ${text}`, certainty: 0.7 }];
  if (EQUATION.test(text)) return [{ form: 'order', words: `solve ${text}`, certainty: 0.34 }];
  if (voice === 'pupil') return MUST_BE_DONE.test(text) ? [{ form: 'unclear', words: text, certainty: 0.4 }] : [];
  const [, sheet] = /\bthe (worksheet|handout|workbook)\b/i.exec(text) ?? [];
  return sheet ? [{ form: 'order', words: `work through the ${sheet}`, certainty: 0.45 }] : [];
}

function momentOf(raw: string, passage: Passage, voice: Voice, inSpeech: boolean, previous?: Moment): Moment {
  const text = clean(raw);
  const isNote =
    voice === 'notes' || (passage.labelled === true && !/[.?!]$/.test(passage.raw)) || passage.kind === 'pupils';
  const question = questionIn(text, isSetQuestion(raw, passage, voice, previous));
  const asOrder = passage.kind === 'pupils' && isImperative(text);
  const read = readSentence(text, asOrder || voice === 'pupil' ? 'pupil' : isNote ? 'notes' : voice);

  const isStrayHeading = voice === 'teacher' && !passage.listed && passage.raw === raw && TITLED.test(text);
  const isNoStep = FOR_SOME_PUPILS.test(text) || (!isNote && (FRAGMENT.test(text) || isStrayHeading));
  const found = isNoStep
    ? []
    : question
      ? [question]
      : read.directives.length > 0
        ? read.directives
        : implied(text, voice, passage);
  // Speech is a story's or the teacher's script, and an aside in brackets is rarely a step.
  const isAfterthought = passage.listed !== undefined && !passage.raw.startsWith(raw);
  const discount = inSpeech && !question ? 0.3 : text.startsWith('(') ? 0.8 : isAfterthought ? 0.9 : 1;
  const directives = found
    .flatMap((each) => weighed(each, passage, previous))
    .map((each) => ({ ...each, certainty: each.certainty * discount, clipped: isNote }));
  const isTeachers = read.isTeachers || passage.kind === 'teacher' || passage.kind === 'preparation';
  const role: Role = directives.some((each) => each.certainty >= LIKELY) ? 'pupil' : isTeachers ? 'teacher' : 'content';
  const { heading, listed, indent, number, isCell, kind: label } = passage;
  return {
    text,
    quote: quotable(raw),
    role,
    heading,
    directives,
    listed,
    indent,
    number,
    isCell,
    opensPassage: passage.raw.startsWith(raw),
    opensNumberedItem:
      passage.raw.startsWith(raw) &&
      (listed === 'number' || (passage.labelled === true && /^\w+ \d\b(?! ?min)/.test(heading ?? ''))),
    label,
    voice: isNote && voice !== 'pupil' ? 'notes' : voice,
  };
}

function handsOver([before, last]: (Moment | undefined)[]): boolean {
  if (!last || !HANDS_OVER.test(last.text)) return false;
  const namesPupils = /\b(?:students|pupils|groups?|pairs?) (?:will|should|must|to):$/i.test(last.text);
  return last.role === 'pupil' || namesPupils || (last.text.length < 40 && before?.role === 'pupil');
}

export function momentsOf(passages: readonly Passage[], voice: Voice): Moment[] {
  const moments: Moment[] = [];
  let listIsForPupils = false;
  for (const passage of passages) {
    let inSpeech = false;
    for (const raw of sentencesIn(passage, voice).filter((each) => /\p{L}{2}|\d\D+\d/u.test(each))) {
      inSpeech ||= /^(?:\W*say\W+)?\**["“]/i.test(raw);
      const isHandedOver = listIsForPupils && passage.listed && !mentionsPupils(raw);
      moments.push(momentOf(raw, passage, isHandedOver ? 'pupil' : voice, inSpeech, moments[moments.length - 1]));
      if (/["”]\**$/.test(raw)) inSpeech = false;
    }
    if (!passage.listed) listIsForPupils = handsOver([moments[moments.length - 2], moments[moments.length - 1]]);
  }
  return moments;
}
