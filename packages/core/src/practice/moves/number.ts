import { anyOf, does, says } from '../triggers/cues';
import { COMPANY_SETTLED, SEVERAL_QUESTIONS } from './grounds';
import {
  anxiety,
  attention,
  communication,
  executive,
  literacy,
  sensory,
  social,
  type Family,
  type Kind,
} from './kind';
import { MATHS } from './settings';

export const NUMBER: Family = {
  id: 'number-work',
  moves: [
    executive(
      2,
      'Keep a similar worked example in view for this, and have pupils jot each step as they go. They then need not hold the numbers and the method in mind together.',
    ),
    anxiety(
      2,
      'Let pupils try this on a wipeable board or scrap paper, and say that the thinking matters more than speed. Fear of a wrong answer can blank out maths that they know.',
      { unless: says('whiteboards?|MWBs?') },
    ),
    communication(
      2,
      'Let pupils show how they worked this out by pointing to their jottings or a diagram, while you supply the words. Many can do the maths before they can explain it.',
    ),
    literacy(
      2,
      'Read this out, saying any symbols as words, and keep the maths terms on show with an example of each. Misreading then does not pass for not understanding.',
    ),
    attention(
      1,
      'Let pupils work this out standing at a board or wall, where they can write large. Being on their feet helps many to stay with a problem.',
    ),
    social(
      1,
      'Have pupils try this alone, then compare methods with a neighbour you name, asking “How did you start?” That keeps the talk off who finished first.',
      { done: COMPANY_SETTLED },
    ),
    sensory(
      1,
      'Keep a quiet spell for this maths, with ear defenders to hand and a blank card to cover the rest of the page. Noise and crowded figures both make pupils lose their place.',
    ),
  ],
  kinds: [
    {
      id: 'calculating',
      names: anyOf(
        does('calculate|compute|solve|simplify|factori[sz]e|multiply|subtract'),
        says(
          '\\d+ (?:\\w+ ){0,2}(?:problems|sums|calculations|equations)|arithmetic|mental maths?|show all (?:\\w+ )?(?:calculations|working)',
        ),
      ),
      hints: says(
        'calculat\\w+|work out|problems|sums|questions|qs|find|add\\w*|convert|round|halve|double|divi\\w+|equations?|practi[cs]e|evaluate|missing numbers?|fractions?|determine',
      ),
      size: 2,
      overrules: ['written-questions', 'worksheet', 'gap-fill', 'set-question'],
      inQuestions: true,
      moves: [
        executive(
          3,
          'Keep one worked calculation in view with its steps numbered, and have pupils write down each step of their own. They then need not hold the numbers and the method in mind together.',
        ),
        attention(
          2,
          'Set these calculations three or four at a time, with answers across the room to walk to and check. The trip is a movement break that leads back to the work.',
          { only: SEVERAL_QUESTIONS },
        ),
      ],
    },
    {
      id: 'word-problems',
      names: says(
        'word(?:ed)? (?:problems?|questions)|story problems?|^how (?:many|much)\\b.{0,80}\\b(?:altogether|left|in all|change|cost|each)',
      ),
      hints: says('problems|how (?:many|much|long|far)|equally|cost'),
      setting: MATHS,
      unless: says('did you'),
      size: 2,
      overrules: ['written-questions', 'set-question', 'calculating'],
      inQuestions: true,
      moves: [
        literacy(
          3,
          'Read the problem aloud, and have pupils sketch what is happening before they calculate. The reading then does not hide the maths that they can do.',
        ),
        executive(
          3,
          'Give three prompts to fill in for a problem like this: what I know, what I need to find, my first step. Pupils then need not hold the story and the numbers in mind at once.',
        ),
      ],
    },
    {
      id: 'puzzling',
      names: says('nrich|all the possible|how many different|general(?:i[sz]ation| rule)|conjecture'),
      hints: says('investigat\\w+|puzzle|rule|pattern|prove|figure out|ways|formula|problem'),
      setting: MATHS,
      size: 2,
      strength: 'There is more than one way into this problem, so pupils can use the method that makes sense to them.',
      inQuestions: true,
      moves: [
        anxiety(
          3,
          'Say that getting stuck is part of this problem, and put out hint cards that anyone may take. Not knowing the method at once can feel like failing.',
        ),
        executive(
          3,
          'Suggest one simple case to try first, and a place to list each attempt. Pupils then have a way into the problem, and can see what they have already tried.',
        ),
      ],
    },
  ],
};

export const SHAPE_AND_DATA: readonly Kind[] = [
  {
    id: 'manipulatives',
    names: says(
      '(?:use|using|with) (?:\\S+ ){0,2}(?:counters|cubes|base[- ](?:ten|10)|(?:fraction|algebra) (?:tiles|strips)|pattern blocks|coins)|numicon|dienes|cuisenaire|geoboards?|manipulatives',
    ),
    hints: says('counters|cubes|blocks|tiles|coins|rods|frames?|strips|beans|bead\\w*|clocks?'),
    setting: MATHS,
    size: 2,
    strength: 'Pupils can handle the idea, so understanding does not rest on symbols and talk alone.',
    moves: [
      executive(
        2,
        'Give out only the pieces that this needs, on a mat, and have pupils note each result before they start the next. The link between the objects and the maths then stays in view.',
      ),
      attention(
        2,
        'Allow a minute of free handling before the equipment is used for maths, and have it parked while you talk. Pupils then need not fight the urge to explore it.',
      ),
      communication(
        2,
        'Accept what pupils show with the equipment as their answer, and put it into words for them. Many can show the maths before they can say it.',
      ),
      sensory(
        2,
        'Put a cloth or felt mat under the equipment. It stops the clatter of a whole class handling pieces, which some pupils cannot tune out.',
      ),
      social(
        1,
        'Give each pupil their own pieces, or say who handles them first and when to swap. Sharing then needs no negotiating.',
      ),
      anxiety(
        1,
        'Keep the equipment out for everyone, and use it yourself. Pupils who still need it later then do not feel marked out.',
      ),
    ],
  },
  {
    id: 'graphing',
    names: anyOf(
      does(
        'draw|make|plot|construct|create|sketch|complete',
        'graphs?|(?:bar|pie) charts?|pictograms?|pictographs?|histograms?|(?:box|dot|scatter) ?plots?',
      ),
      says('(?<=^|then |and |, |to |students |they )(?:plot|graph) (?:the|their|your|results|points|data|it)'),
    ),
    hints: says('graph\\w*|plot\\w*|charts?'),
    overrules: ['drawing'],
    size: 2,
    strength: 'The information is set out where pupils can see it, so less has to be held in mind.',
    moves: [
      executive(
        3,
        'Have the frame of the graph ready for anyone who wants it, and put in the first value together. Setting it up can use all of a pupil’s effort before the real thinking starts.',
      ),
      sensory(
        1,
        'Offer a larger, paler grid for the graph, and a ruler or card to follow each line. Fine, close lines blur or shimmer for some pupils.',
      ),
      anxiety(
        2,
        'Check each pupil’s scale quietly before they go on with the graph, and have spare sheets out. Finding a slip only at the end can be crushing.',
        { unless: says('picto\\w+|pie|tally') },
      ),
      literacy(
        1,
        'Put up the words and labels that the graph needs, and read them out. Pupils can copy them, and keep their effort for the values.',
      ),
      communication(
        1,
        'Let pupils trace or point to what their graph shows before they describe it. Offer words such as “higher”, “lower” and “the same” to build from.',
      ),
      attention(
        1,
        'Start a large version of the graph on the board, and have pupils come up to add a part each. It gives a reason to move, and a model to check against.',
      ),
    ],
  },
  {
    id: 'reading-data',
    names: does(
      'study|interpret|read|analy[sz]e|look at|examine',
      'graphs?|data|(?:bar|pie) charts?|box ?plots?|timetable|statistics',
    ),
    hints: says('graphs?|data|charts?|table|trend|plots?'),
    size: 1,
    moves: [
      executive(
        2,
        'Go through the data in a fixed order: title, labels, one value, then the pattern. Pupils then know where to look first, and are not swamped by it all.',
      ),
      literacy(
        2,
        'Read out the title, labels and units before pupils use the data, and offer an enlarged copy. Small print and short forms are easily misread.',
      ),
      communication(
        2,
        'Let pupils point to or ring what they see in the data, then offer “The highest is…” and “It changes when…”. Spotting a pattern comes before wording it.',
      ),
      sensory(
        1,
        'Show this data large and by itself, with a ruler to follow each line. Close figures and lines swim for some pupils.',
      ),
    ],
  },
  {
    id: 'measuring',
    names: does('measure|weigh(?! up| themselves)'),
    hints: says('measur\\w+|weigh\\w*|mass|temperature|capacity|stopwatch|ruler|protractor|pulse'),
    size: 2,
    strength: 'Pupils take real measurements, so the numbers stand for something that they have seen for themselves.',
    moves: [
      executive(
        3,
        'Take the first measurement together, and give a place to write each one with the unit already there. Have pupils note it at once, before it slips from mind.',
      ),
      social(
        2,
        'Where pupils measure together, name who measures and who records, and say when to swap. The equipment then does not stay with whoever reached it first.',
      ),
      anxiety(
        1,
        'Say how close a measurement needs to be, and that two careful people often differ a little. Pupils who need it exact can then move on.',
      ),
      attention(
        1,
        'Let pupils do the measuring on their feet, and guess each result first. A guess to test keeps their mind on the reading.',
      ),
      communication(
        1,
        'Let pupils point to the mark or write the figure when they give a measurement. Numbers and units are easily muddled in speech.',
      ),
      literacy(
        1,
        'Put up the unit for this measuring in full beside its short form, and say it aloud. Pupils then need write only figures.',
      ),
    ],
  },
  {
    id: 'constructing',
    names: says('isometric|scale drawing|pair of compasses|circuit diagram|(?:draw|design) (?:the|a) net|bisect\\w*'),
    hints: says('draw\\w*|construct|reflect|enlarge|(?:grid|graph|squared) paper'),
    size: 2,
    overrules: ['drawing'],
    moves: [
      executive(
        3,
        'Show this drawing as a strip of stages, with each new line in colour. Pupils can match their page to one stage at a time, and find their place again.',
      ),
      anxiety(
        2,
        'Say how accurate the drawing needs to be, and have spare paper out. A slipped line is then not a reason to give up.',
      ),
      sensory(
        2,
        'Offer a non-slip ruler and a larger sheet, and tape the paper down. Holding everything steady while drawing exactly is a strain for some hands.',
      ),
      literacy(
        1,
        'Read out the instructions for this drawing, and put a small sketch beside each shape word. Pupils then need not decode the terms to know what to draw.',
      ),
      communication(
        1,
        'Show each step of this drawing as you name it, and let pupils answer by pointing to their own. Position words alone are easy to mishear.',
      ),
      attention(
        1,
        'Let pupils stand over the desk for this drawing, and shake out their hands between stages. Exact work is hard to keep up without a pause.',
      ),
    ],
  },
  {
    id: 'survey',
    names: anyOf(
      does('survey'),
      says('(?:class|conduct a|carry out a|do a) survey|find out from (?:your )?(?:classmates|friends)'),
    ),
    hints: says('survey\\w*|questionnaires?|ask\\w*|poll'),
    size: 2,
    overrules: ['interview'],
    moves: [
      social(
        3,
        'Give the exact words for asking and thanking in this survey, and say whom to ask first. Let pupils go round in twos, with one asking and one recording.',
      ),
      communication(
        3,
        'Put the survey question and its choices on a card that can be shown and pointed to. Pupils can then collect and give answers without speaking.',
      ),
      executive(
        2,
        'Give a ready-made tally sheet for the survey, with a way to tick off who has been asked. Pupils then do not lose count or ask twice.',
      ),
      sensory(
        2,
        'Have a few pupils at a time collect their survey answers, or pass the sheet round. Everyone asking at once gets loud and crowded.',
      ),
      anxiety(
        2,
        'Say how many answers are enough for the survey, and let pupils ask only people they know. Going up to others is the hardest part for some.',
      ),
    ],
  },
];
