import type { Kit } from '../../compose/kit';
import { withoutLabels } from '../../practice/topics/statement';
import { BARRIERS, EARLIER_STEP } from '../../practice/udl-options/barriers';
import type { Barrier } from '../../practice/udl-options/option';
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

const MOST_BARRIERS = 6;
const SURE = 0.55;
const MOST_MENTIONS = 10;
const WHO_THEY_ARE = ['autistic', 'range'];
const NOTHING = /^(?:none|n\/?a|no|nothing|not sure|unsure|it['’]?s \w+|\W*)$/i;

export interface Expected {
  barriers: Barrier[];
  /** What the library has no answer for, in the teacher's words. */
  others: string[];
}

const inOwnWords = (barrier: Barrier, words: string): Barrier => ({
  ...barrier,
  text: fill(barrier.text, { words }),
  option: { ...barrier.option, text: fill(barrier.option.text, { words }) },
});

/** The narrowest barrier for each stretch of words that holds a cue. */
function cuedIn(mention: string): Barrier[] {
  const found: Barrier[] = [];
  for (const part of mention.split(/ and (?!language)| or | so | who | with | because |(?= dislike)/)) {
    const barrier = BARRIERS.find(({ cue }) => cue.test(part));
    if (barrier) found.push(inOwnWords(barrier, barrier.cue.exec(part)![0]));
  }
  // “Autistic, so hates noise” names who and then what gets in the way, and only the second is the barrier.
  const described = found.filter(({ id }) => !WHO_THEY_ARE.includes(id));
  return described.length > 0 && !mention.includes(' and ') ? described : found;
}

/** At a desk, the movement that coordination makes hard is handwriting. */
const atADesk = (barrier: Barrier) =>
  barrier.id === 'coordination' ? BARRIERS.find(({ id }) => id === 'writing')! : barrier;

/** A barrier for each thing that the teacher mentions, in their order. */
export async function readBarriers(kit: Kit, typed: string, isPhysical: boolean): Promise<Expected> {
  const barriers = new Map<string, Barrier>();
  const others: string[] = [];
  const mentions = typed.split(/[.;,\n]/).map((each) => withoutFullStop(each.trim()));
  for (const mention of mentions.filter((each) => !NOTHING.test(each)).slice(0, MOST_MENTIONS)) {
    const cued = cuedIn(mention);
    const [nearest] = cued.length === 0 && barriers.size < MOST_BARRIERS ? await kit.rank(BARRIERS, mention) : [];
    const found = nearest && nearest.score >= SURE ? [inOwnWords(nearest.entry, mention)] : cued;
    for (const barrier of isPhysical ? found : found.map(atADesk)) barriers.set(barrier.id, barrier);
    if (found.length > 0 || !isAffirming(mention) || namesDeclinedPractice(mention)) continue;
    if (EARLIER_STEP.cue.test(mention) && !barriers.has(EARLIER_STEP.id))
      barriers.set(EARLIER_STEP.id, inOwnWords(EARLIER_STEP, mention));
    else if (withoutLabels(mention)) others.push(mention);
  }
  return { barriers: [...barriers.values()].slice(0, MOST_BARRIERS), others };
}
