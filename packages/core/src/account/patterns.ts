import type { Kit } from '../compose/kit';
import { PATTERNS } from '../practice/patterns';
import type { Pattern, Setting } from '../practice/patterns/pattern';
import { SETTINGS } from '../practice/patterns/settings';
import { sentencesOf } from '../text/sentences';
import { wordsOf } from '../text/words';
import { pupilClauses } from './actors';
import { likenessTo } from './likeness';
import { cueIn } from './match';

/** Added to how alike an account and a pattern sound. A cue alone can be an accident of wording. */
const WEIGHTS = { named: 0.24, around: 0.14, hinted: 0.08, reaction: -0.2, general: -0.08, explainsAll: 0.05 };
const LEAST = { named: 0.39, unnamed: 0.46, reaction: 0.05 };
const SHORT_NOTE = 16;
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

const withoutWishes = (text: string) =>
  sentencesOf(text)
    .filter((sentence) => !isWish(sentence))
    .join('\n') || text;

/** Found by its words alone, so that no score can hide it. */
export const findConcern = (text: string): Pattern | undefined =>
  PATTERNS.find(({ passOn, cue }) => passOn && sentencesOf(text).some((sentence) => cueIn(cue, sentence)));

/** A pattern that says why beats one that says only how it looked. */
const standing = ({ reaction, general, explainsAll }: Pattern) =>
  reaction ? WEIGHTS.reaction : general ? WEIGHTS.general : explainsAll ? WEIGHTS.explainsAll : 0;

/** `context` can say what sets a pattern off or raise a concern, but the account says what the pattern is. */
export async function findPatterns(kit: Kit, account: string, context = ''): Promise<Patterns> {
  const rank = await likenessTo(kit, PATTERNS);
  const told = withoutWishes(account);
  const whole = `${told}\n${context}`.trim();
  const inContext = new Map((await rank(whole)).map(({ entry, score }) => [entry, score]));
  const [theirs, sentences, around] = [pupilClauses(told), sentencesOf(told), sentencesOf(context)];
  const isIn = (pieces: string[], cue?: RegExp) => pieces.some((words) => cueIn(cue, words));

  const weighed = (await rank(told))
    .filter(({ entry }) => !entry.passOn)
    .map(({ entry, score }) => {
      // "The driver gets cross" is nobody's overload.
      const isNamed = isIn(entry.reaction ? theirs : sentences, entry.cue);
      const isAround = !entry.reaction && isIn(around, entry.cue);
      const words = isNamed ? WEIGHTS.named : isAround ? WEIGHTS.around : cueIn(entry.hint, whole) ? WEIGHTS.hinted : 0;
      const likeness = (score + inContext.get(entry)!) / 2;
      return {
        entry,
        isNamed,
        isAround,
        likeness,
        weight: likeness + words,
        order: likeness + words + standing(entry) + (isNamed || isAround ? 0 : WEIGHTS.general),
      };
    })
    .filter(({ entry, isNamed, isAround }) => isNamed || isAround || !entry.urgent)
    .sort((a, b) => b.order - a.order);

  const danger = weighed.find(({ entry }) => entry.urgent && !entry.reaction)?.entry;
  const reactions = weighed
    .filter(({ entry, isNamed, likeness }) => entry.reaction && isNamed && (entry.urgent || likeness >= LEAST.reaction))
    .map(({ entry }) => entry)
    .sort((a, b) => Number(b.urgent ?? false) - Number(a.urgent ?? false));
  const best = weighed.find(
    ({ isNamed, isAround, weight }) => weight >= (isNamed || isAround ? LEAST.named : LEAST.unnamed),
  )?.entry;
  // A short note sounds like little else, and has few words to cue by accident.
  const lastResort =
    wordsOf(told).length <= SHORT_NOTE
      ? weighed.find(({ entry, isNamed }) => isNamed && !entry.reaction)?.entry
      : undefined;
  const main = danger ?? (best?.reaction ? (reactions[0] ?? best) : (best ?? reactions[0] ?? lastResort));
  const reaction = reactions.find((pattern) => pattern !== main && !pattern.within?.includes(main!.id));
  return { main, reaction, concern: findConcern(`${account}\n${context}`) };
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
