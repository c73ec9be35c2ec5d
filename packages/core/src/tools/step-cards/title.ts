// A child's sheet is headed by what the work is, whole, even when the plan has no title.
import { labelKind } from '../../lesson/labels';
import type { Lesson } from '../../lesson/lesson';
import { isImperative } from '../../lesson/verbs';
import { namesDeclinedPractice } from '../../safety/declined';
import { TITLE_LIMIT } from '../../shapes/doc';
import { withoutMachineLines } from '../../task/machine-lines';
import { capitalise, withoutFullStop } from '../../text/words';
import type { Step } from './steps';

const OPENING = 600;
const NAMES_THE_WORK = [
  /\b(?:LI|LO|WALT|Topic|Téama|Strand unit|Essential [Qq]uestion|(?:Session|Lesson) \d+)(?:: |(?<=Topic)\t)(?:[Ww]e are learning to |I can |[Tt]o )?([^.|\t\n]{5,70})(?=[.|\t\n])/,
  /\b[Tt]itle(?: is|:)? ["“]?(\p{Lu}[^."”\n]{3,60}?)(?=[."”\n]| and (?:the )?date)/u,
  /^(?!Cover|Relief|Hi|Hello)(\p{L}{4,}(?: \p{L}{4,})?),? (?:Y|Yr |Year |Grade )\d+\. /u,
  /\b[Ww]e(?:['’]re| are) (?:doing |(?=making ))([^.,:!(\n]{5,50}?)(?= (?:on|with|today|this|for|in)\b|[.,\n]| \()/,
];
const AIM_OPENING = /^(?:the child should be enabled to|we are learning(?: about)?) /i;
const SECOND_HALF =
  /,? (?:by \w+ing|using|so that|in order to|who|which|and (?:then )?\w+ (?:the|an?|how|why|it|\w+s from)\b)|; /g;
const SUBJECT_ALONE = /^(?:[SPY]|Year |Yr |Grade )\d+ [\p{L} &]+$/u;
const SHOUTED_LINE = /^(?:.*\n){0,3}?[^\p{L}\d\n]*(\p{Lu}{3}[\p{Lu} '’&]{3,50}?)(?: \(.*\))?\n/u;
const AFTER_THE_CLASS =
  /^(?=[^.\n\t]{0,20}\d)(?:[^.\n\t]{2,40}?(?: - |: |\t)|\S+(?: \d+)? (?:PE|art|maths?|science|music) )(\p{L}+(?: \p{L}+){1,4})(?=[.,\t\n]| \()/iu;
const NOT_A_TOPIC =
  /\b(?:mrs?|ms|miss|cover|relief|sub|plans?|lessons?|notes?|class|term|week|\w+day|lunch|break|room|pupils|students|chn|they|is|are|not?|must)\b/i;
const PIECE_OF_WORK =
  /^(?:Write|Design|Make|Build|Create|Compose|Paint) (?:an?|one|your own) (?!couple|few|key|note|hole|loop|\w* ?answer|\w* ?sentence)(?:[\p{L}'’-]+ ){0,2}?[\p{L}-]+(?=$|,| (?:in|on|for|to|with|using|from|that|and|saying|telling|showing|explaining)\b)/u;

const fits = (title: string) => title.length <= TITLE_LIMIT;

/** A long aim is cut where its first half is whole, or not used at all. */
function wholeName(name: string): string {
  const aim = name.replace(AIM_OPENING, '');
  const halves = [...aim.matchAll(SECOND_HALF)].map(({ index }) => aim.slice(0, index));
  return [aim, ...halves.filter((half) => / .* /.test(half))].find(fits) ?? '';
}

/** Of "6th PE volleyball forearm pass." or "Year 8 HPE⇥Netball passing", what follows the class. */
function topicAfterClass(opening: string): string | undefined {
  const [, topic] = AFTER_THE_CLASS.exec(opening) ?? [];
  return topic && !NOT_A_TOPIC.test(topic) ? topic : undefined;
}

function shoutedLine(opening: string): string | undefined {
  const [, line] = SHOUTED_LINE.exec(opening) ?? [];
  return line?.includes(' ') && !NOT_A_TOPIC.test(line) && !labelKind(line) && !isImperative(line)
    ? line.toLowerCase().replace(/\p{L}{4,}/gu, capitalise)
    : undefined;
}

function nameFor({ name }: Lesson, source: string): string | undefined {
  const opening = source.slice(0, OPENING);
  const found = [
    SUBJECT_ALONE.test(name) ? shoutedLine(opening) : undefined,
    wholeName(name),
    ...NAMES_THE_WORK.map((pattern) => pattern.exec(opening)?.[1]?.trim()),
    shoutedLine(opening),
    topicAfterClass(opening),
  ];
  return found.find((each) => each && withoutMachineLines(each) !== '' && !namesDeclinedPractice(each));
}

/** Failing any name, the piece of work that the cards lead to. */
function pieceOfWork(cards: readonly Step[]): string | undefined {
  return cards.flatMap(({ text }) => PIECE_OF_WORK.exec(text)?.[0] ?? []).pop();
}

export function titleFor(lesson: Lesson, source: string, activity: string, cards: readonly Step[]): string {
  const name = nameFor(lesson, source);
  const both = name && activity && !name.endsWith(activity) ? `${name}: ${activity}` : '';
  const title = [both, name, activity, pieceOfWork(cards)].find((each) => each && fits(each));
  return capitalise(withoutFullStop(title ?? 'My steps'));
}
