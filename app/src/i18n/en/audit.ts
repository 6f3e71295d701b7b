export const audit = {
  title: 'Audit log',
  search: 'Search by name',
  subject: 'Kind',
  action: 'Action',
  happened: '{{subject}} {{action}} by {{actor}}',
  happened_joined: 'Accepted the invitation',
  fromTo: '{{field}}: from {{from}} to {{to}}',
  on: 'On',
  off: 'Off',
  minutes: '{{minutes}} min',
  emptyTitle: 'No changes yet',
  emptyMessage:
    'Changes to members, rules, sensors and ingest keys are listed here, with who made them.',
} as const;
