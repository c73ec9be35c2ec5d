import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

/** In a plan, “Read” and then a title is the teacher reading to the class. */
export const BOOK_BY_TITLE = /^(?:Re-?r|R)ead ["“'‘*]?(?!Act |Chapter |Source |Page |Text |Section )[A-Z][a-z]/;

export const EVERYDAY: readonly Situation[] = [
  {
    id: 'any-writing',
    kind: 'writing',
    weight: 0,
    part: 'writing',
    cue: anyOf(
      does('draft|free-?write|rewrite|respond'),
      // A name, a number or a label is not writing that needs support.
      does(
        'write|jot|note down',
        'about|why|what|how|which|whether|up|sentences?|lines|dialogue|definitions?|responses?|reflections?|justification|statement|message|email|ideas?|reasons?|thoughts|\\d+[- ]words?',
      ),
      says('quick[- ]?write|in (?:their |your )?journals?|(?:\\d+|six|four|twelve)[- ]mark(?:er| question)'),
    ),
    unless: says(
      'the title|\\d marker(?! on)|scores?|the results? down|down what you get|(?:it|this) down|their names?|on the board|chart paper|flip ?chart|shared writ\\w+|program|respond(?! in writing| to the (?:prompt|question))',
    ),
    phrases: [
      'Students write about it',
      'Write your response',
      'Respond to the prompt in their journals',
      'Answer the six-mark question',
    ],
    moves: [
      [
        'literacy',
        '5.2',
        'Offer a keyboard or a scribe here as well as a pen, and put the words or symbols pupils will need in view. Respond to what they meant, not to how it looks on the page.',
      ],
      [
        'executive function',
        '5.3',
        'Show a started example of what to put down, and say how much is enough. Go first to anyone whose page is still blank after a minute, and agree how to begin.',
      ],
      [
        'anxiety',
        '9.1',
        'Say who will see what pupils put down, and that it need not be neat. Offer a whiteboard or scrap paper to test it on, for those who dread a mistake in ink.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have everyone stretch or shake out their hands just before this, and offer a clipboard or a standing place. Some pupils get more down when they are free to shift about.',
      ],
      [
        'communication',
        '5.1',
        'Let pupils rehearse their idea first by saying it, sketching it or pointing to it. Finding what to say and getting it onto paper then become two smaller jobs.',
      ],
      [
        'sensory',
        '7.4',
        'Keep the room quiet for this and hold back your own announcements until the end. Offer ear defenders or a seat with less to look at to anyone who wants one.',
      ],
    ],
  },
  {
    id: 'any-reading',
    kind: 'long-reading',
    weight: 0,
    part: 'reading',
    cue: does('read|re-?read'),
    unless: {
      test: (text) =>
        BOOK_BY_TITLE.test(text) ||
        says(
          'read (?:\\w+ ){0,2}(?:own|best|back|theirs|yours|out)|read (?:\\w+ ){0,3}to (?:\\w+ ){0,2}partner|as you read|and (?:have|ask) (?:students|pupils|them)|aloud|out loud|to the class|to a (?:small )?group|read (?:the |a )?(?:new )?(?:level|weight|mass|volume|scale|thermometer|clock|time|temperature|music|rhythm)|reads? (?:\\w+ ){0,2}off',
        ).test(text),
    },
    phrases: ['Students read each scenario', 'Read the card', 'Groups read the information'],
    moves: [
      [
        'literacy',
        '2.2',
        'Have this read aloud once, by you or a willing partner, before pupils work with it. Give it in large, well-spaced print with the hardest words explained.',
      ],
      [
        'communication',
        '2.1',
        'Look through the wording beforehand for figures of speech or anything only implied, and give the plain meaning. Let pupils mark a puzzling part with a question mark instead of asking aloud.',
      ],
      [
        'attention and movement',
        '3.2',
        'Give pupils one thing to underline or point to as they read. Something to look for helps many pupils to stay with a text.',
      ],
    ],
  },
  {
    id: 'any-question',
    kind: 'answering-aloud',
    weight: 0,
    adult: true,
    questions: true,
    cue: /^(?:[\w ]{0,25}: )?\W?(?:what|why|how|which)\b[^?]{10,120}\?/i,
    unless: says('you (?:will )?need|what is an? \\w+\\?'),
    phrases: [
      'What do you think?',
      'What can you see?',
      'How many are there?',
      'Why does it happen?',
      'Which one is it?',
      'What surprised you?',
    ],
    moves: [
      [
        'communication',
        '5.4',
        'Leave this question in view and allow ten quiet seconds before expecting an answer. Take one that is drawn, written or pointed to as readily as one that is spoken.',
      ],
      [
        'anxiety',
        '7.4',
        'Let pupils try their answer to this on a partner or on paper before anyone else hears it. Make “I am not sure yet” an answer that you thank them for.',
      ],
    ],
  },
  {
    id: 'any-group',
    kind: 'groups',
    weight: 0,
    adult: true,
    part: 'group work',
    cue: anyOf(
      says(
        '(?<=^|[:,] |\\b(?:then|with|to|in|tell|give|have|ask|let) )(?:each|every|your|their) (?:group|team|table group)|count off',
      ),
      /^(?:the )?(?:groups|teams) \w/i,
    ),
    unless: says(
      'stay with|nominates?|groups of (?:2|two)|print|copies|prepare|need\\w*|called|(?:materials?|chosen) for|equal groups|groups of (?:people|animals)',
    ),
    phrases: ['Each group does the task', 'Groups decide together', 'Tell your group', 'Each team has a turn'],
    moves: [
      [
        'social',
        '8.3',
        'Settle who is in each group and who does what before this starts, and show it in writing. A pupil who cannot find a way into a group then has a place and a part.',
      ],
      [
        'sensory',
        '7.4',
        'Leave a clear gap between groups here, and offer one of them the quietest corner. Agree a voice level first and show it with a hand signal.',
      ],
      [
        'communication',
        '5.4',
        'Teach each group hand signs for “My turn next”, “Wait” and “Show me again.” A pupil can then join in without having to break into the talk.',
      ],
      [
        'anxiety',
        '7.4',
        'Tell a worried pupil beforehand who will be in their group and what their part is. Let them watch for a minute before joining in.',
      ],
    ],
  },
  {
    id: 'any-partner',
    kind: 'groups',
    weight: 0,
    adult: true,
    part: 'pair work',
    cue: says(
      '(?<!for )each pair|(?<!at )(?:a|your|their|shoulder|elbow) partner|partners? [AB12]|partners (?!are )(?:then |will )?\\w+',
    ),
    unless: says('pair of (?!students|pupils|children)|print|copies'),
    phrases: ['Give each pair the materials', 'Partner B checks', 'Show your partner', 'Partners swap'],
    moves: [
      [
        'social',
        '8.3',
        'Choose the pairs yourself and say exactly what each partner does and when they swap. Sharing a task is much easier when nobody has to negotiate it.',
      ],
      [
        'communication',
        '5.3',
        'Give partners a few words to say or point to: “My turn”, “Your turn” and “I got something different.” Showing counts as much as telling.',
      ],
    ],
  },
  {
    id: 'any-making',
    kind: 'open-choice',
    weight: 0,
    part: 'creative task',
    cue: does('create|design|compose|invent|devise|produce|make up'),
    unless: says(
      '^design (?:\\(|is|and technology)|anchor chart|on the board|groups of|creates? an? (?:safe|sense|atmosphere)',
    ),
    phrases: ['Create a list of tips', 'Compose a short piece', 'Design your version', 'Students produce a guide'],
    moves: [
      [
        'executive function',
        '6.2',
        'Show one finished example and name the first small step towards it. List two or three things it must include, so pupils can tell when they are done.',
      ],
      [
        'anxiety',
        '9.1',
        'Say that this is a first version, and offer an example to adapt for anyone who wants it. Starting from nothing is the hardest part for a pupil who fears getting it wrong.',
      ],
    ],
  },
  {
    id: 'any-moving',
    kind: 'movement',
    weight: 0,
    part: 'moving about',
    cue: does(
      'stand|step|walk|move|line up',
      'line|forward|tables|places|corners?|squares?|positions?|side of|seats|space|circle|a?round the (?:room|classroom)',
    ),
    unless: says(
      'teacher|check|support|monitor|observe|listen|help|^walk a?round|decimal|number line|counter|piece|move on|\\bbot\\b|cursor',
    ),
    phrases: [
      'Pupils stand on the line',
      'They step forward along the lines',
      'Move to their tables',
      'Walk to a corner of the room',
    ],
    moves: [
      [
        'sensory',
        '7.4',
        'Start pupils moving a few at a time, with an arm’s length between them. Let anyone who dislikes being jostled go first or take a place at the end.',
      ],
      [
        'executive function',
        '6.3',
        'Mark where to go with a sign or a floor spot, and walk it through once yourself. Give the next instruction only when everyone has arrived.',
      ],
      [
        'attention and movement',
        '4.1',
        'Agree a clear signal for “stop and listen” before anyone moves, and keep the waiting short once they are in place. Swaying or stepping on the spot is fine.',
      ],
      [
        'anxiety',
        '7.4',
        'Show where pupils will go and what happens there before anyone gets up. Let an unsure pupil watch one round, or go with a partner.',
      ],
      [
        'social',
        '8.3',
        'Say how close to stand and what to do if two people want the same place. Spacing is an unwritten rule that some pupils cannot guess.',
      ],
    ],
  },
  {
    id: 'any-listening',
    kind: 'waiting-listening',
    weight: 0,
    part: 'listening',
    cue: does('listen'),
    unless: says('circulate|listen (?:for evidence|in)|each other'),
    phrases: ['Listen to the piece', 'Pupils listen carefully', 'Listen to the explanation'],
    moves: [
      [
        'attention and movement',
        '4.1',
        'Say how long the listening will last and give one thing to listen for. Let pupils doodle, sway or hold something while they do it.',
      ],
      [
        'sensory',
        '7.4',
        'Close the door and switch off anything that hums before the listening starts. Let pupils choose how near to the sound they sit.',
      ],
    ],
  },
  {
    id: 'any-showing',
    kind: 'waiting-listening',
    weight: 0,
    adult: true,
    cue: anyOf(
      /^(?:then |now |first,? )?(?:show|display|project|present) (?:the|a|an|this|each|one|some|(?:students|pupils|them|chn) (?:the|an?|some))\b/i,
      says('on the (?:slides|IWB|screen|projector)|under the (?:visuali[sz]er|document camera)'),
    ),
    unless: says(
      'works on|their work|leave|add|type|comment|click|drag|your|their|how to|video|clip|episode|film|to the (?:rest|class)|show (?:the )?work',
    ),
    phrases: ['Show the slides', 'Display the problem', 'Project the text on the screen', 'Look at it on the screen'],
    moves: [
      [
        'sensory',
        '1.1',
        'Show this on its own against a plain background, and check for glare from the back seats. Offer a desk copy to pupils who find a bright display tiring.',
      ],
      [
        'literacy',
        '1.2',
        'Read aloud any words or symbols in what you show, pointing as you go. Leave it in view afterwards, so nobody has to read at your speed.',
      ],
      [
        'attention and movement',
        '3.2',
        'Give one thing to look for before you show this, and have everyone signal when they find it. Looking with a purpose holds attention.',
      ],
      [
        'communication',
        '2.5',
        'Allow a few silent seconds to look before you start talking about it. Some pupils can take in what they see or what they hear, but not both at once.',
      ],
    ],
  },
  {
    id: 'any-practice',
    kind: 'several-steps',
    weight: 0,
    adult: true,
    part: 'practice',
    cue: anyOf(
      says(
        'work(?:s|ing)? (?:through|on) (?:it|the|their|a)|(?:complete|finish|do|try)s? (?:the |this |their )?(?:task|activity|assignment|exercises?|page \\d+|challenge)|hand out the assignment',
      ),
      does('practi[sc]e(?! on\\W*$)'),
    ),
    unless: says('with the class|together|at home|due|logs?'),
    phrases: [
      'Let them work through the assignment',
      'Complete the task',
      'Pupils practise the skill',
      'Work on the exercises',
    ],
    moves: [
      [
        'executive function',
        '6.4',
        'Split this into two or three short stretches that pupils can tick off, and say which matters most. Check in early with anyone who has not begun.',
      ],
      [
        'attention and movement',
        '4.1',
        'Put a half-way pause into this, with a reason to move, such as fetching something or checking in with you. Let anyone who is deep in it carry on.',
      ],
      [
        'anxiety',
        '8.2',
        'Say how much of this is enough and what to do when stuck, before pupils start. Agree a signal for help that the rest of the class will not notice.',
      ],
      [
        'social',
        '8.3',
        'Say whether pupils may help each other here, and name who each can turn to. Offer the words: “Can you show me how you started?”',
      ],
    ],
  },
  {
    id: 'any-deciding',
    kind: 'open-choice',
    weight: 0,
    questions: true,
    cue: does('decide|agree|vote', 'which|whether|what|who|how|on'),
    phrases: ['Decide which one applies', 'Groups agree on an answer', 'Vote on the best one'],
    moves: [
      [
        'executive function',
        '6.3',
        'Put the options side by side in writing and have pupils rule them out one at a time. Weighing them all in the head is what stalls a decision.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils show their decision with a card, a tick or a point before they give reasons. Offer the frame “I chose this because…”.',
      ],
    ],
  },
  {
    id: 'any-telling',
    kind: 'answering-aloud',
    weight: 0,
    part: 'sharing',
    cue: anyOf(
      does('share|give', 'reasons|examples|opinions?|views?|work|ideas?|sentences|feedback'),
      says('show (?:their|your) work (?:to|under)'),
    ),
    unless: says('^give(?! your| reasons)'),
    phrases: ['Pupils give reasons', 'Share good examples', 'Share their work', 'The class gives feedback'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Ask a pupil quietly before their words or work go in front of others, and accept a no. Warn the class a minute ahead that this is coming.',
      ],
      [
        'communication',
        '5.3',
        'Put a sentence opening on the board for this and give half a minute to prepare. Pupils can say it, write it or have you read it for them.',
      ],
      [
        'social',
        '8.5',
        'Tell listeners exactly how to respond, such as naming one thing that they agree with or liked. Nobody then has to guess what is welcome.',
      ],
    ],
  },
];
