/** The column headings that exports write and imports read, by the field that each holds. */
export const assetHeadings = {
  siteName: 'Site',
  name: 'Name',
  category: 'Category',
  location: 'Location',
  tag: 'Tag',
  serialNumber: 'Serial Number',
  make: 'Make',
  model: 'Model',
  teamName: 'Team',
  notes: 'Notes',
};

export const sensorHeadings = {
  siteName: 'Site',
  assetName: 'Asset',
  assetTag: 'Asset Tag',
  name: 'Name',
  metric: 'Metric',
  unit: 'Unit',
  externalDeviceId: 'Device ID',
  offlineAfterMinutes: 'Offline After Minutes',
  reportsOnChange: 'Reports On Change',
  validMin: 'Valid Min',
  validMax: 'Valid Max',
};

/** Times are written in ISO 8601 with an offset. The unit follows its heading: "Value (°C)". */
export const readingHeadings = { recordedAt: 'Time', value: 'Value' };
