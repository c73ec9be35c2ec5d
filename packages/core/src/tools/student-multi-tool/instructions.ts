// Advice on instructions that the pupil copied in: their steps, their question, or the words that say what to do.
import { situationById } from '../../practice/pupil-situations';
import type { Advice } from '../../practice/pupil-situations/situation';
import { readThoughts } from '../../practice/pupil-tasks/thoughts';
import { findSaying, taskWordsIn } from '../../practice/sayings';
import { wordsOf } from '../../text/words';
import { answering, explainingCommands, explainingTerm, inOrder, oneInstruction, unknownWord } from './advice';
import { askedAbout, pastedQuestion } from './particulars';

const LOST_A_PART =
  /\b(?:forg[eo]t|can’t remember|didn’t (?:hear|catch)|something|other stuff|the rest|more things)\b/i;
const NAMES_A_TROUBLE = /\bbut\b|\bhow (?:much|long|many)\b|\bdon’t know (?:which|if|where|whether)\b/i;
const MOST_WORDS_EXPLAINED = 3;
const FEWEST_STEPS = 3;

/** A printed method is already in steps, so its sentences stay whole. */
function printedSteps(told: string): string[] {
  const sentences = told.split(/(?<=\.) /).filter((each) => /^\p{Lu}.*\.$/u.test(each) && !/\b(?:I|my)\b/.test(each));
  return sentences.length >= FEWEST_STEPS && !pastedQuestion(told) ? sentences.map((each) => each.slice(0, -1)) : [];
}

const spokenSteps = (told: string): string[] =>
  readThoughts(told, false)
    .filter(({ kind }) => kind === 'instruction' || kind === 'rule')
    .map(({ words }) => words.replace(/ and (?:something|some other|other stuff)\b.*/i, ''))
    .filter((words) => !/^\w+ something\b/i.test(words));

/** `exact` answers the very words. `fallback` is for when no situation fits either. */
export function aboutInstructions(told: string): { exact?: Advice; fallback?: Advice } {
  const asked = askedAbout(told);
  const taskWords = taskWordsIn(told);
  const named = asked ? (taskWordsIn(asked)[0] ?? findSaying(`it says ${asked}`)) : undefined;
  if (named) {
    const others = taskWords.filter(({ saying }) => saying !== named.saying);
    return { exact: explainingCommands([named, ...others].slice(0, MOST_WORDS_EXPLAINED)) };
  }
  const term = asked && explainingTerm(asked);
  if (term) return { exact: term };
  const explained = taskWords.length > 0 ? explainingCommands(taskWords.slice(0, MOST_WORDS_EXPLAINED)) : undefined;
  if (asked && wordsOf(asked).length <= 2 && !explained) return { exact: unknownWord(asked.replace(/^an? /, '')) };

  const printed = printedSteps(told);
  const read = printed.length > 0 ? printed : spokenSteps(told);
  const hasGap = LOST_A_PART.test(told);
  // A list that has lost a step between two "then"s would mislead.
  const steps = hasGap || read.length > (told.match(/\bthen\b/g) ?? []).length ? read : [];
  const isMostlyTaskWords = taskWords.length >= Math.max(2, steps.length - 1);
  if (!isMostlyTaskWords && (steps.length >= FEWEST_STEPS || (steps.length === 2 && hasGap)))
    return { exact: inOrder(steps, hasGap) };
  const question = pastedQuestion(told);
  if (question && steps.length === 0 && !explained)
    return { exact: answering(question, /\d/.test(told.replace(/^q\w* ?\d+/i, ''))) };

  const advice = steps.length === 2 && !isMostlyTaskWords ? inOrder(steps, false) : explained;
  // A step or two is few enough to hold, so a pupil who names a trouble with them needs help with that.
  if (advice) return NAMES_A_TROUBLE.test(told) ? { fallback: advice } : { exact: advice };
  if (hasGap && steps[0]) return { fallback: situationById('situation-too-many') };
  const saying = findSaying(told);
  if (saying) return { fallback: explainingCommands([saying]) };
  return { fallback: steps[0] ? oneInstruction(steps[0]) : undefined };
}
