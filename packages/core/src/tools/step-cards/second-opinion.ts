// The ranker learns from whole lessons, which are few. Two sorters have seen a wider range of sentences and cards.
import cardWeights from '../../sorters/card-wordings.json';
import sentenceWeights from '../../sorters/lesson-sentences.json';
import { chanceOf, sorterFrom, WORDS_ALONE } from '../../sorters/sorter';
import type { Proposal } from './proposals';

const [sortCard, sortSentence] = [sorterFrom(cardWeights), sorterFrom(sentenceWeights)];
const SAY = { sentence: 0.15, card: 0.25 };
const LONGEST_SENTENCE = 300;
const SUREST = 0.98;
const WHILE_THE_TEACHER_LEADS = /^(?:Listen to|Watch|Look at|Get|Talk about) /;

function logOdds(chance: number): number {
  const bounded = Math.min(SUREST, Math.max(1 - SUREST, chance));
  return Math.log(bounded / (1 - bounded));
}

/** What to add to the ranker's log-odds, by whether the sentence sets a task and the card is clear by itself. */
export async function secondOpinion({ text, moment }: Pick<Proposal, 'text' | 'moment'>): Promise<number> {
  // A lesson gives hundreds of proposals, and their vectors add next to nothing to what their words show.
  const sentence = await sortSentence(WORDS_ALONE, moment.text.slice(0, LONGEST_SENTENCE));
  const isLed = moment.role === 'teacher' && WHILE_THE_TEACHER_LEADS.test(text);
  const task = chanceOf(sentence, 'task') + (isLed ? chanceOf(sentence, 'teacher') : 0);
  return SAY.sentence * logOdds(task) + SAY.card * logOdds(chanceOf(await sortCard(WORDS_ALONE, text), 'clear'));
}
