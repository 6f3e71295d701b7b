export const navigation = {
  more: 'More',
  withUnread: '{{label}}, {{count}} unread',
  groups: { organisation: 'Organisation', account: 'Your account' },
  crash: {
    header: 'Something went wrong',
    title: 'This screen could not be shown',
    message: 'Your saved work is safe. Try again, or carry on in another part of the app.',
  },
} as const;
