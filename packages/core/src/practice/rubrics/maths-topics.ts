import type { SkillRubric } from './rubric';

export const MATHS_TOPICS: readonly SkillRubric[] = [
  {
    cue: /\b(?:(?<!chemical |symbol |word )(?<!balanc\w{1,3} (?:\w+ )?)equations?(?! of)|solve for \w|inequalities)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Choosing steps',
        levels: [
          'Matches an equation to a bar or balance picture',
          'Picks the next step from two options',
          'Chooses steps that lead to the unknown, in a sensible order',
          'Compares two routes and says which is more efficient',
        ],
      },
      {
        name: 'Working',
        levels: [
          'Fills in the missing line of a worked solution',
          'Writes each line with an example alongside',
          'Keeps both sides equal on every line and reaches the solution',
          'Forms and solves an equation from a problem in words',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Tests a given value in the equation',
          'Substitutes own answer with a prompt',
          'Substitutes each answer and corrects any slip',
          'Finds and explains the error in someone else’s solution',
        ],
      },
    ],
    supports: [
      'Give worked examples that fade: fully done, half done, then blank.',
      'Keep algebra tiles or bar models out, and allow a calculator for the arithmetic.',
    ],
  },
  {
    cue: /\b(?:expand\w*|factori[sz]\w+|factoring|like terms|(?:simplify\w*|algebraic) expressions?)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Reading expressions',
        levels: [
          'Matches an expression to tiles or a picture',
          'Picks out each term with its sign',
          'Says what each term and bracket means',
          'Writes an expression for a situation',
        ],
      },
      {
        name: 'Rewriting',
        levels: [
          'Completes a started grid or example',
          'Rewrites expressions with positive terms',
          'Rewrites correctly, including negative terms',
          'Works backwards, or with several steps combined',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Compares an answer with a given one',
          'Substitutes a number with a prompt',
          'Shows that both forms have the same value',
          'Explains the error in a wrong answer',
        ],
      },
    ],
    supports: [
      'Keep algebra tiles and blank grids on every table.',
      'Have each term boxed with its sign before anything is moved.',
    ],
  },
  {
    cue: /\b(?:area|perimeter)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Finding the lengths',
        levels: [
          'Counts squares or edges on a grid',
          'Reads the lengths needed from a labelled shape',
          'Works out any lengths that are not given, splitting the shape if needed',
          'Finds a missing length from a given area or perimeter',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Finds the answer for a rectangle by counting',
          'Uses the rule with an example alongside',
          'Chooses the right rule and shows each step',
          'Solves it a second way and compares the two',
        ],
      },
      {
        name: 'Units and meaning',
        levels: [
          'Traces the edge and shades the inside of a shape',
          'Says whether a question is about the edge or the inside',
          'Gives each answer in the right unit, squared for area',
          'Shows that shapes with one area can have different perimeters',
        ],
      },
    ],
    supports: [
      'Print shapes large on squared paper, to cut up or draw on.',
      'Keep a formula card on each desk, with the edge and the inside in two colours.',
    ],
  },
  {
    cue: /\b(?:volume of|surface area)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Reading the shape',
        levels: [
          'Builds or handles the solid',
          'Names the measurements shown on a diagram',
          'Picks out the measurements that the formula needs',
          'Splits a compound solid into simple ones',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Counts cubes or faces to find an answer',
          'Substitutes into a given formula',
          'Chooses the formula and shows each step',
          'Works back to a missing length',
        ],
      },
      {
        name: 'Units',
        levels: [
          'Matches a unit to what it measures',
          'Copies the unit from an example',
          'Gives each answer in the right squared or cubed unit',
          'Converts between units when they are mixed',
        ],
      },
    ],
    supports: [
      'Keep cubes and real solids to handle beside the diagrams.',
      'Give a formula card with one worked example.',
    ],
  },
  {
    cue: /\b(?:pythagor\w+|trigonometr\w+|sohcahtoa)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Labelling the triangle',
        levels: [
          'Points to the right angle and the longest side',
          'Labels the sides with a model alongside',
          'Labels any right-angled triangle, whichever way it faces',
          'Sketches the triangle hidden in a problem',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Completes a started calculation',
          'Substitutes into a given formula',
          'Chooses and rearranges the formula to find what is missing',
          'Links two triangles to solve a longer problem',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks the likelier of two answers',
          'Adds the unit and rounds as asked',
          'Checks that the answer fits the triangle',
          'Explains the error in a wrong solution',
        ],
      },
    ],
    supports: [
      'Give a formula card and large triangles that can be turned round.',
      'Use worked examples that fade, with the calculator keys shown.',
    ],
  },
  {
    cue: /\b(?:angles?|protractor)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Naming angles',
        levels: [
          'Finds a right angle with a checker',
          'Sorts angles as smaller or larger than a right angle',
          'Names each type and estimates its size',
          'Explains why longer arms do not make a bigger angle',
        ],
      },
      {
        name: 'Finding sizes',
        levels: [
          'Reads an angle with the protractor or diagram set up',
          'Finds a size with an example alongside',
          'Measures or calculates sizes accurately',
          'Finds an angle that takes several steps',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Matches an angle fact to its picture',
          'Picks the fact that fits a question',
          'Gives the reason for each answer',
          'Finds a second way to the same answer',
        ],
      },
    ],
    supports: [
      'Print diagrams large, with a card of angle types and facts.',
      'Mark the zero line of each protractor in colour.',
    ],
  },
  {
    cue: /\b(?:(?:[23]-?D|properties of) (?:\w+ ){0,2}shapes?|quadrilaterals|polygons|symmetry)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Naming',
        levels: [
          'Matches a shape to one like it',
          'Names common shapes with a word mat',
          'Names shapes in any size or position',
          'Explains why one shape can have two names',
        ],
      },
      {
        name: 'Properties',
        levels: [
          'Points to a side, corner or face',
          'Counts the features of a shape in hand',
          'Describes shapes by their properties, in mathematical words',
          'Works out a shape from the fewest clues',
        ],
      },
      {
        name: 'Sorting',
        levels: [
          'Puts a shape with others like it',
          'Sorts by one given property',
          'Sorts by two properties and explains a choice',
          'Tests whether a statement is always, sometimes or never true',
        ],
      },
    ],
    supports: [
      'Keep real shapes, mirrors and tracing paper on every table.',
      'Give a picture glossary of the property words.',
    ],
  },
  {
    cue: /\b(?:co-?ordinates|coordinate (?:plane|grid)|ordered pairs?|quadrants?|(?:linear|straight[- ]line) (?:graphs?|functions?)|slope|gradient|y ?= ?mx)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Plotting',
        levels: [
          'Finds a point with the route drawn in',
          'Plots given points on labelled axes',
          'Plots and reads points accurately on the whole grid',
          'Chooses a scale and draws own axes',
        ],
      },
      {
        name: 'Patterns',
        levels: [
          'Continues a line of points',
          'Completes a table of values',
          'Links the numbers to the line or shape that they make',
          'Predicts a point without plotting and proves it',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Shows which number goes across',
          'Describes where a point or line lies',
          'Explains how changing a number changes the picture',
          'Finds and explains the error in a wrong plot',
        ],
      },
    ],
    supports: [
      'Give large ready-drawn axes, with x and y in two colours.',
      'Offer a graphing app to try ideas before drawing.',
    ],
  },
  {
    cue: /\b(?:probabilit\w+)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Describing chance',
        levels: [
          'Sorts events into likely and unlikely',
          'Places events on a scale from 0 to 1',
          'Writes a probability as a fraction, decimal or percentage',
          'Uses the fact that the probabilities of all the outcomes total 1',
        ],
      },
      {
        name: 'Listing outcomes',
        levels: [
          'Names one thing that could happen',
          'Completes a started list or diagram',
          'Lists every outcome in an organised way',
          'Chooses a diagram for combined events',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Makes a prediction before a trial',
          'Compares results with the prediction',
          'Explains an answer from the outcomes',
          'Explains why results and theory can differ',
        ],
      },
    ],
    supports: ['Keep real dice, coins and spinners out to try first.', 'Give ready-drawn scales, tables and diagrams.'],
  },
  {
    cue: /\b(?:averages?|median|mean,? (?:and )?(?:mode|range)|the mean)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Organising data',
        levels: [
          'Lines up cubes or cards to show the values',
          'Orders a short list',
          'Sets out the data so that no value is missed',
          'Works from a frequency table',
        ],
      },
      {
        name: 'Calculating',
        levels: [
          'Picks out the most common or middle value',
          'Follows a steps card for each measure',
          'Works out each measure asked for, showing steps',
          'Finds a missing value from a given average',
        ],
      },
      {
        name: 'Interpreting',
        levels: [
          'Says which group has more',
          'Says what an average tells us',
          'Uses the results to describe or compare the data',
          'Chooses the fairest average and explains the effect of an outlier',
        ],
      },
    ],
    supports: [
      'Put each value on a card that can be moved into order.',
      'Give a picture card for each measure, and allow a calculator.',
    ],
  },
  {
    cue: /\b(?:convert\w* (?:\S+ ){0,4}(?:units|measures?|metric|cm|kg|grams|metres|litres)|measur\w+ (?:\w+ ){0,2}(?:lengths?|mass|capacity|objects))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Units',
        levels: [
          'Matches a unit to what it measures',
          'Picks a sensible unit from two',
          'Uses the right unit and knows how it relates to the next',
          'Explains why a smaller unit gives a bigger number',
        ],
      },
      {
        name: 'Accuracy',
        levels: [
          'Compares two things side by side',
          'Reads or converts with a guide alongside',
          'Measures or converts accurately, including in-between values',
          'Solves problems that mix units',
        ],
      },
      {
        name: 'Estimating',
        levels: [
          'Says which is longer, heavier or fuller',
          'Chooses the closer of two estimates',
          'Estimates first and compares with the result',
          'Uses an estimate to catch a wrong answer',
        ],
      },
    ],
    supports: [
      'Offer tools with large, clear markings and real things to measure.',
      'Keep a conversion chart and place value grid on the desk.',
    ],
  },
  {
    cue: /\b(?:sequences?(?<!(?:dance|gymnastics?|movement) sequences?)(?= using| and|$)|nth term|number patterns)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Continuing',
        levels: [
          'Builds the next pattern with objects',
          'Finds the next terms from a given rule',
          'Finds missing terms anywhere in a sequence',
          'Decides whether a large number belongs, with proof',
        ],
      },
      {
        name: 'Finding the rule',
        levels: [
          'Says whether it goes up or down',
          'Gives the step between terms',
          'States a rule that gives any term asked for',
          'Links each part of the rule to the pattern',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Compares a term with a model',
          'Tests the rule on the next term',
          'Tests it on several terms',
          'Explains the error in a wrong rule',
        ],
      },
    ],
    supports: ['Keep counters and sticks out for building patterns.', 'Give a table with rows for position and term.'],
  },
  {
    cue: /\b(?:factors|multiples|prime (?:numbers|factor\w*))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Finding them',
        levels: [
          'Makes equal rows with counters',
          'Finds some with a multiplication grid',
          'Finds all that are asked for, in an organised way',
          'Finds those that two numbers share',
        ],
      },
      {
        name: 'Using the words',
        levels: [
          'Matches a word to an example',
          'Completes a sentence with the right word',
          'Uses factor, multiple and prime correctly',
          'Explains how the terms are linked',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Picks the odd one out',
          'Gives a multiplication fact as a reason',
          'Shows how they know that none is missing',
          'Tests whether a statement is always true',
        ],
      },
    ],
    supports: [
      'Keep counters, a hundred square and a multiplication grid on every table.',
      'Give a picture card for each key word.',
    ],
  },
  {
    cue: /\b(?:budget\w*)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Costs',
        levels: [
          'Sorts given items into needs and wants',
          'Finds prices for a given list',
          'Lists realistic costs that cover every need',
          'Allows for savings and an unexpected cost',
        ],
      },
      {
        name: 'Totals',
        levels: [
          'Adds two costs with a calculator',
          'Totals each category in a template',
          'Works out the full total and what is left, correctly',
          'Shows how the total changes when one cost does',
        ],
      },
      {
        name: 'Decisions',
        levels: [
          'Picks the cheaper of two options',
          'Makes one change to spend less',
          'Keeps within the limit and explains the choices',
          'Compares two plans and justifies the better one',
        ],
      },
    ],
    supports: [
      'Give a price list and a template with the categories in place.',
      'Use an invented household, so that nobody has to share their own family’s money.',
    ],
  },
];
