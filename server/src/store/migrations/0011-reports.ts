import type { Db } from '../db';
import { index } from './ddl';

const listed = ['status', 'priority', 'source', 'number', 'dueOrNever'];

/** Each index holds all that a report reads, so that a year of orders is summed without the table. */
export async function up(db: Db): Promise<void> {
  await db.schema
    .createIndex('workOrders_opened')
    .on('workOrders')
    .columns(['orgId', 'createdAt', ...listed, 'startedAt'])
    .columns(['assetId', 'ruleId', 'siteId', 'teamId'])
    .execute();
  await db.schema
    .createIndex('workOrders_completed')
    .on('workOrders')
    .columns(['orgId', 'completedAt', ...listed, 'createdAt', 'dueAt', 'timeWorked'])
    .columns(['assigneeOrNone', 'siteId', 'teamId'])
    .where('completedAt', 'is not', null)
    .execute();
  await index(db, 'scheduleOccurrences', ['workOrderId', 'dueAt']).execute();
}
