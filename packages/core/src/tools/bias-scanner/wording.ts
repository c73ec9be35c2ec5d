// Puts findings into words.
import type { Draft } from '../../compose/plan';
import type { Focus, Risk } from '../../practice/assumptions/assumption';
import { excerpt } from '../../practice/triggers/excerpt';
import { fill } from '../../text/template';
import { capitalise, withoutFullStop } from '../../text/words';
import type { Finding } from './findings';
import type { Passage } from './passages';

const WHY_FIRST: Record<Risk, string> = {
  exposes: 'it could leave a pupil feeling exposed in front of others',
  excludes: 'some pupils cannot take part as it stands',
  hurts: 'it could cause a pupil real distress',
  labels: 'pupils carry a message like this well beyond one lesson',
  hides: 'it can hide what a pupil really knows',
};

const LONGEST_WHOLE = 220;

export function quoteOf({ sentence, text }: Passage): string {
  if (sentence.length <= LONGEST_WHOLE) return sentence;
  const from = sentence.indexOf(text);
  return text === sentence ? excerpt(sentence) : excerpt(sentence, from, from + text.length);
}

/** The teacher's own sentence with the words swapped, where that mends all of it, or else the library's wording. */
function rewriteOf({ assumption, sentence }: Finding, isAlone: boolean): string {
  const swap = assumption.swaps?.find(([words]) => words.test(sentence));
  if (!swap || !isAlone || excerpt(sentence) !== sentence || /["“”]/.test(sentence)) return assumption.rewrite;
  const replacement = fill(swap[1], { them: /\b(?:their|them|they)\b/i.test(sentence) ? 'them' : 'you' });
  return `Try: “${capitalise(sentence.replace(swap[0], replacement))}”`;
}

const placed = (finding: Finding, ticked: readonly Focus[], text: string): Draft => ({
  label: finding.assumption.focus.find((each) => ticked.includes(each)) ?? finding.assumption.focus[0],
  quote: quoteOf(finding),
  text,
});

/** One item for all that a sentence assumes. The library's wording stands by in case a swap fails the checks. */
export function asFinding(group: readonly Finding[], ticked: readonly Focus[]): Draft[] {
  const quoted = group.filter((each) => quoteOf(each) === quoteOf(group[0]!));
  const worded = (isAlone: boolean) =>
    quoted
      .map((finding, at) => {
        const { assumes, leavesOut } = finding.assumption;
        return `${at === 0 ? 'This' : 'It also'} assumes that ${assumes}. It may leave out ${leavesOut}. ${rewriteOf(finding, isAlone)}`;
      })
      .join(' ');
  return [...new Set([worded(group.length === 1), worded(false)])].map((text) => placed(group[0]!, ticked, text));
}

export function asFirstChange(group: readonly Finding[], ticked: readonly Focus[], opening = 'Start here'): Draft {
  const quoted = group.filter((each) => quoteOf(each) === quoteOf(group[0]!));
  const rewrites = quoted.map(({ assumption }) => assumption.rewrite).join(' ');
  const { weight, risk } = group[0]!.assumption;
  const why = weight > 1 ? WHY_FIRST[risk] : 'it is a small change that lets more pupils in';
  return placed(group[0]!, ticked, `${opening}, because ${why}. ${rewrites}`);
}

export const inBrief = (finding: Finding): string =>
  `“${withoutFullStop(excerpt(finding.text))}” assumes that ${finding.assumption.assumes}.`;
