import type { Barrier } from './option';

export const FEELINGS_AND_GROUPS: readonly Barrier[] = [
  {
    id: 'worry',
    label: 'Fear of mistakes',
    text: 'If first tries are public, avoiding a mistake matters more than learning.',
    option: {
      udl: '7.4',
      text: 'Begin with something that everyone can do, keep first tries private, and let pupils check with a partner before sharing.',
    },
  },
  {
    id: 'setbacks',
    label: 'When it goes wrong',
    text: 'If only a finished, right result counts, a setback feels like the end.',
    option: {
      udl: '9.1',
      text: 'Show a slip of your own and what you did next, call the first try a test, and agree a way to take a break.',
    },
  },
  {
    id: 'watched',
    label: 'Being watched',
    text: 'Being watched or heard by classmates can feel too risky to try.',
    option: {
      udl: '7.4',
      text: 'Have everyone try things at the same time, so that nobody is on show, and let pupils choose who sees or hears their work.',
    },
  },
  {
    id: 'giggling',
    label: 'Embarrassment',
    text: 'Feeling awkward can stop pupils from joining in or asking.',
    option: {
      udl: '9.2',
      text: 'Say that it is fine to feel awkward, use the correct words plainly from the start, and take questions in a box without names.',
    },
  },
  {
    id: 'role-play',
    label: 'Role play',
    text: 'Having to act a part can shut out pupils who understand the idea.',
    option: {
      udl: '5.1',
      text: 'Use written or pictured situations to sort and advise on, so that nobody has to act.',
    },
  },
  {
    id: 'sincerity',
    label: 'Arguing a view',
    text: 'Having to state a view that they do not hold can feel like lying.',
    option: {
      udl: '7.1',
      text: 'Let anyone argue the side that they believe, and report the other side as “Some people think …”.',
    },
  },
  {
    id: 'presenting',
    label: 'Speaking to an audience',
    text: 'Speaking to the whole class can take so much nerve that the ideas are lost.',
    option: {
      udl: '5.1',
      text: 'Let pupils rehearse with cue cards, then choose to speak to the class, to a partner or on a recording, or have their words read out.',
    },
  },
  {
    id: 'eye-contact',
    label: 'Where pupils look',
    text: 'Looking at faces can make it harder to listen, think and speak.',
    option: {
      udl: '5.4',
      text: 'Let everyone look wherever helps, such as at notes or the floor, and judge only what they communicate.',
    },
  },
  {
    id: 'losing',
    label: 'Winning and losing',
    text: 'When there are winners, the result can swamp the learning.',
    option: {
      udl: '8.4',
      text: 'Score against each pupil’s own last try, or add everyone’s scores to one class total.',
    },
  },
  {
    id: 'calling-out',
    label: 'Waiting to speak',
    text: 'One voice at a time means a long wait for pupils who are bursting with an idea.',
    option: {
      udl: '4.1',
      text: 'Have everyone answer at once by showing or telling a partner, and give slips for parking other thoughts.',
    },
  },
  {
    id: 'groups',
    label: 'Working with others',
    text: 'Unstructured group work adds social rules that nobody has stated.',
    option: {
      udl: '8.3',
      text: 'Set the pairs or groups yourself, give each person a named job, and let anyone work alone and compare afterwards.',
    },
  },
  {
    id: 'taking-over',
    label: 'Uneven turns',
    text: 'When turns are left to chance, whoever gets in first has most of the practice.',
    option: {
      udl: '8.3',
      text: 'Keep groups to two or three, give everyone thinking time and a named job, and swap jobs on a signal so that each pupil has a turn at the main one.',
    },
  },
  {
    id: 'conflict',
    label: 'Tension between pupils',
    text: 'A pupil who is watching out for someone else has little attention left.',
    option: {
      udl: '9.4',
      text: 'Set places and pairs beforehand without comment, let anyone work alone, and follow up privately afterwards. Pass on any bullying under your school’s procedure.',
    },
  },
  {
    id: 'turns',
    label: 'Waiting for a turn',
    text: 'A wait with no clear end, and nothing to do, is hard to bear.',
    option: {
      udl: '6.2',
      text: 'Show the order of turns, keep them short, and give whoever is waiting a marked place and a job, such as watching for one thing or recording.',
    },
  },
  {
    id: 'comments',
    label: 'Hurtful comments',
    text: 'One remark can make a topic unsafe for others to talk about.',
    option: {
      udl: '9.4',
      text: 'Agree beforehand how the class talks about people, and take first thoughts in writing. Stop a hurtful remark calmly, follow up in private, and report any prejudice under your school’s procedure.',
    },
  },
  {
    id: 'heated',
    label: 'Strong views',
    text: 'A topic that pupils feel strongly about can turn into taking sides against each other.',
    option: {
      udl: '9.4',
      text: 'Agree to discuss evidence and not people, take first thoughts in writing, and have pupils state another view fairly before their own.',
    },
  },
  {
    id: 'singled-out',
    label: 'Being singled out',
    text: 'A pupil can be made to feel watched, or asked to stand for a whole group.',
    option: {
      udl: '8.4',
      text: 'Tell those concerned privately what is coming, ask nobody to speak for a group, and use sources in which the people concerned speak for themselves.',
    },
  },
  {
    id: 'painful',
    label: 'Personal experience',
    text: 'The topic may remind a pupil of something painful, without warning.',
    option: {
      udl: '7.4',
      text: 'Tell those concerned privately what is coming, and use no example that points to them. Ask nobody for their own story, agree a quiet way to step out, and pass any worry to your safeguarding lead.',
    },
  },
  {
    id: 'family',
    label: 'Family',
    text: 'Anything that asks about family can expose a pupil who does not know, or would rather not say.',
    option: {
      udl: '8.4',
      text: 'Talk privately with those pupils and their carers first. Let anyone use a person or place that matters to them in place of family details, or leave that part out.',
    },
  },
  {
    id: 'money',
    label: 'Money at home',
    text: 'Examples that assume spare money can expose pupils whose families have little.',
    option: {
      udl: '8.4',
      text: 'Use invented people and budgets, supply everything that is needed, and ask nobody what their family buys or has.',
    },
  },
  {
    id: 'belief',
    label: 'Faith and belief',
    text: 'Part of a lesson can ask for something that a pupil’s faith or family does not allow.',
    option: {
      udl: '8.4',
      text: 'Ask the pupil or family beforehand what they can join in with, and offer everyone a second way to reach the same goal.',
    },
  },
  {
    id: 'exempt',
    label: 'Pupils who are excused',
    text: 'Pupils who are excused from a lesson can be left with nothing of value to do, or made to stand out.',
    option: {
      udl: '8.4',
      text: 'Arrange worthwhile work for them beforehand, without comment, in another room if they are withdrawn from the content. If they may stay and take part, offer them a real job in a group.',
    },
  },
  {
    id: 'frightening',
    label: 'A frightening subject',
    text: 'A subject that frightens a pupil can take over, in the lesson and after it.',
    option: {
      udl: '7.4',
      text: 'Tell the pupil privately what is coming, keep pictures and details mild, offer everyone a gentler example, and agree a way to step out.',
    },
  },
  {
    id: 'fear',
    label: 'Fear',
    text: '[You note {mention}. ]A real fear takes all of a pupil’s attention, and pressure makes it grow.',
    option: {
      udl: '8.2',
      text: 'Offer small stages, from watching to a slower or gentler version to the real thing, and let each pupil decide when to take the next.',
    },
  },
  {
    id: 'squeamish',
    label: 'Squeamishness',
    text: 'Realistic pictures or descriptions can make a pupil feel ill.',
    option: {
      udl: '7.4',
      text: 'Say what is coming, use simple diagrams, and let anyone look away. A pupil who feels faint lies down, with an adult beside them.',
    },
  },
  {
    id: 'fairness',
    label: 'Strong feelings',
    text: 'The lesson may stir real feelings, and they need somewhere to go.',
    option: {
      udl: '9.2',
      text: 'Say beforehand what may feel unfair or upsetting, and leave time to talk about it and what could be done.',
    },
  },
  {
    id: 'demands',
    label: 'Direct demands',
    text: 'A task with only one way in can feel like a threat, and leave “no” as the only choice.',
    option: { udl: '7.1', text: 'Offer two ways to start, put as an invitation, and step back while pupils decide.' },
  },
  {
    id: 'autistic',
    label: 'Unstated expectations',
    text: 'Expectations that are left unsaid make autistic pupils guess.',
    option: {
      udl: '8.1',
      text: 'Show a finished example, and say exactly how much to do, with whom, and what comes next.',
    },
  },
  {
    id: 'change',
    label: 'Changes',
    text: 'Unannounced changes take attention, and can be distressing.',
    option: {
      udl: '7.4',
      text: 'Show the order of the lesson and anything that is different today. Give two minutes’ notice of each change, and a place to keep unfinished work.',
    },
  },
  {
    id: 'unsettled',
    label: 'Feeling unsettled',
    text: 'Pupils who arrive unsettled cannot go straight into listening.',
    option: {
      udl: '9.2',
      text: 'Begin with two calm, predictable minutes, and agree a signal and a place for taking a break.',
    },
  },
  {
    id: 'interest',
    label: 'Seeing the point',
    text: 'Effort is hard to find when the purpose is not clear.',
    option: {
      udl: '7.2',
      text: 'Start with one way that this matters outside school, and let pupils add examples from what they care about.',
    },
  },
  {
    id: 'excited',
    label: 'Excitement and equipment',
    text: 'New equipment draws all the attention, so instructions given after it arrives are lost.',
    option: {
      udl: '8.1',
      text: 'Give the steps before the equipment, allow a minute to explore anything harmless, and rehearse one stop signal.',
    },
  },
  {
    id: 'leaving',
    label: 'Staying with the group',
    text: 'Unclear boundaries, and no agreed way to get space, make leaving the only way out.',
    option: {
      udl: '7.4',
      text: 'Show the boundary, name the adult to stay near, and agree a safe place for a break within that adult’s sight.',
    },
  },
  {
    id: 'phones',
    label: 'Screens',
    text: 'A screen within reach competes with any task that has gaps in it.',
    option: {
      udl: '7.4',
      text: 'Agree when screens are in use and when they are away, apart from any used as an aid or for health, and have the next step always on show.',
    },
  },
  {
    id: 'disclosure',
    label: 'Possible disclosures',
    text: 'The topic may lead a pupil to tell you about harm, or bring it back to them.',
    option: {
      udl: '7.4',
      text: 'Tell your safeguarding lead about the lesson beforehand. Use only invented cases, agree a quiet way to step out, never promise secrecy, and pass on any disclosure at once.',
    },
  },
  {
    id: 'correcting',
    label: 'A lot to say',
    text: 'A pupil who cares about the details has no place to put them, except into your explanation.',
    option: {
      udl: '8.3',
      text: 'Give everyone slips for questions and corrections, and set a time when you will read them. Invite the pupil to check one key fact for the class.',
    },
  },
];
