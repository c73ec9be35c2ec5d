import type { Plan } from '../../compose/plan';
import type { Concept } from '../../practice/glossary/concept';
import { namesOf } from '../../practice/glossary/names';
import { capitalise, contentStems, oneLine, withoutFullStop, wordsOf } from '../../text/words';
import { HEADINGS } from './form';
import { asksForTheWork } from './homework';

export const QUESTION_FRAME = /^(?:what(?:['’]?s| is| are| does)|explain|define) (?:an? |the )?| mean$|[?“”"]/gi;
const A_SECOND_QUESTION = /(?:[?.,] | ?\(| [-–] | (?:and (?:how|why|what|when|where)|but|because|cos|coz)\b).*/i;
const LONGEST_NAME = 10;

/** What was asked about, without the asking or any remark after it. */
export const nameAsked = (typed: string): string =>
  withoutFullStop(oneLine(typed).replace(A_SECOND_QUESTION, '').replace(/\?/g, '').replace(QUESTION_FRAME, ''));

/** The honest answer for a concept that the glossary lacks: how to find out, with the words to ask. */
export function unknownConcept(typed: string, mentioned: Concept[], notes: string[]): Plan {
  const words = nameAsked(typed);
  const isName = words !== '' && wordsOf(words).length <= LONGEST_NAME && !asksForTheWork(typed);
  const it = isName ? `“${words}”` : 'this';
  // A word from the rest of the question is likely to be there in its everyday sense.
  const isAsked = (concept: Concept) =>
    !isName || namesOf(concept).some((name) => contentStems(name).every((each) => contentStems(words).includes(each)));
  const known = mentioned.filter(isAsked).map(({ term, subject, definition }) => ({
    label: `${capitalise(term)} (in ${subject})`,
    text: definition,
  }));
  return {
    title: `Finding out about ${it}`,
    notes: [...notes, 'This is a general answer. The tool only explains ideas that are in its word list.'],
    sections: [
      {
        heading: HEADINGS.definition,
        shape: 'paragraph',
        slots: [{ text: `This tool cannot explain ${it}, and it will not guess.`, fixed: true }],
      },
      {
        heading: HEADINGS.example,
        shape: 'paragraph',
        slots: [
          {
            label: 'Say or show your teacher',
            text: `Please can you explain ${it} and show me one example?`,
            picture: 'teacher',
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.steps,
        shape: 'steps',
        slots: [
          {
            text: 'Find the words in your book or on your sheet. Check the spelling.',
            picture: 'magnifying-glass-tilted-left',
          },
          { text: 'Read the lines around them. Look for a picture or an example.', picture: 'open-book' },
          { text: 'Type one key word here, or show your teacher this screen.', picture: 'tablet' },
        ],
      },
      {
        heading: HEADINGS.words,
        shape: 'list',
        slots:
          known.length > 0
            ? known.slice(0, 3)
            : [
                {
                  label: 'Glossary',
                  text: 'A list of key words and their meanings. It is often at the back of a book.',
                },
              ],
      },
      {
        heading: HEADINGS.question,
        shape: 'reveal',
        slots: [
          'When you have found out, how can you check that you understand?',
          { label: 'Answer', text: 'Give your own example. Ask your teacher if it fits.' },
        ],
      },
    ],
  };
}
