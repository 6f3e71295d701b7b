import type { Feature } from '../../navigation/routes';
import { PhotoViewerScreen } from './PhotoViewerScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    PhotoViewer: { orderId: string; photoId: string };
  }
}

export const photos: Feature = { screens: { PhotoViewer: PhotoViewerScreen } };
