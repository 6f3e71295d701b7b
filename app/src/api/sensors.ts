import { pageOf } from '@domain/api/paging';
import {
  type NewSensor,
  readingsPageSchema,
  type ReadingsQuery,
  readingsQuery,
  sensorDetailSchema,
  type SensorPatch,
  type SensorQuery,
  sensorSchema,
} from '@domain/api/sensors';
import { z } from 'zod';
import { defineList } from './defineList';
import { defineMutation } from './defineMutation';
import { defineQuery } from './defineQuery';

export const useSensors = defineList({
  name: 'sensors',
  request: (query: SensorQuery) => ({ path: '/sensors', query }),
  reply: pageOf(sensorSchema),
  shows: ['assets', 'sensors', 'rules'],
});

export const useSensor = defineQuery({
  name: 'sensor',
  request: (id: string) => ({ path: `/sensors/${id}` }),
  reply: sensorDetailSchema,
  shows: ['assets', 'sensors', 'rules', 'alerts'],
});

export const useReadings = defineQuery({
  name: 'readings',
  request: ({ sensorId, ...query }: ReadingsQuery & { sensorId: string }) => ({
    path: `/sensors/${sensorId}/readings`,
    query: z.encode(readingsQuery, query),
  }),
  reply: readingsPageSchema,
  shows: ['sensors'],
});

export const useCreateSensor = defineMutation({
  name: 'createSensor',
  request: (body: NewSensor) => ({ method: 'POST', path: '/sensors', body }),
  reply: sensorDetailSchema,
  changes: ['sensors'],
});

export const useEditSensor = defineMutation({
  name: 'editSensor',
  request: ({ id, ...body }: SensorPatch & { id: string }) => ({
    method: 'PATCH',
    path: `/sensors/${id}`,
    body,
  }),
  reply: sensorDetailSchema,
  changes: ['sensors', 'alerts'],
});
