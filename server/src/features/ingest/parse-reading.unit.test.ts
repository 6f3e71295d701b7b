import { expect, test } from 'vitest';
import { parseReading } from './parse-reading';

const NINE = Date.parse('2027-01-07T09:00:00Z');

test.each([
  [-17.5, -17.5],
  [' 8.4 ', 8.4],
  ['-.5', -0.5],
  ['1e3', 1000],
  [true, 1],
  [false, 0],
])('the value %j is %d', (value, expected) => {
  expect(parseReading({ value }).value).toBe(expected);
});

test.for([null, undefined, '', ' ', 'unknown', 'NaN', '1e999', '0x10', '8,4', '9 C', [], [5], {}])(
  'the value %j is no number',
  value => {
    expect(parseReading({ value }).value).toBeNaN();
  },
);

test.each([
  ['2027-01-07T09:00:00Z', NINE],
  ['2027-01-07t09:00z', NINE],
  ['2027-01-07T09:00:00.123456789Z', NINE + 123],
  ['2027-01-07T14:30:00+05:30', NINE],
  ['2027-01-07T04:00:00-0500', NINE],
  ['2027-01-07 10:00:00.5+01', NINE + 500],
  [NINE, NINE],
  [NINE / 1000 + 0.25, NINE + 250],
  [String(NINE / 1000), NINE],
  [undefined, null],
  [null, null],
])('the time %j is %d', (recordedAt, expected) => {
  expect(parseReading({ recordedAt }).recordedAt).toBe(expected);
});

test.for([
  '2027-01-07T09:00:00',
  '2027-01-07',
  '2026-02-30T09:00:00Z',
  '2027-01-07T25:00:00Z',
  '1999-12-31T23:59:59Z',
  '0001-01-01 00:00:00Z',
  '7 January 2027 09:00 GMT',
  '',
  0,
  86_400,
  true,
])('the time %j is refused', recordedAt => {
  expect(parseReading({ recordedAt }).recordedAt).toBeNaN();
});
