import type { Db, Row } from '../db';

export function getOrganization(db: Db, id: string): Promise<Row<'organizations'>> {
  return db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function hasAnyOrganization(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst());
}

/** Counts one more change to the organisation, and returns its number. */
export async function advanceRevision(db: Db, id: string): Promise<number> {
  const { revision } = await db
    .updateTable('organizations')
    .set(eb => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
