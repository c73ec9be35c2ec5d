// Every step that an activity could put on a card, with how good a card it would make.
import { orderFrom } from '../../lesson/actions';
import { POINTS_BACK } from '../../lesson/clauses';
import type { Directive } from '../../lesson/directive';
import type { Lesson, Moment } from '../../lesson/lesson';
import { firstWord } from '../../lesson/verbs';
import { isRealWord } from '../../practice/pupil-words/dictionary';
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { CARD_LIMIT } from '../../shapes/doc';
import { contentStems } from '../../text/words';
import { withArticles } from './articles';
import { withThingNamed } from './pronouns';
import { fitToCard, type Fitted } from './shorten';

export interface Step {
  /** Missing until the model has worded it. */
  text?: string;
  /** The best wording that rules could give. */
  source: string;
  moment: Moment;
  /** The sentence before, which says what "it" is. */
  before?: string;

  worth: number;
}

const FAINTEST = 0.33;
const CENTRAL_VERB =
  /^(?:write|draw|make|build|create|paint|measure|record|test|solve|design|perform|present|play|sort|label|calculate|complete|compare)$/i;
const VAGUE_VERB =
  /^(?:think|try|use|keep|continue|note|explore|come|work|do|repeat|include|reflect|feel|start|begin|hear|stop|add|follow|wait)$/i;
const NOTHING_TO_SEE =
  /^(?:click here|note|think|feel|keep in mind|make sure|take (?:care|note)|find out|come to|get to|get (?:a sense|an idea|the idea)|develop an? (?:understanding|sense)|look (?:like|different|similar))\b(?! (?:of|about|down))/i;
// "Copy into your notes": copy what?
const NO_OBJECT =
  /^(?:do|copy|convert|hold|put|place|add|tick|fix|stick|glue|record|label|compare|check|sort|measure|swap|show|give|take|use|share|discuss|explain|test)(?: up| down| back| out| off)?(?:$| (?:or|in|into|on|to|at|for|after|again|until|as)\b(?! (?:a|your) (?:partner|group)))/i;
// Shorthand that means something to the teacher and nothing to a child.
const CRYPTIC =
  /->|[a-z] ?\/|\p{L}{3} = \p{L}{3}|[:;][)(|]|::|\(\s*\)|<.*>|https?:|\betc\b|\b(?:LO|SC|AfL|TA|KO|PV)\b/u;
const CLUTTERED = / - |(?:,[^,]*){3}|\w{3} \d+ minutes(?<!(?:for|after|in|every|about|have|take|spend) \d+ minutes)/;
const ASKS_FOR_GAZE =
  /\blook at (?:me|the (?:teacher|speaker)|(?:the )?\w+['’]s (?:eyes|face))\b|\beyes on\b|\bif (?:you are )?good\b/i;
// The name of a game, but a child may take it literally.
const READS_AS_VIOLENCE = /^(?:beat|hit|kick|shoot) (?:the|your|a) (?:teacher|partner|friend|goalie|keeper)\b/i;
// Left in a card, these show that it still speaks about pupils, or to the teacher.
const WRONG_VOICE =
  /\b(?:(?<!(?:other|new|younger|older|for|of) )(?:students|pupils|learners|children)|the (?:student|pupil|learner)|I|we|my|^\w+ you)\b/;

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
    /\bsteps? \d|\bthat way\b|\bthe \w+ ones?$|^\w+ (?:one|two|three)(?:$| and )/i.test(text)
  );
}

const isForPupil = (text: string) =>
  !NOTHING_TO_SEE.test(text) &&
  !CRYPTIC.test(text) &&
  !WRONG_VOICE.test(text.replace(/["“].*["”]|(?<= )['‘].*['’]|: .*\?$/, '')) &&
  isAffirming(text) &&
  !namesDeclinedPractice(text) &&
  !ASKS_FOR_GAZE.test(text) &&
  !READS_AS_VIOLENCE.test(text);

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

/** In shorthand, a short word that no dictionary has is an abbreviation that we could not spell out. */
const hasUnknownWord = (text: string) =>
  (text.match(/\b(?:[A-Z]{2,5}s?|[a-z]{2,5})\b(?![’'])(?<![’']\w+)/g) ?? []).some(
    (word) => !isRealWord(word.toLowerCase()),
  );

/** What is wrong with a card's wording, as an amount to take off its worth. */
function flaws(directive: Directive, order: string, { text, cutAt }: Fitted): number {
  const penalties: [boolean, number][] = [
    [dangles(text), 0.2],
    [CLUTTERED.test(text), 0.25],
    [directive.clipped === true && hasUnknownWord(text), 0.25],
    [order === 'Answer the following questions', 0.45],
    [NO_OBJECT.test(text), 0.35],
    [cutAt === 'phrase', 0.25],
    [cutAt === 'clause', 0.05],
    [text.split(' ').length < 3, 0.3],
    [VAGUE_VERB.test(firstWord(text)), 0.12],
  ];
  return penalties.reduce((sum, [applies, amount]) => sum + (applies ? amount : 0), 0);
}

export function stepsOf(lesson: Lesson, moments: readonly Moment[]): Step[] {
  const counts = stemCounts(lesson, moments);

  function stepFor(directive: Directive, moment: Moment, before?: string, lastCard?: string): Step[] {
    const order = orderFrom(directive);
    const fitted = order && fitToCard(withThingNamed(directive.clipped ? withArticles(order) : order, lastCard));
    if (!order || !fitted) {
      const isWorthAsking = !order || (order.length >= CARD_LIMIT && directive.form === 'order' && isForPupil(order));
      return isWorthAsking
        ? [{ source: order ?? directive.words, moment, before, worth: directive.certainty * 0.8 }]
        : [];
    }
    const { text } = fitted;
    const merit =
      0.15 * centrality(text, counts) +
      (CENTRAL_VERB.test(firstWord(text)) ? 0.12 : 0) +
      (moment.listed === 'number' ? 0.08 : 0);
    const worth = directive.certainty + merit - flaws(directive, order, fitted);
    return isForPupil(text)
      ? [{ ...(dangles(text) ? { source: text } : { text, source: text }), moment, before, worth }]
      : [];
  }

  const steps: Step[] = [];
  moments.forEach((moment, index) =>
    moment.directives.forEach((directive, place) => {
      const before = moment.directives[place - 1]?.words ?? moments[index - 1]?.text;
      const last = steps[steps.length - 1];
      // "It" can mean the whole piece of work, so it is only trusted within one sentence.
      const nearby = /^\w+ (?:at )?it\b/.test(directive.words) ? [moment] : [moment, moments[index - 1]];
      const lastCard = last && nearby.includes(last.moment) ? last.text : undefined;
      if (directive.certainty >= FAINTEST) steps.push(...stepFor(directive, moment, before, lastCard));
    }),
  );
  return steps;
}
