import type { ImageLibraryOptions, ImagePickerResponse } from 'react-native-image-picker';
import { v4 } from 'uuid';
import { Dirs, files } from '../../phoneFiles';

async function shrink(file: File, { maxWidth = Infinity, quality }: ImageLibraryOptions) {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, maxWidth / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  const path = `${Dirs.CacheDir}/${v4()}.jpg`;
  files.set(path, await canvas.convertToBlob({ type: 'image/jpeg', quality }));
  return { uri: `file://${path}` };
}

/** The browser's file chooser stands in for the library and the camera alike. */
export function launchImageLibrary(options: ImageLibraryOptions): Promise<ImagePickerResponse> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: (options.selectionLimit ?? 1) !== 1,
  });
  return new Promise(resolve => {
    input.oncancel = () => resolve({ didCancel: true });
    input.onchange = () =>
      Promise.all([...input.files!].map(file => shrink(file, options))).then(
        assets => resolve({ assets }),
        () => resolve({ errorCode: 'others' }),
      );
    input.click();
  });
}

export const launchCamera = launchImageLibrary;
