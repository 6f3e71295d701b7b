import type { NewSensor } from '@domain/api/sensors';
import type { Feature } from '../../navigation/routes';
import { SensorDetailScreen } from './SensorDetailScreen';
import { SensorFormScreen } from './SensorFormScreen';
import { SensorListScreen } from './SensorListScreen';

declare module '../../navigation/routes' {
  interface ScreenParams {
    SensorDetail: { id: string };
    /** `start` fills in the form of a new sensor. One that `wasHeard` gets its last reading. */
    SensorForm: { id?: string; start?: Partial<NewSensor>; wasHeard?: boolean } | undefined;
    SensorList: { which: 'uncovered' | 'archived' };
  }
}

export const sensors: Feature = {
  screens: {
    SensorDetail: SensorDetailScreen,
    SensorForm: SensorFormScreen,
    SensorList: SensorListScreen,
  },
};
