import type { SqlValue, Statement } from './Database';

/** `tableName` and the keys of `row` are identifiers from the source code; the values are bound. */
export function buildUpsert(tableName: string, row: Record<string, SqlValue>): Statement {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  const assignments = columns.map((column) => `${column} = excluded.${column}`);
  return {
    sql: `INSERT INTO ${tableName} (${columns.join()}) VALUES (${placeholders.join()})
      ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
    params: Object.values(row),
  };
}
