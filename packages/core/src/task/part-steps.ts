// Turns the parts that were asked for into steps, where they are made one after another.
import type { Medium } from '../practice/task-kinds/kind';
import type { StepKindId } from '../practice/task-kinds/step-kinds';
import { capitalise } from '../text/words';
import { NUMBERED_PART } from './parts';
import type { Step } from './steps';

/** Worked in all the way through, so never a step of its own. */
const WOVEN =
  /\b(?:feelings|links? to|thoughts|historical facts|thesis|hook|greeting|sign[- ]off|referencing|documents|cue cards|quot\w+|similes?|metaphors?|tenses?|adjectives?|adverb\w*|verbs?|speech|dialogue|evidence|examples?|vocabulary|key ?(?:words?|terms)|punctuation|(?<!(?:\d|two|three|four) (?:\w+ )?)paragraphs|(?<!own )words$|connectives?|conjunctions?|commas?|full stops|capital letters|devices?|techniques?|(?<=\w )language|details|senses|opinions|rhetorical|alliteration|personification|colou?rs?$|stage directions|statistics|(?:first|third|1st|3rd)[- ]person|format|citations?|clauses?|phrases?|structure|beginning|(?:\d|two|three|four|five) (?:of the |\w+ )?sources(?! of| in)|subheadings|headings|working|units|loops?|variables?|comments)\b/i;
const PICTURED =
  /\b(?:diagrams?|cross[- ]section|flag|timeline|drawings?|pictures?|illustrations?|maps?|graphs?|charts?|photos?|images?|sketch(?:es)?|pencil copy|copy of)\b/i;
const TRIMMING =
  /\b(?:title|name|date|address(?:es)?|heading|headline|glossary|sources(?! of)|footnotes|references?|bibliography|works cited|rating|key$|compass|scale|captions?|contents|border|logo|(?:phone|emergency|contact) (?:number|details))\b/i;
const SECTION =
  /\b(?:aim|intro(?:duction)?|arguments?|call to action|risk assessment|equipment list|bio|method|procedure|results|hypothesis|prediction|conclusion|evaluation|summary|description|opinion|recommendation|slogan|tips?|facts?|reasons?|paragraphs?|section|sentences?|analysis|explanation|reflection|thesis|claims?|counter\w*|discussion|instructions|questions?|biography|sources of error|orientation|complication|resolution|\d+ words)\b/i;
const SECTION_KINDS: readonly [RegExp, StepKindId][] = [
  [/hypothesis|prediction/i, 'predict'],
  [/results/i, 'organiser'],
  [/summary/i, 'summarise'],
];
const A_CLAUSE = /^(?:what|how|why|where|when|who|whether|which)\b/i;
const A_QUESTION = /^(?:is|are|was|were|do|does|did|can|should|would) (?:it|they|he|she|you|we|the|this)\b/i;
const ITS_OWN_ORDER = /^(?:comment on|explain|justify|describe|evaluate|compare|discuss) /i;
const HAS_ARTICLE =
  /^(?:an?|the|your|their|his|her|its|some|any|all|at least|\d\S*|one|two|three|four|five|six|seven|eight|ten)\b/i;

const ONE_OF_A_KIND = /^(?:\w+ )?(?:thesis|hook|greeting|sign[- ]off|tense|person|variable)$/i;

export const COLOURED = /^(?:(?:fully |neatly )?colou?red(?: in)?|in colou?r)$/i;

/** A part as it reads after "include". */
export const withArticle = (part: string): string =>
  A_QUESTION.test(part)
    ? `an answer to “${part.replace(/\?$/, '')}?”`
    : /^(?:for|against)$/i.test(part)
      ? `points ${part}`
      : HAS_ARTICLE.test(part) ||
          A_CLAUSE.test(part) ||
          NUMBERED_PART.test(part) ||
          (isWoven(part) && !ONE_OF_A_KIND.test(part)) ||
          /^(?:\w+ )?\w+[^si]s$/.test(part)
        ? part
        : `the ${part}`;

export const isWoven = (part: string): boolean =>
  WOVEN.test(part.replace(/ with .*/, '')) &&
  !NUMBERED_PART.test(part) &&
  !COLOURED.test(part) &&
  !A_CLAUSE.test(part) &&
  !PICTURED.test(part);
export const isTrimming = (part: string): boolean =>
  !A_CLAUSE.test(part) &&
  !NUMBERED_PART.test(part) &&
  (TRIMMING.test(part) || COLOURED.test(part) || PICTURED.test(part));

const piece = (text: string, kind: StepKindId | undefined, minutes: number): Step => ({
  text,
  kind,
  minutes,
  piece: true,
  isPart: true,
});

/** `medium` is what the parts go into. */
export function partStep(part: string, medium: Medium): Step {
  // "Why important" is a note, and no part of a sentence.
  const named = A_CLAUSE.test(part) && part.split(' ').length <= 2 ? `“${part}”` : withArticle(part);
  if (NUMBERED_PART.test(part))
    return /^(?:slide|panel)/i.test(part) ? piece(`Make ${part}.`, 'slides', 7) : piece(`Write ${part}.`, 'write', 9);
  if (A_QUESTION.test(part)) return piece(`Write ${named}`, 'write', 8);
  if (/^(?:materials|equipment|apparatus|ingredients)$/i.test(part)) return piece(`List the ${part}.`, undefined, 3);
  if (ITS_OWN_ORDER.test(part)) return piece(`${capitalise(part)}.`, 'write', 8);
  if (/^[\w ]{3,15}: /.test(part)) return piece(`Do ${named}.`, undefined, 8);
  if (medium === 'code') return piece(`Add ${named}, and run your code.`, 'code', 10);
  if (COLOURED.test(part)) return piece('Colour it in.', 'colour', 8);
  if (/\b(?:graph|chart)\b/i.test(part))
    return piece(`${/ (?:made|in|on|from) /.test(part) ? 'Add' : 'Draw'} ${named}.`, 'graph', 12);
  if (/\btable\b/i.test(part)) return piece(`Fill in ${named}.`, 'record', 6);
  if (PICTURED.test(part))
    return piece(`Add ${named}.`, medium === 'slides' || /photo|image/i.test(part) ? undefined : 'draw', 8);
  if (isTrimming(part))
    return piece(
      `Add ${named}.`,
      /title|heading/i.test(part) ? 'label' : undefined,
      /annotated/i.test(part) ? 30 : /sources|referen|biblio|cited|glossary/i.test(part) ? 7 : 3,
    );
  if (SECTION.test(part) && !A_CLAUSE.test(part))
    return piece(
      `Write ${/^results$/i.test(part) ? 'up the results' : named}.`,
      SECTION_KINDS.find(([words]) => words.test(part.split(' (')[0]!))?.[1] ?? 'write',
      /^[^(]*(?:aim|slogan|hypothesis|prediction)/i.test(part) ? 3 : 9,
    );
  if (medium === 'object') return piece(`Add ${named}.`, undefined, 8);
  if (medium === 'slides')
    return piece(
      /\bslides?\b/i.test(part) ? `Make ${named}.` : `Make the slide on ${A_CLAUSE.test(part) ? named : part}.`,
      'slides',
      9,
    );
  const isATopic =
    A_CLAUSE.test(part) || !/^(?:an?|at least|some|\d\S*|one|two|three|four|five|six|seven|eight|ten) /i.test(part);
  return piece(isATopic ? `Write about ${A_CLAUSE.test(part) ? named : part}.` : `Add ${named}.`, 'write', 8);
}
