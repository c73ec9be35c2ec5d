// A teacher's notes, cut into separate facts and written as whole sentences.
import { sentencesOf } from '../../text/sentences';
import { capitalise, cut, listOf, oneLine, withoutFullStop, wordCount } from '../../text/words';
import { isClause, isOrder, isPerson, verbPlace } from './clause';
import { articleOf, isPlural } from './nouns';
import { asSentence, asThing, isOnlyAName, isThing } from './sentences';
import { CLOCK, pattern, spelledOut, withApostrophes } from './shorthand';
import { withArticles } from './small-words';

const MOST_SENTENCES = 24;
const CHARACTERS_READ = 400;
const MOST_PIECES = 12;
const LONGEST_SENTENCE = 20;
const SETS_THE_SCENE =
  /^(?:if|when|unless|once|after|before|on|at|in|during|first|then|afterwards|sometimes|usually)\b/i;
const CARRIES_ON =
  /^(?:but|so|which|who|where|because|including|like|not|or|and|with|for|until|then|unless|if|when|except|even|especially|usually|probably|maybe|mostly|just|only|e\.g|such as|near|next to|by|in|on|at|from|to|after|before)\b/i;
const IN_THE_BODY = /^(?:upper|left|right|top of(?: the)?) (?:arm|leg)$/i;
const ONLY_TIMES = pattern(`^${CLOCK}(?: (?:and|or) ${CLOCK})?$`);

/** Each sentence that was typed, without any bullet or heading before it. */
export const typedSentences = (text: string): string[] =>
  sentencesOf(withApostrophes(text).replace(/(\d) ?mins?\./g, '$1 minutes.'))
    .slice(0, MOST_SENTENCES)
    .map((sentence) => cut(sentence, CHARACTERS_READ))
    .flatMap((sentence) =>
      withoutFullStop(
        oneLine(sentence).replace(
          /^(?:[-*•]|\d{1,2}[.)] |(?:from (?:the|our) [\w ]{3,20}|when|where|note|nb):|please(?= (?:bring|wear|pack|arrive))) ?/i,
          '',
        ),
      ).split('; '),
    )
    .filter((line) => /[\p{L}\d]/u.test(line))
    .slice(0, MOST_SENTENCES);

/** What stands between commas. A condition stays with what depends on it. */
export function piecesOf(sentence: string): string[] {
  const pieces = spelledOut(sentence).split(
    /(?:,(?! \w+days?\b(?<=day, \w+))| [-–](?! \d| \w+ \d)) (?![^(]{0,80}\))(?![^"“]{0,80}["”](?:$|[ ,]))/,
  );
  if (pieces.length > MOST_PIECES || /\D: /.test(sentence)) return [sentence];
  const [first = '', second = '', ...rest] = pieces;
  const isOpening =
    SETS_THE_SCENE.test(first) && (/^(?:if|when|unless|once)/i.test(first) || (!isClause(first) && isClause(second)));
  return isOpening && second ? [`${first}, ${second}`, ...rest] : pieces;
}

export interface Written {
  /** Without its full stop. */
  words: string;
  /** No sentence could be made, so these are the words as typed. */
  isNote?: boolean;
}

interface Setting {
  /** Who does whatever has no subject, until someone else is named. */
  who: string;
  /** Whether the things named are still to come. */
  isAhead: boolean;
}

const isBareThing = (piece: string) => asSentence(piece) === undefined && isThing(piece) && !CARRIES_ON.test(piece);
const closesAList = (piece = '') => /(?:^| )(?:and|or) /.test(piece);

function thereIs(things: string[], { isAhead }: Setting): string {
  const head = things[0]!
    .replace(/ (?:in|on|at|of|with|for|by|a|each|every|per|and|or|called|until|after)\b.*/, '')
    .split(' ')
    .at(-1)!;
  const named = things.map((thing) => asThing(thing.replace(/^and /, '')));
  const list = things.length > 1 && closesAList(named.at(-1)) ? named.join(', ') : listOf(named);
  return `There ${isAhead ? 'will be' : isPlural(head) ? 'are' : 'is'} ${list}`;
}

/** How many of the pieces that follow a sentence are the rest of a list that it starts. */
function restOfList(opening: string, later: readonly string[]): number {
  if (/ (?:there|back|home|together|inside|outside)$/.test(opening)) return 0;
  const isItem = (piece: string) => !isClause(piece) && wordCount(piece) <= 7 && !/^(?:no|not|but|so)\b/i.test(piece);
  const run = [...later, 'no'].findIndex((piece) => !isItem(piece));
  const closing = later.slice(0, run).findIndex(closesAList);
  if (closing >= 0 && !closesAList(opening) && !ONLY_TIMES.test(later[0]!)) return closing + 1;
  const things = [...later, ''].findIndex(
    (piece) => !piece || !isItem(piece) || !isBareThing(piece) || wordCount(piece) > 3,
  );
  return things > 1 || isOrder(opening) || /\b(?:bring|wear|need|pack)s? /.test(opening) ? things : 0;
}

/** The sentence that starts with the first piece, and how many pieces it takes. */
function firstSentence(pieces: readonly string[], setting: Setting): [Written, used: number] {
  const [typed = '', ...later] = pieces;
  const [, note = '', tail = ''] = /^(?:and )?(.*?)( (?:but|so|because) .*)?$/.exec(typed)!;
  const sentence = asSentence(note, setting.who);
  const same = [...pieces, ''].findIndex((piece) => !/^same \w+(?: \w+)?$/i.test(piece));
  if (same > 1)
    return [
      { words: `I will have the same ${listOf(pieces.slice(0, same).map((piece) => piece.slice('same '.length)))}` },
      same,
    ];
  if (sentence) {
    const canList = !tail && !/^It (?:is (?:on|at|in|from)|takes|lasts)\b/.test(sentence);
    const items = later.slice(0, canList ? restOfList(note, later) : 0);
    const listed = closesAList(items.at(-1))
      ? [sentence, ...items].join(', ')
      : listOf([sentence, ...items.map((item) => (articleOf(item.split(' ').at(-1)!) ? asThing(item) : item))]);
    return [{ words: listed + tail }, 1 + items.length];
  }
  if (!isThing(note) || isOnlyAName(note)) return [{ words: typed, isNote: true }, 1];
  const isAlike = (piece: string) =>
    isBareThing(piece.replace(/^and /, '')) &&
    !IN_THE_BODY.test(piece) &&
    !isOnlyAName(piece) &&
    /^no /i.test(piece) === /^no /i.test(note);
  const others = tail
    ? []
    : later.slice(
        0,
        [...later, ''].findIndex((piece) => !piece || !isAlike(piece)),
      );
  return [{ words: thereIs([note, ...others], setting) + tail }, 1 + others.length];
}

/** Words that only add to the sentence before them, as they would follow it. */
function asAddition(piece: string): string | undefined {
  if (IN_THE_BODY.test(piece)) return ` in my ${piece.replace(/^top of(?: the)?/, 'upper')}`;
  if (ONLY_TIMES.test(piece)) return `, at ${piece}`;
  const isDependent = /^(?:which|who|where|because|unless|if|when|until|so|but|or)\b/.test(piece);
  const isAside = /^(?:leaving|returning|starting|finishing|arriving) /.test(piece);
  return isDependent || isAside || (CARRIES_ON.test(piece) && !isClause(piece.replace(/^(?:and|then) /, '')))
    ? `, ${piece}`
    : undefined;
}

/** Whoever the sentence is about, if a following note with no subject could be about them too. */
function personIn(sentence: string): string | undefined {
  const called =
    /\b(?:called|named|name is|(?:teacher|supervisor|driver|sub|TA|aide) is) ((?:M\w+\.? )?\p{Lu}\p{L}+)$/u.exec(
      sentence,
    )?.[1];
  const subject = sentence.split(' ').slice(0, Math.max(0, verbPlace(sentence)));
  const isOnePerson =
    subject.length > 0 &&
    isPerson(subject) &&
    !/s$|staff|children|people|one$|body$|class|school|audience/i.test(
      subject.at(-1)!.replace(/^\p{Lu}.*(?<=\S \S+)/u, ''),
    );
  return called ?? (isOnePerson ? subject.join(' ') : undefined);
}

/** Reads sentences in the order typed, since a note with no subject is about whoever came just before. */
export function noteWriter(setting: Setting): (pieces: readonly string[]) => Written[] {
  let lastNamed: string | undefined;
  return (typed) => {
    const pieces = typed.map((piece) => withArticles(spelledOut(piece)));
    const written: Written[] = [];
    for (let at = 0; at < pieces.length;) {
      const last = written.at(-1);
      const addition = last && (last.isNote && !isClause(pieces[at]!) ? `, ${pieces[at]}` : asAddition(pieces[at]!));
      if (last && addition && (wordCount(last.words + addition) <= LONGEST_SENTENCE || !asSentence(pieces[at]!))) {
        last.words += addition;
        at++;
        continue;
      }
      const isPupilsOwn =
        at === 0 &&
        /^(?:has|gets|needs|leaves|sits|uses|back|\w+ing) (?!an? (?:beard|dog|baby)|glasses|\w+ hair)/i.test(
          pieces[0]!,
        ) &&
        setting.who === 'I';
      const isOfAThing =
        /^There (?:is|will be) an? /.test(last?.words ?? '') && /^(?:has|is|does)\b(?! to)/.test(pieces[at]!);
      const [sentence, used] = firstSentence(pieces.slice(at), {
        ...setting,
        who: isPupilsOwn ? 'I' : (lastNamed ?? (isOfAThing ? 'It' : setting.who)),
      });
      written.push({ ...sentence, words: capitalise(sentence.words) });
      if (!lastNamed || !sentence.words.startsWith(lastNamed)) lastNamed = personIn(sentence.words);
      at += used;
    }
    return written;
  };
}
