import { BODY, DISTRESS, type Pattern } from './pattern';

export const SIGNS_OF_STRAIN: readonly Pattern[] = [
  {
    ...BODY,
    id: 'aches',
    reaction: 'If they feel unwell',
    title: 'Aches that keep coming back',
    framing:
      'The pain is real, whether it starts with illness or with worry. It needs a health check as well as a look at what it comes before.',
    messages: ['It really does hurt', 'Something about this part of the day is too much'],
    causes: [
      'The aches may come before one lesson, place or event.',
      'Worry can cause real pain, and so can health problems, which only a doctor can rule out.',
    ],
    teach: 'Use a body picture to practise showing where it hurts and how much, and whether a worry came with it.',
    act: 'Believe the pain, and let the student rest or see the first aider. Sudden or severe pain needs medical help at once. Ask the family to have repeated pain checked by a doctor.',
    say: 'I believe you. Let’s look after it, and then see what else would help.',
    staff:
      'Visits to the nurse are never limited. Note the times privately, and share them with the family and school nurse.',
    script: [
      'Sometimes my body hurts at school.',
      'I can tell or show an adult where it hurts.',
      'An adult will believe me and help.',
    ],
    question: 'If the pain was real, what did the student need?',
    ask: 'Where does it hurt, and when does it usually start?',
    next: 'Believe the pain, note what it comes before and share that with the family or school nurse.',
    standsBeside: true,
  },
  {
    ...DISTRESS,
    id: 'tearing',
    needs: /\b(?:(?:rips|tears|screws) (?:\w+ ){0,2}up|scribbles (?:\w+ )?(?:out|over)|crumples)/i,
    reaction: 'If work is torn or spoiled',
    title: 'When the work gets destroyed',
    framing:
      'Destroying work gets rid of something that has become painful to look at. It may be too hard, or not how the student wanted it.',
    messages: ['I can’t bear this piece of work', 'I need a way to stop'],
    causes: [
      'There may be no other way to pause, start again or keep work private.',
      'Frustration or shame can arrive faster than words.',
    ],
    teach:
      'Practise turning the page over as a signal for “I need to stop”, then choosing help, a pause or a fresh sheet.',
    act: 'Make no comment on the page. Allow a pause, and do not ask for lost work to be done again.',
    say: 'That page was too much. Help, a pause or a fresh sheet?',
    staff: 'Check in early in each task, let first tries go on a whiteboard and treat a turned-over page as a request.',
    script: [
      'Sometimes my work gives me a big feeling.',
      'I can turn the page over and have a pause.',
      'An adult will help when I am ready.',
    ],
    question: 'What might that piece of work have come to mean to the student?',
    ask: 'What did you think when you looked at the page?',
    next: 'Agree that turning the page over means “I need to stop”, and honour it.',
    within: ['perfection', 'correction', 'too-much-work', 'praise', 'work-unseen'],
  },
];
