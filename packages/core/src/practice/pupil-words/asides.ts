// What pupils type around a task that is not the task. Only the ends are cut, so what is left is still their exact words.
const IDENTITY = String.raw`(?:autistic|autism|adhd|add|asd|dyslexi[ac]|dyspraxi[ac]|dyscalculi[ac]|neurodivergent)`;
const SELF = String.raw`(?:i['’]?m|i am|i have|i['’]?ve got|i got) ${IDENTITY}(?: and (?:have )?${IDENTITY})?\b`;
const SELF_FIRST = new RegExp(String.raw`^${SELF}[.,!]? (?:(?:and|so|but) )?`, 'i');
const SELF_LAST = new RegExp(String.raw`[.,]? (?:(?:and|but|because|cos) )?${SELF}[.!]?$`, 'i');

/** Advice must not change because a pupil says they are autistic, and a title must not announce it. */
export const withoutSelfDescription = (text: string): string => text.replace(SELF_FIRST, '').replace(SELF_LAST, '');

const FOR_ME =
  /\b(?:do|write|finish|solve|answer|make)\b.{1,80} for me\b|\b(?:tell|give) (?:me )?(?:the )?answers?\b|\b(?:(?<!\b(?:i|to|we) )just|(?:can|could|will) you(?: just)?) (?:write|solve|do (?:it|my|the))\b|\btell me (?:if|whether) it['’]?s \w+ or\b/i;

export const asksToHaveItDone = (text: string): boolean => FOR_ME.test(text);

const OPENING = /^(?:(?:can|could) (?:you|u) |please |pls |(?:i|we) (?:have|need|got|want) to |i['’]?ve got to )+/i;
const CLOSING = / (?:for me\b|pls\b|plz\b|please\b|(?:and |but )?it['’]?s so+\b).*/i;

/** The task itself: "write a poem" from "I have to write a poem its so hard". */
export const taskWords = (text: string): string =>
  withoutSelfDescription(text).replace(OPENING, '').replace(CLOSING, '');
