import { formatNumber, parseNumber } from './numbers';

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
