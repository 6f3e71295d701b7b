export const navigation = {
  more: 'More',
  withUnread: '{{label}}, {{count}} unread',
  groups: { organisation: 'Organisation', account: 'Your account' },
  link: {
    belongsTo: 'That belongs to {{name}}',
    switchCloses: 'Switching organisation closes what you have open here.',
    switch: 'Switch',
    otherOrganisation: {
      title: 'That belongs to another organisation',
      message: 'Your account is not a member of it. Ask its Admin for an invitation.',
    },
    otherServer: {
      title: 'That belongs to another server',
      message: 'It is kept on {{server}}, and you are signed in to {{ownHost}}.',
    },
  },
  crash: {
    header: 'Something went wrong',
    title: 'This screen could not be shown',
    message: 'Your saved work is safe. Try again, or carry on in another part of the app.',
  },
} as const;
