import { foldCase } from '@domain/fold-case';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import { containsText } from '../search';

const TRIGRAM = 3;
/** The trigram index is shared, so a small organisation does better to read its own titles. */
const FEWEST_ORDERS_FOR_TRIGRAMS = 2000;

function hasTrigram(words: string) {
  return Array.from(foldCase(words)).length >= TRIGRAM;
}

export function titleHolds(words: string): RawBuilder<boolean> {
  const holds = containsText('foldedTitle', words);
  // With no trigram to look up PostgreSQL would read that whole index, unless it is hidden.
  return hasTrigram(words) ? holds : sql`(${holds}) is true`;
}

async function suitsTrigrams(db: Db, orgId: string, words: string) {
  if (!hasTrigram(words)) return false;
  const proof = await db
    .selectFrom('workOrders')
    .select('number')
    .where(eb => eb.and({ orgId, number: FEWEST_ORDERS_FOR_TRIGRAMS }))
    .executeTakeFirst();
  return proof !== undefined;
}

/** In no particular order. PostgreSQL turns to its trigram index by itself. */
export async function selectNumbersByTitle(
  db: Db,
  orgId: string,
  words: string,
  limit: number,
): Promise<number[]> {
  const phrase = `"${foldCase(words).replaceAll('"', '""')}"`;
  const isSqlite = byDialect(db, { sqlite: true, postgres: false });
  const found =
    isSqlite && (await suitsTrigrams(db, orgId, words))
      ? sql`"workOrderTitles"(${phrase}) as title cross join "workOrders" where key = title.rowid`
      : sql`"workOrders" where ${titleHolds(words)}`;
  const { rows } = await sql<{ number: number }>`
    select number from ${found} and "orgId" = ${orgId} limit ${limit}`.execute(db);
  return rows.map(({ number }) => number);
}
