// What to say about each thing that staff have tried. Masking and sanctions end: they are never improved.
import { quoted } from '../../account/clauses';
import { inLibraryTerms } from '../../account/school-terms';
import type { Kit } from '../../compose/kit';
import type { Pattern } from '../../practice/patterns/pattern';
import { COERCION_NEXT, MASKING, OUTCOMES, TO_BUILD_ON, TO_LET_GO } from '../../practice/patterns/tried';
import { chanceOf, sorterFrom } from '../../sorters/sorter';
import weights from '../../sorters/staff-attempt.json';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { listOf, withoutFullStop } from '../../text/words';

const A_PROMPT = /\b(?:remind|prompt|tell|ask|redirect|visual|cue|signal)/i;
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
const MOST = { read: 12, quoted: 3, lines: 4 };
const LEAST_CHANCE = 0.1;
const ATTEMPTS = [...TO_LET_GO, ...TO_BUILD_ON];
const ORDER = { named: 0, helped: 1, letGo: 2, other: 3 };

const sortAttempt = sorterFrom(weights);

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

async function adviceOn(kit: Kit, piece: string, pattern: Pattern) {
  const sorted = await sortAttempt(kit, piece);
  const [known] = ATTEMPTS.filter(({ id, needs }) => needs.test(piece) && chanceOf(sorted, id) >= LEAST_CHANCE).sort(
    (a, b) => chanceOf(sorted, b.id) - chanceOf(sorted, a.id),
  );
  const toLetGo = known && TO_LET_GO.includes(known) ? known.next : undefined;
  if (toLetGo || isLeftOut(inLibraryTerms(piece))) return { next: toLetGo ?? COERCION_NEXT, order: ORDER.letGo };
  const outcome = OUTCOMES.find(({ cue }) => cue.test(piece));
  if (outcome) return { next: outcome.next, order: ORDER.letGo };
  if (pattern.harmless && A_PROMPT.test(piece)) return { next: MASKING.next, order: ORDER.letGo };
  // An attempt that could be a support or a penalty is never recommended.
  const isDoubtful = TO_LET_GO.some(({ id }) => chanceOf(sorted, id) >= 2 * LEAST_CHANCE);
  // With a concern, the safeguarding lead decides who talks to the family.
  if (known?.id === 'family' && pattern.passOn) return undefined;
  if (HELPED.test(piece) && !FAILED.test(piece) && !isDoubtful) return { next: KEEP, order: ORDER.helped };
  return known && { next: known.next, order: ORDER.other };
}

/** One line for each piece of advice: any force or masking, what helped, what to let go, then the rest. */
export async function reviewTried(kit: Kit, tried: string, pattern: Pattern): Promise<string[]> {
  const reviewed: { piece: string; next: string; order: number }[] = [];
  for (const [at, piece] of attemptsIn(tried).entries()) {
    const named = TO_LET_GO.find(({ cue }) => cue?.test(piece));
    const advice = named
      ? { next: named.next, order: ORDER.named }
      : at < MOST.read && (await adviceOn(kit, piece, pattern));
    if (advice) reviewed.push({ piece, ...advice });
  }
  const advice = new Set(reviewed.sort((a, b) => a.order - b.order).map(({ next }) => next));
  return [...advice].slice(0, MOST.lines).map((next) => {
    const pieces = reviewed.filter((each) => each.next === next).slice(0, MOST.quoted);
    return `${listOf(pieces.map(({ piece }) => quoted(piece)))}. ${next}`;
  });
}
