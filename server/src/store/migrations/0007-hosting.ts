import type { Db } from '../db';
import { instant, table } from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'writeChecks', { at: `${instant} primary key` }).execute();
}
