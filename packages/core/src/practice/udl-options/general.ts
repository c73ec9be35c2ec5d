import type { Design } from './strand';

/** For a topic in no strand that the library knows. */
export const GENERAL_DESIGN: Design = {
  id: 'general',
  goal: 'explain the main idea of {topic} with an example',
  barrier: 'New words and new ideas arrive together, and one way of explaining will not reach everyone.',
  options: [
    { udl: '7.2', text: 'Collect pupils’ own questions about {topic}, and let each choose one to follow.' },
    {
      udl: '8.2',
      text: 'Offer the main task with a started example, with prompts only or open-ended, and let pupils choose.',
    },
    { udl: '2.1', text: 'Teach three key words, each with a picture, an example and a non-example.' },
    { udl: '2.5', text: 'Explain the main idea with a real example and a simple diagram, and leave both on show.' },
    { udl: '5.1', text: 'Let pupils show what they know by a labelled drawing, speech, writing or a demonstration.' },
    { udl: '6.3', text: 'Give a four-box organiser: what it is, an example, a non-example, why it matters.' },
  ],
  opener: 'Show a picture or object linked to {topic}. Pupils note what they know and wonder.',
  model: 'Go through one clear example, adding each key word to a diagram.',
  practice: 'Pupils work through a second example and fill in their organiser.',
  stretch: 'Give two examples. Pupils judge which shows the idea better, then create one of their own.',
  check: 'Give one new example. Pupils say or show how today’s idea applies to it.',
};
