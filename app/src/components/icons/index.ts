export * from './assetIcon';
export * from './glyphs';
export * from './Icon';
export * from './metricIcon';
