import type { Findable, Kit, Match } from '../compose/kit';
import { sentencesOf } from '../text/sentences';

/** The least score for an entry whose cue is in the text (bonus included), and for one that only sounds alike. */
export interface Bar {
  cued: number;
  uncued: number;
}

const SENTENCES_READ = 8;
const DENIED = /\b(?:never|(?:does|did|is|was|has)(?:n['’]?t| not)(?: ever| usually)?|no|nothing|without) $/i;

/** Where a cue is in the text, unless the text denies it, as in "he never hits". */
export function cueIn(cue: RegExp | undefined, text: string): RegExpExecArray | undefined {
  const hit = cue?.exec(text);
  return hit && !DENIED.test(text.slice(Math.max(0, hit.index - 24), hit.index)) ? hit : undefined;
}

/** The entries that really fit, best first. Sentences are scored too, since a long text blurs its embedding. */
export async function fitting<T extends Findable>(
  kit: Kit,
  entries: readonly T[],
  text: string,
  bar: Bar,
): Promise<Match<T>[]> {
  const fits: Match<T>[] = [];
  for (const piece of new Set([
    text,
    ...sentencesOf(text)
      .flatMap((sentence) => sentence.split(': '))
      .slice(0, SENTENCES_READ),
  ])) {
    const ranked = await kit.rank(entries, piece);
    fits.push(
      ...ranked.filter(({ entry, cued, score }) =>
        cued ? score >= bar.cued && cueIn(entry.cue, piece) : score >= bar.uncued,
      ),
    );
  }
  return fits
    .sort((a, b) => b.score - a.score)
    .filter((match, index) => fits.findIndex(({ entry }) => entry === match.entry) === index);
}
