export const archive = {
  confirm: 'Archive',
  question: 'Archive {{name}}?',
  failed: 'Not archived',
  restore: 'Restore',
  since: 'Archived {{day}}',
  historyKept: 'Its history is kept.',
  emptyTitle: 'Nothing is archived',
  emptyMessage: 'What you archive is listed here, and can be restored.',
} as const;
