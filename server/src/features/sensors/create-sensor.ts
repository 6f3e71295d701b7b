import { DEFAULT_OFFLINE_MINUTES, type NewSensor, type SensorDetail } from '@domain/api/sensors';
import { createOnce, type Created } from '../../platform/create-once';
import type { MemberChange } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { insertRow } from '../../store/rows';
import { noteSensorChange } from './note-change';
import { readSensor } from './read-sensors';
import { checkSensor, foldedSensorColumns, storedDeviceId } from './sensor-fields';

export function createSensor(
  change: MemberChange,
  fields: NewSensor,
): Promise<Created<SensorDetail>> {
  return createOnce(change, 'sensors', fields.id, {
    async create(id) {
      const sensor = {
        offlineAfterMinutes: DEFAULT_OFFLINE_MINUTES,
        ...fields,
        id,
        externalDeviceId: storedDeviceId(id, fields),
      };
      await checkSensor(change, sensor);
      await insertRow(change.db, 'sensors', {
        ...sensor,
        ...foldedSensorColumns(sensor),
        orgId: change.orgId,
        reportsOnChange: toFlag(sensor.reportsOnChange ?? false),
        readByHand: toFlag(sensor.readByHand ?? false),
        createdAt: change.now,
      });
      await noteSensorChange(change, sensor, 'created');
    },
    read: id => readSensor(change, id),
  });
}
