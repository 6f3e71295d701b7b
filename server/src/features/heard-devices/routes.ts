import { adoptionSchema, heardDeviceQuery, heardDevicesSchema } from '@domain/api/heard-devices';
import { z } from 'zod';
import { answerNothing, type Routes } from '../../platform/routing';
import { adoptLastReading } from './adopt-reading';
import { listHeardDevices } from './list-heard';

export const heardDeviceRoutes: Routes = (api, services) => {
  api.get('/heard-devices', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'List the device ids that send readings but have no sensor',
      querystring: heardDeviceQuery,
      response: { 200: heardDevicesSchema },
    },
    handler: ({ view, query }) => view(listHeardDevices, query),
  });

  api.post('/heard-devices/adopt', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Give a sensor the last reading that was heard before it was added',
      body: adoptionSchema,
      response: { 204: z.undefined() },
    },
    handler: ({ view, body }, reply) =>
      answerNothing(reply, view(adoptLastReading, services, body.sensorId)),
  });
};
