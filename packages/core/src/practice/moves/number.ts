import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const NUMBER: readonly Situation[] = [
  {
    id: 'calculating',
    weight: 2,
    cue: anyOf(
      does(
        'solve|calculate|work out|simplify|factori[sz]e|convert|evaluate|multiply|divide|subtract|add(?! \\w+,)|find|work through|complete|practi[sc]e|try',
        'problems?|equations?|calculations?|sums|expressions?|fractions?|decimals?|percentages?|area|perimeter|mean|total|value|prices|amounts|missing (?:numbers?|angles?)|volume|gradient|slope|probability|exercises \\d+',
      ),
      does('calculate'),
      /\bsolves? [\d(]{0,4}[a-z]? ?[-+×÷=]/i,
      says('column (?:addition|subtraction|method)|long (?:division|multiplication)|bus stop method'),
    ),
    unless: says('word problems?|conflict|scene|social'),
    phrases: [
      'Solve the equations',
      'Calculate the area',
      'Work through the maths problems',
      'Add the fractions',
      'Find the value',
      'Solve 3x + 1 = 7',
    ],
    lookalikes: ['Solve the problem of litter in our town', 'Find an area of the room'],
    moves: [
      [
        'executive function',
        '5.3',
        'Keep one worked example beside pupils, with its steps numbered, and have them jot down each in-between result. Working memory then goes on the maths, not on keeping their place.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have pupils do this one calculation at a time, ticking each off, and offer a place to work standing. A near finish line is easier to stay with.',
      ],
      [
        'anxiety',
        '9.1',
        'Offer a whiteboard for first tries at this, and a hint to turn over. Say: “Show me how far you get. A part-finished try is useful too.”',
      ],
      [
        'literacy',
        '2.1',
        'Read each problem aloud, symbols included, and keep a key to what the symbols mean on the desk. Squared paper helps pupils who swap or misalign digits.',
      ],
    ],
  },
  {
    id: 'word-problems',
    weight: 3,
    adult: true,
    cue: says('(?:word|worded|story|reasoning|real[- ](?:life|world)) problems?'),
    phrases: ['Solve the word problems', 'Work on story problems', 'Reasoning problems in context'],
    moves: [
      [
        'literacy',
        '2.2',
        'Read each problem aloud, and set it out with one sentence to a line. Have pupils draw what is happening before they touch the numbers.',
      ],
      [
        'executive function',
        '6.3',
        'Give three boxes for each problem: “I know”, “I need to find” and “My first step”. Let pupils cross out details that do not matter.',
      ],
      [
        'communication',
        '2.1',
        'Check the wording for terms with two meanings, such as “difference” or “left”, and say which is meant. Tell pupils that the story is only there to carry the maths.',
      ],
    ],
  },
  {
    id: 'manipulatives',
    weight: 2,
    adult: true,
    cue: says(
      '(?:use|uses|using|with|give|(?:hand|get|put) out|(?:tubs?|bags?|sets?) of) (?:\\w+ ){0,3}(?:counters|(?<!ice |sugar )cubes|base[- ](?:ten|10)(?: blocks)?|dienes|numicon|fraction (?:strips|tiles|walls?)|ten frames?|manipulatives|algebra tiles|pattern blocks|cuisenaire rods|bead strings?|coins)',
    ),
    thing: says(
      'counters|cubes|dienes|numicon|fraction (?:strips|tiles)|manipulatives|algebra tiles|pattern blocks|cuisenaire rods|coins',
    ),
    unless: says('sinks?|load'),
    phrases: ['Use counters to show the number', 'Build it with cubes', 'Using fraction strips and base ten blocks'],
    moves: [
      [
        'attention and movement',
        '7.3',
        'Give one minute to handle the {thing} freely before the task starts. Have a spot to park them while you talk, and let pupils keep one in hand.',
      ],
      [
        'sensory',
        '4.2',
        'Put the {thing} on a felt mat or in a lined tray. It cuts the clatter and marks out each pupil’s own space.',
      ],
      [
        'communication',
        '5.4',
        'Treat what a pupil builds as their answer: ask “Show me” before “Tell me”. Put it into words for them and let them confirm or correct you.',
      ],
      [
        'executive function',
        '3.3',
        'Have pupils build one, then draw or write it straight away, before building the next. The link between the objects and the numbers is easily lost if recording waits.',
      ],
    ],
  },
  {
    id: 'graph',
    weight: 2,
    cue: anyOf(
      does(
        'draw|plot|sketch|make|create|construct|complete',
        'graphs?|bar chart|pie chart|pictogram|histogram|coordinates|scatter ?plot|points on|dot plot',
      ),
      does('graph(?! paper)'),
    ),
    phrases: ['Draw a bar chart', 'Plot the points on a graph', 'Graph the function'],
    moves: [
      [
        'executive function',
        '6.3',
        'Offer a ready-drawn frame with the scale and labels in place, and have pupils tick off each value as they add it. Setting up the page is a separate task from showing the data.',
      ],
      [
        'literacy',
        '2.1',
        'Put a labelled example beside pupils that shows what each part of the graph is called. Read the labels and any symbols aloud before they start.',
      ],
    ],
  },
  {
    id: 'measure',
    weight: 2,
    cue: anyOf(
      does('measure|weigh'),
      says(
        '(?:use|uses|using) (?:a |the |their |your )?(?:rulers?|protractors?|thermometers?|scales|measuring \\w+|stopwatch|newton ?meters?)',
      ),
    ),
    unless: says('fingers|eyes|(?:will|they) weigh the same|will weigh|make sure'),
    phrases: ['Measure the length with a ruler', 'Weigh each object', 'Measure the temperature'],
    lookalikes: ['Write down measures to protect the town', 'Four beats in a measure'],
    moves: [
      [
        'executive function',
        '6.3',
        'Show one measurement from start to finish, and leave up a picture of where to read it. Have pupils note or tick off each one before they take the next.',
      ],
      [
        'anxiety',
        '7.4',
        'Let pupils practise one measurement that does not count, with you beside them. They can then take the real ones without fear of spoiling the results.',
      ],
    ],
  },
  {
    id: 'dice',
    weight: 2,
    adult: true,
    cue: does('roll|toss|flip|throw|spin', 'dice|die|coins?|spinners?|cubes?'),
    phrases: ['Roll the dice', 'Toss a coin twenty times', 'Spin the spinner'],
    moves: [
      [
        'sensory',
        '4.2',
        'Give out felt mats or lined trays to work on. A roomful of small things hitting desks is loud, and a tray also stops them skidding away.',
      ],
      [
        'executive function',
        '6.4',
        'Give a numbered grid with one box for each go, filled in before the next. Pupils then need not keep count and remember results at the same time.',
      ],
    ],
  },
  {
    id: 'mental-maths',
    weight: 3,
    adult: true,
    cue: says(
      'mental (?:maths?|arithmetic|strateg\\w+)|in (?:your|their) heads?|mentally|times[- ]tables?|number talk|number bonds|math facts',
    ),
    unless: says('read\\w*|follow'),
    phrases: ['Work it out in your head', 'Mental maths practice', 'Practise times tables', 'Number talk'],
    moves: [
      [
        'executive function',
        '5.3',
        'Leave the numbers on show and allow jottings, fingers or a number grid. Holding the question in mind is a different skill from solving it.',
      ],
      [
        'anxiety',
        '7.4',
        'Have pupils signal privately when they have an answer, with a thumb at the chest. Nobody then has to think while watching other hands shoot up.',
      ],
      [
        'communication',
        '5.1',
        'Show the numbers as well as saying them, and let pupils answer on fingers or on paper. Some know the answer well before they can get it out.',
      ],
    ],
  },
  {
    id: 'mini-whiteboards',
    weight: 2,
    adult: true,
    cue: says(
      'mini[- ]?whiteboards?|whiteboard (?:check|questions)|MWBs?|show[- ]me boards?|on (?:their |your |individual )?whiteboards',
    ),
    phrases: ['Show answers on mini whiteboards', 'Pupils write on their whiteboards', 'Hold up show-me boards'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Have boards face only you, and allow a question mark as an answer. Talk about a common slip without saying whose board it was on.',
      ],
      [
        'communication',
        '5.4',
        'Give a fixed, silent thinking time before boards go up, with the question left on show. Drawings and single words count as answers.',
      ],
      [
        'sensory',
        '4.2',
        'Use low-odour pens, and offer pencil and paper instead. The smell and squeak of markers is hard for some pupils to work through.',
      ],
    ],
  },
  {
    id: 'spot-mistake',
    weight: 2,
    questions: true,
    cue: anyOf(
      does('spot|find|identify|explain', 'mistakes?|errors?|odd one out'),
      says("which one doesn['’]t belong|true or false|always,? sometimes,? (?:or )?never"),
    ),
    unless: says('sources? of|percent\\w*'),
    phrases: ['Spot the mistake', 'Find the odd one out', 'True or false', "Which one doesn't belong?"],
    moves: [
      [
        'executive function',
        '3.2',
        'Reveal this one piece at a time, and let pupils mark each piece as they judge it. Checking everything at once overloads working memory.',
      ],
      [
        'communication',
        '5.4',
        'Let everyone point to, circle or vote for their choice before anyone explains. Pupils often see it well before they can put it into words.',
      ],
    ],
  },
  {
    id: 'struggle',
    weight: 2,
    adult: true,
    cue: says(
      'let (?:them|students|pupils) (?:struggle|wrestle|puzzle|grapple)|productive struggle|(?:will|may|might|who are|who get) (?:get )?stuck|figure (?:it|this|that) out',
    ),
    phrases: [
      'Let them struggle for a few minutes',
      'They will get stuck here',
      'Help students who are stuck',
      'Let them figure it out',
    ],
    moves: [
      [
        'anxiety',
        '8.2',
        'Tell pupils that getting stuck here is expected, and that they can ask for help at any time. Leave a hint face down on each table for anyone to turn over.',
      ],
      [
        'executive function',
        '6.2',
        'Put up three things to try when stuck: an easier case, a drawing, a look at the last example. A pupil with no next step tends to stop rather than ask.',
      ],
    ],
  },
  {
    id: 'notation',
    weight: 1,
    adult: true,
    cue: does(
      'write|label|define|express|represent',
      'variables?|equations?|functions?|formula|expressions?|inequalit(?:y|ies)|number sentences?',
    ),
    unless: says('variable (?:expenses|costs)'),
    phrases: ['Write the equation', 'Label the variables', 'Express it as a formula'],
    lookalikes: ['Write about the function of the heart', 'Draw a facial expression'],
    moves: [
      [
        'literacy',
        '2.1',
        'Have pupils say it in ordinary words first, then put each symbol under the word it stands for. Keep a key to the symbols on show, in matching colours.',
      ],
      [
        'executive function',
        '5.3',
        'Give a frame with a blank for each part, next to one finished example. Take the frame away when a pupil says they no longer need it.',
      ],
    ],
  },
];
