import type { SkillRubric } from './rubric';

export const SINGLE_SKILLS: readonly SkillRubric[] = [
  {
    // Conduct is never graded. What can be taught and seen is a pupil finding their own way to take part.
    cue: /\b(?:behaviou?r|conduct) (?:rubric|levels|scale|expectations|during|in (?:class|lessons|assembly))\b/i,
    field: 'personal',
    criteria: [
      {
        name: 'Knowing what helps',
        levels: [
          'Tries a seat, place or object that is offered',
          'Picks between two things that might help',
          'Chooses what helps them listen before the session begins',
          'Explains what helps on different days',
        ],
      },
      {
        name: 'Sharing an idea',
        levels: [
          'Responds by word, sign or pointing when invited',
          'Tells a partner or jots an idea down',
          'Uses an agreed signal or note to get an idea heard',
          'Builds on what someone else has said',
        ],
      },
      {
        name: 'Asking for what is needed',
        levels: [
          'Accepts or turns down an offered break',
          'Points to a help or break card that is nearby',
          'Asks for help or a pause in their own way',
          'Suggests a change that would make next time easier',
        ],
      },
    ],
    supports: [
      'Offer everyone a choice of where to sit or stand, and something to hold.',
      'Fill this in with the pupil, in private. Nothing is earned or lost at any level.',
    ],
  },
  {
    cue: /\btell(?:ing)? (?:the )?time|\bclocks?\b|\banalog(?:ue)?\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Reading a clock',
        levels: [
          'Points to the hour hand and the minute hand',
          'Reads a time with a labelled clock face alongside',
          'Reads the taught times on any clock face',
          'Works out a time from the hour hand alone and explains how',
        ],
      },
      {
        name: 'Showing a time',
        levels: [
          'Matches a written time to one of two clocks',
          'Sets the hands to copy a given clock',
          'Sets or draws both hands for a spoken or written time',
          'Finds and explains the error in a wrongly drawn clock',
        ],
      },
      {
        name: 'Using time',
        levels: [
          'Links a time to an event in the day',
          'Puts times in order',
          'Says what the time will be after a given interval',
          'Plans a timetable and checks that it works',
        ],
      },
    ],
    supports: [
      'Give a geared clock to turn, with the hands in two colours and the minutes labelled.',
      'Unroll the clock face into a number line, and show the digital time beside it.',
    ],
  },
  {
    cue: /\bcount(?:ing)? (?:\w+ ){0,2}(?:to|in|on|back\w*)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Counting sequence',
        levels: [
          'Joins in with part of the count, by voice, sign or pointing',
          'Continues a count that someone else starts',
          'Gives the whole count in order',
          'Counts on or back from any starting number',
        ],
      },
      {
        name: 'Counting things',
        levels: [
          'Touches or moves objects as someone counts',
          'Matches each count to its object or group',
          'Counts a set and says how many there are',
          'Organises a scattered set and explains how to check the total',
        ],
      },
      {
        name: 'Numerals',
        levels: [
          'Matches two numerals that are the same',
          'Picks out a numeral when it is named',
          'Labels a set with the right numeral',
          'Fills gaps in a number track and says how they knew',
        ],
      },
    ],
    supports: [
      'Give objects to move into a frame or line, with a number track beside them.',
      'Let pupils count things that they love, and count while stepping or tapping.',
    ],
  },
  {
    cue: /\b(?:coins|money|(?:give|giving|work out) change)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Knowing values',
        levels: [
          'Matches coins or notes that are the same',
          'Names the value of each coin or note',
          'Makes a given amount from coins or notes',
          'Finds every way, or the fewest coins, to make an amount',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Exchanges a coin for an item at a play shop',
          'Finds the total of two prices with coins',
          'Works out totals and change, with the right symbol',
          'Solves a problem with several steps or a budget',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Shows which of two prices is more',
          'Counts an amount again to check it',
          'Checks change by counting on',
          'Judges which offer is better value and explains why',
        ],
      },
    ],
    supports: [
      'Use real or realistic coins, with a mat that shows each value as dots or a bar.',
      'Let pupils stock the shop with things from their own interests.',
    ],
  },
  {
    cue: /\b(?:take|taking) turns|\bturn[- ]taking|\bshar(?:e|ing) (?:toys|equipment|resources|with)/i,
    field: 'personal',
    criteria: [
      {
        name: 'Knowing the order',
        levels: [
          'Takes a turn when it is shown to be theirs',
          'Follows a visible turn order',
          'Keeps track of whose turn it is through a whole activity',
          'Suggests a fair way to set the order',
        ],
      },
      {
        name: 'Managing the wait',
        levels: [
          'Waits a short turn, with something to hold or do',
          'Picks a way to wait from two offered',
          'Uses own way of waiting, such as moving, fidgeting or keeping score',
          'Says beforehand what will help with a long wait',
        ],
      },
      {
        name: 'Saying what they need',
        levels: [
          'Accepts or declines a turn when offered',
          'Uses a card, sign or word for “my turn” or “break”',
          'Asks for a turn, a pass or a break in own way',
          'Agrees a change with others when something feels unfair',
        ],
      },
    ],
    supports: [
      'Start with two players, short turns and an object that shows whose turn it is.',
      'Make passing and taking a break part of the rules for everyone.',
    ],
  },
  {
    cue: /\b(?:handwriting|letter formation|form(?:ing)? (?:\w+ )?letters|write (?:their|your|own|his|her) (?:own )?name)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Forming letters',
        levels: [
          'Traces or builds a letter at any size',
          'Copies letters from a starting dot',
          'Forms letters from memory, in the taught direction',
          'Keeps the shapes readable when writing at length',
        ],
      },
      {
        name: 'Size and spacing',
        levels: [
          'Keeps marks inside a wide box',
          'Sits letters on a line',
          'Keeps letter sizes and gaps even enough to read',
          'Adjusts size to suit different lines or purposes',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks a letter they are pleased with',
          'Compares a letter with its model',
          'Finds a hard-to-read letter and reworks it',
          'Says which tool or position helps them write most comfortably',
        ],
      },
    ],
    supports: [
      'Offer a choice of grips, a sloped board and paper with bold lines.',
      'Practise large first, in sand or on a wall board, in bursts of a few minutes.',
    ],
  },
];
