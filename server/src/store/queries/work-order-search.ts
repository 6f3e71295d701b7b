import { foldCase } from '@domain/fold-case';
import { sql } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import { containsText } from '../search';

const TRIGRAM = 3;
/** The trigram index is shared, so a small organisation does better to read its own titles. */
const FEWEST_ORDERS_FOR_TRIGRAMS = 2000;

async function suitsTrigrams(db: Db, orgId: string, folded: string) {
  if (Array.from(folded).length < TRIGRAM) return false;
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
  const folded = foldCase(words);
  const phrase = `"${folded.replaceAll('"', '""')}"`;
  const isSqlite = byDialect(db, { sqlite: true, postgres: false });
  const found =
    isSqlite && (await suitsTrigrams(db, orgId, folded))
      ? sql`"workOrderTitles"(${phrase}) as title cross join "workOrders" where key = title.rowid`
      : sql`"workOrders" where ${containsText('foldedTitle', words)}`;
  const { rows } = await sql<{ number: number }>`
    select number from ${found} and "orgId" = ${orgId} limit ${limit}`.execute(db);
  return rows.map(({ number }) => number);
}
