import { DEFAULT_PAGE_SIZE, type Page, type PageQuery } from '@domain/api/paging';
import { attempt } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type StringReference } from 'kysely';

export class InvalidCursorError extends Error {}

/** A column that is never null, and how to read its value from a selected row. */
type SortKey<Column, Item> =
  { text: Column; of: (item: Item) => string } | { integer: Column; of: (item: Item) => number };

interface Sorting<Column, Item> {
  /** Together the keys must be unique, so end them with an id or a number. */
  keys: SortKey<Column, Item>[];
  direction?: 'asc' | 'desc';
}

function readCursor(cursor: string, keys: SortKey<string, never>[]): unknown[] {
  const [, values] = attempt((): unknown =>
    JSON.parse(Buffer.from(cursor, 'base64url').toString()),
  );
  if (!Array.isArray(values) || values.length !== keys.length) throw new InvalidCursorError();
  return keys.map((key, position) => {
    const value: unknown = values[position];
    if ('text' in key && typeof value === 'string' && !value.includes('\0')) return value;
    // Without the plus, SQLite would enter the index by the first key alone.
    if ('integer' in key && Number.isSafeInteger(value)) return sql`+cast(${value} as bigint)`;
    throw new InvalidCursorError();
  });
}

/** Narrows a query to one page, and one row more that tells whether another follows. */
export function limitToPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  { keys, direction = 'asc' }: Sorting<StringReference<Schema, From>, NoInfer<Item>>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): SelectQueryBuilder<Schema, From, Item> {
  const columns = keys.map(key => sql.ref('text' in key ? key.text : key.integer));
  let page = columns.reduce((sorted, column) => sorted.orderBy(column, direction), query);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<boolean>`(${sql.join(columns)}) ${beyond} (${sql.join(readCursor(cursor, keys))})`,
    );
  }
  return page.limit(limit + 1);
}

/** Keyset paging: the last page costs the same as the first, and new rows shift nothing. */
export async function selectPage<Schema, From extends keyof Schema, Item>(
  query: SelectQueryBuilder<Schema, From, Item>,
  sorting: Sorting<StringReference<Schema, From>, NoInfer<Item>>,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
): Promise<Page<Item>> {
  const rows = (await limitToPage(query, sorting, { cursor, limit }).execute()) as Item[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  const nextCursor = last
    ? Buffer.from(JSON.stringify(sorting.keys.map(key => key.of(last)))).toString('base64url')
    : null;
  return { items: rows.slice(0, limit), nextCursor };
}
