import { anyOf, does, opens, says } from '../triggers/cues';
import type { Family } from './family';
import { COMPUTING, MAKING, MATHS, MUSIC, PHONICS, SCIENCE, SPORT } from './settings';

export const SUBJECT_FAMILIES: readonly Family[] = [
  {
    id: 'sport',
    minor: ['literacy'],
    situations: ['running', 'ball-skills', 'match', 'stretching', 'gymnastics', 'dance'],
    setting: SPORT,
    cue: says(
      'tag(?:ged|gers?|ging)|runners?|singles|doubles|rall(?:y|ies)|(?:pass|kick|throw|catch|bounc|with)\\w* (?:the|a|their) ball|pass(?:es|ing)|drills?|race|skip|hop|laps?|throws?|dribbl\\w+|warm[- ]?up|cool[- ]?down',
    ),
    unless: says(
      'throughout|number line|next (?:ten|pound|dollar|hundred)|count\\w*|program|code|lines|warm up with \\W',
    ),
    instruction: opens(
      'run|jog|sprint|throw|catch|serve|dribble|lunge|stretch|balance|kick|shoot|jump|swim|skip|hop|bowl|bat|pivot|dodge|squat|march|rally|volley|(?:pass|hit|bounce|roll|push|strike) (?:the|a) (?:ball|puck|ring|shuttle|disc)|(?:lift|raise|bend|swing)(?: \\w+){0,2} (?:arms?|legs?|knees?|heels|body)',
    ),
    phrases: [
      'Swim four lengths of front crawl',
      'Circuits',
      'Run across without being tagged',
      'Pass the ball',
      'Jump, hop and skip',
      'Warm up and cool down',
    ],
    moves: {
      sensory:
        'Mark a calm spot at the edge of the space, in your sight, before this starts. Heat, echo and fast bodies add up, so let pupils step out and back in without asking.',
      'executive function':
        'Walk through this once in slow motion, adding one rule or action at a time. Mark where to stand and where to go with cones or spots.',
      communication:
        'Show the action as you name it, and teach hand signals for stop, go and “I need a rest”. Called words get lost once everyone is moving.',
      social:
        'Say how much space to leave and what to do after a bump: “Sorry, are you OK?” Agree that nobody comments on how another person moves.',
      'attention and movement':
        'Get everyone moving within a minute of your explanation, with no queues. Use one freeze signal to add a single tip, then restart.',
      literacy:
        'Put the name of each action or rule here on a large card with a stick figure, and hold it up as you show it. Nobody has to read to take part.',
      anxiety:
        'Let anyone watch one round of this before joining, and offer a slower version. Where it is safe, have everyone move at once, so nobody is on display.',
    },
  },
  {
    id: 'music',
    situations: ['instruments', 'rhythm', 'singing'],
    setting: MUSIC,
    cue: anyOf(
      does(
        'play|clap|tap|compose|practi[sc]e|rehearse|improvise|add|learn|count',
        'chords?|notes|melody|tune|riff|bars?|patterns?|parts?|verse|chorus|bass ?line|song',
      ),
      /^(?:keyboards|ukuleles|glockenspiels|drums|guitars)\b/i,
    ),
    instruction: opens(
      'clap|sing|tap|strum|rehearse|practi[sc]e|compose|improvise|play(?! (?:\\w+ ){0,3}(?:track|clip|video|recording|game|extract|music|song))',
    ),
    phrases: [
      'Sectionals, then a full run',
      'Scales and long tones',
      'Keyboards in pairs',
      'Play the chords',
      'Clap the pattern',
      'Compose a four-bar tune',
    ],
    moves: {
      sensory:
        'Begin this at half volume and warn before everyone joins in. Put out ear defenders and keep a place free at the edge of the sound.',
      'executive function':
        'Loop one short phrase until it is secure before adding the next. Count in the same way each time, and point to where you are on a simple chart.',
      communication:
        'Teach hand signs for start, stop and softer, since speech is lost under the music. Let pupils answer by playing or tapping it back.',
      social:
        'Say who plays or sings when, and bring each part in with a clear signal. Put an unsure pupil beside someone with the same part.',
      'attention and movement':
        'Let pupils stand and step the pulse during this. Anyone waiting to come in can tap their part silently on their knees.',
      literacy:
        'Teach the line or pattern by ear first, then show it as large shapes or colours beside any words or notation. Nobody has to read to join in.',
      anxiety:
        'Go through it all together several times before anyone is heard alone. Say: “If you lose your place, keep the pulse and come back in.”',
    },
  },
  {
    id: 'maths',
    minor: ['sensory', 'social', 'attention and movement'],
    situations: ['calculating', 'word-problems', 'manipulatives', 'notation'],
    setting: MATHS,
    questions: true,
    cue: anyOf(
      does(
        'solve|calculate|work out|simplify|round|expand|substitute|multiply|subtract|skip count|count (?:on|back|in|by)',
      ),
      does(
        'find|do|complete|try|answer|build|show|make|shade|set',
        'questions|answers?|numbers?|lengths?|sides?|arrays?|rectangles?|clocks?|amounts?|times|\\d+',
      ),
      says('fluency|questions \\d+ ?[-–] ?\\d+'),
    ),
    unless: says('did you|would you|difficult\\w*|answers (?:up|on)|self[- ]mark|play'),
    instruction: opens(
      'solve|calculate|work out|simplify|round|expand|substitute|multiply|divide(?! the (?:class|page|paper))|subtract|convert|square|factori[sz]e|add (?:up|them)|find (?:the )?(?:mean|median|range|total|difference|area|value|missing|how much)',
    ),
    phrases: ['Work out the answers', 'Do questions 1 to 8', 'Find the missing number', 'Count in fives and tens'],
    moves: {
      sensory:
        'Keep only the numbers needed for this in view, well spaced, and offer a quiet place to work. Clutter and noise easily knock a number out of mind.',
      'executive function':
        'Leave one worked example in view with its steps numbered. Have pupils jot each in-between result, so they need not hold numbers in mind.',
      communication:
        'Let pupils answer by pointing through their working, and put it into words for them to confirm. Ask “Show me” before “Tell me”.',
      social:
        'Let pupils try the maths alone, then check with one named person. Give words for a mismatch: “I got something different. Can we look?”',
      'attention and movement':
        'Let pupils do this maths standing at a shelf or board. Have them bring their first attempt over to show you, so checking is also a short walk.',
      literacy:
        'Read the maths aloud, symbols included, and keep a key that pairs each symbol or term with plain words and an example.',
      anxiety:
        'Offer a whiteboard for first tries at this, and let pupils check an early answer privately. Say: “I am looking at your method, not your speed.”',
    },
  },
  {
    id: 'practical',
    minor: ['sensory'],
    situations: ['experiment', 'observing', 'microscope'],
    setting: SCIENCE,
    cue: anyOf(
      does('pour|stir|heat|mix|connect|test|observe|investigate|shine|dip|load|weigh|time'),
      does('add|drip|drop|squirt', 'water|vinegar|acid|iodine|indicator'),
      does(
        'put|place|add|fill|drop|take|set up',
        'water|beakers?|cups?|trays?|bulbs?|torch|magnets?|readings|tubes?|flask|pan|bowl|jar',
      ),
    ),
    instruction: opens(
      'pour|stir|heat|mix|connect|test|observe|shine|dip|weigh|swirl|filter|add(?: \\S+){0,2} (?:drops?|ml|cm3|spatulas?|spoonfuls?)',
    ),
    unless: says('oats|flour|butter|bake|porridge'),
    phrases: ['Pour the water into the cup', 'Connect the bulb and test each object', 'Observe what happens'],
    moves: {
      sensory:
        'Keep a work space at the end of the row for this, with elbow room and nobody passing behind. Shared equipment brings crowding and clatter that some pupils cannot work in.',
      'executive function':
        'Lay out only the equipment for this step, in the order it is used, beside a picture checklist. Pupils tick each action before the next.',
      communication:
        'Show this step with the real equipment before you describe it. Let pupils report what happened by pointing, sketching or taking a photo.',
      social:
        'Say who handles the equipment first, who watches and when they swap. Give the words “Can I have a go after you?”, so nobody is left only looking on.',
      'attention and movement':
        'Finish explaining before the equipment reaches the tables, then let pupils do this standing. Give anyone waiting one change to watch for.',
      literacy:
        'Label the equipment with a word and a picture, and show this step as a photo or sketch. Pupils need not read while their hands are busy.',
      anxiety:
        'Let anyone watch the first go before trying this. Say that a surprising result is still a result, and that doing it again is what scientists do.',
    },
  },
  {
    id: 'craft',
    minor: ['literacy'],
    situations: ['messy', 'painting', 'cutting'],
    setting: MAKING,
    cue: does(
      'decorate|colou?r(?: in)?|stick(?!s(?:,|\\W*$))|fold|tape|attach|thread|sew|pin|stitch|weave|trace|dab|ink|carve|cut',
    ),
    instruction: opens(
      '(?:roll|pinch|smooth|shape|press|score)(?: \\S+){0,4} clay|paint|decorate|sew|stitch|weave|carve|sculpt|print with',
    ),
    unless: says('pin up|words|index card|in(?:to)? (?:\\w+ )?books?|erase'),
    phrases: [
      'Thread the needle and sew',
      'Decorate it with crayons',
      'Fold the card and tape it',
      'Cut and stick the pieces',
    ],
    moves: {
      sensory:
        'Offer a choice of tools and materials for this, with a damp cloth in reach. Sticky, scratchy or strong-smelling ones can stop a pupil from starting.',
      'executive function':
        'Lay out a real example of how it looks before and after this step. Put only what the step needs on the table.',
      communication:
        'Show this step slowly with your own hands, without talking, then again in a few words. Put out picture cards of the materials, and one for “Help”.',
      social:
        'Say which materials are shared and how to ask: “Can I have that after you?” Mark each work space, and agree to ask before touching another’s work.',
      'attention and movement':
        'Let pupils sit or stand for this, and pause half-way to put tools down and shake out their hands. Warn five minutes before they must stop.',
      literacy:
        'Show this step as a photo or sketch, and label the materials with a word and a picture. Pupils can get on with making without reading instructions.',
      anxiety:
        'Give out a scrap to try this on first and keep spares in view. Show how you would rescue a slip, for pupils who fear spoiling their work.',
    },
  },
  {
    id: 'computing',
    minor: ['social'],
    situations: ['coding'],
    setting: COMPUTING,
    cue: does(
      'add|drag|build|open|change|run|save|make|program|code|type|use',
      'sprites?|blocks?|loops?|scratch|python|variables?|scripts?|programs?|code|files?|cells?|robots?|bee-?bots?',
    ),
    instruction: opens(
      'program|code|debug|(?:add|change|use|make|create|build|write|run|fix|test|edit|put)(?: \\S+){0,4} (?:code|programs?|blocks?|loops?|variables?|sprites?|scripts?|bugs?|elif|functions?)',
    ),
    phrases: ['Add a loop to the program', 'Open the file on the computer', 'Build a game in Scratch'],
    moves: {
      sensory:
        'Have device sounds muted or on headphones for this, and let pupils set their own brightness and zoom. A roomful of beeps is hard to think in.',
      'executive function':
        'Give a card with a picture of each step, and have pupils make one change and check it before the next.',
      communication:
        'Point to each command or button as you name it, and use the same word every time. Let pupils show you where it went wrong instead of describing it.',
      social:
        'If pupils share, say who has the controls and swap on a timer. Agree that helpers point and suggest, and never take over.',
      'attention and movement':
        'Have pupils stand and turn away from their work whenever you need to speak. Warn two minutes before the end, so they can reach a stopping point.',
      literacy:
        'Give a picture key to the commands needed here, and let pupils copy or drag them. A spelling slip then does not hide good logic.',
      anxiety:
        'Show how to undo and get back to a working version before pupils start. Say: “Most things can be undone, and errors are how we find things out.”',
    },
  },
  {
    id: 'sounds',
    minor: ['social'],
    situations: ['phonics'],
    setting: PHONICS,
    cue: says(
      'flash ?cards?|say (?:the |each )?sounds?|robot arms|sky ?write|decodables?|tricky words|blend(?:ing)?|segment(?:ing)?',
    ),
    phrases: ['Say the sound on each flashcard', 'Blend the sounds into a word', 'Write the letters in the air'],
    moves: {
      sensory:
        'Do this sound work in the quietest part of the room, where pupils can see your mouth. Similar sounds blur together against noise.',
      'executive function':
        'Keep the same three steps for every word, with a picture for each: say it, split it, check it. Give a counter to push for each sound.',
      communication:
        'Let pupils point to the letters or picture for a sound as well as saying it. A pupil may know a sound that they cannot yet pronounce.',
      social:
        'Do each word as “my turn, our turn, your turn”, with a hand sign for each. Pupils then know when to join in and when to wait.',
      'attention and movement':
        'Give each sound an action and do the words in bursts of five, standing up. Short, active rounds hold attention better than one long list.',
      literacy:
        'Show the target letters in one colour, with a picture for each word. Let pupils build it with letter tiles before they read or write it.',
      anxiety:
        'Have everyone say each sound or word together before anyone tries alone. If a pupil hesitates, supply it warmly and move on.',
    },
  },
];
