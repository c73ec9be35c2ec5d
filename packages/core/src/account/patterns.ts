import type { Kit } from '../compose/kit';
import { PATTERNS } from '../practice/patterns';
import type { Pattern, Setting } from '../practice/patterns/pattern';
import { SETTINGS } from '../practice/patterns/settings';
import { sentencesOf } from '../text/sentences';
import { cueIn, fitting } from './match';

const BAR = { cued: 0.4, uncued: 0.64 };
const EXCEPTION =
  /\b(?:fine|ok|okay|happy|great|settled|never happens|doesn['’]t happen|loves|enjoys|good) (?:\w+ ){0,2}$/i;

/** What the pupil does, anything unsafe first and then as written. A pattern that only sounds alike counts when none is named, unless it is an unsafe one. */
export async function findPatterns(kit: Kit, account: string): Promise<Pattern[]> {
  const matches = await fitting(kit, PATTERNS, account, BAR);
  const named = matches
    .filter(({ cued }) => cued)
    .map(({ entry }) => entry)
    .sort((a, b) => account.search(a.cue!) - account.search(b.cue!));
  if (named.length === 0)
    return matches
      .map(({ entry }) => entry)
      .filter(({ urgent }) => !urgent)
      .slice(0, 1);
  const concern = PATTERNS.find((pattern) => pattern.passOn && named.includes(pattern));
  if (concern) return [concern];
  const whole = named.find(({ explainsAll }) => explainsAll);
  const rest = named.filter(({ urgent }) => !urgent);
  const unsafe = PATTERNS.filter((pattern) => pattern.urgent && named.includes(pattern));
  return whole ? [whole, ...unsafe] : [...unsafe, ...rest];
}

/** The times and places named, in the order written, leaving out those where things go well. */
export function findSettings(account: string): Setting[] {
  const found = sentencesOf(account).flatMap((sentence) =>
    SETTINGS.flatMap((setting) => {
      const at = cueIn(setting.cue, sentence)?.index;
      return at === undefined || EXCEPTION.test(sentence.slice(Math.max(0, at - 40), at)) ? [] : [{ setting, at }];
    }).sort((a, b) => a.at - b.at),
  );
  return [...new Set(found.map(({ setting }) => setting))].sort(
    (a, b) => Number(a.broad ?? false) - Number(b.broad ?? false),
  );
}
