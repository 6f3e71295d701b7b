import { NO_FIELD } from '@domain/api/imports';
import { foldCase } from '@domain/fold-case';
import { maxBy, median } from 'es-toolkit';
import { invalid } from '../../../platform/refusal';
import { countFilled, type Rows } from '../table/table';
import type { RecordFields } from './fields';

/** The index of each field's column. */
export type Matching = Map<string, number>;

const MOST_ROWS_ABOVE_HEADINGS = 100;

function simplify(heading: string): string {
  return foldCase(heading).replace(/[^\p{L}\d]/gu, '');
}

/** `corrections` are pairs such as `3:tag`. The other columns are matched by their headings. */
export function matchColumns(
  cells: string[],
  { headings, synonyms }: RecordFields,
  corrections: string[] = [],
): Matching {
  const matching: Matching = new Map();
  const unmatched = cells.map(simplify);
  for (const [number, field = ''] of corrections.map(pair => pair.split(':'))) {
    unmatched[Number(number) - 1] = '';
    if (Object.hasOwn(headings, field)) matching.set(field, Number(number) - 1);
    else if (field !== NO_FIELD) {
      throw invalid({ columns: `Choose among ${[...Object.keys(headings), NO_FIELD].join(', ')}` });
    }
  }

  for (const [field, heading] of Object.entries(headings)) {
    const index = [heading, field, ...(synonyms[field] ?? [])]
      .map(name => unmatched.indexOf(simplify(name)))
      .find(found => found >= 0);
    if (index !== undefined && !matching.has(field)) matching.set(field, index);
  }
  return matching;
}

/** The row with the most known headings or, without one, the first that is as full as most. */
export function findHeadings(rows: Rows, fields: RecordFields): { index: number; known: number } {
  const opening = rows.slice(0, MOST_ROWS_ABOVE_HEADINGS);
  const usualWidth = median(opening.map(countFilled).filter(Boolean));
  const candidates = opening.map((cells, index) => {
    const { size } = matchColumns(cells, fields);
    // A single known word may as well be a title, or a value such as "Building".
    const known = size >= Math.min(2, usualWidth) ? size : 0;
    return { index, known, isFull: countFilled(cells) >= usualWidth };
  });
  const best = maxBy(candidates, ({ known, isFull }) => known * 2 + Number(isFull));
  return best ?? { index: 0, known: 0 };
}
