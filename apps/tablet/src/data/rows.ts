// A generation's row, and the two tables that are read from its Markdown.
import { readDoc } from '@inclusive/core/shapes/read';
import type { Sql } from './database';
import { searchTextOf, stepCardSetOf, type Generation } from './generation';

export type Row = Omit<Generation, 'inputs' | 'ticks'> & { inputs: string; ticks: string };

const COLUMNS: (keyof Generation)[] = [
  'id',
  'toolId',
  'mode',
  'status',
  'title',
  'createdAt',
  'updatedAt',
  'errorCode',
  'lessonSource',
  'fileName',
  'activity',
  'inputs',
  'ticks',
  'outputMarkdown',
];

export const fromRow = (row: Row): Generation => ({
  ...row,
  inputs: JSON.parse(row.inputs),
  ticks: JSON.parse(row.ticks),
  activity: row.activity ?? undefined,
  fileName: row.fileName ?? undefined,
  errorCode: row.errorCode ?? undefined,
});

export async function readGeneration(sql: Sql, id: string): Promise<Generation | undefined> {
  const [row] = await sql.query<Row>('SELECT * FROM generations WHERE id = ?', [id]);
  return row && fromRow(row);
}

/** Call inside a transaction, so that the record, its cards and its search text never disagree. */
export async function writeGeneration(sql: Sql, generation: Generation): Promise<Generation> {
  const { id } = generation;
  const row = { ...generation, inputs: JSON.stringify(generation.inputs), ticks: JSON.stringify(generation.ticks) };
  // Replacing the row also deletes what was read from it.
  await sql.query(
    `INSERT OR REPLACE INTO generations (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => '?').join()})`,
    COLUMNS.map((column) => row[column] ?? null),
  );
  const cards = generation.outputMarkdown && stepCardSetOf(generation, readDoc(generation.outputMarkdown));
  if (cards) {
    const values = [id, cards.childName ?? null, cards.stepCount, JSON.stringify(cards.steps)];
    await sql.query('INSERT INTO step_card_sets VALUES (?, ?, ?, ?)', values);
  }
  if (generation.status === 'saved') {
    await sql.query('INSERT INTO search_texts VALUES (?, ?)', [id, searchTextOf(generation)]);
  }
  return generation;
}
