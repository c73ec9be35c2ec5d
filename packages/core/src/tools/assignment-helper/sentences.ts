// An assignment's sentences, and the places where each might be cut. Nothing is cut for good until it has been sorted.
import { isAnOrder } from '../../task/items/orders';
import { OPENS_A_CHOICE } from '../../task/items/sentence';
import { sentencesOf } from '../../text/sentences';
import { listOf, oneLine, uncapitalise, withoutFullStop } from '../../text/words';

export interface Sentence {
  text: string;
  /** It is on a line of a bulleted or numbered list. */
  isListed: boolean;
  /** Its list is of what the work must contain. */
  isIncluded?: boolean;
}

export interface Fragment {
  text: string;
  /** The marks or words that joined it to the one before, exactly as typed. */
  joint: string;
}

const LIST_MARK = /^\s*(?:[-•*–☐□✓]|(?:step |q)?\d{1,2}[.):]|\(?[a-h]\)|(?:part|task|step) \w ?[-–:.])\s+/i;
const INLINE_NUMBER = /(?:^| )\(?(?:\d[.)] (?=\p{L})|[A-Ha-h]\) )/u;
const BRACKETED_OR_QUOTED = /\([^()]*\)|\[[^[\]]*\]|“[^“”]*”|"[^"]*"|(?<!\w)['‘][^'‘’]{3,200}['’](?!\w)/g;
const JOINT =
  /[,;]? (?:and then|then|and also|plus) |[,;] (?:and )?|: | [-–—] | (?:and|\+|&) | (?:with|including|that includes|which includes) /g;
const EXAMPLES =
  /\b(?:e\.?g\.?|such as|for example,?) [^;:]*?(?=,? then |$)|^Using [^,]{3,80}(?=, )|(?<=: )using [^,]{3,80}(?=, )/g;
const OPENS_CONTENTS =
  /(?:^|,? )(?:(?:(?:it|you|your \w+(?: \w+)?|that|which|and) )?(?:(?:must|should|needs? to) )?(?:includ\w+|have|contain|cover|show|with|write (?:something )?about)\b[^.:]{0,22}|you (?:need to|must|will|should)|requirements|success criteria|checklist)$/i;
/** A sentence may end in a letter, as "Part A." does, or in its marks. */
const UNMARKED_END = /(?<=[ -][A-F]\.|\d (?:marks|points)\)) (?=\p{Lu}\p{Ll})/gu;
const OPENS_A_THING = /^(?:an?|the|your|\d\S*|one|two|three|four|five|six|at least) /i;

function linesOf(text: string): Sentence[] {
  return text
    .split('\n')
    .flatMap((line) => {
      const [opening = '', ...numbered] = line.split(INLINE_NUMBER);
      const isAList = numbered.length >= 2 && /(?:^| )\(?(?:1[.)]|a\)) /i.test(line);
      return isAList ? [opening, ...numbered.map((entry) => `- ${entry}`)] : [line];
    })
    .map((line) => ({
      text: oneLine(line.replace(LIST_MARK, '').replace(/^#+ |\*\*/g, '')),
      isListed: LIST_MARK.test(line),
    }))
    .filter((line) => /[\p{L}\d]/u.test(line.text));
}

/** A full stop inside brackets ends nothing. */
function wholeSentences(line: string): string[] {
  const sentences: string[] = [];
  for (const sentence of sentencesOf(line.replace(UNMARKED_END, '\n'))) {
    const goesOn =
      /\([^()]*$/.test(sentences.at(-1) ?? '') || (sentences.length > 0 && /^\(\d[^()]*\)$/.test(sentence));
    sentences.push(goesOn ? `${sentences.pop()} ${sentence}` : sentence);
  }
  return sentences;
}

/** A list of options becomes part of the sentence that offers them, and words that only open a list are dropped. */
export function sentencesIn(text: string): Sentence[] {
  const lines = linesOf(text);
  const sentences: Sentence[] = [];
  for (let at = 0; at < lines.length; at++) {
    const { text: line, isListed } = lines[at]!;
    sentences.push(
      ...wholeSentences(line).map((each) => ({ text: withoutFullStop(each).replace(/^[-–—] /, ''), isListed })),
    );
    if (isListed) continue;
    const lead = sentences.at(-1)!;
    const entries: string[] = [];
    const takeEntries = () => {
      while (lines[at + 1]?.isListed) entries.push(withoutFullStop(lines[++at]!.text));
      return entries.length > 0;
    };
    const offer = /\b(?:choose|pick|select|do|complete) .*/i.exec(lead.text)?.[0];
    if (
      offer &&
      OPENS_A_CHOICE.test(offer) &&
      (line.endsWith(':') || /^(?:choose|pick)(?: \w+){1,2}$/i.test(offer)) &&
      takeEntries()
    )
      lead.text = `${offer}: ${listOf(entries.map(uncapitalise), 'or')}`;
    else if (line.endsWith(':') && OPENS_CONTENTS.test(lead.text) && takeEntries()) {
      lead.text = lead.text.replace(OPENS_CONTENTS, '');
      sentences.push(...entries.map((entry) => ({ text: entry, isListed: true, isIncluded: true })));
    }
  }
  return sentences.filter((sentence) => sentence.text);
}

export function fragmentsOf(sentence: string): Fragment[] {
  const blank = (words: string) => '_'.repeat(words.length);
  const masked = sentence.replace(BRACKETED_OR_QUOTED, blank).replace(EXAMPLES, blank);
  const fragments: Fragment[] = [];
  let [from, joint] = [0, ''];
  for (const { 0: next, index } of masked.matchAll(JOINT)) {
    const [left, right] = [sentence.slice(from, index), sentence.slice(index + next.length, index + 200)];
    const isInAList = /^(?:[,:]| with| [-–—])/.test(joint);
    const isApart =
      next === ' with '
        ? /, | and | \+ /.test(masked.slice(index, index + 200)) || OPENS_A_THING.test(right)
        : !/^ (?:and|&) $/.test(next) ||
          OPENS_A_THING.test(right) ||
          isAnOrder(right) ||
          (isInAList && joint !== ': ') ||
          /^includ/i.test(left);
    const isOneName =
      next === ' with ' ? !left.includes(' ') : next === ' and ' && /\d$/.test(left) && /^\d/.test(right);
    const isOneOrder = next === ' and ' && /^(?:write|prepare|plan|draft)$/i.test(left);
    if (!isApart || isOneName || isOneOrder || !left) continue;
    fragments.push({ text: left, joint });
    [from, joint] = [index + next.length, next];
    // What follows the colon is one question, however many commas it has.
    if (next === ': ' && sentence.endsWith('?')) break;
  }
  return [...fragments, { text: sentence.slice(from), joint }];
}
