import { createLog } from '../platform/log';
import { readSettings, sqliteFileIn } from '../platform/settings';
import { copyToPostgres } from '../store/copy-to-postgres';
import { withSqliteFile } from '../store/dialects/sqlite';
import { requireUpToDate } from '../store/migrations/migrate';
import { hasAnyOrganization } from '../store/queries/organizations';
import { ownFile } from '../store/sqlite-files';
import { describeLocation, openStore } from '../store/store';
import { requireDatabaseFile } from './installation';

export async function copyCommand(): Promise<void> {
  const { database, dataDir } = readSettings(process.env);
  if (database.kind !== 'postgres') {
    throw new Error('Set DATABASE_URL to the PostgreSQL database that is to receive the data.');
  }
  const file = sqliteFileIn(dataDir);
  const target = describeLocation(database);
  requireDatabaseFile(file);

  const rows = await ownFile(file, async () => {
    await withSqliteFile({ file, readonly: true }, requireUpToDate);
    const store = await openStore(database, createLog(process.stderr));
    const copying = store.write('new-organization', async db => {
      if (await hasAnyOrganization(db)) {
        throw new Error(`${target} already holds an organisation. Name an empty database.`);
      }
      return copyToPostgres(file, db);
    });
    return copying.finally(() => store.close());
  });
  console.log(`Copied ${rows.toLocaleString('en')} rows to ${target}.`);
  console.log(`Start the server with this DATABASE_URL. ${file} is unchanged.`);
}
