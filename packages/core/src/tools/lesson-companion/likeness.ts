import { says } from '../../practice/triggers/cues';
import { contentStems } from '../../text/words';

/** Pieces of advice that the library words in several ways. */
const GISTS = [
  'who works with whom|(?:pairs|teams|together) yourself|who is in each group|who (?:they )?will be (?:with|in their group)',
  'Spread (?:pupils|the groups) out|gap between groups|(?:quietest|calmest) (?:corner|spot)',
  '(?:this|writing|maths|draw|work|it) standing|standing (?:place|up)|sit or stand',
  'type,? (?:or )?dictate',
  'gloves|coaxing',
  'eyes can stay open|shutting their eyes',
  'This part works because',
  'scrap paper|first tries',
  'Can I see how you|Can you show me how',
  'quiet seat|seat away from',
  'tick list|picture checklist',
  'way back in|anyone who is out',
  'desk card|bank of the words|decode or spell|each with a plain meaning',
  'choose a name|names will be picked|picked without warning',
  'before you choose anyone|before any name is picked',
  'Make speed optional|Take the race out',
  'before the light changes|it will be dark',
  'Leave any marks|classmates’ marks',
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
