// Puts the teacher's facts and the library's lines together, so that nothing is said twice or contradicted.
import type { Situation } from '../../practice/situations/situation';
import { contentStems } from '../../text/words';

const ENOUGH_FACTS = 3;
const MOST_ADDED = 2;
const HEDGED = /\b(?:may|might|often|sometimes|usually)\b/i;
const POINTS_BACK = /^(?:They|Then|It|This|Those|Some (?:may|people may)|Others)\b|^[^.]*\b(?:it|them)\b/;
const ASKS_FOR_FACTS = /\bask (?:which|about|when|where|who|how long)\b/;
const EVERYDAY = new Set(
  contentStems(
    'may might usually often sometimes people adult ask thing help school class go new day time different other way like need take get use first good know',
  ),
);

const keyWords = (text: string) => new Set(contentStems(text).filter((word) => !EVERYDAY.has(word)));

/** Whether the teacher's words are already about the same thing as a library line. */
function covers(own: readonly string[], line: string, topic = ''): boolean {
  const given = keyWords(own.join(' ').replace(/\b(?:coach|bus|minibus|train|walk)\b/gi, '$& travel'));
  const subject = keyWords(topic);
  const words = [...keyWords(line)].filter((word) => !subject.has(word));
  const shared = words.filter((word) => given.has(word)).length;
  return shared >= 2 || (shared === 1 && words.length <= 3);
}

/** Beside a full plan from the teacher, only what may happen is added, since anything surer could clash. */
export function usualLines({ happens, inOrder, title }: Situation, own: readonly string[]): Situation['happens'] {
  if (inOrder) {
    const kept = happens.map(([text]) => !covers(own, text, title) && (own.length < ENOUGH_FACTS || HEDGED.test(text)));
    return happens
      .filter(([text], index) => kept[index] && (kept[index - 1] || !POINTS_BACK.test(text)))
      .slice(0, own.length > ENOUGH_FACTS ? MOST_ADDED : undefined);
  }
  const isNeeded = (index: number) => POINTS_BACK.test(happens[index + 1]?.[0] ?? '');
  const onlyIntroduces = (text: string) =>
    (own.length >= ENOUGH_FACTS && /^(?:Sometimes|On some)\b/.test(text)) ||
    (own.length > 0 && /^(?:Sometimes (?:an?|the|there|I see)|Classes and|I am|I have)\b/.test(text));
  const couldClash = (text: string) => own.length >= ENOUGH_FACTS && /\bwill\b/.test(text);
  return happens.filter(
    ([text], index) =>
      !couldClash(text) && (isNeeded(index) || !(covers(own, text, title) || (index === 0 && onlyIntroduces(text)))),
  );
}

/** Nothing that the teacher has already offered, and no question that they have already answered. */
export function usualOptions(
  can: Situation['can'],
  offered: readonly string[],
  told: readonly string[],
): Situation['can'] {
  const fresh = can.filter(([text]) => !covers(offered, text));
  const unanswered = fresh.filter(([text]) => told.length < ENOUGH_FACTS || !ASKS_FOR_FACTS.test(text));
  return unanswered.length + offered.length > 0 ? unanswered : fresh;
}

export const isAnOption = (fact: string): boolean =>
  /^I (?:can(?!['’])|am allowed|(?:don['’]t|do not) have to)\b|^Nobody has to\b/.test(fact);

interface Line {
  text: string;
}

const saysWhen = ({ text }: Line) => /^(?:This|It) (?:is|will)\b/.test(text);
const comesBeforeADrill = (fact: Line) =>
  saysWhen(fact) || /\b(?:alarm|siren|signal|bell|announc\w+|which day|drill|practice)\b/i.test(fact.text);
const comesLast = ({ text }: Line) => /^(?:Afterwards|At the end)\b|\b(?:be|are|am|come|get) back\b/.test(text);
const SETS_THE_SCENE = /^(?:Sometimes|On some|Some people|Many|Most|Every|People|In class)\b/;

/** The teacher's facts and the library's lines in an order that reads as one story. */
export function inTellingOrder<T extends Line>(
  facts: T[],
  usual: T[],
  kind: { isSafety: boolean; isEvent?: boolean },
): T[] {
  const around = (isEarly: (fact: Line) => boolean) => [
    ...facts.filter(isEarly),
    ...usual,
    ...facts.filter((fact) => !isEarly(fact)),
  ];
  if (kind.isSafety && kind.isEvent) {
    const [signal, ...steps] = usual;
    const later = facts.filter((fact) => !comesBeforeADrill(fact));
    return [signal!, ...facts.filter(comesBeforeADrill), ...steps.slice(0, -1), ...later, ...steps.slice(-1)];
  }
  if (kind.isSafety) return around(saysWhen);
  const opensWell = !kind.isEvent && SETS_THE_SCENE.test(usual[0]?.text ?? '') && !facts.some(saysWhen);
  return around((fact) => !opensWell && !comesLast(fact));
}

export const isAReason = (fact: string): boolean =>
  /\b(?:because|so that|the reason)\b|^(?:It|This) is (?:to|so) /i.test(fact);
