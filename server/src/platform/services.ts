import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import { openStore, type Store } from '../store/store';
import { systemClock, type Clock } from './clock';
import { Hints } from './hints';
import { createMailer, type Mailer } from './mailer';
import type { Settings } from './settings';

/** Everything outside the process, and the time. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: Logger;
  store: Store;
  hints: Hints;
  /** Absent until the host sets `SMTP_URL`. */
  mailer: Mailer | undefined;
}

export async function openServices(
  settings: Settings,
  log: Logger,
  clock = systemClock,
): Promise<Services> {
  const { database, dataDir, smtpUrl, mailFrom } = settings;
  if (database.kind === 'sqlite') await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return {
    settings,
    clock,
    log,
    store: await openStore(database, log),
    hints: new Hints(),
    mailer: smtpUrl ? createMailer(smtpUrl, mailFrom) : undefined,
  };
}
