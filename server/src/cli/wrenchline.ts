#!/usr/bin/env node
import { program } from 'commander';
import { version } from '../platform/version';
import { backupCommand, restoreCommand } from './backups';
import { copyCommand } from './copy-to-postgres';
import { doctor } from './doctor';
import { explain } from './explain';
import { importCommand } from './import';
import { serve } from './serve';
import { signInCode } from './sign-in-code';

const SETTINGS_HELP = `
Settings are environment variables, and none is required:
  PORT           4600
  HOST           127.0.0.1
  DATA_DIR       ./data, which holds the SQLite database and its backups
  DATABASE_URL   postgres://user:password@host/database, in place of SQLite
  SMTP_URL       smtp://user:password@host:port
  MAIL_FROM      the sender of its mail
  PUBLIC_URL     the address that phones use
  TRUST_PROXY    loopback, or the addresses of the proxies in front of it
  SIGNUP         open, or invite-only to allow the first organisation alone
  METRICS_TOKEN  switches /metrics on, for callers who bear this token
  MQTT_URL       mqtt://user:password@host:port, a broker to take readings from, with
                 MQTT_TOPICS (filters, separated by commas) and MQTT_INGEST_KEY`;

// Every file and folder that a command makes is for its owner alone.
process.umask(0o077);

program
  .name('wrenchline')
  .description('Turns sensor readings into assigned work orders.')
  .version(version)
  .showHelpAfterError()
  .addHelpText('after', SETTINGS_HELP);
program.command('serve').description('run the server').action(serve);
program
  .command('sign-in-code <email>')
  .description('print a one-time sign-in code, for when mail is not working')
  .action(signInCode);
program.addCommand(importCommand());
program
  .command('doctor')
  .description('check the settings, database, disk, mail and MQTT broker')
  .option('--send-to <email>', 'also send a test message')
  .action(doctor);
program
  .command('backup <file>')
  .description('copy the SQLite database into one verified file, also while the server runs')
  .action(backupCommand);
program
  .command('restore <file>')
  .description('put a backup in place of the SQLite database, which is kept')
  .action(restoreCommand);
program
  .command('copy-to-postgres')
  .description('copy the SQLite database in DATA_DIR into the empty one at DATABASE_URL')
  .action(copyCommand);

await program.parseAsync().catch((error: unknown) => {
  console.error(explain(error));
  process.exit(1);
});
