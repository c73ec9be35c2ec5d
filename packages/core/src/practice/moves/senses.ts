// Things that are hard on the senses wherever in a lesson they turn up.
import { says } from '../triggers/cues';
import type { Situation } from './situation';

const SMELLY = says(
  'vinegar|onions?|garlic|yeast|spices|iodine|ammonia|acetone|ethanol|nail (?:polish|varnish)|permanent markers?|sharpies|compost|manure|incense|liver|raw fish',
);
const WET = says(
  'cornstarch|cornflour|shaving (?:foam|cream)|jelly|gelatine?|syrup|(?:vegetable|cooking) oil|washing-up liquid|dish soap|ice cubes|wet (?:\\w+ )?(?:towels?|wool|sand|soil|paper)|marshmallows|eggs?(?= (?:white|yolk))|worms|woodlice|mealworms|soaked \\w+|(?<=with |in |the |use )chalk|(?<!in |permanent )ink(?! will| mark)|(?<=the |wallpaper |flour )paste|plaster',
);
const BRIGHT = says('(?<!your )torch(?:es)?|flashlights?|ray box(?:es)?|lasers?');
const SUDDEN = says(
  '(?<=(?:blow up|blows up|inflates?|pops?|rubs?) (?:\\w+ )?)balloons?|(?:bottle|water|straw) rockets?|hair ?dryers?|blenders?|(?<!(?:visual|silent|sand) )timer (?:goes|rings|sounds)',
);
const NOT_HANDLED = says(
  'story|poem|picture|photo\\w*|draw\\w*|imagine|overnight|makes them|word|write|writes|read|reads',
);

const met = (things: RegExp) =>
  ({ kind: 'touch-mess', adult: true, cue: things, thing: things, unless: NOT_HANDLED }) as const;

export const SENSES: readonly Situation[] = [
  {
    id: 'smelly-thing',
    ...met(SMELLY),
    weight: 3,
    phrases: ['Add the vinegar', 'Chop the onions', 'Put a drop of iodine on it', 'Fill the pot with compost'],
    moves: [
      [
        'sensory',
        '7.4',
        'Warn pupils about the smell of the {thing}, and keep it covered until this step. Check for asthma and allergies, air the room, and let anyone step back or work by a window.',
      ],
    ],
  },
  {
    id: 'wet-thing',
    ...met(WET),
    adult: false,
    weight: 3,
    phrases: ['Stir in the cornflour', 'Hand out the marshmallows', 'Roll ink onto the block', 'Pick up the worms'],
    moves: [
      [
        'sensory',
        '4.2',
        'Check allergies, offer gloves or a tool for handling the {thing}, and keep a damp cloth in reach. A pupil who cannot bear the feel can direct a partner instead.',
      ],
    ],
  },
  {
    id: 'bright-thing',
    ...met(BRIGHT),
    weight: 2,
    phrases: ['Shine the torch on it', 'Give each pair a flashlight', 'Switch on the ray box'],
    moves: [
      [
        'sensory',
        '7.4',
        'Agree that light from the {thing} is never flashed or pointed at a face, and say before it goes on. Keep one spot out of the beam for anyone sensitive to glare.',
      ],
    ],
  },
  {
    id: 'sudden-thing',
    ...met(SUDDEN),
    weight: 2,
    phrases: [
      'Blow up the balloon',
      'Launch the bottle rocket',
      'When the timer goes, swap',
      'Dry it with a hairdryer',
    ],
    moves: [
      [
        'sensory',
        '7.4',
        'Say beforehand that this part may bring a sudden noise, and offer ear defenders and a place further away. Waiting for it can be as hard as hearing it.',
      ],
    ],
  },
];
