// What the model is asked, and what it may answer.
import * as v from 'valibot';
import { AFFIRMING_INSTRUCTION } from '../../safety/instruction';
import type { Item, Section } from '../../shapes/doc';
import { oneLine } from '../../text/words';
import type { ChatMessage, Completion } from '../models';
import type { OpenLine } from './open-lines';

export const LONGEST_LINE = 240;
const TOKENS_A_LINE = 8;
/** Enough for about five new lines. An answer that needs more is cut, and the draft stays. */
const TOKENS_FOR_WORDS = 240;

export interface Edit {
  line: string;
  action: 'rewrite' | 'drop' | 'add before' | 'add after' | 'move up';
  text: string;
}

const VERDICT = /^(?:(drop|move up)\W*$|(rewrite|add before|add after): (.+))/;

/** No edits from an answer that was cut short or is not what was asked for. */
export function editsIn(answer: unknown): Edit[] {
  const verdicts = v.parse(v.fallback(v.record(v.string(), v.string()), {}), answer);
  return Object.entries(verdicts).flatMap(([line, verdict]) => {
    const [, bare, worded, text = ''] = VERDICT.exec(oneLine(verdict)) ?? [];
    const action = (bare ?? worded) as Edit['action'] | undefined;
    return action ? [{ line, action, text }] : [];
  });
}

// A verdict for every line, because a small model that is asked for a list of edits never gives an empty one.
const INSTRUCTION = `You proofread a draft that was made from the task above it. Compare each numbered line with the task, and give it one verdict:
"ok" if it is true to the task and makes sense on its own. Most lines are ok.
"rewrite: ..." if it contradicts the task, is about something else, is garbled, or says "it" or "them" without saying what.
"drop" if it is the teacher's job on a pupil's card.
"move up" if it belongs before the line above.
"add before: ..." or "add after: ..." if the line is ok but a step of the task is missing beside it.
Write short, whole sentences in the task's own words.`;

const question = (task: string, draft: string) => `TASK\n${task}\n\nDRAFT\n${draft}`;

const EXAMPLES: readonly { task: string; draft: string; verdicts: Record<string, string> }[] = [
  {
    task: 'Make 4 step cards.\nLesson: Teacher hands out the clay. Pupils roll a coil, wind it into a pot, smooth the sides and carve their initials.',
    draft: 'Steps\n1. Hand out the clay.\n2. Roll a coil.\n3. Wind it.\n4. Smooth the sides.',
    verdicts: { 1: 'drop', 2: 'ok', 3: 'rewrite: Wind the coil into a pot.', 4: 'add after: Carve your initials.' },
  },
  {
    task: 'Suggest supports.\nTask: Learn a sonnet by heart. She freezes when people watch.',
    draft: 'Supports\n1. Let her record the sonnet with nobody watching.\n2. Split the sonnet into pairs of lines.',
    verdicts: { 1: 'ok', 2: 'ok' },
  },
  {
    task: 'Suggest supports.\nTask: Knit a scarf. He loses count of the stitches.',
    draft: 'Supports\n1. Give him a number line for the long division.\n2. Show a finished scarf first.',
    verdicts: { 1: 'rewrite: Clip a marker on the needle after every few stitches.', 2: 'ok' },
  },
];

export const EXAMPLE_LINES = EXAMPLES.flatMap(({ verdicts }) => editsIn(verdicts).flatMap(({ text }) => text || []));

const OPENING: readonly ChatMessage[] = [
  { role: 'system', content: `${AFFIRMING_INSTRUCTION}\n\n${INSTRUCTION}` },
  ...EXAMPLES.flatMap(({ task, draft, verdicts }): ChatMessage[] => [
    { role: 'user', content: question(task, draft) },
    { role: 'assistant', content: JSON.stringify(verdicts) },
  ]),
];

function draftText(sections: readonly Section[], lines: readonly OpenLine[]): string {
  const numbers = new Map(lines.map(({ item, number }) => [item.id, number]));
  const lineOf = ({ id, label, text, cells = [], quote }: Item, { shape }: Section) =>
    [
      numbers.has(id) ? `${numbers.get(id)}.` : '(fixed)',
      label && `[${label}]`,
      [text, ...cells].join(' | '),
      shape === 'moves' && quote && `(for: ${quote})`,
    ]
      .filter(Boolean)
      .join(' ');
  return sections
    .flatMap((section) => [section.heading, ...section.items.map((item) => lineOf(item, section))])
    .join('\n');
}

export function revisionRequest(task: string, sections: readonly Section[], lines: readonly OpenLine[]): Completion {
  // Longer than is accepted, so that a line cut by the engine shows.
  const verdict = { type: 'string', maxLength: LONGEST_LINE + 40 } as const;
  const required = lines.map(({ number }) => number);
  const properties = Object.fromEntries(required.map((number) => [number, verdict]));
  return {
    messages: [...OPENING, { role: 'user', content: question(task, draftText(sections, lines)) }],
    schema: { type: 'object', properties, required, additionalProperties: false },
    maxTokens: lines.length * TOKENS_A_LINE + TOKENS_FOR_WORDS,
    temperature: 0,
    unhurried: true,
  };
}
