import type { RowError, RowOutcome } from '@domain/api/imports';
import { changedFields, type FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import { tidy } from './table/table';
import type { MemberChange } from '../../platform/scope';

export interface Step {
  row: number;
  outcome: RowOutcome;
  name: string;
  place: string;
  changes: FieldChange[];
}

/** What an import would do. The preview shows it, and the import carries it out. */
export interface Plan {
  steps: Step[];
  errors: RowError[];
  newSites: string[];
  carryOut: (change: MemberChange) => Promise<void>;
}

/** `planRow` gives a row's step, or what is wrong with the row. */
export function planRows<Row extends { row: number }>(
  rows: Row[],
  planRow: (row: Row) => Omit<Step, 'row'> | string,
): Pick<Plan, 'steps' | 'errors'> {
  const steps: Step[] = [];
  const errors: RowError[] = [];
  for (const row of rows) {
    const planned = planRow(row);
    if (typeof planned === 'string') errors.push({ row: row.row, message: planned });
    else steps.push({ ...planned, row: row.row });
  }
  return { steps, errors };
}

/** Text that differs only in what the table reader levels has not changed. */
export function visibleChanges(...sides: Parameters<typeof changedFields>): FieldChange[] {
  return changedFields(...sides).filter(
    ({ from, to }) => typeof from !== 'string' || tidy(from) !== to,
  );
}

export function newValues(changes: FieldChange[]): object {
  return Object.fromEntries(changes.map(({ field, to }) => [field, to]));
}

/** Finds items by a name in any letter case. */
export function lookUpBy<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
): (name: string) => Item[] {
  const index = new Map<string, Item[]>();
  const named = (name: string): Item[] => {
    const key = foldCase(name);
    const found = index.get(key) ?? [];
    index.set(key, found);
    return found;
  };
  for (const item of items) named(nameOf(item)).push(item);
  return named;
}

/** Tells which earlier row had the same key, if any. */
export function repeatFinder(): (row: number, key: string) => number | undefined {
  const firstRows = new Map<string, number>();
  return (row, key) => {
    const folded = foldCase(key);
    const first = firstRows.get(folded);
    if (first === undefined) firstRows.set(folded, row);
    return first;
  };
}
