import type { SkillRubric } from './rubric';

export const SUBJECT_SKILLS: readonly SkillRubric[] = [
  {
    cue: /\b(?:balanc\w+ (?:\w+ ){0,2}equations?)\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Counting atoms',
        levels: [
          'Counts the atoms in a model or picture',
          'Counts each element in a formula',
          'Counts both sides correctly, including numbers in front',
          'Counts formulae that have brackets',
        ],
      },
      {
        name: 'Balancing',
        levels: [
          'Says whether a drawn equation is balanced',
          'Balances an equation that needs one number',
          'Balances by changing only the numbers in front',
          'Writes and balances an equation from words',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Names the reactants and products',
          'States that no atoms are lost or made',
          'Explains why a formula cannot be changed to balance',
          'Links the balanced equation to conservation of mass',
        ],
      },
    ],
    supports: [
      'Give counters or molecule kits, and a tally table for each side.',
      'Have a box drawn round each formula, so that only the number in front changes.',
    ],
  },
  {
    cue: /\b(?:(?<!(?:fitness|training|exercise) )circuits?(?! training))\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Building',
        levels: [
          'Joins a cell and a bulb with a photo to follow',
          'Builds a working loop from a picture',
          'Builds a working circuit from a diagram',
          'Finds and fixes a fault, explaining the cause',
        ],
      },
      {
        name: 'Diagrams',
        levels: [
          'Matches a component to its symbol',
          'Completes a started diagram',
          'Draws the circuit with standard symbols',
          'Designs a circuit for a purpose before building it',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Says whether the bulb will light',
          'Points to the gap in a broken circuit',
          'Explains what happens, using the idea of a complete loop',
          'Predicts the effect of changing a component, and tests it',
        ],
      },
    ],
    supports: [
      'Offer easy-grip connectors, and a symbol card with photos.',
      'Use bulbs in place of buzzers for anyone who prefers quiet.',
    ],
  },
  {
    cue: /\b(?:label\w* .{0,40}\b(?:what (?:each|they)|functions?|jobs?)|parts of .{0,30}\bfunctions?)\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Naming the parts',
        levels: [
          'Matches a given label to its part',
          'Labels several parts from a word bank',
          'Labels every main part[ of {topic}] with its correct name',
          'Finds the same parts on an unfamiliar example',
        ],
      },
      {
        name: 'What each does',
        levels: [
          'Matches one part to its job',
          'Gives the job of some parts, using starters',
          'Describes the job of each part accurately',
          'Explains how a part’s shape suits its job',
        ],
      },
      {
        name: 'Working together',
        levels: [
          'Points to two parts that are joined',
          'Says how one part helps another',
          'Explains how the parts work together',
          'Predicts what happens if one part is damaged',
        ],
      },
    ],
    supports: [
      'Offer a printed outline, with labels and jobs on slips to place.',
      'Put a real example, model or short clip beside the diagram.',
    ],
  },
  {
    cue: /\b(?:grid references?)\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Reading references',
        levels: [
          'Finds a square with the two lines highlighted',
          'Reads a four-figure reference, eastings first',
          'Gives each reference to the number of figures asked for',
          'Explains when six figures are needed in place of four',
        ],
      },
      {
        name: 'Locating features',
        levels: [
          'Points to a named feature',
          'Finds the square for a given reference',
          'Finds features from their references and names them with the key',
          'Plans a route as a list of references',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks the right one of two references',
          'Checks the order with a reminder card',
          'Works back from a reference to check it',
          'Explains the error in a wrong reference',
        ],
      },
    ],
    supports: [
      'Give an enlarged map extract, and a clear overlay that splits a square into tenths.',
      'Mark eastings and northings in two colours.',
    ],
  },
  {
    cue: /\b(?:causes? (?:of|and)|consequences of|why (?:did|was|were)|reasons (?:for|why)|explain why .{0,60}\b(?:\w+ed|won|lost|fell|began|built))\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Causes and effects',
        levels: [
          'Names one cause or effect from a set of cards',
          'Describes several, with notes nearby',
          'Explains how each one led to what followed',
          'Shows how they connect, and argues which mattered most',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Picks a fact that goes with a point',
          'Gives a fact for each point',
          'Supports each point with exact names, dates or details[ about {topic}]',
          'Weighs how far the evidence can be trusted',
        ],
      },
      {
        name: 'Organising',
        levels: [
          'Puts events in order',
          'Sorts points into given groups',
          'Groups points, such as long-term and short-term, and links them',
          'Builds one line of argument through to a conclusion',
        ],
      },
    ],
    supports: [
      'Give the points on cards to sort, rank and link with arrows.',
      'Keep a timeline and a strip of linking phrases in view: this led to, as a result.',
    ],
  },
  {
    cue: /\b(?:^(?:evaluate|assess|discuss|decide|argue|judge) (?:whether|if|how far|the (?:impact|importance|significance|view|success|benefits|effect))|(?:decide|judge|argue) whether|to what extent|how far (?:do|was|were|did)|advantages and disadvantages|pros and cons)\b/i,
    field: 'humanities',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Both sides',
        levels: [
          'Sorts given points into for and against',
          'Describes a point on each side',
          'Explains points on each side and who or what they affect',
          'Shows how the balance differs between groups or over time',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Picks a fact that fits a point',
          'Gives an example for each side',
          'Supports each point with specific facts or figures',
          'Judges which evidence is strongest, and why',
        ],
      },
      {
        name: 'Judgement',
        levels: [
          'Says which side they take',
          'Gives a reason for that view',
          'Reaches a conclusion[ on {topic}] that follows from weighing the points',
          'Says what the answer depends on, and what would change it',
        ],
      },
    ],
    supports: [
      'Give evidence cards to place on a for-and-against scale before writing.',
      'Offer a paragraph frame with “however” and “overall”, and accept a spoken answer.',
    ],
  },
  {
    cue: /\b(?:^(?:play|perform|sing|practi[sc]e)\w*.{0,50}\b(?:song|chords?|recorder|ukulele|piano|guitar|violin|keyboard|melody|piece|blues|glockenspiel|xylophone|drums?|round|tune)|^sing)\b/i,
    field: 'music',
    criteria: [
      {
        name: 'Notes',
        levels: [
          'Plays or sings one note or chord with a guide',
          'Gets through a short section with the notes marked',
          'Performs the whole piece with the right notes or chords',
          'Adds a harder part or a variation',
        ],
      },
      {
        name: 'Keeping time',
        levels: [
          'Joins in with the beat',
          'Keeps in time for a few bars at a slow speed',
          'Keeps a steady beat from start to end',
          'Holds own part against a different one',
        ],
      },
      {
        name: 'Improving',
        levels: [
          'Picks a part to practise',
          'Repeats a hard part slowly',
          'Fixes a hard part after listening back',
          'Shapes the piece with changes of volume, and says why',
        ],
      },
    ],
    supports: [
      'Show the music as colours, letters or diagrams, with a slow recording to join in with.',
      'Offer ear defenders, a quieter practice space and the choice of recording the performance.',
    ],
  },
  {
    cue: /\b(?:(?:role[- ]?play|conversation|dialogue|order\w*|ask\w*|introduc\w+|speak\w*|talk\w*|say).{0,60}\b(?:French|Spanish|German|Italian|Mandarin|Welsh)|(?:French|Spanish|German|Italian|Mandarin|Welsh) (?:role[- ]?play|conversation|dialogue|speaking))\b/i,
    field: 'language',
    criteria: [
      {
        name: 'Getting the message across',
        levels: [
          'Gives key words, with picture cards',
          'Uses set phrases from a script',
          'Says what is needed in full sentences, with a cue card',
          'Adds an opinion, a reason or an extra request',
        ],
      },
      {
        name: 'Responding',
        levels: [
          'Picks a reply from two cards',
          'Answers a question that has been practised',
          'Asks and answers to keep the exchange going',
          'Deals with an unexpected question',
        ],
      },
      {
        name: 'Pronunciation',
        levels: [
          'Repeats a word after a model',
          'Says practised phrases so that a partner understands',
          'Uses the taught sounds in own sentences',
          'Works out how a new word sounds from its spelling',
        ],
      },
    ],
    supports: [
      'Give a sentence builder with pictures, and audio to replay.',
      'Let speaking be recorded in private, done with one partner or given through a speech aid.',
    ],
  },
  {
    cue: /\b(?:swim\w*|front crawl|backstroke|breaststroke)\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Body position',
        levels: [
          'Floats with an aid or support',
          'Glides in a long shape',
          'Keeps a level position while swimming',
          'Holds it through a turn or a change of stroke',
        ],
      },
      {
        name: 'Arms and legs',
        levels: [
          'Kicks while holding a float',
          'Uses arms and legs over a short distance',
          'Keeps a regular stroke for the agreed distance',
          'Covers the distance in fewer strokes',
        ],
      },
      {
        name: 'Breathing',
        levels: [
          'Blows bubbles at the surface',
          'Breathes out with the face in the water',
          'Fits breathing into the stroke',
          'Keeps a breathing pattern over a longer swim',
        ],
      },
    ],
    supports: [
      'Allow floats, goggles and earplugs, with a visual stop signal and a quieter, supervised lane.',
      'Show each skill on a waterproof picture card before pupils get in.',
    ],
  },
  {
    cue: /\b(?:fitness|workout|circuit training|warm[- ]up)\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Choosing exercises',
        levels: [
          'Picks exercises from cards',
          'Matches exercises to parts of the body',
          'Plans a balanced set that fits the aim',
          'Adapts the plan for someone else’s needs',
        ],
      },
      {
        name: 'Technique',
        levels: [
          'Copies or adapts one exercise',
          'Does several with a picture guide',
          'Does each one safely and with control',
          'Gives a partner an accurate tip',
        ],
      },
      {
        name: 'Effects on the body',
        levels: [
          'Notices a change in breathing',
          'Takes own pulse before and after',
          'Explains the changes that exercise causes',
          'Uses own results to adjust the next session',
        ],
      },
    ],
    supports: [
      'Show each exercise on a card, with seated and lower-impact versions.',
      'Compare results only with the pupil’s own, in private.',
    ],
  },
  {
    cue: /\b(?:^(?:draw|sketch)\w*.{0,40}\b(?:portrait|still life|observation\w*|from life|perspective)|observational (?:drawing|sketch)|self[- ]portrait)\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Shape and proportion',
        levels: [
          'Draws the main outline',
          'Places the main parts with guide lines',
          'Keeps the parts in proportion to each other',
          'Corrects sizes and angles after measuring by eye',
        ],
      },
      {
        name: 'Detail',
        levels: [
          'Includes one detail that can be seen',
          'Adds several details from looking',
          'Records details that make the subject recognisable',
          'Chooses where to add detail and where to leave it out',
        ],
      },
      {
        name: 'Tone and line',
        levels: [
          'Makes light and dark marks',
          'Shades the darkest areas',
          'Uses a range of tones or lines to show form',
          'Shows where the light falls, with highlights and shadows',
        ],
      },
    ],
    supports: [
      'Offer a grid, a viewfinder or a photo to work from.',
      'Show the drawing in three stages, and give scrap paper for first tries.',
    ],
  },
  {
    cue: /\b(?:clay|(?:coil|pinch) pot|sculpt\w+)\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Forming',
        levels: [
          'Rolls, pinches or presses the material',
          'Makes the basic shape with a photo guide',
          'Builds an even form that matches the plan',
          'Adapts the form to solve a problem or add a feature',
        ],
      },
      {
        name: 'Joining',
        levels: [
          'Presses two pieces together',
          'Uses the taught join with a reminder',
          'Makes joins that hold throughout',
          'Hides or uses the joins as part of the design',
        ],
      },
      {
        name: 'Surface',
        levels: [
          'Makes a mark with a tool',
          'Tries several textures',
          'Finishes the surface to suit the idea',
          'Explains how the finish adds to the piece',
        ],
      },
    ],
    supports: [
      'Offer gloves, tools and a damp cloth for anyone who dislikes the feel of the material.',
      'Show each technique in three photos, with a spare piece to try it on.',
    ],
  },
  {
    cue: /\b(?:sew\w*|stitch\w*|embroider\w*)\b/i,
    field: 'making',
    criteria: [
      {
        name: 'Stitching',
        levels: [
          'Makes a few stitches through ready-made holes',
          'Follows a marked line',
          'Sews even stitches that hold the seam',
          'Chooses a second stitch for strength or decoration',
        ],
      },
      {
        name: 'Cutting and joining',
        levels: [
          'Matches up ready-cut pieces',
          'Cuts round a template and pins the pieces',
          'Joins pieces with the edges lined up and the ends secured',
          'Makes own template, allowing for the seam',
        ],
      },
      {
        name: 'Finished piece',
        levels: [
          'Chooses colours or decorations',
          'Makes the main part from the design',
          'Finishes a {work} that matches the design and does its job',
          'Tests it and makes an improvement',
        ],
      },
    ],
    supports: [
      'Offer large needles, needle threaders and fabric with the holes punched.',
      'Keep a large sample of the stitch and a photo of each stage on the table.',
    ],
  },
  {
    cue: /\b(?:spreadsheets?|excel)\b/i,
    field: 'computing',
    criteria: [
      {
        name: 'Entering data',
        levels: [
          'Types values into a ready-made sheet',
          'Adds rows under given headings',
          'Sets out own sheet with clear headings and formats',
          'Designs it so that someone else can use it',
        ],
      },
      {
        name: 'Formulas',
        levels: [
          'Changes a value and sees a total update',
          'Copies a formula from an example',
          'Writes formulas with cell references that give the right results',
          'Uses the sheet to answer a “what if” question',
        ],
      },
      {
        name: 'Showing results',
        levels: [
          'Points to the answer in the sheet',
          'Highlights the key figures',
          'Presents the results clearly in a table or chart',
          'Draws a conclusion from them',
        ],
      },
    ],
    supports: [
      'Give a starter sheet with one formula already working.',
      'Keep a card of formulas with screenshots beside each screen.',
    ],
  },
  {
    cue: /\b(?:(?:resolv|solv|sort|settl)\w* .{0,25}\b(?:disagreement|conflict|argument|friendship)|conflict resolution)\b/i,
    field: 'personal',
    criteria: [
      {
        name: 'Saying what happened',
        levels: [
          'Picks a picture that shows the problem',
          'Tells or shows own side',
          'Describes the problem as each person sees it',
          'Works out what each person needs',
        ],
      },
      {
        name: 'Finding a way forward',
        levels: [
          'Chooses from two ways to help',
          'Suggests one thing to try',
          'Suggests a way that is fair to both',
          'Compares ways and says what might follow from each',
        ],
      },
      {
        name: 'Getting help',
        levels: [
          'Points to an adult who can help',
          'Uses a card or phrase to ask for help or space',
          'Says when a problem needs an adult',
          'Tells a falling-out from bullying, and knows to report bullying',
        ],
      },
    ],
    supports: [
      'Use made-up situations and puppets or comic strips, never a pupil’s own quarrel.',
      'Offer phrase cards, including “I need some space”. Tell everyone that bullying always needs an adult.',
    ],
  },
];
