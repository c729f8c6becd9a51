import * as v from 'valibot';
import type { Database, Statement } from './Database';
import { migrateDatabase, MIGRATIONS } from './migrateDatabase';
import type { Schema } from './schemas';

export interface StorageFailure {
  type: 'open' | 'read' | 'write';
  cause: unknown;
}

export type Storage = ReturnType<typeof createStorage>;

/** Database access that reports failures instead of throwing, so timers outlive a storage fault. */
export function createStorage(
  openDatabase: () => Database,
  reportFailure: (failure: StorageFailure) => void,
) {
  const database = openMigratedDatabase();
  const commitStatementProviders: (() => Statement)[] = [];
  let pendingStatements: Statement[] = [];
  /** The inverse operations of the open transaction, or null outside of one. */
  let openJournal: (() => void)[] | null = null;

  function openMigratedDatabase(): Database | null {
    try {
      const openedDatabase = openDatabase();
      migrateDatabase(openedDatabase, MIGRATIONS);
      return openedDatabase;
    } catch (cause) {
      reportFailure({ type: 'open', cause });
      return null;
    }
  }

  /** Returns the rows that match `schema`. The others are reported and stay in the database. */
  function readRows<Row>(schema: Schema<Row>, statement: Statement): Row[] {
    try {
      return (database?.executeStatement(statement) ?? []).flatMap((row) => {
        const result = v.safeParse(schema, row);
        if (!result.success) reportFailure({ type: 'read', cause: result.issues });
        return result.success ? [result.output] : [];
      });
    } catch (cause) {
      reportFailure({ type: 'read', cause });
      return [];
    }
  }

  /**
   * Atomically writes the pending statements, then `statements`. On failure it returns false;
   * the pending statements are kept for the next commit, and `statements` are dropped.
   */
  function commitStatements(statements: Statement[] = []): boolean {
    const batch = [...pendingStatements, ...statements];
    if (database === null) return false;
    if (batch.length === 0) return true;
    try {
      database.executeBatch([
        ...batch,
        ...commitStatementProviders.map((provideStatement) => provideStatement()),
      ]);
      pendingStatements = [];
      return true;
    } catch (cause) {
      reportFailure({ type: 'write', cause });
      return false;
    }
  }

  /** Persists a change that is already applied in memory. `revertChange` is its inverse. */
  function persistChange(statement: Statement, revertChange: () => void): void {
    if (database !== null) pendingStatements.push(statement);
    if (openJournal === null) commitStatements();
    else openJournal.push(revertChange);
  }

  /**
   * Commits all writes of `applyChanges` together; a nested call joins the outer transaction.
   * Returns a function that reverts those writes.
   */
  function runTransaction(applyChanges: () => void): () => void {
    const outerJournal = openJournal;
    const journal: (() => void)[] = [];
    openJournal = journal;
    try {
      applyChanges();
    } finally {
      openJournal = outerJournal;
      if (outerJournal === null) commitStatements();
      else outerJournal.push(...journal);
    }
    return () =>
      void runTransaction(() => [...journal].reverse().forEach((revertChange) => revertChange()));
  }

  return {
    isAvailable: database !== null,
    readRows,
    commitStatements,
    persistChange,
    runTransaction,
    appendToEveryCommit(provideStatement: () => Statement): void {
      commitStatementProviders.push(provideStatement);
    },
  };
}
