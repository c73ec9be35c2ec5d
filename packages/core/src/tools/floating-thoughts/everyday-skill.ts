// Everyday jobs, such as making a bed, already have their steps in the library of skills.
import type { Kit } from '../../compose/kit';
import { SKILLS } from '../../practice/skills';
import type { Skill } from '../../practice/skills/skill';
import { withoutFullStop } from '../../text/words';
import type { Outline } from './outline';
import { FIRST_MINUTES } from './timing';

const SURE = 0.85;
const MOST_CHUNKS = 5;

export async function findSkill(kit: Kit, told: string): Promise<Skill | undefined> {
  const [best] = await kit.rank(SKILLS, told);
  return best?.cued && best.score >= SURE && best.entry.steps.length > 2 ? best.entry : undefined;
}

export function fromSkill({ steps: [first, ...rest] }: Skill, minutes: number): Outline {
  const size = Math.ceil(rest.length / Math.min(MOST_CHUNKS, minutes - FIRST_MINUTES));
  const groups = Array.from({ length: Math.ceil(rest.length / size) }, (_, at) =>
    rest.slice(at * size, (at + 1) * size),
  );
  return {
    start: { text: first![0], picture: first![2] },
    chunks: groups.map((group) => ({
      text: group.map(([text]) => text).join(' '),
      picture: group[0]![2],
      minutes: group.length,
      fixed: true,
    })),
    canWait: [{ text: 'Other jobs, and doing it fast.', picture: 'hourglass-not-done' }],
    done: `Each step is ticked. The last one is “${withoutFullStop(rest[rest.length - 1]![0])}”.`,
  };
}
