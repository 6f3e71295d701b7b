export * from './colors';
export * from './gradients';
export * from './metrics';
export * from './typography';
