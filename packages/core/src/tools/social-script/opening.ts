// What the situation itself says will happen, apart from what it says about the pupil.
import { lacksArticle } from '../../account/articles';
import { hasFiniteVerb } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { oneLine, withoutFullStop, wordsOf } from '../../text/words';
import { isFitForScript, keepable } from './screen';
import { asNote, asSentence, lacksItsSubject } from './sentences';
import { withApostrophes } from './shorthand';

const LATER_READ = 5;
const LONGEST_TOPIC = 12;
const A_PLAN =
  /\b(?:will(?! only)|won['’]t be|m(?:ay|ight) have to|now|died|(?:is|are|am|be|we['’]re|they['’]re) (?:\w+ing|in$|off|away|on|due|cancell?ed|closed|in hospital)|(?:has|have) (?:a|an|been|moved|left)|next (?:week|term|month|year)|tomorrow|(?:on|this|next) \w+day|in (?:january|february|march|april|may|june|july|september|october|november|december))\b/i;
const WHAT_IT_IS_LIKE =
  /^(?:It (?:goes|gets|smells|echoes|can (?:be|get)|is (?:very |quite )?(?:dark|loud|noisy|busy|crowded|cold|hot))|There (?:might|may|are|is)|People|Our (?:school|class)|The (?!\w+ (?:has|had|is|was)\b)\w+ \w+s)\b(?!.*\b(?:I|me|my)\b)/;
const NAMES_A_TOPIC = /^\w{3,}ing\b(?!.{0,30} (?:is|are|will)\b)/;
const AN_OPINION = /,? which (?:makes|s?he|is (?:hard|confusing))\b.*/i;
const FOR_THE_WRITER =
  /\b(?:(?<!in )needs?|wants?|finds?|should|must|(?:how|what) to|teach|thinks?|asks|sorry(?! for)|(?:we|I) (?:don['’]t|do not) know|(?:has|have) never|(?:will|won['’]t) (?:not )?(?:do|go|stop|let|listen|try|join|wear|use|take|eat\b|sit|come)(?<=not \w+|n['’]t \w+)|keeps|tends)\b|^I\b/i;
const SOMETHING_I_DO =
  /^(?:going|moving|starting|visiting|returning|having(?! to)|giving|taking|staying|joining|coming) (?:up |back )?(?:to|a|an|the|my|part|secondary|high|middle|year)\b/i;
const ABOUT_THE_PUPIL =
  /\b(?:for|with) (?:an? |my )?(?:autistic|y(?:ear ?)?\d+|\d+[- ]?(?:year|yo|th))\b.*|\s?\((?:age|y|\d)[^)]{0,30}\)|(?<! to| into| in| of| starting),? y(?:r|ear)? ?\d+(?=,|$)/i;

export function openingOf(situation: string, voice: (sentence: string) => string): string[] {
  const [first = '', ...later] = sentencesOf(withApostrophes(situation))
    .slice(0, LATER_READ)
    .flatMap((sentence) =>
      withoutFullStop(oneLine(sentence).replace(ABOUT_THE_PUPIL, '').replace(AN_OPINION, '')).split(/; | [-–/] /),
    )
    .flatMap(keepable);
  const isFit = (words: string) => isFitForScript(words) && !FOR_THE_WRITER.test(words);
  const plan = (words: string) => {
    const voiced =
      hasFiniteVerb(words) && isFit(words) && !lacksItsSubject(words)
        ? voice(words).replace(/(?<=(?:in|live|stay) with )them\b/, 'us')
        : '';
    const sentence = asSentence(voiced);
    if (NAMES_A_TOPIC.test(words)) return [];
    const line = sentence?.isComplete ? sentence.words : voiced.split(', ')[0]!;
    return hasFiniteVerb(line) && (A_PLAN.test(line) || WHAT_IT_IS_LIKE.test(line)) ? [line] : [];
  };
  const [topic = '', ...asides] = first.split(/,(?: and)? (?![^(]{0,80}\))/);
  const isTopic =
    !hasFiniteVerb(topic) ||
    (/^\w{3,}ing (?:to|a|an|the|his|her|in|on|up|with|for)\b/i.test(topic) && !/\b(?:is|are|was)\b/.test(topic));
  if (!isTopic) return [isFit(first) ? first : topic, ...later.slice(0, LATER_READ)].flatMap(plan);
  const phrase = asNote(voice(topic));
  const line = SOMETHING_I_DO.test(phrase)
    ? `I will be ${phrase}`
    : `This is about ${lacksArticle(phrase.replace(/ \w+ing$/, '')) ? 'the ' : ''}${phrase}`;
  const { length } = wordsOf(topic);
  const namesIt = isFit(topic) && length > 1 && length <= LONGEST_TOPIC && !/^I /.test(asSentence(topic)?.words ?? '');
  return [...(namesIt ? [line] : []), ...[...asides, ...later].slice(0, LATER_READ).flatMap(plan)];
}
