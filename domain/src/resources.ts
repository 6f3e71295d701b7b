/** What a live hint can name as changed, and so what the app's cache is tagged by. */
export const resources = [
  'organization',
  'members',
  'teams',
  'sites',
  'assets',
  'sensors',
  'heardDevices',
  'ingestKeys',
  'rules',
  'alerts',
  'workOrders',
  'schedules',
  'checklists',
  'notifications',
] as const;
export type Resource = (typeof resources)[number];
