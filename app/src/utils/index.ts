export * from './describeRange';
export * from './describeRoleAndTeams';
export * from './describeSchedule';
export * from './duration';
export * from './numbers';
export * from './text';
export * from './time';
export * from './zones';
