import { z } from 'zod';
import { DAY } from '../durations';

export const USUAL_RANGE_DAYS = 30;
const MOST_YEARS = 10;

const day = z.iso.date().refine(date => /^2\d{3}/.test(date), 'Use a day from the year 2000 on');

/** Calendar days, both included. Left out, they are the last 30. */
export const dayRangeQuery = z.object({ from: day, to: day }).partial();
export type DayRangeQuery = z.output<typeof dayRangeQuery>;

export const dayRangeSchema = dayRangeQuery
  .required()
  .refine(({ from, to }) => from <= to, { path: ['from'], error: 'Must not be after the last day' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) < MOST_YEARS * 366 * DAY, {
    path: ['from'],
    error: `Choose at most ${MOST_YEARS} years`,
  });
export type DayRange = z.output<typeof dayRangeSchema>;
