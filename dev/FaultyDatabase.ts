import type { Database } from '../src/core/Database';

/** Wraps `database` so that opening and writing can be made to fail, and counts the writes. */
export function createFaultyDatabase(database: Database) {
  const faults = { shouldFailOpen: false, shouldFailWrites: false };
  let writeCount = 0;

  function openDatabase(): Database {
    if (faults.shouldFailOpen) throw new Error('SQLITE_NOTADB: file is not a database');
    return {
      executeStatement: database.executeStatement,
      executeBatch(statements) {
        if (faults.shouldFailWrites) throw new Error('SQLITE_FULL: database or disk is full');
        writeCount += 1;
        database.executeBatch(statements);
      },
    };
  }

  return { ...database, faults, openDatabase, getWriteCount: () => writeCount };
}
