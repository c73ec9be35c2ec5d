import { sentencesOf } from '../text/sentences';
import { oneLine } from '../text/words';
import type { Lesson, Moment } from './lesson';

export function readLesson(text: string): Lesson {
  const moments = sentencesOf(text).map((s): Moment => ({ text: oneLine(s), quote: oneLine(s), role: 'pupil' }));
  return { title: moments[0]?.text ?? '', materials: [], moments, activities: [{ title: 'Whole lesson', moments }] };
}
