export * from './Bar';
export * from './ColumnChart';
export * from './SensorChart';
export * from './Sparkline';
