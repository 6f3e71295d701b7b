import { foldCase } from '@domain/fold-case';
import { sql, type RawBuilder } from 'kysely';

/** Matches a case-folded column that holds the words, taking `%` and `_` as plain text. */
export function containsText(foldedColumn: string, words: string): RawBuilder<boolean> {
  const pattern = `%${foldCase(words).replace(/[!%_]/g, '!$&')}%`;
  return sql<boolean>`${sql.ref(foldedColumn)} like ${pattern} escape '!'`;
}
