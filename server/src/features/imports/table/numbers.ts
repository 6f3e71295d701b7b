import type { DecimalMark } from '@domain/api/imports';

const LONGEST_NUMBER = 50;

function spelling(decimal: string, group: string): RegExp {
  const whole = String.raw`\d+|[1-9]\d{0,2}(?:[${group} '’]\d{3})+`;
  const unit = String.raw`[%°\p{L}][%°\p{L}/ ]*[23]?`;
  return new RegExp(
    String.raw`^([+-]?)(?=[${decimal}]?\d)(${whole})?(?:[${decimal}](\d*))?(e[+-]?\d+)? ?(${unit})?$`,
    'iu',
  );
}

const spellings = { point: spelling('.', ','), comma: spelling(',', '.') };

function partsOf(cell: string, mark: DecimalMark): RegExpExecArray | null {
  if (cell.length > LONGEST_NUMBER) return null;
  return spellings[mark].exec(cell.normalize('NFKC').replace(/^[−–]/, '-'));
}

/** NaN for what is not a number. A unit may follow it. */
export function parseNumber(cell: string, mark: DecimalMark): number {
  const parts = partsOf(cell, mark);
  if (!parts) return NaN;
  const [, sign = '', whole = '0', fraction = '', exponent = ''] = parts;
  const number = Number(`${sign}${whole.replace(/\D/g, '')}.${fraction}${exponent}`);
  return Number.isFinite(number) ? number : NaN;
}

function partsWithAnyMark(cell: string): RegExpExecArray | null {
  return partsOf(cell, 'point') ?? partsOf(cell, 'comma');
}

export function isNumber(cell: string): boolean {
  return partsWithAnyMark(cell) !== null;
}

export function unitAfterNumber(cell: string): string | undefined {
  return partsWithAnyMark(cell)?.[5];
}

/** Nothing, if neither a column's cells nor their neighbours tell 1,015 from 1.015. */
export function settleDecimalMark(
  cells: string[],
  separator: string | null,
  neighbours: string[] = [],
): DecimalMark | undefined {
  const marked = cells.filter(cell => /[.,]/.test(cell));
  const isTelling = (cell: string): boolean => !partsOf(cell, 'point') !== !partsOf(cell, 'comma');
  const telling = marked.find(isTelling) ?? neighbours.find(isTelling);
  if (telling) return partsOf(telling, 'point') ? 'point' : 'comma';

  const open = marked.filter(isNumber);
  if (open.length === 0) return 'point';
  // Semicolons separate the cells where a comma marks decimals.
  if (open.some(cell => cell.includes(','))) return separator === ';' ? 'comma' : undefined;
  // Beside 998, the value 1.002 may well be a thousand and two.
  return separator && cells.some(cell => /^-?\d{3}$/.test(cell)) ? undefined : 'point';
}
