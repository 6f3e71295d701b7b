import type { Page, PageQuery } from '@domain/api/paging';
import type { Db, Row } from '../db';
import { selectPage } from '../paging';

function validKeys(db: Db) {
  return db.selectFrom('ingestKeys').selectAll().where('revokedAt', 'is', null);
}

export function findValidIngestKey(
  db: Db,
  keyHash: string,
): Promise<Row<'ingestKeys'> | undefined> {
  return validKeys(db).where('keyHash', '=', keyHash).executeTakeFirst();
}

export function selectIngestKeys(
  db: Db,
  orgId: string,
  query: PageQuery,
): Promise<Page<Row<'ingestKeys'>>> {
  return selectPage(
    validKeys(db).where('orgId', '=', orgId),
    {
      keys: [
        { integer: 'createdAt', of: key => key.createdAt },
        { text: 'id', of: key => key.id },
      ],
      direction: 'desc',
    },
    query,
  );
}
