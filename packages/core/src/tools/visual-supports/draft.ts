import { clausesOf, quoted } from '../../account/clauses';
import type { Drafter } from '../../compose/plan';
import { FORMATS } from '../../practice/visuals/formats';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { chooseBoard } from './board';
import type { visualSupports } from './form';

const GENERAL_NOTE =
  'These are starter labels, because the situation does not name its steps or choices. List them after a colon, with commas, to get your own.';

const plan: Drafter<typeof visualSupports> = async ({ situation, need }, kit) => {
  const board = await chooseBoard(situation, need, kit);
  const { cards } = board;
  const format = FORMATS[board.format];
  const name = board.name ?? format.name;
  const labels = { first: cards[0]?.text, second: cards[1]?.text };
  const opening = clausesOf(situation).find((clause) => !isLeftOut(clause));
  const kind = board.why ? name : format.name;
  const why = board.why ?? format.why;
  const isNumbered = board.format === 'sequence';
  return {
    title: board.name
      ? name
      : `${name}: ${cards
          .slice(0, 2)
          .map(({ text }) => text)
          .join(', ')}`,
    notes: [...leftOutNotes(situation), ...(board.general ? [GENERAL_NOTE] : [])],
    sections: [
      {
        heading: 'Best fit',
        shape: 'paragraph',
        slots: [
          [...(opening ? [{ label: kind, text: `For ${quoted(opening)}. ${why}` }] : []), { label: kind, text: why }],
        ],
      },
      {
        heading: 'Words and pictures',
        shape: 'board',
        ownPage: true,
        // Fixed, because a card may rightly come twice in a day.
        slots: cards.map((card, index) => ({ ...card, ...(isNumbered && { label: String(index + 1) }), fixed: true })),
      },
      {
        heading: 'How to introduce it',
        shape: 'list',
        slots: [...format.introduce.map((line) => fill(line, labels)), ...(board.tip ? [board.tip] : [])],
      },
      {
        heading: 'Two alternatives',
        shape: 'list',
        slots: format.alternatives.map(([label, text]) => ({ label, text: fill(text, labels) })),
      },
    ],
  };
};

export const draft = ignoringMachineLines('situation', plan);
