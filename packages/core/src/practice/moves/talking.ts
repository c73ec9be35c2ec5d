import { NAME_STICKS } from '../assumptions/words';
import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const TALKING: readonly Situation[] = [
  {
    id: 'class-discussion',
    weight: 2,
    adult: true,
    questions: true,
    cue: anyOf(
      says(
        '(?:class|whole[- ]class|whole[- ]group) (?:discussion|conversation)|debrief|(?<=just )jump in|inner circle (?:discuss|talk)\\w*|(?:lead|hold|have|conduct|facilitate|start|begin|open|participate in) an? (?:\\w+ )?discussion|circle time',
      ),
      does('discuss', 'as a (?:whole )?(?:class|group)|with the (?:whole )?class'),
      says('as a (?:whole )?class,? (?:we )?(?:discuss|talk)'),
    ),
    unless: says('after the (?:class )?discussion'),
    phrases: [
      'Lead a whole-class discussion',
      'Discuss the question as a class',
      'Have a discussion about what happened',
      'The inner circle discusses',
    ],
    moves: [
      [
        'communication',
        '5.4',
        'Put the question on the board and take answers on sticky notes as well as aloud. Read a few notes out yourself, so an idea counts without its owner having to speak.',
      ],
      [
        'social',
        '8.3',
        'Make turn-taking visible: list the next three speakers on the board. Pupils who cannot judge the gap in a conversation then know that their turn is coming.',
      ],
      [
        'attention and movement',
        '4.1',
        'Break the discussion every five minutes with a whole-class response, such as “Stand or wave if you agree.” Let pupils doodle or hold something while they listen.',
      ],
      [
        'anxiety',
        '7.4',
        'Say before you begin: “I will not pick anyone by surprise, and you can pass.” Tell a worried pupil privately which question you would like to bring to them.',
      ],
      [
        'sensory',
        '7.4',
        'Keep to one voice at a time and close the door for the discussion. Repeat quiet answers yourself, since some pupils cannot pick speech out of background noise.',
      ],
    ],
  },
  {
    id: 'discuss',
    weight: 1,
    adult: true,
    questions: true,
    cue: does('discuss|talk about'),
    unless: says(
      'pairs?|partners?|groups?|vocabulary|words|the fact that|^think|anyone|who has|at home|you feel|have you',
    ),
    phrases: ['Discuss what they noticed', 'Talk about the differences', 'Discuss why it happened'],
    moves: [
      [
        'communication',
        '5.4',
        'Turn this into one written question on the board and give half a minute to jot or sketch before anyone talks. Pupils can then say their idea, show it or have you read it out.',
      ],
      [
        'attention and movement',
        '3.2',
        'Note each point on the board as it comes up in the talk. A pupil whose attention has drifted can see where you are and rejoin without asking.',
      ],
      [
        'social',
        '8.3',
        'Give two ways into the talk, on the board: “I agree, and…” and “I see it differently because…”. Joining in then does not depend on guessing the unwritten rules.',
      ],
    ],
  },
  {
    id: 'partner-talk',
    weight: 2,
    adult: true,
    questions: true,
    cue: anyOf(
      says(
        'TTYP|turn (?:and|&) talk|think[-, /]{1,2}pair[-, /]{1,2}share|talk partners?|(?:partner|pair|paired) (?:talk|discussion|share)|in pairs,? (?:\\w+ ){0,2}(?:discuss|talk)',
      ),
      does(
        'talk|discuss|share|explain|turn|compare',
        '(?:to|with) (?:a|an|your|their|the) (?:\\w+ )?(?:partner|neighbou?r)|in pairs',
      ),
      does('tell', 'partner|neighbou?r|a friend'),
      does('tell|say|explain|describe', '(?:a|your|their) (?:\\w+ )?buddy|the person (?:next to|beside) (?:you|them)'),
    ),
    phrases: ['Talk to your partner', 'Turn and talk with a neighbour', 'Discuss in pairs', 'Think, pair, share'],
    moves: [
      [
        'communication',
        '5.4',
        'Leave the talking point where partners can see it, and say: “You can tell your partner, write it or draw it.” A pupil whose words come slowly can still take their turn.',
      ],
      [
        'social',
        '8.3',
        'Name partners A and B, say who speaks first and signal the swap. Sitting side by side is fine: pupils can listen well without looking at each other.',
      ],
      [
        'sensory',
        '7.4',
        'Let a pair who find noise hard talk at the edge of the room or by the door, since every voice starts at once here. End the talk with a raised hand rather than a shout or clap.',
      ],
      [
        'attention and movement',
        '4.1',
        'Let partners stand for this talk, and show a short countdown. A quick change of position resets attention for what comes next.',
      ],
      [
        'anxiety',
        '7.4',
        'Give twenty quiet seconds before partners start, and say now whether anyone will be asked to report back. “We were not sure” is a fine thing to report.',
      ],
    ],
  },
  {
    id: 'cold-call',
    weight: 3,
    adult: true,
    questions: true,
    cue: says(
      `cold[- ]call\\w*|${NAME_STICKS}|no hands up|random name\\w*|(?:call on|pick|choose|select) (?:\\w+ ){0,2}(?:students?|pupils?|children|chn|learners?) (?:at random|to (?:answer|explain|share|say))|call on (?:\\w+ ){0,3}(?:students?|pupils?|children)`,
    ),
    phrases: [
      'Cold call pupils for answers',
      'Use lolly sticks to pick who answers',
      'Call on students at random to explain',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Ask the question, give time to prepare, and only then choose a name. Make “Come back to me” an answer anyone can give, and agree a private signal with a pupil who dreads being picked.',
      ],
      [
        'communication',
        '5.4',
        'Count ten silent seconds before you choose anyone, and do not reword the question while they think. Accept an answer that is pointed to or written down.',
      ],
    ],
  },
  {
    id: 'hands-up',
    weight: 2,
    adult: true,
    questions: true,
    cue: says(
      '(?<!no )hands up|raise (?:your|their) hands?|take (?:some |a few )?(?:answers|responses|suggestions|ideas|feedback)|(?:call|shout) out (?:the |their )?answers?',
    ),
    unless: says('above|stretch|arms?|if at|hands if|hands? (?:up )?for'),
    phrases: ['Hands up if you know', 'Take answers from the class', 'Pupils raise their hands to answer'],
    moves: [
      [
        'communication',
        '5.4',
        'Have everyone write or draw an answer first and hold it up together. You then hear from pupils who know but do not get the words out in time.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give pupils a scrap of paper to park an answer on while they wait to be asked. It helps those who would otherwise call out or lose the thought.',
      ],
    ],
  },
  {
    id: 'open-question',
    weight: 1,
    questions: true,
    cue: /^(?:(?:then |now )?ask\b[^?]{0,30}?[:,] ?)?\W?(?:why (?:do|does|did|is|are|might|would)|how (?:do|does|did|could|might|would|can)|what (?:do you|would|might|could|happen))\b[^?]{12,100}\?/i,
    unless: says('anyone|who has|at home|you feel|have you'),
    phrases: [
      'Why do you think that happened?',
      'How could we find out?',
      'What do you notice about it?',
      'What would happen if it changed?',
    ],
    moves: [
      [
        'communication',
        '5.3',
        'Offer the first few words of an answer to this question, and allow ten seconds before expecting one. If a pupil is stuck, give two possible answers to choose between.',
      ],
      [
        'anxiety',
        '9.1',
        'Say what kind of answer this question needs: “One idea is enough, and it is fine to be unsure.” An open question can stall a pupil who is searching for the one perfect reply.',
      ],
    ],
  },
  {
    id: 'asking',
    weight: 1,
    adult: true,
    questions: true,
    cue: /^(?:then |now |next,? )?ask(?: (?:the )?(?:students|pupils|children|chn|class|learners|them))?(?:[:,] ?\W?| )(?:what|why|how|which|whether|if|who|where)\b/i,
    unless: says('who (?:has|have|had|can|went|is|was|did|got)|families|family|at home'),
    phrases: ['Ask the class what they think', 'Ask students why it happened', 'Ask: how do you know?'],
    moves: [
      [
        'communication',
        '5.4',
        'Show this question in writing as you ask it, then wait ten seconds without rephrasing. Take answers that are written, drawn or pointed to as well as spoken.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have every pupil answer this at once, on a whiteboard or scrap paper, before you take any answers aloud. Everyone has something to do instead of waiting for one speaker.',
      ],
    ],
  },
  {
    id: 'share-back',
    weight: 2,
    adult: true,
    cue: anyOf(
      says(
        '(?:report|feed|share)s? (?:back|out(?! the| \\d))|each (?:team|group|pair) (?:to |then )?shares?|feedback to the class',
      ),
      does('share|tell|explain|read', '(?:with|to) (?:the )?(?:whole |rest of the )?class'),
      does('tell the class'),
      does('share', '(?:answers|ideas|findings|results|thinking|responses|strategies)'),
    ),
    unless: says(
      'overheard|partners?|neighbou?r|in pairs|^(?:then )?(?:explain(?! one| your)|read|share the|tell(?! the class what))|^tell the class what',
    ),
    phrases: [
      'Groups report back to the class',
      'Pupils share their answers with the class',
      'Tell the class what they found',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Tell pupils two minutes ahead who will be asked to share, and in what order. Offer to read a pupil’s words out for them, with or without their name.',
      ],
      [
        'communication',
        '5.1',
        'Let pupils share by holding up their work, pointing to one part or reading one prepared line. Put a starter on the board: “The main thing is…”.',
      ],
      [
        'attention and movement',
        '8.1',
        'Give listeners a job during the sharing: note one idea that matches theirs and one that differs. Pause for a stretch after every three speakers.',
      ],
      [
        'sensory',
        '7.4',
        'Keep to one voice at a time while pupils share, and repeat quiet answers yourself. Some cannot pick speech out of background noise.',
      ],
      [
        'executive function',
        '6.3',
        'Have pupils mark the one thing they will share before anyone starts, and keep it in front of them. They can then listen without losing their own point.',
      ],
      [
        'social',
        '8.5',
        'Show who shares next, and give listeners set words to reply with: “We had that too” or “Ours was different.” Nobody has to guess when or how to come in.',
      ],
    ],
  },
  {
    id: 'present',
    weight: 3,
    adult: true,
    cue: anyOf(
      does(
        'present',
        'to the (?:whole |rest of the )?(?:class|group)|(?:at|from) the front|for \\d+ min\\w*|their (?:\\w+ ){0,2}(?:solutions?|methods?|work|findings|posters?|ideas|projects?|results|designs?|models?|case)',
      ),
      does('give|deliver|make', '(?:presentation|speech)'),
    ),
    unless: says('^(?:then )?present(?! your)|scene|dance|give out'),
    phrases: ['Each group presents to the class', 'Give a short presentation', 'Students present their posters'],
    moves: [
      [
        'anxiety',
        '5.1',
        'Offer three ways to present: to the class, to you alone, or as a recording. Post the running order early and let a worried pupil choose their slot.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils present from cue cards or a full script, or show the work while a partner speaks. Respond to the ideas, not to fluency, volume or where they look.',
      ],
      [
        'executive function',
        '6.3',
        'Give presenters a three-box plan: what we did, the main point, one example. Say how long each turn lasts and allow one practice run.',
      ],
      [
        'sensory',
        '7.4',
        'Agree on silent applause, such as waving hands, before the first presentation. Sudden clapping after every turn can hurt sound-sensitive pupils.',
      ],
    ],
  },
  {
    id: 'volunteer',
    weight: 2,
    adult: true,
    cue: says(
      '(?:ask for|choose|invite|select|pick|call(?: up)?|have|get) (?:\\w+ ){0,2}volunteers?(?! (?:to )?(?:read|share|answer))|(?:choose|pick|select|invite) an? (?:child|student|pupil) to (?:show|demonstrate|model)|(?:come|comes|(?<!mic |music )stands?) (?:up )?(?:to|at|in) (?:the )?(?:front|board)(?! of (?!the class))',
    ),
    phrases: [
      'Ask for a volunteer to come up',
      'Invite pupils to come to the board',
      'One learner stands in front of the class',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Say exactly what the pupil will have to do, and for how long, before anyone steps up. Let them bring a partner, and take “No, thanks” as a full answer.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give those watching a job, such as predicting what comes next with a thumb up or down. Offer the turn at the front to a pupil who needs to move.',
      ],
    ],
  },
  {
    id: 'brainstorm',
    weight: 2,
    adult: true,
    cue: anyOf(
      does('brainstorm|mind[- ]?map|thought[- ]shower'),
      says('as many (?:\\w+ ){1,2}as (?:they|you) can|(?:make|create|draw) a (?:mind ?map|spider diagram)'),
    ),
    phrases: ['Brainstorm ideas', 'Come up with as many examples as you can', 'Make a mind map'],
    moves: [
      [
        'communication',
        '5.4',
        'Start with one silent minute in which everyone writes or draws ideas, then pool them. The quickest talkers no longer set the whole list.',
      ],
      [
        'executive function',
        '6.2',
        'Give one example and two or three headings to think under. A completely open brainstorm is hard to start, and a heading gives the first idea somewhere to come from.',
      ],
      [
        'literacy',
        '5.2',
        'Say that single words, sketches and any spelling count while ideas are being gathered. Offer to scribe for a pupil whose ideas come faster than their writing.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have pupils put each idea on its own sticky note and walk it to a shared sheet. A short, active burst brings out more than a long sit.',
      ],
      [
        'anxiety',
        '7.4',
        'Say before the brainstorm that every idea gets written down and none is judged yet. Let pupils hand theirs in with no name on.',
      ],
    ],
  },
  {
    id: 'debate',
    weight: 3,
    adult: true,
    cue: anyOf(
      does('debate'),
      says(
        '(?:hold|have|run|class|stage) (?:a )?debate|argue (?:for|against)|for and against|socratic seminar|(?<!the )four corners|agree[/ -](?:or )?disagree',
      ),
    ),
    unless: says('write|essay|list'),
    phrases: [
      'Hold a class debate',
      'Argue for or against the motion',
      'Agree or disagree',
      'Discuss and reach a consensus',
    ],
    moves: [
      [
        'social',
        '9.4',
        'Say how disagreeing works here: answer the idea, not the person, and changing your mind is allowed. Display “I see it differently because…” for anyone to use.',
      ],
      [
        'communication',
        '5.3',
        'Give two minutes to write one point on a card before the talking starts. A pupil can read it, hand it to a teammate or lay it on the table as their turn.',
      ],
      [
        'anxiety',
        '7.1',
        'Offer a part outside the argument, such as noting each side’s best point. Warn the class that people will disagree, and that it does not mean anyone is cross.',
      ],
    ],
  },
  {
    id: 'explain-reasoning',
    weight: 2,
    questions: true,
    cue: does(
      'explain|justify|defend',
      '(?:your|their) (?:\\w+ )?(?:thinking|reasoning|answers?|choices?|method|strategy|decision)|how (?:you|they) (?:know|knew|got|worked|found|solved)',
    ),
    phrases: ['Explain your reasoning', 'Students justify their answer', 'Explain how you know'],
    moves: [
      [
        'communication',
        '5.1',
        'Accept a labelled sketch or pointing through the work as an explanation. Offer the frame “I know… because…”, and say that asking why does not mean the answer is wrong.',
      ],
      [
        'executive function',
        '5.3',
        'Split the explanation into three prompts: “What did you start with? What did you do? What did that show?” Some pupils see the answer whole and need help to retrace the route.',
      ],
    ],
  },
  {
    id: 'interview',
    weight: 2,
    cue: anyOf(
      does('interview|survey', 'partner|classmates?|each other|someone|friends?|people|class'),
      does('ask', 'each other|one another|classmates|(?:\\d+|three|four|five) (?:other )?(?:people|others)'),
      says('find someone who|class survey|speed dating|quiz,? quiz,? trade'),
    ),
    unless: says('a couple|a few'),
    phrases: [
      'Interview a partner',
      'Ask each other questions',
      'Survey your classmates',
      'Get up and ask five people',
      'Quiz, quiz, trade',
    ],
    moves: [
      [
        'social',
        '8.3',
        'Decide who asks whom, and give an opening and a closing line: “Can I ask you a question?” and “Thanks, that’s all.” Approaching someone is often harder than the asking.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils write their questions first and show them to the person answering. Replies can be spoken, written or ticked.',
      ],
      [
        'anxiety',
        '7.4',
        'Let pupils rehearse the question with a neighbour first, and stay in one place for others to come to them. Say that fewer conversations are fine.',
      ],
      [
        'sensory',
        '7.4',
        'Have half the class stay seated while the other half moves, and keep one quiet corner for asking. Many voices at once make a single answer hard to hear.',
      ],
    ],
  },
  {
    id: 'teacher-explains',
    weight: 0,
    adult: true,
    cue: anyOf(
      /^(?:then |now |next,? |first,? |finally,? )?(?:the )?(?:teacher |T |CT )?(?:explains? (?:that|to (?:the )?(?:class|students|pupils|children|chn))|tells? (?:the )?(?:class|students|pupils|children|chn|them) about|introduces? (?:the )?(?:idea|concept|topic))\b/i,
      says('lecture|teacher talk|teacher input|direct instruction'),
      says('(?:teacher|T|CT) (?:explains|introduces|talks through)|exposition|mini[- ]?lesson|explicit teaching'),
    ),
    phrases: [
      'Explain that this is how it works',
      'Tell the students about the topic',
      'Introduce the idea to the class',

      'Teacher exposition or mini-lesson',
    ],
    moves: [
      [
        'attention and movement',
        '3.2',
        'Keep this explanation to a few minutes, then have everyone do something with it: sketch it, show it or tell a partner. Pupils may stand or fidget while they listen.',
      ],
      [
        'communication',
        '2.5',
        'Put the main point on the board in one plain sentence, with a quick sketch, as you say it. Spoken words vanish, and some pupils need longer to take them in.',
      ],
    ],
  },
  {
    id: 'modelling',
    weight: 2,
    adult: true,
    cue: anyOf(
      /^(?:then |now |next,? |first,? )?(?:the )?(?:teacher |T |CT |I )?(?:to |will |live[- ])?(?:models?|demonstrates?|demos?)\b(?! (?:is|are|of|that|shows?|(?:an? |their |your )?(?:understanding|knowledge))\b)/i,
      /[,;] (?:then )?(?:model|demonstrate) (?:that|the|how|an?)\b/i,
      says(
        'work(?:ing)? (?:\\w+ ){1,4}(?:problems?|examples?) on the board|(?:model|demonstrate|show (?:\\w+ ){0,2})\\s?how to|(?<!errors? in (?:the |a )?)worked examples?|walk (?:\\w+ ){0,2}through (?:a|an|the) (?:\\w+ )?(?:examples?|sample|problems?|steps|method)|watch me',
      ),
      says('watch (?:him|her|\\w+) demonstrate|^I (?:show|model|demo)'),
    ),
    unless: says('recitation|fake'),
    phrases: [
      'Work a problem on the board',
      'Model how to do it',
      'Demonstrate the method to the class',
      'Walk through a worked example',
      'Teacher models the first one',
      'Watch me do it',
    ],
    heading: /^(?:teacher )?(?:demo(?:nstration)?|modell?ing|I do)\W*$/i,
    lookalikes: ['Make a model of the cell', 'The model predicts the outcome'],
    moves: [
      [
        'executive function',
        '5.3',
        'Number each step on the board as you show it, and leave the steps up afterwards. Pupils can then look back instead of holding the whole demonstration in mind.',
      ],
      [
        'attention and movement',
        '4.1',
        'Pause after each step you show and have everyone predict or try the next one. Let anyone who watches better on their feet stand at the side.',
      ],
      [
        'communication',
        '2.5',
        'Show it once in silence, then again with a few plain words for each step. Watching and listening at the same time is too much for some pupils.',
      ],
    ],
  },
  {
    id: 'instructions',
    weight: 2,
    adult: true,
    cue: does('go over|go through|give|explain|review|read|read out', 'instructions|directions|rules'),
    unless: says('^explain that|give (?:\\w+ )?partner|program|\\bbot\\b|robot|code'),
    phrases: ['Go over the instructions', 'Explain the rules of the game', 'Give directions for the task'],
    lookalikes: ['A computer follows instructions', 'The rules of grammar'],
    moves: [
      [
        'executive function',
        '6.3',
        'Show these as three or four numbered lines, each starting with a verb, and leave them up. Check by asking “What do you do first?” rather than “Does everyone understand?”',
      ],
      [
        'communication',
        '2.1',
        'Say it in literal words and in the order things will happen, then show one go. Keep the wording the same when you repeat it, so nobody has to start processing again.',
      ],
    ],
  },
  {
    id: 'chorus',
    weight: 2,
    adult: true,
    cue: anyOf(
      says(
        'in unison|choral\\w*|repeat after (?:me|you|the teacher)|my turn,? your turn|call and response|echo (?:me|you|the teacher)',
      ),
      does('chant'),
      does('count|say|repeat|recite', 'aloud together|together|as a class'),
    ),
    phrases: ['Repeat after me', 'The class chants together', 'Count aloud together', 'Choral reading'],
    moves: [
      [
        'sensory',
        '7.4',
        'Do it in a whisper or a low voice first, and warn before any loud round. A pupil can sit at the edge of the group or wear ear defenders.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils join in by tapping, signing or pointing along, as well as by voice. Show the words, so that keeping up does not rest on hearing alone.',
      ],
      [
        'literacy',
        '2.2',
        'Show the words in large print and point to each as the class says it, with a picture or action beside any new one. Pupils then link sound to print without reading alone.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give each phrase an action, and have pupils stand to do it as they say it. Moving with the words holds attention through the repeats.',
      ],
      [
        'anxiety',
        '7.4',
        'Keep this to everyone together, and say that nobody will be picked to do it alone. Let a pupil listen for a round before joining in.',
      ],
    ],
  },
  {
    id: 'think-aloud',
    weight: 1,
    adult: true,
    cue: says('think[- ]alouds?'),
    unless: says('as you read'),
    phrases: ['Think aloud with the first paragraph', 'Do a think-aloud', 'Teacher thinks aloud'],
    moves: [
      [
        'executive function',
        '5.3',
        'Write up each question that you ask yourself as you think aloud. Pupils then have a short list to follow when it is their turn.',
      ],
      [
        'attention and movement',
        '3.2',
        'Stop the think-aloud twice for everyone to point to or jot what they would pick out next. Pupils may stand or doodle while they listen.',
      ],
    ],
  },
];
