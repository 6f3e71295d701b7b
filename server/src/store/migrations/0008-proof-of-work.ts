import type { Db } from '../db';
import { byDialect } from '../dialects/by-dialect';
import {
  flag,
  float,
  index,
  instant,
  integer,
  member,
  nullable,
  owned,
  reference,
  table,
  text,
} from './ddl';

const signed = { memberId: member, at: instant, deviceAt: nullable(instant) };

export async function up(db: Db): Promise<void> {
  await table(db, 'orderSteps', {
    ...owned,
    workOrderId: reference('workOrders'),
    position: integer,
    label: text,
    kind: text,
    required: flag,
    min: nullable(float),
    max: nullable(float),
    unit: text,
    answerId: nullable(text),
    followUpId: nullable(reference('workOrders')),
  }).execute();
  await index(db, 'orderSteps', ['workOrderId', 'position']).unique().execute();
  await index(db, 'orderSteps', ['followUpId']).where('followUpId', 'is not', null).execute();

  await table(db, 'stepAnswers', {
    ...owned,
    ...signed,
    stepId: reference('orderSteps'),
    value: text,
    note: text,
  }).execute();
  await index(db, 'stepAnswers', ['stepId']).execute();

  await table(db, 'photos', {
    ...owned,
    ...signed,
    workOrderId: reference('workOrders'),
  }).execute();
  await index(db, 'photos', ['workOrderId']).execute();

  const bytes = byDialect(db, { sqlite: 'blob not null', postgres: 'bytea not null' });
  // SQLite reads a row from its start, so the small image comes first.
  await table(db, 'photoImages', {
    id: `${reference('photos')} on delete cascade primary key`,
    thumbnail: bytes,
    full: bytes,
  }).execute();
}
