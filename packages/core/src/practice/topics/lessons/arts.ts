import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['art'],
  express: 'Offer a choice of tools and a ready-drawn outline, and let pupils point to or say what they did.',
};

export const ARTS = lessonsIn(SHARED, [
  {
    name: 'colour mixing',
    cue: says('colou?r (?:wheel|mixing|theory)|(?:primary|secondary|warm and cool) colou?rs|tints'),
    covers: 'mix shade tone paint warm cool complementary',
    goal: 'mix colours on purpose, and say how they made each one',
    snag: 'A little dark paint swamps a light one, and a muddy mix cannot be undone.',
    words: ['primary', 'secondary', 'tint', 'shade'],
    choice: 'Let pupils choose which colours to explore first, and what to paint with them.',
    show: 'Show a labelled colour wheel with its warm and cool halves marked, beside a strip running from tint to shade.',
    opener: 'Show a painting, and ask how many versions of one colour pupils can find.',
    model:
      'Mix two primaries, adding the darker a little at a time. Add white for a tint and a touch of black for a shade, rinsing the brush between.',
    practice: 'Pupils mix and label a strip of today’s colours, then use them in a small picture.',
    stretch: 'Pupils create one shape in warm colours and one in cool, and judge how the mood differs.',
    check: 'Point to a colour. Look for the pupil mixing a close match, and saying what went into it.',
    job: 'keeps a chart of the group’s colour recipes',
    ways: [
      'Ask which colours belong to {interest}, and whether they are warm or cool. The student mixes one, with a tint and a shade of it.',
      'Give two outlines of something to do with {interest}. The student paints one in warm mixes and one in cool, using tints and shades for light and shadow.',
    ],
  },
  {
    name: 'one-point perspective',
    cue: says('(?:one|1|single)[- ]point perspective|vanishing point'),
    covers: 'draw drawing street room corridor box city horizon line depth',
    goal: 'use a horizon and a vanishing point to show depth',
    snag: 'Pupils draw what they know about a shape, and not how it looks from one place.',
    words: ['horizon', 'vanishing point', 'guide line'],
    choice: 'Let pupils choose what their boxes become, such as buildings, furniture or letters.',
    show: 'Trace the edges in a photo of a street to where they meet, beside a drawing in three stages.',
    opener: 'Show a photo of a straight road, and ask why it seems to narrow.',
    model:
      'Draw a horizon, a point and a square. Join the corners lightly to the point, and close the box with lines parallel to the front.',
    practice: 'Pupils draw boxes above, on and below the horizon, then turn them into a scene.',
    stretch: 'Pupils analyse a drawing with one wrong line, and mend it.',
    check: 'Ask for one new box. Look for its depth lines meeting at the point, and its uprights staying upright.',
    job: 'lays a ruler along each depth line to check that it reaches the point',
    ways: [
      'Ask for a place to do with {interest} that stretches into the distance. The student draws it from boxes, with one vanishing point.',
      'Bring a picture to do with {interest} that shows depth. The student traces its lines to the vanishing point, then adds an object that fits.',
    ],
  },
]);
