// Puts the teacher's facts and the library's lines together, so that nothing is said twice or contradicted.
import type { PicturedLine, Situation } from '../../practice/situations/situation';
import { sentencesOf } from '../../text/sentences';
import { contentStems } from '../../text/words';

const ENOUGH_FACTS = 3;
const MOST_ADDED = 2;
const HEDGED = /\b(?:may|might|often|sometimes|usually)\b/i;
const POINTS_BACK =
  /^(?:They|Then|It|This|Those|Some (?:may|people may|are|look|reply)|Others|All of)\b|^[^.]*\b(?:it(?! is)|them)\b/;
const ASKS_FOR_FACTS = /\bask (?:which|about|when|where|who|how long|what (?:will|is changing))\b/;
const ONLY_INTRODUCES =
  /^(?:Sometimes (?:an?|the|there|I see|parents|things)|On some|Classes and|The adults who work|Most days, my|I am|I have|A baby is|Soon I)\b/;
const ONLY_WHEN_OR_WHERE =
  /^(?:I am getting ready|This is about|It (?:is (?:on|at|in|from)|takes|lasts|starts|costs|will be my))\b/;
const A_SAFETY_RULE = /\b(?:safety rules|seat belt|hurt eyes|wait until the teacher)\b/;
const EVERYDAY = new Set(
  contentStems(
    'may might usually often sometimes people adult ask thing help school class go new day time different other way like need take get use first good know say show something feel',
  ),
);
/** Ways of saying one thing that share no words. */
const SAME_THING = [
  /\b(?:travel|coach|minibus|bus|train|tube)\b/i,
  /\b(?:register|roll|checks? who is|attendance|head ?count)\b/i,
  /\b(?:meeting place|assembly point|muster|(?:line up|meet) (?:on|in|at|by)|(?:walk|go) out [^.]{0,30}to the)\b/i,
  /\b(?:lights? (?:may )?(?:go|are|off|change)|off the lights|be dark|goes dark)/i,
  /\block(?:s|ed)\b/i,
  /\bclap/i,
  /\bflash\b/i,
  /\bmaps?\b/i,
  /\becho/i,
  /\b(?:coffin|casket)\b/i,
  /\b(?:hongi|handshake)\b/i,
  /\b(?:different bed|bunks?|cabins?|dorm\w*|to a room)\b/i,
  /\b(?:usually quick|short time|takes (?:about )?\w+ (?:minute|second))/i,
  /\b(?:one home|two (?:homes|houses))\b/i,
  /\b(?:things to eat|canoe\w*|archery|activities)\b/i,
  /\b(?:end of (?:a|the) (?:row|pew)|near the (?:side|door|way out|exit)|by the door|aisle|at the (?:edge|side))\b/i,
  /\b(?:calendar|timetable|schedule)\b/i,
  /\bcount(?:down| first| before)/i,
  /\bclean (?:top|t.shirt|shirt)\b/i,
  /\b(?:(?:hold|squeez\w+) (?:something|my hands)|fidget|putty|tangle|stress ball|squishy)\b/i,
  /\b(?:feels like home|reminds me of home|from home|something familiar|special thing|pillow|teddy|stuffed|plush\w*)\b/i,
  /\b(?:write or draw my idea|whiteboard)\b/i,
  /\b(?:photos?|pictures of)\b/i,
  /\bhost\b/i,
  /\bgoggles\b/i,
  /\b(?:cover my ears|ear defenders|ear ?muffs)\b/i,
  /\b(?:mak(?:e|ing) (?:a )?cards?|a card or)\b/i,
];

const keyWords = (text: string) => new Set(contentStems(text).filter((word) => !EVERYDAY.has(word)));

/** Whether something already said is about the same thing as a library line. */
export function covers(said: readonly string[], line: string, topic = ''): boolean {
  const all = said.join(' ');
  const [given, subject] = [keyWords(all), keyWords(topic)];
  const words = [...keyWords(line)].filter((word) => !subject.has(word));
  const shared = words.filter((word) => given.has(word)).length;
  return (
    shared >= 2 ||
    (shared === 1 && words.length <= 2) ||
    SAME_THING.some((thing) => thing.test(line) && thing.test(all))
  );
}

/** Beside a full plan from the teacher, only what may happen is added, since anything surer could clash. */
export function usualLines({ happens, inOrder, title }: Situation, own: readonly string[]): PicturedLine[] {
  const lines = happens.map(([text, , picture]) => [text, picture] as const);
  if (inOrder) {
    const { length } = own.filter((fact) => !ONLY_WHEN_OR_WHERE.test(fact));
    const kept: PicturedLine[] = [];
    for (const [index, line] of lines.entries()) {
      const [text] = line;
      const isNew = length === 0 || !covers(own, text, title);
      const hasRoom = length < ENOUGH_FACTS || (HEDGED.test(text) && kept.length < MOST_ADDED);
      const follows = !POINTS_BACK.test(text) || index === 0 || kept.at(-1) === lines[index - 1];
      if (A_SAFETY_RULE.test(text) || (isNew && hasRoom && follows)) kept.push(line);
    }
    return kept;
  }
  const isNeeded = (index: number) => POINTS_BACK.test(lines[index + 1]?.[0] ?? '');
  const couldClash = (text: string) => own.length >= ENOUGH_FACTS && /\bwill\b/.test(text);
  const isSaid = (text: string) =>
    own.length > 0 && ((text === lines[0]![0] && ONLY_INTRODUCES.test(text)) || covers(own, text, title));
  return lines.filter(
    ([text], index) => !couldClash(text) && (!isSaid(text) || (isNeeded(index) && !isSaid(lines[index + 1]![0]))),
  );
}

/** Nothing that has already been offered, and no question that the teacher has answered. */
export function freshOptions(
  options: readonly PicturedLine[],
  offered: readonly string[],
  told: readonly string[] = [],
): PicturedLine[] {
  const fresh: PicturedLine[] = [];
  for (const option of options) {
    const isAnswered = told.length >= ENOUGH_FACTS && ASKS_FOR_FACTS.test(option[0]);
    if (!isAnswered && !covers([...offered, ...fresh.map(([text]) => text)], option[0])) fresh.push(option);
  }
  return fresh;
}

export const isAnOption = (fact: string): boolean =>
  /^(?:If [^,]{3,60},? |[\w .]{3,30} (?:says?|said|agreed|told me)(?: that)? )?I (?:can(?!['’])|am allowed|(?:don['’]t|do not) have to|have a (?:\w+ ){0,2}(?:card|pass))\b|^Nobody has to\b/.test(
    fact,
  );

export const isAReason = (fact: string): boolean =>
  /\b(?:because|so that|the reason|my fault)\b|^(?:It|This)(?: is|['’]s) (?:to|so) /i.test(fact);

export const namesAHelper = (fact: string): boolean =>
  /^(?!I\b|It\b|This\b).{3,50} (?:can|will) help(?: me)?\.$|^I can (?:go to|talk to|tell|ask|find) (?:M(?:rs?|s|iss)\b|any (?:adult|teacher))/.test(
    fact,
  );

const comesLast = ([text]: PicturedLine) =>
  /^(?:Afterwards|At the end)\b|\bafterwards\.$|^(?:I|We) (?:will )?(?:be|are|am|come|get) back\b/.test(text);

/** The teacher's facts and the library's lines in an order that reads as one story. */
export function inTellingOrder(facts: PicturedLine[], usual: PicturedLine[]): PicturedLine[] {
  const ending = facts.slice(1).slice(-1).filter(comesLast);
  return [...facts.slice(0, facts.length - ending.length), ...usual, ...ending];
}

const A_SIGNAL = /\b(?:alarm|siren|signal|bell|announc\w+|intercom|tone)\b/i;
const THE_WAY_THERE = /^(?:I|We|\w+ class) (?:will )?(?:walk|go|leave|exit|use|line up|meet)(?:e?s)?\b(?! back)/;
const BEFORE_A_DRILL = /\b(?:which day|the day|the date|when|drill|practice|^It is (?:on|at|next|sometime))\b/i;

/** The teacher's details go between the rule for getting safe and the rule for staying there, and neither is dropped. */
export function inDrillOrder(facts: PicturedLine[], { id, happens }: Situation): PicturedLine[] {
  const [signal, ...steps] = happens.map(([text, , picture]) => [text, picture] as const);
  const said = facts.map(([text]) => text);
  const isEarly = ([text]: PicturedLine) => A_SIGNAL.test(text) || BEFORE_A_DRILL.test(text);
  const isRule = (sentence: string) => /^(?:I|For an?)\b|\b(?:quiet|as soon as)\b/.test(sentence);
  const middle = steps.slice(0, -1).flatMap(([text, picture]) => {
    const kept = sentencesOf(text).filter((sentence) => isRule(sentence) || !covers(said, sentence));
    return kept.length > 0 ? [[kept.join(' '), picture] as const] : [];
  });
  const rules = middle.map(([text]) => text).join(' ');
  const isInARule = ([text]: PicturedLine) => contentStems(text).every((word) => contentStems(rules).includes(word));
  const later = facts.filter((fact) => !isEarly(fact) && !isInARule(fact));
  // In any other drill, going somewhere may come only after sheltering.
  const onTheWay = id === 'evacuation' ? later.filter(([text]) => THE_WAY_THERE.test(text)) : [];
  return [
    ...facts.filter(isEarly),
    ...(A_SIGNAL.test(said.join(' ')) && /\b(?:drill|practice)\b/i.test(said.join(' ')) ? [] : [signal!]),
    ...middle.slice(0, 1),
    ...onTheWay,
    ...middle.slice(1),
    ...later.filter((fact) => !onTheWay.includes(fact)),
    ...steps.slice(-1),
  ];
}
