import type { Db } from '../db';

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
