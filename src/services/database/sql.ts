export type SqlValue = string | number | null;

/** One statement: the phone's driver silently drops any after the first. */
export interface Statement {
  readonly sql: string;
  readonly params?: SqlValue[];
}

/** What the phone's SQLite and the browser's both provide. */
export interface SqlDriver {
  query<Row>(statement: Statement): Promise<Row[]>;
  /** Runs the statements as one transaction. */
  batch(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}

export const DATABASE_FILE = 'travel.sqlite';

/** SQL that reads an ISO date column as a Day, far faster than parsing it. */
export function dayColumn(column: string): string {
  return `CAST(julianday(${column}) - 2440587.5 AS INTEGER)`;
}

/** Inserts or updates by the first column. REPLACE would cascade a delete. */
export function upsertSql(table: string, columns: readonly string[]): string {
  const [key, ...others] = columns;
  return `INSERT INTO ${table} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (${key}) DO UPDATE SET
    ${others.map(column => `${column} = excluded.${column}`).join(', ')}`;
}
