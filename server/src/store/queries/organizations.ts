import type { Db, Row } from '../db';

export function getOrganization(db: Db, id: string): Promise<Row<'organizations'>> {
  return db.selectFrom('organizations').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export async function hasAnyOrganization(db: Db): Promise<boolean> {
  return Boolean(await db.selectFrom('organizations').select('id').limit(1).executeTakeFirst());
}
