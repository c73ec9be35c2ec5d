// A cue only shows that an entry is mentioned. It is the lesson when it also accounts for every subject word.
import { sentencesOf } from '../../text/sentences';
import { TOPICS } from '.';
import { LESSONS } from './lessons';
import type { Subject, Topic } from './topic';
import { piecesOf, settingOf, stemsOf, subjectWordsOf } from './wording';

const HALF = 0.5;
const LEAST_SHARE = 0.25;
const LONG_WORD = 9;
/** The same lesson whichever story, subject or habitat it is set in. */
const takesAnySetting = ({ id, subjects }: Topic) =>
  subjects.includes('writing') ||
  subjects.includes('reading') ||
  ['food-chains', 'food-webs', 'habitats', 'adaptations'].includes(id);

/** Some verbs are content too: comparing fractions is not adding them, nor is calculating energy describing it. */
const TELLING_VERBS: Partial<Record<Subject, RegExp>> = {
  maths: /^(?:compar|order|convert|measur|draw)\w*/i,
  science: /calculat\w*/i,
};

const WITH_CONTENT = [...LESSONS, ...TOPICS].filter(({ covers }) => covers !== undefined);

const A_CAUTION = /^Say (?:never|that .*(?:never|away from|nothing is tasted))/;

function vocabularyOf({ name, covers, goal, words = [], show, model, practice, check }: Topic): Set<string> {
  const taught = sentencesOf(model).filter((sentence) => !A_CAUTION.test(sentence));
  return new Set(stemsOf([name, covers, goal, ...words, show, ...taught, practice, check].join(' ')));
}

/** “The radius from the area” has the words of “the area from the radius”, so an entry must expect the link itself. */
function mayRunBackwards({ subjects, cue, covers }: Topic, statement: string): boolean {
  const [link] = /\b(?:from(?! (?:a )?word)|given)\b/i.exec(statement) ?? [];
  return subjects[0] === 'maths' && !!link && !`${cue.exec(statement)?.[0]} ${covers}`.includes(link);
}

/** The safety rules of any science that is mentioned, which hold whatever the lesson on it is. */
export function cautionsFor(statement: string): string[] {
  const [first = []] = WITH_CONTENT.filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement))
    .map(({ model }) => sentencesOf(model).filter((sentence) => A_CAUTION.test(sentence)))
    .filter((cautions) => cautions.length > 0);
  return first;
}

export interface Fit {
  entry: Topic;
  /** How much of the subject words it accounts for. Short of all, it still accounts for one whole part of the goal. */
  share: number;
  setting: string;
}

/** `subjects` are those that the teacher named, if any. Of two entries that fit equally, the narrower wins. */
export function bestFit(statement: string, subjects: readonly Subject[]): Fit | undefined {
  const fits = WITH_CONTENT.filter(({ cue, unless }) => cue.test(statement) && !unless?.test(statement))
    .filter((entry) => subjects.length === 0 || entry.subjects.some((each) => subjects.includes(each)))
    .flatMap((entry) => {
      const found = settingOf(statement, takesAnySetting(entry));
      const setting = entry.cue.test(statement.replace(found, '')) ? found : '';
      const taught = statement.replace(setting, '');
      if (mayRunBackwards(entry, taught)) return [];
      const vocabulary = vocabularyOf(entry);
      const shareOf = (text: string) => {
        const words = [...subjectWordsOf(text), ...stemsOf(TELLING_VERBS[entry.subjects[0]!]?.exec(text)?.[0] ?? '')];
        return words.length === 0 ? 1 : words.filter((word) => vocabulary.has(word)).length / words.length;
      };
      const share = shareOf(taught);
      // One common word, such as “plants”, is only the name of a unit.
      const isTelling = ([first = '', ...more]: string[]) =>
        share > HALF || more.length > 0 || (first.length >= LONG_WORD && stemsOf(entry.name).includes(first));
      const hasAPart = piecesOf(taught).some(
        (part) => entry.cue.test(part) && shareOf(part) === 1 && isTelling(subjectWordsOf(part)),
      );
      return share === 1 || (share >= LEAST_SHARE && hasAPart) ? [{ entry, share, setting }] : [];
    });
  return fits.sort((a, b) => b.share - a.share)[0];
}
