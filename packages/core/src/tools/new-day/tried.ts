// What to say about each thing that staff have tried. Masking and sanctions end: they are never improved.
import { quoted } from '../../account/clauses';
import { inLibraryTerms } from '../../account/school-terms';
import type { Pattern } from '../../practice/patterns/pattern';
import { COERCION_NEXT, MASKING, OUTCOMES, TO_BUILD_ON, TO_LET_GO } from '../../practice/patterns/tried';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { listOf, withoutFullStop } from '../../text/words';

const A_PROMPT = /\b(?:remind|prompt|tell|ask|talk|explain|redirect|visual|cue|signal|checklist|prais|encourag)/i;
const HELPED =
  /(?<!\b(?:not|never|nothing|neither|none|n['’]?t)(?: \w+){0,2} )\b(?:help(?:s|ed)\b|seems? to help|work(?:s|ed)\b|(?:is|was|bit) better|(?<=\()better)/i;
const FAILED =
  /\b(?:worse|(?:wo|did|does)nt|not(?! to)|no (?:change|difference|effect)|refus|ignor|for (?:a|one|two|\d) (?:day|week)|at first|until)|n['’]t\b/i;
const NOTHING = /^(?:nothing|none|not much|n\/a|no\b|everything)/i;
const AN_OUTCOME =
  /^(?:which|but|it|this|that|didn|doesn|no (?:change|diff|effect)|(?:made|makes) (?:it|things|no|(?:him|her) (?:worse|more|angr))|help(?:s|ed)\b|work(?:s|ed)\b|s?he\b|they|lots of it|a lot|twice|\w{3,}(?<!assemb|fami)ly$)/i;
const BETWEEN_ATTEMPTS = /(?<=[,;]) (?![^(]{0,80}\))/;
const BETWEEN_NAMED_ATTEMPTS = new RegExp(`${BETWEEN_ATTEMPTS.source}| and (?=\\w+ing (?:him|her|his|them|the)\\b)`);
const HAS_OUTCOME = /\b(?:help|work)(?:s|ed)\b/i;
const KEEP = 'This is your best lead. Make it a routine that every adult follows, ahead of the hard point.';
const DID_NOT_HELP = 'This may not reach its cause. Ask the student what it was like before trying it again.';
const MOST_QUOTED = 3;

/** Each attempt, with any words on how it went. */
const attemptsIn = (tried: string) =>
  sentencesOf(tried)
    .flatMap((sentence) =>
      withoutFullStop(sentence)
        .split(HAS_OUTCOME.test(sentence) ? BETWEEN_ATTEMPTS : BETWEEN_NAMED_ATTEMPTS)
        .reduce<string[]>(
          (pieces, piece) =>
            pieces.length > 0 && AN_OUTCOME.test(piece)
              ? [...pieces.slice(0, -1), `${pieces[pieces.length - 1]} ${piece}`]
              : [...pieces, piece],
          [],
        ),
    )
    .map((piece) => withoutFullStop(piece.replace(/^(?:and|also|then|[-*•]) /i, '')))
    .filter((piece) => piece && !NOTHING.test(piece) && !AN_OUTCOME.test(piece));

const whyLetGo = (piece: string) =>
  TO_LET_GO.find(({ cue }) => cue.test(piece))?.next ?? (isLeftOut(inLibraryTerms(piece)) ? COERCION_NEXT : undefined);

/** One line for each piece of advice: what helped, then what to let go, then the rest. */
export function reviewTried(tried: string, pattern: Pattern): string[] {
  // A bare "reminders" serves whatever stands beside it, so it is not built on where that is masking.
  const mayMask = MASKING.cue.test(tried);
  const isMasking = (piece: string) => pattern.harmless && A_PROMPT.test(piece);
  const reviewed = attemptsIn(tried).flatMap((piece) => {
    const why = whyLetGo(piece) ?? (isMasking(piece) ? MASKING.next : undefined);
    if (why) return { piece, next: why, order: 1 };
    if (mayMask && A_PROMPT.test(piece)) return [];
    if (HELPED.test(piece) && !FAILED.test(piece)) return { piece, next: KEEP, order: 0 };
    const outcome = OUTCOMES.find(({ cue }) => cue.test(piece))?.next;
    if (outcome) return { piece, next: outcome, order: 1 };
    const how = TO_BUILD_ON.find(({ cue }) => cue.test(piece))?.next;
    // An attempt that is not known could be a support or a penalty, so nothing is said of it.
    return how ? { piece, next: FAILED.test(piece) ? DID_NOT_HELP : how, order: 2 } : [];
  });
  const advice = new Set(reviewed.sort((a, b) => a.order - b.order).map(({ next }) => next));
  return [...advice].map((next) => {
    const pieces = reviewed.filter((each) => each.next === next).slice(0, MOST_QUOTED);
    return `${listOf(pieces.map(({ piece }) => quoted(piece)))}. ${next}`;
  });
}
