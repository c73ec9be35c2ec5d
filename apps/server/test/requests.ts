import type { Job } from '@inclusive/core/compose/job';
import { buildRequest } from '@inclusive/core/generation/request';
import { findTool, tools } from '@inclusive/core/tools';
import { mapTypedText } from '@inclusive/core/tools/typed-text';
import { exampleForm } from '../src/warm-up';
import { linesOf, post, STREAM } from './helpers';

const stepCards = findTool('step-cards')!;

export const cardsRequest = (changes = {}) => buildRequest(stepCards, { ...exampleForm(stepCards), ...changes });

/** Each tool's example, with every typed field changed. */
export const requestsTyping = (change: (text: string) => string) =>
  tools.map((tool) => buildRequest(tool, mapTypedText(tool, exampleForm(tool), change)));

/** Everyday and unusual requests to every tool, each holding `word`. Some will turn to the language model. */
export const variedRequests = (word: string) => [
  // Rules cannot tell what "them" means here.
  cardsRequest({ lesson: `Beads are in every ${word} pot. Count them. Draw a bar chart.`, stepCount: 3 }),
  ...requestsTyping(() => `Varnish the ${word} sextant`),
  ...requestsTyping((text) => `${text} ${word}`),
];

/** The first request that turns to the language model, whichever tool it is for, and its reply. */
export async function generateWithModel(url: string, headers = {}) {
  for (const request of variedRequests('brass')) {
    const lines = await linesOf(await post(`${url}/api/generate`, request, { ...STREAM, ...headers }));
    if (lines.some((line) => line.message === 'Choosing the words')) return { request, reply: lines.at(-1) };
  }
  throw new Error('No tool turned to the language model.');
}

export const REWRITE: Job = {
  instruction: 'Rewrite the sentence as an instruction to a pupil, verb first.',
  examples: [
    { input: 'Pupils then cut the paper.', answer: ['Cut the paper.'] },
    { input: 'Pupils then read page four.', answer: ['Read page four.'] },
    { input: 'Pupils then draw a map.', answer: ['Draw a map.'] },
  ],
  minLines: 1,
  maxLines: 1,
  maxLength: 90,
};
