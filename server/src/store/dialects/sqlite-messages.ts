import type { QueryResult } from 'kysely';

export interface SqliteTarget {
  file: string;
  readonly: boolean;
}

export type SqliteRequest = { sql: string; parameters: readonly unknown[] } | 'close';

/** An error travels as data, because its `code` would not survive being thrown between threads. */
export type SqliteReply<Row> = QueryResult<Row> | { error: { code: string; message: string } };
