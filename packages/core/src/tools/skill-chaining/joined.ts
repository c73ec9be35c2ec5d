// A request may name several skills in a row, such as putting on a coat and zipping it up.
import { fromGerund, isEverydayVerb } from '../../account/grammar';
import { findSkill, RISKY, shareCovered } from '../../account/skills';
import type { Kit } from '../../compose/kit';
import { firstWord } from '../../lesson/verbs';
import type { Skill } from '../../practice/skills/skill';
import { capitalise, wordsOf } from '../../text/words';
import { toTheLearner } from './named-parts';

const MOST_PARTS = 3;
const ONE_ACTION = /^(?:get|go|fetch|sit|stand|return|walk) (?!dressed|changed|ready|to the (?:toilet|bathroom))/i;
const LONGEST_ACTION = 8;

/** Each part in order, as a skill or as the teacher's own words for one action. Empty unless there are several. */
export async function joinedSkills(named: string, kit: Kit): Promise<(Skill | string)[]> {
  const parts = named.split(/ (?:and then|and|then|&|\+) /);
  if (parts.length < 2 || parts.length > MOST_PARTS || !parts[0]!.includes(' ')) return [];
  const found: (Skill | string)[] = [];
  const skills: Skill[] = [];
  for (const part of parts) {
    if (skills.some((skill) => shareCovered(skill, part) >= 0.5)) continue;
    const nearest = found.length > 0 && ONE_ACTION.test(part) ? undefined : await findSkill(kit, part);
    const skill = nearest?.cue?.test(part) ? nearest : undefined;
    const action = fromGerund(part) ?? capitalise(part);
    const { length } = wordsOf(part);
    if (skill && !skills.includes(skill)) {
      skills.push(skill);
      found.push(skill);
    } else if (
      !skill &&
      skills.length > 0 &&
      isEverydayVerb(firstWord(action)) &&
      length > 1 &&
      length <= LONGEST_ACTION &&
      !RISKY.test(part)
    )
      found.push(toTheLearner(action));
  }
  return found.length > 1 && !skills.some((skill) => shareCovered(skill, named) === 1) ? found : [];
}
