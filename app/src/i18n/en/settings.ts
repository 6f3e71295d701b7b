export const settings = {
  title: 'Settings',
  profile: {
    title: 'Your profile',
    name: 'Your name',
    nameHint: 'Shown on your orders and comments in {{organization}}.',
  },
  notifications: {
    title: 'Notifications',
    push: 'Push notifications',
    pushDetail: 'On this phone, while the app is running',
    denied: 'Notifications off',
    deniedDetail: 'This phone blocks them. They still arrive inside the app.',
    openSystemSettings: 'Open system settings',
    mail: 'Alert emails',
    mailDetail: 'Alerts, and high or urgent orders for you',
    closedApp: 'While Wrenchline is closed, only alert emails reach you.',
    closedAppWithoutMail: 'With alert emails off, nothing reaches you while Wrenchline is closed.',
    serverWithoutMail:
      'This server has no email set up, so nothing reaches you while Wrenchline is closed.',
  },
  organization: {
    title: 'Organisation',
    name: 'Organisation name',
    timeZone: 'Time zone',
    namedTimeZone: 'Time zone: {{zone}}',
    timeZoneHint: 'Times are shown in this zone, unless a site has its own.',
    switch: 'Switch organisation',
    switchLeavesUnsent_one: '{{count}} unsent change will wait until you switch back.',
    switchLeavesUnsent_other: '{{count}} unsent changes will wait until you switch back.',
    switchOffline: 'You are offline, and switching removes your saved copies.',
    invitation: 'Invitation to {{organization}}',
    invitedBy: '{{role}} · from {{name}}',
  },
  server: {
    title: 'Server',
    version: 'Wrenchline {{version}}',
  },
  appVersion: 'App version {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'You will need a new code to sign in again.',
    unsent_one:
      '{{count}} change has not reached the server. This phone can keep it until you next sign in here.',
    unsent_other:
      '{{count}} changes have not reached the server. This phone can keep them until you next sign in here.',
    keep: 'Keep changes and sign out',
    discard: 'Discard changes and sign out',
  },
} as const;
