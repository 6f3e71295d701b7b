import type { Feature } from '../../navigation/routes';
import { IngestKeyFormScreen } from './IngestKeyFormScreen';
import { IngestKeysScreen } from './IngestKeysScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    IngestKeys: undefined;
    /** `deviceId` goes into the test command. */
    IngestKeyForm: { deviceId: string } | undefined;
  }
}

export const ingestKeys: Feature = {
  screens: { IngestKeys: IngestKeysScreen, IngestKeyForm: IngestKeyFormScreen },
};
