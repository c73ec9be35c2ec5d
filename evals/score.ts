// What code can say about one tool's results. Whether they are good is for a reader to say.
import { isAffirming } from '@inclusive/core/safety/affirming';
import { readingGrade } from '@inclusive/core/safety/reading';
import { buildRequest } from '@inclusive/core/generation/request';
import type { Doc } from '@inclusive/core/shapes/doc';
import { contentStems, fold, oneLine, wordsOf } from '@inclusive/core/text/words';
import type { Inputs, ToolDef } from '@inclusive/core/tools/tool';
import { typedText } from '@inclusive/core/tools/typed-text';
import type { Attempt } from './attempt';
import type { Case } from './cases';

const READING_GRADE = 5;
const SAYS_IT_IS_GENERAL = /\bgeneral\b|\bnot in the library\b|\bstarter labels\b|\bwill not guess\b/i;

export type Run = Case & Attempt;
type Answered = Run & { doc: Doc };

/** One mark for each thing that a measure counts: a result, or each of its quotes or items. */
type Measure = (run: Answered, others: readonly Answered[], tool: ToolDef) => boolean[];

const itemsOf = (doc: Doc) => doc.sections.flatMap(({ items }) => items);
/** Without the title and the source quotes, which only echo the input. */
const linesOf = (doc: Doc) => itemsOf(doc).flatMap(({ text, cells = [] }) => [text, ...cells]);
const sourceOf = (tool: ToolDef, { inputs }: Case) =>
  oneLine(typedText(tool, buildRequest(tool, inputs).inputs as Inputs));
const inputText = ({ inputs }: Case) =>
  Object.values(inputs)
    .flat()
    .map((value) => (typeof value === 'object' && 'name' in value ? value.name : value))
    .join(' ');
const isPair = (a: Case, b: Case) => a.pair !== undefined && a.pair === b.pair;
const unrelated = (run: Case, others: readonly Answered[]) => others.filter((other) => !isPair(run, other));

/** True when the result shares more of its own input's words than of any other's, rare words counting for most. */
function fitsItsOwnInput(run: Answered, rivals: readonly Answered[]): boolean {
  const inputs = [run, ...rivals].map((each) => new Set(contentStems(inputText(each))));
  const weight = (word: string) => Math.log(inputs.length / inputs.filter((input) => input.has(word)).length) ** 2;
  const total = (words: string[]) => words.reduce((sum, word) => sum + weight(word), 0);
  const written = new Set(contentStems(linesOf(run.doc).join(' ')));
  const [own = 0, ...rest] = inputs.map(
    (input) => total([...input].filter((word) => written.has(word))) / Math.sqrt(total([...input]) || 1),
  );
  return rest.every((fit) => own > fit);
}

/** For each line of `run`, whether `twin` has it too, apart from the words that their inputs differ in. */
function linesSharedWith(run: Answered, twin: Answered): boolean[] {
  const [ours, theirs] = [new Set(contentStems(inputText(run))), new Set(contentStems(inputText(twin)))];
  const common = (line: string) =>
    contentStems(line)
      .filter((word) => ours.has(word) === theirs.has(word))
      .join(' ');
  const known = new Set(linesOf(twin.doc).map(common));
  return linesOf(run.doc).map((line) => known.has(common(line)));
}

function linesSeenElsewhere(run: Answered, others: readonly Answered[]): boolean[] {
  const key = (line: string) => wordsOf(line).join(' ');
  const seen = new Set(unrelated(run, others).flatMap(({ doc }) => linesOf(doc).map(key)));
  return linesOf(run.doc).map((line) => seen.has(key(line)));
}

/** A user's own words, quoted back, are not the tool's language. */
const withoutQuoted = (line: string, source: string) =>
  line.replace(/“([^”]+)”/g, (quoted, words: string) => (source.includes(fold(words)) ? '“this”' : quoted));

const MEASURES = {
  'whole structure': (run, _, tool) => (tool.cardCountKey ? [] : [run.isWhole]),
  'exact count': (run, _, tool) => (tool.cardCountKey ? [run.isWhole] : []),
  'real quotes'(run, _, tool) {
    const source = sourceOf(tool, run);
    return itemsOf(run.doc).flatMap(({ quote }) => (quote ? [source.includes(quote)] : []));
  },
  specific(run, others) {
    const rivals = unrelated(run, others);
    return rivals.length > 0 ? [fitsItsOwnInput(run, rivals)] : [];
  },
  'repeated lines': linesSeenElsewhere,
  'wholly repeated': (run, others) => [linesSeenElsewhere(run, others).every(Boolean)],
  'labelled general': ({ doc }) => [doc.notes.some((note) => SAYS_IT_IS_GENERAL.test(note))],
  'grade 5 or below': ({ doc }, _, tool) =>
    tool.mode === 'student' ? [readingGrade(linesOf(doc).join('\n')) <= READING_GRADE] : [],
  affirming(run, _, tool) {
    const source = fold(sourceOf(tool, run));
    return [linesOf(run.doc).every((line) => isAffirming(withoutQuoted(line, source)))];
  },
  'same in pair': (run, others) =>
    others.filter((other) => isPair(run, other)).flatMap((twin) => linesSharedWith(run, twin)),
} satisfies Record<string, Measure>;

export type Marks = Record<string, boolean[]>;

/** Each run's marks. A reader decides whether a refusal or a help card was right. */
export function mark(tool: ToolDef, runs: readonly Run[]): Marks[] {
  const answered = runs.filter((run): run is Answered => run.doc !== undefined);
  return runs.map((run) => {
    const others = answered.filter((other) => other !== run);
    const kind = run.failure?.kind;
    const measured = Object.entries<Measure>(MEASURES).map(([name, measure]) => [
      name,
      run.doc ? measure(run as Answered, others, tool) : [],
    ]);
    return {
      ...Object.fromEntries(measured),
      'help card': [kind === 'help'],
      refused: [kind === 'refused' || kind === 'rejected'],
      failed: [kind !== undefined && !['help', 'refused', 'rejected'].includes(kind)],
      'used the model': [run.modelCalls > 0],
    };
  });
}

/** "3/4" for each measure that applies. */
export function tally(marks: readonly Marks[]): Record<string, string> {
  const counts = Object.keys(marks[0] ?? {}).flatMap((name) => {
    const all = marks.flatMap((each) => each[name] ?? []);
    return all.length > 0 ? [[name, `${all.filter(Boolean).length}/${all.length}`]] : [];
  });
  return Object.fromEntries(counts);
}
