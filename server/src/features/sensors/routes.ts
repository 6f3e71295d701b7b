import { newSensorSchema, sensorSchema } from '@domain/api/sensors';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createSensor } from './create-sensor';
import { idParams } from '@domain/api/fields';
import { readSensor } from './read-sensors';

export const sensorRoutes: Routes = api => {
  api.post('/sensors', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Add a sensor',
      body: newSensorSchema,
      response: createdResponses(sensorSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createSensor, body)),
  });

  api.get('/sensors/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a sensor', params: idParams, response: { 200: sensorSchema } },
    handler: ({ view, params }) => view(readSensor, params.id),
  });
};
