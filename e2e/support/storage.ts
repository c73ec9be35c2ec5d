import type { Page } from '@playwright/test';
import initSqlJs, { type Database } from 'sql.js';

// expo-sqlite keeps each database in a pool of files, behind a header of its own.
const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
/** One much larger message crashes the page. */
const PIECE_BYTES = 16e6;

/** Every file in the site's private file system. Journals and spare files are among them. */
export async function siteFiles(page: Page) {
  const files = await page.evaluate(async () => {
    const found: { name: string; url: string }[] = [];
    async function walk(folder: FileSystemDirectoryHandle) {
      for await (const entry of folder.values()) {
        if (entry instanceof FileSystemDirectoryHandle) await walk(entry);
        else {
          const reader = new FileReader();
          // A read fails if the app writes to the file meanwhile.
          while (reader.result === null) {
            reader.readAsDataURL(await (entry as FileSystemFileHandle).getFile());
            await new Promise((resolve) => (reader.onloadend = resolve));
          }
          found.push({ name: entry.name, url: reader.result as string });
        }
      }
    }
    await walk(await navigator.storage.getDirectory());
    return found;
  });
  return files.map(({ name, url }) => ({ name, bytes: Buffer.from(url.split(',')[1] ?? '', 'base64') }));
}

/** All that the site keeps in the browser, as one string to search. */
export async function everythingKept(page: Page): Promise<string> {
  const rest = await page.evaluate(async () => {
    const cached = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    const addresses = cached.flat().map((request) => request.url);
    return JSON.stringify([{ ...localStorage }, { ...sessionStorage }, document.cookie, history.state, addresses]);
  });
  return [...(await siteFiles(page)).map(({ bytes }) => bytes.toString('latin1')), rest].join('\n');
}

export async function databaseFile(page: Page) {
  const isDatabase = (bytes: Buffer) => bytes.toString('latin1', 0, HEADER_BYTES).includes('.db\0');
  const { name, bytes } = (await siteFiles(page)).find(({ bytes }) => isDatabase(bytes))!;
  return { name, bytes: bytes.subarray(HEADER_BYTES) };
}

export const openCopy = async (bytes: Uint8Array): Promise<Database> => new (await initSqlJs()).Database(bytes);

/** The status of each stored result, as of the last commit. */
export async function storedStatuses(page: Page) {
  const copy = await openCopy((await databaseFile(page)).bytes);
  return copy.exec('SELECT status FROM generations')[0]?.values.flat() ?? [];
}

/** Closes the app, and puts other bytes in its database file. */
export async function replaceDatabase(page: Page, change: (bytes: Buffer) => Promise<Uint8Array> | Uint8Array) {
  await page.goto('/api/health');
  const { name, bytes } = await databaseFile(page);
  const replacement = Buffer.from(await change(bytes));
  for (let at = 0; at === 0 || at < replacement.length; at += PIECE_BYTES) {
    await page.evaluate(
      async ([folder, name, position, base64]) => {
        const file = await (
          await (await navigator.storage.getDirectory()).getDirectoryHandle(folder)
        ).getFileHandle(name);
        const data = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.truncate(position);
        await writer.write({ type: 'write', position, data });
        await writer.close();
      },
      [FOLDER, name, HEADER_BYTES + at, replacement.toString('base64', at, at + PIECE_BYTES)] as const,
    );
  }
  return replacement;
}
