import { idParams } from '@domain/api/fields';
import { pageOf } from '@domain/api/paging';
import {
  manualReadingSchema,
  newSensorSchema,
  readingsPageSchema,
  readingsQuery,
  sensorDetailSchema,
  sensorPatchSchema,
  sensorQuery,
  sensorSchema,
} from '@domain/api/sensors';
import { answerCreated, createdResponses, type Routes } from '../../platform/routing';
import { createSensor } from './create-sensor';
import { editSensor } from './edit-sensor';
import { enterReading } from './enter-reading';
import { listReadings } from './list-readings';
import { listSensors, readSensor } from './read-sensors';

export const sensorRoutes: Routes = api => {
  api.get('/sensors', {
    config: { access: 'member' },
    schema: {
      summary: 'List sensors, asset by asset',
      querystring: sensorQuery,
      response: { 200: pageOf(sensorSchema) },
    },
    handler: ({ view, query }) => view(listSensors, query),
  });

  api.post('/sensors', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Add a sensor',
      body: newSensorSchema,
      response: createdResponses(sensorDetailSchema),
    },
    handler: ({ change, body }, reply) => answerCreated(reply, change(createSensor, body)),
  });

  api.get('/sensors/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a sensor', params: idParams, response: { 200: sensorDetailSchema } },
    handler: ({ view, params }) => view(readSensor, params.id),
  });

  api.patch('/sensors/:id', {
    config: { access: 'manageAssets' },
    schema: {
      summary: 'Edit, archive or restore a sensor',
      params: idParams,
      body: sensorPatchSchema,
      response: { 200: sensorDetailSchema },
    },
    handler: ({ change, params, body }) => change(editSensor, params.id, body),
  });

  api.get('/sensors/:id/readings', {
    config: { access: 'member' },
    schema: {
      summary: "List a sensor's readings, or with `points` thin them for a chart",
      params: idParams,
      querystring: readingsQuery,
      response: { 200: readingsPageSchema },
    },
    handler: ({ view, params, query }) => view(listReadings, params.id, query),
  });

  api.post('/sensors/:id/readings', {
    config: { access: 'member' },
    schema: {
      summary: 'Enter a reading of a gauge that is read by hand',
      params: idParams,
      body: manualReadingSchema,
      response: { 200: sensorDetailSchema },
    },
    handler: ({ change, params, body }) => change(enterReading, params.id, body),
  });
};
