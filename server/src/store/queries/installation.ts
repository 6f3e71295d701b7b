import type { Db, Row } from '../db';
import { activeAlerts } from './active-alerts';

export async function selectOrganizationIds(db: Db): Promise<string[]> {
  const organizations = await db.selectFrom('organizations').select('id').execute();
  return organizations.map(({ id }) => id);
}

export async function saveWriteCheck(db: Db, at: number): Promise<void> {
  await db.deleteFrom('writeChecks').execute();
  await db.insertInto('writeChecks').values({ at }).execute();
}

/** What was right when a backup was made, and would be wrong to bring back with it. */
export async function deleteSignInsAndMail(db: Db): Promise<void> {
  for (const table of ['sessions', 'signInCodes', 'outbox'] as const) {
    await db.deleteFrom(table).execute();
  }
}

export async function countActiveAlertsEverywhere(db: Db): Promise<number> {
  const { count } = await activeAlerts(db)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function findOldestMailTime(db: Db): Promise<number | undefined> {
  const oldest = db.selectFrom('outbox').select('queuedAt').orderBy('sequence').limit(1);
  return (await oldest.executeTakeFirst())?.queuedAt;
}

/** Of every organisation, for a command that the host runs. */
export function selectActiveAdmins(
  db: Db,
): Promise<(Row<'members'> & { organizationName: string })[]> {
  return db
    .selectFrom('members')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .selectAll('members')
    .select('organizations.name as organizationName')
    .where(is => is.and({ role: 'admin', status: 'active' }))
    .orderBy('members.email')
    .execute();
}
