import { omit } from 'es-toolkit';
import { defineConfig } from 'tsdown';
import server from '../../tsdown.config.ts';

// Jest and Playwright can't hand TypeScript to the server's worker threads, so they load this build.
export default defineConfig({
  ...server,
  cwd: `${import.meta.dirname}/../..`,
  entry: { ...omit(server.entry, ['wrenchline']), index: 'dev/stand-in/index.ts' },
  outDir: 'dev/stand-in/dist',
  clean: false,
});
