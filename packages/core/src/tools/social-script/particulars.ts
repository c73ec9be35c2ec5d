// The teacher's own details, in the pupil's voice.
import { firstPersonVoice } from '../../account/first-person';
import type { Situation } from '../../practice/situations/situation';
import { isEasyToRead } from '../../safety/reading';
import { sentencesOf } from '../../text/sentences';
import { capitalise, oneLine, withoutFullStop } from '../../text/words';
import { helpLines } from './helps';
import { notesIn } from './notes';
import { openingOf } from './opening';
import { isFitForSafetyScript, isFitForScript, keepable, onlyDescribesThePupil, soften } from './screen';
import { asNote, asSentence, hasItsVerb, namesThings } from './sentences';
import { spelledOut } from './shorthand';
import { asScriptLine, withMyTeacher, withWriterNamed } from './writer';

const MOST_FACTS = 14;
const MOST_HELPS = 10;
const AN_ADULT = /\b(?:M(?:rs?|s|iss|x|me)|Dr|Coach|Nurse|Whaea|Matua|Múinteoir)\.? \p{Lu}[\p{L}-]*/gu;
const THE_OTHER_PERSON =
  /^(?:M(?:rs?|s|iss|x)\.? \w+|M[uoa]m|Dad|Gran\w*|Nana?|My (?:\w+ )?(?:teacher|friend|TA|aide|m[uoa]m|dad|brother|sister))(?= (?:is|will|has)\b)/;
const A_DRILL = /\b(?:drill|practice)\b/i;
const NOT_THERE =
  /\b(?:leav\w+|left|last day|away|off|be out|is out|absent|died|ill|sick|maternity|retir\w+|conference|course|back|hospital|holiday|instead of|replac\w+|usual|old|not)\b/i;

export interface Fact {
  text: string;
  /** The note behind it, where the rules could not make that a whole sentence. */
  note?: string;
}

export interface Particulars {
  opening: Fact[];
  facts: Fact[];
  helps: string[];
  /** Staff who are named as being there. */
  adults: string[];
  leftOut: string[];
}

/** No grammar is guessed for a fragment: it is shown as the note that it is. */
function asFacts(voiced: string[], who: string): Fact[] {
  let fragments = 0;
  return voiced.map(soften).map((words) => {
    const sentence = asSentence(words, who);
    if (sentence?.isComplete) return { text: asScriptLine(`${sentence.words}.`) };
    const hasVerb = sentence !== undefined || hasItsVerb(words);
    const lead = () => (namesThings(words) ? 'There will be' : fragments++ === 0 ? 'Good to know:' : 'Also:');
    const text = hasVerb ? `${words}.` : `${lead()} ${asNote(words)}.`;
    return { text: asScriptLine(text), note: withMyTeacher(words) };
  });
}

export function readParticulars(
  typed: { situation: string; facts: string; helps: string },
  { aboutAnother }: Situation,
  safety?: Situation,
): Particulars {
  const inputs = withWriterNamed(typed);
  const account = [inputs.situation, inputs.facts, inputs.helps].join('\n');
  const newVoice = () => firstPersonVoice(account, `${inputs.situation}\n${inputs.helps}`, aboutAnother);
  const voice = newVoice();
  const leftOut: string[] = [];
  const isUsable = (words: string) => (safety ? isFitForSafetyScript(words, safety) : isFitForScript(words));
  const isKept = (words: string) => {
    const isShown = isUsable(words) && isEasyToRead(soften(words));
    if (!isShown) leftOut.push(words);
    return isShown;
  };
  const opening = openingOf(inputs.situation, voice)
    .flatMap((line) => (isEasyToRead(line) ? line : line.split(/,? and (?=I )/)))
    .filter(isEasyToRead);
  const who = aboutAnother ? (THE_OTHER_PERSON.exec(opening[0] ?? '')?.[0] ?? 'They') : 'I';
  const notes = notesIn(inputs.facts, (piece) =>
    onlyDescribesThePupil(piece) ? [] : keepable(piece).filter(isKept),
  ).filter(isKept);
  const facts = notes.slice(0, MOST_FACTS);
  const helps = sentencesOf(inputs.helps)
    .flatMap((sentence) => withoutFullStop(sentence).split(/[,;] ?(?![^(]{0,80}\))(?:and )?/))
    .map(oneLine)
    .filter(Boolean)
    .slice(0, MOST_HELPS)
    .filter(isKept);
  const gone = sentencesOf(account)
    .filter((sentence) => NOT_THERE.test(sentence))
    .flatMap((sentence) => sentence.match(AN_ADULT)?.[0] ?? []);
  const named = [...facts, ...helps].flatMap((text) => capitalise(asNote(text)).match(AN_ADULT) ?? []);
  return {
    opening: asFacts(
      safety ? opening.filter((line) => A_DRILL.test(line) && isUsable(line)).slice(0, 1) : opening,
      who,
    ),
    facts: asFacts(
      facts.map((note) => voice(asSentence(note, who)?.words ?? spelledOut(note))),
      who,
    ),
    helps: helpLines(helps, (piece) => newVoice()(piece)).map(asScriptLine),
    adults: [...new Set(named)].filter((name) => !gone.includes(name)).map(withMyTeacher),
    leftOut: [...leftOut, ...notes.slice(MOST_FACTS)],
  };
}
