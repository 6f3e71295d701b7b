import type { Db } from '../db';
import {
  flag,
  index,
  instant,
  nullable,
  ownedUnique,
  reference,
  serialKey,
  table,
  text,
  textKey,
} from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'notifications', {
    sequence: serialKey(db),
    ...ownedUnique,
    memberId: reference('members'),
    kind: text,
    topic: nullable(text),
    title: text,
    body: text,
    targetType: text,
    targetId: text,
    read: flag,
    createdAt: instant,
  }).execute();
  await index(db, 'notifications', ['memberId', 'sequence']).execute();
  await index(db, 'notifications', ['memberId', 'read', 'sequence']).execute();

  await table(db, 'deviceRegistrations', {
    pushId: textKey,
    memberId: reference('members'),
    platform: text,
    enabled: flag,
  }).execute();
  await index(db, 'deviceRegistrations', ['memberId']).execute();
}
