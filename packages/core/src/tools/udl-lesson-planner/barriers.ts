import type { Kit } from '../../compose/kit';
import { sortPlanning } from '../../practice/topics/kind-of';
import { worded } from '../../practice/topics/lesson';
import { requestsIn } from '../../practice/topics/requests';
import { quoted } from '../../practice/topics/wording';
import { barriersIn } from '../../practice/udl-options/find';
import type { Barrier } from '../../practice/udl-options/option';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { withoutMachineLines } from '../../task/machine-lines';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';

const MOST_SENTENCES = 10;
const MOST_BARRIERS = 8;
const LONGEST_QUOTE = 140;
const NOTHING = /^(?:none|n\/?a|no$|nothing|not sure|unsure)\b.{0,12}$/i;
/** What is left of a bracket whose opening was addressed to an AI tool. */
const END_OF_AN_ASIDE = /^[^[]*\]/;
const ABOUT_THE_TEACHER = /\bI\b|^(?:want|need|please)\b/i;
const A_JUDGEMENT =
  /\b(?:(?:slow|weak|low|bottom|bad)(?:er|est)? (?:ones|kids|lot|children|pupils|students)|thick|dumb|stupid|useless|hopeless|feral)\b/i;
const A_WISH = /\b(?:I (?:want|need)|I['’]d like|please|build in|include|make (?:them|him|her)|(?:can|should) just)\b/i;

export interface Expected {
  barriers: Barrier[];
  /** What the library has no answer for, in the teacher's words. */
  others: string[];
  requests: string[];
}

const canBeQuoted = (words: string) =>
  words.length <= LONGEST_QUOTE && isAffirming(words) && !isLeftOut(words) && !A_JUDGEMENT.test(words);

/** A barrier for each thing that the teacher mentions, in their order. `remarks` came with the goal. */
export async function readBarriers(kit: Kit, typed: string, remarks: readonly string[]): Promise<Expected> {
  const expected: Expected = { barriers: [], others: [], requests: [] };
  const listed = sentencesOf(withoutMachineLines(typed).replace(/;|!+(?= )/g, '\n'))
    .map(withoutFullStop)
    .filter((each) => /\p{L}/u.test(each) && !NOTHING.test(each) && !END_OF_AN_ASIDE.test(each));
  for (const sentence of [...listed, ...remarks].slice(0, MOST_SENTENCES)) {
    const requests = A_WISH.test(sentence) ? requestsIn(await sortPlanning(kit, sentence), sentence) : [];
    expected.requests.push(...requests);
    if (requests.length > 0) continue;
    const isListed = listed.includes(sentence);
    const { known, unknown } = await barriersIn(kit, sentence, isListed);
    if (isListed) expected.others.push(...unknown.filter((each) => canBeQuoted(each) && !ABOUT_THE_TEACHER.test(each)));
    for (const { barrier, words } of known) {
      if (expected.barriers.some(({ id }) => id === barrier.id)) continue;
      const mention = canBeQuoted(words) ? quoted(words) : undefined;
      expected.barriers.push({ ...barrier, text: worded(barrier.text, { mention }) });
    }
  }
  return { ...expected, barriers: expected.barriers.slice(0, MOST_BARRIERS) };
}
