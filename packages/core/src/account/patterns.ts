import type { Kit } from '../compose/kit';
import { PATTERNS } from '../practice/patterns';
import type { Pattern, Setting } from '../practice/patterns/pattern';
import { SETTINGS } from '../practice/patterns/settings';
import { sentencesOf } from '../text/sentences';
import { pupilClauses } from './actors';
import { likenessTo, type Likeness } from './likeness';
import { cueIn } from './match';

/** How far down the ranking a pattern may be and still count. */
const PLACES = { danger: Infinity, unsafeReaction: 40, reaction: 30, exact: 9, general: 6, hinted: 3 };
const SURE_WITHOUT_CUE = 0.46;
const SURE_WITH_HINT = 0.26;
const EXCEPTION =
  /\b(?:fine|ok|okay|happy|great|settled|never(?: happens)?|doesn['’]t happen|loves|enjoys|good|well|not) (?:\w+ ){0,2}$/i;
const SPEECH = /["“][^"”]{0,300}["”]/g;
const A_WISH = /^(?:(?:I|we) )?(?:want|need|would like)\b|\bplan (?:to|for)\b|^(?:how|what) (?:do|can|should)\b/i;

export const isWish = (sentence: string): boolean => A_WISH.test(sentence);

export interface Patterns {
  /** What the account is most about. */
  main?: Pattern;
  /** How the distress shows, when that is not the main thing. */
  reaction?: Pattern;
  /** A matter for the safeguarding lead. */
  concern?: Pattern;
}

/** Lower comes first: danger, then what says why, then what says only how it looked. */
function precedence({ urgent, reaction, explainsAll, general }: Pattern): number {
  if (reaction) return urgent ? 4 : 5;
  return urgent ? 0 : explainsAll ? 1 : general ? 3 : 2;
}

/** A cue alone can be an accident of wording, so the account has to sound like the pattern as well. */
function lowestPlace({ urgent, reaction, general }: Pattern): number {
  if (urgent) return reaction ? PLACES.unsafeReaction : PLACES.danger;
  return reaction ? PLACES.reaction : general ? PLACES.general : PLACES.exact;
}

function patternsIn(account: string, ranked: Likeness<Pattern>[]) {
  const theirs = pupilClauses(account);
  const sentences = sentencesOf(account);
  // "The driver gets cross" is nobody's overload.
  const isNamed = ({ reaction, cue }: Pattern) => (reaction ? theirs : sentences).some((words) => cueIn(cue, words));
  const [nearest] = ranked;
  return {
    named: ranked.flatMap(({ entry }, place) => (place < lowestPlace(entry) && isNamed(entry) ? entry : [])),
    alike: nearest && nearest.score >= SURE_WITHOUT_CUE && !nearest.entry.urgent ? nearest.entry : undefined,
  };
}

const withoutWishes = (text: string) =>
  sentencesOf(text)
    .filter((sentence) => !isWish(sentence))
    .join('\n') || text;

/** Found by its words alone, so that no score can hide it. */
export const findConcern = (text: string): Pattern | undefined =>
  PATTERNS.find(({ passOn, cue }) => passOn && sentencesOf(text).some((sentence) => cueIn(cue, sentence)));

/** `context` can say what sets a pattern off or raise a concern, but the account says what the pattern is. */
export async function findPatterns(kit: Kit, account: string, context = ''): Promise<Patterns> {
  const rank = await likenessTo(kit, PATTERNS);
  const told = withoutWishes(account);
  const ranked = await rank(context.trim() ? `${told}\n${context}` : told);
  const { named, alike } = patternsIn(told, context.trim() ? await rank(told) : ranked);
  const around = patternsIn(context, ranked).named;
  const concern = findConcern(`${account}\n${context}`);
  const ordered = (patterns: Pattern[]) =>
    patterns.filter(({ passOn }) => !passOn).sort((a, b) => precedence(a) - precedence(b));
  const isExplained = named.some(({ reaction, passOn, general }) => !reaction && !passOn && !general);
  const causes = around.filter(
    ({ reaction, general, explainsAll, urgent }) => !reaction && (explainsAll || urgent || (!isExplained && !general)),
  );
  const hinted = ranked
    .slice(0, isExplained ? 0 : PLACES.hinted)
    .find(({ entry, score }) => score >= SURE_WITH_HINT && cueIn(entry.hint, `${told}\n${context}`))?.entry;
  const [main = ordered(around)[0]] = ordered(
    [...named, ...causes, alike, hinted].filter((each) => each !== undefined),
  );
  const reaction = ordered(named).find(
    (pattern) => pattern.reaction && pattern !== main && !pattern.within?.includes(main!.id),
  );
  return { main, reaction, concern };
}

/** The times and places named, in the order written, leaving out those where things go well or that add nothing. */
export function findSettings(account: string, pattern?: Pattern): Setting[] {
  const found = sentencesOf(account.replace(SPEECH, '')).flatMap((sentence) =>
    SETTINGS.flatMap((setting) => {
      const at = cueIn(setting.cue, sentence)?.index;
      return at === undefined || EXCEPTION.test(sentence.slice(Math.max(0, at - 40), at)) ? [] : [{ setting, at }];
    }).sort((a, b) => a.at - b.at),
  );
  return [...new Set(found.map(({ setting }) => setting))]
    .filter(({ within }) => !pattern || !within?.includes(pattern.id))
    .sort((a, b) => Number(a.broad ?? false) - Number(b.broad ?? false));
}
