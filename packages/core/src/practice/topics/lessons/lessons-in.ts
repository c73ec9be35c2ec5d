import type { Topic } from '../topic';

export interface Shared extends Pick<Topic, 'subjects' | 'express'> {
  /** A third way in, where the subject's own does not suit. */
  way?: string;
}

export const lessonsIn = ({ way, ...shared }: Shared, lessons: readonly Omit<Topic, 'id' | keyof Shared>[]): Topic[] =>
  lessons.map((lesson) => ({
    id: lesson.name.replace(/\W+/g, '-'),
    ...shared,
    ...lesson,
    ways: way ? [...lesson.ways, way] : lesson.ways,
  }));
