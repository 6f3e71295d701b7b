export * from './AssignPolicyFields';
export * from './ChecklistField';
export * from './OrganizationFields';
export * from './PriorityField';
export * from './recordOptions';
export * from './TimeZoneField';
export * from './timeZoneOptions';
