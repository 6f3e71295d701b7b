import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { Destination } from '../api/types';
import { deleteFiles } from './photoFiles';

// Android's share sheet can read only the cache folder.
const FOLDER = `${Dirs.CacheDir}/shared`;
const LONGEST_NAME = 60;

const mediaTypes = { pdf: 'application/pdf', csv: 'text/csv' };

export type FileFormat = keyof typeof mediaTypes;

/** The file shared before goes only now, since the app that took it may read it at any time. */
export async function makeRoomFor(title: string, format: FileFormat): Promise<Destination> {
  if (await FileSystem.exists(FOLDER)) {
    await FileSystem.unlink(FOLDER);
  }
  await FileSystem.mkdir(FOLDER);
  const words = title.split(/[\s"#%*./:<>?[\\\]^`{|}]+/).filter(Boolean);
  const name = [...words.join('-')].slice(0, LONGEST_NAME).join('');
  return { path: `${FOLDER}/${name}.${format}`, type: mediaTypes[format] };
}

/** So that the next person on a shared phone finds none. */
export const deleteSharedFile = () => deleteFiles([FOLDER]);

export async function openShareSheet({ path, type }: Destination): Promise<void> {
  await Share.open({ url: encodeURI(`file://${path}`), type, failOnCancel: false });
}
