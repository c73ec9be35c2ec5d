import type { Barrier } from './barriers';

/** Each `id` is an assumption's. */
export const BARRIER_MOVES: readonly Omit<Barrier, 'weight'>[] = [
  {
    id: 'eye-contact',
    replaces: true,
    moves: [
      [
        'communication',
        '5.4',
        'Take eye contact out of what you ask for, and go by what pupils say or do. Many listen and speak best while looking away.',
      ],
      [
        'anxiety',
        '7.1',
        'Say beforehand that nobody has to meet anyone’s eyes, and that pupils may look wherever helps them to think. For some, eye contact hurts.',
      ],
      [
        'social',
        '8.4',
        'Make the eye contact optional, and let pupils show that they are following by a reply, a note or a sign. Say: “People pay attention in different ways.”',
      ],
    ],
  },
  {
    id: 'stillness',
    replaces: true,
    moves: [
      [
        'attention and movement',
        '4.1',
        'Swap this for: “Find a position that helps you listen, and leaves room for others.” Let pupils keep a fidget, since for many, moving is how they stay with you.',
      ],
      [
        'sensory',
        '4.2',
        'Let pupils choose a chair, a cushion or a place to stand here, and shift when they need to. Holding one position can be painful enough to block out everything else.',
      ],
    ],
  },
  {
    id: 'body-data',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Use a made-up set of figures or measure objects here instead of pupils’ bodies. Having their size known can be deeply upsetting, and opting out would single them out.',
      ],
      [
        'social',
        '8.4',
        'Swap pupils’ own measurements for number cards that you deal out. The task stays the same, and nobody’s body is compared or talked about.',
      ],
    ],
  },
  {
    id: 'withheld-break',
    replaces: true,
    moves: [
      [
        'attention and movement',
        '4.1',
        'Let everyone keep their break, and make time for anything unfinished in the next lesson. The pupils who find this hardest most need to move and recover.',
      ],
      [
        'anxiety',
        '7.4',
        'Drop this condition, and say: “If you get stuck, show me and we will find a way.” A threat makes it harder for a worried pupil to begin.',
      ],
    ],
  },
  {
    id: 'forfeit',
    replaces: true,
    moves: [
      [
        'social',
        '8.4',
        'Drop the forfeit, and share any jobs by rota. Otherwise the same few pupils are shown up every time.',
      ],
      [
        'anxiety',
        '7.4',
        'Say beforehand that nothing happens to whoever is last, and keep to it. Fear of being singled out can make a pupil freeze or give up.',
      ],
    ],
  },
  {
    id: 'public-scores',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Keep these results private: collect them on slips or by walking round, and say so beforehand. Dread of a public score can spoil the whole lesson.',
      ],
      [
        'social',
        '8.4',
        'Have pupils compare their result only with their own last one, with no names or scores shared. A public order soon becomes a way of judging each other.',
      ],
    ],
  },
  {
    id: 'peer-judged',
    moves: [
      [
        'anxiety',
        '7.4',
        'Leave any marks to you or to the pupil, and ask classmates only for one thing that worked. Being scored by peers can loom larger than the task.',
      ],
      [
        'social',
        '8.5',
        'Swap classmates’ marks for one set comment: “One part that worked was…”. Nobody then has to judge a friend, or guess how honest to be.',
      ],
    ],
  },
  {
    id: 'solo',
    moves: [
      [
        'anxiety',
        '7.1',
        'Let pupils take this turn alone or with a neighbour, or pass, and rehearse it all together first. Waiting to be heard alone can fill a pupil’s whole attention.',
      ],
      [
        'social',
        '8.4',
        'Show the order of turns, and have the group give every one the same response. Nobody then has to guess when to come in or how theirs went down.',
      ],
    ],
  },
  {
    id: 'at-the-board',
    moves: [
      [
        'anxiety',
        '7.4',
        'Let pupils prepare this answer at their seat and show it only to you, with nothing depending on getting it right. A watching class can blank out what a pupil knows.',
      ],
      [
        'communication',
        '5.4',
        'Give the prompt a few minutes ahead, and accept the answer written or pointed to as well as spoken. Some pupils cannot find words while others wait.',
      ],
    ],
  },
  {
    id: 'on-the-spot',
    moves: [
      [
        'anxiety',
        '7.4',
        'Say early on that names will be picked here, and that anyone may answer “Not yet”. Tell a pupil who dreads it privately whether their turn is coming.',
      ],
      [
        'communication',
        '5.4',
        'Let everyone jot or rehearse what they would say before any name is picked. Whoever is chosen can read it, show it or have a partner voice it.',
      ],
    ],
  },
  {
    id: 'speed',
    moves: [
      [
        'anxiety',
        '7.4',
        'Take the race out of this, and say: “Careful counts, whenever you finish.” Being timed against classmates makes some pupils freeze and others rush.',
      ],
    ],
  },
  {
    id: 'income',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Use the figures for a made-up household here, and keep pupils’ own homes out of it. Having their family’s money known can be humiliating, and opting out would show it too.',
      ],
      [
        'social',
        '8.4',
        'Deal out cards for made-up households, and have pupils use those here. The task stays the same, and nobody’s family is compared.',
      ],
    ],
  },
  {
    id: 'disclosure',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.1',
        'Let everyone use a made-up example here, and say so first. Some pupils’ own answer is painful or unsafe to give in class, so name an adult they can talk to afterwards.',
      ],
      [
        'social',
        '8.4',
        'Make this about a character or an example of each pupil’s choosing. Nobody then has to show classmates how their own life differs.',
      ],
      [
        'communication',
        '5.4',
        'Give this prompt ahead of time, and say plainly that an invented answer, or none, is fine. A pupil who takes it literally may otherwise tell more than they want to.',
      ],
    ],
  },
  {
    id: 'penalty',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Drop the penalty, and say: “If this is hard today, give me a signal and we will find another way.” It tends to fall on pupils who are stuck or overloaded.',
      ],
    ],
  },
  {
    id: 'changing',
    moves: [
      [
        'anxiety',
        '7.4',
        'Offer a private place to change and a head start to anyone who wants them, and make nothing of who is last. Changing can be the most dreaded part of the lesson.',
      ],
      [
        'executive function',
        '6.3',
        'Put up a picture list of the order for changing, and give each pupil one spot for their things. Let anyone who needs longer start first.',
      ],
    ],
  },
  {
    id: 'from-memory',
    moves: [
      [
        'executive function',
        '6.3',
        'Let anyone keep a prompt card of key words or pictures for this. You then see what they understand, and not how much they can hold in mind under pressure.',
      ],
    ],
  },
  {
    id: 'own-partner',
    moves: [
      [
        'social',
        '8.4',
        'Decide the pairs or teams yourself beforehand and show the names, so nobody has to ask to join or is left until last. Put an unsure pupil with someone they trust.',
      ],
      [
        'anxiety',
        '7.4',
        'Choose who goes together yourself, and tell a worried pupil before you announce it. Waiting to be chosen can be the hardest part of the lesson.',
      ],
    ],
  },
  {
    id: 'must-speak',
    moves: [
      [
        'anxiety',
        '7.1',
        'Give the prompt and the order of turns well ahead, and let pupils speak from their seat, only to you, or pass. Dreading a turn stops them hearing anyone else.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils take this turn by reading from a card, showing their work or having a partner voice it. Respond to the idea, not to how smoothly it comes out.',
      ],
    ],
  },
  {
    id: 'talk-graded',
    moves: [
      [
        'communication',
        '5.4',
        'Count a point that is written down or passed to you the same as one spoken aloud. Pupils who cannot break into fast talk then get credit for their thinking.',
      ],
      [
        'anxiety',
        '7.4',
        'Drop the quota for speaking, and give the questions beforehand so that everyone can bring one prepared point. Counting turns makes an anxious pupil stop listening.',
      ],
    ],
  },
  {
    id: 'said-once',
    moves: [
      [
        'executive function',
        '6.3',
        'Leave the key words or steps in writing as well as saying them. Pupils who cannot hold it all after one hearing can then check without asking.',
      ],
      [
        'communication',
        '1.2',
        'Give this in short chunks, and agree a hand sign for “Again, please.” Repeat it in the same words, as some pupils take longer to process speech.',
      ],
    ],
  },
  {
    id: 'surprise',
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils beforehand that this is coming, at least privately for those who rely on notice. An unannounced event can unsettle them for the rest of the day.',
      ],
    ],
  },
  {
    id: 'loudness',
    moves: [
      [
        'sensory',
        '7.4',
        'Warn pupils before this loud part and keep it short, or do it at half volume. Have ear defenders out, and a place by the door for anyone.',
      ],
    ],
  },
  {
    id: 'long-stretch',
    moves: [
      [
        'attention and movement',
        '4.1',
        'Split this into short stretches with a moment to stand between them, and show when the next is due. Quiet fidgets and doodling are fine throughout.',
      ],
    ],
  },
  {
    id: 'neatness',
    moves: [
      [
        'literacy',
        '5.2',
        'Let pupils type this, or give their neatest writing to just one line of it. For some, neat handwriting takes all the effort that the ideas need.',
      ],
    ],
  },
  {
    id: 'boys-girls',
    moves: [
      [
        'social',
        '8.4',
        'Group pupils by table or by number here, and not by gender. Nobody then has to pick a side that does not fit, or feel that they stand for one.',
      ],
    ],
  },
  {
    id: 'grief',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils and families about this topic beforehand, and let anyone choose a living person or a special place instead. Agree a quiet way to step out to a named adult.',
      ],
      [
        'social',
        '8.3',
        'Say that nobody has to tell classmates who they have lost, and that choosing someone living is just as good. Agree that listeners say only “Thank you.”',
      ],
    ],
  },
  {
    id: 'who-has-done',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Ask about a photo or an account that you show everyone, instead of pupils’ own families or homes. Nobody then dreads having nothing to tell, or something painful.',
      ],
      [
        'social',
        '8.3',
        'Swap this question for one that everyone can answer from something you show them: “What do you notice?” Asking who has or has not splits the class into insiders and the rest.',
      ],
    ],
  },
  {
    id: 'holiday',
    moves: [
      [
        'anxiety',
        '7.4',
        'Say first that any place counts here, near or far, real or imagined. A pupil who has not been away then has nothing to hide or explain.',
      ],
    ],
  },
  {
    id: 'belongings',
    replaces: true,
    moves: [
      [
        'social',
        '8.3',
        'Deal out made-up answers on cards for this, instead of asking pupils for their own. The task stays the same, and nobody’s home is compared.',
      ],
      [
        'anxiety',
        '7.4',
        'Use made-up examples here, and say so first. Having to show what they have or eat at home can be humiliating for a pupil.',
      ],
    ],
  },
  {
    id: 'food-morals',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Use pictures of sample meals here instead of pupils’ own food, and ask what each food does for the body. Having their food judged can make eating at school frightening.',
      ],
      [
        'social',
        '8.3',
        'Give each table the same sample food to discuss, and drop any comparing of who eats best. Pupils seldom choose what they are given to eat.',
      ],
    ],
  },
  {
    id: 'feelings-on-show',
    moves: [
      [
        'anxiety',
        '7.4',
        'Let pupils give this answer privately, on a slip to you, or pass. Naming a hard feeling in front of classmates can be worse than the feeling.',
      ],
      [
        'communication',
        '5.1',
        'Offer a few feeling words and pictures to point to, including “not sure”. Some pupils cannot put a feeling into words on demand.',
      ],
    ],
  },
  {
    id: 'frightening',
    moves: [
      [
        'sensory',
        '7.4',
        'Say exactly what pupils will hear or see here, keep it short and at low volume, and let anyone wear ear defenders or step out with an adult.',
      ],
      [
        'anxiety',
        '7.4',
        'Warn the class about this beforehand, and speak privately to anyone who has lived through something like it. Offer a written account instead, with no reason needed.',
      ],
    ],
  },
  {
    id: 'eyes-shut',
    moves: [
      [
        'anxiety',
        '7.4',
        'Say what will happen and how long it will last, and that eyes can stay open. Not being able to see makes some pupils feel unsafe.',
      ],
      [
        'sensory',
        '7.4',
        'Let pupils rest their gaze on one spot instead of shutting their eyes, and say before any sound or touch. With sight gone, both can feel much stronger.',
      ],
    ],
  },
  {
    id: 'bare-hands',
    moves: [
      [
        'sensory',
        '7.4',
        'Let pupils see or hear about what they will touch first, and offer gloves, a tool or the job of watching. Check allergies, and let anyone wash their hands at any time.',
      ],
    ],
  },
  {
    id: 'non-stop',
    moves: [
      [
        'anxiety',
        '7.4',
        'Change this rule to “Stay with your ideas until the time is up”, and say that pausing is allowed. Fear of stopping can empty a pupil’s mind.',
      ],
      [
        'literacy',
        '2.2',
        'Say that lists, sketches and typing all count as keeping going here, and that spelling does not matter. Non-stop handwriting hurts some hands.',
      ],
    ],
  },
  {
    id: 'test-conditions',
    moves: [
      [
        'anxiety',
        '7.4',
        'Say beforehand how long this lasts, who will see it and what to do if stuck. Give pupils their usual extra time, and keep any countdown out of sight.',
      ],
      [
        'executive function',
        '6.3',
        'Show how to split the time for this, such as plan, write and check, and say quietly when each part should begin. Time is hard to judge while concentrating.',
      ],
    ],
  },
  {
    id: 'corrected-in-public',
    moves: [
      [
        'anxiety',
        '7.4',
        'Give tips to the whole class with no names, and speak to one pupil quietly. Being picked out in front of others makes an anxious pupil stop trying.',
      ],
    ],
  },
  {
    id: 'no-captions',
    moves: [
      [
        'communication',
        '5.1',
        'Give a printed copy of the words to deaf pupils from the start, and to anyone on the second hearing. Pause between parts, as recorded speech is hard to catch.',
      ],
    ],
  },
  {
    id: 'small-print',
    moves: [
      [
        'literacy',
        '2.2',
        'Print a few large, well-spaced copies of this and leave them where anyone can take one. Small, crowded type can stop a pupil reading at all.',
      ],
    ],
  },
  {
    id: 'spelling-marked',
    moves: [
      [
        'literacy',
        '2.2',
        'Put the key words where pupils can check them, and mark the ideas separately from the spelling. Otherwise dyslexic pupils choose smaller words and say less.',
      ],
    ],
  },
  {
    id: 'fluent',
    moves: [
      [
        'communication',
        '5.1',
        'Judge this on what pupils get across, not on how smooth or loud it sounds, and say so first. A pupil who stammers or uses a communication aid can then do well.',
      ],
    ],
  },
  {
    id: 'english-only',
    moves: [
      [
        'communication',
        '5.1',
        'Let pupils think and rehearse in any language first, then help them put it into English. Their ideas are then not limited to the English they have so far.',
      ],
    ],
  },
  {
    id: 'no-exit',
    replaces: true,
    moves: [
      [
        'attention and movement',
        '4.1',
        'Let pupils get up, stretch or step out at a signal here, with nothing lost for it. Holding a restless or uncomfortable body in place takes the attention that the work needs.',
      ],
    ],
  },
  {
    id: 'crowd',
    moves: [
      [
        'sensory',
        '7.4',
        'Keep a place at the edge, near the way out, for anyone who finds a crowd hard. Let them arrive first or last, and bring ear defenders.',
      ],
    ],
  },
  {
    id: 'strobe',
    replaces: true,
    moves: [
      [
        'sensory',
        '7.4',
        'Leave out the flashing light and use a steady one. Flashing can bring on seizures and migraines.',
      ],
    ],
  },
  {
    id: 'dissection',
    moves: [
      [
        'sensory',
        '7.4',
        'Air the room, warn about the smell and let pupils choose to handle, watch or work from photographs. Have anyone who feels faint sit down at once.',
      ],
      [
        'anxiety',
        '7.4',
        'Tell pupils about the dissection a lesson ahead, and show a photo of what they will see. Offer a model or pictures as an equal choice.',
      ],
    ],
  },
  {
    id: 'reenactment',
    replaces: true,
    moves: [
      [
        'anxiety',
        '7.4',
        'Do not have pupils act this out. Use a first-hand account, say beforehand what it covers, and let anyone step out to a named adult.',
      ],
      [
        'social',
        '8.3',
        'Swap the acting for a first-hand account that everyone studies together. Casting classmates as victims and oppressors does harm that outlasts the lesson.',
      ],
    ],
  },
  {
    id: 'spokesperson',
    replaces: true,
    moves: [
      [
        'social',
        '8.3',
        'Use a published voice here instead of asking a pupil to speak for their people. Let anyone add their own experience if they offer.',
      ],
    ],
  },
  {
    id: 'own-image',
    moves: [
      [
        'anxiety',
        '7.4',
        'Say who will see or hear this recording and when it will be deleted. Let pupils redo it, stay out of shot or do it live for you instead.',
      ],
    ],
  },
];
