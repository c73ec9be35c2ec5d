// A plan is not always typed in the order that pupils follow it.
import type { Moment } from '../../lesson/lesson';
import type { Step } from './steps';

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

const SETS_THE_PAGE =
  /^(?:Do|Answer|Complete|Practi[sc]e) (?=(?:the )?(?:\w*book )?(?:pages? \d|exercise \d|questions \d))/i;
const WORKS_A_SUM =
  /^(?:Undo|Do keep|Collect like|Add|Subtract|Multiply|Divide|Substitute|Plug|Simplify|Expand|Rearrange|Isolate|Round|Convert|Flip|Line up|Carry|Regroup|Square|Solve|Find|Check|Change|Partition)\b/;

/** A method is often typed before the page that it is for. */
export function withThePageFirst(cards: readonly Step[]): readonly Step[] {
  const page = cards.find(({ text, moment }) => SETS_THE_PAGE.test(text) && !/\bthen\b/i.test(moment.text));
  const method = cards.filter(({ sentence }) => page && sentence === page.sentence - 1);
  if (!page || method.filter(({ text }) => WORKS_A_SUM.test(text)).length < 2) return cards;
  const opening = { ...page, text: page.text.replace(SETS_THE_PAGE, 'Find ') };
  return cards.flatMap((card) => (card === page ? [] : card === method[0] ? [opening, card] : card));
}

const MAKES_IT_ALL =
  /^(?:Make|Create|Design|Build|Solder|Sew|Bake|Cook|Weave|Program) (?!.*\b(?:prediction|estimate|list|table|hole|circle|group|plan|ball|line|note)s?\b)/;
const MAKES_A_PART =
  /^(?:Add|Bend|Build|Make|Colou?r|Cut|Draft|Draw|Fold|Glue|Heat|Mix|Paint|Pour|Push|Roll|Sketch|Spread|Stick|Stitch|Tape|Thread|Tie|Type|Write|Copy)\b/;

/** A short plan often opens by naming the whole task. As card 1, that would have a child do it all before the steps. */
export function withoutTheWholeTask(steps: readonly Step[]): readonly Step[] {
  const later = steps.filter(({ sentence }) => sentence > 0);
  const opening = steps.filter(({ sentence }) => sentence === 0);
  const isWhole = ({ text, moment }: Step) =>
    !/\b(?:pupils|students|children|kids|they)\b/i.test(moment.text) &&
    (MAKES_IT_ALL.test(text) ||
      (/^(?:Write|Draw|Do) /.test(text) && !/\b(?:write|draw|do)\b/i.test(moment.text) && !moment.heading));
  const isSpelledOut = later.filter(({ text, isOneAction }) => isOneAction && MAKES_A_PART.test(text)).length >= 2;
  return isSpelledOut && opening.some(isWhole) && opening.filter(({ isOneAction }) => isOneAction).length <= 1
    ? later
    : steps;
}
