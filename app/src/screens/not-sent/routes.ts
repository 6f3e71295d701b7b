import type { Feature } from '../../navigation/routes';
import { NotSentScreen } from './NotSentScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    NotSent: undefined;
  }
}

export const notSent: Feature = { screens: { NotSent: NotSentScreen } };
