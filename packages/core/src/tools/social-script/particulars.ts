// The teacher's own details, in the pupil's voice.
import { lacksArticle, withArticle } from '../../account/articles';
import { firstPersonVoice } from '../../account/first-person';
import { hasFiniteVerb } from '../../account/grammar';
import { isEasyToRead } from '../../safety/reading';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, oneLine, withoutFullStop, wordsOf } from '../../text/words';
import { asNote, asSentence, notesIn } from './notes';
import { isFitForSafetyScript, isFitForScript } from './screen';
import { withApostrophes } from './shorthand';
import { asScriptLine, withMyTeacher, withWriterNamed } from './writer';

type Voice = (sentence: string) => string;

const FACTS_READ = 40;
const LATER_READ = 5;
const MOST_FACTS = 14;
const A_PLAN =
  /\b(?:will(?! only)|won['’]t be|now|died|(?:is|are|am|be|we['’]re|they['’]re) (?:\w+ing|in$|off|away|on|due|cancell?ed|closed|in hospital)|(?:has|have) (?:a|an|been|moved|left)|next (?:week|term|month|year)|tomorrow|(?:on|this|next) \w+day|in (?:january|february|march|april|may|june|july|september|october|november|december))\b/i;
const WHAT_IT_IS_LIKE =
  /^(?:It (?:goes|gets|smells|echoes|can (?:be|get)|is (?:very |quite )?(?:dark|loud|noisy|busy|crowded|cold|hot))|There (?:might|may|are|is)|People|The \w+[^s]s (?!is\b))\b(?!.*\b(?:I|me|my)\b)/;
const HAS_NO_SUBJECT = /^\w+ing\b.* and will\b/;
const AN_OPINION = /,? which (?:makes|s?he|is (?:hard|confusing))\b.*/i;
const FOR_THE_WRITER =
  /\b(?:(?<!in )needs?|wants?|finds?|should|must|how to|teach|thinks|(?:we|I) (?:don['’]t|do not) know|(?:has|have) never|(?:will|won['’]t) (?:not )?(?:do|go|stop|let|listen|try|join|wear|eat\b|sit|come)(?<=not \w+|n['’]t \w+)|keeps|tends)\b|^I\b/i;
const SOMETHING_I_DO =
  /^(?:going|moving|starting|visiting|returning|having|getting|giving|taking|staying|joining|coming) (?:up |back )?(?:to|a|an|the|my|part|secondary|high|middle|year)\b/i;
const ABOUT_THE_PUPIL =
  /\b(?:for|with) (?:an? |my )?(?:autistic|y(?:ear ?)?\d+|\d+[- ]?(?:year|yo|th))\b.*|\s*\((?:age|y|\d)[^)]*\)|(?<! to| into| in| of| starting),? y(?:r|ear)? ?\d+(?=,|$)|, (?:\d\w\w grade|aged? \d+)(?=,|$)/i;
const AN_ORDER =
  /^(?:sit|stand|go|leave|bring|wear|hold|take|use|arrive|stay|have|keep) (?:near|by|next|at|in|on|with|to|an?|the|his|her|my|first|last|early|breaks)\b/i;
const AN_ADULT = /\b(?:M(?:rs?|s|iss|x)|Dr|Coach|Nurse)\.? \p{Lu}[\p{L}-]*/gu;
const SOMEONE_AWAY =
  /\b(?:(?:is|be) (?:off|away|out|absent|leaving|in hospital)|[mp]aternity|supply|sub(?:stitute)?|relief)\b/i;
const NOT_THERE =
  /\b(?:leav\w+|left|last day|away|off|be out|is out|absent|died|ill|sick|maternity|retir\w+|conference|course|back|hospital|holiday|instead of|replac\w+|usual|old|not)\b/i;

/** Literally true, with no orders. */
const soften = (text: string) =>
  text
    .replace(/\b(?:must|should)(?: not|n['’]t)\b/g, 'will try not to')
    .replace(/\bshould (?=be back|be (?:over|finished|done)|take|last|arrive)/g, 'will probably ')
    .replace(/\b(?:must|should)\b/g, 'will need to')
    .replace(/\balways\b/g, 'usually');

/** A sentence that is too long, or partly unfit, may still have a clause to keep. */
const keepable = (line: string) =>
  isEasyToRead(line) && isFitForScript(line) && !/ and \w+ (?:has never|needs|wants|thinks|finds)\b/.test(line)
    ? [line]
    : line.split(
        /,? (?:and|but|so|because) (?=(?:he|she|they|we|it|there|the|is|gets|\w+ (?:has|is|needs|gets|finds|wants))\b)|, (?=(?:he|she|they|we|it|there|people|worried|very|gets|hates)\b)/,
      );

/** Sentences first. Fragments follow as they were noted, so that no grammar is guessed for them. */
function factLines(facts: string[], voice: Voice, isSomeoneAway: boolean): string[] {
  const sentences: string[] = [];
  const fragments: string[] = [];
  for (const fact of facts) {
    // "Back on Monday" is then not the pupil's return.
    const sentence = isSomeoneAway && /^back\b/i.test(fact) ? undefined : asSentence(fact);
    const words = soften(voice(sentence ?? asNote(fact)));
    if (sentence) sentences.push(`${words}.`);
    else fragments.push(`${fragments.length === 0 ? 'Good to know' : 'Also'}: ${asNote(words)}.`);
  }
  return [...sentences, ...fragments];
}

/** What the situation itself says will happen. */
function openingOf(situation: string, voice: Voice): string[] {
  const [first = '', ...later] = sentencesOf(withApostrophes(situation))
    .flatMap((sentence) =>
      withoutFullStop(oneLine(sentence).replace(ABOUT_THE_PUPIL, '').replace(AN_OPINION, '')).split(/; | [-–] /),
    )
    .flatMap(keepable);
  const plan = (sentence: string) => {
    const whole = asSentence(sentence);
    const line = whole && voice(whole);
    return line &&
      hasFiniteVerb(sentence) &&
      (A_PLAN.test(line) || WHAT_IT_IS_LIKE.test(line)) &&
      !HAS_NO_SUBJECT.test(line)
      ? [`${soften(line)}.`]
      : [];
  };
  const isFit = (sentence: string) => isFitForScript(sentence) && !FOR_THE_WRITER.test(sentence);
  const [topic = '', ...asides] = first.split(/,(?: and)? (?=(?:\w+ ){1,2}(?:is|will|has|have)\b|s?he\b)/);
  const isTopic =
    !hasFiniteVerb(topic) ||
    (/^\w{3,}ing (?:to|a|an|the|his|her|in|on|up|with|for)\b/i.test(topic) && !/\b(?:is|are|was)\b/.test(topic));
  const rest = () => [...(isTopic ? asides : []), ...later].slice(0, LATER_READ).filter(isFit).flatMap(plan);
  if (!isFit(isTopic ? topic : first)) return rest();
  if (!isTopic) return [...plan(first), ...rest()];
  const phrase = asNote(voice(topic)).replace(/, (?=bring\b)/, '. I can ');
  const line = SOMETHING_I_DO.test(phrase)
    ? `I will be ${phrase}.`
    : `This is about ${lacksArticle(phrase.replace(/ \w+ing$/, '')) ? 'the ' : ''}${phrase}.`;
  return [...(wordsOf(topic).length > 1 ? [line] : []), ...rest()];
}

function helpLines(pieces: string[], voice: Voice): string[] {
  const isSentence = (piece: string) =>
    /^(?:he|she|they|I|it|we|can)\b|\bhelps?\b/i.test(piece) || AN_ORDER.test(piece);
  const things = pieces
    .filter((piece) => !isSentence(piece))
    .map((piece) => {
      const thing = voice(piece.replace(/^(?:likes|loves) /i, '').replace(/^own /, 'my own '));
      return /^\p{Lu}/u.test(piece) && pieces[0] !== piece && thing.startsWith(piece[0]!)
        ? thing
        : withArticle(asNote(thing));
    });
  const groups = isEasyToRead(`One two three four five ${things.join(' and ')}`)
    ? [things]
    : things.map((thing) => [thing]);
  return [
    ...groups
      .filter((group) => group.length > 0)
      .map((group) => `${group.length > 1 ? 'These things' : 'This'} can help me: ${listOf(group)}.`),
    ...pieces
      .filter(isSentence)
      .map((piece) => `${capitalise(voice(asNote(piece).replace(/^can /i, 'I can ').replace(AN_ORDER, 'I can $&')))}.`),
  ];
}

export interface Particulars {
  opening: string[];
  facts: string[];
  helps: string[];
  /** Staff who are named as being there. */
  adults: string[];
  leftOut: string[];
}

export function readParticulars(
  typed: { situation: string; facts: string; helps: string },
  aboutSafety: boolean,
): Particulars {
  const inputs = withWriterNamed(typed);
  const account = [inputs.situation, inputs.facts, inputs.helps].join('\n');
  const newVoice = () => firstPersonVoice(account, `${inputs.situation}\n${inputs.helps}`);
  const voice = newVoice();
  const isUsable = aboutSafety ? isFitForSafetyScript : isFitForScript;
  const isShown = (fact: string) => isUsable(fact) && isEasyToRead(soften(asSentence(fact) ?? fact));
  const allFacts = notesIn(inputs.facts).flatMap(keepable);
  const facts = allFacts.slice(0, FACTS_READ).filter(isShown).slice(0, MOST_FACTS);
  const helps = sentencesOf(inputs.helps)
    .flatMap((sentence) => withoutFullStop(sentence).split(/[,;] ?(?:and )?/))
    .map(oneLine)
    .filter(Boolean);
  const opening = openingOf(inputs.situation, voice).filter(isEasyToRead).map(asScriptLine);
  const gone = sentencesOf(account)
    .filter((sentence) => NOT_THERE.test(sentence))
    .flatMap((sentence) => sentence.match(AN_ADULT)?.[0] ?? []);
  const named = [...facts, ...helps.filter(isUsable)].flatMap((text) => asNote(text).match(AN_ADULT) ?? []);
  return {
    opening: aboutSafety
      ? opening.filter((line) => /\b(?:drill|practice)\b/i.test(line) && isUsable(line)).slice(0, 1)
      : opening,
    facts: factLines(facts, voice, SOMEONE_AWAY.test(inputs.situation)).map(asScriptLine),
    helps: helpLines(helps.filter(isUsable), (piece) => newVoice()(piece)).map(asScriptLine),
    adults: [...new Set(named)].filter((name) => !gone.includes(name)).map(withMyTeacher),
    leftOut: [...allFacts.filter((fact) => !facts.includes(fact)), ...helps.filter((help) => !isUsable(help))],
  };
}
