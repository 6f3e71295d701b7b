export * from './recordOptions';
export * from './timeZoneOptions';
