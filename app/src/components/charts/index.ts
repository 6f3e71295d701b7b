export * from './SensorChart';
export * from './Sparkline';
