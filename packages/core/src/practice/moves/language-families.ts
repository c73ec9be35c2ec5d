// Sorts of activity that turn up in every subject, where pupils take in or give out ideas.
import { anyOf, does, opens, says } from '../triggers/cues';
import type { Family } from './family';

/** In a plan, “Read” and then a title is the teacher reading to the class. */
const BOOK_BY_TITLE = /^(?:Re-?r|R)ead ["“'‘*]?(?!Act |Chapter |Source |Page |Text |Section )[A-Z][a-z]/;

export const LANGUAGE_FAMILIES: readonly Family[] = [
  {
    id: 'story',
    minor: ['social'],
    situations: ['story-time'],
    adult: true,
    cue: BOOK_BY_TITLE,
    phrases: ['Read The Little Red Hen', 'Read the picture book', 'Read Frog and Toad', 'Read a story'],
    moves: {
      sensory:
        'Let pupils choose a place at the edge, or a chair, for the reading. Warn before any loud voice or sound effect that you plan to do.',
      'executive function':
        'Put up a picture of each main character or idea as it appears in the reading. Stop once to go back over them, so pupils need not hold it all in mind.',
      communication:
        'Say in a sentence what it is about before you read, and stop to give the plain meaning of any figure of speech. Let pupils answer by pointing to the page.',
      social:
        'Say before you read when pupils may join in and when to save a comment. Give them a sign for “I have something to say”, and come back to it.',
      'attention and movement':
        'Give pupils an action to do whenever they hear a word you have picked from the reading. Let them hold something or change position as they listen.',
      literacy:
        'Show and explain two or three words from the reading, with a picture each, before pupils hear them. Make following the print a choice.',
      anxiety:
        'Tell pupils before the reading whether anything sad or tense happens, and what you will ask afterwards. Let a worried pupil look through it first.',
    },
  },
  {
    id: 'teacher-led',
    minor: ['sensory', 'social', 'anxiety'],
    situations: ['modelling', 'teacher-explains', 'think-aloud'],
    adult: true,
    cue: says(
      '(?:go|talk) through (?:the )?(?:slides|powerpoint|PPT)|I do,? we do|gather round|demo:|example[- ]problem pairs?',
    ),
    phrases: [
      'Go through the slides',
      'I do, we do',
      'Gather round to watch',
      'Teacher demo',
      'An example problem on the board',
    ],
    moves: {
      sensory:
        'Give this input from in front of a plain background, away from a bright window. Let pupils choose a place at the edge, where nobody is pressed against them.',
      'executive function':
        'Number each point as you make or show it, and leave the list up. Pupils can look back when it is their turn instead of holding it all in mind.',
      communication:
        'Pause for five seconds after each point of this input, and keep to the same word for the same thing. Agree a hand sign for “Again, please.”',
      social:
        'Say at the start of this input whether pupils may interrupt or should save their questions. Leave a gap at the end for the saved ones.',
      'attention and movement':
        'Stop this input every two or three minutes for everyone to mime, sketch or point to what you have just covered. Let pupils stand to watch.',
      literacy:
        'Say aloud anything you write or show during this input, and put a sketch beside each new word. Give a copy, so nobody has to listen and write at once.',
      anxiety:
        'Say before this input what pupils will do with it, and that you will go over it again for anyone. They can then listen without fear of missing something.',
    },
  },
  {
    id: 'talk',
    minor: ['literacy', 'executive function'],
    situations: ['class-discussion', 'discuss', 'partner-talk', 'debate'],
    cue: says('(?:ask|share|say) (?:\\w+ ){0,4}(?:if|whether|what) they think'),
    phrases: [
      'Table talk',
      'A discussion circle',
      'Ask them what they think and why',
      'Share whether they think it is fair',
      'Say if they think it is true',
    ],
    moves: {
      sensory:
        'Close the door for this talk and let pupils choose a place at the edge of it. Some cannot pick one voice out of background noise.',
      'executive function':
        'Put the question for this talk on show, and say what pupils should have by the end, such as one view and one reason. Let them jot it down to hold on to.',
      communication:
        'Allow half a minute to think before anyone speaks, and show the opening “I think… because…”. A view that is written or pointed to counts too.',
      social:
        'Say how to get a turn in this talk and that it is fine to disagree. Show two ways in: “I agree, and…” and “I see it differently because…”.',
      'attention and movement':
        'Let pupils stand or doodle during this talk, and stop once for everyone to show a thumb up, down or sideways. Listeners then have something to do.',
      literacy:
        'Say the talking point aloud as well as showing it, and put up three words pupils will need, each with a sketch. Do any note-taking yourself.',
      anxiety:
        'Tell pupils the talking point a few minutes ahead, and say that nobody will be picked without warning. “I am still thinking” is a full answer.',
    },
  },
  {
    id: 'showing-work',
    minor: ['literacy'],
    situations: ['present', 'perform'],
    cue: anyOf(
      does('give|make|deliver', 'pitch|talk'),
      does('pitch', 'ideas?|designs?|products?'),
      says('author.s chair|show and tell|spotlight (?:a few|some|two|three)|(?:do|perform) theirs at the front'),
    ),
    unless: says('cones?|ball|high|low|notes?|give out'),
    instruction: opens('(?:perform|recite|present) (?:their|your)'),
    phrases: [
      'Each team gives a short pitch',
      'Give a talk to the class',
      'Pitch your idea',
      'Read from the author’s chair',
      'Spotlight a few at the front',
    ],
    moves: {
      sensory:
        'Swap clapping for a silent wave after each turn, and let listeners choose a seat at the edge. Sudden applause can hurt.',
      'executive function':
        'Show the order of turns, and give a cue card with how to start, the main thing to get across and how to finish. Allow one run-through first.',
      communication:
        'Let pupils take their turn by showing, pointing or playing a recording while someone else does any talking. Wait without finishing their sentences.',
      social:
        'Tell the audience exactly what to do after each turn, such as naming one thing that worked. Say that those at the front may look wherever they like.',
      'attention and movement':
        'Give the audience one thing to spot in each turn and a sign to make when they do. Have everyone stand and stretch after every third turn.',
      literacy:
        'Give pupils two or three picture prompts to remind them what comes next in their turn. Nobody should have to follow print with an audience watching.',
      anxiety:
        'Let pupils choose when their turn comes, and whether it is from the front, from their seat or only to you. Say that starting again is fine.',
    },
  },
  {
    id: 'viewing',
    minor: ['social', 'literacy', 'anxiety'],
    situations: ['video', 'picture-study'],
    adult: true,
    cue: anyOf(
      does('play|watch|show', 'ads?|adverts?|advertisements?|footage|slideshow|cartoon'),
      says('from the (?:clip|video|film)|ask what they (?:can )?see'),
    ),
    phrases: [
      'Ask what they see',
      'Take ideas from the clip',
      'Play the advert',
      'Watch the footage',
      'Show the cartoon',
    ],
    moves: {
      sensory:
        'Say what pupils are about to see, and let them choose how near to it they sit. Check for glare from their seats, as a bright image tires some eyes quickly.',
      'executive function':
        'Give one thing to look for and leave it written up. Let pupils look once with nothing else to do, then again to note it.',
      communication:
        'Let pupils look in silence first, then point to what they noticed before putting it into words. Offer the opening “I can see…”.',
      social:
        'Say whether pupils may comment while they look or should save it. Afterwards, have each tell one named neighbour a thing they noticed.',
      'attention and movement':
        'Name one thing to look for before pupils see this, and a sign to make when they spot it. Let anyone who attends better on their feet stand at the side.',
      literacy:
        'Put up two or three words that pupils will need for what they see here, and say each aloud as you point to an example. Read out any print in it.',
      anxiety:
        'Say what this shows and what you will ask afterwards, before pupils see it. Offer a private preview to anyone who dislikes surprises.',
    },
  },
  {
    id: 'text',
    minor: ['social', 'sensory'],
    situations: ['reading', 'find-in-text', 'sources'],
    cue: does('star|mark|pick out|box', 'main ideas?|paragraphs?|key points?'),
    instruction: opens(
      '(?:read|re-?read|skim)(?: \\S+){0,4} (?:texts?|passages?|articles?|chapters?|extracts?|excerpts?|stor(?:y|ies)|poems?|paragraphs?|pages?|pp?|information|sources?|doc(?:ument)?s?|accounts?|statements|letters?|cards|scenarios?|fact sheet|case study|conversation|dialogue|following|about)',
    ),
    unless: says(
      'read\\w* (?:\\w+ ){0,3}(?:own|best|favou?rite|back|theirs|yours?|their|my|out|aloud)|to (?:a|their|your) \\w+|as you read',
    ),
    phrases: ['Mark the main idea of each paragraph', 'Pick out the key points', 'Star the important paragraph'],
    moves: {
      sensory:
        'Offer this text on off-white paper with wide spacing, and a strip of card to cover the lines below. Keep the room quiet while pupils read.',
      'executive function':
        'Number the parts of the text and say what to look for before pupils start. Have them tick each part as they finish it, so they can find their place again.',
      communication:
        'Give the plain meaning of any figure of speech in this text. Let pupils point to a line to answer, or to show where they are puzzled.',
      social:
        'Say whether this is read alone or together. Name one person each pupil can ask, and give the words: “What does this bit say?”',
      'attention and movement':
        'Mark a stopping point half-way through the text, where pupils stand and note one thing. Let them read in any position that works.',
      literacy:
        'Read this text aloud once while pupils follow, and explain its three hardest words. Offer a recording to replay as they work.',
      anxiety:
        'Tell pupils before they read what you will ask afterwards, and that they need not understand every word. Make any reading aloud something they opt into.',
    },
  },
  {
    id: 'on-paper',
    minor: ['social'],
    situations: ['long-writing'],
    cue: anyOf(
      does('complete|finish|fill in', 'evaluation|reflection|log(?:book)?|journal'),
      says('(?<!first |second |last |the |each |this )paragraph (?:on|about)'),
    ),
    instruction: opens(
      'draft|redraft|free-?write|write (?:about|up|why)|write(?: \\S+){0,3} (?:sentences|dialogue|email|reflection|blurb|caption)s?',
    ),
    unless: says('number sentences?|on the board|slips|those without'),
    phrases: [
      'A paragraph on the theme',
      'Complete the evaluation',
      'Finish the sentence in your journal',
      'Fill in the reflection',
    ],
    moves: {
      sensory:
        'Offer a choice of pen, soft pencil or keyboard for this writing, and a seat away from the walkway. The feel of a tool on paper can be what stops a pupil.',
      'executive function':
        'Show a started example of this writing and mark on the page how much is enough. Go first to anyone who has not begun after a minute.',
      communication:
        'Have pupils say, sketch or point to their idea before writing it, and note their key words for them. Finding it and writing it are then two smaller jobs.',
      social:
        'Say who will read this writing and whether pupils may compare as they go. Offer the words “Can I see how you started?” and make “Not yet” a fine reply.',
      'attention and movement':
        'Put a short pause half-way through this writing for pupils to stretch and shake out their hands, and offer a place to do it standing. Let anyone in full flow carry on.',
      literacy:
        'Put the words pupils will need for this on a desk card, and let them type or dictate it. Respond to what they meant before how it is spelt.',
      anxiety:
        'Say how much of this writing is enough, and that crossing out is welcome. Offer scrap paper to test a line on first.',
    },
  },
  {
    id: 'exercises',
    minor: ['sensory', 'social'],
    situations: ['worksheet', 'gap-fill', 'matching', 'translate', 'answer-questions'],
    cue: says(
      'ex(?:ercise)? ?\\d+[a-z]?|(?:Qs?|questions) ?\\d+ ?[-–] ?\\d+|(?:do|then|there is) (?:the )?(?:work)?sheet|\\d+ (?:retrieval|recall) (?:Qs|questions)',
    ),
    instruction: opens(
      'label|fill (?:in|out)|complete (?:the |a |your |their )?(?:\\w+ )?(?:\\w*sheet|table|grid|chart|sentences|questions|exercises?|organi[sz]er|diagram)|match|unscramble|translate|answer (?:the |all |\\d+ )*questions|rewrite|link the|choose the (?:correct|right)|change these',
    ),
    unless: says('played|listen\\w*|family|mum|own home|luggage|label where|fill in the sentence\\b|anyone'),
    phrases: ['Flashback 4', '5 Qs', 'Exercise 3, questions 1-6', 'Do the sheet', '5 retrieval questions'],
    moves: {
      sensory:
        'Offer this on a plain, well-spaced page, with a card to cover the parts not in use. Keep a seat away from the walkway for anyone who wants it.',
      'executive function':
        'Do the first part of this together and leave it on show. Have pupils tick off each part as they finish it, so they can find their place and see the end coming.',
      communication:
        'Give everyone a card to turn over for “I am stuck” during this. When you come, ask them to point to the place, so they need not put the problem into words.',
      social:
        'Say whether pupils may compare answers during this, and name who each can turn to. Offer the words: “Can you show me how you started?”',
      'attention and movement':
        'Have pupils do the first part of this, then walk over to show you before they go on. The check doubles as a stretch. Let anyone who is deep in it carry on.',
      literacy:
        'Read the wording of this task aloud before pupils start, and have them circle the word that says what to do. Keep a copy in larger type for anyone.',
      anxiety:
        'Let pupils check their first answer to this privately with you. Say that they can leave a part that stalls them and come back to it.',
    },
  },
  {
    id: 'with-others',
    minor: ['literacy', 'executive function', 'attention and movement'],
    companyOnly: true,
    situations: ['group-work', 'pair-work', 'any-group', 'any-partner', 'jigsaw', 'settling-on-one'],
    cue: /^(?:each |the )?(?:trios?|buddies|pairs) (?!\w+ed )\w+ \w/i,
    phrases: ['Each trio decides together', 'Pairs check the work', 'Buddies help each other'],
    moves: {
      sensory:
        'Spread pupils out for this and offer the quietest corner to those who want it. Agree a voice level first, as many conversations at once add up.',
      'executive function':
        'Give those working together one card that says what to do here and how they will know it is done. Anyone who loses the thread can look back at it.',
      communication:
        'Give pupils three lines to say or point to as they work together: “I have an idea”, “Your turn” and “Show me again.”',
      social:
        'Choose who works with whom for this, and name what each person does first. Nobody then has to ask to join or bargain for a part.',
      'attention and movement':
        'Make sure each pupil has something to do or check during this, so nobody only waits for the others. Let them work standing or side by side.',
      literacy:
        'Put this shared task on a card in one large line with a picture, and read it aloud to everyone. Nobody then has to admit to a classmate that they cannot read it.',
      anxiety:
        'Tell a worried pupil beforehand who they will be with for this and what their part is. Agree a quiet signal that brings you over.',
    },
  },
];
