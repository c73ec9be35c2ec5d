import type { Stall } from '../demand';

export const OF_PLANNING_AND_EFFORT: readonly Stall[] = [
  {
    id: 'wrong-operation',
    demand: 'planning',
    at: ['word-problem', 'calculate', 'represent', 'questions', 'algebra', 'read-question'],
    onlyThere: true,
    hidden: 'The wording has to be turned into the right calculation, and the numbers stand out more than the story.',
    meaning: 'The pupil may be calculating before they have a picture of what is happening.',
    support:
      'Show the problem with its numbers covered, have it retold or drawn, and choose the operation before uncovering them.',
  },
  {
    id: 'everything-matters',
    demand: 'organising',
    at: ['notes', 'highlight', 'summarise', 'research', 'find-evidence', 'revise'],
    hidden: 'Pupils have to decide what matters and drop the rest, with no test for which is which.',
    meaning: 'Keeping everything may feel like the only way to be sure of missing nothing.',
    support:
      'Give a few headings or questions to select by, set a limit such as five words for each point, and show one done. Keep the full version available, so that nothing is lost.',
  },
  {
    id: 'jumbled',
    demand: 'planning',
    at: ['write', 'story', 'long-answer', 'explain', 'plan', 'present', 'slides', 'summarise', 'poster', 'sentences'],
    onlyThere: true,
    hidden: 'The shape of the whole has to be kept in mind while each part is produced.',
    meaning: 'Ideas may be coming out in the order that they arrive, with no outline to steer by.',
    support:
      'Put each idea on its own slip, order the slips with the ending settled first, and work from one at a time.',
  },
  {
    id: 'thin-answer',
    demand: 'planning',
    at: ['long-answer', 'explain', 'reflect', 'questions', 'write', 'sentences', 'answer-aloud'],
    hidden: 'The wording does not show what a full answer contains, or how it differs from a short or descriptive one.',
    meaning: 'The pupil may believe that the question has been answered.',
    support:
      'Show a thin answer beside a full one and mark what was added. Give a box and a starter for each thing that a full one needs.',
  },
  {
    id: 'literal',
    demand: 'planning',
    at: ['read-question', 'questions', 'explain', 'long-answer', 'word-problem'],
    hidden: 'The wording means more than it says, and pupils have to guess the rest.',
    meaning: 'The pupil may be answering exactly what was asked.',
    support: 'Reword it to say exactly what to do, and show one example of the kind of answer that is meant.',
  },
  {
    id: 'layout',
    demand: 'organising',
    at: ['graph', 'poster', 'calculate', 'draw', 'record', 'copy', 'fill-in'],
    hidden: 'Space on the page has to be planned before it is filled, as a second job on top of the content.',
    meaning: 'The thinking may be sound, and let down by where things land on the page.',
    support: 'Give a page with the boxes, columns or guide lines already in place.',
  },
  {
    id: 'clutter',
    demand: 'organising',
    at: ['sort-out', 'set-up', 'tidy', 'put-away', 'pack', 'fetch', 'dress'],
    hidden: 'Many things have to be managed in a small space, and nothing shows where each belongs.',
    meaning: 'The pupil may have no picture of what organised looks like here.',
    support: 'Give each thing a marked place, with a photo to match, and have out only what the present step needs.',
  },
  {
    id: 'plan-unused',
    demand: 'starting',
    at: ['keep-up', 'schedule', 'revise', 'write', 'story', 'build', 'plan'],
    hidden: 'Making a plan and acting on it are separate jobs, and nothing prompts the second.',
    meaning: 'The plan may feel like the finished job, and may not say what to do first.',
    support:
      'Turn just the first part of the plan into one exact ten-minute action, and start it together. Keep the plan in view, and check in soon to tick off each part.',
  },
  {
    id: 'hunting',
    demand: 'organising',
    at: ['navigate', 'find-evidence', 'look-up', 'fetch', 'research'],
    isGeneral: true,
    hidden: 'The right one has to be found among many that look alike.',
    meaning: 'The search may be using up the time and effort meant for the work.',
    support: 'Narrow the search: mark or link the right place beforehand, and keep it the same each time.',
  },
  {
    id: 'not-checking',
    demand: 'self-checking',
    at: ['check', 'redraft', 'calculate', 'measure', 'mark-own'],
    hidden: 'Checking has no visible result, and nothing says what to look for.',
    meaning: 'The check may feel like a delay with nothing to show for it, or the pupil may not know what to look for.',
    support: 'List what to check and how. Build in a short pause for it, and have each check ticked, so that it shows.',
  },
  {
    id: 'too-slow',
    demand: 'time',
    at: ['dress', 'note-homework', 'copy', 'pack', 'questions', 'write', 'exam'],
    isGeneral: true,
    hidden: 'The step has to fit a time that someone else has set, and nothing shows how that time is passing.',
    meaning: 'The time allowed may simply be less than this pupil needs.',
    support:
      'Find out on a calm day how long it really takes. Then give that much of a head start, or cut the amount to fit.',
  },
  {
    id: 'late',
    demand: 'time',
    at: ['travel', 'go', 'locker', 'arrive'],
    hidden: 'Several jobs and the journey have to fit into a few minutes, with no slack for a hitch.',
    meaning: 'The steps may add up to more time than there is. Go along once to see where the minutes go.',
    support:
      'Take one job out of that gap by doing it earlier, and agree an early start or a few minutes’ grace with the adult at the other end.',
  },
  {
    id: 'falling-behind',
    demand: 'time',
    at: ['paced', 'notes', 'copy', 'listen', 'note-homework', 'play-music', 'move', 'follow-guide'],
    hidden: 'Someone else sets the pace, and the next part arrives whether or not the last is done.',
    meaning: 'The pupil may be able to do each part, but not at this speed.',
    support:
      'Slow the pace and build in pauses. Practise leaving a gap and rejoining, and give a way to fill the gaps afterwards.',
  },
  {
    id: 'decorating',
    demand: 'time',
    at: ['slides', 'poster', 'heading', 'paint', 'design', 'code', 'draw', 'schedule'],
    hidden: 'Choices about appearance never run out, and each one feels like progress.',
    meaning: 'The look gives quick, sure results, while the content may be harder to begin.',
    support:
      'Give a plain template, start the first piece of content together, and keep a set time at the end for the look.',
  },
  {
    id: 'one-part',
    demand: 'time',
    at: ['questions', 'exam', 'cut-stick', 'draw', 'plan', 'read'],
    isGeneral: true,
    hidden: 'Pupils have to share the time between the parts, and nothing says how much each is worth.',
    meaning: 'The pupil may not feel the time going while they are inside one part.',
    support:
      'Write a finish time beside each part, show it on a silent timer, and say what is enough for the part that runs over.',
  },
  {
    id: 'fading',
    demand: 'persistence',
    at: ['questions', 'write', 'long-answer', 'online-practice', 'read', 'rehearse', 'calculate', 'algebra'],
    isGeneral: true,
    hidden: 'Effort has to be kept up with the end a long way off, and no resting points.',
    meaning:
      'The first stretch may use up the pupil’s energy, or the work may get harder just there. Try the next bit together to see which.',
    support:
      'Set a small amount at a time, with a short break and a check-in after each. Cut the total to what shows the skill.',
  },
  {
    id: 'already-done',
    demand: 'persistence',
    at: ['redraft', 'repeat', 'neat-copy', 'check', 'mark-own', 'rehearse'],
    hidden: 'Pupils have to go back into something that already felt finished.',
    meaning:
      'In the pupil’s mind the job is over, so doing more may seem pointless, or like being told that it was wrong.',
    support:
      'Show every round from the start and say what each is for. Ask for a small, exact amount, with a clear finish.',
  },
  {
    id: 'no-working',
    demand: 'persistence',
    at: [
      'show-working',
      'calculate',
      'explain',
      'algebra',
      'word-problem',
      'questions',
      'represent',
      'online-practice',
    ],
    onlyThere: true,
    hidden: 'An answer that comes in one jump has to be unpacked into slow written steps.',
    meaning: 'The pupil may not be aware of any steps, or may see no reason to write them.',
    support:
      'Ask for working on just two or three questions, with a frame to fill, and let the pupil talk it through first.',
  },
  {
    id: 'not-clearing',
    demand: 'switching',
    at: ['tidy', 'put-away', 'sort-out'],
    falls: 'last',
    hidden: 'Clearing up comes when the task already feels over, and it is nobody’s job in particular.',
    meaning: '“Clear up” may be too vague to act on, just when energy is lowest.',
    support: 'Give the pupil one named job with a clear end, the same each time, and start it before the general rush.',
  },
  {
    id: 'handwriting',
    demand: 'persistence',
    at: ['write', 'neat-copy', 'copy', 'sentences', 'story', 'long-answer', 'notes', 'record'],
    hidden: 'Forming letters is assumed to be effortless, so that attention is free for the content.',
    meaning: 'Writing by hand may be tiring or painful enough to limit what gets put down.',
    support: 'Offer typing, dictation or a scribe, cut out any copying, and build in rests for the hand.',
  },
  {
    id: 'fiddly',
    demand: 'persistence',
    at: ['dress', 'sew', 'cut-stick', 'set-up', 'measure', 'handle', 'tool', 'locker', 'build'],
    hidden: 'The step needs small, exact hand movements, which take attention and patience of their own.',
    meaning: 'The pupil may know just what to do, while their hands need more time or an easier grip.',
    support:
      'Offer a larger or easier version of the tool or fastening, and steady or start the hardest bit so that the pupil can finish it.',
  },
  {
    id: 'coordination',
    demand: 'working memory',
    at: ['move', 'team-game', 'play-music', 'rehearse', 'handle'],
    onlyThere: true,
    hidden: 'Several movements have to be ordered and timed together, too fast to think through.',
    meaning: 'Each movement may still need conscious thought, so that they cannot yet be joined up.',
    support:
      'Practise one part at a time, slowly and away from an audience, shown from alongside with one cue word for each.',
  },
  {
    id: 'spelling-stops',
    demand: 'persistence',
    at: ['write', 'story', 'sentences', 'long-answer', 'questions', 'notes', 'look-up', 'explain', 'label', 'message'],
    onlyThere: true,
    hidden: 'Pupils have to keep a sentence going past words that they cannot spell.',
    meaning: 'Each doubtful word may stop the flow, and the idea is lost in the wait.',
    support: 'Give a word bank, and agree that a best try with a dotted line under it is enough until the end.',
  },
  {
    id: 'reading-barrier',
    demand: 'working memory',
    at: ['read', 'read-question', 'word-problem', 'questions', 'follow-guide', 'research'],
    hidden: 'The task has to be read and its words understood before the real work can begin.',
    meaning: 'The reading may be the barrier. See whether the pupil can do it when it is read aloud and explained.',
    support:
      'Have it read aloud by a person or a device, shorten the wording, and show the key words with pictures beforehand.',
  },
  {
    id: 'everywhere',
    demand: 'planning',
    at: [],
    falls: 'throughout',
    hidden: 'Every step leans on the pupil to keep track of the whole and decide what comes next.',
    meaning: 'When it stalls all the way through, the number of steps may be the barrier, more than any one of them.',
    support:
      'Give the pupil just one step to own for now, with an adult carrying the rest, and add another when that one is easy.',
  },
];
