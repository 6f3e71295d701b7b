import type { Feature } from '../../navigation/routes';
import { HeardDevicesScreen } from './HeardDevicesScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    HeardDevices: undefined;
  }
}

export const heardDevices: Feature = { screens: { HeardDevices: HeardDevicesScreen } };
