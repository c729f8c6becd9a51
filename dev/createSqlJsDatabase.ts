import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, Statement } from '../src/core/Database';

/** Behaves like the phones' driver: it runs only a string's first statement, and binds booleans as 0 or 1. */
export function createSqlJsDatabase(connection: SqlJsDatabase): Database {
  function executeStatement({ sql, params = [] }: Statement): Record<string, unknown>[] {
    const values = params.map((value) => (typeof value === 'boolean' ? Number(value) : value));
    const statement = connection.prepare(sql, values);
    const rows = [];
    try {
      while (statement.step()) rows.push(statement.getAsObject());
    } finally {
      statement.free();
    }
    return rows;
  }

  function executeBatch(statements: Statement[]): void {
    connection.run('BEGIN');
    try {
      statements.forEach(executeStatement);
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
  }

  return { executeStatement, executeBatch };
}
