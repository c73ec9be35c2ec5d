import type { Stall } from '../demand';

export const OF_HOLDING_BACK: readonly Stall[] = [
  {
    id: 'rushing',
    demand: 'holding back a response',
    at: ['questions', 'online-practice', 'exam', 'calculate', 'check', 'read', 'tool'],
    isGeneral: true,
    hidden: 'Being finished is easier to see than doing it well, and nothing builds in a pause.',
    meaning: 'Speed may be a way to get an uncomfortable job over, or may seem to be what is wanted.',
    support:
      'Ask for less, hand it over a small part at a time, and look at the first part together. Give credit for care rather than speed.',
  },
  {
    id: 'jumping-in',
    demand: 'holding back a response',
    at: ['read-question', 'plan', 'listen', 'predict', 'follow-guide', 'read'],
    hidden: 'The doing is in reach before the reading, listening or thinking is over.',
    meaning: 'The pull to get on with it may be stronger than a step that shows no result.',
    support:
      'Make the first step something to show you, such as a ringed word or a quick jotting, and hand over what comes next only then.',
  },
  {
    id: 'calling-out',
    demand: 'holding back a response',
    at: ['discuss', 'report-back', 'answer-aloud', 'listen', 'paced'],
    hidden: 'An idea has to be held back with nothing to do, and no sign of when a turn will come.',
    meaning: 'The pupil may fear losing the thought unless it is said at once.',
    support: 'Give somewhere to jot or draw the idea straight away, and tell the pupil when their turn is coming.',
  },
  {
    id: 'playing',
    demand: 'holding back a response',
    at: ['represent', 'experiment', 'measure', 'set-up', 'wait', 'play-music', 'tidy', 'build'],
    hidden: 'The equipment invites exploring, and has to be used in only one way.',
    meaning: 'The things themselves may be more interesting, or more soothing, than the job they are for.',
    support:
      'Allow a short time to explore anything harmless first, then put out only what this step needs. Offer something else for busy hands.',
  },
  {
    id: 'waiting',
    demand: 'holding back a response',
    at: ['wait', 'line-up', 'game', 'team-game', 'tool'],
    hidden: 'The wait has nothing in it to do, and no visible end.',
    meaning: 'An empty wait may be harder than any of the active steps.',
    support: 'Show how long is left with a timer or a turn list, and give a definite job to do on the spot until then.',
  },
  {
    id: 'peeking',
    demand: 'holding back a response',
    at: ['wait', 'cook', 'handle', 'experiment', 'observe', 'care'],
    hidden: 'Pupils have to hold back from looking or touching, just when they most want to know how it is going.',
    meaning: 'Not knowing may be hard to bear, and a quick check is the surest way to end it.',
    support:
      'Give a spare one to practise on and check freely, so that the pupil knows what is going on with the real one. Agree that they call you over in place of checking it.',
  },
  {
    id: 'taking-over',
    shownBy:
      /\b(?:over|boss|all\b|every|whole|let|hog|dominat|grab|snatch|control|tell|order|charge|way\b|correct|re-?do|insist|dictat|lead|other|nobody|no one)|sel(?:f|ves)\b/i,
    demand: 'holding back a response',
    at: ['group-work', 'agree', 'experiment', 'discuss', 'build', 'game'],
    falls: 'anywhere',
    ifAClassmate: 'on-the-edge',
    hidden: 'Pupils have to watch someone else do it differently, and hold back.',
    meaning: 'Doing it all may be the pupil’s way of making sure that it goes right.',
    support: 'Give each pupil a named part that is theirs alone, and swap on a timer that everyone can see.',
  },
  {
    id: 'overdoing',
    demand: 'holding back a response',
    at: ['pour', 'cut-stick', 'mix', 'paint', 'care', 'measure', 'tool'],
    hidden: 'The moment to stop comes with no warning, and going past it cannot be undone.',
    meaning: 'The pupil may see the right amount only once it has gone by.',
    support:
      'Show what just enough looks like, allow a trial go, and work in small measured amounts with a pause after each.',
  },
  {
    id: 'other-tabs',
    demand: 'holding back a response',
    at: ['online-practice', 'questions', 'research', 'homework', 'revise', 'slides', 'write', 'navigate'],
    isGeneral: true,
    hidden: 'Something easier and more rewarding is one tap away the whole time.',
    meaning:
      'The switch may come at the moment when the work gets unclear or uncomfortable, so look at what came just before.',
    support:
      'Have only the work in reach, set one ten-minute goal on paper, and come back to see it. Plan a real break afterwards.',
  },
  {
    id: 'joking',
    demand: 'managing emotion',
    at: ['group-work', 'present', 'discuss', 'rehearse', 'move'],
    isGeneral: true,
    hidden: 'Pupils have to risk looking unsure in front of their classmates.',
    meaning: 'Getting a laugh may be safer than trying and getting it wrong, or the excitement may be spilling over.',
    support:
      'Check in private that the pupil knows what to do, and give them a definite, active part from the first minute.',
  },
  {
    id: 'jostling',
    demand: 'holding back a response',
    at: ['line-up', 'wait', 'travel', 'fetch', 'go'],
    hidden: 'Pupils have to share a tight space and settle who goes where, with no rule to go by.',
    meaning: 'Being close to others, or unsure of a place, may set it off.',
    support: 'Give the pupil a known place with room around it, and send a few pupils at a time.',
  },
  {
    id: 'unsafe-handling',
    demand: 'holding back a response',
    at: ['tool', 'chop', 'heat', 'gear', 'experiment', 'cook'],
    hidden: 'The safety rule has to be kept in mind at the very moment when the activity is most absorbing.',
    meaning: 'The rule may be known, and drop out of mind in the moment.',
    support:
      'Keep an adult beside the pupil for this step. Rehearse the safe way just beforehand, with a picture of it in view, and pause the work whenever it slips.',
  },
  {
    id: 'blunt',
    demand: 'holding back a response',
    at: ['peer-check', 'discuss', 'group-work', 'serve', 'agree'],
    hidden: 'What counts as helpful or polite here is never stated.',
    meaning: 'The pupil may be giving an honest answer to the question as it was put.',
    support: 'Say exactly what sort of comment is wanted, and give two or three sentence starters to everyone.',
  },
  {
    id: 'talking-on',
    demand: 'time',
    at: ['present', 'discuss', 'answer-aloud', 'report-back', 'interview'],
    onlyThere: true,
    hidden: 'Pupils have to judge how much is enough while they are talking, from signals that nobody has spelt out.',
    meaning: 'Enthusiasm may be carrying the pupil on, with nothing to mark the end.',
    support:
      'Agree three points and a closing line on a card, show the time on a silent timer, and offer another time to hear the rest.',
  },
];
