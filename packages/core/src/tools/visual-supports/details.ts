// What the teacher says round the labels: about the student, what goes wrong and where the board will be used.
import type { Kit } from '../../compose/kit';
import type { Adjustment } from '../../practice/visuals/adjustment';
import { ADJUSTMENTS } from '../../practice/visuals/adjustments';
import { chanceOf, sorterFrom } from '../../sorters/sorter';
import weights from '../../sorters/visual-details.json';
import { isLeftOut } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { nameLabel } from './labels';

const SENTENCES_READ = 12;
const CLAUSES_READ = 30;
const CHARACTERS_READ = 300;
const SURE = 0.5;
/** A wrong guess at what is hard costs little. One at the student's sight or hearing would be plainly false. */
const LEAST = { difficulty: 0.45, other: 0.6, disability: 0.85 };
const DISABILITIES = ['deaf', 'low-vision', 'cannot-point'];
const BETWEEN_CLAUSES = /[,;:] | [-–] | (?:and|but|so|because|as|while|when) /;

const A_RULE = /\b(?:must|never|only|do not|don['’]t|staff|an adult|supervis\w+)\b/i;
const A_HAZARD =
  /\b(?:hot|boil\w*|kettle|oven|hob|stove|kni(?:fe|ves)|blade|saw|flame|burner|chemicals?|road|allerg\w+|sharp|goggles|helmet|gloves|safety glasses)\b/i;
const A_REMINDER = /(?:^|[.\n] ?)(?:please )?(?:remember|don['’]t forget|bring) (?!to |that )([^.,\n]{2,30})\.?$/im;

const sorter = sorterFrom(weights);
const sort = (kit: Kit, words: string) => sorter(kit, withoutFullStop(words).slice(0, CHARACTERS_READ));

async function sortedSentences(text: string, kit: Kit) {
  const sentences = sentencesOf(text).slice(0, SENTENCES_READ);
  return Promise.all(sentences.map(async (sentence) => ({ sentence, sorted: await sort(kit, sentence) })));
}

export interface Details {
  adjustments: Adjustment[];
  /** Sentences that give a safety rule, as typed. */
  rules: string[];
  /** Something to bring or remember, named in a sentence of its own. */
  reminder?: string;
}

export async function detailsIn(text: string, kit: Kit): Promise<Details> {
  const sentences = await sortedSentences(text, kit);
  const clauses = sentences
    // The things in a list say nothing about the student, but the words before it may.
    .map(({ sentence, sorted }) => (chanceOf(sorted, 'list') >= SURE ? sentence.split(/[,:] /)[0]! : sentence))
    .flatMap((sentence) => sentence.split(BETWEEN_CLAUSES))
    .slice(0, CLAUSES_READ);
  const sorted = [
    ...sentences.map((each) => each.sorted).filter((each) => chanceOf(each, 'list') < SURE),
    ...(await Promise.all(clauses.map((clause) => sort(kit, clause)))),
  ];
  return {
    adjustments: ADJUSTMENTS.filter(({ id, needs, stated }) => {
      const least = DISABILITIES.includes(id) ? LEAST.disability : needs ? LEAST.difficulty : LEAST.other;
      return stated?.test(text) || sorted.some((each) => chanceOf(each, id) >= least);
    }),
    reminder: nameLabel(A_REMINDER.exec(text)?.[1]),
    rules: sentences
      .filter(
        (each) =>
          (chanceOf(each.sorted, 'safety-rule') >= SURE ||
            (A_RULE.test(each.sentence) && A_HAZARD.test(each.sentence))) &&
          chanceOf(each.sorted, 'list') < SURE,
      )
      .map(({ sentence }) => withoutFullStop(sentence))
      .filter((rule) => !isLeftOut(rule)),
  };
}
