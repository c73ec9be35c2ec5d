// The skills that schools ask for most are named in more ways than their phrases and cues can list.
import { isForAnotherOfItsKind } from '../../account/kinds';
import { RISKY } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import { ALL_SKILLS, isSupervised } from '../../practice/skills';
import type { Skill } from '../../practice/skills/skill';
import weights from '../../sorters/everyday-skill.json';
import { sorterFrom, type Sorted } from '../../sorters/sorter';

const sort = sorterFrom(weights);

const SURE = 0.6;

export async function everydaySkill(kit: Kit, named: string): Promise<Skill | undefined> {
  const [{ label, chance }] = (await sort(kit, named.toLowerCase())) as [Sorted];
  const skill = chance >= SURE ? ALL_SKILLS.find(({ id }) => id === label) : undefined;
  return skill && (isSupervised(skill) || !RISKY.test(named)) && !isForAnotherOfItsKind(skill, named)
    ? skill
    : undefined;
}
