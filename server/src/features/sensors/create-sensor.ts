import { DEFAULT_OFFLINE_MINUTES, type NewSensor, type Sensor } from '@domain/api/sensors';
import { foldCase } from '@domain/fold-case';
import { createOnce, type Created } from '../../platform/create-once';
import { requireReferenced } from '../../platform/ownership';
import type { Change } from '../../platform/scope';
import { toFlag } from '../../store/flag';
import { insertRow } from '../../store/rows';
import { readSensor } from './read-sensors';

export function createSensor(change: Change, sensor: NewSensor): Promise<Created<Sensor>> {
  return createOnce(change, 'sensors', sensor.id, {
    async create(id) {
      await requireReferenced(change, 'assets', sensor.assetId, 'assetId');
      await insertRow(change.db, 'sensors', {
        offlineAfterMinutes: DEFAULT_OFFLINE_MINUTES,
        ...sensor,
        id,
        orgId: change.orgId,
        foldedName: foldCase(sensor.name),
        foldedMetric: foldCase(sensor.metric),
        foldedDeviceId: foldCase(sensor.externalDeviceId),
        reportsOnChange: toFlag(sensor.reportsOnChange ?? false),
        createdAt: change.now,
      });
      change.announce({ type: 'changed', resource: 'sensors', id });
    },
    read: id => readSensor(change, id),
  });
}
