export const time = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  now: 'Now',
  justNow: 'just now',
  ago: '{{duration}} ago',
  in: 'in {{duration}}',
  seconds: '{{count}} s',
  minutes: '{{count}} min',
  hours: '{{count}} h',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
} as const;
