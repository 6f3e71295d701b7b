import { sql, type RawBuilder } from 'kysely';
import type { Row, Tables } from './db';

type Cell<Table extends keyof Tables> = keyof Row<Table> & string;

/**
 * One column of the row that a reference names. PostgreSQL weighs every order of a statement's
 * joins, which soon takes longer than running it; a subquery gives it nothing to weigh.
 */
export function lookUp<
  Target extends keyof Tables,
  Wanted extends Cell<Target>,
  Source extends keyof Tables,
  Reference extends Cell<Source>,
>(
  wanted: `${Target}.${Wanted}`,
  reference: `${Source}.${Reference}`,
): RawBuilder<Row<Target>[Wanted] | Extract<Row<Source>[Reference], null>> {
  const table = sql.table(wanted.slice(0, wanted.indexOf('.')));
  return sql`(select ${sql.ref(wanted)} from ${table} where ${table}.id = ${sql.ref(reference)})`;
}
