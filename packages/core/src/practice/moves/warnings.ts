// Snags that a teacher has noted in passing, such as “will be dusty”. The words say it outright, so they need no verb.
import { anyOf, before, says } from '../triggers/cues';
import type { Advice } from './situation';

export interface Warning extends Advice {
  cue: RegExp;
  /** Lines that the cue matches. */
  phrases: readonly string[];
}

const A_LONG_TIME = '(?:[2-5]\\d|twenty|thirty|forty)[- ]?min\\w*';

export const WARNINGS: readonly Warning[] = [
  {
    id: 'smelly',
    weight: 3,
    cue: says(
      '(?:it|they|this|will|does) (?:really )?(?:smells?|stinks?|reeks?)(?! like)|smelly|stinky|strong smell|fumes',
    ),
    phrases: ['It stinks', 'The glue has a strong smell'],
    moves: [
      [
        'sensory',
        '7.4',
        'Take the smell seriously: warn pupils first, keep the source covered until it is needed and let fresh air in. Anyone who feels sick can step back without asking.',
      ],
    ],
  },
  {
    id: 'dusty',
    weight: 3,
    cue: says('(?:be|is|gets?|very|v|and) dusty|lots? of dust|sawdust'),
    phrases: ['It will be dusty'],
    moves: [
      [
        'sensory',
        '7.4',
        'Check for asthma and allergies beforehand, and warn pupils about the dust. Keep a place in fresher air, in your sight, where anyone can do the same task.',
      ],
    ],
  },
  {
    id: 'hot-room',
    weight: 2,
    cue: says(
      '(?:^will|(?:room|hall|gym|day) (?:will|can)) (?:be|get) (?:\\w+ )?(?:hot|stuffy)|(?:room|hall|gym) (?:is|gets) (?:\\w+ )?(?:hot|stuffy)|air ?con\\w* (?:is )?(?:still )?(?:out|broken)',
    ),
    phrases: ['The room gets very hot', 'Aircon is broken'],
    moves: [
      [
        'sensory',
        '9.2',
        'Plan for the heat: keep water in reach and the coolest spot open to anyone, and call drink breaks yourself. Some pupils do not notice that they are overheating.',
      ],
    ],
  },
  {
    id: 'steady-noise',
    weight: 3,
    cue: says(
      '(?:radio|music|fans?|extractors?) (?:is |are )?on(?! the| a\\b)|echoe?y|(?:room|hall|gym|pool) echoes|gets (?:\\w+ and )noisy',
    ),
    phrases: ['Radio on while they work', 'The hall is echoey'],
    moves: [
      [
        'sensory',
        '7.4',
        'Tell pupils about this sound beforehand, and keep one place as far from it as you can for anyone to use. Some cannot tune out a steady noise in order to think.',
      ],
      [
        'communication',
        '1.2',
        'Pause this noise or step away from it whenever you give an instruction, and back your words with a gesture. Some pupils cannot pick speech out of other sound.',
      ],
    ],
  },
  {
    id: 'queue',
    weight: 3,
    cue: says('(?:have|has|need|needs) to (?:queue|wait(?! for| until))|^queue (?:for|at|up)|wait (?:for )?their turn'),
    phrases: ['They will have to queue', 'Wait their turn for the sink'],
    moves: [
      [
        'attention and movement',
        '4.1',
        'Put the order of turns where pupils can see it, so that they need not stand and wait. Let them move about or get on with a small job until they are next.',
      ],
      [
        'social',
        '8.3',
        'Fix the order for this wait yourself, and give the words: “Tell me when you have finished.” A turn then does not depend on pushing in or speaking up.',
      ],
    ],
  },
  {
    id: 'one-chance',
    weight: 3,
    cue: says(
      "no (?:undoing|going back|second (?:chances?|go|try)|spares?|re-?dos?)|can(?:not|['’]t) (?:be )?(?:undo|undone|rub(?:bed)? out)|(?:only (?:get )?one|one) (?:try|go|chance|attempt) only|only (?:get )?one (?:try|go|chance|attempt)|and you start (?:over|again)",
    ),
    phrases: ['There is no going back', 'One try only'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Give a practice go that does not count before this, and say what you will do together if the real one goes wrong. Having one chance can stop a worried pupil from starting.',
      ],
    ],
  },
  {
    id: 'will-go-wrong',
    weight: 3,
    cue: says(
      "(?:it|they|some|most|these) (?:will|may|might) (?:probably )?(?:break|snap|collapse|fall (?:down|apart|over)|go wrong)|(?:won['’]t|will not|rarely) works? (?:the )?first",
    ),
    phrases: ['Some will collapse', 'It won’t work first time'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Tell pupils this before they start, and let them see it happen to you and how you carry on. A setback that was expected feels much less like failing.',
      ],
    ],
  },
  {
    id: 'plan-may-change',
    weight: 3,
    cue: anyOf(
      says(
        "TB[AC]|decide on the day|(?:hasn['’]t|has not|haven['’]t) (?:said|confirmed) (?:what time|when)|(?:may|might) (?:get|be) (?:called out|cancelled|interrupted)",
      ),
      before(
        'if (?:\\w+ ){0,3}(?:wet|rain\\w*|windy|storm\\w*|snow\\w*|icy)',
        'instead|hall|indoors|inside|classroom|gym',
      ),
    ),
    phrases: ['If it rains we will be in the hall', 'Room TBC'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils at the start that this is not settled, what will happen either way and how you will let them know. A change that was named in advance is much easier to take.',
      ],
    ],
  },
  {
    id: 'long-talk',
    weight: 3,
    cue: before('talks (?:about|to|on|for)|lecture', A_LONG_TIME),
    phrases: ['Our visitor talks about bees for 25 minutes'],
    moves: [
      [
        'communication',
        '2.5',
        'Give pupils three key words from this talk beforehand, each with a picture or object. Take their questions on slips as well as aloud.',
      ],
    ],
  },
];
