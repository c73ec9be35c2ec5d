// Sorts an account into what a camera would have recorded and what the writer read into it.
import { clausesOf, isAboutWriter } from '../../account/clauses';
import { ASSUMPTIONS } from '../../practice/reflection/assumptions';
import { wordsOf } from '../../text/words';

export interface SortedAccount {
  seen: string[];
  assumed: { words: string; otherwise: string }[];
  felt: string[];
}

const FEELING =
  /^(?:now )?I(?:['’]m| am| was| felt| feel| still feel| keep)\b(?! (?!feeling|thinking|replaying)\w+ing\b| (?:on|in|at|about to|told)\b)|^(?:felt|feel(?:ing)?)\b/i;
const WONDERING =
  /\?$|^(?:how|what|why|should|can) (?:\w+ ){0,2}I\b|^I (?:just |really )?(?:don['’]?t know|wish|should|regret|want|need)\b/i;
const REPORTED_SPEECH = /["“][^"”]{0,300}["”]|\b(?:said|shouted|told \w+|called \w+|yelled|asked)\b.*/gi;
// These can be lifted out of a clause and leave a plain observation behind.
const ASIDE =
  /,? ?\b(?:on purpose|deliberately|for no (?:\w+ )?reason|out of (?:nowhere|the blue)|over nothing|(?:just )?(?:for attention|to (?:wind|annoy|provoke|get (?:out|attention|his|her|their))\b.*)|as usual|yet again|rudely)\b,? ?/i;

const WAS_SAID = /^I (?:said|told|snapped|shouted|called|asked)\b/i;

function assumptionIn(clause: string) {
  // What the writer said aloud shows what they believed. What the pupil said does not.
  const own = isAboutWriter(clause)
    ? clause
    : clause.replace(REPORTED_SPEECH, (speech) => (ASIDE.test(speech) ? speech : ''));
  return ASSUMPTIONS.find(({ cue }) => cue.test(own));
}

const LEFT_HANGING =
  /^I (?:know|knew|felt|feel)\b|\b(?:trying|just|only|was|is|wanted|(?:did|doing|does) (?:it|this|that))$/i;
const isObservation = (piece: string) =>
  wordsOf(piece).length >= 3 && !assumptionIn(piece) && !LEFT_HANGING.test(piece);

/** In "I said no as he was only stalling", the reason was thought and not heard. */
function withoutReason(clause: string): string {
  const [said, reason] = clause.split(/ (?:as|since) (?=(?:he|she|they)\b)/i);
  return reason && isObservation(said!) ? said! : clause;
}

export function sortAccount(account: string): SortedAccount {
  const sorted: SortedAccount = { seen: [], assumed: [], felt: [] };
  for (const clause of clausesOf(account)) {
    const assumption = assumptionIn(clause);
    if (assumption) {
      sorted.assumed.push({ words: clause, otherwise: assumption.otherwise });
      const pieces = ASIDE.test(clause) ? clause.split(ASIDE) : clause.split(/, | and /);
      if (WAS_SAID.test(clause)) sorted.seen.push(withoutReason(clause));
      else sorted.seen.push(...pieces.map((piece) => piece.replace(/^and /, '')).filter(isObservation));
    } else if (FEELING.test(clause)) sorted.felt.push(clause);
    else if (!WONDERING.test(clause)) sorted.seen.push(clause);
  }
  return sorted;
}
