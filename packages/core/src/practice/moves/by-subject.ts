import type { Lens } from '../tags';
import type { Subject } from '../topics/topic';

/** Whole-lesson moves that hold for any lesson in a subject. `{words}` are the lesson's own key words. */
export const MOVES_BY_SUBJECT: Partial<Record<Subject, Record<Lens, string>>> = {
  maths: {
    sensory:
      'Show one problem at a time with white space round it, and put any equipment on a mat to cut the clatter. Keep a quiet table for anyone who wants it.',
    'executive function':
      'Keep one worked example in view with its steps numbered, and have pupils jot down each in-between result.',
    communication:
      'Accept a drawing or pointing through the working as an explanation, and wait ten seconds after each question.',
    social:
      'Have pupils try each problem alone, then check with one named person, using: “I got something different. How did you start?”',
    'attention and movement':
      'Offer a place to do the maths standing, and have pupils bring their first try over to show you.',
    literacy: 'Read each problem aloud, symbols included, and keep {words} on show with an example of each.',
    anxiety: 'Keep first tries on scrap paper or whiteboards that only you see, and say that speed does not count.',
  },
  science: {
    sensory: 'Say beforehand what pupils will see, hear, smell or touch, and let anyone watch from further back.',
    'executive function': 'Put the stages of the work on a picture checklist, with a stop for recording after each.',
    communication:
      'Give the frame “I noticed… I think this is because…”, and accept a labelled sketch in place of a spoken explanation.',
    social: 'For any shared equipment or task, say who handles it first, who records and when they swap.',
    'attention and movement':
      'Stop each explanation after a few minutes for pupils to sketch or gesture the idea, and hand out equipment only once you have finished.',
    literacy: 'Teach {words} first, each with a picture, and let pupils label with ready-printed words.',
    anxiety: 'Say that a prediction is never marked wrong, and collect predictions without names.',
  },
  writing: {
    sensory:
      'Keep the writing time quiet and free of announcements, and offer a choice of pen, soft pencil or keyboard.',
    'executive function':
      'Split the writing into say it, write it and check it, and mark on the page how much is enough.',
    communication: 'Let pupils say or sketch each idea before they write it, and note their key words for them to use.',
    social:
      'Say who will read today’s writing, and give any partner one set reply: “The part that worked for me was…”.',
    'attention and movement':
      'Write in bursts of about eight minutes, with a stretch between them, and offer a place to write standing up.',
    literacy: 'Keep {words} on show with an example of each, and let pupils type or dictate.',
    anxiety:
      'Show a rough draft of your own with the crossings-out left in, and ask before reading anyone’s work aloud.',
  },
  reading: {
    sensory: 'Offer the text on off-white paper with wide spacing, and a strip of card to cover the lines below.',
    'executive function':
      'Give one question to read for before pupils start, and number the paragraphs so that they can find their place.',
    communication:
      'Say outright when the text means more than it says, and let pupils point to a line as their answer.',
    social: 'Set the pairs for any talk about the text, and give the words: “I read it differently because…”.',
    'attention and movement':
      'Mark two stopping points in the text, where pupils stand up and sketch or note one thing.',
    literacy: 'Read the text aloud once while pupils follow, and explain its three hardest words first.',
    anxiety: 'Say at the start that nobody will be asked to read aloud without agreeing first.',
  },
  languages: {
    sensory: 'Keep whole-class repetition to a low voice, and let a pair practise somewhere quieter.',
    'executive function': 'Leave the model sentence on show in chunks, so that pupils change one part at a time.',
    communication:
      'Show each new phrase in writing as you say it, and let pupils answer by pointing to it before they have to speak.',
    social: 'Set the speaking pairs yourself, and say who starts and when to swap.',
    'attention and movement': 'Give each new phrase an action, and practise in short bursts standing up.',
    literacy: 'Say each phrase before pupils see it, then mark the letters that sound different from English.',
    anxiety: 'Rehearse every phrase all together before anyone is heard alone, and let pupils pass.',
  },
  history: {
    sensory: 'Show one picture or source at a time, and warn before anything loud or graphic.',
    'executive function':
      'Keep a simple timeline on show, and give three prompts for each source: who, what and so what.',
    communication: 'Give the frame “I think… because the source shows…”, and accept pointing to the evidence.',
    social: 'Set the pairs for any source work, and give each partner their own piece of evidence to bring.',
    'attention and movement': 'Put sources or facts round the room, so that pupils walk to the next one.',
    literacy: 'Teach {words} first, and read any written source aloud with plain wording beside it.',
    anxiety: 'Tell pupils at the start if anything today is sad or violent, and agree a quiet way to step out.',
  },
  geography: {
    sensory: 'Give a simple, uncluttered copy of any map or diagram, with a card window for looking at one part.',
    'executive function': 'Give a part-filled organiser, and have pupils finish one box before moving to the next.',
    communication:
      'Let pupils point on a map, photo or diagram before they explain, and offer the opening “This happens because…”.',
    social: 'For any shared map or task, say who finds, who records and when they swap.',
    'attention and movement':
      'Put maps or photos round the room, so that pupils walk between them with one thing to find at each.',
    literacy: 'Teach {words} first, each with a photo, and read any labels aloud.',
    anxiety:
      'Say that nobody will be asked where they have travelled or where their family is from, and that a guess is welcome.',
  },
  wellbeing: {
    sensory: 'Offer chairs with space between them, and let anyone hold something or sit at the edge while you talk.',
    'executive function': 'Boil the advice down to three steps on a card that pupils keep.',
    communication: 'Use plain, literal words, and take questions on unsigned slips as well as aloud.',
    social: 'Agree ground rules first: talk about made-up people, name nobody, and anyone may pass.',
    'attention and movement':
      'Break up the talk with a sorting task or a thumbs vote every five minutes, and let pupils doodle as they listen.',
    literacy: 'Read every scenario or statement aloud, and accept ticks, drawings or spoken answers.',
    anxiety:
      'Say at the start what the lesson covers, that nobody has to share anything personal, and who pupils can talk to afterwards.',
  },
  art: {
    sensory:
      'Put out gloves, a choice of tools and a damp cloth, and let pupils wash their hands whenever they need to.',
    'executive function':
      'Lay out a real example of each stage in order, and give a five-minute warning before clearing up.',
    communication:
      'Show each technique once in silence, then again with a few words, and let pupils point to what they want help with.',
    social: 'Say which materials are shared, and agree to ask before touching or commenting on someone’s work.',
    'attention and movement':
      'Let pupils work standing, and keep the materials across the room so that fetching is a break.',
    literacy: 'Show the steps as pictures, and label the materials with a word and a sketch.',
    anxiety: 'Give out scrap to try things on first, and show how you would rescue a slip of your own.',
  },
  making: {
    sensory:
      'Warn before any noisy tool or strong smell, and keep ear defenders and one calmer work space open to anyone.',
    'executive function':
      'Give a photo checklist of the stages, and a tray for each pupil’s parts. Start clearing up with a five-minute warning.',
    communication:
      'Show each step with the real tools before you describe it, and agree one word and hand sign for “stop”.',
    social: 'Put up the order of turns for shared tools, and give the words: “Can I have that after you?”',
    'attention and movement': 'Have tools put down before you speak, and give anyone who is waiting a safe job to do.',
    literacy: 'Label tools and parts with a word and a photo, and accept a photo with spoken notes as the record.',
    anxiety:
      'Say that first tries often need fixing, keep spares in view, and let a wary pupil try a tool beside you first.',
  },
  music: {
    sensory:
      'Start at half volume, warn before everyone joins in, and keep ear defenders and a place at the edge for anyone.',
    'executive function':
      'Teach one short phrase at a time, and keep the order of the parts on show as shapes or letters.',
    communication: 'Teach hand signs for start, stop and softer, since speech is lost under the music.',
    social: 'Say who plays or sings when, and bring each part in with a clear signal.',
    'attention and movement': 'Let pupils stand and step the pulse, and give silent tapping to anyone who is waiting.',
    literacy: 'Teach by ear first, then show the pattern as large shapes or letter names beside any notation.',
    anxiety: 'Go through everything together several times before anyone is heard alone, and make a solo a choice.',
  },
  drama: {
    sensory:
      'Give each group its own patch of floor, with one in a quiet corner, and agree that shouting and touch are mimed.',
    'executive function':
      'Give each task three boxes to fill before pupils get up: who we are, where we are and how it ends.',
    communication:
      'Let any part be played through gesture or movement alone, and show each exercise as well as describing it.',
    social: 'Choose the groups yourself, and give a clear signal for stepping in and out of role.',
    'attention and movement':
      'Keep each instruction under a minute, and give anyone who is watching one thing to spot.',
    literacy: 'Say any lines aloud for pupils to echo, so that acting does not rest on reading.',
    anxiety: 'Say at the start who will watch, and offer director or narrator as real parts.',
  },
  sport: {
    sensory:
      'Use a raised hand in place of a whistle except in an emergency, and mark a calm spot in your sight where anyone can take a breather.',
    'executive function':
      'Teach each skill as three short cues on picture cards, adding one at a time, with floor spots for where to be.',
    communication: 'Show each action as you name it, and teach hand signals for stop, go and “I need a rest”.',
    social: 'Choose partners and teams yourself, and agree that nobody comments on how another person moves.',
    'attention and movement':
      'Get everyone moving within a minute of each explanation, with no queues, and end with a slow cool-down.',
    literacy: 'Put each action’s name on a large card with a stick figure, and hold it up as you show it.',
    anxiety:
      'Show an easier and a harder version of each move, and, where it is safe, have everyone practise at once so that nobody is on show.',
  },
  computing: {
    sensory: 'If devices are used, mute all but communication aids, and let pupils set their own brightness and zoom.',
    'executive function':
      'Give a card with a screenshot of each step, and have pupils make one change and test it before the next.',
    communication: 'Point to each command or button as you name it, and give a card to put up for “I am stuck”.',
    social: 'If pupils share a device, say who has the controls, and swap on a timer.',
    'attention and movement':
      'Break the work into stretches of about ten minutes, and have pupils stand and turn to you, away from any screen, when you need to speak.',
    literacy: 'Give a picture key to the commands needed, and let pupils copy or drag them in place of typing.',
    anxiety: 'Show an error of your own and how to undo it before pupils start.',
  },
};
