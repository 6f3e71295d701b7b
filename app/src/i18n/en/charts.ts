export const charts = {
  label: 'Chart of {{name}} from {{from}} to {{to}}',
  threshold: 'Threshold {{value}}',
  reading: 'Reading',
  pastThreshold: 'Past threshold',
  noData: 'No data',
  noReadings: 'No readings in this period',
} as const;
