import { anyOf, does, says } from '../triggers/cues';
import { HAS_ROLES, IN_COMPANY, IN_GROUPS, IN_PAIRS } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

/** Who pupils are with, whatever they are doing. */
export const COMPANY: readonly Kind[] = [
  {
    id: 'pair-work',
    cue: IN_PAIRS,
    size: 1,
    strength: 'Pupils have a partner here, so they can see how someone else starts and need not manage alone.',
    moves: [
      social(
        3,
        'Set the pairs yourself, and say who starts and when to swap. Partners then need not negotiate, and neither takes over or is left watching.',
      ),
      communication(
        2,
        'Give partners a card with “My turn?”, “Show me” and “I need a moment” to say or point to. Working together then does not depend on quick talk.',
      ),
      sensory(
        1,
        'Spread the pairs out, and let one or two work in the quietest corner. A room full of partners talking is hard for some pupils to think in.',
      ),
      anxiety(
        1,
        'Tell a worried pupil who their partner will be before you announce it, and make it someone they trust. Let them start alongside and join in when ready.',
      ),
    ],
  },
  {
    id: 'group-work',
    cue: IN_GROUPS,
    size: 1,
    strength: 'Pupils work with a few classmates here, so they can see how others start and need not manage alone.',
    moves: [
      social(
        3,
        'Give each member of the group a named part of this task, and say how to settle a disagreement. Joining in then does not depend on pushing in or reading the group.',
        { done: HAS_ROLES },
      ),
      communication(
        2,
        'Have each group hear from every member before it begins, and count showing or jotting an idea as having a say. A pupil then need not break into fast talk.',
      ),
      sensory(
        2,
        'Space the groups well apart, and keep the quietest spot for whichever needs it. Several groups working at once can be too loud for some pupils to think.',
      ),
      anxiety(
        1,
        'Show who is in each group before anyone moves, and put a worried pupil with someone they trust. Say how to get you quietly if the group is not working.',
      ),
      executive(
        1,
        'Give each group a card that says what to do first and what they should have by the end. Check in half-way, while there is still time to change course.',
      ),
    ],
  },
];

export const TOGETHER: readonly Kind[] = [
  {
    id: 'forming-groups',
    names: anyOf(
      does('divide|split|put|organi[sz]e|arrange|break', 'in(?:to)? (?:\\w+ ){0,2}(?:groups|teams|pairs)'),
      says('number them off|count off'),
    ),
    hints: says('(?<!^)(?:groups|teams?|pairs?|partners)|^pair'),
    size: 0,
    byAdult: true,
    overrules: ['group-work', 'pair-work'],
    moves: [
      social(
        2,
        'Plan these groups beforehand, so that an unsure pupil has an ally, and show the names and where each group goes. Give them one small first job to do together.',
      ),
      anxiety(
        2,
        'Tell a worried pupil who they will be with before you announce the groups. Not knowing can fill their mind until it is settled.',
      ),
      sensory(
        1,
        'Send one group at a time to its place. Everyone moving at once brings a burst of scraping and jostling that some pupils take minutes to recover from.',
      ),
      executive(
        1,
        'Get pupils into their groups first, and only then give the task. Instructions given before a move are often lost on the way.',
      ),
    ],
  },
  {
    id: 'sharing-out-roles',
    names: says(
      '(?:assign|allocate|choose|give out)s? (?:\\w+ )?(?:roles|jobs)|role cards?|(?:agree|decide) who (?:is|will|does)',
    ),
    hints: says('roles|jobs?|parts|leader'),
    size: 1,
    overrules: ['group-work'],
    moves: [
      social(
        2,
        'Put what each role does on a card, and let pupils tell you privately which would suit them. The most confident then do not get first pick of everything.',
      ),
      executive(
        2,
        'Give each role a card with its first step and two or three duties. A title alone does not tell a pupil what to do.',
      ),
      communication(
        1,
        'Give each role a phrase or two to start from, written where the pupil can read it or point to it. They then have words ready for their part.',
      ),
    ],
  },
  {
    id: 'jigsaw',
    names: says('jigsaw(?! puzzle| pieces)|(?:expert|home) groups?'),
    hints: says('teach\\w* (?:\\w+ ){0,3}(?:others?|group|team|peers|rest|one)|experts?|envoys?'),
    size: 2,
    overrules: ['group-work'],
    moves: [
      communication(
        3,
        'Have each pupil put two key points on a card before they teach the others. They can then say them, read them or hand the card over.',
      ),
      social(
        3,
        'Send pupils to teach their part in twos, and fix the order of turns. Nobody then has to join a group alone or carry a whole topic for it.',
      ),
      anxiety(
        3,
        'Check each pupil’s key points before they teach the others, and have a summary that any group can use. Being the only source for classmates is a heavy load.',
      ),
      executive(
        2,
        'Show who goes where at each stage, and give one sheet with a box for each part being taught. Pupils can then see what they have and what is still to come.',
      ),
    ],
  },
  {
    id: 'peer-feedback',
    names: says(
      'peer[- ](?:assess|mark|review|edit|feedback|check|crit|evaluat|coach|rubric)\\w*|two stars and a wish|swap (?:books|drafts|and mark)',
    ),
    hints: says(
      "feedback|swap|exchange|each other|(?:partner|neighbou?r)['’]s|critique|(?:partner|buddy) (?:\\w*tests|checks|reads)|comments?|one another",
    ),
    size: 1,
    overrules: ['pair-work', 'editing', 'partner-talk'],
    moves: [
      social(
        3,
        'Give one thing to check and set words for the feedback: “This part works because…” and “You could try…”. Pupils then need not guess how honest to be.',
      ),
      anxiety(
        2,
        'Say at the start that a classmate will give feedback, and let pupils choose which part is looked at, or bring it to you instead. Unexpected judgement is what stings.',
      ),
      communication(
        2,
        'Offer a few ready-made comments that pupils can tick or point to as feedback. Finding words that are both kind and useful is hard to do on the spot.',
      ),
      executive(
        1,
        'Limit the feedback to one or two named things, and leave time to act on it straight away. A general “What do you think?” is too wide to answer or use.',
      ),
      literacy(
        1,
        'Let pupils talk their classmate through their own work, and give the feedback aloud. Neither then has to read unfamiliar handwriting or have their spelling judged.',
      ),
    ],
  },
  {
    id: 'mingling',
    names: says(
      'mingl\\w+|find someone who|quiz,? quiz,? trade|speed[- ](?:dat|friend|chatt)ing|inside[- /]outside circles?|haggle|barter',
    ),
    hints: says('a?round|circulate|about|trad\\w+|find (?:an?|the|your|their) (?:\\w+ )?(?:partner|person|match)'),
    size: 2,
    strength: 'Pupils are on their feet here, so movement is part of the learning.',
    moves: [
      social(
        3,
        'Show how to go up to someone and how to move on, and give each pupil a first person to visit. Let anyone go round with a partner, or stay at a base where others come to them.',
      ),
      communication(
        3,
        'Give pupils a card with an opening line and a reply or two to carry round. They can read it or show it, so each exchange does not start from nothing.',
      ),
      sensory(
        3,
        'Have half the class move while half stay put, and keep a calm spot at the edge where pupils can still take part. A roomful of people milling and talking can overwhelm.',
      ),
      anxiety(
        2,
        'Say how long the moving about lasts and how few exchanges are enough. Let a worried pupil watch first, then start with you or a friend.',
      ),
      executive(
        2,
        'Give pupils a slip to carry round that says what they are after, with space to note each exchange. The aim is easily lost once everyone is moving.',
      ),
    ],
  },
  {
    id: 'walking-round',
    names: says('gallery walk|(?:scavenger|treasure) hunt'),
    hints: says('a?round|hunt|walk|tour|visits?'),
    unless: says('work through|online|website'),
    size: 1,
    strength: 'Pupils are on their feet here, so movement is part of the learning.',
    moves: [
      sensory(
        2,
        'Start pupils at different points and send them round in one direction. It prevents the bunching and bumping that some find hard to bear.',
      ),
      executive(
        2,
        'Give pupils a slip to carry that says what to look for, with a box to tick at each stop. The purpose is easily lost once they are moving.',
      ),
      attention(
        2,
        'Give one thing to find and bring back from the walk round, and a warning before it ends. The movement then feeds the task, and stopping is no jolt.',
      ),
      social(
        2,
        'Let pupils go round with a named partner or alone, and say what to do if a spot is busy. Nobody then has to attach themselves to a group.',
        { unless: IN_COMPANY },
      ),
    ],
  },
  {
    id: 'taking-sides',
    names: says(
      'four corners|continuum|opinion line|vote with (?:your|their) feet|walking debate|agree\\W+(?:or )?disagree (?:line|wall|corner)s?',
    ),
    hints: says('vot\\w+|agree|side|poll|spectrum|ballot'),
    size: 1,
    strength: 'Pupils can show a view without having to speak or write.',
    moves: [
      social(
        2,
        'Have pupils note their own choice privately before anyone shows theirs, and say that changing your mind is fine. They are then less pulled to follow friends.',
      ),
      anxiety(
        2,
        'Allow “not sure” as a choice, and ask for reasons only from those who offer. Being the only one with a view, and then having to defend it, is very exposing.',
      ),
      communication(
        2,
        'Show the choices in writing as you say them, and wait before pupils commit. Let the choice itself be a full answer, with “I chose this because…” for any who want to add more.',
      ),
    ],
  },
  {
    id: 'stations',
    names: says(
      'carousel|rotations|rotate (?:through|round|around|every)|(?<!power |weather |radio |news |train |police )stations|(?:literacy|math|learning) cent(?:er|re)s',
    ),
    hints: says('stations?|rotat\\w+|cent(?:er|re)s|circuit|tables'),
    unless: says(
      '(?:only \\d+|their) (?:\\w+ )?stations|(?:power|radio|railway|train|bus|police|fire|petrol|space|magnetic|polling) stations?',
    ),
    size: 2,
    strength: 'The work comes in short turns with a move between them, which suits pupils who need to get up.',
    moves: [
      executive(
        3,
        'Give each pupil their order of stations to tick off, and put a card at each that says what to do first. Warn them a minute before every move.',
      ),
      sensory(
        3,
        'Set the stations as far apart as you can, and keep one quiet place where a pupil can do the same task. Signal each move with something to see, as the room will be loud enough.',
      ),
      anxiety(
        2,
        'Show the order of stations beforehand, and say that it is fine to leave one unfinished. Being moved on mid-task is distressing for some pupils.',
      ),
      attention(
        2,
        'Put a timer in view at the stations, and make each changeover a proper stretch. Let pupils stand to work, and give anyone deep in a task a minute’s notice.',
      ),
      social(
        2,
        'Keep the same companions through all the stations, and fix who goes first at each. Pupils then need not negotiate afresh at every move.',
      ),
      literacy(
        2,
        'Put a picture or an example beside the instructions at each station, and read them all out before the first turn. Pupils can then begin without decoding against the clock.',
      ),
      communication(
        1,
        'Leave a “Help, please” card at each station for pupils to stand up on the table. They can then get you without calling across the room.',
      ),
    ],
  },
  {
    id: 'game',
    names: anyOf(
      does('play', 'game|bingo|snap|dominoes|rounds?'),
      says(
        'bingo|(?:dice|card|board|memory|review|vocab\\w*) game|simon says|kim.s game|wink murder|zip zap|pictionary|hangman|splat|fly ?swatter',
      ),
    ),
    hints: says('opponent\\w*|play\\w*|(?<!own (?:\\w+ ){0,3})game'),
    size: 2,
    byAdult: true,
    strength: 'The practice comes as a game, so pupils get many tries and no single one matters much.',
    moves: [
      social(
        2,
        'Play one open practice round of the game, saying aloud how turns work and what to say when it ends. Pupils who miss unspoken rules then start level with the rest.',
      ),
      executive(
        2,
        'Leave the game’s rules on show as three or four short steps, and walk through one turn first. Pupils can then think about the learning, and not about what happens next.',
      ),
      anxiety(
        2,
        'Let pupils watch a round of the game or play as a pair before they play alone, and make the first round not count. Fear of a public slip keeps some from joining.',
      ),
      sensory(
        2,
        'Agree a voice level and a silent way to celebrate before the game starts, and keep a place to play at the edge. Excitement soon gets too loud for some pupils.',
      ),
      communication(
        2,
        'Let pupils take their turn in the game by pointing, showing or writing, and allow a few seconds for it. Play then does not go only to the quickest speakers.',
      ),
      attention(
        2,
        'Keep the waits in this game short, with small groups or everyone answering each round, and let pupils play standing. Attention goes between turns.',
      ),
      literacy(
        1,
        'Teach the game by showing a turn, and read out any words that it uses beforehand. Playing then does not depend on reading quickly in front of others.',
      ),
    ],
  },
];
