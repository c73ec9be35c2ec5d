// A teacher who remembers a step late says where it belongs.
import type { Moment } from '../../lesson/lesson';

const BEFORE_ALL =
  /\bbefore (?:(?:you|they|we|pupils|students) (?:start|begin|do anything)|starting|anything else|(?:any|all) of (?:this|that))(?=[,.!]|$| (?:they|pupils|students)\b)|^(?:hand out|give out|put on|wash hands)\b.{0,30} first\W*$/i;
const BEFORE_THE_LAST =
  /^(?:but first|(?:but )?before (?:that|this|doing (?:so|that|this)))\b(?! (?:lesson|activity))/i;

/** A lesson's sentences in the order that pupils act on them. None leaves its own stage of the lesson. */
export function inOrderOfDoing(moments: readonly Moment[]): Moment[] {
  const ordered: Moment[] = [];
  for (const moment of moments) {
    let stage = ordered.length;
    while (stage > 0 && ordered[stage - 1]!.heading === moment.heading) stage--;
    const place = BEFORE_ALL.test(moment.text) ? stage : ordered.length - Number(BEFORE_THE_LAST.test(moment.text));
    ordered.splice(Math.max(stage, place), 0, moment);
  }
  return ordered;
}
