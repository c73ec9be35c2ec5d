import { snags, type Snag } from './snag';

export const IN_STUDY_AND_EXAMS: readonly Snag[] = [
  ...snags(String.raw`exams?|paper \d|mocks?|NAPLAN|SATs|STAAR|NCEA|candidates|EQAO|leaving cert|junior cycle`, [
    [
      'starting',
      String.raw`^(?:choose|pick)\b.*\b(?:question|between|option|title|prompt)`,
      "can't (?:pick|choose|decide)|which question",
      'The choice feels final and has to be made with the clock running, with no rule for making it.',
      'Agree a default option well before the day, and rehearse a two-minute rule: jot three ideas for it, and switch only if none come.',
    ],
    [
      'managing emotion',
      'write|answer',
      String.raw`cross\w* (?:it )?out|first (?:line|sentence)|start\w* again`,
      'The first line can seem to decide the whole mark, so no version feels good enough.',
      'Rehearse one all-purpose way to open, and practise leaving two blank lines and starting from the second sentence.',
      'if seen',
    ],
    [
      'time',
      'minutes? (?:a|per) mark|^(?:answer|do|attempt|complete) (?:all|each|every|sections?)',
      'r[ua]ns? out of time|never (?:gets|reaches|finishes)|too long on',
      'Pupils have to turn marks into minutes and watch the clock while thinking about something else.',
      'Practise writing a finish time beside each part before starting, and moving on when it comes.',
    ],
  ]),
  ...snags('revise|revision|revising|study(?:ing)? for|mocks?|exams?|finals', [
    [
      'starting',
      'timetable|schedule|planner|study plan',
      "timetable|that's it|never (?:follows|starts|uses)",
      'Making the plan feels like progress, but a slot that names only a subject gives no first move.',
      'Plan three days only, with one exact ten-minute job in each slot, and do the first one in school.',
    ],
    [
      'self-checking',
      String.raw`RAG|traffic light|rate\b.*\btopics|weak (?:topics|areas)|what (?:you|they) (?:don't )?know`,
      'all (?:red|green)|already knows|easy',
      'Pupils have to judge what they know, and a familiar topic can feel like a known one.',
      'Give three quick questions for each topic, and let the score choose where to start.',
    ],
    [
      'organising',
      String.raw`^(?:(?:make|write|create) (?:\w+ )?)?(?:flash ?cards|revision cards)`,
      String.raw`cop\w+|too much|never (?:uses|tests)`,
      'Pupils must decide what is worth a card, and making cards can take the place of using them.',
      'Set a limit of ten, with one question and a short answer on each, and have them tested the same day.',
    ],
    [
      'starting',
      'past papers?|practice (?:papers?|tests?)',
      'papers?',
      'A whole paper needs a long clear stretch, and may show up what is not known.',
      'Cut it into single questions, each with its mark scheme on the back.',
    ],
  ]),
  ...snags('sources?|documents?|DBQ|cartoon|provenance', [
    [
      'planning',
      String.raw`how (?:useful|reliable)|usefulness|reliab\w+|evaluate|bias\w*`,
      String.raw`describ\w+|cop(?:y|ies)|what it says|biased`,
      'The question asks for a judgement about the source, but what it says is the only thing in plain view.',
      'Give three boxes to fill in turn: “It tells me …”, “It was made by … in order to …” and “So it is useful for …”.',
    ],
    [
      'starting',
      'who (?:wrote|made)|provenance',
      '',
      'The maker’s purpose is not stated, so it has to be inferred from small print and background knowledge.',
      'Have the caption highlighted first, and offer a few possible purposes to choose between.',
    ],
    [
      'working memory',
      String.raw`own knowledge|cross[- ]referenc\w+|^compare`,
      '',
      'Two sets of information have to be held side by side, and one may be only in memory.',
      'Have three facts jotted down first, then ticked off against the source in two columns.',
    ],
  ]),
  ...snags(String.raw`maps?|atlas|grid ref\w*|compass|orienteer\w+|latitude`, [
    [
      'working memory',
      String.raw`grid ref\w*|eastings?|latitude`,
      String.raw`up before|along|wrong (?:way|order)|northings?|swap\w*`,
      'Two look-alike numbers have to be read in a fixed order, while the place is kept on a crowded map.',
      'Give an L-shaped reader with “1” on the arm to read first and “2” on the other, and an answer frame in matching colours.',
    ],
    [
      'working memory',
      '(?:using|use|with) the scale|scale bar',
      String.raw`scale|convert\w*`,
      'A measurement has to be carried to the scale and turned into another unit.',
      'Have the measurement written down first, in the frame “… cm on the map is … in real life”.',
    ],
    [
      'sustained attention',
      'string',
      'string',
      'The string has to be held along every bend at once, and one slip loses the measurement.',
      'Use the edge of a paper strip, and tick off one straight stretch at a time.',
    ],
    [
      'switching',
      String.raw`^(?:use|find|look up|locate)\b.*\b(?:atlas|index)`,
      'atlas|index',
      'A name, a page and a square have to be carried from the index to one map, then to another.',
      'Give the page numbers, and a blank map with the same outline and a few places marked.',
    ],
  ]),
  ...snags(
    'french|spanish|german|irish|gaeilge|welsh|japanese|mandarin|italian|te reo|MFL|listening (?:test|exam|task)|aural',
    [
      [
        'working memory',
        String.raw`^listen\w*|listening (?:test|exam|task)|clips?`,
        String.raw`miss\w*|behind|blank|too fast`,
        'The recording keeps going while pupils think and write, so one missed answer can take the next with it.',
        'Give time to read the questions first, pause between items in practice, and rehearse putting a dot and moving on.',
      ],
      [
        'working memory',
        String.raw`conjugat\w+|(?:verb|add(?: the)?|right|correct) endings?|auxiliary|past participle`,
        'endings?|tenses?|avoir|être',
        'Each verb needs several decisions in a row, while the meaning of the sentence waits in mind.',
        'Give the decisions as a short flow chart, with the endings on the same page.',
      ],
    ],
  ),
  ...snags('field ?(?:work|trip)|museum|trip|excursion|clipboard|quadrat', [
    [
      'switching',
      '^(?:record|sketch|fill in|complete)',
      'blank|empty|nothing',
      'Writing has to compete with a new place, with nothing to lean on and no set moment for it.',
      'Name one thing to record at each stop, and let a photo or voice note count.',
    ],
  ]),
  ...snags('', [
    [
      'starting',
      String.raw`^(?:set|write|choose|pick) (?:\w+ ){0,2}(?:goals?|targets?|next steps?)`,
      'goals?|targets?',
      'A goal means picturing a future version of the work, with nothing concrete to start from.',
      'Offer three small goals drawn from the pupil’s own work, for them to pick from or change.',
    ],
    [
      'self-checking',
      String.raw`^(?:rate|assess|score) (?:your|them)sel\w+|self[- ]assess\w*|^(?:fill in|write|complete) (?:a |the |your )?reflection`,
      String.raw`everything is bad|all (?:green|smiley)|reflect\w*`,
      'Pupils have to judge their own work with no standard in front of them, so mood may decide.',
      'Ask for something that can be pointed to, such as “Show one place where you …”, with an example of each rating.',
    ],
    [
      'time',
      String.raw`questions? (?:\w+ )?read (?:out|aloud)|\d+ (?:secs?|seconds) (?:each|per)`,
      String.raw`behind|miss\w*`,
      'Each question disappears after a few seconds, so one slow answer can cost the next.',
      'Show each question as well as saying it, and practise putting a dash and moving on.',
    ],
    [
      'self-checking',
      'bubble (?:in|sheet|the)|answer sheet|scantron|(?:circle|answers?) on (?:the|a) separate sheet',
      'wrong (?:row|line|number)|(?:off|out) by one|skips a (?:line|row)|out of (?:line|step)',
      'Each answer has to be carried to a separate sheet, where one skipped row shifts all the rest.',
      'Practise with a ruler under the row and a number check every five, or ask whether answers may go in the booklet.',
    ],
  ]),
];
