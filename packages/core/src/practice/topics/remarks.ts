// Teachers type remarks about a pupil among the topic and interests. The result repeats neither field whole.
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';

const ABOUT_A_PUPIL = new RegExp(
  [
    "(?:wo|ca|do|does|did|is|has|would)n['’]?t|cannot|will not|does not|never",
    'refus(?:es|ing)|struggl(?:es|ing)|hates|dislikes|finds|needs|keeps|gets|seems|zones|switches off|shuts down',
    '(?:is|has|was) (?:so|very|really|too|always|not|no|behind|weak|slow|low|rude|anxious|stuck)',
    '(?:is |has )?(?:autis\\w+|ADHD|ASD|ASC|PDA|EHCP|IEP|dys(?:lex|prax|calcul)\\w+|lazy|bored|naughty|disruptive|disengaged|reluctant|meltdowns?)',
  ]
    .map((words) => `(?:\\S+ )?\\b(?:${words})\\b`)
    .join('|') +
    '|\\b(?:s?he|because|(?:for|with) (?:him|her|an? (?:\\w+ )?(?:boy|girl|child|pupil|student)|my)|(?:my|this|one|the) (?:boy|girl|child|pupil|student) who)\\b',
  'i',
);
// “Basic needs” and “What a plant needs” are topics, though they hold a word that remarks use.
const IN_A_TOPIC =
  /\b(?:the|basic|human|and|\w+ical|(?:an?|the) (?!boy|girl|child|pupil|student|class)\w+) (?:needs|finds|gets|keeps)\b|\b(?:needs|finds) (?:of|and)\b/gi;
const LOOSE_END = /(?: (?:and|but|as|for|with|who|that|which|is|so))+$/i;

/** The words of a clause that come before any remark about a pupil. Empty when it is all remark. */
export function beforeRemark(clause: string): string {
  const remark = ABOUT_A_PUPIL.exec(clause.replace(IN_A_TOPIC, (words) => '_'.repeat(words.length)));
  const kept = remark ? clause.slice(0, remark.index).trim().replace(LOOSE_END, '') : clause.trim();
  return isAffirming(kept) ? kept : '';
}

export const AS_A_PRIZE = /\b(?:rewards?|prizes?|earns?|bribe)\b/i;

export const isRequest = (text: string): boolean => AS_A_PRIZE.test(text) || namesDeclinedPractice(text);
