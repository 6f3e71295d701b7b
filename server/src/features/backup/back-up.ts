import { mkdir, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { flush } from '../../platform/disk';
import { vacuumInto, verifyFile } from '../../store/sqlite-files';

/** Safe while the server runs. `target` appears only once it is complete, verified and on disk. */
export async function backUp(databaseFile: string, target: string): Promise<void> {
  const partial = `${target}.partial`;
  const discardPartial = (): Promise<void> => rm(partial, { force: true });
  await mkdir(dirname(target), { recursive: true });
  await discardPartial();
  try {
    await vacuumInto(databaseFile, partial);
    await verifyFile(partial);
    await flush(partial);
    await rename(partial, target);
    await flush(dirname(target));
  } catch (cause) {
    await discardPartial();
    throw new Error(`${databaseFile} could not be copied to ${target}.`, { cause });
  }
}
