import { Migrator, type Migration } from 'kysely';
import type { Db } from '../db';
import * as accounts from './0001-accounts';
import * as people from './0002-people';
import * as assets from './0003-assets';
import * as workOrders from './0004-work-orders';
import * as monitoring from './0005-monitoring';
import * as notifications from './0006-notifications';

const migrations: Record<string, Migration> = {
  '0001-accounts': accounts,
  '0002-people': people,
  '0003-assets': assets,
  '0004-work-orders': workOrders,
  '0005-monitoring': monitoring,
  '0006-notifications': notifications,
};

/** Runs every pending migration in one transaction. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw new Error('The database could not be brought up to date.', { cause: error });
}
