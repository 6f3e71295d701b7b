export const problems = {
  report: 'Report a problem',
  whichAsset: 'Report a problem with…',
  noAssets: 'There are no assets to report on yet. Ask an Admin to add them.',
  someSaved:
    'Only {{saved, number}} of {{total, number}} assets are saved. Scan the label of any other.',
  stillPossible: 'You can still report a problem.',
  one: 'Problem report',
  title: 'What is wrong?',
  titlePlaceholder: 'Such as a door that doesn’t shut',
  description: 'Details',
  descriptionPlaceholder: 'What you saw or heard, and since when',
  send: 'Send report',
  outcome: 'This opens a work order and tells the Managers.',
  saved: 'Report saved',
  sending: 'It is on its way to the Managers.',
} as const;
