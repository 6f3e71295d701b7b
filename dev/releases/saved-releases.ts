import { readdirSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { LocalServer } from '../rig/local-server';

/** What a release stored, as `npm run save-release` wrote it. These files never change. */
export const savedReleases = readdirSync(import.meta.dirname).filter(name => /^\d/.test(name));

export function releaseFile(version: string, name: string): string {
  return join(import.meta.dirname, version, `${name}.gz`);
}

async function readSaved(version: string, name: string): Promise<Buffer> {
  return gunzipSync(await readFile(releaseFile(version, name)));
}

export async function readSavedJson(version: string, name: string): Promise<unknown> {
  return JSON.parse((await readSaved(version, name)).toString());
}

/** Restarts the server on a copy of that release's database, at the moment when it was saved. */
export async function upgradeFrom(server: LocalServer, version: string): Promise<void> {
  const { savedAt } = (await readSavedJson(version, 'replies.json')) as { savedAt: number };
  const file = join(server.services.settings.dataDir, 'released.db');
  await writeFile(file, await readSaved(version, 'wrenchline.db'));
  server.clock.advance(savedAt - server.clock.now());
  await server.restart({ database: { kind: 'sqlite', file } });
}
