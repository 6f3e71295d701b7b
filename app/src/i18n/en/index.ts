export * from './charts';
export * from './common';
export * from './enums';
export * from './kit';
export * from './time';
