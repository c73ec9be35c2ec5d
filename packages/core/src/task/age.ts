import type { AgeBand } from '../generation/wire';

const KEY_STAGES: readonly AgeBand[] = ['5-7', '7-11', '11-14', '14-18', '14-18'];

const bandOfYear = (year: number): AgeBand => (year <= 2 ? '5-7' : year <= 6 ? '7-11' : year <= 9 ? '11-14' : '14-18');

/** The age band that a text names ("Year 4", "3rd grade", "GCSE"), which is surer than the remembered one. */
export function ageNamedIn(text: string): AgeBand | undefined {
  const year = /\b(?:year |yr ?|y)(\d{1,2})\b/i.exec(text)?.[1];
  if (year) return bandOfYear(Number(year));
  const grade = /\bgrade (\d{1,2})\b|\b(\d{1,2})(?:st|nd|rd|th)[ -]grade/i.exec(text);
  if (grade) return bandOfYear(Number(grade[1] ?? grade[2]) + 1);
  const stage = /\bKS ?([1-5])\b/i.exec(text)?.[1];
  if (stage) return KEY_STAGES[Number(stage) - 1];
  if (/\b(?:GCSE|A[- ]level|sixth form)\b/i.test(text)) return '14-18';
  return /\b(?:reception|kindergarten|EYFS)\b/i.test(text) ? '5-7' : undefined;
}
