import { dateOrders, type DateOrder, type ReadingReport } from '@domain/api/imports';
import { minBy, uniq, uniqBy } from 'es-toolkit';
import { DateTime, Info } from 'luxon';

const monthNames = Info.months('long', { locale: 'en' }).map(name => name.toLowerCase());

const patternsInHeading: Record<DateOrder, RegExp> = {
  dmy: /\bdd?\W+m+\W+y/i,
  mdy: /\bmm?\W+d+\W+y/i,
  ymd: /\by+\W+m+\W+d/i,
};

function partsOf(date: string): string[] {
  return date.toLowerCase().split(/[^a-z\d]+/);
}

/** The order that a year in full or a month's name gives to one date. */
function ownOrder([first = '', second = '']: string[]): DateOrder | undefined {
  if (/\D/.test(first)) return 'mdy';
  if (first.length > 2) return 'ymd';
  return /\D/.test(second) ? 'dmy' : undefined;
}

export function needsOrder(date: string): boolean {
  return !ownOrder(partsOf(date));
}

/** Midnight of that date, as if in UTC. It is invalid if the calendar has no such day. */
export function parseDate(date: string, fileOrder: DateOrder): DateTime {
  const parts = partsOf(date);
  const order = ownOrder(parts) ?? fileOrder;
  const part = (letter: string): string => parts[order.indexOf(letter)] ?? '';
  const month = Number(part('m')) || monthNames.findIndex(name => name.startsWith(part('m'))) + 1;
  const century = part('y').length > 2 ? 0 : 2000;
  return DateTime.utc(century + Number(part('y')), month, Number(part('d')));
}

/** 21/07/23 is rarely year first, unless it has dashes or its last part is the one that moves. */
function mayStartWithYear(dates: string[]): boolean {
  const variety = (at: number): number => uniq(dates.map(date => partsOf(date)[at])).length;
  return dates.some(date => date.includes('-')) || variety(2) > variety(0);
}

/** `order` is absent when the file reads well, and differently, in several `choices`. */
export function settleDateOrder(
  allDates: string[],
  heading: string,
): { order?: DateOrder; example?: string; choices: ReadingReport['dateChoices'] } {
  const dates = uniq(allDates).filter(needsOrder);
  const failures = (order: DateOrder): number =>
    dates.filter(date => !parseDate(date, order).isValid).length;

  const stated = dateOrders.find(order => patternsInHeading[order].test(heading));
  if (stated && failures(stated) === 0) return { order: stated, choices: [] };

  const considered = dateOrders.filter(order => order !== 'ymd' || mayStartWithYear(dates));
  const possible = considered.filter(order => failures(order) === 0);
  const readingsOf = (date: string): ReadingReport['dateChoices'] =>
    possible.map(order => ({ order, date: parseDate(date, order).toISODate() ?? '' }));
  const meanings = (date: string): number => uniqBy(readingsOf(date), read => read.date).length;
  const example = minBy(dates, date => -meanings(date));
  if (example && meanings(example) > 1) return { example, choices: readingsOf(example) };
  // If no order fits every date, the rows that the best one can't read are named as mistakes.
  return { order: minBy(considered, failures), choices: [] };
}
