// Reads a teacher's account of a stall into separate signs, and finds what each may point to.
import { CUE_BONUS, similarity, type Kit } from '../../compose/kit';
import type { Stall } from '../../practice/demands/demand';
import { STALLS } from '../../practice/demands/stalls';
import { sentencesOf } from '../../text/sentences';
import { contentStems, withoutFullStop } from '../../text/words';
import type { Row } from './rows';

export interface Sign {
  stall: Stall;
  score: number;
}

const MOST_CLAUSES = 6;
const SURE_WHEN_CUED = 0.42;
const SURE_WITHOUT_CUE = 0.58;
const UNCONFIRMED = 0.2;
const AWAY_FROM_ITS_STEPS = 0.1;
const BETWEEN_CLAUSES =
  /[;,] (?:and |also |(?<= \S{1,20}, )or (?=\S+ \S+ \S+ \S))?(?!\d|or |so |which |even |because )(?=[^"”]*(?:["“][^"”]*["”][^"”]*)*$)/i;
// "The zip. He pulls until it jams" is one sign.
const A_HEADING = /^((?:at )?(?:the|step) \w+(?: \w+ing)?)\. /i;
const GOES_WELL =
  /\b(?:fine|okay|ok|happily|no problem|gets? (?:done|copied|written)|is perfect|perfectly|excellent|great|good|brilliant|amazing|lovely|loves?|enjoys?|can (?:do|tell|say|explain|read)|knows|manages|has \d+%)(?!\w)/i;
const GOES_BADLY = /n't\b|["“]|\b(?:not|no|never|nothing|only|unless|until|till|if|when|asks?|says?|but|then)\b/i;

/** The clauses that tell of trouble: "reads it fine, but the writing stalls" is about the writing. */
export const troublesIn = (account: string): string[] =>
  sentencesOf(account.replace(/\bno\. (?=\d)/gi, 'no.').replace(A_HEADING, '$1: '))
    .flatMap((sentence) => (/^(?:if|when)\b/i.test(sentence) ? sentence : sentence.split(BETWEEN_CLAUSES)))
    .map((clause) => withoutFullStop(clause.trim()).replace(/^(?:also|and|but) /i, ''))
    .filter((clause) => contentStems(clause).length > 0 && (!GOES_WELL.test(clause) || GOES_BADLY.test(clause)))
    .slice(0, MOST_CLAUSES);

/** The clauses that tell of what already works. */
export const successesIn = (account: string): string[] =>
  account.split(/[.,;] | but /).filter((clause) => GOES_WELL.test(clause) && !GOES_BADLY.test(clause));

/** One shared word can bring a single example close, so the nearest two are averaged. */
function likeness(said: Float32Array, examples: readonly Float32Array[]): number {
  const [nearest = 0, next = nearest - UNCONFIRMED] = examples
    .map((each) => similarity(said, each))
    .sort((a, b) => b - a);
  return (nearest + next) / 2;
}

/** Tears or giving up can follow from anything, so a sign that names a cause comes before one of those. */
export async function signIn(kit: Kit, words: string, steps: readonly Row[]): Promise<Sign | undefined> {
  const said = await kit.embed(words);
  const signs = await Promise.all(
    STALLS.map(async (stall): Promise<Sign[]> => {
      const { at, cue, isOutcome, onlyThere, phrases } = stall;
      const isAtHome = isOutcome || at.length === 0 || steps.some(({ kind }) => kind && at.includes(kind));
      const cued = cue.test(words);
      const score =
        likeness(said, await kit.embedFixed(phrases)) +
        (cued ? CUE_BONUS : 0) -
        (isAtHome || cued ? 0 : AWAY_FROM_ITS_STEPS);
      const least = cued ? SURE_WHEN_CUED : SURE_WITHOUT_CUE;
      return score >= least && (isAtHome || !onlyThere) ? [{ stall, score }] : [];
    }),
  );
  return signs.flat().sort((a, b) => Number(!!a.stall.isOutcome) - Number(!!b.stall.isOutcome) || b.score - a.score)[0];
}
