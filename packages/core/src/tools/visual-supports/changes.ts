// What is changing, in the teacher's words.
import { sentencesOf } from '../../text/sentences';
import { capitalise } from '../../text/words';
import { asLabel, size } from './labels';

export interface Swap {
  old: string;
  instead?: string;
  /** Such as "Thursday" or "Tomorrow". */
  when?: string;
}

const THING = String.raw`((?:[\p{L}\d'’]|(?<=\bM(?:rs?|s)|Dr)\.| )+?)`;
const END = String.raw`(?=(?<!\bM(?:rs?|s)|Dr)[.,;]| (?:and|but|so|because|as|due|instead|for (?:a|the|two|three|\d)|while)\b|$)`;
const expression = (source: string) => new RegExp(source, 'iu');
const FROM_TO = expression(String.raw`\b(?:mov|chang|swap|switch)\w* (?:\w+ ){0,3}from ${THING} to ${THING}${END}`);
const WHAT_MOVED = expression(
  String.raw`^(?!we\b)${THING} (?:has |have |is |is being |has been |will be )(?:moved|moving|changed|changing) from`,
);
const INSTEAD_OF = expression(
  String.raw`${THING},? (?:instead of|in place of|rather than|covering for|replacing|not (?=M(?:rs?|s|iss)\b)) ?${THING}${END}`,
);
const SWAPPED_FOR = expression(String.raw`\b(?:swapp\w+|replacing) ${THING} (?:for|with) ${THING}${END}`);
const NORMALLY = expression(String.raw`\b(?:normally|usually) (?:have|do|be|go to) ${THING}${END}`);
const SPECIAL = expression(
  String.raw`\b(?:do|doing|have|having|there is|there['’]s|will be) (?:an? )?${THING}(?= (?:on|this|next|when|tomorrow|today)\b)`,
);
const ELSEWHERE = expression(
  String.raw`${THING} (?:will be|is now|is moving|has moved|is being moved|will move) (?:held )?(?:on|in|at|to) (?!\w+day)${THING}${END}`,
);
const IS_SWAPPED = expression(
  String.raw`${THING} (?:is|has been|was|will be|is being) (?:swapped|changed|switched) (?:for|to|with) ${THING}${END}`,
);
const CALLED_OFF = expression(
  String.raw`${THING} (?:(?:is|are|has been|have been|was|will be|gets?|is being) (?:cancell?ed|off\b|away|absent|out\b|postponed|not on|closed|replaced|broken|painted|repaired|resurfaced|decorated)|cancell?ed|postponed|called off)|\bno ${THING} (?:today|tomorrow|this|on|next)\b`,
);
const IN_ITS_PLACE = expression(
  String.raw`\breplaced (?:by|with) ${THING}${END}|${THING} instead\b(?! of)|${THING} (?:is|will be) (?:covering|teaching|taking (?:us|the))|, (?:doing|having|going to|we have) ${THING}${END}|\bso (?:s?he(?: will|['’]ll)|we(?:['’]re| are| will|['’]ll)?|it['’]s|there(?: will be| is|['’]s)) ${THING}${END}`,
);
const NEW_DAY = expression(String.raw`^${THING} (?:has |is |has been |will be )?mov\w+ from (\w+day) to (\w+day)`);
const NEW_COLLECTOR = expression(
  String.raw`^${THING} (?:is |will be )?(?:collecting|picking (?:\w+ )?up)[^.]{0,20}? (?:not|instead of) ${THING}${END}`,
);
const WHEN = /\b(?:today|tomorrow|(?:mon|tues|wednes|thurs|fri)day|(?:this|next) week)\b/i;
const WHEN_PHRASE =
  /\b(?:on |this |next |from )?(?:today|tomorrow|(?:mon|tues|wednes|thurs|fri)day)(?:['’]s| morning| afternoon)?\b|\b(?:this|next|all) week\b/gi;
const UP_TO_THE_THING =
  /^.*\b(?:when|if|because|but|and|that|so|be|is|are|do|doing|have|having|has|get|going to|go to|it['’]s|we['’]re|we['’]ll|will) /i;
// With no comma after a condition, the last “the” starts the thing itself.
const A_CONDITION = /^(?:if|when) .* (?=the )/i;

const labelOf = (words?: string) =>
  words &&
  asLabel(
    words
      .replace(WHEN_PHRASE, '')
      .trim()
      .replace(A_CONDITION, '')
      .replace(UP_TO_THE_THING, '')
      .replace(/^(?:usual|regular) |^.* (?=(?:M(?:rs?|s|iss)|Dr)\b\.? \p{Lu})| (?:starts?|begins?) *$/giu, ''),
  );

export function swapIn(text: string): Swap | undefined {
  const day = WHEN.exec(text)?.[0];
  const when = day && capitalise(day);
  // A long sentence is not a plain statement of a change, and would be slow to search.
  const sentences = sentencesOf(text).filter((sentence) => sentence.length <= 240);
  const groups = (pattern: RegExp) => sentences.map((sentence) => pattern.exec(sentence)?.slice(1)).find(Boolean) ?? [];
  const [event, from, to] = groups(NEW_DAY).map((words, at) => (at === 0 ? labelOf(words) : capitalise(words)));
  const on = event && size(event) <= 2 ? ' on' : ':';
  if (event && size(event) <= 3) return { old: `${event}${on} ${from}`, instead: `${event}${on} ${to}` };
  const [collector, usual] = groups(NEW_COLLECTOR).map(labelOf);
  if (collector && usual && Math.max(size(collector), size(usual)) <= 2)
    return { old: `${usual} collects me`, instead: `${collector} collects me`, when };
  const subject = labelOf(groups(WHAT_MOVED)[0]);
  const withSubject = (label: string) => (subject && size(subject) + size(label) <= 4 ? `${subject}: ${label}` : label);
  for (const [old, instead] of [
    groups(FROM_TO),
    groups(IS_SWAPPED),
    groups(SWAPPED_FOR),
    groups(INSTEAD_OF).reverse(),
    [groups(NORMALLY)[0], groups(SPECIAL)[0]],
  ].map((pair) => pair.map(labelOf))) {
    if (old && instead) return { old: withSubject(old), instead: withSubject(instead), when };
  }
  const [moved, place] = groups(ELSEWHERE).map(labelOf);
  if (moved && place && size(moved) + size(place) <= 4) return { old: moved, instead: `${moved}: ${place}`, when };
  const old = labelOf(groups(CALLED_OFF).find(Boolean));
  return old ? { old, instead: labelOf(groups(IN_ITS_PLACE).find(Boolean)), when } : undefined;
}

const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const DAY = /\b(?:mon(?:day)?|tue(?:s(?:day)?)?|wed(?:s|nesday)?|thu(?:rs?(?:day)?)?|fri(?:day)?)s?\b/gi;

const ON_ONE_DAY = expression(
  String.raw`(?:^|\bhas |\bhave |\bgoes to )${THING}(?: is| are)? (?:only )?(?:on|every) ((?:mon|tues|wednes|thurs|fri)day)`,
);

/** "Choir is on Tuesdays, but she asks every day" as that one day among the others. */
export function oneDayIn(text: string): { day: string; label: string }[] {
  const [, thing, on] =
    (/\b(?:every ?day|daily|what day|which day|if it['’]?s today)\b/i.test(text) &&
      ON_ONE_DAY.exec(text.slice(0, 240))) ||
    [];
  const label = labelOf(thing);
  return label && on
    ? DAYS.map((day) => ({ day, label: day === capitalise(on.toLowerCase()) ? label : 'Not today' }))
    : [];
}

/** "Mum on Monday and Tuesday, club on Wednesday" as one label for each day. */
export function weekIn(text: string): { day: string; label: string }[] {
  const labels = new Map<string, string>();
  for (const piece of text.split(/[,;\n.]|: (?=[^,]*,)(?<!day: )/)) {
    const days = (piece.match(DAY) ?? []).map((day) =>
      DAYS.findIndex((each) => each.startsWith(capitalise(day.toLowerCase().slice(0, 3)))),
    );
    const isRange =
      days.length === 2 && /day ?(?:to|[-–]) ?\w|\b(?:mon|tue|wed)\w* ?[-–] ?(?:tue|wed|thu|fri)/i.test(piece);
    const words = piece
      .replace(DAY, ' ')
      .replace(
        /[:=/&–-]|\b(?:on|and|is|are|it['’]s|to|every|collects?|picks?(?: up)?)\b|\b(?:him|her)(?: up)?\s*$/gi,
        ' ',
      );
    const label = days.length > 0 && asLabel(words.trim());
    if (!label) continue;
    for (const day of isRange ? DAYS.slice(days[0], days[1]! + 1) : days.map((at) => DAYS[at]!)) labels.set(day, label);
  }
  return new Set(labels.values()).size < 2 || labels.size < 3
    ? []
    : DAYS.filter((day) => labels.has(day)).map((day) => ({ day, label: labels.get(day)! }));
}
