import type { Subject } from '../topics/topic';

/** What lets pupils in to any lesson of a subject, for a plan that names no support of its own. */
export const SIGNS_BY_SUBJECT: Partial<Record<Subject, string>> = {
  sport: 'The learning is physical, so pupils can show real skill without reading, writing or speaking.',
  music: 'The learning comes through sound and doing, which gives a way in to pupils who find print hard.',
  art: 'Pupils can show their ideas visually, and more than one result can be a good one.',
  making: 'The work is practical and ends in something real, so success does not rest on reading or writing.',
  drama: 'Pupils can show ideas through movement and voice, which gives a way in besides writing.',
  science: 'The lesson is about something that can be observed, so pupils can reason from what they notice.',
  computing: 'Work on a computer can be undone and tried again, and does not depend on handwriting.',
  languages: 'The same few patterns are used again and again, so pupils get many tries at each.',
  wellbeing: 'The lesson gives time to something that matters in pupils’ lives, and makes it all right to talk about.',
};
