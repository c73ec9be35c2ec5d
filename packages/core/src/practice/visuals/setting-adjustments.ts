import type { Adjustment } from './adjustment';

export const SETTING_ADJUSTMENTS: readonly Adjustment[] = [
  {
    id: 'small',
    fit: 'The labels are short enough to print small.',
    tip: 'Print it at a reduced size, check that it is still easy to read, and let the student fix it in place.',
    introduce: {
      sequence: [
        'Rehearse with a full-size copy first, from “{first}” to “{last}”, in the real place if you can.',
        'Then print it small, check that the student can still make out each card, and practise with it where it will be kept. A glance shows what is next, with nothing to tick or turn.',
      ],
    },
  },
  {
    id: 'wet-place',
    tip: 'Laminate it, and fix it where it can be seen without being held.',
  },
  {
    id: 'noisy-room',
    fit: 'It can be followed however loud the room is.',
    tip: 'Go through it first somewhere quiet, then fix it where the work happens.',
  },
  {
    id: 'gets-damaged',
    tip: 'Keep spare copies, and use sturdy cards with no small parts. If it is thrown or torn, ask what the student is telling you about it.',
  },
  {
    id: 'many-adults',
    tip: 'Tell every adult who works with the student what it means and how to respond, and leave a note for cover staff.',
  },
  {
    id: 'at-home',
    tip: 'Check the wording with the family, and give them the same cards to use at home.',
  },
  {
    id: 'whole-class',
    stated:
      /(?<!\b(?:in|of|with|to|from|during|for) (?:\S+ ){0,3})\b(?:class|group|students|pupils|kids) (?:never|always|all|forget|keep|don['’]t)\b/i,
    fit: 'Everyone can use it, so nobody is singled out.',
    tip: 'Teach it to the whole class from one large copy, with small copies for anyone who wants one.',
    introduce: {
      sequence: [
        'Put one large copy where the whole group can see it, and model it once from “{first}” to “{last}”. Offer small copies to anyone who wants one.',
        'Allow enough time for every step. Give one signal to begin, then point to a card’s number in place of repeating the list.',
      ],
    },
  },
];
