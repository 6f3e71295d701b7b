import type { DecimalMark, RowError } from '@domain/api/imports';
import { countBy, maxBy } from 'es-toolkit';
import { isNumber, parseNumber, unitAfterNumber } from '../table/numbers';
import { excerpt, OPENING_ROWS } from '../table/table';
import type { Entry } from './find-entries';

function usualUnit(cells: string[]): string {
  const counts = countBy(cells.filter(isNumber), cell => unitAfterNumber(cell) ?? '');
  return maxBy(Object.entries(counts), ([, count]) => count)?.[0] ?? '';
}

/** One value for each entry. It is NaN where the logger wrote none, or words such as "n/a". */
export function readValues(
  entries: Entry[],
  index: number,
  mark: DecimalMark,
): { values: number[]; errors: RowError[] } {
  const unit = usualUnit(entries.slice(0, OPENING_ROWS).map(({ cells }) => cells[index] ?? ''));
  const errors: RowError[] = [];
  const values = entries.map(({ row, cells }) => {
    const cell = cells[index] ?? '';
    if (/^(true|false)$/i.test(cell)) return Number(/^t/i.test(cell));
    if (!/\p{Nd}/u.test(cell) || cell === '#DIV/0!') return NaN;

    const value = parseNumber(cell, mark);
    if (Number.isNaN(value) || (unitAfterNumber(cell) ?? '') !== unit) {
      errors.push({ row, message: `"${excerpt(cell)}" is not a number like the others.` });
    }
    return value;
  });
  return { values, errors };
}
