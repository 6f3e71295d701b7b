import { formatNumber, parseNumber, roundLike } from './numbers';

test.each([
  [8.300000001, '8.3'],
  [-18, '−18'],
  [0.00421, '0.00421'],
  [1250.5, '1,250.5'],
  [-0, '0'],
])('%d is shown as %s', (value, text) => {
  expect(formatNumber(value)).toBe(text);
});

test.each([
  ['-18,5', -18.5],
  ['−2.5', -2.5],
  [' 0 ', 0],
  ['.5', 0.5],
  ['0,125', 0.125],
  ['', null],
  ['-', NaN],
  ['0x10', NaN],
  ['1,2,3', NaN],
  ['1,200', NaN],
])('typing "%s" gives %s', (text, value) => {
  expect(parseNumber(text)).toBe(value);
});

test.each([
  [4.2381, [4, 3.4, 8.300000001], 4.2],
  [78.22, [60, 95], 78],
  [0.004567, [0.0042, 0.005], 0.0046],
])('an average of %d over %j is rounded to %d', (average, readings, rounded) => {
  expect(roundLike(average, readings)).toBe(rounded);
});
