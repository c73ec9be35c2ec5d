// One result for each shape, at the sizes that strain a page.
import type { Doc, ItemContent, Section, SectionHead, Shape } from '../../shapes/doc';

const PROSE =
  'Tell the class what is coming two minutes before the change, and put the first instruction on the board where it will stay. Offer a quieter table by the window to anyone who wants it, and say “You can start with whichever question looks friendliest to you” before you step back and wait.';

export const prose = (length: number): string =>
  PROSE.repeat(1 + length / PROSE.length)
    .slice(0, length)
    .trim();

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

export function section(shape: Shape, heading: string, items: ItemContent[], head: Partial<SectionHead> = {}): Section {
  return { shape, heading, ...head, items: items.map((item, index) => ({ ...item, id: `${heading}-${index}` })) };
}

export const doc = (title: string, sections: Section[], head: Partial<Doc> = {}): Doc => ({
  title,
  notes: [],
  sections,
  ...head,
});

const CARDS: ItemContent[] = [
  { text: 'Get your maths book and a glue stick.', picture: 'glue-stick' },
  { text: 'Cut out the six fraction strips.', picture: 'scissors' },
  { text: 'Put the strips in order, from the smallest piece to the biggest piece.' },
  { text: 'Tell your partner which two strips match.', picture: 'speech-balloon' },
  { text: 'Write one sentence about what you found.', picture: 'writing-hand' },
];

export const cardSet = (count: number, length?: number): Doc =>
  doc('Equivalent fractions', [
    section(
      'cards',
      'Steps',
      times(count, (index) => ({ ...CARDS[index % 5]!, ...(length && { text: prose(length) }) })),
    ),
  ]);

export const fullGuide: Doc = doc(
  prose(80),
  [
    section(
      'list',
      'Already working',
      times(2, () => ({ text: prose(120), quote: prose(100) })),
    ),
    section(
      'moves',
      'Moves',
      times(9, (i) => ({ label: 'Attention and movement', text: prose(240), quote: `${i} ${prose(138)}` })),
    ),
    section('paragraph', 'If you do one thing', [{ text: prose(280) }]),
  ],
  { page: 'single', notes: [prose(70), prose(110)] },
);

const DEMANDS = [
  'Starting',
  'Working memory',
  'Holding back a response',
  'Managing emotion',
  'Switching',
  'Sustained attention',
  'Planning',
  'Organising',
  'Self-checking',
];
const TILES = ['open-book', 'artist-palette', 'headphone', 'soccer-ball', 'sandwich', undefined, 'brick', 'bus'];
const LABELS = ['Read', 'Paint a picture', 'Music', 'Play outside', 'Lunch', 'Something else', 'Construction', 'Home'];
const tiles = (count: number): ItemContent[] => times(count, (i) => ({ text: LABELS[i]!, picture: TILES[i] }));

export const SAMPLES: Record<string, Doc> = {
  threeCards: cardSet(3),
  fiveCards: cardSet(5),
  tenCards: cardSet(10),
  tenLongCards: cardSet(10, 90),
  fullGuide,
  rubric: doc(
    'Writing a persuasive letter',
    [
      section('paragraph', 'Shared goal', [{ text: prose(150) }]),
      section(
        'table',
        'Rubric',
        times(4, () => ({ text: 'Reasons and evidence', cells: times(4, (i) => prose(80 + 20 * i)) })),
        {
          columns: ['Criterion', 'Starting', 'Building', 'Secure', 'Extending'],
        },
      ),
      section(
        'list',
        'Supports for anyone',
        times(3, () => ({ text: prose(120) })),
      ),
    ],
    { page: 'landscape' },
  ),
  grids: doc('Packing a bag for home time', [
    section(
      'table',
      'Steps and demands',
      times(8, (row) => ({
        text: prose(30 + 5 * row),
        cells: times(9, (i) => ['●', '', '○', ''][(i * 3 + row) % 4]!),
      })),
      {
        columns: ['Step', ...DEMANDS],
      },
    ),
    section(
      'table',
      'Record sheet',
      times(24, () => ({ text: prose(40), cells: times(5, () => '') })),
      {
        columns: ['Step', ...times(5, (i) => `Day ${i + 1}`)],
        ownPage: true,
      },
    ),
  ]),
  plan: doc('A poster about volcanoes', [
    section('meter', 'My spoons', [{ text: 'The plan needs 2 more spoons than you have.' }], {
      meter: { used: 10, total: 8 },
    }),
    section(
      'timeline',
      'Timeline',
      times(4, (i) => ({ label: 'Explore', text: prose(40 + 45 * i), minutes: 5 + 5 * i })),
    ),
    section(
      'steps',
      'Next',
      CARDS.map((card) => ({ ...card, minutes: 10 })),
    ),
    section(
      'moves',
      'Moves',
      times(2, (i) => ({ label: 'Sensory', text: prose(200), quote: prose(60 + i) })),
    ),
    section(
      'questions',
      'Questions',
      times(3, () => ({ text: `${prose(110)}?` })),
    ),
    section('reveal', 'Try one', [{ text: 'What is 3/4 of 12?' }, { label: 'Answer', text: 'Nine.' }]),
  ]),
  boards: doc('Coming in from break', [
    section(
      'board',
      'First and then',
      tiles(2).map((tile, i) => ({ ...tile, label: ['First', 'Then'][i] })),
    ),
    section('board', 'Choices', tiles(8)),
    section(
      'board',
      'My day',
      tiles(7).map((tile, i) => ({ ...tile, label: String(i + 1) })),
      { ownPage: true },
    ),
    section('paragraph', 'Script', CARDS, { ownPage: true }),
  ]),
  scripts: doc('علي حسن and 王小明: ½ × ¾ ≤ √2 🦖', [
    section('list', 'Any script', [
      { text: 'Give علي حسن 3 counters, then ask مريم.' },
      { text: 'مرحبا بكم في الصف 4، افتحوا الكتاب!' },
      { text: '请把书打开到第十二页，然后和同桌一起读第一段。'.repeat(3) },
      { label: 'प्रिया शर्मा', text: 'नमस्ते, अपनी किताब खोलिए। Then Zoë, Nguyễn, Дмитрий, Ελένη and שרה join in.' },
      { text: 'x² + π ≠ ∞ → ☐ ✓ 👩🏽‍🔬 🇬🇧 <b>3*4 & 5*6</b> first office flag' },
      { text: 'https://example.org/'.repeat(8) },
    ]),
  ]),
};
