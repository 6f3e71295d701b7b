/** Android lists these in its notification settings. */
export const pushChannels = {
  alerts: 'Sensor alerts',
  work: 'Work orders and people',
} as const;
