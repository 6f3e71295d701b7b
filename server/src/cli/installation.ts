import { email as emailSchema } from '@domain/api/fields';
import { constants, existsSync } from 'node:fs';
import { access, mkdir, stat } from 'node:fs/promises';
import { systemClock } from '../platform/clock';
import { createLog } from '../platform/log';
import { openServices, type Services } from '../platform/services';
import type { Settings } from '../platform/settings';
import { requireUpToDate } from '../store/migrations/migrate';

export function readEmail(argument: string): string {
  const { data } = emailSchema.safeParse(argument);
  if (!data) throw new Error(`"${argument}" is not an e-mail address.`);
  return data;
}

/** A command run with the wrong `DATA_DIR` must not quietly work on a new, empty database. */
export function requireDatabaseFile(file: string): void {
  if (existsSync(file)) return;
  throw new Error(
    `No database was found at ${file}. Run this as the server's user and with its DATA_DIR, ` +
      'after "wrenchline serve" has started once.',
  );
}

export async function prepareDataDir(dataDir: string): Promise<void> {
  try {
    await mkdir(dataDir, { recursive: true });
    await access(dataDir, constants.W_OK);
  } catch (cause) {
    throw new Error(`DATA_DIR must be a folder that this user can write: ${dataDir}`, { cause });
  }
}

/** The server could not read an owner-only file that root had made for it. */
export async function refuseRootInOthersFolder(dataDir: string): Promise<void> {
  if (process.getuid?.() === 0 && (await stat(dataDir)).uid !== 0) {
    throw new Error(`Run this as the user who owns ${dataDir}, and not as root.`);
  }
}

/** Opens an existing installation for one command. A server may be running on it. */
export async function withServices<Result>(
  settings: Settings,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  if (settings.database.kind === 'sqlite') requireDatabaseFile(settings.database.file);
  const log = createLog(process.stderr);
  const services = await openServices(settings, log, systemClock, requireUpToDate);
  return work(services).finally(() => services.store.close());
}
