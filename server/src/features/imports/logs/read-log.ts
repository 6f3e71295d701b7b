import type { ReadingImportQuery, ReadingReport } from '@domain/api/imports';
import type { Sensor } from '@domain/api/sensors';
import type { Reading } from '@domain/rules/condition';
import { isInValidRange } from '@domain/sensors/valid-range';
import { identity, maxBy, minBy, pick } from 'es-toolkit';
import type { Findings } from '../findings';
import { isNumber, settleDecimalMark } from '../table/numbers';
import { readTable } from '../table/read-table';
import { OPENING_ROWS, unreadable } from '../table/table';
import { settleDateOrder } from './dates';
import { findEntries } from './find-entries';
import { findLayout } from './find-layout';
import { findStatedOffset, readTimes } from './read-times';
import { readValues } from './read-values';
import { conversion, isSameUnit } from './units';
import { findValueColumns, narrowColumns } from './value-columns';

interface LogSettings extends ReadingImportQuery {
  sensor: Pick<Sensor, 'timeZone' | 'unit' | 'validMin' | 'validMax'>;
  now: number;
}

export interface Log extends Findings {
  details: Omit<ReadingReport, keyof Findings | 'errorCount' | 'accepted'>;
  /** Oldest first, each instant once. Arrays of this kind leave a thread at no cost. */
  times: Float64Array;
  values: Float64Array;
}

function summarise(readings: Reading[]): ReadingReport['summary'] {
  const [first, last] = [readings[0], readings.at(-1)];
  const [lowest, highest] = [minBy, maxBy].map(by => by(readings, ({ value }) => value));
  if (!first || !last || !lowest || !highest) return null;
  return { first, last, lowest: lowest.value, highest: highest.value };
}

/** Of two readings for one instant, the first in the file stays. */
function withReadings(log: Log, all: Reading[], sensor: LogSettings['sensor']): Log {
  const given = all.filter(({ value }) => !Number.isNaN(value));
  const valid = given.filter(({ value }) => isInValidRange(sensor, value));
  const readings = valid
    .sort((a, b) => a.recordedAt - b.recordedAt)
    .filter(({ recordedAt }, at) => recordedAt !== valid[at - 1]?.recordedAt);
  return {
    ...log,
    times: new Float64Array(readings.map(({ recordedAt }) => recordedAt)),
    values: new Float64Array(readings.map(({ value }) => value)),
    details: {
      ...log.details,
      skipped: all.length - given.length,
      probeFaults: given.length - valid.length,
      duplicates: valid.length - readings.length,
      summary: summarise(readings),
    },
  };
}

function compareUnits(file: string | undefined, sensor: string): ReadingReport['unitMismatch'] {
  if (!file || isSameUnit(file, sensor)) return null;
  return { file, sensor, canConvert: conversion(file, sensor) !== undefined };
}

export async function readLog(
  file: Uint8Array,
  { sensor, now, ...query }: LogSettings,
): Promise<Log> {
  const table = await readTable(file, opening => findLayout(opening)?.size ?? 0, query.sheet);
  const layout = findLayout(table.rows);
  if (!layout)
    throw unreadable('No row has both a date and a number, so there is nothing to read.');
  const { entries, errors } = findEntries(table, layout);
  const questions: Log['questions'] = {};

  const columns = findValueColumns(entries, layout);
  const likely = narrowColumns(columns);
  const offered = likely.length > 0 ? likely : columns;
  const [match, rival] = narrowColumns(columns, query.column);
  const column = rival ? undefined : match;
  if (!column && offered.length > 0) {
    const headings = offered.map(({ heading }) => `"${heading}"`).join(' or ');
    questions.column = `Which column holds the readings: ${headings}?`;
  }

  const cells = column ? entries.map(entry => entry.cells[column.index] ?? '') : [];
  const neighbours = entries.slice(0, OPENING_ROWS).flatMap(entry => entry.cells);
  const mark = query.decimalMark ?? settleDecimalMark(cells, table.separator, neighbours);
  if (!mark) {
    const example = cells.find(cell => /[.,]/.test(cell) && isNumber(cell)) ?? '';
    questions.decimalMark = `${example} can be read two ways. Does a point or a comma mark decimals?`;
  }

  const timeHeading = [layout.date, layout.clock ?? -1].map(at => layout.headings[at]).join(' ');
  const dates = settleDateOrder(
    entries.map(({ date }) => date),
    timeHeading,
  );
  const order = query.dateOrder ?? dates.order;
  if (!order) {
    const meanings = dates.choices.map(choice => `${choice.date} (${choice.order})`).join(' or ');
    questions.dateOrder = `Is ${dates.example ?? ''} ${meanings}?`;
  }

  const statedOffset = findStatedOffset(timeHeading, table.rows.slice(0, layout.start));
  const needsZone =
    statedOffset === undefined && entries.some(({ offset }) => offset === undefined);
  const timeZone = query.timeZone ?? sensor.timeZone;
  const log: Log = {
    ...pick(table, ['sheet', 'sheets']),
    questions,
    errors,
    times: new Float64Array(),
    values: new Float64Array(),
    details: {
      ...{ duplicates: 0, skipped: 0, probeFaults: 0, summary: null },
      columns: offered.map(({ heading, example }) => ({ heading, example })),
      column: column?.heading ?? null,
      dateChoices: dates.choices,
      timeZone: needsZone ? timeZone : null,
      unitMismatch: compareUnits(column?.unit, sensor.unit),
    },
  };
  if (!column || !mark || !order) return log;

  const { times, errors: ofTimes } = readTimes(entries, { order, statedOffset, timeZone, now });
  const { values, errors: ofValues } = readValues(entries, column.index, mark);
  log.errors = [...errors, ...ofTimes, ...ofValues];
  if (log.errors.length > 0) return log;

  const convert = (query.convert && conversion(column.unit ?? '', sensor.unit)) || identity;
  const readings = times.map((recordedAt, at) => ({
    recordedAt,
    value: convert(values[at] ?? NaN),
  }));
  return withReadings(log, readings, sensor);
}
