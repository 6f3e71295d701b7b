import type { RowError, RowOutcome } from '@domain/api/imports';
import { changedFields, type FieldChange } from '@domain/field-changes';
import { foldCase } from '@domain/fold-case';
import type { MemberChange, View } from '../../platform/scope';
import { forEachWithPauses } from './for-each-with-pauses';
import { tidy } from './table/table';

const MOST_EXAMPLES = 20;

export interface Step {
  row: number;
  outcome: RowOutcome;
  name: string;
  place: string;
  changes: FieldChange[];
}

/** What an import would do. The preview shows it, and the import carries it out. */
export interface Plan {
  counts: Record<RowOutcome, number>;
  /** The first few of each outcome. */
  examples: Step[];
  errors: RowError[];
  newSites: string[];
  carryOut: (change: MemberChange) => Promise<void>;
}

export interface Planner<Row, Stock> {
  /** Reads everything in the database that a plan depends on. */
  takeStock: (view: View) => Promise<Stock>;
  plan: (view: View, stock: Stock, rows: Row[]) => Promise<Plan>;
}

/** `planRow` gives a row's step, or what is wrong with the row. */
export async function planRows<Row extends { row: number }>(
  rows: Row[],
  planRow: (row: Row) => Omit<Step, 'row'> | string,
): Promise<Pick<Plan, 'counts' | 'examples' | 'errors'>> {
  const counts = { created: 0, updated: 0, unchanged: 0, archived: 0 };
  const examples: Step[] = [];
  const errors: RowError[] = [];
  await forEachWithPauses(rows, row => {
    const step = planRow(row);
    if (typeof step === 'string') errors.push({ row: row.row, message: step });
    else if (++counts[step.outcome] <= MOST_EXAMPLES) examples.push({ ...step, row: row.row });
  });
  return { counts, examples, errors };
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

/** The group of that name in any letter case, which starts empty. */
function groupOf<Item>(groups: Map<string, Item[]>, name: string): Item[] {
  const key = foldCase(name);
  const group = groups.get(key) ?? [];
  groups.set(key, group);
  return group;
}

export function lookUpBy<Item>(
  items: Item[],
  nameOf: (item: Item) => string,
): (name: string) => Item[] {
  const index = new Map<string, Item[]>();
  for (const item of items) groupOf(index, nameOf(item)).push(item);
  return name => groupOf(index, name);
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
