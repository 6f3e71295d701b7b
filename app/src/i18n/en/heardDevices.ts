export const heardDevices = {
  title: 'Heard, not registered',
  purpose: 'Add a sensor from what a gateway sends',
  waiting_one: '{{count}} device ID has no sensor yet',
  waiting_other: '{{count}} device IDs have no sensor yet',
  search: 'Search by device ID',
  advice: 'tap to add',
  emptyTitle: 'No unknown devices',
  emptyMessage:
    'Point a gateway at this server with an ingest key. Whatever it sends appears here, ready to add as a sensor.',
  lastValue: 'Last value',
  lastHeard: 'Last heard',
  every: 'Every {{interval}}',
  once: 'Once so far',
  via: 'via {{keyName}}',
} as const;
