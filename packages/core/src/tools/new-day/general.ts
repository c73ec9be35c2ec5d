// For a pattern that the library lacks: a way to find out, which claims nothing about the cause.
import { whatYouDo } from '../../account/second-person';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern } from '../../practice/patterns/pattern';

/** `habit` is what the pupil does, as typed. */
export function generalPattern(habit: string | undefined): Pattern {
  const doing = habit && whatYouDo(habit);
  const opener = doing ? ` Open with: “I’ve noticed that ${doing}. What would make that time easier?”` : '';
  return { ...GENERAL_PATTERN, staff: GENERAL_PATTERN.staff + opener };
}
