import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: {
    wrenchline: 'server/src/cli/wrenchline.ts',
    'sqlite-thread': 'server/src/store/dialects/sqlite-thread.ts',
    'table-thread': 'server/src/features/imports/table-thread.ts',
  },
  // As hundreds of small modules, these take longer to load and hold more memory.
  deps: {
    alwaysBundle: ['d3-scale', 'es-toolkit', 'fastify-type-provider-zod', 'kysely', /^zod\b/],
  },
  fixedExtension: false,
  logLevel: 'warn',
});
