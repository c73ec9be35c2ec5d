// Reads a teacher's account of a stall into separate signs, and finds what each may point to.
import { CUE_BONUS, similarity, type Kit } from '../../compose/kit';
import type { Stall } from '../../practice/demands/demand';
import { STALLS } from '../../practice/demands/stalls';
import type { Step } from '../../task/steps';
import { contentStems, wordsOf } from '../../text/words';

export interface Sign {
  words: string;
  stall: Stall;
  score: number;
  /** It has one of the stall's telling words. */
  cued: boolean;
}

const MOST_CLAUSES = 6;
const SURE_WHEN_CUED = 0.4;
const SURE = 0.46;
const MARGIN = 0.06;
const UNCONFIRMED = 0.2;
const FEWEST_WORDS = 3;
const VERY_SURE = 0.62;
const SURE_OF_A_CAUSE = 0.55;
const AS_AN_OUTCOME = 0.55;
const AWAY_FROM_ITS_STEPS = 0.08;
const IMPOSSIBLE_HERE = 0.3;
// Each extra clause draws a whole account further from any one example.
const FOR_THE_WHOLE = 0.08;
const BETWEEN_CLAUSES = /[.;,] (?:and )?| [-–] |\b(?:but|then)\b/i;
const GOES_WELL =
  /\b(?:fine|okay|ok|happily|no problem|gets? done|is perfect|great|good|brilliant|amazing|lovely|loves?|enjoys?|can do|manages)\b/i;
const GOES_BADLY = /n't\b|\b(?:not|never|only|unless|until|till|if|when|asks?|says?)\b/i;

/** The clauses that tell of trouble: "reads it fine, but the writing stalls" is about the writing. */
export const troublesIn = (account: string): string[] =>
  account
    .split(BETWEEN_CLAUSES)
    .map((clause) => clause.trim())
    .filter((clause) => contentStems(clause).length > 0 && (!GOES_WELL.test(clause) || GOES_BADLY.test(clause)))
    .filter((clause) => GOES_BADLY.test(clause) || !account.replace(/,/g, '').includes(`${clause} but `))
    .slice(0, MOST_CLAUSES);

function doubtAbout({ at, onlyThere, isOutcome }: Stall, steps: readonly Step[]): number {
  if (isOutcome || at.length === 0 || steps.some(({ kind }) => kind && at.includes(kind))) return 0;
  return onlyThere ? IMPOSSIBLE_HERE : AWAY_FROM_ITS_STEPS;
}

/** Tears or giving up can follow from anything, so a sign that names a cause counts for more. */
const worthOf = ({ stall, score }: Sign) => (stall.isOutcome ? score * AS_AN_OUTCOME : score);
const best = (signs: readonly Sign[]): Sign | undefined => [...signs].sort((a, b) => worthOf(b) - worthOf(a))[0];

/** One shared word can bring a single example close, so the nearest two are averaged. */
function likeness(said: Float32Array, examples: readonly Float32Array[]): number {
  const [nearest = 0, next = nearest - UNCONFIRMED] = examples
    .map((each) => similarity(said, each))
    .sort((a, b) => b - a);
  return (nearest + next) / 2;
}

/** With no telling word, a sign must be very like one stall, or clearly more like it than any that means something else. */
async function signIn(kit: Kit, words: string, steps: readonly Step[]): Promise<Sign[]> {
  const said = await kit.embed(words);
  const signs = await Promise.all(
    STALLS.map(async (stall) => {
      const cued = stall.cue.test(words);
      const score = likeness(said, await kit.embedFixed(stall.phrases)) + (cued ? CUE_BONUS : 0);
      return { words, cued, stall, score: score - doubtAbout(stall, steps) };
    }),
  );
  const standsOut = ({ stall, score }: Sign) =>
    wordsOf(words).length >= FEWEST_WORDS &&
    (stall.isOutcome || score >= SURE_OF_A_CAUSE) &&
    (score >= VERY_SURE ||
      signs.every((other) => other.cued || other.stall.demand === stall.demand || other.score < score - MARGIN));
  const likeliest = best(
    signs.filter((sign) => (sign.cued ? sign.score >= SURE_WHEN_CUED : sign.score >= SURE && standsOut(sign))),
  );
  return likeliest ? [likeliest] : [];
}

/** The surest sign, and a second where another clause plainly shows something else, in the order they were told. */
export async function signsIn(kit: Kit, account: string, steps: readonly Step[]): Promise<Sign[]> {
  const inClauses = (await Promise.all(troublesIn(account).map((words) => signIn(kit, words, steps)))).flat();
  const troubles = troublesIn(account);
  const praise = account.split(BETWEEN_CLAUSES).filter((each) => GOES_WELL.test(each) && !GOES_BADLY.test(each));
  const [inWhole] = (await signIn(kit, account, steps)).filter(
    ({ stall: { cue } }) => !praise.some((each) => cue.test(each)) || troubles.some((each) => cue.test(each)),
  );
  const all = [...inClauses, ...(inWhole ? [{ ...inWhole, score: inWhole.score + FOR_THE_WHOLE }] : [])];
  const causes = all.filter(({ stall, score }) => !stall.isOutcome && score >= SURE_OF_A_CAUSE);
  const surest = best(causes) ?? best(all);
  if (!surest) return [];
  // The clause that shows it says best where it happens.
  const first = inClauses.find(({ stall }) => stall === surest.stall) ?? surest;
  const isApart = ({ words, stall }: Sign) =>
    ![words, first.words].includes(account) && stall.demand !== first.stall.demand;
  const second = best(all.filter((sign) => sign.cued && !sign.stall.isOutcome && sign.score >= SURE && isApart(sign)));
  return second ? inClauses.filter((sign) => sign === first || sign === second) : [first];
}
