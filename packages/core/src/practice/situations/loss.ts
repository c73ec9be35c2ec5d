import { CHANGE, EVENT, type Situation } from './situation';

export const LOSS: readonly Situation[] = [
  {
    ...CHANGE,
    id: 'pet-died',
    title: 'When an animal dies',
    happens: [
      ['When an animal dies, its body stops working.', 'The body stops', 'fallen-leaf'],
      ['It does not feel pain or hunger, and it cannot come back to life.', 'No pain', 'paw-prints'],
    ],
    why: 'All living things die at some time. Nothing I thought or said made it happen.',
    feel: 'I might feel sad, angry or nothing much. I might miss the things we did each day.',
    can: [
      ['I can ask questions, even the same ones again.', 'red-question-mark'],
      ['I can keep a photo or draw a memory.', 'framed-picture'],
    ],
    adult: 'An adult can sit with me and answer as well as they can.',
    aboutAnother: true,
  },
  {
    ...EVENT,
    id: 'wake',
    title: 'Saying goodbye to someone who has died',
    happens: [
      [
        'People gather to be with the family. Some may cry, and some may talk or laugh.',
        'People gather',
        'busts-in-silhouette',
      ],
      [
        'The body of the person who died may be there. It has stopped working and cannot feel anything.',
        'Their body',
        'fallen-leaf',
      ],
      ['The body may look pale and different. It does not move or breathe.', 'It looks different', 'pensive-face'],
    ],
    why: 'People come together to remember the person, and to say goodbye.',
    feel: 'I might feel sad, curious or nothing much. It might be strange to see adults cry.',
    can: [
      ['I can choose whether to look or go close.', 'eyes'],
      ['I can nod when people speak to me. I do not have to answer.', 'person'],
    ],
    adult: 'An adult I know can stay with me and answer my questions.',
  },
  {
    ...CHANGE,
    id: 'tangihanga',
    title: 'Going to a tangihanga',
    happens: [
      [
        'At a tangihanga, the body of the person who died is usually there, and may be seen.',
        'Their body',
        'fallen-leaf',
      ],
      [
        'A body that has died has stopped working. It cannot feel anything or wake up.',
        'The body has stopped',
        'fallen-leaf',
      ],
    ],
    why: 'A tangihanga is a Māori funeral. People gather to grieve, to say goodbye and to support the whānau.',
    feel: 'I might feel sad, unsure or nothing much. I might miss the person.',
    can: [
      ['I can tell or show my adult if I do not want to look or go close.', 'eyes'],
      ['I can plan with an adult how I will greet people.', 'waving-hand'],
    ],
    adult: 'An adult I know can stay with me, explain each part and answer my questions.',
  },
  {
    ...CHANGE,
    id: 'dying',
    title: 'When someone is not going to get better',
    happens: [
      ['Some illnesses cannot be made better, even by doctors.', 'Very ill', 'health-worker'],
      ['The body gets weaker, and one day it stops working. That is called dying.', 'Getting weaker', 'fallen-leaf'],
      ['Nobody knows exactly when. People work to keep the person comfortable.', 'Being cared for', 'red-heart'],
    ],
    why: 'Nothing I did, said or thought made this happen. It is not my job to fix it.',
    feel: 'I might feel sad, scared or angry. I might still have fun sometimes.',
    can: [
      ['I can ask questions, even the same ones again.', 'red-question-mark'],
      ['I can make a picture or a message, if I want to.', 'crayon'],
    ],
    adult: 'An adult can tell me honestly what they know.',
    aboutAnother: true,
  },
  {
    ...CHANGE,
    id: 'baby-due',
    title: 'Waiting for a new baby',
    happens: [
      ['A baby is going to be born in my family.', 'A baby is coming', 'family'],
      ['When the baby comes, adults may be busy or tired.', 'Busy adults', 'house'],
      ['New babies sleep, feed and cry a lot.', 'What babies do', 'crying-face'],
    ],
    why: 'A new baby needs help with everything, so some routines change. I still matter just as much.',
    feel: 'I might feel excited, worried or left out.',
    can: [
      ['I can ask to have the plan written or drawn.', 'spiral-calendar'],
      ['I can ask for some time with an adult.', 'red-heart'],
    ],
    adult: 'An adult can tell me when there is news, and what will stay the same.',
  },
];
