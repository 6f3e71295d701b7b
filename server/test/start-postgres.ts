import { startPostgres } from '../../dev/rig/postgres';

export default async function setup(project) {
  const cluster = await startPostgres({ fsync: 'off', max_connections: '300' });
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
