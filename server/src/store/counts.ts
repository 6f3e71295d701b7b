import { sql, type AliasedRawBuilder, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './db';

export function countOf(rows: Expression<unknown>, atMost?: number): RawBuilder<number> {
  const counted =
    atMost === undefined ? rows : sql`(select 1 from ${rows} as found limit ${atMost})`;
  return sql<number>`(select count(*) from ${counted} as counted)`;
}

export function asColumns(
  counts: Record<string, RawBuilder<number>>,
): AliasedRawBuilder<number, string>[] {
  return Object.entries(counts).map(([name, count]) => count.as(name));
}

/** One statement, so that the counts cost one round trip and agree with each other. */
export async function selectCounts<Name extends string>(
  db: Db,
  counts: Record<Name, RawBuilder<number>>,
): Promise<Record<Name, number>> {
  return (await db.selectNoFrom(asColumns(counts)).executeTakeFirstOrThrow()) as Record<
    Name,
    number
  >;
}
