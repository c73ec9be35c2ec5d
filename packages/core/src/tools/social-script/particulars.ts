// The teacher's own details, in the pupil's voice. A script never tells a child about their unwanted behaviour.
import { firstPersonVoice } from '../../account/first-person';
import { hasFiniteVerb } from '../../account/grammar';
import { isAffirming } from '../../safety/affirming';
import { namesDeclinedPractice } from '../../safety/declined';
import { isEasyToRead } from '../../safety/reading';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, oneLine, uncapitalise, withoutFullStop, wordsOf } from '../../text/words';

const MOST_FACTS = 10;
const OPENING_SENTENCES = 2;
const ABOUT_BEHAVIOUR =
  /\b(?:hit(?:s|ting)?|kick\w*|bit(?:es|ing)|scream\w*|shout\w*|swear\w*|thr[oe]w\w*|push(?:es|ing)|grab\w*|snatch\w*|melt ?downs?|refus\w+|cr(?:ies|ied|ying)|r[ua]ns? (?:off|away|out|into)|bolts?|hid(?:es)?|struggl\w+|upset|angry|anxious|worried|scared|terrified|panic\w*|hates?|behav\w+|can['’]?t cope|distress\w*|disrupt\w*|autis\w+|adhd|diagnos\w+|rude|in trouble|last time|instead of holding|script|story about|be good|(?:happy|proud|sad|cross) (?:when|if))\b|\bmakes? (?:\w+ ){1,2}(?:happy|proud|sad)\b/i;
const UNSAFE =
  /\b(?:(?:hit|fight|push)\w* (?:\w+ )?back|stand up to|ignor\w+|(?:keep|is) (?:it )?(?:a )?secret|(?:not|never|n['’]t) (?:to )?tell|tales|just (?:joking|playing|a joke)|tak(?:e|es|ing) (?:\w+ ){1,2}time|finish\w*|(?:stay|wait|remain)\w* (?:inside|behind|in the class\w*|until)|go(?:es)? back|fetch|collect|hid(?:e|ing)|lift\b|elevator|(?:not|never|isn['’]t) (?:a )?real|only a (?:drill|practice))\b/i;
// A list of unsafe advice can never be whole, so a script about safety takes only these kinds of detail.
const WHEN_WHERE_WHO =
  /\b(?:meet\w*|lines? up|(?:go|goes|sit|sits) (?:to|in)|(?:walks?|be|stays?) with|(?:tell|talk to|find) (?:M(?:rs?|s|iss)|an adult|any|the|his|her)|(?:on|next|this) (?:\w+day|week)|tomorrow|sounds? like|(?:alarm|signal|bell|exit|office|room) is)\b|^\w+day\b/i;
const A_COMFORT =
  /\b(?:ear ?(?:defenders|plugs)|headphones|holding|fidget|teddy|toy|cards?|warning|knowing|buddy|friend|M(?:rs?|s|iss)|adult|breath\w*|counting|chew\w*|pictures?|drawing|writing|squeez\w+)\b/i;
const A_PLAN =
  /\b(?:will(?! not| only)|died|(?:is|are) (?:doing|replacing|going|starting|moving|having|getting|coming|leaving|visiting|changing)|next (?:week|term|month|year)|tomorrow|(?:on|this|next) \w+day|in (?:january|february|march|april|may|june|july|september|october|november|december))\b/i;
const WHEN = /^(?:(on|at|in) )?(?:(\w+day)|(\d{1,2}(?:[.:]\d\d)? ?(?:am|pm)|\d{1,2}[.:]\d\d)|next|tomorrow)\b/i;

const isFitForScript = (text: string) =>
  !ABOUT_BEHAVIOUR.test(text) && !namesDeclinedPractice(text) && isAffirming(text);

/** Literally true, with no orders. */
const soften = (text: string) =>
  text
    .replace(/\b(?:must|should)(?: not|n['’]t)\b/g, 'will try not to')
    .replace(/\b(?:must|should)\b/g, 'will need to')
    .replace(/\balways\b/g, 'usually');

function asSentence(fact: string): string {
  const when = !hasFiniteVerb(fact) && WHEN.exec(fact);
  if (!when) return `${fact}.`;
  return when[1]
    ? `It is ${uncapitalise(fact)}.`
    : when[2]
      ? `It is on ${fact.replace(/day,? (?=\d{1,2}(?:[.:]|\s?[ap]m))/, 'day at ')}.`
      : when[3]
        ? `It is at ${fact}.`
        : `It is ${uncapitalise(fact)}.`;
}

const shortSentences = (text: string) =>
  sentencesOf(text).flatMap((sentence) => {
    const line = withoutFullStop(oneLine(sentence).replace(/^[-*•] ?/, ''));
    const isMixed = !isEasyToRead(line) || !isFitForScript(line);
    return line.split(isMixed ? /; |,? (?:and|but|so|because) (?=(?:he|she|they|we|it|there|the|is|gets)\b)/ : /; /);
  });

export interface Particulars {
  /** What the situation itself says will happen. */
  opening: string[];
  facts: string[];
  helps: string[];
  leftOut: string[];
}

const withArticle = (topic: string) =>
  topic
    .replace(/^(?=(?:first|last|next|Year \d+) )/, 'the ')
    .replace(/^(?=(?:(?:school|class|new) )?(?:trip|visit|party|teacher|baby|test|change)\b)/, 'a ');

function openingOf(situation: string, voice: (sentence: string) => string): string[] {
  return shortSentences(situation)
    .slice(0, OPENING_SENTENCES)
    .flatMap((sentence, index) => {
      const line = voice(sentence);
      if (!isFitForScript(sentence) || /\b(?:needs?|wants?|finds?|should|must|how to)\b/i.test(sentence)) return [];
      const isActivity =
        /^\w{3,}ing (?:to|a|an|the|his|her|their|in|on|up|with|for)\b/i.test(sentence) &&
        !/\b(?:is|are|was|he|she)\b/.test(sentence);
      if (!isActivity && hasFiniteVerb(sentence)) return A_PLAN.test(sentence) ? [`${line}.`] : [];
      const topic = /^(?:(?!\w+ing )[A-Z]\w+ [A-Z\d]|M(?:rs?|s|iss)\b)/.test(line) ? line : uncapitalise(line);
      return index === 0 && wordsOf(sentence).length > 1 ? [`This is about ${withArticle(topic)}.`] : [];
    });
}

function helpLines(pieces: string[], voice: (sentence: string) => string): string[] {
  const isSentence = (piece: string) => /^(?:he|she|they|I|it|we)\b|\bhelps?\b/i.test(piece);
  const things = pieces
    .filter((piece) => !isSentence(piece))
    .map((piece) => {
      const thing = voice(piece.replace(/^likes /i, ''));
      return /^M(?:rs?|s|iss)\b/.test(thing) || (thing.startsWith(piece[0]!) && pieces[0] !== piece)
        ? thing
        : uncapitalise(thing);
    });
  const groups = isEasyToRead(`One two three four five ${things.join(' and ')}`)
    ? [things]
    : things.map((thing) => [thing]);
  return [
    ...groups
      .filter((group) => group.length > 0)
      .map((group) => `${group.length > 1 ? 'These things' : 'This'} can help me: ${listOf(group)}.`),
    ...pieces.filter(isSentence).map((piece) => `${capitalise(voice(piece))}.`),
  ];
}

export function readParticulars(
  inputs: { situation: string; facts: string; helps: string },
  aboutSafety: boolean,
): Particulars {
  const account = [inputs.situation, inputs.facts, inputs.helps].join('\n');
  const voice = firstPersonVoice(account);
  const isUsable = (text: string) =>
    isFitForScript(text) &&
    (!aboutSafety || (!UNSAFE.test(text) && (WHEN_WHERE_WHO.test(text) || A_COMFORT.test(text))));
  const allFacts = shortSentences(inputs.facts).filter(Boolean);
  const facts = allFacts.slice(0, MOST_FACTS);
  const helps = sentencesOf(inputs.helps)
    .flatMap((sentence) => withoutFullStop(sentence).split(/[,;] ?(?:and )?/))
    .map(oneLine)
    .filter(Boolean);
  const isShown = (fact: string) => isUsable(fact) && isEasyToRead(asSentence(soften(fact)));
  return {
    opening: aboutSafety ? [] : openingOf(inputs.situation, voice).filter(isEasyToRead),
    facts: facts.filter(isShown).map((fact) => asSentence(soften(voice(fact)))),
    helps: helpLines(helps.filter(isUsable), (piece) => firstPersonVoice(account)(piece)),
    leftOut: [
      ...allFacts.slice(MOST_FACTS),
      ...facts.filter((fact) => !isShown(fact)),
      ...helps.filter((help) => !isUsable(help)),
    ],
  };
}
