import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import type { Database } from '../../src/core/Database';
import { createSqlJsDatabase } from '../createSqlJsDatabase';

const STORAGE_KEY = 'database';
const SAVE_DELAY_MS = 500;

/** An in-memory SQLite database that is copied to localStorage, one character per byte. */
export async function openPreviewDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => sqlWasmUrl });
  const start = performance.now();
  const storedText = localStorage.getItem(STORAGE_KEY) ?? '';
  const storedBytes = new Uint8Array(storedText.length);
  for (let index = 0; index < storedText.length; index++)
    storedBytes[index] = storedText.charCodeAt(index);
  const connection = new sqlJs.Database(storedBytes);
  // The launch benchmark subtracts this copy, which a phone does not make.
  performance.measure('copy-database', { start });
  const database = createSqlJsDatabase(connection);
  let hasUnsavedChanges = false;

  function saveDatabase(): void {
    if (!hasUnsavedChanges) return;
    hasUnsavedChanges = false;
    const foreignKeys = Number(
      database.executeStatement({ sql: 'PRAGMA foreign_keys' })[0]?.foreign_keys,
    );
    const bytes = connection.export();
    // export() reopens the connection, which resets its pragmas.
    connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
    localStorage.setItem(
      STORAGE_KEY,
      Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''),
    );
  }

  addEventListener('pagehide', saveDatabase);
  return {
    executeStatement: database.executeStatement,
    executeBatch(statements) {
      database.executeBatch(statements);
      hasUnsavedChanges = true;
      setTimeout(saveDatabase, SAVE_DELAY_MS);
    },
  };
}
