export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = {
  bone: 6,
  small: 10,
  control: 13,
  box: 14,
  button: 16,
  toast: 18,
  card: 20,
  sheet: 24,
  bar: 28,
  round: 999,
} as const;

export const sizes = {
  /** The least that a thumb is asked to hit. */
  target: 44,
  field: 46,
  button: 54,
  addButton: 60,
  icon: 20,
  iconStroke: 1.8,
  /** On a tablet, content stays in one column of this width. */
  column: 680,
  /** Below this width, side-by-side parts stack or drop their ornaments. */
  narrowScreen: 360,
} as const;

/** What lies over the page and its sheets, from the bottom up. */
export const layers = { dialog: 1, toast: 2 } as const;

export const shadows = {
  glass: '0px 1px 2px rgba(16,24,40,0.05), 0px 6px 18px rgba(16,24,40,0.05)',
  raised: '0px 2px 6px rgba(16,24,40,0.08), 0px 10px 30px rgba(16,24,40,0.16)',
  bar: '0px -6px 24px rgba(16,24,40,0.1)',
  button: '0px 8px 13px rgba(0,102,178,0.26)',
  add: '0px 10px 30px rgba(0,60,110,0.28)',
  focus: '0px 0px 0px 3px rgba(153,211,255,0.5)',
} as const;
