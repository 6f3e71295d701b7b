export * from './HistoryChart';
export * from './RangeSegments';
export * from './SensorBones';
export * from './SensorCard';
export * from './sensorState';
export * from './useLiveSensor';
