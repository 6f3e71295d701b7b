#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../platform/version';
import { serve } from './serve';

program.name('wrenchline').version(version);
program.command('serve').description('run the server').action(serve);

await program.parseAsync().catch((error: unknown) => {
  program.error(error instanceof Error ? error.message : String(error));
});
