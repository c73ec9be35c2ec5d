import { contentStems, overlap } from '../../text/words';
import { createSpeller, plainWords } from '../pupil-words/spelling';
import { tidy } from '../pupil-words/tidy';
import { cueWords } from '../pupil-words/finder';
import { CLASSROOM_SAYINGS } from './classroom';
import { EVERYDAY_SAYINGS } from './everyday';
import { FIGURES_OF_SPEECH } from './figures';
import { HINTS } from './hints';
import { IDIOMS } from './idioms';
import { REGIONAL_SAYINGS } from './regional';
import type { Saying } from './saying';
import { SOCIAL_SAYINGS } from './social';
import { TASK_WORDS } from './task-words';

export const SAYINGS = [
  IDIOMS,
  CLASSROOM_SAYINGS,
  SOCIAL_SAYINGS,
  HINTS,
  FIGURES_OF_SPEECH,
  REGIONAL_SAYINGS,
  EVERYDAY_SAYINGS,
].flat();

const respell = createSpeller([...SAYINGS, ...TASK_WORDS].flatMap(({ saying, cue }) => [saying, ...cueWords(cue)]));

// Without one of these, the words are the pupil's own: "maybe I missed it".
const REPORTED =
  /\b(?:say|says|said|saying|told|tells|telling|means?|meant|asks?|asked|wrote|put|texted|sent|called|shouted|question)\b/;

// Two of these side by side are seldom the idiom that they come from.
const EVERYDAY_WORDS = /\b(?:get|give|take|keep|put|go|call|cut|hang|time|day|book|work|same|good|see)\b/;

// A word with other uses, such as "state", has a narrow cue, but is still found when it is all that was said.
const ASKED_ALONE = /\b(?:said|says|wrote|does) ((?:\w+ ){0,3}?\w+)(?: mean)?$/;
const USUAL_WORDS = new Map(SAYINGS.map((each) => [each, respell(each.saying)]));

export interface FoundSaying extends Saying {
  /** What to call it, unless the match is a scrap of another saying with the same meaning. */
  heard?: string;
}

/** "Get your head out of the clouds" is still "head in the clouds": its key words come in order, with none between. */
function bentIdiom(words: string): FoundSaying | undefined {
  const stems = contentStems(words);
  const idiom = IDIOMS.find(({ saying }) => {
    const places = contentStems(respell(saying)).map((key) => stems.indexOf(key));
    const isInOrder = places.every((place, at) => place >= 0 && (at === 0 || place > places[at - 1]!));
    return (
      places.length > 1 &&
      !EVERYDAY_WORDS.test(saying) &&
      isInOrder &&
      places[places.length - 1]! - places[0]! < places.length
    );
  });
  return idiom && { ...idiom, heard: idiom.saying };
}

/** The usual form of the saying where the pupil's is nearly that, and otherwise their own. */
function nameOf(heard: string, saying: string, text: string): string | undefined {
  const usual = respell(saying);
  const isUsual = ` ${heard} `.includes(` ${usual} `) || (usual.includes(heard) && heard.split(' ').length > 2);
  const isWhole = plainWords(text).join(' ').includes(heard) && !/\b(?:my|your|this|in|to|on|the|an?)$/.test(heard);
  if (isUsual || (overlap(heard, saying) > 0.5 && contentStems(heard).length > 1)) return saying;
  return isWhole ? tidy(heard) : overlap(heard, saying) > 0.5 ? saying : undefined;
}

/** The longest saying in the text, so that "get your skates on" wins over a stray "maybe". */
export function findSaying(text: string): FoundSaying | undefined {
  const words = respell(text);
  const asTyped = plainWords(text).join(' ');
  const alone = ASKED_ALONE.exec(words)?.[1];
  const [longest] = SAYINGS.flatMap((saying) => {
    const match =
      saying.cue.exec(words) ?? saying.cue.exec(asTyped) ?? (alone === USUAL_WORDS.get(saying) ? [alone!] : null);
    const isReported = match && (REPORTED.test(words) || match[0].length * 3 > words.length);
    return isReported ? [{ ...saying, heard: match[0] }] : [];
  }).sort((a, b) => b.heard.length - a.heard.length);
  if (longest) return { ...longest, heard: nameOf(longest.heard, longest.saying, text) };
  return REPORTED.test(words) ? bentIdiom(words) : undefined;
}

/** The classroom sayings that set work. The others manage a class, and mean something else on a page. */
const SETS_WORK = new Set(
  `show your working, in your own words, read between the lines, compare, evaluate, analyse, discuss, justify,
  summarise, annotate, describe, explain, identify, estimate, simplify, predict, use evidence, edit your work, skim,
  fold it in, the odd ones, draft, outline, paraphrase, cite, define, calculate, interpret, suggest, state, reflect,
  label, factorise, expand, hence, in terms of, full sentences, peer assess, how useful, line of best fit, sketch, prove,
  comment on, explore, round your answer, blurb, recount, method, rank, PEEL, RACE, balanced argument, cream the butter`.split(
    /,\s+/,
  ),
);
const IN_TASKS = [
  ...TASK_WORDS.map((word) => ({ ...word, ask: 'Can you show me an example?' })),
  ...CLASSROOM_SAYINGS.filter(({ saying }) => SETS_WORK.has(saying)),
];

/** The words of a task that say what to do, in the order that they come. */
export function taskWordsIn(text: string): FoundSaying[] {
  const words = plainWords(text).join(' ');
  const found = IN_TASKS.flatMap((saying) => {
    const match = saying.cue.exec(words);
    return match ? [{ saying, heard: match[0], from: match.index, to: match.index + match[0].length }] : [];
  });
  return found
    .filter((each, at) => !found.slice(0, at).some(({ from, to }) => from < each.to && each.from < to))
    .sort((a, b) => a.from - b.from)
    .map(({ saying, heard }) => ({ ...saying, heard: words.includes(saying.saying) ? saying.saying : asAName(heard) }));
}

const asAName = (heard: string) => tidy(heard.replace(/(?: (?:the|an?|your|my|from|to|it))+$/, ''));
