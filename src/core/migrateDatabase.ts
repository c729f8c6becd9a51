import type { Database } from './Database';
import { initialSchema } from './migrations/001-initial-schema';
import { plansSchema } from './migrations/002-plans';
import { gameScoresSchema } from './migrations/003-game-scores';

/** Entry `n` upgrades schema version `n` to `n + 1`. A released entry never changes. */
export const MIGRATIONS: string[][] = [initialSchema, plansSchema, gameScoresSchema];

/** Applies each missing migration in its own transaction. */
export function migrateDatabase(database: Database, migrations: string[][]): void {
  const version = Number(
    database.executeStatement({ sql: 'PRAGMA user_version' })[0]?.user_version,
  );
  if (version > migrations.length) {
    throw new RangeError(`user_version must be at most ${migrations.length}, received ${version}`);
  }
  migrations.slice(version).forEach((migration, offset) => {
    const statements = [...migration, `PRAGMA user_version = ${version + offset + 1}`];
    database.executeBatch(statements.map((sql) => ({ sql })));
  });
  database.executeStatement({ sql: 'PRAGMA foreign_keys = ON' });
}
