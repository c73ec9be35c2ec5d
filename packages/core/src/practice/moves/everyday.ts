import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const EVERYDAY: readonly Situation[] = [
  {
    id: 'any-question',
    weight: 0,
    adult: true,
    questions: true,
    cue: /^(?:[\w ]{0,25}: )?\W?(?:what|why|how|which)\b[^?]{10,120}\?/i,
    unless: says('you (?:will )?need|what is an? \\w+\\?|anyone|who has|at home|you feel|have you'),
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
    weight: 0,
    adult: true,
    cue: anyOf(
      says(
        '(?<=^|[:,] |\\b(?:then|with|to|in|tell|give|have|ask|let) )(?:each|every|your|their) (?:group|team|table group)|count off',
      ),
      /^(?:the )?(?:groups|teams) \w/i,
    ),
    unless: says(
      'stay with|nominates?|groups of (?:2|two)|print|copies|prepare|need\\w*|called|(?:materials?|chosen) for|equal groups|groups of (?:people|animals)|groups (?:rotate|move)|wash\\w*|are now',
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
    weight: 0,
    adult: true,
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
    weight: 0,
    cue: does('create|design|compose|invent|devise|produce|make up'),
    unless: says(
      '^design (?:\\(|is|and technology)|anchor chart|on the board|groups of|creates? an? (?:safe|sense|atmosphere)|together',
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
    weight: 0,
    cue: does(
      'stand|step|walk|move',
      'line|forward|tables|places|corners?|squares?|positions?|side of|seats|space|circle|a?round the (?:room|classroom)',
    ),
    unless: says(
      'teacher|check|support|monitor|observe|listen|help|^walk a?round|decimal|number line|counter|piece|move on|\\bbot\\b|cursor|outside|at the door',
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
    weight: 0,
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
    weight: 0,
    adult: true,
    cue: anyOf(
      /^(?:then |now |first,? )?(?:show|display|project|present) (?:the|a|an|this|each|one|some|(?:students|pupils|them|chn) (?:the|an?|some))\b/i,
      says('on the (?:slides|IWB|screen|projector)|under the (?:visuali[sz]er|document camera)'),
    ),
    unless: says(
      'works on|their work|leave|add|type|comment|click|drag|your|their|how to|video|clip|episode|film|to the (?:rest|class)|show (?:the )?work|answers',
    ),
    phrases: ['Show the slides', 'Display the problem', 'Project the text on the screen', 'Look at it on the screen'],
    moves: [
      [
        'sensory',
        '1.1',
        'Show this on its own against a plain background, and check for glare from the back seats. Offer a desk copy to pupils who find a bright display tiring.',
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
    weight: 0,
    adult: true,
    cue: anyOf(
      says(
        'work(?:s|ing)? (?:through|on) (?:it|the|their|a)|(?:complete|finish|do|try)s? (?:the |this |their )?(?:task|activity|assignment|exercises?|page \\d+|challenge)|hand out the assignment',
      ),
      does('practi[sc]e(?! on\\W*$)'),
    ),
    unless: says(
      'with the class|together|at home|due|logs?|floor|can work|on the (?:board|carpet)|will practi[sc]e|breaths|each evening|example',
    ),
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
    weight: 0,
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
  {
    id: 'any-choosing',
    weight: 0,
    cue: does(
      'choose|pick|select',
      '(?:one|two|three|\\d) (?:things?|items?|places?|objects?|ideas?|examples?|of)|favou?rite|a side',
    ),
    phrases: ['Choose one thing', 'Pick two items', 'Pupils pick a favourite'],
    moves: [
      [
        'executive function',
        '6.3',
        'Lay the choices out where pupils can see them, and offer to narrow them to two for anyone who is stuck. Choosing can otherwise use up the time for the task.',
      ],
      [
        'anxiety',
        '7.4',
        'Say before pupils choose that any of the choices will work, and whether they may change their mind. Nobody is then stuck hunting for the right one.',
      ],
    ],
  },
];
