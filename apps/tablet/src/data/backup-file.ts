import { TITLE_LIMIT } from '@inclusive/core/shapes/doc';
import { characterCount } from '@inclusive/core/text/words';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import type { Generation } from './generation';

const FORMAT = 'inclusive-classroom-library';
const VERSION = 1;
export const BACKUP_LIMIT_MB = 100;

const REFUSALS = {
  foreign: 'This is not a Library backup, or it was cut short. Choose the file that Back up made.',
  damaged: 'This backup is damaged or has been edited. Copy it again, or make a new one.',
  newer: 'This backup was made by a newer version of the app. Update the app, then try again.',
};

export class BackupError extends Error {
  constructor(cause: keyof typeof REFUSALS) {
    super(REFUSALS[cause]);
  }
}

const timestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const listRow = v.object({ name: v.string(), cost: v.number(), must: v.boolean() });

const item = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w-]+$/)),
  toolId: v.string(),
  mode: v.picklist(['teacher', 'student']),
  status: v.literal('saved'),
  title: v.pipe(
    v.string(),
    v.check((title) => characterCount(title) <= TITLE_LIMIT),
  ),
  createdAt: timestamp,
  updatedAt: timestamp,
  lessonSource: v.nullable(v.picklist(['typed', 'file'])),
  fileName: v.optional(v.string()),
  activity: v.optional(v.number()),
  inputs: v.record(v.string(), v.union([v.string(), v.number(), v.boolean(), v.array(v.string()), v.array(listRow)])),
  ticks: v.array(v.string()),
  outputMarkdown: v.string(),
});

const contents = v.object({ items: v.array(item), names: v.array(v.string()) });

export interface Backup {
  items: readonly Generation[];
  /** The list of pupils' names. */
  names: readonly string[];
}

const envelope = v.pipe(v.string(), v.parseJson(), v.looseObject({ format: v.literal(FORMAT), version: v.number() }));

const checksumOf = (...parts: unknown[]) => bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts))));

export const writeBackup = ({ items, names }: Backup): string =>
  JSON.stringify({ format: FORMAT, version: VERSION, checksum: checksumOf(items, names), items, names });

/** All of the file, or a BackupError. */
export function readBackup(bytes: Uint8Array): Backup {
  const file = v.safeParse(envelope, new TextDecoder().decode(bytes));
  if (!file.success) throw new BackupError('foreign');
  if (file.output.version > VERSION) throw new BackupError('newer');
  const { items, names, checksum } = file.output;
  const backup = v.safeParse(contents, { items, names });
  if (!backup.success || checksumOf(items, names) !== checksum) throw new BackupError('damaged');
  return backup.output;
}
