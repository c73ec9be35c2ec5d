import { expect, it } from 'vitest';
import { readLesson } from '../../lesson/read';
import { isAnAside } from './asides';
import { hasActionsApart } from './jobs';
import { homeworkIn, withLecture } from './lecture';

const BACKGROUND = 'Many students arrive unsure of this topic, so give the students plenty of time with it. '.repeat(
  10,
);

it('finds what pupils do during a lecture', () => {
  const lesson = readLesson(
    `Similar Triangles\n\n${BACKGROUND}\n\nNow, sketch two nested triangles on the board. Point out that matching angles stay equal. Point out that this is handy. By then they are ready for the worksheet.`,
  );
  expect(withLecture(lesson, [], lesson.moments).map(({ text }) => text)).toEqual([
    'Watch the teacher sketch two nested triangles on the board',
    'Listen to the teacher explain that matching angles stay equal',
    'Work through the worksheet on “Similar Triangles”',
  ]);
});

it('offers only homework that has a name', () => {
  expect(homeworkIn('Homework: “Scale Factors”')?.text).toBe('Do the homework “Scale Factors”');
  expect(homeworkIn('Homework: none this week')).toBeUndefined();
});

it('tells two actions from one that takes two verbs', () => {
  expect(hasActionsApart('Paint the paper plate yellow and hang it on the line')).toBe(true);
  expect(hasActionsApart('Find the three adverbs and circle them in green')).toBe(false);
});

it('takes no step from a home-made filter for an eclipse, but allows a projector', () => {
  const isLeftOut = (source: string) =>
    readLesson(source).moments.every((_, index, all) => isAnAside(all, index, true));
  expect(isLeftOut('Tape foil across the frame. Watch the eclipse through it.')).toBe(true);
  expect(isLeftOut('Tape foil across the frame. Make a pinhole. Watch the eclipse on the card.')).toBe(false);
});
