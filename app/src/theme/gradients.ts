export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

export interface Ramp {
  direction: 'down' | 'diagonal';
  stops: readonly GradientStop[];
  /** Soft ellipses over the ramp, placed in fractions of the box. */
  washes?: readonly {
    cx: number;
    cy: number;
    rx: number;
    ry: number;
    stops: readonly GradientStop[];
  }[];
}

export const gradients = {
  page: {
    direction: 'down',
    stops: [
      { offset: 0, color: '#E2E9F2' },
      { offset: 0.07, color: '#E4ECF3' },
      { offset: 0.2, color: '#EFF3F6' },
      { offset: 0.34, color: '#F5F6F8' },
      { offset: 0.55, color: '#F4F5F7' },
      { offset: 0.7, color: '#F2F5F4' },
      { offset: 0.84, color: '#EFF4EE' },
      { offset: 1, color: '#EDF4EC' },
    ],
    washes: [
      {
        cx: 1.04,
        cy: 0.4,
        rx: 0.78,
        ry: 0.44,
        stops: [
          { offset: 0, color: '#D2E0F0', opacity: 0.55 },
          { offset: 0.42, color: '#D4E1F0', opacity: 0.3 },
          { offset: 0.74, color: '#D4E1F0', opacity: 0 },
        ],
      },
      {
        cx: 0.4,
        cy: 1.03,
        rx: 0.96,
        ry: 0.3,
        stops: [
          { offset: 0, color: '#E8F4E4', opacity: 0.5 },
          { offset: 0.52, color: '#EAF5E6', opacity: 0.25 },
          { offset: 0.84, color: '#EAF5E6', opacity: 0 },
        ],
      },
    ],
  },
  signIn: {
    direction: 'diagonal',
    stops: [
      { offset: 0, color: '#DCE9F5' },
      { offset: 0.5, color: '#EAF1F0' },
      { offset: 1, color: '#E4EFDD' },
    ],
  },
  hero: {
    direction: 'diagonal',
    stops: [
      { offset: 0, color: '#0073C8' },
      { offset: 0.58, color: '#0066B2' },
      { offset: 1, color: '#014A82' },
    ],
  },
  add: {
    direction: 'diagonal',
    stops: [
      { offset: 0, color: '#0092FF' },
      { offset: 1, color: '#0066B2' },
    ],
  },
} as const satisfies Record<string, Ramp>;

export type GradientName = keyof typeof gradients;
