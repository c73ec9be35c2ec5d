import type { StepDemand } from './demand';

export const WITH_OTHERS = {
  roles: {
    demand: 'planning',
    weight: 3,
    also: ['holding back a response', 'managing emotion'],
    udl: '6.2',
    hidden: 'Pupils must split up work that they cannot yet picture, and negotiate for a part of it.',
    support: 'List the jobs on cards, each saying what it produces and by when, and let pupils rank their choices.',
  },
  'pair-up': {
    demand: 'managing emotion',
    weight: 2,
    also: ['starting'],
    udl: '7.4',
    hidden: 'Pupils have to approach someone quickly and risk being turned down.',
    support: 'Set the pairs or groups yourself, and show them before anyone moves.',
  },
  'peer-check': {
    demand: 'managing emotion',
    weight: 2,
    also: ['switching', 'self-checking'],
    udl: '7.4',
    hidden: 'Someone else sees the work, mistakes and all, while the pupil has to judge theirs.',
    support: 'Give the answers or two things to look for in writing, and let anyone check their own work instead.',
  },
  game: {
    demand: 'holding back a response',
    weight: 3,
    also: ['working memory', 'managing emotion'],
    udl: '9.2',
    hidden: 'Rules, turns and the score all have to be tracked at once, while the result is out of the pupil’s hands.',
    support: 'Show three rules on a card, play a round with no score first, and agree a place to step out and rejoin.',
  },
  team: {
    demand: 'holding back a response',
    weight: 3,
    also: ['working memory', 'managing emotion'],
    udl: '9.2',
    hidden:
      'Pupils must wait for a turn, track what others are doing and give up some of their own ideas, all unspoken.',
    support:
      'Give each person a named job on a card and a visible turn order. Let anyone do their part beside the group.',
  },
  interview: {
    demand: 'starting',
    weight: 3,
    also: ['planning', 'working memory'],
    udl: '6.2',
    hidden: 'Pupils have to approach someone, then ask, listen and keep the answers all at once.',
    support:
      'Give a ready-made opening line and a sheet with a box for each answer, and allow asking by message or recording it.',
  },
  'read-aloud': {
    demand: 'managing emotion',
    weight: 3,
    also: ['working memory'],
    udl: '7.4',
    hidden: 'Each word has to be worked out while someone listens, and a slip cannot be hidden.',
    support: 'Give the passage in advance to practise, and let pupils choose who listens or use a recording.',
  },
  'record-self': {
    demand: 'managing emotion',
    weight: 2,
    also: ['starting', 'organising'],
    udl: '7.4',
    hidden: 'It needs a device, a quiet place and a willingness to hear or see yourself played back.',
    support: 'Offer a quiet place at school to record, say who will hear it, and accept the first take.',
  },
  present: {
    demand: 'managing emotion',
    weight: 3,
    also: ['working memory'],
    udl: '7.4',
    hidden: 'Being watched takes up the attention needed to remember what comes next.',
    support:
      'Say the running order early, allow a prompt, and offer a choice of audience: the class, one person or a recording.',
  },
  discuss: {
    demand: 'holding back a response',
    weight: 3,
    also: ['working memory'],
    udl: '9.2',
    hidden: 'An idea has to be held until there is a gap, while still following what others say.',
    support:
      'Give a minute to jot an idea first, and make the turn order visible. A written or pointed contribution counts.',
  },
  ask: {
    demand: 'starting',
    weight: 2,
    also: ['managing emotion'],
    udl: '6.2',
    hidden: 'Pupils have to pick a person and a moment, then find the words to ask.',
    support: 'Say who to ask, and give the question on a card that can be read out or handed over.',
  },
  turns: {
    demand: 'holding back a response',
    weight: 2,
    also: ['sustained attention'],
    udl: '9.2',
    hidden: 'Pupils have to keep following while it is someone else’s turn, with nothing to do until their own.',
    support: 'Keep the turns short, and give the waiting pupil a job, such as pointing to the place or keeping score.',
  },
  circulate: {
    demand: 'switching',
    weight: 3,
    also: ['organising', 'sustained attention'],
    udl: '6.2',
    hidden:
      'Pupils have to move, take something in and write, again and again, while keeping track of where they have been.',
    support: 'Number the stops to match the boxes on the sheet, and give each pupil a starting point and a clipboard.',
  },
  message: {
    demand: 'starting',
    weight: 3,
    also: ['managing emotion'],
    udl: '6.2',
    hidden: 'The rules for sounding polite are unwritten, and once it is sent it cannot be taken back.',
    support: 'Give a short template with gaps to fill, and offer to read it once before it goes.',
  },
} satisfies Record<string, StepDemand>;
