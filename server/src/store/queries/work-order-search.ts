import { foldCase } from '@domain/fold-case';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import { containsText } from '../search';

const TRIGRAM = 3;
const LAST_CHARACTER = '\u{10FFFF}';
/** Words that occur more often than this are quicker to find by walking the list itself. */
const MOST_RARE_MATCHES = 1000;

/** For reading titles one by one: `is true` keeps PostgreSQL away from its trigram index. */
export function titleHolds(words: string): RawBuilder<boolean> {
  return sql`(${containsText('foldedTitle', words)}) is true`;
}

/** Titles are padded in SQLite's index, so one or two letters always start some trigram. */
function keysInTitleIndex(words: string) {
  const folded = foldCase(words);
  return Array.from(folded).length >= TRIGRAM
    ? sql`select rowid as hit from "workOrderTitles"(${`"${folded.replaceAll('"', '""')}"`})`
    : sql`select doc as hit from "workOrderTrigrams"
        where term between ${folded} and ${folded + LAST_CHARACTER.repeat(2)}`;
}

/** pg_trgm drops punctuation, and other scripts in some locales. Left with nothing, it reads all. */
function isInPostgresIndex(words: string) {
  const folded = foldCase(words);
  if (/[a-z]{3}/.test(folded)) return containsText('foldedTitle', words);
  // The pairs of letters come first. Naming each letter as well would make any words seem rare.
  const fragments = sql`("fragmentsOf"(${folded}))[:greatest(length(${folded}) - 1, 1)]`;
  return sql`${titleHolds(words)} and "fragmentsOf"("foldedTitle" collate "C") @> ${fragments}`;
}

/** The numbers of the orders whose titles hold the words, unless those are common. */
export async function findRareMatches(
  db: Db,
  orgId: string,
  words: string,
): Promise<number[] | undefined> {
  const found = byDialect(db, {
    // Other organisations' matches count towards the limit, or a large one would slow them all.
    sqlite: sql`(${keysInTitleIndex(words)}) cross join "workOrders" where key = hit`,
    postgres: sql`"workOrders" where "orgId" = ${orgId} and ${isInPostgresIndex(words)}`,
  });
  const { rows } = await sql<{ own: number | null }>`
    select case "orgId" when ${orgId} then number end as own
    from ${found} limit ${MOST_RARE_MATCHES + 1}`.execute(db);
  return rows.length > MOST_RARE_MATCHES ? undefined : rows.flatMap(({ own }) => own ?? []);
}
