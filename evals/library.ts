// Prints the library of practice for review. Each folder of practice/ is a collection, so a new one needs no code here.
import { readdirSync } from 'node:fs';
import { capitalise } from '@inclusive/core/text/words';

const PRACTICE = new URL('../packages/core/src/practice/', import.meta.url);
const PREFACE = `Model-written, and not yet reviewed by a specialist.
A word in {braces} is filled in from what the user typed. "Phrases" are inputs that find an entry.
Headings and linking sentences are in each tool's own folder, and are not printed here.`;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;
const isGroup = (value: unknown): value is object => isRecord(value) || Array.isArray(value);

/** Patterns and functions are for the code. */
const isWording = (value: unknown) => ['string', 'number', 'boolean'].includes(typeof value);

/** Tells advice from tags and word lists. */
const hasSentence = (value: unknown): boolean =>
  typeof value === 'string' ? /\S \S+ \S+ \S/.test(value) : isGroup(value) && Object.values(value).some(hasSentence);

const inWords = (name: string) => capitalise(name.replace(/(?<=[a-z])(?=[A-Z])|[-_]/g, ' ').toLowerCase());

/** A value as a nested Markdown list. */
function outline(label: string, value: unknown, indent: string): string[] {
  const line = (text: string) => `${indent}- ${[label, text].filter(Boolean).join(': ')}`;
  if (!isGroup(value)) return isWording(value) ? [line(String(value))] : [];
  if (Array.isArray(value) && !value.some(isGroup) && !value.every(hasSentence)) {
    return [line(value.filter(isWording).join(' · '))];
  }
  const inner = parts(value, `${indent}  `);
  return inner.length > 0 ? [line(''), ...inner] : [];
}

function parts(group: object, indent = ''): string[] {
  const label = (key: string, part: unknown) =>
    !Array.isArray(group) ? inWords(key) : isGroup(part) ? `${Number(key) + 1}` : '';
  return Object.entries(group).flatMap(([key, part]) => outline(label(key, part), part, indent));
}

/** A list or table of groups holds many entries. Any other group is one. */
function entriesIn(name: string, exported: unknown): [name: string, entry: object][] {
  if (!isGroup(exported)) return [];
  if (!Object.values(exported).every(Array.isArray(exported) ? isGroup : isRecord)) return [[name, exported]];
  return Object.entries(exported).map(([key, entry]) => [
    entry.term ?? entry.id ?? `${name} ${Array.isArray(exported) ? Number(key) + 1 : key}`,
    entry,
  ]);
}

async function readCollection(folder: string): Promise<string[]> {
  const files = readdirSync(new URL(folder, PRACTICE)).filter((file) => /(?<!\.test)\.ts$/.test(file));
  const lists = [];
  for (const file of files) {
    const exported = Object.entries(await import(new URL(`${folder}/${file}`, PRACTICE).href));
    lists.push(...exported.map(([name, value]) => ({ file, found: entriesIn(name, value) })));
  }
  // A long list may gather up shorter ones, so each entry is kept once, under the shortest list that has it.
  const entries = new Map<string, string>();
  for (const { file, found } of lists.sort((a, b) => a.found.length - b.found.length)) {
    for (const [name, entry] of found) {
      const body = hasSentence(entry) && parts(entry).join('\n');
      if (body && !entries.has(body)) entries.set(body, `### ${inWords(name)} (${folder}/${file})\n\n${body}`);
    }
  }
  return [...entries.values()];
}

const folders = readdirSync(PRACTICE, { withFileTypes: true }).filter((each) => each.isDirectory());
const read = await Promise.all(
  folders.map(async ({ name }) => ({ name: inWords(name), entries: await readCollection(name) })),
);
const collections = read.filter(({ entries }) => entries.length > 0);
const total = collections.reduce((sum, { entries }) => sum + entries.length, 0);

console.log(
  [
    '# The library of practice',
    PREFACE,
    [
      '| Collection | Entries |',
      '| --- | --- |',
      ...collections.map(({ name, entries }) => `| ${name} | ${entries.length} |`),
      `| All | ${total} |`,
    ].join('\n'),
    ...collections.flatMap(({ name, entries }) => [`## ${name}`, ...entries]),
  ].join('\n\n'),
);
