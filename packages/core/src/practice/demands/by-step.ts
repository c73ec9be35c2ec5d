import type { StepKindId } from '../task-kinds/step-kinds';
import type { StepDemand } from './demand';

export const STEP_DEMANDS: Record<StepKindId, StepDemand> = {
  'hand-in': {
    demand: 'working memory',
    high: false,
    also: ['organising'],
    udl: '6.3',
    hidden: 'Handing in comes after the work feels finished, so it has no natural reminder.',
    supports: [
      'Keep one marked place for finished work, and print “hand it in” as the last tick box.',
      'Collect work at the desk, or confirm an upload together.',
    ],
  },
  device: {
    demand: 'working memory',
    high: false,
    also: ['holding back a response'],
    udl: '6.3',
    hidden: 'A login, a file name and a place to save all have to be remembered before any learning starts.',
    supports: [
      'Have the right page open already, with a login card and the file name beside it.',
      'Give one link that goes straight to the task.',
    ],
  },
  dress: {
    demand: 'organising',
    high: true,
    also: ['working memory', 'time'],
    udl: '6.3',
    hidden: 'Clothes come off and go on in a set order, in a crowded space, with nowhere obvious to put them.',
    supports: [
      'Give each pupil a chair or box for their clothes and a picture strip of the order, with a quieter spot on offer.',
      'Let anyone start changing two minutes early.',
    ],
  },
  tidy: {
    demand: 'organising',
    high: true,
    also: ['switching'],
    udl: '6.3',
    hidden: 'Each thing has its own place to remember, and there is no clear first move or end point.',
    supports: [
      'Name one kind of thing to put away at a time, and show a photo of the finished space.',
      'Give a two-minute notice and a safe place for unfinished work.',
    ],
  },
  travel: {
    demand: 'switching',
    high: false,
    also: ['holding back a response'],
    udl: '6.2',
    hidden: 'Moving on means dropping one activity and waiting among other bodies with nothing to do.',
    supports: [
      'Say and show where everyone is going and what happens first there. Let anyone go ahead with something to carry.',
      'Offer a regular place at the front or back of the line.',
    ],
  },
  team: {
    demand: 'holding back a response',
    high: true,
    also: ['working memory', 'managing emotion'],
    udl: '9.2',
    hidden:
      'Pupils must wait for a turn, track what others are doing and give up some of their own ideas, all unspoken.',
    supports: [
      'Give each person a named job on a card and a visible turn order. Let anyone do their part beside the group.',
      'Set the groups yourself and agree how a disagreement gets settled.',
    ],
  },
  gather: {
    demand: 'organising',
    high: false,
    also: ['working memory'],
    udl: '6.3',
    hidden: 'The list of things has to be held in mind while each one is found.',
    supports: [
      'Give a picture checklist to tick, and keep the things together in one place.',
      'Send one table at a time, with a list to carry.',
    ],
  },
  copy: {
    demand: 'working memory',
    high: true,
    also: ['sustained attention'],
    udl: '6.3',
    hidden:
      'Each glance away means holding a few words in mind and finding the place again, which spends effort before the real work.',
    supports: [
      'Give the words ready printed, or put a copy on the desk beside the page.',
      'Let pupils stick in a printed strip and go straight to the thinking.',
    ],
  },
  redraft: {
    demand: 'managing emotion',
    high: true,
    also: ['self-checking', 'persistence'],
    udl: '7.4',
    hidden: 'Going back to finished work can feel like being told that it was wrong.',
    supports: [
      'Name one thing to keep and one to change, and allow changes on a sticky note with no rewriting.',
      'Edit a shared example first, so that changing work is seen as ordinary.',
    ],
  },
  check: {
    demand: 'self-checking',
    high: true,
    also: ['sustained attention'],
    udl: '6.4',
    hidden: 'Checking means seeing what is really there and not what was meant, just when energy is lowest.',
    supports: [
      'Give three named things to look for, one pass each, after a short pause.',
      'Put a finished example beside the work to compare against.',
    ],
  },
  listen: {
    demand: 'sustained attention',
    high: true,
    also: ['working memory'],
    udl: '7.4',
    hidden: 'What is said or shown disappears, so a moment’s drift loses it for good.',
    supports: [
      'Give one question to listen or look for, pause every few minutes, and leave the key points on show. Moving or doodling is fine.',
      'Hand out the key points on a strip to tick as they come up.',
    ],
  },
  example: {
    demand: 'working memory',
    high: false,
    also: ['switching'],
    udl: '6.3',
    hidden: 'Following an example means looking back and forth and seeing which parts carry over.',
    supports: [
      'Put the example right beside the work, with matching parts in the same colour.',
      'Talk through the example once, one line at a time.',
    ],
  },
  read: {
    demand: 'working memory',
    high: true,
    also: ['sustained attention'],
    udl: '6.3',
    hidden: 'Earlier sentences have to be held in mind while new ones are decoded, often without knowing what matters.',
    supports: [
      'Say what to read for, mark the text into short sections, and offer audio. Pupils jot one word beside each section.',
      'Explain three key words first and give a strip to keep the place.',
    ],
  },
  mark: {
    demand: 'sustained attention',
    high: false,
    also: ['holding back a response'],
    udl: '7.4',
    hidden: 'Picking out what matters means knowing what to leave alone.',
    supports: [
      'Say how many things to find, and do the first one together.',
      'Give a short section at a time to search.',
    ],
  },
  'keep-up': {
    demand: 'working memory',
    high: true,
    also: ['time', 'managing emotion'],
    udl: '6.3',
    hidden: 'Someone else sets the pace, so one missed item can take the next few with it.',
    supports: [
      'Give each number as you go, say that everything will be repeated at the end, and offer a recording to pause.',
      'Give a sheet that is already numbered, and keep scores private.',
    ],
  },
  choose: {
    demand: 'starting',
    high: true,
    also: ['managing emotion'],
    udl: '6.2',
    hidden: 'An open choice means weighing every option and giving up the rest, with no rule for what is good enough.',
    supports: [
      'Offer two or three options with a default: “If you have not picked in a minute, take the first. You can swap.”',
      'Show the options the day before.',
    ],
  },
  ideas: {
    demand: 'starting',
    high: true,
    also: ['managing emotion'],
    udl: '6.2',
    hidden: 'Ideas have to come from nothing, on demand, with no way to tell whether one is right.',
    supports: [
      'Put out three pictures or example ideas, and say: “Borrow one, or change one.”',
      'Let pupils talk or sketch for a minute while someone jots their words.',
    ],
  },
  plan: {
    demand: 'planning',
    high: true,
    also: ['working memory', 'organising'],
    udl: '6.2',
    hidden: 'Planning asks pupils to picture the finished thing and put its parts in order before any of it exists.',
    supports: [
      'Show a finished example, then give one sticky note for each part to move into order.',
      'Give a plan with its headings and first box filled in.',
    ],
  },
  calculate: {
    demand: 'working memory',
    high: true,
    also: ['self-checking', 'persistence'],
    udl: '6.3',
    hidden: 'The method, the number facts and the part-answers all compete for the same mental space.',
    supports: [
      'Keep a worked example and a number-facts sheet on the desk, and have each part-answer written down.',
      'Show one row of questions at a time, with the first half done.',
    ],
  },
  research: {
    demand: 'organising',
    high: true,
    also: ['sustained attention', 'holding back a response'],
    udl: '6.3',
    hidden: 'Searching has no end point, and every page offers something more interesting than the question.',
    supports: [
      'Give two chosen sources and a sheet with one box for each thing to find. Full boxes mean stop.',
      'Keep the question on a card by the screen, with a space to park interesting finds.',
    ],
  },
  notes: {
    demand: 'working memory',
    high: true,
    also: ['switching', 'organising'],
    udl: '6.3',
    hidden: 'Pupils must take in, select and write at once, and new information does not wait.',
    supports: [
      'Give the headings ready printed and ask for three words under each.',
      'Separate the jobs: highlight first, then write.',
    ],
  },
  recall: {
    demand: 'persistence',
    high: true,
    also: ['starting', 'self-checking'],
    udl: '8.2',
    hidden: 'Learning by heart shows no progress on the page, so it is hard to know when to stop.',
    supports: [
      'Use cards in sets of three to five, moved to a “got it” pile, in five-minute bursts.',
      'Let pupils test themselves by speaking, typing or building the answer.',
    ],
  },
  sort: {
    demand: 'working memory',
    high: false,
    also: ['organising'],
    udl: '6.3',
    hidden: 'The sorting rule has to stay in mind while each new item competes for attention.',
    supports: [
      'Print the headings on a mat with one example placed, and add a “not sure” space.',
      'Hand over a few items at a time.',
    ],
  },
  predict: {
    demand: 'managing emotion',
    high: false,
    also: ['starting'],
    udl: '7.4',
    hidden: 'A prediction means going on record with something that may be wrong.',
    supports: [
      'Offer two or three outcomes to point at, and say: “A prediction that turns out wrong is still useful.”',
      'Let predictions stay private until the result is in.',
    ],
  },
  reason: {
    demand: 'working memory',
    high: true,
    also: ['planning', 'starting'],
    udl: '6.3',
    hidden: 'Pupils must hold the evidence in mind, link it to an idea and find the words, all together.',
    supports: [
      'Keep the evidence in view and give a frame: “I think … because …”. Let pupils say it or draw arrows first.',
      'Offer three possible reasons to choose from and improve.',
    ],
  },
  measure: {
    demand: 'working memory',
    high: true,
    also: ['self-checking'],
    udl: '6.3',
    hidden: 'The reading has to be carried from the scale to the page while hands are busy.',
    supports: [
      'Put the recording sheet right beside the equipment, with units filled in, and write each number before the next.',
      'Mark the target amount on the scale with tape.',
    ],
  },
  graph: {
    demand: 'planning',
    high: true,
    also: ['working memory', 'self-checking'],
    udl: '6.2',
    hidden: 'The scale has to be worked out before anything is drawn, and a poor choice only shows at the end.',
    supports: [
      'Offer axes ready drawn, or check the scale before plotting starts. Tick off each value once plotted.',
      'Plot the first point together, using a ruler to track across.',
    ],
  },
  present: {
    demand: 'managing emotion',
    high: true,
    also: ['working memory'],
    udl: '7.4',
    hidden: 'Being watched takes up the attention needed to remember what comes next.',
    supports: [
      'Give the running order early, allow cue cards, and offer a choice: live, to one person or recorded.',
      'Let pupils show the work while a partner or a recording speaks.',
    ],
  },
  record: {
    demand: 'switching',
    high: true,
    also: ['working memory'],
    udl: '6.2',
    hidden: 'Attention has to jump between doing and writing, and the writing is the part that gets lost.',
    supports: [
      'Give a table ready drawn with one row filled in, and build in a stop to write after each result.',
      'Let pupils photograph each result and write up afterwards.',
    ],
  },
  answer: {
    demand: 'sustained attention',
    high: true,
    also: ['persistence', 'switching'],
    udl: '7.4',
    hidden: 'A full page shows all the work at once, and one hard question can block the rest.',
    supports: [
      'Show a few questions at a time, and agree a rule: “Put a dot by it and move on.”',
      'Mark which questions are the core ones, with a movement break after them.',
    ],
  },
  write: {
    demand: 'working memory',
    high: true,
    also: ['starting', 'persistence'],
    udl: '6.3',
    hidden: 'Ideas, sentence order, spelling and handwriting all run at once, starting from a blank page.',
    supports: [
      'Have the first sentence said aloud or picked from three starters, keep key words on the desk, and allow typing or dictation.',
      'Mark on the page how far to write before a pause.',
    ],
  },
  label: {
    demand: 'working memory',
    high: false,
    also: ['self-checking'],
    udl: '6.3',
    hidden: 'Each word has to be carried from a list to the right place on the picture.',
    supports: [
      'Give the labels as a word bank to cross off, or as slips to place.',
      'Draw the label lines in advance.',
    ],
  },
  draw: {
    demand: 'time',
    high: false,
    also: ['planning', 'managing emotion'],
    udl: '6.4',
    hidden: 'A drawing has no natural end, and may never match the picture in the pupil’s head.',
    supports: [
      'Say how much detail is enough, show a simple example and offer an outline to work on.',
      'Have a rough version done on scrap paper first.',
    ],
  },
  cut: {
    demand: 'organising',
    high: false,
    also: ['sustained attention'],
    udl: '6.3',
    hidden: 'Small pieces go missing, and glue makes a mistake permanent.',
    supports: [
      'Offer pieces ready cut in a tray, and have them all placed before any glue comes out.',
      'Use sticky tack so that pieces can move.',
    ],
  },
  cook: {
    demand: 'working memory',
    high: true,
    also: ['time', 'holding back a response'],
    udl: '6.3',
    hidden: 'The place in the recipe has to be kept while hands are busy and heat will not wait.',
    supports: [
      'Give a picture recipe with a peg on the current line, and set the ingredients out in order.',
      'Use a timer for every wait, with an adult at any hot or sharp step.',
    ],
  },
  code: {
    demand: 'persistence',
    high: true,
    also: ['working memory', 'self-checking'],
    udl: '8.2',
    hidden: 'One tiny slip stops everything, and the error seldom says where it is.',
    supports: [
      'Start from code that runs, change one thing at a time, and give a three-line “when it breaks” card.',
      'Keep a saved working copy to go back to.',
    ],
  },
  experiment: {
    demand: 'working memory',
    high: true,
    also: ['holding back a response', 'switching'],
    udl: '6.3',
    hidden: 'The method has to be followed in order while interesting equipment invites doing it all at once.',
    supports: [
      'Give a numbered picture method to tick, and a minute to explore the safe equipment first.',
      'Hand out the equipment for one stage at a time.',
    ],
  },
  build: {
    demand: 'planning',
    high: true,
    also: ['organising', 'persistence'],
    udl: '6.2',
    hidden: 'The parts have to be made in an order that nobody has stated, and early slips show up late.',
    supports: [
      'Show a finished example and photos of two stages on the way. Ask: “Which part comes first?”',
      'Put out the materials for one stage at a time, with spares.',
    ],
  },
  discuss: {
    demand: 'holding back a response',
    high: true,
    also: ['working memory'],
    udl: '9.2',
    hidden: 'An idea has to be held back until there is a gap, while still following what others say.',
    supports: [
      'Give a minute to jot an idea first and say who goes first. A written or pointed answer counts.',
      'Leave the question on show and pass an object to mark turns.',
    ],
  },
  rehearse: {
    demand: 'persistence',
    high: true,
    also: ['self-checking'],
    udl: '8.2',
    hidden: '“Practise” does not say how many times, or what better looks like.',
    supports: [
      'Set a number of goes and one thing to improve, with a box to tick for each go.',
      'Record one go so that the pupil can notice the change.',
    ],
  },
  move: {
    demand: 'holding back a response',
    high: false,
    also: ['working memory', 'switching'],
    udl: '9.2',
    hidden: 'Rules and signals have to be kept in mind while moving fast.',
    supports: [
      'Show one rule at a time, and pair the stop signal with something to see.',
      'Mark each pupil’s space with a spot or cone.',
    ],
  },
};

/** For a step of no known kind. */
export const ANY_STEP: StepDemand = {
  demand: 'working memory',
  high: false,
  also: [],
  udl: '6.3',
  hidden: 'The instruction has to be kept in mind while it is being carried out.',
  supports: ['Show this step being done once, and leave a photo or a written line of it on the desk.'],
};
