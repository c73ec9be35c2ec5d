// A skill told as a run of actions: "ordering, paying with her card and waiting for her number".
import { AFTER_OBJECT } from '../../account/first-person';
import { fromGerund } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';

const FEWEST_PARTS = 3;
const LONGEST_SENTENCE = 600;
const BETWEEN_PARTS = /, (?:and |then )*| (?:and then|and|then) (?=\w+ing\b)/;

/** A step speaks to the learner. */
export const toTheLearner = (step: string): string =>
  step
    .replace(/\b(?:him|her)self\b/gi, 'yourself')
    .replace(/\b(?:his|her)\b/gi, (word, at: number) =>
      AFTER_OBJECT.test(step.slice(at + word.length)) ? word : 'your',
    )
    .replace(/(?<!your|their) own\b/, ' your own');

/** Each part as an instruction, with the words before them. A part with no verb of its own stays as typed. */
export function namedParts(text: string): { lead: string; items: string[] } | undefined {
  for (const sentence of sentencesOf(text)
    .filter(({ length }) => length <= LONGEST_SENTENCE)
    .slice(0, 3)) {
    const [, lead = '', list = ''] = /^(?:([^,]*?)(?::| [-–]) )?(.*)/.exec(withoutFullStop(sentence)) ?? [];
    const parts = list.split(BETWEEN_PARTS);
    const actions = parts.map(fromGerund);
    const count = actions.filter(Boolean).length;
    if (count >= FEWEST_PARTS && count * 2 > parts.length) {
      const items = parts.map((part, at) => actions[at] ?? part);
      return { lead, items: lead ? items : items.slice(actions.findIndex(Boolean)) };
    }
  }
  return undefined;
}
