import type { Kit } from '../compose/kit';
import { SKILLS } from '../practice/skills';
import type { Skill } from '../practice/skills/skill';
import { fitting } from './match';

// High, because a near neighbour's steps are simply wrong: a tie is not a shoelace.
const BAR = { cued: 0.56, uncued: 0.8 };

export async function findSkill(kit: Kit, text: string): Promise<Skill | undefined> {
  return (await fitting(kit, SKILLS, text, BAR))[0]?.entry;
}
