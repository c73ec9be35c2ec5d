import { CHANGE, type Situation } from './situation';

export const STAFF_CHANGES: readonly Situation[] = [
  {
    ...CHANGE,
    id: 'adult-change',
    title: 'When the adults at school change',
    happens: [
      ['The adults who work with me sometimes change.', 'Adults change', 'teacher'],
      [
        'Each adult has their own way of doing things. Getting used to it takes time.',
        'New ways',
        'hourglass-not-done',
      ],
    ],
    why: 'Schools plan where each adult works, and plans can change. It is not because of anything I did.',
    feel: 'I might feel unsure, sad or curious. I might miss how things were.',
    can: [
      ['I can ask what will stay the same.', 'spiral-calendar'],
      ['I can help make a page about what I like and need.', 'card-index'],
    ],
    adult: 'Adults who know me can pass on what helps me.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'two-teachers',
    title: 'Having more than one teacher',
    happens: [
      ['Some classes have more than one teacher.', 'More than one', 'teacher'],
      ['Each teacher may do some things in their own way.', 'Different ways', 'left-right-arrow'],
      ['The teachers tell each other how the class is getting on.', 'They share news', 'speech-balloon'],
    ],
    why: 'Teachers sometimes share the work of one class. It is not because of anything I did.',
    feel: 'I might feel muddled about who is coming. I might like one way better.',
    can: [
      ['I can ask for a calendar that shows who is teaching.', 'spiral-calendar'],
      ['I can show each teacher what helps me.', 'card-index'],
    ],
    adult: 'Either teacher can help me, and can pass a message to the other.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'student-teacher',
    title: 'Someone who is learning to teach',
    happens: [
      ['A student teacher is an adult who is learning to be a teacher.', 'Student teacher', 'teacher'],
      ['They may watch some lessons and teach others.', 'Watching and teaching', 'eyes'],
      ['They stay for a while, and then their time with us ends.', 'For a while', 'spiral-calendar'],
    ],
    why: 'People learn to teach by practising with a real class. My usual teacher is still my teacher.',
    feel: 'I might feel curious, or unsure who to listen to.',
    can: [
      ['I can ask who is teaching each lesson.', 'red-question-mark'],
      ['I can show them what helps me, when I am ready.', 'card-index'],
    ],
    adult: 'My usual teacher can tell them what I need.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'sharing-adult',
    title: 'When my helper is with someone else',
    happens: [
      ['Sometimes the adult who helps me is beside me.', 'Beside me', 'teacher'],
      ['Sometimes they work with other people, or have a break.', 'Somewhere else', 'busts-in-silhouette'],
      ['Help is still there when I need it.', 'Help is there', 'person-raising-hand'],
    ],
    why: 'School adults have several jobs to do. It does not mean that I have done anything wrong.',
    feel: 'I might feel unsure or left out. I might feel proud of what I do by myself.',
    can: [
      ['I can ask when they will check on me next.', 'three-oclock'],
      ['I can use a card or signal to show that I need help.', 'card-index'],
    ],
    adult: 'An adult can show me who to go to in the meantime.',
  },
  {
    ...CHANGE,
    id: 'new-head',
    title: 'A new leader for our school',
    happens: [
      ['Sometimes a different person takes over leading a school.', 'New leader', 'teacher'],
      ['They may visit classes or speak to the whole school.', 'Meeting everyone', 'speaking-head'],
      ['Some things may change. Many things usually stay the same.', 'Much stays the same', 'school'],
    ],
    why: 'When one leader moves on, another is needed to look after the school.',
    feel: 'I might feel curious or unsure. I might miss the person I knew.',
    can: [
      ['I can ask to see their photo first.', 'framed-picture'],
      ['I can say hello in my own way, when I am ready.', 'waving-hand'],
    ],
    adult: 'My teacher can tell me about any changes that they know of.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'class-split',
    title: 'When I join another class for a while',
    happens: [
      ['Sometimes pupils spend some time with a different class.', 'Another class', 'door'],
      ['The room, the adult and the work may be different.', 'Different things', 'school'],
      ['I still belong to my own class.', 'Still my class', 'busts-in-silhouette'],
    ],
    why: 'Every pupil needs to be with a teacher, even on days when plans change. I am not in trouble.',
    feel: 'I might feel out of place, or unsure where to sit.',
    can: [
      ['I can take something familiar with me.', 'backpack'],
      ['I can ask where to sit, and when I go back.', 'red-question-mark'],
    ],
    adult: 'An adult can take me there, and tell the teacher what helps me.',
  },
];
