import type { Criterion, SkillRubric } from './rubric';

const VALUE_OF_DIGITS: Criterion = {
  name: 'Value of digits',
  levels: [
    'Builds a number with place value equipment',
    'Reads each digit’s value from a chart',
    'Gives the value of any digit, including zeros',
    'Explains what happens to a digit’s value when it moves a column',
  ],
};

export const NUMBER: readonly SkillRubric[] = [
  {
    cue: /\b(?:multipl|divid)\w*.{0,30}\bby (?:10|100|1,?000|powers of (?:10|ten))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Moving the digits',
        levels: [
          'Slides digit cards along a place value chart',
          'Moves the digits the right way with the chart alongside',
          'Moves every digit the right number of places',
          'Finds the missing operation or starting number',
        ],
      },
      {
        name: 'Zeros and the point',
        levels: [
          'Points to an empty column',
          'Fills empty columns with a prompt',
          'Uses zeros as place holders wherever they are needed',
          'Explains why “add a zero” fails for decimals',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Says whether the answer should be bigger or smaller',
          'Compares the answer with the starting number',
          'Checks with the inverse',
          'Explains the error in a wrong answer',
        ],
      },
    ],
    supports: [
      'Give a place value slider with the decimal point fixed.',
      'Keep an arrow card that shows which way the digits move.',
    ],
  },
  {
    cue: /\b(?:compar|order)\w*(?![^.]*\b(?:fractions|negative)).{0,25}\b(?:numbers|decimals)\b/i,
    field: 'maths',
    criteria: [
      VALUE_OF_DIGITS,
      {
        name: 'Ordering',
        levels: [
          'Points to the larger of two built numbers',
          'Compares two numbers column by column',
          'Orders a whole set, using the right symbols',
          'Finds every digit that makes a comparison true',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Places a number on a marked number line',
          'Names the column that decides a comparison',
          'Justifies an order using place value',
          'Explains the error in a wrongly ordered list',
        ],
      },
    ],
    supports: [
      'Keep place value charts and number lines on every table.',
      'Put each number on a card, so that the order can be changed without rubbing out.',
    ],
  },
  {
    cue: /\b(?:(?:add|subtract)\w*.{0,30}\b(?:fractions|mixed numbers)|fraction (?:addition|subtraction))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Denominators',
        levels: [
          'Uses fraction strips to show parts of the same size',
          'Rewrites one fraction to match the other’s denominator',
          'Finds a common denominator whenever one is needed',
          'Chooses the lowest common denominator and explains why the parts must match',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Joins or takes away parts on a ready-drawn bar',
          'Works out answers with an example alongside',
          'Adds or subtracts the numerators correctly, showing each step',
          'Solves missing-number questions, and ones that cross a whole',
        ],
      },
      {
        name: 'Checking the answer',
        levels: [
          'Says whether the answer is more or less than one whole',
          'Draws a bar to show that an answer fits',
          'Gives each answer in its simplest form and checks its size',
          'Explains the error in an answer where the denominators were added',
        ],
      },
    ],
    supports: [
      'Keep fraction strips and a multiplication grid on every table.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    cue: /\b(?:(?:multipl|divid)\w*.{0,25}\bfractions)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing it',
        levels: [
          'Matches a calculation to a ready-drawn model',
          'Shades a given grid or bar to show a calculation',
          'Draws own model for a calculation with fractions',
          'Uses a model to explain why the rule works',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Completes the missing step in a worked example',
          'Follows the rule with an example alongside',
          'Works out new questions correctly and simplifies',
          'Handles mixed numbers, cancelling first where it helps',
        ],
      },
      {
        name: 'Size of the answer',
        levels: [
          'Picks the likelier of two answers',
          'Says whether an answer came out bigger or smaller',
          'Predicts its size before calculating',
          'Explains when multiplying makes a number smaller',
        ],
      },
    ],
    supports: [
      'Give paper to fold and grids to shade before any rule.',
      'Keep one worked example and a multiplication grid on the desk.',
    ],
  },
  {
    cue: /\b(?:equivalent fractions|simplif\w+ fractions|(?:compar|order)\w*.{0,20}fractions)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing fractions',
        levels: [
          'Matches a fraction to its picture',
          'Shades a bar to show a given fraction',
          'Places fractions on a number line or wall',
          'Shows one value in several ways',
        ],
      },
      {
        name: 'Equivalence',
        levels: [
          'Finds two strips of equal length on a fraction wall',
          'Makes an equal fraction by doubling or halving',
          'Multiplies or divides top and bottom to find equivalents',
          'Finds the simplest form and proves that it is',
        ],
      },
      {
        name: 'Comparing',
        levels: [
          'Points to the larger of two shaded fractions',
          'Orders fractions that share a denominator',
          'Decides which is larger, or that they are equal, with a reason',
          'Finds a fraction that lies between two others',
        ],
      },
    ],
    supports: [
      'Keep a fraction wall and paper strips to fold on every table.',
      'Give the frame “I know … because …”, and accept pointing to a model as the reason.',
    ],
  },
  {
    cue: /\b(?:fractions? of (?:an? )?(?:amounts?|numbers?|quantit\w+|sets?|shapes?)|halves|quarters)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Equal parts',
        levels: [
          'Shares objects into two equal groups',
          'Splits an amount or shape into the number of parts named',
          'Uses the denominator to find one part',
          'Explains why the parts have to be equal',
        ],
      },
      {
        name: 'Finding the fraction',
        levels: [
          'Points to a half or a quarter of a set',
          'Finds one part with counters or a bar',
          'Finds several parts, using the numerator',
          'Works back from a part to the whole',
        ],
      },
      {
        name: 'Recording',
        levels: [
          'Matches a fraction to its picture',
          'Labels a ready-drawn bar',
          'Writes the calculation and the answer',
          'Writes a problem of their own to fit a calculation',
        ],
      },
    ],
    supports: [
      'Keep counters, sharing mats and blank bars on every table.',
      'Colour the numerator and denominator to match the parts of the bar.',
    ],
  },
  {
    cue: /\bpercent|\d% off?\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Meaning',
        levels: [
          'Shades a percentage on a hundred square',
          'Matches common percentages to fractions',
          'Converts between percentages, fractions and decimals',
          'Chooses the handiest form for a question and says why',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Finds 50% or 10% with a bar model',
          'Builds other percentages from 10% and 1%',
          'Works out any percentage that the question asks for, showing steps',
          'Works back from a result to the original amount',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Says whether an answer should be more or less than the start',
          'Compares the answer with half of the amount',
          'Estimates first and checks against it',
          'Explains the error in a wrong solution',
        ],
      },
    ],
    supports: [
      'Keep hundred squares and bars split into tenths on every table.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    cue: /\b(?:ratios?|direct proportion)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Writing ratios',
        levels: [
          'Builds a given ratio with two colours of cube',
          'Writes the ratio for a picture, in the right order',
          'Simplifies ratios and finds equivalent ones',
          'Moves between a ratio and fractions of the whole',
        ],
      },
      {
        name: 'Solving',
        levels: [
          'Continues a ratio pattern with objects',
          'Finds one part on a ready-drawn bar model',
          'Shares or scales an amount correctly, showing each step',
          'Solves problems where only one share or the difference is known',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Counts the parts in a model',
          'Adds the shares to compare with the total',
          'Shows that the answer keeps the same ratio',
          'Explains why adding the same to both sides usually changes it',
        ],
      },
    ],
    supports: [
      'Keep two colours of cubes and blank bar models on every table.',
      'Give a ratio table with its headings filled in.',
    ],
  },
  {
    cue: /\b(?:place value|partition\w*)\b/i,
    field: 'maths',
    criteria: [
      VALUE_OF_DIGITS,
      {
        name: 'Partitioning',
        levels: [
          'Matches a number to its parts',
          'Splits a number with a chart alongside',
          'Splits and recombines numbers by place value',
          'Partitions one number in several ways',
        ],
      },
      {
        name: 'Comparing',
        levels: [
          'Points to the larger of two built numbers',
          'Compares two numbers column by column',
          'Orders a set, using the right symbols',
          'Finds every digit that makes a comparison true',
        ],
      },
    ],
    supports: [
      'Keep place value charts, counters and digit cards on every table.',
      'Give each column its own colour, the same on every sheet.',
    ],
  },
  {
    cue: /\b(?:round(?:ing)? (?:\S+ ){0,4}(?:nearest|decimal places?|significant|numbers|decimals)|^rounding)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Finding the neighbours',
        levels: [
          'Places a number on a marked number line',
          'Names the two round numbers on either side',
          'Finds the halfway point for any number set',
          'Gives the range of values that round to a number',
        ],
      },
      {
        name: 'Rounding',
        levels: [
          'Points to the nearer end of the line',
          'Rounds with a number line alongside',
          'Rounds to the place asked for, including halfway cases',
          'Chooses a sensible degree of accuracy for a real situation',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Shows which digit matters',
          'Completes “It rounds to … because …”',
          'Justifies an answer in own words',
          'Explains the error in a wrongly rounded number',
        ],
      },
    ],
    supports: ['Give blank number lines with the middle marked.', 'Have the place being rounded to underlined first.'],
  },
  {
    cue: /\b(?:times ?tables?|multiplication (?:facts|tables?)|number bonds)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing facts',
        levels: [
          'Builds a fact with counters or cubes',
          'Draws a picture or array for a fact',
          'Matches any fact to a model and a number sentence',
          'Shows how one model gives several facts',
        ],
      },
      {
        name: 'Recalling',
        levels: [
          'Finds an answer with a chart or objects',
          'Knows some by heart and counts on for the rest',
          'Gives the facts in any order, untimed',
          'Uses known facts to work out bigger ones',
        ],
      },
      {
        name: 'Related facts',
        levels: [
          'Matches two facts that use the same numbers',
          'Turns a fact round to make another',
          'Gives the inverse facts and fills in missing numbers',
          'Explains a pattern in the facts',
        ],
      },
    ],
    supports: [
      'Keep a facts chart and counters out for everyone.',
      'Practise a few facts at a time, untimed, with private scores.',
    ],
  },
  {
    cue: /\b(?:(?:long|short) division|bus[- ]stop|divid\w+ (?:\S+ ){0,4}(?:digit|numbers))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Setting out',
        levels: [
          'Shares objects into equal groups to match a question',
          'Puts the numbers into a ready-drawn frame',
          'Sets out the division with every digit in its place',
          'Chooses between a written and a mental method, and says why',
        ],
      },
      {
        name: 'Dividing',
        levels: [
          'Completes one missing step in a worked example',
          'Follows the steps with a list of multiples alongside',
          'Carries out every step, passing on what is left over',
          'Handles zeros in the answer and finds missing digits',
        ],
      },
      {
        name: 'Remainders and checking',
        levels: [
          'Shows what is left over with objects',
          'Writes the remainder',
          'Checks by multiplying back',
          'Decides what the remainder means in a problem',
        ],
      },
    ],
    supports: [
      'Have the multiples of the divisor listed before starting.',
      'Give squared paper and a card with the steps in order.',
    ],
  },
  {
    cue: /\b(?:column(?:ar)? \w+|(?:long|short|grid) multiplication|regrouping|(?:add|subtract|multipl)\w* (?:\S+ ){0,5}\S*digit)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Setting out',
        levels: [
          'Builds both numbers with place value equipment',
          'Writes the digits into a headed grid',
          'Lines up every digit by its place value',
          'Chooses between a written and a mental method, and says why',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Works out one column with equipment',
          'Completes questions that need no exchange',
          'Exchanges or carries correctly wherever it is needed',
          'Finds missing digits in a finished calculation',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Compares an answer with a given one',
          'Finds the column where a slip happened, with a prompt',
          'Checks by estimating or using the inverse',
          'Explains the error in someone else’s working',
        ],
      },
    ],
    supports: [
      'Keep base ten equipment and large squared paper on every table.',
      'Give worked examples with the exchanged digits in colour.',
    ],
  },
  {
    cue: /\b(?:negative numbers|integers|directed numbers)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Ordering',
        levels: [
          'Points to a number below zero on a number line',
          'Counts forwards and back through zero',
          'Orders positive and negative numbers',
          'Explains why −8 is less than −3',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Moves a counter along the line to match a question',
          'Works out answers with a number line alongside',
          'Calculates correctly with both signs',
          'Solves missing-number questions with several steps',
        ],
      },
      {
        name: 'In context',
        levels: [
          'Matches a temperature to its place on a scale',
          'Says which of two values is colder or lower',
          'Writes and solves a calculation for a real situation',
          'Makes up a situation to fit a calculation',
        ],
      },
    ],
    supports: [
      'Give both upright and level number lines, and two-colour counters.',
      'Write the sign of a number in a different colour from the operation.',
    ],
  },
];
