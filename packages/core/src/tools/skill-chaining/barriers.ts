// A difficulty that the teacher mentions in passing often decides whether the plan works.
import { quoted } from '../../account/clauses';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { FOR_A_BARRIER } from '../../practice/skills/barriers';
import { sortStall } from '../../task/stall-sorter';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { isTeachable } from './steps';

const SURE = 0.45;
const MOST_CLAUSES = 10;
const MOST_LINES = 2;
// The sorter takes every text for a difficulty, and "does the buttons" is none.
const A_DIFFICULTY =
  /\b(?:not?|never|cannot|cant|wont|hates?|dislikes?|scared|afraid|frightened|terrified|nervous|anxious|struggl\w+|mix\w+|muddl\w+|confus\w+|wrong|stuck|too|waits|problem|gags|covers|plays|non-?\w+)\b|n['’]t\b/i;

export async function forBarriers(kit: Kit, skill: string, canDo: string): Promise<Draft[]> {
  const clauses = sentencesOf(`${skill}\n${canDo}`)
    .flatMap((sentence) => withoutFullStop(sentence).split(/,? but |[,;] | [-–] /))
    .filter((clause) => A_DIFFICULTY.test(clause) && isTeachable(clause))
    .slice(0, MOST_CLAUSES);
  const heard = await Promise.all(clauses.map(async (clause) => ({ clause, ...(await sortStall(kit, clause))[0]! })));
  return heard
    .filter(({ label, chance }) => chance >= SURE && label in FOR_A_BARRIER)
    .filter(({ label }, at, all) => all.findIndex((other) => other.label === label) === at)
    .slice(0, MOST_LINES)
    .map(({ clause, label }) => ({
      label: 'For this learner',
      text: `You wrote ${quoted(clause)}. ${FOR_A_BARRIER[label]}`,
    }));
}
