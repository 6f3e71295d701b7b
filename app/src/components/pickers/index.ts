export * from './AssignmentFields';
export * from './ChecklistField';
export * from './recordOptions';
export * from './TimeZoneField';
export * from './timeZoneOptions';
