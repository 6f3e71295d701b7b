import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Db } from '../store/db';
import { openStore, type Store } from '../store/store';
import { systemClock, type Clock } from './clock';
import { Hints } from './hints';
import { createMailer, type Mailer } from './mailer';
import { relayHints } from './relay-hints';
import type { Settings } from './settings';

/** Everything outside the process, and the time. */
export interface Services {
  settings: Settings;
  clock: Clock;
  startedAt: number;
  log: Logger;
  store: Store;
  hints: Hints;
  /** Absent until the host sets `SMTP_URL`. */
  mailer: Mailer | undefined;
  /** The names of this process's timers that have stopped succeeding. */
  stalledTimers: Set<string>;
}

export async function openServices(
  settings: Settings,
  log: Logger,
  clock = systemClock,
  prepareDatabase?: (db: Db) => Promise<void>,
): Promise<Services> {
  const { database, dataDir, smtpUrl, mailFrom } = settings;
  if (database.kind === 'sqlite') await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const store = await openStore(database, log, prepareDatabase);
  const hints = new Hints();
  if (database.kind === 'postgres') relayHints(hints, store, log);
  return {
    settings,
    clock,
    startedAt: clock.now(),
    log,
    store,
    hints,
    stalledTimers: new Set(),
    mailer: smtpUrl ? createMailer(smtpUrl, mailFrom) : undefined,
  };
}
