import type { Section, Shape } from '../../shapes/doc';
import type { Frame, Row } from '../marks';
import { board } from './board';
import { cards } from './cards';
import { meter } from './meter';
import { moves } from './moves';
import { list, paragraph, questions, reveal } from './prose';
import { steps, timeline } from './sequences';
import { table } from './table';

export const DRAW: Record<Shape, (section: Section, frame: Frame) => Row[]> = {
  paragraph,
  list,
  steps,
  cards,
  moves,
  table,
  timeline,
  board,
  questions,
  reveal,
  meter,
};
