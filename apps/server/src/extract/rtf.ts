import { Readable } from 'node:stream';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { wordSet } from '@inclusive/core/text/words';
import { Tokenize } from 'rtf-stream-parser';
import { Refusal } from './refusal';
import { asPower, rowLines } from './tidy';

interface Token {
  type: number;
  word?: string;
  param?: number;
  data?: Buffer;
}
const [GROUP_START, GROUP_END, CONTROL] = [0, 1, 2];

const HIDDEN = wordSet(`
  * fonttbl colortbl stylesheet info pict object footnote deleted fldinst
  header headerl headerr headerf footer footerl footerr footerf
`);

// prettier-ignore
const CHARACTERS = new Map(Object.entries({
  tab: ' ', '~': ' ', _: '-', '\\': '\\', '{': '{', '}': '}', emdash: '—', endash: '–', bullet: '•',
  lquote: '‘', rquote: '’', ldblquote: '“', rdblquote: '”', nestcell: ' ',
}));
const TEXT_POSITIONS = wordSet('super sub nosupersub plain');
const PARAGRAPH_ENDS = new Set(['par', 'line', 'page', 'sect', 'nestrow', '\n', '\r']);

// The file names its code page, and each font may name a character set of its own.
// prettier-ignore
const CHARSET_PAGES: Record<number, number> = {
  128: 932, 129: 949, 134: 936, 136: 950, 161: 1253, 162: 1254, 163: 1258, 177: 1255, 178: 1256, 186: 1257,
  204: 1251, 222: 874, 238: 1250,
};
// prettier-ignore
const PAGE_LABELS: Record<number, string> = {
  932: 'shift_jis', 936: 'gbk', 949: 'euc-kr', 950: 'big5', 10000: 'macintosh', 65001: 'utf-8',
};

/** Formatting that a group inherits and gives back. `standIns` is how many characters follow each Unicode one. */
interface Group {
  hidden: boolean;
  raised: boolean;
  font: number;
  standIns: number;
}

class RtfText {
  readonly lines: string[] = [];
  readonly outer: Group[] = [];
  private group: Group = { hidden: false, raised: false, font: 0, standIns: 1 };
  private codePage = 1252;
  private readonly fontPages = new Map<number, number | undefined>();
  private bytes: Buffer[] = [];
  private toSkip = 0;
  private paragraph = '';
  private inTable = false;
  private cell: string[] = [];
  private row: string[][] = [];

  read({ type, word = '', param, data }: Token): void {
    if (data && word !== 'bin') return this.addBytes(data);
    this.decodeBytes();
    this.toSkip = 0;
    if (type === GROUP_START) this.outer.push({ ...this.group });
    else if (type === GROUP_END) this.group = this.outer.pop() ?? this.group;
    else if (type === CONTROL) this.control(word, param);
  }

  endParagraph(): void {
    (this.inTable ? this.cell : this.lines).push(this.paragraph);
    this.paragraph = '';
  }

  private addBytes(data: Buffer): void {
    if (!this.group.hidden) this.bytes.push(data.subarray(this.toSkip));
    this.toSkip = Math.max(0, this.toSkip - data.length);
  }

  private decodeBytes(): void {
    if (this.bytes.length === 0) return;
    const page = this.fontPages.get(this.group.font) ?? this.codePage;
    const text = new TextDecoder(PAGE_LABELS[page] ?? `windows-${page}`).decode(Buffer.concat(this.bytes));
    this.paragraph += this.group.raised ? asPower(text) : text;
    this.bytes = [];
  }

  private control(word: string, param = 1): void {
    if (word === 'ansicpg') this.codePage = param || this.codePage;
    else if (word === 'f') this.group.font = param;
    else if (word === 'fcharset') this.fontPages.set(this.group.font, CHARSET_PAGES[param]);
    else if (word === 'uc') this.group.standIns = param;
    else if (TEXT_POSITIONS.has(word)) this.group.raised = word === 'super' && param !== 0;
    else if (HIDDEN.has(word) && param !== 0) this.group.hidden = true;
    else if (!this.group.hidden) this.content(word, param);
  }

  private content(word: string, param: number): void {
    if (word === 'u') {
      this.paragraph += String.fromCharCode(param);
      this.toSkip = this.group.standIns;
    } else if (word === 'pard' || word === 'intbl') this.inTable = word === 'intbl';
    else if (PARAGRAPH_ENDS.has(word)) this.endParagraph();
    else if (word === 'cell') {
      this.row.push([...this.cell.splice(0), this.paragraph]);
      this.paragraph = '';
    } else if (word === 'row') {
      this.lines.push(...rowLines(this.row.splice(0)));
      this.inTable = false;
    } else this.paragraph += CHARACTERS.get(word) ?? '';
  }
}

export async function readRtf(file: Buffer): Promise<string[]> {
  const text = new RtfText();
  for await (const token of Readable.from([file]).pipe(new Tokenize())) text.read(token);
  if (text.outer.length > 0) throw new Refusal('damaged');
  text.endParagraph();
  return text.lines;
}
