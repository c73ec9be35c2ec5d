import { anyOf, does, says } from '../triggers/cues';
import { COMPUTING, MAKING } from './settings';
import type { Situation } from './situation';

export const PRACTICAL: readonly Situation[] = [
  {
    id: 'messy',
    weight: 3,
    cue: anyOf(
      does('paint|knead|mould|sculpt|smear'),
      does('make', 'clay|dough|slime|papier[- ]m[aâ]ch[eé]'),
      says(
        '(?:use|using|mix|add|spread|apply|pour|shape|roll|dip|fill|pack|press|scoop|cover)(?:e?s)? (?:\\w+ ){0,3}(?:paints?|glue|clay|play ?dough|dough|plasticine|papier[- ]m[aâ]ch[eé]|slime|soil|compost|sand|mud|charcoal|pastels|flour|cornflour|shaving foam|watercolou?rs?|ink)',
      ),
    ),
    unless: says(
      'plain water|stuck in the mud|paints? a picture (?:of|in|with)|with words|glue (?:it )?in(?:to)? (?:\\w+ )?books?|paint\\W* words',
    ),
    thing: says(
      'paint|glue|clay|play ?dough|dough|plasticine|slime|soil|compost|sand|mud|charcoal|pastels|flour|cornflour|shaving foam|ink',
    ),
    phrases: [
      'Paint the picture',
      'Shape the clay with your hands',
      'Mix the sand and water',
      'Fill the pot with soil',
      'Use glue',
      'Make a clay pot',
    ],
    moves: [
      [
        'sensory',
        '4.2',
        'Check allergies, and put out gloves and a damp cloth for anyone who dislikes getting {thing} on their skin. Let pupils wash their hands whenever they need to.',
      ],
      [
        'sensory',
        '4.2',
        'Check allergies, and put out gloves, long-handled tools and a damp cloth before the messy part. Let pupils wash their hands whenever they need to, without asking.',
      ],
      [
        'executive function',
        '6.3',
        'Set out only what this stage needs, in the order it is used, with a picture of each step. Say where finished work goes before anyone starts.',
      ],
    ],
  },
  {
    id: 'painting',
    weight: 2,
    setting: MAKING,
    cue: anyOf(
      does('paint|print', '\\w+'),
      says('(?:use|uses|using|with|mix|mixes) (?:\\w+ ){0,2}(?:paints?|watercolou?rs?)'),
    ),
    unless: says(
      'plain water|paints? a picture (?:of|in|with)|with words|prints? (?:on|out|off|the|a|one|copies)|photo\\w*|print it',
    ),
    phrases: ['Paint the picture', 'Mix the paints', 'Paint it with watercolours'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Give everyone a scrap to try things on first, and show how you would rescue a slip. Paint cannot be rubbed out, which makes it hard to begin for a pupil who fears spoiling it.',
      ],
      [
        'attention and movement',
        '4.1',
        'Let pupils do this standing up, and make fetching or rinsing things a reason to walk. Give a five-minute warning before the end, as it is hard to pull out of absorbing work.',
      ],
    ],
  },
  {
    id: 'drawing',
    weight: 1,
    cue: anyOf(does('draw|sketch|illustrate'), does('make', 'drawing|sketch')),
    unless: says(
      'sticks|rectangles?|tri(?:angles?)?|box plots?|arrays?|graphs?|angles?|tables?|columns|grid|draws? (?:\\w+ ){0,2}(?:conclusions?|attention|out|on|upon|from|cards?|names?|lots|(?:a|the) line|lines|up|inferences?|comparisons?|connections?|graphs?|chart|together|parallels)|on the board|from the (?:bag|hat|jar|bucket|box|pile|deck)|you can draw|illustrates|grid|arrows|number line|chalk|\\dx\\d|equations?|draw it\\W*$|can tell|or point|in the air|draw over|a face that|draws? (?:a star|a?round|an oval round|\\d boxes)|draw[- ]fil\\w+|bars',
    ),
    phrases: ['Draw a picture of it', 'Sketch what you see', 'Draw and label a diagram', 'Illustrate your work'],
    lookalikes: ['Draw a conclusion', 'Draw a card from the pile', 'This illustrates the point'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Say before pupils draw: “Rough lines are fine, and so is starting again.” Keep spare paper in reach, for those who rub out until time is up.',
      ],
      [
        'executive function',
        '6.2',
        'Say how long there is for the drawing and how pupils will know it is finished. Give a half-way reminder, so one detail does not take all the time.',
      ],
      [
        'attention and movement',
        '4.1',
        'Let pupils draw standing up, at a wall or on a clipboard. Give a two-minute warning before the end, as it is hard to pull out of absorbing work.',
      ],
      [
        'sensory',
        '4.2',
        'Offer a choice of drawing tools and a sheet to pad underneath. The scratch or drag of one pencil or pen can be unpleasant enough to stop a pupil.',
      ],
    ],
  },
  {
    id: 'cutting',
    weight: 2,
    cue: anyOf(
      says(
        '(?:make|create)s? an? (?:\\w+ )?(?:collage|montage)|cut (?:out|and (?:stick|paste|glue))|(?:use|using|with) scissors',
      ),
      does('cut|fold', 'paper|card|strips?|shapes?|template|nets?'),
    ),
    phrases: [
      'Make a collage',
      'Cut out the shapes and stick them down',
      'Fold the paper in half',
      'Use scissors to cut the card',
    ],
    moves: [
      [
        'sensory',
        '4.2',
        'Have a ready-prepared set and easy-grip tools for anyone to take. Fiddly handwork can use up a pupil’s patience before the thinking starts.',
      ],
      [
        'executive function',
        '6.3',
        'Lay out a real example of each stage of this, in order, where pupils can look at it as they work. They can then check each cut or fold before they make it.',
      ],
    ],
  },
  {
    id: 'building',
    weight: 2,
    cue: does(
      'build|construct|assemble|make|design',
      'model|tower|bridge|circuits?|structure|prototype|boat|car|cart|vehicle|sculpture|mask|puppet|shelter|machine|instrument|rocket|parachute',
    ),
    unless: says('equations?|extrapolate|mathematical|will have to|sentence structure|bar model|area model|and ask'),
    phrases: ['Build a model', 'Construct a bridge from straws', 'Make a circuit', 'Design and make a vehicle'],
    moves: [
      [
        'executive function',
        '6.2',
        'Show the stages of this making as a few numbered pictures, with a tick for each. Have pupils point to their first step before they pick up any materials.',
      ],
      [
        'anxiety',
        '9.1',
        'Say before pupils start that first tries often do not work, and keep spare parts in view. Tell them whether what they make will be kept or taken apart.',
      ],
      [
        'attention and movement',
        '4.1',
        'Let pupils do this making standing up, and fetch their own materials. Ask for hands off only for a few seconds at a time when you need to speak.',
      ],
    ],
  },
  {
    id: 'experiment',
    weight: 2,
    cue: anyOf(
      does(
        'carry out|conduct|do|perform|set up|run|plan|complete',
        'experiments?|investigations?|practical|fair test|lab',
      ),
      says('follow the (?:method|recipe)|req(?:uired)?\\.? prac(?:tical)?|class prac(?:tical)?'),
      does('test', 'materials?|objects?|samples?|solutions?|substances?|liquids?|magnets?'),
      does('pour|add|heat|stir|dissolve|filter|wrap', 'water|liquid|mixture|solution|acid|beaker|test tube|cube'),
    ),
    unless: says('(?:of|in|the) lab'),
    phrases: [
      'Carry out the experiment',
      'Follow the method',
      'Pour the water into the beaker',
      'Set up the investigation',
      'Required practical',
    ],
    moves: [
      [
        'executive function',
        '6.3',
        'Give the method as a picture checklist, one action to a line, with the equipment laid out in that order. Pupils move a peg down the list to keep their place.',
      ],
      [
        'literacy',
        '2.5',
        'Label the things pupils will use, and put a photo or sketch beside any written step. They can then follow the method without decoding it mid-task.',
      ],
      [
        'anxiety',
        '7.4',
        'Say what pupils will do, and what to do if something spills or breaks: “Stop, tell me, and we will sort it out.” Let anyone watch the first go before trying.',
      ],
      [
        'sensory',
        '7.4',
        'Tell pupils about any smell, noise or wet hands before the practical starts. Offer a place at the end of a bench or table, with room to step back.',
      ],
    ],
  },
  {
    id: 'lab-kit',
    weight: 3,
    adult: true,
    cue: says('goggles|safety glasses|eye protection|lab coats?|aprons?|bunsen(?: burners?)?'),
    unless: says('swim\\w*|pool|towel|mystery|own'),
    phrases: ['Wear safety goggles', 'Put on aprons', 'Light the Bunsen burner'],
    moves: [
      [
        'sensory',
        '4.2',
        'Let pupils choose and adjust their protective kit before the work begins, as tight straps and stiff fabric can hurt. It stays on near the activity, so agree a safe place well away for a break from it.',
      ],
    ],
  },
  {
    id: 'taste-smell',
    weight: 3,
    adult: true,
    cue: anyOf(
      does('taste(?!(?<=to taste)\\W*$)|smell|sniff'),
      does('feel|touch|handle', 'objects?|materials?|textures?|samples?|fabrics?|rocks?|artefacts?'),
      says('feely (?:bag|box)|taste test|blindfold\\w*'),
    ),
    phrases: ['Taste the fruit', 'Smell each sample', 'Feel the objects in the bag', 'Touch the materials'],
    moves: [
      [
        'sensory',
        '7.1',
        'Check allergies, and let pupils choose how close to get, with no coaxing to try. Tell anyone who is wary privately what it is. Watching, or noting what a partner finds, counts too.',
      ],
    ],
  },
  {
    id: 'sorting',
    weight: 2,
    adult: true,
    cue: anyOf(
      does(
        'sort|classify|categori[sz]e|order|rank|sequence|group(?!s)|arrange',
        'cards?|words|pics|pictures|objects|shapes|statements|items|events|animals|materials|numbers|fractions|sentences|rocks|definitions|foods?',
      ),
      does('match', 'cards'),
      says('card sort|diamond (?:nine|9)'),
    ),
    unless: says('stand|against|in order to|^give'),
    phrases: [
      'Sort the cards into groups',
      'Match the words to the pictures',
      'Put the events in order',
      'Rank the statements',
    ],
    moves: [
      [
        'executive function',
        '6.3',
        'Give a labelled place for each item to go, and place the first one together. Include a “not sure” pile, so one hard item does not stop the sort.',
      ],
      [
        'literacy',
        '2.2',
        'Read any words aloud before the sorting starts, and add a small picture where you can. Pupils then sort by what they know, not by what they can decode.',
      ],
      [
        'attention and movement',
        '4.1',
        'Make the items large enough to move by hand, and spread the sort over a table or the floor. Pupils can stand and shift things as they think.',
      ],
      [
        'communication',
        '5.4',
        'Take the finished arrangement as the pupil’s answer. Ask about just one choice, and let them point to what decided it.',
      ],
    ],
  },
  {
    id: 'observing',
    weight: 2,
    cue: does(
      'hunt|search|look|observe|examine|collect|explore',
      'minibeasts|insects|bugs|leaves|plants|seeds|rocks|specimens?|microscopes?|magnif\\w+|habitats?|shadows|clouds',
    ),
    phrases: ['Hunt for minibeasts', 'Observe the plants with a magnifier', 'Examine the rocks', 'Collect leaves'],
    lookalikes: ['Look for bugs in the program'],
    moves: [
      [
        'sensory',
        '7.1',
        'Say that looking is enough here, and offer gloves or a tool for anything that is handled. Nobody has to touch anything to take part, and anyone who does washes their hands afterwards.',
      ],
      [
        'executive function',
        '6.3',
        'Give a picture card with three things to look for and a box to tick for each. Warn two minutes before the end, as close looking is hard to leave.',
      ],
    ],
  },
  {
    id: 'collect',
    weight: 1,
    adult: true,
    cue: does(
      'hand out|distribute|pass out|collect|gather|fetch',
      'equipment|materials|supplies|resources|instruments|apparatus',
    ),
    phrases: ['Hand out the equipment', 'Pupils collect their materials', 'Distribute the supplies'],
    moves: [
      [
        'attention and movement',
        '4.1',
        'Give the handing out or fetching to pupils who need to move, except for anything sharp, hot or chemical. Finish explaining before things reach the tables, since objects in reach win over a voice.',
      ],
      [
        'executive function',
        '6.3',
        'Show a picture list of what each pupil needs, or bundle it in one tray. Nobody then starts late because they are hunting for one thing.',
      ],
    ],
  },
  {
    id: 'coding',
    setting: COMPUTING,
    weight: 2,
    cue: anyOf(does('write|create|build|debug|test|fix', 'programs?|code|algorithms?'), says('debugs|debugging')),
    phrases: ['Write a program', 'Debug the code', 'Create an algorithm', 'Test the program'],
    moves: [
      [
        'executive function',
        '6.4',
        'Have pupils add two or three instructions at a time and test them, marking the line they have reached. A short piece is easier to hold in mind and to fix.',
      ],
      [
        'anxiety',
        '9.1',
        'Show a bug of your own first, and say: “Programs rarely work first time.” Talk about what the program did, not who got it wrong.',
      ],
      [
        'literacy',
        '5.2',
        'Give the commands as cards or blocks to arrange, each with a symbol. Pupils can then work on the logic without spelling or handwriting in the way.',
      ],
    ],
  },
  {
    id: 'matching',
    weight: 1,
    cue: does('match', 'pics?|pictures?|words?|definitions?|meanings?|columns?|names?'),
    unless: says('cards'),
    phrases: ['Match the words to the pictures', 'Match each term to its definition', 'Match the columns'],
    moves: [
      [
        'literacy',
        '2.2',
        'Read each word aloud, pointing to it, before the matching starts. Accept a line or a number as the answer, with nothing to copy out.',
      ],
      [
        'executive function',
        '6.4',
        'Match the first one together, and have pupils cross off each option as they use it. Say that they can skip one and come back.',
      ],
    ],
  },
  {
    id: 'microscope',
    weight: 2,
    cue: anyOf(
      says('(?:under|through|using|use|focus) (?:the |a |their |your )?microscopes?'),
      does('focus', 'power|objective|lens'),
    ),
    phrases: ['Look at it under the microscope', 'Focus on low power', 'Use the microscopes'],
    moves: [
      [
        'executive function',
        '6.3',
        'Put a numbered photo card for focusing beside each microscope, with a picture of what pupils should see. They can then tell for themselves when they have got there.',
      ],
      [
        'sensory',
        '1.1',
        'Start with the lamp turned low, and offer a photo or screen view of the slide. A bright eyepiece is painful for some eyes.',
      ],
    ],
  },
  {
    id: 'being-recorded',
    weight: 3,
    adult: true,
    cue: does('record|film|video', 'performances?|each other|themselves|dances?|scenes?|speeches'),
    phrases: ['Record the final performance', 'Film each other', 'Video the dances'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Say at the start that this will be recorded, who will see or hear it and when it will be deleted. Let anyone take part out of shot.',
      ],
    ],
  },
  {
    id: 'colouring',
    weight: 1,
    unless: says('face|chart|record|changes?'),
    cue: does('colou?r|shade', 'red|blue|green|yellow|orange|pictures?|multiples|squares|sections|regions?|parts|key'),
    phrases: [
      'Colour the sea blue and the land green',
      'Shade the squares',
      'Color the pictures',
      'Colour in the sections',
    ],
    moves: [
      [
        'sensory',
        '7.4',
        'Offer a choice of soft crayons, pencils or unscented pens for the colouring, and allow stripes or dots instead of solid colour. It is easier on hands and on colour-blind eyes.',
      ],
      [
        'executive function',
        '6.3',
        'Put up a part-coloured example that shows which colour goes where, and have pupils finish one colour before taking the next.',
      ],
      [
        'anxiety',
        '7.4',
        'Have pupils put a small dot of colour in each part and check before they fill it in. Say that going over a line does not matter.',
      ],
      [
        'attention and movement',
        '4.1',
        'Say how long the colouring should take, and let pupils do it standing. Warn two minutes before the end, as it is hard to pull out of absorbing work.',
      ],
    ],
  },
];
