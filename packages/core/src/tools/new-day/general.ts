// For a pattern that the library lacks: a way to find out, built round the teacher's own words so that it stays true.
import { quoted } from '../../account/clauses';
import { whatYouDo } from '../../account/second-person';
import { GENERAL_PATTERN } from '../../practice/patterns/general';
import type { Pattern } from '../../practice/patterns/pattern';
import { uncapitalise } from '../../text/words';

/** `habit` is what the pupil does, and `trigger` is when, both as typed. */
export function generalPattern(habit: string | undefined, trigger: string | undefined): Pattern {
  const { causes, teach, act, staff } = GENERAL_PATTERN;
  const doing = habit && whatYouDo(habit);
  const around = trigger
    ? `It happens ${quoted(trigger)}. That moment may ask for more than the student has, or take away something that they rely on.`
    : habit &&
      `Look at what this gets or avoids: ${quoted(habit)}. The setting may offer no easier way to the same result.`;
  return {
    ...GENERAL_PATTERN,
    causes: [around ?? causes[0]!, causes[1]!],
    teach: trigger ? `${teach} Then rehearse it for the real moment: ${quoted(trigger)}.` : teach,
    act: habit ? `When you see it begin (${quoted(habit)}), ${uncapitalise(act)}` : act,
    staff: doing ? `${staff} Open with: “I’ve noticed that ${doing}. What would make that time easier?”` : staff,
  };
}
