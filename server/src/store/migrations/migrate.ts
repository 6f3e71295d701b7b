import { difference } from 'es-toolkit';
import { DEFAULT_MIGRATION_TABLE, type Migration, Migrator, sql } from 'kysely';
import type { Db } from '../db';
import * as accounts from './0001-accounts';
import * as people from './0002-people';
import * as assets from './0003-assets';
import * as workOrders from './0004-work-orders';
import * as monitoring from './0005-monitoring';
import * as notifications from './0006-notifications';
import * as hosting from './0007-hosting';
import * as proofOfWork from './0008-proof-of-work';
import * as schedules from './0009-schedules';
import * as listIndexes from './0010-list-indexes';
import * as heldAlerts from './0011-held-alerts';

export const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-people': people,
  '0003-assets': assets,
  '0004-work-orders': workOrders,
  '0005-monitoring': monitoring,
  '0006-notifications': notifications,
  '0007-hosting': hosting,
  '0008-proof-of-work': proofOfWork,
  '0009-schedules': schedules,
  '0010-list-indexes': listIndexes,
  '0011-held-alerts': heldAlerts,
};

async function selectApplied(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const query = sql<{ name: string }>`select name from ${sql.table(DEFAULT_MIGRATION_TABLE)}`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Writes nothing, and refuses a database that a newer release has migrated. */
export async function readMigrationState(
  db: Db,
  known: typeof migrations = migrations,
): Promise<{ applied: string[]; pending: string[] }> {
  const applied = await selectApplied(db);
  if (applied.some(name => !(name in known))) {
    throw new Error(
      'This database is from a newer release of Wrenchline, and has been left as it is. ' +
        'Install that release, or restore a backup from before it.',
    );
  }
  return { applied, pending: difference(Object.keys(known), applied) };
}

/** Runs every pending migration in one transaction. */
export async function migrate(db: Db, known: typeof migrations = migrations): Promise<void> {
  const { pending } = await readMigrationState(db, known);
  if (pending.length === 0) return;
  const provider = { getMigrations: () => Promise.resolve(known) };
  const { error: cause } = await new Migrator({ db, provider }).migrateToLatest();
  if (cause) throw new Error('The upgrade failed, and the database is as it was.', { cause });
}

/** For commands, which must not change the schema beneath a server that may be running. */
export async function requireUpToDate(db: Db): Promise<void> {
  const { pending } = await readMigrationState(db);
  if (pending.length > 0) {
    throw new Error('This release has not set the database up yet. Run "wrenchline serve" first.');
  }
}
