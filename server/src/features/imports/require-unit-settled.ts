import type { ReadingImportQuery, ReadingReport } from '@domain/api/imports';
import { requireSound } from './findings';
import { surelyDiffer } from './logs/units';

/** History can't be taken back, so numbers in another unit go in only on the caller's word. */
export function requireUnitSettled(
  report: ReadingReport,
  { dryRun, convert }: ReadingImportQuery,
): void {
  const { unitMismatch: units } = report;
  if (!units || !surelyDiffer(units.file, units.sensor)) return;
  if (dryRun || convert === false || (convert && units.canConvert)) return;
  const choices = `${units.canConvert ? 'convert=true to convert the numbers, or ' : ''}convert=false`;
  const question = `The file is in ${units.file} and the sensor in ${units.sensor}. Send ${choices} to store them as they are.`;
  requireSound({ ...report, questions: { convert: question } }, report);
}
