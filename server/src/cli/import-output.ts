import {
  recordReportSchema,
  type FileReport,
  type ReadingReport,
  type RecordReport,
} from '@domain/api/imports';
import { SECOND } from '@domain/durations';
import type { Reading } from '@domain/rules/condition';
import { kebabCase } from 'es-toolkit';
import { Refusal } from '../platform/refusal';

type Line = string | false | null | undefined;

/** Text from a file must not steer the terminal. */
function joinLines(...lines: Line[]): string {
  return lines.flatMap(line => (line ? line.replace(/\p{Cc}/gu, ' ') : [])).join('\n');
}

/** While `work` lasts, says every two seconds on standard error how far it has come. */
export async function withProgress<Result>(
  work: (onProgress: (done: number, total: number) => void) => Promise<Result>,
): Promise<Result> {
  let state = 'Working through the file';
  const ticker = setInterval(() => console.error(`${state}…`), 2 * SECOND);
  try {
    return await work((done, total) => (state = `Stored ${done} of ${total} readings`));
  } finally {
    clearInterval(ticker);
  }
}

function describeSheet({ sheet, sheets }: FileReport): Line {
  return sheets.length > 1 && `Read the sheet "${sheet ?? ''}" alone, of ${sheets.join(', ')}.`;
}

function describeColumns({ columns }: RecordReport): string[] {
  return columns.map(
    ({ number, heading, field }) => `Column ${number}, "${heading}": ${field ?? 'left out'}`,
  );
}

export function describeRecords(report: RecordReport): string {
  const { created, updated, unchanged, archived, newSites, examples } = report;
  return joinLines(
    describeSheet(report),
    ...describeColumns(report),
    ...examples.flatMap(({ row, name, changes }) =>
      changes.map(
        ({ field, from, to }) =>
          `Row ${row}, ${name}: ${field} from "${String(from ?? '')}" to "${String(to)}"`,
      ),
    ),
    newSites.length > 0 && `New sites: ${newSites.join(', ')}`,
    `${created} created, ${updated} updated, ${unchanged} unchanged.`,
    archived > 0 && `${archived} left out as archived.`,
  );
}

function describeReading({ value, recordedAt }: Reading): string {
  return `${value} at ${new Date(recordedAt).toISOString()}`;
}

export function describeUnits(units: NonNullable<ReadingReport['unitMismatch']>): string {
  return joinLines(`The file is in ${units.file} and the sensor in ${units.sensor}.`);
}

export function describeReadings(report: ReadingReport): string {
  const { accepted, duplicates, skipped, probeFaults, summary, unitMismatch: units } = report;
  return joinLines(
    describeSheet(report),
    `Read "${report.column ?? ''}", with times in ${report.timeZone ?? "the file's own zone"}.`,
    units && describeUnits(units),
    summary && `From ${describeReading(summary.first)} to ${describeReading(summary.last)}.`,
    summary && `Lowest ${summary.lowest}, highest ${summary.highest}.`,
    `${accepted} accepted, ${duplicates} duplicates, ${skipped} without a value.`,
    probeFaults > 0 && `${probeFaults} left out as outside the sensor's valid range.`,
  );
}

/** For `catch`: words a refusal with its rows, and with options in place of query parameters. */
export function inCommandTerms(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const { fields = {}, errors = [] } = error.details as Partial<FileReport> & {
    fields?: Record<string, string>;
  };
  const records = recordReportSchema.safeParse(error.details).data;
  const questions = Object.entries(fields)
    .filter(([field]) => field !== 'file')
    .map(([field, question]) => `--${kebabCase(field.replace(/Id$/, ''))}: ${question}`);
  throw new Error(
    joinLines(
      ...(records ? describeColumns(records) : []),
      ...errors.map(({ row, message }) => `Row ${row}: ${message}`),
      ...(questions.length > 0 ? questions : [error.message]),
    ),
  );
}
