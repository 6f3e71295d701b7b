import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';
import { findPostgres } from './dev/rig/postgres.ts';

const faults = 'dev/faults/*.test.ts';
const withoutDatabase = 'server/**/*.unit.test.ts';
const withDatabase = { include: ['server/**/*.test.ts', faults], exclude: [withoutDatabase] };

const onPostgres = {
  extends: true as const,
  test: { name: 'postgres', ...withDatabase, globalSetup: 'server/test/start-postgres.ts' },
};

// Worker threads run outside Vitest and can't load TypeScript, so they get the built files.
const builtThreads = {
  name: 'built-threads',
  transform: code =>
    code.replace(
      /(?<=-thread\.js["'], )import\.meta\.url/,
      `'${new URL('dist/', import.meta.url)}'`,
    ),
};

export default defineConfig({
  plugins: [builtThreads],
  resolve: { alias: { '@domain': fileURLToPath(new URL('domain/src', import.meta.url)) } },
  test: {
    globalSetup: 'server/test/build-server.ts',
    // Each test has its own server, so files can share the modules that they load.
    isolate: false,
    // By default a core is left free, which on two means one file at a time.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    projects: [
      { extends: true, test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      { extends: true, test: { name: 'dev', include: ['dev/**/*.test.ts'], exclude: [faults] } },
      { extends: true, test: { name: 'unit', include: [withoutDatabase] } },
      { extends: true, test: { name: 'sqlite', ...withDatabase } },
      ...(findPostgres() ? [onPostgres] : []),
    ],
  },
});
