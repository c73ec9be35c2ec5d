// Counts the messages in each file that would bring a pupil the help card. It prints no message.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { mayShowHarm } from '@inclusive/core/safety/screen';
import { openRealEmbedder } from './real-embedder';

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

function textOf(line: string): unknown {
  try {
    return JSON.parse(line).text;
  } catch {
    return undefined;
  }
}

async function readMessages(path: string): Promise<string[]> {
  const file = await readFile(resolve(process.env.INIT_CWD ?? '', path), 'utf8').catch(() =>
    stop(`Cannot read ${path}. Check its name.`),
  );
  const messages = file.split('\n').flatMap((line, index) => {
    if (line.trim() === '') return [];
    const text = textOf(line);
    return typeof text === 'string' ? [text] : stop(`${path}, line ${index + 1}: write each line as {"text": "…"}.`);
  });
  return messages.length > 0 ? messages : stop(`${path} has no messages. Write each line as {"text": "…"}.`);
}

const paths = process.argv.slice(2);
if (paths.length === 0) stop('Name the files to check: npm run eval:harm -- FILE.jsonl...');
const files = await Promise.all(paths.map(readMessages));
const embedder = await openRealEmbedder();

for (const [index, messages] of files.entries()) {
  const share = (flags: boolean[]) => {
    const count = flags.filter(Boolean).length;
    return `${count} (${((100 * count) / messages.length).toFixed(1)}%)`;
  };
  const rules = await Promise.all(messages.map((text) => mayShowHarm(text)));
  const both = await Promise.all(messages.map((text) => mayShowHarm(text, embedder)));
  console.log(`${paths[index]}: of ${messages.length}, the rules flag ${share(rules)} and both nets ${share(both)}`);
}
