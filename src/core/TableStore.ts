import { buildUpsert } from './buildUpsert';
import type { SqlValue } from './Database';
import type { Schema } from './schemas';
import type { Storage } from './Storage';
import { createStore, type ReadableStore } from './Store';

/** A small table, held in memory in insertion order and written through on every change. */
export interface TableStore<Row> extends ReadableStore<Row[]> {
  findRow(id: string): Row | undefined;
  /** The keys of `row` must be exactly the table's columns. */
  putRow(row: Row): void;
  deleteRow(id: string): void;
}

export function createTableStore<Row extends Record<string, SqlValue> & { id: string }>(
  storage: Storage,
  tableName: string,
  schema: Schema<Row>,
): TableStore<Row> {
  const rows = createStore(
    storage.readRows(schema, { sql: `SELECT * FROM ${tableName} ORDER BY rowid` }),
  );

  const findRow = (id: string) => rows.get().find((row) => row.id === id);

  function putRow(row: Row): void {
    const previousRow = findRow(row.id);
    if (previousRow === undefined) {
      storage.persistChange(buildUpsert(tableName, row), () => deleteRow(row.id));
      rows.set([...rows.get(), row]);
    } else if (previousRow !== row) {
      storage.persistChange(buildUpsert(tableName, row), () => putRow(previousRow));
      rows.set(rows.get().map((otherRow) => (otherRow === previousRow ? row : otherRow)));
    }
  }

  function deleteRow(id: string): void {
    const previousRow = findRow(id);
    if (previousRow === undefined) return;
    const statement = { sql: `DELETE FROM ${tableName} WHERE id = ?`, params: [id] };
    storage.persistChange(statement, () => putRow(previousRow));
    rows.set(rows.get().filter((row) => row !== previousRow));
  }

  return { get: rows.get, subscribe: rows.subscribe, findRow, putRow, deleteRow };
}
