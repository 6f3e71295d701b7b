export const exporting = {
  orders: 'Export these orders as CSV',
  assets: 'Export assets as CSV',
  assetsFile: 'Assets',
  preparing: 'Preparing the file',
  log: 'Sensor log',
  logDetail: 'A PDF for audits, or a CSV file',
  logContents:
    'The PDF has a chart, each day’s lowest and highest, gaps, and every excursion with what was done about it.',
  pdf: 'Share PDF',
  csv: 'Share CSV',
} as const;
