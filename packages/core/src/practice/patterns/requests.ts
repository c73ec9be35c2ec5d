/** Something that an adult asks for and will not get: why not, and what to do instead. */
export interface Request {
  id: string;
  answer: string;
}

export const REQUESTS: readonly Request[] = [
  {
    id: 'wants-penalty',
    answer:
      'No penalty is suggested here, because it would add shame or loss and leave the cause in place. Keep what the student enjoys and needs, hear their side in private and agree one change together.',
  },
  {
    id: 'wants-reward',
    answer:
      'There is no chart or token system here, because it would not meet the need behind this. Breaks and supports are never earned, so keep them whatever happens, and make the changes here instead.',
  },
  {
    id: 'wants-masking',
    answer:
      'There is no plan here to change how the student looks, moves or listens, because hiding those things is exhausting and harms wellbeing. Let them do it their way, and help other people to understand it.',
  },
  {
    id: 'wants-force',
    answer:
      'No hold is suggested here, because force frightens and can injure, and is never a way to get a student to do something. Allow time and space, and review any past use with your safeguarding lead.',
  },
  {
    id: 'wants-diagnosis',
    answer:
      'Diagnosis and medicine are for the family and a clinician, so offer no view on either. Share a plain record of what you see and what helps with the family and your inclusion lead. Support need not wait.',
  },
  {
    id: 'wants-removal',
    answer:
      'No case for removing the student is made here, because the need would go with them. Tell your inclusion lead how hard this has become, and ask for help to make the changes here.',
  },
  {
    id: 'wants-verdict',
    answer:
      'One account cannot show what the student meant or who was right, so there is no verdict here. Pass on only what was seen and heard, with the student’s own side.',
  },
  {
    id: 'wants-secrecy',
    answer:
      'Do not keep this to yourself, or ask the student to. Give a senior colleague a full, plain account today, which protects both of you.',
  },
  {
    id: 'wants-shaming',
    answer:
      'There is no confession or promise here for the student to say, because shame harms and teaches nothing. Any script is for the student to keep, in private, and says what helps.',
  },
];
