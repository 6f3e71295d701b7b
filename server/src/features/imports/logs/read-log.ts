import type { ReadingImportQuery, ReadingReport } from '@domain/api/imports';
import type { Sensor } from '@domain/api/sensors';
import type { Reading } from '@domain/rules/condition';
import { isInValidRange } from '@domain/sensors/valid-range';
import { identity, pick } from 'es-toolkit';
import type { Findings } from '../findings';
import { isNumber, settleDecimalMark } from '../table/numbers';
import { readTable } from '../table/read-table';
import { OPENING_ROWS, unreadable } from '../table/table';
import { settleDateOrder } from './dates';
import { findEntries, type Entry } from './find-entries';
import { findLayout } from './find-layout';
import { findLostClock, findSecondTime, findSharedTimes, findSwappedDates } from './misread-times';
import { findStatedOffset, readTimes } from './read-times';
import { readValues } from './read-values';
import { conversion, findStatedUnit, isSameUnit } from './units';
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

type Series = Pick<Log, 'times' | 'values'>;

function summarise({ times, values }: Series): ReadingReport['summary'] {
  if (times.length === 0) return null;
  const readingAt = (at: number): Reading => ({
    recordedAt: times.at(at) ?? NaN,
    value: values.at(at) ?? NaN,
  });
  return {
    first: readingAt(0),
    last: readingAt(-1),
    lowest: values.reduce((a, b) => Math.min(a, b)),
    highest: values.reduce((a, b) => Math.max(a, b)),
  };
}

/** Of two readings for one instant, the first in the file stays. */
function withReadings(
  log: Log,
  entries: Entry[],
  times: number[],
  values: number[],
  sensor: LogSettings['sensor'],
): Log {
  const timeAt = (place = -1): number => times[place] ?? NaN;
  const valueAt = (place: number): number => values[place] ?? NaN;
  const given = Float64Array.from(times.keys()).filter(place => !Number.isNaN(valueAt(place)));
  const valid = given.filter(place => isInValidRange(sensor, valueAt(place)));
  const kept = valid
    .sort((a, b) => timeAt(a) - timeAt(b))
    .filter((place, at) => timeAt(place) !== timeAt(valid[at - 1]));

  const clashes: [number, number][] = [];
  valid.forEach((place, at) => {
    const previous = valid[at - 1] ?? place;
    if (timeAt(place) !== timeAt(previous) || valueAt(place) === valueAt(previous)) return;
    clashes.push([entries[previous]?.row ?? 0, entries[place]?.row ?? 0]);
  });
  const errors = findSharedTimes(clashes, valid.length);
  if (errors.length > 0) return { ...log, errors };

  const series = { times: kept.map(timeAt), values: kept.map(valueAt) };
  return {
    ...log,
    ...series,
    details: {
      ...log.details,
      skipped: times.length - given.length,
      probeFaults: given.length - valid.length,
      duplicates: valid.length - kept.length,
      summary: summarise(series),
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
  errors.push(...findLostClock(entries), ...findSwappedDates(entries));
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

  const above = table.rows.slice(0, layout.start);
  const unit = column && (column.unit ?? findStatedUnit(above));
  const statedOffset = findStatedOffset(timeHeading, above);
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
      unitMismatch: compareUnits(unit, sensor.unit),
    },
  };
  if (!column || !mark || !order) return log;

  const { times, errors: ofTimes } = readTimes(entries, { order, statedOffset, timeZone, now });
  const { values, errors: ofValues } = readValues(entries, column.index, mark);
  log.errors = [errors, ofTimes, ofValues, findSecondTime(entries, layout, columns, column)].flat();
  if (log.errors.length > 0) return log;

  const convert = (query.convert && conversion(unit ?? '', sensor.unit)) || identity;
  return withReadings(log, entries, times, values.map(convert), sensor);
}
