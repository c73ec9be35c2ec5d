// Everyday jobs, such as making a bed, already have their steps in the library of skills.
import type { Kit } from '../../compose/kit';
import { uncapitalise, withoutFullStop } from '../../text/words';
import { SKILLS } from '../skills';
import type { Skill } from '../skills/skill';
import type { PupilTask } from './task';

const SURE = 0.85;
// Three chunks fit even the shortest time that can be chosen.
const MOST_CHUNKS = 3;

const ID_PREFIX = 'task-from-';

export const isSkill = ({ id }: PupilTask): boolean => id.startsWith(ID_PREFIX);

function asTask({ steps, ...skill }: Skill): PupilTask {
  const [first, ...rest] = steps.map(([text, , picture]) => ({ text, picture }));
  const size = Math.ceil(rest.length / MOST_CHUNKS);
  const groups = Array.from({ length: Math.ceil(rest.length / size) }, (_, at) =>
    rest.slice(at * size, (at + 1) * size),
  );
  return {
    ...skill,
    id: ID_PREFIX + skill.id,
    name: uncapitalise(skill.name),
    family: 'getting ready',
    start: first!,
    smaller: { text: 'Point to one thing you will use.', picture: 'backhand-index-pointing-right' },
    chunks: groups.map((group) => ({
      text: group.map(({ text }) => text).join(' '),
      picture: group[0]!.picture,
      minutes: group.length,
    })),
    inOneGo: 'Do it now, one small step at a time.',
    canWait: 'Other jobs, and doing it fast.',
    done: `Each step is ticked. The last one is “${withoutFullStop(rest[rest.length - 1]!.text)}”.`,
  };
}

export async function findSkillTask(kit: Kit, text: string): Promise<PupilTask | undefined> {
  const [best] = await kit.rank(SKILLS, text);
  return best?.cued && best.score >= SURE && best.entry.steps.length > 2 ? asTask(best.entry) : undefined;
}
