export * from './charts';
export * from './common';
export * from './enums';
export * from './failures';
export * from './kit';
export * from './navigation';
export * from './time';
