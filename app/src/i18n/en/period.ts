export const period = {
  title: 'Period',
  shortcuts: 'Quick choices',
  from: 'First day',
  to: 'Last day',
  presets: {
    week: 'Last 7 days',
    month: 'Last 30 days',
    quarter: 'Last 90 days',
    year: 'Last 12 months',
    previousMonth: 'Previous month',
    previousYear: 'Previous year',
  },
} as const;
