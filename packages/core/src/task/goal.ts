// Reads a learning goal or topic as teachers type it: "Y4 maths: LO to find equivalent fractions".
import nlp from 'compromise';
import { firstWord, isImperative } from '../lesson/verbs';
import { sentencesOf } from '../text/sentences';
import { capitalise, oneLine, shorten, uncapitalise, withoutFullStop } from '../text/words';
import { opensWithVerb } from './address';
import { asOwnWords, topicOf } from './topic';

export interface Goal {
  title: string;
  /** The goal in the teacher's words, without the class, subject or "LO". */
  words: string;
  /** It starts with a verb, so it can follow "everyone can". */
  isAction: boolean;
  /** It is something to do, as opposed to something to know. */
  isSkill: boolean;
  /** Fits after "about". Left out when the goal is too long to repeat. */
  topic?: string;
}

const LONGEST_GOAL = 300;
const LONGEST_TOPIC = 70;
const CLASS = String.raw`(?:(?:year|yr|y|grade|ks) ?\d{1,2}(?:/\d)?|\d{1,2}(?:st|nd|rd|th)[ -](?:grade(?:rs)?|year|class)|GCSE|A[- ]level|reception|kindergarten|EYFS)`;
const SUBJECT =
  '(?:maths?|english|literacy|science|biology|chemistry|physics|history|geography|art|music|PE|RE|PSHE|DT|computing|drama|ELA|social studies)';
const OPENING = new RegExp(
  `^(?:${CLASS}\\b(?: ${SUBJECT}\\b)?|${SUBJECT}(?= ?[:,–-] |, ${CLASS})|(?:LO|LI|WALT|objective|goal|topic|aim|SWBAT)\\b(?=:| to | \\w+ )|` +
    `(?:an? )?(?:intro(?:duction|ductory)? )?lesson (?:on|about)|intro(?:duction)? to|teach(?:ing)? (?:(?:them|pupils|students|children|the class) )?(?:about )?(?!an? |your )(?=\\w)|` +
    `(?:I want )?(?:the |all |my )?(?:students?|pupils?|learners?|children|chn|class|we|I) (?:will be able to|should be able to|are learning(?: to| about)?|will|should|must|can|to)\\b|(?:the |all )?(?:students|pupils|children|learners) (?=understand|know|learn|explain|describe|write|create|make|design|identify|use|solve|compare)|` +
    `(?:to )?(?:be able|learn(?: how)?|know how) to\\b|to\\b(?! what| kill))[\\s:,.–-]*`,
  'i',
);
const FOR_CLASS = new RegExp(
  `,? ?\\(?(?:\\b(?:for|with|in) (?:my |a )?)?\\b${CLASS}(?: class| pupils| students)?\\)?$`,
  'i',
);
const KNOWING =
  /^(?:(?:(?:show|demonstrate) (?:an? |their )?(?:understanding|knowledge) of|understand|know|learn|explain|describe|explore|investigate|identify|recogni[sz]e|name|discuss|evaluate|assess|analy[sz]e|study|find out|appreciate|consider|state|recall|reflect on)(?:,| and)? )+(?:about )?/i;
const OTHER_VERBS =
  /^(?:recogni[sz]e|tell|develop|demonstrate|interpret|infer|retrieve|conjugate|order|manage|greet|introduce|swim|ride|care) /i;

// These open a topic's name far more often than a goal: "place value", "light and shadows", "line graphs".
const NAMES_A_TOPIC =
  /^\w+ and \w+$|^(?:place|light|sound|line|number|time|map|shape|colou?r|water|plant|heat|box|circle|trade|travel|position|balance|dance|rate|state|set|scatter|tally|print|speech|factor|sequence|change|climate|cover|hand|land|race|ring|spin|stop|track|wave|work|code|design|graph)(?= )(?! (?:the|an?|your|their|\d+|out)\b)/i;

function withoutOpening(text: string): string {
  const rest = text.replace(OPENING, '');
  return rest !== text && rest !== '' ? withoutOpening(rest) : text;
}

export function gerund(verb: string): string | undefined {
  const word = nlp(verb.toLowerCase());
  word.tag('Infinitive');
  const [forms] = word.verbs().conjugate() as { Gerund?: string }[];
  return forms?.Gerund;
}

function topicIn(words: string, isAction: boolean): string | undefined {
  const known = KNOWING.exec(words)?.[0];
  const rest = known ? words.slice(known.length) : words;
  if (rest.length > LONGEST_TOPIC || /[“”"{}]/.test(rest)) return topicOf(words);
  const hasSecondVerb = rest
    .split(/ and |, /)
    .slice(1)
    .some((piece) => isImperative(piece) || KNOWING.test(piece));
  if (known && !hasSecondVerb && !rest.startsWith('that ')) return asOwnWords(rest);
  const doing = isAction && !known && !hasSecondVerb && !/^\w+ (?:and|or) /.test(words) && gerund(firstWord(words));
  return doing ? asOwnWords(doing + words.slice(firstWord(words).length)) : `“${rest}”`;
}

export function readGoal(text: string): Goal {
  const sentences = sentencesOf(text).map(oneLine);
  const meant = sentences.map(withoutOpening).filter((sentence) => sentence.replace(OPENING, '') !== '');
  const [first = oneLine(text)] = meant;
  const lead = withoutFullStop(first).replace(FOR_CLASS, '') || first;
  const isAction =
    (lead.includes(' ') &&
      (isImperative(lead) || (/^\w+ (?:an?|the|your) /.test(lead) && opensWithVerb(lead))) &&
      !NAMES_A_TOPIC.test(lead)) ||
    KNOWING.test(lead) ||
    OTHER_VERBS.test(lead);
  const words = withoutFullStop(
    shorten([lead + (/\?$|[.?!]["”'’]$/.test(lead) ? '' : '.'), ...meant.slice(1)].join(' '), LONGEST_GOAL),
  );
  return {
    title: capitalise(lead),
    words: isAction ? uncapitalise(words) : words,
    isAction,
    isSkill: isAction && !KNOWING.test(lead) && !/^compare/i.test(lead),
    topic: topicIn(lead, isAction),
  };
}
