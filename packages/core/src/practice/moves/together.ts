import { anyOf, before, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const TOGETHER: readonly Situation[] = [
  {
    id: 'forming-groups',
    weight: 3,
    adult: true,
    cue: anyOf(
      does('divide|split|break|put|organi[sz]e|arrange|get|place|sort', 'into (?:\\w+ ){0,2}(?:groups|teams|pairs)'),
      says(
        '(?:divided|split(?: them| the class)?|breaking (?:\\w+ ){1,2}|put) ?into (?:\\w+ )?(?:groups|teams|pairs)|form (?:\\w+ )?(?:groups|teams|pairs)|pair (?:up(?! the)|students|pupils)|(?:find|choose|pick) a (?:\\w+ )?partner|pick (?:their |your )?teams',
      ),
    ),
    unless: says(
      'call out|round of|^once|^after|(?:put|sort) them into groups of their|shapes|objects|counters|cubes|words|cards|numbers|items|animals|materials|equal groups|pictures',
    ),
    phrases: ['Divide the class into groups', 'Put students into pairs', 'Find a partner', 'Form teams of four'],
    lookalikes: ['Sort the objects into groups', 'Divide twelve sweets into equal groups'],
    moves: [
      [
        'social',
        '8.4',
        'Decide who works with whom beforehand and show the names, so nobody has to ask to join or is left until last. Put a pupil who finds groups hard with someone they trust.',
      ],
      [
        'anxiety',
        '7.4',
        'Tell a pupil who worries about change who they will be with, and where, before you announce it to the class. Let them settle in their place first.',
      ],
      [
        'sensory',
        '7.4',
        'Send pupils to their places a few at a time, to cut the noise and jostling. Keep the calmest spot for whoever finds noise hardest.',
      ],
      [
        'executive function',
        '6.2',
        'Give the task instructions after pupils have moved and settled, not before. Directions heard before a move are often lost on the way.',
      ],
    ],
  },
  {
    id: 'group-work',
    weight: 2,
    adult: true,
    cue: anyOf(
      says(
        'in (?:small |their |your |table |mixed )?(?:groups|teams|threes|fours|trios)|as a team|(?<!one )group work|(?:with|in) (?:your|their) (?:group|team)',
      ),
      /^(?:each group|groups|each team|group members) (?:then |will |must )?(?:work|discuss|creat|mak|plan|decid|build|design|prepar|choos|writ)\w*/i,
      says('(?:groups|teams) of (?:[3-7]|three|four|five|six) (?:get|make|choose|decide|agree|plan|sort|read|work)'),
    ),
    unless: says('desks|stay with|in pairs|groups of two|module|counters|cubes|count in|equal groups|sit on|leader'),
    phrases: ['Work in small groups', 'In groups of four, pupils do the task', 'Each group plans together'],
    lookalikes: ['Elements are arranged in groups', 'Wolves live in groups'],
    moves: [
      [
        'social',
        '8.3',
        'Give each group member a named job with one line saying what it involves, and let pupils choose. Include one that needs little talk, such as checking or looking after the materials.',
      ],
      [
        'sensory',
        '7.4',
        'Spread the groups out and offer one a quiet spot, as the noise will build here. Leave ear defenders where anyone can take them without asking.',
      ],
      [
        'communication',
        '5.4',
        'Agree that showing or pointing counts as having a say, and have each group check with every member before it begins. A pupil then need not break into the talk to be part of this.',
      ],
      [
        'executive function',
        '6.4',
        'Give each group a card saying what must be finished and by when. Call a half-way check: “Point to what you have done and what comes next.”',
      ],
    ],
  },
  {
    id: 'pair-work',
    weight: 2,
    adult: true,
    cue: says(
      'in groups of (?:2|two)|in pairs|with (?:a|your|their) partner|pairs (?:then )?(?:work|take|make|complete)|partner work',
    ),
    unless: says('discuss|talk|TTYP|share|socks|factor pairs'),
    phrases: ['Work in pairs', 'Complete the task with a partner', 'In pairs, pupils do the activity'],
    moves: [
      [
        'social',
        '8.3',
        'Set the pairs yourself, and say what each partner does first and when they swap. Pupils who find it hard to negotiate can then go straight to the task.',
      ],
      [
        'communication',
        '5.3',
        'Show three lines partners can say or point to: “Your turn”, “I need a moment” and “Can you show me?” They help a pair get going again without an adult.',
      ],
    ],
  },
  {
    id: 'roles',
    weight: 2,
    adult: true,
    cue: says(
      '(?:switch|swap|change|rotate|assign|allocate|give out|choose) (?:the |their |group )?(?:roles|jobs)|roles (?:will )?rotate|(?:designated?|appoint\\w*|chosen|choose|assign\\w*) (?:\\w+ ){0,4}(?:leader|recorder|scribe|captain|spokesperson|timekeeper)',
    ),
    phrases: ['Switch roles', 'Assign roles in each group', 'One student is appointed leader and another recorder'],
    moves: [
      [
        'social',
        '8.3',
        'Put each role on a card with what that person does and one thing they might say. Let a pupil watch someone else in the most exposed role before trying it.',
      ],
      [
        'executive function',
        '6.2',
        'Give each role an object or card that stays with whoever holds the job. Warn a minute before any swap, so pupils can finish the thought they are on.',
      ],
    ],
  },
  {
    id: 'turns',
    weight: 2,
    adult: true,
    cue: says(
      'tak(?:e|es|ing) (?:it in )?turns|one at a time|go (?:a)?round the (?:circle|room|class|table)|(?:has|have|gets?) (?:had )?(?:a|their) turn',
    ),
    unless: says('(?:cards?|words?|drops?|cubes?|questions?|them|items?|pictures?|slides?|are \\w+ed),? one at a time'),
    phrases: ['Pupils take turns', 'Go round the circle', 'Everyone has a turn', 'Students go one at a time'],
    moves: [
      [
        'social',
        '8.3',
        'Fix the order of turns and mark whose go it is with an object that passes along. Nobody has to read faces to know when to come in.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give pupils something to do between turns, such as predicting the next one or getting their own ready. Let them stand or hold something while they wait.',
      ],
      [
        'anxiety',
        '7.4',
        'Say before the first turn that anyone can pass and come back in later. Waiting for a turn that cannot be refused can fill a pupil’s whole attention.',
      ],
    ],
  },
  {
    id: 'peer-feedback',
    weight: 3,
    adult: true,
    cue: anyOf(
      says(
        "peer[- ](?:assess|review|mark|edit|feedback|check)\\w*|two stars and a wish|each other['’]s (?:work|writing|stories|drafts?)|give (?:each other |\\w+ )?feedback to|give each other feedback",
      ),
      does('swap|exchange|trade', 'books|work|papers|drafts|answers'),
      before('swap|trade|exchange', '(?:and|to|for) (?:check|mark)|checks?|stars and a wish'),
    ),
    unless: says('peer tutors?'),
    phrases: [
      "Swap books and mark each other's work",
      'Peer assess with two stars and a wish',
      'Give feedback to a partner',
      'Swap with a partner and check theirs',
    ],
    moves: [
      [
        'social',
        '8.5',
        'Give one thing to look for and the words to use: “This part works because…” and “You could try…”. Pupils then need not guess how honest is too honest.',
      ],
      [
        'anxiety',
        '7.1',
        'Let each pupil choose which part a classmate sees, or check their own work against the same list. Say early on that the work will be shared.',
      ],
      [
        'literacy',
        '5.2',
        'Let pupils read or describe their own work to the partner who checks it. Keep the feedback on the task itself, so handwriting and spelling are not put on show.',
      ],
      [
        'communication',
        '5.1',
        'Put two openings on show for the feedback: “This part works because…” and “Have another look at…”. Pupils can say them, write them or point to the place.',
      ],
      [
        'executive function',
        '6.3',
        'Give partners a card with the two things to check, and have them look for one at a time. “Check it” is too wide a search for anyone to run.',
      ],
    ],
  },
  {
    id: 'winning',
    weight: 3,
    adult: true,
    cue: says(
      '(?:is|are) the winners?|wins(?! the (?:war|battle|election))|winning (?:team|group|pair)|(?:highest|most) (?:score|points)|(?:gets?|scores?|earns?|wins?) (?:a|one|two|\\d+) points?|points? (?:is|are) (?:awarded|scored|allocated)|leaderboard|first (?:\\w+ )?to (?:finish|get|reach)|(?:class|team) (?:competition|tournament)',
    ),
    unless: says('suppose|basket'),
    phrases: [
      'The team with the most points wins',
      'The first to finish is the winner',
      'One point is scored each time',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Say beforehand how the winner is decided, and that nothing else hangs on it. Offer a way to compete only with your own last try.',
      ],
      [
        'social',
        '9.4',
        'Agree beforehand who settles a disputed result, and practise what to say whoever wins: “Well done.” Unclear or changing rules feel deeply unfair to some pupils.',
      ],
      [
        'sensory',
        '7.4',
        'Agree a quiet way to celebrate, such as arms in the air, before this starts. Cheering comes without warning, so let pupils choose a place away from it.',
      ],
    ],
  },
  {
    id: 'elimination',
    weight: 3,
    adult: true,
    cue: says(
      "(?:is|are|you['’]re) (?:out(?=[.,;!]|$| of the game| if| when)|eliminated)|(?:has|have|must) (?:to )?sit (?:down|out)(?! (?:at|on|in a circle))|sits? out|last (?:\\w+ ){1,2}standing|last remaining|(?:been|is|are|gets?) (?:caught|tagged)",
    ),
    unless: says('it is caught'),
    phrases: ['Anyone who is caught is out', 'Students have to sit down if they miss', 'The last one standing wins'],
    moves: [
      [
        'attention and movement',
        '4.1',
        'Give a quick way back in, such as rejoining on the next turn, in place of sitting out. The pupils who go out first are often those who most need to move.',
      ],
      [
        'social',
        '8.4',
        'Let anyone who is out join a helper team or start a second game straight away. Nobody is then left on show, watching the others play.',
      ],
      [
        'anxiety',
        '7.4',
        'Play a first round in which nobody can be out, and say so. Pupils can learn how it works before a mistake costs them anything in front of the class.',
      ],
    ],
  },
  {
    id: 'game',
    weight: 1,
    adult: true,
    cue: does('play', 'game|bingo|snap|dominoes|charades|loto|lotto|pairs'),
    phrases: ['Play a game in pairs', 'Play bingo with the class', 'Play the matching game'],
    moves: [
      [
        'executive function',
        '6.3',
        'Play one slow practice round, and leave the rules on show in three short lines. Pupils can then think about the content instead of remembering how to play.',
      ],
      [
        'social',
        '8.3',
        'Say who starts, how turns pass and how the game ends before anyone plays. Let a pupil watch one round before joining.',
      ],
    ],
  },
  {
    id: 'personal',
    weight: 3,
    questions: true,
    cue: does(
      'share|describe|tell|write|say|talk|think|discuss|draw|recall|remember',
      '(?:a time|an occasion) (?:when|that|you|they)|(?:your|their) (?:own )?(?:feelings|family|families|worries|fears|memories)|personal experiences?|(?:made|makes?) (?:you|them|him/her) feel',
    ),
    unless: says('tell me about'),
    phrases: ['Share a time when you felt sad', 'Write about your family', 'Say what made you feel happy or unhappy'],
    moves: [
      [
        'anxiety',
        '7.1',
        'Say first: “You can use a made-up person, and you choose what you share.” Agree a quiet way to step out, and tell pupils which adult they can talk to afterwards.',
      ],
      [
        'communication',
        '5.4',
        'Offer words and pictures to point to, including “not sure”. Some pupils find their own experiences hard to put into words on demand, so give the prompt early.',
      ],
      [
        'social',
        '9.2',
        'Share a small, ordinary example of your own first, to show how much to tell. Agree how listeners respond: “Thank you”, with no questions or comments.',
      ],
    ],
  },
  {
    id: 'hard-topic',
    weight: 3,
    adult: true,
    cue: does(
      'discuss|read|watch|study|write|learn|explore|research|talk|describe|examine',
      'death|slavery|slave trade|holocaust|genocide|bullying|racism|abuse|puberty|bereavement|refugees?|the trenches|the blitz|apartheid|famine',
    ),
    phrases: ['Discuss bullying and racism', 'Read an account of slavery', 'Watch a film about death in the war'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils in plain words what this part will cover before it starts, and speak privately to anyone it may touch closely. Offer a way to step out to a named adult, and end with a calm, familiar task.',
      ],
    ],
  },
  {
    id: 'perspective',
    weight: 2,
    questions: true,
    cue: says(
      "(?:imagine|suppose|pretend) (?:that )?(?:you|they) (?:are|were)(?! \\w{2,}ing\\b)|put yoursel(?:f|ves) in|(?:from the|a character['’]s) (?:point of view|perspective)|how (?:\\w+ ){1,4}(?:feels?|felt|feeling)\\?|would have (?:written|felt|said|thought)",
    ),
    unless: says('am I|you feel|^how (?:does|did) (?:it|the \\w+) feel'),
    phrases: [
      'Imagine you are the character',
      'Write from the point of view of someone who was there',
      'How do you think she felt?',
    ],
    moves: [
      [
        'social',
        '9.4',
        'List what this person knows, wants and has just been through before asking for their view. Pupils can then reason from evidence, and more than one reading can be right.',
      ],
      [
        'communication',
        '2.1',
        'Say plainly that this is a reasoned guess about someone else, not a fact to find. Offer the frame “They might think… because…” for pupils who dislike saying what may not be true.',
      ],
    ],
  },
  {
    id: 'reading-own-work',
    weight: 2,
    cue: before(
      'reads? (?:\\w+ )?(?:your|their|yours|theirs|best|favou?rite)',
      'to (?:\\w+ ){0,2}(?:partner|buddy|neighbou?r|group|table|friend)',
    ),
    phrases: ['Read your best sentence to a partner', 'Pupils read their work to a buddy', 'Read yours to your group'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils before they write that they will read it to someone, and let them choose which part. Keeping a private piece to themselves is fine.',
      ],
      [
        'social',
        '8.3',
        'Say who reads first, and give listeners set words to reply with: “The part I noticed was…”. Nobody has to guess what is kind to say.',
      ],
      [
        'communication',
        '5.1',
        'Let pupils choose to read their piece out, hand it over or say it in their own words. Tell listeners to wait without finishing their sentences.',
      ],
      [
        'literacy',
        '2.2',
        'Give a quiet minute for pupils to read their own piece through first, and let them keep hold of the page. Their spelling and handwriting are then not on show.',
      ],
      [
        'sensory',
        '7.4',
        'Have pupils read to each other in low voices, with some pairs spread to the edges of the room. One voice is hard to follow when all start at once.',
      ],
    ],
  },
];
