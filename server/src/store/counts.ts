import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Db } from './db';

export function countOf(rows: Expression<unknown>, atMost?: number): RawBuilder<number> {
  const counted =
    atMost === undefined ? rows : sql`(select 1 from ${rows} as found limit ${atMost})`;
  return sql<number>`(select count(*) from ${counted} as counted)`;
}

/** One statement, so that the counts cost one round trip and agree with each other. */
export async function selectCounts<Name extends string>(
  db: Db,
  counts: Record<Name, RawBuilder<number>>,
): Promise<Record<Name, number>> {
  const columns = Object.entries<RawBuilder<number>>(counts).map(([name, count]) => count.as(name));
  return (await db.selectNoFrom(columns).executeTakeFirstOrThrow()) as Record<Name, number>;
}
