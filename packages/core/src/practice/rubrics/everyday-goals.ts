import type { SkillRubric } from './rubric';
import { OWN_PART } from './shared-criteria';

export const EVERYDAY_GOALS: readonly SkillRubric[] = [
  {
    cue: /\b(?:protractors?|(?:measure|draw)\w* (?:and \w+ )?angles)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Measuring',
        levels: [
          'Reads an angle with the protractor already placed',
          'Lines up the centre and the zero line with a guide',
          'Measures to within two degrees, on the right scale',
          'Measures reflex angles and explains how',
        ],
      },
      {
        name: 'Drawing',
        levels: [
          'Traces a given angle',
          'Marks an angle from a ready-drawn line',
          'Draws and labels angles to within two degrees',
          'Draws a shape from its angles and sides',
        ],
      },
      {
        name: 'Estimating',
        levels: [
          'Compares an angle with a right angle',
          'Names it as acute, right or obtuse',
          'Estimates first and uses that to check the reading',
          'Explains an error caused by the wrong scale',
        ],
      },
    ],
    supports: ['Print angles large, with long arms.', 'Mark the zero line and one scale of each protractor in colour.'],
  },
  {
    cue: /\b(?:letter|diary|postcard)\b.{0,40}\b(?:trenches|evacuee|soldier|Victorian|Roman|Viking|Tudor|WW ?[12I]+|war|pioneer|colonist|immigrant|workhouse)\b/i,
    field: 'writing',
    isProduct: true,
    criteria: [
      {
        name: 'Historical detail',
        levels: [
          'Picks one true detail from a picture or source',
          'Includes several details from the lessons',
          'Works accurate details of the time into the account',
          'Shows what this person could and could not have known',
        ],
      },
      {
        name: 'Viewpoint',
        levels: [
          'Says who is writing',
          'Writes as “I” and names a thought or feeling',
          'Stays in role, linking thoughts or feelings to events',
          'Hints at something that the writer holds back',
        ],
      },
      {
        name: 'Form',
        levels: [
          'Adds an opening and a close from a model',
          'Tells events in order',
          'Keeps to the form, in paragraphs that each have a focus',
          'Uses wording that suits the period and the reader',
        ],
      },
    ],
    supports: [
      'Give photos and short real extracts to pick details from.',
      'Offer a frame with an opening line, and let thoughts stand in for feelings.',
    ],
  },
  {
    cue: /\b(?:(?:story|narrative) open(?:ing|er)|opening (?:to|of|paragraph)|suspense)\b/i,
    isProduct: true,
    field: 'writing',
    criteria: [
      {
        name: 'Hook',
        levels: [
          'Picks a first line from examples',
          'Writes a first line of their own',
          'Opens in a way that makes the reader ask a question',
          'Tries two openings and explains which works better',
        ],
      },
      {
        name: 'Setting the scene',
        levels: [
          'Says who is there or where it is',
          'Adds details that can be seen or heard',
          'Chooses details that build one mood',
          'Hints at what is to come through one detail',
        ],
      },
      {
        name: 'Pace',
        levels: [
          'Tells one thing that happens',
          'Tells events in order, leading up to a moment',
          'Holds something back so that the reader wants to go on',
          'Changes sentence length to speed up or slow down',
        ],
      },
    ],
    supports: [
      'Give three real openings to compare, and a picture to write from.',
      'Let pupils say the opening to a partner or a recorder first.',
    ],
  },
  {
    cue: /\b(?:compar\w+ .{0,40}\b(?:poems|texts|extracts|poets|writers|stories|characters))\b/i,
    field: 'reading',
    criteria: [
      {
        name: 'Comparing ideas',
        levels: [
          'Says what each text is about',
          'Gives one likeness and one difference',
          'Compares both texts point by point',
          'Builds one argument about why they differ',
        ],
      },
      {
        name: 'Quotations',
        levels: [
          'Points to a line in one text',
          'Copies a quotation from each',
          'Pairs short quotations from both for each point',
          'Picks out single words to compare closely',
        ],
      },
      {
        name: 'Writers’ methods',
        levels: [
          'Picks out a word that stands out',
          'Names a method in each text',
          'Explains how each writer’s methods shape the meaning',
          'Links the methods to each writer’s purpose or context',
        ],
      },
    ],
    supports: [
      'Put both texts side by side, with a colour for each shared idea.',
      'Give a strip of comparing words: both, whereas, unlike, similarly.',
    ],
  },
  {
    cue: /\b(?:(?<!(?:draw|make|create|plot|construct) and )(?:interpret|read|analy[sz])\w* (?:\w+ ){0,4}(?:graphs?|charts?|pictograms?|tables|timetables?|data))\b/i,
    field: 'maths',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Reading values',
        levels: [
          'Points to the most or the least',
          'Reads values that are labelled or on a line',
          'Reads any value, using the scale or key',
          'Estimates or calculates values that are not shown',
        ],
      },
      {
        name: 'Comparing',
        levels: [
          'Says which of two is bigger',
          'Finds the difference between two values',
          'Answers questions that combine several values',
          'Compares two charts and allows for their scales or totals',
        ],
      },
      {
        name: 'Conclusions',
        levels: [
          'Says what the chart is about',
          'States one thing that it shows',
          'Describes the pattern, quoting figures',
          'Says what the chart cannot show, or how it could mislead',
        ],
      },
    ],
    supports: [
      'Print charts large, with patterns as well as colours.',
      'Start with the title and key only, before any question is shown.',
    ],
  },
  {
    cue: /\b(?:(?:locate|name|identify|label|find)\w* .{0,40}\b(?:continents|oceans|countries|capitals?|capital cities|states|counties|rivers))\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Naming',
        levels: [
          'Matches a name card to its place',
          'Names some places with a word bank',
          'Names all the places that were taught',
          'Names others that lie next to them',
        ],
      },
      {
        name: 'Locating',
        levels: [
          'Points to one named place',
          'Finds places with an atlas alongside',
          'Marks each place correctly on a blank map',
          'Finds them on a globe or a different style of map',
        ],
      },
      {
        name: 'Describing position',
        levels: [
          'Says which of two places is nearer',
          'Uses “next to” or “between”',
          'Describes positions with compass directions',
          'Uses lines such as the equator to describe and compare them',
        ],
      },
    ],
    supports: [
      'Give a clear base map with name cards to place, and a globe to handle.',
      'Learn a few places at a time, each with its own colour or picture.',
    ],
  },
  {
    cue: /\b(?:badminton|tennis|volleyball|forehand|backhand|rally|serv(?:e|ing) (?:under|over)arm)\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Ready position',
        levels: [
          'Copies or adapts the grip and stance',
          'Takes the position after a cue',
          'Sets up the same way before each shot',
          'Adjusts position for different shots',
        ],
      },
      {
        name: 'Contact',
        levels: [
          'Strikes a balloon or a still target',
          'Makes contact in some tries',
          'Strikes cleanly in most tries',
          'Changes force or height on purpose',
        ],
      },
      {
        name: 'Placement',
        levels: [
          'Sends it forward',
          'Gets it over a low net or line',
          'Lands it in the target area in most tries',
          'Aims for the space that an opponent has left',
        ],
      },
    ],
    supports: [
      'Offer shorter handles, a lower net and, if nobody has a latex allergy, balloons.',
      'Show the key points on picture cards, and mark target areas on the floor.',
    ],
  },
  {
    cue: /\b(?:(?:healthy|balanced) (?:\w+ )?(?:meal|diet|lunch\w*|menu|plate|snack|eating)|food groups|eatwell)\b/i,
    field: 'cooking',
    criteria: [
      {
        name: 'Food groups',
        levels: [
          'Matches a food to its group',
          'Sorts foods into the main groups',
          'Chooses foods that cover the groups in sensible amounts',
          'Adapts the choices for an allergy, belief or budget',
        ],
      },
      {
        name: 'Reasons',
        levels: [
          'Picks what a food gives the body, from two options',
          'Gives a reason for one choice',
          'Explains each choice by what it gives the body',
          'Compares two options using their labels',
        ],
      },
      {
        name: 'Showing the plan',
        levels: [
          'Picks pictures of foods',
          'Labels the foods chosen',
          'Sets out the whole plan so that someone could follow it',
          'Improves it after feedback',
        ],
      },
    ],
    supports: [
      'Give food pictures to sort on a plate diagram.',
      'Plan for an invented person, and call no food good or bad.',
    ],
  },
  {
    cue: /\b(?:differences? between|distinguish between|how .{3,60} differ(?:s|ed)?)\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Knowing each',
        levels: [
          'Matches a fact or picture to each',
          'Describes each with notes nearby',
          'Describes both accurately, in own words',
          'Corrects a statement that mixes them up',
        ],
      },
      {
        name: 'The difference',
        levels: [
          'Sorts given examples under the two headings',
          'Gives one way in which they differ',
          'Explains {topic}, feature by feature',
          'Explains how the two are linked',
        ],
      },
      {
        name: 'Examples',
        levels: [
          'Picks an example from those given',
          'Gives an example of one',
          'Gives own example of each and says why it fits',
          'Decides on a tricky example and justifies the choice',
        ],
      },
    ],
    supports: [
      'Give example cards to sort into a two-column table.',
      'Give a strip of comparing words: both, whereas, unlike.',
    ],
  },
  {
    cue: /\b(?:touch[- ]typ\w+|typing|keyboard skills)\b/i,
    field: 'computing',
    criteria: [
      {
        name: 'Finger position',
        levels: [
          'Finds the home keys, or own starting keys',
          'Returns to them with a keyboard guide',
          'Uses the same finger for each key',
          'Keeps the pattern for capitals and punctuation',
        ],
      },
      {
        name: 'Accuracy',
        levels: [
          'Types single words from a model',
          'Types a sentence and fixes slips when shown',
          'Types the passage and fixes own slips',
          'Keeps slips low on a new passage',
        ],
      },
      {
        name: 'Speed',
        levels: [
          'Types at own pace, looking at the keys',
          'Types common words without searching',
          'Beats own earlier rate with the same accuracy',
          'Keeps that rate while looking at the screen',
        ],
      },
    ],
    supports: [
      'Offer a colour-coded keyboard guide, and a different keyboard for anyone who needs one.',
      'Practise in short bursts, with scores kept private.',
    ],
  },
  {
    cue: /\b(?:collage|mosaic)\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Choosing materials',
        levels: [
          'Picks materials from those offered',
          'Sorts them by colour or texture',
          'Chooses colours and textures that suit each part',
          'Alters materials to get an effect',
        ],
      },
      {
        name: 'Arranging',
        levels: [
          'Places pieces on the page',
          'Moves pieces about before fixing them',
          'Overlaps and arranges pieces so that the subject is clear',
          'Uses size and layers to show depth',
        ],
      },
      {
        name: 'Cutting and fixing',
        levels: [
          'Tears or places ready-cut pieces',
          'Cuts simple shapes and sticks them',
          'Shapes pieces to fit and fixes them firmly',
          'Combines torn and cut edges on purpose',
        ],
      },
    ],
    supports: [
      'Offer ready-cut pieces, and a glue spreader or tape for anyone who dislikes sticky hands.',
      'Have the layout photographed before anything is fixed.',
    ],
  },
  {
    cue: /\b(?:food (?:chains?|webs?))\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Order',
        levels: [
          'Matches an animal to its food',
          'Puts given living things in order',
          'Builds a chain that starts with a producer, with arrows showing energy flow',
          'Joins chains into a web',
        ],
      },
      {
        name: 'Science words',
        levels: [
          'Matches a word to a picture',
          'Labels a chain from a word bank',
          'Uses producer, consumer, predator and prey correctly',
          'Explains how one animal can have two roles',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Says what eats what',
          'Says where the energy starts',
          'Explains what happens if one living thing is removed',
          'Traces a change through several links',
        ],
      },
    ],
    supports: [
      'Give picture cards and arrow cards to arrange before drawing.',
      'Write “is eaten by” on each arrow at first.',
    ],
  },
  {
    cue: /\b(?:life ?cycles?|water cycle|rock cycle|carbon cycle)\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Stages',
        levels: [
          'Names one stage from a picture',
          'Puts given stages in order',
          'Shows every stage[ of {topic}] in order, as a cycle',
          'Compares it with another cycle or route',
        ],
      },
      {
        name: 'What happens',
        levels: [
          'Matches a change to its picture',
          'Describes some changes, using starters',
          'Explains what changes between each stage and the next',
          'Predicts what follows if one stage is disturbed',
        ],
      },
      {
        name: 'Science words',
        levels: [
          'Matches a key word to its stage',
          'Labels stages from a word bank',
          'Uses the right word for each stage and change',
          'Explains the words for someone new to them',
        ],
      },
    ],
    supports: [
      'Give stage cards and arrows to arrange in a ring.',
      'Show a short clip or a real example beside the diagram.',
    ],
  },
  {
    cue: /\b(?:states of matter|solids?,? liquids?|particle (?:model|theory))\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Properties',
        levels: [
          'Sorts examples into solids, liquids and gases',
          'Gives one property of each',
          'Describes how each keeps or changes its shape and volume',
          'Decides on a tricky case, such as sand, with reasons',
        ],
      },
      {
        name: 'Particles',
        levels: [
          'Matches a particle picture to a state',
          'Draws particles from a model',
          'Shows how the particles are arranged and move in each',
          'Uses particles to explain a property',
        ],
      },
      {
        name: 'Changing state',
        levels: [
          'Says what heat does to ice',
          'Names changes from a word bank',
          'Explains each change by heating or cooling',
          'Applies the idea to an everyday event',
        ],
      },
    ],
    supports: [
      'Put out real samples, and counters to arrange as particles.',
      'Give a labelled diagram of the changes, with a picture for each word.',
    ],
  },
  {
    cue: /\b(?:team ?work|^(?:work|working) (?:together|in a group|collaborativ\w+|co-?operativ\w+)|collaborat\w+|group work)\b/i,
    field: 'personal',
    isForAnySubject: true,
    criteria: [
      OWN_PART,
      {
        name: 'Sharing ideas',
        levels: [
          'Offers an idea by speech, writing or pointing',
          'Responds to someone else’s idea',
          'Combines own idea with another person’s',
          'Sums up the ideas so that the group can choose',
        ],
      },
      {
        name: 'Solving problems',
        levels: [
          'Shows when something is not working',
          'Asks for help or a break in own way',
          'Suggests a way forward when the group is stuck',
          'Suggests a fair way to settle a disagreement',
        ],
      },
    ],
    supports: [
      'Give each job a card that says exactly what it involves.',
      'Let anyone do their part beside the group and bring it back.',
    ],
  },
];
