import { expect, test } from 'vitest';
import { foldCase } from './fold-case';

test.each([
  [' Kühlraum ', 'KU\u0308HLRAUM'],
  ['Straße', 'STRASSE'],
  ['холодильник', 'ХОЛОДИЛЬНИК'],
])('%j and %j are the same name', (one, other) => {
  expect(foldCase(one)).toBe(foldCase(other));
});

test('the start of a Greek word is found in the word', () => {
  expect(foldCase('Συσκευή')).toContain(foldCase('ΣΥΣ'));
});
