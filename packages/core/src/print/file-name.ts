import { guardNames } from '../safety/names';
import { cut, fold, oneLine } from '../text/words';
import type { PrintJob } from './job';

/** Three bytes a character stays well inside the 255 that file systems allow. */
const TITLE_LENGTH = 50;

const tidy = (text: string) =>
  oneLine(
    text
      .replace(/&/g, ' and ')
      .replace(/['’]/g, '')
      .replace(/[^\p{L}\p{M}\p{N}-]+/gu, ' '),
  );

const withoutNames = (title: string, names: readonly string[]) =>
  tidy(guardNames(names).strip(title)).replace(/(?: (?:for|with|and|by))+$|^(?:and |[ -])+|[ -]+$/gi, '');

/** Such as "Step Cards - Fractions week 3 - 2027-01-06.pdf". It never holds the name of a child that it was printed for. */
export function pdfFileName(...jobs: readonly PrintJob[]): string {
  const job = jobs[0]!;
  const results = new Set(jobs.map(({ doc, toolName, date }) => JSON.stringify([doc.title, toolName, date]))).size;
  const date = new Date(job.date);
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0'));
  const tool = jobs.every(({ toolName }) => toolName === job.toolName) ? tidy(job.toolName) : 'Library';
  const names = [...new Set(jobs.map(({ childName = '' }) => childName))];
  const whole = results > 1 ? `${results} items` : withoutNames(job.fileTitle ?? job.doc.title, names);
  const title = cut(whole, TITLE_LENGTH) === whole ? whole : cut(whole, TITLE_LENGTH).replace(/ \S*$/, '');
  const parts = fold(title).startsWith(fold(tool)) ? [title] : [tool, title];
  return `${[...parts, day.join('-')].filter(Boolean).join(' - ')}.pdf`;
}
