// What a task says that the work must have, use or do, in its own words.
import type { Criterion, Field } from '../../practice/rubrics/rubric';
import { THINKING } from '../../practice/rubrics/thinking';
import { capitalise, withoutFullStop, wordCount } from '../../text/words';
import { askingNames } from './names';

export interface PartsList {
  /** The whole list, as typed. */
  words: string;
  parts: string[];
}

const LONGEST_LIST = 170;
const LONGEST_CLAUSE = 16;
const MUST_HAVE =
  /\b(?:(?:must|should|needs? to|has to|have to) (?:include|have|use|contain|show|cover)|must(?=:)|needs?(?! to)|includ(?:es?|ing)|covering|WILF|success criteria)\b:? (.+)/i;
const WITH = / with (.+)/;
const USING = /\b(?:using|uses?) (.+)/i;
const AFTER_A_COLON = /: ([^:,]+,[^:,]+,[^:]+)$/;
/** Elsewhere, what is used is equipment, which is a support and not something to grade. */
const HAS_TECHNIQUES: readonly Field[] = ['writing', 'speaking', 'language', 'music', 'drama', 'dance', 'computing'];
const HAS_PARTS: readonly Field[] = [...HAS_TECHNIQUES, 'humanities', 'pe', 'any'];
const END_OF_LIST =
  /,? (?:in (?:pairs|groups|teams|\w+s of \d)|(?:and )?then|to (?:show|make|create|help|describe|explain|tell|build)|so that|for (?:an?|the|year))\b.*| - .*/i;
// Company, supports and the steps of the lesson are not parts of the work.
const NO_PART =
  /\b(?:it|them|save|correct|partner|buddy|group|adult|support|help|frame|template|organi[sz]er|word (?:bank|mat)|story map|checklist|ipads?|chromebooks?)\b/i;

const isBalanced = (words: string) => words.split('(').length === words.split(')').length;

export function partsListIn(sentences: readonly string[], field: Field): PartsList | undefined {
  const leads = [
    MUST_HAVE,
    ...(HAS_TECHNIQUES.includes(field) ? [USING] : []),
    ...(HAS_PARTS.includes(field) ? [WITH, AFTER_A_COLON] : []),
  ];
  return leads
    .flatMap((lead) =>
      sentences.flatMap((sentence) => (sentence.endsWith('?') ? [] : (lead.exec(sentence)?.[1] ?? []))),
    )
    .map((listed) => withoutFullStop(listed.replace(END_OF_LIST, '')))
    .map((words) => ({ words, parts: words.split(/[,;] (?:and )?| and /) }))
    .find(
      ({ words, parts }) =>
        parts.length >= 2 && words.length <= LONGEST_LIST && isBalanced(words) && !NO_PART.test(words),
    );
}

const VERBS = THINKING.flatMap(askingNames).join('|');
const THINKING_CLAUSE = new RegExp(
  String.raw`(?:^|[,;:] |\b(?:and|then|it to) )((${VERBS}) (?!and |tense|perfect|day|&)(?:(?!,? (?:and |then )+(?:${VERBS}|write|make|draw|test|record|give|create|use)\b|,? then )[^,;:.?(])+)`,
  'gi',
);

/** The thinking that the task asks for, each with the clause that asks. */
export function thinkingIn(sentences: readonly string[], field: Field): { clause: string; row: Criterion }[] {
  return sentences
    .flatMap((sentence) => [...sentence.matchAll(THINKING_CLAUSE)])
    .map(([, words, verb]) => {
      const row = THINKING.find((each) => askingNames(each).includes(verb!.toLowerCase()))!;
      const clause = capitalise(words!.trim());
      return { row, clause: wordCount(clause) >= 3 && wordCount(clause) <= LONGEST_CLAUSE ? clause : row.name };
    })
    .filter(({ row }) => !row.notIn?.includes(field));
}

const AMOUNT =
  /\b(?:at least )?(?:\d{1,2}(?: ?[-–] ?\d{1,2})?|two|three|four|five|six|eight|ten) (?:(?!and |of |to |in |with )[a-z]+ )??([a-z]{3,}s)\b/gi;

/** Such as "at least 2 sources". */
export const amountsIn = (sentences: readonly string[]): { words: string; things: string }[] =>
  [...sentences.join('\n').matchAll(AMOUNT)].map(([words, things]) => ({ words, things: things! }));
