// Weighs the sorter's verdict with the sentence's own wording. Either alone is often wrong, and they seldom err together.
import { FOR_SAFETY } from '../../practice/moves/grounds';
import type { Kind } from '../../practice/moves/kind';
import { CIRCUMSTANCES } from '../../practice/moves';
import { HARMS } from '../../practice/moves/harms';
import { wordCount } from '../../text/words';
import type { Clause } from './clauses';
import type { Sentence } from './sentences';

/** The sorter's two broad labels: that anything happens in class, and that it is pupils who do it. */
export const HAPPENS = 'happens';
export const BY_PUPILS = 'by-pupils';

export interface Reading extends Clause {
  chances: ReadonlyMap<string, number>;
  /** The kinds' chances added up. A step is of some kind, so when all are low each counts as its share. */
  anyKind: number;
  /** The kinds that its words name outright. */
  named: readonly Kind[];
}

/** One sentence as the sorter read it, in its lesson. */
export interface Evidence {
  sentence: Sentence;
  whole: Reading;
  isInSetting: (kind: Kind) => boolean;
}

/** What each multiplies the odds by. */
const ODDS = {
  named: 300,
  hinted: { jotted: 8, prose: 2.5, circumstance: 0.5 },
  unworded: 0.04,
  inSetting: 5,
  outOfSetting: 0.02,
  mention: { named: 0.1, hinted: 0.4 },
  readAsAStep: 8,
  readAsContent: 0.5,
};
/** A long sentence on an unusual topic can hide a plain name from the sorter. */
const LEAST_WHEN_NAMED = 0.008;
/** What is left of a chance when the evidence is only partial. A rival is another kind that the same words name. */
const SHARE = { nameAlone: 0.8, unnamed: 0.85, mention: 0.85, rivalled: 0.42 };
const NO_KIND = 0.03;
const PLAIN_TASK = { chance: 0.85, words: 5 };
const BY_CUE = 0.85;
/** A clause has lost its context, so it counts in full only if the whole sentence has this share of its chance. */
const BACKING = 0.1;
const UNBACKED = 0.3;
const BARE_QUESTION =
  /^\W?(?:(?:in|to|for|at) )?(?:wh\w+|how|is|are|was|were|do|does|did|can|could|would|have you|has)\b[^,]*\?\W?$/i;

const WHO_AND_WHEN =
  /^.{0,80}?\b(?:students|pupils|learners|children|class|them|they|you)\b(?: (?:are|then|will|should|must|be|have|asked|invited|able|to))* /i;
const NARRATIVE = /^(?:The|He|She|It)(?: \w+){1,7}? (?:was|were|had|\w{3,12}ed)\b/;
const STANDING_ADVICE = /^(?:always|never|avoid|be|make use of|keep (?:\w+ ){1,4}(?:clean|tidy|dry))\b/i;
const HEAD_WORDS = 3;

const scaled = (chance: number, odds: number) => (chance * odds) / (chance * odds + 1 - chance);

/** That the words tell of something done in class, and by the right people, rather than state a fact. */
function chanceItHappens({ byAdult, cue }: Kind, { chances }: Reading, { role, isJotted, quote }: Sentence): number {
  const isStep = (isJotted && !NARRATIVE.test(quote)) || role === 'pupil' || (role === 'teacher' && byAdult);
  return scaled(chances.get(byAdult || cue ? HAPPENS : BY_PUPILS)!, isStep ? ODDS.readAsAStep : ODDS.readAsContent);
}

/** Prose names many things in passing. What is being done comes at the head of a clause or of an order. */
function opensAnAction(wording: RegExp, { words }: Reading, { directives }: Sentence): boolean {
  return [words.replace(WHO_AND_WHEN, ''), ...directives.map((each) => each.words)].some((action) => {
    const at = wording.exec(action)?.index;
    return at !== undefined && wordCount(action.slice(0, at)) <= HEAD_WORDS;
  });
}

export const isPlainTask = ({ sentence: { role, quote }, whole }: Evidence): boolean =>
  role === 'pupil' &&
  whole.chances.get(BY_PUPILS)! >= PLAIN_TASK.chance &&
  wordCount(quote) >= PLAIN_TASK.words &&
  !quote.includes('?') &&
  !STANDING_ADVICE.test(quote) &&
  !FOR_SAFETY.test(quote) &&
  !HARMS.some(({ hints }) => hints?.test(quote));

function chanceByCue(kind: Kind, { sentence, whole }: Evidence): number {
  if (!kind.cue!.test(whole.words)) return 0;
  if (CIRCUMSTANCES.includes(kind)) return Number(sentence.isJotted);
  return BY_CUE * (sentence.isJotted || sentence.role === 'pupil' ? 1 : chanceItHappens(kind, whole, sentence));
}

/** That `reading`, which is the whole sentence or a clause of it, shows this kind of moment. */
export function chanceOfKind(kind: Kind, reading: Reading, evidence: Evidence): number {
  const { sentence, whole, isInSetting } = evidence;
  if (kind.cue) return reading === whole ? chanceByCue(kind, evidence) : 0;
  const isCircumstance = CIRCUMSTANCES.includes(kind);
  const [isNamed, isHinted] = [reading.named.includes(kind), kind.hints?.test(reading.words)];
  if (!isNamed && !isHinted && (isCircumstance || !sentence.isJotted)) return 0;
  if (!kind.inQuestions && BARE_QUESTION.test(reading.words)) return 0;
  if (kind.unless?.test(reading.words)) return 0;

  const isStep = (isNamed || isHinted) && !isCircumstance && (sentence.isJotted || sentence.role === 'pupil');
  const chanceIn = ({ chances, anyKind }: Reading) =>
    chances.get(kind.id)! / (isStep ? Math.min(1, anyKind + NO_KIND) : 1);
  const own = chanceIn(reading);
  const fromSetting = !kind.setting ? 1 : isInSetting(kind) ? ODDS.inSetting : ODDS.outOfSetting;
  const isMention =
    !isCircumstance && !sentence.isJotted && !opensAnAction((isNamed ? kind.names : kind.hints)!, reading, sentence);
  const odds = fromSetting * (isMention ? ODDS.mention[isNamed ? 'named' : 'hinted'] : 1);
  const happens = chanceItHappens(kind, reading, sentence) * (isMention ? SHARE.mention : 1);
  if (isNamed) {
    const agreement = SHARE.nameAlone + (1 - SHARE.nameAlone) * Math.cbrt(own);
    const chance = agreement * scaled(Math.max(own, LEAST_WHEN_NAMED), ODDS.named * odds);
    // "Room TBC" is no activity, and still matters.
    return chance * (isCircumstance && sentence.isJotted ? Math.cbrt(happens) : happens);
  }
  const backed = Math.min(own, UNBACKED * own + ((1 - UNBACKED) * chanceIn(whole)) / BACKING);
  const fromWords = !isHinted
    ? ODDS.unworded
    : ODDS.hinted[isCircumstance ? 'circumstance' : sentence.isJotted ? 'jotted' : 'prose'];
  const isRivalled = !isCircumstance && reading.named.some((other) => !CIRCUMSTANCES.includes(other));
  return scaled(backed, fromWords * odds) * happens * SHARE[isRivalled ? 'rivalled' : 'unnamed'];
}
