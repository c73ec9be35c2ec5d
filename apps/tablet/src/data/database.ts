export type SqlValue = string | number | null;

/** All that the app asks of SQLite, so that tests can run it on another build of the same engine. */
export interface Sql {
  /** Runs a script of statements that take no values. */
  exec(script: string): Promise<void>;
  /** Runs one statement and returns its rows, if it has any. */
  query<Row>(statement: string, values?: SqlValue[]): Promise<Row[]>;
}

type Work<T> = (sql: Sql) => Promise<T>;

export interface Database {
  run<T>(work: Work<T>): Promise<T>;
  /** Resolves only after the commit. If the work fails, nothing has changed. */
  transaction<T>(work: Work<T>): Promise<T>;
}

/** One connection and one queue: overlapping transactions would roll each other back, and a read could see half of one. */
export function queued(sql: Sql): Database {
  let last: Promise<unknown> = Promise.resolve();

  function run<T>(work: Work<T>): Promise<T> {
    const result = last.then(() => work(sql));
    last = result.catch(() => undefined);
    return result;
  }

  const transaction = <T>(work: Work<T>) =>
    run(async () => {
      await sql.exec('BEGIN');
      try {
        const result = await work(sql);
        await sql.exec('COMMIT');
        return result;
      } catch (error) {
        // After a full disk SQLite has rolled back already, and its complaint would hide the real cause.
        await sql.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });

  return { run, transaction };
}
