import type { Job } from '@inclusive/core/compose/job';
import { buildRequest } from '@inclusive/core/generation/request';
import { findTool, tools } from '@inclusive/core/tools';
import { mapTypedText } from '@inclusive/core/tools/typed-text';
import { exampleForm } from '../src/warm-up';

const stepCards = findTool('step-cards')!;

export const cardsRequest = (changes = {}) => buildRequest(stepCards, { ...exampleForm(stepCards), ...changes });

/** Each tool's example, with every typed field changed. */
export const requestsTyping = (change: (text: string) => string) =>
  tools.map((tool) => buildRequest(tool, mapTypedText(tool, exampleForm(tool), change)));

/** No library covers it, so the tools that can will turn to the language model. */
export const unusualRequests = (word: string) => requestsTyping(() => `Varnish the ${word} sextant`);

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
