import type { Stall } from '../demand';

export const AT_THE_START: readonly Stall[] = [
  {
    id: 'not-starting',
    demand: 'starting',
    at: [
      'start-work',
      'story',
      'write',
      'long-answer',
      'ideas',
      'sentences',
      'questions',
      'homework',
      'choose',
      'plan',
      'design',
    ],
    isGeneral: true,
    hidden: 'The first move is not spelt out, so pupils have to find it and set themselves going.',
    meaning:
      'Getting going may be the barrier, more than the work itself. See whether the pupil carries on once the first bit is done with them.',
    support: 'Name one tiny first move, do it alongside the pupil, and say when you will be back to see the next.',
  },
  {
    id: 'no-ideas',
    demand: 'starting',
    at: ['ideas', 'story', 'design', 'write', 'sentences', 'plan', 'choose'],
    hidden: 'An idea has to be produced from nothing, and judged good enough, before anything can be put down.',
    meaning:
      'With so much left open, there may be nothing to get hold of. See whether the pupil can go on once an idea is offered.',
    support:
      'Offer three ideas or pictures to borrow, one from the pupil’s interests. Talk one through, and jot their first words down for them.',
  },
  {
    id: 'deciding',
    demand: 'starting',
    at: ['choose', 'pick', 'get-food', 'ideas', 'design'],
    hidden: 'Choosing means weighing the options and letting the rest go, with no rule for which is right.',
    meaning: 'The choice may feel final, or as if it has a hidden right answer, and everything after it has to wait.',
    support:
      'Narrow it to two options, shown ahead of time and away from an audience. Say that either will work, and agree a default in case choosing stays hard.',
  },
  {
    id: 'changing-mind',
    demand: 'planning',
    at: ['choose', 'ideas', 'design', 'research', 'project', 'plan'],
    hidden: 'Nothing marks the point at which the choice is closed and the work begins.',
    meaning: 'A fresh idea may look easier each time the present one reaches its first hard part.',
    support:
      'Settle the choice together and write down its next two actions. Keep a “for another time” list for new ideas.',
  },
  {
    id: 'delaying',
    demand: 'starting',
    at: ['start-work', 'story', 'write', 'long-answer', 'questions', 'sentences', 'homework'],
    isGeneral: true,
    hidden: 'Small side jobs have a clear start and finish, and the real work does not.',
    meaning: 'The side jobs may be a way of holding off a start that feels unclear or too big.',
    support:
      'Have everything ready at the pupil’s place, begin the first item together, and plan a movement break for just after it.',
  },
  {
    id: 'putting-off',
    demand: 'time',
    at: [
      'project',
      'keep-up',
      'homework',
      'revise',
      'schedule',
      'long-answer',
      'write',
      'research',
      'choose',
      'summarise',
      'poster',
      'story',
    ],
    hidden: 'A deadline gives no signal to start on any particular day.',
    meaning: 'The work may not feel real until the deadline is close, and by then it is too big.',
    support:
      'Do the first small piece together in school, then set short dated stages and look at each one on its day.',
  },
  {
    id: 'too-much',
    demand: 'starting',
    at: ['questions', 'exam', 'read', 'sort-out', 'project', 'long-answer', 'write'],
    isGeneral: true,
    hidden: 'The whole amount is on show at once, with no marked place to begin or to rest.',
    meaning: 'The size of it may be what stops the pupil, before the difficulty of any one part comes into it.',
    support: 'Show one small part at a time and keep the rest out of sight. Agree how much is enough for today.',
  },
  {
    id: 'backlog',
    demand: 'managing emotion',
    at: ['check-board', 'navigate', 'schedule'],
    hidden:
      'Pupils have to look at everything that is overdue or marked down, all at once, before they can act on any of it.',
    meaning: 'The list may land as a list of failures, and turning away from it brings quick relief.',
    support:
      'Look at the list yourself first, and pass on just one piece that can be finished today. Start it together, and ask which of the rest can be dropped.',
  },
  {
    id: 'needs-prompts',
    demand: 'starting',
    at: ['arrive', 'dress', 'start-work'],
    falls: 'throughout',
    hidden: 'Finishing one step does not prompt the next, so pupils have to cue themselves each time.',
    meaning: 'An adult may have become the signal for each step, even where the pupil knows what to do.',
    support:
      'Put the steps on a picture or word strip that the pupil moves through. Point to it in place of speaking, wait ten seconds, and hand over one step at a time.',
  },
  {
    id: 'reassurance',
    demand: 'self-checking',
    at: ['questions', 'calculate', 'write', 'sentences'],
    isGeneral: true,
    hidden: 'Nothing in the task tells pupils that they are on the right track.',
    meaning: 'Checking with someone may be the only way that the pupil has to feel sure enough to go on.',
    support:
      'Give an example or answer card to check against, and agree when you will next come by. Stretch that gap slowly.',
  },
  {
    id: 'not-asking',
    demand: 'starting',
    at: ['ask-adult', 'questions', 'calculate'],
    isGeneral: true,
    hidden: 'Pupils have to notice that they are stuck, and then show it in front of others.',
    meaning: 'Asking may feel more risky than waiting, or the pupil may not know what to ask.',
    support: 'Agree a quiet help signal, such as a card turned over, and check in early without being asked.',
  },
  {
    id: 'approaching',
    demand: 'managing emotion',
    at: ['message', 'ask-adult', 'interview', 'serve', 'pay', 'errand'],
    hidden: 'Pupils have to make the first move with someone, without knowing how they will respond.',
    meaning: 'Not knowing what to say, or what will come back, may be what holds it up.',
    support:
      'Write and rehearse the exact words together, tell the other person to expect it, and stay alongside the first time. A written version counts.',
  },
  {
    id: 'say-not-write',
    demand: 'working memory',
    at: ['write', 'story', 'long-answer', 'sentences', 'explain', 'questions', 'record'],
    hidden:
      'Ideas have to be held in mind while each sentence is formed, spelt and written, which is far slower than speech.',
    meaning: 'The ideas seem to be there. They may be getting lost on the slow way to the page.',
    support:
      'Record the pupil saying it, or jot their key words, and have it written one sentence at a time from that. Offer typing or dictation.',
  },
  {
    id: 'no-route',
    demand: 'planning',
    at: ['plan', 'word-problem', 'long-answer', 'project', 'calculate', 'graph', 'design', 'build', 'revise'],
    isGeneral: true,
    hidden: 'The task names the result, and leaves pupils to work out the route to it.',
    meaning: 'The pupil may be able to do each part, yet not see which comes first.',
    support:
      'Work one through aloud together, and write its stages on a card as you go. Leave that example beside the next one.',
  },
  {
    id: 'missed-instructions',
    demand: 'working memory',
    at: ['listen', 'start-work', 'follow-guide'],
    falls: 'first',
    hidden: 'The instructions are given once and then gone, so they have to be carried in mind into the work.',
    meaning: 'The instructions may have faded by the time they are needed, even if they were understood.',
    support:
      'Leave the steps at the pupil’s place in words or photos, and have them show you the first one before you move on.',
  },
];
