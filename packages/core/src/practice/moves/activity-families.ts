// Sorts of activity that turn up in every subject, where pupils are on their feet or busy with their hands.
import { anyOf, does, opens, says } from '../triggers/cues';
import type { Family } from './family';
import { DRAMA, KITCHEN } from './settings';

export const ACTIVITY_FAMILIES: readonly Family[] = [
  {
    id: 'drama',
    minor: ['literacy'],
    situations: ['role-play'],
    setting: DRAMA,
    adult: true,
    cue: anyOf(
      does('devise|rehearse|improvise|act|mime'),
      says('in (?:role|character)|(?:a|the|their|your) scenes? (?:for|in which|where)'),
    ),
    instruction: opens('devise|rehearse|improvise|act|mime'),
    phrases: ['Devise and rehearse a scene', 'Improvise in character', 'A short scene for two actors'],
    moves: {
      sensory:
        'Give each set of actors a marked patch of floor, with one in a quiet corner. Agree that shouting and touch are mimed, as several scenes at once get loud.',
      'executive function':
        'Give the actors three boxes to fill before they get up: who we are, where we are, how it ends. Call half-time, so they try it on their feet at least once.',
      communication:
        'Let a part be played through gesture, a prop or a line held up on a card. A silent character can carry as much of the scene as a speaking one.',
      social:
        'Settle who plays whom before the acting starts, and give a clear signal for stepping in and out of role. Say: “What a character says is not about you.”',
      'attention and movement':
        'Have pupils work the scene out on their feet from the first minute, in short runs with one change each time. Give anyone off stage one thing to watch for.',
      literacy:
        'Let pupils hold the scene as three quick sketches or a voice recording instead of a script. Say any lines aloud for them to echo, so acting does not rest on reading.',
      anxiety:
        'Say before the acting starts who will watch, and offer director or narrator as real parts. Let pupils fix their first line in advance, so nobody has to invent on the spot.',
    },
  },
  {
    id: 'playing',
    minor: ['literacy'],
    situations: ['game'],
    adult: true,
    cue: anyOf(does('play|repeat', 'rounds?|game'), says('rules of the game|bingo|taboo|charades|dominoes')),
    unless: says('video|clip|song|music'),
    phrases: ['Play ten rounds', 'Repeat the game with a new rule', 'Explain the rules of the game', 'Play bingo'],
    moves: {
      sensory:
        'Agree a silent way to celebrate before play starts, and keep one place to play at the quiet edge of the room. Cheers and groans come without warning.',
      'executive function':
        'Play one slow practice round, then leave the steps of a turn on show, numbered. Give pupils somewhere to mark each result, so nobody tracks it in their head.',
      communication:
        'Teach the game by showing a turn instead of describing it. Give players cards to point to: “My go”, “Your go” and “Can we check the rule?”',
      social:
        'Say who goes first and how a disputed turn is settled, such as by replaying it. Practise words for the end, whichever way it goes: “Good game. Again?”',
      'attention and movement':
        'Let pupils play standing, and stop every few turns for a ten-second stretch. Give whoever is waiting the job of keeping track.',
      literacy:
        'Put the rules on one card as three short lines, each with a sketch, and read it aloud. Let pupils keep track with ticks or counters instead of writing.',
      anxiety:
        'Begin with a round that does not count, and say how the game will end and that no marks hang on it. Let anyone who dreads losing keep track for a round first.',
    },
  },
  {
    id: 'on-their-feet',
    minor: ['literacy'],
    situations: ['any-moving', 'stations'],
    adult: true,
    cue: anyOf(
      does('mingle'),
      says('get them (?:walking|moving)|(?:stand|jump) up if|continuum line|opinion line|museum walk'),
    ),
    unless: says(
      'digits|decimal|columns|numbers|ruler|edges?|outside|at the door|bags|for (?:lunch|break|recess)|by how|in order of|boats?|at door|to line up',
    ),
    phrases: [
      'Pupils mingle around the room',

      'Get them walking',
      'Stand up if you agree',
      'Stand on a continuum line',
    ],
    moves: {
      sensory:
        'Clear bags and chairs first, and start pupils moving a few at a time. Keep an edge of the room free for anyone who dislikes being brushed against.',
      'executive function':
        'Walk it through once yourself before anyone gets up, and leave a one-line reminder of the task on show. Instructions are easily lost on the way across a room.',
      communication:
        'Stop the movement with a visible signal before you give each new instruction, and show it as you say it. Speech is hard to follow in a moving crowd.',
      social:
        'Show how close to stand, and give words for getting past or joining someone: “Can I come in here?” Spacing is an unwritten rule that some pupils cannot guess.',
      'attention and movement':
        'Practise one freeze signal before pupils set off, and keep each burst of moving short. End with a slow walk back, so they have time to change gear.',
      literacy:
        'Say each prompt aloud and pair any sign with a picture or colour. Pupils can then keep up on their feet without having to read at a glance.',
      anxiety:
        'Tell pupils what they will be asked to do before anyone gets up, and whether they will have to speak. Let anyone who is unsure go with someone they trust.',
    },
  },
  {
    id: 'kitchen',
    situations: [],
    setting: KITCHEN,
    cue: anyOf(
      does('peel|chop|grate|slice|dice|knead|whisk|simmer|fry|rub in'),
      says('add (?:the )?(?:stock|flour|eggs?|milk)'),
    ),
    instruction: opens('peel|chop|grate|slice|dice|knead|whisk|fry|sieve|rub|mix|stir|weigh|beat|roll out'),
    phrases: ['Peel and chop the vegetables', 'Simmer it in the pan', 'Knead the dough and bake', 'Whisk in the eggs'],
    moves: {
      sensory:
        'Check allergies, say how this will smell and feel, and offer food-safe gloves and a place near an open window. Let pupils rinse their hands whenever they need to.',
      'executive function':
        'Set out only the ingredients and tools for this step, left to right in order of use. Give a photo of what “ready” looks like, so pupils know when to move on.',
      communication:
        'Show this step with the real food as you name it, since cooking words often mean something else. Agree one word and hand sign for “Stop, put it down.”',
      social:
        'Say who uses the tools first, where the other person stands and when they swap. Teach the kitchen calls “Behind you” and “Can I have that next?”',
      'attention and movement':
        'Have tools put down before you speak, and give anyone waiting a job away from blades and heat, such as wiping or fetching. Hands then have something safe to do.',
      literacy:
        'Give this step of the recipe as a photo with three or four words, propped up at eye level. Pupils need not find their line while their hands are busy.',
      anxiety:
        'Show the safe way to do this slowly, and let a wary pupil make their first try beside you. Say what to do after a cut, burn or spill: stop and tell an adult.',
    },
  },
  {
    id: 'designing',
    minor: ['literacy', 'sensory', 'social', 'communication'],
    situations: ['drawing'],
    cue: does('storyboard|sketch|illustrate'),
    instruction: opens(
      'design an? (?:badge|logo|sticker|cover|symbol|flag|sign|pattern|character|label)|draw|sketch|illustrate',
    ),
    unless: says(
      'draws? (?:\\w+ ){0,2}(?:conclusions?|attention|out|on|upon|from|cards?|names?|lots|sticks|lines?|arrows?|up|inferences?|comparisons?|it\\W*$)|on the board|from (?:the|a) (?:bag|hat|jar|bucket|box|pile|deck)|illustrates|graphs?|triangles?|arrays?|\\dx\\d|equations?|in the air|draw over|a face that|draws? (?:a star|a?round|an oval round|\\d boxes)|demo|draw[- ]fil\\w+|bars',
    ),
    phrases: ['Storyboard the idea', 'Sketch a design', 'Illustrate your page'],
    moves: {
      sensory:
        'Put out a choice of soft pencils, crayons and unscented pens for this, with a pad to go under the paper. Scratching, squeaking and smells can stop a pupil drawing.',
      'executive function':
        'List what this drawing must show, with a box to tick for each, and say which part to draw first. One detail then does not take all the time.',
      communication:
        'Let the picture stand as the pupil’s idea. Ask “Show me the most important part”, and offer words for it that they can accept or correct.',
      social:
        'Say whether pupils may look at and borrow from each other’s pictures. Give one comment to use, “Tell me about this part”, and agree that nobody marks another’s page.',
      'attention and movement':
        'Let pupils draw this standing, on a clipboard or on paper taped to a wall. Warn two minutes before the end, as it is hard to pull out of absorbing work.',
      literacy:
        'List the words pupils may want beside their drawing, ready to copy or stick on. Let them tell you any longer wording while you write it.',
      anxiety:
        'Say who will see these drawings, and that a first try is all you want. Keep spare paper where anyone can take it.',
    },
  },
  {
    id: 'recording',
    minor: ['sensory', 'social', 'communication', 'attention and movement'],
    situations: ['table'],
    cue: does('tally|record', 'times?|totals?|scores?|numbers?|results?|how many|each'),
    unless: says(
      'sentence|voice|audio|on the board|track|film|video|performance|piece|on board|chromebook|ipad|phone|upload\\w*|best (?:try|go)',
    ),
    instruction: opens(
      'enter (?:them|it|the \\w+) in(?:to)? (?:the|a|their|your) (?:table|organi[sz]er|chart)|tally|record (?:the|their|your|each|how|what|results|it in)|keep a tally',
    ),
    phrases: ['Results in a table', 'Tally each time it happens', 'Record the scores', 'Plot the results'],
    moves: {
      sensory:
        'Offer a larger sheet with pale lines for this, and a strip of card to cover what is not in use. A tight black grid can swim in front of the eyes.',
      'executive function':
        'Give a ready-made sheet with the first entry done, and build in a pause for each new one. Doing and noting at the same time is where entries get lost.',
      communication:
        'Ask pupils to point to an entry before they say anything about it. Offer the frame “This one shows…”, and accept the pointing as an answer.',
      social:
        'Have pupils check one entry with a named neighbour, and say that theirs may differ. Give the words: “Mine is different. Shall we look again?”',
      'attention and movement':
        'Put the sheet on a clipboard, so pupils can record standing up. Stop after the first few entries for everyone to hold theirs up, then carry on.',
      literacy:
        'Print any headings or labels in advance with a small picture each, and read them aloud. Accept ticks, numbers or single words as entries.',
      anxiety:
        'Have pupils record in pencil, and check the first entry quietly before they go on. Say: “A missed or odd entry is fine. Put a ring round it and keep going.”',
    },
  },
  {
    id: 'arranging',
    minor: ['sensory'],
    situations: ['sorting'],
    cue: anyOf(
      does('rank|sequence|classify|sort'),
      does('put', 'in (?:the (?:right|correct) )?order'),
      says('jumbled|diamond (?:nine|9)'),
    ),
    unless: says('sort out|into (?:pairs|teams)'),
    instruction: opens(
      'sort|rank|sequence|classify|categori[sz]e|order (?:the|them|\\d+|\\w+s)|(?:put|arrange)(?: \\S+){1,8} in (?:\\w+ ){0,2}order',
    ),
    phrases: [
      'Rank them from best to worst',
      'Sort them into sets',
      'Sequence the events',
      'Put the jumbled lines in order',
    ],
    moves: {
      sensory:
        'Give a clear, plain surface for the sorting, and show only a few items at a time. A crowded spread makes it hard to look at any one of them.',
      'executive function':
        'Label where things can go and place the first one together. Allow a “not sure” place, so one hard item does not stop the rest.',
      communication:
        'Let where a pupil puts each item stand as their answer. Ask about just one choice, and offer the opening “I put it here because…”.',
      social:
        'Say whether pupils sort alone or together. If together, have them decide one item each in turn, with words for disagreeing: “Could that one go here instead?”',
      'attention and movement':
        'Have pupils sort a few items, then stand and show you before doing the rest. A short round with a check at the end is easier to stay with than the whole set.',
      literacy:
        'Name each item aloud before the sorting starts, and put a picture beside any words. Pupils then sort by what they know, not by what they can decode.',
      anxiety:
        'Say before the sorting that changing your mind is part of it, and let pupils mark any item as “not sure”. Check one choice quietly with a worried pupil.',
    },
  },
];
