// Tasks that are known by their verb, however unfamiliar the thing that it is done to.
import { anyOf, does, opens, says } from '../triggers/cues';
import type { Family } from './family';
import { HAND_VERBS } from './hand-verbs';
import { DEVICES, HANDLING } from './settings';

export const TASK_FAMILIES: readonly Family[] = [
  {
    id: 'handwork',
    situations: [],
    setting: HANDLING,
    cue: says('by hand|hands-on (?:task|activity)'),
    instruction: opens([...HAND_VERBS].join('|')),
    unless: says(
      'demo\\w*|arms|legs|knees|body|head|(?:shake|rub)s? (?:out )?(?:\\w+ )?hands|rub (?:it )?out|in(?:to)? (?:\\w+ ){0,2}(?:books?|copies|journals?)|pin up|slide \\d+|wrap up|mix up|hair|wash|strand|plant (?:and|life|cells?)|fold A\\d|they will|myself|announce|ahead of time|brush down|attach it here|attach (?:the|a|your) (?:file|photo)',
    ),
    phrases: ['Make it by hand', 'A hands-on task', 'Shape it by hand'],
    moves: {
      sensory:
        'Tell pupils how this step will feel in the hands before they start. Let anyone who finds the feel or the fiddle hard take it in short goes, or share it with a partner.',
      'executive function':
        'Show how things look just before and just after this step, with the real thing or a photo. Have only what the step needs within reach.',
      communication:
        'Show this step slowly with your own hands and no talking, then again in a few words. Agree a hand sign for “Show me again.”',
      social:
        'Say whether each pupil does this step or who goes first. Agree that anyone who wants to help asks before touching: “Do you want a hand?”',
      'attention and movement':
        'Finish explaining this step before pupils pick anything up, since things in the hand win over a voice. Let them shake out their hands once any tools are down.',
      literacy:
        'Put this step on a card with a photo of hands doing it, and name each thing as you hold it up. Pupils need not read while their hands are busy.',
      anxiety:
        'Say what to do if this step goes wrong: “Stop and show me, and we will sort it out.” Let a wary pupil watch one go, then try it beside you.',
    },
  },
  {
    id: 'on-screen',
    situations: ['devices'],
    setting: DEVICES,
    cue: does(
      'click|drag|download|upload|paste|screenshot',
      'files?|buttons?|links?|icons?|cells?|slides?|images?|tabs?',
    ),
    instruction: opens(
      'browse|click|double-click|download|drag|log (?:in|on)|rename|save|screenshot|type|format|(?:open|insert|enter|select|make a copy)(?: \\S+){0,4} (?:files?|templates?|spreadsheets?|folders?|cells?|apps?|websites?|tabs?|slides?|formula|column)',
    ),
    unless: says('desks?|chairs?|before the bell'),
    phrases: [
      'Click on the button',
      'Save the file in the folder',
      'Type it into the cell',
      'Drag it onto the screen',
      'Open the template and upload it',
    ],
    moves: {
      sensory:
        'Let pupils set their own zoom and brightness for this, and close any window that they do not need. A crowded, bright screen tires some eyes quickly.',
      'executive function':
        'Put up a screenshot of how things look once this step is done. Pupils can then check for themselves before they go on.',
      communication:
        'Show this step on your own screen, pointing as you name each part. Let a stuck pupil point to the place on theirs instead of describing it.',
      social:
        'Name one neighbour each pupil can ask about this step. Agree that helpers point and suggest, and never take over the controls.',
      'attention and movement':
        'Use this step as a pause point: once it is done, pupils stand, stretch and look away from the screen. Let anyone in full flow carry on.',
      literacy:
        'Give this step as a screenshot with the right place ringed, and show everyone how to enlarge text or have it read aloud.',
      anxiety:
        'Show what to do if this step goes wrong on screen, before pupils try it. Say that time lost to a device will not count against anyone.',
    },
  },
  {
    id: 'maps',
    minor: ['social'],
    situations: ['map-work'],
    cue: anyOf(
      does(
        'open|use|check|study|look at|identify|find|orient\\w*',
        'atlas(?:es)?|globes?|(?:on|of) (?:the|a|your|their) map',
      ),
      says('grid ref\\w*|OS maps?|sketch map'),
    ),
    phrases: [
      'Open your atlas',
      'Use the globe to find it',
      'Check it on the map',
      'Give the grid reference',
      'OS maps',
    ],
    moves: {
      sensory:
        'Offer an enlarged copy of the part of the map that matters here, in good light with no glare. Crowded lines and colours are hard for some eyes to sort.',
      'executive function':
        'Show on a large map exactly where to start looking, and give a sticky arrow to mark the place. Pupils can then look away without losing it.',
      communication:
        'Let pupils answer by pointing to the place on the map. Show what words such as “north” or “border” mean with your hand as you say them.',
      social:
        'Name who each pupil can check their map with, and give the words: “I found it here. Where is yours?” If a map is shared, say who holds it first.',
      'attention and movement':
        'Put a large map on the wall or floor, and let pupils walk over to find each place there as well. Searching is easier to stay with on the move.',
      literacy:
        'Say each name aloud while you point to it on the map, and give the names on a card to match against. Unfamiliar place names are very hard to decode.',
      anxiety:
        'Tell pupils roughly where on the map to look, and let them check their first find quietly with you. Hunting while others have finished can bring on panic.',
    },
  },
  {
    id: 'finding-out',
    minor: ['sensory', 'social'],
    situations: ['research'],
    unless: says('for yourself|you will find out|experiment|test'),
    cue: does('find out|look up', 'meanings?|dictionar(?:y|ies)|library'),
    instruction: opens('research|find out (?:about|more|who|where|when)'),
    phrases: ['Find out what it is used for', 'Look up the meaning', 'Find out more about it'],
    moves: {
      sensory:
        'Offer one uncluttered source for this search, and a quiet place to use it. Busy pages make it hard to pick out what matters.',
      'executive function':
        'Put the question to be answered at the top of a page, with the first place to look. Say how much is enough, as finding out has no natural end.',
      communication:
        'Let pupils show what they found by pointing to it, sketching it or finishing the line “I found out that…”. It need not be explained aloud.',
      social:
        'Say whether pupils find this out alone or together, and name who each can check with. If they share the job, give each a different thing to find.',
      'attention and movement':
        'Have pupils put each thing they find out on a sticky note and walk it to a class board. Check in half-way, as a search drifts easily.',
      literacy:
        'Have ready one short, illustrated source for this, and offer to read it aloud. Let pupils highlight or say what they find instead of copying it out.',
      anxiety:
        'Say where the answer can be found and how much is enough. Make “I looked here and could not find it” a result that pupils can bring to you.',
    },
  },
  {
    id: 'thinking',
    minor: ['sensory', 'executive function', 'literacy'],
    situations: ['open-question', 'asking', 'any-question', 'explain-why', 'explain-reasoning'],
    questions: true,
    cue: /^(?:what|why|how|which)\b[^?]{15,120}\?$/i,
    instruction: opens(
      'identify|suggest|justify|state|describe|name (?:the|one|two|three|four|\\d+)|give (?:\\w+ )?(?:reasons?|examples of)|explain (?:why|in)|decide (?:whether|which|if)',
    ),
    unless: says(
      'families|family|at home|(?:you|they) feel|anyone|(?:have|did) you|to (?:the )?(?:class|students|pupils)|who (?:has|have|had|can|went|is|was)|(?:may|might|will|usually) suggest|must first',
    ),
    phrases: [
      'Why did it happen that way?',
      'What is the reason?',
      'Who was it?',
      'Identify two examples',
      'Suggest a way to do it',
      'Describe the main features',
    ],
    moves: {
      sensory:
        'Show this prompt by itself, with the rest of the page or board covered, and keep the room quiet while pupils think. Clutter and chatter crowd out a half-formed idea.',
      'executive function':
        'Keep this prompt in writing where pupils can see it, next to whatever they need to answer it. Have them jot a key word as soon as it comes, so the idea is not lost.',
      communication:
        'Give the first few words of an answer to this, then wait ten seconds. Accept one that is drawn or pointed to.',
      social:
        'Let pupils try their answer to this on one named partner, with set words to reply: “I had that too” or “I had something different.”',
      'attention and movement':
        'Give everyone a minute to put a few words in answer to this on a sticky note, then walk it to the board. Nobody sits waiting while one pupil speaks.',
      literacy:
        'Give this prompt both aloud and in large print, and put up a few words that an answer might use. Accept the answer spoken, so spelling does not hide it.',
      anxiety:
        'Let pupils try an answer to this on scrap paper before anyone sees or hears it. Say that “I am not sure yet” is welcome.',
    },
  },
  {
    id: 'constructing',
    minor: ['literacy'],
    situations: ['building'],
    instruction: opens('build|construct|assemble'),
    unless: says(
      'words?|sentences?|on|up|arguments?|understanding|confidence|code|programs?|numbers?|arrays?|vocabulary|tension|suspense|paragraphs?|equations?|sequence|chain|tune|definition|understanding|calc\\w*|graph|build it\\W*$|and ask|rectangles?|tiles|what happens',
    ),
    cue: says('(?:\\d+|ten|fifteen|twenty)(?: min\\w*)? to build|build time'),
    phrases: ['You have 20 minutes to build', 'Build time', 'Fifteen minutes to build it'],
    moves: {
      sensory:
        'Give each build a clear patch of table with elbow room, and keep one at the quiet edge of the room. Rustling, reaching and things toppling add up.',
      'executive function':
        'Put what the build must do on a card beside the materials, and have pupils point to their first step before they begin. Call half-time, so they can judge what is left.',
      communication:
        'Name each material as you hold it up, and let pupils show an idea for the build with their hands or a sketch. They need not find words for it first.',
      social:
        'Say which materials are shared and how to ask for them. Agree that nobody changes a build without asking its maker: “Can I try something?”',
      'attention and movement':
        'Finish explaining before the materials reach the tables, then let pupils build standing up. Warn five minutes before they must stop.',
      literacy:
        'Show what to build and its limits as sketches with a few words each, and read them aloud. Pupils can then check the task without stopping to read.',
      anxiety:
        'Say before pupils build that first tries often fall down or do not work, and what they can do when that happens. Tell them whether it will be kept.',
    },
  },
  {
    id: 'measuring',
    minor: ['literacy'],
    situations: ['measure'],
    instruction: opens('measure|weigh'),
    unless: says('twice|fingers|themselves|yourself|each other'),
    cue: says('takes? (?:\\w+ )?(?:measurements|readings)'),
    phrases: ['Take three measurements', 'Take the readings', 'Pupils take measurements'],
    moves: {
      sensory:
        'Offer measuring tools with large, clear markings, and a place to use them with good light and elbow room. Fine scales blur for some eyes, more so in a crowd.',
      'executive function':
        'Give a ready-made place to note each measurement, with its unit filled in, and have pupils write it straight away. A number carried in the head is soon lost.',
      communication:
        'Show one measurement slowly, pointing to where it starts and where you read it. Let pupils report theirs by pointing to the scale or showing the number.',
      social:
        'Say who measures first, who checks the reading and when they swap. Give the words “Can I do the next one?”, so nobody is left only looking on.',
      'attention and movement':
        'Finish explaining before the measuring tools go out, then let pupils measure standing up. Give anyone waiting the job of checking the reading.',
      literacy:
        'Put up a large picture of the scale with its unit written in full beside the short form, and say both aloud. Accept a number with the short form as the answer.',
      anxiety:
        'Say how close a measurement needs to be, and that two careful people often get slightly different ones. Let pupils check their first quietly with you.',
    },
  },
];
