import { PostgresIntrospector } from 'kysely';
import type { Db } from '../db';

/** The one way in which a query may depend on the kind of database. */
export function byDialect<Choice>(db: Db, choices: { sqlite: Choice; postgres: Choice }): Choice {
  return db.introspection instanceof PostgresIntrospector ? choices.postgres : choices.sqlite;
}
