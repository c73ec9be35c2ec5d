import type { Kit } from '../../compose/kit';
import type { JobId } from '../../practice/assignments/jobs';
import { NOUNS, VERBS } from '../../practice/assignments/names';
import { OWN_SIGNS, SUBJECT_SIGNS } from '../../practice/assignments/signs';
import weights from '../../sorters/assignment-parts.json';
import { chanceOf, sorterFrom, WORDS_ALONE } from '../../sorters/sorter';
import { sum } from '../../task/minutes';
import { wordsOf } from '../../text/words';
import { isWork, pieceOf, type Label, type Part } from './part';

export type Verdict = Pick<Part, 'label' | 'sureness'>;
/** `opens` says whether the words open with a verb that makes something, with another verb, or with none. */
export type Sort = (words: string, canBe?: (label: Label) => boolean, opens?: Opening) => Promise<Verdict>;
export type Opening = 'making' | 'doing' | 'naming';

const sorter = sorterFrom(weights);
const MOST_EMBEDDED = 120;
/** Keeps the best of several unlikely labels from seeming sure. */
const DOUBT = 0.1;
const NAMED_VOTE = 0.4;
const TOPIC =
  /(?<=\S \S{1,30}) (?:about|on|for|from|to|as|in|with|showing|explaining|describing|using|that|which) .*| ?\(.*/;

function isNamedBy(head: string, label: Label, opens?: Opening): boolean {
  const words = wordsOf(head.split(/ of (?!contents)/)[0]!);
  const has = (list = '', word = '') => list.split(' ').some((each) => word === each || word === `${each}s`);
  if (!opens || words.length === 0) return false;
  if (opens === 'doing') return has(VERBS[label as JobId], words[0]);
  const piece = pieceOf({ label });
  return piece ? piece.nouns.test(words.slice(-2).join(' ')) : has(NOUNS[label as JobId], words.at(-1));
}

/** A sorter for one request. What is made counts above what it is about, so the words before a topic vote again. */
export function createSort(kit: Kit, assignment: string): Sort {
  const offSubject = Object.entries(SUBJECT_SIGNS).flatMap(([label, sign]) => (sign.test(assignment) ? [] : label));
  const embedded = new Set<string>();
  const chances = (text: string) => {
    if (embedded.size < MOST_EMBEDDED) embedded.add(text);
    return sorter(embedded.has(text) ? kit : WORDS_ALONE, text);
  };
  return async (words, canBe = () => true, opens) => {
    const sorted = await chances(words);
    const whole = sorted
      .map(({ label, chance }) => ({ label: label as Label, chance }))
      .filter(
        ({ label }) => canBe(label) && !offSubject.includes(label) && (OWN_SIGNS[label as JobId]?.test(words) ?? true),
      );
    const head = words.replace(TOPIC, '') || words;
    const isWorkOfSomeKind = isWork(whole[0]!);
    const ofHead = isWorkOfSomeKind && head !== words ? await chances(head) : sorted;
    const named = whole.filter(({ label }) => isNamedBy(head, label, opens));
    const votes = whole
      .map((each) => ({
        label: each.label,
        chance:
          (isWork(each) ? (each.chance + chanceOf(ofHead, each.label)) / 2 : each.chance) +
          (each === named[0] ? NAMED_VOTE : 0),
      }))
      .sort((a, b) => b.chance - a.chance);
    const { label, chance } = isWorkOfSomeKind ? votes.find(isWork)! : votes[0]!;
    return { label, sureness: chance / (sum(votes.map((each) => each.chance)) + DOUBT) };
  };
}
