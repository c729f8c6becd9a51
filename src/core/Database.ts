export type SqlValue = string | number | boolean | null;

export interface Statement {
  /** Exactly one statement: the phones' SQLite driver ignores any further ones. */
  sql: string;
  params?: SqlValue[];
}

/** A synchronous SQLite connection. Both methods throw on failure. */
export interface Database {
  executeStatement(statement: Statement): Record<string, unknown>[];
  /** Runs a non-empty list of statements in one transaction. */
  executeBatch(statements: Statement[]): void;
}
