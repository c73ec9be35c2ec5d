import { says } from '../../practice/triggers/cues';
import { contentStems } from '../../text/words';

/** Pieces of advice that the library words in several ways. */
const GISTS = [
  '(?:pairs|teams|together) yourself|who is in each group|who (?:they|their partner) will be|Plan these groups',
  'Spread the pairs|Space the groups',
  'gloves|work with a tool|observe and record',
  'eyes shut or covered',
  'This part works because|one thing that work(?:s|ed)',
  'scrap paper|spare (?:paper|sheets|materials)|spares on show',
  'tick list|picture checklist|numbered pictures|picture of each|photo beside each step',
  'way back in|straight back in|starting again, and say',
  'any name is picked',
  'before the room goes dark|it will be dark',
  'no-touch',
  'on a neighbour|compare with a neighbour you name',
  'card to turn over|Help, please',
  'Again, please',
  'steps numbered|similar worked example',
  'as simple pictures|on show as pictures',
  'handle, watch or work|equal choice',
  'reading aloud a choice|follow along silently',
  'get up to check|to walk to and check|walk it over',
  'free choice, say exactly|complete answer',
  'before the loud part|when it will get loud',
  'prompt card|to glance at|cue card',
  'read from cards|speak from pictures',
  'notes ready printed|full set of notes',
  'made-up (?:or borrowed |person or )?(?:example|household)',
  'decode or spell (?:it|them) alone|each new term',
].map(says);

const summaryOf = (move: string) => ({
  stems: new Set(contentStems(move)),
  gists: GISTS.filter((gist) => gist.test(move)),
});

/** Tells how alike two moves are, from 0 to 1. A page compares each move many times, so it is read only once. */
export function likenessTest(): (move: string, other: string) => number {
  const read = new Map<string, ReturnType<typeof summaryOf>>();
  const summary = (move: string) => read.get(move) ?? read.set(move, summaryOf(move)).get(move)!;
  return (move, other) => {
    const [a, b] = [summary(move), summary(other)];
    if (a.gists.some((gist) => b.gists.includes(gist))) return 1;
    const shared = [...a.stems].filter((word) => b.stems.has(word)).length;
    return shared / (a.stems.size + b.stems.size - shared);
  };
}
