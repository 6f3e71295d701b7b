import { createDatabase, startPostgres } from '../../dev/rig/postgres';
import { createLog } from '../src/platform/log';
import { openStore } from '../src/store/store';

export default async function setup(project) {
  const cluster = await startPostgres({ fsync: 'off', max_connections: '300' });
  // Migrating takes longer than most tests, so it is done once and the result is copied.
  const { name, url } = await createDatabase(cluster.url);
  await (await openStore({ kind: 'postgres', url }, createLog())).close();
  project.provide('postgres', { url: cluster.url, migrated: name });
  return cluster.remove;
}
