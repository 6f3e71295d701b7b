export const manualReadings = {
  readByHand: 'Read by hand',
  readByHandHint: 'For a gauge with no device. Members enter its readings in the app.',
  enter: 'Enter reading',
  reading: 'Reading',
  save: 'Save reading',
  previous: 'Last time: {{value}}, {{age}}.',
  pending: '{{value}} is waiting to be sent',
} as const;
