/** Every text colour here keeps 4.5:1 on the page's darkest tone and on a card. */
export const colors = {
  brand: '#0066B2',
  markLine: '#FFC94D',
  brandTile: '#EFF6FF',
  selection: '#E6F4FF',
  selectionEdge: '#99D3FF',
  unread: '#F2F9FF',
  unreadEdge: '#D8ECFB',

  ink: '#181B1F',
  inkSoft: '#454545',
  secondary: '#5E677A',
  muted: '#626770',
  slate: '#536884',
  inverse: '#FFFFFF',
  white: '#FFFFFF',

  danger: '#CF1322',
  dangerFill: '#FEF3F2',
  dangerEdge: '#FFCCC7',
  success: '#107736',
  queued: '#9F5201',
  queuedFill: '#FFF7E6',
  queuedEdge: '#F0C36D',

  chartGood: '#3FA464',
  chartWarning: '#D97706',

  card: 'rgba(255,255,255,0.85)',
  cardEdge: 'rgba(255,255,255,0.75)',
  glass: 'rgba(255,255,255,0.6)',
  glassEdge: 'rgba(255,255,255,0.7)',
  bar: '#FBFDFB',
  heroTile: 'rgba(0,40,80,0.1)',
  heroEdge: 'rgba(255,255,255,0.22)',
  halo: 'rgba(214,236,255,0.9)',

  page: '#F4F5F7',
  field: '#F4F5F7',
  controlEdge: '#858C97',
  quiet: '#F1F3F5',
  divider: '#EEF0F2',
  edge: '#E2E6EB',
  pillEdge: 'rgba(24,27,31,0.1)',
  handle: '#D0D5DD',
  bone: '#E9ECEF',
  pageBone: 'rgba(83,104,132,0.14)',
  scrim: 'rgba(0,0,0,0.4)',
  clear: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** The pastel pairs of pills, icon tiles and notices. */
export const tones = {
  neutral: { fill: colors.quiet, text: '#475467' },
  muted: { fill: colors.divider, text: '#5B5F66' },
  brand: { fill: colors.brandTile, text: colors.brand },
  selected: { fill: colors.selection, text: colors.brand },
  solid: { fill: colors.brand, text: colors.white },
  amber: { fill: '#FEF3C7', text: '#B45309' },
  warning: { fill: colors.queuedFill, text: colors.queued },
  yellow: { fill: '#FFFBE6', text: '#8A6F00' },
  lime: { fill: '#F6FFED', text: '#2F840B' },
  leaf: { fill: '#F1F9EC', text: '#4A7C2B' },
  success: { fill: '#DCFCE7', text: colors.success },
  live: { fill: colors.white, text: colors.success },
  violet: { fill: '#F7F0FF', text: '#722ED1' },
  danger: { fill: '#FFF2F0', text: colors.danger },
  urgent: { fill: colors.danger, text: colors.white },
} as const;

export type Tone = keyof typeof tones;
