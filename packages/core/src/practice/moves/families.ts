import { ACTIVITY_FAMILIES } from './activity-families';
import type { Family } from './family';
import { LANGUAGE_FAMILIES } from './language-families';
import { SUBJECT_FAMILIES } from './subject-families';

export const THINKING: Family = {
  id: 'thinking',
  minor: ['literacy', 'anxiety', 'sensory', 'executive function', 'social', 'attention and movement'],
  situations: ['open-question', 'asking', 'any-question', 'explain-why', 'explain-reasoning'],
  questions: true,
  cue: /^(?:what|why|how|which)\b[^?]{10,120}\?|^(?:identify|suggest|formulate|name(?! on)) \w+ \w/i,
  phrases: ['Why did it happen?', 'What is the reason?', 'Identify two examples', 'Suggest a way to do it'],
  moves: {
    sensory:
      'Show this question by itself, with the rest of the page or board covered, and keep the room quiet while pupils think.',
    'executive function':
      'Pick out the word that says what this asks for, and point to the work or example that will help. Say how many points are enough.',
    communication:
      'Give the first few words of an answer to this, then wait ten seconds. Accept one that is drawn or pointed to.',
    social:
      'Let pupils try their answer to this on one named partner, with set words to reply: “I had that too” or “I had something different.”',
    'attention and movement':
      'Have everyone put an answer to this on a sticky note and walk it to the board. Compare two or three before moving on.',
    literacy:
      'Read this question aloud and explain its hardest word. List a few words an answer might use, and accept it spoken.',
    anxiety:
      'Let pupils draft an answer to this on scrap paper before anyone sees or hears it. Say that “I am not sure yet” is welcome.',
  },
};

export const FAMILIES: readonly Family[] = [...SUBJECT_FAMILIES, ...ACTIVITY_FAMILIES, ...LANGUAGE_FAMILIES, THINKING];
