export interface SqliteTarget {
  file: string;
  readonly: boolean;
}

export interface SqliteStatement {
  sql: string;
  parameters: readonly unknown[];
}

/** Statements run in order until one fails, and the reply is that of the last to run. */
export type SqliteRequest = SqliteStatement[] | 'close';

/** Rows travel as one flat list, which copies between threads far faster than an object each. */
export interface SqliteResult {
  names: string[];
  values: unknown[];
  numAffectedRows?: bigint;
}

/** An error travels as data, because its `code` would not survive being thrown between threads. */
export type SqliteReply = SqliteResult | { error: { code?: string; message: string } };
