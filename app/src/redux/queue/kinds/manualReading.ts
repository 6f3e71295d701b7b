import {
  manualReadingSchema,
  type Sensor,
  type SensorDetail,
  sensorDetailSchema,
} from '@domain/api/sensors';
import { useAsset } from '../../../api/assets';
import { useSensor } from '../../../api/sensors';
import { formatTyped, joinFacts } from '../../../utils';
import { defineKind } from '../defineKind';

interface EnteredReading {
  sensor: Pick<Sensor, 'id' | 'name' | 'assetName' | 'unit'>;
  value: number;
}

/** A gauge's reading, dated when it was typed. */
export const manualReading = defineKind<EnteredReading, SensorDetail>({
  name: 'manualReading',
  lane: ({ sensor }) => `sensor ${sensor.id}`,
  request: ({ createdAt, payload: { sensor, value } }) => ({
    method: 'POST',
    path: `/sensors/${sensor.id}/readings`,
    body: manualReadingSchema.encode({ value, recordedAt: createdAt }),
  }),
  reply: sensorDetailSchema,
  changes: ['sensors', 'alerts', 'workOrders'],

  describe: ({ sensor, value }, t) => ({
    title: t('manualReadings.reading'),
    subject: joinFacts(sensor.name, sensor.assetName),
    text: formatTyped(value, sensor.unit),
  }),

  onSent: sensor => dispatch => {
    const overwrite = (copy: Sensor) => copy.id === sensor.id && Object.assign(copy, sensor);
    dispatch(useSensor.patch(overwrite));
    dispatch(useAsset.patch(asset => asset.sensors.forEach(overwrite)));
  },
});
