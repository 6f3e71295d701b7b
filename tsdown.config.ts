import { defineConfig } from 'tsdown';

export default defineConfig({
  entry: {
    wrenchline: 'server/src/cli/wrenchline.ts',
    'sqlite-thread': 'server/src/store/dialects/sqlite-thread.ts',
    'table-thread': 'server/src/features/imports/table-thread.ts',
  },
  fixedExtension: false,
  logLevel: 'warn',
});
