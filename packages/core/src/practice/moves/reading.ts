import { anyOf, does, PUPILS, says } from '../triggers/cues';
import type { Situation } from './situation';

export const READING: readonly Situation[] = [
  {
    id: 'read-aloud-pupils',
    weight: 3,
    adult: true,
    cue: says(
      `(?:${PUPILS}|volunteers?) (?:\\w+ ){0,3}reads? (?:\\w+ ){0,4}(?:aloud|out loud|out(?= ))|popcorn reading|round[- ]robin reading|take turns (?:to read|reading)|read (?:a)?round the (?:class|room)|be read (?:out|aloud)|read (?:your|their) \\w+ (?:aloud|out|to)`,
    ),
    unless: says('volunteers?|partner|buddy|in pairs|because|will be read'),
    phrases: [
      'Pupils take turns reading aloud',
      'Students read their work out loud',
      'Popcorn reading round the class',
    ],
    moves: [
      [
        'anxiety',
        '7.4',
        'Make reading aloud something pupils opt into, and let them see their part first. A pupil who is dreading their turn hears nothing that comes before it.',
      ],
      [
        'literacy',
        '2.2',
        'Give time to rehearse the lines with a partner before anyone reads aloud. Supply a hard word straight away, without making the pupil sound it out in public.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils read their part with a partner, or follow along and point while someone else voices it. Wait without finishing anyone’s words.',
      ],
    ],
  },
  {
    id: 'story-time',
    weight: 2,
    adult: true,
    cue: anyOf(
      does('read', 'aloud|to the (?:class|children|students|pupils)|with the class|as a class'),
      does('listen', 'story|poem|passage'),
      /^(?:then )?(?:read|share) the (?:picture )?book\b/i,
      says('shared reading|story ?time|^(?:then )?tell the story'),
      /^(?:the )?(?:teacher|T) reads\b/i,
    ),
    unless: says(`each (?:group|pair)|to read aloud|(?:${PUPILS}) (?:\\w+ ){0,2}read|your|their|partner|volunteer`),
    phrases: [
      'Read the story aloud to the class',
      'Listen to the poem',
      'Shared reading with the class',
      'Tell the story',
    ],
    moves: [
      [
        'attention and movement',
        '4.1',
        'Let pupils draw what they hear or hold something while they listen. Give one thing to listen for, and stop at a natural break to collect it.',
      ],
      [
        'literacy',
        '1.2',
        'Show and explain two or three hard words, with pictures, before pupils hear them. Make following any printed text a choice, since some understand more by only listening.',
      ],
      [
        'communication',
        '3.1',
        'Say in a sentence or two what it is about before you begin. Stop at any figure of speech and give its plain meaning.',
      ],
    ],
  },
  {
    id: 'reading',
    weight: 2,
    cue: anyOf(
      does(
        'read|re-?read|skim|study',
        'text|passage|article|chapter|extract|excerpt|story|poem|paragraphs?|pages?|information|sources?|book|case study|sentences|statements|scene|letter|handout',
      ),
      says('(?:silent|independent|guided|close) reading'),
    ),
    unless: says(
      'read (?:on|out)|aloud|out loud|to the class|with the class|and (?:have|ask) (?:students|pupils|them)|hand out|audio',
    ),
    thing: says(
      'text|passage|article|chapter|extract|excerpt|story|poem|information|sources?|case study|statements|handout',
    ),
    phrases: ['Read the passage', 'Students read the article', 'Study the sources', 'Read chapter three'],
    moves: [
      [
        'literacy',
        '2.1',
        'Before this reading, show and say {words}, each with a plain meaning. Offer the text read aloud or in larger, well-spaced type to anyone.',
      ],
      [
        'literacy',
        '2.2',
        'Offer the {thing} read aloud, by a partner or as audio, and explain the three hardest words first. Pupils then get to the same ideas without decoding in the way.',
      ],
      [
        'literacy',
        '1.1',
        'Offer a copy in larger type with wide spacing, and the choice of hearing it read. Explain the three hardest words before pupils meet them.',
      ],
      [
        'attention and movement',
        '3.2',
        'Mark two or three stopping points in the reading, with one thing to underline or sketch at each. Let pupils read standing up or in a different spot.',
      ],
      [
        'executive function',
        '8.1',
        'Tell pupils what they will do with this reading before they start, and give one question to read for. They then know what to hold on to and what to let go.',
      ],
      [
        'sensory',
        '1.1',
        'Offer the reading on off-white paper or a dimmed screen, with a plain card to cover the lines below. Glare and crowded print are tiring for some eyes.',
      ],
    ],
  },
  {
    id: 'annotate',
    weight: 2,
    cue: does(
      'underline|highlight|annotate|circle',
      'words?|phrases?|text|evidence|sentences?|verbs|nouns|adjectives|examples?|features|quot\\w+|poem|key \\w+|extract',
    ),
    unless: says('sketch|features(?! of)|on the board|^highlight (?:that|the (?:fact|importance))'),
    phrases: ['Underline the key words in the text', 'Highlight the evidence', 'Annotate the poem'],
    moves: [
      [
        'executive function',
        '6.3',
        'Have pupils look for one kind of thing at a time, and say roughly how many to find. Mark the first together, or some will mark everything and some nothing.',
      ],
      [
        'attention and movement',
        '4.1',
        'Split the text into two or three parts for this marking, and have pupils hold up their page after each. A short search with a check at the end is easier to stay with.',
      ],
    ],
  },
  {
    id: 'answer-questions',
    weight: 2,
    cue: anyOf(
      does('answer|complete|do|attempt', '(?<!oral |verbal )questions|qs|questionnaire'),
      says('comprehension questions'),
    ),
    unless: says('questions I'),
    phrases: ['Answer the questions', 'Complete the questionnaire', 'Answer the comprehension questions'],
    moves: [
      [
        'literacy',
        '5.1',
        'Read the questions aloud first, and accept answers as key words, highlighting or speech. Keep full written sentences for one answer, so writing does not hide what is understood.',
      ],
      [
        'executive function',
        '6.4',
        'Show one question at a time, by folding the page or covering the rest, and star the ones that matter most. Pupils tick each off and can see the end coming.',
      ],
      [
        'communication',
        '2.1',
        'Go through what each question is asking for: a fact, a reason or an opinion. Show one answer of the right length, since that expectation is rarely written down.',
      ],
    ],
  },
  {
    id: 'vocabulary',
    weight: 2,
    adult: true,
    cue: anyOf(
      does(
        'introduce|teach|pre-teach|discuss|explain|review|define|go over|display|learn',
        'vocab(?:ulary)?|terms?|terminology|key ?words|(?:new|difficult|tricky|(?<=(?:introduce|teach) )the) words|definitions?|notation',
      ),
      says('key (?:words|vocab(?:ulary)?|terms):|the word [“"\']\\w+|define [“"\']\\w+'),
    ),
    phrases: ['Introduce the key vocabulary', 'Discuss the difficult words', 'Define the new term', 'Key words'],
    moves: [
      [
        'literacy',
        '2.1',
        'Put {words} on a desk card, each with a picture and a meaning in everyday words. Say each in parts, so nobody has to decode or spell it unaided.',
      ],
      [
        'literacy',
        '2.1',
        'Show each new term with a picture or example and a meaning in everyday words. Say it slowly, and leave it on a desk card so nobody has to remember or spell it unaided.',
      ],
      [
        'communication',
        '2.1',
        'Check whether a term also has an everyday meaning, and say so outright: “In this lesson it means…”. Let pupils show they understand by pointing to an example.',
      ],
    ],
  },
  {
    id: 'phonics',
    weight: 2,
    adult: true,
    cue: anyOf(
      says(
        'phonics?(?: words)?|graphemes?|phonemes?|digraphs?|spelling (?:words|list|patterns?)|sound (?:it |them )?out|sound buttons|(?:correct|the) \\W?\\w{1,3}\\W? (?:or \\w{1,3} )?sound(?<!same sound|new sound)',
      ),
      does('blend|segment|spell', 'words?|sounds'),
    ),
    unless: says('pronunciation'),
    phrases: [
      'Blend the sounds to read the words',
      'Practise the spelling words',
      'Introduce the new phoneme',
      'Phonics work',
    ],
    lookalikes: ['Sound travels as a wave', 'Make a loud sound on the drum'],
    moves: [
      [
        'literacy',
        '1.2',
        'Let pupils build each word with letter tiles, saying the sounds, before they read or write it. Work on a few words well, with the target letters in one colour.',
      ],
      [
        'sensory',
        '1.2',
        'Do the sound work in the quietest part of the room, facing pupils so they can see your mouth. Similar sounds blur together against background noise.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give each sound an action, or have pupils write it large in the air or on a wall board. Short, active bursts hold attention better than one long list.',
      ],
    ],
  },
  {
    id: 'gap-fill',
    weight: 2,
    cue: anyOf(
      does('fill in|enter|complete', 'blanks|gaps|missing \\w+|sentences|names'),
      says('cloze|gap[- ]fill'),
      does('label', 'diagram|pictures?|pics?|map|parts?|drawing|copy'),
    ),
    unless: says('missing numbers?|variables|axes'),
    phrases: ['Fill in the missing words', 'Label the diagram', 'Complete the sentences'],
    moves: [
      [
        'literacy',
        '5.2',
        'Supply the words on a list or as labels to place, and read them aloud once. Pupils show what goes where without spelling getting in the way.',
      ],
      [
        'executive function',
        '6.4',
        'Do the first one together, then say: “Do the ones you know, and come back to the rest.” One hard blank can otherwise stop a pupil for the whole task.',
      ],
    ],
  },
  {
    id: 'find-in-text',
    weight: 2,
    cue: does(
      'find|identify|locate|look for|pick out|scan|search|retrieve|select|cite',
      'evidence|quotations?|quotes|clues|main ideas?|key (?:details|points|information)|in the (?:text|poem|story|passage|extract)|similes|metaphors|adjectives|verbs|nouns',
    ),
    phrases: ['Find evidence in the text', 'Identify the main idea', 'Pick out the adjectives', 'Select a quotation'],
    moves: [
      [
        'literacy',
        '2.2',
        'Read the section aloud first, and tell pupils which few lines to search. Let them highlight or point to what they find instead of copying it.',
      ],
      [
        'executive function',
        '6.3',
        'Put one example of what pupils are looking for at the top of the page, and say how many to find. A search needs a clear target and a clear end.',
      ],
    ],
  },
  {
    id: 'translate',
    weight: 2,
    cue: does('translate', 'sentences?|phrases?|words|text|paragraph|passage|into'),
    unless: says('shape|triangle|vector|units'),
    phrases: ['Translate the sentences into French', 'Translate the phrases into English', 'Translate the paragraph'],
    moves: [
      [
        'literacy',
        '2.3',
        'Give a word list set out in the order it is needed, and say each line aloud first. Colour matching parts in both languages, so word order can be seen.',
      ],
      [
        'executive function',
        '6.3',
        'Have pupils split each line into chunks and take one at a time, with a finished example beside them. Words, endings and order are too much to juggle at once.',
      ],
    ],
  },
  {
    id: 'picture-study',
    weight: 1,
    adult: true,
    cue: does(
      'look|study|examine|show|display|project|observe|analy[sz]e',
      'pics?|pictures?|photo(?:graph)?s?|images?|maps?|diagrams?|paintings?|cartoon|illustrations?|still life|artwork',
    ),
    phrases: ['Look at the picture', 'Show the photographs', 'Study the map', 'Examine the diagram'],
    moves: [
      [
        'sensory',
        '1.1',
        'Offer a close-up copy of this, with a card window to see one part at a time. A busy or distant image can swamp the detail that matters.',
      ],
      [
        'communication',
        '5.4',
        'Let pupils point to or circle what they notice before they put it into words. Start with “What can you see?” and only then ask what it might mean.',
      ],
      [
        'attention and movement',
        '3.2',
        'Set a hunt before pupils look: “Find three details that someone else might miss.” A target keeps attention there longer than being asked to look.',
      ],
    ],
  },
  {
    id: 'board',
    weight: 0,
    adult: true,
    cue: does(
      'write|put|display|show|project|list|record|draw',
      'on the (?:white|black|chalk|smart)?board|on the (?:screen|IWB|slide)|on (?:chart|flipchart) paper|anchor chart',
    ),
    unless: says('(?:groups?|pairs?|teams?|students|pupils|they) (?:\\w+ ){0,8}(?:write|put|record|draw)s?'),
    phrases: ['Write it on the board', 'Display the question on the screen', 'Record ideas on chart paper'],
    moves: [
      [
        'literacy',
        '1.2',
        'Read aloud whatever goes up, and keep it in large, clear print. Offer a desk copy or a photo to pupils who lose their place looking up and down.',
      ],
      [
        'sensory',
        '7.4',
        'Clear everything else from that space first, and check for glare from the back seats. One thing on a plain background is much easier to take in.',
      ],
    ],
  },
  {
    id: 'listening-exercise',
    weight: 3,
    cue: says(
      'listening (?:ex\\w*|task|activity|comprehension|practice)|dictation|listen (?:x ?2|twice|and (?:note|tick|fill|write))',
    ),
    phrases: ['Listening exercise 2', 'Listen twice and fill in the grid', 'Dictation of two sentences'],
    moves: [
      [
        'executive function',
        '6.3',
        'Give a ready-made place for each answer, and pause after each item for pupils to fill it in. Listening and writing at once overloads working memory.',
      ],
      [
        'literacy',
        '4.2',
        'Offer a printed answer sheet with the likely words on it, and read them aloud first. Copying and spelling then do not hide what a pupil heard.',
      ],
      [
        'sensory',
        '7.4',
        'Close the door for this listening, and let pupils choose a seat near the sound. Some cannot pick speech out of background noise.',
      ],
      [
        'anxiety',
        '7.4',
        'Say before the first item that everyone will miss some, and that there will be one more hearing for anyone who wants it. One gap then does not cause a panic.',
      ],
      [
        'attention and movement',
        '4.1',
        'Give one thing to listen for on each hearing, and a moment to stretch between hearings. Pupils may doodle or hold something while they listen.',
      ],
    ],
  },
  {
    id: 'map-work',
    weight: 2,
    cue: does(
      'shade|colou?r|mark|plot|locate|find|trace|use|highlight|label',
      'maps?|atlas(?:es)?|grid ref\\w*|fig(?:ure)? ref\\w*',
    ),
    unless: says('(?:mind|story|concept) maps?'),
    phrases: [
      'Shade the countries on the map',
      'Find the places in an atlas',
      'Plot the route on a map',
      'Find the grid references',
    ],
    moves: [
      [
        'executive function',
        '6.3',
        'Do the first place together on a large copy of the map, then give the rest as a list to tick. Pupils can find one at a time without losing their place.',
      ],
      [
        'sensory',
        '1.1',
        'Offer an enlarged, uncluttered map and a card window for looking at one part. Let pupils use patterns or letters as well as colours.',
      ],
      [
        'literacy',
        '2.2',
        'Say each name aloud while you point to it on the map, and give the names as a printed list. Unfamiliar place names are very hard to decode.',
      ],
    ],
  },
];
