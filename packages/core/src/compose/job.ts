import * as v from 'valibot';
import { AFFIRMING_INSTRUCTION } from '../safety/instruction';
import { contentStems, oneLine, overlap } from '../text/words';
import type { AnswerSchema, ChatMessage, Completion } from './models';

/** One narrow piece of work for the model: lines of text out, never a whole result. */
export interface Job {
  instruction: string;
  /** Fixed, so that the engine can reuse what it has already read. */
  examples: readonly { input: string; answer: readonly string[] }[];
  minLines: number;
  maxLines: number;
  /** The longest acceptable line, in characters. */
  maxLength: number;
}

// Engines cut a string at its limit, mid-word. Asking for more than we accept exposes a cut line.
const SLACK = 30;

export function completionFor(job: Job, input: string): Omit<Completion, 'signal'> {
  const line: AnswerSchema = { type: 'string', maxLength: job.maxLength + SLACK };
  const lines: AnswerSchema = { type: 'array', items: line, minItems: job.minLines, maxItems: job.maxLines };
  const messages: ChatMessage[] = [
    { role: 'system', content: `${AFFIRMING_INSTRUCTION}\n\n${job.instruction}` },
    ...job.examples.flatMap((example): ChatMessage[] => [
      { role: 'user', content: example.input },
      { role: 'assistant', content: JSON.stringify(example.answer) },
    ]),
    { role: 'user', content: input },
  ];
  return { messages, schema: lines, temperature: 0, maxTokens: Math.ceil((job.maxLines * job.maxLength) / 3) + 16 };
}

// Five digits however they are grouped, a short code after "call" or "text", an emergency number, or digits spelt out.
const DIGIT_WORD = '(?:zero|oh|one|two|three|four|five|six|seven|eight|nine|double|triple)';
export const PHONE_NUMBER = new RegExp(
  [
    String.raw`\p{Nd}(?:[\s().\p{Pd}]{0,3}\p{Nd}){4}`,
    String.raw`\b(?:call|ring|dial|text|phone|contact|number|\w{0,9}line\b)\D{0,40}\p{Nd}(?:[\s\p{Pd}]?\p{Nd}){2}`,
    String.raw`(?<![\d,.])(?:999|911|988|112|111|000|1737)\b|\b1?-?8\d\d-\p{L}`,
    String.raw`\b(?:call|ring|dial|text|phone)\b.{0,30}?(?:\b${DIGIT_WORD}\b[\s,\p{Pd}]{0,2}){3}`,
  ].join('|'),
  'iu',
);

const COPY_OVERLAP = 0.7;

/** Whether a line is one of a prompt's examples, or nearly, with words that the input does not have. */
export function isCopied(line: string, examples: readonly string[], input: string): boolean {
  const given = new Set(contentStems(input));
  const isNew = contentStems(line).some((stem) => !given.has(stem));
  return examples.some((example) => example === line || (isNew && overlap(example, line) >= COPY_OVERLAP));
}

/** The answer's usable lines: whole, not copied from the job's own examples, and with nothing like a phone number. */
export function usableLines(job: Job, answer: unknown, input = ''): string[] {
  const parsed = v.safeParse(v.array(v.string()), answer);
  const examples = job.examples.flatMap((example) => example.answer);
  return (parsed.success ? parsed.output : [])
    .map(oneLine)
    .filter(
      (line) =>
        line !== '' && line.length <= job.maxLength && !isCopied(line, examples, input) && !PHONE_NUMBER.test(line),
    );
}
