import { anyOf, does, says } from '../triggers/cues';
import { A_LONG_TIME } from './grounds';
import {
  anxiety,
  attention,
  communication,
  executive,
  literacy,
  sensory,
  social,
  type Family,
  type Kind,
} from './kind';

export const TEACHER_LED: Family = {
  id: 'teacher-led',
  moves: [
    attention(
      1,
      'Give pupils one thing to look or listen for while you lead this, and collect it straight afterwards. Let them fidget or stand meanwhile: for many, that is how they keep attending.',
    ),
    communication(
      1,
      'Take this in short, literal sentences, with a pause after each. Agree a hand sign for “Again, please”, so nobody has to interrupt to say that they are lost.',
    ),
    anxiety(
      1,
      'Say before you go through this that nobody is expected to get it first time, and when pupils can ask you quietly. One who loses the thread then has no need to panic.',
    ),
    social(
      1,
      'Once you have gone through this, give named neighbours half a minute each to say it back. A set partner and a set turn let a pupil check without having to approach anyone.',
    ),
    sensory(
      1,
      'Cut any background noise before you go through this, and let pupils move to where they can see and hear in comfort. Some cannot pick out one voice from other sound.',
    ),
  ],
  kinds: [
    {
      id: 'explaining',
      names: says(
        'lectures?|mini[- ]?lesson|direct instruction|teacher (?:input|talk|explains|explanation|exposition)|explicit teaching|I (?:explain|teach|(?:talk|go) (?:through|thru|over))|explain (?:that|to (?:the|them))|introduce (?:and define|the (?:concept|idea))|go (?:through|thru) (?:the )?(?:ppt|slides)',
      ),
      hints: says(
        'explain\\w*|introduc\\w+|input|ppt|slides|powerpoint|define|describe|teach|tell|told|talks? (?:through|thru)|present|go(?:es)? (?:over|through|thru)|through',
      ),
      size: 0,
      byAdult: true,
      moves: [
        attention(
          3,
          'Break this talk every six or seven minutes for pupils to stand and tell a neighbour one point. Let them doodle or fidget in between: for many, that is how they keep listening.',
          { only: anyOf(A_LONG_TIME, says('lectures?|entire class')) },
        ),
        attention(
          2,
          'Give pupils one question to listen for in this explanation, and have everyone show an answer at the end. Let them doodle, fidget or stand while they listen.',
        ),
        communication(
          2,
          'Explain this in short, literal sentences with an example in view, then pause. Agree a hand sign for “Again, please”, so nobody has to interrupt to say that they are lost.',
        ),
        executive(
          1,
          'Leave the main point of this explanation on show, in one line with an example. Pupils can look back at it later, and need not hold it in mind.',
        ),
        literacy(
          2,
          'Write up each new term as you say it here, with a sketch or example beside it, and leave it up. Pupils then know it when they have to read or write it themselves.',
        ),
      ],
    },
    {
      id: 'modelling',
      names: says(
        'demo|(?:I|teacher|T|live) (?:model|show|demonstrate)s?|(?:model|demonstrate|shown?)(?: \\w+){0,2} how|shared writ\\w+|I do|watch me',
      ),
      hints: says('model\\w*|demonstrat\\w+|shows?|shown|examples?|watch me|visualiser|on the board'),
      unless: says('model (?:answer|text)s?'),
      size: 1,
      byAdult: true,
      strength: 'Pupils are shown how, so they do not have to work out what is wanted from words alone.',
      moves: [
        executive(
          2,
          'Number the steps as you show this, and leave them up as a few words or a picture each. Pupils can then look back for the step that they missed.',
        ),
        attention(
          2,
          'Stop part-way through showing this, and have everyone signal or tell a neighbour what comes next. Let pupils stand to watch, so that it is not all sitting and looking.',
        ),
        communication(
          2,
          'Show each step of this first and then say it in one short sentence, with a pause before the next. Some pupils cannot watch and take in speech at the same time.',
        ),
        literacy(
          1,
          'As you show this, say each key term and put it up beside a picture or example of it. Pupils who read slowly can then match the written word to what they saw.',
        ),
      ],
    },
    {
      id: 'spoken-instructions',
      names: says(
        '(?:instructions|directions|steps|method) (?:\\w+ ){0,2}(?:verbally|orally|once)|(?:verbal|oral) (?:instructions|directions)|briefing',
      ),
      hints: says('instructions|directions|steps|rules|brief|what to do|the task'),
      size: 1,
      byAdult: true,
      moves: [
        executive(
          3,
          'Give these instructions in writing too, as a short numbered list that stays with pupils. Those who cannot hold it all after one hearing can then check without asking.',
        ),
        communication(
          2,
          'Give these instructions one at a time in literal words, showing each as you say it. Check by having pupils show you the first step, and not by asking “Does everyone understand?”',
        ),
        anxiety(
          1,
          'End these instructions by saying what to do if you forget one, and then go quietly to anyone who looks unsure. Fear of doing it wrong stops some pupils from starting.',
        ),
      ],
    },
  ],
};

export const WATCHING_AND_LISTENING: readonly Kind[] = [
  {
    id: 'story-time',
    names: says(
      'story ?time|(?:I|teacher|educator) reads?|class novel|read (?:\\S+ ){1,6}to the (?:class|children|learners|students)|(?<=^|: |\\d )read[- ]aloud|tell the story (?:of|with|using)',
    ),
    hints: says('aloud|listen\\w*|^(?:I )?(?:re)?tell|(?:picture|big) book|read them|carpet|rug|mat'),
    unless: says('reads? (?:out )?(?:\\d+|the|some|a list of) (?:words|numbers|questions|statements)'),
    size: 1,
    byAdult: true,
    overrules: ['reading'],
    strength: 'Pupils hear the text, so slow decoding does not keep anyone from the ideas.',
    moves: [
      attention(
        3,
        'Let pupils sketch what they hear or hold a fidget during the reading, and pause once for a stretch and a guess at what comes next. Listening need not look like stillness.',
      ),
      communication(
        2,
        'Pause in the reading to put any figure of speech or hinted meaning into plain words. Let pupils show what they have followed by pointing or sketching as well as by speaking.',
      ),
      literacy(
        2,
        'Before the reading, show and explain two or three words that the meaning depends on. Offer a copy to follow, and say that only listening is just as good.',
      ),
      executive(
        1,
        'Jot who is in it and what has happened on the board as the reading goes on. A pupil who loses the thread can then pick it up again.',
      ),
      sensory(
        1,
        'Let pupils choose where they listen to the reading from, with room at the edge for anyone who dislikes being close to others. Shut out corridor noise first.',
      ),
      anxiety(
        1,
        'Say before the reading roughly what it is about, and what you will ask afterwards. Pupils can then listen without bracing for a surprise.',
      ),
      social(
        1,
        'When you stop in the reading, say outright what the people in it want or feel, and how you can tell. Not every pupil picks that up from hints.',
      ),
    ],
  },
  {
    id: 'video',
    names: anyOf(
      does('watch|rewatch|show|play|view', 'videos?|clips?|film|movie|documentary|episode|animation|trailer|footage'),
      says('youtube|edpuzzle|DVD|brainpop|video|clip(?! chart| down| the| it)'),
    ),
    hints: says(
      'videos?|vid|clips?|film|movie|documentary|episode|animation|trailer|footage|advert|BTN|(?:re)?watch(?! (?:me|it|what|how|for|out|the teacher))|newsround',
    ),
    unless: says('(?:about|from|in|after) the (?:video|film|clip)|paper clips?'),
    size: 1,
    byAdult: true,
    strength: 'Pupils see the idea as well as hearing about it, so it does not rest on print alone.',
    moves: [
      sensory(
        2,
        'Set the volume before the video starts, and warn pupils of any loud or flashing part. Let them sit further from the speaker or wear ear defenders.',
        { unless: says('sound off|no sound|muted?|silent') },
      ),
      attention(
        2,
        'Give one thing to watch for before the video starts, and pause part-way to collect it. Pupils may stand at the back or doodle while they watch.',
      ),
      communication(
        2,
        'Turn on captions if the video has speech, and pause after the key part to say it in one plain sentence. Recorded speech is too quick for some pupils to take in.',
        { done: says('captions|subtitles|sound off|no sound|muted?|silent') },
      ),
      executive(
        3,
        'Pause the video whenever there is something to write down, and go through what to look for first. Watching and writing at once loses one or the other.',
        { only: says('notes?|questions|sheet|worksheet|fill\\w*|jot\\w*') },
      ),
      anxiety(
        1,
        'Say how long the video is and what it shows before you press play. Let anyone look away or step to the door without having to explain.',
      ),
      literacy(
        1,
        'Read out any text that appears in the video, pausing on it if you need to. It is often gone before everyone has reached the end.',
      ),
    ],
  },
  {
    id: 'listening-task',
    names: says(
      'listening(?=:| (?:ex|exercise|task|comprehension|activity|paper|test|practice))|listen to (?:\\w+ ){0,2}(?:dialogues?|conversations?|podcast|speakers|audio)',
    ),
    hints: says('listen\\w*|audio|hear|track'),
    size: 2,
    overrules: ['worksheet', 'gap-fill', 'written-questions', 'table'],
    moves: [
      communication(
        3,
        'Take the listening in short sections with a pause after each, and offer the words in print for a last hearing. Some pupils need longer to turn speech into meaning.',
      ),
      executive(
        2,
        'Go through what to listen for beforehand, and pause for pupils to note each answer. Listening, remembering and writing at once is where answers get lost.',
      ),
      anxiety(
        2,
        'Say how many times pupils will hear it, and that nobody is expected to catch every word. Offer one more hearing to anyone who signals.',
      ),
      sensory(
        2,
        'Close the door and check the volume before the listening, and offer headphones or a seat near the sound. Background noise hides speech from some pupils.',
      ),
      attention(
        1,
        'Give pupils one thing to listen for on each hearing, and a moment to stretch between hearings. Let them look down or fidget while they listen.',
      ),
      literacy(
        1,
        'Read out anything printed before the listening starts, and accept answers in any spelling that you can recognise. You then see what pupils heard.',
      ),
    ],
  },
  {
    id: 'hearing-music',
    names: says('listen(?:ing)? to (?:\\S+ ){0,4}(?:music|songs?|pieces?|sounds|calls|excerpts?)'),
    hints: says(
      'listen\\w*|hear|apprais\\w+|play (?:an?|some|the) (?:\\w+ ){0,2}(?:extract|recording|music|piece|song)|recordings',
    ),
    size: 1,
    byAdult: true,
    moves: [
      sensory(
        3,
        'Say what pupils are about to hear, and start it quietly. Let anyone sit further from the sound or listen through ear defenders, since some pitches hurt even at low volume.',
      ),
      communication(
        2,
        'Put up pairs of words for the sounds, such as high and low or fast and slow, each with a symbol. Pupils can point to what they hear without hunting for words.',
      ),
      attention(
        2,
        'Give one sound to listen for, and let pupils trace it in the air, sway or doodle as it plays. Moving with it helps many to keep listening.',
      ),
      executive(
        1,
        'Have pupils listen more than once, with one question on the board for each hearing. They then need not notice and remember everything at the same time.',
      ),
      anxiety(
        1,
        'Say before the listening that pupils will hear it again, and that people notice different things. Nobody then has to catch a right answer first time.',
      ),
    ],
  },
  {
    id: 'pictures',
    names: anyOf(
      does(
        'look at|look carefully at|study|examine|show|display|project',
        'pictures?|photos?|photographs?|images?|illustrations?|paintings?|cartoons?|diagrams?|artworks?|portraits?',
      ),
      says('see\\W+think\\W+wonder'),
    ),
    hints: says('pictures?|photo\\w*|images?|illustrations?|paintings?|cartoon|look at|slides\\w*'),
    size: 1,
    byAdult: true,
    strength: 'Pupils have something to look at, which gives a way in that does not depend on reading.',
    moves: [
      communication(
        2,
        'Let pupils point to or mark what they notice here before anyone has to put it into words. Then offer the opening “I can see…” for those who want to say more.',
      ),
      attention(
        2,
        'Give pupils one detail to hunt for as they look, and let them get up close or point it out. A search holds attention better than being told to look.',
      ),
      executive(
        1,
        'Direct the looking to one part at a time, covering the rest, with one question for each. Pupils then know where to start and when they have seen enough.',
      ),
      sensory(
        1,
        'Have a large, clear copy of what pupils look at here, away from glare and with nothing else around it. Small or crowded images are tiring to make sense of.',
      ),
      literacy(
        1,
        'Name the main things in view here aloud, and read out any words that go with them. Pupils who skip print then get the same information as the rest.',
      ),
      anxiety(
        1,
        'Begin the looking with “What can you see?”, which has many right answers, before you ask what anything means. An unsure pupil then starts with something right.',
      ),
      social(
        1,
        'Have named neighbours take turns to point out one thing each as they look. Sharing something to look at is an easier way to work together than face-to-face talk.',
      ),
    ],
  },
  {
    id: 'visitor',
    names: says('visitors?|guest speaker|visit from|is coming in|coming in to'),
    hints: says('visit\\w*|coming|invite|guest|will (?:talk|speak)'),
    size: 1,
    byAdult: true,
    moves: [
      anxiety(
        3,
        'Tell pupils ahead who is coming, with a photo if you can, and what will be different from usual. Say that you will stay, and that nobody has to speak to the visitor.',
      ),
      communication(
        2,
        'Collect questions for the visitor on slips, and offer to read them out. Ask the visitor to pause often and to show what they are talking about.',
      ),
      social(
        2,
        'Tell pupils what to call the visitor, when questions are welcome and which would be too personal. They then need not guess the rules for someone new.',
      ),
      attention(
        2,
        'Ask the visitor to stop every ten minutes for something to look at, handle or do. Tell them that pupils who fidget or look away are still listening.',
      ),
    ],
  },
];
