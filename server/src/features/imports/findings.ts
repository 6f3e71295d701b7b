import type { FileReport } from '@domain/api/imports';
import { Refusal } from '../../platform/refusal';

const MOST_ERRORS_NAMED = 1000;

/** What stands between a file and its import. */
export interface Findings extends Omit<FileReport, 'errorCount'> {
  /** By the query parameter that answers each. */
  questions: Record<string, string>;
}

/** Completes a report, and refuses with it if there are questions or bad rows. */
export function requireSound<Details extends object>(
  { questions, errors, sheet, sheets }: Findings,
  details: Details,
): Details & FileReport {
  const named = errors.toSorted((a, b) => a.row - b.row).slice(0, MOST_ERRORS_NAMED);
  const report = { ...details, sheet, sheets, errors: named, errorCount: errors.length };
  const asked = Object.values(questions).join(' ');
  if (asked) throw new Refusal(422, 'needs_answer', asked, { ...report, fields: questions });
  if (errors.length === 0) return report;

  const count = errors.length === 1 ? '1 row has' : `${errors.length} rows have`;
  const message = `${count} a mistake, so nothing was imported.`;
  throw new Refusal(422, 'invalid_rows', message, { ...report, fields: { file: message } });
}
