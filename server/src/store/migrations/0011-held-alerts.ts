import type { Db } from '../db';

export async function up(db: Db): Promise<void> {
  await db.schema.alterTable('alerts').addColumn('heldUntil', 'bigint').execute();
}
