import type { Db } from '../db';

export async function up(db: Db): Promise<void> {
  await db.schema
    .alterTable('sensorStates')
    .addColumn('lastCount', 'double precision', column => column.notNull().defaultTo(0))
    .execute();
  await db
    .updateTable('sensorStates')
    .set(eb => ({ lastCount: eb.ref('lastValue').$notNull() }))
    .where(eb => eb.between('lastValue', 0, 1e12))
    .execute();
}
