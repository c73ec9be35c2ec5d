import { says } from '../triggers/cues';
import { SAFETY_DRILL } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

/** Ways of running an activity that put a pupil on show or under pressure. */
export const ON_SHOW: readonly Kind[] = [
  {
    id: 'on-the-spot',
    names: says(
      'cold[- ]?call\\w*|(?:lolly|lollipop|popsicle|paddle ?pop|equity|name) ?sticks (?:to|for)|no hands up|random name\\w*|wheel of names|(?:pick|choose|call on|select)\\w* (?:\\w+ ){1,2}at random',
    ),
    hints: says('random\\w*|sticks|pick on|call on|hat|pounce|opt out|wheel|spinner|names|pick a few'),
    size: 1,
    byAdult: true,
    overrules: ['questioning', 'share-back'],
    moves: [
      anxiety(
        3,
        'Give the question and time to prepare before any name is picked, and accept “Come back to me”. Tell a pupil who dreads it privately whether their turn is coming.',
      ),
      communication(
        3,
        'Let everyone jot or rehearse an answer before any name is picked. Whoever is chosen can read it, show it or have a partner voice it.',
      ),
    ],
  },
  {
    id: 'one-at-a-time',
    names: says(
      '(?:come|go|called|up) to the (?:board|front)|at the board at a time|playing test|at a time in front of|while (?:the )?(?:rest|others|class|everyone) watch\\w*',
    ),
    hints: says('at a time|one by one|front|individually|on their own|board'),
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Let pupils rehearse without an audience first, and take this turn with a partner or pass. Being watched by the class can blank out what a pupil is able to do.',
      ),
      social(
        2,
        'Show the order of turns, and agree that everyone gets the same response from those watching. Nobody then has to guess when they are on, or how it went down.',
      ),
      attention(
        2,
        'Give everyone who is waiting a way to try each turn from where they are. Watching others go one by one is when attention drifts.',
      ),
    ],
  },
  {
    id: 'work-on-show',
    names: says(
      '(?:books?|work|answers?) (?:\\w+ ){0,2}(?:under|on) (?:the )?(?:visuali[sz]er|doc(?:ument)? cam\\w*)|show[- ]call|pin[- ]up|class crit\\w*',
    ),
    hints: says("(?:pupil|student|kid|someone|everyone)(?:['’]s|s['’])|worst|names"),
    size: 1,
    byAdult: true,
    overrules: ['modelling', 'peer-feedback', 'share-back'],
    moves: [
      anxiety(
        3,
        'Ask privately before you show anyone’s work, and leave the name off, or use an example that you made. The chance of being shown can stop a pupil from trying anything.',
      ),
      social(
        2,
        'Before any work is shown, limit comments to one thing that works and one to try, about the work and never its owner. Classmates then know how frank to be.',
      ),
    ],
  },
  {
    id: 'picking-partners',
    names: says(
      'captains? (?:pick|choose)s?|(?:pick|choose|form|find)s? (?:their |your )?(?:own |a )?(?:partners?|buddy)|(?:pick|choose|form)s? (?:their |your )?own (?:groups?|teams?|pairs)|(?:them|your)selves into|self[- ]chosen|self[- ]select\\w*|friendship groups|get into (?:groups|pairs|teams)',
    ),
    hints: says('partners?|groups?|teams?|pair|work with'),
    size: 1,
    byAdult: true,
    overrules: ['forming-groups', 'pair-work', 'group-work'],
    moves: [
      social(
        3,
        'Decide the pairs or teams yourself beforehand and show the names, so nobody has to ask to join or is left until last. Put an unsure pupil with someone they trust.',
      ),
      anxiety(
        3,
        'Choose who goes together yourself, and tell a worried pupil before you announce it. Waiting to be chosen can be the hardest part of the lesson.',
      ),
    ],
  },
  {
    id: 'speed',
    names: says(
      'speed (?:test|round|drill)|against the clock|beat the clock|(?:first|fastest) (?:\\w+ )?to (?:finish|answer)|race to|mad minute|min\\w* countdown|timed (?:read|drill|test|write|para\\w*)|min\\w* timed',
    ),
    hints: says('race|fastest|quick\\w*|timed|timer|first|seconds|countdown'),
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Offer an untimed way to do this, and keep anyone’s speed private. Working against a clock or classmates makes some pupils freeze and others rush.',
      ),
    ],
  },
  {
    id: 'winning',
    names: says('\\w+est (?:\\w+ ){0,4}wins|winning (?:team|group|table) gets'),
    hints: says('wins|winners?|prize|compet\\w+'),
    size: 0,
    byAdult: true,
    moves: [
      anxiety(
        2,
        'Set a target that everyone can reach alongside the contest, and say beforehand how it will be judged. Fear of losing in public stops some pupils from trying.',
      ),
      social(
        2,
        'Before the result, agree what winners and others will say, and that nobody is blamed for a loss. Pupils then have words ready for a moment of strong feeling.',
      ),
    ],
  },
  {
    id: 'knocked-out',
    names: says(
      "knock[- ]?out|eliminat(?:ed|ion (?:game|round))|last (?:one|man|person|player) standing|winner stays on|(?:you['’]re|you are|they['’]re|they are|is) out(?! of (?!the game))",
    ),
    hints: says('out|sits? down|losers?|sudden death'),
    size: 1,
    byAdult: true,
    moves: [
      social(
        3,
        'Change the rule so that nobody is out for long: a quick task, then straight back in. Otherwise the same pupils go out first, in front of everyone, and practise least.',
      ),
      anxiety(
        3,
        'Play this so that a slip costs nothing more than starting again, and say so first. Dread of going out in front of everyone stops some pupils from trying.',
      ),
      attention(
        2,
        'Give anyone who is out an active job and a quick way back in. Sitting out is hardest for the pupils who most need to move.',
      ),
    ],
  },
  {
    id: 'peer-judged',
    names: says(
      'vot\\w+ (?:for|on) (?:the )?(?:best (?:speaker|group|performance|actor|poster|team)|best\\W?$|winn\\w+|worst|most)',
    ),
    hints: says('vot\\w+|scores?|rank|rate|best|winn\\w+|mark'),
    size: 1,
    byAdult: true,
    overrules: ['taking-sides', 'peer-feedback'],
    moves: [
      anxiety(
        3,
        'Drop the ranking by classmates, and ask them only for one thing that worked in each. Being scored by peers can loom larger than the task.',
      ),
      social(
        3,
        'Swap classmates’ votes or marks for one set comment each: “One part that worked was…”. Nobody then has to judge a friend, and popularity decides nothing.',
      ),
    ],
  },
  {
    id: 'from-memory',
    names: says('from memory|by heart|memori[sz]e\\w*|off[- ]book|(?:no|without) (?:notes|scripts?|cue cards)'),
    hints: says('without looking'),
    size: 1,
    moves: [
      executive(
        3,
        'Let anyone keep a card of key words or pictures to glance at, instead of relying on memory alone. You then see what they understand, and not only what they can hold in mind.',
      ),
      anxiety(
        3,
        'Allow a prompt card or a prompter, and say that using one costs nothing. Fear of going blank is often what makes it happen.',
      ),
    ],
  },
  {
    id: 'talk-graded',
    names: says(
      'participation (?:points|grade|marks?)|(?:must|needs? to|ha(?:s|ve) to) (?:speak|contribute)|(?:speak|contribute) at least|(?:minimum of|at least) \\w+ (?:comments|contributions)',
    ),
    hints: says('speak\\w*|contribut\\w+|comments?|silent|say something'),
    size: 1,
    byAdult: true,
    moves: [
      communication(
        3,
        'Count a point that is written down or passed to you the same as one spoken aloud. Pupils who cannot break into fast talk then get credit for their thinking.',
      ),
      anxiety(
        3,
        'Drop the requirement to speak, and give the questions beforehand so that everyone can bring one prepared point. Counting turns can leave a pupil too worried to listen.',
      ),
    ],
  },
  {
    id: 'neatness',
    names: says('(?:best|joined|neat|neatest|cursive) (?:hand)?writing|in neat|marks? off for spelling'),
    hints: says('neat\\w*|handwriting|cursive|presentation|spelling|untidy'),
    size: 1,
    byAdult: true,
    moves: [
      literacy(
        3,
        'Judge the ideas apart from handwriting and spelling, and let pupils type or give their best writing to just one line. For some, neatness takes all the effort that the ideas need.',
      ),
      anxiety(
        2,
        'Say that one tidy line through a slip is fine, and that nobody has to start again. A demand for perfect pages stops some pupils from writing at all.',
      ),
    ],
  },
  {
    id: 'being-recorded',
    names: says(
      '(?:record|film|video)s? (?:yourself|themselves|each other|their (?:\\w+ )?(?:voice|performance|speech))|voice (?:recording|note)|(?:is|are|be|get) (?:filmed|videoed)',
    ),
    hints: says('record\\w*|film\\w*|selfies?|camera|podcast|flip\\w*|vlog|video'),
    size: 1,
    overrules: ['video'],
    moves: [
      anxiety(
        3,
        'Say who will see or hear this recording, and let pupils redo it, stay out of it or show you in person instead. Their own face or voice played back distresses some.',
      ),
      communication(
        2,
        'Let pupils script or rehearse first, and record in short pieces. Captions or another voice can carry their words if speaking is hard.',
      ),
      sensory(
        2,
        'Give pupils a quiet corner to record in, a few at a time. Many voices and playbacks at once are hard to think through.',
      ),
    ],
  },
  {
    id: 'own-experience',
    names: says(
      '(?:about|of|describe|share|recall) a (?:time|day|moment|memory)|have you ever|ever happened to you|(?:weekend|holiday) news',
    ),
    hints: says('memory|own life|weekend|holidays?|vacation|occasion|birthday'),
    size: 1,
    overrules: ['set-question', 'questioning'],
    inQuestions: true,
    moves: [
      anxiety(
        3,
        'Say first that pupils can use a made-up or borrowed example here, and that nobody has to share. Their own may be private, painful or hard to call to mind.',
      ),
      social(
        2,
        'Give a small, ordinary example of your own first, to show how much to tell. Agree that anything shared gets a simple “Thank you”, with no comments.',
      ),
      communication(
        2,
        'Give this prompt early, with two or three sample answers to choose from or adapt. Searching your own life for an example, and wording it, takes some pupils much longer.',
      ),
    ],
  },
  {
    id: 'feelings',
    names: says("how (?:they|you)(?: are|['’]re)? feel\\w*|feelings check|mood meter|zones? (?:check|of regulation)"),
    hints: says('feel|felt|your feelings|emotions?|moods?|zones?|worr\\w+'),
    size: 1,
    overrules: ['set-question'],
    inQuestions: true,
    moves: [
      anxiety(
        3,
        'Let pupils give this answer privately, on a slip to you, or pass. Naming a feeling in front of classmates can be harder than having it.',
      ),
      communication(
        3,
        'Offer a few feeling words and pictures to point to, including “not sure”. Some pupils cannot put a feeling into words on demand.',
      ),
    ],
  },
  {
    id: 'hard-topic',
    names: says(
      'holocaust|auschwitz|suicide|self[- ]harm|genocide|lynch\\w+|graphic (?:images|footage|photos)|residential schools?|stolen generations|domestic (?:abuse|violence)|bereavement|puberty|body image|sex ed\\w*',
    ),
    hints: says(
      'abuse|massacre|died|dies|deaths?|killed|grief|slave\\w*|starv\\w+|camps|cancer|disorder|fatal|survivor\\w*',
    ),
    unless: says('tree|plants?|cells?|stars?'),
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Tell pupils beforehand what this covers, and speak privately to anyone it may touch closely. Agree a quiet way to step out to an adult, and say who they can talk to afterwards.',
      ),
    ],
  },
  {
    id: 'surprise',
    names: says(
      "without warning|unannounced|surprise (?:them|event|test|quiz|twist|visitor)|a surprise|(?:don['’]t|do not|won['’]t) (?:tell|warn) them(?! wh| the| how)",
    ),
    hints: says('surprise\\w*|secret\\w*|sudden\\w*|pretend\\w*|staged|bursts? in|crime scene|twist'),
    notIn: SAFETY_DRILL,
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Tell pupils that something unexpected is planned, and tell those who rely on notice exactly what, in private. An unannounced event can unsettle them for the rest of the day.',
      ),
    ],
  },
  {
    id: 'change-of-plan',
    names: says(
      "TB[AC]|swapped with|if (?:it(?:['’]s| is)? )?(?:wet|rain\\w*)|(?:supply|relief|substitute|cover) teacher|room change|new seating plan",
    ),
    hints: says('depend\\w*|might|may|moved|not sure|instead|different room|away'),
    size: 0,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Tell pupils early what is different or not yet settled here, what stays the same and how you will keep them posted. A change that was named in advance is much easier to take.',
      ),
    ],
  },
];
