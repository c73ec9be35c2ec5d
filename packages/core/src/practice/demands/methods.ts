import type { Stage } from './demand';

/** A method that teachers name and seldom spell out, with the steps that it always has. */
interface Method {
  name: string;
  cue: RegExp;
  stages: readonly Stage[];
}

export const METHODS: readonly Method[] = [
  {
    name: 'dressing for snow',
    cue: /^(?!.*\b(?:off|undress\w*|out of|remov\w+|hang\w*|pack\w*)\b).*\bsnow ?pants\b/i,
    stages: [
      ['fetch', 'Gather the outdoor clothes, and take off indoor shoes'],
      ['dress', 'Put on snow pants, then boots', 'high'],
      ['dress', 'Put on the coat and fasten it'],
      ['dress', 'Put on the hat, and cover hands last'],
    ],
  },
  {
    name: 'long division',
    cue: /\blong division\b/i,
    stages: [
      ['copy', 'Set out the question'],
      ['calculate', 'Divide the first digits, and write the result on top', 'high'],
      ['calculate', 'Multiply back and subtract'],
      ['calculate', 'Bring down the next digit', 'high'],
      ['repeat', 'Repeat until every digit is used'],
      ['record', 'Write any remainder'],
    ],
  },
  {
    name: 'short division',
    cue: /\b(?:short division|bus stop (?:method|division))\b/i,
    stages: [
      ['copy', 'Set out the question'],
      ['calculate', 'Divide the first digit, and write the result on top', 'high'],
      ['calculate', 'Carry what is left to the next digit', 'high'],
      ['repeat', 'Repeat until every digit is used'],
      ['record', 'Write any remainder'],
    ],
  },
  {
    name: 'long multiplication',
    cue: /\blong multiplication\b|\b\d[- ]digit (?:by|x) 2[- ]digit multiplication/i,
    stages: [
      ['copy', 'Set out the numbers in columns'],
      ['calculate', 'Multiply by the ones digit, noting anything carried', 'high'],
      ['calculate', 'Start the second row with a zero'],
      ['calculate', 'Multiply by the tens digit'],
      ['calculate', 'Add the rows'],
    ],
  },
  {
    name: 'the grid method',
    cue: /\b(?:grid method|area model|box method)\b/i,
    stages: [
      ['represent', 'Partition each number'],
      ['copy', 'Write the parts round the grid'],
      ['calculate', 'Multiply to fill each box', 'high'],
      ['calculate', 'Add up the boxes', 'high'],
    ],
  },
  {
    name: 'column subtraction',
    cue: /\bcolumn subtraction\b|\bsubtract\w* with (?:regrouping|exchang\w+|borrowing|renaming)/i,
    stages: [
      ['copy', 'Set out the numbers in columns', 'high'],
      ['read-question', 'Start at the ones column'],
      ['calculate', 'Exchange if the top digit is too small', 'high'],
      ['calculate', 'Subtract each column in turn'],
      ['check', 'Check the answer by adding'],
    ],
  },
  {
    name: 'column addition',
    cue: /\bcolumn addition\b|\badd\w* with (?:regrouping|carrying|renaming)/i,
    stages: [
      ['copy', 'Set out the numbers in columns', 'high'],
      ['calculate', 'Add the ones column'],
      ['calculate', 'Write down any carried digit', 'high'],
      ['repeat', 'Add each of the other columns in turn'],
      ['check', 'Check the answer against an estimate'],
    ],
  },
  {
    name: 'elimination',
    cue: /\bequations?\b.{0,30}\belimination\b|\bsimultaneous equations\b/i,
    stages: [
      ['plan', 'Choose which letter to eliminate'],
      ['algebra', 'Multiply every term of an equation, so that the numbers in front of that letter match', 'high'],
      ['algebra', 'Add or subtract the equations'],
      ['calculate', 'Solve for the letter that is left'],
      ['algebra', 'Substitute back to find the other letter', 'high'],
    ],
  },
  {
    name: 'solving an equation',
    cue: /\b(?:two|2|multi|one)[- ]step equations?\b|\bsolv\w+ (?:linear )?equations?\b/i,
    stages: [
      ['copy', 'Copy the equation'],
      ['plan', 'Decide what to undo first'],
      ['algebra', 'Do the same to both sides', 'high'],
      ['repeat', 'Repeat until the letter is alone'],
      ['check', 'Check by putting the answer into the equation'],
    ],
  },
  {
    name: 'adding or subtracting fractions',
    cue: /\b(?:add|subtract)\w* (?:and subtract\w* )?fractions\b(?!.*\b(?:same|like) denom)/i,
    stages: [
      ['calculate', 'Find a common denominator', 'high'],
      ['calculate', 'Rewrite each as an equivalent fraction', 'high'],
      ['calculate', 'Add or subtract the numerators'],
      ['check', 'Simplify the answer'],
    ],
  },
  {
    name: 'Pythagoras’ theorem',
    cue: /\bpythagor\w+/i,
    stages: [
      ['label', 'Label the hypotenuse'],
      ['algebra', 'Put the known lengths into the formula'],
      ['calculate', 'Square them'],
      ['calculate', 'Decide whether to add or subtract', 'high'],
      ['calculate', 'Take the square root'],
    ],
  },
  {
    name: 'trigonometry',
    cue: /\b(?:trig(?:onometry)?|SOH ?CAH ?TOA)\b/i,
    stages: [
      ['label', 'Label the hypotenuse, opposite and adjacent sides', 'high'],
      ['plan', 'Choose the ratio'],
      ['algebra', 'Put the known values into the formula', 'high'],
      ['algebra', 'Rearrange it'],
      ['enter-data', 'Work it out on the calculator'],
    ],
  },
  {
    name: 'factorising a quadratic',
    cue: /\bfactor\w* (?:\w+ )?(?:quadratics?|trinomials?)\b/i,
    stages: [
      ['read-question', 'Note the product and the sum that are needed'],
      ['calculate', 'List the factor pairs', 'high'],
      ['algebra', 'Use the pair that works to find the brackets'],
      ['check', 'Expand the brackets to check'],
    ],
  },
  {
    name: 'rounding',
    cue: /\bround\w* (?:\w+ ){0,2}to (?:the )?nearest\b|^rounding\b/i,
    stages: [
      ['read-question', 'Find the place to round to'],
      ['read-data', 'Look at the digit to its right'],
      ['calculate', 'Decide whether to round up or down', 'high'],
      ['record', 'Write the rounded number'],
    ],
  },
  {
    name: 'measuring an angle',
    cue: /\bprotractor\b|\bmeasur\w+ angles\b/i,
    stages: [
      ['predict', 'Judge whether the angle is more or less than 90°'],
      ['set-up', 'Put the centre of the protractor on the corner of the angle'],
      ['set-up', 'Line up zero with one arm'],
      ['measure', 'Read the protractor scale that starts at that zero', 'high'],
      ['record', 'Write down or mark the angle'],
    ],
  },
  {
    name: 'telling the time',
    cue: /\btell\w* (?:the )?time\b/i,
    stages: [
      ['read-data', 'Tell the two hands apart', 'high'],
      ['read-data', 'Work out the hour from the short hand'],
      ['count', 'Count the minutes round to the long hand'],
      ['record', 'Say or write the time'],
    ],
  },
  {
    name: 'a grid reference',
    cue: /\bgrid ref\w*/i,
    stages: [
      ['study-source', 'Find the place on the map'],
      ['read-data', 'Read along for the first half of the grid reference', 'high'],
      ['read-data', 'Read up for the second half'],
    ],
  },
  {
    name: 'using a microscope',
    cue: /\bmicroscopes?\b/i,
    stages: [
      ['set-up', 'Put the slide on the stage'],
      ['experiment', 'Focus on low power', 'high'],
      ['experiment', 'Move to a higher power'],
      ['record', 'Record what you see', 'high'],
    ],
  },
  {
    name: 'a titration',
    cue: /\btitrations?\b/i,
    stages: [
      ['gear', 'Put on eye protection'],
      ['measure', 'Fill the burette and read it'],
      ['pour', 'Measure the other solution into the flask, with indicator'],
      ['pour', 'Swirl while adding, up to the colour change', 'high'],
      ['record', 'Record the new reading'],
      ['repeat', 'Repeat until the results agree', 'high'],
    ],
  },
  {
    name: 'balancing an equation',
    cue: /\bbalanc\w+ (?:chemical |symbol )?equations?\b/i,
    stages: [
      ['count', 'Count the atoms of each element on both sides'],
      ['plan', 'Pick one element to balance'],
      ['algebra', 'Put a number in front of a formula', 'high'],
      ['count', 'Recount every element', 'high'],
      ['repeat', 'Repeat until both sides match'],
    ],
  },
  {
    name: 'a paragraph with evidence',
    cue: /\b(?:PEEL?|TEEL|PETAL|RACES?|CER)\b/,
    stages: [
      ['ideas', 'Write your point'],
      ['find-evidence', 'Find evidence for it', 'high'],
      ['explain', 'Explain how the evidence supports the point', 'high'],
      ['check', 'Link back to the question'],
    ],
  },
  {
    name: 'a spelling test',
    cue: /\bspelling test\b/i,
    stages: [
      ['heading', 'Number the lines'],
      ['listen', 'Listen to each word'],
      ['paced', 'Write it before the next is read', 'high'],
      ['check', 'Go back to any gaps'],
    ],
  },
  {
    name: 'look, cover, write, check',
    cue: /\blook,? (?:say,? )?cover\b/i,
    stages: [
      ['study-source', 'Look at the word and say it'],
      ['revise', 'Cover the word', 'high'],
      ['revise', 'Write it from memory'],
      ['check', 'Check it letter by letter'],
    ],
  },
  {
    name: 'opening a combination lock',
    cue: /\b(?:combination|combo) locks?\b/i,
    stages: [
      ['revise', 'Recall the numbers'],
      ['locker', 'Enter the combination in order', 'high'],
      ['handle', 'Open the lock'],
      ['secure', 'Lock it again afterwards'],
    ],
  },
  {
    name: 'a safety drill',
    cue: /^(?:\w+ )?(?:lock ?down|earthquake|tornado|shelter[- ]in[- ]place|intruder) (?:drill|practice)/i,
    stages: [
      ['rotate', 'Stop as soon as the drill begins'],
      ['go', 'Take cover at once, in the way that was practised'],
      ['wait', 'Wait there until an adult says it is over'],
    ],
  },
  {
    name: 'adding on a number line',
    cue: /\bnumber line\b.{0,20}\badd|\badd\w*\b.{0,30}\bnumber line/i,
    stages: [
      ['represent', 'Mark the first number on the number line'],
      ['calculate', 'Split the second number into easy jumps'],
      ['represent', 'Draw each jump, and write where it lands', 'high'],
      ['read-data', 'Read off the last number'],
    ],
  },
  {
    name: 'reading a timetable',
    cue: /\b(?:bus|train) (?:timetable|schedule)s?\b/i,
    stages: [
      ['read-question', 'Note where the journey starts and ends, and when'],
      ['read-data', 'Find the row for each stop', 'high'],
      ['read-data', 'Read down the column for one journey'],
      ['compare', 'Compare its times with the time needed'],
    ],
  },
  {
    name: 'packing from a list',
    cue: /\bpack\w* (?:a bag )?for (?:camp|the trip|a trip|the residential)|\b(?:gear|kit|packing) list\b/i,
    stages: [
      ['read-question', 'Read one item on the list'],
      ['fetch', 'Fetch it'],
      ['pack', 'Pack it, and tick it off', 'high'],
      ['repeat', 'Repeat until every item is ticked'],
    ],
  },
  {
    name: 'a percentage of an amount',
    cue: /\bpercent\w* of (?:an? )?(?:amount|number|quantit)/i,
    stages: [
      ['read-question', 'Note the whole amount and the percentage wanted'],
      ['calculate', 'Divide to find 10% or 1%'],
      ['calculate', 'Multiply or add to build up the percentage', 'high'],
      ['check', 'Check that the answer is a sensible size'],
    ],
  },
  {
    name: 'finding a mean',
    cue: /\b(?:find|calculat|work)\w* (?:out )?the mean\b/i,
    stages: [
      ['calculate', 'Add up the values', 'high'],
      ['count', 'Count how many there are'],
      ['calculate', 'Divide the total by that count'],
    ],
  },
  {
    name: 'tying laces',
    cue: /\b(?:shoe ?laces|t(?:ie|ying) (?:\w+ )?(?:shoes|laces))\b/i,
    stages: [
      ['handle', 'Cross the laces and pull one under'],
      ['handle', 'Make a loop and hold it'],
      ['handle', 'Wrap the other lace round and push it through'],
      ['handle', 'Pull both loops tight'],
    ],
  },
];
