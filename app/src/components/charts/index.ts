export * from './Bar';
export * from './ChartBones';
export * from './ColumnChart';
export * from './SensorChart';
export * from './Sparkline';
