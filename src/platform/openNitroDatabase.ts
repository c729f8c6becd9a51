import type { NitroSQLite } from 'react-native-nitro-sqlite';
import type { Database } from '../core/Database';

const DATABASE_NAME = 'grill-timer.sqlite';

export function openNitroDatabase(sqlite: Pick<typeof NitroSQLite, 'open' | 'native'>): Database {
  try {
    // A JavaScript reload leaves the native connection open, and opening it twice throws.
    sqlite.native.close(DATABASE_NAME);
  } catch {
    // No connection was open.
  }
  const connection = sqlite.open({ name: DATABASE_NAME });
  return {
    executeStatement: ({ sql, params }) => connection.execute(sql, params).results,
    executeBatch(statements) {
      // The driver reads an empty `params` as zero parameter sets, and skips the statement.
      connection.executeBatch(
        statements.map(({ sql, params }) => ({
          query: sql,
          params: params?.length ? params : undefined,
        })),
      );
    },
  };
}
