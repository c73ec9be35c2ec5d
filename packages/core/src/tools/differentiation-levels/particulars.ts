// The task's own words, for the slots in a rubric's cells.
import type { Goal } from '../../task/goal';
import { workNamedIn } from '../../task/naming';
import { topicOf } from '../../task/topic';
import { fill } from '../../text/template';

export type Particulars = Partial<Record<'topic' | 'goal' | 'work' | 'role' | 'artist', string>>;

const OTHERWISE: Particulars = { topic: 'the topic', goal: 'the task', work: 'piece', artist: 'the artist' };
const LONGEST_REPEATED = 6;
const LONGEST_QUOTED = 8;
const NAME = String.raw`\p{Lu}[\p{L}-]+(?: (?:van |da )?\p{Lu}[\p{L}’'-]+)?`;
const ROLE = new RegExp(`\\b(?:as|(?:view|perspective) of) (${NAME})`, 'u');
const ARTIST = new RegExp(`\\b(?:style of|inspired by) (${NAME})`, 'u');
const ITS_SUBJECT =
  /\b(?:causes?|consequences|effects|impact|parts|stages|features) of ([^,.;]{3,50}?)(?= (?:using|and|with|in (?!the \w+$))\b|[,.;]|$)|^compare (how [^,.;]{3,70})|\bhow \w+ (?:\w+ )?presents? ([^,.;]{3,40}?)(?= in\b|[,.;?]|$)/i;
const OF_SOMETHING = /^\w+ an? (?:[\w-]+ ){1,3}of (the [^,.;(]{3,50}|\p{Lu}[^,.;(]{2,40})/u;
const HOW_IT_IS_DONE =
  / (?:using|with (?=an? |\d|at least)|(?:in|as) an? (?:flow ?chart|comic|poster|paragraph|diagram|table|video|letter|report)|and (?:compare|explain|say|give|suggest|link)|for (?:year|grade)|in (?:groups|pairs|French|Spanish|German))\b.*/i;

export function particularsOf({ words: all, topic, isSkill }: Goal, isAboutKnowing: boolean): Particulars {
  // What the work is to draw on is not what it is about.
  const words = all.split(/(?<=[.?] )(?:Use|Include|Refer|Mention) /)[0]!.trim();
  // Words in quotation marks are the whole goal, which is a topic only when no work is named in it.
  const named = (isAboutKnowing || !topic?.startsWith('“') ? topic : undefined)?.replace(/ \(.*\)$/, '');
  const subject = ITS_SUBJECT.exec(words)?.slice(1).find(Boolean);
  const unquoted =
    named?.startsWith('comparing') || (named?.startsWith('“') && named.split(' ').length > LONGEST_QUOTED)
      ? undefined
      : named;
  const about = (
    subject ?? (isSkill ? (topicOf(words) ?? OF_SOMETHING.exec(words)?.[1]) : (unquoted ?? topicOf(words)))
  )?.replace(HOW_IT_IS_DONE, '');
  return {
    topic: about?.replace(/^an? (.+) of (?:your|their) (?:own )?choice/, 'the chosen $1').replace(/\byour\b/g, 'their'),
    goal: named,
    work: isSkill ? workNamedIn(words) : undefined,
    role: ROLE.exec(words)?.[1],
    artist: ARTIST.exec(words)?.[1],
  };
}

export function withParticulars(template: string, known: Particulars): string {
  // A long topic is said once, where a cell cannot do without it.
  const short = {
    ...known,
    topic: (known.topic?.split(' ').length ?? 0) <= LONGEST_REPEATED ? known.topic : undefined,
  };
  const isFilled = (words: string) => fill(words, short) !== words;
  const kept = template.replace(/\[([^\]]*)\]/g, (_, words: string) => (isFilled(words) ? words : ''));
  return fill(kept, { ...OTHERWISE, ...Object.fromEntries(Object.entries(known).filter(([, value]) => value)) });
}
