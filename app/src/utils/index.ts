export * from './duration';
export * from './numbers';
export * from './text';
export * from './time';
export * from './zones';
