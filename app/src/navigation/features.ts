import type { Feature } from './routes';

/** In the order of the tab bar and the More sheet. */
export const features: Feature[] = [];
