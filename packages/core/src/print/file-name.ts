import { NAME_PLACEHOLDER, removeName } from '../safety/names';
import { cut, fold, oneLine, wordsOf } from '../text/words';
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

function titleWithoutName(title: string, childName: string): string {
  // In a file name a doubtful word goes too, such as "will" for a child named Will.
  const parts = new Set(wordsOf(childName).flatMap((part) => [part, ...part.split("'")]));
  const kept = removeName(title, childName)
    .split(NAME_PLACEHOLDER)
    .map((piece, index) => (index === 0 ? piece : piece.replace(/^['’]s\b/, '')))
    .join(' ')
    .replace(/([\p{L}\p{M}\p{N}]+)(?:['’]s\b)?/gu, (whole, word: string) => (parts.has(fold(word)) ? '' : whole));
  return tidy(kept).replace(/ (?:for|with|and|by)$|^[ -]+|[ -]+$/gi, '');
}

/** Such as "Step Cards - Fractions week 3 - 2027-01-06.pdf". It never holds the name of a child that it was printed for. */
export function pdfFileName(...jobs: readonly PrintJob[]): string {
  const job = jobs[0]!;
  const results = new Set(jobs.map(({ doc, toolName, date }) => JSON.stringify([doc.title, toolName, date]))).size;
  const date = new Date(job.date);
  const day = [date.getFullYear(), date.getMonth() + 1, date.getDate()].map((part) => String(part).padStart(2, '0'));
  const tool = jobs.every(({ toolName }) => toolName === job.toolName) ? tidy(job.toolName) : 'Library';
  const names = jobs.map(({ childName = '' }) => childName).join(' ');
  const whole = results > 1 ? `${results} items` : titleWithoutName(job.doc.title, names);
  const title = cut(whole, TITLE_LENGTH) === whole ? whole : cut(whole, TITLE_LENGTH).replace(/ \S*$/, '');
  const parts = fold(title).startsWith(fold(tool)) ? [title] : [tool, title];
  return `${[...parts, day.join('-')].filter(Boolean).join(' - ')}.pdf`;
}
