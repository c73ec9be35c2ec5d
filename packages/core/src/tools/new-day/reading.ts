// What a repeating pattern may be about, from every field together.
import { likenessTo } from '../../account/likeness';
import { isCause, namedPatterns, weighPatterns, type Weighed } from '../../account/patterns';
import { bothEnds } from '../../account/sorters';
import { withoutNames } from '../../account/unnamed';
import type { Kit } from '../../compose/kit';
import { PATTERNS } from '../../practice/patterns';
import { BROAD_PATTERNS } from '../../practice/patterns/families';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern } from '../../practice/patterns/pattern';
import { sentencesOf } from '../../text/sentences';

/** Chosen on model-labelled accounts. */
const SHARES = { account: 0.13, sentence: 0.13, around: 0.15, pupilWords: 0.35, everything: 0.3 };
const LEAST = {
  cause: 0.25,
  sure: 0.5,
  welfare: 0.45,
  lead: 0.02,
  unnamed: 0.85,
  lastResort: 0.2,
  second: 0.55,
  named: 0.25,
  reaction: 0.36,
  danger: 0.5,
  concern: 0.6,
};
const LIKENESS = { everything: 0.5, pupilWords: 0.2 };
/** A cause gains this when it would explain how the distress shows. */
const EXPLAINS_REACTION = 0.15;
const CAUSES = PATTERNS.filter(isCause);
const MOST_READ = { account: 20, around: 10 };
const MOST_REACTIONS = 2;

export interface Reading {
  main: Pattern;
  /** A second cause that is just as well supported. */
  also?: Pattern;
  /** How the distress shows, when that is not the main thing. Dangers come first. */
  reactions: Pattern[];
}

const familyOf = (a: Pattern, b: Pattern) =>
  BROAD_PATTERNS.find(({ members }) => members.includes(a.id) && members.includes(b.id));

/** The likeliest cause that the words allow, or what the likeliest two have in common if neither stands out. */
function causeAmong(causes: Weighed[], words: string): Pattern | undefined {
  const allowed = causes.filter(
    ({ pattern, support }) =>
      support >= (pattern.needs?.test(words) || pattern.cue?.test(words) ? LEAST.cause : LEAST.unnamed),
  );
  const [first, second] = allowed.length > 0 ? allowed : causes;
  const isClose =
    second && second.support >= LEAST.cause && (allowed.length === 0 || first!.support - second.support < LEAST.lead);
  return (isClose && first!.support < LEAST.sure && familyOf(first!.pattern, second.pattern)) || allowed[0]?.pattern;
}

export async function readPattern(
  kit: Kit,
  { pattern: typed, beforeAfter, pupilWords }: { pattern: string; beforeAfter: string; pupilWords: string },
): Promise<Reading> {
  const unnamed = withoutNames(typed);
  const [account, around] = [unnamed(typed), unnamed(beforeAfter)];
  const everything = [account, around, pupilWords].filter(Boolean).join(' ');
  const bySorter = await weighPatterns(
    kit,
    [[account], SHARES.account],
    [bothEnds(sentencesOf(account), MOST_READ.account), SHARES.sentence],
    [bothEnds(sentencesOf(around), MOST_READ.around), SHARES.around],
    [[pupilWords], SHARES.pupilWords],
    [[everything], SHARES.everything],
  );
  // The library's own words know turns of phrase that the sorter's examples lack.
  const like = await likenessTo(kit, CAUSES, ({ title, framing, messages }) => [`${title}. ${framing}`, ...messages]);
  const [likeAll, likeWords] = [await like(everything), await like(pupilWords)];
  const explained = PATTERNS.flatMap(({ needs, within }) => (within && needs?.test(account) ? within : []));
  const causes = bySorter
    .filter(({ pattern }) => isCause(pattern))
    .map(({ pattern, support }) => ({
      pattern,
      support:
        support +
        LIKENESS.everything * likeAll(pattern) +
        LIKENESS.pupilWords * likeWords(pattern) +
        (explained.includes(pattern.id) ? EXPLAINS_REACTION : 0),
    }))
    .sort((a, b) => b.support - a.support);
  const above = (least: number) => bySorter.filter(({ support }) => support >= least).map(({ pattern }) => pattern);
  const named = namedPatterns(typed, `${beforeAfter}\n${pupilWords}`);

  const concern = [...named, ...above(LEAST.concern)].find(({ passOn }) => passOn);
  const danger = [...named, ...above(LEAST.second)].find(
    ({ urgent, reaction, passOn }) => urgent && !reaction && !passOn,
  );
  const cause = causeAmong(causes, everything);
  const welfare = [
    ...above(LEAST.named).filter((each) => named.includes(each)),
    ...above(LEAST.welfare).filter(({ cue }) => cue),
  ];
  const sorted = [...above(LEAST.danger), ...above(LEAST.reaction).filter(({ urgent }) => !urgent)];
  const reactions = [...new Set([...named, ...sorted])].filter(({ reaction }) => reaction);
  const main =
    concern ??
    danger ??
    cause ??
    reactions[0] ??
    above(LEAST.lastResort).find(({ reaction, urgent }) => reaction && !urgent) ??
    GENERAL_PATTERN;
  return {
    main,
    also: [...welfare, ...reactions, ...above(LEAST.second)].find(
      (each) =>
        each !== main &&
        (each.standsBeside ||
          (isCause(each) && !each.general && each.needs?.test(everything) && !familyOf(each, main))),
    ),
    reactions: concern
      ? []
      : reactions.filter((each) => each !== main && !each.within?.includes(main.id)).slice(0, MOST_REACTIONS),
  };
}
