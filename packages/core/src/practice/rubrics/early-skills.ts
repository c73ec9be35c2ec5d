import type { SkillRubric } from './rubric';

/** Goals that are common in the first years of school. */
export const EARLY_SKILLS: readonly SkillRubric[] = [
  {
    cue: /\b(?:repeating|AB+C?) patterns?\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Copying and continuing',
        levels: [
          'Matches each item to a pattern laid out beside it',
          'Adds the next two items to a started pattern',
          'Continues a pattern for three more repeats',
          'Continues a pattern that stops part-way through a repeat',
        ],
      },
      {
        name: 'Making a pattern',
        levels: [
          'Chooses two kinds of item to use',
          'Makes own pattern that alternates two items',
          'Makes own pattern with three items in each repeat',
          'Shows the same pattern with sounds, actions or other objects',
        ],
      },
      {
        name: 'Spotting the rule',
        levels: [
          'Points to what comes next, from two choices',
          'Says or shows the part that repeats',
          'Finds and fixes a mistake in a pattern',
          'Predicts an item further along, and shows why',
        ],
      },
    ],
    supports: [
      'Give a strip of boxes, so that each item has its own place.',
      'Put out only the items needed, and say or tap the pattern together first.',
    ],
  },
  {
    cue: /\b(?:C+VC+ words|blend\w* (?:and segment|sounds|to read)|segment\w* (?:and blend|words|sounds)|digraphs?|phonemes?|phonics)\b/i,
    field: 'reading',
    criteria: [
      {
        name: 'Sounds',
        levels: [
          'Matches a sound to its letters, from two choices',
          'Gives the taught sounds with a sound mat',
          'Gives each taught sound on seeing its letters',
          'Spots the taught sounds inside longer words',
        ],
      },
      {
        name: 'Blending',
        levels: [
          'Picks the picture for a word that is sounded out',
          'Blends a word after sounding it out with someone',
          'Sounds out and blends new words',
          'Reads the words in a sentence and shows what it means',
        ],
      },
      {
        name: 'Segmenting',
        levels: [
          'Picks the first sound of a word',
          'Moves a counter for each sound in a word',
          'Builds or writes a word with every sound in order',
          'Changes one sound to make a new word',
        ],
      },
    ],
    supports: [
      'Keep sound mats, letter tiles and a frame with one box for each sound on the table.',
      'Let pupils show a word by pointing to its picture or building it, as well as by saying it.',
    ],
  },
  {
    cue: /\b(?:equal groups|shar\w+ .{0,25}equally|arrays?|doubl\w+ and halv\w+|doubles and halves)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Equal groups',
        levels: [
          'Says or shows whether two groups are the same',
          'Makes equal groups by copying a model',
          'Makes equal groups to fit each question',
          'Shows which amounts cannot be split equally, and why',
        ],
      },
      {
        name: 'Finding the answer',
        levels: [
          'Counts the objects in one group',
          'Finds the answer by moving objects',
          'Finds the answer with a drawing or a known fact',
          'Uses one fact to work out a related one',
        ],
      },
      {
        name: 'Recording',
        levels: [
          'Picks the picture that matches the objects',
          'Fills the gaps in a number sentence',
          'Writes or builds a number sentence to match',
          'Makes up a story for a number sentence',
        ],
      },
    ],
    supports: [
      'Give counters, with a plate or hoop for each group.',
      'Keep a sentence to complete in view: “… groups of … make …”.',
    ],
  },
  {
    cue: /\b(?:mix\w* (?:\w+ ){0,2}(?:colou?rs|tints|shades)|colou?r (?:mixing|wheel))\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Mixing',
        levels: [
          'Stirs two given colours together',
          'Mixes a named colour by following a chart',
          'Mixes each colour that is asked for, evenly',
          'Adjusts a mix a little at a time to match a sample',
        ],
      },
      {
        name: 'Knowing the colours',
        levels: [
          'Points to a named colour',
          'Shows which two colours made a mix',
          'Predicts what two colours will make',
          'Explains how the amounts change the result',
        ],
      },
      {
        name: 'Using the tools',
        levels: [
          'Puts paint on the palette with a chosen tool',
          'Cleans the brush between colours, with a picture reminder',
          'Keeps each colour clean from palette to page',
          'Keeps a record of mixes so that one can be made again',
        ],
      },
    ],
    supports: [
      'Put a picture chart of the mixes by each palette.',
      'Offer long brushes, sponges or paint sealed in a bag, so that nobody has to touch it.',
    ],
  },
  {
    cue: /\b(?:(?:identify|name|recogni[sz]e|manage)\w* (?:\w+ ){0,3}(?:emotions|feelings)(?! of)|(?:calming|coping) strateg\w+|zones of regulation)\b/i,
    field: 'personal',
    criteria: [
      {
        name: 'Naming feelings',
        levels: [
          'Picks a feeling picture for a character, from two',
          'Names a feeling in a story or example',
          'Shows a feeling by word, sign or picture, with “not sure” allowed',
          'Describes how two people can feel differently about one event',
        ],
      },
      {
        name: 'Noticing clues',
        levels: [
          'Points to a place on a body outline',
          'Matches a body clue to a feeling',
          'Gives a body clue or event that goes with a feeling',
          'Describes an early clue that a feeling is growing',
        ],
      },
      {
        name: 'Choosing what helps',
        levels: [
          'Tries one strategy at a calm time',
          'Picks a strategy from two',
          'Chooses a strategy to suit a situation',
          'Makes a plan that says what helps and who to ask',
        ],
      },
    ],
    supports: [
      'Use made-up characters, so that nobody has to share their own feelings.',
      'Keep feeling pictures and strategy cards in reach, and accept pointing as an answer.',
    ],
  },
  {
    cue: /\b(?:add|subtract)\w* (?:\w+ ){0,4}(?:within|to) [12]0\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing the question',
        levels: [
          'Counts out the starting number with objects',
          'Shows adding or taking away by copying a model',
          'Shows each question with objects, a drawing or a number line',
          'Shows one question in two different ways',
        ],
      },
      {
        name: 'Finding the answer',
        levels: [
          'Counts all the objects to find the answer',
          'Counts on or back from the starting number',
          'Gets the answers right, using number bonds where they help',
          'Finds a missing number in any place in the number sentence',
        ],
      },
      {
        name: 'Recording',
        levels: [
          'Picks the number card for the answer',
          'Fills the gaps in a number sentence',
          'Writes or builds the whole number sentence',
          'Writes a related number sentence that checks it',
        ],
      },
    ],
    supports: [
      'Keep counters, ten frames and a number line on every table.',
      'Read each question aloud, and show one at a time.',
    ],
  },
];
