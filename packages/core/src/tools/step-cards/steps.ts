// Every step that an activity could put on a card, with how good a card it would make.
import { ordersFrom, POINTS_BACK } from '../../lesson/actions';
import type { Lesson, Moment } from '../../lesson/lesson';
import { firstWord } from '../../lesson/verbs';
import { isAffirming } from '../../safety/affirming';
import { contentStems } from '../../text/words';
import { withArticles } from './articles';
import { fitToCard } from './shorten';

export interface Step {
  /** Missing when only the model can word it. */
  text?: string;
  moment: Moment;
  /** The sentence before, which says what "it" is. */
  before?: string;
  /** The model should try to reword it first. */
  wantsRewording: boolean;
  worth: number;
}

const FAINTEST = 0.33;
const CENTRAL_VERB =
  /^(?:write|draw|make|build|create|paint|measure|record|test|solve|design|perform|present|play|sort|label|calculate|complete|compare)$/i;
const VAGUE_VERB =
  /^(?:think|try|use|keep|continue|note|explore|come|work|do|repeat|include|reflect|feel|start|begin|add|follow|wait)$/i;
const NOTHING_TO_SEE =
  /^(?:note|think|feel|keep in mind|make sure|take (?:care|note)|find out|come to|get to|get (?:a sense|an idea|the idea)|develop an? (?:understanding|sense)|look (?:like|different|similar))\b(?! (?:of|about|down))/i;
// Left in a card, these show that it still speaks about pupils, or to the teacher.
const WRONG_VOICE = /\b(?:students?|pupils?|learners?|children|I|we|my|our)\b(?<!(?:another|other|one|each) \w+)/;

/** "Name them" means nothing on its own. "Fold the paper and cut it" does. */
function dangles(text: string): boolean {
  const at = text.search(POINTS_BACK);
  const hasAntecedent =
    at >= 0 &&
    /\b(?:the|an?|your|each|every|some|one|two|three|\d+) \w+|^\w+ .*\w{3}s\b/i.test(
      text.slice(0, at).replace(/^Answer the question:|your (?:partner|group)|the teacher/, ''),
    );
  return (
    (at >= 0 && !hasAntecedent) ||
    /^(?:repeat|continue|do the same|alternate)\b(?! (?:the|your|with|steps?) )/i.test(text) ||
    /\bsteps? \d|\bthat way\b/i.test(text)
  );
}

const isForPupil = (text: string) =>
  !NOTHING_TO_SEE.test(text) &&
  !/\(\s*\)|<.*>|https?:|\bclick here\b/i.test(text) &&
  !WRONG_VOICE.test(text.replace(/["“].*["”]/, '')) &&
  isAffirming(text);

export const isSoundCard = (text: string): boolean => isForPupil(text) && !dangles(text);

/** How much of a step's wording the rest of the activity is about, from 0 to 1. */
function centrality(text: string, counts: Map<string, number>): number {
  const stems = contentStems(text).slice(1);
  return Math.min(1, stems.filter((stem) => (counts.get(stem) ?? 0) >= 3).length / 3);
}

function stemCounts(lesson: Lesson, moments: readonly Moment[]): Map<string, number> {
  const counts = new Map<string, number>();
  const topic = `${lesson.title} ${lesson.goal ?? ''}`;
  for (const stem of [topic, topic, ...moments.map((moment) => moment.text)].flatMap(contentStems)) {
    counts.set(stem, (counts.get(stem) ?? 0) + 1);
  }
  return counts;
}

export function stepsOf(lesson: Lesson, moments: readonly Moment[]): Step[] {
  const counts = stemCounts(lesson, moments);
  return moments.flatMap((moment, index): Step[] => {
    const { directive } = moment;
    if (!directive || directive.certainty < FAINTEST) return [];
    const base = { moment, before: moments[index - 1]?.text };
    const forModel = [{ ...base, wantsRewording: true, worth: directive.certainty * 0.7 }];
    const orders = ordersFrom(directive);
    if (orders.length === 0) return forModel;
    const steps = orders.flatMap((order): Step[] => {
      const { text, cutAt } = fitToCard(directive.clipped ? withArticles(order) : order) ?? {};
      if (!text || !isForPupil(text)) return [];
      const verb = firstWord(text);
      const isDangling = dangles(text);
      const worth =
        directive.certainty +
        0.15 * centrality(text, counts) +
        (CENTRAL_VERB.test(verb) ? 0.12 : VAGUE_VERB.test(verb) ? -0.15 : 0) +
        (moment.listed === 'number' ? 0.08 : 0) -
        (isDangling ? 0.4 : 0) -
        (/^Answer the following questions$/.test(order) ? 0.45 : 0) -
        (cutAt === 'phrase' ? 0.25 : cutAt ? 0.05 : 0) -
        (text.split(' ').length < 3 ? 0.15 : 0);
      return [{ ...base, text, worth, wantsRewording: isDangling }];
    });
    return steps.length > 0 ||
      orders.some((order) => NOTHING_TO_SEE.test(order) || /^\S+$|^Answer the question:|the following$/i.test(order))
      ? steps
      : forModel;
  });
}
