import { anyOf, does, says } from '../triggers/cues';
import type { Situation } from './situation';

export const WRITING: readonly Situation[] = [
  {
    id: 'long-writing',
    weight: 3,
    cue: anyOf(
      does(
        'write|draft|compose|rewrite|redraft',
        'story|stories|letter|essay|paragraphs?|report|diary|poem|description|recount|article|speech|narrative|review|account|script|summary|instructions|explanation|conclusion|opening|ending|postcard|leaflet|journal|biography|response|argument',
      ),
      says('(?:extended|independent|big) writ(?:e|ing)|(?:PEEL?|PETAL|CER) paragraphs?'),
    ),
    unless: says(
      'speech bubbles?|sentence together|on the board|the letter \\w\\b|capital letter|program|\\bbot\\b|and report|write down|for homework|will discuss|those without',
    ),
    phrases: [
      'Write a story',
      'Students draft a paragraph',
      'Write a letter to a friend',
      'Write a diary entry',
      'Write a short report',
      'PEEL paragraph',
    ],
    moves: [
      [
        'literacy',
        '5.2',
        'Put {words} on a desk card, each with a plain meaning, and let pupils type, dictate or handwrite this. Say that spelling is for later.',
      ],
      [
        'executive function',
        '6.3',
        'Give three boxes to plan this writing in: how it opens, the main part and how it ends. Offer a first line to borrow, as the blank page is often the hardest part.',
      ],

      [
        'literacy',
        '5.2',
        'Let pupils type, dictate or handwrite this, with a bank of the words they are likely to need. Say that spelling is for later, so they use their best words and not just the safe ones.',
      ],
      [
        'anxiety',
        '8.1',
        'Show an example of about the length you expect, with a crossing-out left in. Say: “This is a first go. It does not have to be right yet.”',
      ],

      [
        'sensory',
        '4.2',
        'Offer a choice of pen, pencil, grip or keyboard, and a quiet seat for the writing. The feel and effort of handwriting can wear a pupil out before the ideas do.',
      ],
    ],
  },
  {
    id: 'short-writing',
    weight: 1,
    cue: anyOf(
      does(
        'write|jot|note|list',
        'down|sentences?|answers?|ideas?|reasons?|list|examples?|things|predictions?|captions?|questions?|facts',
      ),
      does('make', 'list|sentences'),
    ),
    unless: says(
      'scores?|the results? down|down what you get|(?:it|this) down|their names?|on the board|chart paper|flip ?chart|note that|number sentences?|equation',
    ),
    phrases: ['Write down your answer', 'Write a sentence about it', 'List three things', 'Jot down ideas'],
    moves: [
      [
        'literacy',
        '5.2',
        'Let pupils say it aloud first, then write, type or dictate it. Put the words they are likely to need where they can see them, and respond to the idea rather than the spelling.',
      ],
      [
        'executive function',
        '5.3',
        'Give the first few words to start from, and say exactly how much is enough. Keep the prompt next to where pupils write, so they need not hold it in mind.',
      ],
    ],
  },
  {
    id: 'shared-writing',
    weight: 2,
    adult: true,
    cue: says('(?:shared|modelled) writ(?:e|ing)|write (?:\\w+ ){1,3}(?:together )?as a class'),
    phrases: ['Shared writing', 'Modelled write on the board', 'Write a sentence together as a class'],
    moves: [
      [
        'communication',
        '5.4',
        'Take suggestions for the shared writing on whiteboards as well as aloud, or offer two words to choose between. Pupils who need longer to speak can then shape it too.',
      ],
      [
        'literacy',
        '1.2',
        'Say each word as you write it, then read the whole line back while pointing. Pupils can follow how it is built without having to decode it.',
      ],
      [
        'executive function',
        '5.3',
        'Mark each choice you make in the shared writing in a colour, and leave it up. Pupils then have steps to follow when they write their own.',
      ],
      [
        'attention and movement',
        '4.1',
        'Stop after each line of the shared writing for everyone to act out or jot a word that could come next. Let pupils stand to watch.',
      ],
    ],
  },
  {
    id: 'copying',
    weight: 2,
    cue: anyOf(
      does(
        'copy|copie',
        'down|out|from the board|into (?:\\w+ ){0,2}books?|neatly|date|notes|(?<!into )table|grid|organi[sz]er|definitions?|sentences',
      ),
      does('take|make', 'notes'),
      does('copy|copie', 'words|diagram|glossary|key facts?|terms|examples?'),
      does('take down'),
    ),
    unless: says('copy (?:/|or)|rhythm|movement|the example|music|each evening'),
    phrases: ['Copy the notes from the board', 'Take notes', 'Copy it out neatly into your book'],
    moves: [
      [
        'literacy',
        '4.2',
        'Offer a typed or printed version in place of writing it all out, with the key parts to highlight. Getting words down by hand can take all of a pupil’s effort and leave none for meaning.',
      ],
      [
        'executive function',
        '6.3',
        'Give a part-filled page with the headings already in place, and time set aside just for writing. Looking, remembering and writing at once makes pupils lose their place.',
      ],
      [
        'attention and movement',
        '4.1',
        'Split the copying into short chunks, with a moment to shake out hands and say back one point after each. Attention drifts in a long stretch of it.',
      ],
      [
        'sensory',
        '7.4',
        'Put a desk copy beside anyone who wants one, so they need not keep looking up at a bright board. Refocusing from far to near is tiring for some eyes.',
      ],
      [
        'anxiety',
        '7.4',
        'Say that this will stay on show, or be handed out, for anyone who has not got it all down. Fear of it vanishing makes slower writers panic.',
      ],
    ],
  },
  {
    id: 'editing',
    weight: 2,
    cue: anyOf(
      does(
        'edit|proof-?read|revise|correct|improve|up-?level',
        'work|writing|drafts?|sentences?|mistakes|errors|paragraphs?|spelling|punctuation|message|story',
      ),
      says('fix[- ]it time|DIRT time|responds? to (?:\\S+ ){0,2}(?:marking|feedback)|purple pen'),
    ),
    phrases: ['Respond to marking', 'Edit your writing', 'Proofread the draft for mistakes', 'Correct the punctuation'],
    moves: [
      [
        'executive function',
        '6.4',
        'Give two things to check and have pupils make one pass for each. “Check it over” is too wide a search for anyone to run.',
      ],
      [
        'literacy',
        '1.2',
        'Let pupils hear the writing read back exactly as it stands, by a partner or a device. Many catch by ear what they cannot see on the page.',
      ],
      [
        'anxiety',
        '8.5',
        'Set a limit: “Find two things to change and one to keep.” Correcting with no end point can feel like proof that the whole piece is wrong.',
      ],
    ],
  },
  {
    id: 'table',
    weight: 2,
    cue: does(
      'record|complete|fill in|fill out|enter|write|add|note|tally',
      'table|chart|grid|organi[sz]er|results|observations|data|findings|measurements|venn diagram',
    ),
    unless: says('about|times table|at (?:the|your|their) table|on the board|chart paper|periodic'),
    phrases: [
      'Record the results in a table',
      'Complete the chart',
      'Fill in the graphic organiser',
      'Record observations',
    ],
    moves: [
      [
        'executive function',
        '6.3',
        'Build in a stop for recording after each result, and fill in the first entry together. Doing and noting at the same time is where results get lost.',
      ],
      [
        'executive function',
        '6.4',
        'Fill in one box together first, then have pupils take one box at a time with the rest covered. Say how much belongs in each.',
      ],
      [
        'literacy',
        '5.1',
        'Read each heading aloud before pupils fill this in, and show one sample entry. Say that entries can be brief and that spelling does not count here.',
      ],
    ],
  },
  {
    id: 'worksheet',
    weight: 1,
    adult: true,
    cue: does(
      'complete|do|work through|hand out|distribute|give|finish|pass out|fill in',
      'worksheets?|(?<!(?:give|hand|pass|distribute).{0,40})handouts?|activity sheets?|workbooks?|packet|sheet(?! of)',
    ),
    unless: says('sentence'),
    phrases: ['Complete the worksheet', 'Hand out the activity sheet', 'Work through the workbook'],
    moves: [
      [
        'sensory',
        '1.1',
        'Offer a plain copy of the sheet with more white space and no decoration, or fold it so one part shows. A crowded page can overwhelm before a word is read.',
      ],
      [
        'literacy',
        '1.2',
        'Read the sheet’s instructions aloud and have pupils circle the word that says what to do. Keep a copy in larger type for anyone who wants it.',
      ],
      [
        'executive function',
        '6.4',
        'Mark where to start on the sheet and which parts matter most, and do the first item together. Pupils tick off each part as they go.',
      ],
    ],
  },
  {
    id: 'poster',
    weight: 2,
    adult: true,
    cue: does(
      'make|create|design|produce|prepare|put together',
      'posters?|leaflet|brochure|infographic|wall chart|comic strip|storyboard|fact ?file|timeline|slideshow|booklet',
    ),
    thing: says(
      'poster|leaflet|brochure|infographic|wall chart|comic strip|storyboard|fact ?file|timeline|slideshow|booklet',
    ),
    phrases: ['Design a poster', 'Create a leaflet', 'Make a storyboard or timeline'],
    moves: [
      [
        'executive function',
        '6.3',
        'List the three things the {thing} must show, and offer a layout with a box for each. Content goes in first and decoration last, so the title does not take all the time.',
      ],
      [
        'literacy',
        '5.1',
        'Let pictures, labels and typed or printed words carry the meaning on the {thing}. Say that you are looking at the ideas, not the handwriting.',
      ],
      [
        'communication',
        '5.1',
        'Let pupils talk or point you through what their {thing} will say before they start, and note their key words for them to use.',
      ],
      [
        'anxiety',
        '8.1',
        'Show a plain, finished {thing} on another topic, and say who will see theirs. Allow a pencil rough first, for pupils who fear spoiling the real one.',
      ],
      [
        'attention and movement',
        '4.1',
        'Have pupils make the {thing} one section at a time, and walk over to show you after each. Warn five minutes before they must stop.',
      ],
      [
        'social',
        '8.3',
        'Say whether pupils may look at and borrow ideas from each other’s {thing}. Give the words: “Can I see how you set yours out?”',
      ],
      [
        'sensory',
        '4.2',
        'Offer unscented pens, pencils or a screen for the {thing}, and a clear space to spread out. The smell and squeak of markers can stop a pupil working.',
      ],
    ],
  },
  {
    id: 'summarise',
    weight: 2,
    cue: anyOf(does('summari[sz]e|retell|sum up|paraphrase'), says('in (?:your|their) own words')),
    phrases: ['Summarise the main points', 'Retell the story', 'Put it in your own words'],
    moves: [
      [
        'executive function',
        '3.2',
        'Have pupils pick three key words or pictures first, then build on only those. Deciding what to leave out is the hard part when every detail seems to matter.',
      ],
      [
        'communication',
        '5.1',
        'Let pupils do this as a comic strip, a list or a recording. Leave the original in view, and let them borrow its key words.',
      ],
    ],
  },
  {
    id: 'planning',
    weight: 2,
    cue: does(
      'plan|outline|storyboard',
      'story|writing|essay|investigation|experiment|design|project|poster|presentation|answer|letter|route|own',
    ),
    phrases: ['Plan your story', 'Students plan their investigation', 'Outline the essay'],
    moves: [
      [
        'executive function',
        '6.3',
        'Have pupils put one idea on each sticky note, then move them into order. Show a finished plan first, so they can see how little it needs to say.',
      ],
      [
        'literacy',
        '5.2',
        'Let the plan be sketches, single words or a voice note. Save the effort of writing for the work itself.',
      ],
    ],
  },
  {
    id: 'explain-why',
    weight: 1,
    cue: anyOf(
      /^(?:then |now )?(?:explain|describe|suggest) (?:why|how|what)\b/i,
      /\b(?:pupils|students|children|them|they) (?:to |then |will )?(?:explain|describe) (?:why|how|what)\b/i,
    ),
    unless: says('how to|what (?:they|you) (?:will|are going)'),
    phrases: ['Explain why it happens', 'Describe how it works', 'Students explain what they saw'],
    moves: [
      [
        'communication',
        '5.1',
        'Accept a sketch, a gesture or a few key words here as well as a full answer. Offer an opening to finish, and say how many points are enough.',
      ],
      [
        'literacy',
        '5.3',
        'Say this prompt aloud and put up three or four words that a good answer might use, each with a sketch. Pupils can point to a word they cannot yet read or recall.',
      ],
    ],
  },
  {
    id: 'compare',
    weight: 1,
    cue: anyOf(does('compare|contrast'), says('similarities and differences')),
    unless: says(
      'how the class compares|partner|neighbou?r|answers|fractions|numbers?|totals|scores|colou?r|we compare',
    ),
    phrases: ['Compare the two examples', 'Find similarities and differences', 'Compare and contrast them'],
    moves: [
      [
        'executive function',
        '6.3',
        'Put the things being compared side by side, with two columns: “Same” and “Different”. Take one feature at a time, so pupils need not hold both in mind.',
      ],
      [
        'communication',
        '5.3',
        'Offer two frames: “Both…” and “One… but the other…”. Pupils can point to a difference first and find the words afterwards.',
      ],
    ],
  },
  {
    id: 'predict',
    weight: 2,
    adult: true,
    questions: true,
    cue: anyOf(
      does('predict|estimate|hypothesi[sz]e'),
      does('guess', 'how|what|which|answer'),
      says('(?:make|write|record)s? (?:a |an |their |your )?(?:predictions?|estimates?|hypothesis)'),
    ),
    unless: says('use it to|mean|population'),
    phrases: ['Predict what will happen', 'Make an estimate first', 'Guess the answer'],
    moves: [
      [
        'anxiety',
        '9.1',
        'Say: “This is a best guess, and it is not marked right or wrong.” Make one of your own that turns out to be off, for pupils who hate to commit before they know.',
      ],
      [
        'communication',
        '5.3',
        'Offer two or three possible answers to point to, and the frame “I think… because…”. Choosing is an easier way in than producing a guess from nothing.',
      ],
      [
        'social',
        '8.3',
        'Have each pupil make their own guess privately before hearing anyone else’s. Give words for comparing: “I thought something different. Why did you pick that?”',
      ],
      [
        'attention and movement',
        '4.1',
        'Have everyone commit to their guess at once, by writing it and holding it up, and leave the guesses in view. Waiting to find out holds attention through what follows.',
      ],
      [
        'executive function',
        '6.3',
        'Have pupils note their guess where they will later put the real answer, side by side. They can then compare the two without having to remember it.',
      ],
    ],
  },
];
