import type { TaskRubric } from './rubric';

export const MATHS_AND_SCIENCE: readonly TaskRubric[] = [
  {
    kinds: ['calculation', 'long-multiplication', 'facts', 'long-division', 'column-method', 'equations', 'speed-test'],
    field: 'maths',
    criteria: [
      {
        name: 'Method',
        levels: [
          'Completes the missing step in a worked example',
          'Follows the method with an example alongside',
          'Carries out the whole method for new questions[ on {goal}]',
          'Chooses between methods and says why one is more efficient',
        ],
      },
      {
        name: 'Working',
        levels: [
          'Shows a question with objects or a drawing',
          'Writes down some of the steps',
          'Sets out each step so that someone else can follow',
          'Explains why each step works',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Compares an answer with a given one',
          'Finds the step where a slip happened, with a prompt',
          'Checks by estimating, substituting or using the inverse',
          'Finds and explains the error in someone else’s working',
        ],
      },
    ],
    supports: [
      'Give worked examples that fade: fully done, half done, then blank.',
      'Keep squared paper, counters and a number-facts sheet on every table.',
    ],
  },
  {
    kinds: ['number-sense'],
    cue: /\b(?:fractions?|decimals?|number lines?)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing the number',
        levels: [
          'Matches a number to objects or a picture',
          'Builds or draws a given number',
          'Moves between objects, drawings and symbols',
          'Shows one value in several ways and says why they are equal',
        ],
      },
      {
        name: 'Solving',
        levels: [
          'Answers a question using a ready-made model',
          'Answers questions by making own model',
          'Answers new questions[ on {goal}] with a reliable method',
          'Solves missing-number or open questions and finds more than one answer',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Points to the model that shows an answer',
          'Describes a pattern they notice',
          'Explains why an answer is right, using a model',
          'Tests whether a statement is always, sometimes or never true',
        ],
      },
    ],
    supports: [
      'Keep number lines, counters and bar models out for everyone, at every level.',
      'Give the frame “I know … because …”, and accept pointing to a model as the reason.',
    ],
  },
  {
    kinds: ['word-problems'],
    cue: /^solv\w+ (?:\S+ ){0,2}problems\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Understanding the problem',
        levels: [
          'Picks out the numbers and what they stand for',
          'Says what has to be found',
          'Draws or writes a model that shows every step needed',
          'Spots information that is missing or not needed',
        ],
      },
      {
        name: 'Strategy',
        levels: [
          'Tries one step with objects or a drawing',
          'Chooses a calculation that fits one step',
          'Carries out all the steps in order to reach a correct answer',
          'Solves it a second way and compares the two',
        ],
      },
      {
        name: 'Explaining the answer',
        levels: [
          'Gives an answer as a number',
          'Gives the answer with its unit or in a sentence',
          'Shows why the answer makes sense in the problem',
          'Says how the answer would change with different numbers',
        ],
      },
    ],
    supports: [
      'Read the problem with its numbers hidden first, and draw what is happening.',
      'Put one sentence on each line, with a blank bar model underneath.',
    ],
  },
  {
    kinds: ['measures'],
    field: 'maths',
    criteria: [
      {
        name: 'Key ideas',
        levels: [
          'Points to the shape, part or measure that is named',
          'Describes it with the right words',
          'Uses properties or a rule to answer new questions[ on {goal}]',
          'Works backwards from an answer to a missing value',
        ],
      },
      {
        name: 'Tools and diagrams',
        levels: [
          'Picks the tool or diagram that fits',
          'Reads or marks values with a guide',
          'Measures, draws or labels accurately, with any units',
          'Estimates first and accounts for any difference',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Says what is the same or different in two examples',
          'Describes the steps they took',
          'Gives the fact or rule behind each step',
          'Makes a general statement and tests it on new cases',
        ],
      },
    ],
    supports: [
      'Offer real objects or cut-outs to handle, and tools with large, clear markings.',
      'Print diagrams large, with a picture glossary and one worked example.',
    ],
  },
  {
    kinds: ['data', 'spreadsheet'],
    cue: /\b(?:pie charts?|graphs?|tally|survey|data)\b/i,
    field: 'maths',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Recording data',
        levels: [
          'Adds a result to a ready-made table',
          'Records all the results in a given table',
          'Sets out own table with headings and any units',
          'Plans the collection so that the data is fair, and says how',
        ],
      },
      {
        name: 'Graph or chart',
        levels: [
          'Adds a bar, point or picture to a started chart',
          'Shows all the data on given axes or a template',
          'Chooses an even scale and adds a title and labels',
          'Chooses the type of chart and explains why it suits the data',
        ],
      },
      {
        name: 'Interpreting',
        levels: [
          'Points to the most or the least',
          'Reads values and compares two',
          'Describes the pattern, using numbers from the data',
          'Draws a conclusion and says what the data cannot show',
        ],
      },
    ],
    supports: [
      'Offer ready-drawn axes, large squared paper or a spreadsheet.',
      'Build the chart with cubes or sticky notes before drawing it.',
    ],
  },
  {
    kinds: ['experiment'],
    field: 'science',
    criteria: [
      {
        name: 'Planning',
        levels: [
          'Chooses a prediction from two',
          'Makes a prediction and names what will change',
          'Says what to change, measure and keep the same',
          'Justifies the method and plans repeat readings',
        ],
      },
      {
        name: 'Recording',
        levels: [
          'Shows or says one observation',
          'Records results in a given table',
          'Records every result in order, with any units',
          'Spots a result that does not fit and checks it',
        ],
      },
      {
        name: 'Concluding',
        levels: [
          'Says what happened',
          'Says whether the results match the prediction',
          'Uses the results and a science idea to explain what was found[ about {topic}]',
          'Judges how far to trust the results and suggests a better test',
        ],
      },
    ],
    supports: [
      'Give a picture method and a ready-drawn results table.',
      'Offer a choice of job, such as measuring, timing or recording, with gloves or tongs for anyone.',
    ],
  },
  {
    kinds: ['lab-report', 'conclusion'],
    field: 'science',
    criteria: [
      {
        name: 'Method',
        levels: [
          'Puts given steps in order',
          'Lists the equipment and main steps',
          'Gives steps, amounts and variables so that it could be repeated',
          'Explains why each control was needed',
        ],
      },
      {
        name: 'Results',
        levels: [
          'Fills in a given table',
          'Presents results with headings and units',
          'Shows results in a suitable table or graph and describes the trend',
          'Processes the data and deals with any odd results',
        ],
      },
      {
        name: 'Conclusion and evaluation',
        levels: [
          'Says what happened',
          'States the pattern that the results show',
          'Explains the pattern with data and a science idea',
          'Names a source of error, its effect and a fix',
        ],
      },
    ],
    supports: [
      'Give the report’s headings with one prompt question under each.',
      'Let photos of the practical stand in for a drawn diagram.',
    ],
  },
  {
    kinds: ['diagram'],
    cue: /\b(?:label\w*)\b/i,
    field: 'science',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Parts',
        levels: [
          'Shows one correct part',
          'Shows most of the main parts',
          'Shows every main part[ of {topic}] in the right place or order',
          'Adds a close-up or second view that reveals more',
        ],
      },
      {
        name: 'Labels',
        levels: [
          'Matches a given label to its part',
          'Labels parts from a word bank',
          'Labels every part with its correct term and a clear line',
          'Adds notes that say what each part does',
        ],
      },
      {
        name: 'Connections',
        levels: [
          'Points to two parts that go together',
          'Shows a link with an arrow or line',
          'Explains how the parts or stages connect',
          'Predicts what happens if one part changes or is missing',
        ],
      },
    ],
    supports: [
      'Offer a printed outline and labels on slips, so that drawing is not what is assessed.',
      'Put a real object, model or short clip beside the diagram.',
    ],
  },
  {
    kinds: ['program'],
    field: 'computing',
    criteria: [
      {
        name: 'Working code',
        levels: [
          'Runs given code and changes one value',
          'Puts commands in order to do part of the task',
          'Builds code that does the whole task',
          'Adds a feature of own design that also handles unexpected use',
        ],
      },
      {
        name: 'Structure',
        levels: [
          'Says what one command does',
          'Groups the commands for one job together',
          'Reuses code where it repeats and gives things clear names',
          'Splits the code into reusable parts and explains the design',
        ],
      },
      {
        name: 'Debugging',
        levels: [
          'Notices when the result is not what was wanted',
          'Finds the line or block at fault, with a hint',
          'Tests in small steps and fixes own bugs',
          'Plans tests, including unusual cases, and records the fixes',
        ],
      },
    ],
    supports: [
      'Give starter code that already runs, and printed blocks or lines to put in order.',
      'Keep a three-step debugging card by each screen: what did I expect, what happened, which line?',
    ],
  },
  {
    kinds: ['map'],
    cue: /\b(?:maps?|atlas|compass (?:points|directions))\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Locating',
        levels: [
          'Points to one named place or feature',
          'Finds or marks several places',
          'Places or finds features accurately, using a grid or directions',
          'Uses scale to work out distances or compare routes',
        ],
      },
      {
        name: 'Symbols and key',
        levels: [
          'Matches a symbol to its meaning',
          'Uses symbols from a given key',
          'Uses or makes a full key, with north shown',
          'Chooses what to show for a purpose and explains the choice',
        ],
      },
      {
        name: 'Describing',
        levels: [
          'Names something that the map shows',
          'Says where one place is from another',
          'Describes a route or pattern in geographical words',
          'Suggests why features are where they are',
        ],
      },
    ],
    supports: [
      'Pair the map with an aerial photo, and give a clear, uncluttered base map.',
      'Use patterns as well as colours in the key, and an L-shaped card for reading grids.',
    ],
  },
  {
    kinds: ['timeline'],
    field: 'humanities',
    criteria: [
      {
        name: 'Order',
        levels: [
          'Puts two events in order',
          'Orders a set of events using their dates',
          'Places events by date on an even scale',
          'Shows periods that overlap or happen at once',
        ],
      },
      {
        name: 'Events',
        levels: [
          'Names one event[ from {topic}]',
          'Gives a date and name for each event',
          'Selects the key events[ of {topic}] and describes each',
          'Justifies which event was most significant',
        ],
      },
      {
        name: 'Change',
        levels: [
          'Says which came earlier',
          'Names one thing that changed',
          'Explains how one event led to another',
          'Identifies a turning point and what stayed the same',
        ],
      },
    ],
    supports: [
      'Give event cards to peg on a line before anything is fixed.',
      'Offer a line with the scale already marked and two events placed.',
    ],
  },
  {
    kinds: ['test-plan'],
    field: 'science',
    criteria: [
      {
        name: 'Prediction',
        levels: [
          'Chooses between two possible results',
          'Says what they expect to happen',
          'Gives a testable prediction with a reason',
          'Says what result would prove it wrong',
        ],
      },
      {
        name: 'Variables',
        levels: [
          'Points to the thing that will change',
          'Names what to change and what to measure',
          'Also says what to keep the same, and how',
          'Explains how an uncontrolled factor would affect the results',
        ],
      },
      {
        name: 'Method',
        levels: [
          'Puts given steps in order',
          'Lists the equipment and main actions',
          'Writes safe steps, with amounts, that someone else could follow',
          'Justifies the range and number of readings',
        ],
      },
    ],
    supports: [
      'Plan on a board with sticky notes for change, measure and keep the same.',
      'Put the real equipment on the table to handle while planning.',
    ],
  },
];
