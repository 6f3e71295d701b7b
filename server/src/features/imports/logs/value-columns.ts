import { foldCase } from '@domain/fold-case';
import { unitAfterNumber } from '../table/numbers';
import type { Entry } from './find-entries';
import { isValue, type Layout } from './find-layout';
import { isUnitHeading, unitInHeading, usualSpelling } from './units';

export interface ValueColumn {
  index: number;
  heading: string;
  example: string;
  unit: string | undefined;
  /** A row counter or a serial number. */
  isLabel: boolean;
}

const labelHeading = /^(#|no\.?|nr\.?|id|index|record)( \(|$)|^serial|[ _]id$/i;

function countsRows(entries: Entry[], index: number): boolean {
  const first = Number(entries[0]?.cells[index]);
  return (
    entries.length > 1 && entries.every(({ cells }, at) => cells[index] === String(first + at))
  );
}

export function findValueColumns(
  entries: Entry[],
  { headings, date, clock }: Layout,
): ValueColumn[] {
  const sharedUnits = headings.findIndex(heading => /^(units?|uom)$/i.test(heading));
  return headings.flatMap((heading, index) => {
    if (index === date || index === clock) return [];
    const cells = entries.find(entry => isValue(entry.cells[index] ?? ''))?.cells;
    const example = cells?.[index];
    if (!example) return [];
    const unitColumn = isUnitHeading(headings[index + 1]) ? index + 1 : sharedUnits;
    const unit = unitAfterNumber(example) ?? unitInHeading(heading) ?? cells[unitColumn];
    const isShared = headings.indexOf(heading) !== headings.lastIndexOf(heading);
    return {
      index,
      heading: isShared ? `${heading}, column ${index + 1}` : heading,
      example,
      unit: unit ? usualSpelling(unit) : undefined,
      isLabel: labelHeading.test(heading) || (index < date && countsRows(entries, index)),
    };
  });
}

/** The columns that `wanted` may mean or, without it, all that may hold the readings. */
export function narrowColumns(columns: ValueColumn[], wanted?: string): ValueColumn[] {
  if (!wanted) return columns.filter(({ isLabel }) => !isLabel);
  const start = foldCase(wanted);
  const exact = columns.filter(({ heading }) => foldCase(heading) === start);
  return exact.length > 0
    ? exact
    : columns.filter(({ heading }) => foldCase(heading).startsWith(start));
}
