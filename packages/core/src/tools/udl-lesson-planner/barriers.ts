import type { Kit } from '../../compose/kit';
import { withoutLabels } from '../../practice/topics/statement';
import { BARRIERS, EARLIER_STEP } from '../../practice/udl-options/barriers';
import type { Barrier } from '../../practice/udl-options/option';
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { fill } from '../../text/template';

const SURE = 0.65;
const MOST_MENTIONS = 10;
const WHO_THEY_ARE = ['autistic', 'range'];
const BETWEEN_MENTIONS = /, ?(?:and |but )?| (?:and|but) (?=(?:one|two|three|another|several|a few|others) )/;
/** Beside a mention that has its answer, other words are a barrier of their own only if they have their own subject. */
const OWN_SUBJECT = /^(?:\d+|one|two|three|four|another|several|a|some|many|most|half|lots|others|the) \S+ \S+/i;
const NOTHING = /^(?:none|n\/?a|no|nothing|not sure|unsure|it['’]?s \w+|\W*)$/i;

export interface Expected {
  barriers: Barrier[];
  /** What the library has no answer for, in the teacher's words. */
  others: string[];
}

const inOwnWords = (barrier: Barrier, mention: string, words = mention): Barrier => ({
  ...barrier,
  text: fill(barrier.text, { mention, words }),
  option: { ...barrier.option, text: fill(barrier.option.text, { mention, words }) },
});

const canBeQuoted = (words: string) => isAffirming(words) && !namesDeclinedPractice(words);

/** The narrowest barrier for each stretch of words that holds a cue. */
function cuedIn(mention: string): Barrier[] {
  const found: Barrier[] = [];
  for (const part of mention.split(/ and (?!language)| or | so | who | with | because |(?= dislike)/)) {
    const barrier = BARRIERS.find(
      ({ cue, text }) => cue.test(part) && (!text.includes('{mention}') || canBeQuoted(mention)),
    );
    if (barrier) found.push(inOwnWords(barrier, mention, barrier.cue.exec(part)![0]));
  }
  // “Autistic, so hates noise” names who and then what gets in the way, and only the second is the barrier.
  const described = found.filter(({ id }) => !WHO_THEY_ARE.includes(id));
  return described.length > 0 && !mention.includes(' and ') ? described : found;
}

/** At a desk, the movement that coordination makes hard is handwriting. */
const atADesk = (barrier: Barrier) =>
  barrier.id === 'coordination' ? BARRIERS.find(({ id }) => id === 'writing')! : barrier;

async function barriersIn(kit: Kit, mention: string): Promise<Barrier[]> {
  const cued = cuedIn(mention);
  if (cued.length > 0 || !canBeQuoted(mention)) return cued;
  const [nearest] = await kit.rank(BARRIERS, mention);
  if (nearest!.score >= SURE) return [inOwnWords(nearest!.entry, mention)];
  return EARLIER_STEP.cue.test(mention) ? [inOwnWords(EARLIER_STEP, mention)] : [];
}

/** A barrier for each thing that the teacher mentions, in their order. */
export async function readBarriers(kit: Kit, typed: string, isPhysical: boolean): Promise<Expected> {
  const barriers = new Map<string, Barrier>();
  const others: string[] = [];
  const remarks = typed.split(/[.;!\n]/).map((each) => each.trim());
  let room = MOST_MENTIONS;
  for (const remark of remarks.filter((each) => !NOTHING.test(each))) {
    const mentions = remark
      .split(BETWEEN_MENTIONS)
      .filter((each) => !NOTHING.test(each))
      .slice(0, room);
    room -= mentions.length;
    const unanswered: string[] = [];
    for (const mention of mentions) {
      const found = await barriersIn(kit, mention);
      if (found.length === 0) unanswered.push(mention);
      for (const barrier of isPhysical ? found : found.map(atADesk)) barriers.set(barrier.id, barrier);
    }
    const isWhollyUnanswered = mentions.length > 0 && unanswered.length === mentions.length;
    const left = isWhollyUnanswered ? [remark] : unanswered.filter((each) => OWN_SUBJECT.test(each));
    others.push(...left.filter((each) => canBeQuoted(each) && withoutLabels(each)));
  }
  return { barriers: [...barriers.values()].slice(0, MOST_MENTIONS), others };
}
