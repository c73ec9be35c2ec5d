// Swaps known names out of what is sent, and back into what returns.
import { mapDocText, type Doc } from '../shapes/doc';
import { capitalise, characterCount, fold, oneLine } from '../text/words';
import { createNameFinder, endOf, isInitial, replaceSpans } from './names-find';
import { MADE_UP_NAME, MADE_UP_NAMES } from './names-made-up';

/** Stands for the child whom a result is for, in everything sent and in the stored Markdown. */
export const NAME_PLACEHOLDER = '{pupil}';

const ANY_MADE_UP = new RegExp(MADE_UP_NAME, 'gi');

type Case = 'lower' | 'upper' | 'title';

function caseOf(word: string): Case {
  const [lower, upper] = [word.toLowerCase(), word.toUpperCase()];
  if (lower === upper) return 'title';
  return word === lower ? 'lower' : word === upper ? 'upper' : 'title';
}

const inCase = (word: string, wanted: Case) =>
  wanted === 'upper' ? word.toUpperCase() : wanted === 'lower' ? word.toLowerCase() : capitalise(word);

/** One word of one name, and how it was typed in each case. */
interface Swapped {
  madeUp: string;
  typed: Partial<Record<Case, string>>;
}

/** The swaps for one request. Made-up names are given in order of mention, so none follows a pupil to the next. */
export interface NameSwap {
  out(text: string): string;
  /** Gives back each name as it was typed, and never more of it than that. The child's placeholder stays. */
  back(text: string): string;
  madeUpNames(): string[];
}

/** Uses a list of names without showing it, so a pupil's screen may hold one. */
export interface NameGuard {
  /** `typed` is all the text that will go through the swap. */
  swapFor(typed: string, childName?: string): NameSwap;
  /** For a file name: a doubtful word goes too, such as "will" where a pupil is named Will. */
  strip(text: string): string;
}

export function guardNames(listed: readonly string[]): NameGuard {
  const list = createNameFinder(listed);

  function swapFor(typed: string, childName = ''): NameSwap {
    const child = createNameFinder([childName]);
    const everyone = childName ? createNameFinder([childName, ...listed]) : list;
    const childsKeys = (text: string) => new Set(child.candidates(text).map(({ key }) => key));
    const wholeName = [...childsKeys(childName)];
    const holdsChildsName = (text: string) =>
      wholeName.length > 0 && wholeName.every((key) => childsKeys(text).has(key));
    // "Priya Shah" is the child called Priya on the form, unless the list has a second Priya.
    const isListedOnce = listed.filter(holdsChildsName).length === 1;
    const taken = new Set(fold([typed, childName, ...listed].join(' ')).match(ANY_MADE_UP));
    const free = MADE_UP_NAMES.filter((name) => !taken.has(name.toLowerCase()));
    const bySpelling = new Map<string, Swapped[]>();
    const byMadeUp = new Map<string, Swapped>();

    // A second spelling in the same case ("McKay", "Mckay") gets its own name, so that quotes come back exact.
    function madeUpFor(word: string): string {
      const [spelling, wordCase] = [word.toLowerCase(), caseOf(word)];
      const known = bySpelling.get(spelling) ?? [];
      let swapped = known.find(({ typed }) => (typed[wordCase] ?? word) === word);
      if (!swapped) {
        const madeUp = free[byMadeUp.size];
        if (!madeUp) return 'someone';
        swapped = { madeUp, typed: {} };
        bySpelling.set(spelling, [...known, swapped]);
        byMadeUp.set(madeUp.toLowerCase(), swapped);
      }
      swapped.typed[wordCase] = word;
      return inCase(swapped.madeUp, wordCase);
    }

    function nameFor(madeUp: string): string {
      const typed = byMadeUp.get(madeUp.toLowerCase())?.typed;
      if (!typed) return madeUp;
      const wanted = caseOf(madeUp);
      // The server lowers a first letter to join two sentences, but a name keeps its capital.
      return typed[wanted] ?? typed.title ?? inCase(typed.lower ?? typed.upper!, wanted === 'upper' ? wanted : 'title');
    }

    return {
      out: (text) =>
        replaceSpans(
          text,
          everyone.mentions(text).flatMap((words) => {
            const [start, end] = [words[0]!.start, endOf(words[words.length - 1]!)];
            if (start > 0 && text.startsWith(NAME_PLACEHOLDER, start - 1)) return [];
            const isChild = words.every(child.knows) || (isListedOnce && holdsChildsName(text.slice(start, end)));
            if (isChild) return [{ start, end, by: NAME_PLACEHOLDER }];
            // The "B" of "Sam B" names nobody, and keeps two Sams apart.
            return words
              .filter((word) => words.length === 1 || !isInitial(word))
              .map((word) => ({ start: word.start, end: endOf(word), by: madeUpFor(word.text) }));
          }),
        ),
      back: (text) => (byMadeUp.size === 0 ? text : text.replace(ANY_MADE_UP, nameFor)),
      madeUpNames: () => [...byMadeUp.values()].map(({ madeUp }) => madeUp),
    };
  }

  function strip(text: string): string {
    const inFullNames = new Set(list.mentions(text).flatMap((words) => words.map(({ start }) => start)));
    const spans = list
      .candidates(text)
      .filter((word) => !isInitial(word) || inFullNames.has(word.start))
      .map((word) => {
        const possessive = /^['’]?s\b/i.exec(text.slice(endOf(word), endOf(word) + 3))?.[0] ?? '';
        return { start: word.start, end: endOf(word) + possessive.length, by: ' ' };
      });
    return oneLine(replaceSpans(text, spans));
  }

  return { swapFor, strip };
}

export const NO_NAMES = guardNames([]);

/** Swaps each mention of one child for the placeholder. */
export const removeName = (text: string, childName: string): string => NO_NAMES.swapFor(text, childName).out(text);

/** A length limit counts what stands for a name as one character, so that a swap never pushes a text over it. */
export const lengthAsTyped = (text: string): number =>
  characterCount(text.replace(ANY_MADE_UP, '_').split(NAME_PLACEHOLDER).join('_'));

/** Puts the child's name back for one screen or sheet. An unnamed copy says "the pupil". */
export function restoreName(doc: Doc, name = ''): Doc {
  return mapDocText(doc, (text) => text.split(NAME_PLACEHOLDER).join(name.trim() || 'the pupil'));
}
