// Moments that expose a pupil or shut one out. Bias Scanner's patterns find them, so both tools know the same phrasings.
import { SITUATIONS } from '.';
import type { Advice } from './situation';

export interface Barrier extends Advice {
  /** The activity harms some pupils as it stands, so its moves change it and no other move helps it along. */
  replaces?: boolean;
}

/** Assumptions that an ordinary situation already has the moves for. */
const SITUATION_FOR: Readonly<Record<string, string>> = {
  'public-reading': 'read-aloud-pupils',
  'sudden-sound': 'whistle',
  touching: 'contact',
  'knocked-out': 'elimination',
  lighting: 'lights',
  tasting: 'taste-smell',
};

/** Each `id` is an assumption's. */
const OWN_MOVES: readonly Omit<Barrier, 'weight'>[] = [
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
];

/** Assumptions that ask for a pupil's own life, as `disclosure` does. */
const OWN_LIFE = ['family-tree', 'baby-photo', 'parents-jobs', 'presents', 'name-story'];

const OWN = OWN_MOVES.map((barrier): Barrier => ({ ...barrier, weight: 3 }));

/** By the id of the assumption that finds it. */
export const BARRIERS: ReadonlyMap<string, Barrier> = new Map([
  ...OWN.map((barrier): [string, Barrier] => [barrier.id, barrier]),
  ...OWN_LIFE.map((id): [string, Barrier] => [id, OWN.find((each) => each.id === 'disclosure')!]),
  ...Object.entries(SITUATION_FOR).map(([id, situation]): [string, Barrier] => [
    id,
    SITUATIONS.find((each) => each.id === situation)!,
  ]),
]);
