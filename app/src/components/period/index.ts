export * from './PeriodFields';
export * from './presets';
