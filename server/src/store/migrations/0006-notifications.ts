import type { Db } from '../db';
import { flag, index, instant, ownedUnique, reference, serialKey, table, text } from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'notifications', {
    sequence: serialKey(db),
    ...ownedUnique,
    memberId: reference('members'),
    kind: text,
    title: text,
    body: text,
    targetType: text,
    targetId: text,
    read: flag,
    createdAt: instant,
  }).execute();
  await index(db, 'notifications', ['memberId', 'sequence']).execute();
}
