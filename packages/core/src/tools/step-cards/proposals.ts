// Every card that a lesson's sentences could give, in several wordings.
import { orderFrom } from '../../lesson/actions';
import { LIKELY, type Directive } from '../../lesson/directive';
import type { Moment } from '../../lesson/lesson';
import { FOR_SOME_PUPILS } from '../../lesson/moments';
import { namedTask } from '../../lesson/named-task';
import { questionIn } from '../../lesson/questions';
import { whileTeacherLeads } from '../../lesson/teacher-led';
import { firstWord } from '../../lesson/verbs';
import { namesDeclinedPractice } from '../../safety/declined';
import { withoutFullStop, wordsOf } from '../../text/words';
import { withArticles } from './articles';
import { isForPupil } from './faults';
import { hasAnotherActor, isMisread } from './misreadings';
import { passivePhrases } from './passives';
import { opensAClause, stretch, verbPhrases, type Phrase } from './phrases';
import { fitToCard, type Fitted } from './shorten';
import { taggedWords, type Word } from './tagged';
import { objectOf, withOwnWork, withThing } from './things';

interface Reading {
  /** `rule`: the lesson's reader found it. The others are guesses from the shape of the words. */
  origin: 'rule' | 'verb' | 'lead' | 'passive' | 'name' | 'question' | 'frame';
  directive: Directive;
  /** Places in the sentence's words. */
  first: number;
  last: number;
}

export interface Proposal extends Reading {
  text: string;
  moment: Moment;
  words: readonly Word[];
  cutAt?: 'clause' | 'phrase';
  /** Where a thing that the sentence left unnamed was taken from. */
  thingFrom?: string;
  /** The same reading also has a wording that names its thing. */
  isUnnamed?: boolean;
}

/** How many proposals back the action before is looked for. */
const REACH = 25;
const ASKS = /^["“]?(?:wh(?:at|y|ich|o|ere|en(?= (?:do|did|is|was|would)\b))|how|is|are|was|does|did|would|should)\b/i;
const FRAME = /^(?:[\w ]{1,30}: )?["“]?(\p{Lu}\p{Ll}*(?: [\p{L}’']+){1,9} _{2,}[^"”?]{0,60})["”]?$/u;
const THINKS_ALOUD =
  /^(?!.*\b(?:they|them|their|students?|pupils?|children|kids|learners|class|today|going to|will|ll)\b).*\b(?:we|let['’]s)\b/i;
const LEAD =
  /^(?:when(?:ever)?|wherever|(?:each|every) time|(?:on|in|at|under|next to|beside|with) (?:the|an?|your|their|each))\b/i;

const isTerse = (sentence: string) => sentence.length < 45 && !/\b(?:the|an?|your|their)\b/i.test(sentence);

/** A directive with its place: where its words stand, or for one that was reworded, the longest run of them. */
function placed(directive: Directive, text: string, words: readonly Word[]): Reading {
  const from = text.indexOf(directive.words);
  const own = new Set(wordsOf(directive.words));
  const isOwn = (word: Word) =>
    from < 0
      ? wordsOf(word.bare).some((part) => own.has(part))
      : word.to > from && word.from < from + directive.words.length;
  let [first, last, runStart] = [0, -1, 0];
  words.forEach((word, place) => {
    if (!isOwn(word)) runStart = place + 1;
    else if (place - runStart > last - first) [first, last] = [runStart, place];
  });
  return { origin: 'rule', directive, first, last: Math.max(first, last) };
}

/** The pieces of a note, as its punctuation divides them. */
function fragments(words: readonly Word[]): Phrase[] {
  const ends = words.flatMap((word, place) => {
    const next = words[place + 1];
    const isEnd =
      !next || (!next.isEnclosed && (/[,:;]$/.test(word.typed) || /^(?:[-–—>→]|->|then)$/.test(next.typed)));
    return isEnd ? place : [];
  });
  return ends.map((last, index) => {
    let first = index === 0 ? 0 : ends[index - 1]! + 1;
    while (first < last && /^(?:|then|and|pupils)$/.test(words[first]!.bare)) first++;
    return { first, last, words: stretch(words, first, last).replace(/[,:;]$/, '') };
  });
}

function questions(words: readonly Word[], isNotes: boolean): Reading[] {
  return words.flatMap((word, first) => {
    const opens =
      ASKS.test(stretch(words, first, first + 3)) &&
      (first === 0 || /[,:–—>?)-]$|^(?:ask|discuss)$/i.test(words[first - 1]!.typed));
    const marked = words.findIndex((each, place) => place > first && each.typed.includes('?'));
    // Notes often leave the question mark off.
    const last = marked < 0 && isNotes ? words.length - 1 : marked;
    const directive =
      opens && last > 0 && questionIn(`${withoutFullStop(stretch(words, first, last).replace(/\?.*/, ''))}?`, false);
    return directive ? [{ origin: 'question' as const, directive, first, last }] : [];
  });
}

/** "I feel sad when ___" is there to be finished. */
function frames({ text }: Moment, words: readonly Word[]): Reading[] {
  const [, frame] = FRAME.exec(text) ?? [];
  if (!frame) return [];
  const order = `finish the sentence “${frame.replace(/ ?_{2,}/g, ' …').replace(/[ .]+$/, '')}”`;
  return [
    { origin: 'frame', directive: { form: 'order', words: order, certainty: 0 }, first: 0, last: words.length - 1 },
  ];
}

/** "Wherever the mood changes, draw a star" needs its opening words on the card. */
function withLead(readings: readonly Reading[], words: readonly Word[]): Reading[] {
  const comma = words.findIndex(({ typed }) => typed.endsWith(','));
  const setting = stretch(words, 0, comma).slice(0, -1);
  if (!LEAD.test(setting)) return [];
  const main = readings.find(({ first }) => first > comma)?.first ?? Infinity;
  return readings
    .filter(({ first, directive }) => first === main && first - comma <= 4 && !directive.setting)
    .map((reading) => ({ ...reading, origin: 'lead', directive: { ...reading.directive, setting } }));
}

function readingsOf(moment: Moment, words: readonly Word[]): Reading[] {
  const ruled = moment.directives.map((directive) => placed(directive, moment.text, words));
  const isNarrative = moment.role === 'content' && /^\p{Lu}.*\b(?:was|were|had)\b.*\.$/u.test(moment.text);
  // A piece of a sentence about masking or a sanction could carry it past the checks on wording.
  if (namesDeclinedPractice(moment.text)) return ruled.filter(({ first }) => first <= 3);
  if (isNarrative || FOR_SOME_PUPILS.test(moment.text) || moment.label === 'preparation') return ruled;
  if (moment.voice === 'teacher' && THINKS_ALOUD.test(moment.text))
    return ruled.filter(({ directive }) => directive.form === 'question');
  const clipped = moment.voice === 'notes';
  const guess =
    (origin: Reading['origin']) =>
    ({ first, last, words: typed }: Phrase): Reading => {
      const known = ruled.find((each) => each.first === first && each.directive.form === 'order')?.directive;
      const reported =
        known?.reported ??
        ((moment.voice !== 'pupil' || /^(?:\w+,? )?they\b/i.test(moment.text)) && !/\byour\b/.test(typed));
      return {
        origin,
        first,
        last,
        directive: { certainty: 0, ...known, form: 'order', words: typed, reported, clipped },
      };
    };
  const names = (clipped ? fragments(words) : []).flatMap((fragment) => {
    const isOrder = ruled.some(
      ({ first, directive }) => first === fragment.first && directive.words.startsWith(fragment.words.slice(0, 8)),
    );
    const task = isOrder ? undefined : (namedTask(fragment.words) ?? whileTeacherLeads(fragment.words));
    if (task?.form !== 'order') return [];
    // "Venn diagram: cats / dogs" says what the task is about after its name.
    const last = words.length - 1;
    const detail = words[fragment.last]!.typed.endsWith(':')
      ? [{ ...fragment, last, words: `${task.words}: ${stretch(words, fragment.last + 1, last)}` }]
      : [];
    return [{ ...fragment, words: task.words }, ...detail];
  });
  const verbs = verbPhrases(words, clipped)
    .filter(({ first }) => clipped || moment.role === 'pupil' || !hasAnotherActor(words, first))
    .map(guess('verb'));
  return [
    ...ruled,
    ...verbs,
    ...withLead(verbs, words),
    ...passivePhrases(words).map(guess('passive')),
    ...names.map(guess('name')),
    ...questions(words, clipped),
    ...(ruled.length === 0 ? frames(moment, words) : []),
  ].sort((a, b) => a.first - b.first);
}

/** The action straight before a reading: the one that ends where it starts, or else the last of the sentence before. */
function actionBefore({ first }: Reading, words: readonly Word[], earlier: readonly Proposal[], previous?: Moment) {
  const actions = earlier.filter((each) => each.directive.form === 'order' && opensAClause(each.words, each.first));
  const own = actions.filter((each) => each.words === words && each.last < first);
  return own.length > 0
    ? own.filter(({ last }) => first - last <= 3).pop()
    : actions.filter(({ moment }) => moment === previous && moment.role === 'pupil').pop();
}

/** A card that was shortened leaves the rest of its sentence free for other cards. */
function lastKept({ first, last }: Reading, words: readonly Word[], { text, cutAt }: Fitted): number {
  const kept = text.split(' ');
  const [ending] = wordsOf(kept[kept.length - 1]!);
  const at = words.findIndex(({ bare }, place) => place >= first + kept.length - 3 && wordsOf(bare)[0] === ending);
  return cutAt && at > first ? Math.min(at, last) : last;
}

export function proposalsOf(moments: readonly Moment[]): Proposal[] {
  const all: Proposal[] = [];
  moments.forEach((moment, index) => {
    const words = taggedWords(moment.text);
    const start = all.length;
    for (const reading of readingsOf(moment, words)) {
      const order = orderFrom(reading.directive);
      if (!order || !firstWord(order)) continue;
      if (reading.directive.form === 'order' && isMisread(words, reading.first, reading.last)) continue;
      const plain = withOwnWork(reading.directive.clipped || isTerse(moment.text) ? withArticles(order) : order);
      const action = actionBefore(reading, words, all.slice(-REACH), moments[index - 1]);
      const thing = action && objectOf(action.text);
      const text = thing && withThing(plain, thing);
      const named = text ? [{ text, thingFrom: action.words === words ? 'action' : 'last action' }] : [];
      for (const wording of [{ text: plain, isUnnamed: named.length > 0 }, ...named]) {
        const fitted = fitToCard(wording.text);
        if (!fitted || (fitted.cutAt && reading.origin !== 'rule') || !isForPupil(fitted.text)) continue;
        if (!all.slice(start).some(({ text }) => text === fitted.text))
          all.push({ ...reading, ...wording, ...fitted, last: lastKept(reading, words, fitted), moment, words });
      }
    }
  });
  return all;
}
