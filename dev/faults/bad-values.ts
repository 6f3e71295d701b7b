import { range } from 'es-toolkit';

const cursorOf = (values: unknown[]): string =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

const texts = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '😀'.repeat(60), 'İßǅ', 'a\r\nb', 'x'.repeat(5000)],
  ...["'; --", '%_\\', '{', '{value}$&', '<b>', '=1+1', '../..', ',', '__proto__', 'constructor'],
  ...['null', 'true', '-1', '1.5', '1e999', '2147483648', '9'.repeat(30), '#99999999999999999999'],
];

const times = [
  ...['0000-01-01T00:00:00Z', '1969-12-31T23:59:59Z', '1970-01-01T00:00:00Z'],
  ...['2027-02-30T00:00:00Z', '2027-01-07', '9998-12-31T00:00:00Z', '9999-12-31T23:59:59-23:59'],
];

const references = [
  '00000000-0000-0000-0000-000000000000',
  'A6E1C1F2-3B0D-4C58-9E7A-0123456789AB',
  ...[[2 ** 52], [2 ** 52, 2 ** 52], [2 ** 52, 'a'], ['\0', '\ud800']].map(cursorOf),
];

const numbers = [0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, -1e308, 5e-324];
const shapes: unknown[] = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  range(300),
  {},
  { toString: 1 },
];

export const badValues: unknown[] = [...texts, ...times, ...references, ...numbers, ...shapes];

export const badBodies: [contentType: string, content: string | Uint8Array][] = [
  ['application/json', ''],
  ['application/json', '{"a":'],
  ['application/json', '{"__proto__":{"a":1}}'],
  ['application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['application/json', Uint8Array.of(0xff, 0xfe, 0)],
  ['application/octet-stream', Uint8Array.of(0x50, 0x4b, 3, 4, 0xff, 0)],
  ['image/jpeg', Uint8Array.of(0xff, 0xd8, 0xff)],
  ['multipart/form-data', '--'],
  ['text/csv', 'name,"\0\n1'],
  ['text/plain', 'words'],
];
