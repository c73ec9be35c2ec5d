// What the teacher's own words say that pupils will do. It comes before any goal of the library's.
import nlp from 'compromise';
import { readGoal } from '../../task/goal';
import { uncapitalise, wordsOf } from '../../text/words';
import { CONCEPTS_BY_NAME, keyOf } from '../glossary/names';

const QUESTION = /^(?:how|why|what|who|should|was|were|is|did) (?:do|does|did|is|are|was|were|can|we|the|\w+ed)\b|\?$/i;
const SCHOOL_DOING =
  '(?:add|subtract|multiply|divid|simplify|solv|find|calculat|convert|estimat|measur|plott|construct|compar|sort|group|order|identify|describ|explain|shar|mak|design|us|tell|giv|separat|punctuat|partition|mix|decid|justify|handl|label)ing';
/** “Tuning a guitar” is something to do, and “living things” is not. */
const DOING = `(?:${SCHOOL_DOING}\\b|(?!\\w*thing|during)[a-z]{2,}ing(?= (?:an?|the|our|their|out|and [a-z]+ing \\w+)\\b))`;
const OPENS_WITH_A_DOING = new RegExp(`^${DOING} (?!is |are |of )\\S`, 'i');
const EACH_DOING = new RegExp(`(?<=^|, | and | then | \\+ )${DOING}`, 'gi');
const OPENS_A_PART = new RegExp(`^(?:${DOING}|(?:how|why|what|where|who) )`, 'i');
// “Reading and writing the alphabet” is one part.
const BETWEEN_PARTS = new RegExp(
  `: | [–—-] |,? then |(?:(?<!ing),? and | and (?=\\w+ (?:in|by|with) )|, )(?=${DOING}|(?:how|why|what|where|who) )`,
  'i',
);
const A_LIST = /(?:\(|: | [–—-] )((?:[^,():]{2,25}, ){2,7}[^,():]{2,40})(?:\)|$)/;
const LONGEST_PART = 10;

export const opensWithADoing = (statement: string): boolean => OPENS_WITH_A_DOING.test(statement);

function asVerb(doing: string): string {
  const word = nlp(doing.toLowerCase());
  word.tag('Gerund');
  const [forms] = word.verbs().conjugate() as { Infinitive?: string }[];
  return forms?.Infinitive ?? doing;
}

function aimIn(statement: string): string | undefined {
  const { words, isAction } = readGoal(statement);
  // “Split digraph” names an idea, though it starts with a verb.
  if (
    isAction &&
    !/^learn (?!about)/.test(words) &&
    !CONCEPTS_BY_NAME.has(wordsOf(words).slice(0, 2).map(keyOf).join(' '))
  ) {
    const shown = words
      .replace(/^(?:understand|know)(?= (?:what|how|why|the difference))/, 'explain')
      .replace(/^(?=understand|know|appreciate)/, 'show that they ')
      .replace(/^learn(?= about)/, 'explain something new');
    return `${shown}.`;
  }
  if (QUESTION.test(words)) return `give a reasoned answer to “${words.replace(/\??$/, '?')}”`;
  if (/^how to \w+ \w/i.test(words)) return `show ${uncapitalise(words)}.`;
  if (/^(?:how|why) \w+ \w+/i.test(words)) return `explain ${uncapitalise(words)}.`;
  if (!opensWithADoing(words) || /: | [–—-] /.test(words)) return undefined;
  const actions = words
    .replace(EACH_DOING, asVerb)
    .replace(/ \+ (?=\p{L}{3})/gu, ' and ')
    .replace(/ and (?=why |how |what )/, ', and explain ');
  return /(?:^|, | and )\w+ing\b/.test(actions) ? undefined : `${actions}.`;
}

/** `aim` follows “can”. “Rivers - explain how a meander forms” gives a `topic` before it. */
export function ownAim(statement: string): { aim: string; topic?: string } | undefined {
  const whole = aimIn(statement);
  if (whole) return { aim: whole };
  const [, topic, rest] = /^(.{3,60}?)(?::|,| [–—-]) ((?:\S+ ){3}.+)/.exec(statement) ?? [];
  const aim = rest && aimIn(rest);
  return aim ? { aim, topic } : undefined;
}

/** The parts of a lesson that the teacher listed, as typed and in order. */
export function listedParts(statement: string): string[] {
  const list = A_LIST.exec(statement)?.[1];
  if (list) return list.split(', ');
  const parts = statement
    .replace(/\?$/, '')
    .split(BETWEEN_PARTS)
    .filter((part) => OPENS_A_PART.test(part));
  return parts.length > 1 && parts.every((part) => wordsOf(part).length <= LONGEST_PART) ? parts : [];
}
