import { PHOTO_SIDE } from '@domain/api/photos';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';
import { type ErrorCode, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

export type PhotoSource = 'camera' | 'library';

const SHRUNK = {
  mediaType: 'photo',
  maxWidth: PHOTO_SIDE,
  maxHeight: PHOTO_SIDE,
  quality: 0.8,
  // Turns HEIC, which the server can't read, into JPEG.
  assetRepresentationMode: 'compatible',
} as const;

/** The paths are of temporary copies, which are the caller's to delete. */
export async function pickPhotos(
  source: PhotoSource,
  most: number,
): Promise<{ paths: string[]; failure?: ErrorCode }> {
  // On iOS the picker opens a refused camera all the same, as a black viewfinder.
  if (source === 'camera' && Platform.OS === 'ios') {
    const answer = await request(PERMISSIONS.IOS.CAMERA);
    if (answer !== 'granted') {
      return { paths: [], failure: answer === 'unavailable' ? 'camera_unavailable' : 'permission' };
    }
  }
  const { assets = [], errorCode } = await (source === 'camera'
    ? launchCamera(SHRUNK)
    : launchImageLibrary({ ...SHRUNK, selectionLimit: most }));
  return { paths: compact(assets.map(asset => asset.uri)), failure: errorCode };
}
