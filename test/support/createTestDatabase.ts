import initSqlJs from 'sql.js';
import { createSqlJsDatabase } from '../../dev/createSqlJsDatabase';
import { createFaultyDatabase } from '../../dev/FaultyDatabase';

/** An empty in-memory SQLite database. */
export async function createTestDatabase() {
  const sqlJs = await initSqlJs();
  return createFaultyDatabase(createSqlJsDatabase(new sqlJs.Database()));
}
