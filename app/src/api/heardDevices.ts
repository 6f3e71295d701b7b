import { type HeardDeviceQuery, heardDevicesSchema } from '@domain/api/heard-devices';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';

export const useHeardDevices = defineList({
  name: 'heardDevices',
  request: (query: HeardDeviceQuery) => ({ path: '/heard-devices', query }),
  reply: heardDevicesSchema,
  idOf: device => device.externalDeviceId,
  shows: ['heardDevices', 'sensors'],
});

export const useAdoptHeardReading = defineMutation({
  name: 'adoptHeardReading',
  request: (sensorId: string) => ({
    method: 'POST',
    path: '/heard-devices/adopt',
    body: { sensorId },
  }),
  changes: ['sensors'],
});
