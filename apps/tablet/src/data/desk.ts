// What a teacher leaves lying out: half-filled forms, recent lessons and the class list. All of it is behind the PIN.
import { removeName } from '@inclusive/core/safety/names';
import { oneLine, shorten } from '@inclusive/core/text/words';
import { findTool } from '@inclusive/core/tools';
import { isTextField, type Inputs, type ToolDef } from '@inclusive/core/tools/tool';
import type { Database, Sql } from './database';
import { childName, restsOnPart, type Generation } from './generation';
import type { Lock } from './lock';

export const RECENT_LESSONS = 8;
const LESSON_TITLE_LIMIT = 60;

export const CLEAR_DESK = ['drafts', 'recent_lessons', 'class_names', 'pupil_names']
  .map((table) => `DELETE FROM ${table}`)
  .join('; ');

/** A tool, or another screen with a form. */
export type DraftOwner = Pick<ToolDef, 'id' | 'mode'>;

export interface Draft {
  /** As typed, and not yet checked. */
  inputs: Inputs;
  /** The form holds only part of a long lesson. */
  isPart?: boolean;
  fileName?: string;
}

export interface RecentLesson {
  /** Its first line. */
  title: string;
  text: string;
  fileName?: string;
  /** Only part of a long lesson. */
  isPart: boolean;
}

/** Without the child's name, since the next tool may have no name field to know it by. */
export function lessonOf(generation: Generation): string {
  const field = findTool(generation.toolId)?.fields.find((each) => isTextField(each) && each.lesson);
  if (!field || generation.mode !== 'teacher') return '';
  return removeName(String(generation.inputs[field.key] ?? ''), childName(generation)).trim();
}

const forget = (sql: Sql, text: string) => sql.query('DELETE FROM recent_lessons WHERE text = ?', [text]);

export const forgetLesson = (sql: Sql, generation: Generation) => forget(sql, lessonOf(generation));

export async function rememberLesson(sql: Sql, generation: Generation): Promise<void> {
  const text = lessonOf(generation);
  if (!text) return;
  await forget(sql, text);
  await sql.query('INSERT INTO recent_lessons (text, fileName, isPart) VALUES (?, ?, ?)', [
    text,
    generation.fileName ?? null,
    Number(restsOnPart(generation)),
  ]);
  await sql.query(
    'DELETE FROM recent_lessons WHERE position NOT IN (SELECT position FROM recent_lessons ORDER BY position DESC LIMIT ?)',
    [RECENT_LESSONS],
  );
}

export function createDesk(database: Database, lock: Lock, onChange: () => void) {
  const rows = <Row>(statement: string, values?: string[]) =>
    database.run(async (sql) => (lock.allows('teacher') ? sql.query<Row>(statement, values) : []));

  async function change(work: (sql: Sql) => Promise<unknown>): Promise<void> {
    lock.requireOpen();
    await database.transaction(work);
  }

  return {
    /** Writing a draft refreshes no query, so it can follow the typing. */
    drafts: {
      async get(toolId: string): Promise<Draft | undefined> {
        const [row] = await rows<{ form: string }>('SELECT form FROM drafts WHERE toolId = ?', [toolId]);
        return row && JSON.parse(row.form);
      },
      /** What a pupil types is never kept. */
      async put(tool: DraftOwner, draft: Draft): Promise<void> {
        if (tool.mode !== 'teacher') return;
        await change((sql) =>
          sql.query('INSERT OR REPLACE INTO drafts VALUES (?, ?)', [tool.id, JSON.stringify(draft)]),
        );
      },
      clear: (toolId: string) => change((sql) => sql.query('DELETE FROM drafts WHERE toolId = ?', [toolId])),
    },

    /** A lesson is remembered when a result is made from it. */
    lessons: {
      async recent(): Promise<RecentLesson[]> {
        const found = await rows<RecentLesson>(
          'SELECT text, fileName, isPart FROM recent_lessons ORDER BY position DESC',
        );
        return found.map(({ text, fileName, isPart }) => ({
          title: shorten(oneLine(text.split('\n', 1)[0]!), LESSON_TITLE_LIMIT),
          text,
          fileName: fileName ?? undefined,
          isPart: Boolean(isPart),
        }));
      },
      forget: (text: string) => change((sql) => forget(sql, text)).then(onChange),
    },

    classList: {
      get: async () =>
        (await rows<{ name: string }>('SELECT name FROM class_names ORDER BY position')).map(({ name }) => name),
      set: (names: readonly string[]) =>
        change(async (sql) => {
          await sql.exec('DELETE FROM class_names');
          for (const name of names) await sql.query('INSERT INTO class_names (name) VALUES (?)', [name]);
        }).then(onChange),
    },
  };
}
