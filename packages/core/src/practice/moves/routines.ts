import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const ROUTINES: readonly Situation[] = [
  {
    id: 'starter',
    weight: 2,
    adult: true,
    questions: true,
    cue: says('do now|bell ?(?:ringer|work)|entry (?:task|ticket)|starter(?=:| task| activity| -)|on entry'),
    unless: says('play\\w*|music|recording|clip|siren|listen\\w*'),
    heading: says('do now|bell ?(?:ringer|work)|entry task'),
    phrases: ['Do Now', 'Starter task as pupils come in', 'Bell ringer', 'Entry task'],
    moves: [
      [
        'executive function',
        '6.2',
        'Have this on the board, with anything it needs already out, before pupils arrive. Make the first step one that everyone can do without help.',
      ],
      [
        'anxiety',
        '7.4',
        'Say that this opening task is a warm-up and will not be marked. Show what comes after it, so a pupil who arrives unsettled can see the shape of the lesson.',
      ],
      [
        'sensory',
        '7.4',
        'Keep the room quiet and the lights soft for this opening task. Give a pupil coming in from a loud corridor a minute to settle before they begin.',
      ],
    ],
  },
  {
    id: 'recall',
    weight: 2,
    adult: true,
    questions: true,
    cue: anyOf(
      does('recap|recall|revisit(?!s? (?:their|your))'),
      says(
        'retrieval (?:practice|quiz|grid|questions)|what (?:\\w+ ){1,2}(?:already know|remember)|(?:review|remind|go(?:ing)? over) (?:\\w+ ){0,4}(?:last lesson|yesterday|previous lesson|the homework)',
      ),
    ),
    unless: says('game|simon says|actions|rules|connect them'),
    phrases: [
      'Recap last lesson',
      'Ask what they remember from yesterday',
      'Review what they already know',
      'Go over the homework',
    ],
    moves: [
      [
        'executive function',
        '3.1',
        'Show one picture or example from the earlier learning before asking about it, and let pupils look back at their work. A cue brings back what a bare question does not.',
      ],
      [
        'anxiety',
        '9.1',
        'Say: “Forgetting is part of learning. This shows me what to go over.” Let pupils check their own answers privately, with no show of hands for who got it right.',
      ],
      [
        'communication',
        '5.1',
        'Put the recap question in writing and give half a minute before taking any answer. Accept one that is pointed to in earlier work.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have everyone jot or sketch one thing they remember and hold it up together. All are then busy from the first minute, instead of listening to one voice.',
      ],
    ],
  },
  {
    id: 'timed',
    weight: 3,
    adult: true,
    cue: says(
      'against the clock|quick[- ]?fire|rapid[- ]fire|beat the (?:clock|timer)|speed (?:test|round|drill)|timed (?:test|quiz|drill|challenge|task|essay|write)|as (?:fast|quickly) as (?:they|you|possible)|in (?:30|60|thirty|sixty) seconds',
    ),
    unless: says('run|sprint|tidy\\w*|clean\\w*|pack\\w*|catch'),
    phrases: ['Quick-fire questions against the clock', 'Answer as fast as you can', 'A timed drill'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Make speed optional here: “Do as many as you can do well.” Keep totals private, since a countdown can blank out things a pupil knows.',
      ],
      [
        'communication',
        '5.4',
        'Give the prompts in writing too, and let pupils answer on paper at their own pace. Quick-fire rounds measure how fast words come, not what is understood.',
      ],
    ],
  },
  {
    id: 'time-allowed',
    weight: 2,
    adult: true,
    cue: says(
      '(?:have|has|get|give (?:\\w+ ){1,2}|allow (?:\\w+ )?|spend) ?(?:about |around )?(?:\\d+|two|three|five|ten|fifteen|twenty)(?:-\\d+)? min(?:ute)?s',
    ),
    thing: says('(?:\\d+|two|three|five|ten|fifteen|twenty)(?:-\\d+)? min(?:ute)?s'),
    unless: says(
      '(?:when|if) you have|min\\w* (?:left|to spare)|you (?:can|could|may|might) spend|on the board|spend (?:\\S+ ){1,3}(?:explain|modell|review|going|introduc|discuss|talk)\\w*',
    ),
    phrases: ['Give pupils ten minutes to finish', 'Groups have 15 minutes to prepare', 'Allow five minutes for this'],
    moves: [
      [
        'executive function',
        '6.4',
        'Show the {thing} on a silent visual timer, and say what should be done by half-way. Time is hard to feel from the inside, so give a warning before the end.',
      ],
      [
        'anxiety',
        '8.1',
        'Say what happens if the work is not finished in the {thing}: “Stop where you are. That is fine.” Let a pupil sit where they cannot see a countdown.',
      ],
    ],
  },
  {
    id: 'quiz',
    weight: 2,
    adult: true,
    cue: anyOf(
      says(
        '(?:short|quick|mini|pop|spelling|class|end[- ]of[- ]unit|tables|low[- ]stakes) (?:quiz|test)|kahoot|blooket|quizizz|quiz(?= on|:)',
      ),
      does('take|complete|sit|do|give', 'quiz'),
    ),
    unless: says('trade|each other|partner'),
    phrases: ['A short quiz on the topic', 'Spelling test', 'Students take a quiz'],
    lookalikes: ['Carry out a fair test', 'Test the circuit'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Say how many questions there are and who will see the results before you start. Open with one that everyone can do, and keep scores private.',
      ],
      [
        'literacy',
        '1.2',
        'Read each question aloud as well as showing it, and leave it up until everyone has answered. Reading speed then does not hide what a pupil knows.',
      ],
    ],
  },
  {
    id: 'exit-ticket',
    weight: 2,
    adult: true,
    questions: true,
    cue: says('exit (?:ticket|slip|card|pass|question)s?|cool[- ]down question'),
    heading: says('exit (?:ticket|slip|card|pass|question)'),
    unless: says('in (?:the )?tray'),
    phrases: ['Exit ticket', 'Complete an exit slip before leaving', 'Exit question'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Show the exit task early in the lesson, and say that “I am not sure yet” is a useful answer. Nobody’s leaving should depend on finishing it.',
      ],
      [
        'literacy',
        '5.1',
        'Read the exit task aloud and accept a sketch, a few key words or an answer told to you. You want to see the understanding, and writing is hardest at the end of a lesson.',
      ],
      [
        'executive function',
        '6.2',
        'Start the exit task five minutes before the end, ahead of any packing up, with one marked place to hand it in. It then does not compete with bags and the bell.',
      ],
    ],
  },
  {
    id: 'self-assess',
    weight: 2,
    questions: true,
    cue: anyOf(
      says(
        'self[- ](?:assess|evaluat|reflect)\\w*|check (?:their |your )?own (?:work|answers)|traffic[- ]light\\w*|fist to five|thumbs up',
      ),
      does('reflect on'),
      does(
        'evaluate|assess|rate|check',
        '(?:your|their) (?:own )?(?:work|learning|understanding|confidence|performance)',
      ),
    ),
    unless: says('mark\\w*|answers|mirror|light (?:ray|beam)|road|check your work:'),
    phrases: [
      'Reflect on what you learned',
      'Self-assess against the success criteria',
      'Evaluate their own work',
      'Thumbs up if you understand',
      'Check own work',
    ],
    moves: [
      [
        'executive function',
        '9.3',
        'Swap the open judgement for two concrete prompts: “Show one part that worked” and “Show one part to try again.” Keep the work in front of pupils while they decide.',
      ],
      [
        'anxiety',
        '9.3',
        'Let pupils give this judgement privately, on paper or close to their chest. Ask for what went well first, since some will only see the mistakes.',
      ],
    ],
  },
  {
    id: 'tidy',
    weight: 2,
    adult: true,
    cue: anyOf(
      does('tidy|pack|clean|clear', 'up|away'),
      does('put', '(?:equipment|materials|resources|things|everything) away'),
      says('tidy[- ]up|clean[- ]up|(?:tidy|pack|clear|clean)ing (?:up|away)|wash up'),
    ),
    unless: says('before we|quickest|fastest'),
    phrases: ['Tidy up the equipment', 'Pack away', 'Clean up the tables', 'Put the things away'],
    moves: [
      [
        'executive function',
        '6.2',
        'Give a two-minute warning, then one named job each: “Put these in that tray.” A photo of the finished space says more than “tidy up”.',
      ],
      [
        'sensory',
        '7.4',
        'Clear away one table at a time, since this is a burst of clatter and bumping. Offer a pupil who finds it hard a job at the edge of the room, or a head start.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give the carrying and collecting jobs to pupils who need to move, except for anything sharp, hot or chemical. Finish with a clear signal and a place to be, so the movement has an end.',
      ],
    ],
  },
  {
    id: 'stations',
    weight: 3,
    adult: true,
    cue: anyOf(
      says(
        'gallery walk|carousel|scavenger hunt|(?:at|to|between|through|around|each|visit) (?:\\w+ ){0,2}stations?(?<!at the station)',
      ),
      does('rotate', 'a?round the (?:room|classroom|tables)'),
    ),
    unless: says(
      '(?<!each |next |every |the )station(?!s)|gather|an? \\w+ station|teacher|check|support|monitor|observe|listen|help|(?:train|fire|police|space|power|weather|bus) station|^(?:circulate|walk)',
    ),
    phrases: ['Groups rotate around the stations', 'Gallery walk around the room', 'Pupils move around the classroom'],
    moves: [
      [
        'executive function',
        '6.3',
        'Number the stops and give each pupil a route card to tick. Put a one-line instruction at each stop, so nothing has to be remembered on the way.',
      ],
      [
        'sensory',
        '7.4',
        'Send everyone the same way round, with only a few at each stop. Keep one stop in a quiet corner, and let a pupil stay there and have things brought over.',
      ],
      [
        'anxiety',
        '7.4',
        'Give a one-minute warning before each move, and say that it is fine to leave something unfinished. Let a pupil who dislikes switching visit fewer stops.',
      ],
    ],
  },
  {
    id: 'carpet',
    weight: 2,
    adult: true,
    cue: says(
      '(?:on|to) (?:the )?(?:carpet|rug)|(?:on|to) the mat|meeting area|carpet time|(?:sit|sits|sitting|gather|stand) (?:\\w+ ){0,2}in a circle',
    ),
    unless: says('roll|balance|gym'),
    phrases: ['Gather the children on the carpet', 'Sit in a circle', 'Come to the rug'],
    moves: [
      [
        'sensory',
        '4.2',
        'Offer a marked spot at the edge, with room on each side, or a chair. Being brushed and bumped by neighbours can take up all of a pupil’s attention.',
      ],
      [
        'attention and movement',
        '4.1',
        'Say that kneeling, changing position or holding a fidget all count as listening here. Add a whole-group action or stretch every few minutes.',
      ],
    ],
  },
  {
    id: 'outside',
    weight: 3,
    adult: true,
    cue: anyOf(
      does(
        'go|take|head|move|walk|lead',
        'outside(?! (?:foot|leg|hand|edge|lane))|outdoors|to the (?:school )?(?:hall|gym|library|playground|field)',
      ),
      says(
        '(?:done|played|held) (?:outside|outdoors|out of doors)|(?:in|on|around) the (?:school grounds|playground|playing field|school hall)|field trip|nature walk',
      ),
    ),
    unless: says(
      '(?:inside|indoors|hall|classroom) or|or (?:inside|indoors|in the classroom)|outside (?:of )?the|imagine|write|draw|medication|inhalers?',
    ),
    phrases: ['Take the class outside', 'Go to the school hall', 'This is done outdoors on the field'],
    moves: [
      [
        'sensory',
        '7.4',
        'Say beforehand what the space will be like: how bright, how loud, how warm. Let pupils bring a hat, coat or ear defenders, and point out a calm spot in your sight when you arrive.',
      ],
      [
        'anxiety',
        '7.4',
        'Tell pupils where they are going, what will happen there and when they will be back. Show the boundaries and where you will stand.',
      ],
      [
        'executive function',
        '6.2',
        'Give the instructions again once everyone has arrived, and agree one signal for coming back to you. A new space pushes out what was said indoors.',
      ],
    ],
  },
  {
    id: 'homework',
    weight: 2,
    adult: true,
    cue: says(
      'for homework|as homework|homework:|home learning|(?:set|assign) (?:the )?homework|(?:finish|complete) (?:\\w+ ){0,2}at home',
    ),
    phrases: ['For homework, finish the questions', 'Set the homework', 'Practise at home'],
    moves: [
      [
        'executive function',
        '6.3',
        'Hand this out in writing, with the first step, how long to spend and when it is due. Start it together for two minutes, since beginning alone at home is the hardest part.',
      ],
    ],
  },
  {
    id: 'independent',
    weight: 1,
    adult: true,
    cue: anyOf(
      says(
        'work\\w* (?:\\w+ )?(?:independently|individually|alone|in silence|silently|on (?:their|your) own)|independent (?:work|practice|task)|on (?:their|your) own(?=[.,]|$)',
      ),
      /^(?:independently|individually|on their own),/i,
    ),
    unless: says('try them|or with|can work'),
    phrases: [
      'Pupils work independently',
      'Work on your own',
      'Independent practice in silence',
      'Solve it on their own',
    ],
    moves: [
      [
        'executive function',
        '6.2',
        'Go first to pupils who find starting hard and agree only the first small step. Say when you will be back, and come back.',
      ],
      [
        'attention and movement',
        '4.1',
        'Split this into stretches of about ten minutes, with a reason to get up in between. Offer a standing place to work.',
      ],
      [
        'communication',
        '5.4',
        'Give everyone a silent way to ask for help, such as a card to turn over. A stuck pupil may not put a hand up or know what to ask.',
      ],
      [
        'sensory',
        '7.4',
        'Offer a seat away from the door and the walkway, and ear defenders for anyone who wants them. In a quiet room, small sounds and passing bodies stand out.',
      ],
    ],
  },
  {
    id: 'circulating',
    weight: 1,
    adult: true,
    cue: anyOf(
      /^(?:then )?(?:the )?(?:teacher )?(?:circulates?|wander around|walk around|monitor (?:the )?(?:students|pupils|groups))\b/i,
      says('circle around|as (?:students|pupils|they) work'),
    ),
    unless: says('circulates? (?:some|the|a)|walk around and (?:let|hand|give|collect)'),
    phrases: ['Circulate and support', 'Walk around the room as students work', 'Monitor the groups'],
    moves: [
      [
        'anxiety',
        '7.4',
        'Come alongside from the front, and ask “Shall I look now or come back?” Being watched from behind can freeze a pupil who was managing.',
      ],
      [
        'communication',
        '5.4',
        'Leave any prompt you give as a few words on a sticky note, then step away. The pupil can take it in at their own speed and need not answer on the spot.',
      ],
    ],
  },
  {
    id: 'early-finish',
    weight: 1,
    adult: true,
    cue: says('finish(?:es|ed)? early|(?:early|fast) finishers?'),
    phrases: ['If a group finishes early', 'Early finishers try the challenge', 'Fast finishers do more'],
    moves: [
      [
        'executive function',
        '6.4',
        'Put what “finished” means and this next task on the board from the start. Pupils can then move on without waiting for you or drifting.',
      ],
    ],
  },
  {
    id: 'free-choice',
    weight: 2,
    cue: anyOf(
      does('choose|pick|select|decide on', 'topic|subject|project'),
      does('make up|invent|come up with|create|design|devise', '(?:your|their) own'),
      says('making up their own'),
    ),
    phrases: ['Make up your own example', 'Choose a topic of your choice', 'Students create their own version'],
    moves: [
      [
        'executive function',
        '7.1',
        'Offer three starting points for anyone who wants one, including changing one thing in an example. A wide-open choice can use up all the time before any work begins.',
      ],
      [
        'anxiety',
        '8.1',
        'Say what the result has to include and what is truly free. Add “Your first idea is good enough to start with”, so nobody is stuck hunting for the right one.',
      ],
      [
        'attention and movement',
        '7.2',
        'Invite pupils to base this on something they love, however specialised. Interest holds attention better than reminders, so give a warning before they have to stop.',
      ],
    ],
  },
  {
    id: 'lights',
    weight: 2,
    adult: true,
    cue: says(
      'lights (?:off|out|down)|(?:turn|switch) off the lights|dim the lights|darken(?:ed)? (?:the )?(?:class)?room',
    ),
    phrases: ['Turn off the lights', 'Lights off', 'Darken the room'],
    moves: [
      [
        'sensory',
        '7.4',
        'Count down before the light changes, both going dark and coming back, and leave one lamp or blind as it is. Let pupils choose a seat near that light.',
      ],
      [
        'anxiety',
        '7.4',
        'Tell pupils beforehand that it will be dark, why, and for how long. Let anyone who is uneasy sit by you or be the one who works the switch.',
      ],
    ],
  },
  {
    id: 'video',
    weight: 2,
    adult: true,
    cue: does('watch|show|play|view', 'video|clip|film|episode|animation|documentary|movie|trailer'),
    unless: says('import|export'),
    phrases: ['Watch the video clip', 'Show a short film', 'Play the animation'],
    moves: [
      [
        'sensory',
        '1.1',
        'Check the volume before you press play, warn about any sudden sound and skip any flashing. Say before you change the lights, and let pupils move away from the speakers.',
      ],
      [
        'attention and movement',
        '3.2',
        'Give one thing to watch for before it starts, and pause every few minutes to collect it. Pupils may stand at the back or doodle while they watch.',
      ],
      [
        'communication',
        '1.2',
        'Turn captions on and say in one sentence what it is about before it starts. Offer a second viewing, since fast speech over pictures is easy to lose.',
      ],
      [
        'executive function',
        '6.3',
        'Pause the video whenever pupils need to note something, rather than having them watch and write together. Give two or three headings to collect ideas under.',
      ],
      [
        'literacy',
        '2.2',
        'Put up two or three key words from the video, each with a picture, and say them before it plays. Pause to read out any print on screen.',
      ],
    ],
  },
  {
    id: 'devices',
    weight: 2,
    cue: says(
      '(?:on|using|use|open|with) (?:the |their |your |a |an )?(?:laptops?|ipads?|tablets|chromebooks?|computers?|spreadsheet|scratch|desmos|geogebra|google \\w+|simulation)|log ?(?:in|on)(?:to)?',
    ),
    unless: says('record\\w*|film\\w*|photo\\w*|needed|keep away'),
    phrases: ['Open the program on the laptops', 'Log in to the computers', 'Use the iPads', 'Work in Scratch'],
    lookalikes: ['Start again from scratch', 'Computers store data as numbers'],
    moves: [
      [
        'executive function',
        '6.3',
        'Give a small card with a screenshot for each step, from opening up to saving. Warn two minutes before screens close, so pupils can reach a stopping point.',
      ],
      [
        'sensory',
        '1.1',
        'Let pupils set their own brightness, zoom and volume before they start. Keep device sounds muted or on headphones.',
      ],
      [
        'literacy',
        '4.2',
        'Show everyone how to turn on read-aloud and make the text larger. Used by the whole class, these tools single nobody out.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have pupils turn away from their screens whenever you need to speak, and give a two-minute warning first. Any screen that a pupil uses to communicate stays with them.',
      ],
      [
        'anxiety',
        '7.4',
        'Say what to do if a device will not work, and that lost time will not count against anyone. Keep a spare or a paper version ready.',
      ],
    ],
  },
  {
    id: 'research',
    weight: 2,
    cue: anyOf(
      does('research'),
      does('find out|look up|search', 'about|online|internet|information'),
      says('(?:do|conduct|carry out) (?:\\w+ )?research|consult your own sources'),
    ),
    unless: says('research (?:shows|suggests|has|is)|you will find out|^while it'),
    phrases: ['Research the topic online', 'Find out about it using books', 'Look up information'],
    moves: [
      [
        'executive function',
        '6.3',
        'Narrow the search to three questions and two sources, with a box for each answer. Say how much is enough, as research has no natural end.',
      ],
      [
        'literacy',
        '2.5',
        'Have ready one short, illustrated source and one that can be listened to. Let pupils highlight or record what they find instead of copying it out.',
      ],
    ],
  },
];
