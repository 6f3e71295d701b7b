import { expect, test } from 'vitest';
import { fillTitle, formatValue, unknownPlaceholders } from './title';

test.each([
  [8.300000001, '8.3'],
  [Math.fround(-17.4), '-17.4'],
  [0.000042, '0.000042'],
  [123456789.4, '123456789'],
  [-0, '0'],
])('%d is shown as %s', (value, shown) => {
  expect(formatValue(value)).toBe(shown);
});

test('every placeholder is filled', () => {
  expect(fillTitle('{sensor} at {value} ({value})', 'Fridge', 9)).toBe('Fridge at 9 (9)');
});

test("a sensor's name stays text", () => {
  expect(fillTitle('{sensor} is warm', "{value} $& $'", 9)).toBe("{value} $& $' is warm");
});

test('a long title is cut at 120 characters, never through one', () => {
  expect(fillTitle('{sensor}{sensor}', 'x'.repeat(100), 9)).toHaveLength(120);
  expect(fillTitle('{sensor}🧊', 'x'.repeat(119), 9)).toBe('x'.repeat(119));
});

test("a title under 3 characters is led by the sensor's name", () => {
  expect(fillTitle(' {value} ', 'Fridge', 9)).toBe('Fridge: 9');
});

test('placeholders that would stay unfilled are found', () => {
  expect(unknownPlaceholders('{sensor} {Value} {asset} {value}')).toEqual(['{Value}', '{asset}']);
});
