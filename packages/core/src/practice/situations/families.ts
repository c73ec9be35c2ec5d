import { CHANGE, EVENT, PEOPLE, type Situation } from './situation';

/** Each is true of a whole family of situations, for a request that no narrower entry surely fits. */
export const FAMILY_SCRIPTS: readonly Situation[] = [
  {
    ...EVENT,
    id: 'gathering',
    title: 'A special gathering',
    happens: [
      ['People usually gather in one place.', 'People gather', 'busts-in-silhouette'],
      ['There may be talking, music or some waiting.', 'Listen and wait', 'ear'],
      ['When it is over, people leave.', 'It ends', 'door'],
    ],
    why: 'People come together to mark something that matters to them. There is usually a set order to follow.',
    feel: 'I might feel interested, or unsure what comes next. It might feel long.',
    can: [
      ['I can ask to go through the order beforehand.', 'clipboard'],
      ['I can ask for a place at the edge.', 'chair'],
    ],
    adult: 'An adult can explain each part, and step out with me.',
  },
  {
    ...CHANGE,
    id: 'new-activity',
    title: 'Trying an activity',
    happens: [
      ['An adult usually explains what to do.', 'An adult explains', 'teacher'],
      ['Some parts may be new to me. People learn them a little at a time.', 'A little at once', 'footprints'],
    ],
    why: 'Trying an activity is a way to find out what it is like. Nobody has to be good at it straight away.',
    feel: 'I might feel excited, nervous or both.',
    can: [
      ['I can ask to watch first.', 'eyes'],
      ['I can ask to see photos or the plan beforehand.', 'camera'],
    ],
    adult: 'The adult in charge can show me a step again, or find another way to join in.',
  },
  {
    ...CHANGE,
    id: 'home-change',
    title: 'When things are different at home',
    happens: [
      ['Sometimes things change in a family or a home.', 'A change', 'house'],
      ['Some routines may be different. Others may stay the same.', 'Routines', 'spiral-calendar'],
    ],
    why: 'Families go through changes for many reasons. It is not my fault, and it is not my job to fix it.',
    feel: 'I might feel worried, cross or tired. I might think about it at school.',
    can: [
      ['I can talk, write or draw about it when I want to.', 'memo'],
      ['I can ask what is changing and what is not.', 'red-question-mark'],
    ],
    adult: 'An adult at school can listen, and help if I need something.',
    aboutAnother: true,
  },
  {
    ...PEOPLE,
    id: 'with-people',
    title: 'Being with other people',
    happens: [
      ['People like different things, and show it in different ways.', 'People differ', 'busts-in-silhouette'],
      ['It is not always easy to tell what another person wants.', 'Hard to tell', 'thinking-face'],
      ['Asking is one way to find out.', 'Asking', 'speech-balloon'],
    ],
    why: 'Nobody can see another person’s thoughts. What I need matters, and so does what they need.',
    feel: 'I might feel keen, confused or hurt.',
    can: [
      ['I can ask, “Is this OK with you?”', 'speech-balloon'],
      ['I can say or show what I need.', 'raised-hand'],
    ],
    adult: 'An adult can explain in clear words, in private, and listen to my side.',
  },
  {
    ...CHANGE,
    id: 'schoolwork',
    title: 'When school work is hard',
    happens: [
      ['Some school work feels easy. Some takes more time or more tries.', 'Easy and hard', 'pencil'],
      ['Most work can be split into small steps.', 'Small steps', 'footprints'],
    ],
    why: 'People learn in different ways and at different speeds. Finding something hard does not mean that I cannot learn it.',
    feel: 'I might feel stuck, tired or cross.',
    can: [
      ['I can point to the part that is hard.', 'backhand-index-pointing-right'],
      ['I can ask to see an example.', 'eyes'],
    ],
    adult: 'An adult can do the first part with me, or find another way to do it.',
  },
  {
    ...CHANGE,
    id: 'senses',
    title: 'When my senses notice a lot',
    happens: [
      ['Places have their own lights, sounds, smells and feelings.', 'Many signals', 'sparkles'],
      ['Some are stronger than others.', 'Some are strong', 'high-voltage'],
    ],
    why: 'My senses may notice more than other people’s do. What I feel is real.',
    feel: 'It might hurt, or make it hard to think. I might feel tired afterwards.',
    can: [
      ['I can show an adult what feels too strong.', 'backhand-index-pointing-right'],
      ['I can ask to move further away from it.', 'person-walking'],
    ],
    adult: 'An adult can help change it, or find me another place.',
  },
  {
    ...CHANGE,
    id: 'worrying',
    title: 'When I have a worry',
    happens: [
      ['Everyone has worries sometimes.', 'Worries', 'thought-balloon'],
      ['A worry can keep coming back, even after I hear an answer.', 'It comes back', 'repeat-button'],
      ['Sharing a worry often helps.', 'Sharing helps', 'speech-balloon'],
    ],
    why: 'A worry is my brain trying to keep me safe. True facts and a plan can make it smaller.',
    feel: 'My tummy might feel tight. It might be hard to think about other things.',
    can: [
      ['I can tell, write or draw my worry.', 'memo'],
      ['I can ask for the answer on paper, to look at again.', 'page-facing-up'],
    ],
    adult: 'An adult can listen, tell me what is true and make a plan with me.',
  },
  {
    ...CHANGE,
    id: 'body-care',
    title: 'Looking after my health',
    happens: [
      ['Every body needs looking after. Different bodies need different things.', 'Bodies differ', 'person'],
      ['Something new for my body may feel strange at first.', 'Strange at first', 'thought-balloon'],
    ],
    why: 'Looking after my body helps it stay well. I have a right to know what is happening to it.',
    feel: 'I might feel unsure, embarrassed or fed up.',
    can: [
      ['I can tell or show an adult if something hurts or feels wrong.', 'person-raising-hand'],
      ['I can ask my questions in private.', 'red-question-mark'],
    ],
    adult: 'An adult I trust can explain each part, and ask before they help.',
  },
  {
    ...CHANGE,
    id: 'routine',
    title: 'A part of my school day',
    happens: [
      ['Some parts of the school day have their own steps.', 'Steps', 'footprints'],
      ['The steps are usually the same each time. Learning them takes practice.', 'Practice', 'repeat-button'],
    ],
    why: 'Routines help lots of people share one school. They let me know what comes next.',
    feel: 'I might feel rushed or unsure. I might like knowing the order.',
    can: [
      ['I can ask for the steps in words or pictures.', 'clipboard'],
      ['I can ask to practise when it is quiet.', 'muted-speaker'],
    ],
    adult: 'An adult can show me the next step.',
  },
];
