// The teacher's own details, in the pupil's voice.
import { firstPersonVoice } from '../../account/first-person';
import type { Kit } from '../../compose/kit';
import type { Situation } from '../../practice/situations/situation';
import { isEasyToRead } from '../../safety/reading';
import { sentencesOf, withFullStop } from '../../text/sentences';
import { oneLine, withoutFullStop, wordCount } from '../../text/words';
import { isClause } from './clause';
import { helpLines } from './helps';
import { noteWriter, piecesOf, typedSentences } from './notes';
import { asOpening, readAccount, STILL_TO_COME } from './opening';
import { factLead, isAboutOthers, withRole, type Said } from './roles';
import { clausesToKeep, isFitForSafetyScript, isFitForScript, onlyDescribesThePupil, soften } from './screen';
import { asScriptLine, withMyTeacher, withWriterNamed } from './writer';

const MOST_FACTS = 14;
const PIECES_READ = 40;
const MOST_HELPS = 10;
/** What is typed as a known fact is one, unless the sorter is this sure that it is not. */
const SURELY_NO_FACT = -0.6;
const SURELY_A_FACT = 0.9;
const THEIRS = { likely: 0.4, unlikely: 0.1 };
const AN_ADULT =
  /\b(?:M(?:rs?|s|iss|x|me)|Dr|Coach|Nurse|Whaea|Matua|Múinteoir|Aunt(?:ie|y)?|Uncle)\.? \p{Lu}[\p{L}-]*(?:['’]\p{Lu}\p{L}+)?|(?<=\b(?:supervisor|manager|mentor|TA|aide|SNA|key ?worker) is )\p{Lu}\p{Ll}+(?=\.$)/gu;
const A_TOY = /\b(?:hold|hugg|cuddl|squeez|carry|bring)ing M(?:rs?|iss)\.? \w+\b(?!['’])/g;
const THE_OTHER_PERSON =
  /^(?:M(?:rs?|s|iss|x)\.? \w+|M[uoa]m|Dad|Gran\w*|Nana?|My (?:\w+ )?(?:teacher|friend|TA|aide|m[uoa]m|dad|brother|sister))(?= (?:is|will|has)\b)/;
/** What the pupil says is a worry to answer. It is not something that happens. */
const A_COMPLAINT = /^s?he (?:says|said|complains|(?:tells|told) (?:us|me))\b(?!.*\b(?:can|may|will)\b(?!['’]))/i;
const A_RULE = /\b(?:no|never|not|only|must|rule|allerg\w+|emergency)\b/i;
const NOT_THERE =
  /\b(?:leaving|left|last day|away|is off|be off|be out|is out|absent|died|ill|sick\b(?! bay)|maternity|leave$|retir\w+|conference|course|back|hospital|holiday|instead of|replac\w+|(?<!as )usual|not|won['’]t|had|was)\b/i;

export interface Particulars {
  opening: string[];
  facts: string[];
  helps: string[];
  /** Staff who are named as being there. */
  adults: string[];
  /** What was said about the pupil, or to whoever writes the script. */
  asides: Said[];
  /** Known facts and helps that are not in the script. */
  leftOut: string[];
  /** Notes that could not be made into sentences. */
  unread: string[];
  inPupilsVoice: (words: string) => string;
}

/** A long sentence as two, where its second half has a subject of its own. */
function inShortSentences(sentence: string): string[] {
  if (isEasyToRead(sentence)) return [sentence];
  const joint = [...sentence.matchAll(/,? (?:and|but|so) |, /g)].find(
    ({ 0: words, index }) => isClause(sentence.slice(0, index)) && isClause(sentence.slice(index + words.length)),
  );
  if (!joint || /^(?:if|when|unless)\b/i.test(sentence)) return [sentence];
  return [sentence.slice(0, joint.index), ...inShortSentences(sentence.slice(joint.index + joint[0].length))];
}

/** "It has a bin" has to stay with the sentence that says what "it" is. */
function withWhatTheyPointTo(sentences: readonly string[]): string[] {
  const lines: string[] = [];
  for (const sentence of sentences) {
    const pointsBack = lines.length > 0 && /^(?:It|They|All|He|She)\b/.test(sentence);
    lines.push(pointsBack ? `${lines.pop()} ${sentence}` : sentence);
  }
  return lines;
}

function adultsIn(lines: readonly string[]): string[] {
  const gone = lines
    .filter((line) => NOT_THERE.test(withoutFullStop(line)))
    .flatMap((line) => line.match(AN_ADULT)?.[0] ?? []);
  return [...new Set(lines.flatMap((line) => line.match(AN_ADULT) ?? []))].filter((name) => !gone.includes(name));
}

/** The last things in a list say too little to be sorted alone, so they go with its first. */
const isMoreOfTheSame = (piece: Said, [first]: readonly Said[]) =>
  piece !== first &&
  factLead(first!) > 0 &&
  !isClause(piece.words) &&
  (['pupil', 'threat', 'promise'] as const).every((role) => piece.chance(role) < SURELY_A_FACT);

async function sortedFacts(kit: Kit, facts: string): Promise<Said[][]> {
  let read = 0;
  const sentences = typedSentences(facts)
    .map((sentence) => piecesOf(sentence).flatMap(clausesToKeep))
    .filter((pieces) => (read += pieces.length) <= PIECES_READ);
  return Promise.all(sentences.map((pieces) => Promise.all(pieces.map((piece) => withRole(kit, piece)))));
}

export async function readParticulars(
  kit: Kit,
  typed: { situation: string; facts: string; helps: string },
  situation: Situation,
  isSafety: boolean,
): Promise<Particulars> {
  const inputs = withWriterNamed(typed);
  const account = [inputs.situation, inputs.facts, inputs.helps].join('\n');
  const newVoice = () => firstPersonVoice(account, `${inputs.situation}\n${inputs.helps}`, situation.aboutAnother);
  const voice = newVoice();
  const { plans, asides } = await readAccount(kit, inputs.situation);
  const leftOut: string[] = [];
  const unread: string[] = [];
  const isUsable = (said: Said) => (isSafety ? isFitForSafetyScript(said, situation) : isFitForScript(said.words));
  const readable = (line: string) => {
    if (!isEasyToRead(line)) leftOut.push(line);
    return isEasyToRead(line) ? [line] : [];
  };
  const told = (sentence: string, { chance }: Said) =>
    inShortSentences(
      soften(
        voice(sentence, chance('theirs') >= THEIRS.likely || (chance('theirs') < THEIRS.unlikely ? false : undefined)),
      ),
    ).flatMap((line) => readable(asScriptLine(withFullStop(line))));

  const opening = plans.flatMap((plan, at) => {
    const isToldHere = isSafety ? situation.inOrder && at === 0 && isUsable(plan) : true;
    const line = isToldHere && asOpening(plan, at === 0, situation);
    return line ? told(line, plan) : [];
  });

  const write = noteWriter({
    who: situation.aboutAnother ? (THE_OTHER_PERSON.exec(opening[0] ?? '')?.[0] ?? 'They') : 'I',
    isAhead:
      situation.inOrder === true ||
      STILL_TO_COME.test(inputs.situation) ||
      opening.some((line) => /\b(?:will|is \w+ing)\b/.test(line)),
  });
  const facts = (await sortedFacts(kit, inputs.facts)).flatMap((pieces) => {
    const isFact = (piece: Said) =>
      (factLead(piece) > SURELY_NO_FACT ||
        isAboutOthers(piece) ||
        isMoreOfTheSame(piece, pieces) ||
        (wordCount(piece.words) < 3 && piece.chance('pupil') < -SURELY_NO_FACT)) &&
      !onlyDescribesThePupil(piece.words) &&
      !A_COMPLAINT.test(piece.words);
    const isKept = (piece: Said) => isFact(piece) && isUsable(piece);
    // What follows words that are left out leans on them, unless it is a sentence by itself.
    const kept = pieces.filter(
      (piece, at) =>
        isKept(piece) &&
        (pieces.slice(0, at).every(isKept) ||
          (!/^(?:s?he|it|they)\b/.test(piece.words) && (isClause(piece.words) || factLead(piece) > SURELY_A_FACT))),
    );
    const dropped = pieces.filter((piece) => !kept.includes(piece));
    asides.push(...dropped.filter((piece) => factLead(piece) < 0 || A_COMPLAINT.test(piece.words)));
    leftOut.push(...dropped.filter(({ words }) => !onlyDescribesThePupil(words)).map(({ words }) => words));
    const lines = write(kept.map(({ words }) => words)).flatMap(({ words, isNote }) => {
      if (!isNote)
        return told(words, kept.find((piece) => words.toLowerCase().includes(piece.words.toLowerCase())) ?? kept[0]!);
      // A rule is never dropped. Quoted, it is true whatever it means.
      if (isSafety || A_RULE.test(words)) return readable(`My teacher’s note says, “${withMyTeacher(voice(words))}”.`);
      unread.push(withMyTeacher(words));
      return [];
    });
    return withWhatTheyPointTo(lines);
  });

  const helps = await Promise.all(
    sentencesOf(inputs.helps)
      .flatMap((sentence) => withoutFullStop(sentence).split(/[,;] ?(?![^(]{0,80}\))(?:and )?/))
      .map(oneLine)
      .filter(Boolean)
      .slice(0, MOST_HELPS)
      .map((help) => withRole(kit, help)),
  );
  const isHelp = (help: Said) => isUsable(help) && isEasyToRead(help.words);
  const helpsTold = helpLines(
    helps.filter(isHelp).map(({ words }) => words),
    (piece) => newVoice()(piece),
  ).map(asScriptLine);
  return {
    opening,
    facts: facts.slice(0, MOST_FACTS),
    helps: helpsTold,
    adults: adultsIn([...opening, ...facts, ...helpsTold].map((line) => line.replace(A_TOY, ''))),
    asides,
    unread,
    inPupilsVoice: (words) => asScriptLine(newVoice()(words)),
    leftOut: [
      ...leftOut,
      ...facts.slice(MOST_FACTS),
      ...helps.filter((help) => !isHelp(help)).map(({ words }) => words),
    ],
  };
}
