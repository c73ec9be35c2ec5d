import { CHANGE, PEOPLE, type Situation } from './situation';

export const NEW_EXPERIENCES: readonly Situation[] = [
  {
    ...PEOPLE,
    id: 'banter',
    title: 'Friendly teasing and unkind teasing',
    happens: [
      ['Some friends tease each other as a way of being friendly.', 'Friendly teasing', 'speech-balloon'],
      ['Friendly teasing usually goes both ways, and stops when someone asks.', 'Both ways', 'left-right-arrow'],
      ['When it only goes one way or does not stop, it is unkind.', 'Unkind teasing', 'stop-sign'],
    ],
    why: 'The same words can be friendly or unkind. Lots of people find it hard to tell which.',
    feel: 'I might feel confused, included or hurt. If it hurts, that counts.',
    can: [
      ['I can check later with someone I trust, and ask what it meant.', 'red-question-mark'],
      ['I can say, “Please stop,” or walk away.', 'speech-balloon'],
    ],
    adult: 'An adult can go through what was said with me in private, and act if it was unkind.',
  },
  {
    ...CHANGE,
    id: 'own-fast',
    title: 'When I am fasting',
    happens: [
      [
        'On a day when I fast, lunchtime is different. There is still a break from lessons.',
        'A different lunchtime',
        'three-oclock',
      ],
      ['On other days, my usual routine comes back.', 'Usual days', 'spiral-calendar'],
    ],
    why: 'Fasting matters to many people’s faith. Looking after my health matters too.',
    feel: 'I might feel proud, hungry or tired. I might miss my usual lunchtime.',
    can: [
      ['If I feel ill or dizzy, I can tell an adult straight away, and eat or drink.', 'cup-with-straw'],
      ['I can plan where I will go at lunchtime.', 'clipboard'],
    ],
    adult: 'An adult can help me write down my plan for those days.',
  },
  {
    ...CHANGE,
    id: 'moving-away',
    title: 'Moving to a new place',
    happens: [
      ['I will have a different home and a different school.', 'New home, new school', 'house'],
      ['Our things are packed and taken there.', 'Packing', 'package'],
      ['Getting used to a new place usually takes time.', 'It takes time', 'hourglass-not-done'],
    ],
    why: 'Families move for reasons such as work. Adults make that decision, and it is not because of me.',
    feel: 'I might feel sad, excited or tired of changes. I might miss people and places.',
    can: [
      ['I can choose how to say goodbye, and ask about keeping in touch.', 'waving-hand'],
      ['I can keep a special thing with me during the move.', 'teddy-bear'],
    ],
    adult: 'An adult can tell me what is known so far, and tell my next school what helps me.',
  },
  {
    ...CHANGE,
    id: 'role-play',
    title: 'Playing a part',
    happens: [
      [
        'Sometimes people play a part, and say things that their character would say.',
        'Playing a part',
        'performing-arts',
      ],
      ['A character may sound cross or unkind. That is part of the pretending.', 'Pretending', 'speaking-head'],
      ['When it ends, everyone goes back to being themselves.', 'It ends', 'chequered-flag'],
    ],
    why: 'Playing a part is a way to learn and practise. It is not lying, because everyone has agreed that it is pretend.',
    feel: 'It might feel fun, strange or too real.',
    can: [
      ['I can ask beforehand what people are likely to say.', 'red-question-mark'],
      ['I can check afterwards, “Was that part of the pretending?”', 'speech-balloon'],
    ],
    adult: 'An adult can practise with me, and say clearly when the pretending starts and stops.',
  },
  {
    ...CHANGE,
    id: 'eating',
    title: 'Eating my way',
    happens: [
      ['People eat different foods, and different amounts.', 'Different foods', 'fork-and-knife-with-plate'],
      ['Some foods feel safe to me. Others may not.', 'Safe foods', 'sandwich'],
      ['Sometimes there is food near me that I do not want.', 'Other food', 'eyes'],
    ],
    why: 'Tastes, smells and textures feel different to different people. Eating the foods I can manage gives my body energy.',
    feel: 'Some foods might make me feel worried or sick.',
    can: [
      ['I can eat what feels OK, and leave the rest.', 'thumbs-up'],
      ['I can say or show, “No thank you.”', 'person-gesturing-no'],
    ],
    adult: 'An adult can help make sure that there is something I can eat.',
  },
];
