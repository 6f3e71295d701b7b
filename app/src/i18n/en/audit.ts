export const audit = {
  title: 'Audit log',
  search: 'Search by name',
  subject: 'Kind',
  action: 'Action',
  happened: '{{subject}} {{action}} by {{actor}}',
  happened_member_joined: 'Accepted the invitation',
  happened_organization_imported: 'Assets imported by {{actor}}',
  happened_sensor_imported: 'Readings imported by {{actor}}',
  happened_sensor_read: 'Reading entered by {{actor}}',
  fromTo: '{{field}}: from {{from}} to {{to}}',
  on: 'On',
  off: 'Off',
  minutes: '{{minutes}} min',
  emptyTitle: 'No changes yet',
  emptyMessage:
    'Changes to members, rules, sensors and ingest keys are listed here, with who made them.',
} as const;
