import { z } from 'zod';
import { fieldChangeSchema } from '../field-changes';
import { commaList, growingEnum, id, instant, text, timeZone } from './fields';

export const MAX_IMPORT_BYTES = 20 * 2 ** 20;
export const MAX_UNPACKED_BYTES = 200 * 2 ** 20;
export const MAX_IMPORT_ROWS = 500_000;

export const recordKinds = ['assets', 'sensors'] as const;
export type RecordKind = (typeof recordKinds)[number];

export const dateOrders = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof dateOrders)[number];

export const decimalMarks = ['point', 'comma'] as const;
export type DecimalMark = (typeof decimalMarks)[number];

/** In a correction, stands for a column that is left out. */
export const NO_FIELD = 'none';

const fileQuery = z.object({
  sheet: text(1, 100).optional().describe('By default, the sheet of a workbook that fits best'),
  dryRun: z.stringbool().optional(),
});

export const recordImportQuery = fileQuery.extend({
  siteId: id.optional().describe('For rows that name no site'),
  columns: commaList(z.string().regex(/^[1-9]\d{0,3}:\w+$/, 'Expected a pair such as 3:tag'))
    .optional()
    .describe(`Corrects how columns are matched, by their numbers: 3:tag,7:${NO_FIELD}`),
});
export type RecordImportQuery = z.output<typeof recordImportQuery>;

const fixedOffset = z.string().regex(/^UTC[+-](0?\d|1[0-4])(:[0-5]\d)?$/);

export const readingImportQuery = fileQuery.extend({
  column: text(1, 400).optional().describe('The start of the heading of the values'),
  timeZone: z
    .union([fixedOffset, timeZone], 'Use a name such as Europe/Dublin, or an offset such as UTC+1')
    .optional()
    .describe("For times that the file gives no zone. By default the site's"),
  dateOrder: z.enum(dateOrders).optional(),
  decimalMark: z.enum(decimalMarks).optional(),
  convert: z
    .stringbool()
    .optional()
    .describe(
      "For a file in another unit than the sensor's: true converts between °F and °C, and false keeps the numbers",
    ),
});
export type ReadingImportQuery = z.output<typeof readingImportQuery>;

const rowErrorSchema = z.object({ row: z.int(), message: z.string() });
export type RowError = z.output<typeof rowErrorSchema>;

/** A 422 about a file's rows or columns carries the same report as a success. */
const fileReportSchema = z.object({
  sheet: z.string().nullable(),
  sheets: z.array(z.string()),
  /** The first thousand, numbered as a spreadsheet shows them. */
  errors: z.array(rowErrorSchema),
  errorCount: z.int(),
});
export type FileReport = z.output<typeof fileReportSchema>;

const rowOutcomes = ['created', 'updated', 'unchanged', 'archived'] as const;
export type RowOutcome = (typeof rowOutcomes)[number];

export const recordReportSchema = fileReportSchema.extend({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** Rows that are left out, because what they describe has been archived. */
  archived: z.int(),
  newSites: z.array(z.string()),
  columns: z.array(
    z.object({
      number: z.int(),
      heading: z.string(),
      example: z.string(),
      field: z.string().nullable(),
    }),
  ),
  /** The first few rows of each outcome but `unchanged`. */
  examples: z.array(
    z.object({
      row: z.int(),
      outcome: growingEnum(rowOutcomes),
      name: z.string(),
      place: z.string(),
      changes: z.array(fieldChangeSchema),
    }),
  ),
});
export type RecordReport = z.output<typeof recordReportSchema>;

const readingSchema = z.object({ value: z.number(), recordedAt: instant });

export const readingReportSchema = fileReportSchema.extend({
  accepted: z.int(),
  duplicates: z.int(),
  /** Rows with a time and no value. */
  skipped: z.int(),
  /** Values outside the sensor's valid range, which are left out. */
  probeFaults: z.int(),
  /** The columns that hold numbers, and the one that was read. */
  columns: z.array(z.object({ heading: z.string(), example: z.string() })),
  column: z.string().nullable(),
  /** Where the file leaves the order open: one of its dates, as each order would read it. */
  dateChoices: z.array(z.object({ order: growingEnum(dateOrders), date: z.iso.date() })),
  /** Null when the file gives its own zone. */
  timeZone: z.string().nullable(),
  unitMismatch: z
    .object({ file: z.string(), sensor: z.string(), canConvert: z.boolean() })
    .nullable(),
  summary: z
    .object({ first: readingSchema, last: readingSchema, lowest: z.number(), highest: z.number() })
    .nullable(),
});
export type ReadingReport = z.output<typeof readingReportSchema>;
