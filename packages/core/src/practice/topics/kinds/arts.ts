import { says } from '../../triggers/cues';
import type { Kind } from '../topic';

export const ARTS: readonly Kind[] = [
  {
    id: 'in-a-style',
    suits: ['art'],
    cue: says(
      'in the style of|pop art|cubis\\w+|impressionis\\w+|surrealis\\w+|pointillis\\w+|artist study|van gogh|picasso|monet|kandinsky|matisse|hokusai|warhol|kusama|mondrian',
    ),
    goal: 'use two features of the style in a piece of their own',
    snag: '“In the style of” does not say what to borrow, and a famous picture can make a first try feel like failure.',
    choice: 'Let pupils choose their subject, and which two features of the style to borrow.',
    show: 'Show two works for {topic}, with three features of the style labelled, beside your own sample at each stage.',
    express: 'Offer a choice of tools and grips, a starting outline, and scrap for trying things.',
    opener: 'Show two works in the style, and ask what they share.',
    model: 'Try one feature for {topic} a step at a time, including a slip and how you use it.',
    practice: 'Pupils try each feature small, then use two in their own piece.',
    stretch: 'Pupils judge which feature makes their piece most like the style.',
    check: 'Pupils point to two features that they borrowed, and one choice of their own.',
    job: 'spots one feature of the style in each person’s work',
    ways: [
      'Offer {object} as the subject of the student’s first trial, using two features from {topic}.',
      'Bring a picture to do with {interest}, to put beside the artist’s. The student lists what the artist would change, then makes those changes.',
    ],
  },
  {
    id: 'composing',
    suits: ['music'],
    cue: says(
      'compos\\w+|(?:writ|creat|mak)\\w+ (?:\\w+ ){0,3}(?:melod\\w+|tunes?|songs?|soundscapes?|soundtracks?)|improvis\\w+',
    ),
    goal: 'make a short piece that they can repeat, and explain one choice',
    snag: 'With every note available it is hard to start, and a good idea vanishes unless it is written down.',
    words: ['pattern', 'repeat', 'change'],
    choice: 'Let pupils choose their sound, and a mood or scene for it.',
    show: 'Give a grid of beats for {topic}, with only the notes or sounds to be used marked on it and on the instrument.',
    express: 'Let pupils keep their piece as letters, symbols or a recording, and play it or direct a partner.',
    opener: 'Play two short ideas, and ask which is easier to remember, and why.',
    model: 'Make up a short idea for {topic} aloud: try it, write it in the grid, repeat it and change its ending.',
    practice: 'Pupils try three short ideas, keep one and build it into a piece.',
    stretch: 'Pupils create two endings, and judge which sounds more finished.',
    check: 'Listen to each piece at the pupil’s place. Look for today’s notes or pattern, played the same way twice.',
    job: 'writes down the group’s best idea before it is lost',
    ways: [
      'Ask for a short phrase about {interest}. The student taps its rhythm, then gives each syllable a note, as the start of their own piece.',
      'Play a theme or sound to do with {interest}, at a volume that the student chooses. They draw its shape, and borrow that for their piece.',
    ],
  },
];
