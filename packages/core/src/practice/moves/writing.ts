import { anyOf, does, says } from '../triggers/cues';
import { COMPANY_SETTLED, HAS_FRAMES, HAS_WORD_BANK, IN_COMPANY } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Family } from './kind';

const UNDER_TEST = says('timed|(?:exam|test) conditions');

const PERHAPS_UNWRITTEN = says('lab|activity|complete the(?= \\[)');

export const WRITING: Family = {
  id: 'on-paper',
  moves: [
    literacy(
      2,
      'Read this task aloud, and let pupils type or dictate what they would write. Effortful handwriting then does not hide what they know.',
      { unless: PERHAPS_UNWRITTEN },
    ),
    executive(
      1,
      'Do the first bit of this with the class, and leave it on show. Then go straight to anyone whose page is still blank, as starting is often the hardest part.',
    ),
    anxiety(
      1,
      'Say who will see this written work, and that crossing out is fine. Offer a pencil or scrap paper to pupils who dread making a mistake in ink.',
      { unless: PERHAPS_UNWRITTEN },
    ),
    attention(
      1,
      'Let pupils do this written work standing or with a clipboard, and walk it over to show you. The chance to move helps many to stay with a desk task.',
      { unless: PERHAPS_UNWRITTEN },
    ),
    sensory(
      1,
      'Keep the room quiet for this written work, and offer ear defenders and a choice of pen or soft pencil. Small noises, or the feel of a tool on paper, can be what stops a pupil.',
      { unless: anyOf(PERHAPS_UNWRITTEN, IN_COMPANY, says('discuss|listen\\w*')) },
    ),
    communication(
      1,
      'Say in one literal sentence what this task asks for, and give pupils a card to turn over for “I’m stuck”. They can then get help without having to find the words.',
    ),
    social(
      1,
      'Say whether pupils may confer on this, and name a neighbour for each to check with. Give the words “Can I compare with you?”, so that asking is not left to the confident.',
      { done: COMPANY_SETTLED, unless: says('listen\\w*') },
    ),
  ],
  kinds: [
    {
      id: 'long-writing',
      names: anyOf(
        does(
          'write|draft|compose|produce',
          'story(?! outline| map| plan| title)|stories|letter(?! names| of the| [A-Z]\\b)|essay|report|paragraphs?|para|poem|diary|journal entry|article|recount|narrative|description|speech|review|script|dialogue|conversation|account|biography|conclusion|composition|tale|fable|\\d+ words|response|ending|opening|explanation|evaluation|skit',
        ),
        says(
          '(?:PEEL?|PETAL|TEEL|CER|PEA) para\\w*|(?:big|independent|extended|silent|sustained) writ\\w+|write up|\\d\\d+[- ]word (?:writing|essay|answer)',
        ),
      ),
      hints: says('writ\\w+|draft\\w*|essay|para\\w*|recount|account|entry|compose'),
      size: 2,
      unless: says(
        '(?:correct|right|missing|initial) letters?|(?:at|on) (?:\\w+ )?whiteboards|write (?:the )?(?:short |long )?date',
      ),
      overrules: ['short-writing'],
      moves: [
        executive(
          3,
          'Give three boxes to plan this writing in: how it opens, the main part and how it ends. Offer a first line to borrow, as the blank page is often the hardest part.',
          {
            unless: says(
              'PEEL?|PETAL|TEEL|CER|RACE|plans?|planner|frames?|organi[sz]er|poems?|haiku|acrostic|limerick',
            ),
            done: says('planners?|organi[sz]ers?|story maps?'),
          },
        ),
        executive(
          2,
          'List the parts of this writing on a strip for pupils to tick off, and ask for one part at a time. Offer a first line to borrow, as starting is often the hardest part.',
        ),
        literacy(
          3,
          'Let pupils say this piece aloud first, then write, type or dictate it, with the likely words on a card. Respond to the ideas before the spelling.',
          { done: HAS_WORD_BANK, unless: UNDER_TEST },
        ),
        attention(
          2,
          'Split this writing into short bursts with a stretch between, and offer a place to do it standing. Let anyone in full flow carry on.',
          { unless: UNDER_TEST },
        ),
        anxiety(
          2,
          'Say who will read this writing, and show a rough attempt of your own with its crossings-out. Pupils who need it to be perfect can then begin.',
        ),
        communication(
          2,
          'Let pupils sketch or talk through what they mean before this writing, while you or a partner note their key words. They then write from words that they have already found.',
          { unless: UNDER_TEST },
        ),
      ],
    },
    {
      id: 'short-writing',
      names: anyOf(
        does(
          'write|jot|list',
          'sentences?|down|list|captions?|examples?|facts?|target|goal|slogan|names?|questions?|things|ways',
        ),
        says('make a list|quick ?write|^write(?=:)'),
      ),
      hints: says('writ\\w+|jot\\w*|list|note|sentences?|compile|record'),
      unless: says('(?:names?|initials) on'),
      size: 1,
      moves: [
        literacy(
          2,
          'Let pupils say it before they write it, and put up any word that they ask for. Accept typing or dictation, so that spelling does not shrink what they put down.',
        ),
        communication(
          1,
          'Give one example of what could be written here, and let pupils talk theirs through first. An open prompt can leave a literal thinker unsure what is being asked.',
        ),
      ],
    },
    {
      id: 'giving-reasons',
      names: says(
        'give (?:\\w+ )?reasons?|justify|motivate your|in your own words (?:how|why|what)|explain (?:your|their) (?:answer|reasoning|choice|thinking)',
      ),
      hints: says('^(?:\\w+ )?(?:explain|describe|suggest|account)|reasons?|prove'),
      size: 1,
      moves: [
        communication(
          3,
          'Let pupils explain this with a sketch, an example or key words first, and help them build a sentence from that. Understanding something and wording it are separate jobs.',
        ),
        executive(
          2,
          'Break this answer into two prompts: “What is your main point?” and “What shows it?” Pupils can then deal with one at a time, and tell when they have finished.',
        ),
        literacy(
          2,
          'Put up the key words that this answer needs, and let pupils give it aloud or dictate it. You then see their thinking, and not only what they can spell.',
        ),
        anxiety(
          1,
          'Show how long a good answer to this is, using a different example, and say that part of an answer is worth giving. Open questions can freeze a pupil who wants to be right.',
        ),
      ],
    },
    {
      id: 'written-questions',
      names: anyOf(
        does('answer|complete|do', 'questions|qs|q\\d+'),
        says('comprehension(?: questions| qs)?|section review|(?:questions|qs?) ?\\d+ ?[-–] ?\\d+'),
      ),
      hints: says('questions|qs'),
      size: 2,
      moves: [
        literacy(
          3,
          'Read the questions aloud before pupils start, and accept answers that are brief, typed or spoken. Reading and writing then do not hide what is understood.',
        ),
        executive(
          3,
          'Do the first question together, then have pupils cover all but the one they are on and tick each off. A whole set at once makes it hard to start or keep their place.',
        ),
        attention(
          2,
          'Set these questions a few at a time, and have pupils get up to check each batch with you. The walk is a movement break that leads back to the work.',
        ),
        anxiety(
          2,
          'Say which of the questions matter most, and that pupils may skip one and come back. One hard question then does not stop them altogether.',
        ),
        communication(
          2,
          'Check the questions for wording that could be taken two ways, and say plainly what each wants. Give pupils a card to turn over for “I’m stuck”, so that help needs no speech.',
        ),
        sensory(
          1,
          'Offer these questions well spaced on off-white paper, and a seat away from the door and walkway. A crowded page in a busy room is too much at once for some pupils.',
        ),
      ],
    },
    {
      id: 'worksheet',
      names: anyOf(
        does(
          'complete|do|finish|work through|work on|working on|start',
          'worksheets?|handout|packet|booklet|workbook|assignment|activity sheet|lab',
        ),
        says(
          '^worksheet|(?:(?:pg|page) ?|p[. ]{1,2}|p\\d)\\d+\\W?$|in-class (?:assignment|exercise)|students (?:to|should) complete the(?= \\[)',
        ),
      ),
      hints: says(
        '(?<!prep |info |fact |criteria |download the )(?:work)?sheets?(?! of)|handout|packet|booklet|workbook|assignment|exercise|lab|activity|pg?|tasks',
      ),
      size: 2,
      moves: [
        executive(
          3,
          'Start the first part of this work together, and mark the rest into short sections to tick off. Pupils can then see where to begin and how much is left.',
        ),
        literacy(
          2,
          'Read the printed instructions for this aloud, and have pupils mark the words that say what to do. Nobody is then held up by reading before the real work starts.',
        ),
        attention(
          2,
          'Set this work one section at a time, and have pupils get up to check each with you. The walk is a movement break that leads back to the task.',
        ),
        anxiety(
          2,
          'Say how much of this work is enough for today, and that pupils may skip a part and come back. One hard part then does not stop them altogether.',
        ),
      ],
    },
    {
      id: 'gap-fill',
      names: says(
        'cloze|gap[- ]?fill|fill(?:ing)? (?:in )?(?:the )?(?:blanks|gaps|missing (?:words|letters))|complete (?:the|these) (?:following )?sentences',
      ),
      hints: says('missing|blanks?|gaps?|spaces?|complete'),
      size: 1,
      strength: 'Much of the wording is supplied, so pupils can show what they know with little writing.',
      overrules: ['worksheet'],
      moves: [
        literacy(
          3,
          'Read each item aloud, saying “blank” at the gap, and let pupils give the answer orally before they write it. They can then hear what fits without decoding it alone.',
        ),
        executive(
          2,
          'Fill the first gap together, and have pupils do the ones they are sure of before the rest. A card under the line keeps their place.',
        ),
        communication(
          1,
          'Offer two or three choices to point to for any gap where a pupil is stuck. They may know the answer and be unable to call up the word.',
          { done: HAS_WORD_BANK },
        ),
      ],
    },
    {
      id: 'choosing-answers',
      names: says('true (?:or|/) false|multiple[- ]choice|tick the (?:correct|right)|odd one out'),
      hints: says('true|tick|correct (?:answer|word|one)|opinions?|yes or no|option'),
      size: 1,
      strength: 'Pupils answer by choosing, so they can show what they know with little writing.',
      moves: [
        literacy(
          3,
          'Read each item and its choices aloud, stressing small words such as “not” and “only”. One misread word otherwise turns a known answer into a wrong one.',
        ),
        executive(
          2,
          'Have pupils cover all but one item, and decide it before they uncover the next. It stops answers from landing on the wrong line.',
        ),
        anxiety(
          2,
          'Let pupils put a question mark beside any choice that they doubt, and move on. Having to be certain can hold a worried pupil on one item.',
        ),
        attention(
          2,
          'Go through the answers with a movement for each choice, such as stand or sit. Everyone then responds to every item, and gets to move.',
        ),
      ],
    },
    {
      id: 'sentence-work',
      names: anyOf(
        does('rewrite|change|turn|correct|punctuate|combine|join', 'sentences?|tense|speech|punctuation'),
        says('SPaG|missing (?:\\w+ )?(?:commas|punctuation|marks|apostrophes|capital letters)'),
      ),
      hints: says('rewrite|punctuat\\w+|tense|sentences?|commas|apostrophes|plural|conjugate|errors|mistakes'),
      size: 2,
      overrules: ['copying', 'editing'],
      moves: [
        literacy(
          3,
          'Read each item aloud first, and let pupils make their changes on a large printed copy. Their effort then goes on the point being practised, and not on writing it all out.',
        ),
        executive(
          3,
          'Leave one before-and-after example in view, with the change in colour, and have pupils fix one kind of thing at a time. They then need not hold the rule in mind.',
        ),
        attention(
          1,
          'Put the items on strips for pupils to fetch one at a time, or let them work standing at a board. A page of similar items is where attention slides.',
        ),
      ],
    },
    {
      id: 'copying',
      names: does('copy', 'notes|board|date|title|LO|definitions?|down|books?|diagram|table'),
      hints: says('cop(?:y|ies|ied|ying)|date|LO|WALT'),
      size: 1,
      moves: [
        literacy(
          3,
          'Offer a printed copy to stick in and highlight, in place of the copying. Getting words down by hand can take all of a pupil’s effort and leave none for their meaning.',
        ),
        executive(
          2,
          'Put what is to be copied right beside pupils’ own page, with a card to mark the line. Looking away and back is how they lose their place and fall behind.',
        ),
        anxiety(
          1,
          'Say that what is being copied will stay available, and that nobody has to keep up with the fastest. Fear of being left behind makes writing slower still.',
        ),
      ],
    },
    {
      id: 'note-taking',
      names: says('(?:take|taking|make|cornell|guided|fill[- ]in)s? (?:\\w+ ){0,2}notes|note[- ]?taking'),
      hints: says('(?<!the )notes|key points'),
      size: 2,
      overrules: ['copying', 'gap-fill'],
      moves: [
        literacy(
          3,
          'Offer the notes ready printed, for pupils to highlight and add a word or sketch to. Writing while taking in new ideas leaves some pupils with neither.',
        ),
        executive(
          3,
          'Say outright which points belong in the notes, and stop while pupils get each one down. Taking in, choosing and writing all at once overloads working memory.',
        ),
        attention(
          2,
          'Pause the note-taking every few minutes for pupils to stand and compare with a neighbour. Let them use sketches and colour, which keep hand and mind on the topic.',
        ),
        anxiety(
          1,
          'Say at the start that a full set of notes will be there for anyone afterwards. Missing a line then causes no panic.',
        ),
      ],
    },
    {
      id: 'table',
      names: anyOf(
        does('complete|fill in|fill out', 'table|chart|grid|organi[sz]er'),
        says('KWL|T[- ]chart|graphic organi[sz]er'),
      ),
      hints: says('table|chart|grid|columns?|organi[sz]er|matrix'),
      size: 1,
      strength: 'The information is set out where pupils can see it, so less has to be held in mind.',
      moves: [
        executive(
          2,
          'Fill in the first entry together, and have pupils complete one part before they look at the next. They can then see what goes where, and how much is wanted.',
        ),
        literacy(
          2,
          'Read the headings aloud, and accept key words or figures as entries. Offer a ready-drawn copy with big spaces, so that cramped handwriting is no barrier.',
        ),
      ],
    },
    {
      id: 'recording-results',
      names: anyOf(
        does('record|note|write down|log', 'results?|observations?|findings|data|readings?|measurements|what'),
        says('keep(?:ing)? a tally'),
      ),
      hints: says('record\\w*|note|tally|log|data|write down'),
      unless: says('you think'),
      size: 1,
      strength: 'Pupils note results as they go, which asks for little writing and leaves less to remember.',
      moves: [
        executive(
          3,
          'Give a ready-made place for each result, and fill in the first together. Have pupils stop to record each one as they get it, since results kept in the head get lost.',
        ),
        literacy(
          2,
          'Let pupils record what they find as figures, key words, sketches or photos. Slow writing then does not take them away from the finding out.',
        ),
        anxiety(
          1,
          'Say that pupils should record what they really find, even if it differs from everyone else’s. An odd result is something to talk about, and not a mistake.',
        ),
      ],
    },
    {
      id: 'labelling',
      names: does('label'),
      hints: says('label\\w*|annotate|names? the'),
      unless: says('label (?:\\w+ )?(?:tubes?|beakers?|cups?|jars?|pots?|bags?|containers?)|(?:on|write) a label'),
      size: 1,
      moves: [
        literacy(
          3,
          'Say the likely labels aloud, and have them printed for pupils to copy or stick on. Knowing what each part is then does not depend on spelling it.',
        ),
        executive(
          1,
          'Do one label together, and have pupils dot each part that needs one before they write. They can then see what is left.',
        ),
        communication(
          1,
          'Let pupils point to each part as you name it before they label alone. They may know the part and be unable to call up its name.',
        ),
      ],
    },
    {
      id: 'editing',
      names: says(
        'proof-?read\\w*|redraft\\w*|purple (?:pen|polish\\w*)|self[- ]edit|(?:edit|revise) (?:and improve|(?:your|their|own) (?:\\w+ )?(?:draft|writing|work|story|essay|paragraph))',
      ),
      hints: says('edit\\w*|revis\\w+|improve|check|polish'),
      size: 1,
      moves: [
        executive(
          3,
          'Give two things to check, and have pupils go through their writing once for each. “Check it over” is too wide a search for anyone to run.',
        ),
        literacy(
          3,
          'Let pupils hear their writing read back, by a person or a device, and dot the lines that need a second look. Many cannot see their own slips on the page.',
        ),
        anxiety(
          2,
          'Have pupils mark one part to keep before they change anything, and say how many changes are enough. Editing then does not feel like proof that it was bad.',
        ),
      ],
    },
    {
      id: 'planning',
      names: anyOf(
        does('plan', 'story|own|their|your|investigation|essay'),
        says('storyboard\\w*|(?:draw up|make) an? (?:\\w+ )?plan|planning (?:sheet|frame|grid)|story mountain'),
      ),
      hints: says('(?<!street |floor |town )plan\\w*|outline|schedule|timetable'),
      unless: says('(?:sub|lesson|seating) plan'),
      size: 2,
      strength: 'Pupils plan first, so they need not decide and do at the same time.',
      overrules: ['short-writing'],
      moves: [
        executive(
          3,
          'Show a short finished plan for something similar, and let pupils put each part of theirs on a sticky note to move about. They need not think of it all in the right order.',
        ),
        literacy(
          2,
          'Accept sketches, arrows and single words in this plan, in any spelling. Pupils then keep their writing effort for where it matters.',
        ),
        anxiety(
          1,
          'Say that this plan can change later, and offer two ideas to pick from. Some pupils cannot begin while every choice feels final.',
        ),
        communication(
          1,
          'Let pupils talk or sketch their way through the plan while someone notes the key words. Ask “What comes first?” rather than “What is your plan?”',
        ),
      ],
    },
    {
      id: 'summarising',
      names: says('summari[sz]e|(?:write|make) an? (?:\\S+ )?summary'),
      hints: says('summar\\w+|retell|sum up|gist|main (?:points|idea)|paraphrase'),
      size: 1,
      moves: [
        executive(
          3,
          'Have pupils pick three key words first, and build the summary from those. Deciding what to leave out is the hard part when every detail seems to matter.',
        ),
        literacy(
          2,
          'Let pupils give the summary aloud or as labelled sketches, with the original in view. You then see what they took in, and not only what they can write.',
        ),
        communication(
          2,
          'Give prompts for the summary, such as “It is about…” and “The main thing is…”, and let pupils borrow key terms. Finding all new words is a task of its own.',
          { done: HAS_FRAMES },
        ),
      ],
    },
    {
      id: 'exit-ticket',
      names: says('exit (?:ticket|slip|card|pass|question|task|quiz|note)s?|ticket out'),
      hints: says('exit|leav\\w+|door'),
      size: 0,
      overrules: ['short-writing', 'quiz'],
      moves: [
        anxiety(
          2,
          'Say that the exit task only tells you what to teach next, and that everyone leaves on time whatever they put. “I’m not sure yet” is a useful answer.',
          { unless: says('grade[ds]?|marked') },
        ),
        executive(
          2,
          'Show the exit task early in the lesson, and start it before any packing up. Pupils then need not recall, answer and get ready to leave all at once.',
        ),
        literacy(
          2,
          'Read the exit task aloud, and let pupils tell you their answer instead of writing it. Rushed writing at the end can hide what pupils have learnt.',
        ),
        communication(
          1,
          'Show the exit task a few minutes early, and take answers written, drawn or told quietly to you. Pupils who need time to find words can then show what they learnt.',
        ),
      ],
    },
  ],
};
