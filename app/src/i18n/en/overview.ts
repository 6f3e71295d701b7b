export const overview = {
  title: 'Overview',
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  bell: 'Notifications, {{count}} unread',
  profile: 'Your settings',
  counts: { open: 'Open', overdue: 'Overdue', assignedToMe: 'Mine', activeAlerts: 'Alerts' },
  alerts: 'Sensor alerts',
  allAlerts: 'All alerts',
  noAlertsTitle: 'All quiet',
  noAlertsMessage: 'No sensor has raised an alert.',
  nextDue: 'Next due',
  myOrders: 'My orders',
  nothingDueTitle: 'Nothing on your plate',
  nothingDueMessage: 'Orders assigned to you will show here.',
  setup: {
    progress: 'Set-up · step {{step}} of {{steps}}',
    team: {
      title: 'Create a team',
      message: 'Work orders go to a team, and from there to a person.',
    },
    member: {
      title: 'Invite your people',
      message: 'Orders go to the members of a team. Working alone? Join it under Teams.',
    },
    site: { title: 'Add a site', message: 'A building or campus that you look after.' },
    asset: { title: 'Add an asset', message: 'A cooler, a boiler or anything else that can fail.' },
    sensor: {
      title: 'Add a sensor',
      message: 'Name what is measured, and the device that sends it.',
    },
    reading: {
      title: 'Send a first reading',
      message: 'Make an ingest key and give it to your gateway.',
    },
    rule: {
      title: 'Add a workflow rule',
      message: 'Say which readings should open a work order, and for whom.',
    },
  },
} as const;
