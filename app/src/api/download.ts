import { attempt, debounce } from 'es-toolkit';
import { FileSystem } from 'react-native-file-access';
import { DOWNLOAD_SILENCE_MS } from '../config/limits';
import type { Answer, Destination } from './types';

/** Fetches straight to disk. A file of the expected type is answered as an empty object. */
export async function download(
  url: string,
  headers: Record<string, string> | undefined,
  { path, type }: Destination,
): Promise<Answer> {
  const giveUp = debounce(() => transfer.cancel(), DOWNLOAD_SILENCE_MS);
  const transfer = FileSystem.fetchManaged(url, { headers, path }, () => giveUp());
  giveUp();
  const { ok, status, getHeader } = await transfer.result.finally(giveUp.cancel);
  if (ok) {
    return { status, data: getHeader('content-type')?.startsWith(type) ? {} : undefined };
  }
  const text = await FileSystem.readFile(path);
  const [, data] = attempt<unknown, SyntaxError>(() => JSON.parse(text));
  return { status, data };
}
