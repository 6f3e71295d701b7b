import { SECOND } from '@domain/durations';
import { formatDuration } from '../../utils';

/** The wait between a device's reports. Seconds matter only in a short one. */
export const formatInterval = (seconds: number): string =>
  formatDuration(Math.ceil(seconds) * SECOND, { seconds: seconds < 120 });
