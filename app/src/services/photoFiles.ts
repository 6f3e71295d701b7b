import { difference, noop } from 'es-toolkit';
import { Dirs, FileSystem } from 'react-native-file-access';
import { z } from 'zod';
import { ApiError, throwStorageError } from '../api/ApiError';
import type { Destination } from '../api/types';
import { i18next } from '../i18n';
import { newId } from './newId';

/** Only the name is ever stored, because iOS moves an app's folders when it is updated. */
export const keptPath = (name: string): string => `${Dirs.DocumentDir}/unsent-photos/${name}`;

const readBase64 = (path: string) => FileSystem.readFile(path, 'base64').catch(throwStorageError);

export async function deleteFiles(paths: string[]): Promise<void> {
  await Promise.all(paths.map(path => FileSystem.unlink(path).catch(noop)));
}

/** Copies a photo out of the cache, which the phone may empty at any time, and returns its name. */
export async function keepPhoto(memberId: string, pickedPath: string): Promise<string> {
  if (!(await FileSystem.exists(keptPath(memberId)))) {
    await FileSystem.mkdir(keptPath(memberId));
  }
  const name = `${memberId}/${newId()}`;
  await FileSystem.cp(pickedPath, keptPath(name));
  return name;
}

export async function keepOnly(memberId: string, names: string[]): Promise<void> {
  if (await FileSystem.exists(keptPath(memberId))) {
    const kept = (await FileSystem.ls(keptPath(memberId))).map(file => `${memberId}/${file}`);
    await deleteFiles(difference(kept, names).map(keptPath));
  }
}

export async function readKeptPhoto(name: string): Promise<ArrayBufferLike> {
  const path = keptPath(name);
  if (!(await FileSystem.exists(path).catch(throwStorageError))) {
    throw new ApiError('refused', { status: 410, message: i18next.t('photos.gone') });
  }
  return z.util.base64ToUint8Array(await readBase64(path)).buffer;
}

/** A source for an image that stays on screen when its file is deleted. */
export async function readImage(path: string): Promise<string> {
  return `data:image/jpeg;base64,${await readBase64(path)}`;
}

/** Leaves no file, so the next person on a shared phone finds none. */
export async function fetchImage(download: (to: Destination) => Promise<unknown>): Promise<string> {
  const path = `${Dirs.CacheDir}/${newId()}`;
  try {
    await download({ path, type: 'image/jpeg' });
    return await readImage(path);
  } finally {
    await deleteFiles([path]);
  }
}
