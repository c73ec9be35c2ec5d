import { says } from '../triggers/cues';
import { HAS_ROLES, SAFETY_DRILL } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

export const ROUTINES: readonly Kind[] = [
  {
    id: 'quiz',
    names: says('quiz(?!,? quiz|,? trade)|kahoot|blooket|quizizz|gimkit|(?:quick|rapid)[- ]?fire'),
    hints: says('quiz\\w*|plickers'),
    unless: says('quiz (?:their|your|each|a)'),
    size: 1,
    byAdult: true,
    overrules: ['game', 'recap', 'devices'],
    moves: [
      anxiety(
        3,
        'Say how many questions there are and what the result is for, and keep each pupil’s score private. Allow time to think, as hurry blanks out what they know.',
      ),
      literacy(
        2,
        'Read each quiz question aloud before anyone may answer. The result then shows what pupils know, and not how fast they read.',
      ),
      communication(
        2,
        'Show each quiz question as well as saying it, and have everyone answer together after a pause. Pupils who take longer over words then get to answer too.',
      ),
      executive(
        1,
        'Show one quiz question at a time, and leave it up until everyone has answered. Offer a cue or two choices to anyone who draws a blank.',
      ),
      sensory(
        2,
        'Turn off the quiz’s music and sound effects, and agree a silent way to celebrate. The noise and countdown together overload some pupils.',
        { only: says('kahoot|blooket|quizizz|gimkit|quizlet') },
      ),
    ],
  },
  {
    id: 'test',
    names: says(
      '(?:exam|test|timed) conditions|(?:unit|topic|chapter|class|end of \\w+) (?:test|assessment)|sit the (?:\\w+ )?(?:paper|test|exam)',
    ),
    hints: says('exam|assessment|(?:past|practice) paper|(?:the|a|reading|maths?|summative) test'),
    size: 2,
    byAdult: true,
    overrules: ['written-questions', 'worksheet', 'independent', 'speed'],
    moves: [
      anxiety(
        3,
        'Say beforehand how long this lasts, who will see it and what to do if stuck. Give pupils their usual extra time, and keep any countdown out of their line of sight.',
      ),
      executive(
        3,
        'Show how to share out the time for this, and say quietly when to move on and when to check. Time is hard to judge while concentrating.',
      ),
      literacy(
        2,
        'Have pupils’ usual reader, laptop or enlarged paper ready before this starts. It then measures what they know, and not how fast they read and write.',
      ),
      sensory(
        2,
        'Offer ear defenders and a seat away from the door and clock for this. In a silent room, every small sound stands out.',
      ),
      attention(
        2,
        'Allow a silent fidget and a short rest break with the clock stopped. Holding still for the whole time takes effort that the questions need.',
      ),
    ],
  },
  {
    id: 'results',
    names: says(
      '(?:hand|give|pass|get)\\w* (?:\\w+ ){0,2}back (?:\\w+ ){0,2}(?:papers?|tests?|essays?|exams?|mocks?|assessments?)|return (?:\\w+ )?(?:tests|papers|essays|mocks)',
    ),
    hints: says('back|return|results|grades?'),
    size: 1,
    byAdult: true,
    overrules: ['test'],
    moves: [
      anxiety(
        3,
        'Hand work back face down, with the mark inside, and let pupils choose when to look. Give each one thing that went well and one next step, and check in with anyone who goes quiet.',
      ),
      social(
        3,
        'Say before you hand work back that marks are private, and give the words “I’m keeping mine to myself.” Pupils then have a way out of “What did you get?”',
      ),
      executive(
        1,
        'Point each pupil to one thing to work on first when they get their work back. A page of corrections gives no place to start.',
      ),
    ],
  },
  {
    id: 'independent',
    names: says('independent (?:work|practice)|self[- ]paced|work (?:independently|in silence|silently|alone)'),
    hints: says('independent\\w*|on their own|own (?:pace|speed)|alone|individually|work time|continue|carry on'),
    size: 1,
    moves: [
      executive(
        2,
        'Put up what to do first, what finished looks like and what to do if stuck before pupils work alone. Go straight to anyone who finds starting hard.',
      ),
      attention(
        3,
        'Split this working time into short stretches, each with a small goal and a chance to move. Offer a place to stand, and let anyone in full flow carry on.',
      ),
      communication(
        2,
        'Give pupils a card to turn over for help while they work alone. Some will sit stuck for the whole time sooner than speak up.',
      ),
      anxiety(
        1,
        'Say that working alone still allows asking for help, and check quietly with a worried pupil in the first two minutes. Knowing that they are on track frees them to go on.',
      ),
      sensory(
        1,
        'Offer ear defenders and a seat facing away from the room while pupils work alone. Small sounds and movements stand out more when it is quiet.',
      ),
    ],
  },
  {
    id: 'show-me',
    names: says('mini[- ]?whiteboards?|MWBs?|show[- ]me boards?|on (?:their )?whiteboards'),
    hints: says('whiteboards|they (?:hold|show)|hold (?:it|them) up|fingers|fans|thumbs|hold up \\w+,'),
    size: 1,
    byAdult: true,
    strength: 'Everyone can answer without speaking, so you hear from pupils who would not put a hand up.',
    moves: [
      anxiety(
        2,
        'Have answers shown towards you only, allow one that means “not sure”, and discuss slips without names. Showing an answer is then not a public test.',
      ),
      communication(
        2,
        'Leave each question in view, and count a slow ten before anyone shows an answer. Pupils who take longer over speech then answer for themselves.',
      ),
      attention(
        2,
        'Keep a steady rhythm of think, then show, and have pupils stand for some of the rounds. A short run with a known number of questions holds attention best.',
      ),
    ],
  },
  {
    id: 'carpet',
    names: says(
      '(?:on|to) (?:the )?(?:carpet|rug)|carpet(?=:| time| session)|(?:sit|children|chn|class|kids) on the mat',
    ),
    hints: says('carpet|mat|rug|on the floor'),
    size: 0,
    byAdult: true,
    moves: [
      attention(
        3,
        'Break the time on the floor every five minutes with something to stand and do. Let pupils kneel, use a chair or hold a fidget, as holding one position uses up their attention.',
      ),
      sensory(
        2,
        'Offer a cushion, a chair or a place at the edge while the class is on the floor. Being pressed against others on a hard surface can block out everything else.',
      ),
    ],
  },
  {
    id: 'tidying',
    names: says('tidy|(?:clean|clear|pack|wash)[- ]?(?:up|away)'),
    hints: says('clean|wash|wipe|sweep|away|back'),
    unless: says('wash hands'),
    size: 0,
    moves: [
      executive(
        2,
        'Give two minutes’ warning before clearing up, then one named job each, shown on the board. “Tidy up” is too many decisions at once for some pupils.',
        { done: HAS_ROLES },
      ),
      sensory(
        2,
        'Have a few pupils clear up at a time, since it brings a burst of clatter and bumping. Offer anyone who finds that hard a job at the edge, or a head start.',
      ),
      attention(
        1,
        'Give the carrying and collecting jobs at clear-up to pupils who need to move. Say where to go when each is done.',
      ),
    ],
  },
  {
    id: 'outdoors',
    names: says(
      '(?:go|head|take (?:\\w+ ){1,2}|walk) ?(?:outside|outdoors|out to)|(?:nature|local) walk|in the (?:stream|river|woods)|^outside|out to the (?:yard|field|playground|oval|garden)',
    ),
    hints: says('outside|outdoors?|out|walk|field|garden|grounds'),
    unless: says('calls|says|shouts'),
    size: 1,
    byAdult: true,
    strength: 'Pupils learn outside the classroom here, with room to move and real things to notice.',
    moves: [
      sensory(
        3,
        'Tell pupils what it will be like outside, and let them wear a hat, hood or gloves as they need. Agree a sheltered spot in your sight for anyone who has had enough.',
      ),
      anxiety(
        2,
        'Say before you go out where you are going, for how long and how to reach an adult or a toilet. A change of place unsettles pupils who rely on routine.',
      ),
      executive(
        2,
        'Give the task again once you are outside, on a card that pupils carry. Instructions given indoors are often lost on the way.',
      ),
      attention(
        2,
        'Show the boundaries and the signal to come back, then allow a minute to move and look about before the task. A new place pulls at attention until it has been explored.',
      ),
      communication(
        1,
        'Gather pupils close before you speak outside, and agree a signal that they can see. Voices are hard to follow in the open.',
      ),
    ],
  },
  {
    id: 'safety-drill',
    cue: SAFETY_DRILL,
    size: 2,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Tell pupils beforehand that this is a practice, what they will hear and see, and how it ends. Name an adult to stay beside anyone who may panic, and allow quiet time afterwards.',
      ),
      sensory(
        3,
        'Have ear defenders and a silent fidget already in reach before the drill, so that nothing delays the procedure. Check individual plans for anyone affected by alarms or flashing lights.',
      ),
      communication(
        3,
        'Teach a gesture or picture for each instruction in the drill, and a silent sign for “I need you”. Speech is hard to take in or produce under stress.',
      ),
      executive(
        3,
        'Show the drill as three or four pictures, and walk through it calmly beforehand. Pupils can then follow it without having to think it out under stress.',
      ),
      attention(
        2,
        'Teach a silent movement for any waiting in the drill, such as pressing palms together. Pupils who need to move can then do so within the safety rules.',
      ),
    ],
  },
  {
    id: 'trip',
    names: says('field trip|excursion|(?:coach|bus|minibus) (?:leaves|at|to|\\d+)|trip to'),
    hints: says('trip|visit|coach|bus|outing|tour'),
    unless: says('I(?:.m| am) (?:on|at|away)'),
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Give out a timetable for the trip beforehand, with photos, who sits with whom, and when there is food and a toilet. Name one adult that each pupil can go to.',
      ),
      sensory(
        2,
        'Let pupils bring ear defenders and choose a calmer place for the journey, and plan a quiet few minutes on arrival. Travel can use up their reserves before the visit begins.',
      ),
      social(
        2,
        'Settle who travels with whom before the day, and ask pupils privately for a preference. Nobody is then left looking for a partner.',
      ),
      executive(
        2,
        'Send home a picture list of what to bring and when to arrive, and carry spares. A forgotten item then does not cost a pupil the trip.',
      ),
    ],
  },
];
