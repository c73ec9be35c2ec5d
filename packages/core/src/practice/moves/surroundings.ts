import { says } from '../triggers/cues';
import { SAFETY_DRILL } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

/** What pupils' senses meet, whatever the task. */
export const SURROUNDINGS: readonly Kind[] = [
  {
    id: 'loud',
    names: says(
      '(?:gets?|be|is|very|really) (?:\\w+ )?(?:loud|noisy)|full[- ](?:volume|blast)|as loud as|loud music|echoe?y',
    ),
    hints: says('(?<!out )loud\\w*|nois\\w+|shout\\w*|cheer\\w*|at once|roar|shared'),
    notIn: SAFETY_DRILL,
    size: 1,
    byAdult: true,
    moves: [
      sensory(
        3,
        'Warn pupils before the loud part, and build in short quiet pauses. Have ear defenders out, and a calmer place at the edge where anyone can still take part.',
      ),
      anxiety(
        2,
        'Say when it will get loud and for how long, and agree a sign for stepping out to a safe place. Noise is easier to bear when a pupil knows that they can leave it.',
      ),
      communication(
        1,
        'Wait for a lull before you give any instruction here, and back it with a signal that pupils can see. Some cannot pick speech out of other sound.',
      ),
    ],
  },
  {
    id: 'sudden-sound',
    names: says(
      'whistles?|air ?horn|alarm (?:\\w+ )?goes off|cymbal crash|(?:pop|burst)s? (?:the|a) balloon|loud (?:bang|pop)',
    ),
    hints: says('bang|pop|buzzers?|explo\\w+|slam|startle|gong|alarm|crash'),
    unless: says('tin whistles?'),
    notIn: SAFETY_DRILL,
    size: 1,
    byAdult: true,
    moves: [
      sensory(
        3,
        'Use a raised hand and a countdown for routine signals here, and keep the loud sound for when safety needs it. A sudden sharp noise is painful for some pupils.',
        { only: says('whistles?|buzzers?|bell|horn|klaxon|hooter|gong') },
      ),
      sensory(
        3,
        'Count down to this sudden sound, make it well away from pupils and offer ear defenders first. With no warning it can hurt, and leave a pupil on edge for the whole lesson.',
        { unless: says('alarm|whistles?|buzzers?|bell|horn|klaxon|hooter|gong') },
      ),
      anxiety(
        2,
        'Let pupils hear this sound softly first, and tell them exactly when it will come. Waiting for a sudden noise can take all of a pupil’s attention.',
        { unless: says('alarm') },
      ),
      sensory(
        3,
        'Tell pupils beforehand that this alarm may sound and what to do if it does, and keep ear defenders in reach. A sudden sharp noise is painful for some.',
        { only: says('alarm') },
      ),
    ],
  },
  {
    id: 'background-sound',
    names: says(
      '(?:radio|music|fans?|extractors?) (?:is |are )?(?:on|playing)(?! the| a\\b)|background music|sounds playing|in the background',
    ),
    hints: says('playing|playlist|sounds?|soundtrack|siren|drilling'),
    size: 0,
    byAdult: true,
    overrules: ['hearing-music'],
    moves: [
      sensory(
        3,
        'Keep this background sound as low as you can, with a place far from it and ear defenders for anyone. Some pupils cannot tune out a steady noise in order to think.',
      ),
      communication(
        2,
        'Step away from this background sound, or wait until it is off, when you give an instruction. Some pupils cannot pick speech out of other noise.',
      ),
    ],
  },
  {
    id: 'darkness',
    names: says(
      'lights? (?:go |are )?(?:off|out)|(?:blinds|curtains) (?:down|shut|closed|drawn)|darken\\w* (?:the )?room|blackout|dim the lights',
    ),
    hints: says('lights|dark\\w*|blacked'),
    notIn: SAFETY_DRILL,
    size: 1,
    byAdult: true,
    moves: [
      sensory(
        3,
        'Warn pupils before the room goes dark and before the lights come back, and give eyes time to adjust. Let anyone who needs it stay near the door or an adult.',
      ),
      anxiety(
        2,
        'Tell pupils beforehand that it will be dark, and for how long, and let them choose who to be beside. Agree how to say “I need to step out”.',
      ),
    ],
  },
  {
    id: 'crowd',
    names: says(
      'crowds? a?round|(?:squeeze|squash|cram)\\w* in\\w*|tight rows|(?:[6-9]\\d|\\d{3}) (?:kids|children|students|pupils)|(?:both|all \\w+) classes',
    ),
    hints: says('hall|gym|assembly|huddle|packed|classes|close together|tightly'),
    notIn: SAFETY_DRILL,
    size: 1,
    byAdult: true,
    moves: [
      sensory(
        3,
        'Keep a place with elbow room at the edge, near the way out, for anyone who finds a crowd hard. Let them settle first or last, and bring ear defenders.',
      ),
      anxiety(
        2,
        'Tell pupils ahead how many people will be there and where their own place is. Agree how they can step out to an adult without asking in front of everyone.',
      ),
    ],
  },
  {
    id: 'touch',
    names: says(
      '(?:hold|holding|join|shake) hands|link(?:ing)? arms|human knot|trust falls?|piggyback\\w*|tackling|massage',
    ),
    hints: says("partner['’]s|each other|back to back|hold"),
    size: 1,
    moves: [
      sensory(
        3,
        'Offer a no-touch way to join in, such as leaving a gap or each holding one end of a band. Show both as equally good, since touch is painful for some pupils.',
      ),
      social(
        2,
        'Teach pupils to ask “Is this OK?” before any touch, and to take no for an answer. Show exactly where and how firmly, so nobody has to guess.',
      ),
      anxiety(
        2,
        'Say beforehand that this involves touch, and let pupils opt for a no-touch part without giving a reason. They then need not dread it or refuse in public.',
      ),
    ],
  },
  {
    id: 'eyes-shut',
    names: says('(?:close|shut)s? (?:their |your )?eyes|eyes (?:closed|shut)|blindfold\\w*'),
    hints: says('covers? (?:their|your) eyes'),
    size: 0,
    moves: [
      anxiety(
        2,
        'Say what will happen and how long it will last, and that pupils may look down instead of having their eyes shut or covered. Not being able to see makes some feel unsafe.',
      ),
      sensory(
        2,
        'Let pupils rest their gaze on one spot instead of having their eyes shut or covered, and warn before any sound or touch. Without sight, both can feel much stronger.',
      ),
    ],
  },
];

/** Snags that a teacher notes in passing, in so many words. */
export const NOTED_SNAGS: readonly Kind[] = [
  {
    id: 'smelly',
    size: 0,
    cue: says(
      '(?:it|they|this|will|does) (?:really )?(?:smells?|stinks?|reeks?)(?! like| each| the)|smelly|stinky|strong smell|fumes|scented candle|incense',
    ),
    moves: [
      sensory(
        3,
        'Warn pupils about the smell, keep its source covered until it is needed and let fresh air in. Let anyone who feels sick step back without asking, and check on them.',
      ),
    ],
  },
  {
    id: 'dusty',
    size: 0,
    cue: says('(?:be|is|gets?|very|v|and) dusty|lots? of dust|sawdust'),
    moves: [
      sensory(
        3,
        'Check for asthma and allergies beforehand, and warn pupils about the dust. Keep a place in fresher air, in your sight, where anyone can do the same task.',
      ),
    ],
  },
  {
    id: 'hot-room',
    size: 0,
    cue: says(
      '(?:^will|(?:room|hall|gym|day) (?:will|can)) (?:be|get) (?:\\w+ )?(?:hot|stuffy)|(?:room|hall|gym) (?:is|gets) (?:\\w+ )?(?:hot|stuffy)|(?:3[2-9]|4\\d) degrees (?:forecast|today|outside)|air ?con\\w* (?:is )?(?:still )?(?:out|broken)',
    ),
    moves: [
      sensory(
        3,
        'Plan for the heat: keep water in reach and the coolest spot open to anyone, and call drink breaks yourself. Some pupils do not notice that they are overheating.',
      ),
    ],
  },
  {
    id: 'bare-feet',
    size: 0,
    cue: says('bare ?f(?:ee|oo)t|(?:shoes and )?socks off'),
    moves: [
      sensory(
        2,
        'Tell pupils ahead about bare feet, and agree a safe alternative, such as grip socks, with anyone who needs one. A cold or gritty floor can block out everything else.',
      ),
    ],
  },
  {
    id: 'queue',
    size: 0,
    cue: says(
      '(?:have|has|needs?) to (?:queue|wait(?! for| until))|queue (?:for|at|up|to)|wait (?:for )?(?:their|your|a) turn|wait for one of|long waits?',
    ),
    moves: [
      attention(
        3,
        'Put the order of turns where pupils can see it, so that they need not stand and wait. Let them move about or get on with a small job until they are next.',
      ),
      social(
        2,
        'Fix the order for this wait yourself, and give the words “Tell me when you have finished.” A turn then does not depend on pushing in or speaking up.',
      ),
    ],
  },
  {
    id: 'one-chance',
    size: 0,
    cue: says(
      "no (?:undoing|going back|second (?:chances?|go|try)|spares?|re-?dos?|retakes?)|can(?:not|['’]t) (?:be )?(?:undo|undone|rub(?:bed)? out)|one (?:try|go|chance|attempt) only|only (?:get )?one (?:try|go|chance|attempt)|must (?:be passed|pass)",
    ),
    moves: [
      anxiety(
        3,
        'Give a practice go that does not count before this, and say what you will do together if the real one goes wrong. Having so much rest on it can make a worried pupil freeze.',
      ),
    ],
  },
  {
    id: 'will-go-wrong',
    size: 0,
    cue: says(
      "(?:it|they|some|most|these) (?:will|may|might) (?:probably )?(?:break|snap|collapse|fall (?:down|apart|over)|go wrong)|(?:won['’]t|will not|rarely) works? (?:the )?first",
    ),
    moves: [
      anxiety(
        3,
        'Tell pupils this before they start, and let them see it happen to you and how you carry on. A setback that was expected feels much less like failing.',
      ),
    ],
  },
  {
    id: 'small-print',
    size: 0,
    cue: says(
      '(?:small|tiny) (?:print|font|text|type)|(?:print|font|text) is (?:\\w+ )?(?:small|tiny)|(?:shrunk|reduced) to A5',
    ),
    moves: [
      literacy(
        3,
        'Print a few large, well-spaced copies of this and leave them where anyone can take one. Small, crowded type can stop a pupil reading at all.',
      ),
    ],
  },
  {
    id: 'one-language',
    size: 0,
    cue: says(
      'no English|(?:English|French|Spanish|German|Irish|Gaeilge|target language|TL) only|only (?:speak |in )?(?:English|French|Spanish|German|Irish)',
    ),
    moves: [
      communication(
        3,
        'Keep a way round this language rule for asking for help or a break, such as a picture card, and back your words with gestures. A pupil who is lost can then still tell you.',
      ),
      anxiety(
        2,
        'Say that a slip into another language costs nothing, and that pupils can always tell you in any language if something is wrong. Fear of breaking the rule silences some.',
      ),
    ],
  },
  {
    id: 'no-guidance',
    size: 0,
    cue: says(
      "no (?:other |further )?(?:directions|instructions|hints|help)|(?:can['’]t|cannot|won['’]t|don['’]t) help",
    ),
    moves: [
      anxiety(
        3,
        'Tell pupils that the lack of help here is on purpose, and what they can do when stuck. Check in quietly with anyone who freezes: reassurance gives nothing away.',
      ),
      executive(
        2,
        'Put up the goal and a short list of things to try when stuck, with no answers in it. The thinking stays with pupils, and they still have a way to begin.',
      ),
    ],
  },
  {
    id: 'shared-grade',
    size: 0,
    cue: says('(?:same|shared|group|team) (?:grade|mark)'),
    moves: [
      social(
        3,
        'Have pupils write down who will do which part, and give each credit for their own. A shared mark can turn a slower pace into blame.',
      ),
      anxiety(
        2,
        'Mark each pupil’s own part, and say so at the start. Fear of pulling someone else’s mark down can stop a pupil from contributing.',
      ),
    ],
  },
];
