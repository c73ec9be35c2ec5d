import type { Stall } from '../demand';

export const OF_ATTENTION: readonly Stall[] = [
  {
    id: 'cant-stop',
    demand: 'switching',
    at: ['rotate', 'tidy', 'put-away', 'hand-in', 'line-up'],
    hidden: 'Pupils have to stop something absorbing or unfinished at a moment that they did not choose.',
    meaning: 'Stopping may be the hard part, more than what comes next.',
    support:
      'Give a five-minute and a one-minute warning that can be seen, and agree a stopping point. Keep the work safe, and say when the pupil can go back to it.',
  },
  {
    id: 'between-steps',
    demand: 'switching',
    at: ['rotate', 'go', 'travel', 'check-board'],
    hidden: 'In the gap between two activities, nothing holds attention or shows where to go.',
    meaning: 'The pupil may be fine once settled, and lose the thread in the changeover.',
    support:
      'Give a card to carry that shows where to go next and the first thing to do there, and meet the pupil at that first move.',
  },
  {
    id: 'not-resuming',
    demand: 'switching',
    at: ['resume', 'start-work', 'rotate'],
    hidden: 'After an interruption, nothing shows where the pupil had got to, so going back is a whole new start.',
    meaning: 'The thread may be lost during the time away, with no cue to pick it up again.',
    support:
      'Before the pupil breaks off, have them mark the very next thing to do with a sticky note. Send them back to that note, and look in after a minute.',
  },
  {
    id: 'stuck-on-one',
    demand: 'switching',
    at: ['questions', 'exam', 'calculate', 'online-practice'],
    hidden: 'Pupils have to decide for themselves to leave one unfinished and go on.',
    meaning: 'Leaving a gap may feel like breaking a rule, so one hard item blocks all the rest.',
    support:
      'Make skipping a rule of the task, and practise it: after two minutes, mark it with a dot, move on and come back at the end.',
  },
  {
    id: 'wound-up',
    demand: 'switching',
    at: ['start-work', 'go', 'quiet-read', 'arrive'],
    falls: 'first',
    hidden: 'Pupils have to leave behind whatever has just happened, and change pace at once.',
    meaning: 'The pupil’s mind and body may still be in what came before.',
    support:
      'Allow a few minutes to settle with something calm and familiar. Note down anything unresolved, and say when you will hear it.',
  },
  {
    id: 'own-way',
    demand: 'switching',
    at: ['calculate', 'show-working', 'follow-guide', 'plan', 'algebra'],
    isGeneral: true,
    hidden: 'Pupils have to set aside a way that makes sense to them, without being told why.',
    meaning: 'The pupil may not see a reason for the set way, when their own seems to work.',
    support:
      'Let the pupil show their way first, and explain what the set way is for. Ask for it only where it really matters.',
  },
  {
    id: 'not-recording',
    demand: 'switching',
    at: ['record', 'fill-in', 'notes', 'show-working'],
    hidden: 'Pupils have to break off from doing in order to write, and nothing marks the moment.',
    meaning: 'The doing may hold all the attention, and the results are gone by the time writing starts.',
    support:
      'Give a ready-drawn record beside the work, and build in “do one, write one”. Accept ticks, photos or dictation.',
  },
  {
    id: 'drifting',
    demand: 'sustained attention',
    at: ['listen', 'read', 'quiet-read', 'questions', 'assembly', 'dress', 'copy'],
    isGeneral: true,
    hidden: 'Attention has to be held here with nothing outside the pupil to bring it back.',
    meaning: 'The pupil may be losing the thread without noticing, and not know where to pick it up.',
    support:
      'Split this into short stretches, each with an end that can be seen, and agree a quiet cue that points to the next thing to do.',
  },
  {
    id: 'sidetracked',
    demand: 'sustained attention',
    at: ['fetch', 'errand', 'travel', 'go', 'pack', 'put-away', 'sort-out'],
    isGeneral: true,
    hidden: 'The goal has to be kept in mind past people and things that are more interesting.',
    meaning: 'Whatever is in front of the pupil may be replacing what they set out to do.',
    support:
      'Give the pupil something to hold or see that shows the goal, choose a quieter route or spot, and set a time for what caught their interest.',
  },
  {
    id: 'moving',
    demand: 'sustained attention',
    at: ['assembly', 'listen', 'quiet-read', 'wait', 'exam', 'questions'],
    hidden: 'The step asks for a long stretch of attention with no movement built in.',
    meaning:
      'Moving or making sounds may be how the pupil stays steady and keeps attending, so it is not something to stop.',
    support:
      'Offer a place with room to move or stand and something to hold, and plan a movement break before the point where it gets hard.',
  },
  {
    id: 'not-taking-in',
    demand: 'working memory',
    at: ['read', 'quiet-read', 'listen', 'questions', 'read-question', 'summarise', 'revise', 'study-source'],
    onlyThere: true,
    hidden: 'Meaning has to be built up and kept while the words are still coming.',
    meaning: 'Getting through the words may take so much effort that little of the meaning stays.',
    support:
      'Give the question first, then stop after each short part for a few words or a sketch. Keep the material open for looking back.',
  },
  {
    id: 'tangents',
    shownBy:
      /\b(?:tangent|rabbit|interest|fascinat|curio|side|unrelated|irrelevant|topic|link|click|tabs|wiki|fact|about|end(?:s|ed)? up|instead|other|else|different|video|lost in|absorb|deep|research|brows)/i,
    demand: 'sustained attention',
    at: ['research', 'read', 'look-up', 'sort-out'],
    hidden: 'Interesting side paths keep appearing, and nothing marks which ones matter.',
    meaning: 'Real curiosity may be carrying the pupil away from the question.',
    support:
      'Keep the one question in view, limit the sources to two, and give a “look at later” list with real time set aside for it.',
  },
  {
    id: 'misses-cue',
    demand: 'sustained attention',
    at: ['wait', 'listen', 'rotate', 'play-music', 'travel'],
    hidden: 'One brief signal has to be noticed among everything else, with no way to tell when it will come.',
    meaning: 'The pupil may not be registering the signal, especially when absorbed or in noise.',
    support: 'Give the pupil a warning close up just beforehand, and pair the signal with something that they can see.',
  },
];
