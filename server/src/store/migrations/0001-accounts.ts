import type { Db } from '../db';
import { index, instant, integer, nullable, reference, table, text, textKey } from './ddl';

export async function up(db: Db): Promise<void> {
  await table(db, 'accounts', {
    id: textKey,
    email: `${text} unique`,
    createdAt: instant,
  }).execute();

  await table(db, 'signInCodes', {
    email: textKey,
    codeHash: text,
    expiresAt: instant,
    wrongTries: integer,
  }).execute();

  await table(db, 'sessions', {
    id: textKey,
    accountId: reference('accounts'),
    confirmedPairId: nullable(text),
  }).execute();

  await table(db, 'tokenPairs', {
    id: textKey,
    sessionId: `${reference('sessions')} on delete cascade`,
    parentId: nullable(text),
    accessHash: `${text} unique`,
    refreshHash: `${text} unique`,
    issuedAt: instant,
  }).execute();
  await index(db, 'tokenPairs', ['sessionId']).execute();
  await index(db, 'tokenPairs', ['issuedAt']).execute();

  await table(db, 'quotaUses', { id: textKey, key: text, expiresAt: instant }).execute();
  await index(db, 'quotaUses', ['key', 'expiresAt']).execute();
}
